package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/robfig/cron/v3"
)

const (
	jobTimeout      = 10 * time.Minute
	shutdownTimeout = 10 * time.Second
	// After a failed enqueue, others skip Redis for this long. Otherwise a request that enqueues
	// hundreds of jobs would wait for Redis hundreds of times.
	failureCooldown = 3 * time.Second
)

// queuePolicy configures the workers of one asynq queue.
type queuePolicy struct {
	name          string
	concurrency   int
	pollInterval  time.Duration
	maxRetryCount int
	maxRetryDelay time.Duration
}

var (
	defaultPolicy = queuePolicy{
		name: "default", concurrency: 6, pollInterval: 200 * time.Millisecond,
		maxRetryCount: 8, maxRetryDelay: 5 * time.Minute,
	}
	urgentPolicy = queuePolicy{
		name: "urgent", concurrency: 16, pollInterval: 50 * time.Millisecond,
		maxRetryCount: 20, maxRetryDelay: 5 * time.Second,
	}
	// Recurring jobs recover alerts and escalate them, so they must not wait behind a backlog.
	recurringPolicy = queuePolicy{name: "recurring", concurrency: 4, pollInterval: 500 * time.Millisecond}

	policies = []queuePolicy{defaultPolicy, urgentPolicy, recurringPolicy}
)

// RedisQueue is a Queue on asynq that any number of servers can share. While Redis is down, each
// server runs its own jobs, and every recurring job, so that an alert is still sent.
type RedisQueue struct {
	redis       asynq.RedisConnOpt
	client      *asynq.Client
	namespace   string
	location    *time.Location
	failedAt    atomic.Pointer[time.Time]
	localQueues map[queuePolicy]localQueue
}

// OpenRedisQueue connects to Redis. Queues with different namespaces share no jobs.
func OpenRedisQueue(redisURL, namespace string, location *time.Location) (*RedisQueue, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must have the form redis://:password@host:6379/0")
	}
	queue := &RedisQueue{
		redis: redis, client: asynq.NewClient(redis), namespace: namespace, location: location,
		localQueues: map[queuePolicy]localQueue{},
	}
	for _, policy := range policies {
		queue.localQueues[policy] = make(localQueue, localQueueCapacity)
	}
	if err := queue.client.Ping(); err != nil {
		return nil, errors.Join(fmt.Errorf("the Redis server at REDIS_URL is unreachable: %w", err), queue.Close())
	}
	return queue, nil
}

// Close releases the connections that Enqueue uses.
func (q *RedisQueue) Close() error {
	return q.client.Close()
}

// Enqueue implements Queue.
func (q *RedisQueue) Enqueue(ctx context.Context, job Job) error {
	policy := defaultPolicy
	if job.IsUrgent {
		policy = urgentPolicy
	}
	if failedAt := q.failedAt.Load(); failedAt == nil || time.Since(*failedAt) >= failureCooldown {
		if q.sendToRedis(ctx, job, policy) {
			return nil
		}
	}
	return q.localQueues[policy].enqueueJob(job)
}

// Run implements Queue.
func (q *RedisQueue) Run(ctx context.Context, definitions []Definition) error {
	handlers := asynq.NewServeMux()
	scheduler := cron.New(cron.WithLocation(q.location))
	definitionByType := map[string]Definition{}
	for _, definition := range definitions {
		definitionByType[definition.Type] = definition
		handlers.HandleFunc(definition.Type, func(ctx context.Context, task *asynq.Task) error {
			id, err := uuid.FromBytes(task.Payload())
			if err != nil {
				return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
			}
			return definition.Handle(ctx, id)
		})
		if definition.Schedule == "" {
			continue
		}
		schedule, err := cron.ParseStandard(definition.Schedule)
		if err != nil {
			return fmt.Errorf("parse the schedule of %s: %w", definition.Type, err)
		}
		scheduler.Schedule(schedule, cron.FuncJob(func() { q.enqueueRecurring(ctx, definition.Type, schedule) }))
	}
	for _, policy := range policies {
		server := asynq.NewServer(q.redis, q.buildServerConfig(policy))
		if err := server.Start(handlers); err != nil {
			return fmt.Errorf("start the workers of queue %s: %w", policy.name, err)
		}
		defer server.Shutdown()
	}
	var localWorkers sync.WaitGroup
	for policy, queue := range q.localQueues {
		for range policy.concurrency {
			localWorkers.Go(func() { queue.runJobs(ctx, definitionByType) })
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	localWorkers.Wait()
	return nil
}

// enqueueRecurring runs on every server. All of them derive the same task id from the current
// period, and Redis accepts it once.
func (q *RedisQueue) enqueueRecurring(ctx context.Context, jobType string, schedule cron.Schedule) {
	period := time.Minute
	if interval, ok := schedule.(cron.ConstantDelaySchedule); ok {
		period = interval.Delay
	}
	taskID := fmt.Sprintf("%s:%d", jobType, time.Now().Truncate(period).Unix())
	job := Job{Type: jobType}
	if q.sendToRedis(ctx, job, recurringPolicy, asynq.TaskID(taskID), asynq.Retention(2*period)) {
		return
	}
	if err := q.localQueues[recurringPolicy].enqueueJob(job); err != nil {
		slog.WarnContext(ctx, "enqueue failed", "type", jobType, "error", err)
	}
}

// sendToRedis reports whether Redis has the job. A failure starts the cooldown.
func (q *RedisQueue) sendToRedis(ctx context.Context, job Job, policy queuePolicy, options ...asynq.Option) bool {
	task := asynq.NewTask(job.Type, job.ID[:],
		asynq.Queue(q.getQueueName(policy)), asynq.MaxRetry(policy.maxRetryCount), asynq.Timeout(jobTimeout))
	_, err := q.client.EnqueueContext(ctx, task, options...)
	if err == nil || errors.Is(err, asynq.ErrTaskIDConflict) {
		return true
	}
	q.failedAt.Store(new(time.Now()))
	slog.WarnContext(ctx, "Redis did not accept the job; it runs in this process", "type", job.Type, "error", err)
	return false
}

func (q *RedisQueue) getQueueName(policy queuePolicy) string {
	return q.namespace + ":" + policy.name
}

func (q *RedisQueue) buildServerConfig(policy queuePolicy) asynq.Config {
	return asynq.Config{
		Queues:                   map[string]int{q.getQueueName(policy): 1},
		Concurrency:              policy.concurrency,
		TaskCheckInterval:        policy.pollInterval,
		DelayedTaskCheckInterval: 5 * policy.pollInterval,
		ShutdownTimeout:          shutdownTimeout,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return min(time.Second<<retryCount, policy.maxRetryDelay)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logJobFailure(ctx, task.Type(), err)
		}),
		Logger:   asynqLogger{},
		LogLevel: asynq.WarnLevel,
	}
}

// asynqLogger writes asynq's own messages to the structured log.
type asynqLogger struct{}

func (asynqLogger) Debug(values ...any) { slog.Debug("asynq", "message", fmt.Sprint(values...)) }
func (asynqLogger) Info(values ...any)  { slog.Info("asynq", "message", fmt.Sprint(values...)) }
func (asynqLogger) Warn(values ...any)  { slog.Warn("asynq", "message", fmt.Sprint(values...)) }
func (asynqLogger) Error(values ...any) { slog.Error("asynq", "message", fmt.Sprint(values...)) }
func (asynqLogger) Fatal(values ...any) { slog.Error("asynq", "message", fmt.Sprint(values...)) }
