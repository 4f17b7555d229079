package topup

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
)

// After this delay a charge that the partner has not received can no longer succeed, even with clock skew.
const lookupDelay = 2 * chargeValidity

var failureReasonsByStatus = map[ChargeStatus]string{ChargeDeclined: "card_declined", ChargeNotReceived: "not_charged"}

// ApplyChargeStatus settles a top-up once. A status that the top-up does not accept changes nothing.
func (s *Service) ApplyChargeStatus(ctx context.Context, id uuid.UUID, status ChargeStatus) (*TopUp, error) {
	now := s.Clock.Now()
	var topUp TopUp
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&topUp, "id = ?", id).Error; err != nil {
			return database.WrapLookupError(err, "top-up", id)
		}
		if !topUp.acceptsStatus(status) {
			return nil
		}
		return settleTopUp(tx, &topUp, status, now)
	})
	if err != nil {
		return nil, err
	}
	s.Notifications.Publish(ctx, topUp.AccountID, notification.Event{Type: notification.EventAccountChanged})
	return &topUp, nil
}

// acceptsStatus lets the first final status win, with one exception: ChargeNotReceived is inferred
// from a 404, which a proxy can also send, so the partner's later report of a charge overrides it.
func (t *TopUp) acceptsStatus(status ChargeStatus) bool {
	if t.Status == ledger.StatusPending {
		return status != ChargePending
	}
	return status == ChargeSucceeded && t.FailureReason == failureReasonsByStatus[ChargeNotReceived]
}

func settleTopUp(tx *gorm.DB, topUp *TopUp, status ChargeStatus, now time.Time) error {
	account, err := ledger.LockAccount(tx, topUp.AccountID)
	if err != nil {
		return err
	}
	topUp.Status, topUp.FailureReason = ledger.StatusFailed, failureReasonsByStatus[status]
	if status == ChargeSucceeded {
		topUp.Status = ledger.StatusCompleted
	}
	if err := tx.Select("status", "failure_reason").Updates(topUp).Error; err != nil {
		return fmt.Errorf("update top-up id=%s: %w", topUp.ID, err)
	}

	transaction, err := ledger.UpdateTransaction(tx, account, topUp.TransactionID, func(transaction *ledger.Transaction) {
		transaction.Status, transaction.FailureReason = topUp.Status, topUp.FailureReason
	})
	if err != nil || topUp.Status == ledger.StatusFailed {
		return err
	}
	return ledger.PostEntry(tx, newCreditEntry(account, transaction, now))
}

// ResolvePendingTopUps asks the partner about the charges whose reply and webhook never arrived.
func (s *Service) ResolvePendingTopUps(ctx context.Context) error {
	overdue := s.DB.WithContext(ctx).Where("status = 'pending' AND created_at < ?", s.Clock.Now().Add(-lookupDelay))
	return database.ForEachRow(overdue, func(topUp *TopUp) error {
		status, err := s.Acquirer.GetChargeStatus(ctx, topUp.ID)
		if err == nil && status != ChargePending {
			_, err = s.ApplyChargeStatus(ctx, topUp.ID, status)
		}
		return err
	})
}
