package ledger

import (
	"time"

	"github.com/google/uuid"

	"florin/server/internal/money"
)

// Book names a ledger account. System books have postings and no balance row, because a row that
// all payments update would serialize them.
type Book string

// The books that each Account has.
const (
	BookMember  Book = "member"
	BookOwed    Book = "owed"
	BookPayable Book = "payable"
)

// The system books.
const (
	// BookSettlement is the counterpart of money that enters or leaves through the partner.
	BookSettlement Book = "settlement"
	// BookSuspense holds the amounts of pending debits, without their fees.
	BookSuspense Book = "suspense"
	// BookExchange balances each currency of a cross-currency entry.
	BookExchange Book = "exchange"
	// BookFees receives the FeeMinor of each Movement.
	BookFees Book = "fees"
	// BookPurged keeps the postings of purged accounts, so that their entries still sum to zero.
	BookPurged Book = "purged"
)

// EntryType is the event behind an entry. Statements describe a line by it.
type EntryType string

// The values of EntryType.
const (
	// EntryPayment is the first movement of a transaction: a debit, hold or credit.
	EntryPayment EntryType = "payment"
	// EntrySettlement completes a pending debit. A member posting is the difference from the held amount.
	EntrySettlement EntryType = "settlement"
	// EntryReversal gives back a debit that failed, expired, or was reversed or returned.
	EntryReversal EntryType = "reversal"
	// EntryOwedRepayment repays the amount owed from a credit. It has no transaction.
	EntryOwedRepayment EntryType = "owed_repayment"
	// EntryPayable moves a credit on a closed account to BookPayable. It has no transaction.
	EntryPayable EntryType = "payable"
)

// Posting is one side of an entry. Postings are append-only and sum to zero per entry and currency.
// The JSON names are the column names, which writeBatch relies on.
type Posting struct {
	ID            uuid.UUID  `json:"id"`
	EntryID       uuid.UUID  `json:"entry_id"`
	EntryType     EntryType  `json:"entry_type"`
	Book          Book       `json:"book"`
	AccountID     *uuid.UUID `json:"account_id,omitempty"`
	TransactionID *uuid.UUID `json:"transaction_id,omitempty"`
	// AmountMinor is the whole change of the book, FeeMinor included.
	AmountMinor int64          `json:"amount_minor"`
	FeeMinor    int64          `json:"fee_minor"`
	Currency    money.Currency `json:"currency"`
	// BalanceAfterMinor is set in BookMember only.
	BalanceAfterMinor *int64 `json:"balance_after_minor,omitempty"`
	// PostedAt increases strictly within an account, so it orders the account's postings.
	PostedAt time.Time `json:"posted_at"`
}
