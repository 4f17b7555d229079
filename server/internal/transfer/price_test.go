package transfer_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/apperror"
	"florin/server/internal/fx"
	"florin/server/internal/money"
	"florin/server/internal/transfer"
)

var testRates = fx.Rates{
	"EUR": decimal.NewFromInt(1),
	"GBP": decimal.RequireFromString("0.85"),
	"IDR": decimal.RequireFromString("17432.18"),
	"JPY": decimal.RequireFromString("161.37"),
	"USD": decimal.RequireFromString("1.08"),
}

func TestCalculateWorldPrice_RoundsFeeHalfUpAndReceivedAmountDownOnce(t *testing.T) {
	for _, testCase := range []struct {
		amountMinor                            int64
		sendCurrency, receiveCurrency          money.Currency
		expectedFeeMinor, expectedReceiveMinor int64
	}{
		{2_01, "EUR", "USD", 2_00, 1},
		{100_00, "EUR", "USD", 2_00, 105_84},
		{400_99, "EUR", "USD", 2_00, 430_90},
		{401_00, "EUR", "USD", 2_01, 430_90},
		{5_000_00, "EUR", "USD", 25_00, 5_373_00},
		{100_00, "EUR", "JPY", 2_00, 15_814},
		{100_00, "GBP", "USD", 2_00, 124_51},
		{87_00, "GBP", "EUR", 2_00, 100_00},
		{5_000_00, "GBP", "IDR", 25_00, 102_029_524_11},
	} {
		price, err := transfer.CalculateWorldPrice(testRates, testCase.amountMinor, testCase.sendCurrency, testCase.receiveCurrency)

		require.NoError(t, err)
		assert.Equal(t, testCase.expectedFeeMinor, price.FeeMinor, "%+v", testCase)
		assert.Equal(t, testCase.expectedReceiveMinor, price.ReceiveAmountMinor, "%+v", testCase)
	}
}

func TestCalculateWorldPrice_RequiresAmountAboveFee(t *testing.T) {
	for _, amountMinor := range []int64{1_00, 2_00} {
		_, err := transfer.CalculateWorldPrice(testRates, amountMinor, "EUR", "USD")

		assert.Equal(t, transfer.CodeAmountNotAboveFee, apperror.GetCode(err), "amountMinor=%d", amountMinor)
	}
}

func TestCalculateWorldPrice_RejectsAmountThatConvertsToNothing(t *testing.T) {
	_, err := transfer.CalculateWorldPrice(testRates, 2_01, "EUR", "GBP")

	assert.Equal(t, transfer.CodeAmountNotAboveFee, apperror.GetCode(err))
}

func TestCalculateWorldPrice_RejectsCurrencyOutsideFeed(t *testing.T) {
	_, err := transfer.CalculateWorldPrice(testRates, 100_00, "EUR", "XOF")

	assert.Equal(t, fx.CodeCurrencyNotSupported, apperror.GetCode(err))
}
