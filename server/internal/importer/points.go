package importer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
)

// maxCorrectionMeters is how far a record may move between imports and still
// match its stored row by name.
const maxCorrectionMeters = 250

// locateRecords sets the zone of each record and skips those outside every zone.
// It returns the zone names by id.
func locateRecords(ctx context.Context, querier database.Querier, records []*record) (map[uuid.UUID]string, error) {
	lats, lons := make([]float64, len(records)), make([]float64, len(records))
	for index, current := range records {
		lats[index], lons[index] = current.getPoint().Lat, current.getPoint().Lon
	}
	rows, err := querier.Query(ctx, `
		WITH located AS MATERIALIZED (
			SELECT position, find_zone_id(lat, lon) AS id
			FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS input(lat, lon, position)
		)
		SELECT position, id, name FROM located JOIN zones USING (id)`, lats, lons)
	if err != nil {
		return nil, fmt.Errorf("locate %d points: %w", len(records), err)
	}
	zoneNames := map[uuid.UUID]string{}
	var position int
	var zoneID uuid.UUID
	var zoneName string
	_, err = pgx.ForEachRow(rows, []any{&position, &zoneID, &zoneName}, func() error {
		records[position-1].parentIDs, zoneNames[zoneID] = []uuid.UUID{zoneID}, zoneName
		return nil
	})
	for _, current := range records {
		if current.parentIDs == nil {
			current.skipRecord(api.ImportIssueCodeOutsideCoverage, api.ImportFieldLocation, formatPoint(current.geometry.Bound().Min))
		}
	}
	return zoneNames, err
}

// matchPoints pairs records with the rows of storedSQL, which selects id, name,
// type, lat and lon: by position, or else by name nearby.
func matchPoints(ctx context.Context, querier database.Querier, records []*record, storedSQL string) error {
	storedRecords, err := database.CollectRows(ctx, querier, scanStoredPoint, storedSQL)
	if err != nil {
		return fmt.Errorf("list stored points: %w", err)
	}
	for _, repetition := range listRepetitions(records, getPositionKey) {
		repetition.addWarning(api.ImportIssueCodeLocationRepeated, api.ImportFieldLocation, "")
	}
	matchRecords(records, storedRecords,
		matchRule{getKey: func(r *record) string { return getPositionKey(r) + r.getName() }},
		matchRule{getKey: getPositionKey},
		matchRule{getKey: getNameKey, confirm: func(fromFile, stored *record) bool {
			return fromFile.values[api.ImportFieldType] == stored.values[api.ImportFieldType] &&
				geo.ComputeDistanceMeters(fromFile.getPoint(), stored.getPoint()) <= maxCorrectionMeters
		}},
	)
	return nil
}

func scanStoredPoint(row pgx.CollectableRow) (*record, error) {
	var stored record
	var name, facilityType string
	var point orb.Point
	err := row.Scan(&stored.storedID, &name, &facilityType, &point[1], &point[0])
	stored.values = map[api.ImportField]string{api.ImportFieldName: name, api.ImportFieldType: facilityType}
	stored.geometry = point
	return &stored, err
}

// getPositionKey rounds to about 1 m.
func getPositionKey(r *record) string {
	point := r.getPoint()
	return fmt.Sprintf("%.5f %.5f %s ", point.Lat, point.Lon, r.values[api.ImportFieldType])
}

func (r *record) getPoint() geo.Point {
	point := r.geometry.Bound().Min
	return geo.Point{Lat: point.Lat(), Lon: point.Lon()}
}
