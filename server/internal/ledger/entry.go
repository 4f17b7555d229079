package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/database"
	"florin/server/internal/money"
)

// Movement changes a member's balance by AmountMinor - FeeMinor. PostEntry posts the fee to
// BookFees; a negative FeeMinor gives a fee back.
type Movement struct {
	// Account comes from LockAccounts in the same tx.
	Account       *Account
	TransactionID uuid.UUID
	AmountMinor   int64
	FeeMinor      int64
	// AllowShortfall records the part of a debit above the balance as owed, instead of refusing it.
	AllowShortfall bool
}

// NewMovement returns the Movement that applies all of transaction to account.
func NewMovement(account *Account, transaction *Transaction) Movement {
	return Movement{Account: account, TransactionID: transaction.ID, AmountMinor: transaction.AmountMinor, FeeMinor: transaction.FeeMinor}
}

// SystemMovement changes a system book.
type SystemMovement struct {
	Book        Book
	Currency    money.Currency
	AmountMinor int64
}

// Entry is one atomic movement of money. Its AmountMinor values sum to zero in each currency.
type Entry struct {
	Type            EntryType
	Time            time.Time
	Movements       []Movement
	SystemMovements []SystemMovement
	// NewTransactions are inserted with the entry.
	NewTransactions []*Transaction
	// RelatedWrites are the caller's own INSERT or UPDATE statements. They run in the entry's round
	// trip, in no particular order, and do not see its rows.
	RelatedWrites []clause.Expr
}

// PostEntry writes entry and updates the balances in its Account values. A credit first repays the
// amount owed, and becomes payable on a closed account. It returns insufficient_funds for an
// overdraft. After any error, roll tx back and discard the Account values.
func PostEntry(tx *gorm.DB, entry Entry) error {
	builder := entryBuilder{entryID: database.NewID(), time: entry.Time, rows: batch{relatedWrites: entry.RelatedWrites}}
	for _, transaction := range entry.NewTransactions {
		builder.rows.addTransaction(transaction)
	}
	for _, movement := range entry.Movements {
		if err := builder.applyMovement(entry.Type, movement); err != nil {
			return err
		}
	}
	for _, movement := range entry.SystemMovements {
		builder.postToSystem(entry.Type, movement)
	}
	if err := checkBalanced(builder.rows.postings); err != nil {
		return err
	}
	return writeBatch(tx, &builder.rows)
}

type entryBuilder struct {
	entryID uuid.UUID
	time    time.Time
	rows    batch
}

func (b *entryBuilder) applyMovement(entryType EntryType, movement Movement) error {
	account := movement.Account
	changeMinor := movement.AmountMinor - movement.FeeMinor
	if !movement.AllowShortfall {
		if err := account.CheckFunds(-changeMinor); err != nil {
			return err
		}
	}
	shortfallMinor := max(0, -changeMinor-account.BalanceMinor)
	b.postToAccount(account, Posting{EntryType: entryType, Book: BookMember, TransactionID: &movement.TransactionID, AmountMinor: changeMinor + shortfallMinor, FeeMinor: movement.FeeMinor})
	b.postToAccount(account, Posting{EntryType: entryType, Book: BookOwed, TransactionID: &movement.TransactionID, AmountMinor: -shortfallMinor})
	b.postToSystem(entryType, SystemMovement{Book: BookFees, Currency: account.Currency, AmountMinor: movement.FeeMinor})

	b.moveBalance(account, EntryOwedRepayment, BookOwed, min(account.BalanceMinor, account.OwedMinor))
	if account.Status == AccountClosed {
		b.moveBalance(account, EntryPayable, BookPayable, account.BalanceMinor)
		b.repayFromPayable(account)
	}
	return nil
}

// repayFromPayable nets the two amounts, so that an operator never pays out money that the member owes.
func (b *entryBuilder) repayFromPayable(account *Account) {
	amountMinor := min(account.PayableMinor, account.OwedMinor)
	b.postToAccount(account, Posting{EntryType: EntryOwedRepayment, Book: BookPayable, AmountMinor: -amountMinor})
	b.postToAccount(account, Posting{EntryType: EntryOwedRepayment, Book: BookOwed, AmountMinor: amountMinor})
}

// moveBalance moves amountMinor from the balance of account to another of its books.
func (b *entryBuilder) moveBalance(account *Account, entryType EntryType, book Book, amountMinor int64) {
	b.postToAccount(account, Posting{EntryType: entryType, Book: BookMember, AmountMinor: -amountMinor})
	b.postToAccount(account, Posting{EntryType: entryType, Book: book, AmountMinor: amountMinor})
}

func (b *entryBuilder) postToAccount(account *Account, posting Posting) {
	if posting.AmountMinor == 0 {
		return
	}
	switch posting.Book {
	case BookMember:
		account.BalanceMinor += posting.AmountMinor
		posting.BalanceAfterMinor = new(account.BalanceMinor)
	case BookOwed:
		account.OwedMinor -= posting.AmountMinor
	case BookPayable:
		account.PayableMinor += posting.AmountMinor
	}

	// The clock is read before the account lock, so the entry's time can precede the previous posting.
	account.LastPostedAt = account.LastPostedAt.Add(time.Microsecond)
	if b.time.After(account.LastPostedAt) {
		account.LastPostedAt = b.time
	}

	posting.ID, posting.EntryID, posting.AccountID = database.NewID(), b.entryID, &account.ID
	posting.Currency, posting.PostedAt = account.Currency, account.LastPostedAt
	b.rows.postings = append(b.rows.postings, posting)
	b.rows.addAccount(account)
}

func (b *entryBuilder) postToSystem(entryType EntryType, movement SystemMovement) {
	if movement.AmountMinor == 0 {
		return
	}
	b.rows.postings = append(b.rows.postings, Posting{
		ID: database.NewID(), EntryID: b.entryID, EntryType: entryType, Book: movement.Book,
		AmountMinor: movement.AmountMinor, Currency: movement.Currency, PostedAt: b.time,
	})
}

func checkBalanced(postings []Posting) error {
	sumsMinor := map[money.Currency]int64{}
	for _, posting := range postings {
		sumsMinor[posting.Currency] += posting.AmountMinor
	}
	for currency, sumMinor := range sumsMinor {
		if sumMinor != 0 {
			return fmt.Errorf("entry is unbalanced: currency=%s sum_minor=%d", currency, sumMinor)
		}
	}
	return nil
}
