// Package duplicate keeps one task per problem: citizens follow a nearby report instead of filing
// another, and supervisors merge those that were filed anyway.
package duplicate

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/reportfilter"
)

const (
	radiusMeters      = 50
	maxNearbyCount    = 5
	maxDuplicateCount = 50
)

// Service finds, follows and merges duplicates.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Lifecycle *lifecycle.Service
	Reports   *report.Service
}

// ListNearby returns the unresolved reports of a category around a point, without their content.
func (s *Service) ListNearby(ctx context.Context, callerID uuid.UUID, params api.ListNearbyReportsParams) (api.NearbyReportList, error) {
	conditions, distance := buildNearbyConditions(params.Category, geo.Point{Lat: params.Lat, Lon: params.Lon})
	query := fmt.Sprintf(`
		SELECT r.id, r.category, round(%[1]s)::integer AS distance_meters, r.created_at,
			r.author_id IS NOT DISTINCT FROM %[2]s AS is_author,
			(SELECT true FROM report_followers WHERE report_id = r.id AND user_id = %[2]s) IS NOT NULL AS is_following
		FROM reports r WHERE %[3]s ORDER BY %[1]s, r.id LIMIT %[4]d`,
		distance, conditions.Bind(callerID), conditions.SQL(), maxNearbyCount)
	items, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.NearbyReport], query, conditions.Arguments...)
	if err != nil {
		return api.NearbyReportList{}, fmt.Errorf("select nearby reports: %w", err)
	}
	return api.NearbyReportList{Items: items}, nil
}

// ListDuplicates returns the reports that a supervisor may want to merge into the given one.
func (s *Service) ListDuplicates(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.ReportList, error) {
	primary, err := s.Reports.Get(ctx, caller, id)
	if err != nil {
		return api.ReportList{}, err
	}
	if !caller.CanSuperviseZone(primary.ZoneID) {
		return api.ReportList{}, apperror.NotFound("report", id)
	}
	conditions, distance := buildNearbyConditions(primary.Category, geo.Point{Lat: primary.Lat, Lon: primary.Lon})
	conditions.Add("r.id <> %s AND r.zone_id = %s", id, primary.ZoneID)
	query := fmt.Sprintf(`SELECT r.id FROM reports r WHERE %s ORDER BY %s, r.id LIMIT %d`, conditions.SQL(), distance, maxDuplicateCount)
	ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID], query, conditions.Arguments...)
	if err != nil {
		return api.ReportList{}, fmt.Errorf("select duplicates of report %s: %w", id, err)
	}
	items, err := s.Reports.ListByIDs(ctx, caller, ids)
	return api.ReportList{Items: items}, err
}

// buildNearbyConditions also returns the SQL expression of a report's distance from center.
func buildNearbyConditions(category api.ReportCategory, center geo.Point) (*database.Conditions, string) {
	// A degree of latitude is slightly longer, so the box contains the circle.
	const metersPerDegree = 111_000.0
	latMargin := radiusMeters / metersPerDegree
	lonMargin := min(latMargin/math.Cos(center.Lat*math.Pi/180), 180)

	conditions := &database.Conditions{}
	conditions.Add(reportfilter.UnresolvedCondition+" AND r.merged_into_id IS NULL AND r.category = %s", category)
	reportfilter.AddBoundingBox(conditions, center.Lon-lonMargin, center.Lat-latMargin, center.Lon+lonMargin, center.Lat+latMargin)
	distance := fmt.Sprintf("(ST_Point(r.lon, r.lat, 4326)::geography <-> ST_Point(%s, %s, 4326)::geography)",
		conditions.Bind(center.Lon), conditions.Bind(center.Lat))
	conditions.Add(distance+" <= %s", float64(radiusMeters))
	return conditions, distance
}
