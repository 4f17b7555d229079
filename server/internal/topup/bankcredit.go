package topup

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/notification"
)

// Outcome tells the partner what to do with an incoming bank transfer.
type Outcome string

// The values of Outcome.
const (
	OutcomeCredited       Outcome = "credited"
	OutcomeReturnToSender Outcome = "return_to_sender"
)

// BankCreditEvent is the partner's report of an incoming bank transfer.
type BankCreditEvent struct {
	CreditID    string
	AccountID   uuid.UUID
	AmountMinor int64
	Currency    money.Currency
	SenderName  string
	Reference   string
}

type bankCredit struct {
	ID        string
	AccountID uuid.UUID
	Outcome   Outcome
	CreatedAt time.Time
}

// ReceiveBankCredit credits an incoming transfer once. Money for an unknown account, for a closed
// account that owes nothing, or in another currency, goes back to its sender.
func (s *Service) ReceiveBankCredit(ctx context.Context, event BankCreditEvent) (Outcome, error) {
	credit := bankCredit{ID: event.CreditID, AccountID: event.AccountID, Outcome: OutcomeCredited, CreatedAt: s.Clock.Now()}
	var transaction *ledger.Transaction
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := ledger.LockAccount(tx, event.AccountID)
		if err != nil {
			return err
		}
		if checkCanTopUp(account) != nil || account.Currency != event.Currency {
			credit.Outcome = OutcomeReturnToSender
		}

		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&credit)
		if insertion.Error != nil {
			return fmt.Errorf("store bank credit account_id=%s: %w", account.ID, insertion.Error)
		}
		if isRepeated := insertion.RowsAffected == 0; isRepeated {
			return tx.Take(&credit).Error
		}
		if credit.Outcome == OutcomeCredited {
			transaction, err = postBankCredit(tx, account, event, credit.CreatedAt)
		}
		return err
	})
	if apperror.GetCode(err) == apperror.CodeNotFound {
		return OutcomeReturnToSender, nil
	}
	if err != nil {
		return "", err
	}

	if transaction != nil {
		s.Notifications.Publish(ctx, event.AccountID, notification.Event{Type: notification.EventAccountChanged})
		s.Notifications.Push(ctx, event.AccountID, notification.Message{
			Topic: notification.TopicMoneyReceived, TargetID: transaction.ID, Counterparty: event.SenderName, AmountMinor: event.AmountMinor,
		})
	}
	return credit.Outcome, nil
}

func postBankCredit(tx *gorm.DB, account *ledger.Account, event BankCreditEvent, now time.Time) (*ledger.Transaction, error) {
	transaction := &ledger.Transaction{
		ID: database.NewID(), AccountID: account.ID, Kind: ledger.KindBankIn,
		AmountMinor: event.AmountMinor, Currency: account.Currency, Counterparty: event.SenderName, Note: event.Reference,
		Category: ledger.CategoryIncome, Status: ledger.StatusCompleted, CreatedAt: now,
	}
	entry := newCreditEntry(account, transaction, now)
	entry.NewTransactions = []*ledger.Transaction{transaction}
	return transaction, ledger.PostEntry(tx, entry)
}
