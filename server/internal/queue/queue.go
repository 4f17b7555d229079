// Package queue enqueues asynq tasks.
package queue

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const maxRetryCount = 5

// Client enqueues tasks whose payload is a record ID, because Redis stores payloads unencrypted.
type Client struct {
	client *asynq.Client
	logger *slog.Logger
}

// NewClient returns a Client on redisClient.
func NewClient(redisClient *redis.Client, logger *slog.Logger) *Client {
	return &Client{client: asynq.NewClientFromRedisClient(redisClient), logger: logger}
}

// Enqueue schedules taskType for the committed record id. A failure is only logged: the record
// is still pending in PostgreSQL, where a periodic task finds it.
func (c *Client) Enqueue(ctx context.Context, taskType string, id uuid.UUID) {
	if _, err := c.client.EnqueueContext(ctx, asynq.NewTask(taskType, id[:]), asynq.MaxRetry(maxRetryCount)); err != nil {
		c.logger.ErrorContext(ctx, "enqueue task", "task_type", taskType, "id", id, "error", err)
	}
}
