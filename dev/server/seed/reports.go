package seed

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"
)

const meanDailyReportCount = 62

var hotspots = []struct {
	center       position
	spreadMeters float64
	siteCount    int
}{
	{cityCenter, 2700, 760},
	{cityCenter.offset(150, -100), 480, 300},
	{cityCenter.offset(1700, -1300), 340, 230},
	{cityCenter.offset(-650, -2200), 380, 170},
	{cityCenter.offset(-2400, 300), 420, 170},
	{cityCenter.offset(2200, 1400), 330, 110},
	{cityCenter.offset(4100, 900), 380, 130},
	{cityCenter.offset(-2400, 2500), 280, 60},
	{cityCenter.offset(1000, 3500), 280, 50},
	{cityCenter.offset(-4000, -800), 260, 70},
	{cityCenter.offset(-1900, -3400), 300, 50},
	{eventZoneCenter, 330, 110},
}

func (g *generator) createReports(ctx context.Context) error {
	histories, err := g.buildCityHistories(ctx)
	if err != nil {
		return err
	}
	if g.now.Sub(g.since) > testLoginRefreshAge {
		testLoginHistories, err := g.buildTestLoginHistories(ctx)
		if err != nil {
			return err
		}
		histories = append(histories, testLoginHistories...)
	}
	var reports, tasks, events, followers []row
	for _, h := range histories {
		if g.hasChance(0.12) {
			followers = append(followers, g.addFollowers(h)...)
		}
		reports, tasks, events = append(reports, h.report), append(tasks, h.tasks...), append(events, h.events...)
	}
	if err := g.insertRows(ctx, "reports", reports); err != nil {
		return err
	}
	if err := g.insertRows(ctx, "tasks", tasks); err != nil {
		return err
	}
	if err := g.insertRows(ctx, "status_events", events); err != nil {
		return err
	}
	return g.insertRows(ctx, "report_followers", followers)
}

func (g *generator) addFollowers(h *history) []row {
	var followers []row
	for _, userID := range g.users.citizenIDs {
		if userID != h.authorID.UUID && g.hasChance(3.0/citizenCount) {
			followers = append(followers, row{"report_id": h.report["id"], "user_id": userID, "created_at": h.report["created_at"]})
		}
	}
	h.report["affected_count"] = len(followers)
	return followers
}

func (g *generator) buildCityHistories(ctx context.Context) ([]*history, error) {
	var positions []position
	for _, hotspot := range hotspots {
		for range hotspot.siteCount {
			positions = append(positions, g.pickPosition(hotspot.center, hotspot.spreadMeters))
		}
	}
	sites, err := g.locateSites(ctx, positions)
	if err != nil || len(sites) == 0 {
		return nil, err
	}
	var histories []*history
	for _, midnight := range g.listDays() {
		weeklyFactor := 1 + 0.16*math.Cos(2*math.Pi*float64(midnight.Weekday()-time.Monday)/7)
		growthFactor := 1.1 - 0.2*float64(g.now.Sub(midnight))/float64(historyDays*day)
		for range int(meanDailyReportCount*weeklyFactor*growthFactor) + g.random.IntN(9) {
			if createdAt := midnight.Add(g.pickTimeOfDay()); g.isInWindow(createdAt) {
				h := g.submitReport(pickItem(g.random, sites), pickItem(g.random, categoryShares), noAuthor, createdAt)
				g.simulateOutcome(h)
				histories = append(histories, h)
			}
		}
	}
	return histories, nil
}

func (g *generator) simulateOutcome(h *history) {
	switch {
	case g.hasChance(0.02):
		h.withdraw(g.pickDelay(30 * time.Minute))
	case g.hasChance(0.04):
		h.reject(g.pickDelay(9 * time.Hour))
	default:
		g.simulateWork(h)
		if g.hasChance(0.045) {
			g.simulateWork(h.reopen(g.pickDelay(6 * time.Hour)))
		}
		if g.hasChance(0.6) {
			h.confirm(g.pickDelay(5 * time.Hour))
		}
	}
}

func (g *generator) simulateWork(h *history) {
	// Wards differ in speed, and all of them have improved over the history.
	factor := 0.3
	if index := slices.IndexFunc(wards, func(w ward) bool { return w.name == h.site.zoneName }); index >= 0 {
		factor = wards[index].delayFactor
	}
	factor *= 1 + 0.4*float64(g.now.Sub(h.at))/float64(historyDays*day)
	pickWardDelay := func(hours float64) time.Duration {
		return g.pickDelay(time.Duration(hours * factor * float64(time.Hour)))
	}
	workerIDs := g.users.workerIDsByZone[h.site.zoneID]

	h.assign(pickWardDelay(4), g.pickUser(workerIDs))
	if g.hasChance(0.06) {
		h.block(pickWardDelay(3)).assign(pickWardDelay(30), g.pickUser(workerIDs))
	}
	if g.hasChance(0.025) {
		h.at = h.at.Add(pickWardDelay(200)) // A forgotten task, which keeps the Overdue queue filled.
	}
	h.start(pickWardDelay(6))
	var reviewReasons []string
	if g.now.Sub(h.at) < 4*day && g.hasChance(0.03) {
		reviewReasons = []string{pickItem(g.random, []string{"far_from_task", "mocked_location", "copied_photo"})}
	}
	h.complete(g.pickDelay(70*time.Minute), reviewReasons...)
}

// recordEscalations marks the generated backlog as escalated, so that the escalation
// job does not flood the test logins with notifications at startup.
func (g *generator) recordEscalations(ctx context.Context) error {
	_, err := g.tx.Exec(ctx, `
		INSERT INTO escalations (subject_id, reason, level, created_at)
		SELECT id, 'overdue', unnest(ARRAY['supervisor', 'admin']), due_at FROM reports
		WHERE status IN ('submitted', 'assigned', 'in_progress') AND due_at < $1
		ON CONFLICT DO NOTHING`, g.now.Add(-2*time.Hour))
	if err != nil {
		return fmt.Errorf("insert escalations: %w", err)
	}
	return nil
}
