package importer

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"

	"saaf.app/server/api"
)

const (
	maxIssuesPerCode = 10_000
	maxPreviewRows   = 12_000
	// previewToleranceDegrees simplifies outlines to about 10 m.
	previewToleranceDegrees = 0.0001
)

func (r *record) getOutcome() api.ImportOutcome {
	switch {
	case r.isSkipped():
		return api.ImportOutcomeSkipped
	case r.storedID != uuid.Nil:
		return api.ImportOutcomeUpdated
	}
	return api.ImportOutcomeCreated
}

func countOutcomes(records []*record) api.ImportCounts {
	counts := map[api.ImportOutcome]int{}
	for _, current := range records {
		counts[current.getOutcome()]++
	}
	return api.ImportCounts{
		CreatedCount: counts[api.ImportOutcomeCreated],
		UpdatedCount: counts[api.ImportOutcomeUpdated],
		SkippedCount: counts[api.ImportOutcomeSkipped],
	}
}

func buildPreview(records []*record) api.ImportPreview {
	preview := api.ImportPreview{Counts: countOutcomes(records)}
	preview.Issues, preview.IssueCounts = listIssues(records)
	step := len(records)/maxPreviewRows + 1
	for index := 0; index < len(records); index += step {
		preview.Rows = append(preview.Rows, records[index].buildPreviewRow())
	}
	return preview
}

// listIssues omits the warnings of skipped records, which are not imported.
func listIssues(records []*record) ([]api.ImportIssue, []api.ImportIssueCount) {
	issues, counts := []api.ImportIssue{}, []api.ImportIssueCount{}
	for _, current := range records {
		for _, issue := range current.issues {
			if issue.IsSkipped != current.isSkipped() {
				continue
			}
			index := slices.IndexFunc(counts, func(count api.ImportIssueCount) bool { return count.Code == issue.Code })
			if index < 0 {
				index, counts = len(counts), append(counts, api.ImportIssueCount{Code: issue.Code, IsSkipped: issue.IsSkipped})
			}
			counts[index].Count++
			if counts[index].Count <= maxIssuesPerCode {
				issue.Name = cmp.Or(current.getName(), current.values[api.ImportFieldArea])
				issues = append(issues, issue)
			}
		}
	}
	return issues, counts
}

func (r *record) buildPreviewRow() api.ImportRow {
	row := api.ImportRow{Row: r.rowNumber, Outcome: r.getOutcome(), Values: r.copyValues()}
	if r.geometry != nil {
		row.Geometry = map[string]any{"type": r.geometry.GeoJSONType(), "coordinates": simplifyGeometry(r.geometry)}
	}
	return row
}

// simplifyGeometry keeps a polygon that is too small to survive the tolerance as it is.
func simplifyGeometry(geometry orb.Geometry) orb.Geometry {
	if simplified := simplify.DouglasPeucker(previewToleranceDegrees).Simplify(orb.Clone(geometry)); simplified != nil {
		return simplified
	}
	return geometry
}

func (r *record) copyValues() map[string]string {
	values := make(map[string]string, len(r.values))
	for field, value := range r.values {
		values[string(field)] = value
	}
	return values
}
