package importer

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"saaf.app/server/api"
	"saaf.app/server/internal/contact"
	"saaf.app/server/internal/helpcenter"
)

var helpCenterKind = kind{
	fields: slices.Concat([]api.ImportField{api.ImportFieldName}, pointFields,
		[]api.ImportField{api.ImportFieldSmsNumber, api.ImportFieldPhone}),
	requiredFields: []api.ImportField{api.ImportFieldName, api.ImportFieldPhone},
	citesSource:    true,
	parseRow:       parseHelpCenter,
	resolveRecords: resolveHelpCenters,
	writeRecords:   writeHelpCenters,
}

// newContactParser adapts a normalizer that the API's forms also use. A tool that
// took a phone number for a float appends ".0".
func newContactParser(normalize func(string) (string, error)) valueParser {
	return func(cell string) (string, bool) {
		value, err := normalize(strings.TrimSuffix(normalizeNumber(cell), ".0"))
		return value, err == nil
	}
}

// parseHelpCenter sends alerts to the phone number if the row has no SMS number.
func parseHelpCenter(p rowParser) {
	p.parseText(api.ImportFieldName, getMaxLength("HelpCenterInput", "name"))
	p.parsePoint()
	p.parseValue(api.ImportFieldPhone, newContactParser(helpcenter.NormalizeCallNumber))
	if p.isSkipped() {
		return
	}
	cell := cmp.Or(p.getCell(api.ImportFieldSmsNumber), p.getCell(api.ImportFieldPhone))
	if number, ok := newContactParser(contact.NormalizePhone)(cell); ok {
		p.values[api.ImportFieldSmsNumber] = number
	} else {
		p.skipRecord(api.ImportIssueCodeInvalidValue, api.ImportFieldSmsNumber, cell)
	}
}

func resolveHelpCenters(ctx context.Context, run *importRun, records []*record) error {
	return matchPoints(ctx, run.querier, records,
		`SELECT id, name, '', lat, lon FROM help_centers WHERE archived_at IS NULL ORDER BY id`)
}

func writeHelpCenters(ctx context.Context, run *importRun, records []*record) error {
	_, err := run.querier.Exec(ctx, `
		INSERT INTO help_centers (id, name, lat, lon, phone, sms_number, source_id)
		SELECT *, $2::uuid
		FROM jsonb_to_recordset($1) AS input(id uuid, name text, lat float8, lon float8, phone text, sms_number text)
		ON CONFLICT (id) DO UPDATE
		SET name = excluded.name, lat = excluded.lat, lon = excluded.lon, phone = excluded.phone,
			sms_number = excluded.sms_number, source_id = excluded.source_id`,
		encodeRecords(records), run.settings.SourceID)
	return err
}
