package fake

import (
	"sync/atomic"
	"time"

	"saaf.app/server/internal/clock"
)

// Clock is the system clock plus an adjustable offset.
type Clock struct {
	OffsetSeconds atomic.Int64

	system clock.System
}

// NewClock returns a clock with no offset.
func NewClock(location *time.Location) *Clock {
	return &Clock{system: clock.System{Location: location}}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.system.Now().Add(time.Duration(c.OffsetSeconds.Load()) * time.Second)
}
