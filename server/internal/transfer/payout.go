package transfer

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/database"
)

// TaskPayout is the task that ProcessPayout handles.
const TaskPayout = "transfer:payout"

// PayoutCheckInterval is the shortest time between two lookups of a payout without a result.
const PayoutCheckInterval = 30 * time.Second

const (
	maxPayoutCheckInterval = time.Hour
	payoutCheckBatchSize   = 1000
)

// PayoutStatus is the partner's state of a payout.
type PayoutStatus string

// The values of PayoutStatus.
const (
	// PayoutNotFound means that the partner never received the payout.
	PayoutNotFound  PayoutStatus = "not_found"
	PayoutPending   PayoutStatus = "pending"
	PayoutCompleted PayoutStatus = "completed"
	PayoutFailed    PayoutStatus = "failed"
	PayoutReturned  PayoutStatus = "returned"
)

// ProcessPayout sends a submitted transfer to the partner unless the partner has it, and applies
// the status that the partner reports. After an error the transfer stays submitted.
func (s *Service) ProcessPayout(ctx context.Context, id uuid.UUID) error {
	var transfer Transfer
	if err := s.DB.WithContext(ctx).Take(&transfer, "id = ?", id).Error; err != nil {
		return database.WrapLookupError(err, "transfer", id)
	}
	if transfer.Status != StatusSubmitted {
		return nil
	}

	status, err := s.Partner.GetPayoutStatus(ctx, id)
	if err != nil {
		return fmt.Errorf("look up payout id=%s: %w", id, err)
	}
	if status == PayoutNotFound {
		if status, err = s.Partner.CreatePayout(ctx, transfer); err != nil {
			return fmt.Errorf("create payout id=%s: %w", id, err)
		}
	}
	if status == PayoutPending {
		return nil
	}
	return s.ApplyPayoutResult(ctx, id, status)
}

// The next lookup comes after a quarter of the payout's age, so a slow payout is looked up less often.
const claimDuePayoutsSQL = `
	UPDATE transfers
	SET next_check_at = CAST(@now AS timestamptz) + least(greatest((@now - submitted_at) / 4, @min_interval), @max_interval)
	WHERE id IN (
		SELECT id FROM transfers WHERE status = 'submitted' AND next_check_at <= @now
		ORDER BY next_check_at LIMIT @batch_size FOR NO KEY UPDATE SKIP LOCKED
	)
	RETURNING id`

// EnqueueDuePayouts enqueues the payouts that still have no result. It recovers from a task that
// Redis lost, a partner timeout and a webhook that never arrived.
func (s *Service) EnqueueDuePayouts(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(claimDuePayoutsSQL,
		sql.Named("now", s.Clock.Now()), sql.Named("batch_size", payoutCheckBatchSize),
		sql.Named("min_interval", PayoutCheckInterval), sql.Named("max_interval", maxPayoutCheckInterval),
	).Scan(&ids).Error
	if err != nil {
		return fmt.Errorf("claim due payouts: %w", err)
	}
	for _, id := range ids {
		s.Queue.Enqueue(ctx, TaskPayout, id)
	}
	return nil
}
