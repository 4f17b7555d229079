package transfer

import (
	"time"

	"florin/server/internal/database"
	"florin/server/internal/ledger"
)

var debitKinds = map[Type]ledger.Kind{
	TypeMember: ledger.KindMemberOut,
	TypeBank:   ledger.KindBankOut,
	TypePhone:  ledger.KindPhone,
	TypeWorld:  ledger.KindWorld,
}

// buildPayment returns the entry that debits the sender. It credits a Florin recipient too, which completes
// the transfer; without one, the money waits in suspense for the result of the payout.
func buildPayment(transfer Transfer, sender, recipient *ledger.Account, now time.Time) (Execution, ledger.Entry) {
	debit := newDebit(&transfer, now)
	transfer.TransactionID, transfer.SubmittedAt = &debit.ID, &now
	entry := ledger.Entry{
		Type:            ledger.EntryPayment,
		Time:            now,
		Movements:       []ledger.Movement{ledger.NewMovement(sender, debit)},
		NewTransactions: []*ledger.Transaction{debit},
	}

	if recipient == nil {
		transfer.Status, debit.Status = StatusSubmitted, ledger.StatusPending
		transfer.NextCheckAt = new(now.Add(PayoutCheckInterval))
		entry.SystemMovements = []ledger.SystemMovement{{Book: ledger.BookSuspense, Currency: transfer.SendCurrency, AmountMinor: transfer.NetMinor()}}
		return Execution{Transfer: transfer}, entry
	}

	transfer.Status, debit.Status = StatusCompleted, ledger.StatusCompleted
	transfer.CompletedAt = &now
	credit := newCredit(&transfer, sender, now)
	entry.Movements = append(entry.Movements, ledger.NewMovement(recipient, credit))
	entry.NewTransactions = append(entry.NewTransactions, credit)
	if transfer.IsConverted() {
		entry.SystemMovements = []ledger.SystemMovement{
			{Book: ledger.BookExchange, Currency: transfer.SendCurrency, AmountMinor: transfer.NetMinor()},
			{Book: ledger.BookExchange, Currency: transfer.ReceiveCurrency, AmountMinor: -transfer.ReceiveAmountMinor},
		}
	}
	return Execution{Transfer: transfer, credit: credit}, entry
}

func newDebit(transfer *Transfer, now time.Time) *ledger.Transaction {
	debit := &ledger.Transaction{
		ID: database.NewID(), AccountID: transfer.AccountID, Kind: debitKinds[transfer.Type], TransferID: &transfer.ID,
		AmountMinor: -transfer.NetMinor(), FeeMinor: transfer.FeeMinor, Currency: transfer.SendCurrency,
		Counterparty: transfer.Payee.Name, Note: transfer.Note, Category: ledger.CategoryTransfers, CreatedAt: now,
	}
	if transfer.Type == TypePhone {
		debit.Counterparty, debit.Category = transfer.Payee.Name+" "+transfer.Payee.PhoneNumber, ledger.CategoryBills
	}
	return debit
}

func newCredit(transfer *Transfer, sender *ledger.Account, now time.Time) *ledger.Transaction {
	credit := &ledger.Transaction{
		ID: database.NewID(), AccountID: *transfer.Payee.RecipientID, Kind: ledger.KindBankIn, TransferID: &transfer.ID,
		AmountMinor: transfer.ReceiveAmountMinor, Currency: transfer.ReceiveCurrency, Status: ledger.StatusCompleted,
		Counterparty: sender.HolderName, Note: transfer.Note, Category: ledger.CategoryIncome, CreatedAt: now,
	}
	if transfer.Type == TypeMember {
		credit.Kind = ledger.KindMemberIn
	}
	if transfer.IsConverted() {
		credit.OriginalAmountMinor, credit.OriginalCurrency = new(transfer.NetMinor()), transfer.SendCurrency
	}
	return credit
}
