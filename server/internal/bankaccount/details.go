// Package bankaccount validates and normalizes the details of bank accounts.
package bankaccount

import (
	"bytes"
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"florin/server/internal/apperror"
)

// Error codes for invalid bank details. Each error also names its request field.
const (
	CodeUnknownCountry        apperror.Code = "unknown_country"
	CodeIBANInvalidCharacters apperror.Code = "iban_invalid_characters"
	CodeIBANUnknownCountry    apperror.Code = "iban_unknown_country"
	CodeIBANWrongLength       apperror.Code = "iban_wrong_length"
	CodeIBANWrongChecksum     apperror.Code = "iban_wrong_checksum"
	CodeIBANCountryMismatch   apperror.Code = "iban_country_mismatch"
	CodeInvalidBIC            apperror.Code = "invalid_bic"
	CodeInvalidSortCode       apperror.Code = "invalid_sort_code"
	CodeInvalidBankCode       apperror.Code = "invalid_bank_code"
	CodeInvalidAccountNumber  apperror.Code = "invalid_account_number"
)

// Details identifies a bank account. The fields that its format does not use are empty.
type Details struct {
	Country       string `json:"country"`
	IBAN          string `json:"iban,omitempty" gorm:"column:iban"`
	BIC           string `json:"bic,omitempty" gorm:"column:bic"`
	SortCode      string `json:"sortCode,omitempty"`
	BankCode      string `json:"bankCode,omitempty"`
	AccountNumber string `json:"accountNumber,omitempty"`
}

// Format returns the IBAN in groups of four, or the bank's code and the account number.
func (d Details) Format() string {
	switch {
	case d.IBAN != "":
		return joinGroups(d.IBAN, 4, " ")
	case d.SortCode != "":
		return joinGroups(d.SortCode, 2, "-") + " · " + d.AccountNumber
	case d.BankCode != "" || d.BIC != "":
		return cmp.Or(d.BankCode, d.BIC) + " · " + d.AccountNumber
	default:
		return d.AccountNumber
	}
}

func joinGroups(text string, groupLength int, separator string) string {
	return string(bytes.Join(slices.Collect(slices.Chunk([]byte(text), groupLength)), []byte(separator)))
}

// fieldRule accepts a value that matches pattern and, where there are checksumWeights, whose weighted digit sum is a multiple of 10.
type fieldRule struct {
	pattern         *regexp.Regexp
	checksumWeights []int
}

var (
	bicRule      = fieldRule{pattern: regexp.MustCompile(`^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$`)}
	sortCodeRule = fieldRule{pattern: regexp.MustCompile(`^\d{6}$`)}

	bankCodeRules = map[Format]fieldRule{
		FormatRoutingNumber: {pattern: regexp.MustCompile(`^\d{9}$`), checksumWeights: []int{3, 7, 1}},
		FormatTransitNumber: {pattern: regexp.MustCompile(`^\d{8}$`)},
		FormatBSB:           {pattern: regexp.MustCompile(`^\d{6}$`)},
		FormatIFSC:          {pattern: regexp.MustCompile(`^[A-Z]{4}0[A-Z0-9]{6}$`)},
	}
	accountNumberRules = map[Format]fieldRule{
		FormatSortCode:      {pattern: regexp.MustCompile(`^\d{8}$`)},
		FormatRoutingNumber: {pattern: regexp.MustCompile(`^\d{4,17}$`)},
		FormatTransitNumber: {pattern: regexp.MustCompile(`^\d{7,12}$`)},
		FormatBSB:           {pattern: regexp.MustCompile(`^\d{5,9}$`)},
		FormatIFSC:          {pattern: regexp.MustCompile(`^\d{9,18}$`)},
		FormatCLABE:         {pattern: regexp.MustCompile(`^\d{18}$`), checksumWeights: []int{3, 7, 1}},
		FormatBIC:           {pattern: regexp.MustCompile(`^[A-Z0-9]{4,34}$`)},
	}
)

// Parse validates typed or pasted details and returns their normalized form.
// An IBAN is accepted for any country that issues one, and supplies the country when input has none.
func Parse(input Details) (Details, error) {
	if input.IBAN != "" {
		return parseIBANDetails(input)
	}
	format, err := GetFormat(input.Country)
	if err != nil {
		return Details{}, err
	}

	details := Details{Country: input.Country}
	switch format {
	case FormatIBAN:
		return parseIBANDetails(input)
	case FormatSortCode:
		details.SortCode, err = sortCodeRule.parse(input.SortCode, "sortCode", CodeInvalidSortCode)
	case FormatBIC:
		details.BIC, err = bicRule.parse(input.BIC, "bic", CodeInvalidBIC)
	case FormatRoutingNumber, FormatTransitNumber, FormatBSB, FormatIFSC:
		details.BankCode, err = bankCodeRules[format].parse(input.BankCode, "bankCode", CodeInvalidBankCode)
	case FormatCLABE:
		// A CLABE includes its bank's code.
	}
	if err != nil {
		return Details{}, err
	}
	details.AccountNumber, err = accountNumberRules[format].parse(input.AccountNumber, "accountNumber", CodeInvalidAccountNumber)
	if err != nil {
		return Details{}, err
	}
	return details, nil
}

func parseIBANDetails(input Details) (Details, error) {
	iban, err := ParseIBAN(input.IBAN)
	if err != nil {
		return Details{}, err
	}
	details := Details{Country: cmp.Or(input.Country, iban[:2]), IBAN: iban}
	if getBankingCountry(details.Country) != iban[:2] {
		return Details{}, newIBANError(CodeIBANCountryMismatch, "iban country=%s, expected %s", iban[:2], input.Country)
	}
	if normalizeCode(input.BIC) != "" {
		if details.BIC, err = bicRule.parse(input.BIC, "bic", CodeInvalidBIC); err != nil {
			return Details{}, err
		}
	}
	return details, nil
}

func (r fieldRule) parse(text, field string, code apperror.Code) (string, error) {
	value := normalizeCode(text)
	if !r.pattern.MatchString(value) {
		return "", apperror.Invalid(code, "%s does not match %s", field, r.pattern).WithField(field)
	}
	if r.checksumWeights != nil && calculateWeightedSum(value, r.checksumWeights)%10 != 0 {
		return "", apperror.Invalid(code, "%s has a wrong check digit", field).WithField(field)
	}
	return value, nil
}

func calculateWeightedSum(digits string, weights []int) int {
	sum := 0
	for index, digit := range digits {
		sum += int(digit-'0') * weights[index%len(weights)]
	}
	return sum
}

// normalizeCode removes spaces, dashes and invisible format characters, and upper-cases ASCII letters.
// Other characters remain, so that validation refuses them: unicode.ToUpper would turn "ı" into "I".
func normalizeCode(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf):
			return -1
		case character <= unicode.MaxASCII:
			return unicode.ToUpper(character)
		default:
			return character
		}
	}, text)
}
