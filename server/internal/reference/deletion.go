package reference

import (
	"context"
	"errors"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
)

// RequireUnused runs countQuery with id as $1. Each column counts the rows of one kind that use
// the row; any count above zero gives an in_use error whose usages are named after the columns.
func RequireUnused(ctx context.Context, querier database.Querier, id uuid.UUID, countQuery string) error {
	usages, err := database.CollectOneRow(ctx, querier, pgx.RowToMap, countQuery, id)
	if err != nil {
		return err
	}
	maps.DeleteFunc(usages, func(_ string, rowCount any) bool { return rowCount == int64(0) })
	if len(usages) == 0 {
		return nil
	}
	usageNames := strings.Join(slices.Sorted(maps.Keys(usages)), ", ")
	return apperror.New(apperror.KindConflict, api.ErrorCodeInUse, "row %s is in use by: %s", id, usageNames).
		WithParam("usages", usages)
}

// Archive hides the active row of table with id, locks it, and returns its name. It returns
// pgx.ErrNoRows if there is none.
func Archive(ctx context.Context, tx pgx.Tx, table string, id uuid.UUID, now time.Time) (string, error) {
	var name string
	err := tx.QueryRow(ctx, `
		UPDATE `+table+` SET archived_at = $2
		WHERE id = $1 AND archived_at IS NULL
		RETURNING name`, id, now).Scan(&name)
	return name, err
}

// DeleteUnlessReferenced deletes an archived row of table, or keeps it if history refers to it.
func DeleteUnlessReferenced(ctx context.Context, tx pgx.Tx, table string, id uuid.UUID) error {
	err := pgx.BeginFunc(ctx, tx, func(savepoint pgx.Tx) error {
		_, err := savepoint.Exec(ctx, `DELETE FROM `+table+` WHERE id = $1`, id)
		return err
	})
	if violation, ok := errors.AsType[*pgconn.PgError](err); ok && violation.Code == pgerrcode.ForeignKeyViolation {
		return nil
	}
	return err
}

// AuditDeletion records that the caller deleted the row of recordType with id and name.
func AuditDeletion(ctx context.Context, tx pgx.Tx, recordType string, id uuid.UUID, name string, now time.Time) error {
	return audit.Record(ctx, tx, audit.Entry{
		Action:   api.AuditActionRecordDeleted,
		ActorID:  auth.GetCaller(ctx).ID,
		TargetID: id,
		Details:  map[string]any{"type": recordType, "name": name},
		At:       now,
	})
}

// TranslateNoRows turns pgx.ErrNoRows into a not_found error, and returns any other error unchanged.
func TranslateNoRows(err error, resourceName string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.NotFound(resourceName, id)
	}
	return err
}
