package topup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
)

const (
	// After this delay a charge that the partner has not received can no longer succeed, even with clock skew.
	lookupDelay     = 2 * chargeValidity
	lookupBatchSize = 500
)

var failureReasonsByStatus = map[ChargeStatus]string{ChargeDeclined: "card_declined", ChargeNotReceived: "not_charged"}

// ApplyChargeStatus settles a pending top-up. The first final status wins; later ones change nothing.
func (s *Service) ApplyChargeStatus(ctx context.Context, id uuid.UUID, status ChargeStatus) (*TopUp, error) {
	now := s.Clock.Now()
	var topUp TopUp
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&topUp, "id = ?", id).Error; err != nil {
			return database.WrapLookupError(err, "top-up", id)
		}
		if topUp.Status != ledger.StatusPending || status == ChargePending {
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
	var ids []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&TopUp{}).Where("status = 'pending' AND created_at < ?", s.Clock.Now().Add(-lookupDelay)).
		Order("created_at").Limit(lookupBatchSize).Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("list pending top-ups: %w", err)
	}

	var errs []error
	for _, id := range ids {
		status, err := s.Acquirer.GetChargeStatus(ctx, id)
		if err == nil && status != ChargePending {
			_, err = s.ApplyChargeStatus(ctx, id, status)
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}
