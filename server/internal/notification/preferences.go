package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Preferences says which optional topics a member receives. The other topics cannot be turned off.
type Preferences struct {
	CardPayments  bool `json:"cardPayments"`
	MoneyReceived bool `json:"moneyReceived"`
	BudgetAlerts  bool `json:"budgetAlerts"`
}

// PreferencesChange leaves a preference as it is when its field is nil.
type PreferencesChange struct {
	CardPayments  *bool
	MoneyReceived *bool
	BudgetAlerts  *bool
}

func (p Preferences) allows(topic Topic) bool {
	switch topic {
	case TopicCardPayment, TopicCashWithdrawal:
		return p.CardPayments
	case TopicMoneyReceived, TopicCardRefund:
		return p.MoneyReceived
	case TopicBudgetAlert:
		return p.BudgetAlerts
	default:
		return true
	}
}

// GetPreferences returns the user's preferences. Every topic is on until the user changes it.
func (s *Service) GetPreferences(ctx context.Context, userID uuid.UUID) (Preferences, error) {
	return getPreferences(s.db.WithContext(ctx), userID)
}

func getPreferences(db *gorm.DB, userID uuid.UUID) (Preferences, error) {
	var rows []Preferences
	if err := db.Table("notification_preferences").Where("user_id = ?", userID).Find(&rows).Error; err != nil {
		return Preferences{}, fmt.Errorf("get notification preferences user_id=%s: %w", userID, err)
	}
	if len(rows) == 0 {
		return Preferences{CardPayments: true, MoneyReceived: true, BudgetAlerts: true}, nil
	}
	return rows[0], nil
}

// UpdatePreferences applies change in one statement, so that concurrent changes to different topics all hold.
func (s *Service) UpdatePreferences(ctx context.Context, userID uuid.UUID, change PreferencesChange) (Preferences, error) {
	var preferences Preferences
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO notification_preferences AS stored (user_id, card_payments, money_received, budget_alerts)
		VALUES (@user_id, COALESCE(@card_payments, true), COALESCE(@money_received, true), COALESCE(@budget_alerts, true))
		ON CONFLICT (user_id) DO UPDATE SET
			card_payments = COALESCE(@card_payments, stored.card_payments),
			money_received = COALESCE(@money_received, stored.money_received),
			budget_alerts = COALESCE(@budget_alerts, stored.budget_alerts)
		RETURNING card_payments, money_received, budget_alerts`,
		map[string]any{
			"user_id":        userID,
			"card_payments":  change.CardPayments,
			"money_received": change.MoneyReceived,
			"budget_alerts":  change.BudgetAlerts,
		}).Find(&preferences).Error
	if err != nil {
		return Preferences{}, fmt.Errorf("update notification preferences user_id=%s: %w", userID, err)
	}
	return preferences, nil
}
