// Package ledger is the double-entry record of all money. It owns accounts, their postings, and the
// transactions that members see. PostEntry is the only writer of balances.
package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/money"
)

// Codes for an account that cannot pay.
const (
	CodeInsufficientFunds apperror.Code = "insufficient_funds"
	CodeAccountFrozen     apperror.Code = "account_frozen"
	CodeAccountClosed     apperror.Code = "account_closed"
)

// AccountStatus is the lifecycle state of an Account.
type AccountStatus string

// The values of AccountStatus.
const (
	AccountActive  AccountStatus = "active"
	AccountFrozen  AccountStatus = "frozen"
	AccountClosing AccountStatus = "closing"
	AccountClosed  AccountStatus = "closed"
)

// Account is a member's e-money account. Its ID is the ID of its user.
type Account struct {
	ID            uuid.UUID
	HolderName    string
	Currency      money.Currency
	IBAN          *string `gorm:"column:iban"`
	BIC           *string `gorm:"column:bic"`
	SortCode      *string
	AccountNumber *string
	// BalanceMinor is what the member can spend.
	BalanceMinor int64
	// OwedMinor is the part of card clearings that the balance did not cover.
	OwedMinor int64
	// PayableMinor is money that arrived after the account closed.
	PayableMinor int64
	Status       AccountStatus
	LastPostedAt time.Time
	CreatedAt    time.Time
}

// CheckCanSend refuses an account that is frozen, closing or closed.
func (a *Account) CheckCanSend() error {
	if a.Status == AccountFrozen {
		return apperror.Rejected(CodeAccountFrozen, "account is frozen")
	}
	return a.CheckCanReceive()
}

// CheckCanReceive refuses new money for an account that is closing or closed.
func (a *Account) CheckCanReceive() error {
	if a.Status == AccountClosing || a.Status == AccountClosed {
		return apperror.Rejected(CodeAccountClosed, "account has status=%s", a.Status)
	}
	return nil
}

// CheckFunds refuses a debit of amountMinor that exceeds the balance.
func (a *Account) CheckFunds(amountMinor int64) error {
	if amountMinor > a.BalanceMinor {
		return apperror.Rejected(CodeInsufficientFunds, "debit of %d exceeds balanceMinor=%d", amountMinor, a.BalanceMinor).WithField("amountMinor")
	}
	return nil
}

// OpenAccount stores account as active and empty. The caller sets ID, HolderName, Currency,
// the bank details and CreatedAt.
func OpenAccount(tx *gorm.DB, account *Account) error {
	account.Status = AccountActive
	account.BalanceMinor, account.OwedMinor, account.PayableMinor = 0, 0, 0
	account.LastPostedAt = account.CreatedAt
	if err := tx.Create(account).Error; err != nil {
		return fmt.Errorf("open account id=%s: %w", account.ID, err)
	}
	return nil
}

// GetAccount reads an account without locking it.
func GetAccount(db *gorm.DB, id uuid.UUID) (*Account, error) {
	var account Account
	if err := db.Raw("SELECT * FROM accounts WHERE id = ?", id).Take(&account).Error; err != nil {
		return nil, database.WrapLookupError(err, "account", id)
	}
	return &account, nil
}

// LockAccounts locks the accounts until tx ends and returns them by ID.
func LockAccounts(tx *gorm.DB, ids ...uuid.UUID) (map[uuid.UUID]*Account, error) {
	// Lock in ascending ID order to prevent a deadlock between opposite transfers.
	// FOR UPDATE would also block, and deadlock with, the foreign-key checks of other transactions.
	var accounts []*Account
	if err := tx.Raw("SELECT * FROM accounts WHERE id IN ? ORDER BY id FOR NO KEY UPDATE", ids).Find(&accounts).Error; err != nil {
		return nil, fmt.Errorf("lock accounts ids=%v: %w", ids, err)
	}
	accountsByID := make(map[uuid.UUID]*Account, len(accounts))
	for _, account := range accounts {
		accountsByID[account.ID] = account
	}
	for _, id := range ids {
		if accountsByID[id] == nil {
			return nil, database.WrapLookupError(gorm.ErrRecordNotFound, "account", id)
		}
	}
	return accountsByID, nil
}

// LockAccount locks one account until tx ends.
func LockAccount(tx *gorm.DB, id uuid.UUID) (*Account, error) {
	accountsByID, err := LockAccounts(tx, id)
	return accountsByID[id], err
}

// SetAccountStatus changes the status of an account that tx has locked.
func SetAccountStatus(tx *gorm.DB, account *Account, status AccountStatus) error {
	if err := tx.Model(account).Update("status", status).Error; err != nil {
		return fmt.Errorf("set account id=%s status=%s: %w", account.ID, status, err)
	}
	return nil
}
