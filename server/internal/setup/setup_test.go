package setup_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestChecklistCountsEachKindOfRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	zone := server.CreateZone()
	server.CreateFacility("Market Toilet", apitest.CityCenter)
	server.CreateUser(api.RoleWorker, zone.ID)
	server.CreateUser(api.RoleWorker, zone.ID)

	actual := apitest.Decode[api.SetupChecklist](server.CreateUser(api.RoleAdmin).Get("/setup"))

	assert.Equal(t, api.SetupChecklist{ZoneCount: 1, FacilityCount: 1, WorkerCount: 2}, actual)
}
