package onboarding

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"florin/server/internal/auth"
	"florin/server/internal/database"
	"florin/server/internal/otp"
	"florin/server/internal/referral"
	"florin/server/internal/user"
)

// SignUp is the input of a sign-up, as the prospect entered it.
type SignUp struct {
	ResidenceCountry string
	Email            string
	Phone            string
	Password         string
	ReferralCode     string
	Language         user.Language
	Device           auth.Device
}

// StartSignUp validates input and sends the first code. No user exists before both contacts
// are verified, so an abandoned sign-up blocks nobody.
func (s *Service) StartSignUp(ctx context.Context, input SignUp) (otp.Step, error) {
	payload := otp.Payload{
		DeviceHash:       input.Device.Hash,
		DeviceName:       input.Device.Name,
		ResidenceCountry: strings.ToUpper(input.ResidenceCountry),
		ReferralCode:     strings.TrimSpace(input.ReferralCode),
	}
	if _, err := user.GetCountryCurrency(payload.ResidenceCountry); err != nil {
		return otp.Step{}, err
	}
	email, err := user.NormalizeEmail(input.Email)
	if err != nil {
		return otp.Step{}, err
	}
	phone, err := user.NormalizePhone(input.Phone, payload.ResidenceCountry)
	if err != nil {
		return otp.Step{}, err
	}
	if payload.ReferralCode != "" {
		if _, err := referral.FindInviter(s.DB.WithContext(ctx), payload.ReferralCode); err != nil {
			return otp.Step{}, err
		}
	}
	if payload.PasswordHash, err = s.Auth.HashPassword(input.Password, "password"); err != nil {
		return otp.Step{}, err
	}
	return s.OTP.Start(ctx, otp.Request{Purpose: otp.PurposeSignUp, Email: email, Phone: phone, Language: input.Language, Payload: payload})
}

// CompleteSignUp creates the user of a verified sign-up and opens their first session.
func (s *Service) CompleteSignUp(ctx context.Context, verification otp.Verification) (auth.Grant, error) {
	now := s.Clock.Now()
	payload := verification.Payload
	var grant auth.Grant
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := otp.Consume(tx, verification); err != nil {
			return err
		}
		u, err := user.Create(tx, user.User{
			ID:               database.NewID(),
			Email:            verification.Email,
			Phone:            verification.Phone,
			PasswordHash:     payload.PasswordHash,
			ResidenceCountry: payload.ResidenceCountry,
			Language:         verification.Language,
			DeviceHash:       payload.DeviceHash,
			CreatedAt:        now,
		})
		if err != nil {
			return err
		}
		if payload.ReferralCode != "" {
			if err := referral.Attach(tx, u, payload.ReferralCode, now); err != nil {
				return err
			}
			// Attach has set ReferredBy.
			if u, err = user.Get(tx, u.ID); err != nil {
				return err
			}
		}
		grant, err = s.Auth.OpenSession(tx, u, auth.Device{Hash: payload.DeviceHash, Name: payload.DeviceName}, now)
		return err
	})
	return grant, err
}
