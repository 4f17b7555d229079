package transfer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/bankaccount"
	"florin/server/internal/money"
)

// An app that was closed during a submission can still read "not sent" from the draft for this long.
const unsentDraftRetention = 7 * 24 * time.Hour

// UserData is the transfers section of a data export.
type UserData struct {
	Beneficiaries []Beneficiary      `json:"beneficiaries"`
	Transfers     []exportedTransfer `json:"transfers"`
}

type exportedTransfer struct {
	ID                 uuid.UUID           `json:"id"`
	Type               Type                `json:"type"`
	Status             Status              `json:"status"`
	FailureReason      FailureReason       `json:"failureReason,omitempty"`
	PayeeName          string              `json:"payeeName"`
	BankAccount        bankaccount.Details `json:"bankAccount,omitzero" gorm:"embedded"`
	PhoneNumber        string              `json:"phoneNumber,omitempty"`
	Note               string              `json:"note,omitempty"`
	AmountMinor        int64               `json:"amountMinor"`
	FeeMinor           int64               `json:"feeMinor"`
	SendCurrency       money.Currency      `json:"sendCurrency"`
	Rate               *string             `json:"rate,omitempty"`
	ReceiveAmountMinor int64               `json:"receiveAmountMinor"`
	ReceiveCurrency    money.Currency      `json:"receiveCurrency"`
	SubmittedAt        time.Time           `json:"submittedAt"`
}

// ExportUserData returns the beneficiaries and the submitted transfers of userID.
func ExportUserData(db *gorm.DB, userID uuid.UUID) (UserData, error) {
	beneficiaries, err := ListBeneficiaries(db, userID)
	if err != nil {
		return UserData{}, err
	}
	data := UserData{Beneficiaries: beneficiaries, Transfers: []exportedTransfer{}}
	err = db.Model(&Transfer{}).Order("submitted_at").Find(&data.Transfers, "account_id = ? AND submitted_at IS NOT NULL", userID).Error
	if err != nil {
		return UserData{}, fmt.Errorf("list transfers account_id=%s: %w", userID, err)
	}
	return data, nil
}

// EraseUserData deletes the drafts, quotes and beneficiaries of userID. Submitted transfers are legal records and stay.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range []string{
		"DELETE FROM transfers WHERE account_id = ? AND submitted_at IS NULL",
		"DELETE FROM quotes WHERE account_id = ?",
		"DELETE FROM beneficiaries WHERE account_id = ?",
	} {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("erase transfer data account_id=%s: %w", userID, err)
		}
	}
	return nil
}

// DeleteExpiredRecords deletes expired quotes, and old drafts that were never submitted.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&Quote{}, "expires_at < ?", now).Error; err != nil {
		return fmt.Errorf("delete expired quotes: %w", err)
	}
	if err := db.Delete(&Transfer{}, "submitted_at IS NULL AND expires_at < ?", now.Add(-unsentDraftRetention)).Error; err != nil {
		return fmt.Errorf("delete unsent drafts: %w", err)
	}
	return nil
}
