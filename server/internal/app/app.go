// Package app assembles, starts and stops the server. Entry points differ only in the
// Dependencies that they pass.
package app

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"

	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/dashboard"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/httpapi"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/live"
	"saaf.app/server/internal/mail"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/sms"
	"saaf.app/server/internal/telemetry"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Operations replace the read and write timeouts with their own.
	readTimeout     = 20 * time.Second
	writeTimeout    = 20 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Dependencies holds the server's external systems, other than PostgreSQL.
type Dependencies struct {
	Clock      clock.Clock
	Queue      jobs.Queue
	MediaStore media.Store
	// One of SMS and Mail may be nil.
	SMS  sms.Gateway
	Mail mail.Gateway
	// PushGateways receive each notification in addition to the server's WebSocket clients.
	PushGateways []notification.PushGateway
	// UnlimitedDestinations lists sign-in destinations that have no send limit.
	UnlimitedDestinations []string
	// Dashboard holds the built dashboard, or is nil.
	Dashboard fs.FS
}

// OpenDatabase connects to the configured database.
func OpenDatabase(ctx context.Context, config config.Config) (*database.DB, error) {
	return database.Open(ctx, database.Options{
		URL: config.DatabaseURL, MaxConnections: config.DatabaseMaxConnections, Location: config.Location,
	})
}

// NewRouter returns the HTTP handler of the services.
func NewRouter(services *Services, metrics *telemetry.Metrics, dashboardFiles fs.FS) (http.Handler, error) {
	routes := services.listRoutes()
	dashboardHandler := dashboard.NewHandler(dashboardFiles, services.Config.PublicURL, services.Config.MapStyleURL)
	for _, pattern := range []string{"GET /", "GET /dashboard", "GET /dashboard/*"} {
		routes[pattern] = dashboardHandler
	}
	return httpapi.NewRouter(httpapi.RouterOptions{
		Handler:   services.Handler,
		Sessions:  services.Sessions,
		Responses: services.Responses,
		Metrics:   metrics,
		Live:      &live.Handler{Broker: services.Broker, Sessions: services.Sessions},
		Routes:    routes,
	})
}

// RunServer serves requests and runs jobs until ctx is cancelled. It then finishes the running
// requests and jobs, and closes the WebSockets and the database, in that order.
func RunServer(ctx context.Context, config config.Config, dependencies Dependencies) error {
	db, err := OpenDatabase(ctx, config)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckSchema(ctx); err != nil {
		return err
	}

	services := NewServices(config, db, dependencies)
	metrics := newMetrics(services)
	router, err := NewRouter(services, metrics, dependencies.Dashboard)
	if err != nil {
		return err
	}
	stopBroker, err := services.Broker.Start(ctx)
	if err != nil {
		return err
	}
	defer stopBroker()

	definitions := services.ListJobs()
	for index, definition := range definitions {
		definitions[index] = metrics.ObserveJob(definition)
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return dependencies.Queue.Run(ctx, definitions) })
	group.Go(func() error { return ServeHTTP(ctx, "HTTP_ADDRESS", config.HTTPAddress, router) })
	if config.MetricsAddress != "" {
		group.Go(func() error { return ServeHTTP(ctx, "METRICS_ADDRESS", config.MetricsAddress, metrics.Handler()) })
	}
	return group.Wait()
}

// ServeHTTP serves at address until ctx is cancelled, and then waits for the running requests.
// settingName identifies the address in messages.
func ServeHTTP(ctx context.Context, settingName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s is not available: %w", settingName, err)
	}
	slog.InfoContext(ctx, "listening", "setting", settingName, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve at %s: %w", settingName, err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish the requests at %s: %w", settingName, err), server.Close())
	}
	return nil
}

func newMetrics(services *Services) *telemetry.Metrics {
	metrics := telemetry.NewMetrics()
	metrics.AddGauge("live_connections", "Authenticated WebSocket connections.", services.Broker.CountClients)
	metrics.AddGauge("database_connections_in_use", "Acquired connections of the pool.", func() int {
		return int(services.DB.Pool().Stat().AcquiredConns())
	})
	return metrics
}

// FormatFatalError returns the one line that an entry point prints before it exits.
func FormatFatalError(err error) string {
	return "saaf: " + strings.Join(strings.Fields(err.Error()), " ")
}
