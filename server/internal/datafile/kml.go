package datafile

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"golang.org/x/net/html/charset"
)

type kmlPlacemark struct {
	kmlGeometry
	Name        string `xml:"name"`
	Address     string `xml:"address"`
	Description string `xml:"description"`
	Data        []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:"value"`
	} `xml:"ExtendedData>Data"`
	SimpleData []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:",chardata"`
	} `xml:"ExtendedData>SchemaData>SimpleData"`
}

type kmlGeometry struct {
	Points   []string `xml:"Point>coordinates"`
	Lines    []string `xml:"LineString>coordinates"`
	Polygons []struct {
		OuterRing  string   `xml:"outerBoundaryIs>LinearRing>coordinates"`
		InnerRings []string `xml:"innerBoundaryIs>LinearRing>coordinates"`
	} `xml:"Polygon"`
	Children []kmlGeometry `xml:"MultiGeometry"`
}

func readKMZ(content []byte) (*Table, error) {
	document, err := extractKML(content)
	if err != nil {
		return nil, &MalformedError{Format: "KMZ", Cause: err}
	}
	return readKML(document)
}

func extractKML(content []byte) ([]byte, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(archive.File, func(file *zip.File) bool {
		return strings.EqualFold(path.Ext(file.Name), ".kml")
	})
	if index < 0 {
		return nil, errors.New("the archive holds no KML file")
	}
	if size := archive.File[index].UncompressedSize64; size > maxUnzippedBytes {
		return nil, fmt.Errorf("the KML file has %d bytes; the limit is %d", size, maxUnzippedBytes)
	}
	return fs.ReadFile(archive, archive.File[index].Name)
}

func readKML(content []byte) (*Table, error) {
	decoder := xml.NewDecoder(bytes.NewReader(content))
	decoder.CharsetReader = charset.NewReaderLabel
	decoder.Entity = xml.HTMLEntity
	collector := newFeatureCollector()
	for {
		placemark, err := decodeNextPlacemark(decoder)
		if errors.Is(err, io.EOF) {
			return &collector.table, nil
		}
		if err != nil {
			line, _ := decoder.InputPos()
			return nil, &MalformedError{Format: "KML", Line: line, Cause: err}
		}
		if err := collector.addFeature(placemark.listProperties(), placemark.parseGeometry()); err != nil {
			return nil, err
		}
	}
}

func decodeNextPlacemark(decoder *xml.Decoder) (*kmlPlacemark, error) {
	for {
		token, err := decoder.Token()
		if err != nil {
			return nil, err
		}
		if element, ok := token.(xml.StartElement); ok && element.Name.Local == "Placemark" {
			var placemark kmlPlacemark
			return &placemark, decoder.DecodeElement(&placemark, &element)
		}
	}
}

func (p *kmlPlacemark) listProperties() []property {
	properties := []property{{"name", p.Name}, {"address", p.Address}}
	if !strings.Contains(p.Description, "<") {
		properties = append(properties, property{"description", p.Description})
	}
	for _, data := range p.Data {
		properties = append(properties, property{data.Name, data.Value})
	}
	for _, data := range p.SimpleData {
		properties = append(properties, property{data.Name, data.Value})
	}
	return properties
}

// parseGeometry returns a collection of all parts, or nil if any is unreadable.
func (g kmlGeometry) parseGeometry() orb.Geometry {
	var parts orb.Collection
	isReadable := true
	parsePoints := func(text string) []orb.Point {
		points, err := parseKMLCoordinates(text)
		isReadable = isReadable && err == nil
		return points
	}
	for _, text := range g.Points {
		parts = append(parts, orb.MultiPoint(parsePoints(text)))
	}
	for _, text := range g.Lines {
		parts = append(parts, orb.LineString(parsePoints(text)))
	}
	for _, rings := range g.Polygons {
		polygon := orb.Polygon{parsePoints(rings.OuterRing)}
		for _, text := range rings.InnerRings {
			polygon = append(polygon, parsePoints(text))
		}
		parts = append(parts, polygon)
	}
	for _, child := range g.Children {
		parts = append(parts, child.parseGeometry())
		isReadable = isReadable && parts[len(parts)-1] != nil
	}
	if !isReadable || len(parts) == 0 {
		return nil
	}
	return parts
}

// parseKMLCoordinates reads space-separated "lon,lat[,altitude]" tuples.
func parseKMLCoordinates(text string) ([]orb.Point, error) {
	tuples := strings.Fields(strings.ReplaceAll(strings.Join(strings.Fields(text), " "), ", ", ","))
	points := make([]orb.Point, 0, len(tuples))
	for _, tuple := range tuples {
		values := strings.Split(tuple, ",")
		if len(values) != 2 && len(values) != 3 {
			return nil, fmt.Errorf("tuple %q has %d values; expected 2 or 3", tuple, len(values))
		}
		lon, lonErr := strconv.ParseFloat(values[0], 64)
		lat, latErr := strconv.ParseFloat(values[1], 64)
		if err := errors.Join(lonErr, latErr); err != nil {
			return nil, err
		}
		points = append(points, orb.Point{lon, lat})
	}
	return points, nil
}
