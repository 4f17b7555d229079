package main

import (
	"florin/server/internal/app"
	"florin/server/internal/config"
	"florin/server/internal/push"
)

type notificationSettings struct {
	Push config.Push
}

func newNotificationDependencies(settings notificationSettings) (app.NotificationDependencies, error) {
	senders, err := push.NewSenders(settings.Push)
	return app.NotificationDependencies{PushSenders: senders}, err
}
