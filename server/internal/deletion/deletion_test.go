package deletion_test

import (
	"encoding/hex"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/deletion"
	"saaf.app/server/internal/geo"
)

var exactPin = geo.Point{Lat: 12.971234, Lon: 77.591789}

func deleteAccount(server *apitest.Server, user *apitest.Client) {
	user.Post("/me/deletion", nil).RequireSuccess()
	server.RunJobs()
}

func submitPhotoReport(author *apitest.Client) api.Report {
	input := apitest.BuildReportInput(exactPin)
	input.PhotoUrls = &[]string{author.UploadPhoto()}
	return apitest.Decode[api.Report](author.Post("/reports", input))
}

// listTablesContaining searches every row of every table, so that it also covers later migrations.
// The text of a row shows a bytea column in hexadecimal.
func listTablesContaining(server *apitest.Server, text string) []string {
	var matches []string
	for _, table := range apitest.QueryValue[[]string](server, `SELECT array_agg(tablename) FROM pg_tables WHERE schemaname = 'public'`) {
		query := `SELECT EXISTS (SELECT FROM ` + table + ` row WHERE strpos(row::text, $1) > 0 OR strpos(row::text, $2) > 0)`
		if apitest.QueryValue[bool](server, query, text, hex.EncodeToString([]byte(text))) {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestRequestRevokesTokensBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	citizen := apitest.NewServer(t).CreateUser(api.RoleCitizen)

	citizen.Post("/me/deletion", nil).RequireSuccess()

	citizen.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestRequestReleasesAWorkersTasksBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateStartedReport()

	ward.Worker.Post("/me/deletion", nil).RequireSuccess()

	assert.Equal(t, api.TaskStatusOpen, ward.Supervisor.GetReport(report.ID).Task.Status)
}

func TestDeletedContactSignsUpAsANewUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	citizen := server.CreateUser(api.RoleCitizen)
	citizen.Post("/me/deletion", nil).RequireSuccess()

	assert.NotEqual(t, citizen.ID, server.SignInWithCode(citizen.Email).User.ID)
}

func TestCitizenLeavesNoIdentityOrTextInAnyTable(t *testing.T) {
	t.Parallel()
	const privateText = "my house is number 42"
	ward := apitest.NewWard(t)
	citizen := ward.Citizen
	ward.ObtainCode(citizen.Email)
	citizen.Patch("/me", api.ProfileUpdate{DisplayName: new(privateText)}).RequireSuccess()
	input := apitest.BuildReportInput(exactPin)
	input.Description = new(privateText)
	report := ward.ResolveReport(apitest.Decode[api.Report](citizen.Post("/reports", input)).ID)
	citizen.PostReportAction(report.ID, "reopen", api.ReopenInput{Note: new(privateText)}).RequireSuccess()
	facility := ward.CreateFacility("Market toilet", exactPin)
	citizen.Post("/facilities/"+facility.ID.String()+"/ratings", api.RatingInput{Stars: 2, Comment: new(privateText)}).RequireSuccess()
	alert := apitest.Decode[api.Alert](citizen.Post("/alerts", api.AlertInput{Lat: &exactPin.Lat, Lon: &exactPin.Lon}))
	ward.Supervisor.Post("/alerts/"+alert.ID.String()+"/acknowledge", nil).RequireSuccess()
	require.Subset(t, listTablesContaining(ward.Server, privateText), []string{"users", "reports", "ratings", "status_events"})

	deleteAccount(ward.Server, citizen)

	assert.Empty(t, listTablesContaining(ward.Server, privateText))
	assert.Empty(t, listTablesContaining(ward.Server, citizen.Email))
	assert.Equal(t, []string{"audit_entries"}, listTablesContaining(ward.Server, citizen.ID.String()))
}

func TestWorkerLeavesNoIdentityInAnyTable(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Worker.StartShift(apitest.CityCenter)
	ward.CreateResolvedReport()

	deleteAccount(ward.Server, ward.Worker)

	assert.Equal(t, []string{"audit_entries"}, listTablesContaining(ward.Server, ward.Worker.ID.String()))
}

func TestRegisteredStaffLeaveNoContactInAnyTable(t *testing.T) {
	t.Parallel()
	const email = "ramesh@example.org"
	server := apitest.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	registration := api.UserRegistration{Destination: email, DisplayName: "Ramesh", Role: api.RoleWorker, ZoneIds: []uuid.UUID{}}
	worker := apitest.Decode[api.User](admin.Post("/users", registration))

	admin.Delete("/users/" + worker.ID.String()).RequireSuccess()
	server.RunJobs()

	assert.Empty(t, listTablesContaining(server, email))
}

func TestExactPinOfAReportThatClosesLaterLeavesEveryTable(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := submitPhotoReport(ward.Citizen)
	deleteAccount(ward.Server, ward.Citizen)
	ward.ResolveReport(report.ID)

	ward.RunRecurringJob(deletion.JobErasePending)

	assert.Empty(t, listTablesContaining(ward.Server, fmt.Sprint(exactPin.Lat)))
}

func TestResponsesAboutOtherReportsAreStillReplayed(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.CreateResolvedReport()
	otherReport := submitPhotoReport(ward.CreateUser(api.RoleCitizen))
	supervisor := ward.Supervisor.WithIdempotencyKey("assignment")
	expected := supervisor.AssignReport(otherReport.ID, nil)

	deleteAccount(ward.Server, ward.Citizen)

	assert.Equal(t, expected, supervisor.AssignReport(otherReport.ID, nil))
}

func TestPhotoAndThumbnailOfAClosedReportAreGone(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	photoURL := ward.ResolveReport(submitPhotoReport(ward.Citizen).ID).PhotoUrls[0]
	ward.Supervisor.Get(photoURL).RequireSuccess()

	deleteAccount(ward.Server, ward.Citizen)

	ward.Supervisor.Get(photoURL).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	ward.Supervisor.Get(photoURL+"&size=thumbnail").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTaskPhotosAndUnattachedFilesGoWithTheAuthor(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.ResolveReport(submitPhotoReport(ward.Citizen).ID)
	ward.Citizen.UploadPhoto()

	deleteAccount(ward.Server, ward.Citizen)
	require.NoError(t, ward.Media.DeleteExpired(t.Context()))

	assert.Zero(t, apitest.QueryValue[int](ward.Server, `SELECT count(*) FROM media`))
}

func TestTaskPhotosOutliveTheWorker(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateResolvedReport()

	deleteAccount(ward.Server, ward.Worker)

	ward.Citizen.Get(*report.AfterPhotoURL).RequireSuccess()
}

func TestClosedReportKeepsItsStatusWithARoundedPin(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.ResolveReport(submitPhotoReport(ward.Citizen).ID)

	deleteAccount(ward.Server, ward.Citizen)

	actual := ward.Supervisor.GetReport(report.ID)
	assert.Equal(t, api.ReportStatusResolved, actual.Status)
	assert.Equal(t, geo.Point{Lat: 12.971, Lon: 77.592}, geo.Point{Lat: actual.Lat, Lon: actual.Lon})
}

func TestStarsRemain(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	facilityPath := "/facilities/" + ward.CreateFacility("Market toilet", exactPin).ID.String()
	ward.Citizen.Post(facilityPath+"/ratings", api.RatingInput{Stars: 2}).RequireSuccess()

	deleteAccount(ward.Server, ward.Citizen)

	assert.Equal(t, 2, apitest.QueryValue[int](ward.Server, `SELECT stars FROM ratings`))
}

func TestUnresolvedReportKeepsItsPinAndPhotoUntilItCloses(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := submitPhotoReport(ward.Citizen)

	deleteAccount(ward.Server, ward.Citizen)
	ward.Supervisor.Get(report.PhotoUrls[0]).RequireSuccess()
	assert.InDelta(t, exactPin.Lat, ward.Supervisor.GetReport(report.ID).Lat, 0)

	ward.ResolveReport(report.ID)
	ward.RunRecurringJob(deletion.JobErasePending)
	ward.Supervisor.Get(report.PhotoUrls[0]).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnresolvedReportIsErasedAfter28Days(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := submitPhotoReport(ward.Citizen)
	deleteAccount(ward.Server, ward.Citizen)

	ward.Clock.Advance(28*24*time.Hour - time.Second)
	ward.RunRecurringJob(deletion.JobErasePending)
	assert.Len(t, ward.Supervisor.GetReport(report.ID).PhotoUrls, 1)

	ward.Clock.Advance(time.Second)
	ward.RunRecurringJob(deletion.JobErasePending)
	assert.Empty(t, ward.Supervisor.GetReport(report.ID).PhotoUrls)
}

func TestAnotherUsersReportIsUntouched(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	expected := ward.ResolveReport(submitPhotoReport(ward.CreateUser(api.RoleCitizen)).ID)
	ward.CreateResolvedReport()
	ward.RunJobs()
	expected = ward.Supervisor.GetReport(expected.ID)

	deleteAccount(ward.Server, ward.Citizen)

	assert.Equal(t, expected, ward.Supervisor.GetReport(expected.ID))
	ward.Supervisor.Get(expected.PhotoUrls[0]).RequireSuccess()
}

func TestRecurringJobErasesAUserWhoseJobWasLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser(api.RoleCitizen).Post("/me/deletion", nil).RequireSuccess()
	server.Queue.Flush()

	server.RunRecurringJob(deletion.JobErasePending)

	assert.Zero(t, apitest.QueryValue[int](server, `SELECT count(*) FROM users`))
}

func TestDeletionByAnAdminIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)

	admin.Delete("/users/" + server.CreateUser(api.RoleCitizen).ID.String()).RequireSuccess()
	server.RunJobs()

	actual := apitest.Decode[api.AuditEntryPage](admin.Get("/audit-log")).Items
	require.Len(t, actual, 2)
	assert.Equal(t, api.AuditActionUserDeleted, actual[0].Action)
	assert.Equal(t, api.AuditActionDeletionRequested, actual[1].Action)
	assert.Equal(t, &admin.ID, actual[1].ActorID)
}
