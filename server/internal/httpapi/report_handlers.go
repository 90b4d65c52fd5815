package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// CreateReport implements POST /reports.
func (h *Handler) CreateReport(
	ctx context.Context, request api.CreateReportRequestObject,
) (api.CreateReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	id, err := h.Lifecycle.SubmitReport(ctx, caller.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, id)
	return api.CreateReport201JSONResponse(report), err
}

// ListMyReports implements GET /reports/mine.
func (h *Handler) ListMyReports(
	ctx context.Context, request api.ListMyReportsRequestObject,
) (api.ListMyReportsResponseObject, error) {
	list, err := h.Reports.ListMine(ctx, auth.GetCaller(ctx), request.Params)
	return api.ListMyReports200JSONResponse(list), err
}

// GetReport implements GET /reports/{id}.
func (h *Handler) GetReport(
	ctx context.Context, request api.GetReportRequestObject,
) (api.GetReportResponseObject, error) {
	report, err := h.Reports.Get(ctx, auth.GetCaller(ctx), request.ID)
	return api.GetReport200JSONResponse(report), err
}

// WithdrawReport implements POST /reports/{id}/withdraw.
func (h *Handler) WithdrawReport(
	ctx context.Context, request api.WithdrawReportRequestObject,
) (api.WithdrawReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.WithdrawReport(ctx, caller.ID, request.ID); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.WithdrawReport200JSONResponse(report), err
}

// ReopenReport implements POST /reports/{id}/reopen.
func (h *Handler) ReopenReport(
	ctx context.Context, request api.ReopenReportRequestObject,
) (api.ReopenReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	var note *string
	if request.Body != nil {
		note = request.Body.Note
	}
	if err := h.Lifecycle.ReopenReport(ctx, caller.ID, request.ID, note); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.ReopenReport200JSONResponse(report), err
}

// ConfirmReport implements POST /reports/{id}/confirm.
func (h *Handler) ConfirmReport(
	ctx context.Context, request api.ConfirmReportRequestObject,
) (api.ConfirmReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.ConfirmReport(ctx, caller.ID, request.ID); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.ConfirmReport200JSONResponse(report), err
}
