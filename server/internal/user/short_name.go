package user

import "unicode/utf8"

// FormatShortName returns the first name and last initial, which is all that other members see.
// It is empty before the first identity check.
func (d Details) FormatShortName() string {
	if d.LastName == "" {
		return d.FirstName
	}
	initial, _ := utf8.DecodeRuneInString(d.LastName)
	return d.FirstName + " " + string(initial) + "."
}
