package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"slices"
	"time"

	"florin/server/internal/apperror"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/onboarding"
	"florin/server/internal/photo"
	"florin/server/internal/user"
)

const maxFormTextBytes = 512

var (
	identityPhotoFields = []string{"documentPhoto", "selfie"}
	identityTextFields  = []string{
		"firstName", "lastName", "dateOfBirth", "line1", "line2", "city", "postalCode", "documentType", "documentCountry",
	}
)

// SignUp implements POST /signup.
func (h *Handlers) SignUp(ctx context.Context, request apigen.SignUpRequestObject) (apigen.SignUpResponseObject, error) {
	if err := h.countCredentialRequest(ctx); err != nil {
		return nil, err
	}
	step, err := h.Onboarding.StartSignUp(ctx, onboarding.SignUp{
		ResidenceCountry: request.Body.ResidenceCountry,
		Email:            request.Body.Email,
		Phone:            request.Body.Phone,
		Password:         request.Body.Password,
		ReferralCode:     valueOrZero(request.Body.ReferralCode),
		Language:         toLanguage(request.Body.Language),
		Device:           h.Auth.NewDevice(request.Body.DeviceID, valueOrZero(request.Body.DeviceName)),
	})
	if err != nil {
		return nil, err
	}
	return apigen.SignUp200JSONResponse(toVerification(step)), nil
}

// SubmitIdentityCheck implements POST /kyc.
func (h *Handlers) SubmitIdentityCheck(ctx context.Context, request apigen.SubmitIdentityCheckRequestObject) (apigen.SubmitIdentityCheckResponseObject, error) {
	principal := getPrincipal(ctx)
	release, err := h.Onboarding.BeginUpload(ctx, principal.UserID)
	if err != nil {
		return nil, err
	}
	defer release()

	form, err := readIdentityForm(request.Body)
	if err != nil {
		return nil, err
	}
	u, err := h.Onboarding.SubmitCheck(ctx, principal.UserID, toSubmission(form))
	if err != nil {
		return nil, err
	}
	return apigen.SubmitIdentityCheck200JSONResponse(h.toMe(u, principal)), nil
}

// readIdentityForm returns the parts by field name. Nothing is written to disk.
func readIdentityForm(reader *multipart.Reader) (map[string][]byte, error) {
	form := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		// A truncated form wraps io.EOF, and then lacks a required field.
		if errors.Is(err, io.EOF) {
			return form, nil
		}
		if err != nil {
			return nil, describeUploadError(err)
		}
		field := part.FormName()
		if _, isRepeated := form[field]; isRepeated {
			return nil, apperror.Invalid(apperror.CodeInvalidRequest, "form field is repeated").WithField(field)
		}
		if form[field], err = readIdentityPart(part); err != nil {
			return nil, err
		}
	}
}

func readIdentityPart(part *multipart.Part) ([]byte, error) {
	field := part.FormName()
	if slices.Contains(identityPhotoFields, field) {
		// One byte more than the limit lets photo.Sanitize detect the excess.
		content, err := io.ReadAll(io.LimitReader(part, photo.MaxSizeBytes+1))
		return content, describeUploadError(err)
	}
	if !slices.Contains(identityTextFields, field) {
		return nil, apperror.Invalid(apperror.CodeInvalidRequest, "form has an unknown field")
	}
	content, err := io.ReadAll(io.LimitReader(part, maxFormTextBytes+1))
	if err != nil {
		return nil, describeUploadError(err)
	}
	if len(content) > maxFormTextBytes {
		return nil, apperror.Invalid(apperror.CodeInvalidRequest, "text exceeds %d bytes", maxFormTextBytes).WithField(field)
	}
	return content, checkStorable(field, string(content))
}

func describeUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || err == nil {
		return err
	}
	return apperror.Invalid(apperror.CodeInvalidRequest, "multipart body is malformed or incomplete")
}

func toSubmission(form map[string][]byte) onboarding.Submission {
	details := user.Details{
		FirstName: string(form["firstName"]),
		LastName:  string(form["lastName"]),
		Address: user.Address{
			Line1:      string(form["line1"]),
			Line2:      string(form["line2"]),
			City:       string(form["city"]),
			PostalCode: string(form["postalCode"]),
		},
	}
	// A malformed date stays nil, which user.NormalizeDetails refuses.
	if dateOfBirth, err := time.Parse(time.DateOnly, string(form["dateOfBirth"])); err == nil {
		details.DateOfBirth = &dateOfBirth
	}
	return onboarding.Submission{
		Details:         details,
		DocumentType:    string(form["documentType"]),
		DocumentCountry: string(form["documentCountry"]),
		DocumentPhoto:   form["documentPhoto"],
		Selfie:          form["selfie"],
	}
}
