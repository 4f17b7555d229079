package auth

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/database"
	"florin/server/internal/user"
)

const maxSessionCount = 10

type session struct {
	ID                       uuid.UUID
	UserID                   uuid.UUID
	DeviceHash               []byte
	DeviceName               string
	RefreshTokenHash         []byte
	PreviousRefreshTokenHash []byte
	Keys                     confirmationKeys `gorm:"embedded"`
	CreatedAt                time.Time
	LastActiveAt             time.Time
	// ExpiresAt follows the refresh token, so it is on the system clock.
	ExpiresAt time.Time
}

// Grant is a new session of User.
type Grant struct {
	TokenPair
	EnrollmentToken string
	SessionID       uuid.UUID
	User            user.User
}

// OpenSession creates a session on device and records the device as known.
func (s *Service) OpenSession(tx *gorm.DB, u user.User, device Device, now time.Time) (Grant, error) {
	grant := Grant{SessionID: database.NewID(), User: u}
	var err error
	if grant.TokenPair, err = s.signTokenPair(grant.SessionID); err != nil {
		return Grant{}, err
	}
	if grant.EnrollmentToken, err = s.signSessionToken(enrollmentTokenType, grant.SessionID); err != nil {
		return Grant{}, err
	}
	err = tx.Create(&session{
		ID:               grant.SessionID,
		UserID:           u.ID,
		DeviceHash:       device.Hash,
		DeviceName:       device.Name,
		RefreshTokenHash: hashRefreshToken(grant.RefreshToken),
		CreatedAt:        now,
		LastActiveAt:     now,
		ExpiresAt:        time.Now().Add(refreshTokenType.lifetime),
	}).Error
	if err != nil {
		return Grant{}, fmt.Errorf("create session user_id=%s: %w", u.ID, err)
	}
	return grant, recordKnownDevice(tx, u.ID, device)
}

// Refresh rotates the tokens of a session. The previous refresh token works once more, because the
// reply that replaced it may have been lost. Any other reuse indicates theft and revokes the session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (TokenPair, error) {
	sessionID, err := s.parseSessionToken(refreshTokenType, refreshToken)
	if err != nil {
		return TokenPair{}, newUnauthorizedError("refresh token is invalid or expired")
	}
	tokens, err := s.signTokenPair(sessionID)
	if err != nil {
		return TokenPair{}, err
	}
	var current session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&current, "id = ?", sessionID).Error; err != nil {
			return err
		}
		return rotateRefreshToken(tx, current, refreshToken, tokens.RefreshToken, s.Clock.Now())
	})
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return TokenPair{}, newSessionRevokedError()
	case errors.Is(err, errRefreshTokenReused):
		if err := s.revokeSessionIfActive(ctx, current.UserID, sessionID); err != nil {
			return TokenPair{}, err
		}
		return TokenPair{}, newSessionRevokedError()
	case err != nil:
		return TokenPair{}, fmt.Errorf("refresh session session_id=%s: %w", sessionID, err)
	default:
		return tokens, nil
	}
}

var errRefreshTokenReused = errors.New("refresh token is reused")

func rotateRefreshToken(tx *gorm.DB, current session, presentedToken, newToken string, now time.Time) error {
	presentedHash := hashRefreshToken(presentedToken)
	columns := map[string]any{
		"refresh_token_hash": hashRefreshToken(newToken),
		"last_active_at":     now,
		"expires_at":         time.Now().Add(refreshTokenType.lifetime),
	}
	switch {
	case bytes.Equal(presentedHash, current.RefreshTokenHash):
		columns["previous_refresh_token_hash"] = presentedHash
	case bytes.Equal(presentedHash, current.PreviousRefreshTokenHash):
		columns["previous_refresh_token_hash"] = nil
	default:
		return errRefreshTokenReused
	}
	return tx.Model(&current).Updates(columns).Error
}

// IsSessionActive reports whether a session exists, for connections that outlive their access token.
func (s *Service) IsSessionActive(ctx context.Context, sessionID uuid.UUID) (bool, error) {
	var sessionCount int64
	if err := s.DB.WithContext(ctx).Model(&session{}).Where("id = ?", sessionID).Count(&sessionCount).Error; err != nil {
		return false, fmt.Errorf("count sessions session_id=%s: %w", sessionID, err)
	}
	return sessionCount > 0, nil
}

// DeleteExpiredSessions removes the sessions whose refresh token has expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	_, err := deleteSessions(s.DB.WithContext(ctx).Where("expires_at <= ?", time.Now()))
	return err
}
