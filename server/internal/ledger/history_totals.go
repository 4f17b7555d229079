package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// MerchantTotal is a month's spending at one merchant, net of refunds and without fees.
type MerchantTotal struct {
	TotalMinor   int64
	PaymentCount int
}

// GetMerchantTotal sums the spending at the counterparty of transaction, in its month.
func GetMerchantTotal(db *gorm.DB, transaction *Transaction) (MerchantTotal, error) {
	var total MerchantTotal
	err := db.Model(&Transaction{}).
		Select("COALESCE(-sum(amount_minor), 0) AS total_minor, count(*) FILTER (WHERE amount_minor < 0) AS payment_count").
		Where("account_id = ? AND kind = ?", transaction.AccountID, transaction.Kind).
		Where("(counterparty = ? OR search_text = ?)", transaction.Counterparty, FoldText(transaction.Counterparty)).
		Where(SpendingCondition).
		Scopes(filterByMonth(transaction.CreatedAt)).
		Find(&total).Error
	if err != nil {
		return MerchantTotal{}, fmt.Errorf("sum merchant spending transaction_id=%s: %w", transaction.ID, err)
	}
	return total, nil
}

// ListDailySpending returns the spending, fees included, of each UTC day of the month that begins at monthStart.
func ListDailySpending(db *gorm.DB, accountID uuid.UUID, monthStart time.Time) ([]int64, error) {
	var rows []struct {
		Day         int
		AmountMinor int64
	}
	err := db.Model(&Transaction{}).
		Select("date_part('day', created_at AT TIME ZONE 'UTC')::integer AS day, sum(fee_minor - amount_minor) AS amount_minor").
		Where("account_id = ?", accountID).
		Where(SpendingCondition).
		Scopes(filterByMonth(monthStart)).
		Group("day").
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list daily spending account_id=%s: %w", accountID, err)
	}
	amountsMinor := make([]int64, monthStart.AddDate(0, 1, -1).Day())
	for _, row := range rows {
		amountsMinor[row.Day-1] = row.AmountMinor
	}
	return amountsMinor, nil
}
