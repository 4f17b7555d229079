package seed

import (
	"context"

	"florin/server/internal/budget"
	"florin/server/internal/ledger"
)

// addBudgets gives Camille budgets from her second month. The other members have none.
func (h *history) addBudgets() {
	limitsMinor := map[budget.Scope]int64{
		budget.ScopeOverall:                    1_900_00,
		budget.Scope(ledger.CategoryGroceries): 350_00,
		budget.Scope(ledger.CategoryEatingOut): 150_00,
	}
	for scope, amountMinor := range limitsMinor {
		h.add(h.start.AddDate(0, 1, 0), func(ctx context.Context) error {
			return h.server.App.Services.Budgets.SetLimit(ctx, h.camille.UserID, scope, amountMinor)
		})
	}
}
