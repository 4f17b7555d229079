package testenv

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/internal/httpapi/apigen"
)

// NewMemberRequest returns the draft request of a member transfer.
func NewMemberRequest(recipient *devserver.Member, amountMinor int64) apigen.TransferDraftRequest {
	return apigen.TransferDraftRequest{Type: apigen.TransferTypeMember, RecipientUserID: &recipient.UserID, AmountMinor: &amountMinor}
}

// NewBankRequest returns the draft request of a bank transfer.
func NewBankRequest(beneficiary apigen.Beneficiary, amountMinor int64) apigen.TransferDraftRequest {
	return apigen.TransferDraftRequest{Type: apigen.TransferTypeBank, BeneficiaryID: &beneficiary.ID, AmountMinor: &amountMinor}
}

// NewSubmission returns the submission of draft with a new idempotency key.
func NewSubmission(draft apigen.Transfer) apigen.TransferSubmission {
	return apigen.TransferSubmission{DraftID: draft.ID, IdempotencyKey: uuid.New(), AmountMinor: draft.AmountMinor, FeeMinor: draft.FeeMinor}
}

// CreateBeneficiary saves an IBAN for member under the name "Anna Weber".
func (e *Env) CreateBeneficiary(member *devserver.Member, iban string) apigen.Beneficiary {
	e.t.Helper()
	return Decode[apigen.Beneficiary](e.Send(member, http.MethodPost, "/beneficiaries", apigen.BeneficiaryRequest{Name: "Anna Weber", IBAN: &iban}))
}

// CreateDraft requires that request gives a draft.
func (e *Env) CreateDraft(sender *devserver.Member, request apigen.TransferDraftRequest) apigen.Transfer {
	e.t.Helper()
	return Decode[apigen.Transfer](e.Send(sender, http.MethodPost, "/transfers/drafts", request))
}

// SubmitTransfer sends a confirmed submission.
func (e *Env) SubmitTransfer(sender *devserver.Member, submission apigen.TransferSubmission) Response {
	e.t.Helper()
	return e.SendConfirmed(sender, http.MethodPost, "/transfers", submission)
}

// SendTransfer drafts and submits request, and requires success. A payout stays pending until AdvancePayout.
func (e *Env) SendTransfer(sender *devserver.Member, request apigen.TransferDraftRequest) apigen.Transfer {
	e.t.Helper()
	return Decode[apigen.Transfer](e.SubmitTransfer(sender, NewSubmission(e.CreateDraft(sender, request))))
}

// GetTransfer reads a transfer as its sender.
func (e *Env) GetTransfer(sender *devserver.Member, id uuid.UUID) apigen.Transfer {
	e.t.Helper()
	return Decode[apigen.Transfer](e.Get(sender, "/transfers/"+id.String()))
}

// WaitForPayout waits until the partner has received the payout of a transfer.
func (e *Env) WaitForPayout(id uuid.UUID) simulator.Payout {
	e.t.Helper()
	var payout simulator.Payout
	e.WaitUntil("the partner has received the payout", func() (exists bool) {
		payout, exists = e.Simulator.Transfers.GetPayout(id)
		return exists
	})
	return payout
}

// AdvancePayout waits for the payout of a transfer, then moves all pending payouts one step on under mode.
func (e *Env) AdvancePayout(id uuid.UUID, mode simulator.PayoutMode) {
	e.t.Helper()
	e.WaitForPayout(id)
	e.Simulator.Transfers.SetSettings(simulator.TransferSettings{PayoutMode: mode})
	require.NoError(e.t, e.Simulator.Transfers.AdvancePayouts(e.t.Context(), 0))
}
