package offboarding

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/ledger"
	"florin/server/internal/transfer"
	"florin/server/internal/user"
)

var snapshotOptions = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// Closure is the stored progress of a user who is leaving.
type Closure struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// BeneficiaryID receives the remainder, and PayoutID is the latest transfer to it.
	BeneficiaryID *uuid.UUID
	PayoutID      *uuid.UUID
	// IsBeneficiaryRequested is set once the member has been asked by e-mail for another beneficiary.
	IsBeneficiaryRequested bool
	ClosedAt               *time.Time
	// NotifiedPayableMinor is the payable amount that the member knows about.
	NotifiedPayableMinor int64
	ErasureDueAt         *time.Time
	ErasedAt             *time.Time
	PurgeDueAt           *time.Time
}

// Step is what closing an account is waiting for.
type Step string

// The values of Step.
const (
	StepNoAccount            Step = "no_account"
	StepNotStarted           Step = "not_started"
	StepAwaitingPendingItems Step = "awaiting_pending_items"
	StepAwaitingRepayment    Step = "awaiting_repayment"
	StepAwaitingBeneficiary  Step = "awaiting_beneficiary"
	StepPayingOut            Step = "paying_out"
	StepClosed               Step = "closed"
)

// State is everything that decides how a user can leave.
type State struct {
	User user.User
	// Account is nil for a prospect.
	Account         *ledger.Account
	HasPendingItems bool
	// Closure has only its UserID until the user starts to leave.
	Closure Closure
	Payout  *transfer.Transfer
}

// GetState reads the State of userID from one snapshot.
func GetState(db *gorm.DB, userID uuid.UUID) (state *State, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		state, err = loadState(tx, userID, user.Get, ledger.GetAccount)
		return err
	}, snapshotOptions)
	return state, err
}

// lockState locks the user and then the account, in the order of identity approval.
func lockState(tx *gorm.DB, userID uuid.UUID) (*State, error) {
	return loadState(tx, userID, user.Lock, ledger.LockAccount)
}

func loadState(
	tx *gorm.DB,
	userID uuid.UUID,
	getUser func(*gorm.DB, uuid.UUID) (user.User, error),
	getAccount func(*gorm.DB, uuid.UUID) (*ledger.Account, error),
) (state *State, err error) {
	state = &State{Closure: Closure{UserID: userID}}
	if state.User, err = getUser(tx, userID); err != nil {
		return nil, err
	}
	if state.Account, err = getAccount(tx, userID); err != nil && apperror.GetCode(err) != apperror.CodeNotFound {
		return nil, err
	}
	if state.HasPendingItems, err = ledger.HasPendingTransactions(tx, userID); err != nil {
		return nil, err
	}
	if err := tx.Limit(1).Find(&state.Closure).Error; err != nil {
		return nil, fmt.Errorf("get closure user_id=%s: %w", userID, err)
	}
	if state.Closure.PayoutID != nil {
		payout, err := transfer.Get(tx, userID, *state.Closure.PayoutID)
		if err != nil {
			return nil, err
		}
		state.Payout = &payout
	}
	return state, nil
}

func saveClosure(tx *gorm.DB, closure *Closure) error {
	if err := tx.Save(closure).Error; err != nil {
		return fmt.Errorf("save closure user_id=%s: %w", closure.UserID, err)
	}
	return nil
}

// GetStep derives the step from the account, so it never lags behind a payment.
func (s *State) GetStep() Step {
	switch {
	case s.Account == nil:
		return StepNoAccount
	case s.Account.Status == ledger.AccountClosed:
		return StepClosed
	case s.Account.Status != ledger.AccountClosing:
		return StepNotStarted
	case s.hasPayoutStatus(transfer.StatusSubmitted):
		return StepPayingOut
	case s.HasPendingItems:
		return StepAwaitingPendingItems
	case s.Account.OwedMinor > 0:
		return StepAwaitingRepayment
	case s.Account.BalanceMinor > 0 && (s.Closure.BeneficiaryID == nil || s.hasPayoutStatus(transfer.StatusFailed)):
		return StepAwaitingBeneficiary
	default:
		return StepPayingOut
	}
}

// GetRetentionEnd returns when the legal records are purged. For an open account, it assumes closing at now.
func (s *State) GetRetentionEnd(now time.Time) time.Time {
	if s.Closure.PurgeDueAt != nil {
		return *s.Closure.PurgeDueAt
	}
	return clock.AddMonths(now, retentionMonths)
}

func (s *State) hasPayoutStatus(status transfer.Status) bool {
	return s.Payout != nil && s.Payout.Status == status
}

// hasOpenClaim reports whether money is still due to or from the member of a closed account.
func (s *State) hasOpenClaim() bool {
	return s.Account.PayableMinor > 0 || s.Account.OwedMinor > 0 || s.HasPendingItems
}

// checkCanLeave holds the rules that closing and deletion share.
func (s *State) checkCanLeave(now time.Time) error {
	if err := s.User.CheckNotRestricted(now); err != nil {
		return err
	}
	if s.Account.Status == ledger.AccountFrozen {
		return s.Account.CheckCanSend()
	}
	if s.Account.OwedMinor > 0 {
		return apperror.Rejected(CodeAmountOwed, "owedMinor=%d must be repaid first", s.Account.OwedMinor)
	}
	return nil
}
