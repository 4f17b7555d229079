package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
)

// CodeUnknownMonth reports a month before the account was opened or after the current one.
const CodeUnknownMonth apperror.Code = "unknown_month"

// ResolveMonth returns the first instant of month (YYYY-MM), which must lie between the account's opening and now.
func (a *Account) ResolveMonth(month string, now time.Time) (time.Time, error) {
	monthStart, err := time.Parse(clock.MonthLayout, month)
	if err != nil || monthStart.Before(clock.StartOfMonth(a.CreatedAt)) || monthStart.After(now) {
		return time.Time{}, apperror.NotFound(CodeUnknownMonth, "month must be from %s to %s",
			clock.FormatMonth(a.CreatedAt), clock.FormatMonth(now)).WithField("month")
	}
	return monthStart, nil
}

// BalanceChange is a posting of the member book, with the fields of its transaction that never change.
// Kind, Counterparty and Note are empty for a posting without a transaction.
type BalanceChange struct {
	PostedAt      time.Time
	EntryType     EntryType
	TransactionID *uuid.UUID
	Kind          Kind
	Counterparty  string
	Note          string
	// The balance changes by AmountMinor - FeeMinor.
	AmountMinor       int64
	FeeMinor          int64
	BalanceAfterMinor int64
}

// ListBalanceChanges returns the changes posted in the month that begins at monthStart, oldest first.
func ListBalanceChanges(db *gorm.DB, accountID uuid.UUID, monthStart time.Time) ([]BalanceChange, error) {
	var changes []BalanceChange
	err := db.Raw(`
		SELECT posted_at, entry_type, transaction_id, kind, counterparty, note,
			postings.amount_minor + postings.fee_minor AS amount_minor, postings.fee_minor, balance_after_minor
		FROM postings
		LEFT JOIN transactions ON transactions.id = postings.transaction_id
		WHERE postings.account_id = ? AND book = 'member' AND posted_at >= ? AND posted_at < ?
		ORDER BY posted_at`, accountID, monthStart, clock.StartOfNextMonth(monthStart)).Find(&changes).Error
	if err != nil {
		return nil, fmt.Errorf("list balance changes account_id=%s: %w", accountID, err)
	}
	return changes, nil
}

// MonthBalance is the balance at the end of a UTC month, or so far in the current one.
type MonthBalance struct {
	MonthStart   time.Time
	BalanceMinor int64
}

// ListClosingBalances returns the balance of each month from lastMonthStart back to firstMonthStart.
func ListClosingBalances(db *gorm.DB, accountID uuid.UUID, firstMonthStart, lastMonthStart time.Time) ([]MonthBalance, error) {
	// The series has no time zone, so that the session's zone cannot shift a month boundary.
	var balances []MonthBalance
	err := db.Raw(`
		SELECT month_start, COALESCE((
			SELECT balance_after_minor FROM postings
			WHERE account_id = ? AND book = 'member' AND posted_at < (month_start + interval '1 month') AT TIME ZONE 'UTC'
			ORDER BY posted_at DESC LIMIT 1
		), 0) AS balance_minor
		FROM generate_series(?::timestamp, ?::timestamp, interval '-1 month') AS month_start
		ORDER BY month_start DESC`, accountID, lastMonthStart, firstMonthStart).Find(&balances).Error
	if err != nil {
		return nil, fmt.Errorf("list closing balances account_id=%s: %w", accountID, err)
	}
	return balances, nil
}
