package card_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/card"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/money"
)

func TestListCards_NewMemberHasOneActiveVirtualCard(t *testing.T) {
	f := newFixture(t, 0)

	cards := f.listCards()

	require.Len(t, cards, 1)
	assert.Equal(t, apigen.CardTypeVirtual, cards[0].Type)
	assert.Equal(t, apigen.CardStatusActive, cards[0].Status)
	assert.Equal(t, "01/30", cards[0].Expiry)
}

func TestRequestVirtualCard_RetryOnLaterDayReturnsSameCard(t *testing.T) {
	f := newFixture(t, 0)
	cards, userID := f.App.Services.Cards, uuid.New()
	first, err := cards.RequestVirtualCard(t.Context(), userID, "Camille Martin", money.EUR)
	require.NoError(t, err)
	f.Clock.Advance(48 * time.Hour)

	second, err := cards.RequestVirtualCard(t.Context(), userID, "Camille Martin", money.EUR)

	require.NoError(t, err)
	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, "2030-01-12", second.ValidUntil.Format(time.DateOnly))
}

func TestReplaceVirtualCard_KeepsControls(t *testing.T) {
	f := newFixture(t, 0)
	previous := testenv.Decode[apigen.Card](f.changeControls(apigen.CardControlsChange{LimitMonthlyMinor: new(int64(200_00)), ATMEnabled: new(false)}))

	f.postToCard(previous.ID, "replacement", nil).RequireSuccess()

	replacement := f.getVirtualCard()
	assert.NotEqual(t, previous.ID, replacement.ID)
	assert.EqualValues(t, 200_00, replacement.LimitMonthlyMinor)
	assert.False(t, replacement.ATMEnabled)
}

func TestReplaceVirtualCard_DeclinesPaymentsOfPreviousCard(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildPurchase(10_00)

	f.postToCard(purchase.CardID, "replacement", nil).RequireSuccess()

	assert.Equal(t, "card_cancelled", formatDecision(f.authorizePayment(purchase)))
}

func TestReplaceVirtualCard_ConcurrentCallsIssueOneCard(t *testing.T) {
	f := newFixture(t, 0)
	previousID := f.getVirtualCard().ID

	responses := testenv.RunConcurrently(4, func(int) testenv.Response { return f.postToCard(previousID, "replacement", nil) })

	expectedID := f.getVirtualCard().ID
	for _, response := range responses {
		assert.Equal(t, expectedID, testenv.Decode[apigen.Card](response).ID)
	}
}

func TestReplaceVirtualCard_KeepsCardWhenIssuerIsDown(t *testing.T) {
	f := newFixture(t, 0)
	previous := f.getVirtualCard()
	f.scheme.IsDown.Store(true)

	f.postToCard(previous.ID, "replacement", nil).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	assert.Equal(t, previous, f.getVirtualCard())
}

