package httpapi

import (
	"context"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/reportfilter"
)

// ListReports implements GET /reports.
func (h *Handler) ListReports(
	ctx context.Context, request api.ListReportsRequestObject,
) (api.ListReportsResponseObject, error) {
	params := request.Params
	filter := reportfilter.Filter{
		ZoneIDs: params.ZoneID, Statuses: params.Status, Categories: params.Category, From: params.From, To: params.To,
		Search: params.Search, BoundingBox: params.Bbox, Queue: params.Queue,
	}
	page, err := h.Reports.List(ctx, auth.GetCaller(ctx), filter, params.Cursor, params.Limit)
	return api.ListReports200JSONResponse(page), err
}

// GetQueueCounts implements GET /reports/queue-counts.
func (h *Handler) GetQueueCounts(
	ctx context.Context, request api.GetQueueCountsRequestObject,
) (api.GetQueueCountsResponseObject, error) {
	params := request.Params
	filter := reportfilter.Filter{
		ZoneIDs: params.ZoneID, Statuses: params.Status, Categories: params.Category, From: params.From, To: params.To,
		Search: params.Search, BoundingBox: params.Bbox,
	}
	counts, err := h.Reports.CountQueues(ctx, auth.GetCaller(ctx), filter)
	return api.GetQueueCounts200JSONResponse(counts), err
}

// AssignReport implements POST /reports/{id}/assign.
func (h *Handler) AssignReport(
	ctx context.Context, request api.AssignReportRequestObject,
) (api.AssignReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.AssignReport(ctx, caller, request.ID, request.Body.WorkerID); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.AssignReport200JSONResponse(report), err
}

// RejectReport implements POST /reports/{id}/reject.
func (h *Handler) RejectReport(
	ctx context.Context, request api.RejectReportRequestObject,
) (api.RejectReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.RejectReport(ctx, caller, request.ID, request.Body.Reason); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.RejectReport200JSONResponse(report), err
}

// AssignReports implements POST /reports/bulk-assign.
func (h *Handler) AssignReports(
	ctx context.Context, request api.AssignReportsRequestObject,
) (api.AssignReportsResponseObject, error) {
	results, err := lifecycle.ChangeEach(request.Body.ReportIds, func(id uuid.UUID) error {
		return h.Lifecycle.AssignReport(ctx, auth.GetCaller(ctx), id, request.Body.WorkerID)
	})
	return api.AssignReports200JSONResponse(results), err
}

// RejectReports implements POST /reports/bulk-reject.
func (h *Handler) RejectReports(
	ctx context.Context, request api.RejectReportsRequestObject,
) (api.RejectReportsResponseObject, error) {
	results, err := lifecycle.ChangeEach(request.Body.ReportIds, func(id uuid.UUID) error {
		return h.Lifecycle.RejectReport(ctx, auth.GetCaller(ctx), id, request.Body.Reason)
	})
	return api.RejectReports200JSONResponse(results), err
}

// MoveReportPin implements POST /reports/{id}/move-pin.
func (h *Handler) MoveReportPin(
	ctx context.Context, request api.MoveReportPinRequestObject,
) (api.MoveReportPinResponseObject, error) {
	caller := auth.GetCaller(ctx)
	zoneID, err := h.Lifecycle.MovePin(ctx, caller, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	// The caller sees the result once even if the report has left their zones.
	caller.ZoneIDs = []uuid.UUID{zoneID}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.MoveReportPin200JSONResponse(report), err
}

// ClearReportReview implements POST /reports/{id}/clear-review.
func (h *Handler) ClearReportReview(
	ctx context.Context, request api.ClearReportReviewRequestObject,
) (api.ClearReportReviewResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.ClearReview(ctx, caller, request.ID); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.ClearReportReview200JSONResponse(report), err
}

// ListAssignableWorkers implements GET /reports/{id}/workers.
func (h *Handler) ListAssignableWorkers(
	ctx context.Context, request api.ListAssignableWorkersRequestObject,
) (api.ListAssignableWorkersResponseObject, error) {
	workers, err := h.Dispatch.ListAssignableWorkers(ctx, auth.GetCaller(ctx), request.ID)
	return api.ListAssignableWorkers200JSONResponse(workers), err
}

// CreateCleaningReport implements POST /facilities/{id}/cleaning-report.
func (h *Handler) CreateCleaningReport(
	ctx context.Context, request api.CreateCleaningReportRequestObject,
) (api.CreateCleaningReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	id, err := h.Cleaning.CreateReport(ctx, caller, request.ID)
	if err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, id)
	return api.CreateCleaningReport201JSONResponse(report), err
}
