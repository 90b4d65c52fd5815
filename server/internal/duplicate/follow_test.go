package duplicate_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/auth"
)

var center = apitest.CityCenter

func listNearby(user *apitest.Client, category api.ReportCategory) []api.NearbyReport {
	path := fmt.Sprintf("/reports/nearby?category=%s&lat=%v&lon=%v", category, center.Lat, center.Lon)
	return apitest.Decode[api.NearbyReportList](user.Get(path)).Items
}

func createFollower(ward *apitest.Ward, reportID uuid.UUID) *apitest.Client {
	follower := ward.CreateUser(api.RoleCitizen)
	follower.PostReportAction(reportID, "follow", api.FollowInput(center)).RequireSuccess()
	return follower
}

func TestNearbyListsUnresolvedReportsWithin50Meters(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	near := ward.Citizen.SubmitReport(apitest.OffsetPoint(center, 0, -49))
	ward.Citizen.SubmitReport(apitest.OffsetPoint(center, 36, 36))
	ward.CreateResolvedReport()

	actual := listNearby(ward.CreateUser(api.RoleCitizen), api.ReportCategoryGarbagePile)

	expected := []api.NearbyReport{{ID: near.ID, Category: near.Category, DistanceMeters: 49, CreatedAt: near.CreatedAt}}
	assert.Equal(t, expected, actual)
}

func TestNearbyOmitsOtherCategories(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Citizen.SubmitReport(center)

	assert.Empty(t, listNearby(ward.Citizen, api.ReportCategoryWaterLeak))
}

func TestFollowerSeesTheStatusButNotTheAuthorsMediaOrText(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	input := apitest.BuildReportInput(center)
	input.PhotoUrls = &[]string{ward.Citizen.UploadPhoto()}
	id := apitest.Decode[api.Report](ward.Citizen.Post("/reports", input)).ID
	follower := createFollower(ward, id)
	ward.ResolveReport(id)
	ward.Citizen.PostReportAction(id, "reopen", api.ReopenInput{Note: new("Still outside my house")}).RequireSuccess()

	response := follower.Get("/reports/mine")

	require.Equal(t, 1, apitest.Decode[api.ReportList](response).Items[0].ReopenCount)
	for _, hidden := range []string{*input.Description, "my house", "/media/"} {
		assert.NotContains(t, string(response.Body), hidden)
	}
}

func TestFollowerIsNotifiedOfTheOutcome(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID
	follower := createFollower(ward, id)

	ward.ResolveReport(id)

	assert.Contains(t, follower.ListNotificationKinds(), api.NotificationKindReportResolved)
}

func TestFollowerCannotWithdraw(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID

	createFollower(ward, id).PostReportAction(id, "withdraw", nil).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFollowingTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID

	createFollower(ward, id).PostReportAction(id, "follow", api.FollowInput(center)).RequireSuccess()

	assert.Equal(t, 1, ward.Supervisor.GetReport(id).AffectedCount)
}

func TestUnfollowingLowersTheAffectedCount(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID

	createFollower(ward, id).Delete(fmt.Sprintf("/reports/%s/follow", id)).RequireSuccess()

	assert.Zero(t, ward.Supervisor.GetReport(id).AffectedCount)
}

func TestDistantReportCannotBeFollowed(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(apitest.OffsetPoint(center, 51, 0)).ID

	response := ward.CreateUser(api.RoleCitizen).PostReportAction(id, "follow", api.FollowInput(center))

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFollowerWhoWaitsForAMergeCountsTowardThePrimary(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	primary, duplicate := ward.Citizen.SubmitReport(center), ward.Citizen.SubmitReport(center)
	follower := ward.CreateUser(api.RoleCitizen)
	mergeContext, transaction := ward.DB.WithTransaction(t.Context())
	defer transaction.Rollback(t.Context())
	admin := auth.Caller{ID: ward.Supervisor.ID, Role: api.RoleAdmin}
	require.NoError(t, ward.Duplicates.Merge(mergeContext, admin, primary.ID, []uuid.UUID{duplicate.ID}))
	followErrors := make(chan error, 1)
	go func() { followErrors <- ward.Duplicates.Follow(t.Context(), follower.ID, duplicate.ID, center) }()
	require.Eventually(t, func() bool {
		return apitest.QueryValue[bool](ward.Server,
			`SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')`)
	}, time.Minute, 10*time.Millisecond)

	require.NoError(t, transaction.Commit(t.Context()))
	require.NoError(t, <-followErrors)

	assert.Equal(t, 2, ward.Supervisor.GetReport(primary.ID).AffectedCount)
}
