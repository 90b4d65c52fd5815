package apitest

import (
	"context"
	"slices"
	"sync"
	"time"

	"saaf.app/server/internal/jobs"
)

// Clock is a clock that a test sets.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = instant.In(c.now.Location())
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// Gateway is an SMS or mail gateway that records the messages that it accepts.
type Gateway[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// Send implements sms.Gateway and mail.Gateway.
func (g *Gateway[Message]) Send(_ context.Context, message Message) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.err == nil {
		g.messages = append(g.messages, message)
	}
	return g.err
}

// SetError makes Send fail with err, until it is called with nil.
func (g *Gateway[Message]) SetError(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.err = err
}

// ListMessages returns the accepted messages, oldest first.
func (g *Gateway[Message]) ListMessages() []Message {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.messages)
}

// Queue holds jobs until the test calls Server.RunJobs.
type Queue struct {
	mutex   sync.Mutex
	pending []jobs.Job
}

// Enqueue implements jobs.Queue.
func (q *Queue) Enqueue(_ context.Context, job jobs.Job) error {
	q.push(job)
	return nil
}

// Run implements jobs.Queue, and runs nothing.
func (q *Queue) Run(ctx context.Context, _ []jobs.Definition) error {
	<-ctx.Done()
	return nil
}

// Flush removes the queued jobs and returns them, as if Redis had lost its data.
func (q *Queue) Flush() []jobs.Job {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	flushed := q.pending
	q.pending = nil
	return flushed
}

func (q *Queue) push(job jobs.Job) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.pending = append(q.pending, job)
}

func (q *Queue) pop() (jobs.Job, bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.pending) == 0 {
		return jobs.Job{}, false
	}
	job := q.pending[0]
	q.pending = q.pending[1:]
	return job, true
}
