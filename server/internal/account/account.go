// Package account holds sign-in by one-time code, profiles, and the administration of users.
package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/contact"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/live"
)

// userColumns selects the fields of api.User from the table users.
const userColumns = `id, coalesce(phone, email, '') AS auth_subject, role, display_name, phone, email, language,
	high_contrast, text_size, home_area_id, push_token, reminder_hour, reminders_enabled, created_at,
	last_sign_in_at, suspended_at IS NOT NULL AS is_suspended,
	ARRAY(SELECT zone_id FROM user_zones WHERE user_id = users.id ORDER BY zone_id) AS zone_ids`

// Service reads and changes accounts. An account whose deletion was requested is invisible to it.
type Service struct {
	DB     *database.DB
	Clock  clock.Clock
	Broker *live.Broker
	// ReleaseWorkerTasks reopens the tasks of a worker, in the transaction of ctx.
	ReleaseWorkerTasks func(ctx context.Context, workerID uuid.UUID) error
}

// GetUser returns one account.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (api.User, error) {
	return s.queryUser(ctx, id, `SELECT `+userColumns+` FROM users WHERE id = $1 AND deletion_requested_at IS NULL`)
}

// FindUser returns the account that signs in with a phone number or e-mail address, or nil.
func (s *Service) FindUser(ctx context.Context, destinationText string) (*api.User, error) {
	destination, err := parseDestination(destinationText)
	if err != nil {
		return nil, err
	}
	users, err := database.CollectRows(ctx, s.DB, pgx.RowToAddrOfStructByName[api.User],
		`SELECT `+userColumns+` FROM users WHERE `+destination.getColumn()+` = $1`, destination.address)
	if err != nil || len(users) == 0 {
		return nil, err
	}
	return users[0], nil
}

// UpdateProfile changes the fields that are present in update.
func (s *Service) UpdateProfile(ctx context.Context, id uuid.UUID, update api.ProfileUpdate) (api.User, error) {
	if update.DisplayName != nil {
		update.DisplayName = new(strings.TrimSpace(*update.DisplayName))
	}
	user, err := s.queryUser(ctx, id, `
		UPDATE users SET
			display_name = coalesce($2, display_name), language = coalesce($3, language),
			high_contrast = coalesce($4, high_contrast), text_size = coalesce($5, text_size),
			home_area_id = coalesce($6, home_area_id), push_token = coalesce($7, push_token),
			reminder_hour = coalesce($8, reminder_hour), reminders_enabled = coalesce($9, reminders_enabled)
		WHERE id = $1 AND deletion_requested_at IS NULL
		RETURNING `+userColumns,
		update.DisplayName, update.Language, update.HighContrast, update.TextSize,
		update.HomeAreaID, update.PushToken, update.ReminderHour, update.RemindersEnabled)
	if database.IsViolation(err, "users_home_area_id_fkey") {
		return user, apperror.InvalidField("homeAreaId", api.FieldErrorCodeInvalid, "area %s does not exist", update.HomeAreaID)
	}
	return user, err
}

// queryUser runs a statement that takes id as $1 and returns userColumns.
func (s *Service) queryUser(ctx context.Context, id uuid.UUID, sql string, arguments ...any) (api.User, error) {
	user, err := database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[api.User], sql, append([]any{id}, arguments...)...)
	if errors.Is(err, pgx.ErrNoRows) {
		return user, apperror.NotFound("user", id)
	}
	if err != nil {
		return user, fmt.Errorf("query user %s: %w", id, err)
	}
	return user, nil
}

// destination is a normalized phone number or e-mail address.
type destination struct {
	channel api.OtpChannel
	address string
}

func parseDestination(text string) (destination, error) {
	channel, normalize := api.OtpChannelSms, contact.NormalizePhone
	if strings.Contains(text, "@") {
		channel, normalize = api.OtpChannelEmail, contact.NormalizeEmail
	}
	address, err := normalize(text)
	if err != nil {
		return destination{}, apperror.InvalidField("destination", api.FieldErrorCodeInvalid, "destination: %v", err)
	}
	return destination{channel, address}, nil
}

// getColumn returns the column of users that holds the address.
func (d destination) getColumn() string {
	if d.channel == api.OtpChannelEmail {
		return "email"
	}
	return "phone"
}
