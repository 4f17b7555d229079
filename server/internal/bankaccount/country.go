package bankaccount

import (
	"slices"

	"golang.org/x/text/language"

	"florin/server/internal/apperror"
)

// Format names the fields that identify a bank account in a country.
type Format string

// The formats. FormatBIC applies to every country without a more specific one.
const (
	FormatIBAN          Format = "iban"
	FormatSortCode      Format = "sort_code"
	FormatRoutingNumber Format = "routing_number"
	FormatTransitNumber Format = "transit_number"
	FormatBSB           Format = "bsb"
	FormatIFSC          Format = "ifsc"
	FormatCLABE         Format = "clabe"
	FormatBIC           Format = "bic"
)

var nationalFormats = map[string]Format{
	"AU": FormatBSB,
	"CA": FormatTransitNumber,
	"GB": FormatSortCode,
	"IN": FormatIFSC,
	"MX": FormatCLABE,
	"US": FormatRoutingNumber,
}

// bankingCountries maps a territory to the country whose account numbers its banks issue.
var bankingCountries = map[string]string{
	"AX": "FI", "GG": "GB", "IM": "GB", "JE": "GB",
	"BL": "FR", "GF": "FR", "GP": "FR", "MF": "FR", "MQ": "FR", "NC": "FR", "PF": "FR",
	"PM": "FR", "RE": "FR", "TF": "FR", "WF": "FR", "YT": "FR",
}

var sepaCountries = []string{
	"AD", "AL", "AT", "BE", "BG", "CH", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GB", "GI", "GR", "HR", "HU", "IE", "IS",
	"IT", "LI", "LT", "LU", "LV", "MC", "MD", "ME", "MK", "MT", "NL", "NO", "PL", "PT", "RO", "RS", "SE", "SI", "SK", "SM", "VA",
}

// GetFormat returns the account format of an ISO 3166-1 alpha-2 country.
func GetFormat(country string) (Format, error) {
	region, err := language.ParseRegion(country)
	if err != nil || !region.IsCountry() || region.Canonicalize().String() != country {
		return "", apperror.Invalid(CodeUnknownCountry, "country=%q is not an ISO 3166-1 alpha-2 code", country).WithField("country")
	}
	bankingCountry := getBankingCountry(country)
	if format, hasNationalFormat := nationalFormats[bankingCountry]; hasNationalFormat {
		return format, nil
	}
	if _, hasIBAN := ibanLengths[bankingCountry]; hasIBAN {
		return FormatIBAN, nil
	}
	return FormatBIC, nil
}

func getBankingCountry(country string) string {
	if bankingCountry, isTerritory := bankingCountries[country]; isTerritory {
		return bankingCountry
	}
	return country
}

// IsSEPA reports whether the account is an IBAN of the Single Euro Payments Area.
func (d Details) IsSEPA() bool {
	return d.IBAN != "" && slices.Contains(sepaCountries, d.IBAN[:2])
}
