package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/internal/bankaccount"
	"florin/server/internal/transfer"
)

func (h *history) addTransfers() {
	for _, day := range h.listDays() {
		switch day.Day() {
		case 1:
			h.add(day.Add(8*time.Hour), h.payRent)
		case 2:
			h.add(day.Add(19*time.Hour), func(ctx context.Context) error {
				return h.payMember(ctx, h.camille, h.lea, h.pickAmountMinor(15, 45), h.pickNote())
			})
		case 6:
			h.add(day.Add(12*time.Hour), func(ctx context.Context) error {
				return h.sendTransfer(ctx, h.camille, transfer.DraftRequest{Type: transfer.TypePhone, PhoneNumber: "+33698765432", OfferID: "credit-1000"})
			})
		case 8, 19:
			h.add(day.Add(20*time.Hour), func(ctx context.Context) error {
				return h.payMember(ctx, h.lea, h.camille, h.pickAmountMinor(8, 40), h.pickNote())
			})
		case 14:
			h.add(day.Add(18*time.Hour), h.payAbroad)
		case 22:
			h.add(day.Add(17*time.Hour), func(ctx context.Context) error {
				return h.payMember(ctx, h.oliver, h.lea, h.pickAmountMinor(30, 60), "Weekend in Ghent")
			})
		}
	}
}

func (h *history) pickAmountMinor(minMajor, maxMajor int64) int64 {
	const stepMinor = 50
	return minMajor*100 + h.random.Int64N((maxMajor-minMajor)*100/stepMinor)*stepMinor
}

func (h *history) pickNote() string {
	notes := []string{"Concert tickets", "Pizza night", "Cinema", "Birthday present", "Brunch", "Train tickets"}
	return notes[h.random.IntN(len(notes))]
}

func (h *history) payRent(ctx context.Context) error {
	rent := transfer.DraftRequest{Type: transfer.TypeBank, AmountMinor: 620_00, Note: "Rent"}
	if err := h.payBeneficiary(ctx, h.camille, "Agence Rivoli", bankaccount.Details{IBAN: "FR7630006000011234567890189"}, rent); err != nil {
		return err
	}
	if err := h.payBeneficiary(ctx, h.lea, "Anna Weber", bankaccount.Details{IBAN: simulator.AnnaWeberIBAN}, rent); err != nil {
		return err
	}
	landlord := bankaccount.Details{Country: "GB", SortCode: "200000", AccountNumber: simulator.JamesSmithAccountNumber}
	return h.payBeneficiary(ctx, h.oliver, "James Smith", landlord, rent)
}

func (h *history) payAbroad(ctx context.Context) error {
	account := bankaccount.Details{Country: "US", BankCode: "110000000", AccountNumber: "000123456789"}
	return h.payBeneficiary(ctx, h.camille, "Théo Martin", account, transfer.DraftRequest{
		Type: transfer.TypeWorld, AmountMinor: 100_00, ReceiveCurrency: "USD", Note: "For your studies",
	})
}

func (h *history) payMember(ctx context.Context, sender, recipient *devserver.Member, amountMinor int64, note string) error {
	return h.sendTransfer(ctx, sender, transfer.DraftRequest{Type: transfer.TypeMember, RecipientID: recipient.UserID, AmountMinor: amountMinor, Note: note})
}

func (h *history) payBeneficiary(ctx context.Context, sender *devserver.Member, name string, account bankaccount.Details, request transfer.DraftRequest) error {
	beneficiary, err := h.server.App.Services.Transfers.SaveBeneficiary(ctx, sender.UserID, name, account)
	if err != nil {
		return err
	}
	request.BeneficiaryID = beneficiary.ID
	return h.sendTransfer(ctx, sender, request)
}

// sendTransfer drafts and submits a transfer, and completes its payout if it has one.
func (h *history) sendTransfer(ctx context.Context, sender *devserver.Member, request transfer.DraftRequest) error {
	services := h.server.App.Services
	if err := services.Rates.RefreshRates(ctx); err != nil {
		return err
	}
	draft, _, err := services.Transfers.CreateDraft(ctx, sender.UserID, request)
	if err != nil {
		return err
	}
	sent, err := services.Transfers.SubmitTransfer(ctx, sender.UserID, transfer.Submission{
		DraftID: draft.ID, IdempotencyKey: uuid.New(), AmountMinor: draft.AmountMinor, FeeMinor: draft.FeeMinor,
	})
	if err != nil || sent.Status == transfer.StatusCompleted {
		return err
	}
	return services.Transfers.ApplyPayoutResult(ctx, sent.ID, transfer.PayoutCompleted)
}
