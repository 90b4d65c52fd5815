// Package notification stores messages for users and delivers them through push gateways.
package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
)

// The job types of this package.
const (
	JobDeliver = "notification:deliver"
	JobRecover = "notification:recover"
	JobExpire  = "notification:expire"
)

const (
	recoveryDelay     = 10 * time.Second
	recoveryBatchSize = 2000
	retention         = 90 * 24 * time.Hour
)

// PushGateway tells a user's devices about a notification.
type PushGateway interface {
	Send(ctx context.Context, userID uuid.UUID, notification api.Notification) error
}

// Service creates, delivers and lists notifications.
type Service struct {
	DB           *database.DB
	Clock        clock.Clock
	Queue        jobs.Queue
	PushGateways []PushGateway
}

// Create stores a notification in the transaction of ctx, and has it delivered after the commit.
// A recipient who has requested deletion gets none.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, kind api.NotificationKind, params map[string]any) error {
	id := database.NewID()
	result, err := s.DB.Exec(ctx, `
		INSERT INTO notifications (id, user_id, kind, params, created_at)
		SELECT $1, id, $3, coalesce($4::jsonb, '{}'), $5 FROM users WHERE id = $2 AND deletion_requested_at IS NULL`,
		id, userID, kind, params, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("create notification %s: %w", kind, err)
	}
	if result.RowsAffected() > 0 {
		jobs.EnqueueAfterCommit(ctx, s.Queue, jobs.Job{Type: JobDeliver, ID: id})
	}
	return nil
}

// ListJobs returns the job definitions of this package.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{
		{Type: JobDeliver, Handle: s.deliverNotification},
		jobs.DefineRecurring(JobRecover, "@every 10s", s.recoverUndelivered),
		jobs.DefineRecurring(JobExpire, "10 3 * * *", s.deleteExpired),
	}
}

// deliverNotification holds the row lock while it sends, so that a repeated job sends nothing.
func (s *Service) deliverNotification(ctx context.Context, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var userID uuid.UUID
		notification := api.Notification{ID: id}
		err := tx.QueryRow(ctx, `
			UPDATE notifications SET delivered_at = $2 WHERE id = $1 AND delivered_at IS NULL
			RETURNING user_id, kind, params, created_at`,
			id, s.Clock.Now()).Scan(&userID, &notification.Kind, &notification.Params, &notification.CreatedAt)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim notification %s: %w", id, err)
		}
		for _, gateway := range s.PushGateways {
			if err := gateway.Send(ctx, userID, notification); err != nil {
				return fmt.Errorf("push notification %s: %w", id, err)
			}
		}
		return nil
	})
}

// recoverUndelivered enqueues again what a crash or a Redis outage left behind.
func (s *Service) recoverUndelivered(ctx context.Context) error {
	ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID], `
		SELECT id FROM notifications WHERE delivered_at IS NULL AND created_at <= $1 ORDER BY created_at LIMIT $2`,
		s.Clock.Now().Add(-recoveryDelay), recoveryBatchSize)
	if err != nil {
		return fmt.Errorf("list undelivered notifications: %w", err)
	}
	for _, id := range ids {
		if err := s.Queue.Enqueue(ctx, jobs.Job{Type: JobDeliver, ID: id}); err != nil {
			return fmt.Errorf("enqueue notification %s: %w", id, err)
		}
	}
	return nil
}

func (s *Service) deleteExpired(ctx context.Context) error {
	_, err := s.DB.Exec(ctx, `DELETE FROM notifications WHERE created_at < $1`, s.Clock.Now().Add(-retention))
	return err
}
