package testenv

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/notification"
)

// RegisterPushToken gives member's session a device, without which no push is delivered.
func (e *Env) RegisterPushToken(member *devserver.Member) {
	e.t.Helper()
	e.Send(member, http.MethodPut, "/push-token", apigen.PushTokenRequest{Platform: "android", Token: uuid.NewString()}).RequireSuccess()
}

// ListPushes returns the deliveries to a user's devices, oldest first, with everything queued so far.
func (e *Env) ListPushes(userID uuid.UUID) []notification.Delivery {
	return e.Server.ListPushes(e.t.Context(), userID)
}

// Socket is a client of GET /events.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialEvents opens an unauthenticated socket to the instance at serverURL.
func (e *Env) DialEvents(serverURL string) Socket {
	e.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(serverURL, "http", "ws", 1)+"/events", nil)
	require.NoError(e.t, err)
	require.NoError(e.t, response.Body.Close())
	e.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(e.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return Socket{Conn: connection, t: e.t}
}

// ConnectEvents opens member's socket to the instance at serverURL, and waits until it is ready.
// Events that are queued before the call do not reach it.
func (e *Env) ConnectEvents(serverURL string, member *devserver.Member) Socket {
	e.t.Helper()
	e.App.Services.Notifications.Flush(e.t.Context())
	socket := e.DialEvents(serverURL)
	require.NoError(e.t, socket.WriteJSON(map[string]string{"accessToken": member.AccessToken}))
	require.Equal(e.t, apigen.LiveEventTypeReady, socket.ReadEvent().Type)
	return socket
}

// ReadEvent waits for the next event.
func (s Socket) ReadEvent() apigen.LiveEvent {
	s.t.Helper()
	var event apigen.LiveEvent
	require.NoError(s.t, s.ReadJSON(&event))
	return event
}

// ReadCloseCode discards events until the server closes the socket.
func (s Socket) ReadCloseCode() int {
	s.t.Helper()
	for {
		if _, _, err := s.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}
