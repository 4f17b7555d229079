package otp

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"florin/server/internal/apperror"
)

// sendCode sends a new code for the current step and returns v with its hash.
func (s *Service) sendCode(ctx context.Context, v Verification, now time.Time) (Verification, error) {
	if err := s.countSend(ctx, v); err != nil {
		return Verification{}, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return Verification{}, fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	if err := s.Sender.Send(ctx, renderMessage(v, code)); err != nil {
		s.Logger.ErrorContext(ctx, "send one-time code", "channel", v.getChannel(), "error", err)
		return Verification{}, apperror.Unavailable(apperror.CodeServiceUnavailable, "channel=%s is unavailable", v.getChannel())
	}
	v.CodeHash, v.SentAt = s.hashCode(v, code), now
	return v, nil
}

// countSend caps the codes per destination, which also caps the guesses against it. Each purpose has
// its own count, so that strangers who start sign-ups or resets cannot block a member's sign-in.
// The cap per verification bounds the number of destinations that one sign-up can try.
func (s *Service) countSend(ctx context.Context, v Verification) error {
	for _, key := range []string{
		fmt.Sprintf("otp:verification:%s", v.ID),
		fmt.Sprintf("otp:%s:%s", v.Purpose, v.getDestination()),
	} {
		err := s.Limiter.Allow(ctx, key, maxDailySendCount, 24*time.Hour)
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			return apperror.TooManyRequests(CodeLimitReached, "max_daily_send_count=%d is reached", maxDailySendCount).
				WithRetryAt(refusal.RetryAt)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// hashCode binds a code to one step of one verification and to the contact that received it.
func (s *Service) hashCode(v Verification, code string) []byte {
	return s.Keyring.Hash("otp", fmt.Appendf(nil, "%s\n%d\n%s\n%s", v.ID, v.StepIndex, v.getDestination(), code))
}
