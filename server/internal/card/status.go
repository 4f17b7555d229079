package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// FreezeCard declines new payments. Clearings and refunds still arrive.
func (s *Service) FreezeCard(ctx context.Context, accountID, id uuid.UUID) (*Card, error) {
	return s.setUsageStatus(ctx, accountID, id, StatusFrozen)
}

// UnfreezeCard accepts payments again.
func (s *Service) UnfreezeCard(ctx context.Context, accountID, id uuid.UUID) (*Card, error) {
	return s.setUsageStatus(ctx, accountID, id, StatusActive)
}

func (s *Service) setUsageStatus(ctx context.Context, accountID, id uuid.UUID, status Status) (*Card, error) {
	return s.updateCard(ctx, accountID, id, func(card *Card, _ time.Time) error {
		if err := card.checkStatus(StatusActive, StatusFrozen); err != nil {
			return err
		}
		card.Status = status
		return nil
	})
}

// ReportLost blocks a physical card permanently, from the time it has shipped.
func (s *Service) ReportLost(ctx context.Context, accountID, id uuid.UUID) (*Card, error) {
	return s.updateCard(ctx, accountID, id, func(card *Card, _ time.Time) error {
		if err := card.checkType(TypePhysical); err != nil {
			return err
		}
		if err := card.checkStatus(StatusShipped, StatusInactive, StatusActive, StatusFrozen, StatusLost); err != nil {
			return err
		}
		card.Status = StatusLost
		return nil
	})
}

// FreezeAll freezes every active card of an account. It does nothing for a user without an account.
func FreezeAll(tx *gorm.DB, accountID uuid.UUID) error {
	err := tx.Model(&Card{}).Where("account_id = ? AND status = ?", accountID, StatusActive).Update("status", StatusFrozen).Error
	if err != nil {
		return fmt.Errorf("freeze cards account_id=%s: %w", accountID, err)
	}
	return nil
}

// CancelAll cancels every live card of an account. CloseEndedCards then tells the Issuer.
func CancelAll(tx *gorm.DB, accountID uuid.UUID) error {
	err := tx.Model(&Card{}).Where("account_id = ?", accountID).Where(liveCondition).Update("status", StatusCancelled).Error
	if err != nil {
		return fmt.Errorf("cancel cards account_id=%s: %w", accountID, err)
	}
	return nil
}
