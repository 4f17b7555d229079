package offboarding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func TestCloseAccount_ClosesEmptyAccountAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	closure := testenv.Decode[apigen.Closure](f.closeAccount(apigen.ClosureRequest{}))

	assert.Equal(t, apigen.ClosureStepClosed, closure.Step)
}

func TestCloseAccount_PaysOutAmountsOutsideTransferBounds(t *testing.T) {
	t.Parallel()
	for name, balanceMinor := range map[string]int64{"below minimum": 40, "above monthly limit": 20_000_00} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, balanceMinor)
			f.closeAccount(f.newPayoutRequest()).RequireSuccess()

			f.settlePayout(simulator.PayoutsSucceed)

			closure := f.getClosure()
			assert.Equal(t, apigen.ClosureStepClosed, closure.Step)
			assert.Equal(t, &apigen.ClosurePayout{AmountMinor: balanceMinor, BeneficiaryName: "Anna Weber", Status: "completed"}, closure.Payout)
		})
	}
}

func TestCloseAccount_StaysClosingUntilPayoutCompletes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 40)
	f.closeAccount(f.newPayoutRequest()).RequireSuccess()

	f.RunPeriodicTasks()

	assert.Equal(t, ledger.AccountClosing, f.GetAccount(f.member.UserID).Status)
}

func TestCloseAccount_CreatesOnePayoutForConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	request := f.newPayoutRequest()

	errorCodes := testenv.RunConcurrently(4, func(int) string { return f.closeAccount(request).GetErrorCode() })

	var payoutCount int64
	require.NoError(t, f.DB.Table("transfers").Count(&payoutCount).Error)
	assert.Equal(t, []string{"", "", "", ""}, errorCodes)
	assert.EqualValues(t, 1, payoutCount)
}

func TestCloseAccount_CancelsCardsAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)

	f.closeAccount(f.newPayoutRequest()).RequireSuccess()

	var statuses []string
	require.NoError(t, f.DB.Table("cards").Pluck("status", &statuses).Error)
	assert.Equal(t, []string{"cancelled"}, statuses)
}

func TestCloseAccount_WaitsForCardHold(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	f.authorizePayment(10_00)

	closure := testenv.Decode[apigen.Closure](f.closeAccount(f.newPayoutRequest()))

	assert.Equal(t, apigen.ClosureStepAwaitingPendingItems, closure.Step)
	assert.Nil(t, closure.Payout)
}

func TestAdvanceClosings_PaysOutWhatClearingLeaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	paymentID := f.authorizePayment(10_00)
	f.closeAccount(f.newPayoutRequest()).RequireSuccess()
	f.sendCardEvent(paymentID, "clearing", 8_00)

	f.RunPeriodicTasks()

	assert.EqualValues(t, 17_00, f.getClosure().Payout.AmountMinor)
}

func TestAdvanceClosings_AsksForBeneficiaryWhenReversalLeavesMoney(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10_00)
	paymentID := f.authorizePayment(10_00)
	f.closeAccount(apigen.ClosureRequest{}).RequireSuccess()
	f.sendCardEvent(paymentID, "reversal", 10_00)

	f.RunPeriodicTasks()

	assert.Equal(t, apigen.ClosureStepAwaitingBeneficiary, f.getClosure().Step)
}

func TestAdvanceClosings_AsksForBeneficiaryWhenChosenOneIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	paymentID, request := f.authorizePayment(10_00), f.newPayoutRequest()
	f.closeAccount(request).RequireSuccess()
	f.Send(f.member, http.MethodDelete, "/beneficiaries/"+request.BeneficiaryID.String(), nil).RequireSuccess()
	f.sendCardEvent(paymentID, "clearing", 10_00)

	f.RunPeriodicTasks()

	assert.Equal(t, apigen.ClosureStepAwaitingBeneficiary, f.getClosure().Step)
}

