package importer

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"saaf.app/server/api"
)

// polarLatitude detects swapped coordinates: no city that Saaf serves lies beyond
// it, and every longitude in India does.
const polarLatitude = 66

const numberPattern = `\d+(?:[.,]\d+)?`

var (
	pointFields = []api.ImportField{api.ImportFieldLat, api.ImportFieldLon, api.ImportFieldLocation}

	// anglePattern matches 12.97, 12,97, 12.97° N and 12°58'17.8"N.
	anglePattern = regexp.MustCompile(`^([NSEW]?) ?([+-]?)(` + numberPattern + `(?:E[+-]?\d+)?) ?` +
		`(?:[°º] ?(?:(` + numberPattern + `) ?['′’] ?(?:(` + numberPattern + `) ?(?:["″”]|'')?)?)?)? ?([NSEW]?)$`)
	wktPointPattern = regexp.MustCompile(`(?i)^POINT ?Z? ?\( ?(\S+) ([^\s)]+)(?: \S+)? ?\)$`)
	pairSeparators  = []string{";", "/", ", ", ",", " "}
)

// parseAngle reads degrees, and returns the hemisphere letter if there is one.
func parseAngle(text string) (degrees float64, hemisphere string, ok bool) {
	match := anglePattern.FindStringSubmatch(strings.ToUpper(normalizeNumber(text)))
	if match == nil {
		return 0, "", false
	}
	for index, divisor := range []float64{1, 60, 3600} {
		// An absent minute or second fails to parse and counts as 0.
		value, _ := strconv.ParseFloat(strings.Replace(match[3+index], ",", ".", 1), 64)
		if index > 0 && value >= 60 {
			return 0, "", false
		}
		degrees += value / divisor
	}
	hemisphere = match[1] + match[6]
	if match[2] == "-" || hemisphere == "S" || hemisphere == "W" {
		degrees = -degrees
	}
	return degrees, hemisphere, true
}

// parseCoordinatePair reads "lat, lon" or "POINT (lon lat)". Hemisphere letters
// override the order. Whole numbers are refused: "12,97" is one decimal number.
func parseCoordinatePair(text string) (orb.Point, bool) {
	if match := wktPointPattern.FindStringSubmatch(text); match != nil {
		text = match[2] + ";" + match[1]
	}
	text = strings.Trim(normalizeNumber(text), "()[] ")
	for _, separator := range pairSeparators {
		first, second, isFound := strings.Cut(text, separator)
		if !isFound || !strings.ContainsAny(first, ".,°") || !strings.ContainsAny(second, ".,°") {
			continue
		}
		lat, hemisphere, isFirstValid := parseAngle(first)
		lon, _, isSecondValid := parseAngle(second)
		if hemisphere == "E" || hemisphere == "W" {
			lat, lon = lon, lat
		}
		if isFirstValid && isSecondValid {
			return orb.Point{lon, lat}, true
		}
	}
	return orb.Point{}, false
}

func isCoordinatePair(text string) bool {
	_, ok := parseCoordinatePair(text)
	return ok
}

// checkDegrees returns the problem of a point, or "" if it has none.
func checkDegrees(point orb.Point) api.ImportIssueCode {
	lat, lon := math.Abs(point.Lat()), math.Abs(point.Lon())
	switch {
	case lat == 0 || lon == 0:
		return api.ImportIssueCodeMissingLocation
	case lat <= polarLatitude && lon <= 180:
		return ""
	case lat <= 180 && lon <= polarLatitude:
		return api.ImportIssueCodeSwappedCoordinates
	}
	return api.ImportIssueCodeNotDegrees
}

func formatPoint(point orb.Point) string {
	return formatFloat(point.Lat()) + ", " + formatFloat(point.Lon())
}

func formatFloat(value float64) string {
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// collectParts returns the points and the polygons of a geometry. It closes open
// rings and drops those that enclose nothing, since PostGIS refuses both.
func collectParts(geometry orb.Geometry) (points []orb.Point, polygons orb.MultiPolygon) {
	switch shape := geometry.(type) {
	case orb.Point:
		points = append(points, shape)
	case orb.MultiPoint:
		points = shape
	case orb.Polygon:
		if polygon := closeRings(shape); len(polygon) > 0 {
			polygons = append(polygons, polygon)
		}
	case orb.MultiPolygon:
		for _, polygon := range shape {
			_, parts := collectParts(polygon)
			polygons = append(polygons, parts...)
		}
	case orb.Collection:
		for _, member := range shape {
			memberPoints, memberPolygons := collectParts(member)
			points, polygons = append(points, memberPoints...), append(polygons, memberPolygons...)
		}
	}
	return points, polygons
}

func closeRings(polygon orb.Polygon) orb.Polygon {
	const minClosedRingLength = 4
	var closed orb.Polygon
	for index, ring := range polygon {
		if len(ring) > 0 && ring[0] != ring[len(ring)-1] {
			ring = append(ring.Clone(), ring[0])
		}
		if len(ring) >= minClosedRingLength {
			closed = append(closed, ring)
		} else if index == 0 {
			return nil
		}
	}
	return closed
}

// findFirstPoint returns a vertex or point of the geometry.
func findFirstPoint(geometry orb.Geometry) (orb.Point, bool) {
	points, polygons := collectParts(geometry)
	switch {
	case len(polygons) > 0:
		return polygons[0][0][0], true
	case len(points) > 0:
		return points[0], true
	}
	return orb.Point{}, false
}
