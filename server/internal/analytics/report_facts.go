package analytics

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

// reportFacts is what a rollup needs to know about a report.
type reportFacts struct {
	slaState
	category                api.ReportCategory
	lat, lon                float64
	resolutionSeconds       int
	isReopened, isConfirmed bool
	// workerIDs and taskOutcomes have one element per done task. pgx scans a plain array without
	// the text conversion that it needs for uuid.UUID.
	workerIDs    [][16]byte
	taskOutcomes []string
}

// scanReports visits the reports of partitions that match conditions, one partition after another.
func scanReports(
	ctx context.Context, tx pgx.Tx, partitions []partition, conditions *database.Conditions, visit func(partition, reportFacts),
) error {
	if len(partitions) == 0 {
		return nil
	}
	zoneIDs, starts, ends := listPartitionColumns(partitions)
	// OFFSET 0 keeps the planner on one index range per partition.
	query := `
		SELECT p.ordinal, r.status, r.due_at, ` + closedAtColumn + `, r.category, r.lat, r.lon,
			coalesce(r.resolution_seconds, 0), r.reopen_count > 0, r.confirmed_at IS NOT NULL, t.worker_ids, t.outcomes
		FROM unnest(` + conditions.Bind(zoneIDs) + `::uuid[], ` + conditions.Bind(starts) + `::date[], ` + conditions.Bind(ends) + `::date[])
			WITH ORDINALITY AS p (zone_id, start_date, end_date, ordinal),
		LATERAL (
			SELECT * FROM (
				SELECT * FROM reports
				WHERE zone_id = p.zone_id AND created_at >= p.start_date::timestamptz AND created_at < p.end_date::timestamptz
				OFFSET 0
			) AS r
			WHERE ` + conditions.SQL() + `
		) AS r,
		LATERAL (
			SELECT array_agg(worker_id) AS worker_ids, array_agg(coalesce(outcome, '')) AS outcomes FROM tasks
			WHERE (r.status = 'resolved' OR r.reopen_count > 0) AND report_id = r.id AND status = 'done' AND worker_id IS NOT NULL
		) AS t
		ORDER BY p.ordinal`
	rows, err := tx.Query(ctx, query, conditions.Arguments...)
	if err != nil {
		return fmt.Errorf("select reports of %d partitions: %w", len(partitions), err)
	}
	var ordinal int
	var report reportFacts
	_, err = pgx.ForEachRow(rows, []any{
		&ordinal, &report.status, &report.dueAt, (*zeronull.Timestamptz)(&report.closedAt), &report.category, &report.lat, &report.lon,
		&report.resolutionSeconds, &report.isReopened, &report.isConfirmed, &report.workerIDs, &report.taskOutcomes,
	}, func() error {
		visit(partitions[ordinal-1], report)
		return nil
	})
	return err
}
