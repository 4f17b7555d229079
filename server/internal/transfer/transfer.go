package transfer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/bankaccount"
	"florin/server/internal/database"
	"florin/server/internal/plan"
)

// Type is the way in which a Transfer reaches its payee.
type Type string

// The values of Type.
const (
	TypeMember Type = "member"
	TypeBank   Type = "bank"
	TypePhone  Type = "phone"
	TypeWorld  Type = "world"
)

// Status is the state of a Transfer.
type Status string

// The values of Status. A submitted transfer has left the balance and waits for the partner.
const (
	StatusDraft     Status = "draft"
	StatusSubmitted Status = "submitted"
	StatusCompleted Status = "completed"
	StatusFailed    Status = "failed"
)

// FailureReason says why a Transfer has StatusFailed.
type FailureReason string

// The values of FailureReason.
const (
	// ReasonNotSent is a draft that expired. No money moved.
	ReasonNotSent FailureReason = "not_sent"
	// ReasonRejected is a payout that the partner refused. It is refunded.
	ReasonRejected FailureReason = "rejected"
	// ReasonReturned is a payout that the payee's bank sent back. It is refunded.
	ReasonReturned FailureReason = "returned"
)

// Payee is the party that a Transfer pays.
type Payee struct {
	// Key is equal for all transfers to one member, bank account or phone number.
	Key  string `gorm:"column:payee_key"`
	Name string `gorm:"column:payee_name"`
	// RecipientID is the Florin account that is credited at once. Without it, the partner pays.
	RecipientID   *uuid.UUID
	BeneficiaryID *uuid.UUID
	BankAccount   bankaccount.Details `gorm:"embedded"`
	PhoneNumber   string
}

// Transfer is a member's payment order.
type Transfer struct {
	ID            uuid.UUID
	AccountID     uuid.UUID
	Type          Type
	Status        Status
	FailureReason FailureReason
	Payee         Payee `gorm:"embedded"`
	OfferID       string
	// Note is the message to a member, or the payment reference.
	Note  string
	Price `gorm:"embedded"`

	IdempotencyKey *uuid.UUID
	TransactionID  *uuid.UUID
	// UsagePlan names the counter that the amount was added to. It is empty for a closing payout.
	UsagePlan plan.Name

	CreatedAt   time.Time
	ExpiresAt   time.Time
	SubmittedAt *time.Time
	// NextCheckAt is when a payout without a result is looked up at the partner.
	NextCheckAt *time.Time
	CompletedAt *time.Time
	FailedAt    *time.Time
}

// usesAllowance reports whether the fee depends on the plan's free transfers.
func (t *Transfer) usesAllowance() bool {
	return t.Type == TypeMember && !t.IsConverted()
}

// GetTransfer returns a transfer of accountID, and first fails it as not sent if it is an expired draft.
func (s *Service) GetTransfer(ctx context.Context, accountID, id uuid.UUID) (Transfer, error) {
	db := s.DB.WithContext(ctx)
	// The update waits for the row lock of a running SubmitTransfer and then tests the status again,
	// so exactly one of the two wins and "not sent" is final.
	err := db.Model(&Transfer{}).
		Where("id = ? AND account_id = ? AND status = 'draft' AND expires_at < ?", id, accountID, s.Clock.Now()).
		Updates(map[string]any{"status": StatusFailed, "failure_reason": ReasonNotSent, "failed_at": gorm.Expr("expires_at")}).Error
	if err != nil {
		return Transfer{}, fmt.Errorf("expire draft id=%s: %w", id, err)
	}
	return Get(db, accountID, id)
}

// Get returns a transfer of accountID as it is stored.
func Get(db *gorm.DB, accountID, id uuid.UUID) (Transfer, error) {
	var transfer Transfer
	if err := db.Take(&transfer, "id = ? AND account_id = ?", id, accountID).Error; err != nil {
		return Transfer{}, database.WrapLookupError(err, "transfer", id)
	}
	return transfer, nil
}
