package facility

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
)

const latestCommentCount = 10

func (s *Service) listLatestComments(
	ctx context.Context, caller auth.Caller, facilityID uuid.UUID,
) ([]api.FacilityComment, error) {
	scanComment := func(row pgx.CollectableRow) (comment api.FacilityComment, err error) {
		var photoIDs []uuid.UUID
		err = row.Scan(&comment.ID, &comment.Stars, &comment.Comment, &photoIDs, &comment.CreatedAt,
			&comment.IsOwn, &comment.IsFlagged)
		comment.PhotoUrls = s.Signer.SignURLs(photoIDs)
		return comment, err
	}
	return database.CollectRows(ctx, s.DB, scanComment, `
		SELECT r.id, r.stars, r.comment, r.photo_ids, r.created_at, r.user_id IS NOT DISTINCT FROM $2,
			EXISTS (SELECT FROM comment_flags WHERE rating_id = r.id AND user_id = $2)
		FROM ratings r
		WHERE r.facility_id = $1 AND r.comment IS NOT NULL AND r.comment_hidden_at IS NULL
		ORDER BY r.created_at DESC, r.id DESC
		LIMIT $3`, facilityID, caller.ID, latestCommentCount)
}

// FlagComment puts a comment up for review. Each user's flag counts once, also after a review.
func (s *Service) FlagComment(ctx context.Context, caller auth.Caller, ratingID uuid.UUID) error {
	err := s.DB.QueryRow(ctx, `
		WITH new_flag AS (
			INSERT INTO comment_flags (rating_id, user_id)
			SELECT id, $2 FROM ratings WHERE id = $1 AND comment IS NOT NULL AND comment_hidden_at IS NULL
			ON CONFLICT DO NOTHING
			RETURNING rating_id
		)
		UPDATE ratings SET flag_count = flag_count + (SELECT count(*) FROM new_flag)
		WHERE id = $1 AND comment IS NOT NULL
		RETURNING id`, ratingID, caller.ID).Scan(&ratingID)
	return reference.TranslateNoRows(err, "comment", ratingID)
}

// ListComments returns one page of comments for moderation, newest first.
func (s *Service) ListComments(ctx context.Context, params api.ListCommentsParams) (table api.CommentTable, err error) {
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return table, err
	}
	var conditions database.Conditions
	conditions.Add("r.comment IS NOT NULL")
	if params.Filter != nil && *params.Filter == api.CommentFilterFlagged {
		conditions.Add("r.flag_count > 0")
	}
	if params.Filter != nil && *params.Filter == api.CommentFilterHidden {
		conditions.Add("r.comment_hidden_at IS NOT NULL")
	}
	if table.TotalCount, err = database.CountRows(ctx, s.DB, "ratings r", conditions); err != nil {
		return table, err
	}

	if page.After != nil {
		conditions.Add("(r.created_at, r.id) < (%s, %s)", page.After.Time, page.After.ID)
	}
	query := `
		SELECT r.id, r.facility_id, f.name, r.user_id, r.stars, r.comment, r.photo_ids, r.flag_count,
			r.comment_hidden_at IS NOT NULL, r.created_at
		FROM ratings r JOIN facilities f ON f.id = r.facility_id
		WHERE ` + conditions.SQL() + `
		ORDER BY r.created_at DESC, r.id DESC
		LIMIT ` + conditions.Bind(page.QueryLimit())
	records, err := database.CollectRows(ctx, s.DB, s.scanCommentRecord, query, conditions.Arguments...)
	table.Items, table.NextCursor = database.TrimPage(page, records, func(record api.CommentRecord) database.TimeKey {
		return database.TimeKey{Time: record.CreatedAt, ID: record.ID}
	})
	return table, err
}

func (s *Service) scanCommentRecord(row pgx.CollectableRow) (record api.CommentRecord, err error) {
	var photoIDs []uuid.UUID
	err = row.Scan(&record.ID, &record.FacilityID, &record.FacilityName, &record.AuthorID, &record.Stars, &record.Comment,
		&photoIDs, &record.FlagCount, &record.IsHidden, &record.CreatedAt)
	record.PhotoUrls = s.Signer.SignURLs(photoIDs)
	return record, err
}

// SetCommentVisibility hides or shows a comment with its photos, and clears its flags. The stars
// count either way.
func (s *Service) SetCommentVisibility(ctx context.Context, caller auth.Caller, ratingID uuid.UUID, isHidden bool) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var wasHidden bool
		var facilityName string
		err := tx.QueryRow(ctx, `
			SELECT r.comment_hidden_at IS NOT NULL, f.name
			FROM ratings r JOIN facilities f ON f.id = r.facility_id
			WHERE r.id = $1 AND r.comment IS NOT NULL
			FOR NO KEY UPDATE OF r`, ratingID).Scan(&wasHidden, &facilityName)
		if err != nil {
			return reference.TranslateNoRows(err, "comment", ratingID)
		}
		now := s.Clock.Now()
		_, err = tx.Exec(ctx, `
			UPDATE ratings SET flag_count = 0, comment_hidden_at = CASE WHEN $2 THEN coalesce(comment_hidden_at, $3) END
			WHERE id = $1`, ratingID, isHidden, now)
		if err != nil || isHidden == wasHidden {
			return err
		}
		action := api.AuditActionCommentRestored
		if isHidden {
			action = api.AuditActionCommentHidden
		}
		return audit.Record(ctx, tx, audit.Entry{
			Action: action, ActorID: caller.ID, TargetID: ratingID, Details: map[string]any{"name": facilityName}, At: now,
		})
	})
}
