package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/database"
	"florin/server/internal/money"
)

// Kind is the origin of a Transaction.
type Kind string

// The values of Kind.
const (
	KindCard      Kind = "card"
	KindATM       Kind = "atm"
	KindTopUp     Kind = "topup"
	KindMemberIn  Kind = "p2p_in"
	KindMemberOut Kind = "p2p_out"
	KindBankOut   Kind = "bank_out"
	KindBankIn    Kind = "bank_in"
	KindPhone     Kind = "phone"
	KindWorld     Kind = "world"
	KindFee       Kind = "fee"
)

// Status is the state of a Transaction.
type Status string

// The values of Status.
const (
	StatusPending   Status = "pending"
	StatusCompleted Status = "completed"
	StatusFailed    Status = "failed"
	StatusReversed  Status = "reversed"
)

// Transaction is a line of a member's history. A completed transaction, or a pending debit, has
// changed the account by AmountMinor - FeeMinor; any other has no net effect. Reconcile checks this.
// The JSON names are the column names, which writeBatch relies on.
type Transaction struct {
	ID                    uuid.UUID      `json:"id"`
	AccountID             uuid.UUID      `json:"account_id"`
	Kind                  Kind           `json:"kind"`
	AmountMinor           int64          `json:"amount_minor"`
	FeeMinor              int64          `json:"fee_minor"`
	Currency              money.Currency `json:"currency"`
	Counterparty          string         `json:"counterparty"`
	Note                  string         `json:"note"`
	Category              Category       `json:"category"`
	Status                Status         `json:"status"`
	FailureReason         string         `json:"failure_reason"`
	TransferID            *uuid.UUID     `json:"transfer_id,omitempty"`
	CardID                *uuid.UUID     `json:"card_id,omitempty"`
	RefundedTransactionID *uuid.UUID     `json:"refunded_transaction_id,omitempty"`
	OriginalAmountMinor   *int64         `json:"original_amount_minor,omitempty"`
	OriginalCurrency      money.Currency `json:"original_currency"`
	// SearchText is derived from Counterparty and Note on every write.
	SearchText string    `json:"search_text"`
	CreatedAt  time.Time `json:"created_at"`
}

// RecordTransaction stores a transaction that moves no money, such as a declined payment.
func RecordTransaction(tx *gorm.DB, transaction *Transaction) error {
	var rows batch
	rows.addTransaction(transaction)
	return writeBatch(tx, &rows)
}

// UpdateTransaction applies change to a transaction of an account that tx has locked, and
// returns the result. It moves no money: post the matching entry in the same tx.
func UpdateTransaction(tx *gorm.DB, account *Account, id uuid.UUID, change func(*Transaction)) (*Transaction, error) {
	transaction, err := GetTransaction(tx, account.ID, id)
	if err != nil {
		return nil, err
	}
	var rows batch
	rows.addSpending(transaction, -1)
	change(transaction)
	rows.addSpending(transaction, +1)
	transaction.SearchText = buildSearchText(transaction)

	if err := tx.Select("*").Updates(transaction).Error; err != nil {
		return nil, fmt.Errorf("update transaction id=%s: %w", id, err)
	}
	return transaction, writeBatch(tx, &rows)
}

// GetTransaction reads one transaction of an account.
func GetTransaction(db *gorm.DB, accountID, id uuid.UUID) (*Transaction, error) {
	var transaction Transaction
	if err := db.Take(&transaction, "id = ? AND account_id = ?", id, accountID).Error; err != nil {
		return nil, database.WrapLookupError(err, "transaction", id)
	}
	return &transaction, nil
}

// ListRecentTransactions returns the latest ten transactions, newest first.
func ListRecentTransactions(db *gorm.DB, accountID uuid.UUID) ([]Transaction, error) {
	var transactions []Transaction
	err := db.Raw("SELECT * FROM transactions WHERE account_id = ? ORDER BY created_at DESC, id DESC LIMIT 10", accountID).Find(&transactions).Error
	if err != nil {
		return nil, fmt.Errorf("list recent transactions account_id=%s: %w", accountID, err)
	}
	return transactions, nil
}

// HasPendingTransactions reports whether a hold, payout or top-up of the account is unsettled.
func HasPendingTransactions(db *gorm.DB, accountID uuid.UUID) (bool, error) {
	var hasPending bool
	err := db.Raw("SELECT EXISTS (SELECT FROM transactions WHERE account_id = ? AND status = 'pending')", accountID).Scan(&hasPending).Error
	if err != nil {
		return false, fmt.Errorf("find pending transactions account_id=%s: %w", accountID, err)
	}
	return hasPending, nil
}
