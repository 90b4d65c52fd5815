package lifecycle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/task"
)

// assignNewTask replaces the report's task with a new one. Assigning a report to the worker who already
// holds it changes nothing, so that their work is not lost.
func (s *Service) assignNewTask(ctx context.Context, tx pgx.Tx, record *report.Record, workerID, byUserID *uuid.UUID) error {
	current, err := findActiveTask(ctx, tx, record)
	if err != nil {
		return err
	}
	if current != nil && workerID != nil && current.IsHeldBy(*workerID) {
		return nil
	}
	if err := s.cancelTask(ctx, tx, record, current); err != nil {
		return err
	}
	created := &task.Record{
		ID: database.NewID(), ReportID: record.ID, ZoneID: record.ZoneID,
		Status: api.TaskStatusOpen, IsAutomatic: byUserID == nil, CreatedAt: s.Clock.Now(),
	}
	if workerID != nil {
		s.setWorker(created, record, *workerID)
	} else if record.AutoAssign {
		s.enqueueDispatch(ctx, record.ZoneID)
	}
	if err := s.recordAssignment(ctx, tx, record, created, byUserID); err != nil {
		return err
	}
	return task.Insert(ctx, tx, created)
}

// AssignAutomatically gives a locked report to a worker, if it is submitted or its task is open.
// An open task keeps its id, so that the offline updates of a worker who lost it can still count.
func (s *Service) AssignAutomatically(ctx context.Context, tx pgx.Tx, record *report.Record, workerID uuid.UUID) (isAssigned bool, err error) {
	if record.Status == api.ReportStatusSubmitted && record.MergedIntoID == nil {
		return true, s.assignNewTask(ctx, tx, record, &workerID, nil)
	}
	current, err := findActiveTask(ctx, tx, record)
	if err != nil || current == nil || current.Status != api.TaskStatusOpen {
		return false, err
	}
	s.setWorker(current, record, workerID)
	current.IsAutomatic = true
	if err := s.recordAssignment(ctx, tx, record, current, nil); err != nil {
		return false, err
	}
	return true, task.Save(ctx, tx, current)
}

func (s *Service) recordAssignment(ctx context.Context, tx pgx.Tx, record *report.Record, assigned *task.Record, byUserID *uuid.UUID) error {
	event := report.Event{Action: api.ReportActionReassign, ByUserID: byUserID, WorkerID: assigned.WorkerID, At: s.Clock.Now()}
	if record.Status == api.ReportStatusSubmitted {
		event.Action = api.ReportActionAssign
	}
	record.TaskID = &assigned.ID
	if err := s.applyAction(ctx, tx, record, event); err != nil {
		return err
	}
	return s.notifyWorker(ctx, assigned.WorkerID, api.NotificationKindTaskAssigned, record)
}

// setWorker makes a task accepted. In a zone with automatic assignment it starts the start timeout.
func (s *Service) setWorker(current *task.Record, record *report.Record, workerID uuid.UUID) {
	current.Status, current.WorkerID, current.StartDeadline = api.TaskStatusAccepted, &workerID, nil
	if record.AutoAssign {
		current.StartDeadline = new(s.Clock.Now().Add(time.Duration(record.StartTimeoutMinutes) * time.Minute))
	}
}

// findActiveTask returns nil if the report has no active task of its own.
func findActiveTask(ctx context.Context, tx pgx.Tx, record *report.Record) (current *task.Record, err error) {
	if record.TaskID != nil && record.MergedIntoID == nil {
		current, err = task.Find(ctx, tx, *record.TaskID)
	}
	if current != nil && !current.IsActive() {
		current = nil
	}
	return current, err
}

func (s *Service) cancelActiveTask(ctx context.Context, tx pgx.Tx, record *report.Record) error {
	current, err := findActiveTask(ctx, tx, record)
	if err != nil {
		return err
	}
	return s.cancelTask(ctx, tx, record, current)
}

// cancelTask does nothing if current is nil.
func (s *Service) cancelTask(ctx context.Context, tx pgx.Tx, record *report.Record, current *task.Record) error {
	if current == nil {
		return nil
	}
	current.Status, current.EndedAt, current.StartDeadline = api.TaskStatusCancelled, new(s.Clock.Now()), nil
	if err := task.Save(ctx, tx, current); err != nil {
		return err
	}
	return s.notifyWorker(ctx, current.WorkerID, api.NotificationKindTaskCancelled, record)
}

// ReleaseTask makes an accepted or started task open again, if shouldRelease holds for it once its
// report is locked.
func (s *Service) ReleaseTask(ctx context.Context, id uuid.UUID, shouldRelease func(current task.Record) bool) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		record, current, err := lockTask(ctx, tx, id)
		if err != nil || !current.IsActive() || current.Status == api.TaskStatusOpen || !shouldRelease(*current) {
			return err
		}
		now, workerID := s.Clock.Now(), current.WorkerID
		if workerID != nil {
			if err := task.SaveRelease(ctx, tx, id, *workerID, now); err != nil {
				return err
			}
		}
		released := &task.Record{ID: id, Status: api.TaskStatusOpen, LatePhotoIDs: current.LatePhotoIDs}
		if current.BeforePhotoID != nil {
			released.LatePhotoIDs = append(released.LatePhotoIDs, *current.BeforePhotoID)
		}
		if err := task.Save(ctx, tx, released); err != nil {
			return err
		}
		if err := s.applyAction(ctx, tx, record, report.Event{Action: api.ReportActionRelease, WorkerID: workerID, At: now}); err != nil {
			return err
		}
		return s.notifyWorker(ctx, workerID, api.NotificationKindTaskReleased, record)
	})
}

// ReleaseWorkerTasks makes every active task of a worker open again.
func (s *Service) ReleaseWorkerTasks(ctx context.Context, workerID uuid.UUID) error {
	ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
		`SELECT id FROM tasks WHERE worker_id = $1 AND ended_at IS NULL ORDER BY report_id`, workerID)
	if err != nil {
		return fmt.Errorf("select tasks of worker %s: %w", workerID, err)
	}
	for _, id := range ids {
		if err := s.ReleaseTask(ctx, id, func(current task.Record) bool { return current.IsHeldBy(workerID) }); err != nil {
			return err
		}
	}
	return nil
}

// lockTask reads the task twice: first to learn which report to lock, and then under that lock.
func lockTask(ctx context.Context, tx pgx.Tx, id uuid.UUID) (*report.Record, *task.Record, error) {
	current, err := task.Find(ctx, tx, id)
	if err != nil {
		return nil, nil, err
	}
	record, err := report.Lock(ctx, tx, current.ReportID)
	if err != nil {
		return nil, nil, err
	}
	current, err = task.Find(ctx, tx, id)
	return record, current, err
}
