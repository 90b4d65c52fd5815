package facility

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/reference"
)

// ratingInterval is the least time between two ratings of one facility by one user.
const ratingInterval = 24 * time.Hour

// Rate stores the caller's rating at the time of receipt, and clears any manual status.
func (s *Service) Rate(
	ctx context.Context, caller auth.Caller, facilityID uuid.UUID, input api.RatingInput,
) (rating api.Rating, err error) {
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		// The facility's lock also makes the limit hold for concurrent requests of one user.
		previous, err := s.lockFacility(ctx, tx, facilityID)
		if err != nil {
			return err
		}
		if err := s.checkRatingLimit(ctx, caller, facilityID); err != nil {
			return err
		}
		if rating, err = s.insertRating(ctx, tx, caller, facilityID, input); err != nil {
			return err
		}
		rating.Facility, err = s.reloadAfterChange(ctx, previous)
		return err
	})
	return rating, err
}

func (s *Service) checkRatingLimit(ctx context.Context, caller auth.Caller, facilityID uuid.UUID) error {
	nextRatingAt, err := s.findNextRatingTime(ctx, caller, facilityID)
	if err != nil || nextRatingAt == nil {
		return err
	}
	return apperror.New(apperror.KindRateLimited, api.ErrorCodeRatingLimitReached,
		"the caller rated facility %s less than 24 hours ago", facilityID).
		WithParam("nextRatingAt", *nextRatingAt).
		WithRetryAfter(nextRatingAt.Sub(s.Clock.Now()))
}

// findNextRatingTime returns when the caller may rate the facility again, or nil if they may now.
func (s *Service) findNextRatingTime(ctx context.Context, caller auth.Caller, facilityID uuid.UUID) (*time.Time, error) {
	var ratedAt *time.Time
	err := s.DB.QueryRow(ctx, `
		SELECT max(created_at) FROM ratings WHERE user_id = $1 AND facility_id = $2 AND created_at > $3`,
		caller.ID, facilityID, s.Clock.Now().Add(-ratingInterval)).Scan(&ratedAt)
	if err != nil || ratedAt == nil {
		return nil, err
	}
	return new(ratedAt.Add(ratingInterval)), nil
}

func (s *Service) insertRating(
	ctx context.Context, tx pgx.Tx, caller auth.Caller, facilityID uuid.UUID, input api.RatingInput,
) (api.Rating, error) {
	now := s.Clock.Now()
	rating := api.Rating{
		ID:           database.NewID(),
		FacilityID:   facilityID,
		Stars:        input.Stars,
		CreatedAt:    now,
		NextRatingAt: now.Add(ratingInterval),
	}
	var photoURLs []string
	if input.PhotoUrls != nil {
		photoURLs = *input.PhotoUrls
	}
	photoIDs, err := media.Attach(ctx, tx, caller.ID, "photoUrls", api.MediaKindPhoto, photoURLs, now)
	if err != nil {
		return rating, err
	}
	rating.PhotoUrls = s.Signer.SignURLs(photoIDs)
	// Photos are shown and moderated with a comment, so photos alone get an empty one.
	if comment := reference.TrimOptionalText(input.Comment); comment != "" || len(photoIDs) > 0 {
		rating.Comment = &comment
	}

	_, err = tx.Exec(ctx, `
		WITH inserted_rating AS (
			INSERT INTO ratings (id, facility_id, user_id, stars, comment, photo_ids, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7)
		)
		UPDATE facilities
		SET rating_count = rating_count + 1, star_total = star_total + $4, last_rated_at = $7, manual_status = NULL
		WHERE id = $2`,
		rating.ID, facilityID, caller.ID, rating.Stars, rating.Comment, photoIDs, now)
	return rating, err
}
