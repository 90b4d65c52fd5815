package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/audit"
)

// ListAuditEntries implements GET /audit-log.
func (h *Handler) ListAuditEntries(
	ctx context.Context, request api.ListAuditEntriesRequestObject,
) (api.ListAuditEntriesResponseObject, error) {
	page, err := audit.ListEntries(ctx, h.DB, request.Params)
	return api.ListAuditEntries200JSONResponse(page), err
}
