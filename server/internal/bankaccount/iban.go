package bankaccount

import (
	"regexp"

	"florin/server/internal/apperror"
)

// ibanLengths maps each country prefix of the IBAN registry to its IBAN length.
var ibanLengths = map[string]int{
	"AD": 24, "AE": 23, "AL": 28, "AT": 20, "AZ": 28, "BA": 20, "BE": 16, "BG": 22, "BH": 22, "BR": 29,
	"BY": 28, "CH": 21, "CR": 22, "CY": 28, "CZ": 24, "DE": 22, "DK": 18, "DO": 28, "EE": 20, "EG": 29,
	"ES": 24, "FI": 18, "FO": 18, "FR": 27, "GB": 22, "GE": 22, "GI": 23, "GL": 18, "GR": 27, "GT": 28,
	"HR": 21, "HU": 28, "IE": 22, "IL": 23, "IQ": 23, "IS": 26, "IT": 27, "JO": 30, "KW": 30, "KZ": 20,
	"LB": 28, "LC": 32, "LI": 21, "LT": 20, "LU": 20, "LV": 21, "LY": 25, "MC": 27, "MD": 24, "ME": 22,
	"MK": 19, "MN": 20, "MR": 27, "MT": 31, "MU": 30, "NI": 28, "NL": 18, "NO": 15, "OM": 23, "PK": 24,
	"PL": 28, "PS": 29, "PT": 25, "QA": 29, "RO": 24, "RS": 22, "RU": 33, "SA": 24, "SC": 31, "SD": 18,
	"SE": 24, "SI": 19, "SK": 24, "SM": 27, "SO": 23, "ST": 25, "SV": 28, "TL": 23, "TN": 24, "TR": 26,
	"UA": 29, "VA": 22, "VG": 24, "XK": 20, "YE": 30,
}

var (
	alphanumericPattern = regexp.MustCompile(`^[A-Z0-9]*$`)
	ibanLabelPattern    = regexp.MustCompile(`^IBAN:?`)
	// ISO 7064 produces the check digits 02 to 98, although 00, 01 and 99 can also satisfy the checksum.
	checkDigitsPattern = regexp.MustCompile(`^(0[2-9]|[1-8][0-9]|9[0-8])$`)
)

// ParseIBAN returns the electronic form of a typed or pasted IBAN.
func ParseIBAN(text string) (string, error) {
	iban := ibanLabelPattern.ReplaceAllString(normalizeCode(text), "")
	if !alphanumericPattern.MatchString(iban) {
		return "", newIBANError(CodeIBANInvalidCharacters, "iban has characters other than A-Z and 0-9")
	}
	expectedLength, isKnownCountry := ibanLengths[iban[:min(2, len(iban))]]
	if !isKnownCountry {
		return "", newIBANError(CodeIBANUnknownCountry, "iban does not start with a country of the IBAN registry")
	}
	if len(iban) != expectedLength {
		return "", newIBANError(CodeIBANWrongLength, "iban length=%d, expected %d", len(iban), expectedLength)
	}
	if !checkDigitsPattern.MatchString(iban[2:4]) || calculateMod97(iban[4:]+iban[:4]) != 1 {
		return "", newIBANError(CodeIBANWrongChecksum, "iban check digits do not match")
	}
	return iban, nil
}

// calculateMod97 reads text as a number in which A to Z stand for 10 to 35.
func calculateMod97(text string) int {
	remainder := 0
	for _, character := range text {
		if character >= 'A' {
			remainder = (remainder*100 + int(character-'A') + 10) % 97
		} else {
			remainder = (remainder*10 + int(character-'0')) % 97
		}
	}
	return remainder
}

func newIBANError(code apperror.Code, format string, args ...any) error {
	return apperror.Invalid(code, format, args...).WithField("iban")
}
