// Package auth owns passwords, sessions, tokens and the confirmation of protected requests.
package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/notification"
	"florin/server/internal/otp"
	"florin/server/internal/ratelimit"
	"florin/server/internal/secret"
)

// Error codes of this package.
const (
	CodePasswordTooShort      apperror.Code = "password_too_short"
	CodePasswordTooLong       apperror.Code = "password_too_long"
	CodeInvalidCredentials    apperror.Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	CodeIncorrectPassword     apperror.Code = "incorrect_password"
	CodeEnrollmentExpired     apperror.Code = "enrollment_expired"
	CodeKeysAlreadyRegistered apperror.Code = "keys_already_registered"
	CodeInvalidSignature      apperror.Code = "invalid_signature"
	CodeNonceReused           apperror.Code = "nonce_reused"
)

// Service authenticates users and requests.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Keyring       *secret.Keyring
	Limiter       *ratelimit.Limiter
	OTP           *otp.Service
	Notifications *notification.Service
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
}

// Principal is the authenticated caller of a request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	// IsConfirmed is set by the HTTP layer once VerifyConfirmation has accepted the request.
	IsConfirmed bool

	keys confirmationKeys
}

// HasCodeKey reports whether the session can confirm requests with the security code.
func (p Principal) HasCodeKey() bool {
	return len(p.keys.EncryptedCodeKey) > 0
}

// HasBiometricKey reports whether the session can confirm requests with biometrics.
func (p Principal) HasBiometricKey() bool {
	return len(p.keys.BiometricPublicKey) > 0
}

// Authenticate returns the caller of a request with accessToken. It reads the session on every
// call, so that a revocation takes effect at once; the same query loads the confirmation keys.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	sessionID, err := s.parseSessionToken(accessTokenType, accessToken)
	if err != nil {
		return Principal{}, newUnauthorizedError("access token is invalid or expired")
	}
	var current session
	err = s.DB.WithContext(ctx).Raw(`
		SELECT user_id, encrypted_code_key, biometric_public_key, signature_failure_count
		FROM sessions WHERE id = ?`, sessionID).Take(&current).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, newSessionRevokedError()
	}
	if err != nil {
		return Principal{}, fmt.Errorf("get session session_id=%s: %w", sessionID, err)
	}
	return Principal{UserID: current.UserID, SessionID: sessionID, keys: current.Keys}, nil
}

func newUnauthorizedError(reason string) error {
	return apperror.Unauthorized(apperror.CodeUnauthorized, "%s", reason)
}

func newSessionRevokedError() error {
	return newUnauthorizedError("session is revoked")
}
