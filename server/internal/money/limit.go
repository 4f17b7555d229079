package money

import "florin/server/internal/apperror"

// The bounds of a transfer or debit-card top-up. Each of the two has its own monthly count.
const (
	MinimumAmountMinor int64 = 1_00
	MaximumAmountMinor int64 = 5_000_00
	MonthlyLimitMinor  int64 = 15_000_00
)

// Codes for an amount outside the bounds.
const (
	CodeAmountBelowMinimum   apperror.Code = "amount_below_minimum"
	CodeAmountAboveMaximum   apperror.Code = "amount_above_maximum"
	CodeMonthlyLimitExceeded apperror.Code = "monthly_limit_exceeded"
)

// CheckAmount refuses an amountMinor outside the bounds of a single payment.
func CheckAmount(amountMinor int64) error {
	if amountMinor < MinimumAmountMinor {
		return apperror.Rejected(CodeAmountBelowMinimum, "amountMinor=%d is below the minimum of %d", amountMinor, MinimumAmountMinor).WithField("amountMinor")
	}
	if amountMinor > MaximumAmountMinor {
		return apperror.Rejected(CodeAmountAboveMaximum, "amountMinor=%d is above the maximum of %d", amountMinor, MaximumAmountMinor).WithField("amountMinor")
	}
	return nil
}

// CheckMonthlyLimit refuses an amountMinor that takes the month's usedMinor above the monthly limit.
func CheckMonthlyLimit(amountMinor, usedMinor int64) error {
	if remainingMinor := MonthlyLimitMinor - usedMinor; amountMinor > remainingMinor {
		return apperror.Rejected(CodeMonthlyLimitExceeded, "amountMinor=%d is above the remaining monthly limit of %d", amountMinor, remainingMinor).WithField("amountMinor")
	}
	return nil
}
