package dispatch_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

const startTimeout = 2 * time.Hour

// newDispatchedWard returns a ward whose worker has been given the returned report automatically.
func newDispatchedWard(t *testing.T) (*apitest.Ward, api.Report) {
	t.Helper()
	ward := apitest.NewWard(t)
	ward.EnableAutomaticAssignment(5)
	ward.Worker.StartShift(center)
	return ward, submitAndDispatch(ward)
}

func releaseAfter(ward *apitest.Ward, delay time.Duration, reportID uuid.UUID) *api.ReportTask {
	ward.Clock.Advance(delay)
	ward.RunRecurringJob("dispatch:release")
	return ward.Supervisor.GetReport(reportID).Task
}

func startOffline(worker *apitest.Client, taskID uuid.UUID, capturedAt time.Time) *apitest.Response {
	input := api.StartTaskInput{BeforePhotoURL: worker.UploadPhoto(), Lat: center.Lat, Lon: center.Lon, CapturedAt: &capturedAt}
	return worker.PostTaskAction(taskID, "start", input)
}

func TestTaskBecomesOpenAtTheStartTimeout(t *testing.T) {
	t.Parallel()
	ward, report := newDispatchedWard(t)

	require.Equal(t, api.TaskStatusAccepted, releaseAfter(ward, startTimeout-time.Second, report.ID).Status)
	assert.Equal(t, api.TaskStatusOpen, releaseAfter(ward, time.Second, report.ID).Status)
}

func TestStartedTaskHasNoTimeout(t *testing.T) {
	t.Parallel()
	ward, report := newDispatchedWard(t)
	ward.Worker.StartTask(report.Task.ID, center).RequireSuccess()

	assert.Equal(t, api.TaskStatusStarted, releaseAfter(ward, 2*startTimeout, report.ID).Status)
}

func TestZoneWithoutAutomaticAssignmentHasNoTimeout(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	assert.Equal(t, api.TaskStatusAccepted, releaseAfter(ward, 2*startTimeout, ward.CreateAssignedReport().ID).Status)
}

func TestReleasedTaskGoesToAnotherWorker(t *testing.T) {
	t.Parallel()
	ward, report := newDispatchedWard(t)
	other := createWorkerOnShift(ward, 3000)

	assert.Equal(t, &other.ID, releaseAfter(ward, startTimeout, report.ID).WorkerID)
}

func TestOfflineWorkFromBeforeTheTimeoutCounts(t *testing.T) {
	t.Parallel()
	ward, report := newDispatchedWard(t)
	other := createWorkerOnShift(ward, 3000)
	releaseAfter(ward, startTimeout, report.ID)

	startOffline(ward.Worker, report.Task.ID, report.CreatedAt.Add(time.Hour)).RequireSuccess()
	ward.Worker.CompleteTask(report.Task.ID, center).RequireSuccess()

	assert.Equal(t, api.ReportStatusResolved, ward.Citizen.GetReport(report.ID).Status)
	assert.Contains(t, other.ListNotificationKinds(), api.NotificationKindTaskCancelled)
}

func TestOfflineWorkIsRefusedOnceAnotherWorkerHasStarted(t *testing.T) {
	t.Parallel()
	ward, report := newDispatchedWard(t)
	other := createWorkerOnShift(ward, 3000)
	releaseAfter(ward, startTimeout, report.ID)
	other.StartTask(report.Task.ID, center).RequireSuccess()

	response := startOffline(ward.Worker, report.Task.ID, report.CreatedAt.Add(time.Hour))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeTaskTaken)
}

func TestWorkFromAfterTheTimeoutDoesNotDisplaceAnotherWorker(t *testing.T) {
	t.Parallel()
	ward, report := newDispatchedWard(t)
	createWorkerOnShift(ward, 3000)
	releaseAfter(ward, startTimeout, report.ID)
	ward.Clock.Advance(time.Minute)

	ward.Worker.StartTask(report.Task.ID, center).RequireProblem(http.StatusConflict, api.ErrorCodeTaskTaken)
}

func TestStartedTaskOfAWorkerWhoLeftTheZoneBecomesOpen(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateStartedReport()

	ward.Exec(`DELETE FROM user_zones WHERE user_id = $1`, ward.Worker.ID)

	assert.Equal(t, api.TaskStatusOpen, releaseAfter(ward, 0, report.ID).Status)
	assert.Equal(t, api.ReportStatusAssigned, ward.Citizen.GetReport(report.ID).Status)
}
