package lifecycle

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/lifecycle/transition"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/task"
)

// taskUpdate is a worker's request, which may have waited in the outbox for days.
type taskUpdate struct {
	action     api.TaskAction
	capturedAt *time.Time
	// photoURL is empty if the action takes no photo.
	photoURL string
}

// taskChange receives the task with its new status, and the capture time.
type taskChange func(ctx context.Context, tx pgx.Tx, record *report.Record, current *task.Record, at time.Time) error

// updateTask runs what all of a worker's actions share: scope, ownership and the transition.
func (s *Service) updateTask(ctx context.Context, caller auth.Caller, id uuid.UUID, update taskUpdate, change taskChange) error {
	err := s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		record, current, err := lockTask(ctx, tx, id)
		if err != nil {
			return err
		}
		if !caller.CanAccessZone(current.ZoneID) {
			return apperror.NotFound("task", id)
		}
		// A queued acceptance can arrive after dispatch has given the task to the same worker.
		if update.action == api.TaskActionAccept && current.Status == api.TaskStatusAccepted && current.IsHeldBy(caller.ID) {
			return nil
		}
		at := clock.GetLatest(clock.ResolveCaptureTime(update.capturedAt, s.Clock.Now()), current.CreatedAt)
		if current.StartedAt != nil {
			at = clock.GetLatest(at, *current.StartedAt)
		}
		if err := s.claimTask(ctx, tx, record, current, caller.ID, update.action, at); err != nil {
			return err
		}
		if current.Status, err = transition.GetNextTaskStatus(current.Status, update.action); err != nil {
			return err
		}
		current.StartDeadline = nil
		if err := change(ctx, tx, record, current, at); err != nil {
			return err
		}
		return task.Save(ctx, tx, current)
	})
	isLate := apperror.HasCode(err, api.ErrorCodeTaskCancelled) || apperror.HasCode(err, api.ErrorCodeTaskTaken)
	if isLate && update.photoURL != "" {
		if keepErr := s.keepLatePhoto(ctx, caller.ID, id, update.photoURL); keepErr != nil {
			return keepErr
		}
	}
	return err
}

// claimTask refuses a worker who does not hold the task. A worker who lost it to the start timeout
// gets it back while it is open, and also from a worker who has not started, if the update was
// captured before the timeout.
func (s *Service) claimTask(
	ctx context.Context, tx pgx.Tx, record *report.Record, current *task.Record,
	workerID uuid.UUID, action api.TaskAction, at time.Time,
) error {
	if current.Status == api.TaskStatusCancelled {
		return apperror.New(apperror.KindConflict, api.ErrorCodeTaskCancelled, "task %s was cancelled", current.ID).
			WithParam("status", current.Status)
	}
	isOpen := current.Status == api.TaskStatusOpen
	if current.IsHeldBy(workerID) || (isOpen && action == api.TaskActionAccept) {
		return nil
	}
	releasedAt, err := task.FindReleaseTime(ctx, tx, current.ID, workerID)
	if err != nil {
		return err
	}
	if releasedAt == nil && isOpen {
		return transition.NewInvalidTransitionError(action, current.Status)
	}
	canDisplace := releasedAt != nil && current.Status == api.TaskStatusAccepted && at.Before(*releasedAt)
	if !isOpen && (!canDisplace || action == api.TaskActionAccept) {
		return apperror.New(apperror.KindConflict, api.ErrorCodeTaskTaken, "another worker holds task %s", current.ID).
			WithParam("status", current.Status)
	}
	displacedWorkerID := current.WorkerID
	s.setWorker(current, record, workerID)
	return s.notifyWorker(ctx, displacedWorkerID, api.NotificationKindTaskCancelled, record)
}

// keepLatePhoto attaches the photo of a refused update to the task, as a record of the visit.
func (s *Service) keepLatePhoto(ctx context.Context, workerID, taskID uuid.UUID, photoURL string) error {
	err := s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		_, current, err := lockTask(ctx, tx, taskID)
		if err != nil || !current.HasLatePhotoCapacity() {
			return err
		}
		ids, err := media.Attach(ctx, tx, workerID, "photoUrl", api.MediaKindPhoto, []string{photoURL}, s.Clock.Now())
		if err != nil || slices.Contains(current.LatePhotoIDs, ids[0]) {
			return err
		}
		current.LatePhotoIDs = append(current.LatePhotoIDs, ids[0])
		return task.Save(ctx, tx, current)
	})
	if _, isInvalidPhoto := errors.AsType[*apperror.Error](err); isInvalidPhoto {
		return nil
	}
	return err
}
