package auth

import (
	"context"
	"crypto"
	"crypto/hmac"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"florin/server/internal/apperror"
)

const (
	keyTypeCode      = "code"
	keyTypeBiometric = "biometric"

	maxSignatureFailureCount = 10
)

// SignedRequest is the part of an HTTP request that a confirmation covers.
type SignedRequest struct {
	// Header is the value of X-Confirmation.
	Header string
	Method string
	// URI is the path and query.
	URI  string
	Body []byte
}

type confirmationHeader struct {
	keyType string
	// nonceText is the nonce as the client signed it.
	nonceText string
	nonce     uuid.UUID
	signature []byte
}

// VerifyConfirmation checks the signature of request with a key of the session and records its nonce.
func (s *Service) VerifyConfirmation(ctx context.Context, principal Principal, request SignedRequest) error {
	if request.Header == "" {
		return apperror.Forbidden(apperror.CodeConfirmationRequired, "X-Confirmation header is missing")
	}
	header, isWellFormed := parseConfirmationHeader(request.Header)
	if !isWellFormed {
		return s.countSignatureFailure(ctx, principal)
	}
	signedMessage := fmt.Appendf(nil, "%s\n%s\n%s\n%x", request.Method, request.URI, header.nonceText, sha256.Sum256(request.Body))
	isValid, err := s.verifySignature(principal, header, signedMessage)
	if err != nil {
		return err
	}
	if !isValid {
		return s.countSignatureFailure(ctx, principal)
	}
	if err := s.recordConfirmation(ctx, principal, header, request); err != nil {
		return err
	}
	if principal.keys.SignatureFailureCount == 0 {
		return nil
	}
	return updateSession(s.DB.WithContext(ctx), principal.SessionID, "signature_failure_count", 0)
}

func parseConfirmationHeader(value string) (header confirmationHeader, isWellFormed bool) {
	parts := strings.SplitN(value, ":", 3)
	if len(parts) != 3 {
		return confirmationHeader{}, false
	}
	nonce, nonceErr := uuid.Parse(parts[1])
	signature, signatureErr := base64.StdEncoding.DecodeString(parts[2])
	header = confirmationHeader{keyType: parts[0], nonceText: parts[1], nonce: nonce, signature: signature}
	return header, nonceErr == nil && signatureErr == nil
}

func (s *Service) verifySignature(principal Principal, header confirmationHeader, signedMessage []byte) (bool, error) {
	switch {
	case header.keyType == keyTypeCode && principal.HasCodeKey():
		codeKey, err := s.decryptCodeKey(principal)
		if err != nil {
			return false, err
		}
		mac := hmac.New(sha256.New, codeKey)
		mac.Write(signedMessage)
		return hmac.Equal(mac.Sum(nil), header.signature), nil
	case header.keyType == keyTypeBiometric && principal.HasBiometricKey():
		publicKey, err := parseBiometricKey(principal.keys.BiometricPublicKey)
		if err != nil {
			return false, err
		}
		digest := sha256.Sum256(signedMessage)
		return rsa.VerifyPKCS1v15(publicKey, crypto.SHA256, digest[:], header.signature) == nil, nil
	default:
		return false, nil
	}
}

// recordConfirmation stores neither the body nor its hash, from which a card PIN could be guessed.
func (s *Service) recordConfirmation(ctx context.Context, principal Principal, header confirmationHeader, request SignedRequest) error {
	result := s.DB.WithContext(ctx).Exec(`
		INSERT INTO confirmations (user_id, nonce, session_id, key_type, http_method, uri, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
		principal.UserID, header.nonce, principal.SessionID, header.keyType, request.Method, request.URI, s.Clock.Now())
	if result.Error != nil {
		return fmt.Errorf("record confirmation session_id=%s: %w", principal.SessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Conflict(CodeNonceReused, "nonce=%s is already used", header.nonce)
	}
	return nil
}

// countSignatureFailure returns the error for a bad signature. It counts even if the caller disconnects.
func (s *Service) countSignatureFailure(ctx context.Context, principal Principal) error {
	var failureCount int
	err := s.DB.WithContext(context.WithoutCancel(ctx)).Raw(`
		UPDATE sessions SET signature_failure_count = signature_failure_count + 1 WHERE id = ?
		RETURNING signature_failure_count`, principal.SessionID).Scan(&failureCount).Error
	if err != nil {
		return fmt.Errorf("count signature failure session_id=%s: %w", principal.SessionID, err)
	}
	if failureCount >= maxSignatureFailureCount {
		if err := s.revokeSessionIfActive(ctx, principal.UserID, principal.SessionID); err != nil {
			return err
		}
	}
	return apperror.Forbidden(CodeInvalidSignature, "X-Confirmation signature is invalid")
}
