package card

import (
	"context"
	"time"

	"florin/server/internal/apperror"
	"florin/server/internal/ledger"
)

// holdDuration is how long a hold waits for its clearing.
const holdDuration = 7 * 24 * time.Hour

// ClearPayment settles a payment at its final amount. The scheme has already paid the merchant, so it
// is accepted in any card or account status, with or without a hold; what the balance lacks becomes owed.
func (s *Service) ClearPayment(ctx context.Context, payment Payment) error {
	return s.updatePayment(ctx, payment, func(update *paymentUpdate) error {
		authorization := update.authorization
		switch authorization.Status {
		case AuthorizationCleared:
			if authorization.AmountMinor != payment.AmountMinor {
				return apperror.Conflict(apperror.CodeIdempotencyConflict, "paymentId cleared with amountMinor=%d", authorization.AmountMinor).WithField("amountMinor")
			}
			return nil
		case AuthorizationHeld:
			return update.settlePayment(authorization.HeldMinor, authorization.FeeMinor)
		default:
			return update.settleWithoutHold()
		}
	})
}

func (u *paymentUpdate) settleWithoutHold() error {
	if err := u.abandonChallenge(); err != nil {
		return err
	}
	price, err := u.getPrice()
	if err != nil {
		return err
	}
	if err := u.applyPrice(price); err != nil {
		return err
	}
	return u.settlePayment(0, 0)
}

// settlePayment debits the difference between the final amount and fee and those already taken.
func (u *paymentUpdate) settlePayment(heldMinor, paidFeeMinor int64) error {
	authorization := u.authorization
	entry := ledger.Entry{Type: ledger.EntrySettlement}
	if authorization.TransactionID == nil {
		transaction := u.newTransaction(ledger.StatusCompleted, -u.payment.AmountMinor)
		transaction.FeeMinor = authorization.FeeMinor
		authorization.TransactionID = &transaction.ID
		entry.NewTransactions = []*ledger.Transaction{transaction}
		u.queuePush(transaction)
	} else if _, err := ledger.UpdateTransaction(u.tx, u.account, *authorization.TransactionID, u.completeTransaction); err != nil {
		return err
	}

	if heldMinor == 0 {
		entry.Type = ledger.EntryPayment
	}
	entry.Movements = []ledger.Movement{{
		Account: u.account, TransactionID: *authorization.TransactionID, AllowShortfall: true,
		AmountMinor: heldMinor - u.payment.AmountMinor, FeeMinor: authorization.FeeMinor - paidFeeMinor,
	}}
	entry.SystemMovements = []ledger.SystemMovement{
		u.newSystemMovement(ledger.BookSuspense, -heldMinor),
		u.newSystemMovement(ledger.BookSettlement, u.payment.AmountMinor),
	}
	if err := u.postEntry(entry); err != nil {
		return err
	}

	authorization.Status, authorization.DeclineReason, authorization.AmountMinor = AuthorizationCleared, "", u.payment.AmountMinor
	if err := u.saveAuthorization(); err != nil {
		return err
	}
	return u.linkRefunds()
}

func (u *paymentUpdate) completeTransaction(transaction *ledger.Transaction) {
	transaction.Status, transaction.FailureReason = ledger.StatusCompleted, ""
	transaction.AmountMinor, transaction.FeeMinor = -u.payment.AmountMinor, u.authorization.FeeMinor
	u.copyOriginalAmount(transaction)
}

// ReversePayment releases the hold of a payment that the merchant cancelled. A reversal that
// arrives first is recorded, so that the authorization behind it holds nothing.
func (s *Service) ReversePayment(ctx context.Context, payment Payment) error {
	return s.updatePayment(ctx, payment, func(update *paymentUpdate) error {
		authorization := update.authorization
		switch authorization.Status {
		case AuthorizationHeld:
			return update.releaseHold()
		case AuthorizationDeclined, AuthorizationReleased, AuthorizationCleared:
			return nil
		default:
			if err := update.abandonChallenge(); err != nil {
				return err
			}
			authorization.Status, authorization.DeclineReason = AuthorizationDeclined, ReasonMerchantCancelled
			return update.saveAuthorization()
		}
	})
}

// releaseHold gives back the amount, and the fee or the free withdrawal.
func (u *paymentUpdate) releaseHold() error {
	authorization := u.authorization
	err := u.postEntry(ledger.Entry{
		Type: ledger.EntryReversal,
		Movements: []ledger.Movement{{
			Account: u.account, TransactionID: *authorization.TransactionID,
			AmountMinor: authorization.HeldMinor, FeeMinor: -authorization.FeeMinor,
		}},
		SystemMovements: []ledger.SystemMovement{u.newSystemMovement(ledger.BookSuspense, -authorization.HeldMinor)},
	})
	if err != nil {
		return err
	}
	_, err = ledger.UpdateTransaction(u.tx, u.account, *authorization.TransactionID, func(transaction *ledger.Transaction) {
		transaction.Status, transaction.FeeMinor = ledger.StatusReversed, 0
	})
	if err != nil {
		return err
	}
	if err := u.addAllowanceUse(authorization.CreatedAt, -1); err != nil {
		return err
	}
	authorization.Status, authorization.FeeMinor, authorization.AllowancePlan = AuthorizationReleased, 0, ""
	return u.saveAuthorization()
}
