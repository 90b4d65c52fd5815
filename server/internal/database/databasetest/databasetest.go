// Package databasetest gives each test its own migrated PostGIS database.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"testing"
	"time"
	_ "time/tzdata" // Tests must not depend on the host's time zone database.

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/database"
	"saaf.app/server/migrations"
)

// MaxConnections is the pool size of a test, small enough for parallel packages to share a server.
const MaxConnections = 4

// LoadLocation returns the time zone of the test deployment.
func LoadLocation(t testing.TB) *time.Location {
	t.Helper()
	location, err := time.LoadLocation("Asia/Kolkata")
	require.NoError(t, err)
	return location
}

// New returns a pool on a new database, which is dropped when the test ends.
func New(t testing.TB) *database.DB {
	t.Helper()
	return Open(t, Create(t))
}

// Open returns a pool on the database at databaseURL, which is closed when the test ends.
func Open(t testing.TB, databaseURL string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(),
		database.Options{URL: databaseURL, MaxConnections: MaxConnections, Location: LoadLocation(t)})
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

// Create copies the migrated template on the server at DATABASE_URL, and returns the copy's URL.
func Create(t testing.TB) string {
	t.Helper()
	connection := connectToServer(t)
	defer connection.Close(context.Background())

	name := "saaf_test_" + strings.ToLower(rand.Text())
	_, err := connection.Exec(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+ensureTemplate(t, connection))
	require.NoError(t, err)
	t.Cleanup(func() {
		connection := connectToServer(t)
		defer connection.Close(context.Background())
		_, err := connection.Exec(context.Background(), "DROP DATABASE "+name+" WITH (FORCE)")
		require.NoError(t, err)
	})
	return buildURL(t, name)
}

// ensureTemplate names the template after the migrations' content, so that an edit rebuilds it.
func ensureTemplate(t testing.TB, connection *pgx.Conn) string {
	t.Helper()
	name := "saaf_template_" + hashMigrations(t)
	execute := func(sql string, arguments ...any) {
		_, err := connection.Exec(t.Context(), sql, arguments...)
		require.NoError(t, err)
	}
	execute(`SELECT pg_advisory_lock(hashtext($1))`, name)
	var exists bool
	require.NoError(t, connection.QueryRow(t.Context(),
		`SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists))
	if !exists {
		partialName := name + "_partial"
		execute("DROP DATABASE IF EXISTS " + partialName + " WITH (FORCE)")
		execute("CREATE DATABASE " + partialName)
		require.NoError(t, database.Migrate(t.Context(), buildURL(t, partialName)))
		execute("ALTER DATABASE " + partialName + " RENAME TO " + name)
	}
	execute(`SELECT pg_advisory_unlock(hashtext($1))`, name)
	return name
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8])
}

func connectToServer(t testing.TB) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(context.Background(), buildURL(t, "postgres"))
	require.NoError(t, err, "the tests need PostgreSQL with PostGIS at DATABASE_URL")
	return connection
}

func buildURL(t testing.TB, name string) string {
	t.Helper()
	databaseURL, err := database.ReplaceDatabaseName(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"), name)
	require.NoError(t, err)
	return databaseURL
}
