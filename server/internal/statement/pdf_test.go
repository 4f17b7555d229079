package statement_test

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"florin/server/dev/testenv"
	"florin/server/internal/config"
	"florin/server/internal/ledger"
	"florin/server/internal/statement"
)

var (
	textOperator    = regexp.MustCompile(`(?s)Td \(((?:\\.|[^\\)])*)\)Tj`)
	stringUnescaper = strings.NewReplacer(`\\`, `\`, `\(`, "(", `\)`, ")", `\r`, "\r")
)

// extractPages returns the lines of text on each page. fpdf writes one compressed stream per page, with UTF-16 strings.
func extractPages(t *testing.T, file []byte) [][]string {
	t.Helper()
	var pages [][]string
	for _, stream := range bytes.Split(file, []byte("\nstream\n"))[1:] {
		reader, err := zlib.NewReader(bytes.NewReader(stream))
		if err != nil {
			continue
		}
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		var lines []string
		for _, match := range textOperator.FindAllSubmatch(content, -1) {
			line, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder().String(stringUnescaper.Replace(string(match[1])))
			require.NoError(t, err)
			lines = append(lines, line)
		}
		if lines != nil {
			pages = append(pages, lines)
		}
	}
	return pages
}

func buildStatement(lines ...ledger.BalanceChange) *statement.Statement {
	result := &statement.Statement{
		Header: statement.Header{
			Account: &ledger.Account{
				HolderName: "Camille Martin", Currency: "EUR", IBAN: new("FR1420041010050500013M02606"), BIC: new("FLRNFRPP"), Status: ledger.AccountActive,
			},
			Language: "en", Operator: config.Operator{LegalName: "Florin Example"}, IssuedAt: testenv.StartTime,
		},
		MonthStart: time.Date(2026, time.December, 1, 0, 0, 0, 0, time.UTC), IsFinal: true,
		OpeningBalanceMinor: 1000_00, ClosingBalanceMinor: 1000_00,
	}
	for _, line := range lines {
		result.ClosingBalanceMinor += line.AmountMinor - line.FeeMinor
		line.PostedAt, line.BalanceAfterMinor = result.MonthStart, result.ClosingBalanceMinor
		result.Lines = append(result.Lines, line)
	}
	return result
}

func buildPayment(counterparty string) ledger.BalanceChange {
	return ledger.BalanceChange{EntryType: ledger.EntryPayment, Kind: ledger.KindCard, Counterparty: counterparty, AmountMinor: -10_00}
}

func renderPages(t *testing.T, monthStatement *statement.Statement) [][]string {
	t.Helper()
	file, err := statement.RenderPDF(monthStatement)
	require.NoError(t, err)
	return extractPages(t, file)
}

func TestRenderPDF_ShowsHolderAccountBalancesAndFee(t *testing.T) {
	withdrawal := ledger.BalanceChange{EntryType: ledger.EntryPayment, Kind: ledger.KindATM, Counterparty: "ATM Bastille", AmountMinor: -20_00, FeeMinor: 1_00}

	text := strings.Join(renderPages(t, buildStatement(withdrawal))[0], "|")

	assert.Contains(t, text, "Account holder|Camille Martin|Account|IBAN|FR14 2004 1010 0505 0001 3M02 606")
	assert.Contains(t, text, "Opening balance|€1,000.00|Money in|€0.00|Money out|−€20.00|Fees|−€1.00|Closing balance|€979.00")
	assert.Contains(t, text, "01/12/2026|ATM Bastille|Cash withdrawal|−€20.00|−€1.00|€979.00")
}

func TestRenderPDF_PrintsEuropeanAlphabets(t *testing.T) {
	for _, name := range []string{"Łucja Żółć-Wąs", "Γιώργος Παπαδόπουλος", "Цветелина Щерева", "Ștefan Țiriac"} {
		assert.Contains(t, renderPages(t, buildStatement(buildPayment(name)))[0], name)
	}
}

func TestRenderPDF_ReplacesCharactersThatTheFontLacks(t *testing.T) {
	assert.Contains(t, renderPages(t, buildStatement(buildPayment("Pizza 🍕 (東京)")))[0], "Pizza ? (??)")
}

func TestRenderPDF_PutsEveryLineOnNumberedPages(t *testing.T) {
	var payments []ledger.BalanceChange
	var expectedNames []string
	for index := range 45 {
		expectedNames = append(expectedNames, fmt.Sprintf("Shop %d", index))
		payments = append(payments, buildPayment(expectedNames[index]))
	}

	pages := renderPages(t, buildStatement(payments...))

	require.Len(t, pages, 3)
	assert.Subset(t, pages[2], []string{"Description", "Closing balance", "Page 3 of 3"})
	assert.Subset(t, slices.Concat(pages...), expectedNames)
}

func TestRenderPDF_UsesTheHoldersLanguage(t *testing.T) {
	frenchStatement := buildStatement()
	frenchStatement.Language = "fr"

	assert.Subset(t, renderPages(t, frenchStatement)[0], []string{"Du 1er décembre 2026 au 31 décembre 2026", "1\u00a0000,00\u00a0€"})
}

func TestRenderPDF_CallsAnUnfinishedMonthsBalanceProvisional(t *testing.T) {
	interimStatement := buildStatement()
	interimStatement.IsFinal = false

	page := renderPages(t, interimStatement)[0]

	assert.Contains(t, page, "Balance to date")
	assert.NotContains(t, page, "Closing balance")
}

func TestRenderPDF_IsSafeForConcurrentUse(t *testing.T) {
	errs := testenv.RunConcurrently(4, func(int) error {
		_, err := statement.RenderPDF(buildStatement())
		return err
	})

	assert.Equal(t, make([]error, 4), errs)
}

func TestRenderAccountDetailsPDF_ShowsSortCodeForAUKAccount(t *testing.T) {
	header := buildStatement().Header
	header.Account = &ledger.Account{HolderName: "Oliver Hart", Currency: "GBP", SortCode: new("040075"), AccountNumber: new("12345678")}

	file, err := statement.RenderAccountDetailsPDF(header)

	require.NoError(t, err)
	assert.Subset(t, extractPages(t, file)[0], []string{"04-00-75", "12345678", "GBP"})
}
