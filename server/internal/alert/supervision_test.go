package alert_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/geo"
)

func acknowledgeAlert(client *apitest.Client, alert api.Alert) *apitest.Response {
	return client.Post("/alerts/"+alert.ID.String()+"/acknowledge", nil)
}

func listAlertIDs(client *apitest.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, record := range apitest.ListAllItems[api.AlertRecord](client, "/alerts?limit=1&"+query) {
		ids = append(ids, record.ID)
	}
	return ids
}

func TestSupervisorsSeeOwnZonesAndAlertsOutsideEveryZone(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	insideAlert := city.raiseAlert(buildInput(apitest.CityCenter))
	outsideAlert := city.raiseAlert(buildInput(geo.Point{Lat: 28.6, Lon: 77.2}))

	assert.Equal(t, []uuid.UUID{outsideAlert.ID, insideAlert.ID}, listAlertIDs(city.CreateUser(api.RoleSupervisor, city.zone.ID), ""))
	assert.Equal(t, []uuid.UUID{outsideAlert.ID}, listAlertIDs(city.CreateUser(api.RoleSupervisor), ""))
}

func TestAlertRecordHasCallbackContactAndAddress(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.raiseAlert(buildInput(apitest.CityCenter))

	actual := apitest.Decode[api.AlertTable](city.CreateUser(api.RoleAdmin).Get("/alerts")).Items[0]

	assert.Equal(t, &city.citizen.Email, actual.CallerEmail)
	assert.Equal(t, new("Central Ward"), actual.Address)
}

func TestListAlertsFiltersByAcknowledgement(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	admin := city.CreateUser(api.RoleAdmin)
	acknowledgeAlert(admin, city.raiseAlert(buildInput(apitest.CityCenter))).RequireSuccess()
	openAlert := city.raiseAlert(buildInput(apitest.CityCenter))

	assert.Equal(t, []uuid.UUID{openAlert.ID}, listAlertIDs(admin, "isAcknowledged=false"))
	assert.Equal(t, 1, apitest.Decode[api.AlertTable](admin.Get("/alerts")).UnacknowledgedCount)
}

func TestNewAlertReachesSupervisorLive(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	connection := city.CreateUser(api.RoleSupervisor, city.zone.ID).ConnectLive()

	alert := city.raiseAlert(buildInput(apitest.CityCenter))

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeAlertChanged, ID: &alert.ID, ZoneID: &city.zone.ID}, connection.ReadEvent())
}

func TestCallerSeesAcknowledgement(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert := city.raiseAlert(buildInput(apitest.CityCenter))

	acknowledgeAlert(city.CreateUser(api.RoleSupervisor, city.zone.ID), alert).RequireSuccess()

	assert.Equal(t, api.AlertStatusAcknowledged, city.reloadAlert(alert).Status)
}

func TestRepeatedAcknowledgementNotifiesCallerOnce(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert, admin := city.raiseAlert(buildInput(apitest.CityCenter)), city.CreateUser(api.RoleAdmin)

	apitest.SendConcurrently(4, func(int) *apitest.Response { return acknowledgeAlert(admin, alert) })

	actual := apitest.Decode[api.NotificationPage](city.citizen.Get("/notifications")).Items
	require.Len(t, actual, 1)
	assert.Equal(t, api.NotificationKindAlertAcknowledged, actual[0].Kind)
}

func TestAcknowledgedAlertIsStillSent(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	acknowledgeAlert(city.CreateUser(api.RoleAdmin), city.raiseAlert(buildInput(apitest.CityCenter))).RequireSuccess()

	city.RunJobs()

	assert.Len(t, city.SMS.ListMessages(), 1)
}

func TestSupervisorOfOtherZoneCannotAcknowledge(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert := city.raiseAlert(buildInput(apitest.CityCenter))

	acknowledgeAlert(city.CreateUser(api.RoleSupervisor), alert).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
