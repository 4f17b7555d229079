package transfer

import (
	"context"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"florin/server/internal/ledger"
)

// The limit keeps a member from finding an account holder's name by trial.
const (
	nameCheckLimit  = 30
	nameCheckWindow = 10 * time.Minute
)

const maxCloseEditDistance = 2

// NameOutcome is the result of comparing a beneficiary's name with the account holder's.
type NameOutcome string

// The values of NameOutcome.
const (
	NameMatch       NameOutcome = "match"
	NameCloseMatch  NameOutcome = "close_match"
	NameNoMatch     NameOutcome = "no_match"
	NameUnavailable NameOutcome = "unavailable"
)

// NameCheck is a NameOutcome and, for NameCloseMatch only, the holder's name.
type NameCheck struct {
	Outcome    NameOutcome
	HolderName string
}

// CheckBeneficiaryName compares the saved name with the holder's. A partner failure is NameUnavailable.
func (s *Service) CheckBeneficiaryName(ctx context.Context, accountID, beneficiaryID uuid.UUID) (NameCheck, error) {
	db := s.DB.WithContext(ctx)
	beneficiary, err := getBeneficiary(db, accountID, beneficiaryID)
	if err != nil {
		return NameCheck{}, err
	}
	if err := s.Limiter.Allow(ctx, "name-check:"+accountID.String(), nameCheckLimit, nameCheckWindow); err != nil {
		return NameCheck{}, err
	}
	florinAccount, err := findFlorinAccount(db, beneficiary.BankAccount)
	if err != nil {
		return NameCheck{}, err
	}
	if florinAccount != nil {
		return CompareNames(beneficiary.Name, florinAccount.HolderName), nil
	}

	check, err := s.Partner.CheckPayeeName(ctx, beneficiary.Name, beneficiary.BankAccount)
	if err != nil {
		s.Logger.WarnContext(ctx, "check payee name", "beneficiary_id", beneficiaryID, "error", err)
		return NameCheck{Outcome: NameUnavailable}, nil
	}
	return check, nil
}

// CompareNames ignores case, accents, punctuation and word order. A close match has at most two
// mistyped characters, or the same last name and first initial.
func CompareNames(enteredName, holderName string) NameCheck {
	entered, holder := splitName(enteredName), splitName(holderName)
	if len(entered) == 0 || len(holder) == 0 {
		return NameCheck{Outcome: NameNoMatch}
	}
	if slices.Equal(slices.Sorted(slices.Values(entered)), slices.Sorted(slices.Values(holder))) {
		return NameCheck{Outcome: NameMatch}
	}
	hasSameLastName := len(entered) > 1 && entered[len(entered)-1] == holder[len(holder)-1]
	hasSameInitial := []rune(entered[0])[0] == []rune(holder[0])[0]
	editDistance := calculateEditDistance([]rune(strings.Join(entered, "")), []rune(strings.Join(holder, "")))
	if (hasSameLastName && hasSameInitial) || editDistance <= maxCloseEditDistance {
		return NameCheck{Outcome: NameCloseMatch, HolderName: holderName}
	}
	return NameCheck{Outcome: NameNoMatch}
}

func splitName(name string) []string {
	return strings.FieldsFunc(ledger.FoldText(name), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// calculateEditDistance returns the Levenshtein distance.
func calculateEditDistance(source, target []rune) int {
	previousRow := make([]int, len(target)+1)
	for column := range previousRow {
		previousRow[column] = column
	}
	for rowIndex, sourceCharacter := range source {
		row := []int{rowIndex + 1}
		for column, targetCharacter := range target {
			substitutionCost := previousRow[column]
			if sourceCharacter != targetCharacter {
				substitutionCost++
			}
			row = append(row, min(substitutionCost, previousRow[column+1]+1, row[column]+1))
		}
		previousRow = row
	}
	return previousRow[len(target)]
}
