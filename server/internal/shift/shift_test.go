package shift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

var fix = api.ShiftEventInput{Lat: apitest.CityCenter.Lat, Lon: apitest.CityCenter.Lon}

func captureAt(instant time.Time) api.ShiftEventInput {
	return api.ShiftEventInput{Lat: fix.Lat, Lon: fix.Lon, CapturedAt: &instant}
}

func listShifts(worker *apitest.Client) []api.Shift {
	return apitest.Decode[api.ShiftList](worker.Get("/shifts")).Items
}

func TestStartAndEndMakeOneRecordWithBothTimes(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Worker.StartShift(apitest.CityCenter)
	ward.Clock.Advance(8 * time.Hour)

	ward.Worker.Post("/shifts/end", fix).RequireSuccess()

	shifts := listShifts(ward.Worker)
	require.Len(t, shifts, 1)
	assert.Equal(t, 8*time.Hour, shifts[0].EndAt.Sub(shifts[0].StartAt))
}

func TestConcurrentStartsOpenOneShift(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	statuses := apitest.SendConcurrently(8, func(int) *apitest.Response { return ward.Worker.Post("/shifts/start", fix) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, statuses)
}

func TestConcurrentEndsCloseTheShiftOnce(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Worker.StartShift(apitest.CityCenter)

	statuses := apitest.SendConcurrently(8, func(int) *apitest.Response { return ward.Worker.Post("/shifts/end", fix) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statuses)
}

func TestEndWithoutAShiftIsRefused(t *testing.T) {
	t.Parallel()
	apitest.NewWard(t).Worker.Post("/shifts/end", fix).RequireProblem(http.StatusConflict, api.ErrorCodeShiftNotOpen)
}

func TestShiftClosesItselfAfter16HoursAndIsFlagged(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Worker.StartShift(apitest.CityCenter)
	ward.Clock.Advance(17 * time.Hour)

	ward.RunRecurringJob("shift:close_expired")

	shift := listShifts(ward.Worker)[0]
	require.True(t, shift.IsAutoClosed)
	assert.Equal(t, 16*time.Hour, shift.EndAt.Sub(shift.StartAt))
}

func TestForgottenShiftDoesNotBlockTheNextOne(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Worker.StartShift(apitest.CityCenter)
	ward.Clock.Advance(24 * time.Hour)

	ward.Worker.Post("/shifts/start", fix).RequireSuccess()
}

func TestOfflineEndReplacesTheAutomaticEnd(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	startAt := ward.Worker.StartShift(apitest.CityCenter).StartAt
	ward.Clock.Advance(20 * time.Hour)
	ward.RunRecurringJob("shift:close_expired")

	shift := apitest.Decode[api.Shift](ward.Worker.Post("/shifts/end", captureAt(startAt.Add(8*time.Hour))))

	assert.False(t, shift.IsAutoClosed)
	assert.Equal(t, 8*time.Hour, shift.EndAt.Sub(startAt))
}

func TestOfflineShiftKeepsItsCaptureTimes(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	startAt := ward.Clock.Now().Add(-48 * time.Hour)
	ward.Worker.Post("/shifts/start", captureAt(startAt)).RequireSuccess()

	shift := apitest.Decode[api.Shift](ward.Worker.Post("/shifts/end", captureAt(startAt.Add(8*time.Hour))))

	assert.WithinDuration(t, startAt, shift.StartAt, 0)
	assert.WithinDuration(t, startAt.Add(8*time.Hour), *shift.EndAt, 0)
}

func TestBackdatedShiftDoesNotOverlapThePreviousOne(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	startAt := ward.Worker.StartShift(apitest.CityCenter).StartAt
	ward.Clock.Advance(8 * time.Hour)
	previous := apitest.Decode[api.Shift](ward.Worker.Post("/shifts/end", fix))

	shift := apitest.Decode[api.Shift](ward.Worker.Post("/shifts/start", captureAt(startAt)))

	assert.Equal(t, *previous.EndAt, shift.StartAt)
}

func TestListCoversThirtyDays(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Worker.StartShift(apitest.CityCenter)
	ward.Clock.Advance(24 * time.Hour)
	expected := ward.Worker.StartShift(apitest.CityCenter)
	ward.Clock.Advance(29 * 24 * time.Hour)

	assert.Equal(t, []api.Shift{expected}, listShifts(ward.Worker))
}

func TestShiftCountsItsCompletedTasks(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.CreateResolvedReport()
	ward.Clock.Advance(time.Hour)
	ward.Worker.StartShift(apitest.CityCenter)

	ward.CreateResolvedReport()

	assert.Equal(t, 1, listShifts(ward.Worker)[0].CompletedTaskCount)
}
