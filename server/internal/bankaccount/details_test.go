package bankaccount_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/apperror"
	"florin/server/internal/bankaccount"
)

type details = bankaccount.Details

func TestParseIBAN_NormalizesPastedForms(t *testing.T) {
	for _, input := range []string{
		"DE89370400440532013000",
		"de89 3704 0044 0532 0130 00",
		"DE89\u00a03704\u202f0044\u200b0532\u20600130 00",
		"\ufeffDE89-3704-0044\u20110532-0130-00\r\n",
		"IBAN: DE89 3704 0044 0532 0130 00",
	} {
		iban, err := bankaccount.ParseIBAN(input)

		require.NoError(t, err, "input=%q", input)
		assert.Equal(t, "DE89370400440532013000", iban)
	}
}

func TestParseIBAN_NamesTheCauseOfRefusal(t *testing.T) {
	for input, expectedCode := range map[string]apperror.Code{
		"DE89370400#440532013000": "iban_invalid_characters",
		"ıE29AIBK93115212345678":  "iban_invalid_characters",
		"DE8937040044053201300０":  "iban_invalid_characters",
		"":                        "iban_unknown_country",
		"US89370400440532013000":  "iban_unknown_country",
		"DE8937040044053201300":   "iban_wrong_length",
		"DE89370400440532013001":  "iban_wrong_checksum",
		"DE89370400440532031000":  "iban_wrong_checksum",
	} {
		_, err := bankaccount.ParseIBAN(input)

		assert.Equal(t, expectedCode, apperror.GetCode(err), "input=%q", input)
	}
}

func TestParse_NormalizesEachFormat(t *testing.T) {
	for _, testCase := range []struct{ input, expected details }{
		{details{IBAN: "fr76 3000 6000 0112 3456 7890 189", BIC: "agri frpp"}, details{Country: "FR", IBAN: "FR7630006000011234567890189", BIC: "AGRIFRPP"}},
		{details{Country: "RE", IBAN: "FR7630006000011234567890189"}, details{Country: "RE", IBAN: "FR7630006000011234567890189"}},
		{details{Country: "GB", SortCode: "20\u201300\u201300", AccountNumber: "5577 9911", BankCode: "1"}, details{Country: "GB", SortCode: "200000", AccountNumber: "55779911"}},
		{details{Country: "US", BankCode: "110 000 000", AccountNumber: "000123"}, details{Country: "US", BankCode: "110000000", AccountNumber: "000123"}},
		{details{Country: "CA", BankCode: "11000-003", AccountNumber: "1234567"}, details{Country: "CA", BankCode: "11000003", AccountNumber: "1234567"}},
		{details{Country: "AU", BankCode: "062-000", AccountNumber: "12345678"}, details{Country: "AU", BankCode: "062000", AccountNumber: "12345678"}},
		{details{Country: "IN", BankCode: "hdfc0000261", AccountNumber: "000123456789"}, details{Country: "IN", BankCode: "HDFC0000261", AccountNumber: "000123456789"}},
		{details{Country: "MX", AccountNumber: "002 010 07777777777 1"}, details{Country: "MX", AccountNumber: "002010077777777771"}},
		{details{Country: "JP", BIC: "botkjpjt", AccountNumber: "123-4567"}, details{Country: "JP", BIC: "BOTKJPJT", AccountNumber: "1234567"}},
	} {
		parsed, err := bankaccount.Parse(testCase.input)

		require.NoError(t, err, "input=%+v", testCase.input)
		assert.Equal(t, testCase.expected, parsed)
	}
}

func TestParse_NamesTheInvalidField(t *testing.T) {
	for _, testCase := range []struct {
		input         details
		expectedCode  apperror.Code
		expectedField string
	}{
		{details{Country: "FR", IBAN: "DE89370400440532013000"}, "iban_country_mismatch", "iban"},
		{details{Country: "FR", AccountNumber: "12345678"}, "iban_unknown_country", "iban"},
		{details{IBAN: "DE89370400440532013000", BIC: "COBADEFF1"}, "invalid_bic", "bic"},
		{details{Country: "GB", SortCode: "20-00-0", AccountNumber: "55779911"}, "invalid_sort_code", "sortCode"},
		{details{Country: "GB", SortCode: "20-0O-00", AccountNumber: "55779911"}, "invalid_sort_code", "sortCode"},
		{details{Country: "GB", SortCode: "200000", AccountNumber: "5577991"}, "invalid_account_number", "accountNumber"},
		{details{Country: "US", BankCode: "110000001", AccountNumber: "000123"}, "invalid_bank_code", "bankCode"},
		{details{Country: "MX", AccountNumber: "002010077777777772"}, "invalid_account_number", "accountNumber"},
		{details{Country: "ZZ", BIC: "BOTKJPJT", AccountNumber: "1234567"}, "unknown_country", "country"},
		{details{Country: "UK", BIC: "BARCGB22", AccountNumber: "55779911"}, "unknown_country", "country"},
		{details{SortCode: "200000", AccountNumber: "55779911"}, "unknown_country", "country"},
	} {
		_, err := bankaccount.Parse(testCase.input)

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, "input=%+v", testCase.input)
		assert.Equal(t, testCase.expectedCode, appError.Code)
		assert.Equal(t, testCase.expectedField, appError.Field)
	}
}

func TestIsSEPA_FollowsTheIBANsCountry(t *testing.T) {
	for prefix, expected := range map[string]bool{"FR": true, "GB": true, "CH": true, "AL": true, "MD": true, "ME": true, "MK": true, "RS": true, "TR": false, "FO": false} {
		assert.Equal(t, expected, details{IBAN: prefix + "00"}.IsSEPA(), "prefix=%s", prefix)
	}
}

func TestFormat_GroupsIBANAndSortCode(t *testing.T) {
	assert.Equal(t, "DE89 3704 0044 0532 0130 00", details{IBAN: "DE89370400440532013000", BIC: "COBADEFF"}.Format())
	assert.Equal(t, "20-00-00 · 55779911", details{SortCode: "200000", AccountNumber: "55779911"}.Format())
}
