package statement_test

import (
	"encoding/csv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func newMember(t *testing.T) (*testenv.Env, *devserver.Member) {
	t.Helper()
	t.Parallel()
	env := testenv.New(t)
	return env, env.CreateMember(devserver.MemberOptions{FirstName: "Camille", LastName: "Martin", BalanceMinor: 100_00})
}

func downloadCSV(t *testing.T, env *testenv.Env, member *devserver.Member, month string) [][]string {
	t.Helper()
	response := env.Get(member, "/statements/"+month+"?format=csv")
	response.RequireSuccess()
	content, hasByteOrderMark := strings.CutPrefix(string(response.Body), "\ufeff")
	require.True(t, hasByteOrderMark)
	rows, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return rows
}

func TestGetStatement_CSVHasHolderAccountBalancesAndFees(t *testing.T) {
	env, member := newMember(t)
	env.Clock.Set(time.Date(2027, time.February, 3, 9, 0, 0, 0, time.UTC))
	id := env.PostTransaction(member, ledger.Transaction{Kind: ledger.KindMemberOut, AmountMinor: -12_50, FeeMinor: 50, Counterparty: "Łucja Żak", Note: `Rent, "flat"`})
	env.Clock.Set(time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC))
	iban := *env.GetAccount(member.UserID).IBAN

	assert.Equal(t, [][]string{
		{"Date", "Type", "Counterparty", "Note", "Amount", "Fee", "Balance", "Currency", "Account holder", "Account", "Transaction ID"},
		{"2027-02-01", "Opening balance", "", "", "", "", "100.00", "EUR", "Camille Martin", iban, ""},
		{"2027-02-03", "Transfer sent", "Łucja Żak", `Rent, "flat"`, "-12.50", "0.50", "87.00", "EUR", "Camille Martin", iban, id.String()},
		{"2027-02-28", "Closing balance", "", "", "", "", "87.00", "EUR", "Camille Martin", iban, ""},
	}, downloadCSV(t, env, member, "2027-02"))
}

func TestGetStatement_CSVKeepsUserTextFromRunningAsAFormula(t *testing.T) {
	env, member := newMember(t)

	for text, expected := range map[string]string{
		"=1+1": "'=1+1", "+1": "'+1", "-1": "'-1", "@SUM(A1)": "'@SUM(A1)", " =1": "' =1", "\t=1": "'\t=1",
		"rent;=1+1": "rent;'=1+1", `a;"=1`: `a;'"=1`, "a\n=1": "a\n'=1", "Jean-Luc = Léa": "Jean-Luc = Léa",
	} {
		env.PostTransaction(member, ledger.Transaction{AmountMinor: -1_00, Counterparty: text, Note: text})
		rows := downloadCSV(t, env, member, "2027-01")
		assert.Equal(t, []string{expected, expected}, rows[len(rows)-2][2:4])
	}
}

func TestGetStatement_SplitsMonthsAtMidnightUTC(t *testing.T) {
	env, member := newMember(t)
	midnight := time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -1_00, CreatedAt: midnight.Add(-time.Microsecond)})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -2_00, CreatedAt: midnight})
	env.Clock.Set(midnight)

	rows := downloadCSV(t, env, member, "2027-02")

	assert.Equal(t, []string{"99.00", "97.00", "97.00"}, []string{rows[1][6], rows[2][6], rows[3][6]})
}

func TestGetStatement_IsAvailableForAFrozenAccount(t *testing.T) {
	env, member := newMember(t)
	env.SetAccountStatus(member.UserID, ledger.AccountFrozen)

	assert.Equal(t, "application/pdf", env.Get(member, "/statements/2027-01").Header.Get("Content-Type"))
}

func TestGetStatement_RejectsMonthOutsideTheAccountsHistory(t *testing.T) {
	env, member := newMember(t)

	for _, month := range []string{"2026-12", "2027-02"} {
		env.Get(member, "/statements/"+month).RequireError(404, "unknown_month")
	}
}

func TestGetStatement_RejectsMalformedMonthOrFormat(t *testing.T) {
	env, member := newMember(t)

	for _, path := range []string{"2027-13", "january", "2027-01?format=xlsx"} {
		env.Get(member, "/statements/"+path).RequireError(400, "invalid_request")
	}
}

func TestListStatements_CarriesTheBalanceThroughAnEmptyMonth(t *testing.T) {
	env, member := newMember(t)
	env.Clock.Set(time.Date(2027, time.March, 5, 0, 0, 0, 0, time.UTC))
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -30_00})

	assert.Equal(t, []apigen.StatementSummary{
		{Month: "2027-03", ClosingBalanceMinor: 70_00},
		{Month: "2027-02", ClosingBalanceMinor: 100_00, IsFinal: true},
		{Month: "2027-01", ClosingBalanceMinor: 100_00, IsFinal: true},
	}, testenv.Decode[apigen.StatementList](env.Get(member, "/statements")).Items)
}

func TestGetAccountDetailsDocument_NamesTheHolderAndAddress(t *testing.T) {
	env, member := newMember(t)

	response := env.Get(member, "/account-details")

	response.RequireSuccess()
	assert.Subset(t, extractPages(t, response.Body)[0], []string{"Camille Martin", "France"})
}
