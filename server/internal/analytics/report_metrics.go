package analytics

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
)

const maxDailyTrendDays = 92

// GetReportMetrics summarizes the matching reports, and those of the previous period.
func (s *Service) GetReportMetrics(ctx context.Context, caller auth.Caller, filter Filter) (api.ReportMetrics, error) {
	var metrics api.ReportMetrics
	err := s.readSnapshot(ctx, caller, filter, func(reader rollupReader) error {
		b := newBreakdown(reader.getPeriod())
		if err := reader.visitRollups(ctx, b.isMonthly, summaryColumns, b.addRollup); err != nil {
			return err
		}
		metrics = api.ReportMetrics{GeneratedAt: reader.now, Summary: b.summarize(), Categories: b.listCategories()}
		metrics.TrendInterval, metrics.Trend = b.buildTrend()
		var err error
		if metrics.Zones, err = b.rankZones(ctx, reader.tx); err != nil {
			return err
		}
		if filter.From != nil {
			metrics.PreviousSummary, metrics.PreviousDayCount, err = summarizePreviousPeriod(ctx, reader)
		}
		return err
	})
	return metrics, err
}

// summarizePreviousPeriod covers as many days before the filter's period as have passed in it.
func summarizePreviousPeriod(ctx context.Context, reader rollupReader) (*api.ReportSummary, *int, error) {
	start := getDate(reader.filter.From.Time)
	dayCount := period{start, getDate(reader.now) + 1}.limitTo(nil, reader.filter.To).countDays()
	if dayCount == 0 {
		return nil, nil, nil
	}
	reader.filter.From, reader.filter.To = new((start - date(dayCount)).toAPI()), new((start - 1).toAPI())
	var total accumulator
	err := reader.visitRollups(ctx, true, summaryColumns, total.addRollup)
	return new(total.summarize()), &dayCount, err
}

// A breakdown adds up rollups by zone, interval and category.
type breakdown struct {
	isMonthly  bool
	zones      map[uuid.UUID]*accumulator
	intervals  map[date]*accumulator
	categories [len(categories)]accumulator
}

func newBreakdown(p period) *breakdown {
	b := &breakdown{
		isMonthly: p.countDays() > maxDailyTrendDays,
		zones:     map[uuid.UUID]*accumulator{}, intervals: map[date]*accumulator{},
	}
	for _, part := range p.split(b.isMonthly) {
		b.intervals[b.getIntervalStart(part)] = &accumulator{}
	}
	return b
}

func (b *breakdown) getIntervalStart(p period) date {
	if b.isMonthly {
		return p.start.getMonth().start
	}
	return p.start
}

func (b *breakdown) addRollup(r rollup) {
	if b.zones[r.zoneID] == nil {
		b.zones[r.zoneID] = &accumulator{}
	}
	b.zones[r.zoneID].addRollup(r)
	b.intervals[b.getIntervalStart(r.period)].addCounts(r)
	for key, count := range decodeCounter(r.counts) {
		b.categories[key/measureCount].counts[key%measureCount] += count
	}
}

func (b *breakdown) summarize() api.ReportSummary {
	var total accumulator
	for _, zone := range b.zones {
		total.addAccumulator(zone)
	}
	return total.summarize()
}

func (b *breakdown) buildTrend() (api.TrendInterval, []api.TrendPoint) {
	points := []api.TrendPoint{}
	for _, start := range slices.Sorted(maps.Keys(b.intervals)) {
		summary := b.intervals[start].summarize()
		points = append(points, api.TrendPoint{
			Date: start.toAPI(), ReportCount: summary.ReportCount,
			ResolvedCount: summary.StatusCounts.Resolved, ComplianceRate: summary.ComplianceRate,
		})
	}
	if b.isMonthly {
		return api.TrendIntervalMonth, points
	}
	return api.TrendIntervalDay, points
}

func (b *breakdown) listCategories() []api.CategoryMetrics {
	items := []api.CategoryMetrics{}
	for index, category := range categories {
		if summary := b.categories[index].summarize(); summary.ReportCount > 0 {
			items = append(items, api.CategoryMetrics{Category: category, Summary: summary})
		}
	}
	slices.SortStableFunc(items, func(x, y api.CategoryMetrics) int { return y.Summary.ReportCount - x.Summary.ReportCount })
	return items
}

// rankZones puts the lowest compliance first, and zones with nothing due last.
func (b *breakdown) rankZones(ctx context.Context, tx pgx.Tx) ([]api.ZoneMetrics, error) {
	zones, err := database.CollectRows(ctx, tx, pgx.RowToStructByNameLax[api.ZoneMetrics],
		`SELECT id, name FROM zones WHERE id = ANY($1) ORDER BY name, id`, slices.Collect(maps.Keys(b.zones)))
	if err != nil {
		return nil, fmt.Errorf("select zone names: %w", err)
	}
	for index := range zones {
		zones[index].Summary = b.zones[zones[index].ID].summarize()
	}
	getRate := func(zone api.ZoneMetrics) float64 { return *cmp.Or(zone.Summary.ComplianceRate, new(math.Inf(1))) }
	slices.SortStableFunc(zones, func(x, y api.ZoneMetrics) int { return cmp.Compare(getRate(x), getRate(y)) })
	return zones, nil
}
