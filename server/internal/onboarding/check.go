package onboarding

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/database"
	"florin/server/internal/photo"
	"florin/server/internal/secret"
	"florin/server/internal/user"
)

// IdentityCheck is one attempt to prove an identity. It is a legal record and survives erasure.
type IdentityCheck struct {
	ID              uuid.UUID       `json:"id"`
	UserID          uuid.UUID       `json:"-"`
	Details         user.Details    `json:"details"                   gorm:"serializer:json"`
	DocumentType    string          `json:"documentType"`
	DocumentCountry string          `json:"documentCountry"`
	Status          user.KYCStatus  `json:"status"`
	RejectionReason RejectionReason `json:"rejectionReason,omitempty"`
	SubmittedAt     time.Time       `json:"submittedAt"`
	DecidedAt       *time.Time      `json:"decidedAt,omitempty"`
}

// PhotoKind tells the photos of a check apart.
type PhotoKind string

// The photos of a check.
const (
	PhotoDocument PhotoKind = "document"
	PhotoSelfie   PhotoKind = "selfie"
)

type identityPhoto struct {
	ID            uuid.UUID
	CheckID       uuid.UUID
	Kind          PhotoKind
	ContentType   string
	EncryptedData []byte
}

// ListPendingChecks returns at most limit checks that await a decision, oldest first.
func ListPendingChecks(db *gorm.DB, limit int) ([]IdentityCheck, error) {
	var checks []IdentityCheck
	err := db.Joins("JOIN users ON users.id = user_id AND deletion_requested_at IS NULL").
		Where("status = 'pending'").Order("submitted_at").Limit(limit).Find(&checks).Error
	if err != nil {
		return nil, fmt.Errorf("list pending identity checks: %w", err)
	}
	return checks, nil
}

// GetLatestCheck returns the last check that a user submitted, or a not-found error.
func GetLatestCheck(db *gorm.DB, userID uuid.UUID) (IdentityCheck, error) {
	var check IdentityCheck
	if err := db.Last(&check, "user_id = ?", userID).Error; err != nil {
		return IdentityCheck{}, database.WrapLookupError(err, "identity check of user", userID)
	}
	return check, nil
}

// DecryptPhotos returns the photos of a check by kind.
func DecryptPhotos(db *gorm.DB, keyring *secret.Keyring, checkID uuid.UUID) (map[PhotoKind]photo.Photo, error) {
	var storedPhotos []identityPhoto
	if err := db.Find(&storedPhotos, "check_id = ?", checkID).Error; err != nil {
		return nil, fmt.Errorf("list photos check_id=%s: %w", checkID, err)
	}
	photos := make(map[PhotoKind]photo.Photo, len(storedPhotos))
	for _, stored := range storedPhotos {
		data, err := keyring.Decrypt(stored.EncryptedData, stored.ID[:])
		if err != nil {
			return nil, fmt.Errorf("decrypt photo id=%s: %w", stored.ID, err)
		}
		photos[stored.Kind] = photo.Photo{ContentType: stored.ContentType, Data: data}
	}
	return photos, nil
}

// ReencryptPhotos moves every photo to the current encryption key and returns how many it changed.
func ReencryptPhotos(db *gorm.DB, keyring *secret.Keyring) (int, error) {
	return database.ReencryptColumn(db, keyring, "identity_photos", "encrypted_data")
}

// ExportUserData returns the identity checks of a user, without their photos.
func ExportUserData(db *gorm.DB, userID uuid.UUID) ([]IdentityCheck, error) {
	var checks []IdentityCheck
	if err := db.Order("id").Find(&checks, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list identity checks user_id=%s: %w", userID, err)
	}
	return checks, nil
}
