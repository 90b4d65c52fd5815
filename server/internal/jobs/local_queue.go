package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
)

const localQueueCapacity = 10_000

// localQueue holds the jobs that Redis did not accept, for this process to run. It retries
// nothing, because a recurring job finds whatever is still pending.
type localQueue chan Job

func (q localQueue) enqueueJob(job Job) error {
	select {
	case q <- job:
		return nil
	default:
		return fmt.Errorf("the local queue holds its limit of %d jobs", localQueueCapacity)
	}
}

// runJobs runs one job at a time until ctx is cancelled.
func (q localQueue) runJobs(ctx context.Context, definitionByType map[string]Definition) {
	for {
		select {
		case <-ctx.Done():
			return
		case job := <-q:
			if err := runJob(ctx, definitionByType[job.Type], job); err != nil {
				logJobFailure(ctx, job.Type, err)
			}
		}
	}
}

func runJob(ctx context.Context, definition Definition, job Job) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return definition.Handle(ctx, job.ID)
}

func logJobFailure(ctx context.Context, jobType string, err error) {
	slog.ErrorContext(ctx, "job failed", "type", jobType, "error", err)
}
