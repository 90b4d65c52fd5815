package importer

import (
	"testing"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/datafile"
)

func TestCoordinatePairSpellingsGiveTheSamePoint(t *testing.T) {
	for _, text := range []string{
		"12.975,77.5", "12.975, 77.5", "(12.975 77.5)", "12,975; 77,5", "12,975, 77,5", "12,975 77,5", "१२.९७५, ७७.५",
		"12.975° N, 77.5° E", "77.5E 12.975N", `12°58'30"N 77°30'00"E`, "POINT (77.5 12.975)", "１２．９７５, ７７．５",
	} {
		t.Run(text, func(t *testing.T) {
			actual, ok := parseCoordinatePair(text)

			require.True(t, ok)
			require.InDeltaSlice(t, []float64{77.5, 12.975}, actual[:], 1e-9)
		})
	}
}

func TestTextThatIsNotACoordinatePairIsRefused(t *testing.T) {
	for _, text := range []string{"12,97", "12.97", "NaN, NaN", "12.971.599, 77.5", `12°61'N 77°30'E`, "Near gate 4.5, 6.5"} {
		require.False(t, isCoordinatePair(text), text)
	}
}

func TestWeekdaySpellings(t *testing.T) {
	for text, expected := range map[string]string{
		"Tuesday": "2", "mon, wed and FRI": "1,3,5", "Fri-Mon": "0,1,5,6", "Mon to Wed": "1,2,3",
		"Daily": "0,1,2,3,4,5,6", "सोमवार": "1", "7": "0", "Mon-Wed-Fri": "", "1st Monday": "",
	} {
		actual, _ := parseWeekdays(text)

		require.Equal(t, expected, actual, text)
	}
}

func TestTimeSpellings(t *testing.T) {
	parser := rowParser{table: &datafile.Table{HasSerialDates: true}}
	for text, expected := range map[string]string{
		"7:00": "07:00", "07:30:00": "07:30", "7.30 p.m.": "19:30", "12 AM": "00:00", "12:15pm": "12:15",
		"0730 hrs": "07:30", "0.2916666666666667": "07:00", "25:00": "", "13 pm": "", "morning": "",
	} {
		actual, _ := parser.parseTime(text)

		require.Equal(t, expected, actual, text)
	}
}

func TestHeaderSpellingsSuggestTheirFields(t *testing.T) {
	for name, test := range map[string]struct {
		kind     kind
		columns  []string
		expected api.ImportMapping
	}{
		"ward name":       {zoneKind, []string{"Name", "WARD_NO", "WARD_NAME"}, api.ImportMapping{"name": 2, "number": 1}},
		"language suffix": {zoneKind, []string{"name-mr", "ward"}, api.ImportMapping{"name": 0, "number": 1}},
		"prefixes":        {areaKind, []string{"stop_name", "stop_lon", "stop_lat"}, api.ImportMapping{"name": 0, "lon": 1, "lat": 2}},
		"camel case":      {facilityKind, []string{"ward_name", "ClinicName"}, api.ImportMapping{"name": 1}},
		"one cell":        {areaKind, []string{"Locality", "Lat/Long"}, api.ImportMapping{"name": 0, "location": 1}},
		"Hindi":           {areaKind, []string{"नाम", "अक्षांश", "देशांतर"}, api.ImportMapping{"name": 0, "lat": 1, "lon": 2}},
		"staff":           {staffKind, []string{"Ward Name", "Employee Name", "Mobile No."}, api.ImportMapping{"zone": 0, "name": 1, "phone": 2}},
	} {
		require.Equal(t, test.expected, test.kind.matchHeaders(test.columns), name)
	}
}

// FuzzParseFile checks that no file makes the reader, the suggestions or the row parsers panic.
func FuzzParseFile(f *testing.F) {
	f.Add("a.csv", "name;lat;lon;type;phone\nA;12,9;77,5;WC;1533\n")
	f.Add("a.csv", "area,days,time,waste,valid from,location\nA,Mon-Fri,7 am,wet,1/2/2027,\"12°58'N 77°30'E\"\n")
	f.Add("a.geojson", `{"type":"Feature","properties":{"name":"A"},"geometry":{"type":"Polygon","coordinates":[[[77,12],[78,12],[78,13]]]}}`)
	f.Add("a.geojson", `{"type":"Feature","geometry":{"type":"GeometryCollection","geometries":[null]}} {"type":"Feature","geometry":null}`)
	f.Add("a.kml", `<Placemark><MultiGeometry><Point><coordinates>77,12</coordinates></Point><Polygon/></MultiGeometry></Placemark>`)
	f.Fuzz(func(t *testing.T, fileName, content string) {
		for _, kind := range kinds {
			table, err := kind.readFile(fileName, []byte(content))
			if err != nil {
				continue
			}
			settings := api.ImportSettings{Mapping: kind.suggestMapping(table, describeColumns(table))}
			require.NotEmpty(t, buildPreview(kind.parseTable(table, settings)).Rows)
		}
	})
}
