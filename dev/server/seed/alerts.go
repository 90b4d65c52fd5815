package seed

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
)

// createAlerts leaves only the newest alert unacknowledged.
func (g *generator) createAlerts(ctx context.Context) error {
	var batch pgx.Batch
	for createdAt := g.now.Add(-2 * time.Minute); createdAt.After(g.since); createdAt = createdAt.Add(-g.pickDelay(2 * day)) {
		caller, p := g.pickUser(g.users.citizenIDs), g.pickPosition(cityCenter, 1500)
		if !caller.Valid {
			break
		}
		var acknowledgedAt, acknowledgedBy any
		if batch.Len() > 0 {
			acknowledgedAt, acknowledgedBy = createdAt.Add(g.pickDelay(time.Minute)), g.users.getID(supervisorEmail)
		}
		batch.Queue(`UPDATE users SET phone = $2 WHERE id = $1 AND phone IS NULL AND NOT EXISTS (SELECT FROM users WHERE phone = $2)`,
			caller, formatFictionalPhone(len(wards)+g.random.IntN(100-len(wards))))
		batch.Queue(`
			INSERT INTO alerts (id, user_id, lat, lon, accuracy_meters, zone_id, help_center_id,
			                    delivery_status, created_at, sent_at, acknowledged_at, acknowledged_by)
			VALUES ($1, $2, $3, $4, $5, find_zone_id($3, $4),
			        (SELECT id FROM help_centers ORDER BY location <-> ST_Point($4, $3, 4326)::geography LIMIT 1),
			        'sent', $6, $6, $7, $8)`,
			database.NewID(), caller, p.lat, p.lon, 6+g.random.IntN(25), createdAt, acknowledgedAt, acknowledgedBy)
	}
	return g.tx.SendBatch(ctx, &batch).Close()
}
