package lifecycle_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func submitDescription(user *apitest.Client, description string) *apitest.Response {
	input := apitest.BuildReportInput(center)
	input.Description = &description
	return user.Post("/reports", input)
}

func submitWithFixAt(user *apitest.Client, distanceMeters float64) *apitest.Response {
	input, fix := apitest.BuildReportInput(center), apitest.OffsetPoint(center, distanceMeters, 0)
	input.FixLat, input.FixLon = &fix.Lat, &fix.Lon
	return user.Post("/reports", input)
}

func TestNewReportHasItsZoneAndAddress(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.CreateArea("Jayanagar", center)

	report := ward.Citizen.SubmitReport(center)

	assert.Equal(t, ward.ZoneID, report.ZoneID)
	assert.Equal(t, "Jayanagar, Central Ward", report.Address)
}

func TestReferenceHasSixUnambiguousCharacters(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{6}$`, ward.Citizen.SubmitReport(center).Reference)
}

func TestReportKeepsTheSLAOfItsCreation(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.Citizen.SubmitReport(center).ID

	ward.Exec(`UPDATE zones SET sla_hours = 1`)

	report := ward.Citizen.GetReport(id)
	assert.Equal(t, 48*time.Hour, report.DueAt.Sub(report.CreatedAt))
}

func TestReportOutsideEveryZoneIsRefused(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Citizen.Post("/reports", apitest.BuildReportInput(apitest.OffsetPoint(center, 6000, 0)))

	problem := response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage)
	assert.Equal(t, "This location isn't covered yet", problem.Detail)
}

func TestPhotoAloneMakesAReport(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	input := apitest.BuildReportInput(center)
	input.Description, input.PhotoUrls = nil, &[]string{ward.Citizen.UploadPhoto()}

	report := apitest.Decode[api.Report](ward.Citizen.Post("/reports", input))

	assert.Equal(t, *input.PhotoUrls, report.PhotoUrls)
}

func TestDescriptionIsCountedInCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	for description, expectedStatus := range map[string]int{
		"  " + strings.Repeat("क", 9) + "\n": http.StatusUnprocessableEntity,
		strings.Repeat("क", 10):              http.StatusCreated,
		strings.Repeat("🗑", 1000):            http.StatusCreated,
		strings.Repeat("a", 1001):            http.StatusUnprocessableEntity,
	} {
		assert.Equal(t, expectedStatus, submitDescription(ward.Citizen, description).Status, "%d bytes", len(description))
	}
}

func TestDescriptionMayHave1000Characters(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	for length, expected := range map[int]int{1000: http.StatusCreated, 1001: http.StatusUnprocessableEntity} {
		input := apitest.BuildReportInput(center)
		input.Description = new(strings.Repeat("क", length))

		assert.Equal(t, expected, ward.Citizen.Post("/reports", input).Status, length)
	}
}

func TestPinMayLie200MetersFromTheFix(t *testing.T) {
	t.Parallel()
	submitWithFixAt(apitest.NewWard(t).Citizen, 200).RequireSuccess()
}

func TestPinBeyond200MetersFromTheFixIsRefused(t *testing.T) {
	t.Parallel()
	submitWithFixAt(apitest.NewWard(t).Citizen, 201).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodePinTooFar)
}

func TestRepeatedSubmissionCreatesOneReportAndOneEvent(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	citizen := ward.Citizen.WithIdempotencyKey("outbox-item")

	statuses := apitest.SendConcurrently(4, func(int) *apitest.Response {
		return citizen.Post("/reports", apitest.BuildReportInput(center))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, statuses)
	assert.Equal(t, 1, apitest.QueryValue[int](ward.Server, `SELECT count(*) FROM reports`))
	assert.Equal(t, 1, apitest.QueryValue[int](ward.Server, `SELECT count(*) FROM status_events`))
}

func TestAuthorReceivesTheSubmissionKey(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := ward.Citizen.WithIdempotencyKey("outbox-item").SubmitReport(center)

	assert.Equal(t, new("outbox-item"), report.ClientID)
}

func TestReportsAreLimitedPerAccount(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	for range 100 {
		ward.Citizen.SubmitReport(center)
	}

	response := ward.Citizen.Post("/reports", apitest.BuildReportInput(center))

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
