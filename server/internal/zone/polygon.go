package zone

import (
	"bytes"
	"context"
	"encoding/json"
	"math"
	"slices"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
)

const (
	minRingPositionCount = 3
	// PostGIS cannot measure an edge of half the globe, and no city comes near this span.
	maxSpanDegrees = 90
)

type (
	position = []float64
	ring     = []position
	polygon  = []ring
)

// repairedPolygon is a valid, two-dimensional MultiPolygon.
type repairedPolygon struct {
	ewkb       []byte
	wasInvalid bool
}

func repairPolygon(ctx context.Context, querier database.Querier, input api.Polygon) (repairedPolygon, error) {
	var repaired repairedPolygon
	geoJSON, err := normalizePolygon(input)
	if err != nil {
		return repaired, err
	}
	var isEmpty bool
	err = querier.QueryRow(ctx, `
		SELECT ST_AsEWKB(repaired), ST_IsEmpty(repaired), NOT ST_IsValid(submitted, 0)
		FROM ST_GeomFromGeoJSON($1::text) AS submitted, repair_polygon(submitted) AS repaired`, geoJSON).
		Scan(&repaired.ewkb, &isEmpty, &repaired.wasInvalid)
	if err == nil && isEmpty {
		return repaired, newInvalidPolygonError("polygon encloses no area")
	}
	return repaired, err
}

// normalizePolygon returns input as a GeoJSON MultiPolygon with closed rings and no Z coordinates.
func normalizePolygon(input api.Polygon) (string, error) {
	polygons, err := decodeCoordinates(input)
	if err != nil {
		return "", err
	}
	for _, rings := range polygons {
		if len(rings) == 0 {
			return "", newInvalidPolygonError("each polygon needs an outer ring")
		}
		for index := range rings {
			if rings[index], err = normalizeRing(rings[index]); err != nil {
				return "", err
			}
		}
	}
	geoJSON, err := json.Marshal(map[string]any{"type": api.PolygonTypeMultiPolygon, "coordinates": polygons})
	return string(geoJSON), err
}

func decodeCoordinates(input api.Polygon) ([]polygon, error) {
	polygons := make([]polygon, 1)
	var destination any = &polygons
	if input.Type == api.PolygonTypePolygon {
		destination = &polygons[0]
	}
	// encoding/json would read a null coordinate as 0.
	if bytes.Contains(input.Coordinates, []byte("null")) || json.Unmarshal(input.Coordinates, destination) != nil {
		return nil, newInvalidPolygonError("polygon.coordinates is not the nested array of numbers that polygon.type requires")
	}
	return polygons, nil
}

func normalizeRing(positions ring) (ring, error) {
	if len(positions) < minRingPositionCount {
		return nil, newInvalidPolygonError("each ring needs at least 3 positions")
	}
	for index, coordinates := range positions {
		if len(coordinates) < 2 {
			return nil, newInvalidPolygonError("each position needs a longitude and a latitude")
		}
		lon, lat := coordinates[0], coordinates[1]
		if math.Abs(lon) > 180 || math.Abs(lat) > 90 {
			return nil, apperror.InvalidField("polygon", api.FieldErrorCodeNotDegrees,
				"position [%v, %v] is not a longitude and a latitude in degrees", lon, lat)
		}
		if math.Abs(lon-positions[0][0]) >= maxSpanDegrees || math.Abs(lat-positions[0][1]) >= maxSpanDegrees {
			return nil, newInvalidPolygonError("a ring must span less than 90 degrees")
		}
		positions[index] = coordinates[:2]
	}
	if !slices.Equal(positions[0], positions[len(positions)-1]) {
		positions = append(positions, positions[0])
	}
	return positions, nil
}

func newInvalidPolygonError(detail string) error {
	return apperror.InvalidField("polygon", api.FieldErrorCodeInvalidPolygon, "%s", detail)
}
