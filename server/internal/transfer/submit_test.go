package transfer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func TestSubmitTransfer_MovesMoneyToMemberAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)

	sent := f.sendToRecipient(45_00)

	assert.Equal(t, apigen.TransferStatusCompleted, sent.Status)
	assert.EqualValues(t, 55_00, f.getBalance(f.sender))
	assert.EqualValues(t, 45_00, f.getBalance(f.recipient))
}

func TestSubmitTransfer_ShowsRecipientTheSenderAndNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request := testenv.NewMemberRequest(f.recipient, 45_00)
	request.Note = new("  Concert\ntickets ")

	f.SendTransfer(f.sender, request)

	credit := f.getLatestTransaction(f.recipient)
	assert.EqualValues(t, "p2p_in", credit.Kind)
	assert.Equal(t, "Camille Martin", credit.Counterparty)
	assert.Equal(t, new("Concert tickets"), credit.Note)
}

func TestSubmitTransfer_PushesToRecipient(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.RegisterPushToken(f.recipient)

	f.sendToRecipient(45_00)

	assert.Len(t, f.ListPushes(f.recipient.UserID), 1)
}

func TestSubmitTransfer_ChargesFourthTransferOnTopAndLeavesAllowanceAtThree(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	for range 3 {
		f.sendToRecipient(10_00)
	}

	fourth := f.sendToRecipient(10_00)

	assert.EqualValues(t, 50, fourth.FeeMinor)
	assert.EqualValues(t, 59_50, f.getBalance(f.sender))
	assert.EqualValues(t, 40_00, f.getBalance(f.recipient))
	assert.Equal(t, 3, f.getUsage().FreeTransfersUsed)
}

func TestSubmitTransfer_ReturnsFeeChangedWhenAllowanceResetsAfterReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.Clock.Set(time.Date(2027, time.January, 31, 23, 58, 0, 0, time.UTC))
	for range 3 {
		f.sendToRecipient(10_00)
	}
	f.Clock.Set(time.Date(2027, time.January, 31, 23, 59, 10, 0, time.UTC))
	draft := f.draftToRecipient(10_00)
	f.Clock.Advance(time.Minute)

	f.submitDraft(draft).RequireError(http.StatusConflict, "fee_changed")
}

func TestSubmitTransfer_RejectsFeeOtherThanDrafts(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	submission := testenv.NewSubmission(f.draftToRecipient(10_00))
	submission.FeeMinor = 50

	f.SubmitTransfer(f.sender, submission).RequireError(http.StatusConflict, "fee_changed")
}

func TestSubmitTransfer_RejectsAmountOtherThanDrafts(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	submission := testenv.NewSubmission(f.draftToRecipient(10_00))
	submission.AmountMinor = 1_00

	f.SubmitTransfer(f.sender, submission).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestSubmitTransfer_MovesNoMoneyWithoutConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	submission := testenv.NewSubmission(f.draftToRecipient(10_00))

	responses := testenv.RunConcurrently(4, func(int) testenv.Response { return f.Send(f.sender, http.MethodPost, "/transfers", submission) })

	assert.Equal(t, map[string]int{"confirmation_required": 4}, countErrorCodes(responses))
	assert.EqualValues(t, 100_00, f.getBalance(f.sender))
}

func TestSubmitTransfer_HidesAnotherMembersDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	submission := testenv.NewSubmission(f.draftToRecipient(10_00))

	f.SubmitTransfer(f.recipient, submission).RequireError(http.StatusNotFound, "not_found")
}

func TestSubmitTransfer_ReturnsFirstResultForRepeatedRequestAfterExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	submission := testenv.NewSubmission(f.draftToRecipient(10_00))
	first := testenv.Decode[apigen.Transfer](f.SubmitTransfer(f.sender, submission))
	f.Clock.Advance(time.Hour)

	second := testenv.Decode[apigen.Transfer](f.SubmitTransfer(f.sender, submission))

	assert.Equal(t, first, second)
	assert.EqualValues(t, 90_00, f.getBalance(f.sender))
}

