package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Category groups spending.
type Category string

// The values of Category.
const (
	CategoryGroceries Category = "groceries"
	CategoryEatingOut Category = "eating_out"
	CategoryTransport Category = "transport"
	CategoryShopping  Category = "shopping"
	CategoryBills     Category = "bills"
	CategoryHealth    Category = "health"
	CategoryLeisure   Category = "leisure"
	CategoryTravel    Category = "travel"
	CategoryCash      Category = "cash"
	CategoryTransfers Category = "transfers"
	CategoryFees      Category = "fees"
	CategoryIncome    Category = "income"
	CategoryOther     Category = "other"
)

// MerchantCategory is a member's rule for later card payments. MerchantKey is FoldText of the merchant name.
type MerchantCategory struct {
	AccountID   uuid.UUID `gorm:"primaryKey"`
	MerchantKey string    `gorm:"primaryKey"`
	Category    Category
}

// ChangeCategory moves a transaction and its refunds to category. With alwaysForMerchant, later
// card payments to the same merchant start in that category.
func ChangeCategory(db *gorm.DB, accountID, id uuid.UUID, category Category, alwaysForMerchant bool) (*Transaction, error) {
	setCategory := func(transaction *Transaction) { transaction.Category = category }
	var transaction *Transaction
	err := db.Transaction(func(tx *gorm.DB) error {
		account, err := LockAccount(tx, accountID)
		if err != nil {
			return err
		}
		if transaction, err = UpdateTransaction(tx, account, id, setCategory); err != nil {
			return err
		}
		if transaction.Kind != KindCard {
			return nil
		}

		var refundIDs []uuid.UUID
		if err := tx.Model(&Transaction{}).Where("refunded_transaction_id = ?", id).Pluck("id", &refundIDs).Error; err != nil {
			return fmt.Errorf("list refunds of transaction id=%s: %w", id, err)
		}
		for _, refundID := range refundIDs {
			if _, err := UpdateTransaction(tx, account, refundID, setCategory); err != nil {
				return err
			}
		}

		if !alwaysForMerchant {
			return nil
		}
		rule := MerchantCategory{AccountID: accountID, MerchantKey: FoldText(transaction.Counterparty), Category: category}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rule).Error
	})
	return transaction, err
}
