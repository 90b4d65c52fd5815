package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

const facilitySummary = `concat_ws('|', name, type, lat, lon, hours, accessibility)`

func TestFacilityFileFormsStoreTheSameRow(t *testing.T) {
	for name, content := range map[string]string{
		"clean":          "name,type,lat,lon,hours,wheelchair\nGate 1,urinal,12.5,77.25,24 h,yes",
		"decimal commas": "\ufeffDescription;Type;Longitude;Latitude;Timings;isHandicappedAccessible\r\nGate 1;Urinal;77,25;12,5;24 h;1\r\n",
		"one cell":       "City toilets\n\nTYPE;ADRESSE;HORAIRE;ACCES_PMR;geo_point_2d\n;;;;\nURINOIR;Gate 1;24 h;Oui;12.5,77.25",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			f.commitFile(api.ImportKindFacilities, "a.csv", content)

			require.Equal(t, []string{"Gate 1|urinal|12.5|77.25|24 h|{wheelchair}"}, f.listRows(facilitySummary, "facilities"))
		})
	}
}

func TestPreviewNamesEachFacilityProblem(t *testing.T) {
	f := newFixture(t)
	content := `name,lat,lon,ramp,type
Valid,12.5,77.5
Outside,20.5,77.5
Swapped,77.5,12.5
Zero,0,0
Text,north,77.5
Metres,1400000,8600000
Shifted,comma,12.5,77.5,no,toilet
Placemark,12.6,77.5
Same point,12.5,77.5
Unclear,12.7,77.5,maybe
Kiosk,12.8,77.5,no,kiosk
` + strings.Repeat("x", 201) + ",12.9,77.5"

	actual := f.previewIssues(api.ImportKindFacilities, "a.csv", content)

	require.Equal(t, []string{
		"3 outside_coverage", "4 swapped_coordinates", "5 missing_location", "6 invalid_value", "7 not_degrees",
		"8 extra_cells", "9 name_generated", "10 location_repeated", "11 value_ignored", "12 default_type_used", "13 too_long",
	}, actual)
}

func TestPreviewStoresNothing(t *testing.T) {
	f := newFixture(t)

	f.previewIssues(api.ImportKindAreas, "a.csv", "name,lat,lon\nMarket,12.5,77.5")

	require.Empty(t, f.listRows("name", "areas"))
}

func TestRowsAtOnePointEachUpdateTheirOwnRecord(t *testing.T) {
	f := newFixture(t)
	content := "name,lat,lon\nGate,12.5,77.5\nGate,12.5,77.5"
	f.commitFile(api.ImportKindFacilities, "a.csv", content)

	actual := f.commitFile(api.ImportKindFacilities, "a.csv", content)

	require.Equal(t, api.ImportCounts{UpdatedCount: 2}, actual)
}

func TestCorrectedPositionUpdatesTheRecordOfThatName(t *testing.T) {
	f := newFixture(t)
	f.commitFile(api.ImportKindAreas, "a.csv", "name,lat,lon\nMarket,12.5,77.5")

	f.commitFile(api.ImportKindAreas, "a.csv", "name,lat,lon\nMarket,12.501,77.5")

	require.Equal(t, []string{"12.501"}, f.listRows("lat::text", "areas"))
}

func TestImportKeepsStoredValuesThatTheFileLacks(t *testing.T) {
	f := newFixture(t)
	f.commitFile(api.ImportKindFacilities, "a.csv", "name,lat,lon,hours,ramp\nGate,12.5,77.5,24 h,yes")

	f.commitFile(api.ImportKindFacilities, "a.csv", "lat,lon,wheelchair\n12.5,77.5,yes")

	require.Equal(t, []string{"Gate|toilet|12.5|77.5|24 h|{wheelchair,ramp}"}, f.listRows(facilitySummary, "facilities"))
}

func TestFailedBatchUndoesTheEarlierOnes(t *testing.T) {
	f := newFixture(t)
	f.Exec(`ALTER TABLE areas ADD CHECK (name <> 'Area 2500')`)
	content := "name,lat,lon\n"
	for number := range 2501 {
		content += fmt.Sprintf("Area %d,12.%04d1,77.5\n", number, number)
	}

	f.runStep("commit", api.ImportKindAreas, "a.csv", content).RequireProblem(http.StatusInternalServerError, api.ErrorCodeInternal)

	require.Empty(t, f.listRows("name", "areas"))
}

func TestConcurrentCommitsStoreEachRowOnce(t *testing.T) {
	f := newFixture(t)

	apitest.SendConcurrently(2, func(int) *apitest.Response {
		return f.runStep("commit", api.ImportKindAreas, "a.csv", "name,lat,lon\nMarket,12.5,77.5")
	})

	require.Equal(t, []string{"Market"}, f.listRows("name", "areas"))
}

func TestHelpCenterWithoutSMSNumberUsesItsPhone(t *testing.T) {
	f := newFixture(t)

	f.commitFile(api.ImportKindHelpCenters, "a.csv", "Name,Lat,Long,Mobile No\nNorth,20.5,77.5,098765 43210")

	require.Equal(t, []string{"+919876543210"}, f.listRows("sms_number", "help_centers"))
}

func TestMissingSettingIsAFieldError(t *testing.T) {
	f := newFixture(t)
	file := apitest.Decode[api.ImportFile](f.uploadFile(api.ImportKindFacilities, "a.csv", "name,lat\nGate,12.5"))

	response := f.admin.Post(fmt.Sprintf("/imports/%s/preview", file.ID), api.ImportSettings{Mapping: file.SuggestedMapping})

	for _, field := range []string{"mapping.lon", "facilityType", "sourceId"} {
		response.RequireFieldError(field, api.FieldErrorCodeRequired)
	}
}
