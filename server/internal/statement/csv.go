package statement

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"regexp"
	"time"

	"florin/server/internal/money"
)

// Excel reads a file without a byte order mark in the system's legacy encoding.
const byteOrderMark = "\ufeff"

// A spreadsheet whose locale separates by semicolon ignores the quoting and starts a cell inside the field.
var formulaStart = regexp.MustCompile(`(^|[;\t\r\n])([\s\p{Z}"]*[=+\-@＝＋－＠])`)

var csvColumns = []string{
	"Date", "Type", "Counterparty", "Note", "Amount", "Fee", "Balance", "Currency", "Account holder", "Account", "Transaction ID",
}

// RenderCSV returns the statement as one table, between an opening and a closing row. Its wording and
// number format are the same in every language, so that an import rule keeps working.
func RenderCSV(statement *Statement) ([]byte, error) {
	currency := statement.Account.Currency
	holderName := escapeFormula(statement.Account.HolderName)
	accountNumber := formatAccountNumber(statement.Account)
	buildBalanceRow := func(day time.Time, label string, balanceMinor int64) []string {
		return []string{
			day.Format(time.DateOnly), label, "", "", "", "", money.FormatDecimal(balanceMinor, currency),
			string(currency), holderName, accountNumber, "",
		}
	}

	rows := [][]string{csvColumns, buildBalanceRow(statement.MonthStart, englishTexts.openingBalance, statement.OpeningBalanceMinor)}
	for _, line := range statement.Lines {
		transactionID := ""
		if line.TransactionID != nil {
			transactionID = line.TransactionID.String()
		}
		rows = append(rows, []string{
			line.PostedAt.Format(time.DateOnly),
			englishTexts.describeLine(line),
			escapeFormula(line.Counterparty),
			escapeFormula(line.Note),
			money.FormatDecimal(line.AmountMinor, currency),
			money.FormatDecimal(line.FeeMinor, currency),
			money.FormatDecimal(line.BalanceAfterMinor, currency),
			string(currency), holderName, accountNumber, transactionID,
		})
	}
	rows = append(rows, buildBalanceRow(statement.getLastDay(), englishTexts.closingBalance, statement.ClosingBalanceMinor))

	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.WriteAll(rows); err != nil {
		return nil, fmt.Errorf("write statement CSV: %w", err)
	}
	return output.Bytes(), nil
}

// escapeFormula puts an apostrophe wherever a spreadsheet could start to read text as a formula.
func escapeFormula(text string) string {
	return formulaStart.ReplaceAllString(text, "$1'$2")
}
