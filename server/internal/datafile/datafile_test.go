package datafile_test

import (
	"archive/zip"
	"bytes"
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"saaf.app/server/internal/datafile"
)

const (
	pointFeature = `{"type":"Feature","properties":{"name":"A","ward":2.0},"geometry":{"type":"Point","coordinates":[77.5,12.9,0]}}`
	kmlDocument  = `<kml xsi:schemaLocation="undeclared"><Document><Folder><Placemark>
		<ExtendedData><SchemaData><SimpleData name="Clinic Name">
			Someshwara
		</SimpleData></SchemaData></ExtendedData>
		<Point><coordinates> 77.5, 12.9,0 </coordinates></Point>
	</Placemark></Folder></Document></kml>`
)

func scoreHeader(cells []string) int {
	return len(slices.DeleteFunc(slices.Clone(cells), func(cell string) bool { return cell != "name" && cell != "lat" }))
}

func readTable(t *testing.T, fileName, content string) *datafile.Table {
	t.Helper()
	table, err := datafile.Read(fileName, []byte(content), scoreHeader)
	require.NoError(t, err)
	return table
}

func TestCSVDialectsGiveTheSameTable(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("name\tlat\r\nगेट 1\t12.5\r\n")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"comma":           "name,lat\nगेट 1,12.5\n",
		"semicolon":       "name;lat\nगेट 1;12.5",
		"byte order mark": "\ufeffname,lat\r\nगेट 1,12.5\r\n",
		"carriage return": "name,lat\rगेट 1,12.5\r",
		"UTF-16":          utf16Text,
		"title rows":      "Toilets, 2026, draft\n\nSource: city\nname,lat\nगेट 1,12.5\n",
		"empty rows":      "name,lat,,\n,,,\n\nगेट 1,12.5,,\n , \n",
		"repeated header": "name,lat\nname,lat\nगेट 1,12.5\n",
		"padding":         " name , lat\n \"गेट\u00a0 1\", 12.5 \n",
	} {
		t.Run(name, func(t *testing.T) {
			actual := readTable(t, "a.CSV", content)

			require.Equal(t, []string{"name", "lat"}, actual.Columns)
			require.Len(t, actual.Rows, 1)
			require.Equal(t, []string{"गेट 1", "12.5"}, actual.Rows[0].Cells)
		})
	}
}

func TestCSVRowNumberIsItsLineInTheFile(t *testing.T) {
	actual := readTable(t, "a.csv", "Title\nname,lat\n\n\"A\nB\",1.5\nC,2.5\n")

	require.Equal(t, []int{4, 6}, []int{actual.Rows[0].Number, actual.Rows[1].Number})
}

func TestCSVWithoutHeaderKeepsItsFirstRow(t *testing.T) {
	require.Len(t, readTable(t, "a.csv", "A,12.5\nB,12.6\n").Rows, 2)
}

func TestUnclosedQuoteNamesItsLine(t *testing.T) {
	_, err := datafile.Read("a.csv", []byte("name,lat\nA,1.5\n\"B,2.5\nC,3.5\n"), scoreHeader)

	var actual *datafile.MalformedError
	require.ErrorAs(t, err, &actual)
	require.Equal(t, 3, actual.Line)
}

func TestUnusableFileIsRefusedWithItsCause(t *testing.T) {
	for name, test := range map[string]struct {
		fileName, content string
		expected          error
	}{
		"shapefile":     {"a.shp", "x", datafile.ErrUnsupportedFormat},
		"Windows-1252":  {"a.csv", "name,lat\nCaf\xe9,1.5", datafile.ErrNotUTF8},
		"header only":   {"a.csv", "name,lat\n", datafile.ErrEmpty},
		"no features":   {"a.geojson", `{"type":"FeatureCollection","features":[]}`, datafile.ErrEmpty},
		"too many rows": {"a.csv", "name,lat\n" + strings.Repeat("A,1.5\n", datafile.MaxRowCount+1), datafile.ErrTooManyRows},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := datafile.Read(test.fileName, []byte(test.content), scoreHeader)

			require.ErrorIs(t, err, test.expected)
		})
	}
}

func TestGeoJSONPropertiesBecomeCells(t *testing.T) {
	actual := readTable(t, "a.geojson", `{"type":"FeatureCollection","features":[`+pointFeature+`]}`)

	require.Equal(t, []datafile.Row{{Number: 1, Cells: []string{"A", "2"}, Geometry: orb.Point{77.5, 12.9}}}, actual.Rows)
}

func TestNewlineDelimitedGeoJSONIsRead(t *testing.T) {
	require.Len(t, readTable(t, "a.geojson", pointFeature+"\n"+pointFeature+"\n").Rows, 2)
}

func TestTextAfterGeoJSONIsReportedByLine(t *testing.T) {
	actual := readTable(t, "a.geojson", pointFeature+"\n\n\"leftover\", {\n}\n")

	require.Equal(t, 3, actual.UnreadFromLine)
}

func TestUnreadableGeometryAffectsOnlyItsRow(t *testing.T) {
	actual := readTable(t, "a.geojson", strings.Replace(pointFeature, "77.5", `"x"`, 1)+pointFeature)

	require.Nil(t, actual.Rows[0].Geometry)
	require.NotNil(t, actual.Rows[1].Geometry)
}

func TestKMLWithUndeclaredPrefixAndPaddedValuesIsRead(t *testing.T) {
	actual := readTable(t, "a.kml", kmlDocument)

	expected := datafile.Row{Number: 1, Cells: []string{"Someshwara"}, Geometry: orb.Collection{orb.MultiPoint{{77.5, 12.9}}}}
	require.Equal(t, []datafile.Row{expected}, actual.Rows)
}

func TestKMZEqualsItsKML(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create("doc.kml")
	require.NoError(t, err)
	_, err = entry.Write([]byte(kmlDocument))
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	require.Equal(t, readTable(t, "a.kml", kmlDocument), readTable(t, "a.kmz", content.String()))
}

// buildWorkbook returns a cover sheet, and a data sheet whose latitude is shown with two decimals.
func buildWorkbook(t *testing.T) string {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Notes"))
	_, err := workbook.NewSheet("Toilets")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Toilets", "A3", &[]any{"name", "lat"}))
	require.NoError(t, workbook.SetSheetRow("Toilets", "A4", &[]any{"A", 12.971599}))
	style, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Toilets", "B4", "B4", style))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestXLSXNumberFormatDoesNotRoundValues(t *testing.T) {
	actual := readTable(t, "a.xlsx", buildWorkbook(t))

	require.Equal(t, []datafile.Row{{Number: 4, Cells: []string{"A", "12.971599"}}}, actual.Rows)
}

func TestXLSXNamesTheSheetThatWasRead(t *testing.T) {
	require.Equal(t, "Toilets", readTable(t, "a.xlsx", buildWorkbook(t)).SheetName)
}
