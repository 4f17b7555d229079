package card_test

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
	"florin/server/internal/money"
)

func (f *fixture) authorizeConcurrently(count int, buildEvent func() apigen.CardPaymentEvent) map[string]int {
	events := make([]apigen.CardPaymentEvent, count)
	for index := range events {
		events[index] = buildEvent()
	}
	return countValues(testenv.RunConcurrently(count, func(index int) string {
		decision, err := f.scheme.SendAuthorization(f.t.Context(), events[index])
		assert.NoError(f.t, err)
		return formatDecision(decision)
	}))
}

func TestAuthorizePayment_HoldsAmountForSevenDays(t *testing.T) {
	f := newFixture(t, 100_00)

	f.holdPayment(f.buildPurchase(23_80))

	transaction := f.getOnlyTransaction()
	assert.EqualValues(t, 76_20, f.getBalanceMinor())
	assert.Equal(t, ledger.StatusPending, transaction.Status)
	assert.Equal(t, "2027-01-19", f.getPaymentDetails(transaction.ID).HoldReleasesAt.Format(time.DateOnly))
}

func TestAuthorizePayment_ConcurrentPaymentsNeverPassBalance(t *testing.T) {
	f := newFixture(t, 50_00)

	counts := f.authorizeConcurrently(12, func() apigen.CardPaymentEvent { return f.buildPurchase(10_00) })

	assert.Equal(t, map[string]int{"approved": 5, "insufficient_funds": 7}, counts)
	assert.Zero(t, f.getBalanceMinor())
}

func TestAuthorizePayment_ConcurrentPaymentsNeverPassLimit(t *testing.T) {
	f := newFixture(t, 500_00)
	f.changeControls(apigen.CardControlsChange{LimitMonthlyMinor: new(int64(30_00))}).RequireSuccess()

	counts := f.authorizeConcurrently(12, func() apigen.CardPaymentEvent { return f.buildPurchase(10_00) })

	assert.Equal(t, map[string]int{"approved": 3, "card_limit_exceeded": 9}, counts)
}

func TestAuthorizePayment_DuplicateDeliveriesHoldOnce(t *testing.T) {
	f := newFixture(t, 50_00)
	purchase := f.buildPurchase(30_00)

	counts := f.authorizeConcurrently(6, func() apigen.CardPaymentEvent { return purchase })

	assert.Equal(t, map[string]int{"approved": 6}, counts)
	assert.EqualValues(t, 20_00, f.getBalanceMinor())
}

func TestAuthorizePayment_RepeatsDeclineAfterCauseIsLifted(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildPurchase(10_00)
	f.postToCard(purchase.CardID, "freeze", nil).RequireSuccess()
	f.authorizePayment(purchase)
	f.postToCard(purchase.CardID, "unfreeze", nil).RequireSuccess()

	assert.Equal(t, "card_frozen", formatDecision(f.authorizePayment(purchase)))
}

func TestAuthorizePayment_RecordsDeclineWithReason(t *testing.T) {
	f := newFixture(t, 5_00)

	f.authorizePayment(f.buildPurchase(5_01))

	transaction := f.getOnlyTransaction()
	assert.Equal(t, ledger.StatusFailed, transaction.Status)
	assert.Equal(t, "insufficient_funds", transaction.FailureReason)
	assert.EqualValues(t, 5_00, f.getBalanceMinor())
}

func TestAuthorizePayment_SwitchDeclinesOnlyItsChannel(t *testing.T) {
	f := newFixture(t, 100_00)
	f.changeControls(apigen.CardControlsChange{OnlineEnabled: new(false), ATMEnabled: new(false), ContactlessEnabled: new(false)}).RequireSuccess()

	for channel, expected := range map[apigen.CardChannel]string{
		"online": "online_disabled", "atm": "atm_disabled", "contactless": "contactless_disabled", "chip": "approved",
	} {
		purchase := f.buildPurchase(10_00)
		purchase.Channel = channel
		assert.Equal(t, expected, formatDecision(f.authorizePayment(purchase)))
	}
}

