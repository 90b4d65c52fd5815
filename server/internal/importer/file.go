package importer

import (
	"errors"
	"path"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/datafile"
)

var fileErrorCodes = map[error]api.ErrorCode{
	datafile.ErrUnsupportedFormat: api.ErrorCodeFileFormatUnsupported,
	datafile.ErrNotUTF8:           api.ErrorCodeFileNotUTF8,
	datafile.ErrEmpty:             api.ErrorCodeFileEmpty,
	datafile.ErrTooManyRows:       api.ErrorCodeFileTooManyRows,
}

// readFile parses a file, or returns the coded error that names why it is unusable.
func (k kind) readFile(fileName string, content []byte) (*datafile.Table, error) {
	table, err := datafile.Read(fileName, content, k.scoreHeader)
	if malformed, ok := errors.AsType[*datafile.MalformedError](err); ok {
		return nil, apperror.New(apperror.KindInvalid, api.ErrorCodeFileMalformed, "%v", err).
			WithParam("format", malformed.Format).WithParam("line", malformed.Line)
	}
	if code, ok := fileErrorCodes[err]; ok {
		return nil, apperror.New(apperror.KindInvalid, code, "%v", err).WithParam("maxRowCount", datafile.MaxRowCount)
	}
	if err != nil {
		return nil, err
	}
	if k.hasPolygon && !table.HasGeometry {
		return nil, apperror.New(apperror.KindInvalid, api.ErrorCodeFileFormatUnsupported,
			"a %s file holds no polygons; expected GeoJSON, KML or KMZ", path.Ext(fileName))
	}
	return table, checkProjection(table)
}

// checkProjection refuses a file in which no feature has coordinates in degrees.
func checkProjection(table *datafile.Table) error {
	var example string
	for _, row := range table.Rows {
		point, ok := findFirstPoint(row.Geometry)
		if !ok {
			continue
		}
		if checkDegrees(point) != api.ImportIssueCodeNotDegrees {
			return nil
		}
		example = formatFloat(point.X()) + ", " + formatFloat(point.Y())
	}
	if example == "" {
		return nil
	}
	return apperror.New(apperror.KindInvalid, api.ErrorCodeFileNotDegrees,
		"coordinates such as %s are not degrees; expected WGS 84 (EPSG:4326)", example).WithParam("example", example)
}
