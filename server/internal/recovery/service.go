// Package recovery serves users who have forgotten their password or lost their phone.
package recovery

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/auth"
	"florin/server/internal/card"
	"florin/server/internal/clock"
	"florin/server/internal/message"
	"florin/server/internal/otp"
	"florin/server/internal/user"
)

// Both codes of a reset reach a stolen, unlocked phone, so its owner gets a day to react.
const restrictionDuration = 24 * time.Hour

// Service runs the recovery flows.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Auth  *auth.Service
	OTP   *otp.Service
}

// StartPasswordReset sends the e-mail code. An unknown address gets a verification that behaves
// alike but whose code is never sent; language applies to that case only.
func (s *Service) StartPasswordReset(ctx context.Context, emailInput string, language user.Language) (otp.Step, error) {
	email, err := user.NormalizeEmail(emailInput)
	if err != nil {
		return otp.Step{}, err
	}
	u, err := user.FindByContact(s.DB.WithContext(ctx), email)
	if apperror.GetCode(err) == apperror.CodeNotFound {
		return s.OTP.Start(ctx, otp.Request{Purpose: otp.PurposePasswordReset, Email: email, Language: language})
	}
	if err != nil {
		return otp.Step{}, err
	}
	return s.OTP.Start(ctx, otp.NewRequest(otp.PurposePasswordReset, u))
}

// IssueResetToken exchanges a verified password reset for the token that ResetPassword takes.
func (s *Service) IssueResetToken(ctx context.Context, verification otp.Verification) (string, error) {
	var u user.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		u, err = otp.ConsumeForUser(tx, verification)
		return err
	})
	if err != nil {
		return "", err
	}
	return s.Auth.IssueResetToken(u)
}

// ResetPassword sets the password, revokes every session, restricts sensitive actions for
// restrictionDuration and opens a session on device.
func (s *Service) ResetPassword(ctx context.Context, resetToken, newPassword string, device auth.Device) (auth.Grant, error) {
	now := s.Clock.Now()
	passwordHash, err := s.Auth.HashPassword(newPassword, "newPassword")
	if err != nil {
		return auth.Grant{}, err
	}
	var grant auth.Grant
	var revokedIDs []uuid.UUID
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		u, err := s.Auth.LockUserByResetToken(tx, resetToken)
		if err != nil {
			return err
		}
		u.RestrictedUntil = new(now.Add(restrictionDuration))
		if err := user.ResetPasswordHash(tx, u.ID, passwordHash, *u.RestrictedUntil); err != nil {
			return err
		}
		if revokedIDs, err = auth.RevokeSessions(tx, u.ID); err != nil {
			return err
		}
		if grant, err = s.Auth.OpenSession(tx, u, device, now); err != nil {
			return err
		}
		return message.AddToOutbox(tx, u.ID, passwordResetTemplate.Render(message.Email, u.Email, u.Language))
	})
	if err != nil {
		return auth.Grant{}, err
	}
	s.Auth.PublishRevocations(ctx, grant.User.ID, revokedIDs)
	return grant, nil
}

// StartLostPhoneReport checks the password and sends the e-mail code.
func (s *Service) StartLostPhoneReport(ctx context.Context, email, password string) (otp.Step, error) {
	u, err := s.Auth.CheckCredentials(ctx, email, password)
	if err != nil {
		return otp.Step{}, err
	}
	return s.OTP.Start(ctx, otp.NewRequest(otp.PurposeLostPhone, u))
}

// CompleteLostPhoneReport freezes the cards and revokes every session.
func (s *Service) CompleteLostPhoneReport(ctx context.Context, verification otp.Verification) error {
	userID := *verification.UserID
	var revokedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		u, err := otp.ConsumeForUser(tx, verification)
		if err != nil {
			return err
		}
		if err := card.FreezeAll(tx, userID); err != nil {
			return err
		}
		if revokedIDs, err = auth.RevokeSessions(tx, userID); err != nil {
			return err
		}
		return message.AddToOutbox(tx, userID, lostPhoneTemplate.Render(message.Email, u.Email, u.Language))
	})
	if err != nil {
		return err
	}
	s.Auth.PublishRevocations(ctx, userID, revokedIDs)
	return nil
}
