package offboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/card"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/transfer"
)

// CloseAccount cancels the cards of userID and starts closing the account. beneficiaryID receives the
// remainder and may be nil when there is none. A later call replaces the beneficiary.
func (s *Service) CloseAccount(ctx context.Context, userID uuid.UUID, beneficiaryID *uuid.UUID) error {
	now := s.Clock.Now()
	err := s.updateState(ctx, userID, func(tx *gorm.DB, state *State) error {
		switch state.GetStep() {
		case StepNoAccount:
			return apperror.NotFound(apperror.CodeNotFound, "user_id=%s has no account", userID)
		case StepClosed:
			return nil
		default:
			return startClosing(tx, state, beneficiaryID, now)
		}
	})
	if err != nil {
		return err
	}
	s.publishChange(ctx, userID)
	return s.advanceClosing(ctx, userID)
}

// AdvanceClosings pays out or closes each closing account that waits for nothing.
func (s *Service) AdvanceClosings(ctx context.Context) error {
	return forEachClosure(ctx, s.DB.Where("closed_at IS NULL"), s.advanceClosing)
}

func startClosing(tx *gorm.DB, state *State, beneficiaryID *uuid.UUID, now time.Time) error {
	if err := state.checkCanLeave(now); err != nil {
		return err
	}
	if beneficiaryID != nil {
		if err := transfer.CheckClosingBeneficiary(tx, state.Account, *beneficiaryID); err != nil {
			return err
		}
		state.Closure.BeneficiaryID, state.Closure.IsBeneficiaryRequested = beneficiaryID, false
		if state.hasPayoutStatus(transfer.StatusFailed) {
			state.Closure.PayoutID = nil
		}
	} else if state.Account.BalanceMinor > 0 {
		return apperror.Rejected(CodeBeneficiaryRequired, "balanceMinor=%d needs a beneficiaryId", state.Account.BalanceMinor).WithField("beneficiaryId")
	}
	if err := card.CancelAll(tx, state.Account.ID); err != nil {
		return err
	}
	return ledger.SetAccountStatus(tx, state.Account, ledger.AccountClosing)
}

// advanceClosing holds the account lock, so concurrent calls create one payout.
func (s *Service) advanceClosing(ctx context.Context, userID uuid.UUID) error {
	now := s.Clock.Now()
	var payout *transfer.Execution
	hasClosed := false
	err := s.updateState(ctx, userID, func(tx *gorm.DB, state *State) (err error) {
		switch step := state.GetStep(); {
		case step == StepAwaitingBeneficiary:
			return requestBeneficiary(tx, state)
		case step != StepPayingOut || state.HasPendingItems:
			return nil
		case state.Account.BalanceMinor > 0:
			payout, err = createPayout(tx, state, now)
			return err
		default:
			hasClosed = true
			if err := finishClosing(tx, state, now); err != nil {
				return err
			}
			return addEmail(tx, state.User, accountClosedEmail)
		}
	})
	if err != nil {
		return err
	}
	if payout != nil {
		s.Transfers.Dispatch(ctx, *payout)
	}
	if hasClosed {
		s.publishChange(ctx, userID)
	}
	return nil
}

func createPayout(tx *gorm.DB, state *State, now time.Time) (*transfer.Execution, error) {
	execution, err := transfer.CreateClosingPayout(tx, state.Account, *state.Closure.BeneficiaryID, now)
	if err != nil {
		return nil, err
	}
	state.Closure.PayoutID = &execution.Transfer.ID
	return &execution, nil
}

func requestBeneficiary(tx *gorm.DB, state *State) error {
	if state.Closure.IsBeneficiaryRequested {
		return nil
	}
	state.Closure.IsBeneficiaryRequested = true
	amount := money.Format(state.Account.BalanceMinor, state.Account.Currency, string(state.User.Language))
	return addEmail(tx, state.User, payoutNeededEmail, amount)
}

// finishClosing closes an empty account and starts the retention period.
func finishClosing(tx *gorm.DB, state *State, now time.Time) error {
	state.Closure.ClosedAt, state.Closure.PurgeDueAt = &now, new(state.GetRetentionEnd(now))
	return ledger.SetAccountStatus(tx, state.Account, ledger.AccountClosed)
}
