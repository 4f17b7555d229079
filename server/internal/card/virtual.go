package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
)

// A replacement is free for the member, but each one issues a card at the partner.
const maxReplacementAttemptsPerDay = 10

// deriveVirtualCardID names the virtual card that follows predecessorID: the user for the first
// card, the replaced card for a later one. A retry therefore asks the Issuer for the same card.
func deriveVirtualCardID(predecessorID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(predecessorID, []byte(TypeVirtual))
}

// RequestVirtualCard gets a user's first card from the Issuer and stores nothing. It is idempotent
// on userID. Pass the result to StoreCard in the transaction that opens the account.
func (s *Service) RequestVirtualCard(ctx context.Context, userID uuid.UUID, holderName string, currency money.Currency) (*Card, error) {
	card := newCard(deriveVirtualCardID(userID), userID, TypeVirtual, s.Clock.Now())
	if err := s.issueVirtualCard(ctx, card, holderName, currency); err != nil {
		return nil, err
	}
	return card, nil
}

func (s *Service) issueVirtualCard(ctx context.Context, card *Card, holderName string, currency money.Currency) error {
	issued, err := s.Issuer.IssueCard(ctx, IssueRequest{Card: card, HolderName: holderName, Currency: currency})
	if err != nil {
		return fmt.Errorf("issue virtual card id=%s: %w", card.ID, err)
	}
	card.Status, card.ActivatedAt = StatusActive, new(card.CreatedAt)
	card.Last4, card.ValidUntil = issued.Last4, issued.ValidUntil
	return nil
}

// ReplaceVirtualCard cancels a virtual card and returns a new, active one with the same controls.
// A repeated call returns the same replacement.
func (s *Service) ReplaceVirtualCard(ctx context.Context, accountID, id uuid.UUID) (*Card, error) {
	now := s.Clock.Now()
	db := s.DB.WithContext(ctx)
	previous, err := getCard(db, accountID, id, now)
	if err != nil {
		return nil, err
	}
	if err := previous.checkType(TypeVirtual); err != nil {
		return nil, err
	}
	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return nil, err
	}
	if err := account.CheckCanSend(); err != nil {
		return nil, err
	}
	if err := s.Limiter.Allow(ctx, "card-replacement:"+accountID.String(), maxReplacementAttemptsPerDay, 24*time.Hour); err != nil {
		return nil, err
	}

	replacement := newCard(deriveVirtualCardID(id), accountID, TypeVirtual, now)
	if err := s.issueVirtualCard(ctx, replacement, account.HolderName, account.Currency); err != nil {
		return nil, err
	}
	if err := db.Transaction(func(tx *gorm.DB) error { return storeReplacement(tx, id, replacement, now) }); err != nil {
		return nil, err
	}
	s.publishCardsChanged(ctx, accountID)
	return getCard(db, accountID, replacement.ID, now)
}

func storeReplacement(tx *gorm.DB, previousID uuid.UUID, replacement *Card, now time.Time) error {
	account, err := ledger.LockAccount(tx, replacement.AccountID)
	if err != nil {
		return err
	}
	// The account may have started closing during the Issuer call.
	if err := account.CheckCanSend(); err != nil {
		return err
	}
	if _, err := getCard(tx, account.ID, replacement.ID, now); apperror.GetCode(err) != apperror.CodeNotFound {
		// A nil error means that an earlier call stored the replacement.
		return err
	}

	previous, err := lockCard(tx, account.ID, previousID, now)
	if err != nil {
		return err
	}
	if previous.isLive() {
		previous.Status = StatusCancelled
	}
	if err := saveCard(tx, previous); err != nil {
		return err
	}
	replacement.Controls = previous.Controls
	return StoreCard(tx, replacement)
}
