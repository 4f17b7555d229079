package referral

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/notification"
	"florin/server/internal/ratelimit"
	"florin/server/internal/user"
)

const maxAttachAttemptsPerHour = 10

// Service holds the referral use cases that have effects outside the database.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
}

// AttachCode attaches code to an invitee who skipped it at sign-up.
func (s *Service) AttachCode(ctx context.Context, inviteeID uuid.UUID, code string) error {
	if err := s.Limiter.Allow(ctx, "referral:"+inviteeID.String(), maxAttachAttemptsPerHour, time.Hour); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		invitee, err := user.Lock(tx, inviteeID)
		if err != nil {
			return err
		}
		return Attach(tx, invitee, code, s.Clock.Now())
	})
}

// NotifyInviter refreshes the inviter's open app. Call it after the transaction of Qualify has committed.
func (s *Service) NotifyInviter(ctx context.Context, outcome Outcome) {
	if outcome.InviterID != uuid.Nil {
		s.Notifications.Publish(ctx, outcome.InviterID, notification.Event{Type: notification.EventUserChanged})
	}
}
