package report

import (
	"context"
	"fmt"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reportfilter"
)

// The caps bound the rows that a count reads, so that its time does not grow with the table.
// A search has to read table rows, where the other filters read only an index.
const (
	defaultCountCap = 2500
	searchCountCap  = 250
)

func getCountCap(filter reportfilter.Filter) int {
	if filter.Search != nil && *filter.Search != "" {
		return searchCountCap
	}
	return defaultCountCap
}

// List returns one page of the supervisor's complaints table, newest first.
func (s *Service) List(
	ctx context.Context, caller auth.Caller, filter reportfilter.Filter, cursor *string, limit *int,
) (api.ReportPage, error) {
	page, err := database.ParsePage[database.TimeKey](cursor, limit)
	if err != nil {
		return api.ReportPage{}, err
	}
	conditions, err := filter.BuildConditions(caller, s.Clock.Now())
	if err != nil {
		return api.ReportPage{}, err
	}
	// Reading this far ahead usually gives the count too, which spares a second scan.
	countCap := getCountCap(filter)
	keys, err := s.selectKeys(ctx, "reports", conditions, page.After, max(page.QueryLimit(), searchCountCap+1))
	if err != nil {
		return api.ReportPage{}, err
	}
	ids, nextCursor := trimKeys(page, keys)
	totalCount := len(keys)
	if page.After != nil || (totalCount > searchCountCap && totalCount <= countCap) {
		if totalCount, err = s.countMatches(ctx, caller, filter, countCap+1); err != nil {
			return api.ReportPage{}, err
		}
	}
	items, err := s.ListByIDs(ctx, caller, ids)
	return api.ReportPage{
		Items: items, NextCursor: nextCursor, TotalCount: min(totalCount, countCap), IsTotalCountCapped: totalCount > countCap,
	}, err
}

// CountQueues returns the number of reports in each queue that match the rest of the filter.
func (s *Service) CountQueues(ctx context.Context, caller auth.Caller, filter reportfilter.Filter) (api.QueueCounts, error) {
	counts := api.QueueCounts{Cap: getCountCap(filter)}
	for _, target := range []struct {
		queue *api.ReportQueue
		count *int
	}{
		{nil, &counts.All},
		{new(api.ReportQueueNeedsAction), &counts.NeedsAction},
		{new(api.ReportQueueOverdue), &counts.Overdue},
		{new(api.ReportQueueBlocked), &counts.Blocked},
		{new(api.ReportQueueReopened), &counts.Reopened},
		{new(api.ReportQueueReview), &counts.Review},
	} {
		filter.Queue = target.queue
		count, err := s.countMatches(ctx, caller, filter, counts.Cap)
		if err != nil {
			return api.QueueCounts{}, err
		}
		*target.count = count
	}
	return counts, nil
}

func (s *Service) countMatches(ctx context.Context, caller auth.Caller, filter reportfilter.Filter, limit int) (int, error) {
	conditions, err := filter.BuildConditions(caller, s.Clock.Now())
	if err != nil {
		return 0, err
	}
	query := fmt.Sprintf(`SELECT count(*) FROM (SELECT FROM reports r WHERE %s LIMIT %d) matches`, conditions.SQL(), limit)
	var count int
	if err := s.DB.QueryRow(ctx, query, append([]any{customPlan}, conditions.Arguments...)...).Scan(&count); err != nil {
		return 0, fmt.Errorf("count reports: %w", err)
	}
	return count, nil
}
