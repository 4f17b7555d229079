package user_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/apperror"
	"florin/server/internal/user"
)

func TestNormalizeEmail_IgnoresCaseSpacesAndInvisibleCharacters(t *testing.T) {
	for _, input := range []string{" Name@Example.com ", "name@example.com\u200b", "\u00a0NAME@EXAMPLE.COM\n"} {
		email, err := user.NormalizeEmail(input)

		require.NoError(t, err)
		assert.Equal(t, "name@example.com", email)
	}
}

func TestNormalizeEmail_RejectsMalformedAddresses(t *testing.T) {
	for _, input := range []string{
		"", "name", "name@example", "two words@example.com", "name..x@example.com",
		"Name <name@example.com>", "a@example.com,b@example.com", "name@example.com\r\nBcc: b@example.com",
	} {
		_, err := user.NormalizeEmail(input)

		assert.Equal(t, user.CodeInvalidEmail, apperror.GetCode(err), input)
	}
}

func TestNormalizePhone_AcceptsPastedFormats(t *testing.T) {
	for _, input := range []string{
		"+33 6 12 34 56 78", "06 12 34 56 78", "0033612345678", "06.12.34.56.78", "+33 (0)6 12 34 56 78",
		"\u202a+33\u00a06\u202f12\u201134 56 78\u202c",
	} {
		phone, err := user.NormalizePhone(input, "FR")

		require.NoError(t, err, input)
		assert.Equal(t, "+33612345678", phone)
	}
}

func TestNormalizePhone_RejectsNumbersThatCannotReceiveSMS(t *testing.T) {
	for _, input := range []string{"", "06 12 34 56", "01 42 68 53 00", "06 12 34 56 78 ext. 9", "06 12 34 FLOR"} {
		_, err := user.NormalizePhone(input, "FR")

		assert.Equal(t, user.CodeInvalidPhone, apperror.GetCode(err), input)
	}
}

func FuzzNormalizeEmail_IsIdempotent(f *testing.F) {
	f.Add(" Name+tag@Example.co.uk ")
	f.Fuzz(func(t *testing.T, input string) {
		first, err := user.NormalizeEmail(input)
		if err != nil {
			return
		}

		second, err := user.NormalizeEmail(first)

		require.NoError(t, err)
		assert.Equal(t, first, second)
	})
}
