package lifecycle_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

var center = apitest.CityCenter

func TestEveryStatusChangeIsInTheTimeline(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := ward.Citizen.GetReport(ward.CreateResolvedReport().ID)

	var actual []api.ReportStatus
	for _, event := range *report.Timeline {
		actual = append(actual, event.To)
	}
	expected := []api.ReportStatus{
		api.ReportStatusSubmitted, api.ReportStatusAssigned, api.ReportStatusInProgress, api.ReportStatusResolved,
	}
	assert.Equal(t, expected, actual)
}

func TestAuthorIsNotifiedOfEveryStatusChange(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	ward.CreateResolvedReport()

	expected := []api.NotificationKind{
		api.NotificationKindReportAssigned, api.NotificationKindReportInProgress, api.NotificationKindReportResolved,
	}
	assert.Equal(t, expected, ward.Citizen.ListNotificationKinds())
}

func TestAuthorIsNotifiedOfChangesOutsideTheMainFlow(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.CreateResolvedReport().ID
	ward.Citizen.Post("/notifications/read", api.NotificationSelection{}).RequireSuccess()

	ward.Citizen.PostReportAction(id, "reopen", nil).RequireSuccess()
	ward.Citizen.PostReportAction(id, "withdraw", nil).RequireSuccess()
	ward.Supervisor.PostReportAction(ward.Citizen.SubmitReport(center).ID, "reject", rejection).RequireSuccess()

	expected := []api.NotificationKind{
		api.NotificationKindReportReopened, api.NotificationKindReportWithdrawn, api.NotificationKindReportRejected,
	}
	assert.Equal(t, expected, ward.Citizen.ListNotificationKinds())
}

func TestAuthorCanDownloadTheAfterPhoto(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := ward.Citizen.GetReport(ward.CreateResolvedReport().ID)

	require.NotNil(t, report.AfterPhotoURL)
	assert.Equal(t, http.StatusOK, ward.NewAnonymousClient().Get(*report.AfterPhotoURL).Status)
}

func TestResolutionTimeRunsFromCreation(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID
	ward.Clock.Advance(3 * time.Hour)

	report := ward.ResolveReport(id)

	assert.Equal(t, new(3*60*60), report.ResolutionSeconds)
}

func TestSupervisorReceivesALiveEventForANewReport(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	connection := ward.Supervisor.ConnectLive()

	report := ward.Citizen.SubmitReport(center)

	expected := api.LiveEvent{Type: api.LiveEventTypeReportChanged, ID: &report.ID, ZoneID: &ward.ZoneID}
	assert.Equal(t, expected, connection.ReadEvent())
}

func TestAuthorReceivesALiveEventForAChange(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.Citizen.SubmitReport(center)
	connection := ward.Citizen.ConnectLive()

	ward.Supervisor.AssignReport(report.ID, nil)

	assert.Equal(t, &report.ID, connection.ReadEvent().ID)
}

func TestInvalidTransitionNamesTheCurrentStatus(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateAssignedReport()

	response := ward.Citizen.PostReportAction(report.ID, "withdraw", nil)

	problem := response.RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
	assert.Equal(t, "assigned", (*problem.Params)["status"])
}
