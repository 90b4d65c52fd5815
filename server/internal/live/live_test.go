package live_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/live"
)

// requireNoEvent publishes a sentinel for the user and requires it to arrive first. Events keep
// their order, so any earlier one would precede it.
func requireNoEvent(t *testing.T, server *apitest.Server, user *apitest.Client, connection *apitest.LiveConnection) {
	t.Helper()
	sentinelID := uuid.New()
	server.Broker.Publish(t.Context(), live.Event{Type: api.LiveEventTypeNotification, ID: sentinelID, UserIDs: []uuid.UUID{user.ID}})
	require.Equal(t, &sentinelID, connection.ReadEvent().ID, "role %s", user.Role)
}

func TestInvalidTokenClosesWith4401(t *testing.T) {
	t.Parallel()
	connection := apitest.DialLive(t, apitest.NewServer(t).URL, "not a token")

	assert.Equal(t, live.CloseUnauthenticated, connection.ReadCloseCode())
}

func TestZoneEventReachesItsSupervisorsAdminsAndNamedUsers(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	connections := []*apitest.LiveConnection{
		ward.Supervisor.ConnectLive(), ward.CreateUser(api.RoleAdmin).ConnectLive(), ward.Citizen.ConnectLive(),
	}
	expected := api.LiveEvent{Type: api.LiveEventTypeReportChanged, ID: new(uuid.New()), ZoneID: &ward.ZoneID}

	ward.Broker.Publish(t.Context(), live.Event{Type: expected.Type, ID: *expected.ID, ZoneID: ward.ZoneID, UserIDs: []uuid.UUID{ward.Citizen.ID}})

	for _, connection := range connections {
		assert.Equal(t, expected, connection.ReadEvent())
	}
}

func TestZoneEventReachesNobodyElse(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	otherZoneID, _ := ward.CreateOtherZone()
	for _, user := range []*apitest.Client{
		ward.Citizen, ward.Worker, ward.CreateUser(api.RoleSupervisor), ward.CreateUser(api.RoleSupervisor, otherZoneID),
	} {
		connection := user.ConnectLive()

		ward.Broker.Publish(t.Context(), live.Event{Type: api.LiveEventTypeReportChanged, ID: uuid.New(), ZoneID: ward.ZoneID})

		requireNoEvent(t, ward.Server, user, connection)
	}
}

func TestEventWithoutAZoneReachesEverySupervisor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	connection := server.CreateUser(api.RoleSupervisor).ConnectLive()

	server.Broker.Publish(t.Context(), live.Event{Type: api.LiveEventTypeAlertChanged, ID: uuid.New()})

	assert.Equal(t, api.LiveEventTypeAlertChanged, connection.ReadEvent().Type)
}

func TestEventOfARolledBackTransactionIsNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	connection := admin.ConnectLive()

	err := server.DB.InTransaction(t.Context(), func(ctx context.Context, _ pgx.Tx) error {
		server.Broker.Publish(ctx, live.Event{Type: api.LiveEventTypeReportChanged, ID: uuid.New()})
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	requireNoEvent(t, server, admin, connection)
}

func TestEventWithMoreRecipientsThanFitOnePayloadArrives(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	citizen := server.CreateUser(api.RoleCitizen)
	connection := citizen.ConnectLive()

	server.Broker.Publish(t.Context(), live.Event{
		Type: api.LiveEventTypeReportChanged, ID: uuid.New(), UserIDs: append(make([]uuid.UUID, 1000), citizen.ID),
	})

	assert.Equal(t, api.LiveEventTypeReportChanged, connection.ReadEvent().Type)
}

func TestChangeOfZonesClosesTheUsersConnection(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	connection := ward.Supervisor.ConnectLive()

	ward.CreateUser(api.RoleAdmin).Put("/users/"+ward.Supervisor.ID.String(),
		api.UserUpdate{Role: api.RoleSupervisor, ZoneIds: []uuid.UUID{}}).RequireSuccess()

	assert.Equal(t, websocket.CloseServiceRestart, connection.ReadCloseCode())
}

func TestLostListenerMakesClientsReconnect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	citizen := server.CreateUser(api.RoleCitizen)
	connection := citizen.ConnectLive()

	server.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)

	assert.Equal(t, websocket.CloseServiceRestart, connection.ReadCloseCode())
	requireNoEvent(t, server, citizen, citizen.ConnectLive())
}
