package transfer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/simulator"
	"florin/server/internal/transfer"
)

func TestExportUserData_HasSubmittedTransfersButNoDrafts(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 200_00)
	f.SendTransfer(f.sender, f.newWorldRequest(100_00))
	f.draftToRecipient(10_00)

	data, err := transfer.ExportUserData(f.DB, f.sender.UserID)

	require.NoError(t, err)
	require.Len(t, data.Transfers, 1)
	assert.Equal(t, "Maya Johnson", data.Transfers[0].PayeeName)
	assert.Equal(t, "000123456789", data.Transfers[0].BankAccount.AccountNumber)
	assert.Equal(t, new("1.08"), data.Transfers[0].Rate)
}

func TestEraseUserData_KeepsOnlySubmittedTransfers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 200_00)
	f.SendTransfer(f.sender, f.newBankRequest(10_00))
	f.CreateDraft(f.sender, f.newWorldRequest(100_00))

	require.NoError(t, transfer.EraseUserData(f.DB, f.sender.UserID))

	assert.NotContains(t, f.DumpDatabase(), "Maya Johnson")
	assert.Contains(t, f.DumpDatabase(), simulator.AnnaWeberIBAN)
	assert.Empty(t, f.listBeneficiaries())
}

func TestDeleteExpiredRecords_DeletesOldDraftsAndKeepsSubmittedTransfers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft, sent := f.draftToRecipient(10_00), f.sendToRecipient(20_00)

	f.Clock.Advance(8 * 24 * time.Hour)
	f.RunPeriodicTasks()

	f.Get(f.sender, "/transfers/"+draft.ID.String()).RequireError(http.StatusNotFound, "not_found")
	f.Get(f.sender, "/transfers/"+sent.ID.String()).RequireSuccess()
}
