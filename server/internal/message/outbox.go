package message

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/database"
)

const (
	outboxBatchSize     = 20
	outboxRetryInterval = 15 * time.Minute
	// The attempts span one day.
	maxAttemptCount = 96
)

type outboxMessage struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Message       Message `gorm:"embedded"`
	AttemptCount  int
	NextAttemptAt time.Time
}

// AddToOutbox stores a message for a user. Outbox.SendPending sends it once tx has committed.
func AddToOutbox(tx *gorm.DB, userID uuid.UUID, message Message) error {
	if err := tx.Create(&outboxMessage{ID: database.NewID(), UserID: userID, Message: message}).Error; err != nil {
		return fmt.Errorf("add outbox message user_id=%s: %w", userID, err)
	}
	return nil
}

// Outbox sends stored messages at least once.
type Outbox struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Sender Sender
}

// SendPending sends the messages that are due and postpones those that fail.
func (o *Outbox) SendPending(ctx context.Context) error {
	for {
		batch, err := o.claimBatch(ctx)
		if err != nil {
			return err
		}
		var errs []error
		for _, pending := range batch {
			errs = append(errs, o.send(ctx, pending))
		}
		if err := errors.Join(errs...); err != nil || len(batch) < outboxBatchSize {
			return err
		}
	}
}

// claimBatch schedules the next attempt first, so that other server instances skip the batch.
func (o *Outbox) claimBatch(ctx context.Context) ([]outboxMessage, error) {
	now := o.Clock.Now()
	var batch []outboxMessage
	err := o.DB.WithContext(ctx).Raw(`
		WITH claimed AS (
			UPDATE outbox_messages SET attempt_count = attempt_count + 1, next_attempt_at = ?
			WHERE id IN (SELECT id FROM outbox_messages WHERE next_attempt_at <= ? ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED)
			RETURNING *
		)
		SELECT * FROM claimed ORDER BY id`, now.Add(outboxRetryInterval), now, outboxBatchSize).Find(&batch).Error
	if err != nil {
		return nil, fmt.Errorf("claim outbox messages: %w", err)
	}
	return batch, nil
}

func (o *Outbox) send(ctx context.Context, pending outboxMessage) error {
	err := o.Sender.Send(ctx, pending.Message)
	if err == nil || pending.AttemptCount >= maxAttemptCount {
		err = errors.Join(err, o.DB.WithContext(ctx).Delete(&pending).Error)
	}
	if err != nil {
		return fmt.Errorf("send outbox message id=%s attempt_count=%d: %w", pending.ID, pending.AttemptCount, err)
	}
	return nil
}
