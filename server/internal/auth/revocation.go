package auth

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/notification"
	"florin/server/internal/otp"
)

// SignOut ends the session of accessToken, even after the token has expired: a phone that signs out
// offline then needs to keep no usable credential. An invalid token or an ended session is not an error.
func (s *Service) SignOut(ctx context.Context, accessToken string) error {
	sessionID, _, err := s.parseToken(accessTokenType, accessToken, jwt.WithoutClaimsValidation())
	if err != nil {
		return nil //nolint:nilerr // An invalid token identifies no session.
	}
	var sessions []session
	if err := s.DB.WithContext(ctx).Select("user_id").Find(&sessions, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("get session session_id=%s: %w", sessionID, err)
	}
	if len(sessions) == 0 {
		return nil
	}
	return s.revokeSessionIfActive(ctx, sessions[0].UserID, sessionID)
}

// RevokeSession ends one session of a user, or returns a not-found error.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	revokedIDs, err := deleteSessions(s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", sessionID, userID))
	if err != nil {
		return err
	}
	if len(revokedIDs) == 0 {
		return apperror.NotFound(apperror.CodeNotFound, "session id=%s does not exist", sessionID)
	}
	s.PublishRevocations(ctx, userID, revokedIDs)
	return nil
}

// RevokeSessions ends every session and open verification of a user whom tx has locked.
// Pass the returned session IDs to PublishRevocations after the commit.
func RevokeSessions(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	return RevokeOtherSessions(tx, userID, uuid.Nil)
}

// RevokeOtherSessions is RevokeSessions for every session but keptSessionID.
func RevokeOtherSessions(tx *gorm.DB, userID, keptSessionID uuid.UUID) ([]uuid.UUID, error) {
	revokedIDs, err := deleteSessions(tx.Where("user_id = ? AND id <> ?", userID, keptSessionID))
	if err != nil {
		return nil, err
	}
	return revokedIDs, otp.CancelAll(tx, userID)
}

// PublishRevocations closes the WebSockets of revoked sessions.
func (s *Service) PublishRevocations(ctx context.Context, userID uuid.UUID, sessionIDs []uuid.UUID) {
	for _, sessionID := range sessionIDs {
		s.Notifications.Publish(ctx, userID, notification.Event{Type: notification.EventSessionRevoked, ID: sessionID})
	}
}

// revokeSessionIfActive runs even if the caller disconnects, and accepts a session that is already gone.
func (s *Service) revokeSessionIfActive(ctx context.Context, userID, sessionID uuid.UUID) error {
	err := s.RevokeSession(context.WithoutCancel(ctx), userID, sessionID)
	if apperror.GetCode(err) == apperror.CodeNotFound {
		return nil
	}
	return err
}

// deleteSessions deletes the sessions that match the conditions of query and returns their IDs.
func deleteSessions(query *gorm.DB) ([]uuid.UUID, error) {
	var deleted []session
	if err := query.Clauses(clause.Returning{Columns: []clause.Column{{Name: "id"}}}).Delete(&deleted).Error; err != nil {
		return nil, fmt.Errorf("delete sessions: %w", err)
	}
	sessionIDs := make([]uuid.UUID, len(deleted))
	for index, deletedSession := range deleted {
		sessionIDs[index] = deletedSession.ID
	}
	return sessionIDs, nil
}
