package importer

import (
	"context"
	"fmt"
	"slices"

	"saaf.app/server/api"
)

var accessibilityFields = []api.ImportField{
	api.ImportFieldWheelchair, api.ImportFieldRamp, api.ImportFieldBraille, api.ImportFieldFemaleAttendant,
}

var facilityKind = kind{
	fields: slices.Concat([]api.ImportField{api.ImportFieldName}, pointFields,
		[]api.ImportField{api.ImportFieldType, api.ImportFieldHours}, accessibilityFields),
	citesSource:    true,
	parseRow:       parseFacility,
	resolveRecords: resolveFacilities,
	writeRecords:   writeFacilities,
}

var parseFacilityType = newKeywordParser(
	newKeyword(api.FacilityTypeToilet, `toilet|\bwc\b|lavator|latrine|(rest|wash) ?room|sanisette|shauchalay|शौचालय`),
	newKeyword(api.FacilityTypeUrinal, `urin|मूत्रालय`),
	newKeyword(api.FacilityTypeWaterPoint, `water|पेयजल|पानी|प्याऊ`),
	newKeyword(api.FacilityTypeMedicalBooth, `medical|clinic|health|first aid|dispensary|चिकित्सा|स्वास्थ्य`),
	newKeyword(api.FacilityTypeHelpdesk, `help ?desk|information|enquiry|सहायता|पूछताछ`),
)

var parseYesOrNo = newKeywordParser(
	newKeyword("true", `^(y|yes|true|1|available|oui|ja|हाँ|हां)$`),
	newKeyword("false", `^(n|no|false|0|not available|nil|non|nein|नहीं)$`),
)

// facilityTypeNames names the facilities of a file that has no names.
var facilityTypeNames = map[api.FacilityType]string{
	api.FacilityTypeToilet:       "Public toilet",
	api.FacilityTypeUrinal:       "Urinal",
	api.FacilityTypeWaterPoint:   "Drinking water",
	api.FacilityTypeMedicalBooth: "Medical booth",
	api.FacilityTypeHelpdesk:     "Helpdesk",
}

func parseFacility(p rowParser) {
	p.parseText(api.ImportFieldName, getMaxLength("FacilityInput", "name"))
	p.parseText(api.ImportFieldHours, getMaxLength("FacilityInput", "hours"))
	p.parsePoint()
	p.parseTypeOrDefault()
	for _, field := range accessibilityFields {
		cell := p.getCell(field)
		if value, ok := parseYesOrNo(cell); ok {
			p.values[field] = value
		} else if cell != "" {
			p.addWarning(api.ImportIssueCodeValueIgnored, field, cell)
		}
	}
}

func (p rowParser) parseTypeOrDefault() {
	cell := p.getCell(api.ImportFieldType)
	if _, ok := parseFacilityType(cell); ok || p.settings.FacilityType == nil {
		p.requireCells(api.ImportFieldType)
		p.parseValue(api.ImportFieldType, parseFacilityType)
		return
	}
	p.values[api.ImportFieldType] = string(*p.settings.FacilityType)
	if cell != "" {
		p.addWarning(api.ImportIssueCodeDefaultTypeUsed, api.ImportFieldType, cell)
	}
}

func resolveFacilities(ctx context.Context, run *importRun, records []*record) error {
	zoneNames, err := locateRecords(ctx, run.querier, records)
	if err != nil {
		return err
	}
	records = listValidRecords(records)
	for _, current := range records {
		if current.getName() == "" {
			typeName := facilityTypeNames[api.FacilityType(current.values[api.ImportFieldType])]
			current.values[api.ImportFieldName] = fmt.Sprintf("%s (%s)", typeName, zoneNames[current.parentIDs[0]])
			current.addWarning(api.ImportIssueCodeNameGenerated, api.ImportFieldName, current.getName())
		}
	}
	return matchPoints(ctx, run.querier, records,
		`SELECT id, name, type, lat, lon FROM facilities WHERE archived_at IS NULL ORDER BY id`)
}

func writeFacilities(ctx context.Context, run *importRun, records []*record) error {
	_, err := run.querier.Exec(ctx, `
		INSERT INTO facilities (id, zone_id, type, name, lat, lon, hours, accessibility, source_id)
		SELECT id, input.parent_id, input.type, input.name, input.lat, input.lon,
			coalesce(input.hours, stored.hours, ''),
			ARRAY(
				SELECT feature
				FROM (VALUES ('wheelchair', wheelchair), ('ramp', ramp), ('braille', braille),
					('female_attendant', female_attendant)) AS features(feature, is_present)
				WHERE coalesce(is_present, feature = ANY (stored.accessibility))
			),
			$2
		FROM jsonb_to_recordset($1) AS input(id uuid, parent_id uuid, type text, name text, lat float8, lon float8,
			hours text, wheelchair boolean, ramp boolean, braille boolean, female_attendant boolean)
		LEFT JOIN facilities stored USING (id)
		ON CONFLICT (id) DO UPDATE
		SET zone_id = excluded.zone_id, name = excluded.name, lat = excluded.lat, lon = excluded.lon,
			hours = excluded.hours, accessibility = excluded.accessibility, source_id = excluded.source_id`,
		encodeRecords(records), run.settings.SourceID)
	return err
}
