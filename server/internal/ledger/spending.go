package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
)

// SpendingCondition selects the transactions that count as spending. Each adds -amount_minor to its
// category and fee_minor to CategoryFees, on the UTC day of created_at. It is isSpending in SQL.
const SpendingCondition = "status IN ('pending', 'completed') AND kind NOT IN ('topup', 'p2p_in', 'bank_in')"

func (t *Transaction) isSpending() bool {
	isEffective := t.Status == StatusPending || t.Status == StatusCompleted
	isIncoming := t.Kind == KindTopUp || t.Kind == KindMemberIn || t.Kind == KindBankIn
	return isEffective && !isIncoming
}

// spendingChange is a delta for one row of spending_totals. The JSON names are the column names, which writeBatch relies on.
type spendingChange struct {
	AccountID   uuid.UUID `json:"account_id"`
	Month       string    `json:"month"`
	Day         int       `json:"day"`
	Category    Category  `json:"category"`
	AmountMinor int64     `json:"amount_minor"`
}

// SpendingTotal is a month's spending in one category, net of refunds.
type SpendingTotal struct {
	Category    Category
	AmountMinor int64
}

// ListSpending returns the non-zero category totals of month (YYYY-MM), largest first.
func ListSpending(db *gorm.DB, accountID uuid.UUID, month string) ([]SpendingTotal, error) {
	var totals []SpendingTotal
	err := db.Raw(`SELECT category, sum(amount_minor) AS amount_minor FROM spending_totals WHERE account_id = ? AND month = ?
		GROUP BY category HAVING sum(amount_minor) <> 0 ORDER BY amount_minor DESC, category`, accountID, month).Find(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("list spending account_id=%s month=%s: %w", accountID, month, err)
	}
	return totals, nil
}

// ListDailySpending returns the spending, fees included, of each UTC day of the month that begins at monthStart.
func ListDailySpending(db *gorm.DB, accountID uuid.UUID, monthStart time.Time) ([]int64, error) {
	var rows []struct {
		Day         int
		AmountMinor int64
	}
	err := db.Raw("SELECT day, sum(amount_minor) AS amount_minor FROM spending_totals WHERE account_id = ? AND month = ? GROUP BY day",
		accountID, clock.FormatMonth(monthStart)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list daily spending account_id=%s: %w", accountID, err)
	}
	amountsMinor := make([]int64, monthStart.AddDate(0, 1, -1).Day())
	for _, row := range rows {
		amountsMinor[row.Day-1] = row.AmountMinor
	}
	return amountsMinor, nil
}
