package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
)

const selectChanges = `
	SELECT c.id, c.date, c.moved_to, c.reason, c.zone_id, z.name, c.area_id, a.name
	FROM schedule_changes c LEFT JOIN zones z ON z.id = c.zone_id LEFT JOIN areas a ON a.id = c.area_id`

// ListChanges returns one page of holiday changes, latest date first.
func (s *Service) ListChanges(ctx context.Context, params api.ListScheduleChangesParams) (table api.ScheduleChangeTable, err error) {
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return table, err
	}
	var conditions database.Conditions
	if table.TotalCount, err = database.CountRows(ctx, s.DB, "schedule_changes", conditions); err != nil {
		return table, err
	}
	if page.After != nil {
		conditions.Add("(c.date, c.id) < (%s, %s)", page.After.Time, page.After.ID)
	}
	query := selectChanges + ` WHERE ` + conditions.SQL() + ` ORDER BY c.date DESC, c.id DESC LIMIT ` + conditions.Bind(page.QueryLimit())
	changes, err := database.CollectRows(ctx, s.DB, scanChange, query, conditions.Arguments...)
	table.Items, table.NextCursor = database.TrimPage(page, changes, func(change api.ScheduleChange) database.TimeKey {
		return database.TimeKey{Time: change.Date.Time, ID: change.ID}
	})
	return table, err
}

// CreateChange stores a holiday change.
func (s *Service) CreateChange(ctx context.Context, input api.ScheduleChangeInput) (api.ScheduleChange, error) {
	return s.saveChange(ctx, database.NewID(), input,
		`INSERT INTO schedule_changes (id, date, moved_to, reason, zone_id, area_id) VALUES ($1, $2, $3, $4, $5, $6)`)
}

// UpdateChange replaces every field of a holiday change.
func (s *Service) UpdateChange(ctx context.Context, id uuid.UUID, input api.ScheduleChangeInput) (api.ScheduleChange, error) {
	return s.saveChange(ctx, id, input,
		`UPDATE schedule_changes SET date = $2, moved_to = $3, reason = $4, zone_id = $5, area_id = $6 WHERE id = $1`)
}

func (s *Service) saveChange(ctx context.Context, id uuid.UUID, input api.ScheduleChangeInput, statement string) (change api.ScheduleChange, err error) {
	reason, err := reference.RequireText("reason", input.Reason)
	if err != nil {
		return change, err
	}
	if input.MovedTo != nil && input.MovedTo.Equal(input.Date.Time) {
		return change, apperror.InvalidField("movedTo", api.FieldErrorCodeSameDate, "movedTo must differ from date %s", input.Date)
	}
	if input.ZoneID != nil && input.AreaID != nil {
		return change, apperror.InvalidField("zoneId", api.FieldErrorCodeInvalid, "zoneId must be absent when areaId is set")
	}
	err = reference.WriteRow(ctx, s.DB, statement, id, input.Date.Time, unwrapDate(input.MovedTo), reason, input.ZoneID, input.AreaID)
	if database.IsViolation(err, "schedule_changes_scope_key") {
		return change, apperror.InvalidField("date", api.FieldErrorCodeDuplicate,
			"date %s already has a change with this zoneId and areaId", input.Date)
	}
	if err != nil {
		return change, err
	}
	change, err = database.CollectOneRow(ctx, s.DB, scanChange, selectChanges+` WHERE c.id = $1`, id)
	return change, reference.TranslateNoRows(err, "schedule change", id)
}

// DeleteChange removes a holiday change, which restores the regular collections of its date.
func (s *Service) DeleteChange(ctx context.Context, id uuid.UUID) error {
	return s.deleteRow(ctx, "schedule_change", id, `DELETE FROM schedule_changes WHERE id = $1 RETURNING reason`)
}

func scanChange(row pgx.CollectableRow) (change api.ScheduleChange, err error) {
	var movedTo *time.Time
	err = row.Scan(&change.ID, &change.Date.Time, &movedTo, &change.Reason,
		&change.ZoneID, &change.ZoneName, &change.AreaID, &change.AreaName)
	change.MovedTo = wrapDate(movedTo)
	return change, err
}
