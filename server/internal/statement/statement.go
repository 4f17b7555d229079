// Package statement produces monthly statements and the account-details document.
//
// A statement is built from postings, which are append-only, so a finished month never changes.
package statement

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/config"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/user"
)

// Service builds the documents of a member's account.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Operator config.Operator
}

// Header is what every document says about its account and its origin.
type Header struct {
	Account      *ledger.Account
	AddressLines []string
	Language     string
	Operator     config.Operator
	IssuedAt     time.Time
}

// Statement is the record of an account's balance over one UTC month.
type Statement struct {
	Header
	MonthStart time.Time
	// IsFinal is false until the month has ended.
	IsFinal             bool
	OpeningBalanceMinor int64
	Lines               []ledger.BalanceChange
	ClosingBalanceMinor int64
}

// Summary identifies a month that has a statement.
type Summary struct {
	Month               string
	ClosingBalanceMinor int64
	IsFinal             bool
}

// ListSummaries returns every month since the account was opened, newest first, and the account currency.
func (s *Service) ListSummaries(ctx context.Context, accountID uuid.UUID) ([]Summary, money.Currency, error) {
	db := s.DB.WithContext(ctx)
	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return nil, "", err
	}
	currentMonthStart := clock.StartOfMonth(s.Clock.Now())
	balances, err := ledger.ListClosingBalances(db, accountID, clock.StartOfMonth(account.CreatedAt), currentMonthStart)
	if err != nil {
		return nil, "", err
	}
	summaries := make([]Summary, len(balances))
	for index, balance := range balances {
		summaries[index] = Summary{
			Month:               clock.FormatMonth(balance.MonthStart),
			ClosingBalanceMinor: balance.BalanceMinor,
			IsFinal:             balance.MonthStart.Before(currentMonthStart),
		}
	}
	return summaries, account.Currency, nil
}

// GetStatement returns the statement of month (YYYY-MM).
func (s *Service) GetStatement(ctx context.Context, accountID uuid.UUID, month string) (*Statement, error) {
	header, err := s.GetHeader(ctx, accountID)
	if err != nil {
		return nil, err
	}
	monthStart, err := header.Account.ResolveMonth(month, header.IssuedAt)
	if err != nil {
		return nil, err
	}

	db := s.DB.WithContext(ctx)
	previousMonthStart := monthStart.AddDate(0, -1, 0)
	previousBalances, err := ledger.ListClosingBalances(db, accountID, previousMonthStart, previousMonthStart)
	if err != nil {
		return nil, err
	}
	lines, err := ledger.ListBalanceChanges(db, accountID, monthStart)
	if err != nil {
		return nil, err
	}

	statement := &Statement{
		Header:              header,
		MonthStart:          monthStart,
		IsFinal:             monthStart.Before(clock.StartOfMonth(header.IssuedAt)),
		OpeningBalanceMinor: previousBalances[0].BalanceMinor,
		Lines:               lines,
		ClosingBalanceMinor: previousBalances[0].BalanceMinor,
	}
	if len(lines) > 0 {
		statement.ClosingBalanceMinor = lines[len(lines)-1].BalanceAfterMinor
	}
	return statement, nil
}

// GetHeader returns the holder's and the account's current details.
func (s *Service) GetHeader(ctx context.Context, accountID uuid.UUID) (Header, error) {
	db := s.DB.WithContext(ctx)
	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return Header{}, err
	}
	holder, err := user.Get(db, accountID)
	if err != nil {
		return Header{}, err
	}
	return Header{
		Account:      account,
		AddressLines: formatAddress(holder),
		Language:     string(holder.Language),
		Operator:     s.Operator,
		IssuedAt:     s.Clock.Now(),
	}, nil
}

// getLastDay returns the last day that the statement covers.
func (s *Statement) getLastDay() time.Time {
	if s.IsFinal {
		return s.MonthStart.AddDate(0, 1, -1)
	}
	return s.IssuedAt
}

// sumLines returns three totals such that opening + inMinor - outMinor - feesMinor = closing.
func (s *Statement) sumLines() (inMinor, outMinor, feesMinor int64) {
	for _, line := range s.Lines {
		inMinor += max(0, line.AmountMinor)
		outMinor += max(0, -line.AmountMinor)
		feesMinor += line.FeeMinor
	}
	return inMinor, outMinor, feesMinor
}
