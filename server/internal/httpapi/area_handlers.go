package httpapi

import (
	"context"

	"saaf.app/server/api"
)

// ListAreas implements GET /areas.
func (h *Handler) ListAreas(
	ctx context.Context, request api.ListAreasRequestObject,
) (api.ListAreasResponseObject, error) {
	page, err := h.Areas.List(ctx, request.Params)
	return api.ListAreas200JSONResponse(page), err
}

// GetArea implements GET /areas/{id}.
func (h *Handler) GetArea(ctx context.Context, request api.GetAreaRequestObject) (api.GetAreaResponseObject, error) {
	area, err := h.Areas.Get(ctx, request.ID)
	return api.GetArea200JSONResponse(area), err
}

// CreateArea implements POST /areas.
func (h *Handler) CreateArea(
	ctx context.Context, request api.CreateAreaRequestObject,
) (api.CreateAreaResponseObject, error) {
	area, err := h.Areas.Create(ctx, *request.Body)
	return api.CreateArea201JSONResponse(area), err
}

// UpdateArea implements PUT /areas/{id}.
func (h *Handler) UpdateArea(
	ctx context.Context, request api.UpdateAreaRequestObject,
) (api.UpdateAreaResponseObject, error) {
	area, err := h.Areas.Update(ctx, request.ID, *request.Body)
	return api.UpdateArea200JSONResponse(area), err
}

// DeleteArea implements DELETE /areas/{id}.
func (h *Handler) DeleteArea(
	ctx context.Context, request api.DeleteAreaRequestObject,
) (api.DeleteAreaResponseObject, error) {
	return api.DeleteArea204Response{}, h.Areas.Delete(ctx, request.ID)
}
