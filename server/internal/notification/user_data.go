package notification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExportUserData returns the user's notification preferences.
func ExportUserData(db *gorm.DB, userID uuid.UUID) (Preferences, error) {
	return getPreferences(db, userID)
}

// EraseUserData deletes the user's push tokens and notification preferences.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []string{"push_tokens", "notification_preferences"} {
		if err := tx.Table(table).Where("user_id = ?", userID).Delete(nil).Error; err != nil {
			return fmt.Errorf("erase %s user_id=%s: %w", table, userID, err)
		}
	}
	return nil
}
