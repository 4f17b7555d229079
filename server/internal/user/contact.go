package user

import (
	"errors"
	"regexp"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
)

const maxEmailLength = 254

var (
	// An unquoted ASCII address whose domain has at least two labels.
	emailPattern = regexp.MustCompile(
		`^[a-z0-9!#$%&'*+/=?^_{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]+$`)
	phoneSeparatorPattern = regexp.MustCompile(`[()./\p{Pd}\p{Zs}]`)
	// phonenumbers.Parse would turn letters into digits and drop an extension.
	compactPhonePattern = regexp.MustCompile(`^\+?\d+$`)
)

// NormalizeEmail returns the address in lower case without surrounding spaces, or CodeInvalidEmail.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(trimInput(input))
	if len(email) > maxEmailLength || !emailPattern.MatchString(email) {
		return "", apperror.Invalid(CodeInvalidEmail, "email is not a valid address").WithField("email")
	}
	return email, nil
}

// NormalizePhone returns a mobile number in E.164 format, or CodeInvalidPhone.
// An input without a calling code is read as a national number of country.
func NormalizePhone(input, country string) (string, error) {
	compactInput := phoneSeparatorPattern.ReplaceAllString(trimInput(input), "")
	number, err := phonenumbers.Parse(compactInput, country)
	if err != nil || !compactPhonePattern.MatchString(compactInput) || !isMobileNumber(number) {
		return "", apperror.Invalid(CodeInvalidPhone, "phone is not a valid mobile number").WithField("phone")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// NormalizeContact is NormalizeEmail for an input with an at sign, and NormalizePhone for any other.
func NormalizeContact(input, country string) (string, error) {
	if isEmail(input) {
		return NormalizeEmail(input)
	}
	return NormalizePhone(input, country)
}

// FindByContact returns the user with a normalized e-mail address or phone number, or a not-found error.
func FindByContact(db *gorm.DB, contact string) (User, error) {
	// The second condition of each query selects the partial unique index.
	if isEmail(contact) {
		return findOne(db, "email = ? AND email <> ''", contact)
	}
	return findOne(db, "phone = ? AND phone <> ''", contact)
}

// CheckContactAvailable returns CodeEmailInUse or CodePhoneInUse if a user has the normalized contact.
func CheckContactAvailable(db *gorm.DB, contact string) error {
	_, err := FindByContact(db, contact)
	switch {
	case apperror.GetCode(err) == apperror.CodeNotFound:
		return nil
	case err != nil:
		return err
	case isEmail(contact):
		return newEmailInUseError()
	default:
		return newPhoneInUseError()
	}
}

// SetEmail stores a verified address, or returns CodeEmailInUse.
func SetEmail(tx *gorm.DB, id uuid.UUID, email string) error {
	return update(tx, id, map[string]any{"email": email})
}

// SetPhone stores a verified number, or returns CodePhoneInUse.
func SetPhone(tx *gorm.DB, id uuid.UUID, phone string) error {
	return update(tx, id, map[string]any{"phone": phone})
}

func isEmail(contact string) bool {
	return strings.Contains(contact, "@")
}

func isMobileNumber(number *phonenumbers.PhoneNumber) bool {
	numberType := phonenumbers.GetNumberType(number)
	return numberType == phonenumbers.MOBILE || numberType == phonenumbers.FIXED_LINE_OR_MOBILE
}

// trimInput removes surrounding spaces and the invisible format characters that a paste can carry.
func trimInput(input string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, input))
}

func translateContactConflict(err error) error {
	var postgresError *pgconn.PgError
	if !errors.As(err, &postgresError) {
		return err
	}
	switch postgresError.ConstraintName {
	case "users_email_key":
		return newEmailInUseError()
	case "users_phone_key":
		return newPhoneInUseError()
	default:
		return err
	}
}

func newEmailInUseError() error {
	return apperror.Conflict(CodeEmailInUse, "email belongs to another user").WithField("email")
}

func newPhoneInUseError() error {
	return apperror.Conflict(CodePhoneInUse, "phone belongs to another user").WithField("phone")
}
