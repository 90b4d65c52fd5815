package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"saaf.app/server/dev/inbox"
	"saaf.app/server/dev/seed"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/database"
)

// prepareDatabase creates, migrates and seeds the database. Without the seed, its only row is the
// test administrator.
func prepareDatabase(ctx context.Context, settings settings, dependencies app.Dependencies) error {
	if err := createDatabaseIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	db, err := app.OpenDatabase(ctx, settings.Config)
	if err != nil {
		return err
	}
	defer db.Close()
	services := app.NewServices(settings.Config, db, dependencies)
	if settings.IsSeeded {
		if err := seed.Run(ctx, seed.Options{DB: db, Media: services.Media, Clock: services.Clock}); err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
	}
	_, err = services.Accounts.EnsureAdmin(ctx, inbox.AdminDestination, "")
	return err
}

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if cause, ok := errors.AsType[*pgconn.PgError](err); !ok || cause.Code != pgerrcode.InvalidCatalogName {
		return fmt.Errorf("PostgreSQL is unreachable; start it or set DATABASE_URL: %w", err)
	}

	name := config.Database
	config.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, config); err != nil {
		return fmt.Errorf("connect to create database %s: %w", name, err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("the role in DATABASE_URL cannot create database %s: %w", name, err)
	}
	return nil
}
