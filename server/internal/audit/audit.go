// Package audit keeps the log of role changes, exports and deletions.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

// Entry is one audited action.
type Entry struct {
	Action api.AuditAction
	// ActorID is zero for the system.
	ActorID uuid.UUID
	// TargetID is zero if the action concerns no single row.
	TargetID uuid.UUID
	// Details outlives the accounts involved, so it must hold no personal data.
	Details map[string]any
	At      time.Time
}

// Record appends an entry. Pass the transaction of the action, so that both commit together.
func Record(ctx context.Context, querier database.Querier, entry Entry) error {
	_, err := querier.Exec(ctx, `
		INSERT INTO audit_entries (id, action, actor_id, target_id, details, created_at)
		VALUES ($1, $2, nullif($3::uuid, $7), nullif($4::uuid, $7), coalesce($5::jsonb, '{}'), $6)`,
		database.NewID(), entry.Action, entry.ActorID, entry.TargetID, entry.Details, entry.At, uuid.Nil)
	if err != nil {
		return fmt.Errorf("record audit entry %s: %w", entry.Action, err)
	}
	return nil
}

// ListEntries returns one page of the log, newest first.
func ListEntries(
	ctx context.Context, querier database.Querier, params api.ListAuditEntriesParams,
) (api.AuditEntryPage, error) {
	var result api.AuditEntryPage
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return result, err
	}
	var conditions database.Conditions
	if params.Action != nil {
		conditions.Add("entry.action = %s", *params.Action)
	}
	result.TotalCount, err = database.CountRows(ctx, querier, "audit_entries entry", conditions)
	if err != nil {
		return result, fmt.Errorf("count audit entries: %w", err)
	}

	if page.After != nil {
		conditions.Add("(entry.created_at, entry.id) < (%s, %s)", page.After.Time, page.After.ID)
	}
	query := `
		SELECT entry.id, entry.action, entry.actor_id, entry.target_id, entry.details, entry.created_at,
			coalesce(nullif(actor.display_name, ''), actor.email, actor.phone) AS actor_name,
			coalesce(nullif(target.display_name, ''), target.email, target.phone) AS target_name
		FROM audit_entries entry
		LEFT JOIN users actor ON actor.id = entry.actor_id
		LEFT JOIN users target ON target.id = entry.target_id
		WHERE ` + conditions.SQL() + `
		ORDER BY entry.created_at DESC, entry.id DESC
		LIMIT ` + conditions.Bind(page.QueryLimit())
	entries, err := database.CollectRows(ctx, querier, pgx.RowToStructByName[api.AuditEntry], query, conditions.Arguments...)
	if err != nil {
		return result, fmt.Errorf("list audit entries: %w", err)
	}
	result.Items, result.NextCursor = database.TrimPage(page, entries, func(entry api.AuditEntry) database.TimeKey {
		return database.TimeKey{Time: entry.CreatedAt, ID: entry.ID}
	})
	return result, nil
}
