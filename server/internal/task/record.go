// Package task stores the field work on a report, and presents it to workers.
// Package lifecycle decides when it changes, while it holds the lock on the task's report.
package task

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
)

// maxLatePhotoCount bounds the files that refused updates can add to one task.
const maxLatePhotoCount = 12

// Record is a row of the tasks table.
type Record struct {
	ID                    uuid.UUID
	ReportID              uuid.UUID
	ZoneID                uuid.UUID
	WorkerID              *uuid.UUID
	Status                api.TaskStatus
	IsAutomatic           bool
	CreatedAt             time.Time
	StartDeadline         *time.Time
	StartedAt             *time.Time
	StartLat              *float64
	StartLon              *float64
	EndedAt               *time.Time
	EndLat                *float64
	EndLon                *float64
	EndDistanceMeters     *int
	IsLocationMocked      bool
	BeforePhotoID         *uuid.UUID
	AfterPhotoID          *uuid.UUID
	LatePhotoIDs          []uuid.UUID
	Note                  *string
	BlockReason           *api.BlockReason
	IsVerificationPending bool
}

const recordColumns = `
	t.id, t.report_id, t.zone_id, t.worker_id, t.status, t.is_automatic, t.created_at, t.start_deadline,
	t.started_at, t.start_lat, t.start_lon, t.ended_at, t.end_lat, t.end_lon, t.end_distance_meters,
	t.is_location_mocked, t.before_photo_id, t.after_photo_id, t.late_photo_ids, t.note, t.block_reason,
	t.is_verification_pending`

// IsActive reports whether the task has not ended. A report has at most one active task.
func (r Record) IsActive() bool {
	return r.Status == api.TaskStatusOpen || r.Status == api.TaskStatusAccepted || r.Status == api.TaskStatusStarted
}

// IsHeldBy reports whether the worker is the task's worker.
func (r Record) IsHeldBy(workerID uuid.UUID) bool {
	return r.WorkerID != nil && *r.WorkerID == workerID
}

// HasLatePhotoCapacity reports whether another photo of a refused update can be kept.
func (r Record) HasLatePhotoCapacity() bool {
	return len(r.LatePhotoIDs) < maxLatePhotoCount
}

// Find returns a task.
func Find(ctx context.Context, querier database.Querier, id uuid.UUID) (*Record, error) {
	record, err := database.CollectOneRow(ctx, querier, pgx.RowToAddrOfStructByName[Record],
		`SELECT `+recordColumns+` FROM tasks t WHERE t.id = $1`, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.NotFound("task", id)
	}
	if err != nil {
		return nil, fmt.Errorf("select task %s: %w", id, err)
	}
	return record, nil
}

// Insert stores a new open or accepted task.
func Insert(ctx context.Context, tx pgx.Tx, record *Record) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO tasks (id, report_id, zone_id, worker_id, status, is_automatic, created_at, start_deadline)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		record.ID, record.ReportID, record.ZoneID, record.WorkerID, record.Status, record.IsAutomatic,
		record.CreatedAt, record.StartDeadline)
	if err != nil {
		return fmt.Errorf("insert task for report %s: %w", record.ReportID, err)
	}
	return nil
}

// Save writes every field that can change.
func Save(ctx context.Context, tx pgx.Tx, record *Record) error {
	_, err := tx.Exec(ctx, `
		UPDATE tasks SET worker_id = $2, status = $3, is_automatic = $4, start_deadline = $5,
			started_at = $6, start_lat = $7, start_lon = $8,
			ended_at = $9, end_lat = $10, end_lon = $11, end_distance_meters = $12, is_location_mocked = $13,
			before_photo_id = $14, after_photo_id = $15, late_photo_ids = coalesce($16::uuid[], '{}'),
			note = $17, block_reason = $18, is_verification_pending = $19
		WHERE id = $1`,
		record.ID, record.WorkerID, record.Status, record.IsAutomatic, record.StartDeadline,
		record.StartedAt, record.StartLat, record.StartLon,
		record.EndedAt, record.EndLat, record.EndLon, record.EndDistanceMeters, record.IsLocationMocked,
		record.BeforePhotoID, record.AfterPhotoID, record.LatePhotoIDs,
		record.Note, record.BlockReason, record.IsVerificationPending)
	if err != nil {
		return fmt.Errorf("save task %s: %w", record.ID, err)
	}
	return nil
}

// Outcome is the author's answer to "Is it clean now?".
type Outcome string

// The answers, which the metrics count per worker.
const (
	OutcomeConfirmed Outcome = "confirmed"
	OutcomeReopened  Outcome = "reopened"
)

// SetOutcome records the author's answer on a done task. It does nothing if id is nil.
func SetOutcome(ctx context.Context, tx pgx.Tx, id *uuid.UUID, outcome Outcome) error {
	if _, err := tx.Exec(ctx, `UPDATE tasks SET outcome = $2 WHERE id = $1`, id, outcome); err != nil {
		return fmt.Errorf("set outcome of task %v: %w", id, err)
	}
	return nil
}

// SaveRelease records when a worker lost a task.
func SaveRelease(ctx context.Context, tx pgx.Tx, taskID, workerID uuid.UUID, releasedAt time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO task_releases (task_id, worker_id, released_at) VALUES ($1, $2, $3)
		ON CONFLICT (task_id, worker_id) DO UPDATE SET released_at = excluded.released_at`, taskID, workerID, releasedAt)
	if err != nil {
		return fmt.Errorf("save release of task %s: %w", taskID, err)
	}
	return nil
}

// FindReleaseTime returns when a worker last lost a task, or nil if they never did.
func FindReleaseTime(ctx context.Context, tx pgx.Tx, taskID, workerID uuid.UUID) (*time.Time, error) {
	releasedAt, err := database.CollectOneRow(ctx, tx, pgx.RowTo[*time.Time],
		`SELECT max(released_at) FROM task_releases WHERE task_id = $1 AND worker_id = $2`, taskID, workerID)
	if err != nil {
		return nil, fmt.Errorf("select release of task %s: %w", taskID, err)
	}
	return releasedAt, nil
}
