package httpapi

import (
	"context"

	"saaf.app/server/api"
)

// ListCitations implements GET /citations.
func (h *Handler) ListCitations(
	ctx context.Context, _ api.ListCitationsRequestObject,
) (api.ListCitationsResponseObject, error) {
	citations, err := h.Citations.List(ctx)
	return api.ListCitations200JSONResponse{Items: citations}, err
}

// CreateCitation implements POST /citations.
func (h *Handler) CreateCitation(
	ctx context.Context, request api.CreateCitationRequestObject,
) (api.CreateCitationResponseObject, error) {
	citation, err := h.Citations.Create(ctx, *request.Body)
	return api.CreateCitation201JSONResponse(citation), err
}

// UpdateCitation implements PUT /citations/{id}.
func (h *Handler) UpdateCitation(
	ctx context.Context, request api.UpdateCitationRequestObject,
) (api.UpdateCitationResponseObject, error) {
	citation, err := h.Citations.Update(ctx, request.ID, *request.Body)
	return api.UpdateCitation200JSONResponse(citation), err
}

// DeleteCitation implements DELETE /citations/{id}.
func (h *Handler) DeleteCitation(
	ctx context.Context, request api.DeleteCitationRequestObject,
) (api.DeleteCitationResponseObject, error) {
	return api.DeleteCitation204Response{}, h.Citations.Delete(ctx, request.ID)
}
