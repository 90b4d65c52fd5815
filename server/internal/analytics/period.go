package analytics

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// A date is a calendar day, as the number of days since 1970-01-01.
type date int32

const secondsPerDay = 24 * 60 * 60

// getDate returns the calendar day of instant, in the instant's location.
func getDate(instant time.Time) date {
	year, month, day := instant.Date()
	return date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// toTime returns midnight UTC, which is how pgx represents a PostgreSQL date.
func (d date) toTime() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

func (d date) toAPI() types.Date {
	return types.Date{Time: d.toTime()}
}

func (d date) getDay() period {
	return period{d, d + 1}
}

func (d date) getMonth() period {
	first := d.toTime().AddDate(0, 0, 1-d.toTime().Day())
	return period{getDate(first), getDate(first.AddDate(0, 1, 0))}
}

// A period is the days from start up to, and not including, end.
type period struct{ start, end date }

func (p period) countDays() int {
	return max(0, int(p.end-p.start))
}

// limitTo narrows p to the inclusive range from..to. A nil bound does not restrict.
func (p period) limitTo(from, to *types.Date) period {
	if from != nil {
		p.start = max(p.start, getDate(from.Time))
	}
	if to != nil {
		p.end = min(p.end, getDate(to.Time)+1)
	}
	return p
}

// split divides p into days, or with useMonths into whole months and the remaining days.
func (p period) split(useMonths bool) []period {
	var parts []period
	for start := p.start; start < p.end; start = parts[len(parts)-1].end {
		if month := start.getMonth(); useMonths && month.start == start && month.end <= p.end {
			parts = append(parts, month)
		} else {
			parts = append(parts, start.getDay())
		}
	}
	return parts
}

// listBounds returns the starts and the ends of periods, as arguments for unnest.
func listBounds(periods []period) (starts, ends []time.Time) {
	for _, p := range periods {
		starts, ends = append(starts, p.start.toTime()), append(ends, p.end.toTime())
	}
	return starts, ends
}
