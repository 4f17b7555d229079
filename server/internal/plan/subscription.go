package plan

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/clock"
)

// Period is the kind of a Premium period.
type Period string

// The periods. Month and year are billed by a store.
const (
	PeriodMonth    Period = "month"
	PeriodYear     Period = "year"
	PeriodReferral Period = "referral"
)

// Subscription is a member's Premium timeline: the store-billed time through PaidThrough, followed
// by the referral bonus. All dates are UTC days, and an end date is inclusive.
type Subscription struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	PurchaseID   string
	Receipt      string
	BilledPeriod Period
	PaidThrough  *time.Time
	WillRenew    bool
	// The bonus is kept as a start and a length so that month-end clamping does not accumulate.
	BonusStart  time.Time
	BonusMonths int
	BonusDays   int
	// PremiumUntil is the end of the bonus, stored so that GetUsage needs no date arithmetic.
	PremiumUntil time.Time
}

// Status is a subscription evaluated on one day. Period and CurrentPeriodEnd are zero on Free.
type Status struct {
	Plan                 Name      `json:"plan"`
	Period               Period    `json:"period,omitzero"`
	CurrentPeriodEnd     time.Time `json:"currentPeriodEnd,omitzero"`
	WillRenew            bool      `json:"willRenew"`
	ReferralMonthsBanked int       `json:"referralMonthsBanked"`
	ReferralDaysBanked   int       `json:"referralDaysBanked"`
}

// GetStatus evaluates the subscription of userID at now, so a lapse needs no job.
func GetStatus(db *gorm.DB, userID uuid.UUID, now time.Time) (Status, error) {
	var subscription Subscription
	if err := db.Where("user_id = ?", userID).Limit(1).Find(&subscription).Error; err != nil {
		return Status{}, fmt.Errorf("get subscription user_id=%s: %w", userID, err)
	}
	return subscription.getStatus(clock.StartOfDay(now)), nil
}

// GrantReferralMonths starts or extends a referral period, or banks monthCount during a store-billed period.
func GrantReferralMonths(tx *gorm.DB, userID uuid.UUID, monthCount int, now time.Time) error {
	subscription, err := lockSubscription(tx, userID)
	if err != nil {
		return err
	}
	if today := clock.StartOfDay(now); subscription.getStatus(today).Plan == Free {
		subscription.BonusStart, subscription.BonusMonths, subscription.BonusDays = today, 0, 0
	}
	subscription.BonusMonths += monthCount
	return saveSubscription(tx, subscription)
}

func (s Subscription) getStatus(today time.Time) Status {
	switch {
	case today.After(s.PremiumUntil):
		return Status{Plan: Free}
	case s.PaidThrough != nil && !today.After(*s.PaidThrough):
		return Status{
			Plan:                 Premium,
			Period:               s.BilledPeriod,
			CurrentPeriodEnd:     *s.PaidThrough,
			WillRenew:            s.WillRenew,
			ReferralMonthsBanked: s.BonusMonths,
			ReferralDaysBanked:   s.BonusDays,
		}
	default:
		return Status{Plan: Premium, Period: PeriodReferral, CurrentPeriodEnd: s.PremiumUntil}
	}
}

// calculateUnusedBonus returns the part of the bonus that lies after day.
func (s Subscription) calculateUnusedBonus(day time.Time) (monthCount, dayCount int) {
	if !day.After(s.BonusStart) {
		return s.BonusMonths, s.BonusDays
	}
	if day.After(s.PremiumUntil) {
		return 0, 0
	}
	for !clock.AddMonths(day, monthCount+1).After(s.PremiumUntil) {
		monthCount++
	}
	return monthCount, int(s.PremiumUntil.Sub(clock.AddMonths(day, monthCount)) / (24 * time.Hour))
}

// lockSubscription inserts an expired row first, because a missing row cannot be locked.
func lockSubscription(tx *gorm.DB, userID uuid.UUID) (Subscription, error) {
	subscription := Subscription{UserID: userID}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&subscription).Error; err != nil {
		return Subscription{}, fmt.Errorf("create subscription user_id=%s: %w", userID, err)
	}
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&subscription).Error; err != nil {
		return Subscription{}, fmt.Errorf("lock subscription user_id=%s: %w", userID, err)
	}
	return subscription, nil
}

func saveSubscription(tx *gorm.DB, subscription Subscription) error {
	subscription.PremiumUntil = clock.AddMonths(subscription.BonusStart, subscription.BonusMonths).AddDate(0, 0, subscription.BonusDays)
	if err := tx.Save(&subscription).Error; err != nil {
		return fmt.Errorf("save subscription user_id=%s: %w", subscription.UserID, err)
	}
	return nil
}
