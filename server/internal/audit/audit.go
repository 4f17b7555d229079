// Package audit records what operators do.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/database"
)

// Action names an operator's action.
type Action string

// The audited actions.
const (
	ActionViewIdentity    Action = "view_identity"
	ActionApproveIdentity Action = "approve_identity"
	ActionRejectIdentity  Action = "reject_identity"
	ActionFreezeAccount   Action = "freeze_account"
	ActionUnfreezeAccount Action = "unfreeze_account"
	ActionSettlePayable   Action = "settle_payable"
	ActionReencrypt       Action = "reencrypt"
)

// Record is one action of an operator.
type Record struct {
	ID       uuid.UUID
	Operator string
	Action   Action
	// UserID is nil for an action that concerns no single user.
	UserID    *uuid.UUID
	Detail    string
	CreatedAt time.Time
}

// TableName implements schema.Tabler.
func (Record) TableName() string { return "audit_records" }

// AddRecord stores record with a new ID. Call it in the transaction of the action.
func AddRecord(tx *gorm.DB, record Record) error {
	record.ID = database.NewID()
	if err := tx.Create(&record).Error; err != nil {
		return fmt.Errorf("add audit record action=%s: %w", record.Action, err)
	}
	return nil
}

// ListRecords returns the records about a user, oldest first.
func ListRecords(db *gorm.DB, userID uuid.UUID) ([]Record, error) {
	var records []Record
	if err := db.Order("id").Find(&records, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list audit records user_id=%s: %w", userID, err)
	}
	return records, nil
}