func TestAuthorizePayment_DeclinesByAccountStatus(t *testing.T) {
	f := newFixture(t, 100_00)

	for status, expected := range map[ledger.AccountStatus]string{ledger.AccountFrozen: "account_frozen", ledger.AccountClosing: "account_closed"} {
		f.SetAccountStatus(f.member.UserID, status)
		assert.Equal(t, expected, formatDecision(f.authorizePayment(f.buildPurchase(10_00))))
	}
}

func TestAuthorizePayment_DeclinesCardBeforeActivation(t *testing.T) {
	f := newFixture(t, 100_00)
	f.createDeliveredCard()

	assert.Equal(t, "card_inactive", formatDecision(f.authorizePayment(f.buildPhysicalCardPurchase(10_00))))
}

func TestAuthorizePayment_DeclinesLostCard(t *testing.T) {
	f := newFixture(t, 100_00)
	f.postToCard(f.createActivePhysicalCard(), "loss", nil).RequireSuccess()

	assert.Equal(t, "card_lost", formatDecision(f.authorizePayment(f.buildPhysicalCardPurchase(10_00))))
}

func TestAuthorizePayment_CardWorksThroughItsLastDay(t *testing.T) {
	f := newFixture(t, 100_00)

	f.Clock.Set(time.Date(2030, time.January, 12, 23, 50, 0, 0, time.UTC))
	assert.Equal(t, "approved", formatDecision(f.authorizePayment(f.buildPurchase(10_00))))

	f.Clock.Set(time.Date(2030, time.January, 13, 0, 0, 0, 0, time.UTC))
	assert.Equal(t, "card_expired", formatDecision(f.authorizePayment(f.buildPurchase(10_00))))
}

func TestMonthlyLimit_CountsCashButNotItsFee(t *testing.T) {
	f := newFixture(t, 100_00)
	f.changeControls(apigen.CardControlsChange{LimitMonthlyMinor: new(int64(50_00))}).RequireSuccess()

	f.holdPayment(f.buildWithdrawal(20_00))
	f.holdPayment(f.buildPurchase(30_00))

	assert.EqualValues(t, 50_00, f.getVirtualCard().SpentThisMonthMinor)
}

func TestMonthlyLimit_ResetsAtStartOfUTCMonth(t *testing.T) {
	f := newFixture(t, 100_00)
	f.holdPayment(f.buildPurchase(30_00))

	f.Clock.Set(time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC))

	assert.Zero(t, f.getVirtualCard().SpentThisMonthMinor)
}

func TestAuthorizePayment_TakesCategoryFromMerchantCode(t *testing.T) {
	f := newFixture(t, 100_00)

	for code, expected := range map[string]ledger.Category{
		"5411": "groceries", "5812": "eating_out", "4111": "transport", "5651": "shopping", "4900": "bills",
		"5912": "health", "7832": "leisure", "7011": "travel", "0742": "other",
	} {
		f.holdPayment(f.buildEvent(devserver.CardPayment{AmountMinor: 1_00, Merchant: "Shop", MerchantCategoryCode: code}))
		transactions := f.listCardTransactions()
		assert.Equal(t, expected, transactions[len(transactions)-1].Category, "code=%s", code)
	}
}

func TestAuthorizePayment_PrefersMerchantRuleToCode(t *testing.T) {
	f := newFixture(t, 100_00)
	f.holdPayment(f.buildPurchase(10_00))
	change := apigen.CategoryChange{Category: apigen.CategoryEatingOut, AlwaysForMerchant: new(true)}
	f.Send(f.member, http.MethodPatch, "/transactions/"+f.getOnlyTransaction().ID.String()+"/category", change).RequireSuccess()
	purchase := f.buildPurchase(10_00)
	purchase.Merchant = "MARCHE BASTILLE"

	f.holdPayment(purchase)

	assert.Equal(t, ledger.CategoryEatingOut, f.listCardTransactions()[1].Category)
}

