package app

import (
	"context"

	"florin/server/internal/notification"
)

// NotificationDependencies are the push adapters.
type NotificationDependencies struct {
	PushSenders map[notification.Platform]notification.PushSender
}

func (a *App) wireNotifications() {
	a.Services.Notifications = notification.NewService(a.dependencies.DB, a.dependencies.Redis, a.dependencies.Notifications.PushSenders, a.dependencies.Logger)
	a.Services.EventHub = notification.NewHub(a.dependencies.Redis, a.dependencies.Logger)
	a.workers = append(a.workers, a.Services.EventHub.Run, func(ctx context.Context) error {
		<-ctx.Done()
		a.Services.Notifications.Close()
		return nil
	})
}
