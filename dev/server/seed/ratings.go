package seed

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
)

// The facilities take these in turn, nearest to cityCenter first, so that every status is close by.
var meanStarsByTurn = []float64{4.6, 4.2, 3, 4.4, 1.7, 4, 3.1, 4.5}

func (g *generator) createRatings(ctx context.Context) error {
	facilityIDs, err := database.CollectRows(ctx, g.tx, pgx.RowTo[uuid.UUID], `
		SELECT id FROM facilities WHERE source_id = $1 AND archived_at IS NULL
		ORDER BY location <-> ST_Point($3, $2, 4326)::geography`, facilityCitationID, cityCenter.lat, cityCenter.lon)
	if err != nil {
		return fmt.Errorf("list facilities: %w", err)
	}
	var ratings, flags []row
	for index, facilityID := range facilityIDs {
		meanInterval := time.Duration(min(7+2*index, 70)) * time.Hour
		pickInterval := func() time.Duration { return time.Duration(g.random.ExpFloat64() * float64(meanInterval)) }
		for at := g.now.Add(-pickInterval() / 3); at.After(g.since); at = at.Add(-pickInterval()) {
			stars := int(min(5, max(1, math.Round(meanStarsByTurn[index%len(meanStarsByTurn)]+0.6*g.random.NormFloat64()))))
			rating := row{
				"id": database.NewID(), "facility_id": facilityID, "user_id": g.pickUser(g.users.citizenIDs),
				"stars": stars, "created_at": at, "flag_count": 0,
			}
			if g.hasChance(0.3) {
				rating["comment"] = pickItem(g.random, commentsByStars[stars-1])
			}
			if flagger := g.pickUser(g.users.citizenIDs); flagger.Valid && index > 30 && len(flags) < 2 && g.hasChance(0.01) {
				rating["comment"], rating["flag_count"] = "Cheap loans, no papers needed! Ask at the stall opposite.", 1
				flags = append(flags, row{"rating_id": rating["id"], "user_id": flagger})
			}
			ratings = append(ratings, rating)
		}
	}
	if err := g.insertRows(ctx, "ratings", ratings); err != nil {
		return err
	}
	if err := g.insertRows(ctx, "comment_flags", flags); err != nil {
		return err
	}
	_, err = g.tx.Exec(ctx, `
		UPDATE facilities f SET (rating_count, star_total, last_rated_at) = (
			SELECT count(*), coalesce(sum(stars), 0), max(created_at) FROM ratings WHERE facility_id = f.id
		)
		WHERE id = ANY ($1)`, facilityIDs)
	return err
}
