package transfer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/simulator"
	"florin/server/internal/apperror"
	"florin/server/internal/ledger"
	"florin/server/internal/transfer"
)

func (f fixture) sendClosingPayout() transfer.Transfer {
	beneficiary := f.CreateBeneficiary(f.sender, simulator.AnnaWeberIBAN)
	f.SetAccountStatus(f.sender.UserID, ledger.AccountClosing)
	var execution transfer.Execution
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) error {
		account, err := ledger.LockAccount(tx, f.sender.UserID)
		if err != nil {
			return err
		}
		execution, err = transfer.CreateClosingPayout(tx, account, beneficiary.ID, f.Clock.Now())
		return err
	}))
	f.App.Services.Transfers.Dispatch(f.t.Context(), execution)
	return execution.Transfer
}

func TestCreateClosingPayout_PaysWholeBalanceOutsideTheLimits(t *testing.T) {
	t.Parallel()
	for name, balanceMinor := range map[string]int64{"below minimum": 40, "above monthly limit": 20_000_00} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, balanceMinor)

			payout := f.sendClosingPayout()

			assert.Equal(t, balanceMinor, f.WaitForPayout(payout.ID).Request.AmountMinor)
			assert.EqualValues(t, 0, f.getBalance(f.sender))
		})
	}
}

func TestCreateClosingPayout_FailureRefundsWithoutChangingUsage(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 40_00)
	payout := f.sendClosingPayout()

	f.AdvancePayout(payout.ID, simulator.PayoutsFail)

	assert.EqualValues(t, 40_00, f.getBalance(f.sender))
	assert.EqualValues(t, 0, f.getUsage().SentMinor)
}

func TestCheckClosingBeneficiary_RejectsAnotherFlorinAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 40_00)
	beneficiary := f.CreateBeneficiary(f.sender, *f.GetAccount(f.recipient.UserID).IBAN)

	err := transfer.CheckClosingBeneficiary(f.DB, f.GetAccount(f.sender.UserID), beneficiary.ID)

	assert.Equal(t, transfer.CodeRecipientUnavailable, apperror.GetCode(err))
}
