package offboarding

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/auth"
	"florin/server/internal/budget"
	"florin/server/internal/card"
	"florin/server/internal/ledger"
	"florin/server/internal/message"
	"florin/server/internal/notification"
	"florin/server/internal/plan"
	"florin/server/internal/referral"
	"florin/server/internal/transfer"
	"florin/server/internal/user"
)

// erasers each delete one package's data, except for the identity and payment records that the law requires.
var erasers = []func(tx *gorm.DB, userID uuid.UUID) error{
	notification.EraseUserData,
	message.EraseUserData,
	auth.EraseUserData,
	budget.EraseUserData,
	card.EraseUserData,
	transfer.EraseUserData,
	referral.EraseUserData,
	plan.EraseUserData,
	ledger.EraseUserData,
	user.EraseUserData,
}

// EraseDueUsers erases the users whose deletion request is due. It deletes a prospect entirely,
// and waits for a member who still has money to receive or repay.
func (s *Service) EraseDueUsers(ctx context.Context) error {
	return forEachClosure(ctx, s.DB.Where("erased_at IS NULL AND erasure_due_at <= ?", s.Clock.Now()), s.eraseUser)
}

// PurgeExpiredRecords deletes what is left of each member whose retention period has ended.
func (s *Service) PurgeExpiredRecords(ctx context.Context) error {
	return forEachClosure(ctx, s.DB.Where("purge_due_at <= ?", s.Clock.Now()), s.purgeUser)
}

func (s *Service) eraseUser(ctx context.Context, userID uuid.UUID) error {
	return s.removeUserData(ctx, userID, func(tx *gorm.DB, state *State) error {
		if state.Account == nil {
			return user.Delete(tx, userID)
		}
		state.Closure.BeneficiaryID, state.Closure.ErasedAt = nil, new(s.Clock.Now())
		return saveClosure(tx, &state.Closure)
	})
}

func (s *Service) purgeUser(ctx context.Context, userID uuid.UUID) error {
	return s.removeUserData(ctx, userID, func(tx *gorm.DB, state *State) error {
		if err := ledger.PurgeAccount(tx, state.Account); err != nil {
			return err
		}
		return user.Delete(tx, userID)
	})
}

// removeUserData runs the erasers and then finish in one transaction, unless the member has an open claim.
func (s *Service) removeUserData(ctx context.Context, userID uuid.UUID, finish func(tx *gorm.DB, state *State) error) error {
	isRemoved := false
	err := s.withLockedState(ctx, userID, func(tx *gorm.DB, state *State) error {
		if state.Account != nil && state.hasOpenClaim() {
			return nil
		}
		for _, erase := range erasers {
			if err := erase(tx, userID); err != nil {
				return err
			}
		}
		isRemoved = true
		return finish(tx, state)
	})
	if err == nil && isRemoved {
		s.Notifications.Publish(ctx, userID, notification.Event{Type: notification.EventSessionRevoked})
	}
	return err
}
