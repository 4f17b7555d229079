package topup

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExportedTopUp is a debit-card top-up in a data export.
type ExportedTopUp struct {
	TransactionID uuid.UUID `json:"transactionId"`
	AmountMinor   int64     `json:"amountMinor"`
	CardLast4     string    `json:"cardLast4"`
	Status        string    `json:"status"`
	CreatedAt     time.Time `json:"createdAt"`
}

// ExportUserData returns the debit-card top-ups of userID, oldest first.
func ExportUserData(db *gorm.DB, userID uuid.UUID) ([]ExportedTopUp, error) {
	var topUps []ExportedTopUp
	if err := db.Model(&TopUp{}).Order("created_at").Find(&topUps, "account_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("export top-ups account_id=%s: %w", userID, err)
	}
	return topUps, nil
}
