package message

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// EraseUserData deletes the unsent messages of userID.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&outboxMessage{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("erase outbox messages user_id=%s: %w", userID, err)
	}
	return nil
}
