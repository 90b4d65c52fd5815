package task_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

var center = apitest.CityCenter

func createTask(ward *apitest.Ward, distanceMeters float64, workerID *uuid.UUID) uuid.UUID {
	report := ward.Citizen.SubmitReport(apitest.OffsetPoint(center, distanceMeters, 0))
	return ward.Supervisor.AssignReport(report.ID, workerID).Task.ID
}

func listTasks(worker *apitest.Client, query string) []api.Task {
	return apitest.Decode[api.TaskList](worker.Get("/tasks" + query)).Items
}

func TestOwnTasksComeFirstAndThenOpenOnesByDistance(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	createTask(ward, 300, nil)
	createTask(ward, 100, nil)
	createTask(ward, 900, &ward.Worker.ID)

	var actual []int
	for _, task := range listTasks(ward.Worker, fmt.Sprintf("?lat=%v&lon=%v", center.Lat, center.Lon)) {
		actual = append(actual, *task.DistanceMeters)
	}

	assert.Equal(t, []int{900, 100, 300}, actual)
}

func TestListOmitsFinishedTasksAndThoseOfOtherWorkers(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.CreateResolvedReport()
	createTask(ward, 0, &ward.CreateUser(api.RoleWorker, ward.ZoneID).ID)

	assert.Empty(t, listTasks(ward.Worker, ""))
}

func TestWorkerWithNoZonesSeesNoTask(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := createTask(ward, 0, nil)
	worker := ward.CreateUser(api.RoleWorker)

	assert.Empty(t, listTasks(worker, ""))
	worker.Get("/tasks/"+id.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListItemIsAsCompleteAsTheDetail(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	id := ward.CreateStartedReport().Task.ID

	expected := apitest.Decode[api.Task](ward.Worker.Get("/tasks/" + id.String()))

	assert.Equal(t, []api.Task{expected}, listTasks(ward.Worker, ""))
}

func TestWorkerDoesNotSeeWhoReported(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Worker.Get("/tasks/" + ward.CreateAssignedReport().Task.ID.String())

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), ward.Citizen.ID.String())
}
