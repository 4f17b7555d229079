package transfer_test

import (
	"fmt"
	"math"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

func TestCreateDraft_MovesNoMoneyAndShowsBalanceAfter(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)

	draft := f.draftToRecipient(45_00)

	assert.EqualValues(t, 55_00, draft.Review.BalanceAfterMinor)
	assert.EqualValues(t, 100_00, f.getBalance(f.sender))
	assert.Equal(t, 120*time.Second, draft.ExpiresAt.Sub(draft.CreatedAt))
}

func TestCreateDraft_AppliesAmountBoundsInclusively(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10_000_00)

	for amountMinor, expectedCode := range map[int64]string{
		-5_00: "amount_below_minimum", 99: "amount_below_minimum", 1_00: "",
		5_000_00: "", 5_000_01: "amount_above_maximum", math.MaxInt32: "amount_above_maximum",
	} {
		assert.Equal(t, expectedCode, f.requestDraft(testenv.NewMemberRequest(f.recipient, amountMinor)).GetErrorCode(), "amountMinor=%d", amountMinor)
	}
}

func TestCreateDraft_RejectsFractionalAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	body := fmt.Appendf(nil, `{"type":"member","recipientUserId":%q,"amountMinor":1000.85}`, f.recipient.UserID)

	f.Send(f.sender, http.MethodPost, "/transfers/drafts", body).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestCreateDraft_CountsFeeTowardFunds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 13_00)
	for range 3 {
		f.sendToRecipient(1_00)
	}

	f.requestDraft(testenv.NewMemberRequest(f.recipient, 10_00)).RequireError(http.StatusUnprocessableEntity, "insufficient_funds")
}

func TestCreateDraft_CountsAllTypesTowardMonthlyLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20_000_00)
	f.sendToRecipient(5_000_00)
	f.SendTransfer(f.sender, f.newBankRequest(5_000_00))
	f.SendTransfer(f.sender, f.newWorldRequest(4_990_00))
	f.SendTransfer(f.sender, newPhoneRequest("credit-1000"))

	f.requestDraft(testenv.NewMemberRequest(f.recipient, 1_00)).RequireError(http.StatusUnprocessableEntity, "monthly_limit_exceeded")
}

func TestCreateDraft_RejectsOwnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)

	f.requestDraft(testenv.NewMemberRequest(f.sender, 10_00)).RequireError(http.StatusUnprocessableEntity, "self_transfer")
}

func TestCreateDraft_RejectsUnknownRecipient(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)

	f.requestDraft(testenv.NewMemberRequest(&devserver.Member{UserID: uuid.New()}, 10_00)).RequireError(http.StatusNotFound, "member_not_found")
}

func TestCreateDraft_RejectsControlCharactersInNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request := testenv.NewMemberRequest(f.recipient, 10_00)

	for _, note := range []string{"a\x00b", "a\x1bb", "refund \u202e00.001"} {
		request.Note = &note

		assert.Equal(t, http.StatusBadRequest, f.requestDraft(request).Status, "note=%q", note)
	}
}

func TestCreateDraft_LimitsSEPAReferenceTo140Characters(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request := f.newBankRequest(10_00)

	for length, expectedCode := range map[int]string{140: "", 141: "note_too_long"} {
		request.Note = new(strings.Repeat("é", length))

		assert.Equal(t, expectedCode, f.requestDraft(request).GetErrorCode(), "length=%d", length)
	}
}

func TestCreateDraft_LimitsUKReferenceTo18Characters(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.sender = f.CreateMember(devserver.MemberOptions{ResidenceCountry: "GB", BalanceMinor: 100_00})
	request := testenv.NewBankRequest(testenv.Decode[apigen.Beneficiary](f.saveBeneficiary(ukBeneficiary)), 10_00)

	for length, expectedCode := range map[int]string{18: "", 19: "note_too_long"} {
		request.Note = new(strings.Repeat("a", length))

		assert.Equal(t, expectedCode, f.requestDraft(request).GetErrorCode(), "length=%d", length)
	}
}

func TestCreateDraft_DirectsBankTransferOutsideZoneToWorld(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	beneficiary := testenv.Decode[apigen.Beneficiary](f.saveBeneficiary(ukBeneficiary))

	f.requestDraft(testenv.NewBankRequest(beneficiary, 10_00)).RequireError(http.StatusUnprocessableEntity, "world_transfer_required")
}

func TestCreateDraft_HidesAnotherMembersBeneficiary(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	beneficiary := f.CreateBeneficiary(f.recipient, simulator.AnnaWeberIBAN)

	f.requestDraft(testenv.NewBankRequest(beneficiary, 10_00)).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateDraft_WarnsOfSameAmountToSamePayeeWithinTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.sendToRecipient(10_00)
	f.Clock.Advance(9 * time.Minute)

	assert.Equal(t, sent.SubmittedAt, f.draftToRecipient(10_00).Review.DuplicateSentAt)
}

func TestCreateDraft_DoesNotWarnOfOtherAmountOrPayee(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.sendToRecipient(10_00)

	assert.Nil(t, f.draftToRecipient(10_01).Review.DuplicateSentAt)
	assert.Nil(t, f.CreateDraft(f.sender, f.newBankRequest(10_00)).Review.DuplicateSentAt)
}

func TestCreateDraft_DoesNotWarnAfterTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.sendToRecipient(10_00)
	f.Clock.Advance(10*time.Minute + time.Second)

	assert.Nil(t, f.draftToRecipient(10_00).Review.DuplicateSentAt)
}

func TestCreateDraft_DoesNotWarnOfFailedTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	sent := f.SendTransfer(f.sender, f.newBankRequest(10_00))
	f.AdvancePayout(sent.ID, simulator.PayoutsFail)

	assert.Nil(t, f.CreateDraft(f.sender, f.newBankRequest(10_00)).Review.DuplicateSentAt)
}

func TestCreateDraft_AllowsOnlyKnownPayeesAfterPasswordReset(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.sendToRecipient(10_00)
	savedBankRequest := f.newBankRequest(10_00)
	newMemberRequest := testenv.NewMemberRequest(f.CreateMember(devserver.MemberOptions{}), 10_00)

	f.sender = f.ResetPassword(f.sender, "a-new-long-password")

	assert.Empty(t, f.requestDraft(testenv.NewMemberRequest(f.recipient, 5_00)).GetErrorCode())
	assert.Empty(t, f.requestDraft(savedBankRequest).GetErrorCode())
	assert.Equal(t, "temporarily_restricted", f.requestDraft(newMemberRequest).GetErrorCode())
	assert.Equal(t, "temporarily_restricted", f.requestDraft(newPhoneRequest("credit-1000")).GetErrorCode())
	assert.Equal(t, "temporarily_restricted", f.saveBeneficiary(ukBeneficiary).GetErrorCode())
}
