package user

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
)

const (
	minAgeYears = 18
	maxAgeYears = 120
)

var (
	namePattern         = regexp.MustCompile(`^\p{L}[\p{L}\p{M} '’.-]{0,59}$`)
	addressLinePattern  = regexp.MustCompile(`^\PC{1,100}$`)
	optionalLinePattern = regexp.MustCompile(`^\PC{0,100}$`)
	cityPattern         = regexp.MustCompile(`^\PC{1,60}$`)
	postalCodePattern   = regexp.MustCompile(`^[A-Z0-9][A-Z0-9 -]{2,11}$`)
)

// Address is a home address in the user's country of residence.
type Address struct {
	Line1      string `json:"line1"`
	Line2      string `json:"line2,omitempty"`
	City       string `json:"city"`
	PostalCode string `json:"postalCode"`
}

// Details are what a user declares for the identity check. They are empty before the first one.
type Details struct {
	FirstName string `json:"firstName"`
	LastName  string `json:"lastName"`
	// DateOfBirth is midnight UTC of the calendar date.
	DateOfBirth *time.Time `json:"dateOfBirth"`
	Address     Address    `json:"address" gorm:"embedded;embeddedPrefix:address_"`
}

// FormatFullName returns the first name and the last name.
func (d Details) FormatFullName() string {
	return d.FirstName + " " + d.LastName
}

// FormatIdentity returns a text that is equal for details with the same date of birth and the
// same name, whatever its accents, letter case, punctuation and word order.
func (d Details) FormatIdentity() string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.IsMark(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(d.FormatFullName()))
	words := strings.FieldsFunc(unaccented, func(character rune) bool { return !unicode.IsLetter(character) })
	slices.Sort(words)
	return fmt.Sprintf("%s:%s", d.DateOfBirth.Format(time.DateOnly), strings.Join(words, " "))
}

// NormalizeDetails returns the details with clean spacing, or an error that names the invalid field.
func NormalizeDetails(details Details, now time.Time) (Details, error) {
	err := normalizeFields(CodeInvalidName, []textField{
		{"firstName", &details.FirstName, namePattern},
		{"lastName", &details.LastName, namePattern},
	})
	if err != nil {
		return Details{}, err
	}
	if err := checkAge(details.DateOfBirth, now); err != nil {
		return Details{}, err
	}
	details.Address, err = NormalizeAddress(details.Address)
	return details, err
}

// NormalizeAddress returns the address with clean spacing, or an error that names the invalid field.
func NormalizeAddress(address Address) (Address, error) {
	address.PostalCode = strings.ToUpper(address.PostalCode)
	err := normalizeFields(CodeInvalidAddress, []textField{
		{"line1", &address.Line1, addressLinePattern},
		{"line2", &address.Line2, optionalLinePattern},
		{"city", &address.City, cityPattern},
		{"postalCode", &address.PostalCode, postalCodePattern},
	})
	return address, err
}

// SetAddress stores a normalized address.
func SetAddress(tx *gorm.DB, id uuid.UUID, address Address) error {
	return update(tx, id, map[string]any{
		"address_line1":       address.Line1,
		"address_line2":       address.Line2,
		"address_city":        address.City,
		"address_postal_code": address.PostalCode,
	})
}

type textField struct {
	name    string
	value   *string
	pattern *regexp.Regexp
}

func normalizeFields(code apperror.Code, fields []textField) error {
	for _, field := range fields {
		*field.value = strings.Join(strings.Fields(norm.NFC.String(trimInput(*field.value))), " ")
		if !field.pattern.MatchString(*field.value) {
			return apperror.Invalid(code, "%s must match %s", field.name, field.pattern).WithField(field.name)
		}
	}
	return nil
}

func checkAge(dateOfBirth *time.Time, now time.Time) error {
	if dateOfBirth == nil || dateOfBirth.After(now) || dateOfBirth.AddDate(maxAgeYears, 0, 0).Before(now) {
		return apperror.Invalid(CodeInvalidDateOfBirth, "dateOfBirth must be within the last %d years", maxAgeYears).
			WithField("dateOfBirth")
	}
	if dateOfBirth.AddDate(minAgeYears, 0, 0).After(now) {
		return apperror.Rejected(CodeUnderMinimumAge, "age is below min_age_years=%d", minAgeYears).WithField("dateOfBirth")
	}
	return nil
}
