package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// ListFacilities implements GET /facilities.
func (h *Handler) ListFacilities(
	ctx context.Context, request api.ListFacilitiesRequestObject,
) (api.ListFacilitiesResponseObject, error) {
	page, err := h.Facilities.List(ctx, request.Params)
	return api.ListFacilities200JSONResponse(page), err
}

// GetFacilityMap implements GET /facilities/map.
func (h *Handler) GetFacilityMap(
	ctx context.Context, request api.GetFacilityMapRequestObject,
) (api.GetFacilityMapResponseObject, error) {
	markers, err := h.Facilities.GetMap(ctx, request.Params)
	return api.GetFacilityMap200JSONResponse(markers), err
}

// ListFacilityRecords implements GET /facilities/table.
func (h *Handler) ListFacilityRecords(
	ctx context.Context, request api.ListFacilityRecordsRequestObject,
) (api.ListFacilityRecordsResponseObject, error) {
	table, err := h.Facilities.ListRecords(ctx, auth.GetCaller(ctx), request.Params)
	return api.ListFacilityRecords200JSONResponse(table), err
}

// GetFacility implements GET /facilities/{id}.
func (h *Handler) GetFacility(
	ctx context.Context, request api.GetFacilityRequestObject,
) (api.GetFacilityResponseObject, error) {
	detail, err := h.Facilities.GetDetail(ctx, auth.GetCaller(ctx), request.ID, request.Params)
	return api.GetFacility200JSONResponse(detail), err
}

// CreateFacility implements POST /facilities.
func (h *Handler) CreateFacility(
	ctx context.Context, request api.CreateFacilityRequestObject,
) (api.CreateFacilityResponseObject, error) {
	facility, err := h.Facilities.Create(ctx, *request.Body)
	return api.CreateFacility201JSONResponse(facility), err
}

// UpdateFacility implements PUT /facilities/{id}.
func (h *Handler) UpdateFacility(
	ctx context.Context, request api.UpdateFacilityRequestObject,
) (api.UpdateFacilityResponseObject, error) {
	facility, err := h.Facilities.Update(ctx, request.ID, *request.Body)
	return api.UpdateFacility200JSONResponse(facility), err
}

// DeleteFacility implements DELETE /facilities/{id}.
func (h *Handler) DeleteFacility(
	ctx context.Context, request api.DeleteFacilityRequestObject,
) (api.DeleteFacilityResponseObject, error) {
	return api.DeleteFacility204Response{}, h.Facilities.Delete(ctx, request.ID)
}

// SetFacilityStatus implements PUT /facilities/{id}/status.
func (h *Handler) SetFacilityStatus(
	ctx context.Context, request api.SetFacilityStatusRequestObject,
) (api.SetFacilityStatusResponseObject, error) {
	facility, err := h.Facilities.SetManualStatus(ctx, request.ID, request.Body.CleanlinessStatus)
	return api.SetFacilityStatus200JSONResponse(facility), err
}
