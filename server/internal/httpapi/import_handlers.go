package httpapi

import (
	"context"

	"saaf.app/server/api"
)

// UploadImport implements POST /imports.
func (h *Handler) UploadImport(
	ctx context.Context, request api.UploadImportRequestObject,
) (api.UploadImportResponseObject, error) {
	file, err := h.Imports.Upload(ctx, request.Params, request.Body)
	return api.UploadImport201JSONResponse(file), err
}

// PreviewImport implements POST /imports/{id}/preview.
func (h *Handler) PreviewImport(
	ctx context.Context, request api.PreviewImportRequestObject,
) (api.PreviewImportResponseObject, error) {
	preview, err := h.Imports.Preview(ctx, request.ID, *request.Body)
	return api.PreviewImport200JSONResponse(preview), err
}

// CommitImport implements POST /imports/{id}/commit.
func (h *Handler) CommitImport(
	ctx context.Context, request api.CommitImportRequestObject,
) (api.CommitImportResponseObject, error) {
	counts, err := h.Imports.Commit(ctx, request.ID, *request.Body)
	return api.CommitImport200JSONResponse(counts), err
}

// GetImportProgress implements GET /imports/{id}/progress.
func (h *Handler) GetImportProgress(
	ctx context.Context, request api.GetImportProgressRequestObject,
) (api.GetImportProgressResponseObject, error) {
	progress, err := h.Imports.GetProgress(ctx, request.ID)
	return api.GetImportProgress200JSONResponse(progress), err
}
