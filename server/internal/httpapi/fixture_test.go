package httpapi_test

import (
	"cmp"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// operation is one method and path of the contract.
type operation struct {
	*openapi3.Operation

	method, path string
}

// listOperations returns the contract's operations, with deletions last.
func listOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for _, method := range []string{http.MethodGet, http.MethodPut, http.MethodPatch, http.MethodPost, http.MethodDelete} {
		for _, path := range contract.Paths.InMatchingOrder() {
			if declared := contract.Paths.Value(path).GetOperation(method); declared != nil {
				operations = append(operations, operation{declared, method, path})
			}
		}
	}
	return operations
}

// fixture is a ward with one row of each resource.
type fixture struct {
	*apitest.Ward

	// values holds each row's id by the first segment of its path, and a few other placeholders.
	values map[string]string
}

func populateWard(ward *apitest.Ward) fixture {
	pin, administrator := apitest.CityCenter, ward.CreateUser(admin)
	createRow := func(client *apitest.Client, path string, body any) string {
		return apitest.Decode[struct{ ID string }](client.Post(path, body)).ID
	}
	ward.Worker.StartShift(pin)
	ward.CreateResolvedReport()
	report, areaID := ward.CreateAssignedReport(), ward.CreateArea("Market", pin).ID.String()
	facilityID, today := ward.CreateFacility("Market toilet", pin).ID.String(), ward.Clock.Now().Format(time.DateOnly)
	return fixture{Ward: ward, values: map[string]string{
		"zones": ward.ZoneID.String(), "areas": areaID, "facilities": facilityID,
		"reports": report.ID.String(), "tasks": report.Task.ID.String(),
		"duplicate":    ward.Citizen.SubmitReport(pin).ID.String(),
		"photo":        ward.Worker.UploadPhoto(),
		"workers":      ward.Worker.ID.String(),
		"users":        ward.CreateUser(citizen).ID.String(),
		"citations":    ward.CreateCitation("Ward list").ID.String(),
		"help-centers": ward.CreateHelpCenter("Control room", "+919876543210", pin).ID.String(),
		"alerts":       createRow(ward.Citizen, "/alerts", api.AlertInput{Lat: &pin.Lat, Lon: &pin.Lon}),
		"comments":     createRow(ward.Citizen, "/facilities/"+facilityID+"/ratings", api.RatingInput{Stars: 1, Comment: new("No water")}),
		"api-keys":     createRow(administrator, "/api-keys", api.APIKeyInput{Name: "City portal"}),
		"imports": createRow(administrator, "/imports?kind=areas&fileName=areas.csv",
			apitest.RawBody{ContentType: "application/octet-stream", Content: []byte("name,lat,lon\nLake,12.97,77.59\n")}),
		"schedule-changes": createRow(administrator, "/schedule-changes", map[string]any{"date": today, "reason": "Holi"}),
		"slots": createRow(administrator, "/slots",
			map[string]any{"areaId": areaID, "weekday": 1, "startTime": "07:00", "wasteType": "wet", "validFrom": today}),
	}}
}

// buildPath returns the operation's path with the id of the fixture's row, or an unknown id.
func (f fixture) buildPath(target operation) string {
	resource := strings.Split(target.path, "/")[1]
	return strings.Replace(target.path, "{id}", cmp.Or(f.values[resource], uuid.NewString()), 1)
}

// expand returns the JSON body with each {name} replaced by its value, or nil for an empty one.
func (f fixture) expand(body string) any {
	if body == "" {
		return nil
	}
	for name, value := range f.values {
		body = strings.ReplaceAll(body, "{"+name+"}", value)
	}
	return apitest.RawBody{Content: []byte(body)}
}
