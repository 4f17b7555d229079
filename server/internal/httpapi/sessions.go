package httpapi

import (
	"context"

	"florin/server/internal/auth"
	"florin/server/internal/httpapi/apigen"
)

// SignIn implements POST /signin.
func (h *Handlers) SignIn(ctx context.Context, request apigen.SignInRequestObject) (apigen.SignInResponseObject, error) {
	if err := h.countCredentialRequest(ctx); err != nil {
		return nil, err
	}
	device := h.Auth.NewDevice(request.Body.DeviceID, valueOrZero(request.Body.DeviceName))
	step, err := h.Auth.StartSignIn(ctx, request.Body.Email, request.Body.Password, device)
	if err != nil {
		return nil, err
	}
	return apigen.SignIn200JSONResponse(toVerification(step)), nil
}

// RefreshTokens implements POST /tokens/refresh.
func (h *Handlers) RefreshTokens(ctx context.Context, request apigen.RefreshTokensRequestObject) (apigen.RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return apigen.RefreshTokens200JSONResponse(tokens), nil
}

// SignOut implements POST /signout.
func (h *Handlers) SignOut(ctx context.Context, request apigen.SignOutRequestObject) (apigen.SignOutResponseObject, error) {
	if err := h.Auth.SignOut(ctx, request.Body.AccessToken); err != nil {
		return nil, err
	}
	return apigen.SignOut204Response{}, nil
}

// ListDevices implements GET /devices.
func (h *Handlers) ListDevices(ctx context.Context, _ apigen.ListDevicesRequestObject) (apigen.ListDevicesResponseObject, error) {
	principal := getPrincipal(ctx)
	devices, err := auth.ListSignedInDevices(h.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return nil, err
	}
	return apigen.ListDevices200JSONResponse{Items: mapSlice(devices, func(device *auth.SignedInDevice) apigen.Device {
		return apigen.Device{
			ID:           device.ID,
			Name:         omitZero(device.DeviceName),
			IsCurrent:    device.ID == principal.SessionID,
			SignedInAt:   device.CreatedAt,
			LastActiveAt: device.LastActiveAt,
		}
	})}, nil
}

// SignOutDevice implements DELETE /devices/{id}.
func (h *Handlers) SignOutDevice(ctx context.Context, request apigen.SignOutDeviceRequestObject) (apigen.SignOutDeviceResponseObject, error) {
	if err := h.Auth.RevokeSession(ctx, getPrincipal(ctx).UserID, request.ID); err != nil {
		return nil, err
	}
	return apigen.SignOutDevice204Response{}, nil
}

// RegisterConfirmationKeys implements POST /confirmation-keys.
func (h *Handlers) RegisterConfirmationKeys(ctx context.Context, request apigen.RegisterConfirmationKeysRequestObject) (apigen.RegisterConfirmationKeysResponseObject, error) {
	registration := auth.KeyRegistration{
		EnrollmentToken:    request.Body.EnrollmentToken,
		CodeKey:            request.Body.CodeKey,
		BiometricPublicKey: valueOrZero(request.Body.BiometricPublicKey),
	}
	if err := h.Auth.RegisterKeys(ctx, getPrincipal(ctx), registration); err != nil {
		return nil, err
	}
	return apigen.RegisterConfirmationKeys204Response{}, nil
}

// StartEnrollment implements POST /confirmation-keys/enrollment.
func (h *Handlers) StartEnrollment(ctx context.Context, _ apigen.StartEnrollmentRequestObject) (apigen.StartEnrollmentResponseObject, error) {
	step, err := h.Auth.StartEnrollment(ctx, getPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.StartEnrollment200JSONResponse(toVerification(step)), nil
}

// ChangeCodeKey implements PUT /confirmation-keys/code.
func (h *Handlers) ChangeCodeKey(ctx context.Context, request apigen.ChangeCodeKeyRequestObject) (apigen.ChangeCodeKeyResponseObject, error) {
	if err := h.Auth.ChangeCodeKey(ctx, getPrincipal(ctx).SessionID, request.Body.CodeKey); err != nil {
		return nil, err
	}
	return apigen.ChangeCodeKey204Response{}, nil
}

// SetBiometricKey implements PUT /confirmation-keys/biometric.
func (h *Handlers) SetBiometricKey(ctx context.Context, request apigen.SetBiometricKeyRequestObject) (apigen.SetBiometricKeyResponseObject, error) {
	if err := h.Auth.SetBiometricKey(ctx, getPrincipal(ctx).SessionID, request.Body.BiometricPublicKey); err != nil {
		return nil, err
	}
	return apigen.SetBiometricKey204Response{}, nil
}

// RemoveBiometricKey implements DELETE /confirmation-keys/biometric.
func (h *Handlers) RemoveBiometricKey(ctx context.Context, _ apigen.RemoveBiometricKeyRequestObject) (apigen.RemoveBiometricKeyResponseObject, error) {
	if err := h.Auth.RemoveBiometricKey(ctx, getPrincipal(ctx).SessionID); err != nil {
		return nil, err
	}
	return apigen.RemoveBiometricKey204Response{}, nil
}
