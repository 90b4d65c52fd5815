package schedule

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/api"
)

const (
	daysPerWeek = 7
	// lastWeekOfMonth in weeksOfMonth selects the last such weekday, be it the fourth or the fifth.
	lastWeekOfMonth = 5
)

// A calendar date in this package is a time.Time at midnight UTC, as PostgreSQL and the API models
// give it, so that date arithmetic never meets a daylight saving change.

// slotRule is the recurrence rule of a collection slot.
type slotRule struct {
	ID           uuid.UUID
	Weekday      time.Weekday
	StartHour    int
	StartMinute  int
	WasteType    api.WasteType
	Recurrence   api.Recurrence
	WeeksOfMonth []int
	ValidFrom    time.Time
	ValidTo      *time.Time
	SourceID     *uuid.UUID
}

// holidayChange cancels the collections of Date, or moves them if MovedTo is set.
type holidayChange struct {
	Date    time.Time
	MovedTo *time.Time
	Reason  string
}

// occurrence is one regular date of a slot, with the change that applies to that date, if any.
type occurrence struct {
	slot        slotRule
	regularDate time.Time
	change      *holidayChange
}

func (r slotRule) occursOn(date time.Time) bool {
	if date.Weekday() != r.Weekday || date.Before(r.ValidFrom) || (r.ValidTo != nil && date.After(*r.ValidTo)) {
		return false
	}
	switch r.Recurrence {
	case api.RecurrenceEveryOtherWeek:
		return countDays(r.ValidFrom, date)/daysPerWeek%2 == 0
	case api.RecurrenceNthWeekday:
		weekOfMonth := (date.Day()-1)/daysPerWeek + 1
		isLastOfMonth := date.AddDate(0, 0, daysPerWeek).Month() != date.Month()
		return slices.Contains(r.WeeksOfMonth, weekOfMonth) ||
			(isLastOfMonth && slices.Contains(r.WeeksOfMonth, lastWeekOfMonth))
	default:
		return true
	}
}

// getStartInstant returns when the slot starts on date, in location.
func (r slotRule) getStartInstant(date time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), r.StartHour, r.StartMinute, 0, 0, location)
}

// getActualDate returns the date of the collection, and false if it is cancelled.
func (o occurrence) getActualDate() (time.Time, bool) {
	if o.change == nil {
		return o.regularDate, true
	}
	if o.change.MovedTo == nil {
		return time.Time{}, false
	}
	return *o.change.MovedTo, true
}

// listOccurrences returns the occurrences whose regular date is in dates or has a change, so that
// a collection moved into dates from outside is included. They are ordered by start time.
func listOccurrences(slots []slotRule, changes []holidayChange, dates []time.Time) []occurrence {
	var occurrences []occurrence
	addOccurrences := func(date time.Time, change *holidayChange) {
		for _, slot := range slots {
			if slot.occursOn(date) {
				occurrences = append(occurrences, occurrence{slot: slot, regularDate: date, change: change})
			}
		}
	}
	for _, date := range dates {
		if !slices.ContainsFunc(changes, func(change holidayChange) bool { return change.Date.Equal(date) }) {
			addOccurrences(date, nil)
		}
	}
	for _, change := range changes {
		addOccurrences(change.Date, &change)
	}
	slices.SortStableFunc(occurrences, func(a, b occurrence) int {
		return cmp.Or(cmp.Compare(a.slot.StartHour, b.slot.StartHour), cmp.Compare(a.slot.StartMinute, b.slot.StartMinute))
	})
	return occurrences
}

// listDates returns dayCount consecutive dates, starting with that of firstInstant in its location.
func listDates(firstInstant time.Time, dayCount int) []time.Time {
	dates := make([]time.Time, dayCount)
	for index := range dates {
		dates[index] = time.Date(firstInstant.Year(), firstInstant.Month(), firstInstant.Day()+index, 0, 0, 0, 0, time.UTC)
	}
	return dates
}

// countDays avoids time.Duration, which overflows beyond 292 years.
func countDays(from, to time.Time) int {
	const secondsPerDay = 24 * 60 * 60
	return int((to.Unix() - from.Unix()) / secondsPerDay)
}
