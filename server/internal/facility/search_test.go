package facility_test

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/geo"
)

const centerQuery = "lat=12.97&lon=77.59"

func listFacilityIDs(facilities []api.Facility) []uuid.UUID {
	ids := make([]uuid.UUID, len(facilities))
	for index, facility := range facilities {
		ids[index] = facility.ID
	}
	return ids
}

func TestNearestFacilitiesMatchHaversineOrderWithAnyFilter(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.insertRandomFacilities(300, 0.05)
	allFacilities := apitest.ListAllItems[api.Facility](city.citizen, "/facilities?limit=200")
	measure := func(facility api.Facility) float64 {
		return geo.ComputeDistanceMeters(apitest.CityCenter, geo.Point{Lat: facility.Lat, Lon: facility.Lon})
	}
	slices.SortFunc(allFacilities, func(a, b api.Facility) int { return cmp.Compare(measure(a), measure(b)) })
	for query, isMatch := range map[string]func(api.Facility) bool{
		"":                 func(api.Facility) bool { return true },
		"wheelchair=false": func(api.Facility) bool { return true },
		"wheelchair=true":  func(f api.Facility) bool { return slices.Contains(f.Accessibility, api.AccessibilityFeatureWheelchair) },
		"type=urinal":      func(f api.Facility) bool { return f.Type == api.FacilityTypeUrinal },
		"type=urinal&type=toilet&type=urinal": func(f api.Facility) bool {
			return f.Type == api.FacilityTypeUrinal || f.Type == api.FacilityTypeToilet
		},
		"type=urinal&wheelchair=true": func(api.Facility) bool { return false },
	} {
		t.Run(query, func(t *testing.T) {
			expected := slices.DeleteFunc(slices.Clone(allFacilities), func(f api.Facility) bool { return !isMatch(f) })

			actual := apitest.ListAllItems[api.Facility](city.citizen, "/facilities?limit=70&"+centerQuery+"&"+query)

			assert.Equal(t, listFacilityIDs(expected), listFacilityIDs(actual))
		})
	}
}

func TestNearestFacilitiesHaveNoRadiusLimit(t *testing.T) {
	t.Parallel()
	delhi := geo.Point{Lat: 28.6, Lon: 77.2}

	actual := apitest.Decode[api.FacilityPage](newCity(t).citizen.Get("/facilities?lat=28.6&lon=77.2")).Items

	require.Len(t, actual, 1)
	assert.InDelta(t, geo.ComputeDistanceMeters(delhi, apitest.CityCenter), *actual[0].DistanceMeters, 0.1)
}

func TestPagingReturnsEachCoincidentFacilityOnce(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.insertRandomFacilities(24, 0)

	actual := listFacilityIDs(apitest.ListAllItems[api.Facility](city.citizen, "/facilities?limit=4&lat=13&lon=77"))

	assert.ElementsMatch(t, apitest.QueryValue[[]uuid.UUID](city.Server, `SELECT array_agg(id) FROM facilities`), actual)
}

func TestFacilitiesWithoutPositionAreSortedByName(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	last, first := city.CreateFacility("Zoo", apitest.CityCenter), city.CreateFacility("bus stand", apitest.CityCenter)

	actual := apitest.ListAllItems[api.Facility](city.citizen, "/facilities?limit=2")

	assert.Equal(t, []api.Facility{first, city.facility, last}, actual)
}

func (c city) getMap(center geo.Point, halfSideDegrees float64, query string) api.FacilityMap {
	return apitest.Decode[api.FacilityMap](c.citizen.Get(fmt.Sprintf("/facilities/map?minLat=%v&maxLat=%v&minLon=%v&maxLon=%v&%s",
		center.Lat-halfSideDegrees, center.Lat+halfSideDegrees, center.Lon-halfSideDegrees, center.Lon+halfSideDegrees, query)))
}

func TestMapOf10000FacilitiesHasFewMarkersThatCountThemAll(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.insertRandomFacilities(9999, 0.009)

	actual := city.getMap(apitest.CityCenter, 0.005, "")

	facilityCount := len(actual.Facilities)
	for _, cluster := range actual.Clusters {
		facilityCount += cluster.Count
	}
	assert.Equal(t, 10_000, facilityCount)
	assert.LessOrEqual(t, len(actual.Facilities)+len(actual.Clusters), 81)
}

func TestMapClustersStayTheSameWhilePanning(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.insertRandomFacilities(200, 0.004)
	countByCluster := func(center geo.Point) map[string]int {
		counts := map[string]int{}
		for _, cluster := range city.getMap(center, 0.005, "").Clusters {
			counts[cluster.ID] = cluster.Count
		}
		return counts
	}

	assert.Equal(t, countByCluster(apitest.CityCenter), countByCluster(apitest.OffsetPoint(apitest.CityCenter, 70, 130)))
}

func TestMapShowsLoneFacilityBesideClusters(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.insertRandomFacilities(50, 0)
	loneFacility := city.CreateFacility("Lake", apitest.OffsetPoint(apitest.CityCenter, 500, 0))

	assert.Equal(t, []api.Facility{loneFacility}, city.getMap(apitest.CityCenter, 0.005, "").Facilities)
}

func TestMapDoesNotClusterFewMatches(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.insertRandomFacilities(100, 0)

	actual := city.getMap(apitest.CityCenter, 0.005, "type=urinal")

	assert.Len(t, actual.Facilities, 8)
	assert.Empty(t, actual.Clusters)
}

func TestMapRefusesInvertedViewport(t *testing.T) {
	t.Parallel()
	newCity(t).citizen.Get("/facilities/map?minLat=13&maxLat=12&minLon=77&maxLon=78").RequireFieldError("maxLat", api.FieldErrorCodeOutOfRange)
}

func BenchmarkListNearestOf150000(b *testing.B) {
	city := newCity(b)
	city.insertRandomFacilities(150_000, 0.3)
	city.Exec(`ANALYZE facilities`)
	for name, params := range map[string]api.ListFacilitiesParams{
		"no filter":   {},
		"wheelchair":  {Wheelchair: new(true)},
		"common type": {Type: &[]api.FacilityType{api.FacilityTypeToilet}},
		"rare type":   {Type: &[]api.FacilityType{api.FacilityTypeHelpdesk}},
		"no match":    {Type: &[]api.FacilityType{api.FacilityTypeWaterPoint}, Wheelchair: new(true)},
		"four types": {Type: &[]api.FacilityType{
			api.FacilityTypeToilet, api.FacilityTypeUrinal, api.FacilityTypeMedicalBooth, api.FacilityTypeHelpdesk,
		}},
	} {
		b.Run(name, func(b *testing.B) {
			var durations []time.Duration
			for b.Loop() {
				point := apitest.OffsetPoint(apitest.CityCenter, (rand.Float64()-0.5)*30_000, (rand.Float64()-0.5)*30_000)
				params.Lat, params.Lon = &point.Lat, &point.Lon
				startedAt := time.Now()
				_, err := city.Facilities.List(b.Context(), params)
				durations = append(durations, time.Since(startedAt))
				require.NoError(b, err)
			}
			slices.Sort(durations)
			b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
		})
	}
}

func BenchmarkGetMapOf150000(b *testing.B) {
	city := newCity(b)
	city.insertRandomFacilities(140_000, 0.3)
	city.insertRandomFacilities(10_000, 0.009)
	city.Exec(`VACUUM ANALYZE facilities`)
	for name, halfSideDegrees := range map[string]float64{"10,000 in 1 km": 0.005, "whole city": 0.15} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				city.getMap(apitest.CityCenter, halfSideDegrees, "")
			}
		})
	}
}
