package transfer_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/plan"
)

// fixture is a French sender on the Free plan and an empty French recipient, "Léa Bernard".
type fixture struct {
	*testenv.Env
	t                 *testing.T
	sender, recipient *devserver.Member
}

func newFixture(t *testing.T, senderBalanceMinor int64) fixture {
	t.Helper()
	env := testenv.New(t)
	return fixture{
		Env: env, t: t,
		sender:    env.CreateMember(devserver.MemberOptions{FirstName: "Camille", LastName: "Martin", BalanceMinor: senderBalanceMinor}),
		recipient: env.CreateMember(devserver.MemberOptions{FirstName: "Léa", LastName: "Bernard", Email: "lea@example.com", Phone: "+33612345678"}),
	}
}

func (f fixture) requestDraft(request apigen.TransferDraftRequest) testenv.Response {
	return f.Send(f.sender, http.MethodPost, "/transfers/drafts", request)
}

func (f fixture) draftToRecipient(amountMinor int64) apigen.Transfer {
	return f.CreateDraft(f.sender, testenv.NewMemberRequest(f.recipient, amountMinor))
}

func (f fixture) sendToRecipient(amountMinor int64) apigen.Transfer {
	return f.SendTransfer(f.sender, testenv.NewMemberRequest(f.recipient, amountMinor))
}

func (f fixture) newBankRequest(amountMinor int64) apigen.TransferDraftRequest {
	return testenv.NewBankRequest(f.CreateBeneficiary(f.sender, simulator.AnnaWeberIBAN), amountMinor)
}

func (f fixture) saveBeneficiary(request apigen.BeneficiaryRequest) testenv.Response {
	return f.Send(f.sender, http.MethodPost, "/beneficiaries", request)
}

// newWorldRequest prices amountMinor in US dollars at the current rate.
func (f fixture) newWorldRequest(amountMinor int64) apigen.TransferDraftRequest {
	beneficiary := testenv.Decode[apigen.Beneficiary](f.saveBeneficiary(apigen.BeneficiaryRequest{
		Name: "Maya Johnson", Country: new("US"), BankCode: new("110000000"), AccountNumber: new("000123456789"),
	}))
	return apigen.TransferDraftRequest{Type: apigen.TransferTypeWorld, BeneficiaryID: &beneficiary.ID, AmountMinor: &amountMinor, ReceiveCurrency: new("USD")}
}

func (f fixture) submitDraft(draft apigen.Transfer) testenv.Response {
	return f.SubmitTransfer(f.sender, testenv.NewSubmission(draft))
}

func (f fixture) getBalance(member *devserver.Member) int64 {
	return f.GetAccount(member.UserID).BalanceMinor
}

func (f fixture) getUsage() plan.Usage {
	usage, err := plan.GetUsage(f.DB, f.sender.UserID, f.Clock.Now())
	require.NoError(f.t, err)
	return usage
}

func (f fixture) getLatestTransaction(member *devserver.Member) apigen.Transaction {
	return testenv.Decode[apigen.Home](f.Get(member, "/home")).RecentTransactions[0]
}

func (f fixture) sendPayoutWebhook(id uuid.UUID, status apigen.PayoutResultEventStatus) error {
	return f.Simulator.SendWebhook(f.t.Context(), "/webhooks/payouts", apigen.PayoutResultEvent{PayoutID: id, Status: status}, nil)
}

func (f fixture) setPayoutMode(mode simulator.PayoutMode) {
	f.Simulator.Transfers.SetSettings(simulator.TransferSettings{PayoutMode: mode})
}

// countErrorCodes counts the responses by error code, with "" for a success.
func countErrorCodes(responses []testenv.Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		counts[response.GetErrorCode()]++
	}
	return counts
}
