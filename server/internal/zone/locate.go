package zone

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
)

// Location describes a point that lies in a zone.
type Location struct {
	ZoneID     uuid.UUID
	ZoneName   string
	SLAHours   int
	AutoAssign bool
	Address    string
}

// Locate returns the smallest zone that covers the point and the point's address label, in one
// round trip. A point outside every zone gives an outside_coverage error.
func Locate(ctx context.Context, querier database.Querier, lat, lon float64) (Location, error) {
	// The subquery makes find_zone_id run once, whichever scan the planner picks for zones.
	location, err := database.CollectOneRow(ctx, querier, pgx.RowToStructByPos[Location], `
		SELECT id, name, sla_hours, auto_assign, get_address_label(id, $1, $2)
		FROM zones
		WHERE id = (SELECT find_zone_id($1, $2))`, lat, lon)
	if errors.Is(err, pgx.ErrNoRows) {
		return location, apperror.New(apperror.KindInvalid, api.ErrorCodeOutsideCoverage, "This location isn't covered yet")
	}
	return location, err
}
