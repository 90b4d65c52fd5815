package importer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
)

const slotSummary = `concat_ws(' ', weekday, start_time, waste_type)`

func newScheduleFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.commitFile(api.ImportKindAreas, "a.csv", "name,lat,lon\nMarket,12.5,77.5\nStation,12.6,77.5\nStation,12.5,78.5")
	return f
}

func TestRowWithSeveralDaysBecomesASlotPerDay(t *testing.T) {
	f := newScheduleFixture(t)

	f.commitFile(api.ImportKindSchedules, "a.csv", "Area;Days;Time;Waste type\nmarket;Mon, Thu;7.30 am;Wet waste")

	require.Equal(t, []string{"1 07:30:00 wet", "4 07:30:00 wet"}, f.listRows(slotSummary, "collection_slots"))
}

func TestChangedTimeUpdatesTheSlot(t *testing.T) {
	f := newScheduleFixture(t)
	f.commitFile(api.ImportKindSchedules, "a.csv", "area,day,time,waste\nMarket,Mon,7:00,dry")

	f.commitFile(api.ImportKindSchedules, "a.csv", "area,day,time,waste\nMarket,Mon,9:00,dry")

	require.Equal(t, []string{"1 09:00:00 dry"}, f.listRows(slotSummary, "collection_slots"))
}

func TestPreviewNamesEachSlotProblem(t *testing.T) {
	f := newScheduleFixture(t)
	content := `area,ward,day,time,waste,valid from,valid to
Station,Ward B,Mon,7:00,dry
Station,,Mon,7:00,dry
Nowhere,,Mon,7:00,dry
Station,Ward B,Mon,07:00,dry
Market,,,7:00,dry
Market,,Tue,7:00,dry,01/04/2027
Market,,Wed,7:00,dry,2027-04-01,2027-03-01`

	actual := f.previewIssues(api.ImportKindSchedules, "a.csv", content)

	require.Equal(t, []string{
		"3 ambiguous_reference", "4 unknown_reference", "5 duplicate_row", "6 missing_value", "7 ambiguous_date", "8 invalid_value",
	}, actual)
}
