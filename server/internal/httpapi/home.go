package httpapi

import (
	"context"

	"florin/server/internal/clock"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/plan"
	"florin/server/internal/topup"
)

// GetHome implements GET /home.
func (h *Handlers) GetHome(ctx context.Context, _ apigen.GetHomeRequestObject) (apigen.GetHomeResponseObject, error) {
	db, userID, now := h.DB.WithContext(ctx), getPrincipal(ctx).UserID, h.Clock.Now()
	account, err := ledger.GetAccount(db, userID)
	if err != nil {
		return nil, err
	}
	usage, err := plan.GetUsage(db, userID, now)
	if err != nil {
		return nil, err
	}
	month := clock.FormatMonth(now)
	spending, err := ledger.ListSpending(db, userID, month)
	if err != nil {
		return nil, err
	}
	transactions, err := ledger.ListRecentTransactions(db, userID)
	if err != nil {
		return nil, err
	}
	return apigen.GetHome200JSONResponse{
		Account:            toAccount(account),
		Usage:              toUsage(usage),
		Spending:           toSpending(month, spending),
		RecentTransactions: mapSlice(transactions, toTransaction),
		ServerTime:         now,
	}, nil
}

// GetLimits implements GET /limits.
func (h *Handlers) GetLimits(ctx context.Context, _ apigen.GetLimitsRequestObject) (apigen.GetLimitsResponseObject, error) {
	db, userID, now := h.DB.WithContext(ctx), getPrincipal(ctx).UserID, h.Clock.Now()
	account, err := ledger.GetAccount(db, userID)
	if err != nil {
		return nil, err
	}
	usage, err := plan.GetUsage(db, userID, now)
	if err != nil {
		return nil, err
	}
	toppedUpMinor, err := topup.GetMonthlyTotal(db, userID, now)
	if err != nil {
		return nil, err
	}
	return apigen.GetLimits200JSONResponse{
		Currency:  apigen.Currency(account.Currency),
		Transfers: toAmountLimit(usage.SentMinor),
		TopUps:    toAmountLimit(toppedUpMinor),
		Usage:     toUsage(usage),
		Fees: apigen.Fees{
			MemberTransferMinor: plan.MemberTransferFeeMinor,
			ATMWithdrawalMinor:  plan.ATMWithdrawalFeeMinor,
			PhysicalCardMinor:   plan.PhysicalCardFeeMinor,
			WorldMinimumMinor:   plan.WorldMinimumFeeMinor,
			WorldBasisPoints:    plan.WorldFeeBasisPoints,
		},
		ResetsAt: clock.StartOfNextMonth(now),
	}, nil
}

func toAmountLimit(usedMinor int64) apigen.AmountLimit {
	return apigen.AmountLimit{
		MinimumMinor:   money.MinimumAmountMinor,
		MaximumMinor:   money.MaximumAmountMinor,
		MonthlyMinor:   money.MonthlyLimitMinor,
		RemainingMinor: money.MonthlyLimitMinor - usedMinor,
	}
}

func toUsage(usage plan.Usage) apigen.Usage {
	return apigen.Usage{
		Plan:                    apigen.PlanName(usage.Plan),
		FreeTransfersUsed:       usage.FreeTransfersUsed,
		FreeTransfersLimit:      usage.FreeTransfersLimit,
		FreeATMWithdrawalsUsed:  usage.FreeATMUsed,
		FreeATMWithdrawalsLimit: usage.FreeATMLimit,
	}
}

func toSpending(month string, totals []ledger.SpendingTotal) apigen.Spending {
	spending := apigen.Spending{Month: month, Categories: []apigen.CategoryTotal{}}
	for _, total := range totals {
		spending.TotalMinor += total.AmountMinor
		spending.Categories = append(spending.Categories, apigen.CategoryTotal{Category: apigen.Category(total.Category), AmountMinor: total.AmountMinor})
	}
	return spending
}
