package clock

import "time"

// StartOfDay returns the first instant of the UTC day of instant.
func StartOfDay(instant time.Time) time.Time {
	year, month, day := instant.UTC().Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
