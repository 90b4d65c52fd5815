package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
)

const (
	slotColumns = `s.id, s.area_id, a.name, z.name, s.weekday, to_char(s.start_time, 'HH24:MI'), s.waste_type,
		s.recurrence, s.weeks_of_month, s.valid_from, s.valid_to, s.source_id`
	slotTables = `collection_slots s JOIN areas a ON a.id = s.area_id JOIN zones z ON z.id = a.zone_id`
	slotOrder  = `lower(a.name), a.id, s.weekday, to_char(s.start_time, 'HH24:MI'), s.id`
)

// slotKey is the page key of slotOrder.
type slotKey struct {
	AreaName  string    `json:"areaName"`
	AreaID    uuid.UUID `json:"areaId"`
	Weekday   uint8     `json:"weekday"`
	StartTime string    `json:"startTime"`
	ID        uuid.UUID `json:"id"`
}

// ListSlots returns one page of collection slots, by area, weekday and start time.
func (s *Service) ListSlots(ctx context.Context, params api.ListCollectionSlotsParams) (table api.CollectionSlotTable, err error) {
	page, err := database.ParsePage[slotKey](params.Cursor, params.Limit)
	if err != nil {
		return table, err
	}
	var conditions database.Conditions
	if search := reference.TrimOptionalText(params.Search); search != "" {
		conditions.Add("a.name ILIKE %s", database.BuildContainsPattern(search))
	}
	if params.AreaID != nil {
		conditions.Add("a.id = %s", *params.AreaID)
	}
	if params.ZoneID != nil {
		conditions.Add("a.zone_id = %s", *params.ZoneID)
	}
	if table.TotalCount, err = database.CountRows(ctx, s.DB, slotTables, conditions); err != nil {
		return table, err
	}

	if key := page.After; key != nil {
		conditions.Add("("+slotOrder+") > (lower(%s), %s, %s, %s, %s)", key.AreaName, key.AreaID, key.Weekday, key.StartTime, key.ID)
	}
	query := `SELECT ` + slotColumns + ` FROM ` + slotTables + ` WHERE ` + conditions.SQL() +
		` ORDER BY ` + slotOrder + ` LIMIT ` + conditions.Bind(page.QueryLimit())
	slots, err := database.CollectRows(ctx, s.DB, scanSlot, query, conditions.Arguments...)
	table.Items, table.NextCursor = database.TrimPage(page, slots, func(slot api.CollectionSlot) slotKey {
		return slotKey{slot.AreaName, slot.AreaID, uint8(slot.Weekday), slot.StartTime, slot.ID}
	})
	return table, err
}

// CreateSlot stores a collection slot.
func (s *Service) CreateSlot(ctx context.Context, input api.CollectionSlotInput) (api.CollectionSlot, error) {
	return s.saveSlot(ctx, database.NewID(), input, `
		INSERT INTO collection_slots
			(id, area_id, weekday, start_time, waste_type, recurrence, weeks_of_month, valid_from, valid_to, source_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`)
}

// UpdateSlot replaces every field of a collection slot.
func (s *Service) UpdateSlot(ctx context.Context, id uuid.UUID, input api.CollectionSlotInput) (api.CollectionSlot, error) {
	return s.saveSlot(ctx, id, input, `
		UPDATE collection_slots SET
			area_id = $2, weekday = $3, start_time = $4, waste_type = $5, recurrence = $6, weeks_of_month = $7,
			valid_from = $8, valid_to = $9, source_id = $10
		WHERE id = $1`)
}

func (s *Service) saveSlot(ctx context.Context, id uuid.UUID, input api.CollectionSlotInput, statement string) (api.CollectionSlot, error) {
	recurrence, weeksOfMonth, err := parseRecurrence(input)
	if err != nil {
		return api.CollectionSlot{}, err
	}
	if input.ValidTo != nil && input.ValidTo.Before(input.ValidFrom.Time) {
		return api.CollectionSlot{}, apperror.InvalidField("validTo", api.FieldErrorCodeBeforeStart,
			"validTo %s is before validFrom %s", input.ValidTo, input.ValidFrom)
	}
	err = reference.WriteRow(ctx, s.DB, statement, id, input.AreaID, input.Weekday, input.StartTime, input.WasteType,
		recurrence, weeksOfMonth, input.ValidFrom.Time, unwrapDate(input.ValidTo), input.SourceID)
	if err != nil {
		return api.CollectionSlot{}, err
	}
	slot, err := database.CollectOneRow(ctx, s.DB, scanSlot, `SELECT `+slotColumns+` FROM `+slotTables+` WHERE s.id = $1`, id)
	return slot, reference.TranslateNoRows(err, "collection slot", id)
}

// DeleteSlot removes a collection slot.
func (s *Service) DeleteSlot(ctx context.Context, id uuid.UUID) error {
	return s.deleteRow(ctx, "collection_slot", id, `
		DELETE FROM collection_slots s USING areas a WHERE s.id = $1 AND a.id = s.area_id RETURNING a.name`)
}

// deleteRow runs a DELETE that takes id and returns the name for the audit log.
func (s *Service) deleteRow(ctx context.Context, recordType string, id uuid.UUID, statement string) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var name string
		if err := tx.QueryRow(ctx, statement, id).Scan(&name); err != nil {
			return reference.TranslateNoRows(err, recordType, id)
		}
		return reference.AuditDeletion(ctx, tx, recordType, id, name, s.Clock.Now())
	})
}

func parseRecurrence(input api.CollectionSlotInput) (api.Recurrence, []int, error) {
	recurrence := api.RecurrenceWeekly
	if input.Recurrence != nil {
		recurrence = *input.Recurrence
	}
	weeksOfMonth := []int{}
	if input.WeeksOfMonth != nil {
		weeksOfMonth = append(weeksOfMonth, *input.WeeksOfMonth...)
		slices.Sort(weeksOfMonth)
	}
	if recurrence == api.RecurrenceNthWeekday && len(weeksOfMonth) == 0 {
		return "", nil, apperror.InvalidField("weeksOfMonth", api.FieldErrorCodeRequired,
			"weeksOfMonth is required when recurrence is nth_weekday")
	}
	if recurrence != api.RecurrenceNthWeekday && len(weeksOfMonth) > 0 {
		return "", nil, apperror.InvalidField("weeksOfMonth", api.FieldErrorCodeInvalid,
			"weeksOfMonth must be empty when recurrence is %s", recurrence)
	}
	return recurrence, weeksOfMonth, nil
}

func scanSlot(row pgx.CollectableRow) (slot api.CollectionSlot, err error) {
	var validTo *time.Time
	err = row.Scan(&slot.ID, &slot.AreaID, &slot.AreaName, &slot.ZoneName, &slot.Weekday, &slot.StartTime, &slot.WasteType,
		&slot.Recurrence, &slot.WeeksOfMonth, &slot.ValidFrom.Time, &validTo, &slot.SourceID)
	slot.ValidTo = wrapDate(validTo)
	return slot, err
}
