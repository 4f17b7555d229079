package budget

// The shares of a budget at which the member is alerted.
const (
	nearLimitPercent    = 80
	limitReachedPercent = 100
)

// Status says which threshold the spending has reached.
type Status string

// The values of Status.
const (
	StatusWithinLimit  Status = "within_limit"
	StatusNearLimit    Status = "near_limit"
	StatusLimitReached Status = "limit_reached"
)

var statusByThreshold = map[int]Status{0: StatusWithinLimit, nearLimitPercent: StatusNearLimit, limitReachedPercent: StatusLimitReached}

// Progress compares spending with a budget.
type Progress struct {
	LimitMinor int64
	// RemainingMinor is negative when spending exceeds the budget.
	RemainingMinor int64
	// DailyAllowanceMinor is rounded down, and nil for a finished month.
	DailyAllowanceMinor *int64
	Status              Status
}

// calculateProgress returns nil without a budget.
func calculateProgress(limitMinor, spentMinor int64, remainingDayCount int) *Progress {
	if limitMinor == 0 {
		return nil
	}
	progress := &Progress{
		LimitMinor:     limitMinor,
		RemainingMinor: limitMinor - spentMinor,
		Status:         statusByThreshold[getReachedThreshold(limitMinor, spentMinor)],
	}
	if remainingDayCount > 0 {
		progress.DailyAllowanceMinor = new(max(0, progress.RemainingMinor) / int64(remainingDayCount))
	}
	return progress
}

// getReachedThreshold returns the highest alert percentage that spentMinor has reached, or 0.
func getReachedThreshold(limitMinor, spentMinor int64) int {
	switch {
	case spentMinor >= limitMinor:
		return limitReachedPercent
	case spentMinor*100 >= limitMinor*nearLimitPercent:
		return nearLimitPercent
	default:
		return 0
	}
}
