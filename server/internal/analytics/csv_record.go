package analytics

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"saaf.app/server/api"
)

// No column identifies an author or a worker.
var csvHeader = []string{
	"reference", "zone", "category", "status", "created_at", "due_at", "resolved_at", "resolution_hours",
	"sla_hours", "sla_met", "sla_result", "reopen_count", "confirmed", "affected_count",
	"address", "latitude", "longitude", "description", "reject_reason", "id",
}

const csvColumns = `r.id, r.reference, z.name, r.category, r.status, r.created_at, r.due_at, ` + closedAtColumn + `,
	r.sla_hours, r.reopen_count, r.confirmed_at IS NOT NULL, r.affected_count,
	r.address, r.lat, r.lon, r.description, coalesce(r.reject_reason, '')`

type csvReport struct {
	slaState
	id                                   uuid.UUID
	reference, zoneName, category        string
	createdAt                            time.Time
	slaHours, reopenCount, affectedCount int64
	isConfirmed                          bool
	lat, lon                             float64
	address, description, rejectReason   string
}

func (r *csvReport) listScanTargets() []any {
	return []any{
		(*[16]byte)(&r.id), &r.reference, &r.zoneName, &r.category, (*string)(&r.status), &r.createdAt, &r.dueAt,
		(*zeronull.Timestamptz)(&r.closedAt), &r.slaHours, &r.reopenCount, &r.isConfirmed, &r.affectedCount,
		&r.address, &r.lat, &r.lon, &r.description, &r.rejectReason,
	}
}

// appendFields formats times in the location of now, in a layout that spreadsheets recognize.
func (r *csvReport) appendFields(record []string, now time.Time) []string {
	formatTime := func(instant time.Time) string { return instant.In(now.Location()).Format(time.DateTime) }
	var resolvedAt, resolutionHours, isSLAMet string
	if r.status == api.ReportStatusResolved {
		resolvedAt, resolutionHours = formatTime(r.closedAt), strconv.FormatFloat(r.closedAt.Sub(r.createdAt).Hours(), 'f', 2, 64)
	}
	result := r.getResult(now)
	if result.isDue() {
		isSLAMet = formatBoolean(result == slaMet)
	}
	return append(record,
		escapeReference(r.reference), escapeFormula(r.zoneName), r.category, string(r.status),
		formatTime(r.createdAt), formatTime(r.dueAt), resolvedAt, resolutionHours,
		strconv.FormatInt(r.slaHours, 10), isSLAMet, string(result),
		strconv.FormatInt(r.reopenCount, 10), formatBoolean(r.isConfirmed), strconv.FormatInt(r.affectedCount, 10),
		escapeFormula(r.address), strconv.FormatFloat(r.lat, 'f', 6, 64), strconv.FormatFloat(r.lon, 'f', 6, 64),
		escapeFormula(r.description), escapeFormula(r.rejectReason), r.id.String(),
	)
}

func formatBoolean(value bool) string {
	if value {
		return "yes"
	}
	return "no"
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if trimmed := strings.TrimLeft(text, " \n"); trimmed != "" && strings.IndexByte("=+-@\t\r", trimmed[0]) >= 0 {
		return "'" + text
	}
	return text
}

// escapeReference prefixes an apostrophe to a reference such as 012E45, which a spreadsheet would
// convert to a number.
func escapeReference(reference string) string {
	if strings.Trim(reference, "0123456789E") == "" {
		return "'" + reference
	}
	return reference
}
