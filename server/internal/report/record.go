// Package report stores reports and their history, and presents them to each kind of viewer.
// Package lifecycle decides when they change.
package report

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/lifecycle/transition"
)

// Progress is the part of a report that its merged duplicates mirror.
type Progress struct {
	Status       api.ReportStatus
	TaskID       *uuid.UUID
	IsBlocked    bool
	AssignedAt   *time.Time
	ResolvedAt   *time.Time
	RejectedAt   *time.Time
	ConfirmedAt  *time.Time
	RejectReason *string
	ReopenCount  int
}

// Record is what a transition reads and writes, with the dispatch settings of the report's zone.
type Record struct {
	Progress
	geo.Point
	ID                  uuid.UUID
	Reference           string
	Category            api.ReportCategory
	ZoneID              uuid.UUID
	AuthorID            *uuid.UUID
	MergedIntoID        *uuid.UUID
	ReviewReasons       []api.ReviewReason
	AutoAssign          bool
	StartTimeoutMinutes int
}

const recordColumns = `
	r.id, r.reference, r.category, r.zone_id, r.author_id, r.merged_into_id, r.review_reasons, r.lat, r.lon,
	r.status, r.task_id, r.is_blocked, r.assigned_at, r.resolved_at, r.rejected_at, r.confirmed_at,
	r.reject_reason, r.reopen_count, z.auto_assign, z.start_timeout_minutes`

// State returns the input of the transition table.
func (r Record) State() transition.ReportState {
	return transition.ReportState{
		Status:      r.Status,
		ResolvedAt:  r.ResolvedAt,
		ReopenCount: r.ReopenCount,
		IsConfirmed: r.ConfirmedAt != nil,
		NeedsReview: len(r.ReviewReasons) > 0,
		IsMerged:    r.MergedIntoID != nil,
	}
}

// IsWrittenBy reports whether the user is the report's author.
func (r Record) IsWrittenBy(userID uuid.UUID) bool {
	return r.AuthorID != nil && *r.AuthorID == userID
}

// Lock returns a report and locks it until tx ends. The lock also guards the report's tasks,
// followers and merged duplicates.
func Lock(ctx context.Context, tx pgx.Tx, id uuid.UUID) (*Record, error) {
	// The zone is joined outside the lock, because the previous holder can move the report.
	record, err := database.CollectOneRow(ctx, tx, pgx.RowToAddrOfStructByName[Record], `
		SELECT `+recordColumns+`
		FROM (SELECT * FROM reports WHERE id = $1 FOR NO KEY UPDATE) r
		JOIN zones z ON z.id = r.zone_id`, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.NotFound("report", id)
	}
	if err != nil {
		return nil, fmt.Errorf("lock report %s: %w", id, err)
	}
	return record, nil
}

// LockWithPrimary locks the report that id was merged into, and then id itself. The two results
// are the same Record if id was not merged.
func LockWithPrimary(ctx context.Context, tx pgx.Tx, id uuid.UUID) (record, primary *Record, err error) {
	var primaryID uuid.UUID
	err = tx.QueryRow(ctx, `SELECT coalesce((SELECT merged_into_id FROM reports WHERE id = $1), $1)`, id).Scan(&primaryID)
	if err != nil {
		return nil, nil, fmt.Errorf("select primary of report %s: %w", id, err)
	}
	if primary, err = Lock(ctx, tx, primaryID); err != nil {
		return nil, nil, err
	}
	record = primary
	if primaryID != id {
		if record, err = Lock(ctx, tx, id); err != nil {
			return nil, nil, err
		}
	}
	// The previous holder of the lock can have merged the report, or withdrawn its primary.
	if *cmp.Or(record.MergedIntoID, &id) != primaryID {
		return LockWithPrimary(ctx, tx, id)
	}
	return record, primary, nil
}

// Event is one row of a report's history.
type Event struct {
	Action api.ReportAction
	// ByUserID is nil for an automatic action.
	ByUserID *uuid.UUID
	// WorkerID is the worker of the task that the action concerns.
	WorkerID    *uuid.UUID
	At          time.Time
	Note        *string
	BlockReason *api.BlockReason
}

// Subscriber is an author or follower, with the report under which they know the problem.
type Subscriber struct {
	UserID    uuid.UUID
	ReportID  uuid.UUID
	Reference string
	Category  api.ReportCategory
}

