package auth

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExportUserData returns the user's signed-in devices.
func ExportUserData(db *gorm.DB, userID uuid.UUID) ([]SignedInDevice, error) {
	return ListSignedInDevices(db, userID)
}

// EraseUserData deletes the user's sessions, verifications, devices and confirmation records.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	if _, err := RevokeSessions(tx, userID); err != nil {
		return err
	}
	for _, table := range []string{"known_devices", "confirmations"} {
		if err := tx.Table(table).Where("user_id = ?", userID).Delete(nil).Error; err != nil {
			return fmt.Errorf("erase %s user_id=%s: %w", table, userID, err)
		}
	}
	return nil
}
