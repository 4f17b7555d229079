package transfer

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
	"florin/server/internal/plan"
)

// Submission confirms a draft with the amount and fee that the member reviewed.
type Submission struct {
	DraftID        uuid.UUID
	IdempotencyKey uuid.UUID
	AmountMinor    int64
	FeeMinor       int64
}

// Execution is a transfer whose money has just moved. Pass it to Dispatch after the commit.
type Execution struct {
	Transfer Transfer
	// credit is the transaction of a Florin recipient, or nil for a payout.
	credit *ledger.Transaction
}

// SubmitTransfer moves the money of a draft of any type. Repeating a submission returns the same
// transfer and moves nothing.
func (s *Service) SubmitTransfer(ctx context.Context, accountID uuid.UUID, submission Submission) (Transfer, error) {
	now := s.Clock.Now()
	var execution Execution
	var isRepeated bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		transfer, err := lockSubmittedDraft(tx, accountID, submission)
		if err != nil {
			return err
		}
		if isRepeated = transfer.IdempotencyKey != nil; isRepeated {
			execution.Transfer = transfer
			return checkSameSubmission(transfer, submission)
		}
		if err := checkSubmittable(transfer, submission, now); err != nil {
			return err
		}
		transfer.IdempotencyKey = &submission.IdempotencyKey
		execution, err = executeDraft(tx, transfer, now)
		return err
	})
	if err != nil {
		return Transfer{}, err
	}
	if !isRepeated {
		s.Dispatch(ctx, execution)
	}
	return execution.Transfer, nil
}

// lockSubmittedDraft takes the row lock that expiry also takes, before any account lock.
func lockSubmittedDraft(tx *gorm.DB, accountID uuid.UUID, submission Submission) (Transfer, error) {
	var row struct {
		Transfer  `gorm:"embedded"`
		IsKeyUsed bool
	}
	err := tx.Raw(`SELECT draft.*, EXISTS (
			SELECT FROM transfers WHERE account_id = draft.account_id AND idempotency_key = ? AND id <> draft.id
		) AS is_key_used
		FROM transfers AS draft WHERE id = ? AND account_id = ? FOR NO KEY UPDATE`,
		submission.IdempotencyKey, submission.DraftID, accountID).Take(&row).Error
	if err != nil {
		return Transfer{}, database.WrapLookupError(err, "draft", submission.DraftID)
	}
	if row.IsKeyUsed {
		return Transfer{}, newKeyUsedError()
	}
	return row.Transfer, nil
}

// checkSameSubmission needs no request hash, because the transfer stores every field of its submission.
func checkSameSubmission(transfer Transfer, submission Submission) error {
	first := Submission{DraftID: transfer.ID, IdempotencyKey: *transfer.IdempotencyKey, AmountMinor: transfer.AmountMinor, FeeMinor: transfer.FeeMinor}
	if submission != first {
		return apperror.Conflict(apperror.CodeIdempotencyConflict, "draft id=%s was submitted with a different request", transfer.ID)
	}
	return nil
}

func checkSubmittable(draft Transfer, submission Submission, now time.Time) error {
	if draft.Status != StatusDraft || now.After(draft.ExpiresAt) {
		code := CodeDraftExpired
		if draft.IsConverted() {
			code = CodeQuoteExpired
		}
		return apperror.Rejected(code, "draft id=%s expired at %s", draft.ID, draft.ExpiresAt.Format(time.RFC3339))
	}
	if submission.AmountMinor != draft.AmountMinor {
		return apperror.Invalid(apperror.CodeInvalidRequest, "amountMinor=%d differs from the draft's %d", submission.AmountMinor, draft.AmountMinor).WithField("amountMinor")
	}
	if submission.FeeMinor != draft.FeeMinor {
		return newFeeChangedError(submission.FeeMinor, draft.FeeMinor)
	}
	return nil
}

