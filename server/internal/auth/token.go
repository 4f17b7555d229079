package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// tokenType selects the signing key and the lifetime of a JWT. Lifetimes run on the system clock.
type tokenType struct {
	name     string
	lifetime time.Duration
}

var (
	accessTokenType     = tokenType{"access-token", 5 * time.Minute}
	refreshTokenType    = tokenType{"refresh-token", 90 * 24 * time.Hour}
	enrollmentTokenType = tokenType{"enrollment-token", 30 * time.Minute}
	resetTokenType      = tokenType{"reset-token", 15 * time.Minute}
)

func (s *Service) getSigningKey(kind tokenType) []byte {
	// The hash key never rotates, so a rotation of the encryption key signs nobody out.
	// A refresh token must also match the hash in its session.
	if kind == refreshTokenType {
		return s.Keyring.Hash("signing-key", []byte(kind.name))
	}
	return s.Keyring.DeriveKey(kind.name)
}

func (s *Service) signToken(kind tokenType, subject uuid.UUID, tokenID string) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   subject.String(),
		ID:        tokenID,
		ExpiresAt: jwt.NewNumericDate(time.Now().Add(kind.lifetime)),
	}).SignedString(s.getSigningKey(kind))
	if err != nil {
		return "", fmt.Errorf("sign %s: %w", kind.name, err)
	}
	return token, nil
}

func (s *Service) parseToken(kind tokenType, token string, options ...jwt.ParserOption) (subject uuid.UUID, tokenID string, err error) {
	var claims jwt.RegisteredClaims
	options = append(options, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithStrictDecoding())
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.getSigningKey(kind), nil }, options...)
	if err != nil {
		return uuid.Nil, "", fmt.Errorf("parse %s: %w", kind.name, err)
	}
	subject, err = uuid.Parse(claims.Subject)
	return subject, claims.ID, err
}

func (s *Service) signSessionToken(kind tokenType, sessionID uuid.UUID) (string, error) {
	return s.signToken(kind, sessionID, rand.Text())
}

func (s *Service) parseSessionToken(kind tokenType, token string) (uuid.UUID, error) {
	sessionID, _, err := s.parseToken(kind, token)
	return sessionID, err
}

// TokenPair authenticates a session.
type TokenPair struct {
	AccessToken  string
	RefreshToken string
}

func (s *Service) signTokenPair(sessionID uuid.UUID) (TokenPair, error) {
	accessToken, err := s.signSessionToken(accessTokenType, sessionID)
	if err != nil {
		return TokenPair{}, err
	}
	refreshToken, err := s.signSessionToken(refreshTokenType, sessionID)
	return TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func hashRefreshToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
