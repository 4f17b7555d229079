package fx

import (
	"time"
	_ "time/tzdata" // The server's host need not have a time zone database.
)

var frankfurtLocation = mustLoadLocation("Europe/Berlin")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// GetFrankfurtDate returns the calendar date in Frankfurt at now, as midnight UTC.
func GetFrankfurtDate(now time.Time) time.Time {
	year, month, day := now.In(frankfurtLocation).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// getOldestValidDate returns the last TARGET business day before the Frankfurt date at now.
func getOldestValidDate(now time.Time) time.Time {
	date := GetFrankfurtDate(now).AddDate(0, 0, -1)
	for !isBusinessDay(date) {
		date = date.AddDate(0, 0, -1)
	}
	return date
}

// isBusinessDay reports whether TARGET, the euro area's settlement system, is open on date.
func isBusinessDay(date time.Time) bool {
	if date.Weekday() == time.Saturday || date.Weekday() == time.Sunday {
		return false
	}
	switch date.Format("01-02") {
	case "01-01", "05-01", "12-25", "12-26":
		return false
	}
	easterSunday := calculateEasterSunday(date.Year())
	goodFriday, easterMonday := easterSunday.AddDate(0, 0, -2), easterSunday.AddDate(0, 0, 1)
	return !date.Equal(goodFriday) && !date.Equal(easterMonday)
}

// calculateEasterSunday applies Lichtenberg's form of Gauss's algorithm for the Gregorian calendar.
func calculateEasterSunday(year int) time.Time {
	century := year / 100
	lunarShift := 15 + (3*century+3)/4 - (8*century+13)/25
	solarShift := 2 - (3*century+3)/4
	metonicYear := year % 19
	moonOffset := (19*metonicYear + lunarShift) % 30

	// Both are days of March; time.Date carries a value above 31 into April.
	fullMoonDay := 21 + moonOffset - (moonOffset+metonicYear/11)/29
	firstSundayDay := 7 - (year+year/4+solarShift)%7
	return time.Date(year, time.March, fullMoonDay+7-(fullMoonDay-firstSundayDay)%7, 0, 0, 0, 0, time.UTC)
}
