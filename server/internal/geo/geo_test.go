package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/database/databasetest"
	"saaf.app/server/internal/geo"
)

func TestDistanceAgreesWithPostGIS(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	from := geo.Point{Lat: 12.9716, Lon: 77.5946}
	for _, to := range []geo.Point{from, {Lat: 12.9725, Lon: 77.5946}, {Lat: 28.6139, Lon: 77.209}, {Lat: -33.9, Lon: -70.6}} {
		var expected float64
		require.NoError(t, db.QueryRow(t.Context(),
			`SELECT ST_Distance(ST_Point($1, $2, 4326)::geography, ST_Point($3, $4, 4326)::geography, false)`,
			from.Lon, from.Lat, to.Lon, to.Lat).Scan(&expected))

		assert.InDelta(t, expected, geo.ComputeDistanceMeters(from, to), 0.1)
	}
}
