package httpapi

import (
	"context"

	"saaf.app/server/api"
)

// RequestOtp implements POST /auth/otp/request.
func (h *Handler) RequestOtp(
	ctx context.Context, request api.RequestOtpRequestObject,
) (api.RequestOtpResponseObject, error) {
	challenge, err := h.SignIn.SendCode(ctx, *request.Body)
	return api.RequestOtp200JSONResponse(challenge), err
}

// VerifyOtp implements POST /auth/otp/verify.
func (h *Handler) VerifyOtp(
	ctx context.Context, request api.VerifyOtpRequestObject,
) (api.VerifyOtpResponseObject, error) {
	session, err := h.SignIn.VerifyCode(ctx, *request.Body)
	return api.VerifyOtp200JSONResponse(session), err
}
