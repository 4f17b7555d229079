// Package user stores people: their contacts, personal details and identity status.
package user

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/money"
)

// Error codes of this package.
const (
	CodeCountryNotEligible    apperror.Code = "country_not_eligible"
	CodeInvalidEmail          apperror.Code = "invalid_email"
	CodeInvalidPhone          apperror.Code = "invalid_phone"
	CodeEmailInUse            apperror.Code = "email_in_use"
	CodePhoneInUse            apperror.Code = "phone_in_use"
	CodeInvalidName           apperror.Code = "invalid_name"
	CodeInvalidAddress        apperror.Code = "invalid_address"
	CodeInvalidDateOfBirth    apperror.Code = "invalid_date_of_birth"
	CodeUnderMinimumAge       apperror.Code = "under_minimum_age"
	CodeTemporarilyRestricted apperror.Code = "temporarily_restricted"
)

// Language selects the e-mail, SMS and push texts.
type Language string

// Supported languages.
const (
	English Language = "en"
	French  Language = "fr"
)

// User is a person whose phone number and e-mail address are verified.
type User struct {
	ID               uuid.UUID
	Email            string
	Phone            string
	PasswordHash     []byte
	ResidenceCountry string
	Currency         money.Currency
	Language         Language
	ReferralCode     string
	ReferredBy       *uuid.UUID
	// DeviceHash is the keyed hash of the ID of the sign-up device.
	DeviceHash []byte

	Details `gorm:"embedded"`
	// IdentityHash is the keyed hash of Details.FormatIdentity.
	IdentityHash       []byte
	KYCStatus          KYCStatus `gorm:"column:kyc_status"`
	KYCAttemptCount    int       `gorm:"column:kyc_attempt_count"`
	KYCRejectionReason string    `gorm:"column:kyc_rejection_reason"`

	RestrictedUntil     *time.Time
	CreatedAt           time.Time
	DeletionRequestedAt *time.Time
}

// IsRestricted reports whether a recent password reset blocks sensitive actions at now.
func (u User) IsRestricted(now time.Time) bool {
	return u.RestrictedUntil != nil && now.Before(*u.RestrictedUntil)
}

// CheckNotRestricted returns CodeTemporarilyRestricted, with the end of the restriction, if IsRestricted.
func (u User) CheckNotRestricted(now time.Time) error {
	if !u.IsRestricted(now) {
		return nil
	}
	return apperror.Forbidden(CodeTemporarilyRestricted, "action is restricted after a password reset").
		WithRetryAt(*u.RestrictedUntil)
}

// Create inserts a user with a new referral code and the currency of their country.
func Create(tx *gorm.DB, u User) (User, error) {
	currency, err := GetCountryCurrency(u.ResidenceCountry)
	if err != nil {
		return User{}, err
	}
	u.Currency, u.KYCStatus, u.ReferralCode = currency, KYCNone, generateReferralCode()
	if err := tx.Create(&u).Error; err != nil {
		return User{}, fmt.Errorf("create user user_id=%s: %w", u.ID, translateContactConflict(err))
	}
	return u, nil
}

// Get returns the user with the given ID, or a not-found error.
func Get(db *gorm.DB, id uuid.UUID) (User, error) {
	return findOne(db, "id = ?", id)
}

// Lock is Get with a row lock that lasts until tx ends.
func Lock(tx *gorm.DB, id uuid.UUID) (User, error) {
	return Get(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
}

// SetLanguage stores the language of the texts that the server sends.
func SetLanguage(db *gorm.DB, id uuid.UUID, language Language) error {
	return update(db, id, map[string]any{"language": language})
}

// SetPasswordHash replaces the bcrypt hash of the password.
func SetPasswordHash(tx *gorm.DB, id uuid.UUID, passwordHash []byte) error {
	return update(tx, id, map[string]any{"password_hash": passwordHash})
}

// ResetPasswordHash is SetPasswordHash that also makes CheckNotRestricted fail before restrictedUntil.
func ResetPasswordHash(tx *gorm.DB, id uuid.UUID, passwordHash []byte, restrictedUntil time.Time) error {
	return update(tx, id, map[string]any{"password_hash": passwordHash, "restricted_until": restrictedUntil})
}

func findOne(db *gorm.DB, condition string, value any) (User, error) {
	var u User
	err := db.Take(&u, condition, value).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.NotFound(apperror.CodeNotFound, "no user matches %q", condition)
	}
	if err != nil {
		return User{}, fmt.Errorf("find user where %q: %w", condition, err)
	}
	return u, nil
}

func update(db *gorm.DB, id uuid.UUID, columns map[string]any) error {
	if err := db.Model(&User{}).Where("id = ?", id).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user user_id=%s: %w", id, translateContactConflict(err))
	}
	return nil
}
