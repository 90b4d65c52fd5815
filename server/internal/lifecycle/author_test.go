package lifecycle_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

const week = 7 * 24 * time.Hour

func TestAuthorWithdrawsASubmittedReport(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := apitest.Decode[api.Report](ward.Citizen.PostReportAction(ward.Citizen.SubmitReport(center).ID, "withdraw", nil))

	assert.Equal(t, api.ReportStatusWithdrawn, report.Status)
}

func TestOnlyTheAuthorCanWithdraw(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Supervisor.PostReportAction(ward.Citizen.SubmitReport(center).ID, "withdraw", nil)

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReopenReturnsTheReportToSubmittedWithItsOriginalDueTime(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	resolved := ward.CreateResolvedReport()
	ward.Clock.Advance(time.Hour)

	report := apitest.Decode[api.Report](ward.Citizen.PostReportAction(resolved.ID, "reopen", nil))

	assert.Equal(t, api.ReportStatusSubmitted, report.Status)
	assert.Equal(t, 1, report.ReopenCount)
	assert.Nil(t, report.ResolvedAt)
	assert.Equal(t, resolved.DueAt, report.DueAt)
}

func TestReopenAndItsButtonAgreeAroundSevenDays(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		elapsed        time.Duration
		expectedStatus int
	}{
		"1 s before": {week - time.Second, http.StatusOK},
		"1 s after":  {week + time.Second, http.StatusConflict},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			ward := apitest.NewWard(t)
			id := ward.CreateResolvedReport().ID
			ward.Clock.Advance(test.elapsed)

			hasButton := slices.Contains(ward.Citizen.GetReport(id).AvailableActions, api.ReportActionReopen)
			response := ward.Citizen.PostReportAction(id, "reopen", api.ReopenInput{})

			assert.Equal(t, test.expectedStatus, response.Status)
			assert.Equal(t, test.expectedStatus == http.StatusOK, hasButton)
		})
	}
}

func TestFourthReopenIsRefusedAndNotOffered(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.CreateResolvedReport().ID
	for range 3 {
		ward.Citizen.PostReportAction(id, "reopen", nil).RequireSuccess()
		ward.ResolveReport(id)
	}

	ward.Citizen.PostReportAction(id, "reopen", nil).RequireProblem(http.StatusConflict, api.ErrorCodeReopenLimitReached)
	assert.NotContains(t, ward.Citizen.GetReport(id).AvailableActions, api.ReportActionReopen)
}

func TestReopenDeadlineIsSevenDaysAfterResolution(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := ward.Citizen.GetReport(ward.CreateResolvedReport().ID)

	assert.Equal(t, week, report.ReopenDeadline.Sub(*report.ResolvedAt))
}

func TestConfirmedReportIsNotAskedAboutAgain(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := apitest.Decode[api.Report](ward.Citizen.PostReportAction(ward.CreateResolvedReport().ID, "confirm", nil))

	assert.NotNil(t, report.ConfirmedAt)
	assert.Equal(t, []api.ReportAction{api.ReportActionReopen}, report.AvailableActions)
}

func TestAuthorsAnswerIsRecordedOnTheTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	for action, expected := range map[string]string{"confirm": "confirmed", "reopen": "reopened"} {
		report := ward.CreateResolvedReport()

		ward.Citizen.PostReportAction(report.ID, action, nil).RequireSuccess()

		assert.Equal(t, expected, apitest.QueryValue[string](ward.Server, `SELECT outcome FROM tasks WHERE id = $1`, report.Task.ID))
	}
}

func TestReportOfADeletedZoneReopensInTheZoneThatCoversItNow(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	eventZone := ward.CreateSquareZone("Fair", center, 200)
	ward.Exec(`UPDATE user_zones SET zone_id = $1`, eventZone.ID)
	report := ward.CreateResolvedReport()
	ward.Exec(`UPDATE user_zones SET zone_id = $1`, ward.ZoneID)
	ward.CreateUser(api.RoleAdmin).Delete("/zones/" + eventZone.ID.String()).RequireSuccess()

	ward.Citizen.PostReportAction(report.ID, "reopen", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{report.ID}, ward.Supervisor.ListReportIDs("?status=submitted"))
}
