package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"florin/server/internal/ledger"
)

// refund makes a refund event idempotent and ties its transaction to a payment.
type refund struct {
	AccountID     uuid.UUID `gorm:"primaryKey"`
	RefundID      string    `gorm:"primaryKey"`
	PaymentID     string
	TransactionID uuid.UUID
	AmountMinor   int64
	CreatedAt     time.Time
}

func (refund) TableName() string { return "card_refunds" }

// RefundPayment credits payment.AmountMinor once per refundID, in any card or account status.
// A refund that precedes its purchase is linked to it when the purchase clears.
func (s *Service) RefundPayment(ctx context.Context, refundID string, payment Payment) error {
	return s.updatePayment(ctx, payment, func(update *paymentUpdate) error {
		transaction := update.newTransaction(ledger.StatusCompleted, payment.AmountMinor)
		insertion := update.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&refund{
			AccountID: payment.AccountID, RefundID: refundID, PaymentID: payment.PaymentID,
			TransactionID: transaction.ID, AmountMinor: payment.AmountMinor, CreatedAt: update.now,
		})
		if insertion.Error != nil {
			return fmt.Errorf("store refund account_id=%s: %w", payment.AccountID, insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return nil
		}

		err := update.postEntry(ledger.Entry{
			Type:            ledger.EntryPayment,
			Movements:       []ledger.Movement{ledger.NewMovement(update.account, transaction)},
			SystemMovements: []ledger.SystemMovement{update.newSystemMovement(ledger.BookSettlement, -payment.AmountMinor)},
			NewTransactions: []*ledger.Transaction{transaction},
		})
		if err != nil {
			return err
		}
		update.queuePush(transaction)
		return update.linkRefunds()
	})
}

// linkRefunds points the payment's unlinked refunds at the purchase and moves them to its category.
func (u *paymentUpdate) linkRefunds() error {
	if u.authorization.TransactionID == nil {
		return nil
	}
	var transactionIDs []uuid.UUID
	err := u.tx.Raw(`SELECT t.id FROM card_refunds r JOIN transactions t ON t.id = r.transaction_id
		WHERE r.account_id = ? AND r.payment_id = ? AND t.refunded_transaction_id IS NULL`, u.account.ID, u.payment.PaymentID).
		Scan(&transactionIDs).Error
	if err != nil {
		return fmt.Errorf("list refunds authorization_id=%s: %w", u.authorization.ID, err)
	}
	if len(transactionIDs) == 0 {
		return nil
	}

	purchase, err := ledger.GetTransaction(u.tx, u.account.ID, *u.authorization.TransactionID)
	if err != nil {
		return err
	}
	for _, transactionID := range transactionIDs {
		_, err := ledger.UpdateTransaction(u.tx, u.account, transactionID, func(transaction *ledger.Transaction) {
			transaction.RefundedTransactionID, transaction.Category = &purchase.ID, purchase.Category
		})
		if err != nil {
			return err
		}
	}
	return nil
}
