package notification_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/notification"
)

func newMember(t *testing.T) (*testenv.Env, *devserver.Member) {
	t.Helper()
	t.Parallel()
	env := testenv.New(t)
	return env, env.CreateMember(devserver.MemberOptions{})
}

func TestEvents_ReachASocketOnAnotherInstance(t *testing.T) {
	env, member := newMember(t)
	otherInstanceURL, err := env.StartInstance()
	require.NoError(t, err)
	socket := env.ConnectEvents(otherInstanceURL, member)
	transferID := uuid.New()

	env.App.Services.Notifications.Publish(t.Context(), member.UserID, notification.Event{Type: notification.EventTransferChanged, ID: transferID})

	assert.Equal(t, apigen.LiveEvent{Type: "transfer_changed", ID: &transferID}, socket.ReadEvent())
}

func TestEvents_DoNotReachAnotherMember(t *testing.T) {
	env, member := newMember(t)
	socket := env.ConnectEvents(env.URL, member)

	env.App.Services.Notifications.Publish(t.Context(), uuid.New(), notification.Event{Type: notification.EventAccountChanged})
	env.App.Services.Notifications.Publish(t.Context(), member.UserID, notification.Event{Type: notification.EventCardsChanged})

	assert.Equal(t, apigen.LiveEvent{Type: "cards_changed"}, socket.ReadEvent())
}

func TestEvents_RefuseAFirstMessageWithoutValidToken(t *testing.T) {
	env, _ := newMember(t)

	for _, message := range []string{`{"accessToken":"wrong"}`, `{}`, `not JSON`} {
		socket := env.DialEvents(env.URL)
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))
		assert.Equal(t, 4401, socket.ReadCloseCode(), "message=%s", message)
	}
}

func TestEvents_RefuseAMessageAboveTheReadLimit(t *testing.T) {
	env, _ := newMember(t)
	socket := env.DialEvents(env.URL)

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("a", 2049))))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestEvents_RefuseASecondMessage(t *testing.T) {
	env, member := newMember(t)
	socket := env.ConnectEvents(env.URL, member)

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte("{}")))

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestEvents_AnswerAPlainRequestWithAnErrorBody(t *testing.T) {
	env, _ := newMember(t)

	response, err := http.Get(env.URL + "/events")
	require.NoError(t, err)
	defer response.Body.Close()

	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
	assert.Equal(t, "application/json", response.Header.Get("Content-Type"))
}

func TestEvents_CloseOnAnotherInstanceAtSignOut(t *testing.T) {
	env, member := newMember(t)
	otherInstanceURL, err := env.StartInstance()
	require.NoError(t, err)
	socket := env.ConnectEvents(otherInstanceURL, member)

	env.SignOut(member.AccessToken)

	assert.Equal(t, 4403, socket.ReadCloseCode())
}

func TestEvents_CloseWhenTheRedisConnectionIsLost(t *testing.T) {
	env, member := newMember(t)
	socket := env.ConnectEvents(env.URL, member)
	clients, err := env.Redis.Do(t.Context(), "CLIENT", "LIST", "TYPE", "pubsub").Text()
	require.NoError(t, err)

	// Parallel tests share the Redis server, so only the subscribers of this test's database number are dropped.
	for client := range strings.Lines(clients) {
		if strings.Contains(client, fmt.Sprintf(" db=%d ", env.Redis.Options().DB)) {
			clientID := strings.TrimPrefix(strings.Fields(client)[0], "id=")
			require.NoError(t, env.Redis.ClientKillByFilter(t.Context(), "ID", clientID).Err())
		}
	}

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestEvents_CloseAtShutdown(t *testing.T) {
	env, member := newMember(t)
	instance, err := devserver.Start(t.Context(), devserver.Options{
		HTTPAddress: "127.0.0.1:0", Storage: env.Storage, StartTime: env.Clock.Now(), IsManual: true, Logger: slog.New(slog.DiscardHandler),
	})
	require.NoError(t, err)
	socket := env.ConnectEvents(instance.URL, member)

	require.NoError(t, instance.Stop())

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}
