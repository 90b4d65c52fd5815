// Saaf is the production server. docs/configuration.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"saaf.app/server/internal/app"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/telemetry"
)

var errUsage = errors.New("usage: saaf serve | saaf migrate | saaf create-admin PHONE_OR_EMAIL [NAME]")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, app.FormatFatalError(err))
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, variables map[string]string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serveRequests(ctx, variables)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrateDatabase(ctx, variables["DATABASE_URL"])
	case len(arguments) >= 2 && arguments[0] == "create-admin":
		return createAdmin(ctx, variables, arguments[1], strings.Join(arguments[2:], " "))
	default:
		return errUsage
	}
}

func serveRequests(ctx context.Context, variables map[string]string) error {
	settings, err := config.Load(variables)
	if err != nil {
		return err
	}
	slog.SetDefault(telemetry.NewLogger(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})))
	dependencies, err := buildDependencies(settings)
	if err != nil {
		return err
	}
	queue, err := openQueue(settings)
	if err != nil {
		return err
	}
	defer queue.Close()
	dependencies.Queue = queue
	return app.RunServer(ctx, settings, dependencies)
}

func migrateDatabase(ctx context.Context, databaseURL string) error {
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	if err := database.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	_, err := fmt.Fprintln(os.Stdout, "The database is up to date.")
	return err
}

func createAdmin(ctx context.Context, variables map[string]string, destination, displayName string) error {
	settings, err := config.Load(variables)
	if err != nil {
		return err
	}
	db, err := app.OpenDatabase(ctx, settings)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckSchema(ctx); err != nil {
		return err
	}
	services := app.NewServices(settings, db, app.Dependencies{Clock: clock.System{Location: settings.Location}})
	admin, err := services.Accounts.EnsureAdmin(ctx, destination, displayName)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(os.Stdout, "%s is an administrator. Sign in at %s/dashboard/\n", admin.AuthSubject, settings.PublicURL)
	return err
}
