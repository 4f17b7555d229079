package transfer_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/partner/partnergen"
	"florin/server/internal/transfer"
)

func (f fixture) waitUntilCompleted(sent apigen.Transfer) {
	f.WaitUntil("the transfer is completed", func() bool { return f.GetTransfer(f.sender, sent.ID).Status == apigen.TransferStatusCompleted })
}

func TestPayout_IsPendingAndDebitedUntilPartnerReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)

	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))

	assert.Equal(t, apigen.TransferStatusSubmitted, sent.Status)
	assert.EqualValues(t, "pending", f.getLatestTransaction(f.sender).Status)
	assert.EqualValues(t, 60_00, f.getBalance(f.sender))
	assert.EqualValues(t, 40_00, f.getUsage().SentMinor)
}

func TestPayout_GivesPartnerTheAmountWithoutFee(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request := f.newWorldRequest(100_00)
	request.Note = new("Invoice 12")

	sent := f.SendTransfer(f.sender, request)

	expected := partnergen.PayoutRequest{
		Type: "world", SenderID: f.sender.UserID, AmountMinor: 98_00, Currency: "EUR", ReceiveAmountMinor: 105_84, ReceiveCurrency: "USD", Reference: "Invoice 12",
		Account: &partnergen.PayeeAccount{Name: "Maya Johnson", Country: "US", BankCode: "110000000", AccountNumber: "000123456789"},
	}
	assert.Equal(t, expected, f.WaitForPayout(sent.ID).Request)
}

func TestPayout_CompletesOnWebhook(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))

	f.AdvancePayout(sent.ID, simulator.PayoutsSucceed)

	assert.Equal(t, apigen.TransferStatusCompleted, f.GetTransfer(f.sender, sent.ID).Status)
	assert.EqualValues(t, "completed", f.getLatestTransaction(f.sender).Status)
	assert.EqualValues(t, 60_00, f.getBalance(f.sender))
}

func TestPayout_FailureGivesBackAmountFeeAndLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.SendTransfer(f.sender, f.newWorldRequest(100_00))

	f.AdvancePayout(sent.ID, simulator.PayoutsFail)

	assert.Equal(t, new(apigen.TransferFailureReasonRejected), f.GetTransfer(f.sender, sent.ID).FailureReason)
	assert.EqualValues(t, 100_00, f.getBalance(f.sender))
	assert.EqualValues(t, 0, f.getUsage().SentMinor)
}

func TestPayout_ReturnAfterCompletionRefunds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.SendTransfer(f.sender, f.newWorldRequest(100_00))
	f.AdvancePayout(sent.ID, simulator.PayoutsReturn)

	f.AdvancePayout(sent.ID, simulator.PayoutsReturn)

	assert.Equal(t, new(apigen.TransferFailureReasonReturned), f.GetTransfer(f.sender, sent.ID).FailureReason)
	assert.EqualValues(t, "reversed", f.getLatestTransaction(f.sender).Status)
	assert.EqualValues(t, 100_00, f.getBalance(f.sender))
}

func TestPayout_ReturnInLaterMonthLeavesThatMonthsLimitAlone(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))
	f.Clock.Set(time.Date(2027, time.February, 2, 9, 0, 0, 0, time.UTC))
	f.sendToRecipient(10_00)

	require.NoError(t, f.sendPayoutWebhook(sent.ID, "returned"))

	assert.EqualValues(t, 10_00, f.getUsage().SentMinor)
}

func TestPayout_ReturnToClosedAccountBecomesPayable(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 40_00)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))
	f.AdvancePayout(sent.ID, simulator.PayoutsSucceed)
	f.SetAccountStatus(f.sender.UserID, ledger.AccountClosed)

	require.NoError(t, f.sendPayoutWebhook(sent.ID, "returned"))

	assert.EqualValues(t, 40_00, f.GetAccount(f.sender.UserID).PayableMinor)
}

func TestApplyPayoutResult_ReturnDuringErasureDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 40_00)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))
	f.AdvancePayout(sent.ID, simulator.PayoutsSucceed)
	webhookErr := make(chan error, 1)

	erasureErr := f.DB.Transaction(func(tx *gorm.DB) error {
		_, err := ledger.LockAccount(tx, f.sender.UserID)
		require.NoError(t, err)
		go func() { webhookErr <- f.sendPayoutWebhook(sent.ID, "returned") }()
		f.WaitUntil("the webhook waits for the account lock", func() (isWaiting bool) {
			query := "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
			require.NoError(t, f.DB.Raw(query).Scan(&isWaiting).Error)
			return isWaiting
		})
		return transfer.EraseUserData(tx, f.sender.UserID)
	})

	require.NoError(t, erasureErr)
	assert.NoError(t, <-webhookErr)
}

