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

func buildZoneFeature(name, ring string) string {
	return fmt.Sprintf(`{"type":"Feature","properties":{"name":%q},"geometry":{"type":"Polygon","coordinates":[%s]}}`, name, ring)
}

func TestImportingZonesAgainUpdatesThem(t *testing.T) {
	f := newFixture(t)

	actual := f.commitFile(api.ImportKindZones, "zones.geojson", zonesFile)

	require.Equal(t, api.ImportCounts{UpdatedCount: 2}, actual)
}

func TestRenamedZoneKeepsItsRow(t *testing.T) {
	f := newFixture(t)

	f.commitFile(api.ImportKindZones, "zones.geojson", strings.Replace(zonesFile, "Ward A", "Ward C", 1))

	require.Equal(t, []string{"Ward B", "Ward C"}, f.listRows("name", "zones"))
}

func TestZoneOfTheSameNameElsewhereIsNew(t *testing.T) {
	f := newFixture(t)

	actual := f.commitFile(api.ImportKindZones, "a.geojson", buildZoneFeature("Ward A", `[[80,20],[81,20],[81,21]]`))

	require.Equal(t, api.ImportCounts{CreatedCount: 1}, actual)
}

func TestPreviewNamesEachZoneProblem(t *testing.T) {
	f := newFixture(t)
	content := buildZoneFeature("Bow tie", `[[80,20],[81,21],[81,20],[80,21],[80,20]]`) +
		buildZoneFeature("", `[[82,20],[83,20],[83,21]]`) +
		buildZoneFeature("BOW TIE", `[[84,20],[85,20],[85,21]]`) +
		buildZoneFeature("Swapped", `[[20,84],[20,85],[21,85]]`) +
		buildZoneFeature("Flat", `[[86,20],[87,20],[88,20]]`) +
		`{"type":"Feature","properties":{"name":"Label"},"geometry":{"type":"Point","coordinates":[80,20]}}`

	actual := f.previewIssues(api.ImportKindZones, "a.geojson", content)

	require.Equal(t, []string{
		"1 polygon_repaired", "2 name_generated", "3 name_repeated", "4 swapped_coordinates", "5 not_a_polygon", "6 not_a_polygon",
	}, actual)
}

func TestSelfIntersectingPolygonIsStoredValid(t *testing.T) {
	f := newFixture(t)

	f.commitFile(api.ImportKindZones, "a.geojson", buildZoneFeature("Bow tie", `[[80,20],[81,21],[81,20],[80,21],[80,20]]`))

	require.True(t, apitest.QueryValue[bool](f.Server, `SELECT ST_IsValid(polygon) FROM zones WHERE name = 'Bow tie'`))
}

func TestProjectedCoordinatesAreRefusedAsNotDegrees(t *testing.T) {
	f := newFixture(t)
	content := buildZoneFeature("A", `[[8940000,3060000],[8941000,3060000],[8941000,3061000]]`)

	f.uploadFile(api.ImportKindZones, "a.geojson", content).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeFileNotDegrees)
}

func TestImportedEventZoneTakesOverItsFacilities(t *testing.T) {
	f := newFixture(t)
	f.commitFile(api.ImportKindFacilities, "a.csv", "name,lat,lon\nGate,12.5,77.5")

	f.commitFile(api.ImportKindZones, "a.geojson", buildZoneFeature("Fair", `[[77.4,12.4],[77.6,12.4],[77.6,12.6],[77.4,12.6]]`))

	require.Equal(t, []string{"Fair"}, f.listRows("zones.name", "facilities JOIN zones ON zones.id = zone_id"))
}

func TestNewZoneTakesItsSLAFromTheFileOrTheDefault(t *testing.T) {
	f := newFixture(t)
	content := strings.Replace(buildZoneFeature("Fair", `[[80,20],[81,20],[81,21]]`), `"name"`, `"sla":6,"name"`, 1) +
		buildZoneFeature("Outskirts", `[[82,20],[83,20],[83,21]]`)

	f.commitFile(api.ImportKindZones, "a.geojson", content)

	require.Equal(t, []int{6, 48}, apitest.QueryValue[[]int](f.Server,
		`SELECT array_agg(sla_hours ORDER BY name) FROM zones WHERE name IN ('Fair', 'Outskirts')`))
}
