package fake_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/dev/fake"
	"saaf.app/server/internal/jobs"
)

func TestQueueRunsEnqueuedAndRecurringJobs(t *testing.T) {
	t.Parallel()
	queue, expected := fake.NewQueue(time.UTC), uuid.New()
	require.NoError(t, queue.Enqueue(t.Context(), jobs.Job{Type: "record", ID: expected}))
	ctx, stop := context.WithCancel(t.Context())
	var actual uuid.UUID

	err := queue.Run(ctx, []jobs.Definition{
		{Type: "record", Handle: func(_ context.Context, id uuid.UUID) error {
			actual = id
			return nil
		}},
		jobs.DefineRecurring("stop", "@every 2s", func(context.Context) error {
			stop()
			return nil
		}),
	})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}
