package analytics_test

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestCSVHasTheStatusResolutionTimeAndSLAResult(t *testing.T) {
	f := newFixture(t)
	f.insertResolvedReport(6*day, 90*time.Minute)
	f.insertResolvedReport(5*day, 50*time.Hour)
	f.insertReport(report{age: 4 * day})
	f.insertReport(report{age: time.Hour})

	var actual [][]string
	for _, record := range f.exportRecords("") {
		actual = append(actual, []string{record["status"], record["resolution_hours"], record["sla_met"], record["sla_result"]})
	}

	require.Equal(t, [][]string{
		{"resolved", "1.50", "yes", "met"},
		{"resolved", "50.00", "no", "resolved_late"},
		{"submitted", "", "no", "overdue"},
		{"submitted", "", "", "not_yet_due"},
	}, actual)
}

func TestCSVTimesAreInTheDeploymentTimeZone(t *testing.T) {
	f := newFixture(t)
	f.insertReport(report{})

	require.Equal(t, "2026-03-02 10:00:00", f.exportRecords("")[0]["created_at"])
}

func TestCSVPreservesTextInOneRecord(t *testing.T) {
	f := newFixture(t)
	expected := "कचरा पड़ा है, \"بہت گندا\"\nsecond line"
	f.insertReport(report{description: expected})

	actual := f.exportRecords("")

	require.Len(t, actual, 1)
	require.Equal(t, expected, actual[0]["description"])
}

func TestCSVEscapesFormulas(t *testing.T) {
	f := newFixture(t)
	descriptions := []string{"=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1"}
	for _, description := range descriptions {
		f.insertReport(report{description: description})
	}

	actual := f.exportRecords("")

	for index, description := range descriptions {
		require.Equal(t, "'"+description, actual[index]["description"])
	}
}

func TestCSVEscapesAReferenceThatLooksLikeANumber(t *testing.T) {
	f := newFixture(t)
	f.Exec(`UPDATE reports SET reference = '012E45' WHERE id = $1`, f.insertReport(report{}))

	require.Equal(t, "'012E45", f.exportRecords("")[0]["reference"])
}

func TestCSVStartsWithAByteOrderMark(t *testing.T) {
	actual := newFixture(t).supervisor.Get("/exports/reports.csv").Body

	require.True(t, bytes.HasPrefix(actual, []byte("\uFEFFreference,")))
}

func TestCSVIdentifiesNeitherAuthorNorWorker(t *testing.T) {
	f := newFixture(t)
	author, worker := f.CreateUser(api.RoleCitizen), f.CreateUser(api.RoleWorker, f.zoneID)
	reportID := f.insertResolvedReport(day, time.Hour)
	f.Exec(`UPDATE reports SET author_id = $1`, author.ID)
	f.insertDoneTask(reportID, worker.ID, "")

	actual := string(f.supervisor.Get("/exports/reports.csv").Body)

	// A test account's display name contains the start of its e-mail address.
	for _, identity := range []string{author.ID.String(), author.Email[:6], worker.ID.String(), worker.Email[:6]} {
		require.NotContains(t, actual, identity)
	}
}

func TestCSVIgnoresThePageSizeOfTheTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 25 {
		f.insertReport(report{})
	}

	require.Len(t, f.exportRecords("limit=10"), 25)
}

func TestCSVHasEachReportOnceAcrossBatches(t *testing.T) {
	const expectedCount = 8500
	f := newFixture(t)
	f.insertRandomReports(expectedCount)
	f.Exec(`UPDATE reports SET created_at = $1`, f.Clock.Now())

	records, ids := f.exportRecords(""), map[string]bool{}
	for _, record := range records {
		ids[record["id"]] = true
	}

	require.Equal(t, []int{expectedCount, expectedCount}, []int{len(records), len(ids)})
}

func TestAFailedCSVExportAbortsTheConnection(t *testing.T) {
	f := newFixture(t)
	f.insertRandomReports(4500)
	f.Exec(`UPDATE reports SET due_at = 'infinity' WHERE created_at = (SELECT max(created_at) FROM reports)`)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.URL+"/exports/reports.csv", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+f.supervisor.IssueToken())
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	_, err = io.ReadAll(response.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestExportsAreAudited(t *testing.T) {
	f := newFixture(t)

	f.exportRecords("from=2026-03-01")
	f.supervisor.Post("/exports/pdf?from=2026-02-01", nil).RequireSuccess()

	require.Equal(t, []string{"csv 2026-03-01", "pdf 2026-02-01"}, apitest.QueryValue[[]string](f.Server, `
		SELECT array_agg(concat_ws(' ', details->>'format', details->>'from') ORDER BY id)
		FROM audit_entries WHERE action = 'data_exported' AND actor_id = $1`, f.supervisor.ID))
}

func TestTableHeatmapMetricsAndCSVAgree(t *testing.T) {
	f := newFixture(t)
	f.createOtherZone()
	f.insertRandomReports(600)
	f.refreshRollups()
	const query = "from=2025-10-10&to=2026-02-25&category=garbage_pile&category=other"
	expected := apitest.Decode[api.ReportPage](f.supervisor.Get("/reports?" + query)).TotalCount

	summary, records, countsBySLAMet := f.getMetrics(query).Summary, f.exportRecords(query), map[string]int{}
	for _, record := range records {
		countsBySLAMet[record["sla_met"]]++
	}

	require.Positive(t, expected)
	require.Equal(t, []int{expected, expected, expected}, []int{summary.ReportCount, f.getHeatmap(query).ReportCount, len(records)})
	require.Equal(t, []int{summary.MetCount, summary.DueCount - summary.MetCount}, []int{countsBySLAMet["yes"], countsBySLAMet["no"]})
}

func TestTheBoundingBoxOfAHeatmapCellSelectsItsReports(t *testing.T) {
	f := newFixture(t)
	f.insertRandomReports(200)
	heatmap := f.getHeatmap("")
	require.NotEmpty(t, heatmap.Cells)

	for _, cell := range heatmap.Cells {
		size := heatmap.CellSizeDegrees
		west, south := float64(cell.X)*size, float64(cell.Y)*size
		actual := f.exportRecords(fmt.Sprintf("bbox=%v,%v,%v,%v", west, south, west+size, south+size))

		require.Len(t, actual, cell.Count)
	}
}
