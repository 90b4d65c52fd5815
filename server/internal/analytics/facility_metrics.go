package analytics

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
)

const (
	lowestRatedCount = 10
	// minRankedRatingCount keeps a single bad rating from heading the list.
	minRankedRatingCount = 3
)

// GetFacilityMetrics summarizes the facilities in the filter's zones as they are now.
func (s *Service) GetFacilityMetrics(ctx context.Context, caller auth.Caller, filter Filter) (api.FacilityMetrics, error) {
	var conditions database.Conditions
	conditions.Add("f.archived_at IS NULL")
	if zoneIDs := filter.toReportFilter().ResolveZoneIDs(caller); zoneIDs != nil {
		conditions.Add("f.zone_id = ANY(%s)", zoneIDs)
	}
	now := conditions.Bind(s.Clock.Now()) + "::timestamptz"

	type typeTotals struct {
		Type                                        api.FacilityType
		FacilityCount, RatingCount, StarTotal       int
		CleanCount, NeedsAttentionCount, DirtyCount int
	}
	// Most facilities have no recent rating, and the CASE spares them a function call.
	totals, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByPos[typeTotals], `
		SELECT type, count(*), sum(rating_count), sum(star_total), count(*) FILTER (WHERE status = 'clean'),
			count(*) FILTER (WHERE status = 'needs_attention'), count(*) FILTER (WHERE status = 'dirty')
		FROM (
			SELECT type, rating_count, star_total,
				CASE WHEN manual_status IS NOT NULL OR last_rated_at > `+now+` - interval '48 hours'
					THEN get_cleanliness_status(f, `+now+`) END AS status
			FROM facilities f WHERE `+conditions.SQL()+` OFFSET 0
		) AS rated
		GROUP BY type ORDER BY count(*) DESC, type`, conditions.Arguments...)
	if err != nil {
		return api.FacilityMetrics{}, fmt.Errorf("summarize facilities: %w", err)
	}
	metrics, starTotal := api.FacilityMetrics{Types: []api.FacilityTypeMetrics{}}, 0
	for _, t := range totals {
		metrics.Types = append(metrics.Types, api.FacilityTypeMetrics{
			Type: t.Type, FacilityCount: t.FacilityCount, RatingCount: t.RatingCount, AvgRating: computeRatio(t.StarTotal, t.RatingCount),
		})
		metrics.FacilityCount += t.FacilityCount
		metrics.RatingCount += t.RatingCount
		metrics.StatusCounts.Clean += t.CleanCount
		metrics.StatusCounts.NeedsAttention += t.NeedsAttentionCount
		metrics.StatusCounts.Dirty += t.DirtyCount
		metrics.StatusCounts.Unknown += t.FacilityCount - t.CleanCount - t.NeedsAttentionCount - t.DirtyCount
		starTotal += t.StarTotal
	}
	metrics.AvgRating = computeRatio(starTotal, metrics.RatingCount)

	conditions.Add("f.rating_count >= %s", minRankedRatingCount)
	query := `
		SELECT f.id, f.name, z.name AS zone_name, f.rating_count, lowest.avg_rating,
			get_cleanliness_status(f, ` + now + `) AS cleanliness_status
		FROM (
			SELECT id, star_total::float8 / rating_count AS avg_rating FROM facilities f
			WHERE ` + conditions.SQL() + ` ORDER BY avg_rating, id LIMIT ` + conditions.Bind(lowestRatedCount) + `
		) AS lowest
		JOIN facilities f USING (id) JOIN zones z ON z.id = f.zone_id
		ORDER BY lowest.avg_rating, f.id`
	metrics.LowestRated, err = database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.RatedFacility], query, conditions.Arguments...)
	if err != nil {
		return api.FacilityMetrics{}, fmt.Errorf("select the lowest rated facilities: %w", err)
	}
	return metrics, nil
}
