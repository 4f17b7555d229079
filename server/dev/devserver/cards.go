package devserver

import (
	"cmp"
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/dev/simulator"
	"florin/server/internal/apperror"
	"florin/server/internal/card"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

const (
	listedCardPaymentCount = 8
	atmCategoryCode        = "6011"
	retailCategoryCode     = "5999"
)

// CardPayment describes a purchase or withdrawal. The fields after Requires3DS are optional.
type CardPayment struct {
	UserID uuid.UUID `json:"userId"`
	// Kind is "card" or "atm".
	Kind        string `json:"kind"`
	AmountMinor int64  `json:"amountMinor"`
	Merchant    string `json:"merchant"`
	Requires3DS bool   `json:"requires3ds"`

	// CardType defaults to the virtual card.
	CardType card.Type `json:"cardType"`
	// Channel defaults to online with 3-D Secure, and to contactless without.
	Channel              apigen.CardChannel `json:"channel"`
	MerchantCategoryCode string             `json:"merchantCategoryCode"`
	OriginalAmountMinor  *int64             `json:"originalAmountMinor"`
	OriginalCurrency     *string            `json:"originalCurrency"`
}

// BuildCardPaymentEvent returns the webhook body of a new payment with the member's current card.
func (s *Server) BuildCardPaymentEvent(ctx context.Context, payment CardPayment) (apigen.CardPaymentEvent, error) {
	account, err := ledger.GetAccount(s.DB.WithContext(ctx), payment.UserID)
	if err != nil {
		return apigen.CardPaymentEvent{}, err
	}
	usedCard, err := s.FindCard(ctx, payment.UserID, cmp.Or(payment.CardType, card.TypeVirtual))
	if err != nil {
		return apigen.CardPaymentEvent{}, err
	}
	channel, categoryCode := apigen.CardChannelContactless, retailCategoryCode
	if payment.Kind == "atm" {
		channel, categoryCode = apigen.CardChannelATM, atmCategoryCode
	} else if payment.Requires3DS {
		channel = apigen.CardChannelOnline
	}
	return apigen.CardPaymentEvent{
		PaymentID: uuid.NewString(), UserID: payment.UserID, CardID: usedCard.ID,
		Channel: cmp.Or(payment.Channel, channel), AmountMinor: payment.AmountMinor, Currency: apigen.Currency(account.Currency),
		Merchant: payment.Merchant, MerchantCategoryCode: cmp.Or(payment.MerchantCategoryCode, categoryCode),
		OriginalAmountMinor: payment.OriginalAmountMinor, OriginalCurrency: payment.OriginalCurrency,
	}, nil
}

// FindCard returns the member's latest card of cardType.
func (s *Server) FindCard(ctx context.Context, userID uuid.UUID, cardType card.Type) (*card.Card, error) {
	cards, err := s.App.Services.Cards.ListCards(ctx, userID)
	if err != nil {
		return nil, err
	}
	for _, candidate := range cards {
		if candidate.Type == cardType {
			return &candidate, nil
		}
	}
	return nil, apperror.NotFound(apperror.CodeNotFound, "user id=%s has no card of type=%s", userID, cardType)
}

// ShipCard reports the delivery progress of the member's physical card, and returns the digits printed on it.
func (s *Server) ShipCard(ctx context.Context, userID uuid.UUID, status apigen.CardShipmentEventStatus) (string, error) {
	physicalCard, err := s.FindCard(ctx, userID, card.TypePhysical)
	if err != nil {
		return "", err
	}
	// The issuer ships only an order that it has received, so do not wait for the queued task.
	if err := s.App.Services.Cards.ProduceCard(ctx, physicalCard.ID); err != nil {
		return "", err
	}
	err = s.Simulator.Cards.SendShipment(ctx, apigen.CardShipmentEvent{UserID: userID, CardID: physicalCard.ID, Status: status})
	return simulator.DeriveCardLast4(physicalCard.ID.String()), err
}

func (s *Server) addCardRoutes(routes *echo.Group) {
	cards := s.Simulator.Cards
	routes.POST("/card-payments", s.createCardPayment)
	routes.GET("/card-payments", s.listCardPayments)
	routes.POST("/card-payments/:paymentId/clearing", s.newCardEventHandler(cards.SendClearing))
	routes.POST("/card-payments/:paymentId/reversal", s.newCardEventHandler(cards.SendReversal))
	routes.POST("/card-payments/:paymentId/refund", s.newCardEventHandler(func(ctx context.Context, event apigen.CardPaymentEvent) error {
		return cards.SendRefund(ctx, uuid.NewString(), event)
	}))
	routes.POST("/card-shipments", s.createCardShipment)
}

func (s *Server) createCardPayment(c echo.Context) error {
	var payment CardPayment
	if err := c.Bind(&payment); err != nil {
		return err
	}
	if payment.Kind != "card" && payment.Kind != "atm" {
		return apperror.Invalid(apperror.CodeInvalidRequest, "kind must be card or atm").WithField("kind")
	}
	event, err := s.BuildCardPaymentEvent(c.Request().Context(), payment)
	if err != nil {
		return err
	}
	send := s.Simulator.Cards.SendAuthorization
	if payment.Requires3DS {
		send = s.Simulator.Cards.SendChallenge
	}
	decision, err := send(c.Request().Context(), event)
	if err != nil {
		return describeWebhookRefusal(err)
	}
	return c.JSON(http.StatusOK, struct {
		apigen.CardPaymentDecision
		PaymentID string `json:"paymentId"`
	}{decision, event.PaymentID})
}

func (s *Server) listCardPayments(c echo.Context) error {
	userID, err := uuid.Parse(c.QueryParam("userId"))
	if err != nil {
		return apperror.Invalid(apperror.CodeInvalidRequest, "userId must be a UUID").WithField("userId")
	}
	payments := []struct {
		PaymentID   string `json:"paymentId"`
		Merchant    string `json:"merchant"`
		AmountMinor int64  `json:"amountMinor"`
		Status      string `json:"status"`
	}{}
	err = s.DB.WithContext(c.Request().Context()).Model(&card.Authorization{}).Where("account_id = ?", userID).
		Order("created_at DESC").Limit(listedCardPaymentCount).Find(&payments).Error
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, payments)
}

