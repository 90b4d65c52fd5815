package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/idempotency"
)

// unresolvedReportRetention leaves two days of margin within the promised 30.
const unresolvedReportRetention = 28 * 24 * time.Hour

// userErasureStatements run in this order. An expired media row is no longer served, and the
// media package deletes its file. Foreign keys remove every other reference to the user.
var userErasureStatements = []string{
	`INSERT INTO pending_report_erasures (report_id, deadline)
	SELECT id, @deadline FROM reports WHERE author_id = @userID`,

	// The files of a report, and the photos of its tasks, go when that report is erased.
	`UPDATE media SET expires_at = @now
	WHERE uploader_id = @userID AND NOT is_evidence AND id NOT IN (
		SELECT unnest(array_remove(photo_ids || voice_id, NULL)) FROM reports WHERE author_id = @userID
		UNION ALL
		SELECT unnest(late_photo_ids) FROM tasks WHERE worker_id = @userID
		UNION ALL
		SELECT unnest(late_photo_ids) FROM tasks WHERE id IN (SELECT task_id FROM task_releases WHERE worker_id = @userID)
	)`,

	`UPDATE reports SET description = '', client_id = NULL WHERE author_id = @userID`,
	`UPDATE reports SET reject_reason = NULL
	WHERE id IN (SELECT report_id FROM status_events WHERE by_user_id = @userID AND to_status = 'rejected')`,
	`UPDATE status_events SET note = NULL WHERE by_user_id = @userID`,
	`UPDATE tasks SET note = NULL WHERE worker_id = @userID`,
	`UPDATE ratings SET comment = NULL, photo_ids = '{}', flag_count = 0 WHERE user_id = @userID`,
	`DELETE FROM users WHERE id = @userID`,
}

// reportErasureStatements round positions to 3 decimals, about 110 m, and remove all media.
var reportErasureStatements = []string{
	`UPDATE media SET expires_at = @now WHERE id IN (
		SELECT unnest(photo_ids || voice_id) FROM reports WHERE id = ANY (@reportIDs)
		UNION ALL
		SELECT unnest(late_photo_ids || before_photo_id || after_photo_id) FROM tasks WHERE report_id = ANY (@reportIDs)
	)`,
	`UPDATE reports SET photo_ids = '{}', voice_id = NULL, lat = round(lat::numeric, 3), lon = round(lon::numeric, 3)
	WHERE id = ANY (@reportIDs)`,
	`UPDATE tasks SET before_photo_id = NULL, after_photo_id = NULL, late_photo_ids = '{}',
		start_lat = round(start_lat::numeric, 3), start_lon = round(start_lon::numeric, 3),
		end_lat = round(end_lat::numeric, 3), end_lon = round(end_lon::numeric, 3)
	WHERE report_id = ANY (@reportIDs)`,
	`DELETE FROM pending_report_erasures WHERE report_id = ANY (@reportIDs)`,
}

// These queries select the resources whose responses, stored for other users, hold the erased data.
const (
	userResourcesQuery = `
		SELECT @userID::uuid
		UNION SELECT id FROM alerts WHERE user_id = @userID OR acknowledged_by = @userID
		UNION SELECT report_id FROM status_events WHERE by_user_id = @userID OR worker_id = @userID
		UNION SELECT report_id FROM tasks WHERE worker_id = @userID
		UNION SELECT t.id FROM tasks t JOIN reports r ON r.id = t.report_id WHERE r.author_id = @userID`
	reportResourcesQuery = `
		SELECT unnest(@reportIDs::uuid[])
		UNION SELECT id FROM tasks WHERE report_id = ANY (@reportIDs)`
)

func (s *Service) eraseUser(ctx context.Context, userID uuid.UUID) error {
	err := s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var requestedAt time.Time
		err := tx.QueryRow(ctx,
			`SELECT deletion_requested_at FROM users WHERE id = $1 AND deletion_requested_at IS NOT NULL FOR UPDATE`,
			userID).Scan(&requestedAt)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		arguments := pgx.NamedArgs{"userID": userID, "now": now, "deadline": requestedAt.Add(unresolvedReportRetention)}
		if err := deleteStoredResponses(ctx, tx, userResourcesQuery, arguments); err != nil {
			return err
		}
		if err := executeStatements(ctx, tx, userErasureStatements, arguments); err != nil {
			return err
		}
		if err := s.eraseDueReports(ctx); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{Action: api.AuditActionUserDeleted, TargetID: userID, At: now})
	})
	if err != nil {
		return fmt.Errorf("erase user %s: %w", userID, err)
	}
	return nil
}

// eraseDueReports spares an unresolved report until its deadline, because a worker needs its pin
// and its photos.
func (s *Service) eraseDueReports(ctx context.Context) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		now := s.Clock.Now()
		reportIDs, err := database.CollectRows(ctx, tx, pgx.RowTo[uuid.UUID], `
			SELECT id FROM reports JOIN pending_report_erasures ON report_id = id
			WHERE deadline <= $1 OR status IN ('resolved', 'rejected', 'withdrawn')
			ORDER BY id FOR NO KEY UPDATE OF reports`, now)
		if err != nil {
			return fmt.Errorf("list reports to erase: %w", err)
		}
		arguments := pgx.NamedArgs{"reportIDs": reportIDs, "now": now}
		if err := deleteStoredResponses(ctx, tx, reportResourcesQuery, arguments); err != nil {
			return err
		}
		return executeStatements(ctx, tx, reportErasureStatements, arguments)
	})
}

func deleteStoredResponses(ctx context.Context, tx pgx.Tx, resourcesQuery string, arguments pgx.NamedArgs) error {
	resourceIDs, err := database.CollectRows(ctx, tx, pgx.RowTo[uuid.UUID], resourcesQuery, arguments)
	if err != nil {
		return fmt.Errorf("select resources with stored responses: %w", err)
	}
	return idempotency.DeleteResponses(ctx, tx, resourceIDs)
}

func executeStatements(ctx context.Context, tx pgx.Tx, statements []string, arguments pgx.NamedArgs) error {
	for index, statement := range statements {
		if _, err := tx.Exec(ctx, statement, arguments); err != nil {
			return fmt.Errorf("erasure statement %d: %w", index, err)
		}
	}
	return nil
}
