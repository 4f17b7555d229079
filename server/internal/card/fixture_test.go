package card_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/card"
	"florin/server/internal/clock"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

const validPIN = "7294"

var deliveryAddress = apigen.HomeAddress{Line1: "12 rue Oberkampf", PostalCode: "75011", City: "Paris"}

// fixture is a running server with one member and the simulated card scheme.
type fixture struct {
	*testenv.Env
	t      *testing.T
	member *devserver.Member
	scheme *simulator.Cards
}

func newFixture(t *testing.T, balanceMinor int64) *fixture {
	return newFixtureWithMember(t, devserver.MemberOptions{BalanceMinor: balanceMinor})
}

func newFixtureWithMember(t *testing.T, options devserver.MemberOptions) *fixture {
	t.Helper()
	t.Parallel()
	env := testenv.New(t)
	return &fixture{Env: env, t: t, member: env.CreateMember(options), scheme: env.Simulator.Cards}
}

func (f *fixture) getBalanceMinor() int64 {
	return f.GetAccount(f.member.UserID).BalanceMinor
}

func (f *fixture) listCards() []apigen.Card {
	return testenv.Decode[apigen.CardList](f.Get(f.member, "/cards")).Cards
}

func (f *fixture) getVirtualCard() apigen.Card { return f.listCards()[0] }

func (f *fixture) getPhysicalCard() apigen.Card { return f.listCards()[1] }

// postToCard sends a confirmed request to an action of a card.
func (f *fixture) postToCard(cardID uuid.UUID, action string, body any) testenv.Response {
	return f.SendConfirmed(f.member, http.MethodPost, "/cards/"+cardID.String()+"/"+action, body)
}

// changeControls changes the virtual card without a confirmation.
func (f *fixture) changeControls(change apigen.CardControlsChange) testenv.Response {
	return f.Send(f.member, http.MethodPatch, "/cards/"+f.getVirtualCard().ID.String(), change)
}

func (f *fixture) orderCard(idempotencyKey uuid.UUID) testenv.Response {
	return f.SendConfirmed(f.member, http.MethodPost, "/cards/physical", apigen.PhysicalCardOrder{IdempotencyKey: idempotencyKey, Address: deliveryAddress})
}

// shipCard returns the digits printed on the physical card.
func (f *fixture) shipCard(status apigen.CardShipmentEventStatus) string {
	last4, err := f.ShipCard(f.t.Context(), f.member.UserID, status)
	require.NoError(f.t, err)
	return last4
}

func (f *fixture) createDeliveredCard() (cardID uuid.UUID, last4 string) {
	ordered := testenv.Decode[apigen.Card](f.orderCard(uuid.New()))
	return ordered.ID, f.shipCard(apigen.CardShipmentEventStatusDelivered)
}

func (f *fixture) createActivePhysicalCard() uuid.UUID {
	cardID, last4 := f.createDeliveredCard()
	f.postToCard(cardID, "activation", apigen.CardActivation{Last4: last4, PIN: validPIN}).RequireSuccess()
	return cardID
}

func (f *fixture) buildEvent(payment devserver.CardPayment) apigen.CardPaymentEvent {
	payment.UserID = f.member.UserID
	event, err := f.BuildCardPaymentEvent(f.t.Context(), payment)
	require.NoError(f.t, err)
	return event
}

// buildPurchase returns a new contactless payment at a grocer, with the virtual card.
func (f *fixture) buildPurchase(amountMinor int64) apigen.CardPaymentEvent {
	return f.buildEvent(devserver.CardPayment{AmountMinor: amountMinor, Merchant: "Marché Bastille", MerchantCategoryCode: "5411"})
}

func (f *fixture) buildPhysicalCardPurchase(amountMinor int64) apigen.CardPaymentEvent {
	return f.buildEvent(devserver.CardPayment{AmountMinor: amountMinor, Merchant: "Chez Paulette", CardType: card.TypePhysical})
}

func (f *fixture) buildWithdrawal(amountMinor int64) apigen.CardPaymentEvent {
	return f.buildEvent(devserver.CardPayment{Kind: "atm", AmountMinor: amountMinor, Merchant: "ATM République"})
}

func (f *fixture) authorizePayment(event apigen.CardPaymentEvent) apigen.CardPaymentDecision {
	decision, err := f.scheme.SendAuthorization(f.t.Context(), event)
	require.NoError(f.t, err)
	return decision
}

// holdPayment requires event to be approved, and returns it.
func (f *fixture) holdPayment(event apigen.CardPaymentEvent) apigen.CardPaymentEvent {
	f.t.Helper()
	require.Equal(f.t, "approved", formatDecision(f.authorizePayment(event)))
	return event
}

func (f *fixture) clearPayment(event apigen.CardPaymentEvent, amountMinor int64) {
	event.AmountMinor = amountMinor
	require.NoError(f.t, f.scheme.SendClearing(f.t.Context(), event))
}

func (f *fixture) reversePayment(event apigen.CardPaymentEvent) {
	require.NoError(f.t, f.scheme.SendReversal(f.t.Context(), event))
}

func (f *fixture) refundPayment(event apigen.CardPaymentEvent, refundID string, amountMinor int64) {
	event.AmountMinor = amountMinor
	require.NoError(f.t, f.scheme.SendRefund(f.t.Context(), refundID, event))
}

// listCardTransactions returns the card and ATM transactions, oldest first.
func (f *fixture) listCardTransactions() []ledger.Transaction {
	var transactions []ledger.Transaction
	err := f.DB.Order("created_at").Find(&transactions, "account_id = ? AND kind IN ('card', 'atm')", f.member.UserID).Error
	require.NoError(f.t, err)
	return transactions
}

func (f *fixture) getOnlyTransaction() ledger.Transaction {
	f.t.Helper()
	transactions := f.listCardTransactions()
	require.Len(f.t, transactions, 1)
	return transactions[0]
}

func (f *fixture) getPaymentDetails(transactionID uuid.UUID) apigen.CardPayment {
	return testenv.Decode[apigen.CardPayment](f.Get(f.member, "/transactions/"+transactionID.String()+"/card-payment"))
}

func (f *fixture) getSpendingByCategory() map[ledger.Category]int64 {
	totals, err := ledger.ListSpending(f.DB, f.member.UserID, clock.FormatMonth(f.Clock.Now()))
	require.NoError(f.t, err)
	amountsMinor := map[ledger.Category]int64{}
	for _, total := range totals {
		amountsMinor[total.Category] = total.AmountMinor
	}
	return amountsMinor
}

// formatDecision returns the decline reason, or else the status.
func formatDecision(decision apigen.CardPaymentDecision) string {
	if decision.DeclineReason != nil {
		return string(*decision.DeclineReason)
	}
	return string(decision.Status)
}

func countValues(values []string) map[string]int {
	counts := map[string]int{}
	for _, value := range values {
		counts[value]++
	}
	return counts
}
