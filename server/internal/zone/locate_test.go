package zone_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/geo"
)

func reverseGeocode(client *apitest.Client, point geo.Point) *apitest.Response {
	return client.Get(fmt.Sprintf("/geocode/reverse?lat=%v&lon=%v", point.Lat, point.Lon))
}

func locatePoint(server *apitest.Server, point geo.Point) api.GeocodedPoint {
	return apitest.Decode[api.GeocodedPoint](reverseGeocode(server.CreateUser(api.RoleCitizen), point))
}

func TestPointOutsideEveryZoneIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateZone()

	problem := reverseGeocode(server.CreateUser(api.RoleCitizen), apitest.OffsetPoint(apitest.CityCenter, 5001, 0)).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage)

	assert.Equal(t, "This location isn't covered yet", problem.Detail)
}

func TestBorderPointIsInside(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	zone := server.CreateZone()

	assert.Equal(t, zone.ID, locatePoint(server, apitest.OffsetPoint(apitest.CityCenter, 5000, 0)).ZoneID)
}

func TestSmallestOverlappingZoneWins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateZone()
	eventZone := server.CreateSquareZone("Fairground", apitest.CityCenter, 100)
	server.CreateSquareZone("District", apitest.CityCenter, 9000)

	assert.Equal(t, eventZone.ID, locatePoint(server, apitest.CityCenter).ZoneID)
}

func TestAddressNamesFacilityWithin150Meters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateZone()
	server.CreateArea("Old Town", apitest.CityCenter)
	server.CreateFacility("Market Toilet", apitest.CityCenter)

	assert.Equal(t, "Near Market Toilet, Old Town", locatePoint(server, apitest.OffsetPoint(apitest.CityCenter, 149, 0)).Address)
	assert.Equal(t, "Old Town, Central Ward", locatePoint(server, apitest.OffsetPoint(apitest.CityCenter, 151, 0)).Address)
}

func TestAddressNamesNearestArea(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateZone()
	server.CreateArea("Far Colony", apitest.OffsetPoint(apitest.CityCenter, 900, 0))
	server.CreateArea("Near Colony", apitest.OffsetPoint(apitest.CityCenter, 0, 800))

	assert.Equal(t, "Near Colony, Central Ward", locatePoint(server, apitest.CityCenter).Address)
}

func TestAddressIsTheZoneIfItHasNoArea(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateZone()
	server.CreateArea("Old Town", apitest.OffsetPoint(apitest.CityCenter, 200, 0))
	server.CreateSquareZone("Fairground", apitest.CityCenter, 100)

	assert.Equal(t, "Fairground", locatePoint(server, apitest.CityCenter).Address)
}
