package duplicate

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/lifecycle/transition"
	"saaf.app/server/internal/report"
)

// Follow subscribes a user to an unresolved report near their pin. It changes nothing for the
// report's author or for a user who follows it already.
func (s *Service) Follow(ctx context.Context, userID, id uuid.UUID, pin geo.Point) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		record, primary, err := report.LockWithPrimary(ctx, tx, id)
		if err != nil || record.IsWrittenBy(userID) {
			return err
		}
		if math.Round(geo.ComputeDistanceMeters(record.Point, pin)) > radiusMeters {
			return apperror.NotFound("nearby report", id)
		}
		if !transition.IsUnresolved(record.Status) {
			return transition.NewInvalidTransitionError("follow", record.Status)
		}
		_, err = tx.Exec(ctx,
			`INSERT INTO report_followers (report_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
			id, userID, s.Clock.Now())
		if err != nil {
			return fmt.Errorf("insert follower of report %s: %w", id, err)
		}
		s.Lifecycle.PublishChange(ctx, primary.ID, primary.ZoneID)
		return report.UpdateAffectedCount(ctx, tx, primary.ID)
	})
}

// Unfollow ends a user's subscription, if they have one.
func (s *Service) Unfollow(ctx context.Context, userID, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		_, primary, err := report.LockWithPrimary(ctx, tx, id)
		if err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `DELETE FROM report_followers WHERE report_id = $1 AND user_id = $2`, id, userID)
		if err != nil {
			return fmt.Errorf("delete follower of report %s: %w", id, err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		s.Lifecycle.PublishChange(ctx, primary.ID, primary.ZoneID)
		return report.UpdateAffectedCount(ctx, tx, primary.ID)
	})
}
