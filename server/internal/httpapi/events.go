package httpapi

import (
	"github.com/labstack/echo/v4"

	"florin/server/internal/notification"
)

// NotificationServices are the services behind the notification operations.
type NotificationServices struct {
	Notifications *notification.Service
}

// ServeEvents implements GET /events.
func (h *Handlers) ServeEvents(echo.Context) error { return echo.ErrNotFound }
