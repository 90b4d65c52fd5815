package httpapi

import (
	"context"
	"fmt"
	"time"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

// GetConfig implements GET /config.
func (h *Handler) GetConfig(context.Context, api.GetConfigRequestObject) (api.GetConfigResponseObject, error) {
	_, offsetSeconds := h.Clock.Now().Zone()
	response := api.GetConfig200JSONResponse{
		TimeZone:         h.Config.Location.String(),
		UtcOffsetMinutes: offsetSeconds / 60,
		EmergencyNumber:  h.Config.EmergencyNumber,
		PublicURL:        h.Config.PublicURL,
		OtpChannels:      h.SignIn.ListChannels(),
	}
	if h.Config.MapStyleURL != "" {
		response.MapStyleURL = &h.Config.MapStyleURL
	}
	if h.Config.SupportEmail != "" {
		response.SupportEmail = &h.Config.SupportEmail
	}
	return response, nil
}

// GetHealth implements GET /health.
func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness implements GET /ready. It ignores Redis, without which requests still succeed.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.Pool().Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w",
			apperror.New(apperror.KindUnavailable, api.ErrorCodeUnavailable, "the database is unreachable"), err)
	}
	return api.GetReadiness204Response{}, nil
}
