package offboarding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func TestRequestDeletion_RecordsRequestAndClosesAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	deletion := testenv.Decode[apigen.Deletion](f.requestDeletion())

	assert.Equal(t, &deletion.DeletionRequestedAt, f.GetMe(f.member).DeletionRequestedAt)
	assert.Equal(t, ledger.AccountClosed, f.GetAccount(f.member.UserID).Status)
}

func TestRequestDeletion_ReturnsErasureAndRetentionDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	deletion := testenv.Decode[apigen.Deletion](f.requestDeletion())

	assert.Equal(t, "2027-01-19", deletion.ErasureDate.String())
	assert.Equal(t, "2032-01-12", deletion.RetainedUntil.String())
}

func TestRequestDeletion_CountsRetentionFromEarlierClosing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.closeAccount(apigen.ClosureRequest{}).RequireSuccess()
	f.Clock.Advance(3 * day)

	deletion := testenv.Decode[apigen.Deletion](f.requestDeletion())

	assert.Equal(t, "2032-01-12", deletion.RetainedUntil.String())
}

func TestRequestDeletion_ReturnsFirstResultWhenRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	first := testenv.Decode[apigen.Deletion](f.requestDeletion())
	f.Clock.Advance(day)

	assert.Equal(t, first, testenv.Decode[apigen.Deletion](f.requestDeletion()))
}

func TestRequestDeletion_RejectsBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 1)

	f.requestDeletion().RequireError(422, "balance_not_zero")

	assert.Nil(t, f.GetMe(f.member).DeletionRequestedAt)
}

func TestRequestDeletion_RejectsPendingItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10_00)
	f.authorizePayment(10_00)

	f.requestDeletion().RequireError(422, "pending_items")
}

func TestRequestDeletion_RejectsAmountOwed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10_00)
	f.sendCardEvent(f.authorizePayment(10_00), "clearing", 12_00)

	f.requestDeletion().RequireError(422, "amount_owed")
}

func TestRequestDeletion_RequiresConfirmationFromMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.Send(f.member, http.MethodPost, "/deletion", struct{}{}).RequireError(403, "confirmation_required")
}

func TestRequestDeletion_RetainsNothingOfProspect(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	deletion := testenv.Decode[apigen.Deletion](env.Send(env.CreateProspect(devserver.MemberOptions{}), http.MethodPost, "/deletion", struct{}{}))

	assert.Nil(t, deletion.RetainedUntil)
}
