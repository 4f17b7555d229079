package topup_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func newCredit(userID uuid.UUID) apigen.BankCreditEvent {
	return apigen.BankCreditEvent{CreditID: "credit-1", UserID: userID, AmountMinor: 120_00, Currency: apigen.CurrencyEUR, SenderName: "Studio Lumen"}
}

func sendCredit(t *testing.T, env *testenv.Env, event apigen.BankCreditEvent) string {
	t.Helper()
	result, err := env.Simulator.Acquirer.SendBankCredit(t.Context(), event)
	require.NoError(t, err)
	return string(result.Outcome)
}

func TestReceiveBankCredit_CreditsRepeatedWebhookOnce(t *testing.T) {
	env, member := setUpMember(t)
	sendCredit(t, env, newCredit(member.UserID))

	outcome := sendCredit(t, env, newCredit(member.UserID))

	assert.Equal(t, "credited", outcome)
	assert.EqualValues(t, 120_00, env.GetAccount(member.UserID).BalanceMinor)
}

func TestReceiveBankCredit_CreditsFrozenAccount(t *testing.T) {
	env, member := setUpMember(t)
	env.SetAccountStatus(member.UserID, ledger.AccountFrozen)

	assert.Equal(t, "credited", sendCredit(t, env, newCredit(member.UserID)))
}

func TestReceiveBankCredit_ReturnsMoneyForClosedAccount(t *testing.T) {
	env, member := setUpMember(t)
	env.SetAccountStatus(member.UserID, ledger.AccountClosed)

	assert.Equal(t, "return_to_sender", sendCredit(t, env, newCredit(member.UserID)))
}

func TestReceiveBankCredit_ReturnsMoneyInAnotherCurrency(t *testing.T) {
	env, member := setUpMember(t)
	event := newCredit(member.UserID)
	event.Currency = apigen.CurrencyGBP

	assert.Equal(t, "return_to_sender", sendCredit(t, env, event))
}

func TestReceiveBankCredit_ReturnsMoneyForUnknownAccount(t *testing.T) {
	env, _ := setUpMember(t)

	assert.Equal(t, "return_to_sender", sendCredit(t, env, newCredit(uuid.New())))
}

func TestReceiveBankCredit_KeepsFirstOutcomeAfterAccountCloses(t *testing.T) {
	env, member := setUpMember(t)
	sendCredit(t, env, newCredit(member.UserID))
	env.SetAccountStatus(member.UserID, ledger.AccountClosing)

	assert.Equal(t, "credited", sendCredit(t, env, newCredit(member.UserID)))
}
