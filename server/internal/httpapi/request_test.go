package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/config"
)

func buildJSON(document string) apitest.RawBody {
	return apitest.RawBody{Content: []byte(document)}
}

func TestInvalidBodyNamesTheField(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser(citizen)
	for _, testCase := range []struct {
		body, field string
		code        api.FieldErrorCode
	}{
		{`{"category": "other", "lon": 77}`, "lat", api.FieldErrorCodeRequired},
		{`{"lat": 91}`, "lat", api.FieldErrorCodeOutOfRange},
		{`{"lat": "12"}`, "lat", api.FieldErrorCodeInvalid},
		{`{"category": "noise"}`, "category", api.FieldErrorCodeInvalid},
		{`{"description": "` + strings.Repeat("क", 5000) + `"}`, "description", api.FieldErrorCodeTooLong},
		{`{"description": "a\u0000b"}`, "description", api.FieldErrorCodeInvalid},
		{`{"photoUrls": ["a", "b", "c", "d", "e"]}`, "photoUrls", api.FieldErrorCodeTooMany},
		{`{"photoUrls": ["a", 2]}`, "photoUrls.1", api.FieldErrorCodeInvalid},
		{`{"lat": NaN}`, "body", api.FieldErrorCodeInvalid},
		{`{"lat": 1e999}`, "body", api.FieldErrorCodeInvalid},
		{strings.Repeat("[", 20_000), "body", api.FieldErrorCodeInvalid},
		{`null`, "body", api.FieldErrorCodeInvalid},
		{``, "body", api.FieldErrorCodeRequired},
	} {
		client.Post("/reports", buildJSON(testCase.body)).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser(admin)
	for target, expectedField := range map[string]string{
		"/facilities?lat=NaN&lon=77": "lat",
		"/users?search=%00":          "search",
		"/users?search=%ff":          "search",
		"/users?cursor=abc":          "cursor",
		"/users?limit=1&limit=2":     "limit",
		"/users/42":                  "id",
	} {
		client.Get(target).RequireFieldError(expectedField, api.FieldErrorCodeInvalid)
	}
}

func TestPropertyInAnotherCaseCannotBypassItsLimits(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser(citizen)

	actual := apitest.Decode[api.User](client.Patch("/me", buildJSON(`{"language": "hi", "LANGUAGE": "xx"}`)))

	assert.Equal(t, api.LanguageHi, actual.Language)
}

func TestOtherContentTypeIsRefused(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).CreateUser(citizen).Patch("/me", apitest.RawBody{ContentType: "text/plain", Content: []byte("{}")})

	response.RequireProblem(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).CreateUser(citizen).Patch("/me", buildJSON("{}"+strings.Repeat(" ", 64<<10)))

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUnknownPathAndMethodGetProblemDocuments(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	client.Get("/unknown").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	client.Delete("/config").RequireProblem(http.StatusMethodNotAllowed, api.ErrorCodeNotFound)
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Exec(`DROP TABLE notifications`)

	actual := server.CreateUser(citizen).Get("/notifications").RequireProblem(http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.NotContains(t, actual.Detail, "notifications")
}

func TestOnlyConfiguredOriginsMayReadResponses(t *testing.T) {
	t.Parallel()
	const origin = "https://dashboard.example.org"
	for expected, allowedOrigins := range map[string][]string{"": nil, origin: {origin}} {
		server := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.AllowedOrigins = allowedOrigins })

		actual := server.NewAnonymousClient().WithHeader("Origin", origin).Get("/config").Header

		assert.Equal(t, expected, actual.Get("Access-Control-Allow-Origin"))
	}
}

func TestResponsesCarrySecurityHeaders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.PublicURL = "https://saaf.example.org" })

	actual := server.NewAnonymousClient().Get("/config").Header

	assert.Equal(t, "nosniff", actual.Get("X-Content-Type-Options"))
	assert.Equal(t, "no-store", actual.Get("Cache-Control"))
	assert.Contains(t, actual.Get("Content-Security-Policy"), "frame-ancestors 'none'")
	assert.Contains(t, actual.Get("Strict-Transport-Security"), "max-age")
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	actual := apitest.NewServer(t).NewAnonymousClient().WithHeader("Accept-Encoding", "gzip").Get("/privacy")

	assert.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestHealthAnswersHeadRequests(t *testing.T) {
	t.Parallel()
	actual := apitest.NewServer(t).NewAnonymousClient().Send(http.MethodHead, "/health", nil)

	assert.Equal(t, http.StatusNoContent, actual.Status)
}

func TestReadinessFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewAnonymousClient().Get("/ready").RequireSuccess()

	server.DB.Close()

	server.NewAnonymousClient().Get("/ready").RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}
