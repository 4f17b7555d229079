package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/otp"
	"florin/server/internal/secret"
	"florin/server/internal/user"
)

const (
	codeKeySizeBytes = 32
	minRSAKeyBits    = 2048
	maxRSAKeyBits    = 4096
)

type confirmationKeys struct {
	EncryptedCodeKey []byte
	// BiometricPublicKey is DER-encoded SPKI.
	BiometricPublicKey    []byte
	SignatureFailureCount int
}

// KeyRegistration holds the first keys of a session.
type KeyRegistration struct {
	EnrollmentToken string
	CodeKey         []byte
	// BiometricPublicKey is base64 SPKI, or empty.
	BiometricPublicKey string
}

// RegisterKeys stores the first keys of a session. A code key is never removed, which makes the
// enrollment token single-use. A repetition with the same code key succeeds and changes nothing.
func (s *Service) RegisterKeys(ctx context.Context, principal Principal, registration KeyRegistration) error {
	sessionID, err := s.parseSessionToken(enrollmentTokenType, registration.EnrollmentToken)
	if err != nil || sessionID != principal.SessionID {
		return apperror.Forbidden(CodeEnrollmentExpired, "enrollmentToken is invalid or expired")
	}
	if principal.HasCodeKey() {
		return s.checkRepeatedRegistration(principal, registration.CodeKey)
	}
	var keys confirmationKeys
	if keys.EncryptedCodeKey, err = s.encryptCodeKey(sessionID, registration.CodeKey); err != nil {
		return err
	}
	if registration.BiometricPublicKey != "" {
		if keys.BiometricPublicKey, err = decodeBiometricKey(registration.BiometricPublicKey); err != nil {
			return err
		}
	}
	result := s.DB.WithContext(ctx).Where("encrypted_code_key IS NULL").Updates(&session{ID: sessionID, Keys: keys})
	if result.Error != nil {
		return fmt.Errorf("register keys session_id=%s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return newKeysAlreadyRegisteredError()
	}
	return nil
}

// StartEnrollment sends an SMS code that yields a new enrollment token.
func (s *Service) StartEnrollment(ctx context.Context, principal Principal) (otp.Step, error) {
	if principal.HasCodeKey() {
		return otp.Step{}, newKeysAlreadyRegisteredError()
	}
	u, err := user.Get(s.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return otp.Step{}, err
	}
	request := otp.NewRequest(otp.PurposeEnrollment, u)
	request.SessionID = &principal.SessionID
	return s.OTP.Start(ctx, request)
}

// CompleteEnrollment returns an enrollment token for the session that started the verification.
func (s *Service) CompleteEnrollment(ctx context.Context, verification otp.Verification) (string, error) {
	if err := otp.Consume(s.DB.WithContext(ctx), verification); err != nil {
		return "", err
	}
	return s.signSessionToken(enrollmentTokenType, *verification.SessionID)
}

// ChangeCodeKey replaces the code key of a session. The request must be confirmed.
func (s *Service) ChangeCodeKey(ctx context.Context, sessionID uuid.UUID, codeKey []byte) error {
	encryptedCodeKey, err := s.encryptCodeKey(sessionID, codeKey)
	if err != nil {
		return err
	}
	return updateSession(s.DB.WithContext(ctx), sessionID, "encrypted_code_key", encryptedCodeKey)
}

// SetBiometricKey stores a base64 SPKI key for a session. The request must be confirmed.
func (s *Service) SetBiometricKey(ctx context.Context, sessionID uuid.UUID, encodedKey string) error {
	publicKey, err := decodeBiometricKey(encodedKey)
	if err != nil {
		return err
	}
	return updateSession(s.DB.WithContext(ctx), sessionID, "biometric_public_key", publicKey)
}

// RemoveBiometricKey deletes the biometric key of a session. The request must be confirmed.
func (s *Service) RemoveBiometricKey(ctx context.Context, sessionID uuid.UUID) error {
	return updateSession(s.DB.WithContext(ctx), sessionID, "biometric_public_key", nil)
}

// ReencryptCodeKeys moves every code key to the current encryption key and returns how many it changed.
func ReencryptCodeKeys(db *gorm.DB, keyring *secret.Keyring) (int, error) {
	return database.ReencryptColumn(db, keyring, "sessions", "encrypted_code_key")
}

func (s *Service) checkRepeatedRegistration(principal Principal, codeKey []byte) error {
	registeredKey, err := s.decryptCodeKey(principal)
	if err != nil {
		return err
	}
	if !hmac.Equal(registeredKey, codeKey) {
		return newKeysAlreadyRegisteredError()
	}
	return nil
}

func (s *Service) encryptCodeKey(sessionID uuid.UUID, codeKey []byte) ([]byte, error) {
	if len(codeKey) != codeKeySizeBytes {
		return nil, apperror.Invalid(apperror.CodeInvalidRequest, "codeKey has %d bytes, expected %d", len(codeKey), codeKeySizeBytes).
			WithField("codeKey")
	}
	return s.Keyring.Encrypt(codeKey, sessionID[:]), nil
}

func (s *Service) decryptCodeKey(principal Principal) ([]byte, error) {
	codeKey, err := s.Keyring.Decrypt(principal.keys.EncryptedCodeKey, principal.SessionID[:])
	if err != nil {
		return nil, fmt.Errorf("decrypt code key session_id=%s: %w", principal.SessionID, err)
	}
	return codeKey, nil
}

func decodeBiometricKey(encodedKey string) ([]byte, error) {
	der, err := base64.StdEncoding.DecodeString(encodedKey)
	if err != nil {
		return nil, newInvalidBiometricKeyError()
	}
	_, err = parseBiometricKey(der)
	return der, err
}

func parseBiometricKey(der []byte) (*rsa.PublicKey, error) {
	parsedKey, err := x509.ParsePKIXPublicKey(der)
	publicKey, isRSA := parsedKey.(*rsa.PublicKey)
	if err != nil || !isRSA || publicKey.N.BitLen() < minRSAKeyBits || publicKey.N.BitLen() > maxRSAKeyBits {
		return nil, newInvalidBiometricKeyError()
	}
	return publicKey, nil
}

func updateSession(db *gorm.DB, sessionID uuid.UUID, column string, value any) error {
	if err := db.Model(&session{ID: sessionID}).Update(column, value).Error; err != nil {
		return fmt.Errorf("update %s session_id=%s: %w", column, sessionID, err)
	}
	return nil
}

func newInvalidBiometricKeyError() error {
	return apperror.Invalid(apperror.CodeInvalidRequest, "biometricPublicKey must be base64 SPKI of an RSA key with %d to %d bits",
		minRSAKeyBits, maxRSAKeyBits).WithField("biometricPublicKey")
}

func newKeysAlreadyRegisteredError() error {
	return apperror.Conflict(CodeKeysAlreadyRegistered, "session already has a code key")
}
