package apitest

import (
	"encoding/json"
	"math"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/geo"
)

const metersPerDegree = 6_371_008.8 * math.Pi / 180

// CityCenter is the center of the zone that CreateZone creates.
var CityCenter = geo.Point{Lat: 12.97, Lon: 77.59}

// OffsetPoint returns the point that lies northMeters and eastMeters from origin.
func OffsetPoint(origin geo.Point, northMeters, eastMeters float64) geo.Point {
	return geo.Point{
		Lat: origin.Lat + northMeters/metersPerDegree,
		Lon: origin.Lon + eastMeters/metersPerDegree/math.Cos(origin.Lat*math.Pi/180),
	}
}

// BuildSquare returns a polygon whose sides lie halfSideMeters from center.
func BuildSquare(center geo.Point, halfSideMeters float64) *api.Polygon {
	low, high := OffsetPoint(center, -halfSideMeters, -halfSideMeters), OffsetPoint(center, halfSideMeters, halfSideMeters)
	coordinates, _ := json.Marshal([][][2]float64{{ // Finite numbers always encode.
		{low.Lon, low.Lat}, {high.Lon, low.Lat}, {high.Lon, high.Lat}, {low.Lon, high.Lat}, {low.Lon, low.Lat},
	}})
	return &api.Polygon{Type: api.PolygonTypePolygon, Coordinates: coordinates}
}

// CreateZone creates "Central Ward", which reaches 5 km from CityCenter in each direction.
func (s *Server) CreateZone() api.Zone {
	s.t.Helper()
	return s.CreateSquareZone("Central Ward", CityCenter, 5000)
}

// CreateSquareZone creates a zone with the default settings.
func (s *Server) CreateSquareZone(name string, center geo.Point, halfSideMeters float64) api.Zone {
	s.t.Helper()
	zone, err := s.Zones.Create(s.t.Context(), api.ZoneInput{Name: name, Polygon: BuildSquare(center, halfSideMeters)})
	require.NoError(s.t, err)
	return zone
}

// CreateArea creates an area. A zone must cover point.
func (s *Server) CreateArea(name string, point geo.Point) api.Area {
	s.t.Helper()
	area, err := s.Areas.Create(s.t.Context(), api.AreaInput{Name: name, Lat: point.Lat, Lon: point.Lon})
	require.NoError(s.t, err)
	return area
}

// CreateFacility creates a toilet. A zone must cover point.
func (s *Server) CreateFacility(name string, point geo.Point) api.Facility {
	s.t.Helper()
	facility, err := s.Facilities.Create(s.t.Context(),
		api.FacilityInput{Type: api.FacilityTypeToilet, Name: name, Lat: point.Lat, Lon: point.Lon})
	require.NoError(s.t, err)
	return facility
}

// CreateHelpCenter creates a help center that takes calls and SMS on phone.
func (s *Server) CreateHelpCenter(name, phone string, point geo.Point) api.HelpCenter {
	s.t.Helper()
	center, err := s.HelpCenters.Create(s.t.Context(),
		api.HelpCenterInput{Name: name, Lat: point.Lat, Lon: point.Lon, Phone: phone, SmsNumber: phone})
	require.NoError(s.t, err)
	return center
}

// CreateCitation creates a citation that was published today.
func (s *Server) CreateCitation(title string) api.Citation {
	s.t.Helper()
	input := api.CitationInput{Title: title, Issuer: "City Corporation"}
	input.PublishedOn.Time = s.Clock.Now()
	citation, err := s.Citations.Create(s.t.Context(), input)
	require.NoError(s.t, err)
	return citation
}
