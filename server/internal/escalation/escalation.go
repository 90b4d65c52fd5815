// Package escalation tells supervisors, and later admins, about work that nobody has dealt with.
package escalation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/reportfilter"
)

const batchSize = 200

// Service sends each escalation once, however many servers run it.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Notifications *notification.Service
}

// rule escalates the rows that query selects for a threshold, which is its parameter $1.
type rule struct {
	reason string
	kind   api.NotificationKind
	// query selects id, zone_id and the notification's params.
	query               string
	supervisorThreshold any
	adminThreshold      any
}

const (
	alertQuery = `
		SELECT id, zone_id, json_build_object('alertId', id) AS params
		FROM alerts WHERE acknowledged_at IS NULL AND created_at <= $1`
	unresolvedReportQuery = `
		SELECT r.id, r.zone_id, json_build_object('reportId', r.id, 'reference', r.reference, 'category', r.category) AS params
		FROM reports r WHERE r.merged_into_id IS NULL AND ` + reportfilter.UnresolvedCondition
)

// ListJobs returns the recurring jobs. Alerts have their own, so that a backlog of reports cannot delay them.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{
		jobs.DefineRecurring("escalation:alerts", "@every 15s", s.EscalateAlerts),
		jobs.DefineRecurring("escalation:reports", "@every 1m", s.EscalateReports),
	}
}

// EscalateAlerts escalates the alerts that are unacknowledged after 2 and after 5 minutes.
func (s *Service) EscalateAlerts(ctx context.Context) error {
	now := s.Clock.Now()
	return s.applyRule(ctx, rule{
		reason: "unacknowledged", kind: api.NotificationKindAlertEscalated, query: alertQuery,
		supervisorThreshold: now.Add(-2 * time.Minute), adminThreshold: now.Add(-5 * time.Minute),
	})
}

// EscalateReports escalates a report when it becomes overdue and a day later, and on its second
// and third reopen.
func (s *Service) EscalateReports(ctx context.Context) error {
	now := s.Clock.Now()
	err := s.applyRule(ctx, rule{
		reason: "overdue", kind: api.NotificationKindReportEscalated, query: unresolvedReportQuery + ` AND r.due_at < $1`,
		supervisorThreshold: now, adminThreshold: now.Add(-24 * time.Hour),
	})
	if err != nil {
		return err
	}
	return s.applyRule(ctx, rule{
		reason: "reopened", kind: api.NotificationKindReportEscalated, query: unresolvedReportQuery + ` AND r.reopen_count >= $1`,
		supervisorThreshold: 2, adminThreshold: 3,
	})
}

func (s *Service) applyRule(ctx context.Context, rule rule) error {
	if err := s.escalateAll(ctx, rule, api.RoleSupervisor, rule.supervisorThreshold); err != nil {
		return err
	}
	return s.escalateAll(ctx, rule, api.RoleAdmin, rule.adminThreshold)
}

type subject struct {
	ZoneID *uuid.UUID
	Params map[string]any
}

// escalateAll claims subjects by inserting into escalations, in the transaction that notifies.
func (s *Service) escalateAll(ctx context.Context, rule rule, role api.Role, threshold any) error {
	for subjectCount := batchSize; subjectCount == batchSize; {
		err := s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
			subjects, err := database.CollectRows(ctx, tx, pgx.RowToStructByPos[subject], `
				WITH due AS (
					SELECT * FROM (`+rule.query+`) candidates
					WHERE NOT EXISTS (SELECT FROM escalations WHERE subject_id = id AND reason = $2 AND level = $3)
					ORDER BY id LIMIT $5
				), claimed AS (
					INSERT INTO escalations (subject_id, reason, level, created_at) SELECT id, $2, $3, $4 FROM due
					ON CONFLICT DO NOTHING RETURNING subject_id
				)
				SELECT zone_id, params FROM due JOIN claimed ON subject_id = id`,
				threshold, rule.reason, role, s.Clock.Now(), batchSize)
			if err != nil {
				return err
			}
			subjectCount = len(subjects)
			return s.notifyStaff(ctx, rule, role, subjects)
		})
		if err != nil {
			return fmt.Errorf("escalate %s to %s: %w", rule.reason, role, err)
		}
	}
	return nil
}

func (s *Service) notifyStaff(ctx context.Context, rule rule, role api.Role, subjects []subject) error {
	for _, subject := range subjects {
		userIDs, err := auth.ListStaffIDs(ctx, s.DB, role, subject.ZoneID)
		if err != nil {
			return err
		}
		subject.Params["reason"] = rule.reason
		for _, userID := range userIDs {
			if err := s.Notifications.Create(ctx, userID, rule.kind, subject.Params); err != nil {
				return err
			}
		}
	}
	return nil
}
