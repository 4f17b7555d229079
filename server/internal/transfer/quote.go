package transfer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/bankaccount"
	"florin/server/internal/database"
	"florin/server/internal/fx"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
)

const (
	quoteLifetime = 60 * time.Second
	quoteLimit    = 120
	quoteWindow   = time.Minute
)

// Quote is a World price that is held until ExpiresAt.
type Quote struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	Country   string
	Price     `gorm:"embedded"`
	CreatedAt time.Time
	ExpiresAt time.Time
}

// Destination is what a World transfer to one country needs and offers.
type Destination struct {
	AccountFormat   bankaccount.Format
	DefaultCurrency money.Currency
	Currencies      []money.Currency
}

// GetDestination returns the bank fields of country and every currency that has a valid rate.
func (s *Service) GetDestination(ctx context.Context, country string) (Destination, error) {
	format, err := bankaccount.GetFormat(country)
	if err != nil {
		return Destination{}, err
	}
	rates, err := fx.GetRates(s.DB.WithContext(ctx), s.Clock.Now())
	if err != nil {
		return Destination{}, err
	}
	return Destination{AccountFormat: format, DefaultCurrency: rates.GetDefaultCurrency(country), Currencies: rates.ListCurrencies()}, nil
}

// CreateQuote prices a World transfer and stores the price. Funds and the monthly limit are checked by the draft.
func (s *Service) CreateQuote(ctx context.Context, accountID uuid.UUID, amountMinor int64, receiveCurrency money.Currency, country string) (Quote, error) {
	if _, err := bankaccount.GetFormat(country); err != nil {
		return Quote{}, err
	}
	if err := s.Limiter.Allow(ctx, "quote:"+accountID.String(), quoteLimit, quoteWindow); err != nil {
		return Quote{}, err
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return Quote{}, err
	}
	price, err := getCurrentPrice(db, amountMinor, account.Currency, receiveCurrency, now)
	if err != nil {
		return Quote{}, err
	}

	quote := Quote{ID: database.NewID(), AccountID: accountID, Country: country, Price: price, CreatedAt: now, ExpiresAt: now.Add(quoteLifetime)}
	if err := db.Create(&quote).Error; err != nil {
		return Quote{}, fmt.Errorf("create quote account_id=%s: %w", accountID, err)
	}
	return quote, nil
}

func getCurrentPrice(db *gorm.DB, amountMinor int64, sendCurrency, receiveCurrency money.Currency, now time.Time) (Price, error) {
	rates, err := fx.GetRates(db, now)
	if err != nil {
		return Price{}, err
	}
	return CalculateWorldPrice(rates, amountMinor, sendCurrency, receiveCurrency)
}

// getValidQuote treats an unknown quote as expired, because expired quotes are deleted.
func getValidQuote(db *gorm.DB, accountID, id uuid.UUID, now time.Time) (Quote, error) {
	var quote Quote
	err := db.Take(&quote, "id = ? AND account_id = ? AND expires_at >= ?", id, accountID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Quote{}, apperror.Rejected(CodeQuoteExpired, "quote id=%s is unknown or older than %s", id, quoteLifetime)
	}
	if err != nil {
		return Quote{}, fmt.Errorf("get quote id=%s: %w", id, err)
	}
	return quote, nil
}
