package open311_test

import (
	"encoding/json"
	"encoding/xml"
	"maps"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// gateway is a ward whose reports another system reads and files with an API key.
type gateway struct {
	*apitest.Ward

	client *apitest.Client
	apiKey string
}

func newGateway(t *testing.T) gateway {
	t.Helper()
	ward := apitest.NewWard(t)
	issued := apitest.Decode[api.IssuedAPIKey](ward.CreateUser(api.RoleAdmin).Post("/api-keys", api.APIKeyInput{Name: "Call center"}))
	return gateway{Ward: ward, client: ward.NewAnonymousClient().WithHeader("X-API-Key", issued.Key), apiKey: issued.Key}
}

// postRequest files a valid request, changed by overrides, with the key in the form as GeoReport has it.
func (g gateway) postRequest(extension string, overrides url.Values) *apitest.Response {
	form := url.Values{
		"api_key": {g.apiKey}, "service_code": {"blocked_drain"}, "lat": {"12.97"}, "long": {"77.59"},
		"description": {"Drain overflowing at the market"},
	}
	maps.Copy(form, overrides)
	return g.NewAnonymousClient().Post("/open311/v2/requests"+extension,
		apitest.RawBody{ContentType: "application/x-www-form-urlencoded", Content: []byte(form.Encode())})
}

func decodeXML[T any](t *testing.T, response *apitest.Response) (document T) {
	t.Helper()
	require.Equal(t, "text/xml; charset=utf-8", response.Header.Get("Content-Type"))
	require.NoError(t, xml.Unmarshal(response.Body, &document))
	return document
}

func requireError(t *testing.T, response *apitest.Response, expectedStatus int, expectedText string) {
	t.Helper()
	var actual []struct {
		Code        int
		Description string
	}
	require.NoError(t, json.Unmarshal(response.Body, &actual))
	require.Equal(t, expectedStatus, response.Status, "response body: %s", response.Body)
	assert.Equal(t, expectedStatus, actual[0].Code)
	assert.Contains(t, actual[0].Description, expectedText)
}

func TestEveryCallNeedsAPIKey(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	report := gateway.Citizen.SubmitReport(apitest.CityCenter)
	for _, path := range []string{"discovery", "v2/services", "v2/services/other", "v2/requests", "v2/requests/" + report.ID.String()} {
		requireError(t, gateway.NewAnonymousClient().Get("/open311/"+path+".json"), http.StatusForbidden, "api_key")
	}
	requireError(t, gateway.postRequest(".json", url.Values{"api_key": {"saaf_UNKNOWN"}}), http.StatusForbidden, "api_key")
}

func TestDiscoveryLeadsToAServiceForEachCategory(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	contract, err := api.LoadContract()
	require.NoError(t, err)
	discovery := decodeXML[struct {
		XMLName xml.Name `xml:"discovery"`
		URL     string   `xml:"endpoints>endpoint>url"`
	}](t, gateway.client.Get("/open311/discovery.xml"))

	services := decodeXML[struct {
		XMLName xml.Name `xml:"services"`
		Codes   []string `xml:"service>service_code"`
	}](t, gateway.client.Get(discovery.URL+"/services.xml"))

	assert.ElementsMatch(t, contract.Components.Schemas["ReportCategory"].Value.Enum, services.Codes)
}

func TestServiceDefinitionHasNoAttributes(t *testing.T) {
	t.Parallel()
	actual := newGateway(t).client.Get("/open311/v2/services/water_leak.json")

	assert.JSONEq(t, `{"service_code": "water_leak", "attributes": []}`, string(actual.Body))
}

func TestErrorIsXMLWhenXMLWasRequested(t *testing.T) {
	t.Parallel()
	actual := decodeXML[struct {
		XMLName xml.Name `xml:"errors"`
		Code    int      `xml:"error>code"`
	}](t, newGateway(t).client.Get("/open311/v2/requests/"+uuid.NewString()+".xml"))

	assert.Equal(t, http.StatusNotFound, actual.Code)
}
