package duplicate_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func mergeReports(ward *apitest.Ward, primaryID uuid.UUID, duplicateIDs ...uuid.UUID) *apitest.Response {
	return ward.Supervisor.PostReportAction(primaryID, "merge", api.MergeInput{DuplicateIds: duplicateIDs})
}

// mergedPair is the ward citizen's report, and a neighbor's report that was merged into it.
type mergedPair struct {
	*apitest.Ward

	neighbor    *apitest.Client
	primaryID   uuid.UUID
	duplicateID uuid.UUID
}

func newMergedPair(t *testing.T) mergedPair {
	t.Helper()
	ward := apitest.NewWard(t)
	pair := mergedPair{Ward: ward, neighbor: ward.CreateUser(api.RoleCitizen), primaryID: ward.Citizen.SubmitReport(center).ID}
	pair.duplicateID = pair.neighbor.SubmitReport(center).ID
	mergeReports(ward, pair.primaryID, pair.duplicateID).RequireSuccess()
	return pair
}

func TestSupervisorIsOfferedTheReportsNearby(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	primary, near := ward.Citizen.SubmitReport(center), ward.Citizen.SubmitReport(apitest.OffsetPoint(center, 20, 0))
	ward.Citizen.SubmitReport(apitest.OffsetPoint(center, 80, 0))

	items := apitest.Decode[api.ReportList](ward.Supervisor.Get(fmt.Sprintf("/reports/%s/duplicates", primary.ID))).Items

	require.Len(t, items, 1)
	assert.Equal(t, near.ID, items[0].ID)
}

func TestMergedProblemIsListedOnce(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)

	assert.Equal(t, []uuid.UUID{pair.primaryID}, pair.Supervisor.ListReportIDs(""))
}

func TestSearchingForADuplicatesReferenceFindsThePrimary(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)

	actual := pair.Supervisor.ListReportIDs("?search=" + pair.neighbor.GetReport(pair.duplicateID).Reference)

	assert.Equal(t, []uuid.UUID{pair.primaryID}, actual)
}

func TestEveryAuthorIsNotifiedOfTheOutcome(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)

	pair.ResolveReport(pair.primaryID)

	expected := append([]api.NotificationKind{api.NotificationKindReportMerged}, pair.Citizen.ListNotificationKinds()...)
	require.Contains(t, expected, api.NotificationKindReportResolved)
	assert.Equal(t, expected, pair.neighbor.ListNotificationKinds())
}

func TestDuplicateShowsThePrimarysAfterPhoto(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)

	expected := pair.ResolveReport(pair.primaryID).AfterPhotoURL

	assert.Equal(t, *expected, *pair.neighbor.GetReport(pair.duplicateID).AfterPhotoURL)
}

func TestAuthorOfADuplicateCanReopenTheProblem(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)
	pair.ResolveReport(pair.primaryID)

	pair.neighbor.PostReportAction(pair.duplicateID, "reopen", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{pair.primaryID}, pair.Supervisor.ListReportIDs("?queue=reopened"))
}

func TestDuplicateCannotBeAssigned(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)

	response := pair.Supervisor.PostReportAction(pair.duplicateID, "assign", api.AssignInput{})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestDuplicateTakesOverWhenThePrimaryIsWithdrawn(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)

	pair.Citizen.PostReportAction(pair.primaryID, "withdraw", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{pair.duplicateID}, pair.Supervisor.ListReportIDs("?status=submitted"))
}

func TestWithdrawingADuplicateLeavesThePrimary(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)

	pair.neighbor.PostReportAction(pair.duplicateID, "withdraw", nil).RequireSuccess()

	primary := pair.Citizen.GetReport(pair.primaryID)
	assert.Equal(t, api.ReportStatusSubmitted, primary.Status)
	assert.Zero(t, primary.AffectedCount)
}

func TestMergingAPrimaryCarriesItsDuplicatesAndFollowers(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)
	createFollower(pair.Ward, pair.primaryID)

	report := apitest.Decode[api.Report](mergeReports(pair.Ward, pair.CreateAssignedReport().ID, pair.primaryID))

	assert.Equal(t, 3, report.AffectedCount)
	assert.Equal(t, &report.ID, pair.neighbor.GetReport(pair.duplicateID).MergedIntoID)
}

func TestMergingCancelsTheDuplicatesTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	mergeReports(ward, ward.Citizen.SubmitReport(center).ID, ward.CreateAssignedReport().ID).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.TaskList](ward.Worker.Get("/tasks")).Items)
}

func TestMergeWithAResolvedReportChangesNothing(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	primaryID, submittedID := ward.Citizen.SubmitReport(center).ID, ward.Citizen.SubmitReport(center).ID

	response := mergeReports(ward, primaryID, submittedID, ward.CreateResolvedReport().ID)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
	assert.Nil(t, ward.Citizen.GetReport(submittedID).MergedIntoID)
}

func TestReportsOfDifferentZonesCannotBeMerged(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	_, otherCenter := ward.CreateOtherZone()
	ward.Supervisor = ward.CreateUser(api.RoleAdmin)

	response := mergeReports(ward, ward.Citizen.SubmitReport(center).ID, ward.Citizen.SubmitReport(otherCenter).ID)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeMergeAcrossZones)
}

func TestOppositeConcurrentMergesMakeNoCycle(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ids := []uuid.UUID{ward.Citizen.SubmitReport(center).ID, ward.Citizen.SubmitReport(center).ID}

	statuses := apitest.SendConcurrently(2, func(index int) *apitest.Response { return mergeReports(ward, ids[index], ids[1-index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statuses)
}

func TestDuplicateMovesWithThePrimaryIntoAnotherZone(t *testing.T) {
	t.Parallel()
	pair := newMergedPair(t)
	expected, pin := pair.CreateOtherZone()

	pair.Supervisor.PostReportAction(pair.primaryID, "move-pin", api.MovePinInput{Lat: pin.Lat, Lon: pin.Lon}).RequireSuccess()

	assert.Equal(t, expected, pair.neighbor.GetReport(pair.duplicateID).ZoneID)
}
