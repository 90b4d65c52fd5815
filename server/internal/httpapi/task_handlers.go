package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// ListTasks implements GET /tasks.
func (h *Handler) ListTasks(
	ctx context.Context, request api.ListTasksRequestObject,
) (api.ListTasksResponseObject, error) {
	list, err := h.Tasks.List(ctx, auth.GetCaller(ctx), request.Params)
	return api.ListTasks200JSONResponse(list), err
}

// GetTask implements GET /tasks/{id}.
func (h *Handler) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	task, err := h.Tasks.Get(ctx, auth.GetCaller(ctx), request.ID)
	return api.GetTask200JSONResponse(task), err
}

// AcceptTask implements POST /tasks/{id}/accept.
func (h *Handler) AcceptTask(
	ctx context.Context, request api.AcceptTaskRequestObject,
) (api.AcceptTaskResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.AcceptTask(ctx, caller, request.ID); err != nil {
		return nil, err
	}
	task, err := h.Tasks.Get(ctx, caller, request.ID)
	return api.AcceptTask200JSONResponse(task), err
}

// StartTask implements POST /tasks/{id}/start.
func (h *Handler) StartTask(
	ctx context.Context, request api.StartTaskRequestObject,
) (api.StartTaskResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.StartTask(ctx, caller, request.ID, *request.Body); err != nil {
		return nil, err
	}
	task, err := h.Tasks.Get(ctx, caller, request.ID)
	return api.StartTask200JSONResponse(task), err
}

// CompleteTask implements POST /tasks/{id}/complete.
func (h *Handler) CompleteTask(
	ctx context.Context, request api.CompleteTaskRequestObject,
) (api.CompleteTaskResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.CompleteTask(ctx, caller, request.ID, *request.Body); err != nil {
		return nil, err
	}
	task, err := h.Tasks.Get(ctx, caller, request.ID)
	return api.CompleteTask200JSONResponse(task), err
}

// BlockTask implements POST /tasks/{id}/block.
func (h *Handler) BlockTask(
	ctx context.Context, request api.BlockTaskRequestObject,
) (api.BlockTaskResponseObject, error) {
	caller := auth.GetCaller(ctx)
	if err := h.Lifecycle.BlockTask(ctx, caller, request.ID, *request.Body); err != nil {
		return nil, err
	}
	task, err := h.Tasks.Get(ctx, caller, request.ID)
	return api.BlockTask200JSONResponse(task), err
}
