package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/apperror"
	"florin/server/internal/ledger"
)

// PaymentDetails is what a card or ATM transaction has beyond its history line. A refund has only Card.
type PaymentDetails struct {
	Card          *Card
	Channel       Channel
	DeclineReason DeclineReason
	// HoldReleasesAt is set while the amount is held.
	HoldReleasesAt *time.Time
	// HeldMinor is set when the payment cleared for another amount than was held.
	HeldMinor     int64
	RefundedMinor int64
}

// GetPaymentDetails returns the details of a card or ATM transaction.
func (s *Service) GetPaymentDetails(ctx context.Context, accountID, transactionID uuid.UUID) (PaymentDetails, error) {
	db := s.DB.WithContext(ctx)
	transaction, err := ledger.GetTransaction(db, accountID, transactionID)
	if err != nil {
		return PaymentDetails{}, err
	}
	if transaction.Kind != ledger.KindCard && transaction.Kind != ledger.KindATM {
		return PaymentDetails{}, apperror.NotFound(apperror.CodeNotFound, "transaction id=%s has kind=%s", transactionID, transaction.Kind)
	}
	card, err := s.GetCard(ctx, accountID, *transaction.CardID)
	if err != nil {
		return PaymentDetails{}, err
	}
	if isRefund := transaction.AmountMinor > 0; isRefund {
		return PaymentDetails{Card: card}, nil
	}

	var row struct {
		Authorization `gorm:"embedded"`
		RefundedMinor int64
	}
	err = db.Raw(`SELECT *, (
			SELECT coalesce(sum(amount_minor), 0)::bigint FROM card_refunds WHERE account_id = a.account_id AND payment_id = a.payment_id
		) AS refunded_minor FROM card_authorizations a WHERE transaction_id = ?`, transactionID).Take(&row).Error
	if err != nil {
		return PaymentDetails{}, fmt.Errorf("get authorization transaction_id=%s: %w", transactionID, err)
	}
	details := PaymentDetails{Card: card, Channel: row.Channel, DeclineReason: row.DeclineReason, RefundedMinor: row.RefundedMinor}
	if row.Status == AuthorizationHeld {
		details.HoldReleasesAt = new(row.CreatedAt.Add(holdDuration))
	}
	if row.HeldMinor != row.AmountMinor {
		details.HeldMinor = row.HeldMinor
	}
	return details, nil
}
