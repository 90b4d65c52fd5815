package lifecycle

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/task"
)

// WithdrawReport ends the author's submitted report. Reports that were merged with it continue.
func (s *Service) WithdrawReport(ctx context.Context, authorID, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		record, _, err := lockAsAuthor(ctx, tx, authorID, id)
		if err != nil {
			return err
		}
		primaryID, err := report.Unlink(ctx, tx, id)
		if err != nil {
			return err
		}
		if primaryID != nil {
			s.PublishChange(ctx, *primaryID, record.ZoneID)
		}
		return s.applyAction(ctx, tx, record, report.Event{Action: api.ReportActionWithdraw, ByUserID: &authorID, At: s.Clock.Now()})
	})
}

// ReopenReport returns a resolved report, and those merged with it, to submitted.
func (s *Service) ReopenReport(ctx context.Context, authorID, id uuid.UUID, note *string) error {
	event := report.Event{Action: api.ReportActionReopen, ByUserID: &authorID, At: s.Clock.Now(), Note: trimNote(note)}
	return s.answerResolution(ctx, id, event, task.OutcomeReopened)
}

// ConfirmReport records that the author found the problem fixed. They can still reopen the report.
func (s *Service) ConfirmReport(ctx context.Context, authorID, id uuid.UUID) error {
	event := report.Event{Action: api.ReportActionConfirm, ByUserID: &authorID, At: s.Clock.Now()}
	return s.answerResolution(ctx, id, event, task.OutcomeConfirmed)
}

func (s *Service) answerResolution(ctx context.Context, id uuid.UUID, event report.Event, outcome task.Outcome) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		_, primary, err := lockAsAuthor(ctx, tx, *event.ByUserID, id)
		if err != nil {
			return err
		}
		if err := task.SetOutcome(ctx, tx, primary.TaskID, outcome); err != nil {
			return err
		}
		// A deleted zone has no staff who could see the reopened report.
		if outcome == task.OutcomeReopened {
			if err := report.LeaveDeletedZone(ctx, tx, primary); err != nil {
				return err
			}
		}
		return s.applyAction(ctx, tx, primary, event)
	})
}

func lockAsAuthor(ctx context.Context, tx pgx.Tx, authorID, id uuid.UUID) (record, primary *report.Record, err error) {
	record, primary, err = report.LockWithPrimary(ctx, tx, id)
	if err == nil && !record.IsWrittenBy(authorID) {
		err = apperror.NotFound("report", id)
	}
	return record, primary, err
}
