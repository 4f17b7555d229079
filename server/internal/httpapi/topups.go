package httpapi

import (
	"context"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/money"
	"florin/server/internal/topup"
)

// CreateTopUp implements POST /top-ups.
func (h *Handlers) CreateTopUp(ctx context.Context, request apigen.CreateTopUpRequestObject) (apigen.CreateTopUpResponseObject, error) {
	body := request.Body
	topUp, err := h.TopUps.CreateTopUp(ctx, topup.Request{
		AccountID:      getPrincipal(ctx).UserID,
		IdempotencyKey: body.IdempotencyKey,
		AmountMinor:    body.AmountMinor,
		Card:           topup.DebitCard{Number: body.Card.Number, Expiry: body.Card.Expiry, CVV: body.Card.CVV},
	})
	if err != nil {
		return nil, err
	}
	return apigen.CreateTopUp200JSONResponse(toTopUp(topUp)), nil
}

// GetTopUp implements GET /top-ups/{idempotencyKey}.
func (h *Handlers) GetTopUp(ctx context.Context, request apigen.GetTopUpRequestObject) (apigen.GetTopUpResponseObject, error) {
	topUp, err := topup.GetByIdempotencyKey(h.DB.WithContext(ctx), getPrincipal(ctx).UserID, request.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return apigen.GetTopUp200JSONResponse(toTopUp(topUp)), nil
}

// ReceiveChargeResult implements POST /webhooks/charges.
func (h *Handlers) ReceiveChargeResult(ctx context.Context, request apigen.ReceiveChargeResultRequestObject) (apigen.ReceiveChargeResultResponseObject, error) {
	if _, err := h.TopUps.ApplyChargeStatus(ctx, request.Body.ChargeID, topup.ChargeStatus(request.Body.Status)); err != nil {
		return nil, err
	}
	return apigen.ReceiveChargeResult204Response{}, nil
}

// ReceiveBankCredit implements POST /webhooks/bank-credits.
func (h *Handlers) ReceiveBankCredit(ctx context.Context, request apigen.ReceiveBankCreditRequestObject) (apigen.ReceiveBankCreditResponseObject, error) {
	body := request.Body
	outcome, err := h.TopUps.ReceiveBankCredit(ctx, topup.BankCreditEvent{
		CreditID:    body.CreditID,
		AccountID:   body.UserID,
		AmountMinor: body.AmountMinor,
		Currency:    money.Currency(body.Currency),
		SenderName:  body.SenderName,
		Reference:   valueOrZero(body.Reference),
	})
	if err != nil {
		return nil, err
	}
	return apigen.ReceiveBankCredit200JSONResponse{Outcome: apigen.BankCreditResultOutcome(outcome)}, nil
}

func toTopUp(topUp *topup.TopUp) apigen.TopUp {
	return apigen.TopUp{
		ID:            topUp.ID,
		TransactionID: topUp.TransactionID,
		AmountMinor:   topUp.AmountMinor,
		Currency:      apigen.Currency(topUp.Currency),
		CardLast4:     topUp.CardLast4,
		Status:        apigen.TopUpStatus(topUp.Status),
		FailureReason: omitZero(apigen.TopUpFailureReason(topUp.FailureReason)),
		CreatedAt:     topUp.CreatedAt,
	}
}
