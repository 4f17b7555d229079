package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"florin/server/dev/devserver"
	"florin/server/internal/card"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/user"
)

const (
	oneDay        = 24 * time.Hour
	clearingDelay = 20 * time.Hour

	seededPIN = "7294"
)

func (h *history) addCards() {
	activationTime := h.addCamillePhysicalCard()
	for _, day := range h.listDays() {
		camilleShopCard := card.TypeVirtual
		if day.After(activationTime) {
			camilleShopCard = card.TypePhysical
		}
		h.addHabits(day, &h.camille, camilleShopCard, parisHabits)
		h.addHabits(day, &h.lea, card.TypeVirtual, brusselsHabits)
		h.addHabits(day, &h.oliver, card.TypeVirtual, bristolHabits)
	}
	h.addCamilleExceptions()

	h.addCardOrder(h.end.Add(-4*oneDay), &h.lea, leaAddress)
	h.addShipment(h.end.Add(-2*oneDay), &h.lea, apigen.CardShipmentEventStatusShipped)
}

// addCamillePhysicalCard returns the time at which the card is activated.
func (h *history) addCamillePhysicalCard() time.Time {
	orderTime := h.start.Add(10 * time.Hour)
	activationTime := orderTime.Add(5*oneDay + 8*time.Hour)
	h.addCardOrder(orderTime, &h.camille, camilleAddress)
	h.addShipment(orderTime.Add(2*oneDay), &h.camille, apigen.CardShipmentEventStatusShipped)
	h.addShipment(orderTime.Add(5*oneDay), &h.camille, apigen.CardShipmentEventStatusDelivered)
	h.add(activationTime, func(ctx context.Context) error {
		cards, userID := h.server.App.Services.Cards, h.camille.UserID
		physicalCard, err := h.server.FindCard(ctx, userID, card.TypePhysical)
		if err != nil {
			return err
		}
		if _, err := cards.ActivateCard(ctx, userID, physicalCard.ID, physicalCard.Last4, seededPIN); err != nil {
			return err
		}
		_, err = cards.UpdateControls(ctx, userID, physicalCard.ID, card.ControlsChange{LimitMonthlyMinor: new(int64(1_500_00))}, false)
		return err
	})
	return activationTime
}

func (h *history) addCardOrder(orderTime time.Time, member **devserver.Member, address user.Address) {
	h.add(orderTime, func(ctx context.Context) error {
		_, err := h.server.App.Services.Cards.OrderPhysicalCard(ctx, (*member).UserID, uuid.New(), address)
		return err
	})
}

func (h *history) addShipment(shipmentTime time.Time, member **devserver.Member, status apigen.CardShipmentEventStatus) {
	h.add(shipmentTime, func(ctx context.Context) error {
		_, err := h.server.ShipCard(ctx, (*member).UserID, status)
		return err
	})
}

func (h *history) addHabits(day time.Time, member **devserver.Member, shopCard card.Type, habits []habit) {
	for _, habit := range habits {
		if day.Day() != habit.dayOfMonth && h.random.Float64() >= habit.timesPerMonth/30 {
			continue
		}
		payment := devserver.CardPayment{
			Merchant: habit.merchant, MerchantCategoryCode: habit.categoryCode, Channel: habit.channel, CardType: shopCard,
			AmountMinor: habit.minimumMinor + habit.stepMinor*h.random.Int64N(habit.stepCount+1),
		}
		if habit.channel == apigen.CardChannelOnline {
			payment.CardType = card.TypeVirtual
		}
		h.addPurchase(day.Add(time.Duration(habit.hourUTC*60+h.random.IntN(60))*time.Minute), member, payment)
	}
}

// addPurchase authorizes payment and, if it is approved, clears it after clearingDelay.
// The returned event is filled in when the authorization is replayed.
func (h *history) addPurchase(purchaseTime time.Time, member **devserver.Member, payment devserver.CardPayment) *apigen.CardPaymentEvent {
	var event apigen.CardPaymentEvent
	var decision apigen.CardPaymentDecision
	h.add(purchaseTime, func(ctx context.Context) (err error) {
		payment.UserID = (*member).UserID
		if event, err = h.server.BuildCardPaymentEvent(ctx, payment); err != nil {
			return err
		}
		decision, err = h.server.Simulator.Cards.SendAuthorization(ctx, event)
		return err
	})
	h.add(purchaseTime.Add(clearingDelay), func(ctx context.Context) error {
		if decision.Status != apigen.CardPaymentDecisionStatusApproved {
			return nil
		}
		return h.server.Simulator.Cards.SendClearing(ctx, event)
	})
	return &event
}

// addCamilleExceptions adds a trip abroad, a partial refund, a payment on a frozen card and an open hold.
func (h *history) addCamilleExceptions() {
	today := h.end.Truncate(oneDay)

	trip := today.Add(-38 * oneDay)
	h.addPurchase(trip.Add(-10*oneDay+20*time.Hour), &h.camille, devserver.CardPayment{
		Merchant: "Channel Rail", MerchantCategoryCode: "4722", Channel: apigen.CardChannelOnline, AmountMinor: 98_00,
	})
	h.addPurchase(trip.Add(15*time.Hour), &h.camille, devserver.CardPayment{
		Merchant: "The Bloomsbury Rooms", MerchantCategoryCode: "7011", Channel: apigen.CardChannelChip, CardType: card.TypePhysical,
		AmountMinor: 151_76, OriginalAmountMinor: new(int64(129_00)), OriginalCurrency: new("GBP"),
	})

	order := h.addPurchase(today.Add(-13*oneDay+19*time.Hour), &h.camille, devserver.CardPayment{
		Merchant: "Nordic Outdoor Store", MerchantCategoryCode: "5941", Channel: apigen.CardChannelOnline, AmountMinor: 89_99,
	})
	h.add(today.Add(-5*oneDay+9*time.Hour), func(ctx context.Context) error {
		refund := *order
		refund.AmountMinor = 24_99
		return h.server.Simulator.Cards.SendRefund(ctx, uuid.NewString(), refund)
	})

	h.add(today.Add(-3*oneDay+16*time.Hour), h.payWithFrozenCard)

	h.addPurchase(h.end.Add(-2*time.Hour), &h.camille, devserver.CardPayment{
		Merchant: "Marché Bastille", MerchantCategoryCode: "5411", CardType: card.TypePhysical, AmountMinor: 23_80,
	})
}

func (h *history) payWithFrozenCard(ctx context.Context) error {
	event, err := h.server.BuildCardPaymentEvent(ctx, devserver.CardPayment{
		UserID: h.camille.UserID, Merchant: "Atelier Nord", MerchantCategoryCode: "5651", Channel: apigen.CardChannelOnline, AmountMinor: 59_00,
	})
	if err != nil {
		return err
	}
	cards := h.server.App.Services.Cards
	_, freezeErr := cards.FreezeCard(ctx, event.UserID, event.CardID)
	_, paymentErr := h.server.Simulator.Cards.SendAuthorization(ctx, event)
	_, unfreezeErr := cards.UnfreezeCard(ctx, event.UserID, event.CardID)
	return errors.Join(freezeErr, paymentErr, unfreezeErr)
}