func TestAuthorizePayment_KeepsOriginalAmountOfForeignPayment(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildPurchase(9_30)
	purchase.OriginalAmountMinor, purchase.OriginalCurrency = new(int64(1500)), new("JPY")

	f.clearPayment(f.holdPayment(purchase), 9_35)

	transaction := f.getOnlyTransaction()
	assert.Equal(t, new(int64(1500)), transaction.OriginalAmountMinor)
	assert.Equal(t, money.Currency("JPY"), transaction.OriginalCurrency)
}

func newPremiumFixture(t *testing.T) *fixture {
	return newFixtureWithMember(t, devserver.MemberOptions{BalanceMinor: 500_00, Plan: "premium"})
}

func (f *fixture) countFreeWithdrawalsUsed() int {
	return testenv.Decode[apigen.Home](f.Get(f.member, "/home")).Usage.FreeATMWithdrawalsUsed
}

func TestWithdrawal_FreePlanPaysFeeOnTop(t *testing.T) {
	f := newFixture(t, 100_00)

	f.clearPayment(f.holdPayment(f.buildWithdrawal(20_00)), 20_00)

	assert.EqualValues(t, 79_00, f.getBalanceMinor())
	assert.Equal(t, map[ledger.Category]int64{"cash": 20_00, "fees": 1_00}, f.getSpendingByCategory())
}

func TestWithdrawal_NeedsFundsForFee(t *testing.T) {
	f := newFixture(t, 20_99)

	decision := f.authorizePayment(f.buildWithdrawal(20_00))

	assert.Equal(t, "insufficient_funds", formatDecision(decision))
	assert.Zero(t, decision.FeeMinor)
}

func TestWithdrawal_PremiumHasThreeFreeUnderConcurrency(t *testing.T) {
	f := newPremiumFixture(t)

	counts := f.authorizeConcurrently(5, func() apigen.CardPaymentEvent { return f.buildWithdrawal(20_00) })

	require.Equal(t, map[string]int{"approved": 5}, counts)
	assert.EqualValues(t, 398_00, f.getBalanceMinor())
	assert.Equal(t, 3, f.countFreeWithdrawalsUsed())
}

func TestWithdrawal_DeclineUsesNoAllowance(t *testing.T) {
	f := newPremiumFixture(t)

	f.authorizePayment(f.buildWithdrawal(600_00))

	assert.Equal(t, 0, f.countFreeWithdrawalsUsed())
}

func TestWithdrawal_ReversalGivesBackAllowance(t *testing.T) {
	f := newPremiumFixture(t)

	f.reversePayment(f.holdPayment(f.buildWithdrawal(20_00)))

	assert.Equal(t, 0, f.countFreeWithdrawalsUsed())
}

func TestWithdrawal_ReversalInNextMonthLeavesThatMonthsAllowance(t *testing.T) {
	f := newPremiumFixture(t)
	f.Clock.Set(time.Date(2027, time.January, 31, 23, 0, 0, 0, time.UTC))
	januaryWithdrawal := f.holdPayment(f.buildWithdrawal(20_00))
	f.Clock.Advance(2 * time.Hour)
	f.holdPayment(f.buildWithdrawal(20_00))

	f.reversePayment(januaryWithdrawal)

	assert.Equal(t, 1, f.countFreeWithdrawalsUsed())
}

func TestWithdrawal_ReversalGivesBackFee(t *testing.T) {
	f := newFixture(t, 100_00)

	f.reversePayment(f.holdPayment(f.buildWithdrawal(20_00)))

	assert.EqualValues(t, 100_00, f.getBalanceMinor())
}

func TestWithdrawal_ClearingWithoutHoldChargesFee(t *testing.T) {
	f := newFixture(t, 100_00)

	f.clearPayment(f.buildWithdrawal(20_00), 20_00)

	assert.EqualValues(t, 79_00, f.getBalanceMinor())
}
