// Package budget compares a member's spending with the monthly budgets that they set.
package budget

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
)

// CodeInvalidAmount reports a budget outside minimumLimitMinor to maximumLimitMinor.
const CodeInvalidAmount apperror.Code = "invalid_budget_amount"

const (
	minimumLimitMinor = 1_00
	maximumLimitMinor = 1_000_000_00
)

// Scope is what a budget covers: ScopeOverall, or a ledger.Category.
type Scope string

// ScopeOverall covers all spending.
const ScopeOverall Scope = "overall"

// Limit is a monthly budget. It applies from StartMonth until the next Limit of its scope; a zero AmountMinor means none.
type Limit struct {
	AccountID   uuid.UUID `gorm:"primaryKey" json:"-"`
	Scope       Scope     `gorm:"primaryKey" json:"scope"`
	StartMonth  string    `gorm:"primaryKey" json:"startMonth"`
	AmountMinor int64     `json:"amountMinor"`
}

// TableName implements schema.Tabler.
func (Limit) TableName() string { return "budget_limits" }

// Service holds the budget use cases.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}

// SetLimit sets the budget of scope from the current month on.
func (s *Service) SetLimit(ctx context.Context, accountID uuid.UUID, scope Scope, amountMinor int64) error {
	if amountMinor < minimumLimitMinor || amountMinor > maximumLimitMinor {
		return apperror.Rejected(CodeInvalidAmount, "amountMinor=%d must be from %d to %d",
			amountMinor, minimumLimitMinor, maximumLimitMinor).WithField("amountMinor")
	}
	return s.storeLimit(ctx, accountID, scope, amountMinor)
}

// RemoveLimit removes the budget of scope from the current month on.
func (s *Service) RemoveLimit(ctx context.Context, accountID uuid.UUID, scope Scope) error {
	return s.storeLimit(ctx, accountID, scope, 0)
}

func (s *Service) storeLimit(ctx context.Context, accountID uuid.UUID, scope Scope, amountMinor int64) error {
	limit := Limit{AccountID: accountID, Scope: scope, StartMonth: clock.FormatMonth(s.Clock.Now()), AmountMinor: amountMinor}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := ledger.GetAccount(tx, accountID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&limit).Error; err != nil {
			return fmt.Errorf("store budget account_id=%s scope=%s: %w", accountID, scope, err)
		}
		return resetAlert(tx, limit)
	})
	if err != nil {
		return err
	}
	s.Notifications.Publish(ctx, accountID, notification.Event{Type: notification.EventAccountChanged})
	return nil
}

// getLimitsMinor returns the budgets that apply in month, by scope.
func getLimitsMinor(db *gorm.DB, accountID uuid.UUID, month string) (map[Scope]int64, error) {
	var limits []Limit
	if err := db.Order("start_month").Find(&limits, "account_id = ? AND start_month <= ?", accountID, month).Error; err != nil {
		return nil, fmt.Errorf("list budgets account_id=%s month=%s: %w", accountID, month, err)
	}
	limitsMinor := map[Scope]int64{}
	for _, limit := range limits {
		limitsMinor[limit.Scope] = limit.AmountMinor
	}
	return limitsMinor, nil
}

// getSpentMinor returns the spending of month by scope, ScopeOverall included.
func getSpentMinor(db *gorm.DB, accountID uuid.UUID, month string) (map[Scope]int64, error) {
	totals, err := ledger.ListSpending(db, accountID, month)
	if err != nil {
		return nil, err
	}
	spentMinor := map[Scope]int64{}
	for _, total := range totals {
		spentMinor[Scope(total.Category)] = total.AmountMinor
		spentMinor[ScopeOverall] += total.AmountMinor
	}
	return spentMinor, nil
}
