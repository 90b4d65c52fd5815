// Package zone stores the city's zones, and finds the zone and the address of a point.
package zone

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
	"saaf.app/server/internal/reportfilter"
)

const summaryColumns = `id, name, sla_hours, auto_assign, max_tasks_per_worker, start_timeout_minutes, area_square_meters,
	ARRAY[ST_XMin(outline), ST_YMin(outline), ST_XMax(outline), ST_YMax(outline)] AS bounds`

// Service reads and edits zones.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// List returns the zones that the caller may see, by name.
func (s *Service) List(ctx context.Context, caller auth.Caller) ([]api.ZoneSummary, error) {
	conditions := buildScopeConditions(caller)
	return database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.ZoneSummary], `
		SELECT `+summaryColumns+` FROM zones WHERE `+conditions.SQL()+` ORDER BY lower(name), id`,
		conditions.Arguments...)
}

// ListOutlines returns the simplified polygons of the zones that the caller may see. The largest
// comes first, so that a map draws an event zone above its ward.
func (s *Service) ListOutlines(ctx context.Context, caller auth.Caller) ([]api.ZoneOutline, error) {
	scanOutline := func(row pgx.CollectableRow) (api.ZoneOutline, error) {
		outline := api.ZoneOutline{Type: "Feature"}
		err := row.Scan(&outline.Properties.ID, &outline.Properties.Name, &outline.Geometry)
		return outline, err
	}
	conditions := buildScopeConditions(caller)
	return database.CollectRows(ctx, s.DB, scanOutline, `
		SELECT id, name, ST_AsGeoJSON(outline, 5)::json
		FROM zones WHERE `+conditions.SQL()+` ORDER BY area_square_meters DESC, id`, conditions.Arguments...)
}

// Get returns a zone with its full polygon.
func (s *Service) Get(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.Zone, error) {
	conditions := buildScopeConditions(caller)
	conditions.Add("id = %s", id)
	zone, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByNameLax[api.Zone], `
		SELECT `+summaryColumns+`, ST_AsGeoJSON(polygon)::json AS polygon FROM zones WHERE `+conditions.SQL(),
		conditions.Arguments...)
	return zone, reference.TranslateNoRows(err, "zone", id)
}

// Locate returns the zone and the address label of a point.
func (s *Service) Locate(ctx context.Context, lat, lon float64) (Location, error) {
	return Locate(ctx, s.DB, lat, lon)
}

// Create stores a zone, and moves into it the areas and facilities for which it is the smallest.
func (s *Service) Create(ctx context.Context, input api.ZoneInput) (zone api.Zone, err error) {
	if input.Polygon == nil {
		return zone, apperror.InvalidField("polygon", api.FieldErrorCodeRequired, "polygon is required to create a zone")
	}
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		repaired, err := repairPolygon(ctx, tx, *input.Polygon)
		if err != nil {
			return err
		}
		id := database.NewID()
		// The row starts with the column defaults; saveSettings then applies those that input sets.
		_, err = tx.Exec(ctx, `INSERT INTO zones (id, name, polygon) VALUES ($1, $2, ST_GeomFromEWKB($3))`,
			id, input.Name, repaired.ewkb)
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `SELECT reassign_zones(ST_GeomFromEWKB($1))`, repaired.ewkb); err != nil {
			return err
		}
		zone, err = saveSettings(ctx, tx, id, input)
		zone.WasRepaired = &repaired.wasInvalid
		return err
	})
	return zone, err
}

// Update changes the settings that input sets, and the polygon if input has one.
func (s *Service) Update(ctx context.Context, id uuid.UUID, input api.ZoneInput) (zone api.Zone, err error) {
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var repaired repairedPolygon
		if input.Polygon != nil {
			if repaired, err = repairPolygon(ctx, tx, *input.Polygon); err != nil {
				return err
			}
			if err := replacePolygon(ctx, tx, id, repaired.ewkb); err != nil {
				return err
			}
		}
		zone, err = saveSettings(ctx, tx, id, input)
		zone.WasRepaired = &repaired.wasInvalid
		return err
	})
	return zone, reference.TranslateNoRows(err, "zone", id)
}

// Delete removes a zone, or archives it if history refers to it. Its areas and facilities move to
// the next smallest zone; any that no other zone covers keep it in use.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		now := s.Clock.Now()
		name, err := reference.Archive(ctx, tx, "zones", id, now)
		if err != nil {
			return reference.TranslateNoRows(err, "zone", id)
		}
		if _, err := tx.Exec(ctx, `SELECT reassign_zones(polygon) FROM zones WHERE id = $1`, id); err != nil {
			return err
		}
		err = reference.RequireUnused(ctx, tx, id, `
			SELECT
				(SELECT count(*) FROM areas WHERE zone_id = $1) AS areas,
				(SELECT count(*) FROM facilities WHERE zone_id = $1 AND archived_at IS NULL) AS facilities,
				(SELECT count(*) FROM user_zones WHERE zone_id = $1) AS staff,
				(SELECT count(*) FROM reports r WHERE zone_id = $1 AND `+reportfilter.UnresolvedCondition+`) AS reports,
				(SELECT count(*) FROM alerts WHERE zone_id = $1 AND acknowledged_at IS NULL) AS alerts`)
		if err != nil {
			return err
		}
		if err := reference.DeleteUnlessReferenced(ctx, tx, "zones", id); err != nil {
			return err
		}
		return reference.AuditDeletion(ctx, tx, "zone", id, name, now)
	})
}

// buildScopeConditions limits staff to their own zones. Zone boundaries are public to citizens.
func buildScopeConditions(caller auth.Caller) database.Conditions {
	var conditions database.Conditions
	conditions.Add("archived_at IS NULL")
	if caller.Role == api.RoleSupervisor || caller.Role == api.RoleWorker {
		conditions.Add("id = ANY (%s)", caller.ZoneIDs)
	}
	return conditions
}

func replacePolygon(ctx context.Context, tx pgx.Tx, id uuid.UUID, ewkb []byte) error {
	var previousEnvelope []byte
	err := tx.QueryRow(ctx, `
		SELECT ST_AsEWKB(ST_Envelope(polygon)) FROM zones WHERE id = $1 AND archived_at IS NULL FOR NO KEY UPDATE`, id).
		Scan(&previousEnvelope)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE zones SET polygon = ST_GeomFromEWKB($2) WHERE id = $1`, id, ewkb); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `SELECT reassign_zones(ST_Collect(ST_GeomFromEWKB($1), ST_GeomFromEWKB($2)))`,
		previousEnvelope, ewkb)
	return err
}

func saveSettings(ctx context.Context, tx pgx.Tx, id uuid.UUID, input api.ZoneInput) (api.Zone, error) {
	name, err := reference.RequireText("name", input.Name)
	if err != nil {
		return api.Zone{}, err
	}
	return database.CollectOneRow(ctx, tx, pgx.RowToStructByNameLax[api.Zone], `
		UPDATE zones SET
			name = $2,
			sla_hours = coalesce($3, sla_hours),
			auto_assign = coalesce($4, auto_assign),
			max_tasks_per_worker = coalesce($5, max_tasks_per_worker),
			start_timeout_minutes = coalesce($6, start_timeout_minutes)
		WHERE id = $1 AND archived_at IS NULL
		RETURNING `+summaryColumns+`, ST_AsGeoJSON(polygon)::json AS polygon`,
		id, name, input.SLAHours, input.AutoAssign, input.MaxTasksPerWorker, input.StartTimeoutMinutes)
}
