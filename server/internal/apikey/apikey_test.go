package apikey_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func issueKey(t *testing.T) (*apitest.Server, *apitest.Client, api.IssuedAPIKey) {
	t.Helper()
	server := apitest.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	return server, admin, apitest.Decode[api.IssuedAPIKey](admin.Post("/api-keys", api.APIKeyInput{Name: "Call center"}))
}

func callOpen311(server *apitest.Server, key string) int {
	return server.NewAnonymousClient().Get("/open311/v2/services.json?api_key=" + key).Status
}

func TestKeyIsStoredNowhereInPlainText(t *testing.T) {
	t.Parallel()
	server, _, issued := issueKey(t)

	storedText := apitest.QueryValue[string](server, `
		SELECT concat(
			(SELECT string_agg(k::text, '') FROM api_keys k),
			(SELECT string_agg(e::text, '') FROM audit_entries e),
			(SELECT string_agg(convert_from(body, 'UTF8'), '') FROM idempotent_responses))`)

	assert.NotContains(t, storedText, issued.Key)
}

func TestListShowsLastUse(t *testing.T) {
	t.Parallel()
	server, admin, issued := issueKey(t)

	require.Equal(t, http.StatusOK, callOpen311(server, issued.Key))

	actual := apitest.Decode[api.APIKeyList](admin.Get("/api-keys")).Items[0]
	assert.WithinDuration(t, server.Clock.Now(), *actual.LastUsedAt, 0)
}

func TestRevokedKeyIsRefused(t *testing.T) {
	t.Parallel()
	server, admin, issued := issueKey(t)

	admin.Delete("/api-keys/" + issued.ID.String()).RequireSuccess()

	assert.Equal(t, http.StatusForbidden, callOpen311(server, issued.Key))
}
