package card_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/internal/ledger"
)

const holdDuration = 7 * 24 * time.Hour

func TestClearPayment_HoldOf200ClearsFor140AndRefunds40(t *testing.T) {
	f := newFixture(t, 500_00)
	purchase := f.holdPayment(f.buildPurchase(200_00))

	f.clearPayment(purchase, 140_00)
	f.refundPayment(purchase, "refund-1", 40_00)

	assert.EqualValues(t, 400_00, f.getBalanceMinor())
	assert.Equal(t, map[ledger.Category]int64{"groceries": 100_00}, f.getSpendingByCategory())
}

func TestGetPaymentDetails_ShowsFirstHoldAndRefunds(t *testing.T) {
	f := newFixture(t, 500_00)
	purchase := f.holdPayment(f.buildPurchase(200_00))
	f.clearPayment(purchase, 140_00)
	f.refundPayment(purchase, "refund-1", 40_00)

	details := f.getPaymentDetails(f.listCardTransactions()[0].ID)

	assert.Equal(t, new(int64(200_00)), details.HeldMinor)
	assert.EqualValues(t, 40_00, details.RefundedMinor)
	assert.Nil(t, details.HoldReleasesAt)
}

func TestClearPayment_AboveBalanceRecordsAmountOwed(t *testing.T) {
	f := newFixture(t, 50_00)

	f.clearPayment(f.holdPayment(f.buildPurchase(40_00)), 65_00)

	account := f.GetAccount(f.member.UserID)
	assert.Zero(t, account.BalanceMinor)
	assert.EqualValues(t, 15_00, account.OwedMinor)
}

func TestClearPayment_NextCreditRepaysAmountOwed(t *testing.T) {
	f := newFixture(t, 50_00)
	f.clearPayment(f.holdPayment(f.buildPurchase(40_00)), 65_00)

	_, err := f.SendBankCredit(t.Context(), devserver.BankCredit{UserID: f.member.UserID, AmountMinor: 20_00, SenderName: "Studio Lumen"})

	require.NoError(t, err)
	account := f.GetAccount(f.member.UserID)
	assert.EqualValues(t, 5_00, account.BalanceMinor)
	assert.Zero(t, account.OwedMinor)
}

func TestClearPayment_LostCardStillReceivesClearingAndRefund(t *testing.T) {
	f := newFixture(t, 110_00)
	cardID := f.createActivePhysicalCard()
	purchase := f.holdPayment(f.buildPhysicalCardPurchase(30_00))
	f.postToCard(cardID, "loss", nil).RequireSuccess()

	f.clearPayment(purchase, 33_00)
	f.refundPayment(purchase, "refund-1", 10_00)

	assert.EqualValues(t, 77_00, f.getBalanceMinor())
}

func TestClearPayment_AfterHoldExpiryDebitsAgain(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.holdPayment(f.buildPurchase(30_00))
	f.Clock.Advance(holdDuration)
	f.RunPeriodicTasks()

	f.clearPayment(purchase, 30_00)

	assert.EqualValues(t, 70_00, f.getBalanceMinor())
	assert.Equal(t, ledger.StatusCompleted, f.getOnlyTransaction().Status)
}

func TestClearPayment_CompletesDeclinedPayment(t *testing.T) {
	f := newFixture(t, 5_00)
	purchase := f.buildPurchase(8_00)
	f.authorizePayment(purchase)

	f.clearPayment(purchase, 4_00)

	assert.EqualValues(t, 1_00, f.getBalanceMinor())
	assert.Nil(t, f.getPaymentDetails(f.getOnlyTransaction().ID).DeclineReason)
}

func TestReversePayment_RestoresBalanceLimitAndSpending(t *testing.T) {
	f := newFixture(t, 100_00)

	f.reversePayment(f.holdPayment(f.buildPurchase(30_00)))

	assert.EqualValues(t, 100_00, f.getBalanceMinor())
	assert.Zero(t, f.getVirtualCard().SpentThisMonthMinor)
	assert.Empty(t, f.getSpendingByCategory())
}

func TestReversePayment_BeforeAuthorizationHoldsNothing(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildPurchase(30_00)

	f.reversePayment(purchase)

	assert.Equal(t, "merchant_cancelled", formatDecision(f.authorizePayment(purchase)))
	assert.EqualValues(t, 100_00, f.getBalanceMinor())
}

func TestExpireHolds_ReleasesAfterSevenDays(t *testing.T) {
	f := newFixture(t, 100_00)
	f.holdPayment(f.buildPurchase(30_00))

	f.Clock.Advance(holdDuration - time.Hour)
	f.RunPeriodicTasks()
	assert.EqualValues(t, 70_00, f.getBalanceMinor())

	f.Clock.Advance(time.Hour)
	f.RunPeriodicTasks()
	assert.EqualValues(t, 100_00, f.getBalanceMinor())
}

func TestRefundPayment_FollowsChangedCategoryOfPurchase(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.holdPayment(f.buildPurchase(30_00))
	_, err := ledger.ChangeCategory(f.DB, f.member.UserID, f.getOnlyTransaction().ID, ledger.CategoryLeisure, false)
	require.NoError(t, err)

	f.refundPayment(purchase, "refund-1", 10_00)

	assert.Equal(t, map[ledger.Category]int64{"leisure": 20_00}, f.getSpendingByCategory())
}

func TestRefundPayment_ClosedAccountRecordsPayable(t *testing.T) {
	f := newFixture(t, 30_00)
	purchase := f.holdPayment(f.buildPurchase(30_00))
	f.clearPayment(purchase, 30_00)
	f.SetAccountStatus(f.member.UserID, ledger.AccountClosed)

	f.refundPayment(purchase, "refund-1", 12_00)

	account := f.GetAccount(f.member.UserID)
	assert.Zero(t, account.BalanceMinor)
	assert.EqualValues(t, 12_00, account.PayableMinor)
}

func listPermutations(values []string) [][]string {
	if len(values) == 0 {
		return [][]string{nil}
	}
	var permutations [][]string
	for index, first := range values {
		for _, rest := range listPermutations(slices.Concat(values[:index], values[index+1:])) {
			permutations = append(permutations, append([]string{first}, rest...))
		}
	}
	return permutations
}

func TestPaymentEvents_GiveSameResultInAnyOrderAndWhenRepeated(t *testing.T) {
	f := newFixture(t, 5_000_00)

	for _, order := range listPermutations([]string{"authorization", "reversal", "clearing", "refund"}) {
		balanceBeforeMinor := f.getBalanceMinor()
		purchase := f.buildPurchase(200_00)
		sendersByEvent := map[string]func(){
			"authorization": func() { f.authorizePayment(purchase) },
			"reversal":      func() { f.reversePayment(purchase) },
			"clearing":      func() { f.clearPayment(purchase, 140_00) },
			"refund":        func() { f.refundPayment(purchase, purchase.PaymentID, 40_00) },
		}

		for _, eventName := range slices.Repeat(order, 2) {
			sendersByEvent[eventName]()
		}

		require.EqualValues(t, 100_00, balanceBeforeMinor-f.getBalanceMinor(), "order=%v", order)
	}

	linkedRefundCount := 0
	for _, transaction := range f.listCardTransactions() {
		if transaction.RefundedTransactionID != nil {
			linkedRefundCount++
		}
	}
	assert.Equal(t, 24, linkedRefundCount)
}
