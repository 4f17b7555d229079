package budget_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/testenv"
	"florin/server/internal/budget"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
)

// collectAlertTitles runs the periodic task and returns the titles of all budget alerts so far.
func (f fixture) collectAlertTitles() []string {
	f.RunPeriodicTasks()
	var titles []string
	for _, push := range f.ListPushes(f.member.UserID) {
		if push.Topic == notification.TopicBudgetAlert {
			titles = append(titles, push.Title)
		}
	}
	return titles
}

func TestSendAlerts_SendsNothingBelow80Percent(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 79_99)

	assert.Empty(t, f.collectAlertTitles())
}

func TestSendAlerts_SendsOneAt80AndOneAt100Percent(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()

	var alertCounts []int
	for _, amountMinor := range []int64{80_00, 19_99, 1, 50_00} {
		f.spendAmount(ledger.CategoryGroceries, amountMinor)
		alertCounts = append(alertCounts, len(f.collectAlertTitles()))
	}

	assert.Equal(t, []int{1, 1, 2, 2}, alertCounts)
	assert.Equal(t, []string{"Monthly budget: 80% used", "Monthly budget reached"}, f.collectAlertTitles())
}

func TestSendAlerts_SendsOnlyTheHigherOfTwoThresholdsPassedAtOnce(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 120_00)

	assert.Equal(t, []string{"Monthly budget reached"}, f.collectAlertTitles())
}

func TestSendAlerts_CountsOnlyTheCategoryOfACategoryBudget(t *testing.T) {
	f := newFixture(t)
	f.setLimit("eating_out", 100_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 500_00)
	f.spendAmount(ledger.CategoryEatingOut, 85_00)

	assert.Equal(t, []string{"Eating out budget: 80% used"}, f.collectAlertTitles())
}

func TestSendAlerts_DoesNotRepeatAfterARefund(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()

	for _, amountMinor := range []int64{85_00, -50_00, 50_00} {
		f.spendAmount(ledger.CategoryGroceries, amountMinor)
		assert.Len(t, f.collectAlertTitles(), 1)
	}
}

func TestSendAlerts_StartsAgainEachMonth(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 85_00)
	f.RunPeriodicTasks()

	f.setFebruaryDay(2)
	f.spendAmount(ledger.CategoryGroceries, 85_00)

	assert.Len(t, f.collectAlertTitles(), 2)
}

func TestSendAlerts_StartsAgainForARaisedBudget(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 100_00)
	require.Len(t, f.collectAlertTitles(), 1)

	f.setLimit("overall", 200_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 60_00)

	assert.Equal(t, []string{"Monthly budget reached", "Monthly budget: 80% used"}, f.collectAlertTitles())
}

func TestSendAlerts_SkipsAThresholdReachedBeforeTheBudgetWasSet(t *testing.T) {
	f := newFixture(t)
	f.spendAmount(ledger.CategoryGroceries, 85_00)
	f.setLimit("overall", 100_00).RequireSuccess()

	assert.Empty(t, f.collectAlertTitles())
}

func TestSendAlerts_SkipsARemovedBudget(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()
	f.setFebruaryDay(2)
	f.Send(f.member, http.MethodDelete, "/budget/limits/overall", nil).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 120_00)

	assert.Empty(t, f.collectAlertTitles())
}

func TestSendAlerts_SendsOnceFromConcurrentRuns(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()
	f.spendAmount(ledger.CategoryGroceries, 85_00)

	errs := testenv.RunConcurrently(6, func(int) error { return f.App.Services.Budgets.SendAlerts(t.Context()) })

	require.NoError(t, errors.Join(errs...))
	assert.Len(t, f.collectAlertTitles(), 1)
}

func TestEraseUserData_DeletesBudgetsAndAlerts(t *testing.T) {
	f := newFixture(t)
	f.setLimit("overall", 100_00).RequireSuccess()

	require.NoError(t, budget.EraseUserData(f.DB, f.member.UserID))

	assert.NotRegexp(t, "budget_(limits|alerts) ", f.DumpDatabase())
}
