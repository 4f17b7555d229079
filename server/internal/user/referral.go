package user

import (
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// The alphabet omits 0, 1, I and O, which are easily confused.
	referralCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	referralCodeLength   = 8
)

// FindByReferralCode returns the owner of code, ignoring letter case and surrounding spaces,
// or a not-found error.
func FindByReferralCode(db *gorm.DB, code string) (User, error) {
	return findOne(db, "referral_code = ? AND referral_code <> ''", strings.ToUpper(trimInput(code)))
}

// SetReferrer records who invited a user.
func SetReferrer(tx *gorm.DB, inviteeID, inviterID uuid.UUID) error {
	return update(tx, inviteeID, map[string]any{"referred_by": inviterID})
}

// HasDuplicateIdentity reports whether another approved user has the name and date of birth of u.
func HasDuplicateIdentity(db *gorm.DB, u User) (bool, error) {
	return hasOtherApprovedUser(db, u.ID, "identity_hash = ?", u.IdentityHash)
}

// HasDuplicateDevice reports whether another approved user signed up on the sign-up device of u.
func HasDuplicateDevice(db *gorm.DB, u User) (bool, error) {
	return hasOtherApprovedUser(db, u.ID, "device_hash = ?", u.DeviceHash)
}

func hasOtherApprovedUser(db *gorm.DB, id uuid.UUID, condition string, hash []byte) (bool, error) {
	var matchCount int64
	err := db.Model(&User{}).Where(condition, hash).Where("id <> ? AND kyc_status = ?", id, KYCApproved).Count(&matchCount).Error
	if err != nil {
		return false, fmt.Errorf("count users where %q: %w", condition, err)
	}
	return matchCount > 0, nil
}

func generateReferralCode() string {
	code := make([]byte, referralCodeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = referralCodeAlphabet[int(randomByte)%len(referralCodeAlphabet)]
	}
	return string(code)
}
