package ledger

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// Unicode has no decomposition for these letters.
var letterReplacer = strings.NewReplacer("ł", "l", "ø", "o", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "æ", "ae", "œ", "oe", "þ", "th", "’", "'")

// FoldText removes the differences that search ignores: letter case, accents and repeated spaces.
func FoldText(text string) string {
	withoutAccents := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, norm.NFKD.String(text))
	return strings.Join(strings.Fields(letterReplacer.Replace(cases.Fold().String(withoutAccents))), " ")
}

func buildSearchText(transaction *Transaction) string {
	return FoldText(transaction.Counterparty + " " + transaction.Note)
}
