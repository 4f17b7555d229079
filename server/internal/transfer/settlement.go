package transfer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/plan"
)

// ApplyPayoutResult settles or refunds a payout, once. Results can arrive twice and in any order:
// a return also applies after a completion, and any other result only to a submitted transfer.
func (s *Service) ApplyPayoutResult(ctx context.Context, id uuid.UUID, status PayoutStatus) error {
	now := s.Clock.Now()
	var transfer Transfer
	var isApplied bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		sender, err := lockPayoutSender(tx, id)
		if err != nil {
			return err
		}
		if transfer, err = Get(tx, sender.ID, id); err != nil {
			return err
		}
		isApplied = transfer.Status == StatusSubmitted || (transfer.Status == StatusCompleted && status == PayoutReturned)
		if !isApplied {
			return nil
		}
		return applyResult(tx, &transfer, sender, status, now)
	})
	if err != nil {
		return err
	}
	if isApplied {
		s.publishChange(ctx, transfer)
	}
	if status == PayoutCompleted && transfer.FailureReason == ReasonRejected {
		s.Logger.ErrorContext(ctx, "partner completed a payout that it had failed and that is refunded", "transfer_id", id)
	}
	return nil
}

// lockPayoutSender takes the lock that serializes the results of a payout. Locking the transfer
// first would deadlock with erasure, which updates transfers while it holds the account lock.
func lockPayoutSender(tx *gorm.DB, id uuid.UUID) (*ledger.Account, error) {
	var payout Transfer
	if err := tx.Select("account_id").Take(&payout, "id = ? AND submitted_at IS NOT NULL AND recipient_id IS NULL", id).Error; err != nil {
		return nil, database.WrapLookupError(err, "payout", id)
	}
	return ledger.LockAccount(tx, payout.AccountID)
}

func applyResult(tx *gorm.DB, transfer *Transfer, sender *ledger.Account, status PayoutStatus, now time.Time) error {
	var err error
	switch status {
	case PayoutCompleted:
		err = completePayout(tx, transfer, sender, now)
	case PayoutFailed:
		err = refundPayout(tx, transfer, sender, ReasonRejected, now)
	case PayoutReturned:
		err = refundPayout(tx, transfer, sender, ReasonReturned, now)
	default:
		err = fmt.Errorf("payout id=%s status=%q is not a result", transfer.ID, status)
	}
	if err != nil {
		return err
	}
	if err := tx.Select("status", "failure_reason", "completed_at", "failed_at").Updates(transfer).Error; err != nil {
		return fmt.Errorf("save payout result id=%s: %w", transfer.ID, err)
	}
	return nil
}

func completePayout(tx *gorm.DB, transfer *Transfer, sender *ledger.Account, now time.Time) error {
	transfer.Status, transfer.CompletedAt = StatusCompleted, &now
	_, err := ledger.UpdateTransaction(tx, sender, *transfer.TransactionID, func(debit *ledger.Transaction) {
		debit.Status = ledger.StatusCompleted
	})
	if err != nil {
		return err
	}
	return ledger.PostEntry(tx, ledger.Entry{
		Type: ledger.EntrySettlement,
		Time: now,
		SystemMovements: []ledger.SystemMovement{
			{Book: ledger.BookSuspense, Currency: transfer.SendCurrency, AmountMinor: -transfer.NetMinor()},
			{Book: ledger.BookSettlement, Currency: transfer.SendCurrency, AmountMinor: transfer.NetMinor()},
		},
	})
}

// refundPayout gives back the amount, the fee and the share of the monthly limit.
func refundPayout(tx *gorm.DB, transfer *Transfer, sender *ledger.Account, reason FailureReason, now time.Time) error {
	sourceBook := ledger.BookSuspense
	if transfer.Status == StatusCompleted {
		sourceBook = ledger.BookSettlement
	}
	transfer.Status, transfer.FailureReason, transfer.FailedAt = StatusFailed, reason, &now

	debit, err := ledger.UpdateTransaction(tx, sender, *transfer.TransactionID, func(debit *ledger.Transaction) {
		debit.Status, debit.FailureReason = ledger.StatusFailed, string(reason)
		if reason == ReasonReturned {
			debit.Status = ledger.StatusReversed
		}
	})
	if err != nil {
		return err
	}
	err = ledger.PostEntry(tx, ledger.Entry{
		Type:            ledger.EntryReversal,
		Time:            now,
		Movements:       []ledger.Movement{{Account: sender, TransactionID: debit.ID, AmountMinor: -debit.AmountMinor, FeeMinor: -debit.FeeMinor}},
		SystemMovements: []ledger.SystemMovement{{Book: sourceBook, Currency: debit.Currency, AmountMinor: debit.AmountMinor}},
	})
	if err != nil {
		return err
	}

	// A closing payout was never counted, and the counters of a closed account may be erased.
	if transfer.UsagePlan == "" || sender.Status == ledger.AccountClosed {
		return nil
	}
	return plan.AddUsage(tx, plan.UsageChange{
		UserID: sender.ID, Month: clock.FormatMonth(*transfer.SubmittedAt), Plan: transfer.UsagePlan, SentMinor: -transfer.AmountMinor,
	})
}
