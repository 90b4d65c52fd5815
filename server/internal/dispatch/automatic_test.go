package dispatch_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

var center = apitest.CityCenter

func createWorkerOnShift(ward *apitest.Ward, distanceMeters float64) *apitest.Client {
	worker := ward.CreateUser(api.RoleWorker, ward.ZoneID)
	worker.StartShift(apitest.OffsetPoint(center, distanceMeters, 0))
	return worker
}

// submitAndDispatch returns the report as the supervisor sees it once the jobs have run.
func submitAndDispatch(ward *apitest.Ward) api.Report {
	id := ward.Citizen.SubmitReport(center).ID
	ward.RunJobs()
	return ward.Supervisor.GetReport(id)
}

func listWorkers(ward *apitest.Ward, reportID uuid.UUID) []api.AssignableWorker {
	return apitest.Decode[api.AssignableWorkerList](ward.Supervisor.Get(fmt.Sprintf("/reports/%s/workers", reportID))).Items
}

func TestWorkersAreRankedByShiftLoadAndDistance(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	far, busy, near := createWorkerOnShift(ward, 2000), createWorkerOnShift(ward, 100), createWorkerOnShift(ward, 300)
	ward.Supervisor.AssignReport(ward.Citizen.SubmitReport(center).ID, &busy.ID)

	actual := listWorkers(ward, ward.Citizen.SubmitReport(center).ID)

	for index := range actual {
		actual[index].DisplayName = ""
	}
	expected := []api.AssignableWorker{
		{ID: near.ID, IsOnShift: true, DistanceMeters: new(300), IsSuggested: true},
		{ID: busy.ID, IsOnShift: true, DistanceMeters: new(100), ActiveTaskCount: 1},
		{ID: far.ID, IsOnShift: true, DistanceMeters: new(2000)},
		{ID: ward.Worker.ID},
	}
	assert.Equal(t, expected, actual)
}

func TestDistanceIsMeasuredFromTheLastTaskEvent(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Worker.StartShift(apitest.OffsetPoint(center, 3000, 0))
	ward.Clock.Advance(time.Hour)
	ward.CreateResolvedReport()

	workers := listWorkers(ward, ward.Citizen.SubmitReport(apitest.OffsetPoint(center, 200, 0)).ID)

	assert.Equal(t, new(200), workers[0].DistanceMeters)
}

func TestAutomaticAssignmentIsOffByDefault(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	createWorkerOnShift(ward, 0)
	id := ward.Citizen.SubmitReport(center).ID

	ward.RunRecurringJob("dispatch:all_zones")

	assert.Equal(t, api.ReportStatusSubmitted, ward.Citizen.GetReport(id).Status)
}

func TestNewReportGoesToTheNearestWorkerOnShift(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.EnableAutomaticAssignment(5)
	createWorkerOnShift(ward, 900)
	near := createWorkerOnShift(ward, 100)

	assert.Equal(t, &near.ID, submitAndDispatch(ward).Task.WorkerID)
}

func TestWaitingReportIsAssignedWhenAShiftStarts(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.EnableAutomaticAssignment(5)
	waiting := submitAndDispatch(ward)
	require.Nil(t, waiting.Task)

	ward.Worker.StartShift(center)
	ward.RunRecurringJob("dispatch:all_zones")

	assert.Equal(t, api.ReportStatusAssigned, ward.Citizen.GetReport(waiting.ID).Status)
}

func TestWaitingReportIsAssignedWhenAFullWorkerFinishes(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.EnableAutomaticAssignment(1)
	worker := createWorkerOnShift(ward, 0)
	first, waiting := submitAndDispatch(ward), submitAndDispatch(ward)
	require.Nil(t, waiting.Task)

	worker.StartTask(first.Task.ID, center).RequireSuccess()
	worker.CompleteTask(first.Task.ID, center).RequireSuccess()
	ward.RunJobs()

	assert.Equal(t, api.ReportStatusAssigned, ward.Citizen.GetReport(waiting.ID).Status)
}

// Every worker serves both zones, and each zone has two concurrent runs, so that the runs compete
// for reports and for workers.
func TestTwoThousandReportsFillTwoHundredWorkersExactly(t *testing.T) {
	t.Parallel()
	const reportCount, workerCount, taskCap = 2000, 200, 9
	ward := apitest.NewWard(t)
	otherZoneID, _ := ward.CreateOtherZone()
	zoneIDs := []uuid.UUID{ward.ZoneID, otherZoneID}
	ward.Exec(`UPDATE zones SET auto_assign = true, max_tasks_per_worker = $1`, taskCap)
	ward.Exec(`
		WITH workers AS (
			INSERT INTO users (id, role) SELECT gen_random_uuid(), 'worker' FROM generate_series(1, $1) RETURNING id
		), memberships AS (
			INSERT INTO user_zones (user_id, zone_id) SELECT workers.id, zones.id FROM workers, zones
		)
		INSERT INTO shifts (id, worker_id, start_at, start_lat, start_lon)
		SELECT gen_random_uuid(), id, $2, 12.95 + random() * 0.04, 77.57 + random() * 0.04 FROM workers`,
		workerCount, ward.Clock.Now())
	ward.Exec(`
		INSERT INTO reports (id, zone_id, created_at, updated_at, due_at, lat, lon, sla_hours, status, category, address)
		SELECT gen_random_uuid(), ($2::uuid[])[1 + index % 2], $3, $3, $3, 12.95 + random() * 0.04, 77.57 + random() * 0.04,
			48, 'submitted', 'other', ''
		FROM generate_series(1, $1) index`, reportCount, zoneIDs, ward.Clock.Now())

	var runs errgroup.Group
	for _, zoneID := range append(zoneIDs, zoneIDs...) {
		runs.Go(func() error { return ward.Dispatch.DispatchZone(t.Context(), zoneID) })
	}
	require.NoError(t, runs.Wait())

	loads := apitest.QueryValue[[]int](ward.Server, `SELECT ARRAY(SELECT DISTINCT count(*) FROM tasks GROUP BY worker_id)`)
	assert.Equal(t, []int{taskCap}, loads, "no worker is over the cap, or under it while a report waits")
	assert.Equal(t, workerCount*taskCap, apitest.QueryValue[int](ward.Server, `SELECT count(*) FROM tasks`))
	assert.Equal(t, workerCount*taskCap, apitest.QueryValue[int](ward.Server, `SELECT count(*) FROM reports WHERE status = 'assigned'`),
		"no report is assigned twice")
}
