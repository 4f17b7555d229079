package fx

import (
	"slices"

	"florin/server/internal/money"
)

// fallbackCurrency is offered first where the feed lacks the local currency.
const fallbackCurrency money.Currency = "USD"

// currencyCountries lists where each reference currency is the local one.
var currencyCountries = map[money.Currency][]string{
	"EUR": {
		"AD", "AT", "AX", "BE", "BG", "BL", "CY", "DE", "EE", "ES", "FI", "FR", "GF", "GP", "GR", "HR", "IE", "IT",
		"LT", "LU", "LV", "MC", "ME", "MF", "MQ", "MT", "NL", "PM", "PT", "RE", "SI", "SK", "SM", "TF", "VA", "XK", "YT",
	},
	"AUD": {"AU", "KI", "NR", "TV"}, "BRL": {"BR"}, "CAD": {"CA"}, "CHF": {"CH", "LI"}, "CNY": {"CN"}, "CZK": {"CZ"},
	"DKK": {"DK", "FO", "GL"}, "GBP": {"GB", "GG", "GI", "IM", "JE"}, "HKD": {"HK"}, "HUF": {"HU"}, "IDR": {"ID"},
	"ILS": {"IL", "PS"}, "INR": {"IN"}, "ISK": {"IS"}, "JPY": {"JP"}, "KRW": {"KR"}, "MXN": {"MX"}, "MYR": {"MY"},
	"NOK": {"NO", "SJ"}, "NZD": {"CK", "NU", "NZ"}, "PHP": {"PH"}, "PLN": {"PL"}, "RON": {"RO"}, "SEK": {"SE"},
	"SGD": {"SG"}, "THB": {"TH"}, "TRY": {"TR"}, "ZAR": {"ZA"},
}

// GetDefaultCurrency returns the currency to offer first for country. It always has a rate.
func (r Rates) GetDefaultCurrency(country string) money.Currency {
	for currency := range r {
		if slices.Contains(currencyCountries[currency], country) {
			return currency
		}
	}
	if _, hasFallback := r[fallbackCurrency]; hasFallback {
		return fallbackCurrency
	}
	return money.EUR
}
