package budget_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

// fixture is a member with 5,000.00 and a push token, on 12 January 2027.
type fixture struct {
	*testenv.Env
	member *devserver.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	env := testenv.New(t)
	member := env.CreateMember(devserver.MemberOptions{BalanceMinor: 5000_00})
	env.RegisterPushToken(member)
	return fixture{Env: env, member: member}
}

func (f fixture) spendAmount(category ledger.Category, amountMinor int64) {
	f.PostTransaction(f.member, ledger.Transaction{Category: category, AmountMinor: -amountMinor})
}

func (f fixture) setLimit(scope string, amountMinor int64) testenv.Response {
	return f.Send(f.member, http.MethodPut, "/budget/limits/"+scope, apigen.BudgetLimitRequest{AmountMinor: amountMinor})
}

func (f fixture) getBudget(rawQuery string) apigen.Budget {
	return testenv.Decode[apigen.Budget](f.Get(f.member, "/budget?"+rawQuery))
}

func (f fixture) setFebruaryDay(day int) {
	f.Clock.Set(time.Date(2027, time.February, day, 12, 0, 0, 0, time.UTC))
}

func TestGetBudget_AccumulatesSpendingUpToToday(t *testing.T) {
	f := newFixture(t)
	f.setFebruaryDay(1)
	f.spendAmount(ledger.CategoryGroceries, 10_00)
	f.setFebruaryDay(3)
	f.PostTransaction(f.member, ledger.Transaction{Kind: ledger.KindATM, Category: ledger.CategoryCash, AmountMinor: -20_00, FeeMinor: 1_00})
	f.setFebruaryDay(4)

	budget := f.getBudget("")

	assert.Equal(t, []int64{10_00, 10_00, 31_00, 31_00}, budget.CumulativeMinor)
	assert.Equal(t, int64(31_00), budget.SpentMinor)
}

func TestGetBudget_IncludesTheWholePreviousMonth(t *testing.T) {
	f := newFixture(t)
	f.spendAmount(ledger.CategoryGroceries, 10_00)
	f.setFebruaryDay(2)

	previousMinor := f.getBudget("").PreviousCumulativeMinor

	require.Len(t, previousMinor, 31)
	assert.Equal(t, []int64{0, 10_00, 10_00}, []int64{previousMinor[10], previousMinor[11], previousMinor[30]})
}

func TestGetBudget_IsNetOfRefundsAndExcludesFailedAndIncoming(t *testing.T) {
	f := newFixture(t)
	f.spendAmount(ledger.CategoryGroceries, 50_00)
	f.PostTransaction(f.member, ledger.Transaction{AmountMinor: 20_00})
	f.PostTransaction(f.member, ledger.Transaction{AmountMinor: -99_00, Status: ledger.StatusFailed})
	f.PostTransaction(f.member, ledger.Transaction{Kind: ledger.KindBankIn, Category: ledger.CategoryIncome, AmountMinor: 70_00})

	budget := f.getBudget("")

	assert.Equal(t, int64(30_00), budget.SpentMinor)
	assert.Equal(t, int64(30_00), budget.CumulativeMinor[11])
}

func TestGetBudget_ListsCategoriesWithSpendingOrBudgetLargestFirst(t *testing.T) {
	f := newFixture(t)
	f.spendAmount(ledger.CategoryGroceries, 10_00)
	f.spendAmount(ledger.CategoryTransport, 30_00)
	f.setLimit("travel", 200_00).RequireSuccess()

	assert.Equal(t, []apigen.BudgetCategory{
		{Category: "transport", SpentMinor: 30_00},
		{Category: "groceries", SpentMinor: 10_00},
		{Category: "travel", Progress: &apigen.BudgetProgress{
			LimitMinor: 200_00, RemainingMinor: 200_00, DailyAllowanceMinor: new(int64(10_00)), Status: "within_limit",
		}},
	}, f.getBudget("").Categories)
}

func TestGetBudget_RoundsDailyAllowanceDownOverDaysLeftWithToday(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 500_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 100_01)

	budget := f.getBudget("")

	assert.Equal(t, 20, *budget.RemainingDayCount)
	assert.Equal(t, int64(19_99), *budget.Progress.DailyAllowanceMinor)
}

func TestGetBudget_AllowsNothingPerDayAboveTheBudget(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 130_00)

	assert.Equal(t, &apigen.BudgetProgress{
		LimitMinor: 100_00, RemainingMinor: -30_00, DailyAllowanceMinor: new(int64(0)), Status: "limit_reached",
	}, f.getBudget("").Progress)
}

func TestGetBudget_LinksOnlyToMonthsOfTheAccount(t *testing.T) {
	f := newFixture(t)
	f.setFebruaryDay(2)

	january, february := f.getBudget("month=2027-01"), f.getBudget("month=2027-02")

	assert.Equal(t, []*string{nil, new("2027-02")}, []*string{january.PreviousMonth, january.NextMonth})
	assert.Equal(t, []*string{new("2027-01"), nil}, []*string{february.PreviousMonth, february.NextMonth})
}

func TestGetBudget_RejectsMonthOutsideTheAccountsHistory(t *testing.T) {
	f := newFixture(t)

	for _, month := range []string{"2026-12", "2027-02", "0000-01"} {
		f.Get(f.member, "/budget?month="+month).RequireError(404, "unknown_month")
	}
}

func TestSetBudgetLimit_CarriesOverToLaterMonths(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 500_00).RequireSuccess()
	f.setFebruaryDay(2)

	assert.Equal(t, int64(500_00), f.getBudget("").Progress.LimitMinor)
}

func TestRemoveBudgetLimit_LeavesEarlierMonthsUnchanged(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 500_00).RequireSuccess()
	f.setFebruaryDay(2)

	f.Send(f.member, http.MethodDelete, "/budget/limits/overall", nil).RequireSuccess()

	assert.Nil(t, f.getBudget("").Progress)
	assert.Equal(t, &apigen.BudgetProgress{LimitMinor: 500_00, RemainingMinor: 500_00, Status: "within_limit"}, f.getBudget("month=2027-01").Progress)
}

func TestSetBudgetLimit_AcceptsOneToOneMillion(t *testing.T) {
	f := newFixture(t)

	for amountMinor, expectedCode := range map[int64]string{
		-1: "invalid_budget_amount", 99: "invalid_budget_amount", 1_00: "", 1_000_000_00: "", 1_000_000_01: "invalid_budget_amount",
	} {
		assert.Equal(t, expectedCode, f.setLimit("overall", amountMinor).GetErrorCode(), "amountMinor=%d", amountMinor)
	}
}

func TestSetBudgetLimit_RejectsIncomeScope(t *testing.T) {
	newFixture(t).setLimit("income", 100_00).RequireError(400, "invalid_request")
}
