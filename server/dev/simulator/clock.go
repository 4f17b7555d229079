package simulator

import (
	"sync/atomic"
	"time"

	"florin/server/internal/clock"
)

// Clock runs at the system clock's pace from an adjustable point. Its zero value shows the system time.
type Clock struct {
	offsetNs atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offsetNs.Load())).Truncate(time.Microsecond)
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.offsetNs.Store(int64(now.Sub(clock.System{}.Now())))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offsetNs.Add(int64(duration))
}
