package alert

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/sms"
)

const (
	deliverJobType = "alert:deliver"
	recoverJobType = "alert:recover"

	sendTimeout = 10 * time.Second
	// leaseDuration exceeds sendTimeout, so only a crash lets a lease lapse.
	leaseDuration = 2 * sendTimeout
	// After retryPeriod, the next failed attempt marks the alert as failed.
	retryPeriod = 5 * time.Minute
	// A position beyond this accuracy is as good as unknown; the cap keeps the SMS short.
	maxAccuracyMeters = 99_999
)

// delivery holds what one attempt to send an alert needs.
type delivery struct {
	UserID         uuid.UUID
	ZoneID         uuid.NullUUID
	Lat, Lon       *float64
	AccuracyMeters *float64
	IsApproximate  bool
	CreatedAt      time.Time
	SMSNumber      string
	CallerContact  string
}

// ListJobs returns the job that delivers one alert, and the recurring job that queues again whatever a
// crash or a queue outage left pending.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{
		{Type: deliverJobType, Handle: s.deliverAlert},
		jobs.DefineRecurring(recoverJobType, "@every 15s", s.enqueuePending),
	}
}

func (s *Service) enqueueDelivery(ctx context.Context, id uuid.UUID) {
	jobs.EnqueueAfterCommit(ctx, s.Queue, jobs.Job{Type: deliverJobType, ID: id, IsUrgent: true})
}

func (s *Service) enqueuePending(ctx context.Context) error {
	ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
		`SELECT id FROM alerts WHERE delivery_status = 'pending' ORDER BY created_at`)
	for _, id := range ids {
		s.enqueueDelivery(ctx, id)
	}
	return err
}

// deliverAlert sends the SMS of a pending alert. A lease, rather than a row lock, keeps other jobs from
// sending it too, so a slow gateway holds no database connection and blocks no acknowledgement.
func (s *Service) deliverAlert(ctx context.Context, id uuid.UUID) error {
	now := s.Clock.Now()
	leased, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[delivery], `
		UPDATE alerts a SET leased_until = $3
		FROM help_centers c, users u
		WHERE a.id = $1 AND a.delivery_status = 'pending' AND (a.leased_until IS NULL OR a.leased_until <= $2)
			AND c.id = a.help_center_id AND u.id = a.user_id
		RETURNING a.user_id, a.zone_id, a.lat, a.lon, a.accuracy_meters, a.is_approximate, a.created_at, c.sms_number,
			coalesce(u.phone, u.email, '') AS caller_contact`, id, now, now.Add(leaseDuration))
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("lease alert %s: %w", id, err)
	}

	sendContext, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	sendErr := s.SMS.Send(sendContext, sms.Message{To: leased.SMSNumber, Template: sms.TemplateAlert, Body: formatMessage(leased)})
	return s.recordAttempt(context.WithoutCancel(ctx), id, leased, sendErr)
}

// recordAttempt ends the lease. It returns sendErr while the queue should retry.
func (s *Service) recordAttempt(ctx context.Context, id uuid.UUID, attempted delivery, sendErr error) error {
	now := s.Clock.Now()
	status := api.AlertDeliveryStatusPending
	var sentAt *time.Time
	if sendErr == nil {
		status, sentAt = api.AlertDeliveryStatusSent, &now
	} else if now.Sub(attempted.CreatedAt) >= retryPeriod || errors.Is(sendErr, sms.ErrUnconfigured) {
		status = api.AlertDeliveryStatusFailed
		slog.ErrorContext(ctx, "alert SMS failed permanently", "alertId", id, "error", sendErr)
	}
	_, err := s.DB.Exec(ctx, `UPDATE alerts SET delivery_status = $2, sent_at = $3, leased_until = NULL WHERE id = $1`,
		id, status, sentAt)
	if err != nil {
		return fmt.Errorf("record delivery of alert %s: %w", id, err)
	}
	if status == api.AlertDeliveryStatusPending {
		return fmt.Errorf("send SMS of alert %s: %w", id, sendErr)
	}
	s.publishChange(ctx, id, attempted.ZoneID, attempted.UserID)
	return nil
}

// formatMessage starts like the SMS that the phone composes when it is offline:
// "SOS <lat>,<lon> acc <m>m <time>".
func formatMessage(alert delivery) string {
	parts := []string{"SOS"}
	if alert.Lat == nil {
		parts = append(parts, "location unknown")
	} else {
		parts = append(parts, fmt.Sprintf("%.5f,%.5f", *alert.Lat, *alert.Lon))
		if alert.AccuracyMeters != nil {
			parts = append(parts, fmt.Sprintf("acc %.0fm", min(*alert.AccuracyMeters, maxAccuracyMeters)))
		}
	}
	parts = append(parts, alert.CreatedAt.Format("2006-01-02 15:04"))
	if alert.Lat != nil && alert.IsApproximate {
		parts = append(parts, "approximate")
	}
	if alert.CallerContact != "" {
		parts = append(parts, "from", alert.CallerContact)
	}
	return strings.Join(parts, " ")
}
