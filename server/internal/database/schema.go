package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4/source"

	"saaf.app/server/migrations"
)

// CheckSchema refuses a database that lacks PostGIS or a migration of this binary. A newer schema
// passes, so that old servers keep running during an upgrade.
func (db *DB) CheckSchema(ctx context.Context) error {
	var hasPostGIS, hasMigrations bool
	err := db.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM pg_extension WHERE extname = 'postgis'), to_regclass('schema_migrations') IS NOT NULL`,
	).Scan(&hasPostGIS, &hasMigrations)
	if err != nil {
		return fmt.Errorf("inspect the database: %w", err)
	}
	if !hasPostGIS {
		return errors.New("the database at DATABASE_URL has no PostGIS extension; run `saaf migrate`")
	}
	var version uint
	if hasMigrations {
		err := db.QueryRow(ctx, `SELECT coalesce(max(version), 0) FROM schema_migrations WHERE NOT dirty`).Scan(&version)
		if err != nil {
			return fmt.Errorf("read the schema version: %w", err)
		}
	}
	requiredVersion, err := findLatestVersion()
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if version < requiredVersion {
		return fmt.Errorf("the database has schema version %d, but %d is required; run `saaf migrate`", version, requiredVersion)
	}
	return nil
}

func findLatestVersion() (uint, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return 0, err
	}
	latest, err := source.Parse(fileNames[len(fileNames)-1])
	if err != nil {
		return 0, err
	}
	return latest.Version, nil
}
