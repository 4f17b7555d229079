package ledger

import (
	"regexp"
	"strconv"
	"strings"

	"gorm.io/gorm/clause"
)

var (
	likeEscaper    = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	groupRemover   = strings.NewReplacer(" ", "", ",", "", ".", "")
	amountTextRule = regexp.MustCompile(`^(\d{1,10}|\d{1,3}(?:[ ,.]\d{3}){1,2})(?:[.,](\d{0,2}))?$`)
)

// amountRange is the unsigned amounts that start with the digits of a query: "23" is 23.00 to 23.99.
type amountRange struct {
	minimumMinor, maximumMinor int64
}

// buildSearchCondition matches a transaction whose text contains every word of searchText, or whose amount it spells.
func buildSearchCondition(searchText string) clause.Expr {
	var conditions []string
	var values []any
	for word := range strings.FieldsSeq(searchText) {
		conditions = append(conditions, "search_text LIKE ?")
		values = append(values, "%"+likeEscaper.Replace(word)+"%")
	}
	condition := strings.Join(conditions, " AND ")

	if amounts, isAmount := parseAmountRange(searchText); isAmount {
		// The search index holds the major units.
		condition += " OR abs(amount_minor) / 100 = ? AND abs(amount_minor) BETWEEN ? AND ?"
		values = append(values, amounts.minimumMinor/100, amounts.minimumMinor, amounts.maximumMinor)
	}
	return clause.Expr{SQL: "(" + condition + ")", Vars: values}
}

// parseAmountRange accepts an amount as the app shows it in any language, such as "−€1,850.00" or "23,8".
func parseAmountRange(searchText string) (amountRange, bool) {
	match := amountTextRule.FindStringSubmatch(strings.Trim(searchText, "+-−€£ "))
	if match == nil {
		return amountRange{}, false
	}
	majorDigits, minorDigits := groupRemover.Replace(match[1]), match[2]
	minimumMinor, minimumErr := strconv.ParseInt(majorDigits+(minorDigits + "00")[:2], 10, 64)
	maximumMinor, maximumErr := strconv.ParseInt(majorDigits+(minorDigits + "99")[:2], 10, 64)
	return amountRange{minimumMinor, maximumMinor}, minimumErr == nil && maximumErr == nil
}
