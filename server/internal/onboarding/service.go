// Package onboarding takes a prospect from sign-up, through the identity check, to an open account.
package onboarding

import (
	"context"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/auth"
	"florin/server/internal/card"
	"florin/server/internal/clock"
	"florin/server/internal/notification"
	"florin/server/internal/otp"
	"florin/server/internal/ratelimit"
	"florin/server/internal/referral"
	"florin/server/internal/secret"
	"florin/server/internal/user"
)

// Error codes of this package.
const (
	CodeDocumentCountryMismatch apperror.Code = "document_country_mismatch"
	CodeImageInvalid            apperror.Code = "image_invalid"
	CodeImageTooLarge           apperror.Code = "image_too_large"
	CodeAlreadySubmitted        apperror.Code = "kyc_already_submitted"
	CodeAttemptsExceeded        apperror.Code = "kyc_attempts_exceeded"
)

// BankDetails is an IBAN and BIC, or a sort code and account number.
type BankDetails struct {
	IBAN          *string
	BIC           *string
	SortCode      *string
	AccountNumber *string
}

// AccountIssuer is the partner that issues account numbers. A repeated call returns the same details.
type AccountIssuer interface {
	IssueAccountNumber(ctx context.Context, holder user.User) (BankDetails, error)
}

// Service runs sign-ups and identity checks.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Keyring       *secret.Keyring
	Limiter       *ratelimit.Limiter
	Auth          *auth.Service
	OTP           *otp.Service
	Cards         *card.Service
	Referrals     *referral.Service
	Notifications *notification.Service
	Issuer        AccountIssuer
	// Uploads has a capacity of MaxConcurrentUploadCount.
	Uploads *semaphore.Weighted
}
