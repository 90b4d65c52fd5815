package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// RateFacility implements POST /facilities/{id}/ratings.
func (h *Handler) RateFacility(
	ctx context.Context, request api.RateFacilityRequestObject,
) (api.RateFacilityResponseObject, error) {
	rating, err := h.Facilities.Rate(ctx, auth.GetCaller(ctx), request.ID, *request.Body)
	return api.RateFacility201JSONResponse(rating), err
}

// FlagComment implements POST /comments/{id}/flag.
func (h *Handler) FlagComment(
	ctx context.Context, request api.FlagCommentRequestObject,
) (api.FlagCommentResponseObject, error) {
	return api.FlagComment204Response{}, h.Facilities.FlagComment(ctx, auth.GetCaller(ctx), request.ID)
}

// ListComments implements GET /comments.
func (h *Handler) ListComments(
	ctx context.Context, request api.ListCommentsRequestObject,
) (api.ListCommentsResponseObject, error) {
	table, err := h.Facilities.ListComments(ctx, request.Params)
	return api.ListComments200JSONResponse(table), err
}

// SetCommentVisibility implements PUT /comments/{id}/visibility.
func (h *Handler) SetCommentVisibility(
	ctx context.Context, request api.SetCommentVisibilityRequestObject,
) (api.SetCommentVisibilityResponseObject, error) {
	return api.SetCommentVisibility204Response{}, h.Facilities.SetCommentVisibility(ctx, auth.GetCaller(ctx), request.ID, request.Body.IsHidden)
}
