package user

import (
	"slices"
	"strings"

	"florin/server/internal/apperror"
	"florin/server/internal/money"
)

const unitedKingdom = "GB"

var eeaCountries = strings.Fields(
	"AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK")

// parentCountries maps the EU territories that have their own ISO 3166 code to their state.
var parentCountries = map[string]string{
	"GF": "FR", "GP": "FR", "MF": "FR", "MQ": "FR", "RE": "FR", "YT": "FR",
	"AX": "FI",
}

// GetSovereignCountry returns the state that an EU territory belongs to, and any other code unchanged.
func GetSovereignCountry(country string) string {
	if parent, isTerritory := parentCountries[country]; isTerritory {
		return parent
	}
	return country
}

// GetCountryCurrency returns the account currency for residents of country, an upper-case
// ISO 3166 code, or CodeCountryNotEligible.
func GetCountryCurrency(country string) (money.Currency, error) {
	switch {
	case country == unitedKingdom:
		return money.GBP, nil
	case slices.Contains(eeaCountries, GetSovereignCountry(country)):
		return money.EUR, nil
	default:
		return "", apperror.Rejected(CodeCountryNotEligible, "residence_country=%q is outside the EEA and the UK", country).
			WithField("residenceCountry")
	}
}
