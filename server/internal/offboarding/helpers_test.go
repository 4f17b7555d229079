package offboarding_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/offboarding"
)

const day = 24 * time.Hour

// fixture is one member who is about to leave.
type fixture struct {
	*testenv.Env
	t      *testing.T
	member *devserver.Member
}

func newFixture(t *testing.T, balanceMinor int64) *fixture {
	t.Helper()
	env := testenv.New(t)
	return &fixture{Env: env, t: t, member: env.CreateMember(devserver.MemberOptions{BalanceMinor: balanceMinor})}
}

func (f *fixture) getClosure() apigen.Closure {
	return testenv.Decode[apigen.Closure](f.Get(f.member, "/closure"))
}

func (f *fixture) closeAccount(request apigen.ClosureRequest) testenv.Response {
	return f.SendConfirmed(f.member, http.MethodPost, "/closure", request)
}

func (f *fixture) newPayoutRequest() apigen.ClosureRequest {
	return apigen.ClosureRequest{BeneficiaryID: new(f.CreateBeneficiary(f.member, simulator.AnnaWeberIBAN).ID)}
}

func (f *fixture) requestDeletion() testenv.Response {
	return f.SendConfirmed(f.member, http.MethodPost, "/deletion", struct{}{})
}

// settlePayout moves the closing payout one step on under mode, then runs the periodic tasks.
func (f *fixture) settlePayout(mode simulator.PayoutMode) {
	f.t.Helper()
	state, err := offboarding.GetState(f.DB, f.member.UserID)
	require.NoError(f.t, err)
	f.AdvancePayout(state.Payout.ID, mode)
	f.RunPeriodicTasks()
}

// authorizePayment places a card hold and returns its payment ID.
func (f *fixture) authorizePayment(amountMinor int64) string {
	f.t.Helper()
	payment := devserver.CardPayment{UserID: f.member.UserID, Kind: "card", AmountMinor: amountMinor, Merchant: "Atelier Nord"}
	return testenv.Decode[struct{ PaymentID string }](f.Send(nil, http.MethodPost, "/dev/card-payments", payment)).PaymentID
}

// sendCardEvent sends a "clearing", "reversal" or "refund".
func (f *fixture) sendCardEvent(paymentID, event string, amountMinor int64) {
	f.t.Helper()
	f.Send(nil, http.MethodPost, "/dev/card-payments/"+paymentID+"/"+event, map[string]int64{"amountMinor": amountMinor}).RequireSuccess()
}

func (f *fixture) runTasksAfter(duration time.Duration) {
	f.t.Helper()
	f.Clock.Advance(duration)
	f.RunPeriodicTasks()
}

func (f *fixture) countEmails(subject string) (count int) {
	f.RunPeriodicTasks()
	for _, sentSubject := range f.ListSubjects(f.member.Email) {
		if sentSubject == subject {
			count++
		}
	}
	return count
}
