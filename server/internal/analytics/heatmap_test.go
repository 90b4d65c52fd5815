package analytics

import (
	"testing"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
)

func TestCellCoordinatesRoundTowardSouthAndWest(t *testing.T) {
	actual := buildHeatmap(counter{getCellKey(-0.0001, 77.5): 3})

	require.Equal(t, []api.HeatmapCell{{X: 77.5 * cellsPerDegree, Y: -1, Count: 3}}, actual.Cells)
}

func TestTooManyCellsAreMergedWithoutLosingAReport(t *testing.T) {
	const sideCellCount = 200
	cells := counter{}
	for index := range sideCellCount * sideCellCount {
		cells[getCellKey(21+float64(index/sideCellCount)/cellsPerDegree, 79+float64(index%sideCellCount)/cellsPerDegree)]++
	}

	actual := buildHeatmap(cells)

	require.Equal(t, sideCellCount*sideCellCount, actual.ReportCount)
	require.InDelta(t, 2.0/cellsPerDegree, actual.CellSizeDegrees, 0)
	require.Equal(t, api.HeatmapCell{X: 79 * cellsPerDegree / 2, Y: 21 * cellsPerDegree / 2, Count: 4}, actual.Cells[0])
}
