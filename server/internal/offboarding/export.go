package offboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/auth"
	"florin/server/internal/budget"
	"florin/server/internal/card"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
	"florin/server/internal/onboarding"
	"florin/server/internal/plan"
	"florin/server/internal/referral"
	"florin/server/internal/topup"
	"florin/server/internal/transfer"
	"florin/server/internal/user"
)

const maxExportsPerHour = 5

// ExportData returns the data of userID by section name, read from one snapshot.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	if err := s.Limiter.Allow(ctx, "export:"+userID.String(), maxExportsPerHour, time.Hour); err != nil {
		return nil, err
	}
	sections := map[string]any{}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		exporters := map[string]func() (any, error){
			"profile":        func() (any, error) { return user.ExportUserData(tx, userID) },
			"identityChecks": func() (any, error) { return onboarding.ExportUserData(tx, userID) },
			"devices":        func() (any, error) { return auth.ExportUserData(tx, userID) },
			"notifications":  func() (any, error) { return notification.ExportUserData(tx, userID) },
			"account":        func() (any, error) { return ledger.ExportUserData(tx, userID) },
			"topUps":         func() (any, error) { return topup.ExportUserData(tx, userID) },
			"transfers":      func() (any, error) { return transfer.ExportUserData(tx, userID) },
			"cards":          func() (any, error) { return card.ExportUserData(tx, userID) },
			"budgets":        func() (any, error) { return budget.ExportUserData(tx, userID) },
			"plan":           func() (any, error) { return plan.ExportUserData(tx, userID, s.Clock.Now()) },
			"referrals":      func() (any, error) { return referral.ExportUserData(tx, userID) },
		}
		for name, export := range exporters {
			if sections[name], err = export(); err != nil {
				return err
			}
		}
		return nil
	}, snapshotOptions)
	return sections, err
}
