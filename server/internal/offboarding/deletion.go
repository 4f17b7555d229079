package offboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/card"
	"florin/server/internal/notification"
	"florin/server/internal/user"
)

// RequestDeletion closes the empty account of userID and schedules the erasure. A member must have
// confirmed the request; a prospect has no security code yet. A repeated request changes nothing.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID, isConfirmed bool) (*State, error) {
	now := s.Clock.Now()
	var result *State
	err := s.updateState(ctx, userID, func(tx *gorm.DB, state *State) error {
		result = state
		switch {
		case state.Account != nil && !isConfirmed:
			return apperror.Forbidden(apperror.CodeConfirmationRequired, "a member must confirm a deletion request")
		case state.User.DeletionRequestedAt != nil:
			return nil
		case state.Account == nil:
			state.Closure.ErasureDueAt = &now
		default:
			if err := scheduleMemberErasure(tx, state, now); err != nil {
				return err
			}
		}
		state.User.DeletionRequestedAt = &now
		return user.MarkDeletionRequested(tx, userID, now)
	})
	if err != nil {
		return nil, err
	}
	s.Notifications.Publish(ctx, userID, notification.Event{Type: notification.EventUserChanged})
	return result, nil
}

func scheduleMemberErasure(tx *gorm.DB, state *State, now time.Time) error {
	if err := state.checkCanLeave(now); err != nil {
		return err
	}
	if state.Account.BalanceMinor > 0 {
		return apperror.Rejected(CodeBalanceNotZero, "balanceMinor=%d must be paid out first", state.Account.BalanceMinor)
	}
	if state.HasPendingItems {
		return apperror.Rejected(CodePendingItems, "the account has a pending transaction")
	}

	if state.Closure.ClosedAt == nil {
		if err := card.CancelAll(tx, state.Account.ID); err != nil {
			return err
		}
		if err := finishClosing(tx, state, now); err != nil {
			return err
		}
	}
	erasureDueAt := now.Add(erasureDelay)
	state.Closure.ErasureDueAt = &erasureDueAt
	language := state.User.Language
	return addEmail(tx, state.User, deletionRequestedEmail, formatDate(erasureDueAt, language), formatDate(state.GetRetentionEnd(now), language))
}
