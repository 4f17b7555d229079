package card

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"florin/server/internal/clock"
)

// GetCard returns one card of an account, in any status.
func (s *Service) GetCard(ctx context.Context, accountID, id uuid.UUID) (*Card, error) {
	return getCard(s.DB.WithContext(ctx), accountID, id, s.Clock.Now())
}

// ListCards returns the latest card of each type, virtual first.
func (s *Service) ListCards(ctx context.Context, accountID uuid.UUID) ([]Card, error) {
	now := s.Clock.Now()
	var cards []Card
	err := s.DB.WithContext(ctx).Raw(`SELECT DISTINCT ON (type) *, `+spentColumn+` FROM cards WHERE account_id = ?
		ORDER BY type DESC, `+liveCondition+` DESC, created_at DESC`, clock.StartOfMonth(now), accountID).Find(&cards).Error
	if err != nil {
		return nil, fmt.Errorf("list cards account_id=%s: %w", accountID, err)
	}
	for index := range cards {
		cards[index].applyExpiry(now)
	}
	return cards, nil
}
