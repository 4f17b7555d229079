package httpapi

import (
	"context"

	"florin/server/internal/budget"
	"florin/server/internal/httpapi/apigen"
)

// GetBudget implements GET /budget.
func (h *Handlers) GetBudget(ctx context.Context, request apigen.GetBudgetRequestObject) (apigen.GetBudgetResponseObject, error) {
	overview, err := h.Budgets.GetOverview(ctx, getPrincipal(ctx).UserID, valueOrZero(request.Params.Month))
	if err != nil {
		return nil, err
	}
	return apigen.GetBudget200JSONResponse{
		Month:                   overview.Month,
		PreviousMonth:           omitZero(overview.PreviousMonth),
		NextMonth:               omitZero(overview.NextMonth),
		Currency:                apigen.Currency(overview.Currency),
		DayCount:                overview.DayCount,
		RemainingDayCount:       omitZero(overview.RemainingDayCount),
		SpentMinor:              overview.SpentMinor,
		Progress:                toBudgetProgress(overview.Progress),
		CumulativeMinor:         overview.CumulativeMinor,
		PreviousCumulativeMinor: overview.PreviousCumulativeMinor,
		Categories:              mapSlice(overview.Categories, toBudgetCategory),
	}, nil
}

// SetBudgetLimit implements PUT /budget/limits/{scope}.
func (h *Handlers) SetBudgetLimit(ctx context.Context, request apigen.SetBudgetLimitRequestObject) (apigen.SetBudgetLimitResponseObject, error) {
	if err := h.Budgets.SetLimit(ctx, getPrincipal(ctx).UserID, budget.Scope(request.Scope), request.Body.AmountMinor); err != nil {
		return nil, err
	}
	return apigen.SetBudgetLimit204Response{}, nil
}

// RemoveBudgetLimit implements DELETE /budget/limits/{scope}.
func (h *Handlers) RemoveBudgetLimit(ctx context.Context, request apigen.RemoveBudgetLimitRequestObject) (apigen.RemoveBudgetLimitResponseObject, error) {
	if err := h.Budgets.RemoveLimit(ctx, getPrincipal(ctx).UserID, budget.Scope(request.Scope)); err != nil {
		return nil, err
	}
	return apigen.RemoveBudgetLimit204Response{}, nil
}

func toBudgetCategory(category *budget.CategoryOverview) apigen.BudgetCategory {
	return apigen.BudgetCategory{
		Category: apigen.Category(category.Category), SpentMinor: category.SpentMinor, Progress: toBudgetProgress(category.Progress),
	}
}

func toBudgetProgress(progress *budget.Progress) *apigen.BudgetProgress {
	if progress == nil {
		return nil
	}
	return &apigen.BudgetProgress{
		LimitMinor:          progress.LimitMinor,
		RemainingMinor:      progress.RemainingMinor,
		DailyAllowanceMinor: progress.DailyAllowanceMinor,
		Status:              apigen.BudgetProgressStatus(progress.Status),
	}
}
