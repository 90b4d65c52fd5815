// Package facility stores public facilities with their ratings, and finds them by position.
package facility

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/citation"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/reference"
)

// Service reads, rates and edits facilities.
type Service struct {
	DB     *database.DB
	Clock  clock.Clock
	Signer *media.Signer
	// PublicURL is the origin of the public facility pages.
	PublicURL string
	// OnDirty runs in the transaction of the rating, manual status or job that finds a facility newly dirty.
	OnDirty func(ctx context.Context, facilityID uuid.UUID) error
}

// buildColumns returns the columns of api.Facility for facilities aliased f. nowSQL is the
// placeholder of the current time.
func buildColumns(nowSQL string) string {
	return `f.id, f.type, f.name, f.lat, f.lon, f.zone_id, f.hours, f.accessibility, f.source_id, f.rating_count,
		f.star_total::float8 / greatest(f.rating_count, 1) AS avg_rating,
		get_cleanliness_status(f, ` + nowSQL + `) AS cleanliness_status`
}

func (s *Service) getFacility(ctx context.Context, id uuid.UUID) (api.Facility, error) {
	facility, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByNameLax[api.Facility],
		`SELECT `+buildColumns("$2")+` FROM facilities f WHERE f.id = $1 AND f.archived_at IS NULL`, id, s.Clock.Now())
	return facility, translateNoRows(err, id)
}

// lockFacility serializes the writes to a facility. It reads in a second statement, whose snapshot
// includes the ratings of the transaction that held the lock before.
func (s *Service) lockFacility(ctx context.Context, tx pgx.Tx, id uuid.UUID) (api.Facility, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM facilities WHERE id = $1 FOR NO KEY UPDATE`, id); err != nil {
		return api.Facility{}, err
	}
	return s.getFacility(ctx, id)
}

// reloadAfterChange returns the facility's new state, and calls OnDirty if it has turned dirty.
func (s *Service) reloadAfterChange(ctx context.Context, previous api.Facility) (api.Facility, error) {
	current, err := s.getFacility(ctx, previous.ID)
	if err != nil {
		return current, err
	}
	if current.CleanlinessStatus == api.CleanlinessStatusDirty && previous.CleanlinessStatus != api.CleanlinessStatusDirty {
		return current, s.OnDirty(ctx, current.ID)
	}
	return current, nil
}

// getSummary returns what anyone may know of a facility: its detail without comments.
func (s *Service) getSummary(ctx context.Context, id uuid.UUID) (api.FacilityDetail, error) {
	detail, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByNameLax[api.FacilityDetail], `
		SELECT `+buildColumns("$2")+`, z.name AS zone_name
		FROM facilities f JOIN zones z ON z.id = f.zone_id
		WHERE f.id = $1 AND f.archived_at IS NULL`, id, s.Clock.Now())
	if err != nil || detail.SourceID == nil {
		return detail, translateNoRows(err, id)
	}
	sources, err := citation.ListByIDs(ctx, s.DB, []uuid.UUID{*detail.SourceID})
	if len(sources) > 0 {
		detail.Source = &sources[0]
	}
	return detail, err
}

// GetDetail returns a facility with its source, its latest comments and the caller's rating limit.
func (s *Service) GetDetail(
	ctx context.Context, caller auth.Caller, id uuid.UUID, params api.GetFacilityParams,
) (detail api.FacilityDetail, err error) {
	origin, err := reference.ParseOptionalPoint(params.Lat, params.Lon)
	if err != nil {
		return detail, err
	}
	if detail, err = s.getSummary(ctx, id); err != nil {
		return detail, err
	}
	detail.DistanceMeters = measureDistance(origin, detail.Lat, detail.Lon)
	if detail.Comments, err = s.listLatestComments(ctx, caller, id); err != nil {
		return detail, err
	}
	detail.NextRatingAt, err = s.findNextRatingTime(ctx, caller, id)
	return detail, err
}

func measureDistance(origin *geo.Point, lat, lon float64) *float64 {
	if origin == nil {
		return nil
	}
	return new(geo.ComputeDistanceMeters(*origin, geo.Point{Lat: lat, Lon: lon}))
}

// translateNoRows uses a code of its own, since clients hold ids of facilities that may since have
// been deleted: in queued ratings, cached lists and printed QR codes.
func translateNoRows(err error, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.New(apperror.KindNotFound, api.ErrorCodeFacilityRemoved, "facility %s does not exist or was deleted", id)
	}
	return err
}
