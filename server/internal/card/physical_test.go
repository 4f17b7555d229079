package card_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/testenv"
	"florin/server/internal/card"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func TestOrderPhysicalCard_DebitsFeeAndIsValidThreeYears(t *testing.T) {
	f := newFixture(t, 20_00)

	ordered := testenv.Decode[apigen.Card](f.orderCard(uuid.New()))

	assert.EqualValues(t, 10_00, f.getBalanceMinor())
	assert.Equal(t, apigen.CardStatusOrdered, ordered.Status)
	assert.Equal(t, "2027-01-12", ordered.IssuedAt.String())
	assert.Equal(t, "2030-01-12", ordered.ValidUntil.String())
}

func TestOrderPhysicalCard_ClampsValidityOfLeapDay(t *testing.T) {
	f := newFixture(t, 10_00)
	f.Clock.Set(time.Date(2028, time.February, 29, 12, 0, 0, 0, time.UTC))

	ordered := testenv.Decode[apigen.Card](f.orderCard(uuid.New()))

	assert.Equal(t, "2031-02-28", ordered.ValidUntil.String())
}

func TestOrderPhysicalCard_RefusesBalanceBelowFee(t *testing.T) {
	f := newFixture(t, 9_99)

	f.orderCard(uuid.New()).RequireError(http.StatusUnprocessableEntity, "insufficient_funds")

	assert.Len(t, f.listCards(), 1)
}

func TestOrderPhysicalCard_RefusesFrozenAccount(t *testing.T) {
	f := newFixture(t, 20_00)
	f.SetAccountStatus(f.member.UserID, ledger.AccountFrozen)

	f.orderCard(uuid.New()).RequireError(http.StatusUnprocessableEntity, "account_frozen")
}

func TestOrderPhysicalCard_NamesInvalidAddressField(t *testing.T) {
	f := newFixture(t, 20_00)
	order := apigen.PhysicalCardOrder{IdempotencyKey: uuid.New(), Address: apigen.HomeAddress{Line1: "12 rue Oberkampf", PostalCode: "75011", City: " "}}

	body := f.SendConfirmed(f.member, http.MethodPost, "/cards/physical", order).RequireError(http.StatusBadRequest, "invalid_address")

	assert.Equal(t, new("city"), body.Field)
}

func TestOrderPhysicalCard_SameKeyChargesOnce(t *testing.T) {
	f := newFixture(t, 50_00)
	idempotencyKey := uuid.New()

	codes := testenv.RunConcurrently(4, func(int) string { return f.orderCard(idempotencyKey).GetErrorCode() })

	assert.Equal(t, map[string]int{"": 4}, countValues(codes))
	assert.EqualValues(t, 40_00, f.getBalanceMinor())
}

func TestOrderPhysicalCard_SameKeyWithAnotherAddressConflicts(t *testing.T) {
	f := newFixture(t, 50_00)
	order := apigen.PhysicalCardOrder{IdempotencyKey: uuid.New(), Address: apigen.HomeAddress{Line1: "3 quai Rambaud", PostalCode: "69002", City: "Lyon"}}
	f.orderCard(order.IdempotencyKey).RequireSuccess()

	f.SendConfirmed(f.member, http.MethodPost, "/cards/physical", order).RequireError(http.StatusConflict, "idempotency_conflict")
}

func TestOrderPhysicalCard_AllowsOneLiveCard(t *testing.T) {
	f := newFixture(t, 50_00)

	codes := testenv.RunConcurrently(4, func(int) string { return f.orderCard(uuid.New()).GetErrorCode() })

	assert.Equal(t, map[string]int{"": 1, "physical_card_exists": 3}, countValues(codes))
}

func TestOrderPhysicalCard_ReachesIssuerAfterOutage(t *testing.T) {
	f := newFixture(t, 10_00)
	f.scheme.IsDown.Store(true)
	ordered := testenv.Decode[apigen.Card](f.orderCard(uuid.New()))

	f.scheme.IsDown.Store(false)
	f.RunPeriodicTasks()

	request := f.scheme.GetRecord(ordered.ID).Request
	require.NotNil(t, request)
	assert.Equal(t, "12 rue Oberkampf", request.DeliveryAddress.Line1)
	assert.Equal(t, "FR", request.DeliveryAddress.Country)
}

func TestOrderPhysicalCard_ReordersAfterLossForSameFee(t *testing.T) {
	f := newFixture(t, 30_00)
	f.postToCard(f.createActivePhysicalCard(), "loss", nil).RequireSuccess()

	f.orderCard(uuid.New()).RequireSuccess()

	assert.Equal(t, apigen.CardStatusOrdered, f.getPhysicalCard().Status)
	assert.EqualValues(t, 10_00, f.getBalanceMinor())
}

