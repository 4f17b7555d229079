package plan

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/clock"
	"florin/server/internal/money"
)

// Usage is a member's current plan and what they have used in the current UTC month.
type Usage struct {
	Plan               Name
	Month              string
	FreeTransfersUsed  int
	FreeTransfersLimit int
	FreeATMUsed        int
	FreeATMLimit       int
	// SentMinor counts toward money.MonthlyLimitMinor. Unlike the free uses, it carries over a plan change.
	SentMinor int64
}

// FreeTransfersLeft is the number of member transfers that are still free this month.
func (u Usage) FreeTransfersLeft() int { return u.FreeTransfersLimit - u.FreeTransfersUsed }

// FreeATMLeft is the number of ATM withdrawals that are still free this month.
func (u Usage) FreeATMLeft() int { return u.FreeATMLimit - u.FreeATMUsed }

// RemainingSendMinor is the amount that can still be sent this month.
func (u Usage) RemainingSendMinor() int64 { return money.MonthlyLimitMinor - u.SentMinor }

// MemberTransferFeeMinor is the fee of the next member transfer.
func (u Usage) MemberTransferFeeMinor() int64 {
	if u.FreeTransfersLeft() > 0 {
		return 0
	}
	return MemberTransferFeeMinor
}

// ATMFeeMinor is the fee of the next ATM withdrawal.
func (u Usage) ATMFeeMinor() int64 {
	if u.FreeATMLeft() > 0 {
		return 0
	}
	return ATMWithdrawalFeeMinor
}

const usageQuery = `
	SELECT
		current.plan,
		COALESCE(SUM(counter.free_transfers_used) FILTER (WHERE counter.plan = current.plan), 0),
		COALESCE(SUM(counter.free_atm_used) FILTER (WHERE counter.plan = current.plan), 0),
		COALESCE(SUM(counter.sent_minor), 0)::bigint
	FROM (
		SELECT CASE
			WHEN EXISTS (SELECT FROM subscriptions WHERE user_id = ? AND premium_until >= ?) THEN 'premium'
			ELSE 'free'
		END AS plan
	) AS current
	LEFT JOIN usage_counters AS counter ON counter.user_id = ? AND counter.month = ?
	GROUP BY current.plan`

// GetUsage reads the plan and counters of userID in one query. A caller that decides on the
// result holds the member's account lock.
func GetUsage(db *gorm.DB, userID uuid.UUID, now time.Time) (Usage, error) {
	usage := Usage{Month: clock.FormatMonth(now)}
	err := db.Raw(usageQuery, userID, clock.StartOfDay(now), userID, usage.Month).Row().
		Scan(&usage.Plan, &usage.FreeTransfersUsed, &usage.FreeATMUsed, &usage.SentMinor)
	if err != nil {
		return Usage{}, fmt.Errorf("get usage user_id=%s: %w", userID, err)
	}
	allowance := usage.Plan.Allowance()
	usage.FreeTransfersLimit, usage.FreeATMLimit = allowance.FreeTransfers, allowance.FreeATM
	return usage, nil
}

// UsageChange holds deltas for the counters of one month and plan. Negative deltas undo an earlier change.
type UsageChange struct {
	UserID        uuid.UUID
	Month         string
	Plan          Name
	FreeTransfers int
	FreeATM       int
	SentMinor     int64
}

const addUsageStatement = `
	INSERT INTO usage_counters AS counter (user_id, month, plan, free_transfers_used, free_atm_used, sent_minor)
	VALUES (?, ?, ?, ?, ?, ?)
	ON CONFLICT (user_id, month, plan) DO UPDATE SET
		free_transfers_used = counter.free_transfers_used + EXCLUDED.free_transfers_used,
		free_atm_used = counter.free_atm_used + EXCLUDED.free_atm_used,
		sent_minor = counter.sent_minor + EXCLUDED.sent_minor`

// BuildStatement returns the upsert that applies the change.
func (c UsageChange) BuildStatement() clause.Expr {
	return gorm.Expr(addUsageStatement, c.UserID, c.Month, c.Plan, c.FreeTransfers, c.FreeATM, c.SentMinor)
}

// AddUsage applies change.
func AddUsage(tx *gorm.DB, change UsageChange) error {
	if err := tx.Exec("?", change.BuildStatement()).Error; err != nil {
		return fmt.Errorf("add usage user_id=%s month=%s: %w", change.UserID, change.Month, err)
	}
	return nil
}
