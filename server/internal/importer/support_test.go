package importer_test

import (
	"fmt"
	"net/url"
	"testing"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// zonesFile holds Ward A, from 12 to 13 north and 77 to 78 east, and Ward B to its east.
const zonesFile = `
{"type":"Feature","properties":{"Ward Name":"Ward A"},"geometry":{"type":"Polygon","coordinates":[[[77,12,0],[78,12,0],[78,13,0],[77,13,0],[77,12,0]]]}}
{"type":"Feature","properties":{"Ward Name":"Ward B"},"geometry":{"type":"Polygon","coordinates":[[[78,12],[79,12],[79,13],[78,13]]]}}`

// fixture is a server with the zones of zonesFile and one citation.
type fixture struct {
	*apitest.Server
	admin    *apitest.Client
	sourceID api.ID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.NewServer(t)
	f := &fixture{Server: server, admin: server.CreateUser(api.RoleAdmin)}
	citation := map[string]any{"title": "Survey", "issuer": "City", "publishedOn": "2026-01-01"}
	f.sourceID = apitest.Decode[api.Citation](f.admin.Post("/citations", citation)).ID
	f.commitFile(api.ImportKindZones, "zones.geojson", zonesFile)
	return f
}

func (f *fixture) uploadFile(kind api.ImportKind, fileName, content string) *apitest.Response {
	query := url.Values{"kind": {string(kind)}, "fileName": {fileName}}
	return f.admin.Post("/imports?"+query.Encode(), apitest.RawBody{ContentType: "application/octet-stream", Content: []byte(content)})
}

// runStep uploads a file and accepts the suggested mapping, with toilet as the default type.
func (f *fixture) runStep(step string, kind api.ImportKind, fileName, content string) *apitest.Response {
	file := apitest.Decode[api.ImportFile](f.uploadFile(kind, fileName, content))
	return f.admin.Post(fmt.Sprintf("/imports/%s/%s", file.ID, step),
		api.ImportSettings{Mapping: file.SuggestedMapping, SourceID: &f.sourceID, FacilityType: new(api.FacilityTypeToilet)})
}

func (f *fixture) commitFile(kind api.ImportKind, fileName, content string) api.ImportCounts {
	return apitest.Decode[api.ImportCounts](f.runStep("commit", kind, fileName, content))
}

// previewIssues returns each issue as "row code".
func (f *fixture) previewIssues(kind api.ImportKind, fileName, content string) []string {
	issues := []string{}
	for _, issue := range apitest.Decode[api.ImportPreview](f.runStep("preview", kind, fileName, content)).Issues {
		issues = append(issues, fmt.Sprintf("%d %s", issue.Row, issue.Code))
	}
	return issues
}

// listRows returns the sorted values of a text expression over from.
func (f *fixture) listRows(expression, from string) []string {
	return apitest.QueryValue[[]string](f.Server, `SELECT ARRAY(SELECT `+expression+` FROM `+from+` ORDER BY 1)`)
}
