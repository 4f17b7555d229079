package plan

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
)

// Error codes of receipt verification.
const (
	CodeBillingUnavailable apperror.Code = "billing_unavailable"
	CodeInvalidReceipt     apperror.Code = "invalid_receipt"
	CodeReceiptExpired     apperror.Code = "receipt_expired"
	CodeReceiptAlreadyUsed apperror.Code = "receipt_already_used"
)

// Purchase is a store's current account of one subscription.
type Purchase struct {
	// ID stays the same across renewals.
	ID        string
	Receipt   string
	Period    Period
	ExpiresAt time.Time
	WillRenew bool
}

// ReceiptVerifier asks the store for the current state of the purchase that a receipt names.
// It returns CodeInvalidReceipt for a receipt that the store does not know.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// UnavailableVerifier refuses every receipt. It serves a deployment without a store adapter.
type UnavailableVerifier struct{}

// VerifyReceipt always returns CodeBillingUnavailable.
func (UnavailableVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, apperror.Unavailable(CodeBillingUnavailable, "no store adapter is configured")
}

// ApplyPurchase sets the store-billed period of userID from a verified purchase and moves the unused
// referral bonus behind it. The end date comes from the purchase, so applying it again adds no time.
func ApplyPurchase(tx *gorm.DB, userID uuid.UUID, purchase Purchase, now time.Time) error {
	subscription, err := lockSubscription(tx, userID)
	if err != nil {
		return err
	}
	if err := claimPurchase(tx, userID, purchase.ID); err != nil {
		return err
	}

	today, paidThrough := clock.StartOfDay(now), clock.StartOfDay(purchase.ExpiresAt)
	isCurrentPurchase := purchase.ID == subscription.PurchaseID
	if !isCurrentPurchase && paidThrough.Before(today) {
		return apperror.Rejected(CodeReceiptExpired, "purchase expired at %s", purchase.ExpiresAt.Format(time.RFC3339))
	}
	isSuperseded := !isCurrentPurchase && subscription.PaidThrough != nil && paidThrough.Before(*subscription.PaidThrough)
	if isSuperseded {
		return nil
	}

	if !isCurrentPurchase || !paidThrough.Equal(*subscription.PaidThrough) {
		// A renewal continues from the previous end date, so it uses no bonus even if it is recorded late.
		if isRenewal := isCurrentPurchase && subscription.WillRenew; !isRenewal {
			subscription.BonusMonths, subscription.BonusDays = subscription.calculateUnusedBonus(today)
		}
		subscription.BonusStart = paidThrough
	}
	subscription.PurchaseID = purchase.ID
	subscription.Receipt = purchase.Receipt
	subscription.BilledPeriod = purchase.Period
	subscription.PaidThrough = &paidThrough
	subscription.WillRenew = purchase.WillRenew
	return saveSubscription(tx, subscription)
}

// claimPurchase binds purchaseID to the first user who presents it.
func claimPurchase(tx *gorm.DB, userID uuid.UUID, purchaseID string) error {
	result := tx.Exec(`
		INSERT INTO store_purchases (id, user_id) VALUES (?, ?)
		ON CONFLICT (id) DO UPDATE SET user_id = EXCLUDED.user_id WHERE store_purchases.user_id = EXCLUDED.user_id`,
		purchaseID, userID)
	if result.Error != nil {
		return fmt.Errorf("claim purchase user_id=%s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Conflict(CodeReceiptAlreadyUsed, "the purchase belongs to another user")
	}
	return nil
}
