package partner

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"florin/server/internal/apperror"
	"florin/server/internal/card"
	"florin/server/internal/partner/partnergen"
)

// IssueCard implements card.Issuer.
func (c *Client) IssueCard(ctx context.Context, request card.IssueRequest) (card.IssuedCard, error) {
	body := partnergen.CardRequest{
		UserID:     request.Card.AccountID,
		HolderName: request.HolderName,
		Currency:   string(request.Currency),
		ValidUntil: types.Date{Time: request.Card.ValidUntil},
	}
	if address := request.Card.DeliveryAddress; request.Card.Type == card.TypePhysical {
		body.DeliveryAddress = &partnergen.CardDeliveryAddress{
			Line1: address.Line1, Line2: address.Line2, PostalCode: address.PostalCode, City: address.City, Country: request.DeliveryCountry,
		}
	}
	response, err := c.api.IssueCardWithResponse(ctx, request.Card.ID, body)
	if err != nil {
		return card.IssuedCard{}, wrapIssuerError(err)
	}
	if response.JSON200 == nil {
		return card.IssuedCard{}, wrapIssuerError(newStatusError(response.HTTPResponse))
	}
	return card.IssuedCard{Last4: response.JSON200.Last4, ValidUntil: response.JSON200.ValidUntil.Time}, nil
}

// GetCardDetails implements card.Issuer.
func (c *Client) GetCardDetails(ctx context.Context, cardID uuid.UUID) (card.Details, error) {
	response, err := c.api.GetCardDetailsWithResponse(ctx, cardID)
	if err != nil {
		return card.Details{}, wrapIssuerError(err)
	}
	if response.JSON200 == nil {
		return card.Details{}, wrapIssuerError(newStatusError(response.HTTPResponse))
	}
	return card.Details{Number: response.JSON200.Number, CVV: response.JSON200.CVV}, nil
}

// CloseCard implements card.Issuer.
func (c *Client) CloseCard(ctx context.Context, cardID uuid.UUID) error {
	return checkIssuerAcknowledgement(c.api.CloseCard(ctx, cardID))
}

// SetCardPIN implements card.Issuer.
func (c *Client) SetCardPIN(ctx context.Context, cardID uuid.UUID, pin string) error {
	return checkIssuerAcknowledgement(c.api.SetCardPIN(ctx, cardID, partnergen.CardPIN{PIN: pin}))
}

// ReportChallengeResult implements card.Issuer.
func (c *Client) ReportChallengeResult(ctx context.Context, challenge *card.Challenge) error {
	return checkIssuerAcknowledgement(c.api.ReportChallengeResult(ctx, challenge.ID, partnergen.ChallengeResult{
		PaymentID:       challenge.Authorization.PaymentID,
		Result:          partnergen.ChallengeResultResult(challenge.Result),
		PaymentApproved: challenge.Authorization.HeldMinor > 0,
	}))
}

func checkIssuerAcknowledgement(response *http.Response, err error) error {
	if err != nil {
		return wrapIssuerError(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusNoContent {
		return wrapIssuerError(newStatusError(response))
	}
	return nil
}

// wrapIssuerError gives a waiting member service_unavailable, and keeps the cause for a task's log.
func wrapIssuerError(cause error) error {
	return errors.Join(apperror.Unavailable(apperror.CodeServiceUnavailable, "the card issuer did not complete the call"), cause)
}
