package transfer_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func (f fixture) createSubmissions(count int, request apigen.TransferDraftRequest) []apigen.TransferSubmission {
	submissions := make([]apigen.TransferSubmission, count)
	for index := range submissions {
		submissions[index] = testenv.NewSubmission(f.CreateDraft(f.sender, request))
	}
	return submissions
}

func (f fixture) submitConcurrently(submissions []apigen.TransferSubmission) []testenv.Response {
	return testenv.RunConcurrently(len(submissions), func(index int) testenv.Response { return f.SubmitTransfer(f.sender, submissions[index]) })
}

func (f fixture) waitForBlockedQueries(expectedCount int) {
	f.WaitUntil("the queries wait for a lock", func() bool {
		var count int
		require.NoError(f.t, f.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&count).Error)
		return count == expectedCount
	})
}

func TestSubmitTransfer_ConcurrentDebitsNeverOverdraw(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.sender = f.CreateMember(devserver.MemberOptions{BalanceMinor: 50_00, Plan: "premium"})
	submissions := f.createSubmissions(6, testenv.NewMemberRequest(f.recipient, 10_00))

	responses := f.submitConcurrently(submissions)

	assert.Equal(t, map[string]int{"": 5, "insufficient_funds": 1}, countErrorCodes(responses))
	assert.EqualValues(t, 0, f.getBalance(f.sender))
	assert.EqualValues(t, 50_00, f.getBalance(f.recipient))
}

func TestSubmitTransfer_LastFreeTransferGoesToOneOfTwo(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.sendToRecipient(1_00)
	f.sendToRecipient(1_00)
	submissions := f.createSubmissions(2, testenv.NewMemberRequest(f.recipient, 10_00))

	responses := f.submitConcurrently(submissions)

	assert.Equal(t, map[string]int{"": 1, "fee_changed": 1}, countErrorCodes(responses))
	assert.EqualValues(t, 88_00, f.getBalance(f.sender))
}

func TestSubmitTransfer_ConcurrentTransfersNeverExceedMonthlyLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 30_000_00)
	submissions := f.createSubmissions(5, f.newBankRequest(5_000_00))

	responses := f.submitConcurrently(submissions)

	assert.Equal(t, map[string]int{"": 3, "monthly_limit_exceeded": 2}, countErrorCodes(responses))
}

func TestSubmitTransfer_ConcurrentCopiesOfOneRequestPayOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	submission := testenv.NewSubmission(f.draftToRecipient(10_00))

	responses := testenv.RunConcurrently(8, func(int) testenv.Response { return f.SubmitTransfer(f.sender, submission) })

	for _, response := range responses {
		response.RequireSuccess()
		assert.JSONEq(t, string(responses[0].Body), string(response.Body))
	}
	assert.EqualValues(t, 90_00, f.getBalance(f.sender))
}

func TestSubmitTransfer_ConcurrentDraftsWithOneKeyPayOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	submissions := f.createSubmissions(4, testenv.NewMemberRequest(f.recipient, 10_00))
	sharedKey := uuid.New()
	for index := range submissions {
		submissions[index].IdempotencyKey = sharedKey
	}

	responses := f.submitConcurrently(submissions)

	assert.Equal(t, map[string]int{"": 1, "idempotency_conflict": 3}, countErrorCodes(responses))
	assert.EqualValues(t, 90_00, f.getBalance(f.sender))
}

func TestSubmitTransfer_OppositeTransfersDoNotDeadlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	options := devserver.MemberOptions{BalanceMinor: 100_00, Plan: "premium"}
	members := []*devserver.Member{f.CreateMember(options), f.CreateMember(options)}
	submissions := make([]apigen.TransferSubmission, 20)
	for index := range submissions {
		submissions[index] = testenv.NewSubmission(f.CreateDraft(members[index%2], testenv.NewMemberRequest(members[1-index%2], 5_00)))
	}

	responses := testenv.RunConcurrently(20, func(index int) testenv.Response { return f.SubmitTransfer(members[index%2], submissions[index]) })

	assert.Equal(t, map[string]int{"": 20}, countErrorCodes(responses))
	assert.EqualValues(t, 100_00, f.getBalance(members[0]))
}

func TestGetTransfer_WaitsForSubmissionThatStartedBeforeExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.draftToRecipient(10_00)
	// The account lock pauses the submission while it holds the draft's lock.
	tx := f.DB.Begin()
	defer tx.Rollback()
	_, err := ledger.LockAccount(tx, f.sender.UserID)
	require.NoError(t, err)
	submitted, polled := make(chan testenv.Response, 1), make(chan testenv.Response, 1)
	go func() { submitted <- f.submitDraft(draft) }()
	f.waitForBlockedQueries(1)

	f.Clock.Advance(121 * time.Second)
	go func() { polled <- f.Get(f.sender, "/transfers/"+draft.ID.String()) }()
	f.waitForBlockedQueries(2)
	require.NoError(t, tx.Commit().Error)

	assert.Equal(t, apigen.TransferStatusCompleted, testenv.Decode[apigen.Transfer](<-submitted).Status)
	assert.Equal(t, apigen.TransferStatusCompleted, testenv.Decode[apigen.Transfer](<-polled).Status)
}

func TestApplyPayoutResult_ConcurrentFailuresRefundOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.SendTransfer(f.sender, f.newBankRequest(40_00))

	errs := testenv.RunConcurrently(6, func(int) error { return f.sendPayoutWebhook(sent.ID, "failed") })

	assert.Equal(t, make([]error, 6), errs)
	assert.EqualValues(t, 100_00, f.getBalance(f.sender))
}
