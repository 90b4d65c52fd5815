package seed

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
)

const metersPerDegree = 111_195

// cityCenter is also the preview's default position.
var cityCenter = position{lat: 21.15, lon: 79.09}

type position struct{ lat, lon float64 }

func (p position) offset(eastMeters, northMeters float64) position {
	return position{
		lat: p.lat + northMeters/metersPerDegree,
		lon: p.lon + eastMeters/metersPerDegree/math.Cos(p.lat*math.Pi/180),
	}
}

type ward struct {
	name   string
	center position
	// delayFactor scales how long the ward takes to act on a report.
	delayFactor float64
	areaNames   []string
}

// The first ward covers cityCenter.
var wards = []ward{
	{"Ghanta Ghar", cityCenter, 0.9, []string{"Clock Tower Chowk", "Kapda Bazaar", "Old Library Road", "Gulab Bagh"}},
	{"Amrai", cityCenter.offset(-300, 2300), 0.7, []string{"Amrai Colony", "Koyal Nagar", "Orchard Road"}},
	{"Neel Talab", cityCenter.offset(2100, 1100), 1.25, []string{"Lake View", "Kamal Ghat", "Dhobi Lane", "Bagula Nagar"}},
	{"Sabzi Mandi", cityCenter.offset(1800, -1500), 2.1, []string{"Mandi Gate", "Godown Road", "Pudina Gali"}},
	{"Rail Nagar", cityCenter.offset(-700, -2300), 1.1, []string{"Station Road", "Loco Colony", "Signal Chowk"}},
	{"Bunkar Basti", cityCenter.offset(-2400, 100), 1.45, []string{"Charkha Chowk", "Resham Gali", "Rangrez Lane"}},
	{"Vidya Vihar", cityCenter.offset(-2700, 2900), 0.55, []string{"College Square", "Hostel Road", "Shikshak Colony"}},
	{"Mor Tekdi", cityCenter.offset(1500, 3900), 0.8, []string{"Hill Top", "Mayur Enclave", "Tekdi Road"}},
	{"Udyog Puram", cityCenter.offset(4300, 700), 2.7, []string{"Mill Colony", "Karkhana Road", "Transport Nagar"}},
	{"Nadi Kinara", cityCenter.offset(2900, -3500), 1.5, []string{"Naya Ghat", "Pul Bazaar", "Mallah Tola"}},
	{"Gulmohar Park", cityCenter.offset(-2200, -3800), 0.6, []string{"Palash Layout", "Champa Nagar", "Amaltas Avenue"}},
	{"Purana Qila", cityCenter.offset(-4200, -1200), 1, []string{"Qila Darwaza", "Baoli Road", "Attar Gali"}},
}

var eventZoneCenter = cityCenter.offset(2500, -3000)

// createZones divides the city into small Voronoi cells and gives each to the nearest
// ward, so that the borders are irregular and neighbors share them exactly.
func (g *generator) createZones(ctx context.Context) error {
	var sites []position
	for east := -8000.0; east <= 8000; east += 380 {
		for north := -8000.0; north <= 8000; north += 380 {
			sites = append(sites, g.pickPosition(cityCenter.offset(east, north), 110))
		}
	}
	var ids []uuid.UUID
	var names []string
	var centers []position
	for _, current := range wards {
		ids, names, centers = append(ids, database.NewID()), append(names, current.name), append(centers, current.center)
	}
	siteLats, siteLons := splitCoordinates(sites)
	wardLats, wardLons := splitCoordinates(centers)
	_, err := g.tx.Exec(ctx, `
		WITH cells AS (
			SELECT (ST_Dump(ST_VoronoiPolygons(ST_Collect(ST_Point(lon, lat, 4326))))).geom AS shape
			FROM unnest($1::float8[], $2::float8[]) AS sites (lat, lon)
		)
		INSERT INTO zones (id, name, polygon)
		SELECT nearest.id, nearest.name, repair_polygon(ST_Union(cells.shape))
		FROM cells, LATERAL (
			SELECT id, name FROM unnest($3::uuid[], $4::text[], $5::float8[], $6::float8[]) AS wards (id, name, lat, lon)
			ORDER BY ST_Point(lon, lat, 4326) <-> ST_Centroid(cells.shape) LIMIT 1
		) AS nearest
		WHERE ST_Centroid(cells.shape) <-> ST_Point($8, $7, 4326) < (
			SELECT 0.057 + 0.005 * sin(3 * bearing + 1) + 0.003 * sin(7 * bearing)
			FROM ST_Azimuth(ST_Point($8, $7, 4326), ST_Centroid(cells.shape)) AS bearing
		)
		GROUP BY nearest.id, nearest.name`,
		siteLats, siteLons, ids, names, wardLats, wardLons, cityCenter.lat, cityCenter.lon)
	if err != nil {
		return fmt.Errorf("insert wards: %w", err)
	}
	_, err = g.tx.Exec(ctx, `
		INSERT INTO zones (id, name, polygon, sla_hours, auto_assign)
		VALUES ($1, 'Mela Ground', repair_polygon(ST_Buffer(ST_Point($3, $2, 4326), 0.005, 2)), 12, true)`,
		database.NewID(), eventZoneCenter.lat, eventZoneCenter.lon)
	return err
}

// A site is a position inside a zone.
type site struct {
	position
	zoneID   uuid.UUID
	zoneName string
	slaHours int
	address  string
}

// locateSites keeps the order of positions, and omits those outside every zone.
func (g *generator) locateSites(ctx context.Context, positions []position) ([]site, error) {
	lats, lons := splitCoordinates(positions)
	return database.CollectRows(ctx, g.tx, func(result pgx.CollectableRow) (site, error) {
		var s site
		err := result.Scan(&s.lat, &s.lon, &s.zoneID, &s.zoneName, &s.slaHours, &s.address)
		return s, err
	}, `
		WITH points AS MATERIALIZED (
			SELECT lat, lon, ordinal, find_zone_id(lat, lon) AS zone_id
			FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS p (lat, lon, ordinal)
		)
		SELECT lat, lon, z.id, z.name, z.sla_hours, get_address_label(z.id, lat, lon)
		FROM points JOIN zones z ON z.id = points.zone_id
		ORDER BY ordinal`, lats, lons)
}

func splitCoordinates(positions []position) (lats, lons []float64) {
	for _, p := range positions {
		lats, lons = append(lats, p.lat), append(lons, p.lon)
	}
	return lats, lons
}

type area struct {
	id     uuid.UUID
	name   string
	center position
}

// listAreas returns the areas, with the same ids on every call. The first is nearest to cityCenter.
func listAreas() []area {
	newArea := func(name string, center position) area { return area{deriveID(name), name, center} }
	var areas []area
	for wardIndex, current := range wards {
		for index, name := range current.areaNames {
			distanceMeters := 620.0
			if index == 0 {
				distanceMeters = 90
			}
			north, east := math.Sincos(float64(wardIndex) + 2.1*float64(index))
			areas = append(areas, newArea(name, current.center.offset(east*distanceMeters, north*distanceMeters)))
		}
	}
	return append(areas, newArea("Mela Main Gate", eventZoneCenter))
}

func (g *generator) createAreas(ctx context.Context) error {
	var batch pgx.Batch
	for _, a := range listAreas() {
		batch.Queue(`INSERT INTO areas (id, name, lat, lon, zone_id) VALUES ($1, $2, $3, $4, find_zone_id($3, $4))`,
			a.id, a.name, a.center.lat, a.center.lon)
	}
	return g.tx.SendBatch(ctx, &batch).Close()
}

func deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("saaf://seed/"+name))
}
