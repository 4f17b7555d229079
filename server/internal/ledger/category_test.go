package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/ledger"
)

func (f accountFixture) getJanuarySpending(t *testing.T) map[ledger.Category]int64 {
	t.Helper()
	totals, err := ledger.ListSpending(f.DB, f.accountID, "2027-01")
	require.NoError(t, err)
	amountsMinor := map[ledger.Category]int64{}
	for _, total := range totals {
		amountsMinor[total.Category] = total.AmountMinor
	}
	return amountsMinor
}

func TestListSpending_CountsFeeInItsOwnCategory(t *testing.T) {
	fixture := setUpAccount(t, 50_00)

	fixture.mustPostCardTransaction(t, -20_00, addFee)

	assert.Equal(t, map[ledger.Category]int64{"groceries": 20_00, "fees": 1_00}, fixture.getJanuarySpending(t))
}

func TestChangeCategory_MovesPurchaseAndItsRefund(t *testing.T) {
	fixture := setUpAccount(t, 50_00)
	purchaseID := fixture.mustPostCardTransaction(t, -20_00)
	fixture.mustPostCardTransaction(t, 5_00, func(entry *ledger.Entry) { entry.NewTransactions[0].RefundedTransactionID = &purchaseID })

	_, err := ledger.ChangeCategory(fixture.DB, fixture.accountID, purchaseID, ledger.CategoryLeisure, false)

	require.NoError(t, err)
	assert.Equal(t, map[ledger.Category]int64{"leisure": 15_00}, fixture.getJanuarySpending(t))
}

func TestChangeCategory_StoresMerchantRuleOnlyOnRequest(t *testing.T) {
	fixture := setUpAccount(t, 50_00)
	purchaseID := fixture.mustPostCardTransaction(t, -20_00)

	for _, step := range []struct {
		alwaysForMerchant bool
		expected          []ledger.MerchantCategory
	}{
		{false, []ledger.MerchantCategory{}},
		{true, []ledger.MerchantCategory{{AccountID: fixture.accountID, MerchantKey: "marche bastille", Category: ledger.CategoryLeisure}}},
	} {
		_, err := ledger.ChangeCategory(fixture.DB, fixture.accountID, purchaseID, ledger.CategoryLeisure, step.alwaysForMerchant)
		require.NoError(t, err)

		var rules []ledger.MerchantCategory
		require.NoError(t, fixture.DB.Find(&rules).Error)
		assert.Equal(t, step.expected, rules)
	}
}

func TestFoldText_IgnoresCaseAccentsAndSpacing(t *testing.T) {
	assert.Equal(t, "lodz cafe strasse", ledger.FoldText("  Łódź  CAFÉ\u00a0Straße"))
}
