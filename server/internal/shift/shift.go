// Package shift records workers' attendance.
package shift

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
)

const (
	maxDuration     = 16 * time.Hour
	historyDayCount = 30
)

// columns selects an api.Shift from shifts.
const columns = `id, worker_id, start_at, start_lat, start_lon, end_at, end_lat, end_lon, is_auto_closed,
	(SELECT count(*) FROM tasks t
	 WHERE t.worker_id = shifts.worker_id AND t.status = 'done'
		AND t.ended_at BETWEEN start_at AND coalesce(end_at, 'infinity')) AS completed_task_count`

// Service starts, ends and lists shifts.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// ListJobs returns the job that closes forgotten shifts.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{jobs.DefineRecurring("shift:close_expired", "@every 1m", s.CloseExpired)}
}

// Start opens a shift at its capture time, but never inside the worker's previous shift.
func (s *Service) Start(ctx context.Context, workerID uuid.UUID, input api.ShiftEventInput) (api.Shift, error) {
	startAt := clock.ResolveCaptureTime(input.CapturedAt, s.Clock.Now())
	if err := s.closeExpiredShift(ctx, workerID, startAt); err != nil {
		return api.Shift{}, err
	}
	shift, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[api.Shift], `
		INSERT INTO shifts (id, worker_id, start_at, start_lat, start_lon)
		VALUES ($1, $2, greatest($3, (SELECT end_at FROM shifts WHERE worker_id = $2 ORDER BY start_at DESC LIMIT 1)), $4, $5)
		ON CONFLICT (worker_id) WHERE end_at IS NULL DO NOTHING
		RETURNING `+columns, database.NewID(), workerID, startAt, input.Lat, input.Lon)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Shift{}, apperror.New(apperror.KindConflict, api.ErrorCodeShiftAlreadyOpen, "the worker has an open shift")
	}
	if err != nil {
		return api.Shift{}, fmt.Errorf("insert shift: %w", err)
	}
	return shift, nil
}

// End closes the worker's latest shift at its capture time. An end that was captured offline,
// before the shift closed itself, replaces the automatic end.
func (s *Service) End(ctx context.Context, workerID uuid.UUID, input api.ShiftEventInput) (api.Shift, error) {
	endAt := clock.ResolveCaptureTime(input.CapturedAt, s.Clock.Now())
	if err := s.closeExpiredShift(ctx, workerID, endAt); err != nil {
		return api.Shift{}, err
	}
	shift, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[api.Shift], `
		UPDATE shifts SET end_at = greatest($2, start_at), end_lat = $3, end_lon = $4, is_auto_closed = false
		WHERE id = (SELECT id FROM shifts WHERE worker_id = $1 ORDER BY start_at DESC, id DESC LIMIT 1)
			AND (end_at IS NULL OR (is_auto_closed AND $2 < end_at))
		RETURNING `+columns, workerID, endAt, input.Lat, input.Lon)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Shift{}, apperror.New(apperror.KindConflict, api.ErrorCodeShiftNotOpen, "the worker has no open shift")
	}
	if err != nil {
		return api.Shift{}, fmt.Errorf("end shift: %w", err)
	}
	return shift, nil
}

// List returns the worker's shifts that started in the last 30 days, today included, newest first.
func (s *Service) List(ctx context.Context, workerID uuid.UUID) (api.ShiftList, error) {
	firstDay := clock.GetStartOfDay(s.Clock.Now()).AddDate(0, 0, 1-historyDayCount)
	shifts, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.Shift],
		`SELECT `+columns+` FROM shifts WHERE worker_id = $1 AND start_at >= $2 ORDER BY start_at DESC, id DESC`,
		workerID, firstDay)
	if err != nil {
		return api.ShiftList{}, fmt.Errorf("select shifts: %w", err)
	}
	return api.ShiftList{Items: shifts}, nil
}

// closeExpiredStatement ends, at the limit $2, the open shifts that have reached it by $1.
const closeExpiredStatement = `
	UPDATE shifts SET end_at = start_at + $2, is_auto_closed = true WHERE end_at IS NULL AND start_at + $2 <= $1`

// CloseExpired ends and flags every shift that has been open for 16 hours.
func (s *Service) CloseExpired(ctx context.Context) error {
	if _, err := s.DB.Exec(ctx, closeExpiredStatement, s.Clock.Now(), maxDuration); err != nil {
		return fmt.Errorf("close expired shifts: %w", err)
	}
	return nil
}

// closeExpiredShift makes a worker's request independent of when the job last ran.
func (s *Service) closeExpiredShift(ctx context.Context, workerID uuid.UUID, asOf time.Time) error {
	if _, err := s.DB.Exec(ctx, closeExpiredStatement+` AND worker_id = $3`, asOf, maxDuration, workerID); err != nil {
		return fmt.Errorf("close expired shift: %w", err)
	}
	return nil
}
