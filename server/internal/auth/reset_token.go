package auth

import (
	"encoding/hex"
	"fmt"

	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/otp"
	"florin/server/internal/user"
)

// IssueResetToken returns a token that is valid until the password or a contact of u changes,
// which makes it single-use.
func (s *Service) IssueResetToken(u user.User) (string, error) {
	return s.signToken(resetTokenType, u.ID, s.hashCredentials(u))
}

// LockUserByResetToken locks and returns the user of a valid reset token.
func (s *Service) LockUserByResetToken(tx *gorm.DB, resetToken string) (user.User, error) {
	expiredError := apperror.Rejected(otp.CodeVerificationExpired, "resetToken is invalid, expired or used")
	userID, credentialsHash, err := s.parseToken(resetTokenType, resetToken)
	if err != nil {
		return user.User{}, expiredError
	}
	u, err := user.Lock(tx, userID)
	if err != nil {
		return user.User{}, err
	}
	if credentialsHash != s.hashCredentials(u) {
		return user.User{}, expiredError
	}
	return u, nil
}

func (s *Service) hashCredentials(u user.User) string {
	return hex.EncodeToString(s.Keyring.Hash("credentials", fmt.Appendf(nil, "%s\n%s\n%s", u.Email, u.Phone, u.PasswordHash)))
}
