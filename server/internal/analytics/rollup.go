package analytics

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/api"
)

// Stored rollups refer to measures and categories by index. After changing either list, or what a
// rollup counts, delete every row of report_rollups and insert every report into report_changes.
const (
	measureSubmitted = iota
	measureAssigned
	measureInProgress
	measureResolved
	measureRejected
	measureWithdrawn
	measureDue
	measureMet
	measureOverdue
	measureEverResolved
	measureReopened
	measureConfirmed
	measureCount
)

var categories = [...]api.ReportCategory{
	api.ReportCategoryGarbagePile, api.ReportCategoryOverflowingBin, api.ReportCategoryDirtyToilet,
	api.ReportCategoryWaterLeak, api.ReportCategoryBlockedDrain, api.ReportCategoryOther,
}

var measuresByStatus = map[api.ReportStatus]int{
	api.ReportStatusSubmitted:  measureSubmitted,
	api.ReportStatusAssigned:   measureAssigned,
	api.ReportStatusInProgress: measureInProgress,
	api.ReportStatusResolved:   measureResolved,
	api.ReportStatusRejected:   measureRejected,
	api.ReportStatusWithdrawn:  measureWithdrawn,
}

// allCategories is the category of the rollup that counts every category.
const allCategories api.ReportCategory = ""

var storedCategories = append([]api.ReportCategory{allCategories}, categories[:]...)

// A partition is the reports that one zone received in one day or month.
type partition struct {
	zoneID uuid.UUID
	period period
}

// validity is the interval in which no unresolved report becomes due. A zero bound is unbounded.
type validity struct{ after, until time.Time }

func (v *validity) contains(now time.Time) bool {
	return now.After(v.after) && (v.until.IsZero() || !now.After(v.until))
}

func (v *validity) narrow(other validity) {
	if other.after.After(v.after) {
		v.after = other.after
	}
	if !other.until.IsZero() && (v.until.IsZero() || other.until.Before(v.until)) {
		v.until = other.until
	}
}

// A rollup is the encoded counts of a partition.
type rollup struct {
	partition
	category api.ReportCategory
	validity validity
	// counts is keyed by categoryIndex*measureCount + measure, resolutions by histogram bucket,
	// and cells by getCellKey.
	counts, resolutions, cells, workers []byte
}

// A rollupBuilder adds up reports or smaller rollups.
type rollupBuilder struct {
	validity                   validity
	counts, resolutions, cells counter
	workers                    workerCounter
}

func newRollupBuilder() *rollupBuilder {
	return &rollupBuilder{counts: counter{}, resolutions: counter{}, cells: counter{}, workers: workerCounter{}}
}

func (b *rollupBuilder) addReport(report reportFacts, now time.Time) {
	firstKey := slices.Index(categories[:], report.category) * measureCount
	countIf := func(measure int, applies bool) {
		if applies {
			b.counts[firstKey+measure]++
		}
	}
	result, isResolved := report.getResult(now), report.status == api.ReportStatusResolved
	countIf(measuresByStatus[report.status], true)
	countIf(measureDue, result.isDue())
	countIf(measureMet, result == slaMet)
	countIf(measureOverdue, result == slaOverdue)
	countIf(measureEverResolved, isResolved || report.isReopened)
	countIf(measureReopened, report.isReopened)
	countIf(measureConfirmed, report.isConfirmed)

	b.cells[getCellKey(report.lat, report.lon)]++
	if isResolved {
		b.resolutions[getBucket(report.resolutionSeconds)]++
	}
	if result == slaOverdue {
		b.validity.narrow(validity{after: report.dueAt})
	}
	if result == slaNotYetDue {
		b.validity.narrow(validity{until: report.dueAt})
	}
	for index, workerID := range report.workerIDs {
		counts := b.workers.get(workerID)
		counts.completedCount++
		switch report.taskOutcomes[index] {
		case "confirmed":
			counts.confirmedCount++
		case "reopened":
			counts.reopenedCount++
		}
	}
}

func (b *rollupBuilder) addRollup(part rollup) {
	b.validity.narrow(part.validity)
	b.counts.addEncoded(part.counts)
	b.resolutions.addEncoded(part.resolutions)
	b.cells.addEncoded(part.cells)
	b.workers.addEncoded(part.workers)
}

func (b *rollupBuilder) build(p partition, category api.ReportCategory) rollup {
	return rollup{
		partition: p, category: category, validity: b.validity,
		counts: b.counts.encode(), resolutions: b.resolutions.encode(), cells: b.cells.encode(), workers: b.workers.encode(),
	}
}
