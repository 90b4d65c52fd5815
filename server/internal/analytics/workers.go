package analytics

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
)

// buildWorkerConditions validates filter, and selects the active workers of its zones, aliased u.
func buildWorkerConditions(caller auth.Caller, filter Filter, now time.Time) (*database.Conditions, error) {
	if _, err := filter.toReportFilter().BuildConditions(caller, now); err != nil {
		return nil, err
	}
	conditions := &database.Conditions{}
	conditions.Add("u.role = 'worker' AND u.is_active")
	if zoneIDs := filter.toReportFilter().ResolveZoneIDs(caller); zoneIDs != nil {
		conditions.Add("u.id IN (SELECT user_id FROM user_zones WHERE zone_id = ANY(%s))", zoneIDs)
	}
	return conditions, nil
}

// buildShiftConditions selects the shifts, aliased s, that started in the filter's period.
func buildShiftConditions(filter Filter) *database.Conditions {
	conditions := &database.Conditions{}
	if filter.From != nil {
		conditions.Add("s.start_at >= %s::date::timestamptz", filter.From.Time)
	}
	if filter.To != nil {
		conditions.Add("s.start_at < (%s::date + 1)::timestamptz", filter.To.Time)
	}
	return conditions
}

type workerKey struct {
	DisplayName string    `json:"name"`
	ID          uuid.UUID `json:"id"`
}

// ListWorkers returns one page of workers, with their shifts and completions in the period.
func (s *Service) ListWorkers(ctx context.Context, caller auth.Caller, params api.ListWorkersParams) (api.WorkerPage, error) {
	var result api.WorkerPage
	page, err := database.ParsePage[workerKey](params.Cursor, params.Limit)
	if err != nil {
		return result, err
	}
	filter := Filter{ZoneIDs: params.ZoneID, From: params.From, To: params.To}
	conditions, err := buildWorkerConditions(caller, filter, s.Clock.Now())
	if err != nil {
		return result, err
	}
	if params.Search != nil {
		conditions.Add("u.display_name ILIKE %s", database.BuildContainsPattern(strings.TrimSpace(*params.Search)))
	}
	if params.IsOnShift != nil {
		conditions.Add("(s.id IS NOT NULL) = %s", *params.IsOnShift)
	}
	const source = `users u LEFT JOIN shifts s ON s.worker_id = u.id AND s.end_at IS NULL`
	result.TotalCount, err = database.CountRows(ctx, s.DB, source, *conditions)
	if err != nil {
		return result, fmt.Errorf("count workers: %w", err)
	}

	if page.After != nil {
		conditions.Add("(lower(u.display_name), u.id) > (lower(%s), %s)", page.After.DisplayName, page.After.ID)
	}
	query := `
		SELECT u.id, u.display_name, s.start_at AS on_shift_since, ARRAY(
			SELECT z.name FROM user_zones JOIN zones z ON z.id = zone_id
			WHERE user_id = u.id AND (` + conditions.Bind(caller.IsAdmin()) + ` OR z.id = ANY(` + conditions.Bind(caller.ZoneIDs) + `))
			ORDER BY z.name
		) AS zone_names
		FROM ` + source + ` WHERE ` + conditions.SQL() + `
		ORDER BY lower(u.display_name), u.id LIMIT ` + conditions.Bind(page.QueryLimit())
	workers, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByNameLax[api.Worker], query, conditions.Arguments...)
	if err != nil {
		return result, fmt.Errorf("list workers: %w", err)
	}
	result.Items, result.NextCursor = database.TrimPage(page, workers, func(worker api.Worker) workerKey {
		return workerKey{worker.DisplayName, worker.ID}
	})
	if err := s.addShiftTotals(ctx, filter, result.Items); err != nil {
		return result, err
	}
	return result, s.addCompletions(ctx, caller, filter, result.Items)
}

