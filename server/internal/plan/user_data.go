package plan

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// UserData is the plan section of a data export.
type UserData struct {
	Subscription Status         `json:"subscription"`
	Usage        []usageCounter `json:"usage"`
}

type usageCounter struct {
	Month             string `json:"month"`
	Plan              Name   `json:"plan"`
	FreeTransfersUsed int    `json:"freeTransfersUsed"`
	FreeATMUsed       int    `json:"freeAtmWithdrawalsUsed" gorm:"column:free_atm_used"`
	SentMinor         int64  `json:"sentMinor"`
}

// ExportUserData returns the subscription and the monthly counters of userID.
func ExportUserData(db *gorm.DB, userID uuid.UUID, now time.Time) (UserData, error) {
	status, err := GetStatus(db, userID, now)
	if err != nil {
		return UserData{}, err
	}
	data := UserData{Subscription: status}
	if err := db.Where("user_id = ?", userID).Order("month, plan").Find(&data.Usage).Error; err != nil {
		return UserData{}, fmt.Errorf("list usage counters user_id=%s: %w", userID, err)
	}
	return data, nil
}

// EraseUserData deletes the subscription, purchases and counters of userID. The store keeps the billing records.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []string{"subscriptions", "store_purchases", "usage_counters"} {
		if err := tx.Exec("DELETE FROM "+table+" WHERE user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("erase %s user_id=%s: %w", table, userID, err)
		}
	}
	return nil
}
