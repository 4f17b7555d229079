package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"florin/server/internal/card"
	"florin/server/internal/clock"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/plan"
	"florin/server/internal/user"
)

// CardServices are the services behind the cards operations.
type CardServices struct {
	Cards *card.Service
}

// ListCards implements GET /cards.
func (h *Handlers) ListCards(ctx context.Context, _ apigen.ListCardsRequestObject) (apigen.ListCardsResponseObject, error) {
	account, err := ledger.GetAccount(h.DB.WithContext(ctx), getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	cards, err := h.Cards.ListCards(ctx, account.ID)
	if err != nil {
		return nil, err
	}
	return apigen.ListCards200JSONResponse{
		Cards:                mapSlice(cards, toCard),
		HolderName:           account.HolderName,
		Currency:             apigen.Currency(account.Currency),
		PhysicalCardFeeMinor: plan.PhysicalCardFeeMinor,
		ValidityYears:        card.ValidityYears,
		MinimumLimitMinor:    card.MinimumLimitMinor,
		MaximumLimitMinor:    card.MaximumLimitMinor,
		LimitResetsAt:        clock.StartOfNextMonth(h.Clock.Now()),
	}, nil
}

// OrderPhysicalCard implements POST /cards/physical.
func (h *Handlers) OrderPhysicalCard(ctx context.Context, request apigen.OrderPhysicalCardRequestObject) (apigen.OrderPhysicalCardResponseObject, error) {
	address := request.Body.Address
	result, err := h.Cards.OrderPhysicalCard(ctx, getPrincipal(ctx).UserID, request.Body.IdempotencyKey, user.Address{
		Line1: address.Line1, Line2: valueOrZero(address.Line2), City: address.City, PostalCode: address.PostalCode,
	})
	if err != nil {
		return nil, err
	}
	return apigen.OrderPhysicalCard200JSONResponse(toCard(result)), nil
}

// UpdateCardControls implements PATCH /cards/{id}.
func (h *Handlers) UpdateCardControls(ctx context.Context, request apigen.UpdateCardControlsRequestObject) (apigen.UpdateCardControlsResponseObject, error) {
	principal, body := getPrincipal(ctx), request.Body
	result, err := h.Cards.UpdateControls(ctx, principal.UserID, request.ID, card.ControlsChange{
		LimitMonthlyMinor: body.LimitMonthlyMinor, OnlineEnabled: body.OnlineEnabled,
		ATMEnabled: body.ATMEnabled, ContactlessEnabled: body.ContactlessEnabled,
	}, principal.IsConfirmed)
	if err != nil {
		return nil, err
	}
	return apigen.UpdateCardControls200JSONResponse(toCard(result)), nil
}

// RevealCard implements POST /cards/{id}/reveal.
func (h *Handlers) RevealCard(ctx context.Context, request apigen.RevealCardRequestObject) (apigen.RevealCardResponseObject, error) {
	details, err := h.Cards.RevealCard(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.RevealCard200JSONResponse{Number: details.Number, Expiry: details.Expiry, CVV: details.CVV}, nil
}

// FreezeCard implements POST /cards/{id}/freeze.
func (h *Handlers) FreezeCard(ctx context.Context, request apigen.FreezeCardRequestObject) (apigen.FreezeCardResponseObject, error) {
	result, err := h.Cards.FreezeCard(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.FreezeCard200JSONResponse(toCard(result)), nil
}

// UnfreezeCard implements POST /cards/{id}/unfreeze.
func (h *Handlers) UnfreezeCard(ctx context.Context, request apigen.UnfreezeCardRequestObject) (apigen.UnfreezeCardResponseObject, error) {
	result, err := h.Cards.UnfreezeCard(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.UnfreezeCard200JSONResponse(toCard(result)), nil
}

// ReplaceVirtualCard implements POST /cards/{id}/replacement.
func (h *Handlers) ReplaceVirtualCard(ctx context.Context, request apigen.ReplaceVirtualCardRequestObject) (apigen.ReplaceVirtualCardResponseObject, error) {
	result, err := h.Cards.ReplaceVirtualCard(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.ReplaceVirtualCard200JSONResponse(toCard(result)), nil
}

// ActivateCard implements POST /cards/{id}/activation.
func (h *Handlers) ActivateCard(ctx context.Context, request apigen.ActivateCardRequestObject) (apigen.ActivateCardResponseObject, error) {
	result, err := h.Cards.ActivateCard(ctx, getPrincipal(ctx).UserID, request.ID, request.Body.Last4, request.Body.PIN)
	if err != nil {
		return nil, err
	}
	return apigen.ActivateCard200JSONResponse(toCard(result)), nil
}

// ReportCardLost implements POST /cards/{id}/loss.
func (h *Handlers) ReportCardLost(ctx context.Context, request apigen.ReportCardLostRequestObject) (apigen.ReportCardLostResponseObject, error) {
	result, err := h.Cards.ReportLost(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.ReportCardLost200JSONResponse(toCard(result)), nil
}

// ChangeCardPIN implements PUT /cards/{id}/pin.
func (h *Handlers) ChangeCardPIN(ctx context.Context, request apigen.ChangeCardPINRequestObject) (apigen.ChangeCardPINResponseObject, error) {
	if err := h.Cards.ChangePIN(ctx, getPrincipal(ctx).UserID, request.ID, request.Body.PIN); err != nil {
		return nil, err
	}
	return apigen.ChangeCardPIN204Response{}, nil
}

// GetCardPayment implements GET /transactions/{id}/card-payment.
func (h *Handlers) GetCardPayment(ctx context.Context, request apigen.GetCardPaymentRequestObject) (apigen.GetCardPaymentResponseObject, error) {
	details, err := h.Cards.GetPaymentDetails(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.GetCardPayment200JSONResponse{
		Card:           toCardSummary(details.Card),
		Channel:        omitZero(apigen.CardChannel(details.Channel)),
		DeclineReason:  omitZero(apigen.CardDeclineReason(details.DeclineReason)),
		HoldReleasesAt: details.HoldReleasesAt,
		HeldMinor:      omitZero(details.HeldMinor),
		RefundedMinor:  details.RefundedMinor,
	}, nil
}

func toCard(source *card.Card) apigen.Card {
	result := apigen.Card{
		ID:                  source.ID,
		AccountID:           source.AccountID,
		Type:                apigen.CardType(source.Type),
		Status:              apigen.CardStatus(source.Status),
		Last4:               omitZero(source.GetVisibleLast4()),
		Expiry:              source.FormatExpiry(),
		IssuedAt:            types.Date{Time: source.IssuedAt},
		ValidUntil:          types.Date{Time: source.ValidUntil},
		LimitMonthlyMinor:   source.LimitMonthlyMinor,
		SpentThisMonthMinor: source.SpentMinor,
		OnlineEnabled:       source.OnlineEnabled,
		ATMEnabled:          source.ATMEnabled,
		ContactlessEnabled:  source.ContactlessEnabled,
	}
	if address := source.DeliveryAddress; source.IsAwaitingActivation() {
		result.Delivery = &apigen.CardDelivery{
			Address:                     apigen.HomeAddress{Line1: address.Line1, Line2: omitZero(address.Line2), City: address.City, PostalCode: address.PostalCode},
			ExpectedBy:                  types.Date{Time: source.EstimateDeliveryDay()},
			ShippedAt:                   source.ShippedAt,
			DeliveredAt:                 source.DeliveredAt,
			RemainingActivationAttempts: source.CountRemainingActivationAttempts(),
		}
	}
	return result
}

func toCardSummary(source *card.Card) apigen.CardSummary {
	return apigen.CardSummary{
		ID: source.ID, Type: apigen.CardType(source.Type), Status: apigen.CardStatus(source.Status), Last4: omitZero(source.GetVisibleLast4()),
	}
}
