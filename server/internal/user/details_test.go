package user_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/apperror"
	"florin/server/internal/user"
)

var now = time.Date(2027, time.January, 12, 10, 0, 0, 0, time.UTC)

func buildDetails(t *testing.T, firstName, lastName, dateOfBirth string) user.Details {
	t.Helper()
	date, err := time.Parse(time.DateOnly, dateOfBirth)
	require.NoError(t, err)
	return user.Details{
		FirstName: firstName, LastName: lastName, DateOfBirth: &date,
		Address: user.Address{Line1: "12 rue des Lilas", City: "Lyon", PostalCode: "69003"},
	}
}

func TestNormalizeDetails_RequiresAgeOf18(t *testing.T) {
	for dateOfBirth, expectedCode := range map[string]apperror.Code{
		"2009-01-12": "",
		"2009-01-13": "under_minimum_age",
		"2027-01-13": "invalid_date_of_birth",
		"1890-05-17": "invalid_date_of_birth",
	} {
		_, err := user.NormalizeDetails(buildDetails(t, "Léa", "Bernard", dateOfBirth), now)

		assert.Equal(t, expectedCode, apperror.GetCode(err), dateOfBirth)
	}
}

func TestNormalizeDetails_AcceptsEuropeanNames(t *testing.T) {
	for input, expectedName := range map[string]string{
		"  Jean-Luc   Marie ": "Jean-Luc Marie",
		"Le\u0301a":           "Léa",
		"O’Brien":             "O’Brien",
		"Þórður":              "Þórður",
		"Γιώργος":             "Γιώργος",
	} {
		details, err := user.NormalizeDetails(buildDetails(t, input, "Bernard", "1990-05-17"), now)

		require.NoError(t, err)
		assert.Equal(t, expectedName, details.FirstName)
	}
}

func TestNormalizeDetails_RejectsTextThatIsNotAName(t *testing.T) {
	for _, input := range []string{" ", "=SUM(A1)", "L3a", "Léa\x1b[2J"} {
		_, err := user.NormalizeDetails(buildDetails(t, input, "Bernard", "1990-05-17"), now)

		assert.Equal(t, user.CodeInvalidName, apperror.GetCode(err), input)
	}
}

func TestNormalizeAddress_CleansSpacingAndPostalCode(t *testing.T) {
	address, err := user.NormalizeAddress(user.Address{Line1: " 48  Albion\nStreet", City: "Leeds ", PostalCode: "ls1\u00a06ab"})

	require.NoError(t, err)
	assert.Equal(t, user.Address{Line1: "48 Albion Street", City: "Leeds", PostalCode: "LS1 6AB"}, address)
}

func TestFormatIdentity_IgnoresAccentsCasePunctuationAndOrder(t *testing.T) {
	assert.Equal(t, "1990-05-17:anne bernard lea", buildDetails(t, "Léa-Anne", "Bernard", "1990-05-17").FormatIdentity())
	assert.Equal(t, "1990-05-17:anne bernard lea", buildDetails(t, "BERNARD", "Lea Anne", "1990-05-17").FormatIdentity())
}
