package citation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestCitationsArePublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser(api.RoleAdmin).
		Post("/citations", map[string]any{"title": " Toilet survey ", "issuer": "BBMP", "publishedOn": "2025-04-01"}).RequireSuccess()

	actual := apitest.Decode[api.CitationList](server.NewAnonymousClient().Get("/citations")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, "Toilet survey", actual[0].Title)
	assert.Equal(t, "2025-04-01", actual[0].PublishedOn.String())
}

func TestUpdateCitationReplacesItsFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateCitation("Draft")
	expected.Title, expected.Reference = "Final", "Order 12/2026"

	actual := apitest.Decode[api.Citation](server.CreateUser(api.RoleAdmin).Put("/citations/"+expected.ID.String(),
		api.CitationInput{Title: "Final", Issuer: expected.Issuer, PublishedOn: expected.PublishedOn, Reference: &expected.Reference}))

	assert.Equal(t, expected, actual)
}

func TestDeleteCitationRemovesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)

	admin.Delete("/citations/" + server.CreateCitation("Draft").ID.String()).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.CitationList](admin.Get("/citations")).Items)
}

func TestDeleteCitedCitationNamesItsUsages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, citation := server.CreateUser(api.RoleAdmin), server.CreateCitation("Directory")
	admin.Post("/help-centers", api.HelpCenterInput{Name: "Control room", Phone: "1533", SmsNumber: "9876543210", SourceID: &citation.ID}).
		RequireSuccess()

	problem := admin.Delete("/citations/"+citation.ID.String()).RequireProblem(http.StatusConflict, api.ErrorCodeInUse)

	assert.Equal(t, map[string]any{"helpCenters": 1.0}, (*problem.Params)["usages"])
}
