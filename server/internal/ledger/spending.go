package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SpendingCondition selects the transactions that count as spending. Each adds -amount_minor to its
// category and fee_minor to CategoryFees, in the UTC month of created_at. It is isSpending in SQL.
const SpendingCondition = "status IN ('pending', 'completed') AND kind NOT IN ('topup', 'p2p_in', 'bank_in')"

func (t *Transaction) isSpending() bool {
	isEffective := t.Status == StatusPending || t.Status == StatusCompleted
	isIncoming := t.Kind == KindTopUp || t.Kind == KindMemberIn || t.Kind == KindBankIn
	return isEffective && !isIncoming
}

// SpendingTotal is an account's spending in one category and month, net of refunds.
type SpendingTotal struct {
	AccountID   uuid.UUID `json:"account_id"`
	Month       string    `json:"month"`
	Category    Category  `json:"category"`
	AmountMinor int64     `json:"amount_minor"`
}

// ListSpending returns the non-zero category totals of month (YYYY-MM), largest first.
func ListSpending(db *gorm.DB, accountID uuid.UUID, month string) ([]SpendingTotal, error) {
	var totals []SpendingTotal
	err := db.Raw(`SELECT * FROM spending_totals WHERE account_id = ? AND month = ? AND amount_minor <> 0
		ORDER BY amount_minor DESC, category`, accountID, month).Find(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("list spending account_id=%s month=%s: %w", accountID, month, err)
	}
	return totals, nil
}
