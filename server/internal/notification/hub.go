package notification

import (
	"context"
	"encoding/json"
	"fmt"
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

// Hub distributes the events that any instance publishes to the subscriptions of this instance.
type Hub struct {
	pubSub  *redis.PubSub
	logger  *slog.Logger
	stopped chan struct{}

	mutex                 sync.Mutex
	subscriptionsByUserID map[uuid.UUID][]*Subscription
	isClosed              bool
}

// StartHub subscribes to the event channel on one Redis connection, and distributes events until Close.
func StartHub(ctx context.Context, redisClient *redis.Client, logger *slog.Logger) (*Hub, error) {
	channelName := getChannelName(redisClient)
	pubSub := redisClient.Subscribe(ctx, channelName)
	if _, err := pubSub.Receive(ctx); err != nil {
		_ = pubSub.Close()
		return nil, fmt.Errorf("subscribe to Redis channel=%s: %w", channelName, err)
	}
	hub := &Hub{
		pubSub:                pubSub,
		logger:                logger,
		stopped:               make(chan struct{}),
		subscriptionsByUserID: map[uuid.UUID][]*Subscription{},
	}
	go hub.run()
	return hub, nil
}

// Subscribe starts a subscription. Above maxSubscriptionCountPerUser it ends the user's oldest one.
func (h *Hub) Subscribe(userID, sessionID uuid.UUID) *Subscription {
	subscription := &Subscription{userID: userID, sessionID: sessionID, events: make(chan Event, maxBufferedEventCount)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptionsByUserID[userID] = append(h.subscriptionsByUserID[userID], subscription)
	if h.isClosed {
		h.endSubscription(subscription, CloseReasonShutdown)
	} else if subscriptions := h.subscriptionsByUserID[userID]; len(subscriptions) > maxSubscriptionCountPerUser {
		h.endSubscription(subscriptions[0], CloseReasonEventsLost)
	}
	return subscription
}

// Unsubscribe releases a subscription, also one that the hub has already ended.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.endSubscription(subscription, CloseReasonShutdown)
}

// Close ends every subscription and the Redis connection.
func (h *Hub) Close() error {
	err := h.pubSub.Close()
	<-h.stopped
	return err
}

func (h *Hub) run() {
	defer close(h.stopped)
	for received := range h.pubSub.ChannelWithSubscriptions() {
		h.mutex.Lock()
		if message, isMessage := received.(*redis.Message); isMessage {
			h.dispatchBatch(message.Payload)
		} else {
			// The client has reconnected, and Redis keeps nothing that was published meanwhile.
			h.endAllSubscriptions(CloseReasonEventsLost)
		}
		h.mutex.Unlock()
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	h.endAllSubscriptions(CloseReasonShutdown)
}

// The methods below require h.mutex.

func (h *Hub) dispatchBatch(payload string) {
	var batch []userEvent
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		h.logger.Error("decode live events", "error", err)
		return
	}
	for _, item := range batch {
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
