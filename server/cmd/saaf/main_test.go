package main

import (
	"crypto/rand"
	"maps"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/database"
	"saaf.app/server/internal/database/databasetest"
	"saaf.app/server/internal/jobs/redistest"
)

func buildVariables(t *testing.T) map[string]string {
	t.Helper()
	return map[string]string{
		"DATABASE_URL":    databasetest.Create(t),
		"REDIS_URL":       redistest.Start(t).URL,
		"HTTP_ADDRESS":    redistest.FindFreeAddress(t),
		"PUBLIC_URL":      "https://saaf.example.org",
		"SECRET_KEY":      rand.Text() + rand.Text(),
		"MEDIA_DIRECTORY": t.TempDir(),
		"SMS_URL":         "http://" + redistest.FindFreeAddress(t),
	}
}

func TestServeRefusesAnUnusableSettingAndNamesIt(t *testing.T) {
	t.Parallel()
	validVariables, closedAddress := buildVariables(t), redistest.FindFreeAddress(t)
	for _, testCase := range []struct{ name, value, expected string }{
		{"SECRET_KEY", "", "SECRET_KEY"},
		{"SECRET_KEY", "changeme", "SECRET_KEY is weak"},
		{"SECRET_KEY", strings.Repeat("secret", 10), "SECRET_KEY is weak"},
		{"PUBLIC_URL", "saaf.example.org", "PUBLIC_URL"},
		{"TIME_ZONE", "India", "TIME_ZONE is invalid"},
		{"OTP_DAILY_SMS_BUDGET", "many", "OTP_DAILY_SMS_BUDGET is invalid"},
		{"SMS_URL", "", "no way to send a sign-in code"},
		{"SMTP_HOST", "127.0.0.1", "SMTP_FROM"},
		{"MEDIA_DIRECTORY", "", "MEDIA_DIRECTORY"},
		{"REDIS_URL", "", "REDIS_URL is not set"},
		{"REDIS_URL", "redis://" + closedAddress, "REDIS_URL is unreachable"},
		{"DATABASE_URL", "postgres://" + closedAddress + "/saaf", "PostgreSQL is unreachable"},
		{"HTTP_ADDRESS", strings.TrimPrefix(validVariables["REDIS_URL"], "redis://"), "HTTP_ADDRESS is not available"},
	} {
		variables := maps.Clone(validVariables)
		variables[testCase.name] = testCase.value

		err := runCommand(t.Context(), []string{"serve"}, variables)

		assert.ErrorContains(t, err, testCase.expected, testCase)
	}
}

func TestServeRefusesAnUnusableDatabase(t *testing.T) {
	t.Parallel()
	for statement, expected := range map[string]string{
		`DROP EXTENSION postgis CASCADE`:            "no PostGIS extension",
		`UPDATE schema_migrations SET version = 1`:  "run `saaf migrate`",
		`UPDATE schema_migrations SET dirty = true`: "run `saaf migrate`",
	} {
		variables := buildVariables(t)
		_, err := databasetest.Open(t, variables["DATABASE_URL"]).Exec(t.Context(), statement)
		require.NoError(t, err)

		assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, variables), expected)
	}
}

func TestCreateAdminIsRepeatable(t *testing.T) {
	t.Parallel()
	variables := buildVariables(t)

	for range 2 {
		require.NoError(t, runCommand(t.Context(), []string{"create-admin", "98765 43210", "Asha", "Rao"}, variables))
	}

	actual, err := database.CollectRows(t.Context(), databasetest.Open(t, variables["DATABASE_URL"]), pgx.RowTo[string],
		`SELECT concat_ws(' ', role, phone, display_name) FROM users`)
	require.NoError(t, err)
	assert.Equal(t, []string{"admin +919876543210 Asha Rao"}, actual)
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	t.Parallel()
	assert.ErrorIs(t, runCommand(t.Context(), []string{"start"}, nil), errUsage)
}
