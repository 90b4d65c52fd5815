package analytics_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestComplianceCountsLateRejectionsAndOverdueReportsAsMissed(t *testing.T) {
	f := newFixture(t)
	f.insertResolvedReport(100*time.Hour, 10*time.Hour)
	f.insertReport(report{age: 100 * time.Hour, status: api.ReportStatusRejected, closedAfter: 100 * time.Hour})
	f.insertReport(report{age: 100 * time.Hour})

	actual := f.getMetrics("").Summary

	require.Equal(t, []int{1, 3}, []int{actual.MetCount, actual.DueCount})
	require.InDelta(t, 1.0/3, *actual.ComplianceRate, 1e-9)
}

func TestComplianceIsOmittedWhenNothingIsDue(t *testing.T) {
	f := newFixture(t)
	f.insertReport(report{age: 47 * time.Hour})
	f.insertReport(report{age: 100 * time.Hour, status: api.ReportStatusWithdrawn})
	f.insertReport(report{age: 100 * time.Hour, status: api.ReportStatusRejected, closedAfter: time.Hour})

	require.Nil(t, f.getMetrics("").Summary.ComplianceRate)
}

func TestResolutionAtTheDeadlineMeetsTheSLA(t *testing.T) {
	f := newFixture(t)
	f.insertResolvedReport(5*day, 48*time.Hour)
	f.insertResolvedReport(5*day, 48*time.Hour+time.Second)

	require.Equal(t, 1, f.getMetrics("").Summary.MetCount)
}

func TestTodayStartsAtMidnightInTheDeploymentTimeZone(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(14*time.Hour + 20*time.Minute) // 00:20 on 3 March.
	f.insertReport(report{age: 30 * time.Minute})
	f.insertReport(report{age: 10 * time.Minute})

	require.Equal(t, 1, f.getMetrics("from=2026-03-03&to=2026-03-03").Summary.ReportCount)
}

func TestMedianOfAnEvenCountIsTheMeanOfTheMiddleTwo(t *testing.T) {
	f := newFixture(t)
	for _, resolutionTime := range []time.Duration{time.Minute, 14*time.Hour + 20*time.Minute, 30 * time.Hour, 9 * day} {
		f.insertResolvedReport(10*day, resolutionTime)
	}

	expected := 22*time.Hour + 10*time.Minute
	require.Equal(t, int(expected.Seconds()), *f.getMetrics("").Summary.MedianResolutionSeconds)
}

func TestReopenRateIsAShareOfTheReportsThatWereEverResolved(t *testing.T) {
	f := newFixture(t)
	f.insertResolvedReport(day, time.Hour)
	f.insertReport(report{age: day, reopenCount: 2})
	f.insertReport(report{age: day})

	require.InDelta(t, 0.5, *f.getMetrics("").Summary.ReopenRate, 1e-9)
}

func TestMergedReportsCountOnce(t *testing.T) {
	f := newFixture(t)
	f.Exec(`UPDATE reports SET merged_into_id = $1 WHERE id = $2`, f.insertReport(report{}), f.insertReport(report{}))

	require.Equal(t, 1, f.getMetrics("").Summary.ReportCount)
}

func TestPreviousPeriodHasTheSameLength(t *testing.T) {
	f := newFixture(t)
	for _, age := range []time.Duration{6 * day, 7 * day, 13 * day, 14 * day} {
		f.insertReport(report{age: age})
	}

	actual := f.getMetrics("from=2026-02-24&to=2026-03-02")

	require.Equal(t, 7, *actual.PreviousDayCount)
	require.Equal(t, 2, actual.PreviousSummary.ReportCount)
}

func TestTrendIncludesDaysWithoutReports(t *testing.T) {
	f := newFixture(t)
	f.insertReport(report{age: 2 * day})

	actual := map[string]int{}
	for _, point := range f.getMetrics("").Trend {
		actual[point.Date.String()] = point.ReportCount
	}

	require.Equal(t, map[string]int{"2026-02-28": 1, "2026-03-01": 0, "2026-03-02": 0}, actual)
}

func TestTrendOfALongPeriodIsMonthly(t *testing.T) {
	f := newFixture(t)
	f.insertReport(report{age: 100 * day})

	actual := f.getMetrics("from=0001-01-01&to=9999-12-31")

	require.Equal(t, api.TrendIntervalMonth, actual.TrendInterval)
	require.Len(t, actual.Trend, 5)
}

func TestZonesAreRankedFromTheLowestCompliance(t *testing.T) {
	f := newFixture(t)
	f.insertResolvedReport(5*day, time.Hour)
	f.insertReport(report{age: 5 * day, zoneID: f.createOtherZone()})

	actual := apitest.Decode[api.ReportMetrics](f.CreateUser(api.RoleAdmin).Get("/metrics/reports")).Zones

	require.Equal(t, []string{"North Ward", "Central Ward"}, []string{actual[0].Name, actual[1].Name})
}

func TestAReopenCountsAgainstTheWorkerWhoseTaskWasReopened(t *testing.T) {
	f := newFixture(t)
	firstWorker, secondWorker := f.CreateUser(api.RoleWorker, f.zoneID), f.CreateUser(api.RoleWorker, f.zoneID)
	reportID := f.insertReport(report{age: day, status: api.ReportStatusResolved, reopenCount: 1})
	f.insertDoneTask(reportID, firstWorker.ID, "reopened")
	f.insertDoneTask(reportID, secondWorker.ID, "confirmed")

	actual := apitest.Decode[api.WorkerRanking](f.supervisor.Get("/metrics/workers")).Items

	require.Equal(t, firstWorker.ID, actual[0].ID)
	require.Equal(t, []float64{0, 1}, []float64{*actual[0].Completions.ConfirmationRate, *actual[0].Completions.ReopenRate})
	require.Equal(t, []float64{1, 0}, []float64{*actual[1].Completions.ConfirmationRate, *actual[1].Completions.ReopenRate})
}

func TestASupervisorWithoutZonesCountsAndExportsNothing(t *testing.T) {
	f := newFixture(t)
	f.insertReport(report{})
	f.refreshRollups()
	f.supervisor = f.CreateUser(api.RoleSupervisor)

	for _, query := range []string{"", "zoneId=" + f.zoneID.String()} {
		require.Zero(t, f.getMetrics(query).Summary.ReportCount)
		require.Empty(t, f.getHeatmap(query).Cells)
		require.Empty(t, f.exportRecords(query))
	}
}

func TestAnInvertedPeriodIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, path := range []string{"/heatmap", "/metrics/reports", "/metrics/attendance", "/workers", "/exports/reports.csv"} {
		f.supervisor.Get(path+"?from=2026-03-02&to=2026-03-01").RequireFieldError("to", api.FieldErrorCodeOutOfRange)
	}
}
