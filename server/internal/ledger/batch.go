package ledger

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/clock"
)

// batch collects the rows of one ledger write.
type batch struct {
	accounts        []*Account
	transactions    []*Transaction
	postings        []Posting
	spendingChanges []spendingChange
	relatedWrites   []clause.Expr
}

func (b *batch) addAccount(account *Account) {
	if !slices.Contains(b.accounts, account) {
		b.accounts = append(b.accounts, account)
	}
}

func (b *batch) addTransaction(transaction *Transaction) {
	transaction.SearchText = buildSearchText(transaction)
	b.transactions = append(b.transactions, transaction)
	b.addSpending(transaction, +1)
}

// addSpending adds (sign +1) or removes (sign -1) the transaction's share of the spending totals.
func (b *batch) addSpending(transaction *Transaction, sign int64) {
	if !transaction.isSpending() {
		return
	}
	change := spendingChange{AccountID: transaction.AccountID, Month: clock.FormatMonth(transaction.CreatedAt), Day: transaction.CreatedAt.UTC().Day()}
	change.Category, change.AmountMinor = transaction.Category, -sign*transaction.AmountMinor
	b.spendingChanges = append(b.spendingChanges, change)
	if transaction.FeeMinor != 0 {
		change.Category, change.AmountMinor = CategoryFees, sign*transaction.FeeMinor
		b.spendingChanges = append(b.spendingChanges, change)
	}
}

const (
	updateAccountSQL = `UPDATE accounts SET balance_minor = ?, owed_minor = ?, payable_minor = ?, last_posted_at = ? WHERE id = ?`

	insertRowsSQL = `new_transactions AS (
		INSERT INTO transactions SELECT * FROM json_populate_recordset(NULL::transactions, ?)
	), new_postings AS (
		INSERT INTO postings SELECT * FROM json_populate_recordset(NULL::postings, ?)
	)
	INSERT INTO spending_totals
	SELECT account_id, month, day, category, sum(amount_minor) FROM json_populate_recordset(NULL::spending_totals, ?)
	GROUP BY account_id, month, day, category
	ON CONFLICT (account_id, month, category, day) DO UPDATE SET amount_minor = spending_totals.amount_minor + excluded.amount_minor`
)

// writeBatch writes all rows in one statement, because each round trip extends the account locks.
// New rows travel as JSON arrays, so the prepared statement is the same for any row count.
func writeBatch(tx *gorm.DB, rows *batch) error {
	writes := slices.Clone(rows.relatedWrites)
	for _, account := range rows.accounts {
		writes = append(writes, gorm.Expr(updateAccountSQL, account.BalanceMinor, account.OwedMinor, account.PayableMinor, account.LastPostedAt, account.ID))
	}

	var statement strings.Builder
	var arguments []any
	statement.WriteString("WITH ")
	for index, write := range writes {
		fmt.Fprintf(&statement, "write_%d AS (?), ", index)
		arguments = append(arguments, write)
	}

	statement.WriteString(insertRowsSQL)
	for _, tableRows := range []any{ensureNonNil(rows.transactions), ensureNonNil(rows.postings), ensureNonNil(rows.spendingChanges)} {
		encodedRows, err := json.Marshal(tableRows)
		if err != nil {
			return fmt.Errorf("encode ledger rows: %w", err)
		}
		arguments = append(arguments, string(encodedRows))
	}

	if err := tx.Exec(statement.String(), arguments...).Error; err != nil {
		return fmt.Errorf("write ledger rows: %w", err)
	}
	return nil
}

// ensureNonNil makes an empty slice encode as [] instead of null.
func ensureNonNil[Row any](rows []Row) []Row {
	if rows == nil {
		return []Row{}
	}
	return rows
}
