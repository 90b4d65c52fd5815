// Package geo computes distances on the sphere that PostGIS and the app also use.
package geo

import "math"

const earthRadiusMeters = 6_371_008.8

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lon float64
}

// ComputeDistanceMeters returns the haversine distance between two points.
func ComputeDistanceMeters(from, to Point) float64 {
	latitudeSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	longitudeSine := math.Sin(toRadians(to.Lon-from.Lon) / 2)
	haversine := latitudeSine*latitudeSine +
		math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*longitudeSine*longitudeSine
	return 2 * earthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
