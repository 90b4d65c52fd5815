package importer

import (
	"context"
	"fmt"
	"maps"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

var scheduleKind = kind{
	fields: []api.ImportField{
		api.ImportFieldArea, api.ImportFieldZone, api.ImportFieldWeekday, api.ImportFieldStartTime,
		api.ImportFieldWasteType, api.ImportFieldValidFrom, api.ImportFieldValidTo,
	},
	requiredFields: []api.ImportField{
		api.ImportFieldArea, api.ImportFieldWeekday, api.ImportFieldStartTime, api.ImportFieldWasteType,
	},
	citesSource:    true,
	parseRow:       parseSlot,
	splitRecord:    splitByWeekday,
	resolveRecords: resolveSlots,
	writeRecords:   writeSlots,
}

func parseSlot(p rowParser) {
	p.parseText(api.ImportFieldArea, getMaxLength("AreaInput", "name"))
	p.parseText(api.ImportFieldZone, getMaxLength("ZoneInput", "name"))
	p.parseValue(api.ImportFieldWeekday, parseWeekdays)
	p.parseValue(api.ImportFieldStartTime, p.parseTime)
	p.parseValue(api.ImportFieldWasteType, parseWasteType)
	p.parseDate(api.ImportFieldValidFrom)
	p.parseDate(api.ImportFieldValidTo)
	if validTo := p.values[api.ImportFieldValidTo]; validTo != "" && validTo < p.values[api.ImportFieldValidFrom] {
		p.skipRecord(api.ImportIssueCodeInvalidValue, api.ImportFieldValidTo, p.getCell(api.ImportFieldValidTo))
	}
}

// splitByWeekday returns one slot per weekday of a row. The first keeps the row's warnings.
func splitByWeekday(row *record) []*record {
	weekdays := strings.Split(row.values[api.ImportFieldWeekday], ",")
	slots := make([]*record, len(weekdays))
	for index, weekday := range weekdays {
		slots[index] = &record{rowNumber: row.rowNumber, values: maps.Clone(row.values)}
		slots[index].values[api.ImportFieldWeekday] = weekday
	}
	slots[0].issues = row.issues
	return slots
}

func resolveSlots(ctx context.Context, run *importRun, records []*record) error {
	areas, err := loadNameIndex(ctx, run.querier, `
		SELECT areas.id, unnest(ARRAY[areas.name, areas.name || ' ' || zones.name])
		FROM areas JOIN zones ON zones.id = zone_id`)
	if err != nil {
		return fmt.Errorf("list area names: %w", err)
	}
	for _, current := range records {
		name := current.values[api.ImportFieldArea]
		if zoneName := current.values[api.ImportFieldZone]; zoneName != "" {
			name += ", " + zoneName
		}
		areas.addParent(current, api.ImportFieldArea, name)
	}
	for _, repetition := range listRepetitions(listValidRecords(records), getSlotPeriodKey) {
		repetition.skipRecord(api.ImportIssueCodeDuplicateRow, "", "")
	}
	storedRecords, err := database.CollectRows(ctx, run.querier, scanStoredSlot, `
		SELECT id, area_id, jsonb_build_object('weekday', weekday::text, 'waste_type', waste_type,
			'start_time', to_char(start_time, 'HH24:MI'), 'valid_from', valid_from)
		FROM collection_slots ORDER BY id`)
	if err != nil {
		return fmt.Errorf("list stored slots: %w", err)
	}
	matchRecords(listValidRecords(records), storedRecords,
		matchRule{getKey: getSlotPeriodKey}, matchRule{getKey: getSlotTimeKey}, matchRule{getKey: getSlotDayKey})
	return nil
}

func scanStoredSlot(row pgx.CollectableRow) (*record, error) {
	stored := record{parentIDs: make([]uuid.UUID, 1)}
	return &stored, row.Scan(&stored.storedID, &stored.parentIDs[0], &stored.values)
}

func getSlotDayKey(r *record) string {
	return r.parentIDs[0].String() + r.values[api.ImportFieldWeekday] + r.values[api.ImportFieldWasteType]
}

func getSlotTimeKey(r *record) string {
	return getSlotDayKey(r) + r.values[api.ImportFieldStartTime]
}

func getSlotPeriodKey(r *record) string {
	return getSlotTimeKey(r) + r.values[api.ImportFieldValidFrom]
}

// writeSlots drops a stored end date that precedes the new start date.
func writeSlots(ctx context.Context, run *importRun, records []*record) error {
	_, err := run.querier.Exec(ctx, `
		INSERT INTO collection_slots (id, area_id, weekday, start_time, waste_type, valid_from, valid_to, source_id)
		SELECT id, parent_id, input.weekday, input.start_time, input.waste_type,
			least(coalesce(input.valid_from, stored.valid_from, $3::date), input.valid_to),
			coalesce(input.valid_to, CASE WHEN input.valid_from > stored.valid_to THEN NULL ELSE stored.valid_to END),
			$2
		FROM jsonb_to_recordset($1) AS input(id uuid, parent_id uuid, weekday smallint, start_time time,
			waste_type text, valid_from date, valid_to date)
		LEFT JOIN collection_slots stored USING (id)
		ON CONFLICT (id) DO UPDATE
		SET start_time = excluded.start_time, valid_from = excluded.valid_from, valid_to = excluded.valid_to,
			source_id = excluded.source_id`,
		encodeRecords(records), run.settings.SourceID, run.service.Clock.Now().Format(time.DateOnly))
	return err
}
