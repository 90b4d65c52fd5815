package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

// ListStaffIDs returns the active users with the role who can access the zone. A nil zoneID
// matches all of them.
func ListStaffIDs(ctx context.Context, querier database.Querier, role api.Role, zoneID *uuid.UUID) ([]uuid.UUID, error) {
	ids, err := database.CollectRows(ctx, querier, pgx.RowTo[uuid.UUID], `
		SELECT id FROM users
		WHERE role = $1 AND role <> 'citizen' AND is_active
			AND (role = 'admin' OR $2::uuid IS NULL OR id IN (SELECT user_id FROM user_zones WHERE zone_id = $2))`,
		role, zoneID)
	if err != nil {
		return nil, fmt.Errorf("select users with role %s: %w", role, err)
	}
	return ids, nil
}
