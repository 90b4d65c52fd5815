package facility

import (
	"context"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/reference"
)

const (
	// A viewport spans half to all of this many grid cells, so it touches at most 9 by 9.
	maxCellsPerViewport = 8
	// About 1 m. It keeps the grid defined for a viewport with no extent.
	minCellDegrees = 1.0 / (1 << 17)
	// A viewport with no more facilities than this is not clustered.
	maxUnclusteredCount = 30
)

// gridCell summarizes the facilities in one cell of the clustering grid.
type gridCell struct {
	Column, Row              int
	FacilityCount            int
	Lat, Lon                 float64
	West, South, East, North float64
}

// GetMap returns the facilities of a viewport, with those that share a grid cell as one cluster.
// The grid is anchored to the globe and its cell size is a power of two, so panning changes no cluster.
func (s *Service) GetMap(ctx context.Context, params api.GetFacilityMapParams) (result api.FacilityMap, err error) {
	origin, err := reference.ParseOptionalPoint(params.Lat, params.Lon)
	if err != nil {
		return result, err
	}
	if params.MaxLat < params.MinLat {
		return result, apperror.InvalidField("maxLat", api.FieldErrorCodeOutOfRange, "maxLat is less than minLat")
	}
	if params.MaxLon < params.MinLon {
		return result, apperror.InvalidField("maxLon", api.FieldErrorCodeOutOfRange, "maxLon is less than minLon")
	}
	spanDegrees := max(params.MaxLat-params.MinLat, params.MaxLon-params.MinLon)
	cellExponent := math.Ceil(math.Log2(max(spanDegrees/maxCellsPerViewport, minCellDegrees)))
	filter := newFilter(params.Type, params.Wheelchair)
	cells, err := s.listGridCells(ctx, params, filter, math.Exp2(cellExponent))
	if err != nil {
		return result, err
	}

	totalCount := 0
	for _, cell := range cells {
		totalCount += cell.FacilityCount
	}
	var unclusteredCells []gridCell
	result.Clusters = []api.FacilityCluster{}
	for _, cell := range cells {
		if cell.FacilityCount == 1 || totalCount <= maxUnclusteredCount {
			unclusteredCells = append(unclusteredCells, cell)
			continue
		}
		result.Clusters = append(result.Clusters, api.FacilityCluster{
			ID:     fmt.Sprintf("%d:%d:%d", int(cellExponent), cell.Column, cell.Row),
			Lat:    cell.Lat,
			Lon:    cell.Lon,
			Count:  cell.FacilityCount,
			Bounds: []float64{cell.West, cell.South, cell.East, cell.North},
		})
	}
	result.Facilities, err = s.listCellMembers(ctx, unclusteredCells, filter, origin)
	return result, err
}

// listGridCells widens the viewport to whole cells, so that a cluster at its edge has its full count.
func (s *Service) listGridCells(
	ctx context.Context, viewport api.GetFacilityMapParams, filter filter, cellDegrees float64,
) ([]gridCell, error) {
	floorToCell := func(degrees float64) float64 { return math.Floor(degrees/cellDegrees) * cellDegrees }
	return database.CollectRows(ctx, s.DB, pgx.RowToStructByPos[gridCell], `
		SELECT floor(f.lon / $1)::integer, floor(f.lat / $1)::integer, count(*), avg(f.lat), avg(f.lon),
			min(f.lon), min(f.lat), max(f.lon), max(f.lat)
		FROM facilities f
		WHERE f.lat >= $2 AND f.lat < $3 AND f.lon >= $4 AND f.lon < $5 AND `+filter.buildSQL()+`
		GROUP BY 1, 2`,
		// This mode plans each call. A cached plan assumes a few rows, and sorts a whole city to group it.
		pgx.QueryExecModeCacheDescribe,
		cellDegrees,
		floorToCell(viewport.MinLat), floorToCell(viewport.MaxLat)+cellDegrees,
		floorToCell(viewport.MinLon), floorToCell(viewport.MaxLon)+cellDegrees)
}

func (s *Service) listCellMembers(
	ctx context.Context, cells []gridCell, filter filter, origin *geo.Point,
) ([]api.Facility, error) {
	var wests, souths, easts, norths []float64
	for _, cell := range cells {
		wests, easts = append(wests, cell.West), append(easts, cell.East)
		souths, norths = append(souths, cell.South), append(norths, cell.North)
	}
	facilities, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByNameLax[api.Facility], `
		SELECT `+buildColumns("$1")+`
		FROM unnest($2::float8[], $3::float8[], $4::float8[], $5::float8[]) AS cell (west, south, east, north)
		JOIN facilities f ON f.lat BETWEEN cell.south AND cell.north AND f.lon BETWEEN cell.west AND cell.east
		WHERE `+filter.buildSQL(), s.Clock.Now(), wests, souths, easts, norths)
	for index, facility := range facilities {
		facilities[index].DistanceMeters = measureDistance(origin, facility.Lat, facility.Lon)
	}
	return facilities, err
}
