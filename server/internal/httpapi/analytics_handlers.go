package httpapi

import (
	"context"
	"log/slog"
	"net/http"

	"saaf.app/server/api"
	"saaf.app/server/internal/analytics"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/reportfilter"
)

// GetHeatmap implements GET /heatmap.
func (h *Handler) GetHeatmap(ctx context.Context, request api.GetHeatmapRequestObject) (api.GetHeatmapResponseObject, error) {
	heatmap, err := h.Analytics.GetHeatmap(ctx, auth.GetCaller(ctx), buildAnalyticsFilter(request.Params))
	return api.GetHeatmap200JSONResponse(heatmap), err
}

// GetReportMetrics implements GET /metrics/reports.
func (h *Handler) GetReportMetrics(
	ctx context.Context, request api.GetReportMetricsRequestObject,
) (api.GetReportMetricsResponseObject, error) {
	filter := buildAnalyticsFilter(api.GetHeatmapParams(request.Params))
	metrics, err := h.Analytics.GetReportMetrics(ctx, auth.GetCaller(ctx), filter)
	return api.GetReportMetrics200JSONResponse(metrics), err
}

// GetWorkerMetrics implements GET /metrics/workers.
func (h *Handler) GetWorkerMetrics(
	ctx context.Context, request api.GetWorkerMetricsRequestObject,
) (api.GetWorkerMetricsResponseObject, error) {
	filter := buildAnalyticsFilter(api.GetHeatmapParams(request.Params))
	workers, err := h.Analytics.RankWorkers(ctx, auth.GetCaller(ctx), filter)
	return api.GetWorkerMetrics200JSONResponse{Items: workers}, err
}

// GetFacilityMetrics implements GET /metrics/facilities.
func (h *Handler) GetFacilityMetrics(
	ctx context.Context, request api.GetFacilityMetricsRequestObject,
) (api.GetFacilityMetricsResponseObject, error) {
	metrics, err := h.Analytics.GetFacilityMetrics(ctx, auth.GetCaller(ctx), analytics.Filter{ZoneIDs: request.Params.ZoneID})
	return api.GetFacilityMetrics200JSONResponse(metrics), err
}

// GetAttendanceMetrics implements GET /metrics/attendance.
func (h *Handler) GetAttendanceMetrics(
	ctx context.Context, request api.GetAttendanceMetricsRequestObject,
) (api.GetAttendanceMetricsResponseObject, error) {
	filter := analytics.Filter{ZoneIDs: request.Params.ZoneID, From: request.Params.From, To: request.Params.To}
	metrics, err := h.Analytics.GetAttendanceMetrics(ctx, auth.GetCaller(ctx), filter)
	return api.GetAttendanceMetrics200JSONResponse(metrics), err
}

// ListWorkers implements GET /workers.
func (h *Handler) ListWorkers(ctx context.Context, request api.ListWorkersRequestObject) (api.ListWorkersResponseObject, error) {
	page, err := h.Analytics.ListWorkers(ctx, auth.GetCaller(ctx), request.Params)
	return api.ListWorkers200JSONResponse(page), err
}

// ListWorkerShifts implements GET /workers/{id}/shifts.
func (h *Handler) ListWorkerShifts(
	ctx context.Context, request api.ListWorkerShiftsRequestObject,
) (api.ListWorkerShiftsResponseObject, error) {
	page, err := h.Analytics.ListWorkerShifts(ctx, auth.GetCaller(ctx), request.ID, request.Params)
	return api.ListWorkerShifts200JSONResponse(page), err
}

// RecordPdfExport implements POST /exports/pdf.
func (h *Handler) RecordPdfExport(
	ctx context.Context, request api.RecordPdfExportRequestObject,
) (api.RecordPdfExportResponseObject, error) {
	params := request.Params
	filter := analytics.Filter{ZoneIDs: params.ZoneID, Categories: params.Category, From: params.From, To: params.To}
	return api.RecordPdfExport204Response{}, h.Analytics.RecordPDFExport(ctx, auth.GetCaller(ctx), filter)
}

// ExportReportsCsv implements GET /exports/reports.csv.
func (h *Handler) ExportReportsCsv(
	ctx context.Context, request api.ExportReportsCsvRequestObject,
) (api.ExportReportsCsvResponseObject, error) {
	params := request.Params
	export, err := h.Analytics.StartCSVExport(ctx, auth.GetCaller(ctx), reportfilter.Filter{
		ZoneIDs: params.ZoneID, Statuses: params.Status, Categories: params.Category, From: params.From, To: params.To,
		Search: params.Search, Queue: params.Queue, BoundingBox: params.Bbox,
	})
	if err != nil {
		return nil, err
	}
	return csvResponse(func(writer http.ResponseWriter) {
		if err := export.Write(ctx, writer); err != nil {
			slog.WarnContext(ctx, "CSV export aborted", "error", err)
			// Ending the response normally would pass a truncated file off as complete.
			panic(http.ErrAbortHandler)
		}
	}), nil
}

// csvResponse streams its body. The generated response type takes a reader and has no way to abort.
type csvResponse func(http.ResponseWriter)

func (writeBody csvResponse) VisitExportReportsCsvResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	writer.Header().Set("Content-Disposition", `attachment; filename="saaf-reports.csv"`)
	writeBody(writer)
	return nil
}

func buildAnalyticsFilter(params api.GetHeatmapParams) analytics.Filter {
	return analytics.Filter{ZoneIDs: params.ZoneID, Categories: params.Category, From: params.From, To: params.To}
}
