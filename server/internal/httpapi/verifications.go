package httpapi

import (
	"context"
	"fmt"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/otp"
)

// VerifyOTP implements POST /otp/verify.
func (h *Handlers) VerifyOTP(ctx context.Context, request apigen.VerifyOTPRequestObject) (apigen.VerifyOTPResponseObject, error) {
	result, err := h.OTP.Verify(ctx, request.Body.VerificationID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	if result.NextStep != nil {
		return apigen.VerifyOTP200JSONResponse{Next: new(toVerification(*result.NextStep))}, nil
	}
	outcome, err := h.completeVerification(ctx, result.Completed)
	if err != nil {
		return nil, err
	}
	return apigen.VerifyOTP200JSONResponse(outcome), nil
}

// ResendOTP implements POST /otp/resend.
func (h *Handlers) ResendOTP(ctx context.Context, request apigen.ResendOTPRequestObject) (apigen.ResendOTPResponseObject, error) {
	step, err := h.OTP.Resend(ctx, request.Body.VerificationID)
	if err != nil {
		return nil, err
	}
	return apigen.ResendOTP200JSONResponse(toVerification(step)), nil
}

// ChangeOTPDestination implements PUT /otp/destination.
func (h *Handlers) ChangeOTPDestination(ctx context.Context, request apigen.ChangeOTPDestinationRequestObject) (apigen.ChangeOTPDestinationResponseObject, error) {
	if err := h.countCredentialRequest(ctx); err != nil {
		return nil, err
	}
	step, err := h.OTP.ChangeDestination(ctx, request.Body.VerificationID, request.Body.Destination)
	if err != nil {
		return nil, err
	}
	return apigen.ChangeOTPDestination200JSONResponse(toVerification(step)), nil
}

func (h *Handlers) completeVerification(ctx context.Context, verification otp.Verification) (apigen.VerificationResult, error) {
	switch verification.Purpose {
	case otp.PurposeSignUp:
		grant, err := h.Onboarding.CompleteSignUp(ctx, verification)
		return apigen.VerificationResult{Session: new(h.toSessionGrant(grant))}, err
	case otp.PurposeSignIn:
		grant, err := h.Auth.CompleteSignIn(ctx, verification)
		return apigen.VerificationResult{Session: new(h.toSessionGrant(grant))}, err
	case otp.PurposeEnrollment:
		enrollmentToken, err := h.Auth.CompleteEnrollment(ctx, verification)
		return apigen.VerificationResult{EnrollmentToken: &enrollmentToken}, err
	case otp.PurposePasswordReset:
		resetToken, err := h.Recovery.IssueResetToken(ctx, verification)
		return apigen.VerificationResult{ResetToken: &resetToken}, err
	case otp.PurposeEmailChange, otp.PurposePhoneChange:
		return apigen.VerificationResult{}, h.Profiles.CompleteContactChange(ctx, verification)
	case otp.PurposeLostPhone:
		return apigen.VerificationResult{}, h.Recovery.CompleteLostPhoneReport(ctx, verification)
	default:
		return apigen.VerificationResult{}, fmt.Errorf("verification has unknown purpose=%q", verification.Purpose)
	}
}
