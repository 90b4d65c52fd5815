package importer

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/width"

	"saaf.app/server/api"
	"saaf.app/server/internal/datafile"
)

const sampleCount = 3

// headerPatterns lists, best first, the normalized headers that suggest each field.
var headerPatterns = map[api.ImportField][]*regexp.Regexp{
	api.ImportFieldLocation:        compilePatterns(`\blat(itude)? ?(and )?(lo?ng?|longitude)\b`),
	api.ImportFieldLat:             compilePatterns(`\b(lat|latt?itude)\b|अक्षांश`, `^(point |coord )?y( coord(inate)?)?$`),
	api.ImportFieldLon:             compilePatterns(`\b(lo?ng?|long?itude)\b|देशांतर`, `^(point |coord )?x( coord(inate)?)?$`),
	api.ImportFieldNumber:          compilePatterns(`^ward ?(no|num|number|id)$`, `^zone ?(no|num|number|id)$`, `^(ward|zone|number)$`),
	api.ImportFieldSLAHours:        compilePatterns(`\bsla\b`),
	api.ImportFieldType:            compilePatterns(`^(facility )?(type|category|amenity)( of facility)?$|प्रकार`),
	api.ImportFieldHours:           compilePatterns(`\b(hours|timings?|horaires?)\b|समय`),
	api.ImportFieldWheelchair:      compilePatterns(`wheel ?chair|व्हीलचेयर`, `handicap|divyang|\b(pmr|accessible|pwd)\b`),
	api.ImportFieldRamp:            compilePatterns(`\bramps?\b`),
	api.ImportFieldBraille:         compilePatterns(`braille`),
	api.ImportFieldFemaleAttendant: compilePatterns(`(female|woman|women|lady) ?attendant`),
	api.ImportFieldSmsNumber:       compilePatterns(`\bsms`),
	api.ImportFieldPhone:           compilePatterns(`phone|mobile|फ़?ोन|मोबाइल`, `^(tel|contact|helpline)( no| number)?$`),
	api.ImportFieldEmail:           compilePatterns(`\be? ?mail|ईमेल`),
	api.ImportFieldRole:            compilePatterns(`\b(role|designation|post)\b|पद`),
	api.ImportFieldZone:            compilePatterns(`^(zone|ward)s? ?(names?)?$|वार्ड|ज़?ोन`, `^(zone|ward) ?(no|number)$`),
	api.ImportFieldArea:            compilePatterns(`^(area|locality|colony) ?(name)?$|क्षेत्र|इलाका`),
	api.ImportFieldWeekday:         compilePatterns(`\b(week ?)?days?\b|दिन`),
	api.ImportFieldStartTime:       compilePatterns(`start ?time`, `\btim(e|ings?)\b|समय`),
	api.ImportFieldWasteType:       compilePatterns(`waste|कचर`, `\b(type|category)\b|प्रकार`),
	api.ImportFieldValidFrom:       compilePatterns(`(valid|effective) ?from|^(from|start date)$`),
	api.ImportFieldValidTo:         compilePatterns(`valid ?(to|till|until)|^(to|until|end date)$`),
	api.ImportFieldName: compilePatterns(
		`^(name|नाम)$`, `name\b|नाम`, `^(title|locality|area|facility)$`, `^(description|landmark|location)$`, `\badd?resse?\b|पता`),
}

var (
	zoneNameHeader = regexp.MustCompile(`^(ward|zone) ?name\b|^name of (the )?(ward|zone)$`)
	wordBoundary   = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	nonWordRun     = regexp.MustCompile(`[^\p{L}\p{M}\p{N}]+`)
)

func compilePatterns(expressions ...string) []*regexp.Regexp {
	patterns := make([]*regexp.Regexp, len(expressions))
	for index, expression := range expressions {
		patterns[index] = regexp.MustCompile(expression)
	}
	return patterns
}

// normalizeHeader turns "WARD_NAME", "wardName" and "Ward name:" into "ward name".
func normalizeHeader(header string) string {
	return normalizeWords(wordBoundary.ReplaceAllString(header, "$1 $2"))
}

func normalizeWords(text string) string {
	return strings.TrimSpace(nonWordRun.ReplaceAllString(strings.ToLower(width.Fold.String(text)), " "))
}

// matchHeaders maps fields to columns by header. The name comes last, because its
// patterns are the widest.
func (k kind) matchHeaders(columns []string) api.ImportMapping {
	headers := make([]string, len(columns))
	for index, column := range columns {
		headers[index] = normalizeHeader(column)
	}
	mapping := api.ImportMapping{}
	claimColumn := func(field api.ImportField, patterns ...*regexp.Regexp) {
		for _, pattern := range patterns {
			_, isMapped := mapping[string(field)]
			if index := slices.IndexFunc(headers, pattern.MatchString); index >= 0 && !isMapped {
				mapping[string(field)], headers[index] = index, ""
			}
		}
	}
	// "Lat/Long" would also match the pattern of the latitude alone.
	if k.hasPoint() {
		claimColumn(api.ImportFieldLocation, headerPatterns[api.ImportFieldLocation]...)
	}
	for _, field := range k.fields {
		if field != api.ImportFieldName {
			claimColumn(field, headerPatterns[field]...)
		}
	}
	if k.hasPolygon {
		claimColumn(api.ImportFieldName, zoneNameHeader)
	}
	// In a file of points, "ward_name" names the ward and not the point.
	for index, header := range headers {
		if zoneNameHeader.MatchString(header) {
			headers[index] = ""
		}
	}
	if slices.Contains(k.fields, api.ImportFieldName) {
		claimColumn(api.ImportFieldName, headerPatterns[api.ImportFieldName]...)
	}
	return mapping
}

func (k kind) scoreHeader(cells []string) int {
	return len(k.matchHeaders(cells))
}

// suggestMapping matches headers, and finds a column of coordinate pairs by its values.
func (k kind) suggestMapping(table *datafile.Table, columns []api.ImportColumn) api.ImportMapping {
	mapping := k.matchHeaders(table.Columns)
	if table.HasGeometry {
		for _, field := range pointFields {
			delete(mapping, string(field))
		}
		return mapping
	}
	if !k.hasPoint() || hasPointColumns(mapping) {
		return mapping
	}
	pairIndex := slices.IndexFunc(columns, func(column api.ImportColumn) bool {
		return slices.ContainsFunc(column.Samples, isCoordinatePair)
	})
	if pairIndex < 0 {
		return mapping
	}
	mapping[string(api.ImportFieldLocation)] = pairIndex
	if nameIndex, ok := mapping[string(api.ImportFieldName)]; ok && nameIndex == pairIndex {
		delete(mapping, string(api.ImportFieldName))
	}
	return mapping
}

func isMapped(mapping api.ImportMapping, field api.ImportField) bool {
	_, ok := mapping[string(field)]
	return ok
}

func hasPointColumns(mapping api.ImportMapping) bool {
	return isMapped(mapping, api.ImportFieldLocation) ||
		isMapped(mapping, api.ImportFieldLat) && isMapped(mapping, api.ImportFieldLon)
}

// describeColumns returns each column with its first distinct values.
func describeColumns(table *datafile.Table) []api.ImportColumn {
	columns := make([]api.ImportColumn, len(table.Columns))
	for index, name := range table.Columns {
		samples := []string{}
		for _, row := range table.Rows {
			if cell := truncateText(row.GetCell(index)); cell != "" && !slices.Contains(samples, cell) {
				samples = append(samples, cell)
			}
			if len(samples) == sampleCount {
				break
			}
		}
		columns[index] = api.ImportColumn{Name: name, Samples: samples}
	}
	return columns
}
