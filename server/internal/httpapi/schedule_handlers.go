package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// GetSchedule implements GET /schedule.
func (h *Handler) GetSchedule(
	ctx context.Context, request api.GetScheduleRequestObject,
) (api.GetScheduleResponseObject, error) {
	schedule, err := h.Schedules.Get(ctx, auth.GetCaller(ctx), request.Params.AreaID)
	return api.GetSchedule200JSONResponse(schedule), err
}

// ListCollectionSlots implements GET /slots.
func (h *Handler) ListCollectionSlots(
	ctx context.Context, request api.ListCollectionSlotsRequestObject,
) (api.ListCollectionSlotsResponseObject, error) {
	table, err := h.Schedules.ListSlots(ctx, request.Params)
	return api.ListCollectionSlots200JSONResponse(table), err
}

// CreateCollectionSlot implements POST /slots.
func (h *Handler) CreateCollectionSlot(
	ctx context.Context, request api.CreateCollectionSlotRequestObject,
) (api.CreateCollectionSlotResponseObject, error) {
	slot, err := h.Schedules.CreateSlot(ctx, *request.Body)
	return api.CreateCollectionSlot201JSONResponse(slot), err
}

// UpdateCollectionSlot implements PUT /slots/{id}.
func (h *Handler) UpdateCollectionSlot(
	ctx context.Context, request api.UpdateCollectionSlotRequestObject,
) (api.UpdateCollectionSlotResponseObject, error) {
	slot, err := h.Schedules.UpdateSlot(ctx, request.ID, *request.Body)
	return api.UpdateCollectionSlot200JSONResponse(slot), err
}

// DeleteCollectionSlot implements DELETE /slots/{id}.
func (h *Handler) DeleteCollectionSlot(
	ctx context.Context, request api.DeleteCollectionSlotRequestObject,
) (api.DeleteCollectionSlotResponseObject, error) {
	return api.DeleteCollectionSlot204Response{}, h.Schedules.DeleteSlot(ctx, request.ID)
}

// ListScheduleChanges implements GET /schedule-changes.
func (h *Handler) ListScheduleChanges(
	ctx context.Context, request api.ListScheduleChangesRequestObject,
) (api.ListScheduleChangesResponseObject, error) {
	table, err := h.Schedules.ListChanges(ctx, request.Params)
	return api.ListScheduleChanges200JSONResponse(table), err
}

// CreateScheduleChange implements POST /schedule-changes.
func (h *Handler) CreateScheduleChange(
	ctx context.Context, request api.CreateScheduleChangeRequestObject,
) (api.CreateScheduleChangeResponseObject, error) {
	change, err := h.Schedules.CreateChange(ctx, *request.Body)
	return api.CreateScheduleChange201JSONResponse(change), err
}

// UpdateScheduleChange implements PUT /schedule-changes/{id}.
func (h *Handler) UpdateScheduleChange(
	ctx context.Context, request api.UpdateScheduleChangeRequestObject,
) (api.UpdateScheduleChangeResponseObject, error) {
	change, err := h.Schedules.UpdateChange(ctx, request.ID, *request.Body)
	return api.UpdateScheduleChange200JSONResponse(change), err
}

// DeleteScheduleChange implements DELETE /schedule-changes/{id}.
func (h *Handler) DeleteScheduleChange(
	ctx context.Context, request api.DeleteScheduleChangeRequestObject,
) (api.DeleteScheduleChangeResponseObject, error) {
	return api.DeleteScheduleChange204Response{}, h.Schedules.DeleteChange(ctx, request.ID)
}
