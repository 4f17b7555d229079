package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const eventBatchDelay = 10 * time.Millisecond

// EventType names what changed.
type EventType string

// The event types. EventSessionRevoked closes connections and is never sent to the app.
const (
	EventAccountChanged   EventType = "account_changed"
	EventTransferChanged  EventType = "transfer_changed"
	EventChallengeChanged EventType = "challenge_changed"
	EventCardsChanged     EventType = "cards_changed"
	EventUserChanged      EventType = "user_changed"
	EventSessionRevoked   EventType = "session_revoked"
)

// Event tells the open app what to refetch. It carries no amount and no personal data.
type Event struct {
	Type EventType `json:"type"`
	// ID identifies the transfer, challenge or session. A zero ID with EventSessionRevoked means every session.
	ID uuid.UUID `json:"id,omitzero"`
}

type userEvent struct {
	UserID uuid.UUID `json:"userId"`
	Event  Event     `json:"event"`
}

// Publish queues event for the user's connections on every server instance. Call it after the commit.
func (s *Service) Publish(ctx context.Context, userID uuid.UUID, event Event) {
	if !s.events.add(userEvent{UserID: userID, Event: event}) {
		s.logger.WarnContext(ctx, "drop live event: queue is full", "type", event.Type)
	}
}

func (s *Service) publishEvents(ctx context.Context, batch []userEvent) {
	payload, err := json.Marshal(batch)
	if err == nil {
		err = s.redis.Publish(ctx, getChannelName(s.redis), payload).Err()
	}
	if err != nil {
		s.logger.ErrorContext(ctx, "publish live events", "event_count", len(batch), "error", err)
	}
}

// getChannelName includes the database number because Redis pub/sub ignores it.
func getChannelName(client *redis.Client) string {
	return fmt.Sprintf("florin:%d:events", client.Options().DB)
}
