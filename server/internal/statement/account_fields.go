package statement

import (
	"slices"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"florin/server/internal/ledger"
	"florin/server/internal/user"
)

// field is a labelled value on a document.
type field struct{ label, value string }

// listBankFields returns the numbers that identify the account to a bank.
func listBankFields(account *ledger.Account, wording *texts) []field {
	if account.IBAN != nil {
		return []field{{"IBAN", groupCharacters(*account.IBAN, 4, " ")}, {"BIC", *account.BIC}}
	}
	return []field{{wording.sortCode, groupCharacters(*account.SortCode, 2, "-")}, {wording.accountNumber, *account.AccountNumber}}
}

// formatAccountNumber returns the IBAN, or the sort code and account number, as one value.
func formatAccountNumber(account *ledger.Account) string {
	if account.IBAN != nil {
		return *account.IBAN
	}
	return groupCharacters(*account.SortCode, 2, "-") + " " + *account.AccountNumber
}

func groupCharacters(text string, groupSize int, separator string) string {
	var groups []string
	for group := range slices.Chunk([]rune(text), groupSize) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, separator)
}

// formatAddress returns the lines of the holder's postal address, with the country in their language.
func formatAddress(holder user.User) []string {
	address := holder.Address
	locality := address.PostalCode + " " + address.City
	if holder.ResidenceCountry == "GB" {
		locality = address.City + " " + address.PostalCode
	}
	country := display.Regions(language.Make(string(holder.Language))).Name(language.Make("und-" + holder.ResidenceCountry))
	lines := []string{address.Line1, address.Line2, strings.TrimSpace(locality), country}
	return slices.DeleteFunc(lines, func(line string) bool { return line == "" })
}
