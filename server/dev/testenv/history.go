package testenv

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/devserver"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
)

// PostTransaction adds a completed or failed transaction to member's history at the current time,
// directly through the ledger. Its empty fields describe a completed grocery payment by card.
func (e *Env) PostTransaction(member *devserver.Member, transaction ledger.Transaction) uuid.UUID {
	e.t.Helper()
	transaction.ID, transaction.AccountID = database.NewID(), member.UserID
	transaction.Kind = cmp.Or(transaction.Kind, ledger.KindCard)
	transaction.Status = cmp.Or(transaction.Status, ledger.StatusCompleted)
	transaction.Category = cmp.Or(transaction.Category, ledger.CategoryGroceries)
	transaction.Counterparty = cmp.Or(transaction.Counterparty, "Corner Shop")
	transaction.CreatedAt = cmp.Or(transaction.CreatedAt, e.Clock.Now())

	require.NoError(e.t, e.DB.Transaction(func(tx *gorm.DB) error {
		account, err := ledger.LockAccount(tx, member.UserID)
		if err != nil {
			return err
		}
		transaction.Currency = account.Currency
		if transaction.Status == ledger.StatusFailed {
			return ledger.RecordTransaction(tx, &transaction)
		}
		return ledger.PostEntry(tx, ledger.Entry{
			Type:            ledger.EntryPayment,
			Time:            transaction.CreatedAt,
			NewTransactions: []*ledger.Transaction{&transaction},
			Movements:       []ledger.Movement{ledger.NewMovement(account, &transaction)},
			SystemMovements: []ledger.SystemMovement{{Book: ledger.BookSettlement, Currency: account.Currency, AmountMinor: -transaction.AmountMinor}},
		})
	}))
	return transaction.ID
}
