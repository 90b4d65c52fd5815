package lifecycle

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/lifecycle/transition"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/zone"
)

// LockAsSupervisor locks a report of the caller's zones.
func LockAsSupervisor(ctx context.Context, tx pgx.Tx, caller auth.Caller, id uuid.UUID) (*report.Record, error) {
	record, err := report.Lock(ctx, tx, id)
	if err == nil && !caller.CanSuperviseZone(record.ZoneID) {
		return nil, apperror.NotFound("report", id)
	}
	return record, err
}

type reportChange func(ctx context.Context, tx pgx.Tx, record *report.Record) error

func (s *Service) changeAsSupervisor(ctx context.Context, caller auth.Caller, id uuid.UUID, change reportChange) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		record, err := LockAsSupervisor(ctx, tx, caller, id)
		if err != nil {
			return err
		}
		return change(ctx, tx, record)
	})
}

// AssignReport assigns or reassigns a report to a worker, or to any worker if workerID is nil.
func (s *Service) AssignReport(ctx context.Context, caller auth.Caller, id uuid.UUID, workerID *uuid.UUID) error {
	return s.changeAsSupervisor(ctx, caller, id, func(ctx context.Context, tx pgx.Tx, record *report.Record) error {
		if workerID != nil {
			if err := checkAssignable(ctx, tx, *workerID, record.ZoneID); err != nil {
				return err
			}
		}
		return s.assignNewTask(ctx, tx, record, workerID, &caller.ID)
	})
}

func checkAssignable(ctx context.Context, tx pgx.Tx, workerID, zoneID uuid.UUID) error {
	var isAssignable bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (
			SELECT FROM users JOIN user_zones ON user_id = id
			WHERE id = $1 AND zone_id = $2 AND role = 'worker' AND is_active)`, workerID, zoneID).Scan(&isAssignable)
	if err != nil {
		return fmt.Errorf("select worker %s: %w", workerID, err)
	}
	if !isAssignable {
		return apperror.New(apperror.KindInvalid, api.ErrorCodeWorkerNotAssignable,
			"workerId %s is not an active worker of zone %s", workerID, zoneID).
			WithField("workerId", api.FieldErrorCodeInvalid, nil)
	}
	return nil
}

// RejectReport ends a report with a reason that its author sees, and cancels its task.
func (s *Service) RejectReport(ctx context.Context, caller auth.Caller, id uuid.UUID, reason string) error {
	note := trimNote(&reason)
	if note == nil {
		return apperror.InvalidField("reason", api.FieldErrorCodeRequired, "reason is blank")
	}
	return s.changeAsSupervisor(ctx, caller, id, func(ctx context.Context, tx pgx.Tx, record *report.Record) error {
		event := report.Event{Action: api.ReportActionReject, ByUserID: &caller.ID, At: s.Clock.Now(), Note: note}
		if err := s.applyAction(ctx, tx, record, event); err != nil {
			return err
		}
		return s.cancelActiveTask(ctx, tx, record)
	})
}

// ClearReview removes a report from the Review queue.
func (s *Service) ClearReview(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.changeAsSupervisor(ctx, caller, id, func(ctx context.Context, tx pgx.Tx, record *report.Record) error {
		return s.applyAction(ctx, tx, record, report.Event{Action: api.ReportActionClearReview, ByUserID: &caller.ID, At: s.Clock.Now()})
	})
}

// MovePin corrects a report's position and returns its zone. An assigned report that moves into
// another zone gets an open task there.
func (s *Service) MovePin(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.MovePinInput) (uuid.UUID, error) {
	location, err := zone.Locate(ctx, s.DB, input.Lat, input.Lon)
	if err != nil {
		return uuid.Nil, err
	}
	return location.ZoneID, s.changeAsSupervisor(ctx, caller, id, func(ctx context.Context, tx pgx.Tx, record *report.Record) error {
		event := report.Event{Action: api.ReportActionMovePin, ByUserID: &caller.ID, At: s.Clock.Now(), Note: trimNote(input.Note)}
		if err := s.applyAction(ctx, tx, record, event); err != nil {
			return err
		}
		if err := report.Move(ctx, tx, id, geo.Point{Lat: input.Lat, Lon: input.Lon}, location.ZoneID, location.Address); err != nil {
			return err
		}
		if location.ZoneID == record.ZoneID {
			return nil
		}
		s.PublishChange(ctx, id, location.ZoneID)
		if record.Status == api.ReportStatusSubmitted {
			return nil
		}
		record.ZoneID, record.AutoAssign = location.ZoneID, location.AutoAssign
		return s.assignNewTask(ctx, tx, record, nil, &caller.ID)
	})
}

// MergeReport makes duplicate mirror primary from now on. Both must be locked.
func (s *Service) MergeReport(ctx context.Context, tx pgx.Tx, byUserID uuid.UUID, duplicate, primary *report.Record) error {
	now := s.Clock.Now()
	for _, record := range []*report.Record{primary, duplicate} {
		if _, err := transition.GetNextReportStatus(record.State(), api.ReportActionMerge, now); err != nil {
			return err
		}
	}
	if err := s.cancelActiveTask(ctx, tx, duplicate); err != nil {
		return err
	}
	previousStatus := duplicate.Status
	duplicate.Progress = primary.Progress
	event := report.Event{Action: api.ReportActionMerge, ByUserID: &byUserID, At: now}
	if err := s.saveAndNotify(ctx, tx, duplicate, previousStatus, event, api.NotificationKindReportMerged); err != nil {
		return err
	}
	s.PublishChange(ctx, primary.ID, primary.ZoneID)
	return report.LinkDuplicate(ctx, tx, duplicate.ID, primary.ID)
}
