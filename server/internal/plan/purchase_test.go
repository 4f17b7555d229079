package plan_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/fakestore"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/plan"
)

type verifierFunc func(receipt string) (plan.Purchase, error)

func (verify verifierFunc) VerifyReceipt(_ context.Context, receipt string) (plan.Purchase, error) {
	return verify(receipt)
}

func TestGetPlan_ListsPricesAndYearlySaving(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")

	overview := testenv.Decode[apigen.PlanOverview](f.Get(f.member, "/plan"))

	assert.Equal(t, apigen.PremiumPrices{MonthlyMinor: 300, YearlyMinor: 2500, YearlySavingMinor: 1100}, overview.Prices)
}

func TestSubmitReceipt_YearlyRenewsInTwelveMonths(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")

	f.subscribe(plan.PeriodYear)

	assert.Equal(t, summary{period: "year", end: "2028-01-12", willRenew: true}, f.getSummary())
}

func TestSubmitReceipt_CountsReceiptOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	receipt := f.subscribe(plan.PeriodMonth)
	f.setDate("2027-01-20")

	f.submitReceipt(f.member, receipt).RequireSuccess()

	assert.Equal(t, "2027-02-12", f.getSummary().end)
}

func TestSubmitReceipt_ServesOneOfTwoConcurrentUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	members := []*devserver.Member{f.member, f.CreateMember(devserver.MemberOptions{})}
	receipt := fakestore.Receipt{PurchaseID: "shared", Period: plan.PeriodYear, PurchasedAt: f.Clock.Now()}

	errorCodes := testenv.RunConcurrently(2, func(index int) string { return f.submitReceipt(members[index], receipt).GetErrorCode() })

	assert.ElementsMatch(t, []string{"", "receipt_already_used"}, errorCodes)
}

func TestSubmitReceipt_RejectsUnverifiedReceipt(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")

	f.Send(f.member, http.MethodPost, "/plan/receipts", apigen.ReceiptSubmission{Receipt: "premium"}).RequireError(422, "invalid_receipt")

	assert.Equal(t, freeSummary, f.getSummary())
}

func TestSubmitReceipt_RejectsExpiredPurchase(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	receipt := fakestore.Receipt{PurchaseID: "old", Period: plan.PeriodMonth, PurchasedAt: parseNoon(t, "2026-10-01"), CancelledAt: parseNoon(t, "2026-10-02")}

	f.submitReceipt(f.member, receipt).RequireError(422, "receipt_expired")
}

func TestSubmitReceipt_ShorterPurchaseKeepsLongerOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.subscribe(plan.PeriodYear)

	f.subscribe(plan.PeriodMonth)

	assert.Equal(t, "2028-01-12", f.getSummary().end)
}

func TestSubmitReceipt_AnswersBillingUnavailableWithoutStoreAdapter(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.App.Services.Plans.Verifier = plan.UnavailableVerifier{}
	receipt := fakestore.Receipt{PurchaseID: "purchase", Period: plan.PeriodYear, PurchasedAt: f.Clock.Now()}

	f.submitReceipt(f.member, receipt).RequireError(503, "billing_unavailable")

	assert.Equal(t, freeSummary, f.getSummary())
}

func TestCancel_KeepsPremiumThroughLastPaidDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.cancel(f.subscribe(plan.PeriodMonth))

	f.setDate("2027-02-12")

	assert.Equal(t, summary{period: "month", end: "2027-02-12"}, f.getSummary())
}

func TestCancel_LapsesWithoutPeriodicTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.cancel(f.subscribe(plan.PeriodMonth))

	f.setDate("2027-02-13")

	assert.Equal(t, freeSummary, f.getSummary())
}

func TestRenewSubscriptions_ClampsEachPeriodFromOriginalDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-31")
	f.subscribe(plan.PeriodMonth)
	firstEnd := f.getSummary().end
	f.setDate("2027-03-01")

	f.RunPeriodicTasks()

	assert.Equal(t, []string{"2027-02-28", "2027-03-31"}, []string{firstEnd, f.getSummary().end})
}

func TestRenewSubscriptions_LapsesWhenStoreStopsRenewing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	receipt := f.subscribe(plan.PeriodMonth)
	f.App.Services.Plans.Verifier = verifierFunc(func(encoded string) (plan.Purchase, error) {
		return plan.Purchase{ID: receipt.PurchaseID, Receipt: encoded, Period: plan.PeriodMonth, ExpiresAt: parseNoon(t, "2027-02-12")}, nil
	})
	f.setDate("2027-02-13")

	f.RunPeriodicTasks()

	assert.Equal(t, freeSummary, f.getSummary())
}
