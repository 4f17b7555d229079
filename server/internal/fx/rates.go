// Package fx keeps the euro reference rates and converts amounts with them.
package fx

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/money"
)

// Error codes of this package.
const (
	CodeRatesUnavailable     apperror.Code = "rates_unavailable"
	CodeCurrencyNotSupported apperror.Code = "currency_not_supported"
)

const displayedRateDecimals = 6

// Rate is the number of units of Quote per euro on Date.
type Rate struct {
	Quote money.Currency `gorm:"primaryKey"`
	Rate  decimal.Decimal
	Date  time.Time
}

// TableName implements GORM's Tabler.
func (Rate) TableName() string { return "fx_rates" }

// Rates holds the units per euro of each currency, the euro included.
type Rates map[money.Currency]decimal.Decimal

// GetRates returns the rates that are valid at now, or CodeRatesUnavailable.
func GetRates(db *gorm.DB, now time.Time) (Rates, error) {
	oldestValidDate := getOldestValidDate(now).Format(time.DateOnly)
	var rows []Rate
	if err := db.Find(&rows, "date >= ?", oldestValidDate).Error; err != nil {
		return nil, fmt.Errorf("list rates: %w", err)
	}
	if len(rows) == 0 {
		return nil, apperror.Unavailable(CodeRatesUnavailable, "the last fetch gave no rates dated %s or later", oldestValidDate)
	}
	rates := Rates{money.EUR: decimal.NewFromInt(1)}
	for _, row := range rows {
		rates[row.Quote] = row.Rate
	}
	return rates, nil
}

// ListCurrencies returns the currencies in alphabetical order.
func (r Rates) ListCurrencies() []money.Currency {
	return slices.Sorted(maps.Keys(r))
}

// Convert returns amountMinor in the target currency, rounded down once, and the cross rate for
// display. The amount comes from the exact euro rates, not from the rounded cross rate.
func (r Rates) Convert(amountMinor int64, source, target money.Currency) (convertedMinor int64, rate decimal.Decimal, err error) {
	sourceRate, hasSource := r[source]
	if !hasSource {
		return 0, decimal.Zero, apperror.Unavailable(CodeRatesUnavailable, "the feed has no rate for currency=%s", source)
	}
	targetRate, hasTarget := r[target]
	if !hasTarget {
		return 0, decimal.Zero, apperror.Rejected(CodeCurrencyNotSupported, "the feed has no rate for currency=%s", target).WithField("receiveCurrency")
	}
	converted, _ := decimal.New(amountMinor, target.Exponent()-source.Exponent()).Mul(targetRate).QuoRem(sourceRate, 0)
	return converted.IntPart(), targetRate.DivRound(sourceRate, displayedRateDecimals), nil
}

// ReplaceRates makes rates the only stored rates.
func ReplaceRates(db *gorm.DB, rates []Rate) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		// The lock serializes the fetches of several instances and lets readers through.
		if err := tx.Exec("LOCK TABLE fx_rates IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM fx_rates").Error; err != nil || len(rates) == 0 {
			return err
		}
		return tx.Create(&rates).Error
	})
	if err != nil {
		return fmt.Errorf("replace rates: %w", err)
	}
	return nil
}
