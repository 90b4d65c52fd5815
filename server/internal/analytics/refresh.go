package analytics

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reportfilter"
)

// refreshZoneCount bounds the memory of a refresh: a transaction covers one month of this many zones.
const refreshZoneCount = 20

// RefreshRollups stores again each rollup whose reports have changed or become due. It commits in
// batches, so an interrupted run keeps its progress.
func (s *Service) RefreshRollups(ctx context.Context) error {
	_, err := s.DB.Exec(ctx, `
		WITH deleted AS (DELETE FROM report_rollups WHERE `+hasOtherTimeZoneColumn+`)
		INSERT INTO report_changes SELECT zone_id, created_at FROM reports WHERE `+hasOtherTimeZoneColumn)
	if err != nil {
		return fmt.Errorf("discard the rollups of another time zone: %w", err)
	}
	now := s.Clock.Now()
	type staleMonth struct {
		Start   time.Time
		ZoneIDs []uuid.UUID
	}
	months, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByPos[staleMonth], `
		SELECT month, array_agg(zone_id) FROM (
			SELECT date_trunc('month', report_created_at)::date, zone_id FROM report_changes
			UNION
			SELECT date_trunc('month', start_date)::date, zone_id FROM report_rollups WHERE valid_until < $1
		) AS stale (month, zone_id)
		GROUP BY month ORDER BY month DESC`, now)
	if err != nil {
		return fmt.Errorf("select stale months: %w", err)
	}
	for _, month := range months {
		for zoneIDs := range slices.Chunk(month.ZoneIDs, refreshZoneCount) {
			batch := refreshBatch{month: getDate(month.Start).getMonth(), zoneIDs: zoneIDs, now: now}
			if err := s.runInSnapshot(ctx, func(tx pgx.Tx) error { return batch.run(ctx, tx) }); err != nil {
				return fmt.Errorf("refresh the rollups of %s: %w", month.Start.Format("2006-01"), err)
			}
		}
	}
	return nil
}

type refreshBatch struct {
	month   period
	zoneIDs []uuid.UUID
	now     time.Time
}

// run consumes the changes and reads the reports in one snapshot. A change that commits meanwhile
// is not consumed, so its rollups stay stale.
func (b refreshBatch) run(ctx context.Context, tx pgx.Tx) error {
	var isLocked bool
	err := tx.QueryRow(ctx, `SELECT pg_try_advisory_xact_lock(hashtext('report_rollups'), $1)`, int32(b.month.start)).Scan(&isLocked)
	if err != nil || !isLocked {
		return err
	}
	days, err := database.CollectRows(ctx, tx, scanDayPartition, `
		WITH consumed AS (
			DELETE FROM report_changes
			WHERE zone_id = ANY($1) AND report_created_at >= $2::date::timestamptz AND report_created_at < $3::date::timestamptz
			RETURNING zone_id, report_created_at::date
		)
		SELECT * FROM consumed
		UNION
		SELECT zone_id, start_date FROM report_rollups
		WHERE valid_until < $4 AND zone_id = ANY($1) AND start_date >= $2 AND start_date < $3 AND end_date = start_date + 1`,
		b.zoneIDs, b.month.start.toTime(), b.month.end.toTime(), b.now)
	if err != nil {
		return fmt.Errorf("consume changes: %w", err)
	}
	if err := b.refreshDays(ctx, tx, days); err != nil {
		return err
	}
	return b.refreshMonth(ctx, tx)
}

func (b refreshBatch) refreshDays(ctx context.Context, tx pgx.Tx, days []partition) error {
	conditions, err := reportfilter.Filter{}.BuildConditions(auth.Caller{Role: api.RoleAdmin}, b.now)
	if err != nil {
		return err
	}
	builders := rollupBuilders{}
	err = scanReports(ctx, tx, days, conditions, func(day partition, report reportFacts) {
		builders.get(day, allCategories).addReport(report, b.now)
		builders.get(day, report.category).addReport(report, b.now)
	})
	if err != nil {
		return err
	}
	return replaceRollups(ctx, tx, days, builders.buildAll())
}

func (b refreshBatch) refreshMonth(ctx context.Context, tx pgx.Tx) error {
	builders := rollupBuilders{}
	err := scanRollups(ctx, tx, rollupSelection{b.month.split(false), b.zoneIDs, storedCategories}, allColumns, func(day rollup) {
		builders.get(partition{day.zoneID, b.month}, day.category).addRollup(day)
	})
	if err != nil {
		return err
	}
	months := make([]partition, len(b.zoneIDs))
	for index, zoneID := range b.zoneIDs {
		months[index] = partition{zoneID, b.month}
	}
	return replaceRollups(ctx, tx, months, builders.buildAll())
}

type rollupKey struct {
	partition partition
	category  api.ReportCategory
}

type rollupBuilders map[rollupKey]*rollupBuilder

func (b rollupBuilders) get(p partition, category api.ReportCategory) *rollupBuilder {
	key := rollupKey{p, category}
	if b[key] == nil {
		b[key] = newRollupBuilder()
	}
	return b[key]
}

// buildAll gives the rollups of a partition one validity. It sorts them so that rows which are
// read together share pages.
func (b rollupBuilders) buildAll() []rollup {
	rollups := make([]rollup, 0, len(b))
	for key, builder := range b {
		builder.validity = b[rollupKey{key.partition, allCategories}].validity
		rollups = append(rollups, builder.build(key.partition, key.category))
	}
	slices.SortFunc(rollups, func(x, y rollup) int {
		return cmp.Or(cmp.Compare(x.category, y.category), cmp.Compare(x.period.start, y.period.start))
	})
	return rollups
}
