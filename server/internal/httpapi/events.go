package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"florin/server/internal/apperror"
	"florin/server/internal/auth"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/notification"
)

const (
	socketAuthenticationTimeout = 10 * time.Second
	socketWriteTimeout          = 5 * time.Second
	socketPingInterval          = 45 * time.Second
	socketPongTimeout           = socketPingInterval + 20*time.Second
	maxSocketMessageSizeBytes   = 2 << 10

	closeCodeUnauthorized   = 4401
	closeCodeSessionRevoked = 4403
)

var closeCodes = map[notification.CloseReason]int{
	notification.CloseReasonShutdown:       websocket.CloseGoingAway,
	notification.CloseReasonSessionRevoked: closeCodeSessionRevoked,
	notification.CloseReasonEventsLost:     websocket.CloseTryAgainLater,
}

var upgrader = websocket.Upgrader{
	WriteBufferPool: &sync.Pool{},
	// React Native on Android sends an Origin. No cookie authenticates a socket, so another site gains nothing from opening one.
	CheckOrigin: func(*http.Request) bool { return true },
	// ServeEvents answers a failed handshake with the API's error body.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// ServeEvents implements GET /events, the WebSocket that docs/notifications.md describes.
func (h *Handlers) ServeEvents(c echo.Context) error {
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return apperror.Invalid(apperror.CodeInvalidRequest, "request is not a WebSocket handshake")
	}
	c.Response().Status = http.StatusSwitchingProtocols
	// The socket gets its own goroutine, so that the request's stack and buffers are freed while it is open.
	go h.serveSocket(connection)
	return nil
}

func (h *Handlers) serveSocket(connection *websocket.Conn) {
	defer connection.Close()
	connection.SetReadLimit(maxSocketMessageSizeBytes)
	ctx, cancel := context.WithTimeout(context.Background(), socketAuthenticationTimeout)
	defer cancel()

	principal, err := h.authenticateSocket(ctx, connection)
	if err != nil {
		writeClose(connection, getRefusalCloseCode(err))
		return
	}
	subscription, err := h.EventHub.Subscribe(ctx, principal.UserID, principal.SessionID)
	if err != nil {
		writeClose(connection, websocket.CloseTryAgainLater)
		return
	}
	defer h.EventHub.Unsubscribe(subscription)
	writeClose(connection, h.forwardEvents(connection, subscription, principal.SessionID))
}

// authenticateSocket reads the access token from the first message, because URLs end up in proxy logs.
func (h *Handlers) authenticateSocket(ctx context.Context, connection *websocket.Conn) (auth.Principal, error) {
	if err := connection.SetReadDeadline(time.Now().Add(socketAuthenticationTimeout)); err != nil {
		return auth.Principal{}, err
	}
	_, payload, err := connection.ReadMessage()
	if err != nil {
		return auth.Principal{}, err
	}
	var firstMessage struct {
		AccessToken string `json:"accessToken"`
	}
	if err := json.Unmarshal(payload, &firstMessage); err != nil {
		return auth.Principal{}, apperror.Unauthorized(apperror.CodeUnauthorized, "first message is not JSON")
	}
	return h.Auth.Authenticate(ctx, firstMessage.AccessToken)
}

func getRefusalCloseCode(err error) int {
	if apperror.GetCode(err) == apperror.CodeUnauthorized {
		return closeCodeUnauthorized
	}
	return websocket.CloseTryAgainLater
}

// forwardEvents is the connection's only writer. It returns the close code when the connection must end.
func (h *Handlers) forwardEvents(connection *websocket.Conn, subscription *notification.Subscription, sessionID uuid.UUID) int {
	// A revocation between authentication and subscription reached no subscriber.
	if h.isSessionRevoked(sessionID) {
		return closeCodeSessionRevoked
	}
	readEnded := make(chan struct{})
	go func() {
		defer close(readEnded)
		readControlFrames(connection)
	}()
	pings := time.NewTicker(socketPingInterval)
	defer pings.Stop()

	for err := writeEvent(connection, apigen.LiveEvent{Type: apigen.LiveEventTypeReady}); err == nil; {
		select {
		case event, isOpen := <-subscription.Events():
			if !isOpen {
				return closeCodes[subscription.CloseReason()]
			}
			err = writeEvent(connection, apigen.LiveEvent{Type: apigen.LiveEventType(event.Type), ID: omitZero(event.ID)})
		case <-pings.C:
			// This catches a revocation whose event was lost.
			if h.isSessionRevoked(sessionID) {
				return closeCodeSessionRevoked
			}
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case <-readEnded:
			return websocket.ClosePolicyViolation
		}
	}
	return websocket.CloseTryAgainLater
}

// isSessionRevoked is false while PostgreSQL is unreachable, so that an outage signs nobody out.
func (h *Handlers) isSessionRevoked(sessionID uuid.UUID) bool {
	ctx, cancel := context.WithTimeout(context.Background(), socketWriteTimeout)
	defer cancel()
	isActive, err := h.Auth.IsSessionActive(ctx, sessionID)
	return err == nil && !isActive
}

// readControlFrames returns when the client closes, misses a pong, or sends a second message.
func readControlFrames(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		_, _, _ = connection.NextReader()
	}
}

func writeEvent(connection *websocket.Conn, event apigen.LiveEvent) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(event)
}

// writeClose ignores a failure, which means that the client has already gone.
func writeClose(connection *websocket.Conn, closeCode int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}
