// Package setup counts what a new deployment needs before it can take reports.
package setup

import (
	"context"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

// Service reads the set-up checklist.
type Service struct {
	DB *database.DB
}

// GetChecklist counts the active rows of each kind.
func (s *Service) GetChecklist(ctx context.Context) (api.SetupChecklist, error) {
	return database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[api.SetupChecklist], `
		SELECT
			(SELECT count(*) FROM citations) AS citation_count,
			(SELECT count(*) FROM zones WHERE archived_at IS NULL) AS zone_count,
			(SELECT count(*) FROM areas) AS area_count,
			(SELECT count(*) FROM facilities WHERE archived_at IS NULL) AS facility_count,
			(SELECT count(*) FROM collection_slots) AS slot_count,
			(SELECT count(*) FROM help_centers WHERE archived_at IS NULL) AS help_center_count,
			(SELECT count(*) FROM users WHERE role = 'supervisor' AND is_active) AS supervisor_count,
			(SELECT count(*) FROM users WHERE role = 'worker' AND is_active) AS worker_count`)
}
