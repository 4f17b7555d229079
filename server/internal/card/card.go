// Package card issues virtual and physical cards and decides, holds and settles their payments.
// The partner keeps the full number, CVV and PIN; this package only passes them through.
package card

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/database"
	"florin/server/internal/user"
)

// The error codes of this package.
const (
	CodeStatusConflict     apperror.Code = "card_status_conflict"
	CodeLimitOutOfRange    apperror.Code = "card_limit_out_of_range"
	CodePhysicalCardExists apperror.Code = "physical_card_exists"
	CodeDigitsMismatch     apperror.Code = "card_digits_mismatch"
	CodeActivationLocked   apperror.Code = "card_activation_locked"
	CodePINTooSimple       apperror.Code = "card_pin_too_simple"
)

// ValidityYears is the lifetime of a card from its order date.
const ValidityYears = 3

// Type is the form of a Card.
type Type string

// The values of Type.
const (
	TypeVirtual  Type = "virtual"
	TypePhysical Type = "physical"
)

// Status is the lifecycle state of a Card.
type Status string

// The values of Status.
const (
	StatusOrdered Status = "ordered"
	StatusShipped Status = "shipped"
	// StatusInactive is a delivered card that waits for activation.
	StatusInactive Status = "inactive"
	StatusActive   Status = "active"
	StatusFrozen   Status = "frozen"
	StatusLost     Status = "lost"
	StatusExpired  Status = "expired"
	// StatusCancelled is a replaced virtual card or a card of a closing account.
	StatusCancelled Status = "cancelled"
)

// liveCondition selects the cards whose status is not final. The partial indexes repeat it.
const liveCondition = "status NOT IN ('lost', 'expired', 'cancelled')"

// spentColumn sums what counts toward the limit of a row of cards since its parameter, the
// start of the month: holds and clearings, without fees. A refund does not restore the limit.
const spentColumn = `(
	SELECT coalesce(sum(amount_minor), 0)::bigint FROM card_authorizations
	WHERE card_id = cards.id AND created_at >= ? AND status IN ('held', 'cleared')
) AS spent_minor`

// Card is a virtual or physical payment card. An account has at most one live card of each type.
type Card struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	Type      Type
	Status    Status
	// Last4 is empty until the partner has accepted the order of a physical card.
	Last4 string `gorm:"column:last4"`
	// IssuedAt and ValidUntil are UTC days. The card works through ValidUntil.
	IssuedAt   time.Time
	ValidUntil time.Time
	Controls   `gorm:"embedded"`

	IdempotencyKey         *uuid.UUID
	DeliveryAddress        user.Address `gorm:"embedded;embeddedPrefix:delivery_"`
	ShippedAt              *time.Time
	DeliveredAt            *time.Time
	ActivatedAt            *time.Time
	ActivationAttemptCount int

	IsClosedAtPartner bool
	CreatedAt         time.Time

	// SpentMinor is the used part of this month's limit. Queries compute it with spentColumn.
	SpentMinor int64 `gorm:"->"`
}

// FormatExpiry returns the month of ValidUntil as MM/YY.
func (c *Card) FormatExpiry() string {
	return c.ValidUntil.Format("01/06")
}

// GetVisibleLast4 returns "" for a card that was never activated, because knowing
// the digits is the proof of delivery.
func (c *Card) GetVisibleLast4() string {
	if c.ActivatedAt == nil {
		return ""
	}
	return c.Last4
}

// IsAwaitingActivation reports whether the card is ordered, shipped or inactive.
func (c *Card) IsAwaitingActivation() bool {
	return c.hasStatus(StatusOrdered, StatusShipped, StatusInactive)
}

func (c *Card) hasStatus(statuses ...Status) bool {
	return slices.Contains(statuses, c.Status)
}

func (c *Card) isLive() bool {
	return !c.hasStatus(StatusLost, StatusExpired, StatusCancelled)
}

// applyExpiry updates Status in memory, so that no decision waits for the expiry task.
func (c *Card) applyExpiry(now time.Time) {
	if c.isLive() && clock.StartOfDay(now).After(c.ValidUntil) {
		c.Status = StatusExpired
	}
}

func (c *Card) checkStatus(expected ...Status) error {
	if !c.hasStatus(expected...) {
		return apperror.Conflict(CodeStatusConflict, "card has status=%s, expected one of %v", c.Status, expected)
	}
	return nil
}

func (c *Card) checkType(expected Type) error {
	if c.Type != expected {
		return apperror.Conflict(CodeStatusConflict, "card has type=%s, expected %s", c.Type, expected)
	}
	return nil
}

func newCard(id, accountID uuid.UUID, cardType Type, now time.Time) *Card {
	issuedAt := clock.StartOfDay(now)
	return &Card{
		ID:         id,
		AccountID:  accountID,
		Type:       cardType,
		IssuedAt:   issuedAt,
		ValidUntil: clock.AddMonths(issuedAt, 12*ValidityYears),
		Controls:   Controls{LimitMonthlyMinor: defaultLimitMinor, OnlineEnabled: true, ATMEnabled: true, ContactlessEnabled: true},
		CreatedAt:  now,
	}
}

func getCard(db *gorm.DB, accountID, id uuid.UUID, now time.Time) (*Card, error) {
	var card Card
	if err := db.Select("*, "+spentColumn, clock.StartOfMonth(now)).Take(&card, "id = ? AND account_id = ?", id, accountID).Error; err != nil {
		return nil, database.WrapLookupError(err, "card", id)
	}
	card.applyExpiry(now)
	return &card, nil
}

// lockCard locks a card until tx ends. A caller that also locks the account does that first.
func lockCard(tx *gorm.DB, accountID, id uuid.UUID, now time.Time) (*Card, error) {
	return getCard(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), accountID, id, now)
}

func saveCard(tx *gorm.DB, card *Card) error {
	if err := tx.Select("*").Updates(card).Error; err != nil {
		return fmt.Errorf("update card id=%s: %w", card.ID, err)
	}
	return nil
}

// StoreCard inserts a new card.
func StoreCard(tx *gorm.DB, card *Card) error {
	if err := tx.Create(card).Error; err != nil {
		return fmt.Errorf("store card id=%s: %w", card.ID, err)
	}
	return nil
}
