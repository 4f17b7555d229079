package card

import (
	"context"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/ledger"
	"florin/server/internal/plan"
)

// AuthorizationStatus is the state of an Authorization.
type AuthorizationStatus string

// The values of AuthorizationStatus. A clearing moves any of them to AuthorizationCleared.
const (
	AuthorizationChallenged AuthorizationStatus = "challenged"
	AuthorizationHeld       AuthorizationStatus = "held"
	AuthorizationDeclined   AuthorizationStatus = "declined"
	AuthorizationReleased   AuthorizationStatus = "released"
	AuthorizationCleared    AuthorizationStatus = "cleared"
)

// Authorization is the record of one card payment through all of its events.
type Authorization struct {
	ID uuid.UUID
	// Payment has the requested amount, and after clearing the final one.
	Payment       `gorm:"embedded"`
	TransactionID *uuid.UUID
	Status        AuthorizationStatus
	DeclineReason DeclineReason
	// HeldMinor is the amount that was approved, or 0.
	HeldMinor int64
	FeeMinor  int64
	// AllowancePlan is the plan whose free withdrawal the payment uses, or empty.
	AllowancePlan plan.Name
	// CreatedAt starts the hold and selects the month of the limit and the allowance.
	CreatedAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (Authorization) TableName() string { return "card_authorizations" }

// Decision is the answer to the partner. The payment is approved when it has neither a
// DeclineReason nor a ChallengeID.
type Decision struct {
	DeclineReason DeclineReason
	ChallengeID   *uuid.UUID
	FeeMinor      int64
}

// AuthorizePayment holds the amount and fee of payment, or declines it. A payment that is already
// known gets its recorded decision.
func (s *Service) AuthorizePayment(ctx context.Context, payment Payment) (Decision, error) {
	return s.decidePayment(ctx, payment, (*paymentUpdate).authorizePayment)
}

// decidePayment runs decideFirstEvent for an unknown payment and returns the payment's decision.
func (s *Service) decidePayment(ctx context.Context, payment Payment, decideFirstEvent func(*paymentUpdate) error) (Decision, error) {
	var decision Decision
	err := s.updatePayment(ctx, payment, func(update *paymentUpdate) error {
		authorization := update.authorization
		if !update.isStored {
			if err := decideFirstEvent(update); err != nil {
				return err
			}
		} else if err := authorization.checkRepeatedRequest(payment); err != nil {
			return err
		}

		if authorization.Status == AuthorizationChallenged {
			challenge, err := update.getCurrentChallenge()
			if err != nil {
				return err
			}
			if challenge.Result == ResultPending {
				decision.ChallengeID = &challenge.ID
			}
		}
		decision.DeclineReason, decision.FeeMinor = authorization.DeclineReason, authorization.FeeMinor
		return nil
	})
	return decision, err
}

// checkRepeatedRequest refuses a request that would be approved for an amount that was never checked.
func (a *Authorization) checkRepeatedRequest(payment Payment) error {
	if a.Status != AuthorizationCleared && a.DeclineReason == "" && payment.AmountMinor != a.AmountMinor {
		return apperror.Conflict(apperror.CodeIdempotencyConflict, "paymentId was requested with amountMinor=%d", a.AmountMinor).WithField("amountMinor")
	}
	return nil
}

func (u *paymentUpdate) authorizePayment() error {
	price, err := u.getPrice()
	if err != nil {
		return err
	}
	if reason := findDeclineReason(u.account, u.card, u.payment, price.feeMinor); reason != "" {
		return u.declinePayment(reason)
	}
	if err := u.applyPrice(price); err != nil {
		return err
	}

	transaction := u.newTransaction(ledger.StatusPending, -u.payment.AmountMinor)
	transaction.FeeMinor = price.feeMinor
	err = u.postEntry(ledger.Entry{
		Type:            ledger.EntryPayment,
		Movements:       []ledger.Movement{ledger.NewMovement(u.account, transaction)},
		SystemMovements: []ledger.SystemMovement{u.newSystemMovement(ledger.BookSuspense, u.payment.AmountMinor)},
		NewTransactions: []*ledger.Transaction{transaction},
	})
	if err != nil {
		return err
	}
	u.queuePush(transaction)

	authorization := u.authorization
	authorization.Status, authorization.TransactionID = AuthorizationHeld, &transaction.ID
	authorization.HeldMinor, authorization.CreatedAt = u.payment.AmountMinor, u.now
	return u.saveAuthorization()
}

func (u *paymentUpdate) declinePayment(reason DeclineReason) error {
	transaction := u.newTransaction(ledger.StatusFailed, -u.authorization.AmountMinor)
	transaction.FailureReason = string(reason)
	if err := ledger.RecordTransaction(u.tx, transaction); err != nil {
		return err
	}
	u.hasChangedAccount = true
	u.queuePush(transaction)

	authorization := u.authorization
	authorization.Status, authorization.DeclineReason, authorization.TransactionID = AuthorizationDeclined, reason, &transaction.ID
	return u.saveAuthorization()
}

// price is what a payment costs on top of its amount: a fee, a free withdrawal of allowancePlan, or nothing.
type price struct {
	feeMinor      int64
	allowancePlan plan.Name
}

func (u *paymentUpdate) getPrice() (price, error) {
	if u.payment.Channel != ChannelATM {
		return price{}, nil
	}
	usage, err := plan.GetUsage(u.tx, u.account.ID, u.now)
	if err != nil {
		return price{}, err
	}
	if usage.FreeATMLeft() > 0 {
		return price{allowancePlan: usage.Plan}, nil
	}
	return price{feeMinor: usage.ATMFeeMinor()}, nil
}

func (u *paymentUpdate) applyPrice(price price) error {
	u.authorization.FeeMinor, u.authorization.AllowancePlan = price.feeMinor, price.allowancePlan
	return u.addAllowanceUse(u.now, +1)
}

// addAllowanceUse changes the count of free withdrawals in the month of usedAt, if the payment uses one.
func (u *paymentUpdate) addAllowanceUse(usedAt time.Time, delta int) error {
	if u.authorization.AllowancePlan == "" {
		return nil
	}
	return plan.AddUsage(u.tx, plan.UsageChange{
		UserID: u.account.ID, Month: clock.FormatMonth(usedAt), Plan: u.authorization.AllowancePlan, FreeATM: delta,
	})
}
