package plan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/testenv"
	"florin/server/internal/plan"
)

func TestGrantReferralMonths_ClampsToMonthEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2026-12-31")

	f.grantTwoMonths()

	assert.Equal(t, summary{period: "referral", end: "2027-02-28"}, f.getSummary())
}

func TestGrantReferralMonths_ExtendsFromOriginalDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2026-12-31")
	f.grantTwoMonths()
	f.setDate("2027-02-10")

	f.grantTwoMonths()

	assert.Equal(t, "2027-04-30", f.getSummary().end)
}

func TestGrantReferralMonths_StartsAgainAfterLapse(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.grantTwoMonths()
	f.setDate("2027-06-01")

	f.grantTwoMonths()

	assert.Equal(t, "2027-08-01", f.getSummary().end)
}

func TestGrantReferralMonths_AddsConcurrentGrants(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")

	testenv.RunConcurrently(4, func(int) bool { f.grantTwoMonths(); return true })

	assert.Equal(t, "2027-09-12", f.getSummary().end)
}

func TestGrantReferralMonths_BanksDuringBilledPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.subscribe(plan.PeriodMonth)

	f.grantTwoMonths()

	assert.Equal(t, summary{period: "month", end: "2027-02-12", willRenew: true, bankedMonths: 2}, f.getSummary())
}

func TestBankedMonths_StartWhenBilledPeriodEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.cancel(f.subscribe(plan.PeriodMonth))
	f.grantTwoMonths()

	f.setDate("2027-02-13")

	assert.Equal(t, summary{period: "referral", end: "2027-04-12"}, f.getSummary())
}

func TestBankedMonths_SurviveLateRenewal(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.subscribe(plan.PeriodMonth)
	f.grantTwoMonths()
	f.setDate("2027-02-20")

	f.RunPeriodicTasks()

	assert.Equal(t, summary{period: "month", end: "2027-03-12", willRenew: true, bankedMonths: 2}, f.getSummary())
}

func TestSubscribe_BanksRemainderOfReferralPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.grantTwoMonths()
	f.setDate("2027-02-02")

	f.subscribe(plan.PeriodYear)

	assert.Equal(t, summary{period: "year", end: "2028-02-02", willRenew: true, bankedMonths: 1, bankedDays: 10}, f.getSummary())
}

func TestSubscribe_BanksNothingOfEndedReferralPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.grantTwoMonths()
	f.setDate("2027-04-01")

	f.subscribe(plan.PeriodMonth)

	assert.Equal(t, summary{period: "month", end: "2027-05-01", willRenew: true}, f.getSummary())
}

func TestSubmitReceipt_EndedPurchaseLeavesReferralPeriodUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	receipt := f.cancel(f.subscribe(plan.PeriodMonth))
	f.setDate("2027-06-01")
	f.grantTwoMonths()

	f.submitReceipt(f.member, receipt).RequireSuccess()

	assert.Equal(t, summary{period: "referral", end: "2027-08-01"}, f.getSummary())
}
