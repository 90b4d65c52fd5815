package analytics

import (
	"context"
	"maps"
	"math"
	"slices"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

const (
	// A power of two makes cell edges exact in floating point, so the bounding box of a cell
	// selects exactly its reports. A cell is about 110 m wide.
	cellsPerDegree = 1024
	// cellOffset, a power of two beyond 180 degrees, makes cell coordinates non-negative.
	cellOffset   = 256 * cellsPerDegree
	cellRowCount = 2 * cellOffset
	maxCellCount = 20_000
)

func getCellKey(lat, lon float64) int {
	x, y := int(math.Floor(lon*cellsPerDegree)), int(math.Floor(lat*cellsPerDegree))
	return (x+cellOffset)*cellRowCount + y + cellOffset
}

// GetHeatmap counts the matching reports by grid cell.
func (s *Service) GetHeatmap(ctx context.Context, caller auth.Caller, filter Filter) (api.Heatmap, error) {
	cells := counter{}
	err := s.readSnapshot(ctx, caller, filter, func(reader rollupReader) error {
		return reader.visitRollups(ctx, true, heatmapColumns, func(r rollup) { cells.addEncoded(r.cells) })
	})
	if err != nil {
		return api.Heatmap{}, err
	}
	return buildHeatmap(cells), nil
}

// buildHeatmap doubles the size of the cells until there are at most maxCellCount.
func buildHeatmap(cells counter) api.Heatmap {
	scale := 1
	for ; len(cells) > maxCellCount; scale *= 2 {
		merged := counter{}
		for key, count := range cells {
			merged[key/cellRowCount/2*cellRowCount+key%cellRowCount/2] += count
		}
		cells = merged
	}
	heatmap := api.Heatmap{CellSizeDegrees: float64(scale) / cellsPerDegree, Cells: make([]api.HeatmapCell, 0, len(cells))}
	for _, key := range slices.Sorted(maps.Keys(cells)) {
		heatmap.ReportCount += cells[key]
		heatmap.Cells = append(heatmap.Cells, api.HeatmapCell{
			X: key/cellRowCount - cellOffset/scale, Y: key%cellRowCount - cellOffset/scale, Count: cells[key],
		})
	}
	return heatmap
}
