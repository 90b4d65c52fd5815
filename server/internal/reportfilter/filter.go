// Package reportfilter defines the one selection of reports that the complaints table, the
// heatmap, the metrics and the exports share.
package reportfilter

import (
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/lifecycle/transition"
)

// UnresolvedCondition selects the reports, aliased r, that still need work. The partial indexes
// on reports repeat it.
const UnresolvedCondition = `r.status IN ('submitted', 'assigned', 'in_progress')`

// CellsPerDegree is the resolution of reports.cell_x and reports.cell_y.
const CellsPerDegree = 1000

// Filter holds the shared query parameters. A nil field does not restrict.
type Filter struct {
	ZoneIDs     *[]uuid.UUID
	Statuses    *[]api.ReportStatus
	Categories  *[]api.ReportCategory
	From        *types.Date
	To          *types.Date
	Search      *string
	Queue       *api.ReportQueue
	BoundingBox *string
}

// BuildConditions returns the conditions on reports aliased r. They limit the caller to their
// zones and exclude merged reports. Dates are calendar days in the location of now.
func (f Filter) BuildConditions(caller auth.Caller, now time.Time) (*database.Conditions, error) {
	conditions := &database.Conditions{}
	conditions.Add("r.merged_into_id IS NULL")
	if zoneIDs := f.ResolveZoneIDs(caller); zoneIDs != nil {
		addMembership(conditions, "r.zone_id", zoneIDs)
	}
	if f.Statuses != nil && len(*f.Statuses) > 0 {
		addMembership(conditions, "r.status", f.listPossibleStatuses())
	}
	if f.Categories != nil && len(*f.Categories) > 0 {
		addMembership(conditions, "r.category", *f.Categories)
	}
	if f.From != nil && f.To != nil && f.To.Before(f.From.Time) {
		return nil, apperror.InvalidField("to", api.FieldErrorCodeOutOfRange, "to (%s) precedes from (%s)", f.To, f.From)
	}
	if f.From != nil {
		conditions.Add("r.created_at >= %s", getMidnight(*f.From, now.Location()))
	}
	if f.To != nil {
		conditions.Add("r.created_at < %s", getMidnight(*f.To, now.Location()).AddDate(0, 0, 1))
	}
	if f.Search != nil {
		addSearch(conditions, *f.Search)
	}
	if f.Queue != nil {
		addQueue(conditions, *f.Queue, now)
	}
	if f.BoundingBox != nil {
		if err := addBoundingBox(conditions, *f.BoundingBox); err != nil {
			return nil, err
		}
	}
	return conditions, nil
}

// ResolveZoneIDs returns the requested zones that the caller supervises. Nil means every zone,
// and an empty slice means none.
func (f Filter) ResolveZoneIDs(caller auth.Caller) []uuid.UUID {
	candidates := caller.ZoneIDs
	if f.ZoneIDs != nil && len(*f.ZoneIDs) > 0 {
		candidates = *f.ZoneIDs
	} else if caller.IsAdmin() {
		return nil
	}
	return slices.DeleteFunc(append([]uuid.UUID{}, candidates...), func(zoneID uuid.UUID) bool {
		return !caller.CanSuperviseZone(zoneID)
	})
}

// listPossibleStatuses drops the statuses that the queue excludes. PostgreSQL does not notice the
// contradiction, and would read the whole table to find nothing.
func (f Filter) listPossibleStatuses() []api.ReportStatus {
	return slices.DeleteFunc(slices.Clone(*f.Statuses), func(status api.ReportStatus) bool {
		return f.Queue != nil && transition.IsUnresolved(status) == (*f.Queue == api.ReportQueueReview)
	})
}

// addMembership compares one value with "=", which lets an index return rows in order.
func addMembership[T any](conditions *database.Conditions, column string, values []T) {
	switch len(values) {
	case 0:
		conditions.Add("false")
	case 1:
		conditions.Add(column+" = %s", values[0])
	default:
		conditions.Add(column+" = ANY(%s)", values)
	}
}

func getMidnight(date types.Date, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
}

func addQueue(conditions *database.Conditions, queue api.ReportQueue, now time.Time) {
	switch queue {
	case api.ReportQueueNeedsAction:
		conditions.Add(UnresolvedCondition + " AND (r.status = 'submitted' OR r.is_blocked)")
	case api.ReportQueueOverdue:
		conditions.Add(UnresolvedCondition+" AND r.due_at < %s", now)
	case api.ReportQueueBlocked:
		conditions.Add(UnresolvedCondition + " AND r.is_blocked")
	case api.ReportQueueReopened:
		conditions.Add(UnresolvedCondition + " AND r.reopen_count > 0")
	case api.ReportQueueReview:
		conditions.Add("r.review_reasons IS NOT NULL")
	}
}

func addBoundingBox(conditions *database.Conditions, text string) error {
	invalidError := apperror.InvalidField("bbox", api.FieldErrorCodeInvalid, "bbox is not west,south,east,north in degrees")
	parts := strings.Split(text, ",")
	var edges [4]float64
	if len(parts) != len(edges) {
		return invalidError
	}
	for index, part := range parts {
		edge, err := strconv.ParseFloat(strings.TrimSpace(part), 64)
		if err != nil || math.IsNaN(edge) || math.Abs(edge) > 180 {
			return invalidError
		}
		edges[index] = edge
	}
	west, south, east, north := edges[0], edges[1], edges[2], edges[3]
	if west > east || south > north {
		return invalidError
	}
	AddBoundingBox(conditions, west, south, east, north)
	return nil
}

// AddBoundingBox limits conditions to a box whose east and north edges are exclusive. The cell
// ranges reach the index, and the coordinates make the result exact.
func AddBoundingBox(conditions *database.Conditions, west, south, east, north float64) {
	conditions.Add("r.cell_x BETWEEN %s AND %s AND r.cell_y BETWEEN %s AND %s",
		getCell(west), getCell(east), getCell(south), getCell(north))
	conditions.Add("r.lon >= %s AND r.lon < %s AND r.lat >= %s AND r.lat < %s", west, east, south, north)
}

func getCell(degrees float64) int {
	return int(math.Floor(degrees * CellsPerDegree))
}
