package report

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/media"
)

// Service reads reports on behalf of a caller.
type Service struct {
	DB     *database.DB
	Signer *media.Signer
	Clock  clock.Clock
}

// Get returns a report with its timeline to its author, its followers and its zone's supervisors.
func (s *Service) Get(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.Report, error) {
	row, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[viewRow],
		viewQuery+` WHERE r.id = $3`, caller.ID, true, id)
	if errors.Is(err, pgx.ErrNoRows) || (err == nil && !row.isVisibleTo(caller)) {
		return api.Report{}, apperror.NotFound("report", id)
	}
	if err != nil {
		return api.Report{}, fmt.Errorf("select report %s: %w", id, err)
	}
	return s.presentReport(row, caller), nil
}

// ListMine returns the reports that the caller wrote or follows, newest first, with their timelines.
func (s *Service) ListMine(ctx context.Context, caller auth.Caller, params api.ListMyReportsParams) (api.ReportList, error) {
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ReportList{}, err
	}
	var conditions database.Conditions
	if params.Status != nil && len(*params.Status) > 0 {
		conditions.Add("r.status = ANY(%s)", *params.Status)
	}
	source := fmt.Sprintf(`(
		SELECT id, created_at, status FROM reports WHERE author_id = %[1]s
		UNION
		SELECT id, reports.created_at, status FROM reports JOIN report_followers ON report_id = id WHERE user_id = %[1]s
	)`, conditions.Bind(caller.ID))
	keys, err := s.selectKeys(ctx, source, &conditions, page.After, page.QueryLimit())
	if err != nil {
		return api.ReportList{}, err
	}
	ids, nextCursor := trimKeys(page, keys)
	items, err := s.listByIDs(ctx, caller, ids, true)
	return api.ReportList{Items: items, NextCursor: nextCursor}, err
}

// ListByIDs returns those of the reports that the caller may see, in order, without timelines.
func (s *Service) ListByIDs(ctx context.Context, caller auth.Caller, ids []uuid.UUID) ([]api.Report, error) {
	return s.listByIDs(ctx, caller, ids, false)
}

func (s *Service) listByIDs(ctx context.Context, caller auth.Caller, ids []uuid.UUID, hasTimeline bool) ([]api.Report, error) {
	// The subquery hides the number of ids from the planner, which then reuses one plan.
	rows, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[viewRow],
		viewQuery+` WHERE r.id = ANY((SELECT $3::uuid[])::uuid[]) ORDER BY array_position($3, r.id)`, caller.ID, hasTimeline, ids)
	if err != nil {
		return nil, fmt.Errorf("select reports: %w", err)
	}
	views := make([]api.Report, 0, len(rows))
	for _, row := range rows {
		if row.isVisibleTo(caller) {
			views = append(views, s.presentReport(row, caller))
		}
	}
	return views, nil
}

// customPlan makes PostgreSQL plan a statement for its arguments. A prepared statement switches to
// one generic plan, although the best index depends on how rare the filtered values are.
const customPlan = pgx.QueryExecModeCacheDescribe

// selectKeys returns the sort keys of the rows of source that follow after, newest first. It adds
// to conditions.
func (s *Service) selectKeys(
	ctx context.Context, source string, conditions *database.Conditions, after *database.TimeKey, limit int,
) ([]database.TimeKey, error) {
	if after != nil {
		conditions.Add("(r.created_at, r.id) < (%s, %s)", after.Time, after.ID)
	}
	query := fmt.Sprintf(`SELECT r.created_at, r.id FROM %s r WHERE %s ORDER BY r.created_at DESC, r.id DESC LIMIT %d`,
		source, conditions.SQL(), limit)
	keys, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByPos[database.TimeKey],
		query, append([]any{customPlan}, conditions.Arguments...)...)
	if err != nil {
		return nil, fmt.Errorf("select page of reports: %w", err)
	}
	return keys, nil
}

// trimKeys returns the ids of the page and the next cursor.
func trimKeys(page database.Page[database.TimeKey], keys []database.TimeKey) ([]uuid.UUID, *string) {
	keys, nextCursor := database.TrimPage(page, keys, func(key database.TimeKey) database.TimeKey { return key })
	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	return ids, nextCursor
}