func TestAdvanceClosings_EmailsOnceAfterFailedPayout(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	f.closeAccount(f.newPayoutRequest()).RequireSuccess()

	f.settlePayout(simulator.PayoutsFail)

	assert.Equal(t, 1, f.countEmails("Tell us where to send your money"))
}

func TestCloseAccount_RetriesFailedPayout(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	request := f.newPayoutRequest()
	f.closeAccount(request).RequireSuccess()
	f.settlePayout(simulator.PayoutsFail)

	f.closeAccount(request).RequireSuccess()
	f.settlePayout(simulator.PayoutsSucceed)

	assert.Equal(t, apigen.ClosureStepClosed, f.getClosure().Step)
}

func TestAdvanceClosings_ClosesOnceAmountOwedIsRepaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10_00)
	paymentID := f.authorizePayment(10_00)
	f.closeAccount(apigen.ClosureRequest{}).RequireSuccess()
	f.sendCardEvent(paymentID, "clearing", 12_00)
	f.RunPeriodicTasks()
	require.Equal(t, apigen.ClosureStepAwaitingRepayment, f.getClosure().Step)

	_, err := f.SendBankCredit(t.Context(), devserver.BankCredit{UserID: f.member.UserID, AmountMinor: 2_00, SenderName: "Savings account"})
	require.NoError(t, err)
	f.RunPeriodicTasks()

	assert.Equal(t, apigen.ClosureStepClosed, f.getClosure().Step)
}

func TestAdvanceClosings_EmailsOnceWhenClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.closeAccount(apigen.ClosureRequest{}).RequireSuccess()
	f.closeAccount(apigen.ClosureRequest{}).RequireSuccess()

	assert.Equal(t, 1, f.countEmails("Your Florin account is closed"))
}

func TestCloseAccount_RequiresBeneficiaryForRemainder(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 40)

	f.closeAccount(apigen.ClosureRequest{}).RequireError(422, "payout_beneficiary_required")

	assert.Equal(t, ledger.AccountActive, f.GetAccount(f.member.UserID).Status)
}

func TestCloseAccount_RejectsBeneficiaryOfAnotherMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 40)
	beneficiary := f.CreateBeneficiary(f.CreateMember(devserver.MemberOptions{}), simulator.AnnaWeberIBAN)

	f.closeAccount(apigen.ClosureRequest{BeneficiaryID: &beneficiary.ID}).RequireError(404, "not_found")
}

func TestCloseAccount_RejectsFrozenAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	request := f.newPayoutRequest()
	f.SetAccountStatus(f.member.UserID, ledger.AccountFrozen)

	f.closeAccount(request).RequireError(422, "account_frozen")
}

func TestCloseAccount_RejectsAmountOwed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10_00)
	f.sendCardEvent(f.authorizePayment(10_00), "clearing", 12_00)

	f.closeAccount(apigen.ClosureRequest{}).RequireError(422, "amount_owed")
}

func TestCloseAccount_RejectsRecentPasswordReset(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.member = f.ResetPassword(f.member, "another-long-password")

	f.closeAccount(apigen.ClosureRequest{}).RequireError(403, "temporarily_restricted")
}

func TestNotifyPayables_EmailsLateRefundOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10_00)
	paymentID := f.authorizePayment(10_00)
	f.sendCardEvent(paymentID, "clearing", 10_00)
	f.closeAccount(apigen.ClosureRequest{}).RequireSuccess()

	f.sendCardEvent(paymentID, "refund", 7_50)

	assert.Equal(t, 1, f.countEmails("Money has reached your closed Florin account"))
	assert.Contains(t, f.GetLatestMessage(f.member.Email).Body, "€7.50")
}

func TestGetClosure_ShowsReturnedPayoutAsPayable(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 25_00)
	f.closeAccount(f.newPayoutRequest()).RequireSuccess()

	// A payout in this mode completes in the first step and comes back in the second.
	f.settlePayout(simulator.PayoutsReturn)
	f.settlePayout(simulator.PayoutsReturn)

	assert.EqualValues(t, 25_00, f.getClosure().PayableMinor)
}