// Save writes the record's progress and the event to the report and to its merged duplicates, and
// returns their subscribers.
func Save(
	ctx context.Context, tx pgx.Tx, record *Record, previousStatus api.ReportStatus, event Event, now time.Time,
) ([]Subscriber, error) {
	subscribers, err := database.CollectRows(ctx, tx, pgx.RowToStructByPos[Subscriber], `
		WITH changed AS (
			UPDATE reports SET
				status = @status, task_id = @taskID, is_blocked = @isBlocked, assigned_at = @assignedAt,
				-- A duplicate can be newer than work that was done offline.
				resolved_at = CASE WHEN @resolvedAt::timestamptz < created_at THEN created_at ELSE @resolvedAt END,
				rejected_at = @rejectedAt, confirmed_at = @confirmedAt, reject_reason = @rejectReason,
				reopen_count = @reopenCount, review_reasons = @reviewReasons, updated_at = @now
			WHERE id = @id OR merged_into_id = @id
			RETURNING id, reference, category, author_id
		), events AS (
			INSERT INTO status_events
				(id, report_id, action, from_status, to_status, by_user_id, worker_id, at, note, block_reason)
			SELECT @eventID, id, @action, @previousStatus, @status, @byUserID, @workerID, @at, @note, @blockReason
			FROM changed
		)
		SELECT author_id, id, reference, category FROM changed WHERE author_id IS NOT NULL
		UNION
		SELECT f.user_id, c.id, c.reference, c.category FROM changed c JOIN report_followers f ON f.report_id = c.id`,
		pgx.StrictNamedArgs{
			"id": record.ID, "status": record.Status, "taskID": record.TaskID, "isBlocked": record.IsBlocked,
			"assignedAt": record.AssignedAt, "resolvedAt": record.ResolvedAt, "rejectedAt": record.RejectedAt,
			"confirmedAt": record.ConfirmedAt, "rejectReason": record.RejectReason, "reopenCount": record.ReopenCount,
			"reviewReasons": record.ReviewReasons, "now": now,
			"eventID": database.NewID(), "action": event.Action, "previousStatus": previousStatus,
			"byUserID": event.ByUserID, "workerID": event.WorkerID, "at": event.At, "note": event.Note,
			"blockReason": event.BlockReason,
		})
	if err != nil {
		return nil, fmt.Errorf("save report %s: %w", record.ID, err)
	}
	return subscribers, nil
}

// Move changes the position of a report and of its merged duplicates, which therefore stay in its
// zone. The SLA that was copied at creation stays.
func Move(ctx context.Context, tx pgx.Tx, id uuid.UUID, point geo.Point, zoneID uuid.UUID, address string) error {
	_, err := tx.Exec(ctx, `UPDATE reports SET lat = $2, lon = $3, zone_id = $4, address = $5 WHERE id = $1 OR merged_into_id = $1`,
		id, point.Lat, point.Lon, zoneID, address)
	if err != nil {
		return fmt.Errorf("move report %s: %w", id, err)
	}
	return nil
}

// LeaveDeletedZone moves a locked report and its duplicates into the zone that covers the pin now,
// if their own zone was deleted. A report that no zone covers stays where it is.
func LeaveDeletedZone(ctx context.Context, tx pgx.Tx, record *Record) error {
	err := tx.QueryRow(ctx, `
		WITH successor AS (
			SELECT id, auto_assign FROM zones
			WHERE id = (SELECT find_zone_id($3, $4) FROM zones WHERE id = $2 AND archived_at IS NOT NULL)
		), moved AS (
			UPDATE reports r SET zone_id = successor.id FROM successor WHERE r.id = $1 OR r.merged_into_id = $1
		)
		SELECT id, auto_assign FROM successor`,
		record.ID, record.ZoneID, record.Lat, record.Lon).Scan(&record.ZoneID, &record.AutoAssign)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("move report %s out of deleted zone %s: %w", record.ID, record.ZoneID, err)
	}
	return nil
}

// AddReviewReason puts a report in the Review queue, or adds to the reasons why it is there.
func AddReviewReason(ctx context.Context, tx pgx.Tx, id uuid.UUID, reason api.ReviewReason) error {
	_, err := tx.Exec(ctx, `UPDATE reports SET review_reasons = array_append(review_reasons, $2) WHERE id = $1`, id, reason)
	if err != nil {
		return fmt.Errorf("add review reason to report %s: %w", id, err)
	}
	return nil
}
