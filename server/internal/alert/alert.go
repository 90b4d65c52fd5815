// Package alert records emergency alerts and delivers each by SMS to the nearest help center.
package alert

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/live"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/reference"
	"saaf.app/server/internal/sms"
)

const (
	maxAlertsPerWindow = 3
	limitWindow        = 10 * time.Minute
)

// alertColumns are those of api.Alert, for alertTables.
const (
	alertColumns = `a.id, a.lat, a.lon, a.accuracy_meters AS accuracy_m, a.is_approximate, a.help_center_id, a.channel,
		a.delivery_status, a.created_at, a.sent_at, a.acknowledged_at,
		CASE WHEN a.acknowledged_at IS NULL THEN a.delivery_status ELSE 'acknowledged' END AS status,
		c.location <-> ST_Point(a.lon, a.lat, 4326)::geography AS distance_meters,
		CASE WHEN c.id IS NOT NULL THEN json_build_object(
			'id', c.id, 'name', c.name, 'lat', c.lat, 'lon', c.lon, 'phone', c.phone, 'smsNumber', c.sms_number
		) END AS help_center`
	alertTables = `alerts a LEFT JOIN help_centers c ON c.id = a.help_center_id`
)

// Service raises, delivers and acknowledges alerts.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Queue         jobs.Queue
	SMS           sms.Gateway
	Broker        *live.Broker
	Notifications *notification.Service
}

// Get returns one of the caller's own alerts.
func (s *Service) Get(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.Alert, error) {
	alert, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[api.Alert],
		`SELECT `+alertColumns+` FROM `+alertTables+` WHERE a.id = $1 AND a.user_id = $2`, id, caller.ID)
	return alert, reference.TranslateNoRows(err, "alert", id)
}

// Create records an alert and queues its SMS. Zones never restrict it. In a deployment with no
// help center it is recorded as failed, so that supervisors still see it.
func (s *Service) Create(ctx context.Context, caller auth.Caller, input api.AlertInput) (alert api.Alert, err error) {
	position, err := reference.ParseOptionalPoint(input.Lat, input.Lon)
	if err != nil {
		return alert, err
	}
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		if err := s.checkLimit(ctx, tx, caller); err != nil {
			return err
		}
		helpCenterID, err := selectHelpCenter(ctx, tx, caller, position, input.HelpCenterID)
		if err != nil {
			return err
		}
		deliveryStatus := api.AlertDeliveryStatusPending
		if helpCenterID == nil {
			deliveryStatus = api.AlertDeliveryStatusFailed
		}
		id := database.NewID()
		var zoneID uuid.NullUUID
		err = tx.QueryRow(ctx, `
			INSERT INTO alerts
				(id, user_id, lat, lon, zone_id, accuracy_meters, is_approximate, help_center_id, delivery_status, created_at)
			VALUES ($1, $2, $3, $4, find_zone_id($3, $4), $5, coalesce($6, false), $7, $8, $9)
			RETURNING zone_id`,
			id, caller.ID, input.Lat, input.Lon, input.AccuracyM, input.IsApproximate, helpCenterID, deliveryStatus, s.Clock.Now()).
			Scan(&zoneID)
		if err != nil {
			return err
		}
		s.enqueueDelivery(ctx, id)
		s.publishChange(ctx, id, zoneID, caller.ID)
		alert, err = s.Get(ctx, caller, id)
		return err
	})
	return alert, err
}

// checkLimit locks the caller in a statement of its own, so that the snapshot of the count includes
// the alert of the request that held the lock before.
func (s *Service) checkLimit(ctx context.Context, tx pgx.Tx, caller auth.Caller) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, caller.ID); err != nil {
		return err
	}
	now := s.Clock.Now()
	recentAlerts, err := database.CollectRows(ctx, tx, pgx.RowToStructByPos[database.TimeKey], `
		SELECT created_at, id FROM alerts WHERE user_id = $1 AND created_at > $2 ORDER BY created_at DESC, id DESC`,
		caller.ID, now.Add(-limitWindow))
	if err != nil || len(recentAlerts) < maxAlertsPerWindow {
		return err
	}
	retryAt := recentAlerts[maxAlertsPerWindow-1].Time.Add(limitWindow)
	return apperror.New(apperror.KindRateLimited, api.ErrorCodeAlertLimitReached,
		"the caller has raised %d alerts in the last %s", maxAlertsPerWindow, limitWindow).
		WithParam("alertId", recentAlerts[0].ID).
		WithParam("retryAt", retryAt).
		WithRetryAfter(retryAt.Sub(now))
}

// selectHelpCenter returns the center nearest to position; without a position, the chosen center;
// without that too, the center nearest to the caller's home area. It returns nil if none exists.
func selectHelpCenter(
	ctx context.Context, tx pgx.Tx, caller auth.Caller, position *geo.Point, chosenID *uuid.UUID,
) (*uuid.UUID, error) {
	if position != nil {
		return findNearestHelpCenter(ctx, tx, *position)
	}
	var isChoiceActive, hasAnyCenter bool
	err := tx.QueryRow(ctx, `SELECT count(*) FILTER (WHERE id = $1) > 0, count(*) > 0 FROM help_centers WHERE archived_at IS NULL`,
		chosenID).Scan(&isChoiceActive, &hasAnyCenter)
	if err != nil || !hasAnyCenter {
		return nil, err
	}
	if isChoiceActive {
		return chosenID, nil
	}
	homePoint, err := database.CollectOneRow(ctx, tx, pgx.RowToStructByName[geo.Point],
		`SELECT a.lat, a.lon FROM users u JOIN areas a ON a.id = u.home_area_id WHERE u.id = $1`, caller.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.New(apperror.KindInvalid, api.ErrorCodeHelpCenterRequired,
			"helpCenterId must name a help center when there is neither a position nor a home area").
			WithField("helpCenterId", api.FieldErrorCodeRequired, nil)
	}
	if err != nil {
		return nil, err
	}
	return findNearestHelpCenter(ctx, tx, homePoint)
}

func findNearestHelpCenter(ctx context.Context, tx pgx.Tx, point geo.Point) (id *uuid.UUID, err error) {
	err = tx.QueryRow(ctx, `
		SELECT (
			SELECT id FROM help_centers WHERE archived_at IS NULL
			ORDER BY location <-> ST_Point($1, $2, 4326)::geography LIMIT 1
		)`, point.Lon, point.Lat).Scan(&id)
	return id, err
}

func (s *Service) publishChange(ctx context.Context, id uuid.UUID, zoneID uuid.NullUUID, userID uuid.UUID) {
	s.Broker.Publish(ctx, live.Event{Type: api.LiveEventTypeAlertChanged, ID: id, ZoneID: zoneID.UUID, UserIDs: []uuid.UUID{userID}})
}
