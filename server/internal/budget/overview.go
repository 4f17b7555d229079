package budget

import (
	"cmp"
	"context"
	"database/sql"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
)

// Overview is one month's spending against its budgets and against the month before.
type Overview struct {
	Month string
	// PreviousMonth and NextMonth are empty at the ends of the account's history.
	PreviousMonth string
	NextMonth     string
	Currency      money.Currency
	DayCount      int
	// RemainingDayCount includes today, and is 0 for a finished month.
	RemainingDayCount int
	SpentMinor        int64
	Progress          *Progress
	// CumulativeMinor is the running total at the end of each day, up to today.
	CumulativeMinor         []int64
	PreviousCumulativeMinor []int64
	Categories              []CategoryOverview
}

// CategoryOverview is one category's part of an Overview.
type CategoryOverview struct {
	Category   ledger.Category
	SpentMinor int64
	Progress   *Progress
}

// GetOverview returns the overview of month (YYYY-MM), or of the current month if it is empty.
func (s *Service) GetOverview(ctx context.Context, accountID uuid.UUID, month string) (*Overview, error) {
	now := s.Clock.Now()
	overview := &Overview{Month: cmp.Or(month, clock.FormatMonth(now))}
	// One snapshot keeps the chart equal to the totals while payments arrive.
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := ledger.GetAccount(tx, accountID)
		if err != nil {
			return err
		}
		monthStart, err := account.ResolveMonth(overview.Month, now)
		if err != nil {
			return err
		}
		overview.setCalendar(account, monthStart, now)
		if err := overview.loadTotals(tx, accountID); err != nil {
			return err
		}
		return overview.loadSeries(tx, accountID, monthStart)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, err
	}
	return overview, nil
}

func (o *Overview) setCalendar(account *ledger.Account, monthStart, now time.Time) {
	o.Currency = account.Currency
	o.DayCount = monthStart.AddDate(0, 1, -1).Day()
	if account.CreatedAt.Before(monthStart) {
		o.PreviousMonth = clock.FormatMonth(monthStart.AddDate(0, -1, 0))
	}
	if nextMonthStart := clock.StartOfNextMonth(monthStart); now.Before(nextMonthStart) {
		o.RemainingDayCount = o.DayCount - now.UTC().Day() + 1
	} else {
		o.NextMonth = clock.FormatMonth(nextMonthStart)
	}
}

func (o *Overview) loadTotals(tx *gorm.DB, accountID uuid.UUID) error {
	spentMinor, err := getSpentMinor(tx, accountID, o.Month)
	if err != nil {
		return err
	}
	limitsMinor, err := getLimitsMinor(tx, accountID, o.Month)
	if err != nil {
		return err
	}
	o.SpentMinor = spentMinor[ScopeOverall]
	o.Progress = calculateProgress(limitsMinor[ScopeOverall], o.SpentMinor, o.RemainingDayCount)

	scopes := slices.AppendSeq(slices.Collect(maps.Keys(spentMinor)), maps.Keys(limitsMinor))
	slices.SortFunc(scopes, func(a, b Scope) int {
		return cmp.Or(cmp.Compare(spentMinor[b], spentMinor[a]), cmp.Compare(a, b))
	})
	for _, scope := range slices.Compact(scopes) {
		if scope != ScopeOverall && (spentMinor[scope] != 0 || limitsMinor[scope] != 0) {
			o.Categories = append(o.Categories, CategoryOverview{
				Category:   ledger.Category(scope),
				SpentMinor: spentMinor[scope],
				Progress:   calculateProgress(limitsMinor[scope], spentMinor[scope], o.RemainingDayCount),
			})
		}
	}
	return nil
}

func (o *Overview) loadSeries(tx *gorm.DB, accountID uuid.UUID, monthStart time.Time) error {
	cumulativeMinor, err := listCumulativeSpending(tx, accountID, monthStart)
	if err != nil {
		return err
	}
	futureDayCount := max(0, o.RemainingDayCount-1)
	o.CumulativeMinor = cumulativeMinor[:o.DayCount-futureDayCount]

	o.PreviousCumulativeMinor = []int64{}
	if o.PreviousMonth != "" {
		o.PreviousCumulativeMinor, err = listCumulativeSpending(tx, accountID, monthStart.AddDate(0, -1, 0))
	}
	return err
}

func listCumulativeSpending(tx *gorm.DB, accountID uuid.UUID, monthStart time.Time) ([]int64, error) {
	amountsMinor, err := ledger.ListDailySpending(tx, accountID, monthStart)
	if err != nil {
		return nil, err
	}
	for index := 1; index < len(amountsMinor); index++ {
		amountsMinor[index] += amountsMinor[index-1]
	}
	return amountsMinor, nil
}
