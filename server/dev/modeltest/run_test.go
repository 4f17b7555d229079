package modeltest

import (
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/fakestore"
	"florin/server/dev/testenv"
	"florin/server/internal/clock"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/plan"
)

const stepCount = 300

var seedCount = flag.Uint64("seeds", 2, "number of seeded runs of 300 operations")

// run is one seeded sequence of operations.
type run struct {
	*testenv.Env
	t       *testing.T
	random  *rand.Rand
	today   time.Time
	members []*memberModel
	payouts []*payoutModel
	// repeats holds the calls made so far that must change nothing when they arrive again.
	repeats []func()
}

var operations = []struct {
	name   string
	weight int
	apply  func(*run, *memberModel)
}{
	{"member transfer", 18, (*run).sendToMember},
	{"bank transfer", 4, (*run).sendToBank},
	{"phone top-up", 2, (*run).sendToPhone},
	{"world transfer", 4, (*run).sendAbroad},
	{"payout result", 10, (*run).reportPayoutResult},
	{"debit-card top-up", 8, (*run).topUpByCard},
	{"bank credit", 4, (*run).receiveBankCredit},
	{"card purchase", 10, (*run).payByCard},
	{"withdrawal", 8, (*run).withdrawCash},
	{"3-D Secure payment", 3, (*run).payWithChallenge},
	{"card event before its authorization", 3, (*run).sendEventBeforeAuthorization},
	{"clearing", 8, (*run).clearPayment},
	{"reversal", 4, (*run).reversePayment},
	{"refund", 3, (*run).refundPayment},
	{"subscription", 2, (*run).buyPremiumMonth},
	{"repeated call", 10, (*run).repeatEarlierCall},
	{"later day", 2, (*run).advanceDays},
}

func TestServer_MatchesReferenceModel(t *testing.T) {
	for seed := range *seedCount {
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) {
			t.Parallel()
			r := startRun(t, seed)
			for step := range stepCount {
				name := r.applyRandomOperation()
				r.requireMatchingState(fmt.Sprintf("step=%d operation=%q", step, name))
			}
		})
	}
}

func startRun(t *testing.T, seed uint64) *run {
	r := &run{Env: testenv.New(t), t: t, random: rand.New(rand.NewPCG(seed, 0)), today: clock.StartOfDay(testenv.StartTime)}
	for _, country := range []string{"FR", "BE", "GB"} {
		member := r.CreateMember(devserver.MemberOptions{ResidenceCountry: country})
		currency, request := "EUR", apigen.BeneficiaryRequest{Name: "Anna Weber", IBAN: new("DE89370400440532013000")}
		if country == "GB" {
			currency, request = "GBP", apigen.BeneficiaryRequest{Name: "James Smith", Country: &country, SortCode: new("200000"), AccountNumber: new("55779911")}
		}
		beneficiary := testenv.Decode[apigen.Beneficiary](r.Send(member, http.MethodPost, "/beneficiaries", request))
		r.members = append(r.members, &memberModel{Member: member, currency: currency, beneficiary: beneficiary, months: map[string]*monthModel{}})
	}
	return r
}

func (r *run) applyRandomOperation() string {
	var weightedIndexes []int
	for index, operation := range operations {
		for range operation.weight {
			weightedIndexes = append(weightedIndexes, index)
		}
	}
	operation := operations[pickElement(r, weightedIndexes)]
	operation.apply(r, pickElement(r, r.members))
	return operation.name
}

type observedState struct {
	BalanceMinor, OwedMinor, SentMinor int64
	Used, Limit                        allowance
}

func (r *run) requireMatchingState(description string) {
	for index, member := range r.members {
		used, limit := member.getAllowance(r.today)
		expected := observedState{max(member.netMinor, 0), max(-member.netMinor, 0), member.getMonth(r.today).sentMinor, *used, limit}

		account := r.GetAccount(member.UserID)
		usage, err := plan.GetUsage(r.DB, member.UserID, r.Clock.Now())
		require.NoError(r.t, err)
		actual := observedState{
			account.BalanceMinor, account.OwedMinor, usage.SentMinor,
			allowance{usage.FreeTransfersUsed, usage.FreeATMUsed}, allowance{usage.FreeTransfersLimit, usage.FreeATMLimit},
		}
		require.Equal(r.t, expected, actual, "%s member_index=%d", description, index)
	}
}

func pickElement[Element any](r *run, elements []Element) Element {
	return elements[r.random.IntN(len(elements))]
}

// pickAmountMinor mixes everyday amounts with ones that reach the balance and the limits.
func (r *run) pickAmountMinor() int64 {
	return 3_00 + r.random.Int64N(pickElement(r, []int64{50_00, 50_00, 600_00, 4_997_00}))
}

// callRepeatably makes call now, and offers it to repeatEarlierCall.
func (r *run) callRepeatably(call func()) {
	call()
	r.repeats = append(r.repeats, call)
}

func (r *run) sendWebhook(path string, event any) {
	r.callRepeatably(func() { require.NoError(r.t, r.Simulator.SendWebhook(r.t.Context(), path, event, nil)) })
}

func (r *run) repeatEarlierCall(*memberModel) {
	if len(r.repeats) > 0 {
		pickElement(r, r.repeats)()
	}
}

// advanceDays moves by an even number of days, so that no hold is at exactly its seven-day expiry.
func (r *run) advanceDays(*memberModel) {
	r.today = r.today.AddDate(0, 0, 2+2*r.random.IntN(10))
	r.Clock.Set(r.today.Add(10 * time.Hour))
	r.RunPeriodicTasks()

	for _, member := range r.members {
		for _, payment := range member.payments {
			if r.today.After(payment.day.AddDate(0, 0, 7)) {
				payment.releaseHold()
			}
		}
	}
}

// buyPremiumMonth buys a month that is cancelled at once, so that it lapses later in the run.
func (r *run) buyPremiumMonth(member *memberModel) {
	if member.hasPremium(r.today) {
		return
	}
	receipt := fakestore.Receipt{PurchaseID: uuid.NewString(), Period: plan.PeriodMonth, PurchasedAt: r.Clock.Now(), CancelledAt: r.Clock.Now()}
	r.Send(member.Member, http.MethodPost, "/plan/receipts", map[string]string{"receipt": receipt.String()}).RequireSuccess()
	member.lastPremiumDay = clock.AddMonths(r.today, 1)
}
