package importer

import (
	"slices"

	"github.com/google/uuid"

	"saaf.app/server/api"
)

// matchRule pairs file records with stored ones that have the same non-empty key.
type matchRule struct {
	getKey func(*record) string
	// confirm makes the key a weak one: it then pairs only with a sole stored
	// record, and only if confirm agrees.
	confirm func(fromFile, stored *record) bool
}

// matchRecords sets storedID on each record that one of rules pairs with a stored
// one. Rules apply in order, and each stored record pairs at most once.
func matchRecords(records, storedRecords []*record, rules ...matchRule) {
	matchedIDs := map[uuid.UUID]bool{}
	for _, rule := range rules {
		candidatesByKey := map[string][]*record{}
		for _, stored := range storedRecords {
			if !matchedIDs[stored.storedID] {
				key := rule.getKey(stored)
				candidatesByKey[key] = append(candidatesByKey[key], stored)
			}
		}
		delete(candidatesByKey, "")
		for _, fromFile := range records {
			if fromFile.storedID != uuid.Nil {
				continue
			}
			key := rule.getKey(fromFile)
			candidates := candidatesByKey[key]
			if len(candidates) == 0 || rule.confirm != nil && (len(candidates) > 1 || !rule.confirm(fromFile, candidates[0])) {
				continue
			}
			fromFile.pairWith(candidates[0])
			matchedIDs[fromFile.storedID], candidatesByKey[key] = true, candidates[1:]
		}
	}
}

// pairWith keeps the stored name if the file has none, since an admin may have set it.
func (r *record) pairWith(stored *record) {
	r.storedID = stored.storedID
	index := slices.IndexFunc(r.issues, func(issue api.ImportIssue) bool {
		return issue.Code == api.ImportIssueCodeNameGenerated
	})
	if index >= 0 {
		r.values[api.ImportFieldName] = stored.getName()
		r.issues = slices.Delete(r.issues, index, index+1)
	}
}

// listRepetitions returns each record whose key an earlier record also has.
func listRepetitions(records []*record, getKey func(*record) string) []*record {
	var repetitions []*record
	seenKeys := map[string]bool{"": false}
	for _, current := range records {
		key := getKey(current)
		if seenKeys[key] {
			repetitions = append(repetitions, current)
		}
		seenKeys[key] = key != ""
	}
	return repetitions
}

// getNameKey is empty for a generated name, which identifies nothing.
func getNameKey(r *record) string {
	if r.hasIssue(api.ImportIssueCodeNameGenerated) {
		return ""
	}
	return normalizeWords(r.getName())
}
