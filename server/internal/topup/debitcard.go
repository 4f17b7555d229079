package topup

import (
	"strings"
	"time"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
)

// Codes for a debit card that cannot be charged.
const (
	CodeInvalidCardNumber apperror.Code = "invalid_card_number"
	CodeDebitCardExpired  apperror.Code = "debit_card_expired"
)

// DebitCard passes through to the partner and is never stored. Number holds digits only, and Expiry is MM/YY.
type DebitCard struct {
	Number string
	Expiry string
	CVV    string
}

func (c DebitCard) validate(now time.Time) error {
	if !hasValidLuhnChecksum(c.Number) {
		return apperror.Invalid(CodeInvalidCardNumber, "card number fails the Luhn check").WithField("card.number")
	}
	expiryMonth, err := time.Parse("01/2006", strings.Replace(c.Expiry, "/", "/20", 1))
	if err != nil || !now.Before(clock.StartOfNextMonth(expiryMonth)) {
		return apperror.Invalid(CodeDebitCardExpired, "card expiry is in the past").WithField("card.expiry")
	}
	return nil
}

func (c DebitCard) getLast4() string {
	return c.Number[len(c.Number)-4:]
}

func hasValidLuhnChecksum(digits string) bool {
	sum := 0
	for offset := range len(digits) {
		digit := int(digits[len(digits)-1-offset] - '0')
		if offset%2 == 1 {
			digit *= 2
		}
		sum += digit/10 + digit%10
	}
	return sum%10 == 0
}
