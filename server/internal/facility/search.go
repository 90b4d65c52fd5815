package facility

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/reference"
)

// filter selects active facilities, aliased f. Its SQL holds literals rather than parameters,
// because a cached plan can use a partial index only if it sees the index's own predicate.
type filter struct {
	// types holds only members of the enum, so each is safe as a SQL literal. Empty means any.
	types          []api.FacilityType
	needWheelchair bool
}

func newFilter(types *[]api.FacilityType, wheelchair *bool) filter {
	result := filter{needWheelchair: wheelchair != nil && *wheelchair}
	if types != nil {
		result.types = slices.Compact(slices.Sorted(slices.Values(*types)))
		result.types = slices.DeleteFunc(result.types, func(candidate api.FacilityType) bool { return !candidate.Valid() })
	}
	return result
}

func (f filter) buildSQL() string {
	sql := "f.archived_at IS NULL"
	if f.needWheelchair {
		sql += " AND 'wheelchair' = ANY (f.accessibility)"
	}
	if len(f.types) == 0 {
		return sql
	}
	literals := make([]string, len(f.types))
	for index, facilityType := range f.types {
		literals[index] = "'" + string(facilityType) + "'"
	}
	return sql + " AND f.type IN (" + strings.Join(literals, ", ") + ")"
}

// splitByType returns filters whose union is f, each of which matches one partial index.
func (f filter) splitByType() []filter {
	if len(f.types) == 0 {
		return []filter{f}
	}
	filters := make([]filter, len(f.types))
	for index := range f.types {
		filters[index] = filter{types: f.types[index : index+1], needWheelchair: f.needWheelchair}
	}
	return filters
}

// List returns one page of facilities, nearest first if params has a position, else by name.
func (s *Service) List(ctx context.Context, params api.ListFacilitiesParams) (result api.FacilityPage, err error) {
	origin, err := reference.ParseOptionalPoint(params.Lat, params.Lon)
	if err != nil {
		return result, err
	}
	page, err := database.ParsePage[reference.SortKey](params.Cursor, params.Limit)
	if err != nil {
		return result, err
	}

	var conditions database.Conditions
	var query string
	columns, filter := buildColumns(conditions.Bind(s.Clock.Now())), newFilter(params.Type, params.Wheelchair)
	if origin != nil {
		query = buildNearestQuery(&conditions, columns, filter, *origin, page)
	} else {
		conditions.Add(filter.buildSQL())
		query = `SELECT ` + columns + ` FROM facilities f` + buildNamePageSQL(&conditions, page)
	}
	facilities, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByNameLax[api.Facility], query, conditions.Arguments...)
	result.Items, result.NextCursor = database.TrimPage(page, facilities, func(facility api.Facility) reference.SortKey {
		return reference.NewSortKey(facility.ID, facility.Name, facility.DistanceMeters)
	})
	return result, err
}

// buildNearestQuery merges one nearest-first index scan per type. Before PostgreSQL 17 such a scan
// cannot take the id as a second sort key, so each keeps its ties and the outer query orders them.
// The page size is a literal: with a parameter, PostgreSQL would plan the query on every call.
func buildNearestQuery(
	conditions *database.Conditions, columns string, filter filter, origin geo.Point, page database.Page[reference.SortKey],
) string {
	distance := "f.location <-> " + reference.BindPoint(conditions, origin)
	if page.After != nil {
		conditions.Add("("+distance+", f.id) > (%s, %s)", page.After.DistanceMeters, page.After.ID)
	}
	var scans []string
	for _, typeFilter := range filter.splitByType() {
		scans = append(scans, fmt.Sprintf(`(
			SELECT %s, %s AS distance_meters
			FROM facilities f
			WHERE %s AND %s
			ORDER BY distance_meters
			FETCH FIRST %d ROWS WITH TIES
		)`, columns, distance, typeFilter.buildSQL(), conditions.SQL(), page.QueryLimit()))
	}
	return fmt.Sprintf(`SELECT * FROM (%s) AS nearest ORDER BY distance_meters, id LIMIT %d`,
		strings.Join(scans, " UNION ALL "), page.QueryLimit())
}

// buildNamePageSQL returns the WHERE, ORDER BY and LIMIT clauses of a page ordered by name.
func buildNamePageSQL(conditions *database.Conditions, page database.Page[reference.SortKey]) string {
	if page.After != nil {
		conditions.Add("(lower(f.name), f.id) > (lower(%s), %s)", page.After.Name, page.After.ID)
	}
	return ` WHERE ` + conditions.SQL() + ` ORDER BY lower(f.name), f.id LIMIT ` + conditions.Bind(page.QueryLimit())
}
