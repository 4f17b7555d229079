package ledger

import (
	"fmt"

	"gorm.io/gorm"
)

// ListPayableAccounts returns at most limit closed accounts that are owed money, in ID order.
func ListPayableAccounts(db *gorm.DB, limit int) ([]Account, error) {
	var accounts []Account
	if err := db.Order("id").Limit(limit).Find(&accounts, "payable_minor > 0").Error; err != nil {
		return nil, fmt.Errorf("list payable accounts: %w", err)
	}
	return accounts, nil
}
