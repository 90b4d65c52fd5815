package report_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestTwentyFiveReportsMakePagesOfTenTenAndFive(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	for range 25 {
		ward.Citizen.SubmitReport(center)
	}

	var pageSizes, totalCounts []int
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.ReportPage](ward.Supervisor.Get("/reports?limit=10&cursor=" + *cursor))
		pageSizes, totalCounts, cursor = append(pageSizes, len(page.Items)), append(totalCounts, page.TotalCount), page.NextCursor
	}

	assert.Equal(t, []int{10, 10, 5}, pageSizes)
	assert.Equal(t, []int{25, 25, 25}, totalCounts)
}

func TestTotalCountIsCapped(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Exec(`
		INSERT INTO reports (id, zone_id, created_at, updated_at, due_at, lat, lon, sla_hours, status, category, address)
		SELECT gen_random_uuid(), $1, $2, $2, $2, 0, 0, 48, 'submitted', 'other', '' FROM generate_series(1, 2501)`,
		ward.ZoneID, ward.Clock.Now())

	page := apitest.Decode[api.ReportPage](ward.Supervisor.Get("/reports"))

	assert.True(t, page.IsTotalCountCapped)
	assert.Equal(t, 2500, page.TotalCount)
}

func TestSupervisorWithNoZonesListsAndCountsNothing(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Citizen.SubmitReport(center)
	supervisor := ward.CreateUser(api.RoleSupervisor)

	assert.Empty(t, supervisor.ListReportIDs(""))
	assert.Zero(t, apitest.Decode[api.QueueCounts](supervisor.Get("/reports/queue-counts")).All)
}

func TestZoneFilterCannotWidenTheScope(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	otherZoneID, otherCenter := ward.CreateOtherZone()
	ward.Citizen.SubmitReport(otherCenter)

	assert.Zero(t, apitest.Decode[api.QueueCounts](ward.Supervisor.Get("/reports/queue-counts?zoneId="+otherZoneID.String())).All)
}

func TestAdminListsEveryZoneNewestFirst(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	_, otherCenter := ward.CreateOtherZone()
	older := ward.Citizen.SubmitReport(center)
	ward.Clock.Advance(time.Minute)
	newer := ward.Citizen.SubmitReport(otherCenter)

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, ward.CreateUser(api.RoleAdmin).ListReportIDs(""))
}

func TestDateRangeIsInclusiveInCityTime(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	var ids []uuid.UUID
	ward.Clock.Advance(13*time.Hour + 50*time.Minute)
	// 23:50 on 2 March, 00:10 and 23:50 on 3 March, and 00:10 on 4 March.
	for _, delay := range []time.Duration{0, 20 * time.Minute, 23*time.Hour + 40*time.Minute, 20 * time.Minute} {
		ward.Clock.Advance(delay)
		ids = append(ids, ward.Citizen.SubmitReport(center).ID)
	}

	assert.Equal(t, []uuid.UUID{ids[2], ids[1]}, ward.Supervisor.ListReportIDs("?from=2026-03-03&to=2026-03-03"))
}

func TestEachFilterSelectsItsReport(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.CreateArea("Jayanagar", center)
	ward.Citizen.SubmitReport(center)
	pin := apitest.OffsetPoint(center, 2000, 2000)
	ward.CreateArea("शिवाजी नगर, M.G. Road Residency", pin)
	input := apitest.BuildReportInput(pin)
	input.Category = api.ReportCategoryWaterLeak
	expected := ward.Supervisor.AssignReport(apitest.Decode[api.Report](ward.Citizen.Post("/reports", input)).ID, nil)

	for _, query := range []string{
		"category=water_leak",
		"category=water_leak&category=other",
		"status=assigned",
		"search=" + strings.ToLower(expected.Reference),
		"search=" + url.QueryEscape("शिवाजी"),
		"search=" + url.QueryEscape("m.g. ro"),
		"search=" + url.QueryEscape("शिव"),
		"search=Residen",
		"search=" + url.QueryEscape(`road' & !\ (`),
		fmt.Sprintf("bbox=%v,%v,%v,%v", pin.Lon, pin.Lat, pin.Lon+0.001, pin.Lat+0.001),
	} {
		assert.Equal(t, []uuid.UUID{expected.ID}, ward.Supervisor.ListReportIDs("?"+query), query)
	}
}

func TestStatusThatTheQueueExcludesMatchesNothing(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Citizen.SubmitReport(center)

	assert.Empty(t, ward.Supervisor.ListReportIDs("?queue=needs_action&status=resolved"))
}

func TestMalformedFilterNamesItsParameter(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	ward.Supervisor.Get("/reports?bbox=1,2,3,NaN").RequireFieldError("bbox", api.FieldErrorCodeInvalid)
	ward.Supervisor.Get("/reports?from=2026-03-02&to=2026-03-01").RequireFieldError("to", api.FieldErrorCodeOutOfRange)
	ward.Supervisor.Get("/reports?cursor=x").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

func TestQueueCounts(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.CreateAssignedReport()
	ward.CreateResolvedReport()
	ward.Clock.Advance(49 * time.Hour)
	ward.Citizen.SubmitReport(center)
	ward.Citizen.PostReportAction(ward.CreateResolvedReport().ID, "reopen", nil).RequireSuccess()
	ward.Worker.PostTaskAction(ward.CreateAssignedReport().Task.ID, "block", api.BlockTaskInput{Reason: api.BlockReasonUnsafe})
	ward.Worker.CompleteTask(ward.CreateStartedReport().Task.ID, apitest.OffsetPoint(center, 500, 0)).RequireSuccess()

	actual := apitest.Decode[api.QueueCounts](ward.Supervisor.Get("/reports/queue-counts"))

	expected := api.QueueCounts{All: 6, NeedsAction: 3, Overdue: 1, Blocked: 1, Reopened: 1, Review: 1, Cap: 2500}
	assert.Equal(t, expected, actual)
}
