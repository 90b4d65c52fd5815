package lifecycle

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/task"
)

// FinishVerification records the result of comparing a done task's after-photo, once. A copy puts
// the report in the Review queue, unless the report has been reopened since.
func (s *Service) FinishVerification(ctx context.Context, taskID uuid.UUID, isCopy bool) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		record, done, err := lockTask(ctx, tx, taskID)
		if err != nil || !done.IsVerificationPending {
			return err
		}
		done.IsVerificationPending = false
		if err := task.Save(ctx, tx, done); err != nil {
			return err
		}
		if !isCopy || record.TaskID == nil || *record.TaskID != taskID {
			return nil
		}
		s.PublishChange(ctx, record.ID, record.ZoneID)
		return report.AddReviewReason(ctx, tx, record.ID, api.ReviewReasonCopiedPhoto)
	})
}
