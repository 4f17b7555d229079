package money

import (
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

var symbols = map[Currency]string{EUR: "€", GBP: "£"}

// Format returns the amount for a reader of languageCode: "€1,284.50" in "en", "1 284,50 €" in "fr".
func Format(amountMinor int64, currency Currency, languageCode string) string {
	sign := ""
	if amountMinor < 0 {
		sign, amountMinor = "-", -amountMinor
	}
	symbol, hasSymbol := symbols[currency]
	if !hasSymbol {
		symbol = string(currency)
	}

	if languageCode == "fr" {
		return sign + formatNumber(amountMinor, currency, language.French, ",") + "\u00a0" + symbol
	}
	if !hasSymbol {
		symbol += "\u00a0"
	}
	return sign + symbol + formatNumber(amountMinor, currency, language.English, ".")
}

func formatNumber(amountMinor int64, currency Currency, tag language.Tag, decimalSeparator string) string {
	amountMajor := amountMinor
	for range currency.Exponent() {
		amountMajor /= 10
	}
	number := message.NewPrinter(tag).Sprintf("%d", amountMajor)
	if _, fraction, hasFraction := strings.Cut(FormatDecimal(amountMinor, currency), "."); hasFraction {
		number += decimalSeparator + fraction
	}
	return number
}
