package user

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// KYCStatus is the state of a user's latest identity check.
type KYCStatus string

// Identity check states.
const (
	KYCNone     KYCStatus = "none"
	KYCPending  KYCStatus = "pending"
	KYCApproved KYCStatus = "approved"
	KYCRejected KYCStatus = "rejected"
)

const maxKYCAttemptCount = 3

// CountKYCAttemptsLeft returns how many more identity checks the user may submit.
func (u User) CountKYCAttemptsLeft() int {
	return maxKYCAttemptCount - u.KYCAttemptCount
}

// MarkKYCPending stores the declared details and counts one attempt.
func MarkKYCPending(tx *gorm.DB, id uuid.UUID, details Details, identityHash []byte) error {
	if err := SetAddress(tx, id, details.Address); err != nil {
		return err
	}
	return update(tx, id, map[string]any{
		"first_name":           details.FirstName,
		"last_name":            details.LastName,
		"date_of_birth":        details.DateOfBirth,
		"identity_hash":        identityHash,
		"kyc_status":           KYCPending,
		"kyc_attempt_count":    gorm.Expr("kyc_attempt_count + 1"),
		"kyc_rejection_reason": "",
	})
}

// SetKYCDecision stores the outcome of the pending identity check. An approval has no rejectionReason.
func SetKYCDecision(tx *gorm.DB, id uuid.UUID, status KYCStatus, rejectionReason string) error {
	return update(tx, id, map[string]any{"kyc_status": status, "kyc_rejection_reason": rejectionReason})
}
