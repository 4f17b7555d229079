// Package ratelimit counts attempts in fixed windows that all server instances share through Redis.
package ratelimit

import (
	"context"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/secret"
)

// Limiter refuses attempts above a limit.
type Limiter struct {
	Redis   *redis.Client
	Clock   clock.Clock
	Keyring *secret.Keyring
}

// Allow counts one attempt for key and returns rate_limited if the current window already has limit attempts.
// Redis stores a keyed hash of key, so key may contain personal data.
func (l *Limiter) Allow(ctx context.Context, key string, limit int64, window time.Duration) error {
	windowEnd := l.Clock.Now().Truncate(window).Add(window)
	counterKey := fmt.Sprintf("ratelimit:%s:%d", hex.EncodeToString(l.Keyring.Hash("ratelimit", []byte(key))), windowEnd.Unix())

	pipeline := l.Redis.TxPipeline()
	attemptCount := pipeline.Incr(ctx, counterKey)
	pipeline.Expire(ctx, counterKey, window)
	if _, err := pipeline.Exec(ctx); err != nil {
		return fmt.Errorf("count attempt: %w", err)
	}
	if attemptCount.Val() > limit {
		return apperror.TooManyRequests(apperror.CodeRateLimited, "the limit is %d attempts per %s", limit, window).WithRetryAt(windowEnd)
	}
	return nil
}
