// Package dispatch chooses workers for reports by shift, load and distance, and takes back the
// tasks that are not started in time.
package dispatch

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/task"
)

// Service suggests workers and runs automatic assignment.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Lifecycle *lifecycle.Service
}

// ListJobs returns the job that a change enqueues, and the recurring jobs. DispatchAllZones also notices new
// shifts and changed zone settings.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{
		{Type: lifecycle.JobTypeDispatchZone, Handle: s.DispatchZone},
		jobs.DefineRecurring("dispatch:all_zones", "@every 15s", s.DispatchAllZones),
		jobs.DefineRecurring("dispatch:release", "@every 1m", s.ReleaseStalledTasks),
	}
}

// DispatchAllZones runs DispatchZone for each zone with automatic assignment.
func (s *Service) DispatchAllZones(ctx context.Context) error {
	zoneIDs, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
		`SELECT id FROM zones WHERE auto_assign AND archived_at IS NULL`)
	if err != nil {
		return fmt.Errorf("select zones with automatic assignment: %w", err)
	}
	for _, zoneID := range zoneIDs {
		err = errors.Join(err, s.DispatchZone(ctx, zoneID))
	}
	return err
}

// ReleaseStalledTasks makes a task open again if its start deadline has passed, or if its worker
// is no longer an active worker of its zone.
func (s *Service) ReleaseStalledTasks(ctx context.Context) error {
	type stalledTask struct {
		ID uuid.UUID
		// IneligibleWorkerID is nil if the worker may still work in the zone.
		IneligibleWorkerID *uuid.UUID
	}
	now := s.Clock.Now()
	stalledTasks, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByPos[stalledTask], `
		SELECT t.id, CASE WHEN uz.user_id IS NULL THEN t.worker_id END
		FROM tasks t
		LEFT JOIN users u ON u.id = t.worker_id AND u.role = 'worker' AND u.is_active
		LEFT JOIN user_zones uz ON uz.user_id = u.id AND uz.zone_id = t.zone_id
		WHERE t.status IN ('accepted', 'started') AND (uz.user_id IS NULL OR t.start_deadline <= $1)`, now)
	if err != nil {
		return fmt.Errorf("select stalled tasks: %w", err)
	}
	for _, stalled := range stalledTasks {
		err = errors.Join(err, s.Lifecycle.ReleaseTask(ctx, stalled.ID, func(current task.Record) bool {
			isTimedOut := current.StartDeadline != nil && !current.StartDeadline.After(now)
			isIneligible := stalled.IneligibleWorkerID != nil && current.IsHeldBy(*stalled.IneligibleWorkerID)
			return isTimedOut || isIneligible || current.WorkerID == nil
		}))
	}
	return err
}
