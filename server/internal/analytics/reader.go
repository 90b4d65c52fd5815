package analytics

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reportfilter"
)

// Filter is the part of the shared report filter that rollups can answer.
type Filter struct {
	ZoneIDs    *[]uuid.UUID
	Categories *[]api.ReportCategory
	From, To   *types.Date
}

func (f Filter) toReportFilter() reportfilter.Filter {
	return reportfilter.Filter{ZoneIDs: f.ZoneIDs, Categories: f.Categories, From: f.From, To: f.To}
}

// A rollupReader reads the rollups that match a filter, within one snapshot.
type rollupReader struct {
	tx     pgx.Tx
	caller auth.Caller
	filter reportfilter.Filter
	now    time.Time
	// history runs from the first report to today, and is empty without reports.
	history period
	// hasOtherTimeZone means that no stored rollup is usable.
	hasOtherTimeZone bool
}

// readSnapshot validates filter and passes work a reader for it.
func (s *Service) readSnapshot(ctx context.Context, caller auth.Caller, filter Filter, work func(rollupReader) error) error {
	reader := rollupReader{caller: caller, filter: filter.toReportFilter(), now: s.Clock.Now()}
	if _, err := reader.filter.BuildConditions(caller, reader.now); err != nil {
		return err
	}
	return s.runInSnapshot(ctx, func(tx pgx.Tx) error {
		reader.tx = tx
		var firstAt, lastAt *time.Time
		err := tx.QueryRow(ctx, `
			SELECT min(created_at), greatest(max(created_at), $1), `+hasOtherTimeZoneColumn+`
			FROM reports WHERE merged_into_id IS NULL`, reader.now).Scan(&firstAt, &lastAt, &reader.hasOtherTimeZone)
		if err != nil {
			return fmt.Errorf("select the range of report dates: %w", err)
		}
		if firstAt != nil {
			reader.history = period{getDate(*firstAt), getDate(*lastAt) + 1}
		}
		return work(reader)
	})
}

// getPeriod returns the days of the filter on which a report can exist.
func (r rollupReader) getPeriod() period {
	return r.history.limitTo(r.filter.From, r.filter.To)
}

// visitRollups visits rollups that together count each matching report once. Their encoded
// columns are valid only during the visit.
func (r rollupReader) visitRollups(ctx context.Context, useMonths bool, columns string, visit func(rollup)) error {
	periods := r.getPeriod().split(useMonths)
	if len(periods) == 0 {
		return nil
	}
	stale, err := r.findChangedPartitions(ctx, periods)
	if err != nil {
		return err
	}
	if !r.hasOtherTimeZone {
		selection := rollupSelection{periods, r.filter.ResolveZoneIDs(r.caller), r.getCategories()}
		err := scanRollups(ctx, r.tx, selection, columns, func(stored rollup) {
			// The rollups of one partition share their validity, so all or none are visited.
			if !stored.validity.contains(r.now) {
				stale[stored.partition] = true
			} else if !stale[stored.partition] {
				visit(stored)
			}
		})
		if err != nil {
			return err
		}
	}
	return r.computeRollups(ctx, slices.Collect(maps.Keys(stale)), visit)
}

func (r rollupReader) getCategories() []api.ReportCategory {
	if r.filter.Categories == nil || len(*r.filter.Categories) == 0 {
		return []api.ReportCategory{allCategories}
	}
	return *r.filter.Categories
}

func (r rollupReader) findChangedPartitions(ctx context.Context, periods []period) (map[partition]bool, error) {
	source := `report_changes`
	if r.hasOtherTimeZone {
		source = `(SELECT zone_id, created_at AS report_created_at FROM reports) AS changes`
	}
	var conditions database.Conditions
	conditions.Add("report_created_at >= %s::date::timestamptz AND report_created_at < %s::date::timestamptz",
		periods[0].start.toTime(), periods[len(periods)-1].end.toTime())
	if zoneIDs := r.filter.ResolveZoneIDs(r.caller); zoneIDs != nil {
		conditions.Add("zone_id = ANY(%s)", zoneIDs)
	}
	days, err := database.CollectRows(ctx, r.tx, scanDayPartition,
		`SELECT DISTINCT zone_id, report_created_at::date FROM `+source+` WHERE `+conditions.SQL(), conditions.Arguments...)
	if err != nil {
		return nil, fmt.Errorf("select changed days: %w", err)
	}
	changed := map[partition]bool{}
	for _, day := range days {
		if month := day.period.start.getMonth(); slices.Contains(periods, month) {
			day.period = month
		}
		changed[day] = true
	}
	return changed, nil
}

func (r rollupReader) computeRollups(ctx context.Context, partitions []partition, visit func(rollup)) error {
	conditions, err := r.filter.BuildConditions(r.caller, r.now)
	if err != nil {
		return err
	}
	var current partition
	builder := newRollupBuilder()
	flush := func() {
		if len(builder.counts) > 0 {
			visit(builder.build(current, allCategories))
			builder = newRollupBuilder()
		}
	}
	err = scanReports(ctx, r.tx, partitions, conditions, func(p partition, report reportFacts) {
		if p != current {
			flush()
			current = p
		}
		builder.addReport(report, r.now)
	})
	flush()
	return err
}
