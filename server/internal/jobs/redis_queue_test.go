package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/jobs/redistest"
)

const jobTimeout = 30 * time.Second

func startQueue(t *testing.T, redis *redistest.Server, namespace string, definitions ...jobs.Definition) *jobs.RedisQueue {
	t.Helper()
	queue, err := jobs.OpenRedisQueue(redis.URL, namespace, time.UTC)
	require.NoError(t, err)
	runQueue(t, queue, definitions...)
	return queue
}

func runQueue(t *testing.T, queue *jobs.RedisQueue, definitions ...jobs.Definition) {
	t.Helper()
	runErrors := make(chan error)
	go func() { runErrors <- queue.Run(t.Context(), definitions) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(<-runErrors, queue.Close())) })
}

// recordIDs returns a definition that sends the id of each job to the returned channel.
func recordIDs(jobType string) (jobs.Definition, chan uuid.UUID) {
	ids := make(chan uuid.UUID, 100)
	return jobs.Definition{Type: jobType, Handle: func(_ context.Context, id uuid.UUID) error {
		ids <- id
		return nil
	}}, ids
}

func receiveValue[T any](t *testing.T, values <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(jobTimeout):
		t.Fatalf("no job ran within %s", jobTimeout)
	}
	return value
}

func TestJobRunsOnlyInItsNamespace(t *testing.T) {
	t.Parallel()
	redis := redistest.Start(t)
	definition, ids := recordIDs("record")
	otherDefinition, otherIDs := recordIDs("record")
	startQueue(t, redis, "other", otherDefinition)
	queue := startQueue(t, redis, "saaf", definition)

	for range 5 {
		expected := uuid.New()
		require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "record", ID: expected}))
		assert.Equal(t, expected, receiveValue(t, ids))
	}

	assert.Empty(t, otherIDs)
}

func TestFailedUrgentJobIsRetried(t *testing.T) {
	t.Parallel()
	var attemptCount atomic.Int32
	successes := make(chan int32, 1)
	queue := startQueue(t, redistest.Start(t), "saaf", jobs.Definition{Type: "fail_once", Handle: func(context.Context, uuid.UUID) error {
		if attemptCount.Add(1) == 1 {
			return assert.AnError
		}
		successes <- attemptCount.Load()
		return nil
	}})

	require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "fail_once", IsUrgent: true}))

	assert.EqualValues(t, 2, receiveValue(t, successes))
}

func TestUrgentJobRunsWhileTheDefaultQueueIsSaturated(t *testing.T) {
	t.Parallel()
	definition, ids := recordIDs("record")
	queue := startQueue(t, redistest.Start(t), "saaf", definition, jobs.Definition{Type: "block", Handle: func(context.Context, uuid.UUID) error {
		<-t.Context().Done()
		return nil
	}})
	for range 50 {
		require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "block"}))
	}
	expected := uuid.New()

	require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "record", ID: expected, IsUrgent: true}))

	assert.Equal(t, expected, receiveValue(t, ids))
}

func TestRecurringJobRunsOncePerPeriodAcrossServers(t *testing.T) {
	t.Parallel()
	const serverCount, runCount = 4, 4
	redis := redistest.Start(t)
	runTimes := make(chan time.Time, 100)
	startSecond := time.Now().Unix()
	for range serverCount {
		startQueue(t, redis, "saaf", jobs.DefineRecurring("tick", "@every 1s", func(context.Context) error {
			runTimes <- time.Now()
			return nil
		}))
	}

	var lastRunTime time.Time
	for range runCount {
		lastRunTime = receiveValue(t, runTimes)
	}

	// One run per server would reach runCount in the first period.
	assert.GreaterOrEqual(t, lastRunTime.Unix()-startSecond, int64(runCount))
}

func TestJobRunsInTheProcessWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	redis := redistest.Start(t)
	definition, ids := recordIDs("record")
	queue := startQueue(t, redis, "saaf", definition)
	redis.Kill()

	for _, isUrgent := range []bool{true, false} {
		expected := uuid.New()
		require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "record", ID: expected, IsUrgent: isUrgent}))
		assert.Equal(t, expected, receiveValue(t, ids))
	}
}

func TestRecurringJobRunsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	redis := redistest.Start(t)
	definition, ids := recordIDs("record")
	definition.Schedule = "@every 1s"
	queue, err := jobs.OpenRedisQueue(redis.URL, "saaf", time.UTC)
	require.NoError(t, err)
	redis.Kill()

	runQueue(t, queue, definition)

	assert.Equal(t, uuid.Nil, receiveValue(t, ids))
}

func TestPanicOfAJobWhileRedisIsDownSparesTheNextJob(t *testing.T) {
	t.Parallel()
	redis := redistest.Start(t)
	definition, ids := recordIDs("record")
	queue := startQueue(t, redis, "saaf", definition, jobs.Definition{Type: "panic", Handle: func(context.Context, uuid.UUID) error {
		panic("the handler has a defect")
	}})
	redis.Kill()
	expected := uuid.New()

	require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "panic"}))
	require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "record", ID: expected}))

	assert.Equal(t, expected, receiveValue(t, ids))
}
