package account

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/database"
)

// RegisterUser creates an account before its first sign-in. actorID is zero for the system.
func (s *Service) RegisterUser(ctx context.Context, actorID uuid.UUID, registration api.UserRegistration) (api.User, error) {
	destination, err := parseDestination(registration.Destination)
	if err != nil {
		return api.User{}, err
	}
	var user api.User
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		id := database.NewID()
		result, err := tx.Exec(ctx, `
			INSERT INTO users (id, role, display_name, created_at, `+destination.getColumn()+`)
			VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
			id, registration.Role, strings.TrimSpace(registration.DisplayName), s.Clock.Now(), destination.address)
		if err != nil {
			return fmt.Errorf("insert user: %w", err)
		}
		if result.RowsAffected() == 0 {
			return apperror.InvalidField("destination", api.FieldErrorCodeDuplicate, "destination already has an account")
		}
		if err := replaceZones(ctx, tx, id, registration.Role, registration.ZoneIds); err != nil {
			return err
		}
		if user, err = s.GetUser(ctx, id); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			Action: api.AuditActionUserRegistered, ActorID: actorID, TargetID: id,
			Details: map[string]any{"role": user.Role}, At: s.Clock.Now(),
		})
	})
	return user, err
}

// UpdateUser changes an account's name, role, zones and suspension, and audits each change of access.
func (s *Service) UpdateUser(ctx context.Context, actorID, id uuid.UUID, update api.UserUpdate) (api.User, error) {
	var after api.User
	err := s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		if update.Role != api.RoleAdmin || update.IsSuspended {
			if err := CheckNotLastAdmin(ctx, tx, id); err != nil {
				return err
			}
		}
		before, err := s.queryUser(ctx, id,
			`SELECT `+userColumns+` FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE`)
		if err != nil {
			return err
		}
		if err := replaceZones(ctx, tx, id, update.Role, update.ZoneIds); err != nil {
			return err
		}
		after, err = s.queryUser(ctx, id, `
			UPDATE users SET display_name = $2, role = $3,
				suspended_at = CASE WHEN $4 THEN coalesce(suspended_at, $5) END
			WHERE id = $1 RETURNING `+userColumns,
			strings.TrimSpace(update.DisplayName), update.Role, update.IsSuspended, s.Clock.Now())
		if err != nil {
			return err
		}
		return s.applyAccessChanges(ctx, tx, actorID, before, after)
	})
	return after, err
}

// EnsureAdmin makes the account of destination an active administrator, and creates it if needed.
func (s *Service) EnsureAdmin(ctx context.Context, destination, displayName string) (api.User, error) {
	user, err := s.FindUser(ctx, destination)
	if err != nil {
		return api.User{}, err
	}
	if user == nil {
		return s.RegisterUser(ctx, uuid.Nil,
			api.UserRegistration{Destination: destination, DisplayName: displayName, Role: api.RoleAdmin})
	}
	if displayName == "" {
		displayName = user.DisplayName
	}
	return s.UpdateUser(ctx, uuid.Nil, user.ID, api.UserUpdate{DisplayName: displayName, Role: api.RoleAdmin})
}

// CheckNotLastAdmin refuses if the user is the only active administrator. It holds a lock until
// tx ends, so that two administrators cannot remove each other at the same time.
func CheckNotLastAdmin(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	if err := database.LockName(ctx, tx, "administrators"); err != nil {
		return err
	}
	var isLastAdmin bool
	err := tx.QueryRow(ctx, `SELECT coalesce(bool_and(id = $1), false) FROM users WHERE role = 'admin' AND is_active`,
		id).Scan(&isLastAdmin)
	if err != nil {
		return fmt.Errorf("count administrators: %w", err)
	}
	if isLastAdmin {
		return apperror.New(apperror.KindConflict, api.ErrorCodeLastAdmin, "user %s is the last administrator", id)
	}
	return nil
}

func (s *Service) applyAccessChanges(ctx context.Context, tx pgx.Tx, actorID uuid.UUID, before, after api.User) error {
	entries := listAccessChanges(before, after)
	if len(entries) == 0 {
		return nil
	}
	for _, entry := range entries {
		entry.ActorID, entry.TargetID, entry.At = actorID, after.ID, s.Clock.Now()
		if err := audit.Record(ctx, tx, entry); err != nil {
			return err
		}
	}
	s.Broker.DisconnectUser(ctx, after.ID)
	if before.Role == api.RoleWorker && (after.Role != api.RoleWorker || after.IsSuspended) {
		return s.ReleaseWorkerTasks(ctx, after.ID)
	}
	return nil
}

func listAccessChanges(before, after api.User) []audit.Entry {
	var entries []audit.Entry
	if before.Role != after.Role {
		entries = append(entries, audit.Entry{
			Action: api.AuditActionRoleChanged, Details: map[string]any{"from": before.Role, "to": after.Role},
		})
	}
	if !slices.Equal(before.ZoneIds, after.ZoneIds) {
		entries = append(entries, audit.Entry{
			Action: api.AuditActionZonesChanged, Details: map[string]any{"zoneIds": after.ZoneIds},
		})
	}
	if !before.IsSuspended && after.IsSuspended {
		entries = append(entries, audit.Entry{Action: api.AuditActionUserSuspended})
	}
	if before.IsSuspended && !after.IsSuspended {
		entries = append(entries, audit.Entry{Action: api.AuditActionUserReinstated})
	}
	return entries
}

func replaceZones(ctx context.Context, tx pgx.Tx, userID uuid.UUID, role api.Role, zoneIDs []uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM user_zones WHERE user_id = $1`, userID); err != nil {
		return fmt.Errorf("clear zones: %w", err)
	}
	if role != api.RoleWorker && role != api.RoleSupervisor {
		return nil
	}
	_, err := tx.Exec(ctx,
		`INSERT INTO user_zones (user_id, zone_id) SELECT DISTINCT $1::uuid, unnest($2::uuid[])`, userID, zoneIDs)
	if database.IsViolation(err, "user_zones_zone_id_fkey") {
		return apperror.InvalidField("zoneIds", api.FieldErrorCodeInvalid, "zoneIds names a zone that does not exist")
	}
	if err != nil {
		return fmt.Errorf("insert zones: %w", err)
	}
	return nil
}
