package httpapi

import (
	"context"
	"crypto/rand"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"

	"florin/server/internal/auth"
	"florin/server/internal/clock"
)

const (
	mutationTimeout  = 60 * time.Second
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"
)

// requestState is what the middleware learns about a request.
type requestState struct {
	id        string
	clientIP  string
	body      []byte
	principal auth.Principal
}

type requestStateKey struct{}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getPrincipal returns the caller of an operation that requires a bearer token.
func getPrincipal(ctx context.Context) auth.Principal {
	return getRequestState(ctx).principal
}

func getClientIP(ctx context.Context) string {
	return getRequestState(ctx).clientIP
}

// prepareRequest attaches the requestState and sets the headers of every response.
func prepareRequest(businessClock clock.Clock) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			state := &requestState{id: rand.Text(), clientIP: c.RealIP()}
			ctx := context.WithValue(c.Request().Context(), requestStateKey{}, state)
			if c.Request().Method != http.MethodGet {
				// A mutation outlives a dropped connection, so the work after its commit still runs.
				var cancel context.CancelFunc
				ctx, cancel = context.WithTimeout(context.WithoutCancel(ctx), mutationTimeout)
				defer cancel()
			}
			c.SetRequest(c.Request().WithContext(ctx))

			header := c.Response().Header()
			header.Set(echo.HeaderXRequestID, state.id)
			header.Set("X-Server-Time", businessClock.Now().Format(serverTimeLayout))
			header.Set(echo.HeaderCacheControl, "no-store")
			header.Set(echo.HeaderXContentTypeOptions, "nosniff")
			return next(c)
		}
	}
}
