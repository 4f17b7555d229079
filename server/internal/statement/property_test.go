package statement_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/clock"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/statement"
)

const (
	historyCount   = 10
	operationCount = 60
)

// randomHistory applies random operations to one account, and keeps each month's statement as it was when the month ended.
type randomHistory struct {
	t                  *testing.T
	env                *testenv.Env
	member             *devserver.Member
	random             *rand.Rand
	pendingDebits      []*ledger.Transaction
	finishedStatements []*statement.Statement
}

func generateHistory(t *testing.T, env *testenv.Env, seed uint64) *randomHistory {
	env.Clock.Set(testenv.StartTime)
	h := &randomHistory{t: t, env: env, member: env.CreateMember(devserver.MemberOptions{}), random: rand.New(rand.NewPCG(seed, 0))}
	operations := []func(){h.receiveCredit, h.refundPayment, h.holdCardPayment, h.submitTransfer, h.settleDebit, h.reverseDebit, h.advanceClock}
	for range operationCount {
		operations[h.random.IntN(len(operations))]()
	}
	return h
}

func (h *randomHistory) drawAmountMinor() int64 { return 1 + h.random.Int64N(200_00) }

func (h *randomHistory) getStatement(month string) *statement.Statement {
	result, err := h.env.App.Services.Statements.GetStatement(h.t.Context(), h.member.UserID, month)
	require.NoError(h.t, err)
	return result
}

func (h *randomHistory) receiveCredit() {
	h.env.PostTransaction(h.member, ledger.Transaction{Kind: ledger.KindBankIn, Category: ledger.CategoryIncome, AmountMinor: h.drawAmountMinor()})
}

func (h *randomHistory) refundPayment() {
	h.env.PostTransaction(h.member, ledger.Transaction{AmountMinor: h.drawAmountMinor()})
}

func (h *randomHistory) holdCardPayment() { h.startDebit(ledger.KindCard, 0) }

func (h *randomHistory) submitTransfer() { h.startDebit(ledger.KindWorld, 2_00) }

// startDebit holds a random amount, or records a decline when the balance is too low.
func (h *randomHistory) startDebit(kind ledger.Kind, feeMinor int64) {
	debit := ledger.Transaction{Kind: kind, Category: ledger.CategoryOther, AmountMinor: -h.drawAmountMinor(), FeeMinor: feeMinor}
	if h.env.GetAccount(h.member.UserID).CheckFunds(feeMinor-debit.AmountMinor) != nil {
		debit.Status = ledger.StatusFailed
		h.env.PostTransaction(h.member, debit)
		return
	}
	h.postEntry(func(_ *gorm.DB, account *ledger.Account) ledger.Entry {
		debit.ID, debit.AccountID, debit.Currency = database.NewID(), account.ID, account.Currency
		debit.Status, debit.CreatedAt = ledger.StatusPending, h.env.Clock.Now()
		return ledger.Entry{
			Type: ledger.EntryPayment, NewTransactions: []*ledger.Transaction{&debit},
			Movements:       []ledger.Movement{ledger.NewMovement(account, &debit)},
			SystemMovements: []ledger.SystemMovement{{Book: ledger.BookSuspense, Currency: account.Currency, AmountMinor: -debit.AmountMinor}},
		}
	})
	h.pendingDebits = append(h.pendingDebits, &debit)
}

// settleDebit clears for a lower or higher amount, which can exceed the balance.
func (h *randomHistory) settleDebit() {
	h.finishDebit(func(tx *gorm.DB, account *ledger.Account, debit *ledger.Transaction) ledger.Entry {
		finalMinor := 3 * h.drawAmountMinor()
		_, err := ledger.UpdateTransaction(tx, account, debit.ID, func(t *ledger.Transaction) {
			t.Status, t.AmountMinor = ledger.StatusCompleted, -finalMinor
		})
		require.NoError(h.t, err)
		return ledger.Entry{
			Type:            ledger.EntrySettlement,
			Movements:       []ledger.Movement{{Account: account, TransactionID: debit.ID, AmountMinor: -finalMinor - debit.AmountMinor, AllowShortfall: true}},
			SystemMovements: []ledger.SystemMovement{{Book: ledger.BookSettlement, Currency: account.Currency, AmountMinor: finalMinor}},
		}
	})
}

