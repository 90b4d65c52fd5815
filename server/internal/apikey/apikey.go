// Package apikey issues and checks the keys of the systems that call the Open311 interface.
package apikey

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reference"
)

const (
	// keyMarker lets secret scanners recognize a leaked key.
	keyMarker = "saaf_"
	// prefixLength is how much of a key is stored in plain text, to tell keys apart.
	prefixLength = len(keyMarker) + 4
	// lastUseResolution bounds how often a busy key's row is written.
	lastUseResolution = time.Minute

	maxSubmissionsPerWindow = 1000
	submissionWindow        = time.Hour
)

// Service issues, revokes and checks API keys.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// List returns every key, revoked ones included, newest first.
func (s *Service) List(ctx context.Context) ([]api.APIKey, error) {
	return database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.APIKey], `
		SELECT id, name, key_prefix, created_at, last_used_at, revoked_at FROM api_keys ORDER BY created_at DESC, id DESC`)
}

// Create issues a key. Only its hash is stored, so the result is the one chance to read it.
func (s *Service) Create(ctx context.Context, caller auth.Caller, input api.APIKeyInput) (api.IssuedAPIKey, error) {
	name, err := reference.RequireText("name", input.Name)
	if err != nil {
		return api.IssuedAPIKey{}, err
	}
	issued := api.IssuedAPIKey{ID: database.NewID(), Name: name, Key: keyMarker + rand.Text()}
	return issued, s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `INSERT INTO api_keys (id, name, key_hash, key_prefix, created_at) VALUES ($1, $2, $3, $4, $5)`,
			issued.ID, name, hashKey(issued.Key), issued.Key[:prefixLength], s.Clock.Now())
		if err != nil {
			return err
		}
		return s.recordAudit(ctx, caller, api.AuditActionAPIKeyCreated, issued.ID, name)
	})
}

// Revoke disables an active key at once.
func (s *Service) Revoke(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var name string
		err := tx.QueryRow(ctx, `UPDATE api_keys SET revoked_at = $2 WHERE id = $1 AND revoked_at IS NULL RETURNING name`,
			id, s.Clock.Now()).Scan(&name)
		if err != nil {
			return reference.TranslateNoRows(err, "active API key", id)
		}
		return s.recordAudit(ctx, caller, api.AuditActionAPIKeyRevoked, id, name)
	})
}

// Authenticate records the use of key, or returns a forbidden error if it is not an active key.
func (s *Service) Authenticate(ctx context.Context, key string) error {
	var id uuid.UUID
	var lastUsedAt *time.Time
	err := s.DB.QueryRow(ctx, `SELECT id, last_used_at FROM api_keys WHERE key_hash = $1 AND revoked_at IS NULL`, hashKey(key)).
		Scan(&id, &lastUsedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.Forbidden("api_key is missing, unknown or revoked")
	}
	if now := s.Clock.Now(); err == nil && (lastUsedAt == nil || now.Sub(*lastUsedAt) >= lastUseResolution) {
		_, err = s.DB.Exec(ctx, `UPDATE api_keys SET last_used_at = $2 WHERE id = $1`, id, now)
	}
	return err
}

// ChargeSubmission counts a report toward the hourly limit of an active key, or refuses it.
func (s *Service) ChargeSubmission(ctx context.Context, key string) error {
	now := s.Clock.Now()
	var submissionCount int
	var windowStartedAt time.Time
	err := s.DB.QueryRow(ctx, `
		UPDATE api_keys SET
			submission_count = CASE WHEN window_started_at > $3 THEN submission_count + 1 ELSE 1 END,
			window_started_at = CASE WHEN window_started_at > $3 THEN window_started_at ELSE $2 END
		WHERE key_hash = $1
		RETURNING submission_count, window_started_at`,
		hashKey(key), now, now.Add(-submissionWindow)).Scan(&submissionCount, &windowStartedAt)
	if err != nil || submissionCount <= maxSubmissionsPerWindow {
		return err
	}
	return apperror.RateLimited(windowStartedAt.Add(submissionWindow).Sub(now),
		"the limit is %d requests an hour per api_key", maxSubmissionsPerWindow)
}

func (s *Service) recordAudit(ctx context.Context, caller auth.Caller, action api.AuditAction, id uuid.UUID, name string) error {
	return audit.Record(ctx, s.DB, audit.Entry{
		Action: action, ActorID: caller.ID, TargetID: id, Details: map[string]any{"name": name}, At: s.Clock.Now(),
	})
}

// hashKey needs no salt or stretching, because a key has 128 random bits.
func hashKey(key string) []byte {
	digest := sha256.Sum256([]byte(key))
	return digest[:]
}
