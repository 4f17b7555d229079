package httpapi

import (
	"context"

	"florin/server/internal/apperror"
	"florin/server/internal/card"
	"florin/server/internal/httpapi/apigen"
)

// ListPendingChallenges implements GET /3ds.
func (h *Handlers) ListPendingChallenges(ctx context.Context, _ apigen.ListPendingChallengesRequestObject) (apigen.ListPendingChallengesResponseObject, error) {
	challenges, err := h.Cards.ListPendingChallenges(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	items := make([]apigen.Challenge, len(challenges))
	for index, challenge := range challenges {
		if items[index], err = h.describeChallenge(ctx, challenge); err != nil {
			return nil, err
		}
	}
	return apigen.ListPendingChallenges200JSONResponse{Items: items}, nil
}

// GetChallenge implements GET /3ds/{id}.
func (h *Handlers) GetChallenge(ctx context.Context, request apigen.GetChallengeRequestObject) (apigen.GetChallengeResponseObject, error) {
	challenge, err := h.Cards.GetChallenge(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	result, err := h.describeChallenge(ctx, challenge)
	return apigen.GetChallenge200JSONResponse(result), err
}

// DecideChallenge implements POST /3ds/{id}/decision.
func (h *Handlers) DecideChallenge(ctx context.Context, request apigen.DecideChallengeRequestObject) (apigen.DecideChallengeResponseObject, error) {
	principal := getPrincipal(ctx)
	decision := card.ResultDeclined
	if request.Body.Decision == apigen.ChallengeDecisionDecisionApprove {
		if !principal.IsConfirmed {
			return nil, apperror.Forbidden(apperror.CodeConfirmationRequired, "decision=approve needs X-Confirmation")
		}
		decision = card.ResultApproved
	}
	challenge, err := h.Cards.DecideChallenge(ctx, principal.UserID, request.ID, decision)
	if err != nil {
		return nil, err
	}
	result, err := h.describeChallenge(ctx, challenge)
	return apigen.DecideChallenge200JSONResponse(result), err
}

func (h *Handlers) describeChallenge(ctx context.Context, challenge *card.Challenge) (apigen.Challenge, error) {
	authorization := challenge.Authorization
	usedCard, err := h.Cards.GetCard(ctx, challenge.AccountID, authorization.CardID)
	if err != nil {
		return apigen.Challenge{}, err
	}
	result := apigen.Challenge{
		ID:            challenge.ID,
		CardID:        usedCard.ID,
		Card:          toCardSummary(usedCard),
		Merchant:      authorization.Merchant,
		AmountMinor:   authorization.AmountMinor,
		Currency:      apigen.Currency(authorization.Currency),
		Result:        apigen.ChallengeResult(challenge.Result),
		DeclineReason: omitZero(apigen.CardDeclineReason(authorization.DeclineReason)),
		TransactionID: authorization.TransactionID,
		CreatedAt:     challenge.CreatedAt,
		ExpiresAt:     challenge.ExpiresAt,
	}
	if currency := authorization.OriginalCurrency; currency != "" {
		result.OriginalAmountMinor = &authorization.OriginalAmountMinor
		result.OriginalCurrency, result.OriginalExponent = new(string(currency)), new(int(currency.Exponent()))
	}
	return result, nil
}
