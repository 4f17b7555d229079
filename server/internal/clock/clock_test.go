package clock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/clock"
)

func TestAddMonths_ClampsToEndOfMonth(t *testing.T) {
	for _, testCase := range []struct {
		start      string
		monthCount int
		expected   string
	}{
		{"2027-01-10", 2, "2027-03-10"},
		{"2026-12-31", 2, "2027-02-28"},
		{"2027-12-31", 2, "2028-02-29"},
		{"2028-02-29", 36, "2031-02-28"},
		{"2027-03-31", -1, "2027-02-28"},
	} {
		start, err := time.Parse(time.DateOnly, testCase.start)
		require.NoError(t, err)

		assert.Equal(t, testCase.expected, clock.AddMonths(start, testCase.monthCount).Format(time.DateOnly))
	}
}

func TestFormatMonth_UsesUTC(t *testing.T) {
	instant := time.Date(2027, time.February, 1, 0, 30, 0, 0, time.FixedZone("CET", 3600))

	assert.Equal(t, "2027-01", clock.FormatMonth(instant))
}
