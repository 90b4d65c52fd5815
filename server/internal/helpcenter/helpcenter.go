// Package helpcenter stores the help centers that receive emergency alerts.
package helpcenter

import (
	"context"
	"log/slog"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/contact"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
	"saaf.app/server/internal/sms"
)

const selectActiveCenters = `
	SELECT id, name, lat, lon, phone, sms_number, source_id FROM help_centers WHERE archived_at IS NULL`

var shortCodePattern = regexp.MustCompile(`^[0-9]{3,6}$`)

// Service reads and edits help centers.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
	SMS   sms.Gateway
}

// NormalizeCallNumber returns a short code such as 1533 unchanged, and any other number as E.164.
func NormalizeCallNumber(text string) (string, error) {
	if trimmed := strings.TrimSpace(text); shortCodePattern.MatchString(trimmed) {
		return trimmed, nil
	}
	return contact.NormalizePhone(text)
}

// List returns every help center by name.
func (s *Service) List(ctx context.Context) ([]api.HelpCenter, error) {
	return database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.HelpCenter], selectActiveCenters+` ORDER BY lower(name), id`)
}

func (s *Service) getCenter(ctx context.Context, id uuid.UUID) (api.HelpCenter, error) {
	center, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[api.HelpCenter], selectActiveCenters+` AND id = $1`, id)
	return center, reference.TranslateNoRows(err, "help center", id)
}

// Create stores a help center. It may lie outside every zone.
func (s *Service) Create(ctx context.Context, input api.HelpCenterInput) (api.HelpCenter, error) {
	return s.saveCenter(ctx, database.NewID(), input, `
		INSERT INTO help_centers (id, name, lat, lon, phone, sms_number, source_id) VALUES ($1, $2, $3, $4, $5, $6, $7)`)
}

// Update replaces every field of a help center.
func (s *Service) Update(ctx context.Context, id uuid.UUID, input api.HelpCenterInput) (api.HelpCenter, error) {
	return s.saveCenter(ctx, id, input, `
		UPDATE help_centers SET name = $2, lat = $3, lon = $4, phone = $5, sms_number = $6, source_id = $7
		WHERE id = $1 AND archived_at IS NULL`)
}

func (s *Service) saveCenter(ctx context.Context, id uuid.UUID, input api.HelpCenterInput, statement string) (api.HelpCenter, error) {
	name, err := reference.RequireText("name", input.Name)
	if err != nil {
		return api.HelpCenter{}, err
	}
	phone, err := NormalizeCallNumber(input.Phone)
	if err != nil {
		return api.HelpCenter{}, apperror.InvalidField("phone", api.FieldErrorCodeInvalid, "phone is not a phone number or a short code")
	}
	smsNumber, err := contact.NormalizePhone(input.SmsNumber)
	if err != nil {
		return api.HelpCenter{}, apperror.InvalidField("smsNumber", api.FieldErrorCodeInvalid, "smsNumber is not a phone number")
	}
	if err := reference.WriteRow(ctx, s.DB, statement, id, name, input.Lat, input.Lon, phone, smsNumber, input.SourceID); err != nil {
		return api.HelpCenter{}, err
	}
	return s.getCenter(ctx, id)
}

// Delete removes a help center with no alert in delivery, or archives it if it has past alerts.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		now := s.Clock.Now()
		name, err := reference.Archive(ctx, tx, "help_centers", id, now)
		if err != nil {
			return reference.TranslateNoRows(err, "help center", id)
		}
		err = reference.RequireUnused(ctx, tx, id,
			`SELECT count(*) AS alerts FROM alerts WHERE help_center_id = $1 AND delivery_status = 'pending'`)
		if err != nil {
			return err
		}
		if err := reference.DeleteUnlessReferenced(ctx, tx, "help_centers", id); err != nil {
			return err
		}
		return reference.AuditDeletion(ctx, tx, "help_center", id, name, now)
	})
}

// SendTestSMS sends a test message to the help center, and reports whether the gateway accepted it.
func (s *Service) SendTestSMS(ctx context.Context, id uuid.UUID) error {
	center, err := s.getCenter(ctx, id)
	if err != nil {
		return err
	}
	err = s.SMS.Send(ctx, sms.Message{
		To:       center.SmsNumber,
		Template: sms.TemplateTest,
		Body:     "This is a test from Saaf, not an emergency. Emergency alerts for " + center.Name + " will arrive on this number.",
	})
	if err != nil {
		slog.WarnContext(ctx, "test SMS failed", "helpCenterId", id, "error", err)
		return apperror.New(apperror.KindUnavailable, api.ErrorCodeTestSmsFailed, "the SMS gateway did not accept the message")
	}
	return nil
}
