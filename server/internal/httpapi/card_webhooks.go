package httpapi

import (
	"context"

	"florin/server/internal/card"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/money"
)

// ReceiveCardAuthorization implements POST /webhooks/card-authorizations.
func (h *Handlers) ReceiveCardAuthorization(ctx context.Context, request apigen.ReceiveCardAuthorizationRequestObject) (apigen.ReceiveCardAuthorizationResponseObject, error) {
	decision, err := h.Cards.AuthorizePayment(ctx, fromCardPaymentEvent(request.Body))
	if err != nil {
		return nil, err
	}
	return apigen.ReceiveCardAuthorization200JSONResponse(toCardPaymentDecision(decision)), nil
}

// ReceiveCardChallenge implements POST /webhooks/card-challenges.
func (h *Handlers) ReceiveCardChallenge(ctx context.Context, request apigen.ReceiveCardChallengeRequestObject) (apigen.ReceiveCardChallengeResponseObject, error) {
	decision, err := h.Cards.ChallengePayment(ctx, fromCardPaymentEvent(request.Body))
	if err != nil {
		return nil, err
	}
	return apigen.ReceiveCardChallenge200JSONResponse(toCardPaymentDecision(decision)), nil
}

// ReceiveCardClearing implements POST /webhooks/card-clearings.
func (h *Handlers) ReceiveCardClearing(ctx context.Context, request apigen.ReceiveCardClearingRequestObject) (apigen.ReceiveCardClearingResponseObject, error) {
	if err := h.Cards.ClearPayment(ctx, fromCardPaymentEvent(request.Body)); err != nil {
		return nil, err
	}
	return apigen.ReceiveCardClearing204Response{}, nil
}

// ReceiveCardReversal implements POST /webhooks/card-reversals.
func (h *Handlers) ReceiveCardReversal(ctx context.Context, request apigen.ReceiveCardReversalRequestObject) (apigen.ReceiveCardReversalResponseObject, error) {
	if err := h.Cards.ReversePayment(ctx, fromCardPaymentEvent(request.Body)); err != nil {
		return nil, err
	}
	return apigen.ReceiveCardReversal204Response{}, nil
}

// ReceiveCardRefund implements POST /webhooks/card-refunds.
func (h *Handlers) ReceiveCardRefund(ctx context.Context, request apigen.ReceiveCardRefundRequestObject) (apigen.ReceiveCardRefundResponseObject, error) {
	if err := h.Cards.RefundPayment(ctx, request.Body.RefundID, fromCardPaymentEvent(&request.Body.Payment)); err != nil {
		return nil, err
	}
	return apigen.ReceiveCardRefund204Response{}, nil
}

// ReceiveCardShipment implements POST /webhooks/card-shipments.
func (h *Handlers) ReceiveCardShipment(ctx context.Context, request apigen.ReceiveCardShipmentRequestObject) (apigen.ReceiveCardShipmentResponseObject, error) {
	markProgress := h.Cards.MarkShipped
	if request.Body.Status == apigen.CardShipmentEventStatusDelivered {
		markProgress = h.Cards.MarkDelivered
	}
	if err := markProgress(ctx, request.Body.UserID, request.Body.CardID); err != nil {
		return nil, err
	}
	return apigen.ReceiveCardShipment204Response{}, nil
}

func fromCardPaymentEvent(event *apigen.CardPaymentEvent) card.Payment {
	return card.Payment{
		PaymentID:            event.PaymentID,
		AccountID:            event.UserID,
		CardID:               event.CardID,
		Channel:              card.Channel(event.Channel),
		Merchant:             event.Merchant,
		MerchantCategoryCode: event.MerchantCategoryCode,
		AmountMinor:          event.AmountMinor,
		Currency:             money.Currency(event.Currency),
		OriginalAmountMinor:  valueOrZero(event.OriginalAmountMinor),
		OriginalCurrency:     money.Currency(valueOrZero(event.OriginalCurrency)),
	}
}

func toCardPaymentDecision(decision card.Decision) apigen.CardPaymentDecision {
	result := apigen.CardPaymentDecision{Status: apigen.CardPaymentDecisionStatusApproved, FeeMinor: decision.FeeMinor}
	if decision.DeclineReason != "" {
		result.Status, result.DeclineReason = apigen.CardPaymentDecisionStatusDeclined, new(apigen.CardDeclineReason(decision.DeclineReason))
	}
	if decision.ChallengeID != nil {
		result.Status, result.ChallengeID = apigen.CardPaymentDecisionStatusChallenge, decision.ChallengeID
	}
	return result
}
