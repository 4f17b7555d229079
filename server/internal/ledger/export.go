package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/money"
)

// UserData is the account section of a data export. Account is nil for a prospect.
type UserData struct {
	Account            *exportedAccount           `json:"details"`
	Transactions       []exportedTransaction      `json:"transactions"`
	MerchantCategories []exportedMerchantCategory `json:"merchantCategories"`
}

type exportedAccount struct {
	HolderName    string         `json:"holderName"`
	Currency      money.Currency `json:"currency"`
	IBAN          *string        `json:"iban,omitempty" gorm:"column:iban"`
	BIC           *string        `json:"bic,omitempty" gorm:"column:bic"`
	SortCode      *string        `json:"sortCode,omitempty"`
	AccountNumber *string        `json:"accountNumber,omitempty"`
	BalanceMinor  int64          `json:"balanceMinor"`
	OwedMinor     int64          `json:"owedMinor"`
	PayableMinor  int64          `json:"payableMinor"`
	Status        AccountStatus  `json:"status"`
	CreatedAt     time.Time      `json:"createdAt"`
}

type exportedTransaction struct {
	ID                  uuid.UUID      `json:"id"`
	Kind                Kind           `json:"kind"`
	AmountMinor         int64          `json:"amountMinor"`
	FeeMinor            int64          `json:"feeMinor"`
	Currency            money.Currency `json:"currency"`
	Counterparty        string         `json:"counterparty"`
	Note                string         `json:"note,omitempty"`
	Category            Category       `json:"category"`
	Status              Status         `json:"status"`
	FailureReason       string         `json:"failureReason,omitempty"`
	OriginalAmountMinor *int64         `json:"originalAmountMinor,omitempty"`
	OriginalCurrency    money.Currency `json:"originalCurrency,omitempty"`
	CreatedAt           time.Time      `json:"createdAt"`
}

type exportedMerchantCategory struct {
	MerchantKey string   `json:"merchant"`
	Category    Category `json:"category"`
}

// ExportUserData returns the account of userID with its whole history, oldest first.
func ExportUserData(db *gorm.DB, userID uuid.UUID) (UserData, error) {
	var data UserData
	var accounts []exportedAccount
	if err := db.Model(&Account{}).Find(&accounts, "id = ?", userID).Error; err != nil {
		return UserData{}, fmt.Errorf("export account id=%s: %w", userID, err)
	}
	if len(accounts) > 0 {
		data.Account = &accounts[0]
	}
	if err := db.Model(&Transaction{}).Order("created_at, id").Find(&data.Transactions, "account_id = ?", userID).Error; err != nil {
		return UserData{}, fmt.Errorf("export transactions account_id=%s: %w", userID, err)
	}
	if err := db.Model(&MerchantCategory{}).Order("merchant_key").Find(&data.MerchantCategories, "account_id = ?", userID).Error; err != nil {
		return UserData{}, fmt.Errorf("export merchant categories account_id=%s: %w", userID, err)
	}
	return data, nil
}
