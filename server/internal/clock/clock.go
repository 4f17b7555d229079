// Package clock provides the injected clock and UTC calendar arithmetic.
package clock

import "time"

// Clock is the time source of business rules.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the UTC time at PostgreSQL's precision, so a stored value reads back equal.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// MonthLayout is the time layout of a YYYY-MM month.
const MonthLayout = "2006-01"

// FormatMonth returns the UTC month of instant as YYYY-MM.
func FormatMonth(instant time.Time) string {
	return instant.UTC().Format(MonthLayout)
}

// StartOfMonth returns the first instant of the UTC month of instant.
func StartOfMonth(instant time.Time) time.Time {
	year, month, _ := instant.UTC().Date()
	return time.Date(year, month, 1, 0, 0, 0, 0, time.UTC)
}

// StartOfNextMonth returns the first instant after the UTC month of instant.
func StartOfNextMonth(instant time.Time) time.Time {
	return StartOfMonth(instant).AddDate(0, 1, 0)
}

// AddMonths adds monthCount months in UTC and clamps the day to the end of the resulting month,
// where time.Time.AddDate overflows into the next one.
func AddMonths(instant time.Time, monthCount int) time.Time {
	instant = instant.UTC()
	lastDay := StartOfMonth(instant).AddDate(0, monthCount+1, -1).Day()
	return instant.AddDate(0, monthCount, min(0, lastDay-instant.Day()))
}