func TestSubmitTransfer_RejectsKeyOfAnotherTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	first := f.sendToRecipient(10_00)
	submission := testenv.NewSubmission(f.draftToRecipient(20_00))
	submission.IdempotencyKey = *first.IdempotencyKey

	f.SubmitTransfer(f.sender, submission).RequireError(http.StatusConflict, "idempotency_conflict")
}

func TestSubmitTransfer_RejectsSubmittedDraftUnderNewKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.sendToRecipient(10_00)

	f.submitDraft(sent).RequireError(http.StatusConflict, "idempotency_conflict")
}

func TestSubmitTransfer_MovesNoMoneyAfterExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.draftToRecipient(10_00)
	f.Clock.Advance(121 * time.Second)

	f.submitDraft(draft).RequireError(http.StatusUnprocessableEntity, "draft_expired")

	assert.EqualValues(t, 100_00, f.getBalance(f.sender))
}

func TestSubmitTransfer_MovesNoMoneyOnceNotSentWasReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.draftToRecipient(10_00)
	f.Clock.Advance(121 * time.Second)
	require.Equal(t, new(apigen.TransferFailureReasonNotSent), f.GetTransfer(f.sender, draft.ID).FailureReason)
	// A delayed request, or one on an instance with a slower clock, reads a time before the expiry.
	f.Clock.Set(draft.CreatedAt)

	f.submitDraft(draft).RequireError(http.StatusUnprocessableEntity, "draft_expired")

	assert.EqualValues(t, 100_00, f.getBalance(f.sender))
}

func TestSubmitTransfer_RejectsSenderFrozenAfterReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.draftToRecipient(10_00)
	f.SetAccountStatus(f.sender.UserID, ledger.AccountFrozen)

	f.submitDraft(draft).RequireError(http.StatusUnprocessableEntity, "account_frozen")
}

func TestSubmitTransfer_CreditsFrozenRecipient(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.SetAccountStatus(f.recipient.UserID, ledger.AccountFrozen)

	f.sendToRecipient(10_00)

	assert.EqualValues(t, 10_00, f.getBalance(f.recipient))
}

func TestSubmitTransfer_RejectsRecipientClosedAfterReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.draftToRecipient(10_00)
	f.SetAccountStatus(f.recipient.UserID, ledger.AccountClosing)

	f.submitDraft(draft).RequireError(http.StatusUnprocessableEntity, "recipient_unavailable")
}

func TestSubmitTransfer_PricesEuroToPoundMemberAsWorldWithoutAllowance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	ukMember := f.CreateMember(devserver.MemberOptions{ResidenceCountry: "GB"})

	sent := f.SendTransfer(f.sender, testenv.NewMemberRequest(ukMember, 100_00))

	assert.Equal(t, apigen.TransferStatusCompleted, sent.Status)
	assert.EqualValues(t, 2_00, sent.FeeMinor)
	assert.EqualValues(t, 0, f.getBalance(f.sender))
	assert.EqualValues(t, 83_30, f.getBalance(ukMember))
	assert.Equal(t, 0, f.getUsage().FreeTransfersUsed)
}

func TestSubmitTransfer_CreditsFlorinIBANInternally(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	beneficiary := f.CreateBeneficiary(f.sender, *f.GetAccount(f.recipient.UserID).IBAN)

	sent := f.SendTransfer(f.sender, testenv.NewBankRequest(beneficiary, 30_00))

	assert.Equal(t, apigen.TransferStatusCompleted, sent.Status)
	assert.Nil(t, sent.RecipientUserID)
	assert.EqualValues(t, 30_00, f.getBalance(f.recipient))
}

func TestGetTransfer_LeavesUnexpiredDraftOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.draftToRecipient(10_00)

	assert.Equal(t, apigen.TransferStatusDraft, f.GetTransfer(f.sender, draft.ID).Status)
}

func TestGetTransfer_HidesTransferFromItsRecipient(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.sendToRecipient(10_00)

	f.Get(f.recipient, "/transfers/"+sent.ID.String()).RequireError(http.StatusNotFound, "not_found")
}
