package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
)

const (
	phoneSessionDuration     = 30 * 24 * time.Hour
	dashboardSessionDuration = 12 * time.Hour
)

// Sessions issues and checks session tokens.
type Sessions struct {
	DB         *database.DB
	Clock      clock.Clock
	SigningKey []byte
}

// Session is a verified token.
type Session struct {
	Caller    Caller
	ExpiresAt time.Time
}

type claims struct {
	jwt.RegisteredClaims

	// Role is for clients. The server reads the role from the database.
	Role api.Role `json:"role"`
}

// IssueToken returns a signed token for the user, and its expiry.
func (s *Sessions) IssueToken(userID uuid.UUID, role api.Role, client api.ClientKind) (string, time.Time, error) {
	now := s.Clock.Now()
	expiresAt := now.Add(phoneSessionDuration)
	if client == api.ClientKindDashboard {
		expiresAt = now.Add(dashboardSessionDuration)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   userID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		Role: role,
	}).SignedString(s.SigningKey)
	if err != nil {
		return "", time.Time{}, fmt.Errorf("sign token: %w", err)
	}
	return token, expiresAt, nil
}

// Authenticate verifies the token and loads the user's current role and zones, so that a role
// change, suspension or deletion applies to the next request.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Session, error) {
	var tokenClaims claims
	_, err := jwt.ParseWithClaims(token, &tokenClaims,
		func(*jwt.Token) (any, error) { return s.SigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Session{}, newUnauthenticatedError("the bearer token is missing, invalid or expired")
	}

	session := Session{ExpiresAt: tokenClaims.ExpiresAt.Time}
	err = s.DB.QueryRow(ctx, `
		SELECT id, role, ARRAY(SELECT zone_id FROM user_zones WHERE user_id = users.id)
		FROM users WHERE id = $1 AND is_active`,
		tokenClaims.Subject).Scan(&session.Caller.ID, &session.Caller.Role, &session.Caller.ZoneIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, newUnauthenticatedError("the account of the bearer token is suspended or deleted")
	}
	if err != nil {
		return Session{}, fmt.Errorf("load caller: %w", err)
	}
	return session, nil
}

func newUnauthenticatedError(detail string) error {
	return apperror.New(apperror.KindUnauthenticated, api.ErrorCodeUnauthenticated, "%s", detail)
}
