package reportfilter

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"saaf.app/server/internal/database"
)

// maxStoredPrefixLength is the longest prefix in reports.search_terms. The index can skip through
// the rows of a stored term, but reads every row that a ":*" term matches, and short prefixes match many.
const maxStoredPrefixLength = 6

var (
	referencePattern = regexp.MustCompile(`^[0-9A-Z]{6}$`)
	// A reference has no I, L or O, which callers read out for 1 and 0.
	referenceNormalizer = strings.NewReplacer("I", "1", "L", "1", "O", "0", " ", "", "-", "", "#", "")
	// ASCII punctuation includes every operator of a tsquery.
	punctuationPattern = regexp.MustCompile(`[[:punct:]]`)
)

// addSearch matches a reference, or an address that has every word of text. The last word matches
// as a prefix, because the supervisor may still be typing it.
func addSearch(conditions *database.Conditions, text string) {
	words := strings.Fields(punctuationPattern.ReplaceAllString(text, " "))
	if len(words) == 0 {
		return
	}
	const addressCondition = "r.search_terms @@ to_tsquery('simple', %s)"
	query := "'" + strings.Join(words, "' & '") + "'"
	if utf8.RuneCountInString(words[len(words)-1]) > maxStoredPrefixLength {
		query += ":*"
	}
	if reference := referenceNormalizer.Replace(strings.ToUpper(text)); referencePattern.MatchString(reference) {
		// The reference of a merged report finds the report that it was merged into.
		conditions.Add("r.id = (SELECT coalesce(merged_into_id, id) FROM reports WHERE reference = %s) OR "+addressCondition,
			reference, query)
		return
	}
	conditions.Add(addressCondition, query)
}
