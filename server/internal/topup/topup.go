package topup

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/notification"
)

const (
	chargeValidity = time.Minute
	// The limit stops an account from being used to try stolen card numbers.
	maxAttemptCountPerHour = 20
)

// TopUp is a debit-card charge and its credit.
type TopUp struct {
	ID             uuid.UUID
	AccountID      uuid.UUID
	IdempotencyKey uuid.UUID
	TransactionID  uuid.UUID
	AmountMinor    int64
	Currency       money.Currency
	CardLast4      string `gorm:"column:card_last4"`
	Status         ledger.Status
	FailureReason  string
	CreatedAt      time.Time
}

// Request is a member's order for a top-up.
type Request struct {
	AccountID      uuid.UUID
	IdempotencyKey uuid.UUID
	AmountMinor    int64
	Card           DebitCard
}

// CreateTopUp stores a pending top-up and then charges the card. The charge happens in the request,
// not in a task, because card data is never stored. Without an answer the top-up stays pending.
func (s *Service) CreateTopUp(ctx context.Context, request Request) (*TopUp, error) {
	now := s.Clock.Now()
	if err := money.CheckAmount(request.AmountMinor); err != nil {
		return nil, err
	}
	if err := request.Card.validate(now); err != nil {
		return nil, err
	}
	if err := s.Limiter.Allow(ctx, "top-up:"+request.AccountID.String(), maxAttemptCountPerHour, time.Hour); err != nil {
		return nil, err
	}

	var topUp *TopUp
	var isNew bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		topUp, isNew, err = findOrCreateTopUp(tx, request, now)
		return err
	})
	if err != nil || !isNew {
		return topUp, err
	}
	s.Notifications.Publish(ctx, topUp.AccountID, notification.Event{Type: notification.EventAccountChanged})

	status, err := s.Acquirer.CreateCharge(ctx, Charge{
		ID: topUp.ID, AmountMinor: topUp.AmountMinor, Currency: topUp.Currency, Card: request.Card, ExpiresAt: now.Add(chargeValidity),
	})
	if err != nil {
		s.Logger.WarnContext(ctx, "charge has no result yet", "top_up_id", topUp.ID, "error", err)
		return topUp, nil
	}
	return s.ApplyChargeStatus(ctx, topUp.ID, status)
}

func findOrCreateTopUp(tx *gorm.DB, request Request, now time.Time) (topUp *TopUp, isNew bool, err error) {
	account, err := ledger.LockAccount(tx, request.AccountID)
	if err != nil {
		return nil, false, err
	}

	topUp, err = GetByIdempotencyKey(tx, account.ID, request.IdempotencyKey)
	if apperror.GetCode(err) == apperror.CodeNotFound {
		topUp, err = createPendingTopUp(tx, account, request, now)
		return topUp, true, err
	}
	if err != nil {
		return nil, false, err
	}
	// Card data is not kept, so the amount is all that identifies the request.
	if topUp.AmountMinor != request.AmountMinor {
		return nil, false, apperror.Conflict(apperror.CodeIdempotencyConflict, "idempotencyKey was used with amountMinor=%d", topUp.AmountMinor)
	}
	return topUp, false, nil
}

func createPendingTopUp(tx *gorm.DB, account *ledger.Account, request Request, now time.Time) (*TopUp, error) {
	if err := checkCanTopUp(account); err != nil {
		return nil, err
	}
	usedMinor, err := GetMonthlyTotal(tx, account.ID, now)
	if err != nil {
		return nil, err
	}
	if err := money.CheckMonthlyLimit(request.AmountMinor, usedMinor); err != nil {
		return nil, err
	}

	topUp := &TopUp{
		ID: database.NewID(), AccountID: account.ID, IdempotencyKey: request.IdempotencyKey, TransactionID: database.NewID(),
		AmountMinor: request.AmountMinor, Currency: account.Currency, CardLast4: request.Card.getLast4(),
		Status: ledger.StatusPending, CreatedAt: now,
	}
	if err := tx.Create(topUp).Error; err != nil {
		return nil, fmt.Errorf("create top-up account_id=%s: %w", account.ID, err)
	}
	return topUp, ledger.RecordTransaction(tx, &ledger.Transaction{
		ID: topUp.TransactionID, AccountID: account.ID, Kind: ledger.KindTopUp,
		AmountMinor: topUp.AmountMinor, Currency: account.Currency, Counterparty: "•••• " + topUp.CardLast4,
		Category: ledger.CategoryIncome, Status: ledger.StatusPending, CreatedAt: now,
	})
}

// GetByIdempotencyKey returns the account's top-up with idempotencyKey.
func GetByIdempotencyKey(db *gorm.DB, accountID, idempotencyKey uuid.UUID) (*TopUp, error) {
	var topUp TopUp
	if err := db.Take(&topUp, "account_id = ? AND idempotency_key = ?", accountID, idempotencyKey).Error; err != nil {
		return nil, database.WrapLookupError(err, "top-up", idempotencyKey)
	}
	return &topUp, nil
}

// GetMonthlyTotal returns the pending and completed top-ups of the UTC month of now, in minor units.
func GetMonthlyTotal(db *gorm.DB, accountID uuid.UUID, now time.Time) (int64, error) {
	var totalMinor int64
	err := db.Model(&TopUp{}).Select("coalesce(sum(amount_minor), 0)").
		Where("account_id = ? AND created_at >= ? AND status <> ?", accountID, clock.StartOfMonth(now), ledger.StatusFailed).
		Scan(&totalMinor).Error
	if err != nil {
		return 0, fmt.Errorf("sum top-ups account_id=%s: %w", accountID, err)
	}
	return totalMinor, nil
}
