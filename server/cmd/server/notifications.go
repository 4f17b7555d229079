package main

import "florin/server/internal/app"

type notificationSettings struct{}

func newNotificationDependencies(notificationSettings) (app.NotificationDependencies, error) {
	return app.NotificationDependencies{}, nil
}
