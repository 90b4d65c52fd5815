package area_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/geo"
)

// newCity returns an admin of a city whose areas lie farther from its center in reverse name order.
func newCity(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t)
	server.CreateZone()
	for index, name := range []string{"Cantonment", "bazaar", "Ashok Nagar"} {
		server.CreateArea(name, apitest.OffsetPoint(apitest.CityCenter, float64(index)*500, 0))
	}
	return server, server.CreateUser(api.RoleAdmin)
}

func listAreaNames(client *apitest.Client, query string) []string {
	var names []string
	for _, area := range apitest.ListAllItems[api.Area](client, "/areas?limit=2&"+query) {
		names = append(names, area.Name)
	}
	return names
}

func TestListAreas(t *testing.T) {
	t.Parallel()
	_, admin := newCity(t)
	for _, testCase := range []struct {
		name, query string
		expected    []string
	}{
		{"by name without a position", "", []string{"Ashok Nagar", "bazaar", "Cantonment"}},
		{"nearest first with a position", "lat=12.97&lon=77.59", []string{"Cantonment", "bazaar", "Ashok Nagar"}},
		{"search ignores case", "search=NAGAR", []string{"Ashok Nagar"}},
		{"search matches the zone", "search=central", []string{"Ashok Nagar", "bazaar", "Cantonment"}},
		{"search takes wildcards literally", "search=%25", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listAreaNames(admin, testCase.query))
		})
	}
}

func TestListAreasRequiresBothCoordinates(t *testing.T) {
	t.Parallel()
	_, admin := newCity(t)

	admin.Get("/areas?lat=12.97").RequireFieldError("lon", api.FieldErrorCodeRequired)
}

func TestCreateAreaOutsideEveryZoneIsRefused(t *testing.T) {
	t.Parallel()
	_, admin := newCity(t)

	admin.Post("/areas", api.AreaInput{Name: "Delhi", Lat: 28.6, Lon: 77.2}).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage)
}

func TestUpdateAreaMovesItToTheZoneOfItsCenter(t *testing.T) {
	t.Parallel()
	server, admin := newCity(t)
	area := server.CreateArea("Lakeside", apitest.CityCenter)
	otherZone := server.CreateSquareZone("North Ward", geo.Point{Lat: 14, Lon: 77}, 1000)

	actual := apitest.Decode[api.Area](admin.Put("/areas/"+area.ID.String(), api.AreaInput{Name: "Lakeside", Lat: 14, Lon: 77}))

	assert.Equal(t, otherZone.ID, actual.ZoneID)
}

func TestDeleteAreaRemovesIt(t *testing.T) {
	t.Parallel()
	server, admin := newCity(t)
	path := "/areas/" + server.CreateArea("Lakeside", apitest.CityCenter).ID.String()

	admin.Delete(path).RequireSuccess()

	admin.Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteHomeAreaNamesItsResidents(t *testing.T) {
	t.Parallel()
	server, admin := newCity(t)
	area := server.CreateArea("Lakeside", apitest.CityCenter)
	admin.Patch("/me", map[string]any{"homeAreaId": area.ID}).RequireSuccess()

	problem := admin.Delete("/areas/"+area.ID.String()).RequireProblem(http.StatusConflict, api.ErrorCodeInUse)

	assert.Equal(t, map[string]any{"residents": 1.0}, (*problem.Params)["usages"])
}
