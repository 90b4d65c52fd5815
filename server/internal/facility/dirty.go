package facility

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
)

// JobDetectDirty is the type of the job that finds the facilities that turned dirty without a
// write, because their good ratings expired.
const JobDetectDirty = "facility:detect_dirty"

// turnedDirtyCondition selects the facilities, aliased f, that are dirty at $1, and were not at
// their last rating or detection. The CASE spares the function calls for those with no recent rating.
const turnedDirtyCondition = `
	CASE WHEN f.archived_at IS NULL AND f.last_rated_at > $1::timestamptz - interval '48 hours' THEN
		get_cleanliness_status(f, $1) = 'dirty'
		AND get_cleanliness_status(f, greatest(f.last_rated_at, f.dirty_detected_at)) <> 'dirty'
	END`

// ListJobs returns the job definitions of this package.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{jobs.DefineRecurring(JobDetectDirty, "@every 5m", s.detectDirtyFacilities)}
}

func (s *Service) detectDirtyFacilities(ctx context.Context) error {
	ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
		`SELECT id FROM facilities f WHERE `+turnedDirtyCondition, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("select facilities that turned dirty: %w", err)
	}
	for _, id := range ids {
		err = errors.Join(err, s.recordDetection(ctx, id))
	}
	return err
}

// recordDetection calls OnDirty, unless a concurrent job or rating has changed the facility first.
func (s *Service) recordDetection(ctx context.Context, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		result, err := tx.Exec(ctx,
			`UPDATE facilities f SET dirty_detected_at = $1 WHERE id = $2 AND `+turnedDirtyCondition, s.Clock.Now(), id)
		if err != nil || result.RowsAffected() == 0 {
			return err
		}
		return s.OnDirty(ctx, id)
	})
}
