package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/geo"
)

// ListNearbyReports implements GET /reports/nearby.
func (h *Handler) ListNearbyReports(
	ctx context.Context, request api.ListNearbyReportsRequestObject,
) (api.ListNearbyReportsResponseObject, error) {
	list, err := h.Duplicates.ListNearby(ctx, auth.GetCaller(ctx).ID, request.Params)
	return api.ListNearbyReports200JSONResponse(list), err
}

// FollowReport implements POST /reports/{id}/follow.
func (h *Handler) FollowReport(
	ctx context.Context, request api.FollowReportRequestObject,
) (api.FollowReportResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Duplicates.Follow(ctx, caller.ID, request.ID, geo.Point(*request.Body)); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.FollowReport200JSONResponse(report), err
}

// UnfollowReport implements DELETE /reports/{id}/follow.
func (h *Handler) UnfollowReport(
	ctx context.Context, request api.UnfollowReportRequestObject,
) (api.UnfollowReportResponseObject, error) {
	return api.UnfollowReport204Response{}, h.Duplicates.Unfollow(ctx, auth.GetCaller(ctx).ID, request.ID)
}

// ListDuplicateReports implements GET /reports/{id}/duplicates.
func (h *Handler) ListDuplicateReports(
	ctx context.Context, request api.ListDuplicateReportsRequestObject,
) (api.ListDuplicateReportsResponseObject, error) {
	list, err := h.Duplicates.ListDuplicates(ctx, auth.GetCaller(ctx), request.ID)
	return api.ListDuplicateReports200JSONResponse(list), err
}

// MergeReports implements POST /reports/{id}/merge.
func (h *Handler) MergeReports(
	ctx context.Context, request api.MergeReportsRequestObject,
) (api.MergeReportsResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Duplicates.Merge(ctx, caller, request.ID, request.Body.DuplicateIds); err != nil {
		return nil, err
	}
	report, err := h.Reports.Get(ctx, caller, request.ID)
	return api.MergeReports200JSONResponse(report), err
}
