package card_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/card"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/partner/partnergen"
)

var (
	approval = apigen.ChallengeDecision{Decision: apigen.ChallengeDecisionDecisionApprove}
	refusal  = apigen.ChallengeDecision{Decision: apigen.ChallengeDecisionDecisionDecline}
)

func (f *fixture) buildOnlinePurchase(amountMinor int64) apigen.CardPaymentEvent {
	return f.buildEvent(devserver.CardPayment{AmountMinor: amountMinor, Merchant: "Nordic Outdoor Store", Requires3DS: true})
}

func (f *fixture) openChallenge(event apigen.CardPaymentEvent) uuid.UUID {
	f.t.Helper()
	decision, err := f.scheme.SendChallenge(f.t.Context(), event)
	require.NoError(f.t, err)
	require.Equal(f.t, "challenge", formatDecision(decision))
	return *decision.ChallengeID
}

func (f *fixture) getChallenge(id uuid.UUID) apigen.Challenge {
	return testenv.Decode[apigen.Challenge](f.Get(f.member, "/3ds/"+id.String()))
}

func (f *fixture) listPendingChallenges() []apigen.Challenge {
	return testenv.Decode[apigen.ChallengeList](f.Get(f.member, "/3ds")).Items
}

func (f *fixture) approveChallenge(id uuid.UUID) apigen.Challenge {
	return testenv.Decode[apigen.Challenge](f.SendConfirmed(f.member, http.MethodPost, "/3ds/"+id.String()+"/decision", approval))
}

func (f *fixture) declineChallenge(id uuid.UUID) apigen.Challenge {
	return testenv.Decode[apigen.Challenge](f.Send(f.member, http.MethodPost, "/3ds/"+id.String()+"/decision", refusal))
}

func TestChallengePayment_IsListedAndHoldsNothing(t *testing.T) {
	f := newFixture(t, 100_00)

	f.openChallenge(f.buildOnlinePurchase(89_99))

	pending := f.listPendingChallenges()
	require.Len(t, pending, 1)
	assert.Equal(t, "Nordic Outdoor Store", pending[0].Merchant)
	assert.EqualValues(t, 100_00, f.getBalanceMinor())
}

func TestChallengePayment_RepeatedDeliveryReturnsSameChallenge(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildOnlinePurchase(89_99)

	assert.Equal(t, f.openChallenge(purchase), f.openChallenge(purchase))
}

func TestChallengePayment_DeclinesFrozenCardWithoutAsking(t *testing.T) {
	f := newFixture(t, 100_00)
	f.postToCard(f.getVirtualCard().ID, "freeze", nil).RequireSuccess()

	decision, err := f.scheme.SendChallenge(t.Context(), f.buildOnlinePurchase(89_99))

	require.NoError(t, err)
	assert.Equal(t, "card_frozen", formatDecision(decision))
	assert.Empty(t, f.listPendingChallenges())
}

func TestAuthorizePayment_DoesNotBypassPendingChallenge(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildOnlinePurchase(89_99)
	f.openChallenge(purchase)

	assert.Equal(t, "challenge", formatDecision(f.authorizePayment(purchase)))
}

func TestDecideChallenge_ApprovalHoldsAmountOnce(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildOnlinePurchase(89_99)

	challenge := f.approveChallenge(f.openChallenge(purchase))
	f.holdPayment(purchase)

	assert.Equal(t, apigen.ChallengeResultApproved, challenge.Result)
	assert.EqualValues(t, 10_01, f.getBalanceMinor())
}

func TestDecideChallenge_ApprovalNeedsConfirmation(t *testing.T) {
	f := newFixture(t, 100_00)
	challengeID := f.openChallenge(f.buildOnlinePurchase(89_99))

	f.Send(f.member, http.MethodPost, "/3ds/"+challengeID.String()+"/decision", approval).RequireError(http.StatusForbidden, "confirmation_required")

	assert.Equal(t, apigen.ChallengeResultPending, f.getChallenge(challengeID).Result)
}

func TestDecideChallenge_ApprovalChecksFundsAgain(t *testing.T) {
	f := newFixture(t, 100_00)
	challengeID := f.openChallenge(f.buildOnlinePurchase(89_99))
	f.holdPayment(f.buildPurchase(20_00))

	challenge := f.approveChallenge(challengeID)

	assert.Equal(t, new(apigen.CardDeclineReasonInsufficientFunds), challenge.DeclineReason)
	assert.EqualValues(t, 80_00, f.getBalanceMinor())
}

