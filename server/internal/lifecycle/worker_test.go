package lifecycle_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func buildStartInput(photoURL string) api.StartTaskInput {
	return api.StartTaskInput{BeforePhotoURL: photoURL, Lat: center.Lat, Lon: center.Lon}
}

func TestOneOfSeveralWorkersWinsAnOpenTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	taskID := ward.Supervisor.AssignReport(ward.Citizen.SubmitReport(center).ID, nil).Task.ID
	var workers []*apitest.Client
	for range 8 {
		workers = append(workers, ward.CreateUser(api.RoleWorker, ward.ZoneID))
	}

	statuses := apitest.SendConcurrently(len(workers), func(index int) *apitest.Response {
		return workers[index].PostTaskAction(taskID, "accept", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statuses)
}

func TestAcceptingOnesOwnTaskSucceeds(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	ward.Worker.PostTaskAction(ward.CreateAssignedReport().Task.ID, "accept", api.AcceptTaskInput{}).RequireSuccess()
}

func TestAnotherWorkerCannotStartATask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.CreateUser(api.RoleWorker, ward.ZoneID).StartTask(ward.CreateAssignedReport().Task.ID, center)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeTaskTaken)
}

func TestWorkerOfAnotherZoneCannotAccept(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	otherZoneID, _ := ward.CreateOtherZone()
	taskID := ward.Supervisor.AssignReport(ward.Citizen.SubmitReport(center).ID, nil).Task.ID

	response := ward.CreateUser(api.RoleWorker, otherZoneID).PostTaskAction(taskID, "accept", nil)

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTaskStartsAt100Meters(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	ward.Worker.StartTask(ward.CreateAssignedReport().Task.ID, apitest.OffsetPoint(center, 100, 0)).RequireSuccess()
}

func TestStartBeyond100MetersIsRefusedWithTheDistance(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Worker.StartTask(ward.CreateAssignedReport().Task.ID, apitest.OffsetPoint(center, 101, 0))

	problem := response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTooFarFromTask)
	assert.EqualValues(t, 101, (*problem.Params)["distanceMeters"])
}

func TestTaskCannotBeCompletedBeforeItStarts(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Worker.CompleteTask(ward.CreateAssignedReport().Task.ID, center)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestPhotoWithTheBytesOfOtherEvidenceIsRefused(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	scene := apitest.DrawScene(1, 160)
	firstURL := ward.Worker.UploadPicture(scene)
	ward.Worker.PostTaskAction(ward.CreateAssignedReport().Task.ID, "start", buildStartInput(firstURL)).RequireSuccess()
	taskID := ward.CreateAssignedReport().Task.ID

	for _, url := range []string{firstURL, ward.Worker.UploadPicture(scene)} {
		response := ward.Worker.PostTaskAction(taskID, "start", buildStartInput(url))

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicatePhoto)
	}
}

func TestLateUpdateToACancelledTaskIsRefusedAndItsPhotoKept(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateAssignedReport()
	ward.Supervisor.PostReportAction(report.ID, "reject", rejection).RequireSuccess()

	response := ward.Worker.StartTask(report.Task.ID, center)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeTaskCancelled)
	ward.Clock.Advance(2 * week)
	ward.Supervisor.Get((*ward.Supervisor.GetReport(report.ID).LatePhotoUrls)[0]).RequireSuccess()
}

func TestBlockingReturnsTheReportToAssignedInTheBlockedQueue(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateStartedReport()

	ward.Worker.PostTaskAction(report.Task.ID, "block", api.BlockTaskInput{Reason: api.BlockReasonNoAccess}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{report.ID}, ward.Supervisor.ListReportIDs("?queue=blocked&status=assigned"))
}

func TestReassigningTakesAReportOutOfTheBlockedQueue(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateAssignedReport()
	ward.Worker.PostTaskAction(report.Task.ID, "block", api.BlockTaskInput{Reason: api.BlockReasonUnsafe}).RequireSuccess()

	ward.Supervisor.AssignReport(report.ID, &ward.Worker.ID)

	assert.Empty(t, ward.Supervisor.ListReportIDs("?queue=blocked"))
}

func TestBlockReasonOtherNeedsANote(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Worker.PostTaskAction(ward.CreateAssignedReport().Task.ID, "block", api.BlockTaskInput{Reason: api.BlockReasonOther})

	response.RequireFieldError("note", api.FieldErrorCodeRequired)
}

func TestOfflineStartUsesItsCaptureTimeWithinLimits(t *testing.T) {
	t.Parallel()
	// Each duration is measured from the creation of the task.
	for name, test := range map[string]struct{ captured, received, expected time.Duration }{
		"in the past":            {time.Hour, 5 * time.Hour, time.Hour},
		"in the future":          {9 * time.Hour, 5 * time.Hour, 5 * time.Hour},
		"before the task":        {-time.Hour, 5 * time.Hour, 0},
		"more than 7 days early": {time.Hour, 2 * week, week},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			ward := apitest.NewWard(t)
			taskID, createdAt := ward.CreateAssignedReport().Task.ID, ward.Clock.Now()
			ward.Clock.Advance(test.received)
			input := buildStartInput(ward.Worker.UploadPhoto())
			input.CapturedAt = new(createdAt.Add(test.captured))

			task := apitest.Decode[api.Task](ward.Worker.PostTaskAction(taskID, "start", input))

			assert.Equal(t, test.expected, task.StartedAt.Sub(createdAt))
		})
	}
}

func TestOfflineCompletionResolvesAtItsCaptureTime(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateStartedReport()
	capturedAt := ward.Clock.Now().Add(time.Hour)
	ward.Clock.Advance(72 * time.Hour)
	input := api.CompleteTaskInput{AfterPhotoURL: ward.Worker.UploadPhoto(), CapturedAt: &capturedAt}

	ward.Worker.PostTaskAction(report.Task.ID, "complete", input).RequireSuccess()

	assert.Equal(t, new(60*60), ward.Citizen.GetReport(report.ID).ResolutionSeconds)
}
