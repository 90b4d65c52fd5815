package httpapi

import (
	"context"

	"saaf.app/server/api"
)

// GetSetupChecklist implements GET /setup.
func (h *Handler) GetSetupChecklist(
	ctx context.Context, _ api.GetSetupChecklistRequestObject,
) (api.GetSetupChecklistResponseObject, error) {
	checklist, err := h.Setup.GetChecklist(ctx)
	return api.GetSetupChecklist200JSONResponse(checklist), err
}
