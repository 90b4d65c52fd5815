package fake

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"saaf.app/server/internal/jobs"
)

const (
	queueCapacity   = 10_000
	maxAttemptCount = 5
	retryDelay      = 2 * time.Second
)

// Queue runs jobs in the process, so that development needs no Redis.
type Queue struct {
	pending  chan jobs.Job
	location *time.Location
}

// NewQueue returns a queue whose cron expressions are in location.
func NewQueue(location *time.Location) *Queue {
	return &Queue{pending: make(chan jobs.Job, queueCapacity), location: location}
}

// Enqueue implements jobs.Queue.
func (q *Queue) Enqueue(_ context.Context, job jobs.Job) error {
	select {
	case q.pending <- job:
		return nil
	default:
		return errors.New("the in-process queue is full")
	}
}

// Run implements jobs.Queue.
func (q *Queue) Run(ctx context.Context, definitions []jobs.Definition) error {
	definitionByType := map[string]jobs.Definition{}
	scheduler := cron.New(cron.WithLocation(q.location))
	for _, definition := range definitions {
		definitionByType[definition.Type] = definition
		if definition.Schedule == "" {
			continue
		}
		if _, err := scheduler.AddFunc(definition.Schedule, func() { runJob(ctx, definition, jobs.Job{}) }); err != nil {
			return fmt.Errorf("parse the schedule of %s: %w", definition.Type, err)
		}
	}
	scheduler.Start()
	var running sync.WaitGroup
	for {
		select {
		case job := <-q.pending:
			running.Go(func() { runJob(ctx, definitionByType[job.Type], job) })
		case <-ctx.Done():
			<-scheduler.Stop().Done()
			running.Wait()
			return nil
		}
	}
}

func runJob(ctx context.Context, definition jobs.Definition, job jobs.Job) {
	for range maxAttemptCount {
		err := definition.Handle(ctx, job.ID)
		if err == nil || ctx.Err() != nil {
			return
		}
		slog.ErrorContext(ctx, "job failed", "type", definition.Type, "error", err)
		select {
		case <-time.After(retryDelay):
		case <-ctx.Done():
			return
		}
	}
}
