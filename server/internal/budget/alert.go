package budget

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/clock"
	"florin/server/internal/notification"
)

// alert is the highest threshold of a budget that the member already knows about in a month.
type alert struct {
	AccountID uuid.UUID `gorm:"primaryKey"`
	Month     string    `gorm:"primaryKey"`
	Scope     Scope     `gorm:"primaryKey"`
	Percent   int
}

func (alert) TableName() string { return "budget_alerts" }

// dueBudget is a budget whose spending has passed its next threshold.
type dueBudget struct {
	AccountID  uuid.UUID
	Scope      Scope
	LimitMinor int64
	SpentMinor int64
}

// SendAlerts notifies members whose spending has reached 80% or 100% of a budget, once per threshold
// and month. Spending that passes both at once gives only the second alert.
func (s *Service) SendAlerts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	month := clock.FormatMonth(s.Clock.Now())
	dueBudgets, err := listDueBudgets(db, month)
	if err != nil {
		return err
	}
	for _, due := range dueBudgets {
		percent := getReachedThreshold(due.LimitMinor, due.SpentMinor)
		isNew, err := raiseAlert(db, alert{AccountID: due.AccountID, Month: month, Scope: due.Scope, Percent: percent})
		if err != nil {
			return err
		}
		if isNew {
			s.Notifications.Push(ctx, due.AccountID, notification.Message{
				Topic:         notification.TopicBudgetAlert,
				AmountMinor:   due.LimitMinor,
				BudgetScope:   string(due.Scope),
				BudgetPercent: percent,
			})
		}
	}
	return nil
}

func listDueBudgets(db *gorm.DB, month string) ([]dueBudget, error) {
	var dueBudgets []dueBudget
	err := db.Raw(`
		SELECT limits.account_id, limits.scope, limit_minor, spent_minor
		FROM (
			SELECT DISTINCT ON (account_id, scope) account_id, scope, amount_minor AS limit_minor
			FROM budget_limits WHERE start_month <= @month
			ORDER BY account_id, scope, start_month DESC
		) AS limits
		LEFT JOIN budget_alerts AS alerts
			ON alerts.account_id = limits.account_id AND alerts.month = @month AND alerts.scope = limits.scope
		CROSS JOIN LATERAL (
			SELECT sum(amount_minor) AS spent_minor FROM spending_totals
			WHERE account_id = limits.account_id AND month = @month AND limits.scope IN (category, @overall)
		) AS spending
		WHERE limit_minor > 0 AND EXISTS (
			SELECT FROM (VALUES (CAST(@near AS integer)), (@reached)) AS thresholds (percent)
			WHERE thresholds.percent > COALESCE(alerts.percent, 0) AND spent_minor * 100 >= limit_minor * thresholds.percent
		)`,
		map[string]any{"month": month, "overall": ScopeOverall, "near": nearLimitPercent, "reached": limitReachedPercent},
	).Find(&dueBudgets).Error
	if err != nil {
		return nil, fmt.Errorf("list due budgets month=%s: %w", month, err)
	}
	return dueBudgets, nil
}

// raiseAlert reports whether it raised the stored percentage, which only one of several concurrent runs does.
func raiseAlert(db *gorm.DB, raised alert) (bool, error) {
	result := db.Clauses(clause.OnConflict{
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("budget_alerts.percent < excluded.percent")}},
	}).Create(&raised)
	if result.Error != nil {
		return false, fmt.Errorf("raise budget alert account_id=%s scope=%s: %w", raised.AccountID, raised.Scope, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// resetAlert starts a changed budget at the threshold that the member sees while saving it,
// so that only later spending causes an alert.
func resetAlert(tx *gorm.DB, limit Limit) error {
	spentMinor, err := getSpentMinor(tx, limit.AccountID, limit.StartMonth)
	if err != nil {
		return err
	}
	known := alert{
		AccountID: limit.AccountID,
		Month:     limit.StartMonth,
		Scope:     limit.Scope,
		Percent:   getReachedThreshold(limit.AmountMinor, spentMinor[limit.Scope]),
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&known).Error; err != nil {
		return fmt.Errorf("reset budget alert account_id=%s scope=%s: %w", limit.AccountID, limit.Scope, err)
	}
	return nil
}
