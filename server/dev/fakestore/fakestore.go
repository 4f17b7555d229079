// Package fakestore stands in for the app stores' receipt verification.
//
// A receipt is "florin-dev:<purchase ID>:<month|year>:<purchased at>:<cancelled at>", with both times in Unix
// seconds and 0 for a purchase that is not cancelled. The app's fake BillingService writes the same format.
package fakestore

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/plan"
)

var receiptPattern = regexp.MustCompile(`^florin-dev:([\w-]{1,64}):(month|year):(\d{1,10}):(\d{1,10})$`)

// Receipt is the content of a fake receipt. CancelledAt is zero while the purchase renews.
type Receipt struct {
	PurchaseID  string
	Period      plan.Period
	PurchasedAt time.Time
	CancelledAt time.Time
}

// String encodes the receipt.
func (r Receipt) String() string {
	return fmt.Sprintf("florin-dev:%s:%s:%d:%d", r.PurchaseID, r.Period, r.PurchasedAt.Unix(), max(r.CancelledAt.Unix(), 0))
}

// Verifier implements plan.ReceiptVerifier. A purchase renews with Clock until it is cancelled.
type Verifier struct {
	Clock clock.Clock
}

// VerifyReceipt decodes encoded and evaluates it at the current time.
func (v Verifier) VerifyReceipt(_ context.Context, encoded string) (plan.Purchase, error) {
	match := receiptPattern.FindStringSubmatch(encoded)
	if match == nil {
		return plan.Purchase{}, apperror.Rejected(plan.CodeInvalidReceipt, "receipt does not match %s", receiptPattern)
	}
	receipt := Receipt{
		PurchaseID:  match[1],
		Period:      plan.Period(match[2]),
		PurchasedAt: parseUnixSeconds(match[3]),
		CancelledAt: parseUnixSeconds(match[4]),
	}
	return receipt.evaluate(v.Clock.Now()), nil
}

// GrantPremium subscribes userID yearly, as if the member had bought Premium at now.
func GrantPremium(db *gorm.DB, userID uuid.UUID, now time.Time) error {
	receipt := Receipt{PurchaseID: userID.String(), Period: plan.PeriodYear, PurchasedAt: now}
	return db.Transaction(func(tx *gorm.DB) error {
		return plan.ApplyPurchase(tx, userID, receipt.evaluate(now), now)
	})
}

func (r Receipt) evaluate(now time.Time) plan.Purchase {
	periodMonths := 1
	if r.Period == plan.PeriodYear {
		periodMonths = 12
	}
	renewedUntil := now
	if !r.CancelledAt.IsZero() {
		renewedUntil = r.CancelledAt
	}
	paidMonths := periodMonths
	for !clock.AddMonths(r.PurchasedAt, paidMonths).After(renewedUntil) {
		paidMonths += periodMonths
	}
	return plan.Purchase{
		ID:        r.PurchaseID,
		Receipt:   r.String(),
		Period:    r.Period,
		ExpiresAt: clock.AddMonths(r.PurchasedAt, paidMonths),
		WillRenew: r.CancelledAt.IsZero(),
	}
}

// parseUnixSeconds takes digits that receiptPattern has matched, and maps "0" to the zero time.
func parseUnixSeconds(digits string) time.Time {
	seconds, _ := strconv.ParseInt(digits, 10, 64)
	if seconds == 0 {
		return time.Time{}
	}
	return time.Unix(seconds, 0).UTC()
}
