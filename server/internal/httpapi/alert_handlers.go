package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// CreateAlert implements POST /alerts.
func (h *Handler) CreateAlert(
	ctx context.Context, request api.CreateAlertRequestObject,
) (api.CreateAlertResponseObject, error) {
	alert, err := h.Alerts.Create(ctx, auth.GetCaller(ctx), *request.Body)
	return api.CreateAlert201JSONResponse(alert), err
}

// GetAlert implements GET /alerts/{id}.
func (h *Handler) GetAlert(ctx context.Context, request api.GetAlertRequestObject) (api.GetAlertResponseObject, error) {
	alert, err := h.Alerts.Get(ctx, auth.GetCaller(ctx), request.ID)
	return api.GetAlert200JSONResponse(alert), err
}

// ListAlerts implements GET /alerts.
func (h *Handler) ListAlerts(
	ctx context.Context, request api.ListAlertsRequestObject,
) (api.ListAlertsResponseObject, error) {
	table, err := h.Alerts.List(ctx, auth.GetCaller(ctx), request.Params)
	return api.ListAlerts200JSONResponse(table), err
}

// AcknowledgeAlert implements POST /alerts/{id}/acknowledge.
func (h *Handler) AcknowledgeAlert(
	ctx context.Context, request api.AcknowledgeAlertRequestObject,
) (api.AcknowledgeAlertResponseObject, error) {
	record, err := h.Alerts.Acknowledge(ctx, auth.GetCaller(ctx), request.ID)
	return api.AcknowledgeAlert200JSONResponse(record), err
}
