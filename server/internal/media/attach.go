package media

import (
	"context"
	"fmt"
	"net/url"
	"path"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
)

// Attach keeps the files of urls from expiring and returns their ids in order, never nil. Only the
// uploader can attach a file. An error names field, and the caller must roll tx back.
func Attach(
	ctx context.Context, tx pgx.Tx, uploaderID uuid.UUID, field string, kind api.MediaKind, urls []string, now time.Time,
) ([]uuid.UUID, error) {
	ids, err := parseURLs(field, urls)
	if err != nil || len(ids) == 0 {
		return ids, err
	}
	kinds, err := database.CollectRows(ctx, tx, pgx.RowTo[api.MediaKind], `
		UPDATE media SET expires_at = NULL
		WHERE id = ANY($1) AND uploader_id = $2 AND (expires_at IS NULL OR expires_at > $3)
		RETURNING kind`, ids, uploaderID, now)
	if err != nil {
		return nil, fmt.Errorf("attach media: %w", err)
	}
	if len(kinds) < len(ids) {
		return nil, apperror.New(apperror.KindInvalid, api.ErrorCodeMediaExpired,
			"%s names a file that has expired or that the caller did not upload", field).
			WithField(field, api.FieldErrorCodeInvalid, nil)
	}
	if slices.ContainsFunc(kinds, func(actual api.MediaKind) bool { return actual != kind }) {
		return nil, apperror.InvalidField(field, api.FieldErrorCodeInvalid, "%s names a file whose kind is not %s", field, kind)
	}
	return ids, nil
}

// AttachEvidence attaches a before or after photo. It refuses one with the bytes of another.
func AttachEvidence(
	ctx context.Context, tx pgx.Tx, uploaderID uuid.UUID, field, photoURL string, now time.Time,
) (uuid.UUID, error) {
	ids, err := Attach(ctx, tx, uploaderID, field, api.MediaKindPhoto, []string{photoURL}, now)
	if err != nil {
		return uuid.Nil, err
	}
	result, err := tx.Exec(ctx, `UPDATE media SET is_evidence = true WHERE id = $1 AND NOT is_evidence`, ids[0])
	if err != nil && !database.IsViolation(err, "media_evidence_index") {
		return uuid.Nil, fmt.Errorf("mark media %s as evidence: %w", ids[0], err)
	}
	if err != nil || result.RowsAffected() == 0 {
		return uuid.Nil, apperror.New(apperror.KindInvalid, api.ErrorCodeDuplicatePhoto,
			"%s has the same bytes as another before or after photo", field).
			WithField(field, api.FieldErrorCodeDuplicate, nil)
	}
	return ids[0], nil
}

// parseURLs ignores the host and the signature: the uploader check grants the right to attach.
func parseURLs(field string, urls []string) ([]uuid.UUID, error) {
	ids := make([]uuid.UUID, 0, len(urls))
	for _, rawURL := range urls {
		var id uuid.UUID
		parsedURL, err := url.Parse(rawURL)
		if err == nil {
			id, err = uuid.Parse(path.Base(parsedURL.Path))
		}
		if err != nil {
			return nil, apperror.InvalidField(field, api.FieldErrorCodeInvalid, "%s is not a URL from POST /media", field)
		}
		if slices.Contains(ids, id) {
			return nil, apperror.InvalidField(field, api.FieldErrorCodeDuplicate, "%s names media %s twice", field, id)
		}
		ids = append(ids, id)
	}
	return ids, nil
}
