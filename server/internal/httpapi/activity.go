package httpapi

import (
	"context"
	"time"

	"florin/server/internal/apperror"
	"florin/server/internal/budget"
	"florin/server/internal/clock"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/statement"
)

// ActivityServices are the services behind the budget and statement operations.
type ActivityServices struct {
	Budgets    *budget.Service
	Statements *statement.Service
}

// ListTransactions implements GET /transactions.
func (h *Handlers) ListTransactions(ctx context.Context, request apigen.ListTransactionsRequestObject) (apigen.ListTransactionsResponseObject, error) {
	params := request.Params
	filter := ledger.HistoryFilter{
		Query:     valueOrZero(params.Query),
		Direction: ledger.Direction(valueOrZero(params.Direction)),
		Category:  ledger.Category(valueOrZero(params.Category)),
		Cursor:    valueOrZero(params.Cursor),
		PageSize:  valueOrZero(params.Limit),
	}
	if params.Month != nil {
		monthStart, err := time.Parse(clock.MonthLayout, *params.Month)
		if err != nil {
			return nil, apperror.Invalid(apperror.CodeInvalidRequest, "month must be YYYY-MM").WithField("month")
		}
		filter.MonthStart = &monthStart
	}
	page, err := ledger.ListTransactions(h.DB.WithContext(ctx), getPrincipal(ctx).UserID, filter)
	if err != nil {
		return nil, err
	}
	return apigen.ListTransactions200JSONResponse{Items: mapSlice(page.Transactions, toTransaction), NextCursor: omitZero(page.NextCursor)}, nil
}

// GetMerchantSummary implements GET /transactions/{id}/merchant-summary.
func (h *Handlers) GetMerchantSummary(ctx context.Context, request apigen.GetMerchantSummaryRequestObject) (apigen.GetMerchantSummaryResponseObject, error) {
	db := h.DB.WithContext(ctx)
	transaction, err := ledger.GetTransaction(db, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	total, err := ledger.GetMerchantTotal(db, transaction)
	if err != nil {
		return nil, err
	}
	return apigen.GetMerchantSummary200JSONResponse{
		Month: clock.FormatMonth(transaction.CreatedAt), TotalMinor: total.TotalMinor, PaymentCount: total.PaymentCount,
	}, nil
}
