package httpapi

import (
	"context"

	"florin/server/internal/httpapi/apigen"
)

// StartPasswordReset implements POST /recovery/password.
func (h *Handlers) StartPasswordReset(ctx context.Context, request apigen.StartPasswordResetRequestObject) (apigen.StartPasswordResetResponseObject, error) {
	if err := h.countCredentialRequest(ctx); err != nil {
		return nil, err
	}
	step, err := h.Recovery.StartPasswordReset(ctx, request.Body.Email, toLanguage(request.Body.Language))
	if err != nil {
		return nil, err
	}
	return apigen.StartPasswordReset200JSONResponse(toVerification(step)), nil
}

// ResetPassword implements PUT /recovery/password.
func (h *Handlers) ResetPassword(ctx context.Context, request apigen.ResetPasswordRequestObject) (apigen.ResetPasswordResponseObject, error) {
	if err := h.countCredentialRequest(ctx); err != nil {
		return nil, err
	}
	device := h.Auth.NewDevice(request.Body.DeviceID, valueOrZero(request.Body.DeviceName))
	grant, err := h.Recovery.ResetPassword(ctx, request.Body.ResetToken, request.Body.NewPassword, device)
	if err != nil {
		return nil, err
	}
	return apigen.ResetPassword200JSONResponse(h.toSessionGrant(grant)), nil
}

// ReportLostPhone implements POST /recovery/lost-phone.
func (h *Handlers) ReportLostPhone(ctx context.Context, request apigen.ReportLostPhoneRequestObject) (apigen.ReportLostPhoneResponseObject, error) {
	if err := h.countCredentialRequest(ctx); err != nil {
		return nil, err
	}
	step, err := h.Recovery.StartLostPhoneReport(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return apigen.ReportLostPhone200JSONResponse(toVerification(step)), nil
}
