package database_test

import (
	"encoding/base64"
	"io/fs"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/database/databasetest"
	"saaf.app/server/migrations"
)

func TestInstantsAreScannedWithTheDeploymentsOffset(t *testing.T) {
	t.Parallel()
	var actual time.Time

	err := databasetest.New(t).QueryRow(t.Context(), `SELECT timestamptz '2026-03-02 00:00Z'`).Scan(&actual)

	require.NoError(t, err)
	assert.Equal(t, "2026-03-02T05:30:00+05:30", actual.Format(time.RFC3339))
}

func TestDownMigrationsUndoTheUpMigrations(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.Create(t)
	db := databasetest.Open(t, databaseURL)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		statements, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		_, err = db.Exec(t.Context(), string(statements)+"; DELETE FROM schema_migrations")
		require.NoError(t, err, fileName)
	}

	assert.NoError(t, database.Migrate(t.Context(), databaseURL))
}

func FuzzCursorIsParsedOrNamedAsInvalid(f *testing.F) {
	for _, document := range []string{`{"time":"2026-03-02T10:00:00+05:30"}`, `null`, `[`, `{"id":"\u0000"}`} {
		f.Add(base64.RawURLEncoding.EncodeToString([]byte(document)))
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		_, err := database.ParsePage[database.TimeKey](&cursor, nil)

		assert.True(t, err == nil || apperror.HasCode(err, api.ErrorCodeValidationFailed))
	})
}
