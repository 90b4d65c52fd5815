// Package citation stores the official sources that the city's reference data cite.
package citation

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
)

const citationColumns = `id, title, issuer, published_on, reference`

// Service reads and edits citations.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// ListByIDs returns the citations with the ids, newest first.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.Citation, error) {
	return database.CollectRows(ctx, querier, scanCitation,
		`SELECT `+citationColumns+` FROM citations WHERE id = ANY ($1) ORDER BY published_on DESC, id`, ids)
}

// List returns every citation, newest first.
func (s *Service) List(ctx context.Context) ([]api.Citation, error) {
	return database.CollectRows(ctx, s.DB, scanCitation,
		`SELECT `+citationColumns+` FROM citations ORDER BY published_on DESC, id`)
}

// Create stores a citation.
func (s *Service) Create(ctx context.Context, input api.CitationInput) (api.Citation, error) {
	return s.saveCitation(ctx, database.NewID(), input, `INSERT INTO citations (`+citationColumns+`) VALUES ($1, $2, $3, $4, $5)`)
}

// Update replaces every field of a citation.
func (s *Service) Update(ctx context.Context, id uuid.UUID, input api.CitationInput) (api.Citation, error) {
	return s.saveCitation(ctx, id, input,
		`UPDATE citations SET title = $2, issuer = $3, published_on = $4, reference = $5 WHERE id = $1`)
}

func (s *Service) saveCitation(ctx context.Context, id uuid.UUID, input api.CitationInput, statement string) (api.Citation, error) {
	title, err := reference.RequireText("title", input.Title)
	if err != nil {
		return api.Citation{}, err
	}
	issuer, err := reference.RequireText("issuer", input.Issuer)
	if err != nil {
		return api.Citation{}, err
	}
	citation, err := database.CollectOneRow(ctx, s.DB, scanCitation, statement+` RETURNING `+citationColumns,
		id, title, issuer, input.PublishedOn.Time, reference.TrimOptionalText(input.Reference))
	return citation, reference.TranslateNoRows(err, "citation", id)
}

// Delete removes a citation that no active facility, collection slot or help center cites.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var title string
		if err := tx.QueryRow(ctx, `SELECT title FROM citations WHERE id = $1 FOR UPDATE`, id).Scan(&title); err != nil {
			return reference.TranslateNoRows(err, "citation", id)
		}
		err := reference.RequireUnused(ctx, tx, id, `
			SELECT
				(SELECT count(*) FROM facilities WHERE source_id = $1 AND archived_at IS NULL) AS facilities,
				(SELECT count(*) FROM collection_slots WHERE source_id = $1) AS slots,
				(SELECT count(*) FROM help_centers WHERE source_id = $1 AND archived_at IS NULL) AS "helpCenters"`)
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM citations WHERE id = $1`, id); err != nil {
			return err
		}
		return reference.AuditDeletion(ctx, tx, "citation", id, title, s.Clock.Now())
	})
}

func scanCitation(row pgx.CollectableRow) (citation api.Citation, err error) {
	err = row.Scan(&citation.ID, &citation.Title, &citation.Issuer, &citation.PublishedOn.Time, &citation.Reference)
	return citation, err
}
