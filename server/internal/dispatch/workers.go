package dispatch

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
)

// metersPerActiveTask is the exchange rate between load and distance: one more task in hand
// weighs as much as being this much farther away.
const metersPerActiveTask = 500

type worker struct {
	ID              uuid.UUID
	DisplayName     string
	ActiveTaskCount int
	// Lat and Lon are the last shift or task event of the open shift. They are nil off shift.
	Lat *float64
	Lon *float64
}

func (w *worker) isOnShift() bool {
	return w.Lat != nil
}

// measureDistance needs a worker who is on shift.
func (w *worker) measureDistance(target geo.Point) float64 {
	return geo.ComputeDistanceMeters(geo.Point{Lat: *w.Lat, Lon: *w.Lon}, target)
}

// computeCost is lower for a better candidate. Any worker on shift costs less than any off shift.
func (w *worker) computeCost(target geo.Point) float64 {
	const offShiftMeters = 1e9
	loadMeters := float64(w.ActiveTaskCount * metersPerActiveTask)
	if !w.isOnShift() {
		return loadMeters + offShiftMeters
	}
	return loadMeters + w.measureDistance(target)
}

func compareCandidates(target geo.Point) func(first, second *worker) int {
	return func(first, second *worker) int {
		return cmp.Compare(first.computeCost(target), second.computeCost(target))
	}
}

// listWorkers returns the active workers of a zone, by name.
func (s *Service) listWorkers(ctx context.Context, zoneID uuid.UUID) ([]*worker, error) {
	workers, err := database.CollectRows(ctx, s.DB, pgx.RowToAddrOfStructByName[worker], `
		SELECT u.id, u.display_name, last_event.lat, last_event.lon,
			(SELECT count(*) FROM tasks WHERE worker_id = u.id AND ended_at IS NULL) AS active_task_count
		FROM user_zones uz
		JOIN users u ON u.id = uz.user_id AND u.role = 'worker' AND u.is_active
		LEFT JOIN shifts s ON s.worker_id = u.id AND s.end_at IS NULL
		LEFT JOIN LATERAL (
			SELECT lat, lon FROM (
				SELECT s.start_at, s.start_lat, s.start_lon
				UNION ALL
				SELECT started_at, start_lat, start_lon FROM tasks WHERE worker_id = s.worker_id AND ended_at IS NULL
				UNION ALL
				SELECT ended_at, end_lat, end_lon FROM tasks WHERE worker_id = s.worker_id AND ended_at >= s.start_at
			) events (at, lat, lon)
			WHERE lat IS NOT NULL
			ORDER BY at DESC
			LIMIT 1
		) last_event ON true
		WHERE uz.zone_id = $1
		ORDER BY u.display_name, u.id`, zoneID)
	if err != nil {
		return nil, fmt.Errorf("select workers of zone %s: %w", zoneID, err)
	}
	return workers, nil
}

// ListAssignableWorkers returns the workers of a report's zone, best candidate first. It suggests
// the best one who is on shift and does not have the report's latest task.
func (s *Service) ListAssignableWorkers(ctx context.Context, caller auth.Caller, reportID uuid.UUID) (api.AssignableWorkerList, error) {
	var zoneID uuid.UUID
	var target geo.Point
	var currentWorkerID uuid.NullUUID
	err := s.DB.QueryRow(ctx,
		`SELECT r.zone_id, r.lat, r.lon, t.worker_id FROM reports r LEFT JOIN tasks t ON t.id = r.task_id WHERE r.id = $1`,
		reportID).Scan(&zoneID, &target.Lat, &target.Lon, &currentWorkerID)
	if errors.Is(err, pgx.ErrNoRows) || (err == nil && !caller.CanSuperviseZone(zoneID)) {
		return api.AssignableWorkerList{}, apperror.NotFound("report", reportID)
	}
	if err != nil {
		return api.AssignableWorkerList{}, fmt.Errorf("select report %s: %w", reportID, err)
	}
	workers, err := s.listWorkers(ctx, zoneID)
	if err != nil {
		return api.AssignableWorkerList{}, err
	}
	slices.SortStableFunc(workers, compareCandidates(target))
	suggestedIndex := slices.IndexFunc(workers, func(candidate *worker) bool {
		return candidate.isOnShift() && candidate.ID != currentWorkerID.UUID
	})

	items := make([]api.AssignableWorker, len(workers))
	for index, candidate := range workers {
		items[index] = api.AssignableWorker{
			ID:              candidate.ID,
			DisplayName:     candidate.DisplayName,
			IsOnShift:       candidate.isOnShift(),
			ActiveTaskCount: candidate.ActiveTaskCount,
			IsSuggested:     index == suggestedIndex,
		}
		if candidate.isOnShift() {
			items[index].DistanceMeters = new(int(math.Round(candidate.measureDistance(target))))
		}
	}
	return api.AssignableWorkerList{Items: items}, nil
}
