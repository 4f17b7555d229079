package card

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/database"
)

// batchSize bounds one run of an expiry task. The next run takes the rest.
const batchSize = 1000

// processBatch runs process on the rows that query selects. One failure does not stop the others.
// A task that calls the Issuer uses database.ForEachRow, because the same rows can fail in every run.
func processBatch[Row any](query *gorm.DB, process func(row *Row) error) error {
	var rows []*Row
	if err := query.Limit(batchSize).Find(&rows).Error; err != nil {
		return fmt.Errorf("list batch of %T: %w", rows, err)
	}
	var errs []error
	for _, row := range rows {
		errs = append(errs, process(row))
	}
	return errors.Join(errs...)
}

// ExpireChallenges declines the payments whose challenge went unanswered.
func (s *Service) ExpireChallenges(ctx context.Context) error {
	overdue := s.DB.WithContext(ctx).Where("result = 'pending' AND expires_at <= ?", s.Clock.Now())
	return processBatch(overdue, func(challenge *Challenge) error {
		_, err := s.DecideChallenge(ctx, challenge.AccountID, challenge.ID, ResultExpired)
		return err
	})
}

// ExpireHolds releases the holds that were not cleared within holdDuration.
func (s *Service) ExpireHolds(ctx context.Context) error {
	overdue := s.DB.WithContext(ctx).Where("status = 'held' AND created_at <= ?", s.Clock.Now().Add(-holdDuration))
	return processBatch(overdue, func(authorization *Authorization) error {
		return s.ReversePayment(ctx, authorization.Payment)
	})
}

// ExpireCards stores the expired status of the cards past their last valid day.
func (s *Service) ExpireCards(ctx context.Context) error {
	return expireCards(s.DB.WithContext(ctx), s.Clock.Now())
}

func expireCards(scope *gorm.DB, now time.Time) error {
	err := scope.Model(&Card{}).Where(liveCondition).Where("valid_until < ?", clock.StartOfDay(now)).Update("status", StatusExpired).Error
	if err != nil {
		return fmt.Errorf("expire cards: %w", err)
	}
	return nil
}

// ProduceOrderedCards retries the orders whose TaskProduceCard was lost or failed.
func (s *Service) ProduceOrderedCards(ctx context.Context) error {
	unproduced := s.DB.WithContext(ctx).Where("last4 = ''").Where(liveCondition)
	return database.ForEachRow(unproduced, func(card *Card) error { return s.ProduceCard(ctx, card.ID) })
}

// ReportChallenges retries the results whose TaskReportChallenge was lost or failed.
func (s *Service) ReportChallenges(ctx context.Context) error {
	unreported := s.DB.WithContext(ctx).Where("result <> 'pending' AND NOT is_reported")
	return database.ForEachRow(unreported, func(challenge *Challenge) error { return s.ReportChallenge(ctx, challenge.ID) })
}

// CloseEndedCards closes lost, expired and cancelled cards at the Issuer. Their payments are
// declined from the moment the status changes, so nothing depends on when this runs.
func (s *Service) CloseEndedCards(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	ended := db.Where("status IN ('lost', 'expired', 'cancelled') AND NOT is_closed_at_partner")
	return database.ForEachRow(ended, func(card *Card) error {
		if err := s.Issuer.CloseCard(ctx, card.ID); err != nil {
			return fmt.Errorf("close card id=%s: %w", card.ID, err)
		}
		return db.Model(card).Update("is_closed_at_partner", true).Error
	})
}
