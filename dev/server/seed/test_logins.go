package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// buildTestLoginHistories gives the test citizen a report in each status, and the test
// worker tasks of each kind, within walking distance of cityCenter.
func (g *generator) buildTestLoginHistories(ctx context.Context) ([]*history, error) {
	const hour = time.Hour
	citizen, worker, anyWorker := g.users.getID(citizenEmail), g.users.getID(workerEmail), uuid.NullUUID{}
	type scenario struct {
		position position
		category string
		authorID uuid.NullUUID
		age      time.Duration
		advance  func(h *history) *history
	}
	assignToColleague := func(h *history) *history {
		return h.assign(hour, g.pickUser(g.users.workerIDsByZone[h.site.zoneID]))
	}
	assignToTestWorker := func(h *history) *history { return h.assign(hour, worker) }
	assignToAnyWorker := func(h *history) *history { return h.assign(hour, anyWorker) }
	resolveByTestWorker := func(h *history) *history { return h.assign(hour/4, worker).start(hour / 2).complete(hour / 2) }

	scenarios := []scenario{
		{cityCenter.offset(-140, 90), "overflowing_bin", citizen, 40 * time.Minute, func(h *history) *history { return h }},
		{cityCenter.offset(210, 160), "blocked_drain", citizen, 7 * hour,
			func(h *history) *history { return assignToColleague(h).start(5 * hour) }},
		{cityCenter.offset(-90, -120), "garbage_pile", citizen, 21 * hour,
			func(h *history) *history {
				return h.assign(2*hour, worker).start(17*hour + 20*time.Minute).complete(hour / 2)
			}},
		{cityCenter.offset(60, 55), "water_leak", citizen, 30 * hour, assignToTestWorker},
		{cityCenter.offset(330, -240), "dirty_toilet", citizen, 9 * day,
			func(h *history) *history {
				return assignToColleague(h).start(4 * hour).complete(hour).confirm(3 * hour)
			}},
		{cityCenter.offset(-420, 260), "other", citizen, 16 * day, func(h *history) *history { return h.reject(5 * hour) }},
		{cityCenter.offset(120, -380), "garbage_pile", citizen, 27 * day, func(h *history) *history { return h.withdraw(hour) }},

		{cityCenter.offset(-200, 130), "garbage_pile", noAuthor, 51 * hour, assignToTestWorker},
		{cityCenter.offset(-50, -60), "dirty_toilet", noAuthor, 2 * hour,
			func(h *history) *history { return assignToTestWorker(h).start(40 * time.Minute) }},
		{cityCenter.offset(280, -130), "overflowing_bin", noAuthor, 43 * hour, assignToAnyWorker},
		{cityCenter.offset(-350, -330), "blocked_drain", noAuthor, 26 * hour, assignToAnyWorker},
		{cityCenter.offset(520, 470), "other", noAuthor, 5 * hour, assignToAnyWorker},
		{cityCenter.offset(400, 90), "blocked_drain", noAuthor, 20 * hour,
			func(h *history) *history { return assignToColleague(h).block(3 * hour) }},
		{cityCenter.offset(-480, -60), "garbage_pile", noAuthor, 29 * hour,
			func(h *history) *history { return assignToColleague(h).start(3 * hour).complete(hour).reopen(6 * hour) }},
		{cityCenter.offset(90, 520), "overflowing_bin", noAuthor, 11 * hour,
			func(h *history) *history { return assignToColleague(h).start(3*hour).complete(hour, "far_from_task") }},
	}
	for _, midnight := range g.listDays() {
		for _, timeOfDay := range []time.Duration{6 * hour, 9 * hour} {
			age := g.now.Sub(midnight.Add(timeOfDay))
			if age > day && midnight.Weekday() != time.Sunday && g.hasChance(0.7) {
				position := g.pickPosition(cityCenter, 220)
				scenarios = append(scenarios, scenario{position, pickItem(g.random, categoryShares), noAuthor, age, resolveByTestWorker})
			}
		}
	}

	var histories []*history
	for _, s := range scenarios {
		sites, err := g.locateSites(ctx, []position{s.position})
		if err != nil {
			return nil, fmt.Errorf("locate %v: %w", s.position, err)
		}
		for _, located := range sites {
			histories = append(histories, s.advance(g.submitReport(located, s.category, s.authorID, g.now.Add(-s.age))))
		}
	}
	return histories, nil
}

func (g *generator) createNotifications(ctx context.Context) error {
	_, err := g.tx.Exec(ctx, `
		INSERT INTO notifications (id, user_id, kind, params, created_at, delivered_at, read_at)
		SELECT gen_random_uuid(), n.user_id, n.kind,
		       jsonb_build_object('reportId', r.id, 'reference', r.reference, 'category', r.category) || n.params,
		       e.at, e.at, CASE WHEN e.at < $4::timestamptz - interval '3 hours' THEN e.at END
		FROM status_events e JOIN reports r ON r.id = e.report_id, LATERAL (
			SELECT r.author_id, 'report_' || e.to_status, '{}'::jsonb
			WHERE r.author_id = $1 AND e.action IN ('assign', 'start', 'complete', 'reject')
			UNION ALL
			SELECT e.worker_id, 'task_assigned', jsonb_build_object('taskId', r.task_id)
			WHERE e.worker_id = $2 AND e.action = 'assign' AND r.status <> 'resolved'
		) AS n (user_id, kind, params)
		WHERE r.created_at > $3`,
		g.users.getID(citizenEmail), g.users.getID(workerEmail), g.since, g.now)
	if err != nil {
		return fmt.Errorf("insert notifications: %w", err)
	}
	return nil
}
