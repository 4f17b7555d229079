package main

import (
	"context"
	"errors"
	"log/slog"

	"florin/server/internal/config"
	"florin/server/internal/database"
	"florin/server/internal/notification"
	"florin/server/internal/push"
	"florin/server/internal/secret"
)

type notificationSettings struct {
	RedisURL string `env:"REDIS_URL,notEmpty"`
	Push     config.Push
}

func loadKeyring() (*secret.Keyring, error) {
	keys, err := config.Load[config.Keys]()
	if err != nil {
		return nil, err
	}
	return keys.NewKeyring()
}

// runWithNotifications returns once the events and pushes that run has queued are delivered.
func (t *tool) runWithNotifications(ctx context.Context, run func(*notification.Service) error) error {
	loaded, err := config.Load[notificationSettings]()
	if err != nil {
		return err
	}
	senders, err := push.NewSenders(loaded.Push)
	if err != nil {
		return err
	}
	redisClient, err := database.OpenRedis(ctx, loaded.RedisURL)
	if err != nil {
		return err
	}
	notifications := notification.NewService(t.db, redisClient, senders, slog.Default())
	err = run(notifications)
	notifications.Close()
	return errors.Join(err, redisClient.Close())
}
