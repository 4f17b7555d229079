package ledger_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

// newHistoryMember returns a member whose history is one credit of 1,850.00 from Studio Lumen.
func newHistoryMember(t *testing.T) (*testenv.Env, *devserver.Member) {
	t.Helper()
	t.Parallel()
	env := testenv.New(t)
	member := env.CreateMember(devserver.MemberOptions{})
	env.PostTransaction(member, ledger.Transaction{Kind: ledger.KindBankIn, Category: ledger.CategoryIncome, AmountMinor: 1850_00, Counterparty: "Studio Lumen"})
	return env, member
}

func getCounterparties(page apigen.TransactionPage) []string {
	counterparties := []string{}
	for _, item := range page.Items {
		counterparties = append(counterparties, item.Counterparty)
	}
	return counterparties
}

func getHistoryPage(env *testenv.Env, member *devserver.Member, rawQuery string) apigen.TransactionPage {
	return testenv.Decode[apigen.TransactionPage](env.Get(member, "/transactions?"+rawQuery))
}

func searchHistory(env *testenv.Env, member *devserver.Member, query string) []string {
	return getCounterparties(getHistoryPage(env, member, "query="+url.QueryEscape(query)))
}

func TestListTransactions_PagesThroughEqualTimesWithoutGapOrRepeat(t *testing.T) {
	env, member := newHistoryMember(t)
	sameTime := env.Clock.Now()
	for _, name := range []string{"A", "B", "C"} {
		env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: name, CreatedAt: sameTime})
	}

	firstPage := getHistoryPage(env, member, "limit=2")
	lastPage := getHistoryPage(env, member, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"C", "B"}, getCounterparties(firstPage))
	assert.Equal(t, []string{"A", "Studio Lumen"}, getCounterparties(lastPage))
	assert.Nil(t, lastPage.NextCursor)
}

func TestListTransactions_KeepsLaterPagesStableWhenPaymentArrives(t *testing.T) {
	env, member := newHistoryMember(t)
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -100})
	firstPage := getHistoryPage(env, member, "limit=1")

	env.PostTransaction(member, ledger.Transaction{AmountMinor: -200})

	assert.Equal(t, []string{"Studio Lumen"}, getCounterparties(getHistoryPage(env, member, "limit=1&cursor="+*firstPage.NextCursor)))
}

func TestListTransactions_OmitsOtherMembersTransactions(t *testing.T) {
	env, _ := newHistoryMember(t)
	otherMember := env.CreateMember(devserver.MemberOptions{})

	for _, query := range []string{"", "lumen", "1850"} {
		assert.Empty(t, searchHistory(env, otherMember, query), "query=%q", query)
	}
}

func TestListTransactions_SearchIgnoresCaseAndAccents(t *testing.T) {
	env, member := newHistoryMember(t)
	counterpartiesByQuery := map[string]string{"MARCHE": "Marché Bastille", "zlota": "Złota Kaczka", "ΚΑΦΕΣ": "Καφές", "métro": "Metro", "хляб": "ХЛЯБ"}
	for _, counterparty := range counterpartiesByQuery {
		env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: counterparty})
	}

	for query, expected := range counterpartiesByQuery {
		assert.Equal(t, []string{expected}, searchHistory(env, member, query))
	}
}

func TestListTransactions_SearchNeedsEveryWordInCounterpartyOrNote(t *testing.T) {
	env, member := newHistoryMember(t)
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: "Léa", Note: "Concert tickets"})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: "Théo", Note: "Train tickets"})

	assert.Equal(t, []string{"Léa"}, searchHistory(env, member, " tickets  lea"))
}

func TestListTransactions_SearchMatchesTwoLettersAtTheStartOfAWord(t *testing.T) {
	env, member := newHistoryMember(t)
	for _, counterparty := range []string{"Léa", "Chez Léon", "Paulette"} {
		env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: counterparty})
	}

	assert.Equal(t, []string{"Chez Léon", "Léa"}, searchHistory(env, member, "le"))
}

func TestListTransactions_SearchContinuesOnTheNextPage(t *testing.T) {
	env, member := newHistoryMember(t)
	for _, counterparty := range []string{"Metro A", "Bakery", "Metro B"} {
		env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: counterparty})
	}

	firstPage := getHistoryPage(env, member, "query=metro&limit=1")
	lastPage := getHistoryPage(env, member, "query=metro&limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Metro B"}, getCounterparties(firstPage))
	assert.Equal(t, []string{"Metro A"}, getCounterparties(lastPage))
}

