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

// maxAttendanceDays must fit the bit mask in countPresentWorkers.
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

// countPresentWorkers reads one bit mask per worker, in which bit n is set if they started a shift
// on day n of the period. That needs one index scan per worker, and no sort or hash of shifts.
func (s *Service) countPresentWorkers(ctx context.Context, conditions *database.Conditions, days period) (map[date]int, error) {
	starts, _ := listBounds(days.split(false))
	midnights := conditions.Bind(starts) + `::date[]::timestamptz[]`
	query := `
		SELECT (
			SELECT coalesce(bit_or(1::bigint << (width_bucket(start_at, (SELECT ` + midnights + `)) - 1)), 0) FROM shifts
			WHERE worker_id = u.id AND start_at >= ` + conditions.Bind(days.start.toTime()) + `::date::timestamptz
				AND start_at < ` + conditions.Bind(days.end.toTime()) + `::date::timestamptz)
		FROM users u WHERE ` + conditions.SQL()
	dayMasks, err := database.CollectRows(ctx, s.DB, pgx.RowTo[int64], query, conditions.Arguments...)
	if err != nil {
		return nil, fmt.Errorf("count present workers: %w", err)
	}
	presentCounts := map[date]int{}
	for day := days.start; day < days.end; day++ {
		presentCount := 0
		for _, dayMask := range dayMasks {
			presentCount += int(dayMask >> (day - days.start) & 1)
		}
		presentCounts[day] = presentCount
	}
	return presentCounts, nil
}
