package profile

import (
	"context"
	"time"

	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/auth"
	"florin/server/internal/message"
	"florin/server/internal/notification"
	"florin/server/internal/otp"
	"florin/server/internal/user"
)

const maxDailyContactChangeCount = 10

// StartEmailChange sends a code to the new address.
func (s *Service) StartEmailChange(ctx context.Context, principal auth.Principal, input string) (otp.Step, error) {
	u, err := s.getUnrestrictedUser(ctx, principal.UserID)
	if err != nil {
		return otp.Step{}, err
	}
	request := otp.NewRequest(otp.PurposeEmailChange, u)
	if request.Email, err = user.NormalizeEmail(input); err != nil {
		return otp.Step{}, err
	}
	if request.Email == u.Email {
		return otp.Step{}, apperror.Rejected(CodeContactUnchanged, "email is the current address").WithField("email")
	}
	return s.startContactChange(ctx, principal, request)
}

// StartPhoneChange sends a code to the new number.
func (s *Service) StartPhoneChange(ctx context.Context, principal auth.Principal, input string) (otp.Step, error) {
	u, err := s.getUnrestrictedUser(ctx, principal.UserID)
	if err != nil {
		return otp.Step{}, err
	}
	request := otp.NewRequest(otp.PurposePhoneChange, u)
	if request.Phone, err = user.NormalizePhone(input, u.ResidenceCountry); err != nil {
		return otp.Step{}, err
	}
	if request.Phone == u.Phone {
		return otp.Step{}, apperror.Rejected(CodeContactUnchanged, "phone is the current number").WithField("phone")
	}
	return s.startContactChange(ctx, principal, request)
}

// CompleteContactChange stores the verified contact and tells the previous one.
func (s *Service) CompleteContactChange(ctx context.Context, verification otp.Verification) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		u, err := otp.ConsumeForUser(tx, verification)
		if err != nil {
			return err
		}
		// Codes that went to the previous contact must stop working.
		if err := otp.CancelAll(tx, u.ID); err != nil {
			return err
		}
		if verification.Purpose == otp.PurposeEmailChange {
			return replaceEmail(tx, u, verification.Email)
		}
		return replacePhone(tx, u, verification.Phone)
	})
	if err != nil {
		return err
	}
	s.Notifications.Publish(ctx, *verification.UserID, notification.Event{Type: notification.EventUserChanged})
	return nil
}

func (s *Service) startContactChange(ctx context.Context, principal auth.Principal, request otp.Request) (otp.Step, error) {
	if err := s.Limiter.Allow(ctx, "contact-change:"+principal.UserID.String(), maxDailyContactChangeCount, 24*time.Hour); err != nil {
		return otp.Step{}, err
	}
	request.SessionID = &principal.SessionID
	return s.OTP.Start(ctx, request)
}

func replaceEmail(tx *gorm.DB, u user.User, email string) error {
	if err := user.SetEmail(tx, u.ID, email); err != nil {
		return err
	}
	return message.AddToOutbox(tx, u.ID, emailChangedTemplate.Render(message.Email, u.Email, u.Language, message.MaskEmail(email)))
}

func replacePhone(tx *gorm.DB, u user.User, phone string) error {
	if err := user.SetPhone(tx, u.ID, phone); err != nil {
		return err
	}
	return message.AddToOutbox(tx, u.ID, phoneChangedTemplate.Render(message.Email, u.Email, u.Language, message.MaskPhone(phone)))
}
