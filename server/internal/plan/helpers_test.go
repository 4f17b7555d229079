package plan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/devserver"
	"florin/server/dev/fakestore"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/plan"
)

// fixture is one member on the Free plan.
type fixture struct {
	*testenv.Env
	t      *testing.T
	member *devserver.Member
}

func newFixture(t *testing.T, date string) *fixture {
	t.Helper()
	env := testenv.New(t, func(options *devserver.Options) { options.StartTime = parseNoon(t, date) })
	return &fixture{Env: env, t: t, member: env.CreateMember(devserver.MemberOptions{})}
}

func parseNoon(t *testing.T, date string) time.Time {
	t.Helper()
	midnight, err := time.Parse(time.DateOnly, date)
	require.NoError(t, err)
	return midnight.Add(12 * time.Hour)
}

func (f *fixture) setDate(date string) {
	f.Clock.Set(parseNoon(f.t, date))
}

func (f *fixture) submitReceipt(member *devserver.Member, receipt fakestore.Receipt) testenv.Response {
	return f.Send(member, http.MethodPost, "/plan/receipts", apigen.ReceiptSubmission{Receipt: receipt.String()})
}

func (f *fixture) subscribe(period plan.Period) fakestore.Receipt {
	f.t.Helper()
	receipt := fakestore.Receipt{PurchaseID: "purchase-" + string(period), Period: period, PurchasedAt: f.Clock.Now()}
	f.submitReceipt(f.member, receipt).RequireSuccess()
	return receipt
}

func (f *fixture) cancel(receipt fakestore.Receipt) fakestore.Receipt {
	f.t.Helper()
	receipt.CancelledAt = f.Clock.Now()
	f.submitReceipt(f.member, receipt).RequireSuccess()
	return receipt
}

func (f *fixture) grantTwoMonths() {
	f.t.Helper()
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) error {
		return plan.GrantReferralMonths(tx, f.member.UserID, 2, f.Clock.Now())
	}))
}

// summary is a subscription in a form that a test can write as a literal.
type summary struct {
	period       string
	end          string
	willRenew    bool
	bankedMonths int
	bankedDays   int
}

var freeSummary = summary{}

func (f *fixture) getSummary() summary {
	f.t.Helper()
	overview := testenv.Decode[apigen.PlanOverview](f.Get(f.member, "/plan"))
	subscription := overview.Subscription
	require.Equal(f.t, subscription.Plan, overview.Usage.Plan, "plan of the subscription and of the usage")
	if subscription.Plan == apigen.PlanNameFree {
		return freeSummary
	}
	return summary{
		period: string(*subscription.Period), end: subscription.CurrentPeriodEnd.String(), willRenew: subscription.WillRenew,
		bankedMonths: subscription.ReferralMonthsBanked, bankedDays: subscription.ReferralDaysBanked,
	}
}
