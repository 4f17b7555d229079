package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
)

// spentColumn sums what counts toward the limit of a row of cards since its parameter, the
// start of the month: holds and clearings, without fees. A refund does not restore the limit.
const spentColumn = `(
	SELECT coalesce(sum(amount_minor), 0)::bigint FROM card_authorizations
	WHERE card_id = cards.id AND created_at >= ? AND status IN ('held', 'cleared')
) AS spent_minor`

// Usage is a card with the part of its limit that is used in the current UTC month.
type Usage struct {
	Card       `gorm:"embedded"`
	SpentMinor int64
}

// ListCards returns the latest card of each type, virtual first.
func (s *Service) ListCards(ctx context.Context, accountID uuid.UUID) ([]Usage, error) {
	return listLatestCards(s.DB.WithContext(ctx), accountID, s.Clock.Now())
}

func listLatestCards(db *gorm.DB, accountID uuid.UUID, now time.Time) ([]Usage, error) {
	var usages []Usage
	err := db.Raw(`SELECT DISTINCT ON (type) *, `+spentColumn+` FROM cards WHERE account_id = ?
		ORDER BY type DESC, `+liveCondition+` DESC, created_at DESC`, clock.StartOfMonth(now), accountID).Find(&usages).Error
	if err != nil {
		return nil, fmt.Errorf("list cards account_id=%s: %w", accountID, err)
	}
	for index := range usages {
		usages[index].applyExpiry(now)
	}
	return usages, nil
}

// GetUsage adds the amount spent this month to card.
func (s *Service) GetUsage(ctx context.Context, card *Card) (Usage, error) {
	usage := Usage{Card: *card}
	err := s.DB.WithContext(ctx).Raw(`SELECT `+spentColumn+` FROM cards WHERE id = ?`, clock.StartOfMonth(s.Clock.Now()), card.ID).
		Scan(&usage.SpentMinor).Error
	if err != nil {
		return Usage{}, fmt.Errorf("sum spending card_id=%s: %w", card.ID, err)
	}
	return usage, nil
}
