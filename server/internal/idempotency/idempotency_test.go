package idempotency_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/idempotency"
)

func submitReport(client *apitest.Client, key string) *apitest.Response {
	return client.WithIdempotencyKey(key).Post("/reports", apitest.BuildReportInput(apitest.CityCenter))
}

func countReports(ward *apitest.Ward) int {
	return apitest.QueryValue[int](ward.Server, `SELECT count(*) FROM reports`)
}

func TestRepeatedKeyReplaysTheResponse(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	expected := submitReport(ward.Citizen, "key")

	actual := submitReport(ward.Citizen, "key")

	assert.Equal(t, http.StatusCreated, actual.Status)
	assert.Equal(t, expected.Body, actual.Body)
	assert.Equal(t, 1, countReports(ward))
}

func TestConcurrentDuplicatesWriteOnce(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	actual := apitest.SendConcurrently(10, func(int) *apitest.Response { return submitReport(ward.Citizen, "key") })

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, actual)
	assert.Equal(t, 1, countReports(ward))
}

func TestConcurrentDuplicatesAreReplayedInsteadOfRateLimited(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	path := "/facilities/" + ward.CreateFacility("Market toilet", apitest.CityCenter).ID.String() + "/ratings"

	actual := apitest.SendConcurrently(10, func(int) *apitest.Response {
		return ward.Citizen.WithIdempotencyKey("key").Post(path, api.RatingInput{Stars: 4})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, actual)
}

func TestKeysBelongToOneUser(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	submitReport(ward.Citizen, "key").RequireSuccess()
	submitReport(ward.CreateUser(api.RoleCitizen), "key").RequireSuccess()

	assert.Equal(t, 2, countReports(ward))
}

func TestRefusalIsNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	citizen := server.CreateUser(api.RoleCitizen)
	submitReport(citizen, "key").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage)
	server.CreateZone()

	submitReport(citizen, "key").RequireSuccess()
}

func TestKeyCannotBeReusedForAnotherOperation(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	submitReport(ward.Citizen, "key").RequireSuccess()

	response := ward.Citizen.WithIdempotencyKey("key").Patch("/me", api.ProfileUpdate{})

	response.RequireFieldError(idempotency.Header, api.FieldErrorCodeDuplicate)
}

func TestWriteAndItsJobsAreUndoneIfTheResponseCannotBeStored(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.Citizen.SubmitReport(apitest.CityCenter)
	ward.Queue.Flush()
	ward.Exec(`ALTER TABLE idempotent_responses ADD CHECK (false) NOT VALID`)

	response := ward.Supervisor.PostReportAction(report.ID, "assign", api.AssignInput{})

	response.RequireProblem(http.StatusInternalServerError, api.ErrorCodeInternal)
	assert.Equal(t, api.ReportStatusSubmitted, ward.Citizen.GetReport(report.ID).Status)
	assert.Empty(t, ward.Queue.Flush())
}

func TestResponsesExpireAfter28Days(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	submitReport(ward.Citizen, "old").RequireSuccess()
	ward.Clock.Advance(time.Second)
	submitReport(ward.Citizen, "new").RequireSuccess()
	ward.Clock.Advance(28 * 24 * time.Hour)

	ward.RunRecurringJob(idempotency.JobExpire)

	assert.Equal(t, []string{"new"}, apitest.QueryValue[[]string](ward.Server, `SELECT array_agg(key) FROM idempotent_responses`))
}
