package analytics

import (
	"time"

	"saaf.app/server/api"
)

// slaResult is a report's standing against its deadline, as the CSV names it.
type slaResult string

const (
	slaMet          slaResult = "met"
	slaResolvedLate slaResult = "resolved_late"
	slaOverdue      slaResult = "overdue"
	slaRejectedLate slaResult = "rejected_late"
	slaNotYetDue    slaResult = "not_yet_due"
	slaExcluded     slaResult = "excluded"
)

// closedAtColumn is the closedAt of an slaState, for reports aliased r.
const closedAtColumn = `CASE r.status WHEN 'resolved' THEN r.resolved_at WHEN 'rejected' THEN r.rejected_at END`

type slaState struct {
	status api.ReportStatus
	dueAt  time.Time
	// closedAt is when the report was resolved or rejected, and otherwise zero.
	closedAt time.Time
}

func (s slaState) getResult(now time.Time) slaResult {
	switch {
	case s.status == api.ReportStatusResolved && s.closedAt.After(s.dueAt):
		return slaResolvedLate
	case s.status == api.ReportStatusResolved:
		return slaMet
	case s.status == api.ReportStatusRejected && s.closedAt.After(s.dueAt):
		return slaRejectedLate
	case s.status == api.ReportStatusRejected || s.status == api.ReportStatusWithdrawn:
		return slaExcluded
	case now.After(s.dueAt):
		return slaOverdue
	default:
		return slaNotYetDue
	}
}

// isDue reports whether the result belongs in the denominator of the compliance rate.
func (r slaResult) isDue() bool {
	return r != slaNotYetDue && r != slaExcluded
}
