// Package profile changes the contacts, password and address of a signed-in user.
package profile

import (
	"bytes"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/auth"
	"florin/server/internal/clock"
	"florin/server/internal/message"
	"florin/server/internal/notification"
	"florin/server/internal/otp"
	"florin/server/internal/ratelimit"
	"florin/server/internal/user"
)

// CodeContactUnchanged refuses a new contact that equals the current one.
const CodeContactUnchanged apperror.Code = "contact_unchanged"

// Service changes profiles. The HTTP layer has confirmed each request.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Auth          *auth.Service
	OTP           *otp.Service
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
}

// ChangePassword replaces the password and revokes every other session.
func (s *Service) ChangePassword(ctx context.Context, principal auth.Principal, currentPassword, newPassword string) error {
	u, err := user.Get(s.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return err
	}
	incorrectError := apperror.Rejected(auth.CodeIncorrectPassword, "currentPassword is incorrect").WithField("currentPassword")
	verifiedUser, err := s.Auth.CheckCredentials(ctx, u.Email, currentPassword)
	if apperror.GetCode(err) == auth.CodeInvalidCredentials {
		return incorrectError
	}
	if err != nil {
		return err
	}
	passwordHash, err := s.Auth.HashPassword(newPassword, "newPassword")
	if err != nil {
		return err
	}
	var revokedIDs []uuid.UUID
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if u, err = user.Lock(tx, u.ID); err != nil {
			return err
		}
		// A reset that committed during the bcrypt work must not be overwritten.
		if !bytes.Equal(u.PasswordHash, verifiedUser.PasswordHash) {
			return incorrectError
		}
		if err := user.SetPasswordHash(tx, u.ID, passwordHash); err != nil {
			return err
		}
		if revokedIDs, err = auth.RevokeOtherSessions(tx, u.ID, principal.SessionID); err != nil {
			return err
		}
		return message.AddToOutbox(tx, u.ID, passwordChangedTemplate.Render(message.Email, u.Email, u.Language))
	})
	if err != nil {
		return err
	}
	s.Auth.PublishRevocations(ctx, u.ID, revokedIDs)
	return nil
}

// ChangeAddress replaces the home address and returns the updated user.
func (s *Service) ChangeAddress(ctx context.Context, userID uuid.UUID, input user.Address) (user.User, error) {
	address, err := user.NormalizeAddress(input)
	if err != nil {
		return user.User{}, err
	}
	u, err := s.getUnrestrictedUser(ctx, userID)
	if err != nil {
		return user.User{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := user.SetAddress(tx, userID, address); err != nil {
			return err
		}
		return message.AddToOutbox(tx, userID, addressChangedTemplate.Render(message.Email, u.Email, u.Language))
	})
	if err != nil {
		return user.User{}, err
	}
	s.Notifications.Publish(ctx, userID, notification.Event{Type: notification.EventUserChanged})
	u.Address = address
	return u, nil
}

func (s *Service) getUnrestrictedUser(ctx context.Context, userID uuid.UUID) (user.User, error) {
	u, err := user.Get(s.DB.WithContext(ctx), userID)
	if err != nil {
		return user.User{}, err
	}
	return u, u.CheckNotRestricted(s.Clock.Now())
}
