package modeltest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/internal/httpapi/apigen"
)

func (r *run) createPayment(member *memberModel, kind string) *paymentModel {
	event, err := r.BuildCardPaymentEvent(r.t.Context(), devserver.CardPayment{UserID: member.UserID, Kind: kind, AmountMinor: r.pickAmountMinor(), Merchant: "Metro"})
	require.NoError(r.t, err)
	payment := &paymentModel{member: member, event: event, day: r.today, state: paymentNotHeld, amountMinor: event.AmountMinor}
	member.payments = append(member.payments, payment)
	return payment
}

func (r *run) authorizePayment(payment *paymentModel) {
	r.sendWebhook("/webhooks/card-authorizations", payment.event)
	payment.authorize()
}

func (r *run) payByCard(member *memberModel) {
	r.authorizePayment(r.createPayment(member, "card"))
}

func (r *run) withdrawCash(member *memberModel) {
	r.authorizePayment(r.createPayment(member, "atm"))
}

func (r *run) payWithChallenge(member *memberModel) {
	payment := r.createPayment(member, "card")
	payment.event.Channel = apigen.CardChannelOnline
	decision, err := r.Simulator.Cards.SendChallenge(r.t.Context(), payment.event)
	require.NoError(r.t, err)

	answer := pickElement(r, []string{"approve", "decline"})
	if decision.ChallengeID != nil {
		r.SendConfirmed(member.Member, http.MethodPost, "/3ds/"+decision.ChallengeID.String()+"/decision", map[string]string{"decision": answer}).RequireSuccess()
	}
	if answer == "approve" {
		payment.authorize()
	}
}

// sendEventBeforeAuthorization delivers a clearing or a reversal first. The late authorization must then hold nothing.
func (r *run) sendEventBeforeAuthorization(member *memberModel) {
	payment := r.createPayment(member, "card")
	if r.random.IntN(2) == 0 {
		r.sendWebhook("/webhooks/card-clearings", payment.event)
		payment.applyClearing(payment.event.AmountMinor)
	} else {
		r.sendWebhook("/webhooks/card-reversals", payment.event)
	}
	r.sendWebhook("/webhooks/card-authorizations", payment.event)
}

// pickRecentPayment prefers the latest payments, whose holds are still open.
func (r *run) pickRecentPayment(member *memberModel) *paymentModel {
	if len(member.payments) == 0 {
		return nil
	}
	return pickElement(r, member.payments[max(0, len(member.payments)-5):])
}

func (r *run) clearPayment(member *memberModel) {
	payment := r.pickRecentPayment(member)
	if payment == nil || payment.state == paymentCleared {
		return
	}
	event := payment.event
	if event.Channel != apigen.CardChannelATM {
		event.AmountMinor = event.AmountMinor * pickElement(r, []int64{70, 100, 130}) / 100
	} else if payment.state != paymentHeld {
		return
	}
	r.sendWebhook("/webhooks/card-clearings", event)
	payment.applyClearing(event.AmountMinor)
}

func (r *run) reversePayment(member *memberModel) {
	if payment := r.pickRecentPayment(member); payment != nil {
		r.sendWebhook("/webhooks/card-reversals", payment.event)
		payment.releaseHold()
	}
}

func (r *run) refundPayment(member *memberModel) {
	payment := r.pickRecentPayment(member)
	if payment == nil || payment.state != paymentCleared {
		return
	}
	event := payment.event
	event.AmountMinor = payment.amountMinor / 10
	r.sendWebhook("/webhooks/card-refunds", apigen.CardRefundEvent{RefundID: uuid.NewString(), Payment: event})
	member.netMinor += event.AmountMinor
}
