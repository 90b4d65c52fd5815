package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// RequestDeletion implements POST /me/deletion.
func (h *Handler) RequestDeletion(ctx context.Context, _ api.RequestDeletionRequestObject) (api.RequestDeletionResponseObject, error) {
	callerID := auth.GetCaller(ctx).ID
	return api.RequestDeletion204Response{}, h.Deletions.RequestDeletion(ctx, callerID, callerID)
}

// DeleteUser implements DELETE /users/{id}.
func (h *Handler) DeleteUser(ctx context.Context, request api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	return api.DeleteUser204Response{}, h.Deletions.RequestDeletion(ctx, auth.GetCaller(ctx).ID, request.ID)
}
