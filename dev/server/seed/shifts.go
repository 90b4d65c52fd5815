package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
)

const (
	shiftDuration     = 8 * time.Hour
	autoCloseDuration = 16 * time.Hour
)

// Every zone has a worker on shift at any hour.
var shiftStartHours = [workersPerZone]int{6, 6, 6, 7, 14, 22}

func (g *generator) createShifts(ctx context.Context) error {
	_, err := g.tx.Exec(ctx, `UPDATE shifts SET end_at = least(start_at + $1, $2) WHERE end_at IS NULL`, shiftDuration, g.now)
	if err != nil {
		return fmt.Errorf("end earlier shifts: %w", err)
	}
	var shifts []row
	for index, workerID := range g.users.workerIDs {
		depot := eventZoneCenter
		if wardIndex := index / workersPerZone; wardIndex < len(wards) {
			depot = wards[wardIndex].center
		}
		for _, midnight := range g.listDays() {
			startAt := midnight.Add(time.Duration(shiftStartHours[index%workersPerZone])*time.Hour + g.pickDelay(6*time.Minute))
			if g.isInWindow(startAt) && g.hasChance(0.98-0.03*float64(index%7)) {
				shifts = append(shifts, g.buildShift(workerID, startAt, depot))
			}
		}
	}
	if worker := g.users.getID(workerEmail); worker.Valid {
		currentStartAt := g.now.Add(-130 * time.Minute)
		for _, midnight := range g.listDays() {
			startAt := midnight.Add(6*time.Hour + g.pickDelay(5*time.Minute))
			if startAt.After(g.since) && midnight.Before(clock.GetStartOfDay(currentStartAt)) && midnight.Weekday() != time.Sunday {
				shifts = append(shifts, g.buildShift(worker.UUID, startAt, cityCenter))
			}
		}
		shifts = append(shifts, g.buildShift(worker.UUID, currentStartAt, cityCenter))
	}
	return g.insertRows(ctx, "shifts", shifts)
}

func (g *generator) buildShift(workerID uuid.UUID, startAt time.Time, depot position) row {
	start, end := g.pickPosition(depot, 300), g.pickPosition(depot, 300)
	shift := row{
		"id": database.NewID(), "worker_id": workerID, "start_at": startAt,
		"start_lat": start.lat, "start_lon": start.lon, "is_auto_closed": false,
	}
	endAt := startAt.Add(shiftDuration + time.Duration(g.random.IntN(50)-20)*time.Minute)
	switch {
	case g.now.Sub(startAt) > day && g.hasChance(0.015):
		shift["end_at"], shift["is_auto_closed"] = startAt.Add(autoCloseDuration), true
	case endAt.Before(g.now):
		shift["end_at"], shift["end_lat"], shift["end_lon"] = endAt, end.lat, end.lon
	}
	return shift
}
