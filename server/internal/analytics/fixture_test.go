package analytics_test

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/database"
)

const day = 24 * time.Hour

// fixture is a server with one zone. Its clock starts on 2 March 2026 at 10:00.
type fixture struct {
	*apitest.Server
	t          testing.TB
	zoneID     uuid.UUID
	supervisor *apitest.Client
}

func newFixture(t testing.TB) fixture {
	server := apitest.NewServer(t)
	zoneID := server.CreateZone().ID
	return fixture{server, t, zoneID, server.CreateUser(api.RoleSupervisor, zoneID)}
}

func (f fixture) createOtherZone() uuid.UUID {
	return f.CreateSquareZone("North Ward", apitest.OffsetPoint(apitest.CityCenter, 20_000, 0), 5000).ID
}

// report describes a stored report with an SLA of 48 hours. Every field is optional.
type report struct {
	age         time.Duration
	status      api.ReportStatus
	closedAfter time.Duration
	category    api.ReportCategory
	zoneID      uuid.UUID
	reopenCount int
	description string
}

func (f fixture) insertReport(r report) uuid.UUID {
	id, createdAt := database.NewID(), f.Clock.Now().Add(-r.age)
	f.Exec(`
		INSERT INTO reports (id, zone_id, category, status, created_at, updated_at, due_at, sla_hours, lat, lon, address,
			resolved_at, rejected_at, reopen_count, description)
		VALUES ($1, $2, $3, $4, $5, $5, $5::timestamptz + interval '48 hours', 48, $6, $7, 'Main Road',
			CASE WHEN $4 = 'resolved' THEN $8::timestamptz END, CASE WHEN $4 = 'rejected' THEN $8::timestamptz END, $9, $10)`,
		id, cmp.Or(r.zoneID, f.zoneID), cmp.Or(r.category, api.ReportCategoryGarbagePile), cmp.Or(r.status, api.ReportStatusSubmitted),
		createdAt, apitest.CityCenter.Lat, apitest.CityCenter.Lon, createdAt.Add(r.closedAfter), r.reopenCount, r.description)
	return id
}

func (f fixture) insertResolvedReport(age, resolutionTime time.Duration) uuid.UUID {
	return f.insertReport(report{age: age, status: api.ReportStatusResolved, closedAfter: resolutionTime})
}

// insertDoneTask takes the empty outcome for an author who has not answered.
func (f fixture) insertDoneTask(reportID, workerID uuid.UUID, outcome string) {
	f.Exec(`
		INSERT INTO tasks (id, report_id, zone_id, worker_id, status, created_at, outcome)
		VALUES ($1, $2, $3, $4, 'done', $5, nullif($6, ''))`, database.NewID(), reportID, f.zoneID, workerID, f.Clock.Now(), outcome)
}

// insertShift leaves the shift open if duration is 0.
func (f fixture) insertShift(workerID uuid.UUID, age, duration time.Duration) {
	startAt := f.Clock.Now().Add(-age)
	f.Exec(`
		INSERT INTO shifts (id, worker_id, start_at, end_at, start_lat, start_lon, is_auto_closed)
		VALUES ($1, $2, $3, nullif($4::timestamptz, $3), $5, $6, $7)`,
		database.NewID(), workerID, startAt, startAt.Add(duration), apitest.CityCenter.Lat, apitest.CityCenter.Lon, duration == 16*time.Hour)
}

func (f fixture) refreshRollups() {
	f.RunRecurringJob("analytics:refresh_rollups")
}

func (f fixture) getMetrics(query string) api.ReportMetrics {
	return apitest.Decode[api.ReportMetrics](f.supervisor.Get("/metrics/reports?" + query))
}

func (f fixture) getHeatmap(query string) api.Heatmap {
	return apitest.Decode[api.Heatmap](f.supervisor.Get("/heatmap?" + query))
}

// exportRecords returns each CSV record by column name.
func (f fixture) exportRecords(query string) []map[string]string {
	response := f.supervisor.Get("/exports/reports.csv?" + query)
	response.RequireSuccess()
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, []byte("\uFEFF")))).ReadAll()
	require.NoError(f.t, err)
	var records []map[string]string
	for _, row := range rows[1:] {
		record := map[string]string{}
		for index, name := range rows[0] {
			record[name] = row[index]
		}
		records = append(records, record)
	}
	return records
}
