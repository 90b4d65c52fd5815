// Package auth establishes who is calling and which zones they may see.
package auth

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"saaf.app/server/api"
)

// Caller is a signed-in user, as the database described them at the start of the request.
type Caller struct {
	ID   uuid.UUID
	Role api.Role
	// ZoneIDs is never nil. It limits workers and supervisors, for whom empty means no zone.
	ZoneIDs []uuid.UUID
}

// IsAdmin reports whether the caller is an administrator, who has no zone limit.
func (c Caller) IsAdmin() bool {
	return c.Role == api.RoleAdmin
}

// CanAccessZone reports whether the caller is an administrator or on the staff of the zone.
func (c Caller) CanAccessZone(zoneID uuid.UUID) bool {
	return c.IsAdmin() || slices.Contains(c.ZoneIDs, zoneID)
}

// CanSuperviseZone reports whether the caller is an administrator or a supervisor of the zone.
func (c Caller) CanSuperviseZone(zoneID uuid.UUID) bool {
	return c.IsAdmin() || (c.Role == api.RoleSupervisor && c.CanAccessZone(zoneID))
}

type callerKey struct{}

// WithCaller returns a context that carries the caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the caller of the request. In a public operation it returns the zero
// Caller, who has no role and no zone.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}
