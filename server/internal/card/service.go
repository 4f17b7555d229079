package card

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/money"
	"florin/server/internal/notification"
	"florin/server/internal/queue"
	"florin/server/internal/ratelimit"
)

// Issuer is the partner that produces cards and connects them to the card scheme. Every call is idempotent.
type Issuer interface {
	IssueCard(ctx context.Context, request IssueRequest) (IssuedCard, error)
	CloseCard(ctx context.Context, cardID uuid.UUID) error
	GetCardDetails(ctx context.Context, cardID uuid.UUID) (Details, error)
	SetCardPIN(ctx context.Context, cardID uuid.UUID, pin string) error
	ReportChallengeResult(ctx context.Context, challenge *Challenge) error
}

// IssueRequest describes a card to the Issuer.
type IssueRequest struct {
	Card       *Card
	HolderName string
	Currency   money.Currency
	// DeliveryCountry is set for a physical card.
	DeliveryCountry string
}

// IssuedCard is the Issuer's reply. After a repeated request, ValidUntil is that of the first.
type IssuedCard struct {
	Last4      string
	ValidUntil time.Time
}

// Details is the card data that must never be stored or logged.
type Details struct {
	Number string
	Expiry string
	CVV    string
}

// Service holds the card use cases.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Issuer        Issuer
	Queue         *queue.Client
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
}

// updateCard applies change to a locked card and tells the member's devices.
func (s *Service) updateCard(ctx context.Context, accountID, id uuid.UUID, change func(card *Card, now time.Time) error) (*Card, error) {
	now := s.Clock.Now()
	var card *Card
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if card, err = lockCard(tx, accountID, id, now); err != nil {
			return err
		}
		if err := change(card, now); err != nil {
			return err
		}
		return saveCard(tx, card)
	})
	if err != nil {
		return nil, err
	}
	s.publishCardsChanged(ctx, accountID)
	return card, nil
}

func (s *Service) publishCardsChanged(ctx context.Context, accountID uuid.UUID) {
	s.Notifications.Publish(ctx, accountID, notification.Event{Type: notification.EventCardsChanged})
}
