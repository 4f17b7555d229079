// Package topup brings money into an account, by debit card or incoming bank transfer.
package topup

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/notification"
	"florin/server/internal/ratelimit"
)

// ChargeStatus is the partner's state of a debit-card charge.
type ChargeStatus string

// The values of ChargeStatus.
const (
	ChargePending   ChargeStatus = "pending"
	ChargeSucceeded ChargeStatus = "succeeded"
	ChargeDeclined  ChargeStatus = "declined"
	// ChargeNotReceived means that the partner has no record of the charge.
	ChargeNotReceived ChargeStatus = "not_received"
)

// Charge asks the partner for money from a debit card. The partner declines it after ExpiresAt.
type Charge struct {
	ID          uuid.UUID
	AmountMinor int64
	Currency    money.Currency
	Card        DebitCard
	ExpiresAt   time.Time
}

// CardAcquirer is the partner that charges debit cards.
type CardAcquirer interface {
	CreateCharge(ctx context.Context, charge Charge) (ChargeStatus, error)
	GetChargeStatus(ctx context.Context, id uuid.UUID) (ChargeStatus, error)
}

// Service runs the top-up use cases.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Limiter       *ratelimit.Limiter
	Acquirer      CardAcquirer
	Notifications *notification.Service
}

// checkCanTopUp also admits a closing or closed account that owes money, because the debt blocks closing and erasure.
func checkCanTopUp(account *ledger.Account) error {
	if account.OwedMinor > 0 {
		return nil
	}
	return account.CheckCanReceive()
}

// newCreditEntry returns the entry that credits transaction with money that the partner received.
func newCreditEntry(account *ledger.Account, transaction *ledger.Transaction, now time.Time) ledger.Entry {
	return ledger.Entry{
		Type:            ledger.EntryPayment,
		Time:            now,
		Movements:       []ledger.Movement{ledger.NewMovement(account, transaction)},
		SystemMovements: []ledger.SystemMovement{{Book: ledger.BookSettlement, Currency: account.Currency, AmountMinor: -transaction.AmountMinor}},
	}
}
