package media_test

import (
	"io/fs"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

const day = 24 * time.Hour

func submitPhotos(user *apitest.Client, urls ...string) *apitest.Response {
	input := apitest.BuildReportInput(apitest.CityCenter)
	input.PhotoUrls = &urls
	return user.Post("/reports", input)
}

func TestSignatureOfOneFileDoesNotOpenAnother(t *testing.T) {
	t.Parallel()
	_, user := newUploader(t)
	firstPath, _, _ := strings.Cut(user.UploadPhoto(), "?")
	_, secondQuery, _ := strings.Cut(user.UploadPhoto(), "?")

	user.Get(firstPath+"?"+secondQuery).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestURLExpiresWithinThreeDays(t *testing.T) {
	t.Parallel()
	server, user := newUploader(t)
	url := user.UploadPhoto()
	server.Clock.Advance(3 * day)

	user.Get(url).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestURLIsConstantDuringADay(t *testing.T) {
	t.Parallel()
	server, user := newUploader(t)
	file := apitest.Decode[api.Media](user.Upload(buildJPEG(t, 1)))
	server.Clock.Advance(12 * time.Hour)

	assert.Equal(t, file.URL, server.Media.Signer.SignURL(file.ID))
}

func TestFileIsCacheableUntilItsURLExpires(t *testing.T) {
	t.Parallel()
	_, user := newUploader(t)

	response := user.Get(user.UploadPhoto())

	assert.Equal(t, "private, max-age=243000, immutable", response.Header.Get("Cache-Control"))
}

func TestVoiceNoteIsServedByRange(t *testing.T) {
	t.Parallel()
	_, user := newUploader(t)
	url := apitest.Decode[api.Media](user.Upload(buildAudio(aacObjectType, 10))).URL

	response := user.WithHeader("Range", "bytes=4-7").Get(url)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "ftyp", string(response.Body))
}

func TestOnlyTheUploaderCanAttach(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	submitPhotos(ward.Citizen, ward.Worker.UploadPhoto()).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeMediaExpired)
}

func TestFileCanBeAttachedAfterItsURLExpires(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	url := ward.Citizen.UploadPhoto()
	ward.Clock.Advance(7*day - time.Second)

	submitPhotos(ward.Citizen, url).RequireSuccess()
}

func TestFileCannotBeAttachedAfterSevenDays(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	url := ward.Citizen.UploadPhoto()
	ward.Clock.Advance(7 * day)

	submitPhotos(ward.Citizen, url).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeMediaExpired)
}

func TestVoiceNoteCannotBeAttachedAsAPhoto(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	url := apitest.Decode[api.Media](ward.Citizen.Upload(buildAudio(aacObjectType, 10))).URL

	submitPhotos(ward.Citizen, url).RequireFieldError("photoUrls", api.FieldErrorCodeInvalid)
}

func TestForeignURLCannotBeAttached(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	submitPhotos(ward.Citizen, "file:///photo.jpg").RequireFieldError("photoUrls", api.FieldErrorCodeInvalid)
}

func TestVoiceNoteAloneMakesAReport(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	input := apitest.BuildReportInput(apitest.CityCenter)
	input.Description, input.VoiceURL = nil, new(apitest.Decode[api.Media](ward.Citizen.Upload(buildAudio(aacObjectType, 14))).URL)

	report := apitest.Decode[api.Report](ward.Citizen.Post("/reports", input))

	assert.Equal(t, new(14), report.VoiceDurationSeconds)
}

func TestExpiryJobDeletesAnUnattachedFile(t *testing.T) {
	t.Parallel()
	server, user := newUploader(t)
	file := apitest.Decode[api.Media](user.Upload(buildJPEG(t, 1)))
	server.Clock.Advance(7 * day)

	server.RunRecurringJob("media:delete_expired")

	for _, size := range []api.MediaSize{api.MediaSizeFull, api.MediaSizeThumbnail} {
		_, err := server.Media.Read(t.Context(), file.ID, size)
		assert.ErrorIs(t, err, fs.ErrNotExist, size)
	}
}

func TestExpiryJobKeepsAnAttachedFile(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := apitest.Decode[api.Report](submitPhotos(ward.Citizen, ward.Citizen.UploadPhoto()))
	ward.Clock.Advance(8 * day)

	ward.RunRecurringJob("media:delete_expired")

	ward.Citizen.Get(ward.Citizen.GetReport(report.ID).PhotoUrls[0]).RequireSuccess()
}
