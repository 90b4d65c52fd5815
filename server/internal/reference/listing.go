package reference

import (
	"github.com/google/uuid"

	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
)

// SortKey is the page key of a list ordered by distance or by name, and then by id.
type SortKey struct {
	DistanceMeters *float64  `json:"distance,omitempty"`
	Name           string    `json:"name,omitempty"`
	ID             uuid.UUID `json:"id"`
}

// NewSortKey returns the key of a row, by distance if it has one and else by name.
func NewSortKey(id uuid.UUID, name string, distanceMeters *float64) SortKey {
	if distanceMeters != nil {
		return SortKey{DistanceMeters: distanceMeters, ID: id}
	}
	return SortKey{Name: name, ID: id}
}

// BindPoint binds the coordinates of point, and returns the SQL of the point as a geography.
func BindPoint(conditions *database.Conditions, point geo.Point) string {
	return "ST_Point(" + conditions.Bind(point.Lon) + ", " + conditions.Bind(point.Lat) + ", 4326)::geography"
}