// executeDraft checks status, fee, limits and funds under the account locks, then moves the money.
func executeDraft(tx *gorm.DB, draft Transfer, now time.Time) (Execution, error) {
	sender, recipient, err := lockParties(tx, &draft)
	if err != nil {
		return Execution{}, err
	}
	if err := sender.CheckCanSend(); err != nil {
		return Execution{}, err
	}
	usage, err := plan.GetUsage(tx, sender.ID, now)
	if err != nil {
		return Execution{}, err
	}
	if draft.usesAllowance() && usage.MemberTransferFeeMinor() != draft.FeeMinor {
		return Execution{}, newFeeChangedError(draft.FeeMinor, usage.MemberTransferFeeMinor())
	}
	if err := checkAffordable(sender, usage, draft.Price); err != nil {
		return Execution{}, err
	}

	usageChange := plan.UsageChange{UserID: sender.ID, Month: usage.Month, Plan: usage.Plan, SentMinor: draft.AmountMinor}
	if draft.usesAllowance() && draft.FeeMinor == 0 {
		usageChange.FreeTransfers = 1
	}
	draft.UsagePlan = usage.Plan

	execution, entry := buildPayment(draft, sender, recipient, now)
	entry.RelatedWrites = []clause.Expr{usageChange.BuildStatement(), buildSubmissionUpdate(&execution.Transfer)}
	err = ledger.PostEntry(tx, entry)
	// Two drafts that are submitted together with one key both pass lockSubmittedDraft.
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.ConstraintName == "transfers_idempotency_key" {
		return Execution{}, newKeyUsedError()
	}
	return execution, err
}

// lockParties locks the sender and, if the payee has one, the payee's Florin account.
func lockParties(tx *gorm.DB, transfer *Transfer) (sender, recipient *ledger.Account, err error) {
	recipientID := transfer.Payee.RecipientID
	if recipientID == nil {
		sender, err = ledger.LockAccount(tx, transfer.AccountID)
		return sender, nil, err
	}
	accounts, err := ledger.LockAccounts(tx, transfer.AccountID, *recipientID)
	if err != nil {
		return nil, nil, err
	}
	return accounts[transfer.AccountID], accounts[*recipientID], checkCanReceive(accounts[*recipientID])
}

func buildSubmissionUpdate(transfer *Transfer) clause.Expr {
	return gorm.Expr(`UPDATE transfers SET status = ?, idempotency_key = ?, transaction_id = ?, usage_plan = ?,
		submitted_at = ?, next_check_at = ?, completed_at = ? WHERE id = ?`,
		transfer.Status, transfer.IdempotencyKey, transfer.TransactionID, transfer.UsagePlan,
		transfer.SubmittedAt, transfer.NextCheckAt, transfer.CompletedAt, transfer.ID)
}

// Dispatch notifies both parties of a committed execution, or enqueues its payout.
func (s *Service) Dispatch(ctx context.Context, execution Execution) {
	s.publishChange(ctx, execution.Transfer)
	credit := execution.credit
	if credit == nil {
		// The money has moved, so the payout must not depend on the client's connection.
		s.Queue.Enqueue(context.WithoutCancel(ctx), TaskPayout, execution.Transfer.ID)
		return
	}
	s.Notifications.Publish(ctx, credit.AccountID, notification.Event{Type: notification.EventAccountChanged})
	s.Notifications.Push(ctx, credit.AccountID, notification.Message{
		Topic: notification.TopicMoneyReceived, TargetID: credit.ID, Counterparty: credit.Counterparty, AmountMinor: credit.AmountMinor,
	})
}

func (s *Service) publishChange(ctx context.Context, transfer Transfer) {
	s.Notifications.Publish(ctx, transfer.AccountID, notification.Event{Type: notification.EventAccountChanged})
	s.Notifications.Publish(ctx, transfer.AccountID, notification.Event{Type: notification.EventTransferChanged, ID: transfer.ID})
}

func newKeyUsedError() error {
	return apperror.Conflict(apperror.CodeIdempotencyConflict, "idempotencyKey belongs to another transfer")
}

func newFeeChangedError(reviewedMinor, currentMinor int64) error {
	return apperror.Conflict(CodeFeeChanged, "feeMinor=%d was reviewed, but the fee is %d", reviewedMinor, currentMinor)
}
