package auth

import (
	"context"
	"fmt"
	"time"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"florin/server/internal/apperror"
	"florin/server/internal/user"
)

const (
	// DefaultPasswordCost is the bcrypt cost for production.
	DefaultPasswordCost = 12

	minPasswordLength = 8
	// bcrypt compares only the first 72 bytes.
	maxPasswordBytes = 72

	maxPasswordAttemptCount = 10
	passwordAttemptWindow   = 15 * time.Minute
)

// HashPassword validates a new password and returns its bcrypt hash. An error names field.
func (s *Service) HashPassword(password, field string) ([]byte, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return nil, apperror.Invalid(CodePasswordTooShort, "%s has fewer than %d characters", field, minPasswordLength).WithField(field)
	}
	if len(password) > maxPasswordBytes {
		return nil, apperror.Invalid(CodePasswordTooLong, "%s has more than %d bytes", field, maxPasswordBytes).WithField(field)
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.PasswordCost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return passwordHash, nil
}

// CheckCredentials returns the user with the e-mail address and password, or CodeInvalidCredentials.
// The error, the rate limit and the duration are the same for an unknown address.
func (s *Service) CheckCredentials(ctx context.Context, emailInput, password string) (user.User, error) {
	email, err := user.NormalizeEmail(emailInput)
	if err != nil {
		return user.User{}, err
	}
	if err := s.Limiter.Allow(ctx, "password:"+email, maxPasswordAttemptCount, passwordAttemptWindow); err != nil {
		return user.User{}, err
	}
	invalidError := apperror.Rejected(CodeInvalidCredentials, "email or password is incorrect")
	if len(password) > maxPasswordBytes {
		return user.User{}, invalidError
	}
	u, err := user.FindByContact(s.DB.WithContext(ctx), email)
	if apperror.GetCode(err) == apperror.CodeNotFound {
		// Hashing takes as long as the comparison below.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.PasswordCost)
		return user.User{}, invalidError
	}
	if err != nil {
		return user.User{}, err
	}
	if bcrypt.CompareHashAndPassword(u.PasswordHash, []byte(password)) != nil {
		return user.User{}, invalidError
	}
	return u, nil
}
