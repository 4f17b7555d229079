package card

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
	"florin/server/internal/plan"
	"florin/server/internal/user"
)

// TaskProduceCard is the task type of ProduceCard.
const TaskProduceCard = "card:produce"

const (
	productionDays = 3
	transitDays    = 7
	// feeCounterparty names the order's line in the member's history.
	feeCounterparty = "Florin card"
)

// EstimateDeliveryDay returns the UTC day by which a physical card should arrive.
func (c *Card) EstimateDeliveryDay() time.Time {
	if c.ShippedAt != nil {
		return clock.StartOfDay(*c.ShippedAt).AddDate(0, 0, transitDays)
	}
	return c.IssuedAt.AddDate(0, 0, productionDays+transitDays)
}

// OrderPhysicalCard debits the fee and queues the card's production. The same idempotencyKey
// and address return the first card.
func (s *Service) OrderPhysicalCard(ctx context.Context, accountID, idempotencyKey uuid.UUID, address user.Address) (*Card, error) {
	address, err := user.NormalizeAddress(address)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	var card *Card
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := ledger.LockAccount(tx, accountID)
		if err != nil {
			return err
		}
		if card, err = findOrder(tx, accountID, idempotencyKey, address); card != nil || err != nil {
			return err
		}
		card = newCard(database.NewID(), accountID, TypePhysical, now)
		card.Status, card.IdempotencyKey, card.DeliveryAddress = StatusOrdered, &idempotencyKey, address
		return storeOrder(tx, account, card, now)
	})
	if err != nil {
		return nil, err
	}
	s.Queue.Enqueue(ctx, TaskProduceCard, card.ID)
	s.publishCardsChanged(ctx, accountID)
	s.Notifications.Publish(ctx, accountID, notification.Event{Type: notification.EventAccountChanged})
	return card, nil
}

// findOrder returns the card that was ordered with idempotencyKey, or nil.
func findOrder(tx *gorm.DB, accountID, idempotencyKey uuid.UUID, address user.Address) (*Card, error) {
	var card Card
	err := tx.Take(&card, "account_id = ? AND idempotency_key = ?", accountID, idempotencyKey).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return nil, nil
	case err != nil:
		return nil, fmt.Errorf("find card order idempotency_key=%s: %w", idempotencyKey, err)
	case card.DeliveryAddress != address:
		return nil, apperror.Conflict(apperror.CodeIdempotencyConflict, "idempotencyKey=%s was used with another address", idempotencyKey)
	default:
		return &card, nil
	}
}

func storeOrder(tx *gorm.DB, account *ledger.Account, card *Card, now time.Time) error {
	if err := account.CheckCanSend(); err != nil {
		return err
	}
	// A card past its validity must not block the reorder while it waits for the expiry task.
	if err := expireCards(tx.Where("account_id = ?", account.ID), now); err != nil {
		return err
	}
	var liveCount int64
	err := tx.Model(&Card{}).Where("account_id = ? AND type = ?", account.ID, TypePhysical).Where(liveCondition).Count(&liveCount).Error
	if err != nil {
		return fmt.Errorf("count physical cards account_id=%s: %w", account.ID, err)
	}
	if liveCount > 0 {
		return apperror.Conflict(CodePhysicalCardExists, "account already has a live physical card")
	}

	fee := &ledger.Transaction{
		ID: database.NewID(), AccountID: account.ID, Kind: ledger.KindFee, Status: ledger.StatusCompleted,
		AmountMinor: -plan.PhysicalCardFeeMinor, Currency: account.Currency,
		Counterparty: feeCounterparty, Category: ledger.CategoryFees, CardID: &card.ID, CreatedAt: now,
	}
	err = ledger.PostEntry(tx, ledger.Entry{
		Type:            ledger.EntryPayment,
		Time:            now,
		Movements:       []ledger.Movement{ledger.NewMovement(account, fee)},
		SystemMovements: []ledger.SystemMovement{{Book: ledger.BookFees, Currency: account.Currency, AmountMinor: plan.PhysicalCardFeeMinor}},
		NewTransactions: []*ledger.Transaction{fee},
	})
	if err != nil {
		return err
	}
	return StoreCard(tx, card)
}

// ProduceCard sends an order to the Issuer and records the card's last digits. It is idempotent.
func (s *Service) ProduceCard(ctx context.Context, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var card Card
	if err := db.Take(&card, "id = ?", id).Error; err != nil {
		return database.WrapLookupError(err, "card", id)
	}
	if card.Last4 != "" || !card.isLive() {
		return nil
	}
	account, err := ledger.GetAccount(db, card.AccountID)
	if err != nil {
		return err
	}
	holder, err := user.Get(db, card.AccountID)
	if err != nil {
		return err
	}

	issued, err := s.Issuer.IssueCard(ctx, IssueRequest{
		Card: &card, HolderName: account.HolderName, Currency: account.Currency, DeliveryCountry: holder.ResidenceCountry,
	})
	if err != nil {
		return fmt.Errorf("issue physical card id=%s: %w", id, err)
	}
	if err := db.Model(&card).Update("last4", issued.Last4).Error; err != nil {
		return fmt.Errorf("record last digits card_id=%s: %w", id, err)
	}
	return nil
}

// MarkShipped records that a physical card has left the Issuer.
func (s *Service) MarkShipped(ctx context.Context, accountID, id uuid.UUID) error {
	var hasChanged bool
	_, err := s.updateCard(ctx, accountID, id, func(card *Card, now time.Time) error {
		if hasChanged = card.hasStatus(StatusOrdered); hasChanged {
			card.Status, card.ShippedAt = StatusShipped, &now
		}
		return card.checkType(TypePhysical)
	})
	if err == nil && hasChanged {
		s.Notifications.Push(ctx, accountID, notification.Message{Topic: notification.TopicCardShipped})
	}
	return err
}

// MarkDelivered records that a physical card has arrived, even if its shipment was never reported.
func (s *Service) MarkDelivered(ctx context.Context, accountID, id uuid.UUID) error {
	_, err := s.updateCard(ctx, accountID, id, func(card *Card, now time.Time) error {
		if card.hasStatus(StatusOrdered, StatusShipped) {
			card.Status, card.DeliveredAt = StatusInactive, &now
		}
		return card.checkType(TypePhysical)
	})
	return err
}
