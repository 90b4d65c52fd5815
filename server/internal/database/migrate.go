package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"saaf.app/server/migrations"
)

// Migrate applies the pending migrations. Concurrent calls wait for each other.
func Migrate(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	connection := stdlib.OpenDB(*config)
	defer connection.Close()

	var hasPostGIS bool
	err = connection.QueryRowContext(ctx,
		`SELECT EXISTS (SELECT FROM pg_available_extensions WHERE name = 'postgis')`).Scan(&hasPostGIS)
	if err != nil {
		return fmt.Errorf("PostgreSQL is unreachable at DATABASE_URL: %w", err)
	}
	if !hasPostGIS {
		return errors.New("the PostGIS extension is not installed on the PostgreSQL server at DATABASE_URL")
	}

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(connection, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
