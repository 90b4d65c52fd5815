// Package reference holds the input and deletion rules that the city's reference data share:
// zones, areas, citations, facilities, schedules and help centers.
package reference

import (
	"context"
	"errors"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
)

// RequireText returns value without surrounding white space, or a field error if nothing remains.
func RequireText(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", apperror.InvalidField(field, api.FieldErrorCodeRequired, "%s must not be blank", field)
	}
	return trimmed, nil
}

// TrimOptionalText returns value without surrounding white space, or "" if value is nil.
func TrimOptionalText(value *string) string {
	if value == nil {
		return ""
	}
	return strings.TrimSpace(*value)
}

// ParseOptionalPoint returns nil if lat and lon are both absent, and a field error if only one is.
func ParseOptionalPoint(lat, lon *float64) (*geo.Point, error) {
	switch {
	case lat == nil && lon == nil:
		return nil, nil
	case lat == nil:
		return nil, apperror.InvalidField("lat", api.FieldErrorCodeRequired, "lat is required together with lon")
	case lon == nil:
		return nil, apperror.InvalidField("lon", api.FieldErrorCodeRequired, "lon is required together with lat")
	}
	return &geo.Point{Lat: *lat, Lon: *lon}, nil
}

// fieldsByColumn maps each foreign key column to the request field that sets it.
var fieldsByColumn = map[string]string{"source_id": "sourceId", "area_id": "areaId", "zone_id": "zoneId"}

// WriteRow runs an INSERT or UPDATE, and turns a foreign key violation into a field error. A failure
// leaves the transaction of ctx usable.
func WriteRow(ctx context.Context, db *database.DB, statement string, arguments ...any) error {
	err := db.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		_, err := tx.Exec(ctx, statement, arguments...)
		return err
	})
	violation, ok := errors.AsType[*pgconn.PgError](err)
	if !ok || violation.Code != pgerrcode.ForeignKeyViolation {
		return err
	}
	for column, field := range fieldsByColumn {
		if strings.HasSuffix(violation.ConstraintName, column+"_fkey") {
			return NewUnknownReferenceError(field)
		}
	}
	return err
}

// NewUnknownReferenceError reports that the id in field matches no row.
func NewUnknownReferenceError(field string) error {
	return apperror.InvalidField(field, api.FieldErrorCodeUnknownReference, "%s matches no existing row", field)
}
