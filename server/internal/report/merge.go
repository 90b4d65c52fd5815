package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
)

// LinkDuplicate makes a report, and those merged into it earlier, duplicates of the primary report.
func LinkDuplicate(ctx context.Context, tx pgx.Tx, duplicateID, primaryID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE reports SET merged_into_id = $2, affected_count = 0 WHERE id = $1 OR merged_into_id = $1`,
		duplicateID, primaryID)
	if err != nil {
		return fmt.Errorf("link report %s to %s: %w", duplicateID, primaryID, err)
	}
	return UpdateAffectedCount(ctx, tx, primaryID)
}

// Unlink separates a report from those it was merged with, so that withdrawing it ends nobody
// else's report. If it was the primary, its oldest duplicate takes over. The followers stay with
// the problem. Unlink returns the primary report that remains, or nil if nothing was merged.
func Unlink(ctx context.Context, tx pgx.Tx, id uuid.UUID) (*uuid.UUID, error) {
	primaryID, err := database.CollectOneRow(ctx, tx, pgx.RowTo[*uuid.UUID], `
		SELECT coalesce(merged_into_id, (SELECT id FROM reports WHERE merged_into_id = $1 ORDER BY created_at, id LIMIT 1))
		FROM reports WHERE id = $1`, id)
	if err != nil || primaryID == nil {
		return nil, err
	}
	_, err = tx.Exec(ctx, `
		WITH moved AS (
			DELETE FROM report_followers WHERE report_id = $1 RETURNING user_id, created_at
		), followers AS (
			INSERT INTO report_followers (report_id, user_id, created_at)
			SELECT $2, user_id, created_at FROM moved
			ON CONFLICT DO NOTHING
		)
		UPDATE reports SET merged_into_id = CASE WHEN id NOT IN ($1, $2) THEN $2 END, affected_count = 0
		WHERE id = $1 OR merged_into_id = $1`, id, primaryID)
	if err != nil {
		return nil, fmt.Errorf("unlink report %s: %w", id, err)
	}
	return primaryID, UpdateAffectedCount(ctx, tx, *primaryID)
}

// UpdateAffectedCount counts the duplicates and distinct followers of a locked primary report.
func UpdateAffectedCount(ctx context.Context, tx pgx.Tx, primaryID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH duplicates AS (SELECT id FROM reports WHERE merged_into_id = $1)
		UPDATE reports SET affected_count = (SELECT count(*) FROM duplicates) + (
			SELECT count(DISTINCT user_id) FROM report_followers
			WHERE report_id = ANY(ARRAY(SELECT id FROM duplicates) || $1::uuid))
		WHERE id = $1`, primaryID)
	if err != nil {
		return fmt.Errorf("update affected_count of report %s: %w", primaryID, err)
	}
	return nil
}