func TestDecideChallenge_DeclineIsFinal(t *testing.T) {
	f := newFixture(t, 100_00)
	challengeID := f.openChallenge(f.buildOnlinePurchase(89_99))
	f.declineChallenge(challengeID)

	challenge := f.approveChallenge(challengeID)

	assert.Equal(t, apigen.ChallengeResultDeclined, challenge.Result)
	assert.Equal(t, "challenge_declined", f.getOnlyTransaction().FailureReason)
}

func TestDecideChallenge_ApprovalAfterFiveMinutesExpires(t *testing.T) {
	f := newFixture(t, 100_00)
	challengeID := f.openChallenge(f.buildOnlinePurchase(89_99))
	f.Clock.Advance(5 * time.Minute)

	challenge := f.approveChallenge(challengeID)

	assert.Equal(t, apigen.ChallengeResultExpired, challenge.Result)
	assert.EqualValues(t, 100_00, f.getBalanceMinor())
}

func TestDecideChallenge_HidesChallengeOfAnotherMember(t *testing.T) {
	f := newFixture(t, 100_00)
	challengeID := f.openChallenge(f.buildOnlinePurchase(89_99))
	other := f.CreateMember(devserver.MemberOptions{})

	f.SendConfirmed(other, http.MethodPost, "/3ds/"+challengeID.String()+"/decision", approval).RequireError(http.StatusNotFound, "not_found")
}

func TestGetChallenge_ExpiresWithoutWaitingForTask(t *testing.T) {
	f := newFixture(t, 100_00)
	challengeID := f.openChallenge(f.buildOnlinePurchase(89_99))

	f.Clock.Advance(5 * time.Minute)

	assert.Empty(t, f.listPendingChallenges())
	assert.Equal(t, apigen.ChallengeResultExpired, f.getChallenge(challengeID).Result)
}

func TestExpireChallenges_DeclinesUnansweredPayment(t *testing.T) {
	f := newFixture(t, 100_00)
	f.openChallenge(f.buildOnlinePurchase(89_99))
	f.Clock.Advance(5 * time.Minute)

	f.RunPeriodicTasks()

	assert.Equal(t, "challenge_expired", f.getOnlyTransaction().FailureReason)
}

type fixedClock time.Time

func (c fixedClock) Now() time.Time { return time.Time(c) }

func TestDecideChallenge_ApprovalRacingWithExpiryHasOneResult(t *testing.T) {
	f := newFixture(t, 1_000_00)
	expectedStatuses := map[card.ChallengeResult]ledger.Status{card.ResultApproved: ledger.StatusPending, card.ResultExpired: ledger.StatusFailed}

	for round := range 10 {
		challengeID := f.openChallenge(f.buildOnlinePurchase(10_00))
		expiresAt := f.getChallenge(challengeID).ExpiresAt
		// Two instances read the clock on either side of the deadline.
		early, late := *f.App.Services.Cards, *f.App.Services.Cards
		early.Clock, late.Clock = fixedClock(expiresAt.Add(-time.Microsecond)), fixedClock(expiresAt)
		calls := []func() (*card.Challenge, error){
			func() (*card.Challenge, error) {
				return early.DecideChallenge(t.Context(), f.member.UserID, challengeID, card.ResultApproved)
			},
			func() (*card.Challenge, error) { return late.GetChallenge(t.Context(), f.member.UserID, challengeID) },
		}

		challenges := testenv.RunConcurrently(2, func(index int) *card.Challenge {
			challenge, err := calls[index]()
			assert.NoError(t, err)
			return challenge
		})

		require.Equal(t, challenges[0].Result, challenges[1].Result)
		transactions := f.listCardTransactions()
		require.Len(t, transactions, round+1)
		require.Equal(t, expectedStatuses[challenges[0].Result], transactions[round].Status)
	}
}

func TestReversePayment_EndsPendingChallenge(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildOnlinePurchase(89_99)
	challengeID := f.openChallenge(purchase)

	f.reversePayment(purchase)

	assert.Equal(t, apigen.ChallengeResultExpired, f.approveChallenge(challengeID).Result)
	assert.EqualValues(t, 100_00, f.getBalanceMinor())
}

func TestReportChallenge_TellsIssuerAfterOutage(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildOnlinePurchase(89_99)
	challengeID := f.openChallenge(purchase)
	f.scheme.IsDown.Store(true)
	f.approveChallenge(challengeID)

	f.scheme.IsDown.Store(false)
	f.RunPeriodicTasks()

	expected := partnergen.ChallengeResult{PaymentID: purchase.PaymentID, Result: "approved", PaymentApproved: true}
	assert.Equal(t, expected, f.scheme.GetChallengeResult(challengeID))
}
