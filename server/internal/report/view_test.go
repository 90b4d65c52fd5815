package report_test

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

func TestReportIsHiddenFromUnrelatedUsers(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	otherZoneID, _ := ward.CreateOtherZone()
	path := "/reports/" + ward.Citizen.SubmitReport(center).ID.String()

	for _, user := range []*apitest.Client{
		ward.CreateUser(api.RoleCitizen), ward.Worker, ward.CreateUser(api.RoleSupervisor, otherZoneID),
	} {
		assert.Equal(t, http.StatusNotFound, user.Get(path).Status, user.Role)
	}
}

func TestSupervisorDoesNotSeeWhoReported(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.CreateResolvedReport().ID
	ward.Citizen.PostReportAction(id, "reopen", nil).RequireSuccess()

	body := string(ward.Supervisor.Get("/reports/" + id.String()).Body)

	assert.NotContains(t, body, ward.Citizen.ID.String())
	assert.NotContains(t, body, ward.Citizen.Email[:6])
}

func TestAuthorSeesNoStaffNameOrInternalNote(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateAssignedReport()
	block := api.BlockTaskInput{Reason: api.BlockReasonOther, Note: new("The owner threatened us")}
	ward.Worker.PostTaskAction(report.Task.ID, "block", block).RequireSuccess()

	body := string(ward.Citizen.Get("/reports/" + report.ID.String()).Body)

	for _, hidden := range []string{ward.Worker.Email[:6], ward.Supervisor.Email[:6], *block.Note} {
		assert.NotContains(t, body, hidden)
	}
}

func TestTimelineInstantsHaveTheDeploymentsOffset(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := ward.Citizen.SubmitReport(center)

	assert.Equal(t, "2026-03-02T10:00:00+05:30", (*report.Timeline)[0].At.Format(time.RFC3339))
}

func TestMyReportsHoldsOnlyTheCallersReportsWithTimelines(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	expected := ward.Citizen.SubmitReport(center)
	ward.CreateUser(api.RoleCitizen).SubmitReport(center)

	assert.Equal(t, []api.Report{expected}, apitest.Decode[api.ReportList](ward.Citizen.Get("/reports/mine")).Items)
}

func TestMyReportsFiltersByStatus(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	expected := ward.CreateAssignedReport()
	ward.Citizen.SubmitReport(center)

	items := apitest.Decode[api.ReportList](ward.Citizen.Get("/reports/mine?status=assigned&status=in_progress")).Items

	require.Len(t, items, 1)
	assert.Equal(t, expected.ID, items[0].ID)
}
