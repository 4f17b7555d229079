package bankaccount_test

import (
	"math/big"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"florin/server/internal/apperror"
	"florin/server/internal/bankaccount"
)

// calculateReferenceRemainder computes the ISO 13616 remainder with a big integer, independently of the parser.
func calculateReferenceRemainder(t *testing.T, iban string) int64 {
	var digits strings.Builder
	for _, character := range iban[4:] + iban[:4] {
		value, err := strconv.ParseInt(string(character), 36, 64)
		require.NoError(t, err)
		digits.WriteString(strconv.FormatInt(value, 10))
	}
	number, _ := new(big.Int).SetString(digits.String(), 10)
	return number.Mod(number, big.NewInt(97)).Int64()
}

func FuzzParseIBAN_AcceptsOnlyValidChecksums(f *testing.F) {
	for _, seed := range []string{"DE89370400440532013000", "fr14 2004 1010 0505 0001 3m02 606", "NO9386011117947", "IBAN", "D", "\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		iban, err := bankaccount.ParseIBAN(text)
		if err != nil {
			require.NotEmpty(t, apperror.GetCode(err))
			return
		}
		require.Regexp(t, `^[A-Z]{2}\d{2}[A-Z0-9]{11,30}$`, iban)
		require.EqualValues(t, 1, calculateReferenceRemainder(t, iban))
	})
}

func FuzzParse_GivesAStableResultOrNamesAField(f *testing.F) {
	f.Add("GB", "", "20-00-00", "5577 9911")
	f.Add("US", "", "110000000", "000123456789")
	f.Add("JP", "", "BOTKJPJT", "1234567")
	f.Add("MX", "", "", "002010077777777771")
	f.Add("", "DE89370400440532013000", "COBADEFF", "")
	f.Fuzz(func(t *testing.T, country, iban, bankCode, accountNumber string) {
		parsed, err := bankaccount.Parse(details{Country: country, IBAN: iban, BIC: bankCode, SortCode: bankCode, BankCode: bankCode, AccountNumber: accountNumber})
		if err != nil {
			var appError *apperror.Error
			require.ErrorAs(t, err, &appError)
			require.NotEmpty(t, appError.Field)
			return
		}
		require.Regexp(t, `^[A-Z0-9 ·-]+$`, parsed.Format())
		reparsed, err := bankaccount.Parse(parsed)
		require.NoError(t, err)
		require.Equal(t, parsed, reparsed)
	})
}
