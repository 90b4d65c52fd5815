// Package clock supplies the current time in the deployment's time zone.
package clock

import (
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.
)

// Clock returns the current time. Its Location is the deployment's time zone.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct {
	Location *time.Location
}

// Now returns the current time, truncated to PostgreSQL's precision.
func (s System) Now() time.Time {
	return time.Now().In(s.Location).Truncate(time.Microsecond)
}

// GetStartOfDay returns midnight of the instant's calendar day, in the instant's location.
func GetStartOfDay(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, instant.Location())
}
