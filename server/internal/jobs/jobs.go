// Package jobs runs deferred and recurring work. PostgreSQL holds what is pending, and the queue
// only speeds it up: a job can be lost or repeated, so every handler is idempotent, and a
// recurring job finds whatever was lost.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/internal/database"
)

const enqueueTimeout = time.Second

// Job is one run of a Definition.
type Job struct {
	Type string
	// ID identifies the row to process. A recurring job has none.
	ID uuid.UUID
	// IsUrgent selects a separate queue, which is polled often and retries within seconds.
	IsUrgent bool
}

// Definition is the handler of a job type.
type Definition struct {
	Type string
	// Schedule makes the job recur: "@every 1m", or a cron expression in the deployment's time zone.
	Schedule string
	// Handle returns an error to have the job retried.
	Handle func(ctx context.Context, id uuid.UUID) error
}

// Queue stores jobs and runs them.
type Queue interface {
	Enqueue(ctx context.Context, job Job) error
	// Run processes queued and recurring jobs until ctx is cancelled.
	Run(ctx context.Context, definitions []Definition) error
}

// DefineRecurring returns the definition of a job that runs on a schedule.
func DefineRecurring(jobType, schedule string, handle func(ctx context.Context) error) Definition {
	return Definition{
		Type:     jobType,
		Schedule: schedule,
		Handle:   func(ctx context.Context, _ uuid.UUID) error { return handle(ctx) },
	}
}

// EnqueueAfterCommit enqueues the job once the transaction of ctx has committed. It only logs a
// failure, because the write has succeeded.
func EnqueueAfterCommit(ctx context.Context, queue Queue, job Job) {
	database.AfterCommit(ctx, func(ctx context.Context) {
		ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
		defer cancel()
		if err := queue.Enqueue(ctx, job); err != nil {
			slog.WarnContext(ctx, "enqueue failed", "type", job.Type, "id", job.ID, "error", err)
		}
	})
}
