package ledger

import (
	"fmt"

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
