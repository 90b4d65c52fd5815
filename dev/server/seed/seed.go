// Package seed fills a development database with Sundarpur, a fictional city.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/media"
)

const (
	day         = 24 * time.Hour
	historyDays = 90
	// After this long without a report, the test logins get new reports and tasks.
	testLoginRefreshAge = 7 * day
)

// Options holds the services that Run writes through.
type Options struct {
	DB    *database.DB
	Media *media.Service
	Clock clock.Clock
}

// Run creates the city in a database that has no zone. In a database that it seeded
// earlier, it adds the activity of the days since the newest report. It leaves any
// other database unchanged.
func Run(ctx context.Context, options Options) error {
	var hasZones, isSeeded bool
	var newestReportAt time.Time
	now := options.Clock.Now()
	err := options.DB.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM zones), EXISTS (SELECT FROM citations WHERE id = $1),
		       (SELECT greatest(max(created_at), $2) FROM reports)`,
		facilityCitationID, clock.GetStartOfDay(now).AddDate(0, 0, -historyDays),
	).Scan(&hasZones, &isSeeded, &newestReportAt)
	if err != nil {
		return fmt.Errorf("read seed state: %w", err)
	}
	if hasZones && (!isSeeded || now.Sub(newestReportAt) < day) {
		return nil
	}

	g := &generator{random: rand.New(rand.NewPCG(1, 1)), since: newestReportAt, now: now}
	if !isSeeded {
		err := g.runInTransaction(ctx, options.DB, g.createZones, g.createCitations, g.createAreas,
			g.createFacilities, g.createSchedules, g.createHelpCenters, g.createUsers)
		if err != nil {
			return fmt.Errorf("create city: %w", err)
		}
	}
	if err := g.createPhotos(ctx, options.Media); err != nil {
		return fmt.Errorf("create photos: %w", err)
	}
	// The city is the same on every date; its activity is not.
	g.random = rand.New(rand.NewPCG(uint64(now.YearDay()), 2))
	err = g.runInTransaction(ctx, options.DB, g.loadUsers, g.createShifts, g.createReports,
		g.recordEscalations, g.createNotifications, g.createRatings, g.createAlerts)
	if err != nil {
		return fmt.Errorf("create activity: %w", err)
	}
	_, err = options.DB.Exec(ctx, `ANALYZE users, facilities, ratings, reports, tasks, status_events, shifts`)
	return err
}

// generator creates the activity between since and now.
type generator struct {
	tx         pgx.Tx
	random     *rand.Rand
	since, now time.Time
	users      userDirectory
	photos     map[string][]photoPair
}

func (g *generator) runInTransaction(ctx context.Context, db *database.DB, steps ...func(context.Context) error) error {
	return db.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		g.tx = tx
		for _, runStep := range steps {
			if err := runStep(ctx); err != nil {
				return err
			}
		}
		return nil
	})
}

// listDays returns the midnight of each calendar day from since to now.
func (g *generator) listDays() []time.Time {
	var days []time.Time
	for midnight := clock.GetStartOfDay(g.since); !midnight.After(g.now); midnight = midnight.AddDate(0, 0, 1) {
		days = append(days, midnight)
	}
	return days
}

func (g *generator) isInWindow(instant time.Time) bool {
	return instant.After(g.since) && !instant.After(g.now)
}