func TestOrderPhysicalCard_ReordersAfterExpiryBeforeTaskRuns(t *testing.T) {
	f := newFixture(t, 30_00)
	f.createActivePhysicalCard()
	f.Clock.Set(time.Date(2030, time.January, 13, 0, 0, 0, 0, time.UTC))

	f.orderCard(uuid.New()).RequireSuccess()

	assert.Equal(t, apigen.CardStatusOrdered, f.getPhysicalCard().Status)
}

func TestShipment_MovesThroughShippedToInactive(t *testing.T) {
	f := newFixture(t, 10_00)
	f.orderCard(uuid.New()).RequireSuccess()

	f.shipCard(apigen.CardShipmentEventStatusShipped)
	assert.Equal(t, apigen.CardStatusShipped, f.getPhysicalCard().Status)

	f.shipCard(apigen.CardShipmentEventStatusDelivered)
	assert.Equal(t, apigen.CardStatusInactive, f.getPhysicalCard().Status)
}

func TestShipment_LateEventDoesNotMoveStatusBack(t *testing.T) {
	f := newFixture(t, 10_00)
	f.createActivePhysicalCard()

	f.shipCard(apigen.CardShipmentEventStatusShipped)
	f.shipCard(apigen.CardShipmentEventStatusDelivered)

	assert.Equal(t, apigen.CardStatusActive, f.getPhysicalCard().Status)
}

func TestListCards_HidesDigitsBeforeActivation(t *testing.T) {
	f := newFixture(t, 10_00)

	f.createDeliveredCard()

	assert.Nil(t, f.getPhysicalCard().Last4)
}

func TestActivateCard_PassesPINToIssuer(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID, last4 := f.createDeliveredCard()

	activated := testenv.Decode[apigen.Card](f.postToCard(cardID, "activation", apigen.CardActivation{Last4: last4, PIN: "5830"}))

	assert.Equal(t, apigen.CardStatusActive, activated.Status)
	assert.Equal(t, "5830", f.scheme.GetRecord(cardID).PIN)
}

func TestActivateCard_AllowsFiveWrongAttempts(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID, last4 := f.createDeliveredCard()
	wrongLast4 := string(last4[0]^1) + last4[1:]

	codes := testenv.RunConcurrently(7, func(int) string {
		return f.postToCard(cardID, "activation", apigen.CardActivation{Last4: wrongLast4, PIN: validPIN}).GetErrorCode()
	})

	assert.Equal(t, map[string]int{"card_digits_mismatch": 5, "card_activation_locked": 2}, countValues(codes))
	f.postToCard(cardID, "activation", apigen.CardActivation{Last4: last4, PIN: validPIN}).RequireError(http.StatusUnprocessableEntity, "card_activation_locked")
}

func TestActivateCard_RefusesSimplePIN(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID, last4 := f.createDeliveredCard()

	for _, pin := range []string{"0000", "1234", "9876"} {
		f.postToCard(cardID, "activation", apigen.CardActivation{Last4: last4, PIN: pin}).RequireError(http.StatusUnprocessableEntity, "card_pin_too_simple")
	}
}

func TestActivateCard_LeavesCardInactiveWhenIssuerIsDown(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID, last4 := f.createDeliveredCard()
	f.scheme.IsDown.Store(true)

	f.postToCard(cardID, "activation", apigen.CardActivation{Last4: last4, PIN: validPIN}).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	assert.Equal(t, apigen.CardStatusInactive, f.getPhysicalCard().Status)
}

func TestChangePIN_PassesPINToIssuer(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID := f.createActivePhysicalCard()

	f.SendConfirmed(f.member, http.MethodPut, "/cards/"+cardID.String()+"/pin", apigen.CardPINChange{PIN: "5830"}).RequireSuccess()

	assert.Equal(t, "5830", f.scheme.GetRecord(cardID).PIN)
}

func TestReportLost_IsFinal(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID := f.createActivePhysicalCard()

	f.Send(f.member, http.MethodPost, "/cards/"+cardID.String()+"/loss", nil).RequireSuccess()

	f.postToCard(cardID, "unfreeze", nil).RequireError(http.StatusConflict, "card_status_conflict")
}

func TestExpireCards_ClosesCardAtIssuer(t *testing.T) {
	f := newFixture(t, 10_00)
	cardID := f.createActivePhysicalCard()
	f.Clock.Set(time.Date(2030, time.January, 13, 0, 0, 0, 0, time.UTC))

	f.RunPeriodicTasks()

	assert.True(t, f.scheme.GetRecord(cardID).IsClosed)
}

func TestEraseUserData_RemovesDeliveryAddress(t *testing.T) {
	f := newFixture(t, 10_00)
	f.createDeliveredCard()
	before, err := card.ExportUserData(f.DB, f.member.UserID)
	require.NoError(t, err)
	require.Equal(t, "Paris", before.Cards[1].DeliveryAddress.City)

	require.NoError(t, card.EraseUserData(f.DB, f.member.UserID))

	after, err := card.ExportUserData(f.DB, f.member.UserID)
	require.NoError(t, err)
	assert.Zero(t, after.Cards[1].DeliveryAddress)
}
