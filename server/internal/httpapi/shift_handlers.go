package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// ListMyShifts implements GET /shifts.
func (h *Handler) ListMyShifts(
	ctx context.Context, _ api.ListMyShiftsRequestObject,
) (api.ListMyShiftsResponseObject, error) {
	list, err := h.Shifts.List(ctx, auth.GetCaller(ctx).ID)
	return api.ListMyShifts200JSONResponse(list), err
}

// StartShift implements POST /shifts/start.
func (h *Handler) StartShift(
	ctx context.Context, request api.StartShiftRequestObject,
) (api.StartShiftResponseObject, error) {
	shift, err := h.Shifts.Start(ctx, auth.GetCaller(ctx).ID, *request.Body)
	return api.StartShift201JSONResponse(shift), err
}

// EndShift implements POST /shifts/end.
func (h *Handler) EndShift(ctx context.Context, request api.EndShiftRequestObject) (api.EndShiftResponseObject, error) {
	shift, err := h.Shifts.End(ctx, auth.GetCaller(ctx).ID, *request.Body)
	return api.EndShift200JSONResponse(shift), err
}
