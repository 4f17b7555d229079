package transfer

import (
	"github.com/shopspring/decimal"

	"florin/server/internal/apperror"
	"florin/server/internal/fx"
	"florin/server/internal/money"
	"florin/server/internal/plan"
)

const basisPointsPerUnit = 10_000

// Price is what the sender pays and the payee receives.
type Price struct {
	// AmountMinor is what the member entered. It counts toward the limits.
	AmountMinor  int64
	FeeMinor     int64
	SendCurrency money.Currency
	// Rate is set for World pricing, in which the fee comes out of the amount instead of on top.
	Rate               *decimal.Decimal
	ReceiveAmountMinor int64
	ReceiveCurrency    money.Currency
}

// IsConverted reports whether the price follows the World rules.
func (p Price) IsConverted() bool {
	return p.Rate != nil
}

// TotalMinor is what leaves the sender's account.
func (p Price) TotalMinor() int64 {
	if p.IsConverted() {
		return p.AmountMinor
	}
	return p.AmountMinor + p.FeeMinor
}

// NetMinor is what goes to the payee, in the send currency.
func (p Price) NetMinor() int64 {
	return p.TotalMinor() - p.FeeMinor
}

func newPlainPrice(amountMinor int64, currency money.Currency) Price {
	return Price{AmountMinor: amountMinor, SendCurrency: currency, ReceiveAmountMinor: amountMinor, ReceiveCurrency: currency}
}

// CalculateWorldPrice takes the World fee out of amountMinor and converts the rest.
func CalculateWorldPrice(rates fx.Rates, amountMinor int64, sendCurrency, receiveCurrency money.Currency) (Price, error) {
	if err := money.CheckAmount(amountMinor); err != nil {
		return Price{}, err
	}
	// Adding half of the divisor rounds half up.
	feeMinor := max(plan.WorldMinimumFeeMinor, (amountMinor*plan.WorldFeeBasisPoints+basisPointsPerUnit/2)/basisPointsPerUnit)
	receiveAmountMinor, rate, err := rates.Convert(amountMinor-feeMinor, sendCurrency, receiveCurrency)
	if err != nil {
		return Price{}, err
	}
	if receiveAmountMinor <= 0 {
		return Price{}, apperror.Rejected(CodeAmountNotAboveFee, "amountMinor=%d leaves nothing to receive after feeMinor=%d", amountMinor, feeMinor).WithField("amountMinor")
	}
	return Price{
		AmountMinor: amountMinor, FeeMinor: feeMinor, SendCurrency: sendCurrency,
		Rate: &rate, ReceiveAmountMinor: receiveAmountMinor, ReceiveCurrency: receiveCurrency,
	}, nil
}
