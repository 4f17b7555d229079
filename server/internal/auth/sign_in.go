package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/message"
	"florin/server/internal/otp"
	"florin/server/internal/user"
)

var newDeviceTemplate = message.Template{
	English: message.Text{
		Subject: "New sign-in to your Florin account",
		Body: "Someone signed in to your Florin account on a new device: %q.\n\n" +
			"If it was you, there is nothing to do. If not, open Florin, sign that device out under " +
			"Settings and change your password.",
	},
	French: message.Text{
		Subject: "Nouvelle connexion à votre compte Florin",
		Body: "Une connexion à votre compte Florin a eu lieu sur un nouvel appareil : %q.\n\n" +
			"Si c’était vous, vous n’avez rien à faire. Sinon, ouvrez Florin, déconnectez cet appareil dans " +
			"les réglages et changez votre mot de passe.",
	},
}

// StartSignIn checks the password and sends the first code.
func (s *Service) StartSignIn(ctx context.Context, email, password string, device Device) (otp.Step, error) {
	u, err := s.CheckCredentials(ctx, email, password)
	if err != nil {
		return otp.Step{}, err
	}
	request := otp.NewRequest(otp.PurposeSignIn, u)
	request.Payload = otp.Payload{DeviceHash: device.Hash, DeviceName: device.Name}
	return s.OTP.Start(ctx, request)
}

// CompleteSignIn opens the session of a verified sign-in.
func (s *Service) CompleteSignIn(ctx context.Context, verification otp.Verification) (Grant, error) {
	device := Device{Hash: verification.Payload.DeviceHash, Name: verification.Payload.DeviceName}
	var grant Grant
	var revokedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		u, err := otp.ConsumeForUser(tx, verification)
		if err != nil {
			return err
		}
		if revokedIDs, err = revokeReplacedSessions(tx, u.ID, device); err != nil {
			return err
		}
		if err := reportNewDevice(tx, u, device); err != nil {
			return err
		}
		grant, err = s.OpenSession(tx, u, device, s.Clock.Now())
		return err
	})
	if err != nil {
		return Grant{}, err
	}
	s.PublishRevocations(ctx, grant.User.ID, revokedIDs)
	return grant, nil
}

// revokeReplacedSessions ends the earlier session on device, and the least recently used session
// if a new one would exceed maxSessionCount.
func revokeReplacedSessions(tx *gorm.DB, userID uuid.UUID, device Device) ([]uuid.UUID, error) {
	keptIDs := tx.Model(&session{}).Select("id").Where("user_id = ? AND device_hash <> ?", userID, device.Hash).
		Order("last_active_at DESC").Limit(maxSessionCount - 1)
	return deleteSessions(tx.Where("user_id = ? AND id NOT IN (?)", userID, keptIDs))
}

func reportNewDevice(tx *gorm.DB, u user.User, device Device) error {
	isKnown, err := HasUsedDevice(tx, u.ID, device.Hash)
	if err != nil || isKnown {
		return err
	}
	return message.AddToOutbox(tx, u.ID, newDeviceTemplate.Render(message.Email, u.Email, u.Language, device.Name))
}
