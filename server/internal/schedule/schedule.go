// Package schedule turns collection slots and holiday changes into an area's collection days.
package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"saaf.app/server/api"
	"saaf.app/server/internal/area"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/citation"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
)

const (
	scheduleDayCount = 14
	timeOfDayLayout  = "15:04"
)

// Service reads schedules, and edits collection slots and holiday changes.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
	// PublicURL is the origin of the calendar feeds.
	PublicURL string
}

// Get returns an area's collections for 14 days, starting today in the deployment's time zone.
func (s *Service) Get(ctx context.Context, caller auth.Caller, areaID uuid.UUID) (schedule api.Schedule, err error) {
	now := s.Clock.Now()
	dates := listDates(now, scheduleDayCount)
	if schedule.Area, err = area.Get(ctx, s.DB, areaID); err != nil {
		return schedule, err
	}
	slots, changes, err := s.loadRules(ctx, schedule.Area, dates)
	if err != nil {
		return schedule, err
	}
	if schedule.Sources, err = citation.ListByIDs(ctx, s.DB, listSourceIDs(slots)); err != nil {
		return schedule, err
	}
	var language string
	if err := s.DB.QueryRow(ctx, `SELECT language FROM users WHERE id = $1`, caller.ID).Scan(&language); err != nil {
		return schedule, err
	}

	schedule.TimeZone = now.Location().String()
	schedule.CalendarURL = s.PublicURL + CalendarPath + areaID.String() + ".ics?lang=" + language
	occurrences := listOccurrences(slots, changes, dates)
	for _, date := range dates {
		schedule.Days = append(schedule.Days, buildDay(date, occurrences, now.Location()))
	}
	return schedule, nil
}

// loadRules returns the area's slots, and the narrowest change of each date that lies in dates or
// that is moved into them.
func (s *Service) loadRules(ctx context.Context, area api.Area, dates []time.Time) ([]slotRule, []holidayChange, error) {
	slots, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[slotRule], `
		SELECT id, weekday, waste_type, recurrence, weeks_of_month, valid_from, valid_to, source_id,
			extract(hour FROM start_time)::integer AS start_hour, extract(minute FROM start_time)::integer AS start_minute
		FROM collection_slots
		WHERE area_id = $1
		ORDER BY id`, area.ID)
	if err != nil {
		return nil, nil, err
	}
	changes, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[holidayChange], `
		SELECT date, moved_to, reason
		FROM (
			SELECT DISTINCT ON (date) date, moved_to, reason
			FROM schedule_changes
			WHERE area_id = $1 OR zone_id = $2 OR (area_id IS NULL AND zone_id IS NULL)
			ORDER BY date, area_id NULLS LAST, zone_id NULLS LAST
		) AS narrowest_changes
		WHERE date BETWEEN $3 AND $4 OR moved_to BETWEEN $3 AND $4`,
		area.ID, area.ZoneID, dates[0], dates[len(dates)-1])
	return slots, changes, err
}

func listSourceIDs(slots []slotRule) []uuid.UUID {
	var sourceIDs []uuid.UUID
	for _, slot := range slots {
		if slot.SourceID != nil {
			sourceIDs = append(sourceIDs, *slot.SourceID)
		}
	}
	return sourceIDs
}

func buildDay(date time.Time, occurrences []occurrence, location *time.Location) api.ScheduleDay {
	// Counting back from noon keeps a reminder at its wall-clock hour on a daylight saving day.
	previousNoon := time.Date(date.Year(), date.Month(), date.Day()-1, 12, 0, 0, 0, location)
	day := api.ScheduleDay{
		Date:           types.Date{Time: date},
		Weekday:        int(date.Weekday()),
		ReminderBaseAt: previousNoon.Add(-12 * time.Hour),
		Collections:    []api.Collection{},
		Cancellations:  []api.CancelledCollection{},
	}
	for _, occurrence := range occurrences {
		startsAt := occurrence.slot.getStartInstant(date, location)
		if actualDate, isHeld := occurrence.getActualDate(); isHeld && actualDate.Equal(date) {
			day.Collections = append(day.Collections, buildCollection(occurrence, startsAt))
		} else if occurrence.regularDate.Equal(date) {
			day.Cancellations = append(day.Cancellations, api.CancelledCollection{
				SlotID:    occurrence.slot.ID,
				WasteType: occurrence.slot.WasteType,
				StartTime: startsAt.Format(timeOfDayLayout),
				MovedTo:   wrapDate(occurrence.change.MovedTo),
				Reason:    occurrence.change.Reason,
			})
		}
	}
	return day
}

func buildCollection(occurrence occurrence, startsAt time.Time) api.Collection {
	collection := api.Collection{
		SlotID:    occurrence.slot.ID,
		WasteType: occurrence.slot.WasteType,
		StartTime: startsAt.Format(timeOfDayLayout),
		StartsAt:  startsAt,
	}
	if occurrence.change != nil {
		collection.MovedFrom = wrapDate(&occurrence.regularDate)
		collection.Reason = &occurrence.change.Reason
	}
	return collection
}

func wrapDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

func unwrapDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
