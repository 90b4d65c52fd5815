package lifecycle_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/geo"
)

var rejection = api.RejectInput{Reason: "Private property"}

func getTask(worker *apitest.Client, id uuid.UUID) api.Task {
	return apitest.Decode[api.Task](worker.Get("/tasks/" + id.String()))
}

func movePin(supervisor *apitest.Client, id uuid.UUID, pin geo.Point) *apitest.Response {
	return supervisor.PostReportAction(id, "move-pin", api.MovePinInput{Lat: pin.Lat, Lon: pin.Lon})
}

func TestAssigningToAWorkerCreatesAnAcceptedTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	task := ward.CreateAssignedReport().Task

	assert.Equal(t, api.TaskStatusAccepted, task.Status)
	assert.Equal(t, &ward.Worker.ID, task.WorkerID)
}

func TestAssigningToAnyWorkerCreatesAnOpenTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := ward.Supervisor.AssignReport(ward.Citizen.SubmitReport(center).ID, nil)

	assert.Equal(t, api.TaskStatusOpen, report.Task.Status)
}

func TestAssigningToAnIneligibleUserChangesNothing(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	otherZoneID, _ := ward.CreateOtherZone()
	ward.Exec(`UPDATE users SET suspended_at = $2 WHERE id = $1`, ward.Worker.ID, ward.Clock.Now())
	id := ward.Citizen.SubmitReport(center).ID

	for name, workerID := range map[string]string{
		"empty id":               "",
		"citizen":                ward.Citizen.ID.String(),
		"worker of another zone": ward.CreateUser(api.RoleWorker, otherZoneID).ID.String(),
		"suspended worker":       ward.Worker.ID.String(),
	} {
		response := ward.Supervisor.PostReportAction(id, "assign", map[string]string{"workerId": workerID})

		assert.Equal(t, http.StatusUnprocessableEntity, response.Status, name)
		assert.Equal(t, api.ReportStatusSubmitted, ward.Citizen.GetReport(id).Status, name)
	}
}

func TestSupervisorOfAnotherZoneCannotAssign(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	otherZoneID, _ := ward.CreateOtherZone()
	outsider := ward.CreateUser(api.RoleSupervisor, otherZoneID)

	response := outsider.PostReportAction(ward.Citizen.SubmitReport(center).ID, "assign", api.AssignInput{})

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReassigningCancelsTheTaskAndTellsItsWorker(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateAssignedReport()

	ward.Supervisor.AssignReport(report.ID, &ward.CreateUser(api.RoleWorker, ward.ZoneID).ID)

	assert.Equal(t, api.TaskStatusCancelled, getTask(ward.Worker, report.Task.ID).Status)
	expected := []api.NotificationKind{api.NotificationKindTaskAssigned, api.NotificationKindTaskCancelled}
	assert.Equal(t, expected, ward.Worker.ListNotificationKinds())
}

func TestAssigningToTheSameWorkerKeepsTheirProgress(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	expected := ward.CreateStartedReport()

	assert.Equal(t, expected, ward.Supervisor.AssignReport(expected.ID, &ward.Worker.ID))
}

func TestConcurrentAssignmentsLeaveOneActiveTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID

	statuses := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return ward.Supervisor.PostReportAction(id, "assign", api.AssignInput{})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statuses)
	assert.Equal(t, 1, apitest.QueryValue[int](ward.Server, `SELECT count(*) FROM tasks WHERE status = 'open'`))
}

func TestAuthorSeesTheRejectionReason(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID

	ward.Supervisor.PostReportAction(id, "reject", rejection).RequireSuccess()

	assert.Equal(t, &rejection.Reason, ward.Citizen.GetReport(id).RejectReason)
}

func TestRejectingCancelsTheTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := apitest.Decode[api.Report](ward.Supervisor.PostReportAction(ward.CreateAssignedReport().ID, "reject", rejection))

	assert.Equal(t, api.TaskStatusCancelled, report.Task.Status)
}

func TestBlankRejectionReasonIsRefused(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Supervisor.PostReportAction(ward.Citizen.SubmitReport(center).ID, "reject", api.RejectInput{Reason: " "})

	response.RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestBulkRejectGivesAResultPerRowInRequestOrder(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	submittedID, startedID, unknownID := ward.Citizen.SubmitReport(center).ID, ward.CreateStartedReport().ID, uuid.New()
	input := api.BulkRejectInput{ReportIds: []uuid.UUID{unknownID, startedID, submittedID}, Reason: rejection.Reason}

	results := apitest.Decode[api.BulkResultList](ward.Supervisor.Post("/reports/bulk-reject", input))

	expected := []api.BulkResult{
		{ReportID: unknownID, Code: new(api.ErrorCodeNotFound)},
		{ReportID: startedID, Code: new(api.ErrorCodeInvalidTransition), Params: &map[string]any{"status": "in_progress"}},
		{ReportID: submittedID, IsSuccess: true},
	}
	assert.Equal(t, expected, results.Items)
}

func TestBulkAssignCommitsTheRowsAroundARefusal(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ids := []uuid.UUID{ward.Citizen.SubmitReport(center).ID, ward.CreateResolvedReport().ID, ward.Citizen.SubmitReport(center).ID}

	ward.Supervisor.Post("/reports/bulk-assign", api.BulkAssignInput{ReportIds: ids, WorkerID: &ward.Worker.ID}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{ids[2], ids[0]}, ward.Supervisor.ListReportIDs("?status=assigned"))
}

func TestMovedPinIsWhereTheTaskStarts(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report, pin := ward.CreateAssignedReport(), apitest.OffsetPoint(center, 500, 0)

	movePin(ward.Supervisor, report.ID, pin).RequireSuccess()

	ward.Worker.StartTask(report.Task.ID, pin).RequireSuccess()
}

func TestMovingThePinWritesAnEvent(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := apitest.Decode[api.Report](movePin(ward.Supervisor, ward.Citizen.SubmitReport(center).ID, apitest.OffsetPoint(center, 9, 0)))

	assert.Equal(t, api.ReportActionMovePin, (*report.Timeline)[1].Action)
}

func TestPinMovedIntoAnotherZoneHandsTheTaskOver(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	otherZoneID, otherCenter := ward.CreateOtherZone()
	report := ward.CreateStartedReport()

	movePin(ward.Supervisor, report.ID, otherCenter).RequireSuccess()

	tasks := apitest.Decode[api.TaskList](ward.CreateUser(api.RoleWorker, otherZoneID).Get("/tasks")).Items
	require.Len(t, tasks, 1)
	assert.Equal(t, report.ID, tasks[0].ReportID)
	assert.Empty(t, apitest.Decode[api.TaskList](ward.Worker.Get("/tasks")).Items)
}
