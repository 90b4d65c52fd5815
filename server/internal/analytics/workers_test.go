package analytics_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func (f fixture) listWorkers(query string) api.WorkerPage {
	return apitest.Decode[api.WorkerPage](f.supervisor.Get("/workers?" + query))
}

func (f fixture) getAttendance(query string) api.AttendanceMetrics {
	return apitest.Decode[api.AttendanceMetrics](f.supervisor.Get("/metrics/attendance?" + query))
}

func TestAttendanceCountsAWorkerOncePerDay(t *testing.T) {
	f := newFixture(t)
	worker := f.CreateUser(api.RoleWorker, f.zoneID)
	f.CreateUser(api.RoleWorker, f.zoneID)
	f.insertShift(worker.ID, 4*time.Hour, time.Hour)
	f.insertShift(worker.ID, time.Hour, 0)

	require.InDelta(t, 0.5, *f.getAttendance("from=2026-03-02").AttendanceRate, 1e-9)
}

func TestAttendanceOfALongerPeriodLeavesOutToday(t *testing.T) {
	f := newFixture(t)
	f.insertShift(f.CreateUser(api.RoleWorker, f.zoneID).ID, day, 8*time.Hour)

	require.InDelta(t, 1, *f.getAttendance("from=2026-03-01").AttendanceRate, 1e-9)
}

func TestAttendanceStartsWithTheFirstShiftEver(t *testing.T) {
	f := newFixture(t)
	f.insertShift(f.CreateUser(api.RoleWorker, f.zoneID).ID, 2*day, 8*time.Hour)

	require.Equal(t, "2026-02-28", f.getAttendance("from=2026-02-01").Days[0].Date.String())
}

func TestAttendanceLeavesOutWorkersOfOtherZones(t *testing.T) {
	f := newFixture(t)
	f.insertShift(f.CreateUser(api.RoleWorker, f.createOtherZone()).ID, time.Hour, 0)

	actual := f.getAttendance("from=2026-03-02")

	require.Equal(t, []int{0, 0, 0}, []int{actual.WorkerCount, actual.OnShiftCount, actual.Days[0].PresentCount})
}

func TestWorkerHoursLeaveOutAShiftThatClosedItself(t *testing.T) {
	f := newFixture(t)
	worker := f.CreateUser(api.RoleWorker, f.zoneID)
	f.insertShift(worker.ID, 3*day, 16*time.Hour)
	f.insertShift(worker.ID, day, 8*time.Hour)

	actual := f.listWorkers("").Items[0]

	require.Equal(t, []int{2, 8 * 3600}, []int{actual.PresentDayCount, actual.ShiftSeconds})
}

func TestWorkerCompletionsSelectReportsByCreationDate(t *testing.T) {
	f := newFixture(t)
	worker := f.CreateUser(api.RoleWorker, f.zoneID)
	f.insertDoneTask(f.insertResolvedReport(time.Hour, time.Minute), worker.ID, "")
	f.insertDoneTask(f.insertResolvedReport(day, day), worker.ID, "")

	require.Equal(t, 1, f.listWorkers("from=2026-03-02").Items[0].Completions.CompletedCount)
}

func TestWorkersCanBeFilteredByOpenShift(t *testing.T) {
	f := newFixture(t)
	expected := f.CreateUser(api.RoleWorker, f.zoneID)
	f.insertShift(expected.ID, time.Hour, 0)
	f.insertShift(f.CreateUser(api.RoleWorker, f.zoneID).ID, day, time.Hour)

	actual := f.listWorkers("isOnShift=true").Items

	require.Len(t, actual, 1)
	require.Equal(t, expected.ID, actual[0].ID)
}

func TestWorkerPagesDoNotOverlap(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.CreateUser(api.RoleWorker, f.zoneID)
	}

	firstPage := f.listWorkers("limit=2")
	secondPage := f.listWorkers("limit=2&cursor=" + *firstPage.NextCursor)

	require.Equal(t, f.listWorkers("").Items, append(firstPage.Items, secondPage.Items...))
}

func TestWorkerShiftsAreListedNewestFirstWithinThePeriod(t *testing.T) {
	f := newFixture(t)
	worker := f.CreateUser(api.RoleWorker, f.zoneID)
	for _, age := range []time.Duration{3 * day, 2 * day, day} {
		f.insertShift(worker.ID, age, time.Hour)
	}

	var actual []string
	for _, shift := range apitest.Decode[api.WorkerShiftPage](f.supervisor.Get("/workers/" + worker.ID.String() + "/shifts?from=2026-02-28")).Items {
		actual = append(actual, shift.StartAt.Format(time.DateOnly))
	}

	require.Equal(t, []string{"2026-03-01", "2026-02-28"}, actual)
}

func TestShiftsOfAWorkerOfAnotherZoneAreNotFound(t *testing.T) {
	f := newFixture(t)
	worker := f.CreateUser(api.RoleWorker, f.createOtherZone())

	f.supervisor.Get("/workers/"+worker.ID.String()+"/shifts").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
