package notification_test

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/testenv"
	"florin/server/internal/notification"
)

type hubFixture struct {
	t      *testing.T
	env    *testenv.Env
	userID uuid.UUID
}

func newHubFixture(t *testing.T) hubFixture {
	t.Helper()
	t.Parallel()
	return hubFixture{t: t, env: testenv.New(t), userID: uuid.New()}
}

func (f hubFixture) subscribeSession(userID, sessionID uuid.UUID) *notification.Subscription {
	hub := f.env.App.Services.EventHub
	subscription, err := hub.Subscribe(f.t.Context(), userID, sessionID)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { hub.Unsubscribe(subscription) })
	return subscription
}

// dispatchEvents returns once the hub has handled the events, which a later event for another user shows.
func (f hubFixture) dispatchEvents(events ...notification.Event) {
	markerUserID := uuid.New()
	marker := f.subscribeSession(markerUserID, uuid.New())
	for _, event := range events {
		f.env.App.Services.Notifications.Publish(f.t.Context(), f.userID, event)
	}
	f.env.App.Services.Notifications.Publish(f.t.Context(), markerUserID, notification.Event{Type: notification.EventUserChanged})
	<-marker.Events()
}

func TestHub_RevokesOnlyTheNamedSession(t *testing.T) {
	f := newHubFixture(t)
	revokedSessionID := uuid.New()
	revoked, other := f.subscribeSession(f.userID, revokedSessionID), f.subscribeSession(f.userID, uuid.New())

	f.dispatchEvents(notification.Event{Type: notification.EventSessionRevoked, ID: revokedSessionID})

	assert.Equal(t, notification.CloseReasonSessionRevoked, revoked.CloseReason())
	assert.Zero(t, other.CloseReason())
}

func TestHub_RevokesEverySessionForAZeroID(t *testing.T) {
	f := newHubFixture(t)
	first, second := f.subscribeSession(f.userID, uuid.New()), f.subscribeSession(f.userID, uuid.New())

	f.dispatchEvents(notification.Event{Type: notification.EventSessionRevoked})

	assert.Equal(t, notification.CloseReasonSessionRevoked, first.CloseReason())
	assert.Equal(t, notification.CloseReasonSessionRevoked, second.CloseReason())
}

func TestHub_EndsASubscriptionThatFallsBehind(t *testing.T) {
	f := newHubFixture(t)
	subscription := f.subscribeSession(f.userID, uuid.New())
	events := make([]notification.Event, 65)
	for index := range events {
		events[index] = notification.Event{Type: notification.EventTransferChanged, ID: uuid.New()}
	}

	f.dispatchEvents(events...)

	assert.Equal(t, notification.CloseReasonEventsLost, subscription.CloseReason())
}

func TestHub_EndsTheOldestSubscriptionAbove20PerUser(t *testing.T) {
	f := newHubFixture(t)
	subscriptions := make([]*notification.Subscription, 21)
	for index := range subscriptions {
		subscriptions[index] = f.subscribeSession(f.userID, uuid.New())
	}

	assert.Equal(t, notification.CloseReasonEventsLost, subscriptions[0].CloseReason())
	assert.Zero(t, subscriptions[1].CloseReason())
}

func TestHub_IgnoresEventsOfAnotherRedisDatabase(t *testing.T) {
	f := newHubFixture(t)
	subscription := f.subscribeSession(f.userID, uuid.New())
	options := *f.env.Redis.Options()
	options.DB = 15
	otherClient := redis.NewClient(&options)
	defer otherClient.Close()
	otherService := notification.NewService(f.env.DB, otherClient, nil, slog.Default())

	otherService.Publish(t.Context(), f.userID, notification.Event{Type: notification.EventAccountChanged})
	otherService.Close()
	f.dispatchEvents()

	assert.Empty(t, subscription.Events())
}
