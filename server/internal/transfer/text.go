package transfer

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"florin/server/internal/apperror"
	"florin/server/internal/bankaccount"
)

// The lengths that SEPA and the UK's Faster Payments carry.
const (
	maxPayeeNameLength   = 70
	maxNoteLength        = 140
	maxUKReferenceLength = 18
)

// GetMaxReferenceLength returns the most characters that a payment to account carries.
func GetMaxReferenceLength(account bankaccount.Details) int {
	if account.SortCode != "" {
		return maxUKReferenceLength
	}
	return maxNoteLength
}

func normalizeNote(text string, maxLength int) (string, error) {
	note := normalizeText(text)
	if strings.ContainsFunc(note, isControlCharacter) {
		return "", apperror.Invalid(CodeNoteInvalidCharacters, "note has control characters").WithField("note")
	}
	if length := utf8.RuneCountInString(note); length > maxLength {
		return "", apperror.Invalid(CodeNoteTooLong, "note length=%d is above %d", length, maxLength).WithField("note")
	}
	return note, nil
}

func normalizePayeeName(text string) (string, error) {
	name := normalizeText(text)
	if !strings.ContainsFunc(name, unicode.IsLetter) || strings.ContainsFunc(name, isControlCharacter) || utf8.RuneCountInString(name) > maxPayeeNameLength {
		return "", apperror.Invalid(CodeInvalidPayeeName, "name needs a letter, no control character and at most %d characters", maxPayeeNameLength).WithField("name")
	}
	return name, nil
}

// normalizeText composes accents and reduces each run of white space, line breaks included, to one space.
func normalizeText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

// isControlCharacter includes the bidirectional controls, which can disguise what a payee reads.
func isControlCharacter(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Bidi_Control)
}
