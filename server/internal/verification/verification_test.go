package verification_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

var (
	center      = apitest.CityCenter
	scene       = apitest.DrawScene(1, 800)
	copiedPhoto = &[]api.ReviewReason{api.ReviewReasonCopiedPhoto}
)

// resolveWith takes a report through its task, and returns it once the jobs have run.
func resolveWith(ward *apitest.Ward, reportID uuid.UUID, beforeURL, afterURL string) api.Report {
	taskID := ward.Supervisor.AssignReport(reportID, &ward.Worker.ID).Task.ID
	ward.Worker.PostTaskAction(taskID, "start", api.StartTaskInput{BeforePhotoURL: beforeURL, Lat: center.Lat, Lon: center.Lon}).
		RequireSuccess()
	ward.Worker.PostTaskAction(taskID, "complete", api.CompleteTaskInput{AfterPhotoURL: afterURL, Lat: &center.Lat, Lon: &center.Lon}).
		RequireSuccess()
	ward.RunJobs()
	return ward.Supervisor.GetReport(reportID)
}

func resolveNewReport(ward *apitest.Ward, beforeURL, afterURL string) api.Report {
	return resolveWith(ward, ward.Citizen.SubmitReport(center).ID, beforeURL, afterURL)
}

func uploadResizedCopy(worker *apitest.Client) string {
	return worker.UploadPicture(imaging.Resize(scene, 500, 0, imaging.Lanczos))
}

func TestResizedCopyOfTheBeforePhotoIsFlaggedButResolves(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := resolveNewReport(ward, ward.Worker.UploadPicture(scene), uploadResizedCopy(ward.Worker))

	assert.Equal(t, copiedPhoto, report.ReviewReasons)
	assert.Equal(t, api.ReportStatusResolved, report.Status)
}

func TestRecompressedCopyOfAnotherTasksPhotoIsFlagged(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	resolveNewReport(ward, ward.Worker.UploadPhoto(), ward.Worker.UploadPicture(scene))
	copyURL := apitest.Decode[api.Media](ward.Worker.Upload(apitest.EncodeJPEG(t, scene, 20))).URL

	assert.Equal(t, copiedPhoto, resolveNewReport(ward, ward.Worker.UploadPhoto(), copyURL).ReviewReasons)
}

func TestCopyOfTheCitizensPhotoIsFlagged(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	input := apitest.BuildReportInput(center)
	input.PhotoUrls = &[]string{ward.Citizen.UploadPicture(scene)}
	id := apitest.Decode[api.Report](ward.Citizen.Post("/reports", input)).ID

	assert.Equal(t, copiedPhoto, resolveWith(ward, id, ward.Worker.UploadPhoto(), uploadResizedCopy(ward.Worker)).ReviewReasons)
}

func TestHonestAfterPhotoFromTheSameAngleIsNotFlagged(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	sceneWithBag := imaging.Paste(scene, imaging.New(60, 60, color.Black), image.Pt(400, 400))

	report := resolveNewReport(ward, ward.Worker.UploadPicture(sceneWithBag), ward.Worker.UploadPicture(scene))

	assert.Nil(t, report.ReviewReasons)
}

func TestRecurringJobVerifiesATaskWhoseJobWasLost(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateAssignedReport()
	start := api.StartTaskInput{BeforePhotoURL: ward.Worker.UploadPicture(scene), Lat: center.Lat, Lon: center.Lon}
	ward.Worker.PostTaskAction(report.Task.ID, "start", start).RequireSuccess()
	completion := api.CompleteTaskInput{AfterPhotoURL: uploadResizedCopy(ward.Worker), Lat: &center.Lat, Lon: &center.Lon}
	ward.Worker.PostTaskAction(report.Task.ID, "complete", completion).RequireSuccess()
	ward.Queue.Flush()

	ward.RunRecurringJob("verification:pending_tasks")

	assert.Equal(t, copiedPhoto, ward.Supervisor.GetReport(report.ID).ReviewReasons)
}

func TestDoubtfulFixIsFlaggedWithItsReason(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	far := apitest.OffsetPoint(center, 101, 0)
	for expected, input := range map[api.ReviewReason]api.CompleteTaskInput{
		api.ReviewReasonFarFromTask:     {Lat: &far.Lat, Lon: &far.Lon},
		api.ReviewReasonMockedLocation:  {Lat: &center.Lat, Lon: &center.Lon, IsMocked: new(true)},
		api.ReviewReasonMissingLocation: {},
	} {
		report := ward.CreateStartedReport()
		input.AfterPhotoURL = ward.Worker.UploadPhoto()

		ward.Worker.PostTaskAction(report.Task.ID, "complete", input).RequireSuccess()

		assert.Equal(t, &[]api.ReviewReason{expected}, ward.Supervisor.GetReport(report.ID).ReviewReasons)
	}
}

func TestClearedReviewStaysClearedWhenTheJobRepeats(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := resolveNewReport(ward, ward.Worker.UploadPicture(scene), uploadResizedCopy(ward.Worker))
	require.Equal(t, []uuid.UUID{report.ID}, ward.Supervisor.ListReportIDs("?queue=review"))

	ward.Supervisor.PostReportAction(report.ID, "clear-review", nil).RequireSuccess()
	require.NoError(t, ward.Verification.VerifyTask(t.Context(), report.Task.ID))

	assert.Empty(t, ward.Supervisor.ListReportIDs("?queue=review"))
}

func TestAuthorDoesNotSeeTheReviewFlag(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := resolveNewReport(ward, ward.Worker.UploadPicture(scene), uploadResizedCopy(ward.Worker))

	assert.Nil(t, ward.Citizen.GetReport(report.ID).ReviewReasons)
}
