package httpapi

import (
	"context"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"florin/server/internal/auth"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/onboarding"
	"florin/server/internal/otp"
	"florin/server/internal/profile"
	"florin/server/internal/ratelimit"
	"florin/server/internal/recovery"
	"florin/server/internal/user"
)

const (
	// Many phones share one address behind a mobile operator's NAT.
	maxCredentialRequestCount = 100
	credentialRequestWindow   = 15 * time.Minute
)

// IdentityServices are the services behind the identity operations.
type IdentityServices struct {
	Auth       *auth.Service
	OTP        *otp.Service
	Onboarding *onboarding.Service
	Profiles   *profile.Service
	Recovery   *recovery.Service
	Limiter    *ratelimit.Limiter
}

// countCredentialRequest limits, per client address, the public operations that run bcrypt or start a verification.
func (h *Handlers) countCredentialRequest(ctx context.Context) error {
	return h.Limiter.Allow(ctx, "credentials:"+getClientIP(ctx), maxCredentialRequestCount, credentialRequestWindow)
}

func toLanguage(language *apigen.Language) user.Language {
	if language == nil {
		return user.English
	}
	return user.Language(*language)
}

func toVerification(step otp.Step) apigen.Verification {
	return apigen.Verification{
		ID:          step.VerificationID,
		Channel:     apigen.VerificationChannel(step.Channel),
		Destination: step.Destination,
		Step:        step.Number,
		StepCount:   step.Count,
		ExpiresAt:   step.ExpiresAt,
		ResendAt:    step.ResendAt,
		ServerTime:  step.SentAt,
	}
}

func (h *Handlers) toSessionGrant(grant auth.Grant) apigen.SessionGrant {
	return apigen.SessionGrant{
		AccessToken:     grant.AccessToken,
		RefreshToken:    grant.RefreshToken,
		EnrollmentToken: grant.EnrollmentToken,
		// A new session has no confirmation keys.
		User: h.toMe(grant.User, auth.Principal{}),
	}
}

func (h *Handlers) toMe(u user.User, principal auth.Principal) apigen.Me {
	me := apigen.Me{
		ID:                  u.ID,
		Email:               u.Email,
		Phone:               u.Phone,
		ResidenceCountry:    u.ResidenceCountry,
		Currency:            apigen.Currency(u.Currency),
		Language:            apigen.Language(u.Language),
		KYCStatus:           apigen.MeKYCStatus(u.KYCStatus),
		KYCAttemptsLeft:     u.CountKYCAttemptsLeft(),
		KYCRejectionReason:  omitZero(apigen.KYCRejectionReason(u.KYCRejectionReason)),
		ReferralCode:        u.ReferralCode,
		ReferredBy:          u.ReferredBy,
		HasCodeKey:          principal.HasCodeKey(),
		HasBiometricKey:     principal.HasBiometricKey(),
		CreatedAt:           u.CreatedAt,
		DeletionRequestedAt: u.DeletionRequestedAt,
	}
	if u.KYCStatus != user.KYCNone {
		me.FirstName, me.LastName = &u.FirstName, &u.LastName
		me.DateOfBirth = &openapitypes.Date{Time: valueOrZero(u.DateOfBirth)}
		me.Address = &apigen.HomeAddress{
			Line1: u.Address.Line1, Line2: omitZero(u.Address.Line2), City: u.Address.City, PostalCode: u.Address.PostalCode,
		}
	}
	if u.IsRestricted(h.Clock.Now()) {
		me.RestrictedUntil = u.RestrictedUntil
	}
	return me
}
