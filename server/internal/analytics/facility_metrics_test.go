package analytics_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func (f fixture) createRatedFacility(name string, starsByUser ...int) {
	path := "/facilities/" + f.CreateFacility(name, apitest.CityCenter).ID.String() + "/ratings"
	for _, stars := range starsByUser {
		f.CreateUser(api.RoleCitizen).Post(path, api.RatingInput{Stars: stars}).RequireSuccess()
	}
}

func (f fixture) getFacilityMetrics() api.FacilityMetrics {
	return apitest.Decode[api.FacilityMetrics](f.supervisor.Get("/metrics/facilities"))
}

func TestFacilityAverageWeighsEveryRatingEqually(t *testing.T) {
	f := newFixture(t)
	f.createRatedFacility("Market Toilet", 1, 1, 1)
	f.createRatedFacility("Park Toilet", 5)

	require.InDelta(t, 2, *f.getFacilityMetrics().AvgRating, 1e-9)
}

func TestFacilityStatusCountsFollowRecentRatings(t *testing.T) {
	f := newFixture(t)
	f.createRatedFacility("Station Toilet", 5)
	f.Clock.Advance(3 * day)
	f.createRatedFacility("Market Toilet", 1)

	require.Equal(t, api.CleanlinessCounts{Dirty: 1, Unknown: 1}, f.getFacilityMetrics().StatusCounts)
}

func TestLowestRatedFacilitiesNeedThreeRatings(t *testing.T) {
	f := newFixture(t)
	f.createRatedFacility("Park Toilet", 4, 4, 4)
	f.createRatedFacility("Market Toilet", 2, 2, 2)
	f.createRatedFacility("Station Toilet", 1, 1)

	var actual []string
	for _, facility := range f.getFacilityMetrics().LowestRated {
		actual = append(actual, facility.Name)
	}

	require.Equal(t, []string{"Market Toilet", "Park Toilet"}, actual)
}
