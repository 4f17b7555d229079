package budget

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExportUserData returns every budget that the member has set or removed.
func ExportUserData(db *gorm.DB, userID uuid.UUID) ([]Limit, error) {
	var limits []Limit
	if err := db.Order("start_month, scope").Find(&limits, "account_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("export budgets account_id=%s: %w", userID, err)
	}
	return limits, nil
}

// EraseUserData deletes the member's budgets and alerts.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, model := range []any{&Limit{}, &alert{}} {
		if err := tx.Delete(model, "account_id = ?", userID).Error; err != nil {
			return fmt.Errorf("erase budgets account_id=%s: %w", userID, err)
		}
	}
	return nil
}
