package open311_test

import (
	"encoding/xml"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

type jsonRequest = map[string]any

type xmlRequests struct {
	XMLName     xml.Name `xml:"service_requests"`
	ID          string   `xml:"request>service_request_id"`
	Description string   `xml:"request>description"`
}

func (g gateway) createRequest() uuid.UUID {
	return uuid.MustParse(apitest.Decode[[]jsonRequest](g.postRequest(".json", nil))[0]["service_request_id"].(string))
}

func (g gateway) getRequest(id uuid.UUID) jsonRequest {
	return apitest.Decode[[]jsonRequest](g.client.Get("/open311/v2/requests/" + id.String() + ".json"))[0]
}

func TestCreatedRequestReachesTheSupervisor(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)

	actual := gateway.Supervisor.GetReport(gateway.createRequest())

	assert.Equal(t, api.ReportSourceOpen311, actual.Source)
	assert.Equal(t, api.ReportCategoryBlockedDrain, actual.Category)
}

func TestRequestClosesWhenItsReportIsResolved(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	id := gateway.createRequest()
	require.Equal(t, "open", gateway.getRequest(id)["status"])

	gateway.ResolveReport(id)

	assert.Equal(t, "closed", gateway.getRequest(id)["status"])
}

func TestRequestHasGeoReportFieldsAndNoIdentity(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	report := gateway.CreateAssignedReport()

	assert.Equal(t, jsonRequest{
		"service_request_id": report.ID.String(),
		"status":             "open",
		"status_notes":       "assigned",
		"service_name":       "Garbage pile",
		"service_code":       "garbage_pile",
		"description":        "Garbage beside the bus stop",
		"agency_responsible": "Central Ward",
		"requested_datetime": "2026-03-02T10:00:00+05:30",
		"updated_datetime":   "2026-03-02T10:00:00+05:30",
		"expected_datetime":  "2026-03-04T10:00:00+05:30",
		"address":            "Central Ward",
		"lat":                12.97,
		"long":               77.59,
		"media_url":          nil,
	}, gateway.getRequest(report.ID))
}

func TestXMLPreservesDescription(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	expected := "नाली <जाम> & \"overflowing\"\nsince Monday"
	id := decodeXML[xmlRequests](t, gateway.postRequest(".xml", url.Values{"description": {expected}})).ID

	actual := decodeXML[xmlRequests](t, gateway.client.Get("/open311/v2/requests/"+id+".xml"))

	assert.Equal(t, expected, actual.Description)
}

func TestCreateRequestNamesTheInvalidArgument(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	for _, testCase := range []struct {
		name, argument, value string
		expectedStatus        int
		expectedText          string
	}{
		{"no service", "service_code", "", http.StatusBadRequest, "service_code"},
		{"unknown service", "service_code", "pothole", http.StatusNotFound, "service_code"},
		{"no latitude", "lat", "", http.StatusBadRequest, "lat"},
		{"NaN latitude", "lat", "NaN", http.StatusBadRequest, "lat"},
		{"longitude out of range", "long", "181", http.StatusBadRequest, "long"},
		{"outside every zone", "lat", "28.6", http.StatusBadRequest, "isn't covered"},
		{"short description", "description", "Dirty", http.StatusBadRequest, "description"},
		{"long description", "description", strings.Repeat("a", 1001), http.StatusBadRequest, "description"},
		{"NUL byte", "description", "Drain is blocked\x00", http.StatusBadRequest, "description"},
		{"invalid UTF-8", "description", "Drain is blocked\xff", http.StatusBadRequest, "description"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			response := gateway.postRequest(".json", url.Values{testCase.argument: {testCase.value}})

			requireError(t, response, testCase.expectedStatus, testCase.expectedText)
		})
	}
}

func TestListRequestsFilters(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	oldID := gateway.createRequest().String()
	gateway.Clock.Advance(100 * 24 * time.Hour)
	closedID := gateway.CreateResolvedReport().ID.String()
	gateway.Clock.Advance(time.Hour)
	openID := gateway.createRequest().String()
	for query, expected := range map[string][]string{
		"":                                     {openID, closedID},
		"status=open":                          {openID},
		"status=closed":                        {closedID},
		"status=open,closed":                   {openID, closedID},
		"service_code=garbage_pile,other":      {closedID},
		"service_code=water_leak":              nil,
		"start_date=2026-03-01T00:00:00+05:30": {oldID},
		"end_date=2026-03-03T00:00:00Z":        {oldID},
		"page_size=1&page=2":                   {closedID},
		"status=closed&service_request_id=" + oldID + "," + openID: {openID, oldID},
	} {
		t.Run(query, func(t *testing.T) {
			var actual []string
			for _, request := range apitest.Decode[[]jsonRequest](gateway.client.Get("/open311/v2/requests.json?" + query)) {
				actual = append(actual, request["service_request_id"].(string))
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestListRequestsNamesTheInvalidArgument(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	for query, expectedText := range map[string]string{
		"status=pending":        "status",
		"service_request_id=12": "service_request_id",
		"start_date=yesterday":  "start_date",
		"page_size=1001":        "page_size",
		"start_date=2026-01-01T00:00:00Z&end_date=2026-06-01T00:00:00Z": "90 days",
	} {
		t.Run(query, func(t *testing.T) {
			requireError(t, gateway.client.Get("/open311/v2/requests.json?"+query), http.StatusBadRequest, expectedText)
		})
	}
}

func TestKeyCreatesAThousandRequestsAnHour(t *testing.T) {
	t.Parallel()
	gateway := newGateway(t)
	gateway.createRequest()
	gateway.Exec(`UPDATE api_keys SET submission_count = 999`)

	actual := []int{gateway.postRequest(".json", nil).Status, gateway.postRequest(".json", nil).Status}
	gateway.Clock.Advance(time.Hour)
	actual = append(actual, gateway.postRequest(".json", nil).Status)

	assert.Equal(t, []int{http.StatusCreated, http.StatusTooManyRequests, http.StatusCreated}, actual)
}
