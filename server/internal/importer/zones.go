package importer

import (
	"cmp"
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

var zoneKind = kind{
	fields:         []api.ImportField{api.ImportFieldName, api.ImportFieldNumber, api.ImportFieldSLAHours},
	hasPolygon:     true,
	parseRow:       parseZone,
	resolveRecords: resolveZones,
	writeRecords:   writeZones,
}

func parseZone(p rowParser) {
	p.parseText(api.ImportFieldName, getMaxLength("ZoneInput", "name"))
	p.parseValue(api.ImportFieldSLAHours, parseSLAHours)
	if p.getCell(api.ImportFieldName) == "" {
		p.values[api.ImportFieldName] = "Zone " + cmp.Or(p.getCell(api.ImportFieldNumber), strconv.Itoa(p.rowNumber))
		p.addWarning(api.ImportIssueCodeNameGenerated, api.ImportFieldName, p.getName())
	}
	_, polygons := collectParts(p.row.Geometry)
	if len(polygons) == 0 {
		p.skipRecord(api.ImportIssueCodeNotAPolygon, "", "")
		return
	}
	for _, polygon := range polygons {
		for _, ring := range polygon {
			for _, point := range ring {
				if code := checkDegrees(point); code != "" {
					p.skipRecord(code, api.ImportFieldLocation, formatPoint(point))
					return
				}
			}
		}
	}
	p.geometry = polygons
}

func parseSLAHours(cell string) (string, bool) {
	hours, err := strconv.Atoi(strings.TrimRight(normalizeNumber(cell), "hours "))
	return strconv.Itoa(hours), err == nil && hours >= 1 && float64(hours) <= *getProperty("ZoneInput", "slaHours").Max
}

func resolveZones(ctx context.Context, run *importRun, records []*record) error {
	if err := repairPolygons(ctx, run.querier, records); err != nil {
		return err
	}
	records = listValidRecords(records)
	numberRepeatedNames(records)

	storedRecords, err := database.CollectRows(ctx, run.querier, scanStoredZone, `
		SELECT id, name, ST_XMin(polygon), ST_YMin(polygon), ST_XMax(polygon), ST_YMax(polygon)
		FROM zones WHERE archived_at IS NULL ORDER BY id`)
	if err != nil {
		return fmt.Errorf("list stored zones: %w", err)
	}
	getBoundKey := func(r *record) string { return fmt.Sprintf("%.6f", r.geometry.Bound()) }
	matchRecords(records, storedRecords,
		matchRule{getKey: func(r *record) string { return getBoundKey(r) + normalizeWords(r.getName()) }},
		matchRule{getKey: getNameKey, confirm: func(fromFile, stored *record) bool {
			return fromFile.geometry.Bound().Intersects(stored.geometry.Bound())
		}},
		matchRule{getKey: getBoundKey},
	)
	return nil
}

func scanStoredZone(row pgx.CollectableRow) (*record, error) {
	var stored record
	var name string
	var bound orb.Bound
	err := row.Scan(&stored.storedID, &name, &bound.Min[0], &bound.Min[1], &bound.Max[0], &bound.Max[1])
	stored.values, stored.geometry = map[api.ImportField]string{api.ImportFieldName: name}, bound
	return &stored, err
}

// repairPolygons replaces each invalid polygon with its repaired form.
func repairPolygons(ctx context.Context, querier database.Querier, records []*record) error {
	rows, err := querier.Query(ctx, `
		SELECT position, ST_AsBinary(repair_polygon(shape))
		FROM unnest($1::bytea[]) WITH ORDINALITY AS input(wkb, position), ST_GeomFromWKB(wkb) AS shape
		WHERE NOT ST_IsValid(shape, 0)`, encodeGeometries(records))
	if err != nil {
		return fmt.Errorf("repair polygons: %w", err)
	}
	var position int
	var repairedWKB []byte
	_, err = pgx.ForEachRow(rows, []any{&position, &repairedWKB}, func() error {
		current := records[position-1]
		repaired, err := wkb.Unmarshal(repairedWKB)
		if _, polygons := collectParts(repaired); len(polygons) == 0 {
			current.skipRecord(api.ImportIssueCodeNotAPolygon, "", "")
		} else {
			current.geometry = polygons
			current.addWarning(api.ImportIssueCodePolygonRepaired, "", "")
		}
		return err
	})
	return err
}

// numberRepeatedNames makes names distinct, since staff choose a zone by its name.
func numberRepeatedNames(records []*record) {
	occurrenceCounts := map[string]int{}
	for _, current := range listRepetitions(records, getNameKey) {
		key := getNameKey(current)
		occurrenceCounts[key]++
		current.values[api.ImportFieldName] += fmt.Sprintf(" (%d)", occurrenceCounts[key]+1)
		current.addWarning(api.ImportIssueCodeNameRepeated, api.ImportFieldName, current.getName())
	}
}

func encodeGeometries(records []*record) [][]byte {
	encoded := make([][]byte, len(records))
	for index, current := range records {
		encoded[index] = wkb.MustMarshal(current.geometry)
	}
	return encoded
}

func writeZones(ctx context.Context, run *importRun, records []*record) error {
	encodedRecords := encodeRecords(records)
	var changedShape string
	err := run.querier.QueryRow(ctx, `
		WITH input AS (
			SELECT id, name, repair_polygon(ST_GeomFromWKB(wkb)) AS polygon
			FROM ROWS FROM (jsonb_to_recordset($1) AS (id uuid, name text), unnest($2::bytea[])) AS input(id, name, wkb)
		), written AS (
			INSERT INTO zones (id, name, polygon) SELECT id, name, polygon FROM input
			ON CONFLICT (id) DO UPDATE SET name = excluded.name, polygon = excluded.polygon
		)
		SELECT ST_SetSRID(ST_Extent(ST_Collect(input.polygon, coalesce(stored.polygon, input.polygon))), 4326)::text
		FROM input LEFT JOIN zones stored USING (id)`,
		encodedRecords, encodeGeometries(records)).Scan(&changedShape)
	if err != nil {
		return fmt.Errorf("write zones: %w", err)
	}
	// A row without an SLA keeps the stored value, or the column default.
	_, err = run.querier.Exec(ctx, `
		UPDATE zones SET sla_hours = input.sla_hours
		FROM jsonb_to_recordset($1) AS input(id uuid, sla_hours integer)
		WHERE zones.id = input.id AND input.sla_hours IS NOT NULL`, encodedRecords)
	if err != nil {
		return fmt.Errorf("write sla_hours of zones: %w", err)
	}
	_, err = run.querier.Exec(ctx, `SELECT reassign_zones($1::text::geometry)`, changedShape)
	return err
}
