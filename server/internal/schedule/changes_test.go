package schedule_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestHolidayChangeAffectsOnlyItsDate(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(nil)
	changePath := "/schedule-changes/" + city.addChange(body{"date": "2026-01-01"}).ID.String()
	otherArea := city.CreateArea("Lakeside", apitest.CityCenter)
	for _, testCase := range []struct {
		name     string
		change   body
		expected []string
	}{
		{"cancelled", body{"date": "2026-03-03"}, []string{"2026-03-10"}},
		{"moved", body{"date": "2026-03-03", "movedTo": "2026-03-04"}, []string{"2026-03-04", "2026-03-10"}},
		{"moved out of the 14 days", body{"date": "2026-03-10", "movedTo": "2026-03-16"}, []string{"2026-03-03"}},
		{"moved into the 14 days", body{"date": "2026-03-17", "movedTo": "2026-03-15"}, []string{"2026-03-03", "2026-03-10", "2026-03-15"}},
		{"own zone", body{"date": "2026-03-03", "zoneId": city.area.ZoneID}, []string{"2026-03-10"}},
		{"other area", body{"date": "2026-03-03", "areaId": otherArea.ID}, []string{"2026-03-03", "2026-03-10"}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			testCase.change["reason"] = "Holi"
			city.admin.Put(changePath, testCase.change).RequireSuccess()

			assert.Equal(t, testCase.expected, city.listCollectionDates())
		})
	}
}

func TestMovedCollectionIsExplainedOnBothDays(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(nil)
	city.addChange(body{"date": "2026-03-03", "movedTo": "2026-03-04"})

	days := city.getSchedule().Days

	assert.Equal(t, "2026-03-04", days[1].Cancellations[0].MovedTo.String())
	assert.Equal(t, "2026-03-03", days[2].Collections[0].MovedFrom.String())
	assert.Equal(t, new("Holi"), days[2].Collections[0].Reason)
}

func TestNarrowestChangeWins(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(nil)
	city.addChange(body{"date": "2026-03-03"})
	city.addChange(body{"date": "2026-03-03", "movedTo": "2026-03-05", "areaId": city.area.ID})
	city.addChange(body{"date": "2026-03-03", "movedTo": "2026-03-04", "zoneId": city.area.ZoneID})

	assert.Equal(t, []string{"2026-03-05", "2026-03-10"}, city.listCollectionDates())
}

func TestDeleteChangeRestoresRegularDate(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(nil)

	city.admin.Delete("/schedule-changes/" + city.addChange(body{"date": "2026-03-03"}).ID.String()).RequireSuccess()

	assert.Equal(t, []string{"2026-03-03", "2026-03-10"}, city.listCollectionDates())
}

func TestChangesAreListedLatestDateFirst(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	later, earlier := city.addChange(body{"date": "2026-03-04"}), city.addChange(body{"date": "2026-03-03", "areaId": city.area.ID})

	assert.Equal(t, []api.ScheduleChange{later, earlier}, apitest.ListAllItems[api.ScheduleChange](city.admin, "/schedule-changes?limit=1"))
}

func TestCreateChangeNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addChange(body{"date": "2026-03-03"})
	for _, testCase := range []struct {
		field    string
		expected api.FieldErrorCode
		change   body
	}{
		{"date", api.FieldErrorCodeDuplicate, body{"date": "2026-03-03"}},
		{"movedTo", api.FieldErrorCodeSameDate, body{"date": "2026-03-04", "movedTo": "2026-03-04"}},
		{"zoneId", api.FieldErrorCodeInvalid, body{"date": "2026-03-04", "zoneId": city.area.ZoneID, "areaId": city.area.ID}},
		{"zoneId", api.FieldErrorCodeUnknownReference, body{"date": "2026-03-04", "zoneId": uuid.New()}},
	} {
		testCase.change["reason"] = "Holi"
		city.admin.Post("/schedule-changes", testCase.change).RequireFieldError(testCase.field, testCase.expected)
	}
}