// newCardEventHandler returns a handler that sends a later event of a stored payment, for the
// request's amountMinor or else the payment's own.
func (s *Server) newCardEventHandler(send func(context.Context, apigen.CardPaymentEvent) error) echo.HandlerFunc {
	return func(c echo.Context) error {
		var request struct {
			AmountMinor int64 `json:"amountMinor"`
		}
		if err := c.Bind(&request); err != nil {
			return err
		}
		var stored card.Authorization
		result := s.DB.WithContext(c.Request().Context()).Find(&stored, "payment_id = ?", c.Param("paymentId"))
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.NotFound(apperror.CodeNotFound, "paymentId does not exist")
		}
		err := send(c.Request().Context(), apigen.CardPaymentEvent{
			PaymentID: stored.PaymentID, UserID: stored.AccountID, CardID: stored.CardID, Channel: apigen.CardChannel(stored.Channel),
			AmountMinor: cmp.Or(request.AmountMinor, stored.AmountMinor), Currency: apigen.Currency(stored.Currency),
			Merchant: stored.Merchant, MerchantCategoryCode: stored.MerchantCategoryCode,
		})
		if err != nil {
			return describeWebhookRefusal(err)
		}
		return c.NoContent(http.StatusNoContent)
	}
}

func (s *Server) createCardShipment(c echo.Context) error {
	var request apigen.CardShipmentEvent
	if err := c.Bind(&request); err != nil {
		return err
	}
	last4, err := s.ShipCard(c.Request().Context(), request.UserID, request.Status)
	if err != nil {
		return describeWebhookRefusal(err)
	}
	return c.JSON(http.StatusOK, map[string]string{"last4": last4})
}

// describeWebhookRefusal passes the API's 4xx reply on to the caller of a /dev route.
func describeWebhookRefusal(err error) error {
	if refusal, ok := errors.AsType[*simulator.WebhookError](err); ok && refusal.Status < http.StatusInternalServerError {
		return apperror.Invalid(apperror.CodeInvalidRequest, "%s", refusal)
	}
	return err
}
