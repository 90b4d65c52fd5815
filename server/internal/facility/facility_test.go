package facility_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// city is a server with one zone and one toilet, at the city center.
type city struct {
	*apitest.Server

	zone           api.Zone
	facility       api.Facility
	path           string
	admin, citizen *apitest.Client
}

func newCity(t testing.TB) city {
	t.Helper()
	server := apitest.NewServer(t)
	zone := server.CreateZone()
	facility := server.CreateFacility("Market Toilet", apitest.CityCenter)
	return city{
		Server: server, zone: zone, facility: facility, path: "/facilities/" + facility.ID.String(),
		admin: server.CreateUser(api.RoleAdmin), citizen: server.CreateUser(api.RoleCitizen),
	}
}

func (c city) getDetail() api.FacilityDetail {
	return apitest.Decode[api.FacilityDetail](c.citizen.Get(c.path))
}

// submitRatings submits each number of stars as a new user, one second apart.
func (c city) submitRatings(starCounts ...int) {
	for _, starCount := range starCounts {
		c.Clock.Advance(time.Second)
		c.CreateUser(api.RoleCitizen).Post(c.path+"/ratings", api.RatingInput{Stars: starCount}).RequireSuccess()
	}
}

func (c city) setStatus(status api.CleanlinessStatus) {
	c.admin.Put(c.path+"/status", api.FacilityStatusInput{CleanlinessStatus: status}).RequireSuccess()
}

// insertRandomFacilities scatters facilities over a square around the city center, with a skewed
// mix of types. Only toilets have wheelchair access, so that some filters match nothing.
func (c city) insertRandomFacilities(facilityCount int, sideDegrees float64) {
	c.Exec(`
		INSERT INTO facilities (id, zone_id, type, name, lat, lon, accessibility)
		SELECT gen_random_uuid(), $1,
			CASE
				WHEN row_index % 1000 = 0 THEN 'helpdesk'
				WHEN row_index % 50 = 0 THEN 'medical_booth'
				WHEN row_index % 10 = 0 THEN 'urinal'
				WHEN row_index % 2 = 0 THEN 'water_point'
				ELSE 'toilet'
			END,
			md5(row_index::text), $2 + (random() - 0.5) * $4, $3 + (random() - 0.5) * $4,
			CASE WHEN row_index % 6 = 1 THEN '{ramp,wheelchair}'::text[] ELSE '{}' END
		FROM generate_series(1, $5::integer) AS row_index`,
		c.zone.ID, apitest.CityCenter.Lat, apitest.CityCenter.Lon, sideDegrees, facilityCount)
}

func TestDetailHasDescriptionAndSource(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	source := city.CreateCitation("Toilet survey")
	features := []api.AccessibilityFeature{api.AccessibilityFeatureWheelchair, api.AccessibilityFeatureBraille}
	city.admin.Put(city.path, api.FacilityInput{
		Type: api.FacilityTypeUrinal, Name: "Gate 2", Lat: 12.97, Lon: 77.59,
		Hours: new("5 am to 11 pm"), Accessibility: &features, SourceID: &source.ID,
	}).RequireSuccess()

	assert.Equal(t, api.FacilityDetail{
		ID: city.facility.ID, Type: api.FacilityTypeUrinal, Name: "Gate 2", Lat: 12.97, Lon: 77.59,
		ZoneID: city.zone.ID, ZoneName: "Central Ward", Hours: "5 am to 11 pm", Accessibility: features,
		SourceID: &source.ID, Source: &source, CleanlinessStatus: api.CleanlinessStatusUnknown, Comments: []api.FacilityComment{},
	}, city.getDetail())
}

func TestCreateFacilityOutsideEveryZoneIsRefused(t *testing.T) {
	t.Parallel()
	newCity(t).admin.Post("/facilities", api.FacilityInput{Type: api.FacilityTypeToilet, Name: "Delhi", Lat: 28.6, Lon: 77.2}).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage)
}

func TestDeleteUnratedFacilityRemovesItsRow(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	city.admin.Delete(city.path).RequireSuccess()

	assert.Zero(t, apitest.QueryValue[int](city.Server, `SELECT count(*) FROM facilities`))
}

func TestDeleteRatedFacilityArchivesIt(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.submitRatings(4)

	city.admin.Delete(city.path).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.FacilityPage](city.citizen.Get("/facilities")).Items)
	assert.Equal(t, 1, apitest.QueryValue[int](city.Server, `SELECT count(*) FROM ratings`))
}

func TestFacilityTableFilters(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.submitRatings(1)
	eventZone := city.CreateSquareZone("Fairground", apitest.OffsetPoint(apitest.CityCenter, 2000, 0), 100)
	city.CreateFacility("Gate 1", apitest.OffsetPoint(apitest.CityCenter, 2000, 0))
	for _, testCase := range []struct {
		name, query string
		client      *apitest.Client
		expected    []string
	}{
		{"admin sees every zone", "", city.admin, []string{"Gate 1", "Market Toilet"}},
		{"supervisor sees own zones", "", city.CreateUser(api.RoleSupervisor, eventZone.ID), []string{"Gate 1"}},
		{"supervisor without zones sees nothing", "", city.CreateUser(api.RoleSupervisor), nil},
		{"zone", "zoneId=" + city.zone.ID.String(), city.admin, []string{"Market Toilet"}},
		{"search", "search=gate", city.admin, []string{"Gate 1"}},
		{"type", "type=urinal", city.admin, nil},
		{"dirty status", "status=dirty", city.admin, []string{"Market Toilet"}},
		{"unknown status", "status=unknown", city.admin, []string{"Gate 1"}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			var actual []string
			for _, record := range apitest.ListAllItems[api.FacilityRecord](testCase.client, "/facilities/table?limit=1&"+testCase.query) {
				actual = append(actual, record.Name)
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
