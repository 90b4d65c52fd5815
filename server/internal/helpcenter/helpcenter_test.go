package helpcenter_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

const centerPhone = "+919876543210"

func listCenters(server *apitest.Server) []api.HelpCenter {
	return apitest.Decode[api.HelpCenterList](server.NewAnonymousClient().Get("/help-centers")).Items
}

func TestHelpCentersArePublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateHelpCenter("Control room", centerPhone, apitest.CityCenter)

	assert.Equal(t, []api.HelpCenter{expected}, listCenters(server))
}

func TestUpdateHelpCenterNormalizesNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	center := server.CreateHelpCenter("Control room", centerPhone, apitest.CityCenter)

	actual := apitest.Decode[api.HelpCenter](server.CreateUser(api.RoleAdmin).
		Put("/help-centers/"+center.ID.String(), api.HelpCenterInput{Name: "Control room", Phone: " 1533 ", SmsNumber: "098450 12345"}))

	assert.Equal(t, "1533", actual.Phone)
	assert.Equal(t, "+919845012345", actual.SmsNumber)
}

func TestCreateHelpCenterNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(api.RoleAdmin)
	for _, testCase := range []struct {
		field    string
		expected api.FieldErrorCode
		input    api.HelpCenterInput
	}{
		{"name", api.FieldErrorCodeRequired, api.HelpCenterInput{Name: " ", Phone: "112", SmsNumber: centerPhone}},
		{"phone", api.FieldErrorCodeInvalid, api.HelpCenterInput{Name: "A", Phone: "ask", SmsNumber: centerPhone}},
		{"smsNumber", api.FieldErrorCodeInvalid, api.HelpCenterInput{Name: "A", Phone: "112", SmsNumber: "112"}},
		{"sourceId", api.FieldErrorCodeUnknownReference, api.HelpCenterInput{Name: "A", Phone: "112", SmsNumber: centerPhone, SourceID: new(uuid.New())}},
	} {
		admin.Post("/help-centers", testCase.input).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestTestSMSReachesTheCenter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	center := server.CreateHelpCenter("Control room", centerPhone, apitest.CityCenter)

	server.CreateUser(api.RoleAdmin).Post("/help-centers/"+center.ID.String()+"/test-sms", nil).RequireSuccess()

	actual := server.SMS.ListMessages()
	require.Len(t, actual, 1)
	assert.Equal(t, centerPhone, actual[0].To)
	assert.Contains(t, actual[0].Body, "not an emergency")
}

func TestTestSMSReportsGatewayFailure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	center := server.CreateHelpCenter("Control room", centerPhone, apitest.CityCenter)
	server.SMS.SetError(errors.New("gateway is down"))

	server.CreateUser(api.RoleAdmin).Post("/help-centers/"+center.ID.String()+"/test-sms", nil).
		RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeTestSmsFailed)
}

func newCenterWithPendingAlert(t *testing.T) (server *apitest.Server, admin *apitest.Client, alert api.Alert) {
	t.Helper()
	server = apitest.NewServer(t)
	center := server.CreateHelpCenter("Control room", centerPhone, apitest.CityCenter)
	admin = server.CreateUser(api.RoleAdmin)
	return server, admin, apitest.Decode[api.Alert](admin.Post("/alerts", api.AlertInput{HelpCenterID: &center.ID}))
}

func TestDeleteHelpCenterWithPendingAlertIsRefused(t *testing.T) {
	t.Parallel()
	_, admin, alert := newCenterWithPendingAlert(t)

	admin.Delete("/help-centers/"+alert.HelpCenterID.String()).RequireProblem(http.StatusConflict, api.ErrorCodeInUse)
}

func TestDeleteHelpCenterWithPastAlertArchivesIt(t *testing.T) {
	t.Parallel()
	server, admin, alert := newCenterWithPendingAlert(t)
	server.RunJobs()

	admin.Delete("/help-centers/" + alert.HelpCenterID.String()).RequireSuccess()

	assert.Empty(t, listCenters(server))
	assert.Equal(t, "Control room", apitest.Decode[api.Alert](admin.Get("/alerts/"+alert.ID.String())).HelpCenter.Name)
}
