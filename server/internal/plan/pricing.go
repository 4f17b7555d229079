// Package plan owns the price list, the subscriptions and the monthly usage counters.
package plan

// Name identifies a plan.
type Name string

// The plans.
const (
	Free    Name = "free"
	Premium Name = "premium"
)

// Prices and fees, in minor units of the account currency.
const (
	PremiumMonthlyMinor      int64 = 3_00
	PremiumYearlyMinor       int64 = 25_00
	PremiumYearlySavingMinor       = 12*PremiumMonthlyMinor - PremiumYearlyMinor
	MemberTransferFeeMinor   int64 = 50
	ATMWithdrawalFeeMinor    int64 = 1_00
	PhysicalCardFeeMinor     int64 = 10_00
	WorldMinimumFeeMinor     int64 = 2_00
	WorldFeeBasisPoints      int64 = 50
)

// Allowance is the number of free uses in a UTC month.
type Allowance struct {
	FreeTransfers int
	FreeATM       int
}

// Allowance returns the free uses that the plan includes.
func (n Name) Allowance() Allowance {
	if n == Premium {
		return Allowance{FreeTransfers: 10, FreeATM: 3}
	}
	return Allowance{FreeTransfers: 3, FreeATM: 0}
}
