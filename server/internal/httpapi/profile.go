package httpapi

import (
	"context"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/user"
)

// GetMe implements GET /me.
func (h *Handlers) GetMe(ctx context.Context, _ apigen.GetMeRequestObject) (apigen.GetMeResponseObject, error) {
	principal := getPrincipal(ctx)
	u, err := user.Get(h.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return nil, err
	}
	return apigen.GetMe200JSONResponse(h.toMe(u, principal)), nil
}

// ChangeLanguage implements PUT /me/language.
func (h *Handlers) ChangeLanguage(ctx context.Context, request apigen.ChangeLanguageRequestObject) (apigen.ChangeLanguageResponseObject, error) {
	if err := user.SetLanguage(h.DB.WithContext(ctx), getPrincipal(ctx).UserID, user.Language(request.Body.Language)); err != nil {
		return nil, err
	}
	return apigen.ChangeLanguage204Response{}, nil
}

// ChangeAddress implements PUT /me/address.
func (h *Handlers) ChangeAddress(ctx context.Context, request apigen.ChangeAddressRequestObject) (apigen.ChangeAddressResponseObject, error) {
	principal := getPrincipal(ctx)
	u, err := h.Profiles.ChangeAddress(ctx, principal.UserID, user.Address{
		Line1: request.Body.Line1, Line2: valueOrZero(request.Body.Line2), City: request.Body.City, PostalCode: request.Body.PostalCode,
	})
	if err != nil {
		return nil, err
	}
	return apigen.ChangeAddress200JSONResponse(h.toMe(u, principal)), nil
}

// StartEmailChange implements POST /me/email.
func (h *Handlers) StartEmailChange(ctx context.Context, request apigen.StartEmailChangeRequestObject) (apigen.StartEmailChangeResponseObject, error) {
	step, err := h.Profiles.StartEmailChange(ctx, getPrincipal(ctx), request.Body.Email)
	if err != nil {
		return nil, err
	}
	return apigen.StartEmailChange200JSONResponse(toVerification(step)), nil
}

// StartPhoneChange implements POST /me/phone.
func (h *Handlers) StartPhoneChange(ctx context.Context, request apigen.StartPhoneChangeRequestObject) (apigen.StartPhoneChangeResponseObject, error) {
	step, err := h.Profiles.StartPhoneChange(ctx, getPrincipal(ctx), request.Body.Phone)
	if err != nil {
		return nil, err
	}
	return apigen.StartPhoneChange200JSONResponse(toVerification(step)), nil
}

// ChangePassword implements PUT /me/password.
func (h *Handlers) ChangePassword(ctx context.Context, request apigen.ChangePasswordRequestObject) (apigen.ChangePasswordResponseObject, error) {
	if err := h.Profiles.ChangePassword(ctx, getPrincipal(ctx), request.Body.CurrentPassword, request.Body.NewPassword); err != nil {
		return nil, err
	}
	return apigen.ChangePassword204Response{}, nil
}
