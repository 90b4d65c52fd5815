package zone_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func buildZoneBody(polygonType, coordinates string) map[string]any {
	return map[string]any{"name": "Ward 1", "polygon": map[string]any{"type": polygonType, "coordinates": json.RawMessage(coordinates)}}
}

func TestCreateZoneAppliesDefaultSettings(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(api.RoleAdmin)

	actual := apitest.Decode[api.Zone](admin.Post("/zones", buildZoneBody("Polygon", `[[[77,12],[78,12],[78,13],[77,12]]]`)))

	assert.Equal(t, 48, actual.SLAHours)
	assert.False(t, actual.AutoAssign)
	assert.False(t, *actual.WasRepaired)
	assert.Equal(t, []float64{77, 12, 78, 13}, actual.Bounds)
}

func TestCreateZoneNormalizesPolygon(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(api.RoleAdmin)
	for name, coordinates := range map[string]string{
		"Z coordinates": `[[[77,12,900],[78,12,900],[78,13,900],[77,12,900]]]`,
		"unclosed ring": `[[[77,12],[78,12],[78,13]]]`,
	} {
		t.Run(name, func(t *testing.T) {
			actual := apitest.Decode[api.Zone](admin.Post("/zones", buildZoneBody("Polygon", coordinates)))

			assert.JSONEq(t, `[[[[77,12],[78,12],[78,13],[77,12]]]]`, string(actual.Polygon.Coordinates))
		})
	}
}

func TestCreateZoneRepairsSelfIntersection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	bowTie := buildZoneBody("Polygon", `[[[77,12],[78,13],[78,12],[77,13],[77,12]]]`)

	actual := apitest.Decode[api.Zone](server.CreateUser(api.RoleAdmin).Post("/zones", bowTie))

	assert.True(t, *actual.WasRepaired)
	assert.True(t, apitest.QueryValue[bool](server, `SELECT ST_IsValid(polygon) AND ST_NumGeometries(polygon) = 2 FROM zones`))
}

func TestCreateZoneRefusesUnusablePolygon(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(api.RoleAdmin)
	for _, testCase := range []struct {
		name, polygonType, coordinates string
		expected                       api.FieldErrorCode
	}{
		{"projected meters", "Polygon", `[[[8930000,3050000],[8931000,3050000],[8931000,3051000]]]`, api.FieldErrorCodeNotDegrees},
		{"no area", "Polygon", `[[[77,12],[77.5,12],[78,12],[77,12]]]`, api.FieldErrorCodeInvalidPolygon},
		{"two positions", "Polygon", `[[[77,12],[78,12]]]`, api.FieldErrorCodeInvalidPolygon},
		{"one coordinate", "Polygon", `[[[77],[78],[79]]]`, api.FieldErrorCodeInvalidPolygon},
		{"null coordinate", "Polygon", `[[[77,null],[78,12],[78,13]]]`, api.FieldErrorCodeInvalidPolygon},
		{"wrong depth", "MultiPolygon", `[[[77,12],[78,12],[78,13]]]`, api.FieldErrorCodeInvalidPolygon},
		{"no ring", "MultiPolygon", `[[]]`, api.FieldErrorCodeInvalidPolygon},
		{"half the globe", "Polygon", `[[[-90,0],[90,0],[0,50]]]`, api.FieldErrorCodeInvalidPolygon},
	} {
		t.Run(testCase.name, func(*testing.T) {
			admin.Post("/zones", buildZoneBody(testCase.polygonType, testCase.coordinates)).RequireFieldError("polygon", testCase.expected)
		})
	}
}

func TestCreateZoneRequiresPolygon(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(api.RoleAdmin)

	admin.Post("/zones", api.ZoneInput{Name: "Ward 1"}).RequireFieldError("polygon", api.FieldErrorCodeRequired)
}

func TestCreateZoneWithBlankNameStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := api.ZoneInput{Name: "  ", Polygon: apitest.BuildSquare(apitest.CityCenter, 100)}

	server.CreateUser(api.RoleAdmin).Post("/zones", input).RequireFieldError("name", api.FieldErrorCodeRequired)

	assert.Zero(t, apitest.QueryValue[int](server, `SELECT count(*) FROM zones`))
}

func TestUpdateZoneKeepsOmittedValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateZone()
	expected.Name, expected.AutoAssign = "Renamed", true

	actual := apitest.Decode[api.Zone](server.CreateUser(api.RoleAdmin).
		Put("/zones/"+expected.ID.String(), api.ZoneInput{Name: "Renamed", AutoAssign: new(true)}))

	assert.Equal(t, expected, actual)
}

func TestListZonesGivesSupervisorOnlyOwnZones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ownZone := server.CreateZone()
	server.CreateSquareZone("Fairground", apitest.CityCenter, 100)
	supervisor := server.CreateUser(api.RoleSupervisor, ownZone.ID)

	zones := apitest.Decode[api.ZoneList](supervisor.Get("/zones")).Items
	outlines := apitest.Decode[api.ZoneOutlineCollection](supervisor.Get("/zones/outlines")).Features

	require.Len(t, zones, 1)
	require.Len(t, outlines, 1)
	assert.Equal(t, ownZone.ID, zones[0].ID)
	assert.Equal(t, ownZone.ID, outlines[0].Properties.ID)
}

func getFacilityZoneID(server *apitest.Server) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](server, `SELECT zone_id FROM facilities`)
}

func TestCreateEventZoneTakesOverItsFacilities(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateZone()
	server.CreateFacility("Gate 1", apitest.CityCenter)

	eventZone := server.CreateSquareZone("Fairground", apitest.CityCenter, 100)

	assert.Equal(t, eventZone.ID, getFacilityZoneID(server))
}

func TestMoveEventZoneReturnsItsFacilitiesToTheWard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ward, eventZone := server.CreateZone(), server.CreateSquareZone("Fairground", apitest.CityCenter, 100)
	server.CreateFacility("Gate 1", apitest.CityCenter)
	input := api.ZoneInput{Name: "Fairground", Polygon: apitest.BuildSquare(apitest.OffsetPoint(apitest.CityCenter, 2000, 0), 100)}

	server.CreateUser(api.RoleAdmin).Put("/zones/"+eventZone.ID.String(), input).RequireSuccess()

	assert.Equal(t, ward.ID, getFacilityZoneID(server))
}

func TestDeleteEventZoneReturnsItsFacilitiesToTheWard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ward, eventZone := server.CreateZone(), server.CreateSquareZone("Fairground", apitest.CityCenter, 100)
	server.CreateFacility("Gate 1", apitest.CityCenter)

	server.CreateUser(api.RoleAdmin).Delete("/zones/" + eventZone.ID.String()).RequireSuccess()

	assert.Equal(t, ward.ID, getFacilityZoneID(server))
	assert.Equal(t, 1, apitest.QueryValue[int](server, `SELECT count(*) FROM zones`))
}

func TestDeleteZoneInUseNamesItsUsagesAndKeepsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	zone, admin := server.CreateZone(), server.CreateUser(api.RoleAdmin)
	server.CreateArea("Old Town", apitest.CityCenter)
	server.CreateUser(api.RoleWorker, zone.ID)

	problem := admin.Delete("/zones/"+zone.ID.String()).RequireProblem(http.StatusConflict, api.ErrorCodeInUse)

	assert.Equal(t, map[string]any{"areas": 1.0, "staff": 1.0}, (*problem.Params)["usages"])
	admin.Get("/zones/" + zone.ID.String()).RequireSuccess()
}

func TestDeleteZoneWithOnlyHistoryArchivesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	zone, admin := server.CreateZone(), server.CreateUser(api.RoleAdmin)
	alert := apitest.Decode[api.Alert](admin.Post("/alerts", api.AlertInput{Lat: &apitest.CityCenter.Lat, Lon: &apitest.CityCenter.Lon}))
	admin.Post("/alerts/"+alert.ID.String()+"/acknowledge", nil).RequireSuccess()

	admin.Delete("/zones/" + zone.ID.String()).RequireSuccess()

	assert.True(t, apitest.QueryValue[bool](server, `SELECT archived_at IS NOT NULL FROM zones`))
	reverseGeocode(admin, apitest.CityCenter).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage)
}

func TestDeleteZoneIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	zone, admin := server.CreateZone(), server.CreateUser(api.RoleAdmin)

	admin.Delete("/zones/" + zone.ID.String()).RequireSuccess()

	actual := apitest.Decode[api.AuditEntryPage](admin.Get("/audit-log")).Items[0]
	assert.Equal(t, &admin.ID, actual.ActorID)
	assert.Equal(t, map[string]any{"type": "zone", "name": "Central Ward"}, actual.Details)
}
