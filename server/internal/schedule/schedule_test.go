package schedule_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

type body = map[string]any

// city is a server with one area. Its clock starts on Monday 2 March 2026.
type city struct {
	*apitest.Server

	area  api.Area
	admin *apitest.Client
}

func newCity(t *testing.T) city {
	t.Helper()
	server := apitest.NewServer(t)
	server.CreateZone()
	return city{Server: server, area: server.CreateArea("Old Town", apitest.CityCenter), admin: server.CreateUser(api.RoleAdmin)}
}

// buildSlot returns a weekly slot for wet waste on Tuesday at 05:00, changed by overrides.
func (c city) buildSlot(overrides body) body {
	slot := body{"areaId": c.area.ID, "weekday": 2, "startTime": "05:00", "wasteType": "wet", "validFrom": "2026-01-01"}
	maps.Copy(slot, overrides)
	return slot
}

func (c city) addSlot(overrides body) api.CollectionSlot {
	return apitest.Decode[api.CollectionSlot](c.admin.Post("/slots", c.buildSlot(overrides)))
}

func (c city) addChange(change body) api.ScheduleChange {
	change["reason"] = "Holi"
	return apitest.Decode[api.ScheduleChange](c.admin.Post("/schedule-changes", change))
}

func (c city) getSchedule() api.Schedule {
	return apitest.Decode[api.Schedule](c.admin.Get("/schedule?areaId=" + c.area.ID.String()))
}

func (c city) listStartInstants() []string {
	var instants []string
	for _, day := range c.getSchedule().Days {
		for _, collection := range day.Collections {
			instants = append(instants, collection.StartsAt.Format(time.RFC3339))
		}
	}
	return instants
}

func (c city) listCollectionDates() []string {
	var dates []string
	for _, instant := range c.listStartInstants() {
		dates = append(dates, instant[:len(time.DateOnly)])
	}
	return dates
}

func TestScheduleHas14DaysFromTodayInTheDeploymentTimeZone(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.Clock.Set(time.Date(2026, time.March, 2, 19, 0, 0, 0, time.UTC))

	actual := city.getSchedule().Days

	require.Len(t, actual, 14)
	assert.Equal(t, "2026-03-03", actual[0].Date.String())
	assert.Equal(t, "2026-03-16", actual[13].Date.String())
}

func TestEarlySlotStaysOnItsWeekdayWithReminderTheDayBefore(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(nil)

	tuesday := city.getSchedule().Days[1]

	assert.Equal(t, 2, tuesday.Weekday)
	assert.Equal(t, "2026-03-03T05:00:00+05:30", tuesday.Collections[0].StartsAt.Format(time.RFC3339))
	assert.Equal(t, "2026-03-02T00:00:00+05:30", tuesday.ReminderBaseAt.Format(time.RFC3339))
}

func TestDaylightSavingKeepsWallClockTimes(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	newYork, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	city.Schedules.Clock = fixedClock(time.Date(2026, time.March, 2, 10, 0, 0, 0, newYork))
	city.addSlot(body{"weekday": 1})

	reminderAt := city.getSchedule().Days[7].ReminderBaseAt.Add(19 * time.Hour)

	assert.Equal(t, []string{"2026-03-02T05:00:00-05:00", "2026-03-09T05:00:00-04:00"}, city.listStartInstants())
	assert.Equal(t, "2026-03-08T19:00:00-04:00", reminderAt.In(newYork).Format(time.RFC3339))
}

type fixedClock time.Time

func (c fixedClock) Now() time.Time { return time.Time(c) }

func TestCollectionsOfOneDayAreOrderedByTime(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(body{"startTime": "09:30"})
	city.addSlot(body{"startTime": "09:05"})

	assert.Equal(t, []string{"2026-03-03T09:05:00+05:30", "2026-03-03T09:30:00+05:30"}, city.listStartInstants()[:2])
}

func TestSlotRecurrence(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.Clock.Advance(21 * 24 * time.Hour)
	slotPath := "/slots/" + city.addSlot(nil).ID.String()
	for _, testCase := range []struct {
		name      string
		overrides body
		expected  []string
	}{
		{"weekly", nil, []string{"2026-03-24", "2026-03-31"}},
		{"weekday 0 is Sunday", body{"weekday": 0}, []string{"2026-03-29", "2026-04-05"}},
		{"validity includes both ends", body{"validFrom": "2026-03-24", "validTo": "2026-03-24"}, []string{"2026-03-24"}},
		{"not yet valid", body{"validFrom": "2026-04-01"}, nil},
		{"every other week from its weekday", body{"recurrence": "every_other_week", "validFrom": "2026-03-10"}, []string{"2026-03-24"}},
		{"every other week from the day after", body{"recurrence": "every_other_week", "validFrom": "2026-03-11"}, []string{"2026-03-31"}},
		{"every other week across a 53-week year", body{"recurrence": "every_other_week", "validFrom": "2020-12-29"}, []string{"2026-03-31"}},
		{"fourth of the month", body{"recurrence": "nth_weekday", "weeksOfMonth": []int{2, 4}}, []string{"2026-03-24"}},
		{"last of five", body{"recurrence": "nth_weekday", "weeksOfMonth": []int{5}}, []string{"2026-03-31"}},
		{"last of four, then first", body{"weekday": 5, "recurrence": "nth_weekday", "weeksOfMonth": []int{5, 1}}, []string{"2026-03-27", "2026-04-03"}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			city.admin.Put(slotPath, city.buildSlot(testCase.overrides)).RequireSuccess()

			assert.Equal(t, testCase.expected, city.listCollectionDates())
		})
	}
}

func TestScheduleCitesEachSourceOnce(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	source := city.CreateCitation("Route chart")
	city.addSlot(body{"sourceId": source.ID})
	city.addSlot(body{"sourceId": source.ID, "weekday": 4})

	assert.Equal(t, []api.Citation{source}, city.getSchedule().Sources)
}

func TestScheduleOfUnknownAreaIsNotFound(t *testing.T) {
	t.Parallel()
	newCity(t).admin.Get("/schedule?areaId="+uuid.NewString()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateSlotNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	for _, testCase := range []struct {
		field     string
		expected  api.FieldErrorCode
		overrides body
	}{
		{"startTime", api.FieldErrorCodeInvalid, body{"startTime": "24:00"}},
		{"validTo", api.FieldErrorCodeBeforeStart, body{"validTo": "2025-12-31"}},
		{"weeksOfMonth", api.FieldErrorCodeRequired, body{"recurrence": "nth_weekday"}},
		{"weeksOfMonth", api.FieldErrorCodeInvalid, body{"weeksOfMonth": []int{1}}},
		{"areaId", api.FieldErrorCodeUnknownReference, body{"areaId": uuid.New()}},
	} {
		city.admin.Post("/slots", city.buildSlot(testCase.overrides)).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestSlotsAreListedByWeekdayAndTime(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	third, second, first := city.addSlot(body{"weekday": 3}), city.addSlot(body{"startTime": "11:00"}), city.addSlot(nil)

	actual := apitest.ListAllItems[api.CollectionSlot](city.admin, "/slots?limit=1&search=old")

	assert.Equal(t, []api.CollectionSlot{first, second, third}, actual)
}

func TestDeleteSlotRemovesItsCollections(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	city.admin.Delete("/slots/" + city.addSlot(nil).ID.String()).RequireSuccess()

	assert.Empty(t, city.listCollectionDates())
}
