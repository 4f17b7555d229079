package user

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/money"
)

// Export is the profile section of a data export.
type Export struct {
	Details
	ID               uuid.UUID      `json:"id"`
	Email            string         `json:"email"`
	Phone            string         `json:"phone"`
	ResidenceCountry string         `json:"residenceCountry"`
	Currency         money.Currency `json:"currency"`
	Language         Language       `json:"language"`
	ReferralCode     string         `json:"referralCode"`
	KYCStatus        KYCStatus      `json:"kycStatus"`
	CreatedAt        time.Time      `json:"createdAt"`
}

// ExportUserData returns the profile of a user.
func ExportUserData(db *gorm.DB, id uuid.UUID) (Export, error) {
	u, err := Get(db, id)
	if err != nil {
		return Export{}, err
	}
	return Export{
		Details:          u.Details,
		ID:               u.ID,
		Email:            u.Email,
		Phone:            u.Phone,
		ResidenceCountry: u.ResidenceCountry,
		Currency:         u.Currency,
		Language:         u.Language,
		ReferralCode:     u.ReferralCode,
		KYCStatus:        u.KYCStatus,
		CreatedAt:        u.CreatedAt,
	}, nil
}

// MarkDeletionRequested records when the user asked for the deletion of their data.
func MarkDeletionRequested(tx *gorm.DB, id uuid.UUID, now time.Time) error {
	return update(tx, id, map[string]any{"deletion_requested_at": now})
}

// EraseUserData clears everything but the identity record, which the law requires.
// The user can no longer sign in, and their contacts are free for a new sign-up.
func EraseUserData(tx *gorm.DB, id uuid.UUID) error {
	return update(tx, id, map[string]any{
		"email":         "",
		"phone":         "",
		"password_hash": nil,
		"referral_code": "",
		"referred_by":   nil,
		"device_hash":   nil,
	})
}

// Delete removes the user and, by cascade, every row that refers to them.
func Delete(tx *gorm.DB, id uuid.UUID) error {
	if err := tx.Delete(&User{}, "id = ?", id).Error; err != nil {
		return fmt.Errorf("delete user user_id=%s: %w", id, err)
	}
	return nil
}
