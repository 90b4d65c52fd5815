package analytics

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
)

const maxAttendanceDays = 31

// GetAttendanceMetrics counts the workers of the filter's zones who started a shift on each day.
func (s *Service) GetAttendanceMetrics(ctx context.Context, caller auth.Caller, filter Filter) (api.AttendanceMetrics, error) {
	now := s.Clock.Now()
	conditions, err := buildWorkerConditions(caller, filter, now)
	if err != nil {
		return api.AttendanceMetrics{}, err
	}
	metrics := api.AttendanceMetrics{Days: []api.AttendanceDay{}}
	var firstShiftAt *time.Time
	err = s.DB.QueryRow(ctx, `
		SELECT count(*), count(s.id), (SELECT min(start_at) FROM shifts)
		FROM users u LEFT JOIN shifts s ON s.worker_id = u.id AND s.end_at IS NULL
		WHERE `+conditions.SQL(), conditions.Arguments...).Scan(&metrics.WorkerCount, &metrics.OnShiftCount, &firstShiftAt)
	if err != nil {
		return api.AttendanceMetrics{}, fmt.Errorf("count workers: %w", err)
	}

	today := getDate(now)
	// The days before the deployment's first shift are not absences.
	days := period{getDate(*cmp.Or(firstShiftAt, &now)), today + 1}.limitTo(filter.From, filter.To)
	days.start = max(days.start, days.end-maxAttendanceDays)
	presentCounts, err := s.countPresentWorkers(ctx, conditions, days)
	if err != nil {
		return api.AttendanceMetrics{}, err
	}
	presentTotal, expectedTotal := 0, 0
	for day := days.start; day < days.end; day++ {
		metrics.Days = append(metrics.Days, api.AttendanceDay{Date: day.toAPI(), PresentCount: presentCounts[day]})
		// Today's later shifts have not started, so it would lower the rate of a longer period.
		if day != today || days.countDays() == 1 {
			presentTotal += presentCounts[day]
			expectedTotal += metrics.WorkerCount
		}
	}
	metrics.AttendanceRate = computeRatio(presentTotal, expectedTotal)
	return metrics, nil
}

func (s *Service) countPresentWorkers(ctx context.Context, conditions *database.Conditions, days period) (map[date]int, error) {
	starts, _ := listBounds(days.split(false))
	query := `
		WITH workers AS MATERIALIZED (SELECT id FROM users u WHERE ` + conditions.SQL() + `)
		SELECT day, (
			SELECT count(*) FROM workers WHERE id IN (
				SELECT worker_id FROM shifts WHERE start_at >= day::timestamptz AND start_at < (day + 1)::timestamptz)
		)
		FROM unnest(` + conditions.Bind(starts) + `::date[]) AS day`
	rows, err := s.DB.Query(ctx, query, conditions.Arguments...)
	if err != nil {
		return nil, fmt.Errorf("count present workers: %w", err)
	}
	presentCounts := map[date]int{}
	var day time.Time
	var presentCount int
	_, err = pgx.ForEachRow(rows, []any{&day, &presentCount}, func() error {
		presentCounts[getDate(day)] = presentCount
		return nil
	})
	return presentCounts, err
}
