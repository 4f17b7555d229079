package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
)

const (
	defaultPageSize = 30
	newestFirst     = "created_at DESC, id DESC"
)

// Direction separates credits from debits.
type Direction string

// The values of Direction.
const (
	DirectionIn  Direction = "in"
	DirectionOut Direction = "out"
)

// HistoryFilter selects a page of transactions. A zero field does not filter.
type HistoryFilter struct {
	Query     string
	Direction Direction
	Category  Category
	// MonthStart is the first instant of a UTC month.
	MonthStart *time.Time
	Cursor     string
	PageSize   int
}

// HistoryPage is a page of transactions, newest first. NextCursor is empty on the last page.
type HistoryPage struct {
	Transactions []Transaction
	NextCursor   string
}

// ListTransactions returns the page of the account's history that filter selects.
func ListTransactions(db *gorm.DB, accountID uuid.UUID, filter HistoryFilter) (HistoryPage, error) {
	position, err := parseCursor(filter.Cursor)
	if err != nil {
		return HistoryPage{}, err
	}
	pageSize := filter.PageSize
	if pageSize == 0 {
		pageSize = defaultPageSize
	}

	selectHistory := func(db *gorm.DB) *gorm.DB {
		query := applyHistoryFilter(db.Model(&Transaction{}).Where("account_id = ?", accountID), filter)
		if position != nil {
			query = query.Where("(created_at, id) < (?, ?)", position.createdAt, position.id)
		}
		return query.Order(newestFirst)
	}
	// The extra row shows whether another page follows.
	rowCount := pageSize + 1
	var transactions []Transaction
	if searchText := FoldText(filter.Query); searchText != "" {
		transactions, err = searchTransactions(db, selectHistory, searchText, rowCount)
	} else {
		err = selectHistory(db).Limit(rowCount).Find(&transactions).Error
	}
	if err != nil {
		return HistoryPage{}, fmt.Errorf("list transactions account_id=%s: %w", accountID, err)
	}

	if len(transactions) <= pageSize {
		return HistoryPage{Transactions: transactions}, nil
	}
	return HistoryPage{Transactions: transactions[:pageSize], NextCursor: formatCursor(transactions[pageSize-1])}, nil
}

// applyHistoryFilter spells the credit and fee conditions as their partial indexes do.
func applyHistoryFilter(query *gorm.DB, filter HistoryFilter) *gorm.DB {
	switch filter.Direction {
	case DirectionIn:
		query = query.Where("amount_minor > 0")
	case DirectionOut:
		query = query.Where("amount_minor <= 0")
	}
	if filter.Category == CategoryFees {
		// The fees total includes the fee of every transaction, whatever its category.
		query = query.Where("(category = 'fees' OR fee_minor <> 0)")
	} else if filter.Category != "" {
		query = query.Where("category = ?", filter.Category)
	}
	if filter.MonthStart != nil {
		query = query.Scopes(filterByMonth(*filter.MonthStart))
	}
	return query
}

// filterByMonth keeps the transactions created in the UTC month of instant.
func filterByMonth(instant time.Time) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("created_at >= ? AND created_at < ?", clock.StartOfMonth(instant), clock.StartOfNextMonth(instant))
	}
}
