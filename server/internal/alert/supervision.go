package alert

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
)

const selectRecords = `
	SELECT ` + alertColumns + `, a.zone_id, z.name AS zone_name, get_address_label(a.zone_id, a.lat, a.lon) AS address,
		caller.display_name AS caller_name, caller.phone AS caller_phone, caller.email AS caller_email,
		nullif(acknowledger.display_name, '') AS acknowledged_by_name
	FROM ` + alertTables + `
	JOIN users caller ON caller.id = a.user_id
	LEFT JOIN users acknowledger ON acknowledger.id = a.acknowledged_by
	LEFT JOIN zones z ON z.id = a.zone_id`

// List returns one page, newest first, of the alerts that the caller supervises.
func (s *Service) List(ctx context.Context, caller auth.Caller, params api.ListAlertsParams) (table api.AlertTable, err error) {
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return table, err
	}
	unacknowledgedConditions := buildScopeConditions(caller)
	unacknowledgedConditions.Add("a.acknowledged_at IS NULL")
	if table.UnacknowledgedCount, err = database.CountRows(ctx, s.DB, "alerts a", unacknowledgedConditions); err != nil {
		return table, err
	}
	conditions := buildScopeConditions(caller)
	if params.IsAcknowledged != nil {
		conditions.Add("(a.acknowledged_at IS NOT NULL) = %s", *params.IsAcknowledged)
	}
	if table.TotalCount, err = database.CountRows(ctx, s.DB, "alerts a", conditions); err != nil {
		return table, err
	}

	if page.After != nil {
		conditions.Add("(a.created_at, a.id) < (%s, %s)", page.After.Time, page.After.ID)
	}
	query := selectRecords + ` WHERE ` + conditions.SQL() + ` ORDER BY a.created_at DESC, a.id DESC LIMIT ` + conditions.Bind(page.QueryLimit())
	records, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.AlertRecord], query, conditions.Arguments...)
	table.Items, table.NextCursor = database.TrimPage(page, records, func(record api.AlertRecord) database.TimeKey {
		return database.TimeKey{Time: record.CreatedAt, ID: record.ID}
	})
	return table, err
}

// Acknowledge marks an alert as seen and notifies the user who raised it. The first
// acknowledgement stands, and a pending SMS is still sent.
func (s *Service) Acknowledge(ctx context.Context, caller auth.Caller, id uuid.UUID) (record api.AlertRecord, err error) {
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		if _, err := getRecord(ctx, tx, caller, id); err != nil {
			return err
		}
		if err := s.acknowledgeOnce(ctx, tx, caller, id); err != nil {
			return err
		}
		record, err = getRecord(ctx, tx, caller, id)
		return err
	})
	return record, err
}

func (s *Service) acknowledgeOnce(ctx context.Context, tx pgx.Tx, caller auth.Caller, id uuid.UUID) error {
	var userID uuid.UUID
	var zoneID uuid.NullUUID
	err := tx.QueryRow(ctx, `
		UPDATE alerts SET acknowledged_at = $2, acknowledged_by = $3
		WHERE id = $1 AND acknowledged_at IS NULL
		RETURNING user_id, zone_id`, id, s.Clock.Now(), caller.ID).Scan(&userID, &zoneID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	s.publishChange(ctx, id, zoneID, userID)
	return s.Notifications.Create(ctx, userID, api.NotificationKindAlertAcknowledged, map[string]any{"alertId": id})
}

func getRecord(ctx context.Context, tx pgx.Tx, caller auth.Caller, id uuid.UUID) (api.AlertRecord, error) {
	conditions := buildScopeConditions(caller)
	conditions.Add("a.id = %s", id)
	record, err := database.CollectOneRow(ctx, tx, pgx.RowToStructByName[api.AlertRecord],
		selectRecords+` WHERE `+conditions.SQL(), conditions.Arguments...)
	return record, reference.TranslateNoRows(err, "alert", id)
}

// buildScopeConditions gives a supervisor the alerts of their zones and those outside every zone.
func buildScopeConditions(caller auth.Caller) database.Conditions {
	var conditions database.Conditions
	if !caller.IsAdmin() {
		conditions.Add("a.zone_id IS NULL OR a.zone_id = ANY (%s)", caller.ZoneIDs)
	}
	return conditions
}
