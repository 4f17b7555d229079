package modeltest

import (
	"time"

	"florin/server/dev/devserver"
	"florin/server/internal/clock"
	"florin/server/internal/httpapi/apigen"
)

// Units of each currency per 100 euros in the simulator's rate feed.
var ratesPer100EUR = map[string]int64{"EUR": 100, "GBP": 85, "USD": 108}

type allowance struct {
	transferCount, withdrawalCount int
}

type monthModel struct {
	sentMinor, toppedUpMinor int64
	// usedByPlan counts the free uses, by whether the member had Premium.
	usedByPlan map[bool]*allowance
}

type memberModel struct {
	*devserver.Member
	currency    string
	beneficiary apigen.Beneficiary
	// netMinor is the balance less the amount owed. At most one of the two is above zero.
	netMinor       int64
	lastPremiumDay time.Time
	months         map[string]*monthModel
	payments       []*paymentModel
}

func (m *memberModel) getMonth(day time.Time) *monthModel {
	name := clock.FormatMonth(day)
	if m.months[name] == nil {
		m.months[name] = &monthModel{usedByPlan: map[bool]*allowance{false: {}, true: {}}}
	}
	return m.months[name]
}

func (m *memberModel) hasPremium(day time.Time) bool {
	return !day.After(m.lastPremiumDay)
}

func (m *memberModel) getAllowance(day time.Time) (used *allowance, limit allowance) {
	limit = allowance{transferCount: 3}
	if m.hasPremium(day) {
		limit = allowance{transferCount: 10, withdrawalCount: 3}
	}
	return m.getMonth(day).usedByPlan[m.hasPremium(day)], limit
}

// listTransferRefusals returns the error codes that apply to a transfer; the server may answer with any one of them.
func (m *memberModel) listTransferRefusals(day time.Time, amountMinor, debitMinor int64) []string {
	var codes []string
	if m.getMonth(day).sentMinor+amountMinor > 15_000_00 {
		codes = append(codes, "monthly_limit_exceeded")
	}
	if debitMinor > m.netMinor {
		codes = append(codes, "insufficient_funds")
	}
	return codes
}

func calculateWorldFee(amountMinor int64) int64 {
	return max(2_00, (amountMinor+100)/200)
}

func calculateReceivedAmount(amountMinor int64, sendCurrency, receiveCurrency string) int64 {
	return (amountMinor - calculateWorldFee(amountMinor)) * ratesPer100EUR[receiveCurrency] / ratesPer100EUR[sendCurrency]
}

type paymentState int

const (
	paymentHeld paymentState = iota
	paymentNotHeld
	paymentCleared
)

type paymentModel struct {
	member *memberModel
	event  apigen.CardPaymentEvent
	day    time.Time
	state  paymentState
	// amountMinor is the held amount, and after clearing the final one.
	amountMinor, feeMinor int64
	// usedAllowance is set while the payment occupies a free withdrawal.
	usedAllowance *allowance
}

func (m *memberModel) getCardSpending(day time.Time) int64 {
	var totalMinor int64
	for _, payment := range m.payments {
		if payment.state != paymentNotHeld && clock.FormatMonth(payment.day) == clock.FormatMonth(day) {
			totalMinor += payment.amountMinor
		}
	}
	return totalMinor
}

// authorize holds the payment if the card limit and the balance allow it.
func (p *paymentModel) authorize() {
	var feeMinor int64
	used, limit := p.member.getAllowance(p.day)
	isWithdrawal := p.event.Channel == apigen.CardChannelATM
	if isWithdrawal && used.withdrawalCount >= limit.withdrawalCount {
		feeMinor = 1_00
	}
	if p.member.getCardSpending(p.day)+p.amountMinor > 5_000_00 || p.amountMinor+feeMinor > p.member.netMinor {
		return
	}

	p.state, p.feeMinor = paymentHeld, feeMinor
	p.member.netMinor -= p.amountMinor + feeMinor
	if isWithdrawal && feeMinor == 0 {
		used.withdrawalCount++
		p.usedAllowance = used
	}
}

func (p *paymentModel) releaseHold() {
	if p.state != paymentHeld {
		return
	}
	p.state = paymentNotHeld
	p.member.netMinor += p.amountMinor + p.feeMinor
	if p.usedAllowance != nil {
		p.usedAllowance.withdrawalCount--
	}
}

func (p *paymentModel) applyClearing(amountMinor int64) {
	if p.state == paymentCleared {
		return
	}
	if p.state == paymentHeld {
		p.member.netMinor += p.amountMinor
	}
	p.state, p.amountMinor = paymentCleared, amountMinor
	p.member.netMinor -= amountMinor
}

type payoutModel struct {
	member      *memberModel
	transfer    apigen.Transfer
	day         time.Time
	isCompleted bool
	isRefunded  bool
}

func (p *payoutModel) applyResult(status apigen.PayoutResultEventStatus) {
	switch {
	case p.isRefunded:
	case status == apigen.PayoutResultEventStatusCompleted:
		p.isCompleted = true
	case status == apigen.PayoutResultEventStatusReturned || !p.isCompleted:
		p.isRefunded = true
		p.member.netMinor += p.transfer.AmountMinor
		p.member.getMonth(p.day).sentMinor -= p.transfer.AmountMinor
	}
}