// reverseDebit releases a hold or fails a transfer, and gives back its fee.
func (h *randomHistory) reverseDebit() {
	h.finishDebit(func(tx *gorm.DB, account *ledger.Account, debit *ledger.Transaction) ledger.Entry {
		_, err := ledger.UpdateTransaction(tx, account, debit.ID, func(t *ledger.Transaction) { t.Status = ledger.StatusFailed })
		require.NoError(h.t, err)
		return ledger.Entry{
			Type:      ledger.EntryReversal,
			Movements: []ledger.Movement{{Account: account, TransactionID: debit.ID, AmountMinor: -debit.AmountMinor, FeeMinor: -debit.FeeMinor}},
		}
	})
}

// finishDebit takes a random pending debit out of suspense with the entry that buildEntry returns.
func (h *randomHistory) finishDebit(buildEntry func(*gorm.DB, *ledger.Account, *ledger.Transaction) ledger.Entry) {
	if len(h.pendingDebits) == 0 {
		return
	}
	index := h.random.IntN(len(h.pendingDebits))
	debit := h.pendingDebits[index]
	h.pendingDebits = slices.Delete(h.pendingDebits, index, index+1)
	h.postEntry(func(tx *gorm.DB, account *ledger.Account) ledger.Entry {
		entry := buildEntry(tx, account, debit)
		entry.SystemMovements = append(entry.SystemMovements, ledger.SystemMovement{Book: ledger.BookSuspense, Currency: account.Currency, AmountMinor: debit.AmountMinor})
		return entry
	})
}

func (h *randomHistory) postEntry(buildEntry func(*gorm.DB, *ledger.Account) ledger.Entry) {
	require.NoError(h.t, h.env.DB.Transaction(func(tx *gorm.DB) error {
		account, err := ledger.LockAccount(tx, h.member.UserID)
		require.NoError(h.t, err)
		entry := buildEntry(tx, account)
		entry.Time = h.env.Clock.Now()
		return ledger.PostEntry(tx, entry)
	}))
}

// advanceClock moves by up to four weeks, and stops at the first instant of a new month.
func (h *randomHistory) advanceClock() {
	now := h.env.Clock.Now()
	later := now.Add(time.Duration(h.random.IntN(28*24)) * time.Hour)
	if later.Before(clock.StartOfNextMonth(now)) {
		h.env.Clock.Set(later)
		return
	}
	h.env.Clock.Set(clock.StartOfNextMonth(now))
	h.finishedStatements = append(h.finishedStatements, h.getStatement(clock.FormatMonth(now)))
}

func checkRandomHistories(t *testing.T, check func(t *testing.T, h *randomHistory)) {
	t.Helper()
	t.Parallel()
	env := testenv.New(t)
	for seed := range uint64(historyCount) {
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) {
			h := generateHistory(t, env, seed)
			require.NotEmpty(t, h.finishedStatements)
			check(t, h)
		})
	}
}

func TestStatement_OpeningPlusLinesIsClosingAndNextOpening(t *testing.T) {
	checkRandomHistories(t, func(t *testing.T, h *randomHistory) {
		var balanceMinor int64
		for monthStart := clock.StartOfMonth(testenv.StartTime); monthStart.Before(h.env.Clock.Now()); monthStart = monthStart.AddDate(0, 1, 0) {
			monthStatement := h.getStatement(clock.FormatMonth(monthStart))
			require.Equal(t, balanceMinor, monthStatement.OpeningBalanceMinor)
			for _, line := range monthStatement.Lines {
				balanceMinor += line.AmountMinor - line.FeeMinor
				require.Equal(t, balanceMinor, line.BalanceAfterMinor)
			}
			require.Equal(t, balanceMinor, monthStatement.ClosingBalanceMinor)
		}
		assert.Equal(t, h.env.GetAccount(h.member.UserID).BalanceMinor, balanceMinor)
	})
}

func TestStatement_FinishedMonthNeverChanges(t *testing.T) {
	checkRandomHistories(t, func(t *testing.T, h *randomHistory) {
		for _, atMonthEnd := range h.finishedStatements {
			expectedFile, err := statement.RenderCSV(atMonthEnd)
			require.NoError(t, err)
			file, err := statement.RenderCSV(h.getStatement(clock.FormatMonth(atMonthEnd.MonthStart)))
			require.NoError(t, err)
			assert.Equal(t, string(expectedFile), string(file))
		}
	})
}
