package modeltest

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

// sendTransfer requires the outcome that the model predicts, and debits the model on success.
func (r *run) sendTransfer(sender *memberModel, request apigen.TransferDraftRequest, amountMinor, feeOnTopMinor int64) (apigen.Transfer, bool) {
	response := r.Send(sender.Member, http.MethodPost, "/transfers/drafts", request)
	if expectedCodes := sender.listTransferRefusals(r.today, amountMinor, amountMinor+feeOnTopMinor); len(expectedCodes) > 0 {
		require.Contains(r.t, expectedCodes, response.GetErrorCode())
		return apigen.Transfer{}, false
	}

	draft := testenv.Decode[apigen.Transfer](response)
	submission := testenv.NewSubmission(draft)
	r.callRepeatably(func() { r.SubmitTransfer(sender.Member, submission).RequireSuccess() })
	sender.netMinor -= amountMinor + feeOnTopMinor
	sender.getMonth(r.today).sentMinor += amountMinor
	return draft, true
}

func (r *run) sendToMember(sender *memberModel) {
	recipient, amountMinor := pickElement(r, r.members), r.pickAmountMinor()
	if recipient == sender {
		return
	}
	request := testenv.NewMemberRequest(recipient.Member, amountMinor)
	if recipient.currency != sender.currency {
		if _, isSent := r.sendTransfer(sender, request, amountMinor, 0); isSent {
			recipient.netMinor += calculateReceivedAmount(amountMinor, sender.currency, recipient.currency)
		}
		return
	}

	used, limit := sender.getAllowance(r.today)
	var feeMinor int64
	if used.transferCount >= limit.transferCount {
		feeMinor = 50
	}
	if _, isSent := r.sendTransfer(sender, request, amountMinor, feeMinor); !isSent {
		return
	}
	recipient.netMinor += amountMinor
	if feeMinor == 0 {
		used.transferCount++
	}
}

func (r *run) sendPayout(sender *memberModel, request apigen.TransferDraftRequest, amountMinor int64) {
	if transfer, isSent := r.sendTransfer(sender, request, amountMinor, 0); isSent {
		r.payouts = append(r.payouts, &payoutModel{member: sender, transfer: transfer, day: r.today})
	}
}

func (r *run) sendToBank(sender *memberModel) {
	amountMinor := r.pickAmountMinor()
	r.sendPayout(sender, testenv.NewBankRequest(sender.beneficiary, amountMinor), amountMinor)
}

func (r *run) sendToPhone(sender *memberModel) {
	search := map[string]string{"country": "FR", "phoneNumber": "+33612345678"}
	offers := testenv.Decode[apigen.PhoneOfferList](r.Send(sender.Member, http.MethodPost, "/phone-offers/search", search))
	offer := pickElement(r, offers.Offers)
	r.sendPayout(sender, apigen.TransferDraftRequest{Type: apigen.TransferTypePhone, PhoneNumber: &offers.PhoneNumber, OfferID: &offer.ID}, offer.PriceMinor)
}

func (r *run) sendAbroad(sender *memberModel) {
	amountMinor := r.pickAmountMinor()
	path := fmt.Sprintf("/fx/quote?amountMinor=%d&receiveCurrency=USD&country=%s", amountMinor, sender.beneficiary.Country)
	quote := testenv.Decode[apigen.Quote](r.Get(sender.Member, path))
	require.Equal(r.t, calculateReceivedAmount(amountMinor, sender.currency, "USD"), quote.ReceiveAmountMinor)

	r.sendPayout(sender, apigen.TransferDraftRequest{Type: apigen.TransferTypeWorld, BeneficiaryID: &sender.beneficiary.ID, QuoteID: &quote.ID}, amountMinor)
}

// reportPayoutResult sends any result for any payout, so results also arrive late and contradict each other.
func (r *run) reportPayoutResult(*memberModel) {
	if len(r.payouts) == 0 {
		return
	}
	payout := pickElement(r, r.payouts)
	status := pickElement(r, []apigen.PayoutResultEventStatus{"completed", "completed", "failed", "returned"})
	r.sendWebhook("/webhooks/payouts", apigen.PayoutResultEvent{PayoutID: payout.transfer.ID, Status: status})
	payout.applyResult(status)
}

func (r *run) topUpByCard(member *memberModel) {
	cardNumber := pickElement(r, []string{simulator.SucceedingCardNumber, simulator.SucceedingCardNumber, simulator.DeclinedCardNumber})
	request := apigen.TopUpRequest{IdempotencyKey: uuid.New(), AmountMinor: r.pickAmountMinor(), Card: apigen.DebitCard{Number: cardNumber, Expiry: "12/99", CVV: "123"}}
	month := member.getMonth(r.today)
	if month.toppedUpMinor+request.AmountMinor > 15_000_00 {
		r.Send(member.Member, http.MethodPost, "/top-ups", request).RequireError(http.StatusUnprocessableEntity, "monthly_limit_exceeded")
		return
	}

	r.callRepeatably(func() { r.Send(member.Member, http.MethodPost, "/top-ups", request).RequireSuccess() })
	if cardNumber == simulator.SucceedingCardNumber {
		member.netMinor += request.AmountMinor
		month.toppedUpMinor += request.AmountMinor
	}
}

func (r *run) receiveBankCredit(member *memberModel) {
	event := apigen.BankCreditEvent{
		CreditID: uuid.NewString(), UserID: member.UserID, AmountMinor: 4 * r.pickAmountMinor(), Currency: apigen.Currency(member.currency), SenderName: "Studio Lumen",
	}
	r.sendWebhook("/webhooks/bank-credits", event)
	member.netMinor += event.AmountMinor
}
