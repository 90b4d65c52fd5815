package cleaning_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func createDirtyToilet(ward *apitest.Ward) uuid.UUID {
	id := ward.CreateFacility("Market Toilet", apitest.CityCenter).ID
	ward.Citizen.Post(fmt.Sprintf("/facilities/%s/ratings", id), api.RatingInput{Stars: 1}).RequireSuccess()
	ward.RunJobs()
	return id
}

func requestCleaning(supervisor *apitest.Client, facilityID uuid.UUID) *apitest.Response {
	return supervisor.Post(fmt.Sprintf("/facilities/%s/cleaning-report", facilityID), nil)
}

func TestSupervisorsAreToldOfADirtyFacility(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	createDirtyToilet(ward)

	assert.Equal(t, []api.NotificationKind{api.NotificationKindFacilityDirty}, ward.Supervisor.ListNotificationKinds())
}

func TestNoReportIsCreatedWithoutAutomaticAssignment(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	createDirtyToilet(ward)

	assert.Empty(t, ward.Supervisor.ListReportIDs(""))
}

func TestOneRequestCreatesASystemReportWithAnOpenTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	report := apitest.Decode[api.Report](requestCleaning(ward.Supervisor, createDirtyToilet(ward)))

	assert.Equal(t, api.ReportSourceSystem, report.Source)
	assert.Equal(t, api.ReportCategoryDirtyToilet, report.Category)
	assert.Equal(t, api.TaskStatusOpen, report.Task.Status)
}

func TestConcurrentRequestsCreateOneReport(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	facilityID := createDirtyToilet(ward)

	statuses := apitest.SendConcurrently(4, func(int) *apitest.Response { return requestCleaning(ward.Supervisor, facilityID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, statuses)
	assert.Len(t, ward.Supervisor.ListReportIDs(""), 1)
}

func TestSupervisorOfAnotherZoneCannotRequestCleaning(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := requestCleaning(ward.CreateUser(api.RoleSupervisor), createDirtyToilet(ward))

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAutomaticAssignmentSendsAWorkerToADirtyFacility(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.EnableAutomaticAssignment(5)
	ward.Worker.StartShift(apitest.CityCenter)

	facilityID := createDirtyToilet(ward)

	tasks := apitest.Decode[api.TaskList](ward.Worker.Get("/tasks")).Items
	require.Len(t, tasks, 1)
	assert.Equal(t, &facilityID, tasks[0].Report.FacilityID)
	assert.Equal(t, api.TaskStatusAccepted, tasks[0].Status)
}
