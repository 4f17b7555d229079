package card

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/apperror"
	"florin/server/internal/user"
)

const maxActivationAttemptCount = 5

// CountRemainingActivationAttempts returns how many more times wrong digits can be entered.
func (c *Card) CountRemainingActivationAttempts() int {
	return maxActivationAttemptCount - c.ActivationAttemptCount
}

// RevealCard returns the full number and CVV of an activated card.
func (s *Service) RevealCard(ctx context.Context, accountID, id uuid.UUID) (Details, error) {
	now := s.Clock.Now()
	db := s.DB.WithContext(ctx)
	card, err := getCard(db, accountID, id, now)
	if err != nil {
		return Details{}, err
	}
	if err := card.checkStatus(StatusActive, StatusFrozen); err != nil {
		return Details{}, err
	}
	holder, err := user.Get(db, accountID)
	if err != nil {
		return Details{}, err
	}
	if err := holder.CheckNotRestricted(now); err != nil {
		return Details{}, err
	}

	details, err := s.Issuer.GetCardDetails(ctx, id)
	if err != nil {
		return Details{}, fmt.Errorf("get details card_id=%s: %w", id, err)
	}
	details.Expiry = card.FormatExpiry()
	return details, nil
}

// ActivateCard checks the digits printed on a shipped card, sets its PIN and activates it.
func (s *Service) ActivateCard(ctx context.Context, accountID, id uuid.UUID, last4, pin string) (*Card, error) {
	if err := s.verifyLast4(ctx, accountID, id, last4); err != nil {
		return nil, err
	}
	if err := s.setPIN(ctx, id, pin); err != nil {
		return nil, err
	}
	return s.updateCard(ctx, accountID, id, func(card *Card, now time.Time) error {
		// The card may have been reported lost during the Issuer call.
		if err := card.checkStatus(StatusShipped, StatusInactive); err != nil {
			return err
		}
		card.Status, card.ActivatedAt = StatusActive, &now
		return nil
	})
}

// verifyLast4 commits a failed attempt before it reports the mismatch.
func (s *Service) verifyLast4(ctx context.Context, accountID, id uuid.UUID, last4 string) error {
	card, err := s.updateCard(ctx, accountID, id, func(card *Card, _ time.Time) error {
		if err := card.checkStatus(StatusShipped, StatusInactive); err != nil {
			return err
		}
		if card.Last4 == "" {
			return apperror.Unavailable(apperror.CodeServiceUnavailable, "the partner has not returned the card's digits yet")
		}
		if card.CountRemainingActivationAttempts() == 0 {
			return apperror.Rejected(CodeActivationLocked, "all %d activation attempts are used", maxActivationAttemptCount)
		}
		if card.Last4 != last4 {
			card.ActivationAttemptCount++
		}
		return nil
	})
	if err != nil {
		return err
	}
	if card.Last4 != last4 {
		return apperror.Rejected(CodeDigitsMismatch, "last4 does not match; %d attempts remain", card.CountRemainingActivationAttempts()).WithField("last4")
	}
	return nil
}

// ChangePIN sets a new PIN on an activated physical card.
func (s *Service) ChangePIN(ctx context.Context, accountID, id uuid.UUID, pin string) error {
	card, err := getCard(s.DB.WithContext(ctx), accountID, id, s.Clock.Now())
	if err != nil {
		return err
	}
	if err := card.checkType(TypePhysical); err != nil {
		return err
	}
	if err := card.checkStatus(StatusActive, StatusFrozen); err != nil {
		return err
	}
	return s.setPIN(ctx, id, pin)
}

func (s *Service) setPIN(ctx context.Context, id uuid.UUID, pin string) error {
	isRepeated := strings.Count(pin, pin[:1]) == len(pin)
	isConsecutive := strings.Contains("0123456789", pin) || strings.Contains("9876543210", pin)
	if isRepeated || isConsecutive {
		return apperror.Rejected(CodePINTooSimple, "pin has repeated or consecutive digits").WithField("pin")
	}
	if err := s.Issuer.SetCardPIN(ctx, id, pin); err != nil {
		return fmt.Errorf("set PIN card_id=%s: %w", id, err)
	}
	return nil
}
