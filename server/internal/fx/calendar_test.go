package fx

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGetOldestValidDate_IsLastBusinessDayBeforeTodayInFrankfurt(t *testing.T) {
	for nowText, expectedDate := range map[string]string{
		"2027-01-13T10:00:00Z": "2027-01-12", // Wednesday
		"2027-01-11T22:59:59Z": "2027-01-08", // Monday in Frankfurt
		"2027-01-11T23:00:00Z": "2027-01-11", // Tuesday in Frankfurt
		"2027-03-30T21:59:59Z": "2027-03-25", // Tuesday after Easter, summer time
		"2027-03-30T22:00:00Z": "2027-03-30",
		"2027-01-04T10:00:00Z": "2026-12-31", // after 1 January and a weekend
		"2028-05-02T10:00:00Z": "2028-04-28", // after a weekend and 1 May
		"2028-12-27T10:00:00Z": "2028-12-22", // after a weekend and 25 and 26 December
	} {
		now, err := time.Parse(time.RFC3339, nowText)
		require.NoError(t, err)

		assert.Equal(t, expectedDate, getOldestValidDate(now).Format(time.DateOnly), "now=%s", nowText)
	}
}

func TestCalculateEasterSunday_MatchesKnownDates(t *testing.T) {
	for year, expectedDate := range map[int]string{2008: "03-23", 2024: "03-31", 2025: "04-20", 2027: "03-28", 2038: "04-25", 2049: "04-18", 2076: "04-19"} {
		assert.Equal(t, expectedDate, calculateEasterSunday(year).Format("01-02"), "year=%d", year)
	}
}
