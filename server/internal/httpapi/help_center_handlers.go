package httpapi

import (
	"context"

	"saaf.app/server/api"
)

// ListHelpCenters implements GET /help-centers.
func (h *Handler) ListHelpCenters(
	ctx context.Context, _ api.ListHelpCentersRequestObject,
) (api.ListHelpCentersResponseObject, error) {
	centers, err := h.HelpCenters.List(ctx)
	return api.ListHelpCenters200JSONResponse{Items: centers}, err
}

// CreateHelpCenter implements POST /help-centers.
func (h *Handler) CreateHelpCenter(
	ctx context.Context, request api.CreateHelpCenterRequestObject,
) (api.CreateHelpCenterResponseObject, error) {
	center, err := h.HelpCenters.Create(ctx, *request.Body)
	return api.CreateHelpCenter201JSONResponse(center), err
}

// UpdateHelpCenter implements PUT /help-centers/{id}.
func (h *Handler) UpdateHelpCenter(
	ctx context.Context, request api.UpdateHelpCenterRequestObject,
) (api.UpdateHelpCenterResponseObject, error) {
	center, err := h.HelpCenters.Update(ctx, request.ID, *request.Body)
	return api.UpdateHelpCenter200JSONResponse(center), err
}

// DeleteHelpCenter implements DELETE /help-centers/{id}.
func (h *Handler) DeleteHelpCenter(
	ctx context.Context, request api.DeleteHelpCenterRequestObject,
) (api.DeleteHelpCenterResponseObject, error) {
	return api.DeleteHelpCenter204Response{}, h.HelpCenters.Delete(ctx, request.ID)
}

// SendHelpCenterTestSms implements POST /help-centers/{id}/test-sms.
func (h *Handler) SendHelpCenterTestSms(
	ctx context.Context, request api.SendHelpCenterTestSmsRequestObject,
) (api.SendHelpCenterTestSmsResponseObject, error) {
	return api.SendHelpCenterTestSms204Response{}, h.HelpCenters.SendTestSMS(ctx, request.ID)
}
