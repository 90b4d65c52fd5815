package importer

import (
	"context"
	"slices"

	"saaf.app/server/api"
)

var areaKind = kind{
	fields:         slices.Concat([]api.ImportField{api.ImportFieldName}, pointFields),
	requiredFields: []api.ImportField{api.ImportFieldName},
	parseRow:       parseArea,
	resolveRecords: resolveAreas,
	writeRecords:   writeAreas,
}

func parseArea(p rowParser) {
	p.parseText(api.ImportFieldName, getMaxLength("AreaInput", "name"))
	p.parsePoint()
}

func resolveAreas(ctx context.Context, run *importRun, records []*record) error {
	if _, err := locateRecords(ctx, run.querier, records); err != nil {
		return err
	}
	return matchPoints(ctx, run.querier, listValidRecords(records), `SELECT id, name, '', lat, lon FROM areas ORDER BY id`)
}

func writeAreas(ctx context.Context, run *importRun, records []*record) error {
	_, err := run.querier.Exec(ctx, `
		INSERT INTO areas (id, zone_id, name, lat, lon)
		SELECT * FROM jsonb_to_recordset($1) AS input(id uuid, parent_id uuid, name text, lat float8, lon float8)
		ON CONFLICT (id) DO UPDATE
		SET zone_id = excluded.zone_id, name = excluded.name, lat = excluded.lat, lon = excluded.lon`,
		encodeRecords(records))
	return err
}
