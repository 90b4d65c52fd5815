package facility_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestStatusFollowsAverageOfLastTenRatings(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	for _, testCase := range []struct {
		name       string
		starCounts []int
		expected   api.CleanlinessStatus
	}{
		{"three ratings of one star", []int{1, 1, 1}, api.CleanlinessStatusDirty},
		{"below 2.5", []int{2, 2, 3}, api.CleanlinessStatusDirty},
		{"exactly 2.5", []int{2, 3}, api.CleanlinessStatusNeedsAttention},
		{"exactly 3.5", []int{3, 4}, api.CleanlinessStatusNeedsAttention},
		{"above 3.5", []int{3, 4, 4}, api.CleanlinessStatusClean},
		{"eleventh latest is ignored", []int{1, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4}, api.CleanlinessStatusClean},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			city.Clock.Advance(49 * time.Hour)

			city.submitRatings(testCase.starCounts...)

			assert.Equal(t, testCase.expected, city.getDetail().CleanlinessStatus)
		})
	}
}

func TestStatusBecomesUnknownAfter48Hours(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.submitRatings(5)
	city.Clock.Advance(48*time.Hour - time.Second)
	require.Equal(t, api.CleanlinessStatusClean, city.getDetail().CleanlinessStatus)

	city.Clock.Advance(time.Second)

	assert.Equal(t, api.CleanlinessStatusUnknown, city.getDetail().CleanlinessStatus)
}

func TestAverageCoversAllRatings(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.submitRatings(5)
	city.Clock.Advance(100 * time.Hour)
	city.submitRatings(2)

	actual := city.getDetail()

	assert.InDelta(t, 3.5, actual.AvgRating, 0)
	assert.Equal(t, 2, actual.RatingCount)
}

func TestManualStatusOutlastsOlderRatings(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.submitRatings(1)

	city.setStatus(api.CleanlinessStatusClean)
	city.Clock.Advance(100 * time.Hour)

	assert.Equal(t, api.CleanlinessStatusClean, city.getDetail().CleanlinessStatus)
}

func TestNewerRatingEndsManualStatus(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.setStatus(api.CleanlinessStatusClean)

	city.submitRatings(3)

	assert.Equal(t, api.CleanlinessStatusNeedsAttention, city.getDetail().CleanlinessStatus)
}

func TestClearingManualStatusRestoresRatedStatus(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.submitRatings(3)
	city.setStatus(api.CleanlinessStatusClean)

	city.setStatus(api.CleanlinessStatusUnknown)

	assert.Equal(t, api.CleanlinessStatusNeedsAttention, city.getDetail().CleanlinessStatus)
}

func (c city) rateAsCitizen() *apitest.Response {
	return c.citizen.Post(c.path+"/ratings", api.RatingInput{Stars: 4})
}

func TestSecondRatingWithin24HoursIsRefused(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.rateAsCitizen().RequireSuccess()
	city.Clock.Advance(24*time.Hour - time.Second)

	problem := city.rateAsCitizen().RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRatingLimitReached)

	assert.Equal(t, "2026-03-03T10:00:00+05:30", (*problem.Params)["nextRatingAt"])
}

func TestSecondRatingAfter24HoursIsAccepted(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.rateAsCitizen().RequireSuccess()
	city.Clock.Advance(24 * time.Hour)

	city.rateAsCitizen().RequireSuccess()
}

func TestDetailSaysWhenCallerMayRateAgain(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	rating := apitest.Decode[api.Rating](city.rateAsCitizen())

	assert.Equal(t, &rating.NextRatingAt, city.getDetail().NextRatingAt)
}

func TestRepeatedIdempotencyKeyReplaysRatingBeforeTheLimit(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.citizen = city.citizen.WithIdempotencyKey("queued-rating")
	expected := apitest.Decode[api.Rating](city.rateAsCitizen())

	assert.Equal(t, expected, apitest.Decode[api.Rating](city.rateAsCitizen()))
}

func TestRatingLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	actual := apitest.SendConcurrently(16, func(int) *apitest.Response { return city.rateAsCitizen() })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusTooManyRequests: 15}, actual)
}

func TestConcurrentRatingsAreAllCounted(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	apitest.SendConcurrently(16, func(int) *apitest.Response {
		return city.CreateUser(api.RoleCitizen).Post(city.path+"/ratings", api.RatingInput{Stars: 4})
	})

	assert.Equal(t, 16, city.getDetail().RatingCount)
}

func TestRatingOfDeletedFacilitySaysRemoved(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.admin.Delete(city.path).RequireSuccess()

	city.rateAsCitizen().RequireProblem(http.StatusNotFound, api.ErrorCodeFacilityRemoved)
}

func TestRatingRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	for _, testCase := range []struct {
		field    string
		expected api.FieldErrorCode
		input    api.RatingInput
	}{
		{"stars", api.FieldErrorCodeOutOfRange, api.RatingInput{Stars: 6}},
		{"comment", api.FieldErrorCodeTooLong, api.RatingInput{Stars: 3, Comment: new(strings.Repeat("क", 501))}},
		{"photoUrls", api.FieldErrorCodeTooMany, api.RatingInput{Stars: 3, PhotoUrls: &[]string{"a", "b", "c"}}},
	} {
		city.citizen.Post(city.path+"/ratings", testCase.input).RequireFieldError(testCase.field, testCase.expected)
	}
}
