package analytics

import "saaf.app/server/api"

// An accumulator adds up the counts of rollups, and optionally their resolution times.
type accumulator struct {
	counts      [measureCount]int
	resolutions histogram
}

func (t *accumulator) addCounts(r rollup) {
	for key, count := range decodeCounter(r.counts) {
		t.counts[key%measureCount] += count
	}
}

func (t *accumulator) addRollup(r rollup) {
	t.addCounts(r)
	for bucket, count := range decodeCounter(r.resolutions) {
		t.resolutions.add(bucket, count)
	}
}

func (t *accumulator) addAccumulator(other *accumulator) {
	for measure, count := range other.counts {
		t.counts[measure] += count
	}
	for bucket, count := range other.resolutions {
		t.resolutions.add(bucket, int(count))
	}
}

func (t *accumulator) summarize() api.ReportSummary {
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
		ComplianceRate:          computeRatio(t.counts[measureMet], t.counts[measureDue]),
		ReopenRate:              computeRatio(t.counts[measureReopened], t.counts[measureEverResolved]),
		ConfirmationRate:        computeRatio(t.counts[measureConfirmed], t.counts[measureEverResolved]),
		RejectionRate:           computeRatio(t.counts[measureRejected], reportCount),
		MedianResolutionSeconds: t.resolutions.getMedianSeconds(),
	}
}
