package lifecycle

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/task"
)

const maxTaskDistanceMeters = 100

// AcceptTask gives an open task to the caller. Of several workers, the first to lock the report wins.
func (s *Service) AcceptTask(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.updateTask(ctx, caller, id, taskUpdate{action: api.TaskActionAccept},
		func(ctx context.Context, _ pgx.Tx, record *report.Record, current *task.Record, _ time.Time) error {
			s.setWorker(current, record, caller.ID)
			s.PublishChange(ctx, record.ID, record.ZoneID, caller.ID)
			return nil
		})
}

// StartTask records the before-photo, which must have been taken within 100 m of the report.
func (s *Service) StartTask(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.StartTaskInput) error {
	update := taskUpdate{action: api.TaskActionStart, capturedAt: input.CapturedAt, photoURL: input.BeforePhotoURL}
	return s.updateTask(ctx, caller, id, update,
		func(ctx context.Context, tx pgx.Tx, record *report.Record, current *task.Record, at time.Time) error {
			if distanceMeters := measureDistance(record, input.Lat, input.Lon); distanceMeters > maxTaskDistanceMeters {
				return apperror.New(apperror.KindInvalid, api.ErrorCodeTooFarFromTask,
					"the fix is %d m from the task; the limit is %d m", distanceMeters, maxTaskDistanceMeters).
					WithParam("distanceMeters", distanceMeters).WithParam("maxDistanceMeters", maxTaskDistanceMeters).
					WithField("lat", api.FieldErrorCodeOutOfRange, nil)
			}
			photoID, err := media.AttachEvidence(ctx, tx, caller.ID, "beforePhotoUrl", input.BeforePhotoURL, s.Clock.Now())
			if err != nil {
				return err
			}
			current.BeforePhotoID, current.StartedAt = &photoID, &at
			current.StartLat, current.StartLon = &input.Lat, &input.Lon
			current.IsLocationMocked = input.IsMocked != nil && *input.IsMocked
			return s.applyAction(ctx, tx, record, newWorkerEvent(api.ReportActionStart, current, at))
		})
}

// CompleteTask records the after-photo and resolves the report. A doubtful fix does not stop it,
// but puts the report in the Review queue.
func (s *Service) CompleteTask(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.CompleteTaskInput) error {
	update := taskUpdate{action: api.TaskActionComplete, capturedAt: input.CapturedAt, photoURL: input.AfterPhotoURL}
	return s.updateTask(ctx, caller, id, update,
		func(ctx context.Context, tx pgx.Tx, record *report.Record, current *task.Record, at time.Time) error {
			photoID, err := media.AttachEvidence(ctx, tx, caller.ID, "afterPhotoUrl", input.AfterPhotoURL, s.Clock.Now())
			if err != nil {
				return err
			}
			endTask(record, current, input.Lat, input.Lon, at)
			current.AfterPhotoID, current.Note, current.IsVerificationPending = &photoID, trimNote(input.Note), true
			current.IsLocationMocked = current.IsLocationMocked || (input.IsMocked != nil && *input.IsMocked)
			record.ReviewReasons = listLocationReviewReasons(current)
			jobs.EnqueueAfterCommit(ctx, s.Queue, jobs.Job{Type: JobTypeVerifyTask, ID: id})
			return s.applyAction(ctx, tx, record, newWorkerEvent(api.ReportActionComplete, current, at))
		})
}

// BlockTask ends the task and puts its report in the supervisor's Blocked queue.
func (s *Service) BlockTask(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.BlockTaskInput) error {
	note := trimNote(input.Note)
	if input.Reason == api.BlockReasonOther && note == nil {
		return apperror.InvalidField("note", api.FieldErrorCodeRequired, "the reason %q needs a note", input.Reason)
	}
	return s.updateTask(ctx, caller, id, taskUpdate{action: api.TaskActionBlock, capturedAt: input.CapturedAt},
		func(ctx context.Context, tx pgx.Tx, record *report.Record, current *task.Record, at time.Time) error {
			endTask(record, current, input.Lat, input.Lon, at)
			current.BlockReason, current.Note = &input.Reason, note
			return s.applyAction(ctx, tx, record, newWorkerEvent(api.ReportActionBlock, current, at))
		})
}

func endTask(record *report.Record, current *task.Record, lat, lon *float64, at time.Time) {
	current.EndedAt = &at
	if lat != nil && lon != nil {
		current.EndLat, current.EndLon, current.EndDistanceMeters = lat, lon, new(measureDistance(record, *lat, *lon))
	}
}

func listLocationReviewReasons(done *task.Record) []api.ReviewReason {
	var reasons []api.ReviewReason
	if done.EndDistanceMeters == nil {
		reasons = append(reasons, api.ReviewReasonMissingLocation)
	} else if *done.EndDistanceMeters > maxTaskDistanceMeters {
		reasons = append(reasons, api.ReviewReasonFarFromTask)
	}
	if done.IsLocationMocked {
		reasons = append(reasons, api.ReviewReasonMockedLocation)
	}
	return reasons
}

// measureDistance rounds to whole meters, so that a refusal never shows a distance within the limit.
func measureDistance(record *report.Record, lat, lon float64) int {
	return int(math.Round(geo.ComputeDistanceMeters(record.Point, geo.Point{Lat: lat, Lon: lon})))
}

func newWorkerEvent(action api.ReportAction, current *task.Record, at time.Time) report.Event {
	return report.Event{
		Action: action, ByUserID: current.WorkerID, WorkerID: current.WorkerID, At: at,
		Note: current.Note, BlockReason: current.BlockReason,
	}
}
