package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"florin/server/internal/apperror"
	"florin/server/internal/money"
)

func TestFormat_FollowsLanguageAndExponent(t *testing.T) {
	assert.Equal(t, "€1,284.50", money.Format(128450, money.EUR, "en"))
	assert.Equal(t, "-£0.05", money.Format(-5, money.GBP, "en"))
	assert.Equal(t, "JPY\u00a015,814", money.Format(15814, "JPY", "en"))
	assert.Equal(t, "1\u00a0284,50\u00a0€", money.Format(128450, money.EUR, "fr"))
}

func TestCheckAmount_BoundsAreInclusive(t *testing.T) {
	assert.Equal(t, money.CodeAmountBelowMinimum, apperror.GetCode(money.CheckAmount(99)))
	assert.NoError(t, money.CheckAmount(100))
	assert.NoError(t, money.CheckAmount(500000))
	assert.Equal(t, money.CodeAmountAboveMaximum, apperror.GetCode(money.CheckAmount(500001)))
}

func TestCheckMonthlyLimit_LimitIsInclusive(t *testing.T) {
	assert.NoError(t, money.CheckMonthlyLimit(100, 1499900))
	assert.Equal(t, money.CodeMonthlyLimitExceeded, apperror.GetCode(money.CheckMonthlyLimit(101, 1499900)))
}