// addShiftTotals leaves out of the hours a shift that closed itself, since its end is unknown.
func (s *Service) addShiftTotals(ctx context.Context, filter Filter, workers []api.Worker) error {
	conditions := buildShiftConditions(filter)
	workerIDs := make([]uuid.UUID, len(workers))
	for index, worker := range workers {
		workerIDs[index] = worker.ID
	}
	query := `
		SELECT w.ordinal, count(DISTINCT s.start_at::date),
			coalesce(extract(epoch FROM sum(s.end_at - s.start_at) FILTER (WHERE NOT s.is_auto_closed)), 0)::bigint
		FROM unnest(` + conditions.Bind(workerIDs) + `::uuid[]) WITH ORDINALITY AS w (id, ordinal) JOIN shifts s ON s.worker_id = w.id
		WHERE ` + conditions.SQL() + ` GROUP BY w.ordinal`
	rows, err := s.DB.Query(ctx, query, conditions.Arguments...)
	if err != nil {
		return fmt.Errorf("sum shifts: %w", err)
	}
	var ordinal, dayCount, seconds int
	_, err = pgx.ForEachRow(rows, []any{&ordinal, &dayCount, &seconds}, func() error {
		workers[ordinal-1].PresentDayCount, workers[ordinal-1].ShiftSeconds = dayCount, seconds
		return nil
	})
	return err
}

func (s *Service) addCompletions(ctx context.Context, caller auth.Caller, filter Filter, workers []api.Worker) error {
	counts, err := s.countCompletions(ctx, caller, filter)
	for index := range workers {
		workers[index].Completions = counts.get(workers[index].ID).toAPI()
	}
	return err
}

// ListWorkerShifts returns one page of the shifts of a worker in the caller's zones.
func (s *Service) ListWorkerShifts(
	ctx context.Context, caller auth.Caller, workerID uuid.UUID, params api.ListWorkerShiftsParams,
) (api.WorkerShiftPage, error) {
	var result api.WorkerShiftPage
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return result, err
	}
	filter := Filter{From: params.From, To: params.To}
	if err := s.checkWorkerAccess(ctx, caller, filter, workerID); err != nil {
		return result, err
	}
	conditions := buildShiftConditions(filter)
	conditions.Add("s.worker_id = %s", workerID)
	result.TotalCount, err = database.CountRows(ctx, s.DB, "shifts s", *conditions)
	if err != nil {
		return result, fmt.Errorf("count the shifts of worker %s: %w", workerID, err)
	}

	if page.After != nil {
		conditions.Add("(s.start_at, s.id) < (%s, %s)", page.After.Time, page.After.ID)
	}
	query := `
		SELECT id, start_at, end_at, is_auto_closed,
			get_address_label(find_zone_id(start_lat, start_lon), start_lat, start_lon) AS start_address
		FROM shifts s WHERE ` + conditions.SQL() + ` ORDER BY start_at DESC, id DESC LIMIT ` + conditions.Bind(page.QueryLimit())
	shifts, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.WorkerShift], query, conditions.Arguments...)
	if err != nil {
		return result, fmt.Errorf("list the shifts of worker %s: %w", workerID, err)
	}
	result.Items, result.NextCursor = database.TrimPage(page, shifts, func(shift api.WorkerShift) database.TimeKey {
		return database.TimeKey{Time: shift.StartAt, ID: shift.ID}
	})
	return result, nil
}

func (s *Service) checkWorkerAccess(ctx context.Context, caller auth.Caller, filter Filter, workerID uuid.UUID) error {
	conditions, err := buildWorkerConditions(caller, filter, s.Clock.Now())
	if err != nil {
		return err
	}
	conditions.Add("u.id = %s", workerID)
	var exists bool
	err = s.DB.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users u WHERE `+conditions.SQL()+`)`, conditions.Arguments...).Scan(&exists)
	if err != nil {
		return fmt.Errorf("select worker %s: %w", workerID, err)
	}
	if !exists {
		return apperror.NotFound("worker", workerID)
	}
	return nil
}
