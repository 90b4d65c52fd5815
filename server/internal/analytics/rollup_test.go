package analytics_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// insertRandomReports spreads reports of every status and category over all zones and 200 days.
func (f fixture) insertRandomReports(reportCount int) {
	f.Exec(`
		WITH random_values AS (
			SELECT index, $1::timestamptz - random() * interval '200 days' AS created_at, random() * interval '90 hours' AS delay,
				(ARRAY['submitted', 'assigned', 'in_progress', 'rejected', 'withdrawn', 'resolved'])[least(1 + index % 11, 6)] AS status
			FROM setseed(0.5), generate_series(1, $2::integer) AS index
		)
		INSERT INTO reports (id, zone_id, category, status, created_at, updated_at, due_at, sla_hours, lat, lon, address,
			resolved_at, rejected_at, reopen_count)
		SELECT gen_random_uuid(), (SELECT array_agg(id ORDER BY id) FROM zones)[1 + index % (SELECT count(*) FROM zones)],
			(ARRAY['garbage_pile', 'overflowing_bin', 'dirty_toilet', 'water_leak', 'blocked_drain', 'other'])[1 + index / 7 % 6],
			status, created_at, created_at, created_at + interval '48 hours', 48, 12.97 + random() / 200, 77.59 + random() / 200, '',
			CASE WHEN status = 'resolved' THEN created_at + delay END, CASE WHEN status = 'rejected' THEN created_at + delay END,
			(index % 13 = 0)::integer
		FROM random_values`, f.Clock.Now(), reportCount)
}

// requireAgreementWithDirectQuery compares the API with SQL that is written from docs/metrics.md.
func (f fixture) requireAgreementWithDirectQuery() {
	for query, condition := range map[string]string{
		"":                              "true",
		"from=2026-02-20":               "created_at::date >= '2026-02-20'",
		"from=2025-09-17&to=2026-01-09": "created_at::date BETWEEN '2025-09-17' AND '2026-01-09'",
		"category=other&category=water_leak&category=other": "category IN ('other', 'water_leak')",
		"zoneId=" + f.zoneID.String():                       fmt.Sprintf("zone_id = '%s'", f.zoneID),
	} {
		expected := apitest.QueryValue[[]int](f.Server, `
			SELECT ARRAY[
				count(*), count(*), count(DISTINCT (floor(lon * 1024), floor(lat * 1024))), count(resolved_at),
				count(*) FILTER (WHERE resolved_at <= due_at), count(*) FILTER (WHERE is_overdue),
				count(*) FILTER (WHERE resolved_at IS NOT NULL OR rejected_at > due_at OR is_overdue),
				count(*) FILTER (WHERE reopen_count > 0),
				percentile_cont(0.5) WITHIN GROUP (ORDER BY resolution_seconds / bucket_seconds * bucket_seconds)::bigint]
			FROM reports, LATERAL (
				SELECT status IN ('submitted', 'assigned', 'in_progress') AND due_at < $1,
					CASE WHEN resolution_seconds < 86400 THEN 60 ELSE 3600 END
			) AS derived (is_overdue, bucket_seconds)
			WHERE merged_into_id IS NULL AND `+condition, f.Clock.Now())

		summary, heatmap := f.getMetrics(query).Summary, f.getHeatmap(query)
		actual := []int{
			summary.ReportCount, heatmap.ReportCount, len(heatmap.Cells), summary.StatusCounts.Resolved,
			summary.MetCount, summary.OverdueCount, summary.DueCount, summary.ReopenedCount, *summary.MedianResolutionSeconds,
		}
		require.Equal(f.t, expected, actual, "query %q", query)
	}
}

func TestRollupsAgreeWithTheDirectQuery(t *testing.T) {
	changes := map[string]func(f fixture){
		"reports are added": func(f fixture) { f.insertRandomReports(200) },
		"old reports are resolved": func(f fixture) {
			f.Exec(`UPDATE reports SET status = 'resolved', resolved_at = $1 WHERE status = 'assigned'`, f.Clock.Now())
		},
		"pins move to another zone": func(f fixture) {
			f.Exec(`UPDATE reports SET zone_id = $1, lat = lat + 0.01 WHERE status = 'submitted'`, f.zoneID)
		},
		"reports are merged": func(f fixture) {
			f.Exec(`UPDATE reports SET merged_into_id = $1 WHERE status = 'in_progress'`, f.insertReport(report{}))
		},
		"reports are deleted":  func(f fixture) { f.Exec(`DELETE FROM reports WHERE status = 'rejected'`) },
		"reports become due":   func(f fixture) { f.Clock.Advance(40 * day) },
		"the clock moves back": func(f fixture) { f.Clock.Advance(-5 * day) },
		"the time zone changes": func(f fixture) {
			f.Exec(`UPDATE report_rollups SET time_zone = 'UTC', counts = '', cells = ''`)
		},
	}
	for name, applyChange := range changes {
		t.Run("after "+name, func(t *testing.T) {
			f := newFixture(t)
			f.supervisor = f.CreateUser(api.RoleSupervisor, f.zoneID, f.createOtherZone())
			f.insertRandomReports(1500)
			f.refreshRollups()

			applyChange(f)

			f.requireAgreementWithDirectQuery()
			f.refreshRollups()
			f.requireAgreementWithDirectQuery()
		})
	}
}

func TestRefreshLeavesNoStaleRollup(t *testing.T) {
	f := newFixture(t)
	f.insertRandomReports(300)
	f.refreshRollups()
	f.Clock.Advance(day)
	f.insertReport(report{age: time.Hour})

	f.refreshRollups()

	require.Zero(t, apitest.QueryValue[int](f.Server,
		`SELECT (SELECT count(*) FROM report_changes) + count(*) FROM report_rollups WHERE valid_until < $1`, f.Clock.Now()))
}

func TestAChangeThatCommitsAfterARefreshIsCounted(t *testing.T) {
	f := newFixture(t)
	reportID := f.insertReport(report{age: day})
	ctx, transaction := f.DB.WithTransaction(t.Context())
	defer transaction.Rollback(ctx)
	_, err := f.DB.Exec(ctx, `UPDATE reports SET status = 'withdrawn' WHERE id = $1`, reportID)
	require.NoError(t, err)

	f.refreshRollups()
	require.NoError(t, transaction.Commit(ctx))

	require.Equal(t, 1, f.getMetrics("").Summary.StatusCounts.Withdrawn)
}

func TestRefreshRemovesADeletedWorkerFromTheRollups(t *testing.T) {
	f := newFixture(t)
	worker := f.CreateUser(api.RoleWorker, f.zoneID)
	f.insertDoneTask(f.insertResolvedReport(day, time.Hour), worker.ID, "")
	f.refreshRollups()

	f.Exec(`DELETE FROM users WHERE id = $1`, worker.ID)
	f.refreshRollups()

	require.Zero(t, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM report_rollups WHERE workers <> ''`))
}

func TestRollupsCountEveryCategoryOfTheContract(t *testing.T) {
	f := newFixture(t)
	contract, err := api.LoadContract()
	require.NoError(t, err)
	expected := contract.Components.Schemas["ReportCategory"].Value.Enum
	for _, category := range expected {
		f.insertReport(report{category: api.ReportCategory(category.(string))})
	}

	require.Len(t, f.getMetrics("").Categories, len(expected))
}
