// Package money defines currencies and formats amounts. An amount is an int64 in minor units.
package money

import "github.com/shopspring/decimal"

// Currency is an ISO 4217 code.
type Currency string

// The account currencies.
const (
	EUR Currency = "EUR"
	GBP Currency = "GBP"
)

// Exponent returns the number of minor-unit digits that ISO 4217 defines.
func (c Currency) Exponent() int32 {
	switch c {
	case "BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF":
		return 0
	case "BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND":
		return 3
	default:
		return 2
	}
}

// FormatDecimal returns the amount in major units without a symbol, such as "-12.50".
func FormatDecimal(amountMinor int64, currency Currency) string {
	return decimal.New(amountMinor, -currency.Exponent()).StringFixed(currency.Exponent())
}
