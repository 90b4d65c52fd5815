package facility

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
	"saaf.app/server/internal/reportfilter"
	"saaf.app/server/internal/zone"
)

// ListRecords returns one page, by name, of the facilities in the zones that the caller supervises.
func (s *Service) ListRecords(
	ctx context.Context, caller auth.Caller, params api.ListFacilityRecordsParams,
) (table api.FacilityTable, err error) {
	page, err := database.ParsePage[reference.SortKey](params.Cursor, params.Limit)
	if err != nil {
		return table, err
	}
	conditions := s.buildRecordConditions(caller, params)
	if table.TotalCount, err = database.CountRows(ctx, s.DB, "facilities f", conditions); err != nil {
		return table, err
	}
	columns := buildColumns(conditions.Bind(s.Clock.Now())) + `,
		` + conditions.Bind(s.PublicURL+PublicPagePath) + `::text || f.id AS public_url`
	query := `
		SELECT ` + columns + `,
			f.manual_status IS NOT NULL AS is_status_manual,
			(SELECT name FROM zones WHERE id = f.zone_id) AS zone_name,
			(SELECT r.id FROM reports r WHERE r.facility_id = f.id AND ` + reportfilter.UnresolvedCondition + ` LIMIT 1)
				AS cleaning_report_id
		FROM facilities f` + buildNamePageSQL(&conditions, page)
	records, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.FacilityRecord], query, conditions.Arguments...)
	table.Items, table.NextCursor = database.TrimPage(page, records, func(record api.FacilityRecord) reference.SortKey {
		return reference.SortKey{Name: record.Name, ID: record.ID}
	})
	return table, err
}

func (s *Service) buildRecordConditions(caller auth.Caller, params api.ListFacilityRecordsParams) database.Conditions {
	var conditions database.Conditions
	conditions.Add(newFilter(params.Type, nil).buildSQL())
	if !caller.IsAdmin() {
		conditions.Add("f.zone_id = ANY (%s)", caller.ZoneIDs)
	}
	if params.ZoneID != nil {
		conditions.Add("f.zone_id = %s", *params.ZoneID)
	}
	if search := reference.TrimOptionalText(params.Search); search != "" {
		conditions.Add("f.name ILIKE %s", database.BuildContainsPattern(search))
	}
	if params.Status != nil {
		// The CASE spares the function call for the many facilities that nobody has rated.
		conditions.Add(`CASE
			WHEN f.manual_status IS NULL AND f.last_rated_at IS NULL THEN 'unknown'
			ELSE get_cleanliness_status(f, %s)
		END = %s`, s.Clock.Now(), *params.Status)
	}
	return conditions
}

// Create stores a facility in the zone that covers its position.
func (s *Service) Create(ctx context.Context, input api.FacilityInput) (api.Facility, error) {
	return s.saveFacility(ctx, database.NewID(), input, `
		INSERT INTO facilities (id, zone_id, type, name, lat, lon, hours, accessibility, source_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`)
}

// Update replaces the description of a facility. Its ratings and manual status remain.
func (s *Service) Update(ctx context.Context, id uuid.UUID, input api.FacilityInput) (api.Facility, error) {
	return s.saveFacility(ctx, id, input, `
		UPDATE facilities SET
			zone_id = $2, type = $3, name = $4, lat = $5, lon = $6, hours = $7, accessibility = $8, source_id = $9
		WHERE id = $1 AND archived_at IS NULL`)
}

func (s *Service) saveFacility(ctx context.Context, id uuid.UUID, input api.FacilityInput, statement string) (api.Facility, error) {
	name, err := reference.RequireText("name", input.Name)
	if err != nil {
		return api.Facility{}, err
	}
	location, err := zone.Locate(ctx, s.DB, input.Lat, input.Lon)
	if err != nil {
		return api.Facility{}, err
	}
	accessibility := []api.AccessibilityFeature{}
	if input.Accessibility != nil {
		accessibility = *input.Accessibility
	}
	err = reference.WriteRow(ctx, s.DB, statement, id, location.ZoneID, input.Type, name, input.Lat, input.Lon,
		reference.TrimOptionalText(input.Hours), accessibility, input.SourceID)
	if err != nil {
		return api.Facility{}, err
	}
	return s.getFacility(ctx, id)
}

// SetManualStatus overrides the rated status until the next rating. Unknown clears the override.
func (s *Service) SetManualStatus(
	ctx context.Context, id uuid.UUID, status api.CleanlinessStatus,
) (facility api.Facility, err error) {
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		previous, err := s.lockFacility(ctx, tx, id)
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE facilities SET manual_status = nullif($2, 'unknown') WHERE id = $1`, id, status); err != nil {
			return err
		}
		facility, err = s.reloadAfterChange(ctx, previous)
		return err
	})
	return facility, err
}

// Delete removes a facility that has no unresolved report, or archives it if it has ratings.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		now := s.Clock.Now()
		name, err := reference.Archive(ctx, tx, "facilities", id, now)
		if err != nil {
			return translateNoRows(err, id)
		}
		err = reference.RequireUnused(ctx, tx, id,
			`SELECT count(*) AS reports FROM reports r WHERE r.facility_id = $1 AND `+reportfilter.UnresolvedCondition)
		if err != nil {
			return err
		}
		if err := reference.DeleteUnlessReferenced(ctx, tx, "facilities", id); err != nil {
			return err
		}
		return reference.AuditDeletion(ctx, tx, "facility", id, name, now)
	})
}
