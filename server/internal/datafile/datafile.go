// Package datafile reads GeoJSON, KML, KMZ, CSV and XLSX files into one table
// form. It knows nothing about what the columns mean.
package datafile

import (
	"errors"
	"fmt"
	"path"
	"strings"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

const (
	// MaxRowCount is the largest number of data rows in a file.
	MaxRowCount = 200_000
	// maxColumnCount drops the columns beyond it, which bounds the memory of a row.
	maxColumnCount = 512
	// maxUnzippedBytes bounds the content of a KMZ or XLSX archive.
	maxUnzippedBytes = 400 << 20
)

// The causes for which Read refuses a file, besides a MalformedError.
var (
	ErrUnsupportedFormat = errors.New("the file extension is not one of geojson, json, kml, kmz, csv, tsv, txt and xlsx")
	ErrNotUTF8           = errors.New("the file is not UTF-8 text")
	ErrEmpty             = errors.New("the file has no data rows")
	ErrTooManyRows       = fmt.Errorf("the file has more than %d data rows", MaxRowCount)
)

// MalformedError reports content that violates the format of its file extension.
type MalformedError struct {
	Format string
	// Line is 0 if the format has no lines or the parser names none.
	Line  int
	Cause error
}

func (e *MalformedError) Error() string {
	if e.Line == 0 {
		return fmt.Sprintf("invalid %s: %v", e.Format, e.Cause)
	}
	return fmt.Sprintf("invalid %s at line %d: %v", e.Format, e.Line, e.Cause)
}

// Table is the content of a file.
type Table struct {
	Columns []string
	Rows    []Row
	// HasGeometry is true for GeoJSON and KML.
	HasGeometry bool
	// IsDelimited is true for CSV.
	IsDelimited bool
	// HasSerialDates is true if dates and times may be counts of days, as in XLSX.
	HasSerialDates bool
	// SheetName names the sheet that was read, if other sheets also hold data.
	SheetName string
	// UnreadFromLine is the line where invalid text follows complete JSON documents.
	UnreadFromLine int
}

// Row is a line, a sheet row or a feature.
type Row struct {
	// Number counts from 1, as an editor or a spreadsheet shows it.
	Number int
	// Cells may be shorter than Table.Columns. It is longer if a delimiter was not quoted.
	Cells []string
	// Geometry is nil if the feature has none or it is unreadable.
	Geometry orb.Geometry
}

// GetCell returns the cell at columnIndex, or "" beyond the end of the row.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// HeaderScorer returns how many of cells are column names that the caller knows.
type HeaderScorer func(cells []string) int

// Read parses content in the format that the extension of fileName names.
func Read(fileName string, content []byte, scoreHeader HeaderScorer) (*Table, error) {
	table, err := readFormat(strings.ToLower(path.Ext(fileName)), content, scoreHeader)
	switch {
	case err != nil:
		return nil, err
	case len(table.Rows) == 0:
		return nil, ErrEmpty
	case len(table.Rows) > MaxRowCount:
		return nil, ErrTooManyRows
	}
	return table, nil
}

func readFormat(extension string, content []byte, scoreHeader HeaderScorer) (*Table, error) {
	switch extension {
	case ".csv", ".tsv", ".txt":
		return readCSV(content, scoreHeader)
	case ".xlsx":
		return readXLSX(content, scoreHeader)
	case ".geojson", ".json", ".geojsonl", ".ndjson":
		return readGeoJSON(content)
	case ".kml":
		return readKML(content)
	case ".kmz":
		return readKMZ(content)
	}
	return nil, ErrUnsupportedFormat
}

// decodeText returns content as UTF-8 without a byte order mark.
func decodeText(content []byte) ([]byte, error) {
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(text) {
		return nil, ErrNotUTF8
	}
	return text, nil
}

var invisibleCharacters = strings.NewReplacer("\x00", "", "\u200b", "", "\ufeff", "")

// cleanCell collapses white space, so that padding and line breaks do not
// change a value, and composes characters, so that equal names compare equal.
func cleanCell(cell string) string {
	return norm.NFC.String(strings.Join(strings.Fields(invisibleCharacters.Replace(cell)), " "))
}
