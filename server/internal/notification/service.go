// Package notification tells a member's devices about changes: live events for the open app, and push messages.
//
// Both are best effort. PostgreSQL is the record, and the app refetches it on every connection.
package notification

import (
	"context"
	"log/slog"
	"sync"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

// Service queues live events and push messages, and delivers them in the background.
type Service struct {
	db      *gorm.DB
	redis   *redis.Client
	senders map[Platform]PushSender
	logger  *slog.Logger
	events  *batchQueue[userEvent]
	pushes  *batchQueue[userMessage]
}

// NewService starts the delivery goroutines, which run until Close. A platform without a sender receives no push.
func NewService(db *gorm.DB, redisClient *redis.Client, senders map[Platform]PushSender, logger *slog.Logger) *Service {
	s := &Service{db: db, redis: redisClient, senders: senders, logger: logger}
	s.events = startBatchQueue(eventBatchDelay, s.publishEvents)
	s.pushes = startBatchQueue(pushBatchDelay, s.deliverMessages)
	return s
}

// Flush returns once everything queued before the call has been delivered.
func (s *Service) Flush(ctx context.Context) {
	s.events.flush(ctx)
	s.pushes.flush(ctx)
}

// Close delivers what is queued and stops the delivery goroutines.
func (s *Service) Close() {
	var group sync.WaitGroup
	group.Go(s.events.close)
	group.Go(s.pushes.close)
	group.Wait()
}
