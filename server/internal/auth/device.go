package auth

import (
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Device is the phone that a request comes from.
type Device struct {
	// Hash is the keyed hash of the device ID.
	Hash []byte
	Name string
}

// NewDevice returns the Device with the ID and model name that the app reports.
func (s *Service) NewDevice(id, name string) Device {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return unicode.IsSpace(character) || !unicode.IsGraphic(character)
	})
	return Device{Hash: s.Keyring.Hash("device", []byte(id)), Name: strings.Join(words, " ")}
}

// SignedInDevice describes a session to its user.
type SignedInDevice struct {
	ID           uuid.UUID `json:"id"`
	DeviceName   string    `json:"deviceName"`
	CreatedAt    time.Time `json:"signedInAt"`
	LastActiveAt time.Time `json:"lastActiveAt"`
}

// ListSignedInDevices returns the sessions of a user, latest activity first.
func ListSignedInDevices(db *gorm.DB, userID uuid.UUID) ([]SignedInDevice, error) {
	var devices []SignedInDevice
	if err := db.Model(&session{}).Where("user_id = ?", userID).Order("last_active_at DESC").Find(&devices).Error; err != nil {
		return nil, fmt.Errorf("list sessions user_id=%s: %w", userID, err)
	}
	return devices, nil
}

type knownDevice struct {
	UserID     uuid.UUID
	DeviceHash []byte
}

// HasUsedDevice reports whether a user has ever had a session on a device.
func HasUsedDevice(db *gorm.DB, userID uuid.UUID, deviceHash []byte) (bool, error) {
	var matchCount int64
	err := db.Model(&knownDevice{}).Where("user_id = ? AND device_hash = ?", userID, deviceHash).Count(&matchCount).Error
	if err != nil {
		return false, fmt.Errorf("count known devices user_id=%s: %w", userID, err)
	}
	return matchCount > 0, nil
}

func recordKnownDevice(tx *gorm.DB, userID uuid.UUID, device Device) error {
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&knownDevice{UserID: userID, DeviceHash: device.Hash}).Error
	if err != nil {
		return fmt.Errorf("record known device user_id=%s: %w", userID, err)
	}
	return nil
}