func TestApplyPayoutResult_SettlesOnceForDuplicateAndReorderedWebhooks(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		deliveries           string
		expectedStatus       apigen.TransferStatus
		expectedBalanceMinor int64
	}{
		{"completed completed", "completed", 60_00},
		{"failed failed", "failed", 100_00},
		{"completed returned returned", "failed", 100_00},
		{"returned completed", "failed", 100_00},
		{"completed returned completed", "failed", 100_00},
		{"failed returned", "failed", 100_00},
		{"completed failed", "completed", 60_00},
	}
	for _, testCase := range testCases {
		t.Run(testCase.deliveries, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, 100_00)
			sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))

			for status := range strings.FieldsSeq(testCase.deliveries) {
				require.NoError(t, f.sendPayoutWebhook(sent.ID, apigen.PayoutResultEventStatus(status)))
			}

			assert.Equal(t, testCase.expectedStatus, f.GetTransfer(f.sender, sent.ID).Status)
			assert.Equal(t, testCase.expectedBalanceMinor, f.getBalance(f.sender))
		})
	}
}

func TestApplyPayoutResult_RefusesToReturnMemberTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.sendToRecipient(40_00)

	err := f.sendPayoutWebhook(sent.ID, "returned")

	var webhookError *simulator.WebhookError
	require.ErrorAs(t, err, &webhookError)
	assert.Equal(t, http.StatusNotFound, webhookError.Status)
}

func TestProcessPayout_PaysOnceWhenTaskRunsTwice(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))
	f.WaitForPayout(sent.ID)

	require.NoError(t, f.App.Services.Transfers.ProcessPayout(t.Context(), sent.ID))

	assert.Equal(t, 1, f.WaitForPayout(sent.ID).RequestCount)
	assert.EqualValues(t, 60_00, f.getBalance(f.sender))
}

func TestProcessPayout_KeepsMoneyPendingWhilePartnerIsUnreachable(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.setPayoutMode(simulator.PayoutsUnreachable)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))

	require.Error(t, f.App.Services.Transfers.ProcessPayout(t.Context(), sent.ID))

	assert.Equal(t, apigen.TransferStatusSubmitted, f.GetTransfer(f.sender, sent.ID).Status)
	assert.EqualValues(t, 60_00, f.getBalance(f.sender))
}

func TestEnqueueDuePayouts_ResolvesPartnerTimeoutByLookup(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.setPayoutMode(simulator.PayoutsTimeOut)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))
	f.WaitForPayout(sent.ID)

	f.Clock.Advance(time.Minute)
	f.RunPeriodicTasks()

	f.waitUntilCompleted(sent)
	assert.Equal(t, 1, f.WaitForPayout(sent.ID).RequestCount)
}

func TestEnqueueDuePayouts_RecoversPayoutAfterRedisFlush(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	// The pause keeps the task in Redis until the flush removes it.
	require.NoError(t, asynq.NewInspectorFromRedisClient(f.Redis).PauseQueue("default"))
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))
	require.NoError(t, f.Redis.FlushDB(t.Context()).Err())

	f.Clock.Advance(time.Minute)
	f.RunPeriodicTasks()

	f.AdvancePayout(sent.ID, simulator.PayoutsSucceed)
	assert.Equal(t, apigen.TransferStatusCompleted, f.GetTransfer(f.sender, sent.ID).Status)
}

func TestPayout_IsSentAfterBeneficiaryIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.CreateDraft(f.sender, f.newBankRequest(40_00))
	f.Send(f.sender, http.MethodDelete, "/beneficiaries/"+draft.BeneficiaryID.String(), nil).RequireSuccess()

	sent := testenv.Decode[apigen.Transfer](f.submitDraft(draft))

	assert.Equal(t, simulator.AnnaWeberIBAN, f.WaitForPayout(sent.ID).Request.Account.IBAN)
}

func TestApplyPayoutResult_PublishesToSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	otherURL, err := f.StartInstance()
	require.NoError(t, err)
	socket := f.ConnectEvents(otherURL, f.sender)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))
	expectedEvents := []apigen.LiveEvent{{Type: "account_changed"}, {Type: "transfer_changed", ID: &sent.ID}}
	require.Equal(t, expectedEvents, []apigen.LiveEvent{socket.ReadEvent(), socket.ReadEvent()})

	f.AdvancePayout(sent.ID, simulator.PayoutsSucceed)

	assert.Equal(t, expectedEvents, []apigen.LiveEvent{socket.ReadEvent(), socket.ReadEvent()})
}
