package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/open311"
)

// ListAPIKeys implements GET /api-keys.
func (h *Handler) ListAPIKeys(
	ctx context.Context, _ api.ListAPIKeysRequestObject,
) (api.ListAPIKeysResponseObject, error) {
	keys, err := h.APIKeys.List(ctx)
	return api.ListAPIKeys200JSONResponse{Items: keys, DiscoveryURL: h.Config.PublicURL + open311.DiscoveryPath}, err
}

// CreateAPIKey implements POST /api-keys.
func (h *Handler) CreateAPIKey(
	ctx context.Context, request api.CreateAPIKeyRequestObject,
) (api.CreateAPIKeyResponseObject, error) {
	key, err := h.APIKeys.Create(ctx, auth.GetCaller(ctx), *request.Body)
	return api.CreateAPIKey201JSONResponse(key), err
}

// RevokeAPIKey implements DELETE /api-keys/{id}.
func (h *Handler) RevokeAPIKey(
	ctx context.Context, request api.RevokeAPIKeyRequestObject,
) (api.RevokeAPIKeyResponseObject, error) {
	return api.RevokeAPIKey204Response{}, h.APIKeys.Revoke(ctx, auth.GetCaller(ctx), request.ID)
}
