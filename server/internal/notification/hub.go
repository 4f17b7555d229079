package notification

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	maxBufferedEventCount       = 64
	maxSubscriptionCountPerUser = 20
)

// CloseReason says why the hub ended a subscription.
type CloseReason int

// The reasons for which a subscription ends.
const (
	// CloseReasonShutdown means that the server instance is stopping.
	CloseReasonShutdown CloseReason = iota + 1
	// CloseReasonSessionRevoked means that the subscription's session was signed out.
	CloseReasonSessionRevoked
	// CloseReasonEventsLost means that the subscriber may have missed events, and must reconnect and refetch.
	CloseReasonEventsLost
)

// Subscription receives the events of one user for one connection.
type Subscription struct {
	userID      uuid.UUID
	sessionID   uuid.UUID
	events      chan Event
	closeReason CloseReason
}

// Events is closed when the hub ends the subscription.
func (s *Subscription) Events() <-chan Event { return s.events }

// CloseReason is valid once Events is closed.
func (s *Subscription) CloseReason() CloseReason { return s.closeReason }

// ErrHubStopped is returned by Subscribe once the server instance is stopping.
var ErrHubStopped = errors.New("event hub has stopped")

// Hub distributes the events that any instance publishes to the subscriptions of this instance.
type Hub struct {
	redis  *redis.Client
	logger *slog.Logger
	// listening is closed once Run has subscribed to Redis.
	listening   chan struct{}
	subscribers sync.WaitGroup

	mutex                 sync.Mutex
	subscriptionsByUserID map[uuid.UUID][]*Subscription
	isStopped             bool
}

// NewHub returns a Hub that accepts subscriptions once Run is called.
func NewHub(redisClient *redis.Client, logger *slog.Logger) *Hub {
	return &Hub{
		redis:                 redisClient,
		logger:                logger,
		listening:             make(chan struct{}),
		subscriptionsByUserID: map[uuid.UUID][]*Subscription{},
	}
}

// Run distributes events from one Redis connection until ctx is done. It then ends every
// subscription and waits for the subscribers to unsubscribe.
func (h *Hub) Run(ctx context.Context) error {
	pubSub := h.redis.Subscribe(ctx, getChannelName(h.redis))
	defer h.stop()
	// The client reconnects by itself, and confirms the subscription after each connection.
	messages := pubSub.ChannelWithSubscriptions()
	markListening := sync.OnceFunc(func() { close(h.listening) })
	defer markListening()

	for {
		select {
		case <-ctx.Done():
			return pubSub.Close()
		case received := <-messages:
			h.mutex.Lock()
			if message, isMessage := received.(*redis.Message); isMessage {
				h.dispatchBatch(message.Payload)
			} else {
				// Redis keeps nothing that was published while the client was disconnected.
				h.endAllSubscriptions(CloseReasonEventsLost)
				markListening()
			}
			h.mutex.Unlock()
		}
	}
}

func (h *Hub) stop() {
	h.mutex.Lock()
	h.isStopped = true
	h.endAllSubscriptions(CloseReasonShutdown)
	h.mutex.Unlock()
	h.subscribers.Wait()
}

// Subscribe starts a subscription, which the caller releases with Unsubscribe.
// Above maxSubscriptionCountPerUser it ends the user's oldest one.
func (h *Hub) Subscribe(ctx context.Context, userID, sessionID uuid.UUID) (*Subscription, error) {
	select {
	case <-h.listening:
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return nil, ErrHubStopped
	}
	if subscriptions := h.subscriptionsByUserID[userID]; len(subscriptions) >= maxSubscriptionCountPerUser {
		h.endSubscription(subscriptions[0], CloseReasonEventsLost)
	}
	subscription := &Subscription{userID: userID, sessionID: sessionID, events: make(chan Event, maxBufferedEventCount)}
	h.subscriptionsByUserID[userID] = append(h.subscriptionsByUserID[userID], subscription)
	h.subscribers.Add(1)
	return subscription, nil
}

// Unsubscribe releases a subscription, also one that the hub has already ended. Call it exactly once.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.endSubscription(subscription, CloseReasonShutdown)
	h.subscribers.Done()
}

// The methods below require h.mutex.

func (h *Hub) dispatchBatch(payload string) {
	var batch []userEvent
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		h.logger.Error("decode live events", "error", err)
		return
	}
	isDispatched := make(map[userEvent]bool, len(batch))
	for _, item := range batch {
		// A burst of payments to one account needs one refetch, and must not overflow its buffer.
		if isDispatched[item] {
			continue
		}
		isDispatched[item] = true
		for _, subscription := range slices.Clone(h.subscriptionsByUserID[item.UserID]) {
			h.dispatchEvent(subscription, item.Event)
		}
	}
}

func (h *Hub) dispatchEvent(subscription *Subscription, event Event) {
	if event.Type == EventSessionRevoked {
		if event.ID == uuid.Nil || event.ID == subscription.sessionID {
			h.endSubscription(subscription, CloseReasonSessionRevoked)
		}
		return
	}
	select {
	case subscription.events <- event:
	default:
		h.endSubscription(subscription, CloseReasonEventsLost)
	}
}

func (h *Hub) endAllSubscriptions(reason CloseReason) {
	for _, subscriptions := range h.subscriptionsByUserID {
		for _, subscription := range slices.Clone(subscriptions) {
			h.endSubscription(subscription, reason)
		}
	}
}

func (h *Hub) endSubscription(subscription *Subscription, reason CloseReason) {
	subscriptions := h.subscriptionsByUserID[subscription.userID]
	index := slices.Index(subscriptions, subscription)
	if index < 0 {
		return
	}
	if len(subscriptions) == 1 {
		delete(h.subscriptionsByUserID, subscription.userID)
	} else {
		h.subscriptionsByUserID[subscription.userID] = slices.Delete(subscriptions, index, index+1)
	}
	subscription.closeReason = reason
	close(subscription.events)
}