func TestListTransactions_SearchTreatsWildcardsAsLiteral(t *testing.T) {
	env, member := newHistoryMember(t)
	counterpartiesByQuery := map[string]string{"%": "100% Juice", "_": "my_shop", `\`: `A\B`, "?": "Why?"}
	for _, counterparty := range counterpartiesByQuery {
		env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: counterparty})
	}

	for query, expected := range counterpartiesByQuery {
		assert.Equal(t, []string{expected}, searchHistory(env, member, query))
	}
}

func TestListTransactions_SearchMatchesAmountAsTyped(t *testing.T) {
	env, member := newHistoryMember(t)
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -23_80, Counterparty: "Market"})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -23_05, Counterparty: "Bakery"})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -123_80, Counterparty: "Hotel"})

	for query, expected := range map[string][]string{
		"23.80": {"Market"}, "23,8": {"Market"}, "−€23.80": {"Market"}, "23": {"Bakery", "Market"}, "23.81": {},
		"1850": {"Studio Lumen"}, "+€1,850.00": {"Studio Lumen"}, "1\u202f850,00\u00a0€": {"Studio Lumen"}, "9999999999": {},
	} {
		assert.Equal(t, expected, searchHistory(env, member, query), "query=%q", query)
	}
}

func TestListTransactions_FiltersByDirection(t *testing.T) {
	env, member := newHistoryMember(t)
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: "Market"})

	assert.Equal(t, []string{"Studio Lumen"}, getCounterparties(getHistoryPage(env, member, "direction=in")))
	assert.Equal(t, []string{"Market"}, getCounterparties(getHistoryPage(env, member, "direction=out")))
}

func TestListTransactions_FiltersByCategoryAndMonth(t *testing.T) {
	env, member := newHistoryMember(t)
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: "January market"})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: "Metro", Category: ledger.CategoryTransport})
	env.Clock.Set(time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC))
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -100, Counterparty: "February market"})

	assert.Equal(t, []string{"January market"}, getCounterparties(getHistoryPage(env, member, "category=groceries&month=2027-01")))
}

func TestListTransactions_FeesCategoryIncludesPaymentsWithFee(t *testing.T) {
	env, member := newHistoryMember(t)
	env.PostTransaction(member, ledger.Transaction{Kind: ledger.KindATM, Category: ledger.CategoryCash, AmountMinor: -20_00, FeeMinor: 1_00, Counterparty: "ATM"})

	assert.Equal(t, []string{"ATM"}, getCounterparties(getHistoryPage(env, member, "category=fees")))
}

func TestListTransactions_RejectsMalformedCursor(t *testing.T) {
	env, member := newHistoryMember(t)

	for _, cursor := range []string{"abc", "1_2", "9223372036854775807_" + member.UserID.String()} {
		env.Get(member, "/transactions?cursor="+cursor).RequireError(400, "invalid_cursor")
	}
}

func TestListTransactions_RejectsQueryAbove100Characters(t *testing.T) {
	env, member := newHistoryMember(t)

	env.Get(member, "/transactions?query="+strings.Repeat("a", 100)).RequireSuccess()
	body := env.Get(member, "/transactions?query="+strings.Repeat("a", 101)).RequireError(400, "invalid_request")

	assert.Equal(t, "query", *body.Field)
}

func TestGetMerchantSummary_SumsTheMonthNetOfRefundsAndDeclines(t *testing.T) {
	env, member := newHistoryMember(t)
	paymentID := env.PostTransaction(member, ledger.Transaction{AmountMinor: -30_00, Counterparty: "Marché Bastille"})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -20_00, Counterparty: "MARCHE BASTILLE"})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: 5_00, Counterparty: "Marché Bastille"})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -99_00, Counterparty: "Marché Bastille", Status: ledger.StatusFailed})
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -7_00, Counterparty: "Metro"})
	env.Clock.Advance(31 * 24 * time.Hour)
	env.PostTransaction(member, ledger.Transaction{AmountMinor: -40_00, Counterparty: "Marché Bastille"})

	summary := testenv.Decode[apigen.MerchantSummary](env.Get(member, fmt.Sprintf("/transactions/%s/merchant-summary", paymentID)))

	assert.Equal(t, apigen.MerchantSummary{Month: "2027-01", TotalMinor: 45_00, PaymentCount: 2}, summary)
}

func TestGetMerchantSummary_HidesOtherMembersTransaction(t *testing.T) {
	env, member := newHistoryMember(t)
	paymentID := env.PostTransaction(member, ledger.Transaction{AmountMinor: -30_00})

	env.Get(env.CreateMember(devserver.MemberOptions{}), fmt.Sprintf("/transactions/%s/merchant-summary", paymentID)).RequireError(404, "not_found")
}