func TestReplaceVirtualCard_AllowsTenAttemptsPerDay(t *testing.T) {
	f := newFixture(t, 0)
	for range 10 {
		f.postToCard(f.getVirtualCard().ID, "replacement", nil).RequireSuccess()
	}

	f.postToCard(f.getVirtualCard().ID, "replacement", nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestReplaceVirtualCard_RenewsExpiredCard(t *testing.T) {
	f := newFixture(t, 0)
	f.Clock.Set(time.Date(2030, time.January, 13, 0, 0, 0, 0, time.UTC))

	f.postToCard(f.getVirtualCard().ID, "replacement", nil).RequireSuccess()

	assert.Equal(t, "2033-01-13", f.getVirtualCard().ValidUntil.String())
}

func TestRevealCard_ReturnsNumberThatEndsInLast4(t *testing.T) {
	f := newFixture(t, 0)
	virtualCard := f.getVirtualCard()

	details := testenv.Decode[apigen.CardDetails](f.postToCard(virtualCard.ID, "reveal", nil))

	assert.Regexp(t, `^\d{12}`+*virtualCard.Last4+`$`, details.Number)
	assert.Regexp(t, `^\d{3}$`, details.CVV)
}

func TestRevealCard_RefusesCardBeforeActivation(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID, _ := f.createDeliveredCard()

	f.postToCard(cardID, "reveal", nil).RequireError(http.StatusConflict, "card_status_conflict")
}

func TestRevealCard_RefusesMemberAfterPasswordReset(t *testing.T) {
	f := newFixture(t, 0)
	f.member = f.ResetPassword(f.member, "another-long-password")

	assert.Equal(t, "temporarily_restricted", f.postToCard(f.getVirtualCard().ID, "reveal", nil).GetErrorCode())
}

// countFieldOccurrences counts value as a whole field, because a few digits also occur inside IDs and times.
func countFieldOccurrences(text, value string) int {
	return len(regexp.MustCompile(`[(,"=]`+value+`[),"\\\s]`).FindAllString(strings.ReplaceAll(text, "status=", "status"), -1))
}

func TestCardData_ReachesNeitherDatabaseNorLogs(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID, last4 := f.createDeliveredCard()
	textBefore := f.DumpDatabase() + f.GetLogs()

	f.postToCard(cardID, "activation", apigen.CardActivation{Last4: last4, PIN: validPIN}).RequireSuccess()
	details := testenv.Decode[apigen.CardDetails](f.postToCard(cardID, "reveal", nil))
	f.scheme.IsDown.Store(true)
	f.SendConfirmed(f.member, http.MethodPut, "/cards/"+cardID.String()+"/pin", apigen.CardPINChange{PIN: validPIN}).
		RequireError(http.StatusServiceUnavailable, "service_unavailable")

	textAfter := f.DumpDatabase() + f.GetLogs()
	require.Positive(t, countFieldOccurrences(textAfter, last4), "the search must find a field that is stored")
	assert.NotContains(t, textAfter, details.Number)
	for _, secret := range []string{details.CVV, validPIN} {
		assert.Equal(t, countFieldOccurrences(textBefore, secret), countFieldOccurrences(textAfter, secret))
	}
}

func TestFreezeCard_NeedsNoConfirmation(t *testing.T) {
	f := newFixture(t, 100_00)

	f.Send(f.member, http.MethodPost, "/cards/"+f.getVirtualCard().ID.String()+"/freeze", nil).RequireSuccess()

	assert.Equal(t, "card_frozen", formatDecision(f.authorizePayment(f.buildPurchase(10_00))))
}

func TestUnfreezeCard_AcceptsPaymentsAgain(t *testing.T) {
	f := newFixture(t, 100_00)
	cardID := f.getVirtualCard().ID
	f.postToCard(cardID, "freeze", nil).RequireSuccess()

	f.postToCard(cardID, "unfreeze", nil).RequireSuccess()

	assert.Equal(t, "approved", formatDecision(f.authorizePayment(f.buildPurchase(10_00))))
}

func TestFreezeCard_HidesCardOfAnotherMember(t *testing.T) {
	f := newFixture(t, 0)
	other := f.CreateMember(devserver.MemberOptions{})

	f.Send(other, http.MethodPost, "/cards/"+f.getVirtualCard().ID.String()+"/freeze", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestUpdateControls_LooseningNeedsConfirmation(t *testing.T) {
	f := newFixture(t, 0)
	f.changeControls(apigen.CardControlsChange{OnlineEnabled: new(false), ATMEnabled: new(false), ContactlessEnabled: new(false)}).RequireSuccess()
	path := "/cards/" + f.getVirtualCard().ID.String()

	for _, change := range []apigen.CardControlsChange{
		{LimitMonthlyMinor: new(int64(5_000_01))}, {OnlineEnabled: new(true)}, {ATMEnabled: new(true)}, {ContactlessEnabled: new(true)},
	} {
		f.changeControls(change).RequireError(http.StatusForbidden, "confirmation_required")
		f.SendConfirmed(f.member, http.MethodPatch, path, change).RequireSuccess()
	}
}

func TestUpdateControls_BoundsLimit(t *testing.T) {
	f := newFixture(t, 0)
	path := "/cards/" + f.getVirtualCard().ID.String()

	for limitMinor, expectedCode := range map[int64]string{99: "card_limit_out_of_range", 1_00: "", 15_000_00: "", 15_000_01: "card_limit_out_of_range"} {
		response := f.SendConfirmed(f.member, http.MethodPatch, path, apigen.CardControlsChange{LimitMonthlyMinor: &limitMinor})
		assert.Equal(t, expectedCode, response.GetErrorCode(), "limitMinor=%d", limitMinor)
	}
}

func TestFreezeAll_FreezesOnlyActiveCards(t *testing.T) {
	f := newFixture(t, 10_00)
	f.orderCard(uuid.New()).RequireSuccess()

	require.NoError(t, card.FreezeAll(f.DB, f.member.UserID))

	assert.Equal(t, apigen.CardStatusFrozen, f.getVirtualCard().Status)
	assert.Equal(t, apigen.CardStatusOrdered, f.getPhysicalCard().Status)
}

func TestCancelAll_ClosesCardAtIssuer(t *testing.T) {
	f := newFixture(t, 0)

	require.NoError(t, card.CancelAll(f.DB, f.member.UserID))
	f.RunPeriodicTasks()

	assert.True(t, f.scheme.GetRecord(f.getVirtualCard().ID).IsClosed)
}
