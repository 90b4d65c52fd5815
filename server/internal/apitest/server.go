// Package apitest runs the whole server for a test, on its own database, with a clock that the
// test sets, recorded messages, and jobs that run on demand. It checks every response against the
// contract.
package apitest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/app"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/database/databasetest"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/mail"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/sms"
	"saaf.app/server/internal/telemetry"
)

// Server is a running server. The embedded services include DB and Config.
type Server struct {
	*app.Services

	URL string
	// Clock starts on Monday 2 March 2026 at 10:00 in Asia/Kolkata, and moves only when set.
	Clock      *Clock
	SMS        *Gateway[sms.Message]
	Mail       *Gateway[mail.Message]
	Queue      *Queue
	MediaStore media.Store

	t          testing.TB
	httpServer *httptest.Server
}

// Option changes the settings or dependencies of a server before it starts.
type Option func(*config.Config, *app.Dependencies)

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	httpServer := httptest.NewUnstartedServer(nil)
	server := &Server{
		URL:   "http://" + httpServer.Listener.Addr().String(),
		Clock: &Clock{now: time.Date(2026, time.March, 2, 10, 0, 0, 0, databasetest.LoadLocation(t))},
		SMS:   &Gateway[sms.Message]{}, Mail: &Gateway[mail.Message]{}, Queue: &Queue{},
		t: t, httpServer: httpServer,
	}
	settings, err := config.Load(map[string]string{
		"DATABASE_URL": databasetest.Create(t),
		"PUBLIC_URL":   server.URL,
		"SECRET_KEY":   "a test secret with more than thirty-two characters",
	})
	require.NoError(t, err)
	mediaStore, err := media.NewDiskStore(t.TempDir())
	require.NoError(t, err)
	dependencies := app.Dependencies{
		Clock: server.Clock, Queue: server.Queue, MediaStore: mediaStore, SMS: server.SMS, Mail: server.Mail,
	}
	for _, apply := range options {
		apply(&settings, &dependencies)
	}

	server.MediaStore = dependencies.MediaStore
	server.Services = app.NewServices(settings, databasetest.Open(t, settings.DatabaseURL), dependencies)
	httpServer.Config.Handler, err = app.NewRouter(server.Services, telemetry.NewMetrics(), dependencies.Dashboard)
	require.NoError(t, err)
	stopBroker, err := server.Broker.Start(t.Context())
	require.NoError(t, err)
	t.Cleanup(stopBroker)
	httpServer.Start()
	t.Cleanup(httpServer.Close)
	return server
}

// RunJobs runs the queued jobs, and those that they enqueue, and fails the test if one fails.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.TryJobs())
}

// TryJobs is RunJobs for a test that expects a failure. It stops at the first failed job, which
// stays in the queue for a retry.
func (s *Server) TryJobs() error {
	s.t.Helper()
	for job, ok := s.Queue.pop(); ok; job, ok = s.Queue.pop() {
		if err := s.findDefinition(job.Type).Handle(s.t.Context(), job.ID); err != nil {
			s.Queue.push(job)
			return err
		}
	}
	return nil
}

// RunRecurringJob runs one recurring job, and then the queued jobs.
func (s *Server) RunRecurringJob(jobType string) {
	s.t.Helper()
	require.NoError(s.t, s.findDefinition(jobType).Handle(s.t.Context(), uuid.Nil))
	s.RunJobs()
}

// Exec runs a statement directly, to arrange rows that the API cannot create.
func (s *Server) Exec(sql string, arguments ...any) {
	s.t.Helper()
	_, err := s.DB.Exec(context.Background(), sql, arguments...)
	require.NoError(s.t, err)
}

// QueryValue returns the one value that a query selects.
func QueryValue[T any](s *Server, sql string, arguments ...any) T {
	s.t.Helper()
	var value T
	require.NoError(s.t, s.DB.QueryRow(s.t.Context(), sql, arguments...).Scan(&value))
	return value
}

func (s *Server) findDefinition(jobType string) jobs.Definition {
	s.t.Helper()
	definitions := s.ListJobs()
	index := slices.IndexFunc(definitions, func(definition jobs.Definition) bool { return definition.Type == jobType })
	require.NotEqual(s.t, -1, index, "job type %s is missing from Services.ListJobs", jobType)
	return definitions[index]
}
