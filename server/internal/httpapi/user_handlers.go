package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// GetMe implements GET /me.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, auth.GetCaller(ctx).ID)
	return api.GetMe200JSONResponse(user), err
}

// UpdateMe implements PATCH /me.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, auth.GetCaller(ctx).ID, *request.Body)
	return api.UpdateMe200JSONResponse(user), err
}

// ListUsers implements GET /users.
func (h *Handler) ListUsers(
	ctx context.Context, request api.ListUsersRequestObject,
) (api.ListUsersResponseObject, error) {
	page, err := h.Accounts.ListUsers(ctx, request.Params)
	return api.ListUsers200JSONResponse(page), err
}

// RegisterUser implements POST /users.
func (h *Handler) RegisterUser(
	ctx context.Context, request api.RegisterUserRequestObject,
) (api.RegisterUserResponseObject, error) {
	user, err := h.Accounts.RegisterUser(ctx, auth.GetCaller(ctx).ID, *request.Body)
	return api.RegisterUser201JSONResponse(user), err
}

// UpdateUser implements PUT /users/{id}.
func (h *Handler) UpdateUser(
	ctx context.Context, request api.UpdateUserRequestObject,
) (api.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, auth.GetCaller(ctx).ID, request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

// GetUser implements GET /users/{id}.
func (h *Handler) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, request.ID)
	return api.GetUser200JSONResponse(user), err
}
