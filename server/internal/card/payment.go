package card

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

// Channel is how a card was presented.
type Channel string

// The values of Channel.
const (
	ChannelChip        Channel = "chip"
	ChannelContactless Channel = "contactless"
	ChannelOnline      Channel = "online"
	ChannelATM         Channel = "atm"
)

// Payment is the partner's description of a card payment. Every event carries all of it, so
// any event can be the first to arrive.
type Payment struct {
	// PaymentID is the partner's ID, shared by all events of the payment.
	PaymentID            string
	AccountID            uuid.UUID
	CardID               uuid.UUID
	Channel              Channel
	Merchant             string
	MerchantCategoryCode string
	AmountMinor          int64
	Currency             money.Currency
	// OriginalAmountMinor and OriginalCurrency are zero unless the merchant charged another currency.
	OriginalAmountMinor int64
	OriginalCurrency    money.Currency
}

// paymentUpdate is the state of one payment while its account is locked. The lock serializes
// all events, decisions and expiries of the account's payments.
type paymentUpdate struct {
	tx      *gorm.DB
	now     time.Time
	payment Payment
	account *ledger.Account
	card    *Card
	// category is the first category of a new transaction.
	category ledger.Category
	// authorization is new, with an empty Status, when this is the payment's first event.
	authorization *Authorization
	isStored      bool

	// What to announce after the commit.
	hasChangedAccount bool
	changedChallenge  *Challenge
	pushMessage       *notification.Message
}

// updatePayment runs change in one database transaction and then announces its effects.
func (s *Service) updatePayment(ctx context.Context, payment Payment, change func(*paymentUpdate) error) error {
	if (payment.OriginalAmountMinor == 0) != (payment.OriginalCurrency == "") {
		return apperror.Invalid(apperror.CodeInvalidRequest, "originalAmountMinor and originalCurrency must be given together").WithField("originalCurrency")
	}
	update := &paymentUpdate{now: s.Clock.Now(), payment: payment}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		update.tx = tx
		if err := update.loadState(); err != nil {
			return err
		}
		return change(update)
	})
	if err != nil {
		return err
	}

	if update.hasChangedAccount {
		s.Notifications.Publish(ctx, payment.AccountID, notification.Event{Type: notification.EventAccountChanged})
	}
	if challenge := update.changedChallenge; challenge != nil {
		s.Notifications.Publish(ctx, payment.AccountID, notification.Event{Type: notification.EventChallengeChanged, ID: challenge.ID})
		if challenge.Result != ResultPending {
			s.Queue.Enqueue(ctx, TaskReportChallenge, challenge.ID)
		}
	}
	if update.pushMessage != nil {
		s.Notifications.Push(ctx, payment.AccountID, *update.pushMessage)
	}
	return nil
}

// paymentStateQuery reads all that a first authorization needs in one round trip.
const paymentStateQuery = `SELECT *, ` + spentColumn + `,
	(SELECT id FROM card_authorizations WHERE account_id = cards.account_id AND payment_id = ?) AS authorization_id,
	coalesce((SELECT category FROM merchant_categories WHERE account_id = cards.account_id AND merchant_key = ?), ?) AS category
	FROM cards WHERE id = ? AND account_id = ?`

func (u *paymentUpdate) loadState() (err error) {
	payment := u.payment
	if u.account, err = ledger.LockAccount(u.tx, payment.AccountID); err != nil {
		return err
	}
	var state struct {
		Card            `gorm:"embedded"`
		AuthorizationID *uuid.UUID
		Category        ledger.Category
	}
	err = u.tx.Raw(paymentStateQuery, clock.StartOfMonth(u.now), payment.PaymentID, ledger.FoldText(payment.Merchant),
		findDefaultCategory(payment.MerchantCategoryCode), payment.CardID, payment.AccountID).Take(&state).Error
	if err != nil {
		return database.WrapLookupError(err, "card", payment.CardID)
	}
	if payment.Currency != u.account.Currency {
		return apperror.Invalid(apperror.CodeInvalidRequest, "currency=%s, expected %s", payment.Currency, u.account.Currency).WithField("currency")
	}
	state.applyExpiry(u.now)
	u.card, u.category = &state.Card, state.Category

	if state.AuthorizationID == nil {
		u.authorization = &Authorization{ID: database.NewID(), Payment: payment, CreatedAt: u.now}
		return nil
	}
	u.isStored = true
	if err := u.tx.Take(&u.authorization, "id = ?", state.AuthorizationID).Error; err != nil {
		return fmt.Errorf("get authorization id=%s: %w", state.AuthorizationID, err)
	}
	if u.authorization.CardID != payment.CardID {
		return apperror.Conflict(apperror.CodeIdempotencyConflict, "paymentId belongs to another card").WithField("cardId")
	}
	return nil
}

func (u *paymentUpdate) saveAuthorization() error {
	var err error
	if u.isStored {
		err = u.tx.Select("*").Updates(u.authorization).Error
	} else {
		err = u.tx.Create(u.authorization).Error
	}
	if err != nil {
		return fmt.Errorf("save authorization id=%s: %w", u.authorization.ID, err)
	}
	u.isStored = true
	return nil
}

// newTransaction returns the history line of the event, with the signed amountMinor.
func (u *paymentUpdate) newTransaction(status ledger.Status, amountMinor int64) *ledger.Transaction {
	transaction := &ledger.Transaction{
		ID: database.NewID(), AccountID: u.account.ID, Kind: ledger.KindCard, Status: status,
		AmountMinor: amountMinor, Currency: u.account.Currency,
		Counterparty: u.payment.Merchant, Category: u.category, CardID: &u.card.ID, CreatedAt: u.now,
	}
	if u.payment.Channel == ChannelATM {
		transaction.Kind, transaction.Category = ledger.KindATM, ledger.CategoryCash
	}
	u.copyOriginalAmount(transaction)
	return transaction
}

func (u *paymentUpdate) copyOriginalAmount(transaction *ledger.Transaction) {
	if u.payment.OriginalCurrency != "" {
		transaction.OriginalAmountMinor, transaction.OriginalCurrency = &u.payment.OriginalAmountMinor, u.payment.OriginalCurrency
	}
}

func (u *paymentUpdate) postEntry(entry ledger.Entry) error {
	entry.Time = u.now
	u.hasChangedAccount = true
	return ledger.PostEntry(u.tx, entry)
}

func (u *paymentUpdate) newSystemMovement(book ledger.Book, amountMinor int64) ledger.SystemMovement {
	return ledger.SystemMovement{Book: book, Currency: u.account.Currency, AmountMinor: amountMinor}
}

func (u *paymentUpdate) queuePush(transaction *ledger.Transaction) {
	topic := notification.TopicCardPayment
	switch {
	case transaction.AmountMinor > 0:
		topic = notification.TopicCardRefund
	case transaction.Kind == ledger.KindATM:
		topic = notification.TopicCashWithdrawal
	}
	u.pushMessage = &notification.Message{
		Topic: topic, TargetID: transaction.ID, Counterparty: transaction.Counterparty,
		AmountMinor: u.payment.AmountMinor, IsDeclined: transaction.Status == ledger.StatusFailed,
	}
}
