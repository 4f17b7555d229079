package ledger_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
)

// accountFixture posts completed card transactions to one account.
type accountFixture struct {
	*testenv.Env
	accountID uuid.UUID
}

func setUpAccount(t *testing.T, balanceMinor int64) accountFixture {
	t.Helper()
	t.Parallel()
	env := testenv.New(t)
	return accountFixture{Env: env, accountID: env.CreateMember(devserver.MemberOptions{BalanceMinor: balanceMinor}).UserID}
}

// postCardTransaction posts amountMinor against settlement, after the optional changes to the entry.
func (f accountFixture) postCardTransaction(amountMinor int64, changes ...func(*ledger.Entry)) (uuid.UUID, error) {
	transaction := &ledger.Transaction{
		ID: database.NewID(), AccountID: f.accountID, Kind: ledger.KindCard, AmountMinor: amountMinor, Currency: money.EUR,
		Counterparty: "Marché Bastille", Category: ledger.CategoryGroceries, Status: ledger.StatusCompleted, CreatedAt: f.Clock.Now(),
	}
	return transaction.ID, f.DB.Transaction(func(tx *gorm.DB) error {
		account, err := ledger.LockAccount(tx, f.accountID)
		if err != nil {
			return err
		}
		entry := ledger.Entry{
			Type: ledger.EntryPayment, Time: transaction.CreatedAt, NewTransactions: []*ledger.Transaction{transaction},
			Movements:       []ledger.Movement{ledger.NewMovement(account, transaction)},
			SystemMovements: []ledger.SystemMovement{{Book: ledger.BookSettlement, Currency: money.EUR, AmountMinor: -amountMinor}},
		}
		for _, change := range changes {
			change(&entry)
		}
		return ledger.PostEntry(tx, entry)
	})
}

func (f accountFixture) mustPostCardTransaction(t *testing.T, amountMinor int64, changes ...func(*ledger.Entry)) uuid.UUID {
	t.Helper()
	id, err := f.postCardTransaction(amountMinor, changes...)
	require.NoError(t, err)
	return id
}

func allowShortfall(entry *ledger.Entry) { entry.Movements[0].AllowShortfall = true }

func addFee(entry *ledger.Entry) {
	entry.Movements[0].FeeMinor, entry.NewTransactions[0].FeeMinor = 1_00, 1_00
}

func TestPostEntry_DebitsAmountAndFee(t *testing.T) {
	fixture := setUpAccount(t, 50_00)

	fixture.mustPostCardTransaction(t, -20_00, addFee)

	assert.EqualValues(t, 29_00, fixture.GetAccount(fixture.accountID).BalanceMinor)
}

func TestPostEntry_RejectsOverdraftByFee(t *testing.T) {
	fixture := setUpAccount(t, 50_00)

	_, err := fixture.postCardTransaction(-50_00, addFee)

	assert.Equal(t, ledger.CodeInsufficientFunds, apperror.GetCode(err))
}

func TestPostEntry_RejectsUnbalancedEntry(t *testing.T) {
	fixture := setUpAccount(t, 50_00)

	_, err := fixture.postCardTransaction(-20_00, func(entry *ledger.Entry) { entry.SystemMovements[0].AmountMinor = 19_99 })

	assert.EqualError(t, err, "entry is unbalanced: currency=EUR sum_minor=-1")
}

func TestPostEntry_RecordsShortfallAsOwed(t *testing.T) {
	fixture := setUpAccount(t, 50_00)

	fixture.mustPostCardTransaction(t, -80_00, allowShortfall)

	account := fixture.GetAccount(fixture.accountID)
	assert.Zero(t, account.BalanceMinor)
	assert.EqualValues(t, 30_00, account.OwedMinor)
}

func TestPostEntry_RepaysOwedAmountFromNextCredit(t *testing.T) {
	fixture := setUpAccount(t, 0)
	fixture.mustPostCardTransaction(t, -30_00, allowShortfall)

	fixture.mustPostCardTransaction(t, 45_00)

	account := fixture.GetAccount(fixture.accountID)
	assert.EqualValues(t, 15_00, account.BalanceMinor)
	assert.Zero(t, account.OwedMinor)
}

func TestPostEntry_RecordsCreditOnClosedAccountAsPayable(t *testing.T) {
	fixture := setUpAccount(t, 0)
	fixture.SetAccountStatus(fixture.accountID, ledger.AccountClosed)

	fixture.mustPostCardTransaction(t, 45_00)

	account := fixture.GetAccount(fixture.accountID)
	assert.Zero(t, account.BalanceMinor)
	assert.EqualValues(t, 45_00, account.PayableMinor)
}

func TestPostEntry_TakesLateDebitOnClosedAccountFromPayable(t *testing.T) {
	fixture := setUpAccount(t, 0)
	fixture.SetAccountStatus(fixture.accountID, ledger.AccountClosed)
	fixture.mustPostCardTransaction(t, 45_00)

	fixture.mustPostCardTransaction(t, -30_00, allowShortfall)

	account := fixture.GetAccount(fixture.accountID)
	assert.Zero(t, account.OwedMinor)
	assert.EqualValues(t, 15_00, account.PayableMinor)
}

func TestPostEntry_NeverPostsBeforePreviousPosting(t *testing.T) {
	fixture := setUpAccount(t, 50_00)
	previousPostedAt := fixture.GetAccount(fixture.accountID).LastPostedAt
	fixture.Clock.Advance(-time.Hour)

	fixture.mustPostCardTransaction(t, -20_00)

	assert.Equal(t, previousPostedAt.Add(time.Microsecond), fixture.GetAccount(fixture.accountID).LastPostedAt)
}

func TestLockAccount_BlocksSecondTransaction(t *testing.T) {
	fixture := setUpAccount(t, 0)
	first, second := fixture.DB.Begin(), fixture.DB.Begin()
	defer first.Rollback()
	defer second.Rollback()
	_, err := ledger.LockAccount(first, fixture.accountID)
	require.NoError(t, err)
	require.NoError(t, second.Exec("SET LOCAL lock_timeout = '10ms'").Error)

	_, err = ledger.LockAccount(second, fixture.accountID)

	assert.ErrorContains(t, err, "lock timeout")
}

func TestReconcile_ReportsChangedBalance(t *testing.T) {
	fixture := setUpAccount(t, 50_00)
	require.NoError(t, fixture.DB.Exec("UPDATE accounts SET balance_minor = 5001").Error)
	defer fixture.DB.Exec("UPDATE accounts SET balance_minor = 5000")

	mismatches, err := ledger.Reconcile(fixture.DB)

	require.NoError(t, err)
	assert.Equal(t, []string{"account_id=" + fixture.accountID.String() + " balance, owed or payable differs from its postings"}, mismatches)
}
