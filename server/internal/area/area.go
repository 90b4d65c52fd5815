// Package area stores the neighbourhoods that addresses and collection schedules refer to.
package area

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
	"saaf.app/server/internal/zone"
)

const (
	areaColumns = `a.id, a.name, a.zone_id, z.name AS zone_name, a.lat, a.lon`
	areaTables  = `areas a JOIN zones z ON z.id = a.zone_id`
)

// Service reads and edits areas.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// Get returns the area with id.
func Get(ctx context.Context, querier database.Querier, id uuid.UUID) (api.Area, error) {
	area, err := database.CollectOneRow(ctx, querier, pgx.RowToStructByNameLax[api.Area],
		`SELECT `+areaColumns+` FROM `+areaTables+` WHERE a.id = $1`, id)
	return area, reference.TranslateNoRows(err, "area", id)
}

// Get returns the area with id.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (api.Area, error) {
	return Get(ctx, s.DB, id)
}

// List returns one page of areas, nearest first if params has a position, else by name.
func (s *Service) List(ctx context.Context, params api.ListAreasParams) (result api.AreaPage, err error) {
	origin, err := reference.ParseOptionalPoint(params.Lat, params.Lon)
	if err != nil {
		return result, err
	}
	page, err := database.ParsePage[reference.SortKey](params.Cursor, params.Limit)
	if err != nil {
		return result, err
	}

	var conditions database.Conditions
	if search := reference.TrimOptionalText(params.Search); search != "" {
		conditions.Add("a.name ILIKE %[1]s OR z.name ILIKE %[1]s", database.BuildContainsPattern(search))
	}
	if params.ZoneID != nil {
		conditions.Add("a.zone_id = %s", *params.ZoneID)
	}
	if result.TotalCount, err = database.CountRows(ctx, s.DB, areaTables, conditions); err != nil {
		return result, err
	}

	columns, sortExpression := areaColumns, "lower(a.name)"
	if origin != nil {
		sortExpression = "a.location <-> " + reference.BindPoint(&conditions, *origin)
		columns += ", " + sortExpression + " AS distance_meters"
	}
	if page.After != nil && origin != nil {
		conditions.Add("("+sortExpression+", a.id) > (%s, %s)", page.After.DistanceMeters, page.After.ID)
	} else if page.After != nil {
		conditions.Add("(lower(a.name), a.id) > (lower(%s), %s)", page.After.Name, page.After.ID)
	}
	query := `SELECT ` + columns + ` FROM ` + areaTables + ` WHERE ` + conditions.SQL() +
		` ORDER BY ` + sortExpression + `, a.id LIMIT ` + conditions.Bind(page.QueryLimit())
	areas, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByNameLax[api.Area], query, conditions.Arguments...)
	result.Items, result.NextCursor = database.TrimPage(page, areas, func(area api.Area) reference.SortKey {
		return reference.NewSortKey(area.ID, area.Name, area.DistanceMeters)
	})
	return result, err
}

// Create stores an area in the zone that covers its center point.
func (s *Service) Create(ctx context.Context, input api.AreaInput) (api.Area, error) {
	return s.saveArea(ctx, database.NewID(), input,
		`INSERT INTO areas (id, zone_id, name, lat, lon) VALUES ($1, $2, $3, $4, $5)`)
}

// Update replaces the name and the center point of an area.
func (s *Service) Update(ctx context.Context, id uuid.UUID, input api.AreaInput) (api.Area, error) {
	return s.saveArea(ctx, id, input, `UPDATE areas SET zone_id = $2, name = $3, lat = $4, lon = $5 WHERE id = $1`)
}

func (s *Service) saveArea(ctx context.Context, id uuid.UUID, input api.AreaInput, statement string) (api.Area, error) {
	name, err := reference.RequireText("name", input.Name)
	if err != nil {
		return api.Area{}, err
	}
	location, err := zone.Locate(ctx, s.DB, input.Lat, input.Lon)
	if err != nil {
		return api.Area{}, err
	}
	if _, err := s.DB.Exec(ctx, statement, id, location.ZoneID, name, input.Lat, input.Lon); err != nil {
		return api.Area{}, err
	}
	return s.Get(ctx, id)
}

// Delete removes an area that has no collection slot and is nobody's home area.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var name string
		if err := tx.QueryRow(ctx, `SELECT name FROM areas WHERE id = $1 FOR UPDATE`, id).Scan(&name); err != nil {
			return reference.TranslateNoRows(err, "area", id)
		}
		err := reference.RequireUnused(ctx, tx, id, `
			SELECT
				(SELECT count(*) FROM collection_slots WHERE area_id = $1) AS slots,
				(SELECT count(*) FROM users WHERE home_area_id = $1) AS residents`)
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM areas WHERE id = $1`, id); err != nil {
			return err
		}
		return reference.AuditDeletion(ctx, tx, "area", id, name, s.Clock.Now())
	})
}
