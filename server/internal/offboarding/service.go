// Package offboarding lets a user leave: it exports their data, closes their account, erases what the
// law does not require, and purges the rest when the retention period ends.
package offboarding

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/database"
	"florin/server/internal/notification"
	"florin/server/internal/ratelimit"
	"florin/server/internal/transfer"
)

// Codes for a closing or a deletion that cannot start.
const (
	CodeBalanceNotZero      apperror.Code = "balance_not_zero"
	CodePendingItems        apperror.Code = "pending_items"
	CodeAmountOwed          apperror.Code = "amount_owed"
	CodeBeneficiaryRequired apperror.Code = "payout_beneficiary_required"
)

const (
	retentionMonths = 5 * 12
	// erasureDelay keeps a member reachable for as long as a bank can take to return the closing payout.
	erasureDelay = 7 * 24 * time.Hour
)

// Service holds the offboarding use cases and periodic tasks.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Limiter       *ratelimit.Limiter
	Transfers     *transfer.Service
	Notifications *notification.Service
	SupportEmail  string
}

// forEachClosure calls process for the user of each closure that query selects. One failure does not stop the others.
func forEachClosure(ctx context.Context, query *gorm.DB, process func(context.Context, uuid.UUID) error) error {
	return database.ForEachRow(query.WithContext(ctx), func(closure *Closure) error {
		// Another server instance can delete the user after the row was read.
		if err := process(ctx, closure.UserID); err != nil && apperror.GetCode(err) != apperror.CodeNotFound {
			return fmt.Errorf("process closure user_id=%s: %w", closure.UserID, err)
		}
		return nil
	})
}

// updateState runs change on the locked State of userID and saves its Closure.
func (s *Service) updateState(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB, state *State) error) error {
	return s.withLockedState(ctx, userID, func(tx *gorm.DB, state *State) error {
		if err := change(tx, state); err != nil {
			return err
		}
		return saveClosure(tx, &state.Closure)
	})
}

func (s *Service) withLockedState(ctx context.Context, userID uuid.UUID, run func(tx *gorm.DB, state *State) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		state, err := lockState(tx, userID)
		if err != nil {
			return err
		}
		return run(tx, state)
	})
}

func (s *Service) publishChange(ctx context.Context, userID uuid.UUID) {
	s.Notifications.Publish(ctx, userID, notification.Event{Type: notification.EventAccountChanged})
}
