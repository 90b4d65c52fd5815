package clock

import "time"

const maxCaptureAge = 7 * 24 * time.Hour

// ResolveCaptureTime returns when an action that may have been queued offline took place: the
// time that the client reports, limited to the 7 days before now. A nil capturedAt means now.
func ResolveCaptureTime(capturedAt *time.Time, now time.Time) time.Time {
	if capturedAt == nil || capturedAt.After(now) {
		return now
	}
	return GetLatest(capturedAt.In(now.Location()).Truncate(time.Microsecond), now.Add(-maxCaptureAge))
}

// GetLatest returns the later of two instants.
func GetLatest(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}
