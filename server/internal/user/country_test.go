package user_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/apperror"
	"florin/server/internal/money"
	"florin/server/internal/user"
)

func TestGetCountryCurrency_GivesEURInEEAAndGBPInUK(t *testing.T) {
	for country, expectedCurrency := range map[string]money.Currency{
		"FR": "EUR", "NO": "EUR", "IS": "EUR", "LI": "EUR", "PL": "EUR", "RE": "EUR", "AX": "EUR", "GB": "GBP",
	} {
		currency, err := user.GetCountryCurrency(country)

		require.NoError(t, err)
		assert.Equal(t, expectedCurrency, currency, country)
	}
}

func TestGetCountryCurrency_RejectsOtherCountries(t *testing.T) {
	for country := range strings.FieldsSeq("US CH GI JE GG IM MC UK NC") {
		_, err := user.GetCountryCurrency(country)

		assert.Equal(t, user.CodeCountryNotEligible, apperror.GetCode(err), country)
	}
}
