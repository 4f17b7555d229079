package referral

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExportedReferral is a referral in a data export. It names no other person.
type ExportedReferral struct {
	Status       Status     `json:"status"`
	MonthsEarned int        `json:"monthsEarned"`
	CreatedAt    time.Time  `json:"createdAt"`
	RewardedAt   *time.Time `json:"rewardedAt,omitempty"`
}

// ExportUserData returns the referrals in which userID is the inviter.
func ExportUserData(db *gorm.DB, userID uuid.UUID) ([]ExportedReferral, error) {
	var referrals []ExportedReferral
	if err := db.Model(&Referral{}).Where("inviter_id = ?", userID).Order("created_at").Find(&referrals).Error; err != nil {
		return nil, fmt.Errorf("export referrals inviter_id=%s: %w", userID, err)
	}
	return referrals, nil
}

// EraseUserData deletes the referrals of userID. A reward that userID earned for an inviter stays, unlinked.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Delete(&Referral{}, "inviter_id = ? OR (invitee_id = ? AND status <> ?)", userID, userID, StatusRewarded).Error
	if err != nil {
		return fmt.Errorf("delete referrals user_id=%s: %w", userID, err)
	}
	if err := tx.Model(&Referral{}).Where("invitee_id = ?", userID).Update("invitee_id", nil).Error; err != nil {
		return fmt.Errorf("unlink referral invitee_id=%s: %w", userID, err)
	}
	return nil
}
