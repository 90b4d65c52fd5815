// Package deletion erases a user across features. Counts, statuses and stars remain.
package deletion

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/account"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/live"
)

// The job types of this package.
const (
	JobEraseUser    = "deletion:erase_user"
	JobErasePending = "deletion:erase_pending"
)

// Service takes deletion requests and carries them out.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Queue     jobs.Queue
	Broker    *live.Broker
	Lifecycle *lifecycle.Service
}

// RequestDeletion revokes the user's access, removes their contact details and releases their
// tasks at once, and leaves the rest to a job. The contact can then sign up as a new user.
func (s *Service) RequestDeletion(ctx context.Context, actorID, userID uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		if err := account.CheckNotLastAdmin(ctx, tx, userID); err != nil {
			return err
		}
		now := s.Clock.Now()
		result, err := tx.Exec(ctx, `
			WITH deleted_codes AS (
				DELETE FROM otp_codes WHERE destination IN (SELECT unnest(ARRAY[phone, email]) FROM users WHERE id = $1)
			)
			UPDATE users SET deletion_requested_at = $2, display_name = '', phone = NULL, email = NULL, push_token = NULL
			WHERE id = $1 AND deletion_requested_at IS NULL`, userID, now)
		if err != nil {
			return fmt.Errorf("mark user %s for deletion: %w", userID, err)
		}
		if result.RowsAffected() == 0 {
			return apperror.NotFound("user", userID)
		}
		if err := s.Lifecycle.ReleaseWorkerTasks(ctx, userID); err != nil {
			return err
		}
		s.Broker.DisconnectUser(ctx, userID)
		jobs.EnqueueAfterCommit(ctx, s.Queue, jobs.Job{Type: JobEraseUser, ID: userID})
		return audit.Record(ctx, tx, audit.Entry{
			Action: api.AuditActionDeletionRequested, ActorID: actorID, TargetID: userID, At: now,
		})
	})
}

// ListJobs returns the job definitions of this package.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{
		{Type: JobEraseUser, Handle: s.eraseUser},
		jobs.DefineRecurring(JobErasePending, "@every 10m", s.erasePending),
	}
}

// erasePending erases the users whose job was lost, and the reports that have since closed.
func (s *Service) erasePending(ctx context.Context) error {
	userIDs, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
		`SELECT id FROM users WHERE deletion_requested_at IS NOT NULL`)
	if err != nil {
		return fmt.Errorf("list users to erase: %w", err)
	}
	for _, userID := range userIDs {
		err = errors.Join(err, s.eraseUser(ctx, userID))
	}
	return errors.Join(err, s.eraseDueReports(ctx))
}
