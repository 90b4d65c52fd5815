package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"golang.org/x/text/width"

	"saaf.app/server/api"
	"saaf.app/server/internal/contact"
	"saaf.app/server/internal/datafile"
)

const maxEchoLength = 120

// record is a row of the file as it was understood, or a stored row to match it with.
type record struct {
	rowNumber int
	// values holds each field in the form that the database takes. An absent
	// field keeps the stored value.
	values   map[api.ImportField]string
	geometry orb.Geometry
	// parentIDs holds the zone of a point, the area of a slot, or the zones of a staff member.
	parentIDs []uuid.UUID
	// storedID is the row that the record updates, or uuid.Nil.
	storedID uuid.UUID
	issues   []api.ImportIssue
}

func (r *record) getName() string {
	return r.values[api.ImportFieldName]
}

func (r *record) addIssue(code api.ImportIssueCode, field api.ImportField, value string, isSkipped bool) {
	issue := api.ImportIssue{Row: r.rowNumber, Code: code, IsSkipped: isSkipped}
	if field != "" {
		issue.Field = &field
	}
	if value != "" {
		issue.Value = new(truncateText(value))
	}
	r.issues = append(r.issues, issue)
}

// skipRecord excludes the record from the import.
func (r *record) skipRecord(code api.ImportIssueCode, field api.ImportField, value string) {
	r.addIssue(code, field, value, true)
}

// addWarning reports something about a record that is still imported.
func (r *record) addWarning(code api.ImportIssueCode, field api.ImportField, value string) {
	r.addIssue(code, field, value, false)
}

func (r *record) isSkipped() bool {
	return slices.ContainsFunc(r.issues, func(issue api.ImportIssue) bool { return issue.IsSkipped })
}

func (r *record) hasIssue(code api.ImportIssueCode) bool {
	return slices.ContainsFunc(r.issues, func(issue api.ImportIssue) bool { return issue.Code == code })
}

func listValidRecords(records []*record) []*record {
	return slices.DeleteFunc(slices.Clone(records), (*record).isSkipped)
}

func truncateText(text string) string {
	if utf8.RuneCountInString(text) <= maxEchoLength {
		return text
	}
	return string([]rune(text)[:maxEchoLength]) + "…"
}

// rowParser fills a record from the mapped cells of one row.
type rowParser struct {
	*record
	row      datafile.Row
	table    *datafile.Table
	settings api.ImportSettings
}

// valueParser returns the database form of a cell, or false if the cell is invalid.
type valueParser func(cell string) (value string, ok bool)

// emptyCellPattern matches what people and GIS tools write in place of a value.
var emptyCellPattern = regexp.MustCompile(`(?i)^(-+|—|–|n\.?/?a\.?|#n/a|<?null>?|none|nan|(untitled )?(placemark|polygon))$`)

func (p rowParser) getCell(field api.ImportField) string {
	columnIndex, ok := p.settings.Mapping[string(field)]
	if !ok || emptyCellPattern.MatchString(p.row.GetCell(columnIndex)) {
		return ""
	}
	return p.row.GetCell(columnIndex)
}

// requireCells skips the record for each field whose cell is empty.
func (p rowParser) requireCells(fields ...api.ImportField) {
	for _, field := range fields {
		if p.getCell(field) == "" {
			p.skipRecord(api.ImportIssueCodeMissingValue, field, "")
		}
	}
}

// parseValue stores the value of a non-empty cell, and skips the record if it is invalid.
func (p rowParser) parseValue(field api.ImportField, parse valueParser) {
	cell := p.getCell(field)
	if cell == "" {
		return
	}
	if value, ok := parse(cell); ok {
		p.values[field] = value
	} else {
		p.skipRecord(api.ImportIssueCodeInvalidValue, field, cell)
	}
}

func (p rowParser) parseText(field api.ImportField, maxLength uint64) {
	if cell := p.getCell(field); uint64(len([]rune(cell))) > maxLength {
		p.skipRecord(api.ImportIssueCodeTooLong, field, cell)
	} else if cell != "" {
		p.values[field] = cell
	}
}

// parsePoint reads the mapped coordinate columns, or else the feature's geometry.
func (p rowParser) parsePoint() {
	point, code, text := p.findPoint()
	if code == "" {
		code, text = checkDegrees(point), formatPoint(point)
	}
	if code != "" {
		p.skipRecord(code, api.ImportFieldLocation, text)
		return
	}
	p.geometry = point
	p.values[api.ImportFieldLat], p.values[api.ImportFieldLon] = formatFloat(point.Lat()), formatFloat(point.Lon())
}

func (p rowParser) findPoint() (point orb.Point, code api.ImportIssueCode, text string) {
	latCell, lonCell, pairCell := p.getCell(api.ImportFieldLat), p.getCell(api.ImportFieldLon), p.getCell(api.ImportFieldLocation)
	switch {
	case latCell != "" && lonCell != "":
		lat, _, isLatValid := parseAngle(latCell)
		lon, _, isLonValid := parseAngle(lonCell)
		if !isLatValid || !isLonValid {
			return point, api.ImportIssueCodeInvalidValue, latCell + "; " + lonCell
		}
		return orb.Point{lon, lat}, "", ""
	case pairCell != "":
		if point, ok := parseCoordinatePair(pairCell); ok {
			return point, "", ""
		}
		return point, api.ImportIssueCodeInvalidValue, pairCell
	case p.row.Geometry == nil:
		return point, api.ImportIssueCodeMissingLocation, ""
	}
	if points, _ := collectParts(p.row.Geometry); len(points) == 1 {
		return points[0], "", ""
	}
	return point, api.ImportIssueCodeNotAPoint, ""
}

// keyword is a value with the pattern of the normalized words that mean it.
type keyword struct {
	value   string
	pattern *regexp.Regexp
}

func newKeyword[T ~string](value T, expression string) keyword {
	return keyword{string(value), regexp.MustCompile(expression)}
}

// newKeywordParser accepts a cell that contains one of keywords; the first match wins.
func newKeywordParser(keywords ...keyword) valueParser {
	return func(cell string) (string, bool) {
		words := normalizeWords(cell)
		for _, keyword := range keywords {
			if keyword.pattern.MatchString(words) {
				return keyword.value, true
			}
		}
		return "", false
	}
}

// normalizeNumber converts Indic and full-width digits and the Unicode minus, and drops the
// apostrophe that spreadsheets put before a number stored as text.
func normalizeNumber(text string) string {
	return strings.Trim(strings.ReplaceAll(contact.NormalizeDigits(width.Fold.String(strings.TrimPrefix(text, "'"))), "−", "-"), " ")
}
