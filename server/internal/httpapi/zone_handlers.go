package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// ListZones implements GET /zones.
func (h *Handler) ListZones(ctx context.Context, _ api.ListZonesRequestObject) (api.ListZonesResponseObject, error) {
	zones, err := h.Zones.List(ctx, auth.GetCaller(ctx))
	return api.ListZones200JSONResponse{Items: zones}, err
}

// ListZoneOutlines implements GET /zones/outlines.
func (h *Handler) ListZoneOutlines(
	ctx context.Context, _ api.ListZoneOutlinesRequestObject,
) (api.ListZoneOutlinesResponseObject, error) {
	outlines, err := h.Zones.ListOutlines(ctx, auth.GetCaller(ctx))
	return api.ListZoneOutlines200JSONResponse{Type: "FeatureCollection", Features: outlines}, err
}

// GetZone implements GET /zones/{id}.
func (h *Handler) GetZone(ctx context.Context, request api.GetZoneRequestObject) (api.GetZoneResponseObject, error) {
	zone, err := h.Zones.Get(ctx, auth.GetCaller(ctx), request.ID)
	return api.GetZone200JSONResponse(zone), err
}

// CreateZone implements POST /zones.
func (h *Handler) CreateZone(
	ctx context.Context, request api.CreateZoneRequestObject,
) (api.CreateZoneResponseObject, error) {
	zone, err := h.Zones.Create(ctx, *request.Body)
	return api.CreateZone201JSONResponse(zone), err
}

// UpdateZone implements PUT /zones/{id}.
func (h *Handler) UpdateZone(
	ctx context.Context, request api.UpdateZoneRequestObject,
) (api.UpdateZoneResponseObject, error) {
	zone, err := h.Zones.Update(ctx, request.ID, *request.Body)
	return api.UpdateZone200JSONResponse(zone), err
}

// DeleteZone implements DELETE /zones/{id}.
func (h *Handler) DeleteZone(
	ctx context.Context, request api.DeleteZoneRequestObject,
) (api.DeleteZoneResponseObject, error) {
	return api.DeleteZone204Response{}, h.Zones.Delete(ctx, request.ID)
}

// ReverseGeocode implements GET /geocode/reverse.
func (h *Handler) ReverseGeocode(
	ctx context.Context, request api.ReverseGeocodeRequestObject,
) (api.ReverseGeocodeResponseObject, error) {
	location, err := h.Zones.Locate(ctx, request.Params.Lat, request.Params.Lon)
	return api.ReverseGeocode200JSONResponse{ZoneID: location.ZoneID, ZoneName: location.ZoneName, Address: location.Address}, err
}
