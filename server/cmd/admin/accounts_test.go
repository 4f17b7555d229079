package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
)

// createPayableAccount returns the user ID of a closed account that received 1250 afterwards.
func createPayableAccount(t *testing.T, env *testenv.Env) string {
	t.Helper()
	member := env.CreateMember(devserver.MemberOptions{})
	env.SetAccountStatus(member.UserID, ledger.AccountClosed)
	require.NoError(t, env.DB.Transaction(func(tx *gorm.DB) error {
		account, err := ledger.LockAccount(tx, member.UserID)
		require.NoError(t, err)
		refund := &ledger.Transaction{
			ID: database.NewID(), AccountID: account.ID, Kind: ledger.KindCard, AmountMinor: 1250, Currency: account.Currency,
			Category: ledger.CategoryShopping, Status: ledger.StatusCompleted, CreatedAt: env.Clock.Now(),
		}
		return ledger.PostEntry(tx, ledger.Entry{
			Type:            ledger.EntryPayment,
			Time:            refund.CreatedAt,
			NewTransactions: []*ledger.Transaction{refund},
			Movements:       []ledger.Movement{ledger.NewMovement(account, refund)},
			SystemMovements: []ledger.SystemMovement{{Book: ledger.BookSettlement, Currency: account.Currency, AmountMinor: -1250}},
		})
	}))
	return member.UserID.String()
}

func TestFreeze_FreezesAccountAndIsAudited(t *testing.T) {
	env := startEnv(t)
	member := env.CreateMember(devserver.MemberOptions{})

	requireSuccess(t, "freeze", member.UserID.String(), "fraud report")

	assert.Equal(t, ledger.AccountFrozen, env.GetAccount(member.UserID).Status)
	assert.Regexp(t, `nadia +freeze_account +fraud report`, requireSuccess(t, "list-audit", member.UserID.String()))
}

func TestUnfreeze_ReactivatesFrozenAccount(t *testing.T) {
	env := startEnv(t)
	member := env.CreateMember(devserver.MemberOptions{})
	env.SetAccountStatus(member.UserID, ledger.AccountFrozen)

	requireSuccess(t, "unfreeze", member.UserID.String(), "report withdrawn")

	assert.Equal(t, ledger.AccountActive, env.GetAccount(member.UserID).Status)
}

func TestUnfreeze_DoesNotReopenClosedAccount(t *testing.T) {
	env := startEnv(t)
	member := env.CreateMember(devserver.MemberOptions{})
	env.SetAccountStatus(member.UserID, ledger.AccountClosed)

	requireFailure(t, "status=closed", "unfreeze", member.UserID.String(), "wrong account")

	assert.Equal(t, ledger.AccountClosed, env.GetAccount(member.UserID).Status)
}

func TestSettlePayable_RemovesAccountFromPayables(t *testing.T) {
	userID := createPayableAccount(t, startEnv(t))
	require.Regexp(t, userID+` +1250 +EUR`, requireSuccess(t, "list-payables"))

	requireSuccess(t, "settle-payable", userID, "1250", "SEPA-42")

	assert.NotContains(t, requireSuccess(t, "list-payables"), userID)
}

func TestSettlePayable_RefusesDifferentAmount(t *testing.T) {
	userID := createPayableAccount(t, startEnv(t))

	requireFailure(t, "payable_minor=1250", "settle-payable", userID, "1000", "SEPA-42")
}
