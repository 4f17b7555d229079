package plan

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
	"florin/server/internal/ratelimit"
)

const maxReceiptsPerHour = 60

// Service verifies receipts and follows their renewals.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Verifier      ReceiptVerifier
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
}

// SubmitReceipt verifies receipt with the store and applies its purchase to the subscription of userID.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) error {
	if err := s.Limiter.Allow(ctx, "receipt:"+userID.String(), maxReceiptsPerHour, time.Hour); err != nil {
		return err
	}
	if _, err := ledger.GetAccount(s.DB.WithContext(ctx), userID); err != nil {
		return err
	}
	return s.applyReceipt(ctx, userID, receipt)
}

// RenewSubscriptions asks the store about each renewing subscription whose last paid day has come.
// The store's answer either extends the period or turns renewal off, which lets the plan lapse.
func (s *Service) RenewSubscriptions(ctx context.Context) error {
	due := s.DB.WithContext(ctx).Where("will_renew AND paid_through <= ?", clock.StartOfDay(s.Clock.Now()))
	return database.ForEachRow(due, func(subscription *Subscription) error {
		if err := s.applyReceipt(ctx, subscription.UserID, subscription.Receipt); err != nil {
			return fmt.Errorf("renew subscription user_id=%s: %w", subscription.UserID, err)
		}
		return nil
	})
}

func (s *Service) applyReceipt(ctx context.Context, userID uuid.UUID, receipt string) error {
	purchase, err := s.Verifier.VerifyReceipt(ctx, receipt)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return ApplyPurchase(tx, userID, purchase, now)
	})
	if err != nil {
		return err
	}
	s.Notifications.Publish(ctx, userID, notification.Event{Type: notification.EventUserChanged})
	return nil
}
