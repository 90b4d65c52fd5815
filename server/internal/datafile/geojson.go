package datafile

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strconv"

	"github.com/paulmach/orb"
)

// geoJSONObject is a FeatureCollection or a Feature. The geometry stays raw, so
// that an unreadable one fails its row and not the file.
type geoJSONObject struct {
	Type       string          `json:"type"`
	Features   []geoJSONObject `json:"features"`
	Properties map[string]any  `json:"properties"`
	Geometry   json.RawMessage `json:"geometry"`
}

// readGeoJSON reads one document, or a sequence of them as in newline-delimited GeoJSON.
func readGeoJSON(content []byte) (*Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	collector := newFeatureCollector()
	decoder := json.NewDecoder(bytes.NewReader(text))
	for {
		endOffset := decoder.InputOffset()
		features, err := decodeFeatures(decoder)
		if errors.Is(err, io.EOF) {
			return &collector.table, nil
		}
		if err != nil && len(collector.table.Rows) > 0 {
			unreadText := bytes.TrimSpace(text[endOffset:])
			collector.table.UnreadFromLine = countLines(bytes.TrimSuffix(bytes.TrimRight(text, " \t\r\n"), unreadText))
			return &collector.table, nil
		}
		if err != nil {
			return nil, &MalformedError{Format: "GeoJSON", Line: findErrorLine(text, err), Cause: err}
		}
		for _, feature := range features {
			if err := collector.addFeature(feature.listProperties(), parseGeoJSONGeometry(feature.Geometry)); err != nil {
				return nil, err
			}
		}
	}
}

func decodeFeatures(decoder *json.Decoder) ([]geoJSONObject, error) {
	var object geoJSONObject
	if err := decoder.Decode(&object); err != nil {
		return nil, err
	}
	switch object.Type {
	case "FeatureCollection":
		return object.Features, nil
	case "Feature":
		return []geoJSONObject{object}, nil
	}
	return nil, fmt.Errorf("type is %q; expected FeatureCollection or Feature", object.Type)
}

func (o geoJSONObject) listProperties() []property {
	properties := make([]property, 0, len(o.Properties))
	for _, name := range slices.Sorted(maps.Keys(o.Properties)) {
		switch value := o.Properties[name].(type) {
		case string:
			properties = append(properties, property{name, value})
		case float64:
			properties = append(properties, property{name, strconv.FormatFloat(value, 'f', -1, 64)})
		case bool:
			properties = append(properties, property{name, strconv.FormatBool(value)})
		}
	}
	return properties
}

// parseGeoJSONGeometry returns nil for an unreadable geometry, and an empty collection for a line.
func parseGeoJSONGeometry(document json.RawMessage) orb.Geometry {
	var geometry struct {
		Type        string            `json:"type"`
		Coordinates json.RawMessage   `json:"coordinates"`
		Geometries  []json.RawMessage `json:"geometries"`
	}
	if json.Unmarshal(document, &geometry) != nil {
		return nil
	}
	switch geometry.Type {
	case "":
		return nil
	case "Point":
		return decodeCoordinates[orb.Point](geometry.Coordinates)
	case "MultiPoint":
		return decodeCoordinates[orb.MultiPoint](geometry.Coordinates)
	case "Polygon":
		return decodeCoordinates[orb.Polygon](geometry.Coordinates)
	case "MultiPolygon":
		return decodeCoordinates[orb.MultiPolygon](geometry.Coordinates)
	}
	members := orb.Collection{}
	for _, memberDocument := range geometry.Geometries {
		member := parseGeoJSONGeometry(memberDocument)
		if member == nil {
			return nil
		}
		members = append(members, member)
	}
	return members
}

func decodeCoordinates[T orb.Geometry](coordinates json.RawMessage) orb.Geometry {
	var geometry T
	if json.Unmarshal(coordinates, &geometry) != nil {
		return nil
	}
	return geometry
}

func findErrorLine(text []byte, err error) int {
	if syntaxErr, ok := errors.AsType[*json.SyntaxError](err); ok {
		return countLines(text[:min(int(syntaxErr.Offset), len(text))])
	}
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return countLines(text)
	}
	return 0
}

func countLines(text []byte) int {
	return bytes.Count(text, []byte("\n")) + 1
}
