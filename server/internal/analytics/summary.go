package analytics

import "saaf.app/server/api"

// A tally adds up the counts of rollups, and optionally their resolution times.
type tally struct {
	counts      [measureCount]int
	resolutions histogram
}

func (t *tally) addCounts(r rollup) {
	for key, count := range decodeCounter(r.counts) {
		t.counts[key%measureCount] += count
	}
}

func (t *tally) addRollup(r rollup) {
	t.addCounts(r)
	for bucket, count := range decodeCounter(r.resolutions) {
		t.resolutions.add(bucket, count)
	}
}

func (t *tally) addTally(other *tally) {
	for measure, count := range other.counts {
		t.counts[measure] += count
	}
	for bucket, count := range other.resolutions {
		t.resolutions.add(bucket, int(count))
	}
}

func (t *tally) summarize() api.ReportSummary {
	reportCount := 0
	for _, measure := range measuresByStatus {
		reportCount += t.counts[measure]
	}
	return api.ReportSummary{
		ReportCount: reportCount,
		StatusCounts: api.StatusCounts{
			Submitted:  t.counts[measureSubmitted],
			Assigned:   t.counts[measureAssigned],
			InProgress: t.counts[measureInProgress],
			Resolved:   t.counts[measureResolved],
			Rejected:   t.counts[measureRejected],
			Withdrawn:  t.counts[measureWithdrawn],
		},
		DueCount:                t.counts[measureDue],
		MetCount:                t.counts[measureMet],
		OverdueCount:            t.counts[measureOverdue],
		EverResolvedCount:       t.counts[measureEverResolved],
		ReopenedCount:           t.counts[measureReopened],
		ConfirmedCount:          t.counts[measureConfirmed],
		ComplianceRate:          divide(t.counts[measureMet], t.counts[measureDue]),
		ReopenRate:              divide(t.counts[measureReopened], t.counts[measureEverResolved]),
		ConfirmationRate:        divide(t.counts[measureConfirmed], t.counts[measureEverResolved]),
		RejectionRate:           divide(t.counts[measureRejected], reportCount),
		MedianResolutionSeconds: t.resolutions.getMedianSeconds(),
	}
}
