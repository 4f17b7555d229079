package httpapi

import (
	"context"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/offboarding"
	"florin/server/internal/plan"
	"florin/server/internal/referral"
)

// PlanServices are the services behind the plan, referral and offboarding operations.
type PlanServices struct {
	Plans       *plan.Service
	Referrals   *referral.Service
	Offboarding *offboarding.Service
}

// GetPlan implements GET /plan.
func (h *Handlers) GetPlan(ctx context.Context, _ apigen.GetPlanRequestObject) (apigen.GetPlanResponseObject, error) {
	overview, err := h.loadPlanOverview(ctx)
	if err != nil {
		return nil, err
	}
	return apigen.GetPlan200JSONResponse(overview), nil
}

// SubmitReceipt implements POST /plan/receipts.
func (h *Handlers) SubmitReceipt(ctx context.Context, request apigen.SubmitReceiptRequestObject) (apigen.SubmitReceiptResponseObject, error) {
	if err := h.Plans.SubmitReceipt(ctx, getPrincipal(ctx).UserID, request.Body.Receipt); err != nil {
		return nil, err
	}
	overview, err := h.loadPlanOverview(ctx)
	if err != nil {
		return nil, err
	}
	return apigen.SubmitReceipt200JSONResponse(overview), nil
}

func (h *Handlers) loadPlanOverview(ctx context.Context) (apigen.PlanOverview, error) {
	db, userID, now := h.DB.WithContext(ctx), getPrincipal(ctx).UserID, h.Clock.Now()
	account, err := ledger.GetAccount(db, userID)
	if err != nil {
		return apigen.PlanOverview{}, err
	}
	status, err := plan.GetStatus(db, userID, now)
	if err != nil {
		return apigen.PlanOverview{}, err
	}
	usage, err := plan.GetUsage(db, userID, now)
	if err != nil {
		return apigen.PlanOverview{}, err
	}
	return apigen.PlanOverview{
		Subscription: apigen.Subscription{
			Plan:                 apigen.PlanName(status.Plan),
			Period:               omitZero(apigen.SubscriptionPeriod(status.Period)),
			CurrentPeriodEnd:     omitZero(openapitypes.Date{Time: status.CurrentPeriodEnd}),
			WillRenew:            status.WillRenew,
			ReferralMonthsBanked: status.ReferralMonthsBanked,
			ReferralDaysBanked:   status.ReferralDaysBanked,
		},
		Usage:    toUsage(usage),
		Currency: apigen.Currency(account.Currency),
		Prices: apigen.PremiumPrices{
			MonthlyMinor:      plan.PremiumMonthlyMinor,
			YearlyMinor:       plan.PremiumYearlyMinor,
			YearlySavingMinor: plan.PremiumYearlySavingMinor,
		},
		FreeAllowance:        toPlanAllowance(plan.Free.Allowance()),
		PremiumAllowance:     toPlanAllowance(plan.Premium.Allowance()),
		PhysicalCardFeeMinor: plan.PhysicalCardFeeMinor,
	}, nil
}

func toPlanAllowance(allowance plan.Allowance) apigen.PlanAllowance {
	return apigen.PlanAllowance{FreeTransfers: allowance.FreeTransfers, FreeATMWithdrawals: allowance.FreeATM}
}
