package dispatch

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/reportfilter"
)

// waitingReport is submitted, or has an open task.
type waitingReport struct {
	geo.Point
	ID uuid.UUID
	// ReleasedWorkerIDs lost its task to the start timeout. They can accept it, but are not given it.
	ReleasedWorkerIDs []uuid.UUID
}

// DispatchZone assigns the zone's waiting reports, earliest due first, until no worker on shift is
// under the cap. It does nothing without automatic assignment. Runs may overlap.
func (s *Service) DispatchZone(ctx context.Context, zoneID uuid.UUID) error {
	var taskCap int
	err := s.DB.QueryRow(ctx,
		`SELECT coalesce((SELECT max_tasks_per_worker FROM zones WHERE id = $1 AND auto_assign), 0)`, zoneID).Scan(&taskCap)
	if err != nil {
		return fmt.Errorf("select settings of zone %s: %w", zoneID, err)
	}
	if taskCap == 0 {
		return nil
	}
	workers, err := s.listWorkers(ctx, zoneID)
	if err != nil {
		return err
	}
	if len(selectCandidates(workers, taskCap, nil)) == 0 {
		return nil
	}
	waitingReports, err := s.listWaitingReports(ctx, zoneID)
	if err != nil {
		return err
	}
	for _, waiting := range waitingReports {
		if err := s.dispatchReport(ctx, zoneID, waiting, workers, taskCap); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) listWaitingReports(ctx context.Context, zoneID uuid.UUID) ([]waitingReport, error) {
	waitingReports, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[waitingReport], `
		SELECT r.id, r.lat, r.lon, ARRAY(SELECT worker_id FROM task_releases WHERE task_id = r.task_id) AS released_worker_ids
		FROM reports r
		WHERE r.zone_id = $1 AND r.merged_into_id IS NULL AND `+reportfilter.UnresolvedCondition+`
			AND (r.status = 'submitted' OR r.task_id IN (SELECT id FROM tasks WHERE zone_id = $1 AND status = 'open'))
		ORDER BY r.due_at, r.id`, zoneID)
	if err != nil {
		return nil, fmt.Errorf("select waiting reports of zone %s: %w", zoneID, err)
	}
	return waitingReports, nil
}

func selectCandidates(workers []*worker, taskCap int, excludedIDs []uuid.UUID) []*worker {
	return slices.DeleteFunc(slices.Clone(workers), func(candidate *worker) bool {
		return !candidate.isOnShift() || candidate.ActiveTaskCount >= taskCap || slices.Contains(excludedIDs, candidate.ID)
	})
}

// dispatchReport tries the best candidate, and then the next if another run has filled that one.
func (s *Service) dispatchReport(ctx context.Context, zoneID uuid.UUID, waiting waitingReport, workers []*worker, taskCap int) error {
	for {
		candidates := selectCandidates(workers, taskCap, waiting.ReleasedWorkerIDs)
		if len(candidates) == 0 {
			return nil
		}
		best := slices.MinFunc(candidates, compareCandidates(waiting.Point))
		isWorkerFull := false
		err := s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
			record, err := report.Lock(ctx, tx, waiting.ID)
			if err != nil || record.ZoneID != zoneID {
				return err
			}
			if best.ActiveTaskCount, err = lockAndCountTasks(ctx, tx, best.ID); err != nil {
				return err
			}
			if isWorkerFull = best.ActiveTaskCount >= taskCap; isWorkerFull {
				return nil
			}
			isAssigned, err := s.Lifecycle.AssignAutomatically(ctx, tx, record, best.ID)
			if isAssigned {
				best.ActiveTaskCount++
			}
			return err
		})
		if err != nil || !isWorkerFull {
			return err
		}
	}
}

// lockAndCountTasks serializes assignments to one worker, who can serve several zones. The count is
// a separate statement so that it sees what the previous holder of the lock committed.
func lockAndCountTasks(ctx context.Context, tx pgx.Tx, workerID uuid.UUID) (int, error) {
	if err := database.LockName(ctx, tx, "dispatch "+workerID.String()); err != nil {
		return 0, err
	}
	taskCount, err := database.CollectOneRow(ctx, tx, pgx.RowTo[int],
		`SELECT count(*) FROM tasks WHERE worker_id = $1 AND ended_at IS NULL`, workerID)
	if err != nil {
		return 0, fmt.Errorf("count tasks of worker %s: %w", workerID, err)
	}
	return taskCount, nil
}
