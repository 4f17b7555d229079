package transfer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/plan"
)

const (
	draftLifetime   = 120 * time.Second
	duplicateWindow = 10 * time.Minute
)

// DraftRequest holds the member's input. Each Type reads only its own fields; the others are zero.
type DraftRequest struct {
	Type            Type
	AmountMinor     int64
	Note            string
	RecipientID     uuid.UUID
	BeneficiaryID   uuid.UUID
	QuoteID         uuid.UUID
	ReceiveCurrency money.Currency
	PhoneNumber     string
	OfferID         string
}

// Review is what the member sees beside a draft before confirming it.
type Review struct {
	BalanceAfterMinor int64
	// Usage is set when the fee depends on the free transfers. It does not count this transfer.
	Usage *plan.Usage
	// DuplicateSentAt is when the same payee got the same amount, if within duplicateWindow.
	DuplicateSentAt *time.Time
}

// CreateDraft fixes the payee, amount and fee of a transfer. Its checks take no lock and only give
// an early answer: SubmitTransfer repeats them.
func (s *Service) CreateDraft(ctx context.Context, accountID uuid.UUID, request DraftRequest) (Transfer, Review, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	sender, err := getMember(db, accountID)
	if err != nil {
		return Transfer{}, Review{}, err
	}
	if err := sender.CheckCanSend(); err != nil {
		return Transfer{}, Review{}, err
	}

	draft := newDraft(accountID, request.Type, now)
	if err := s.resolveRequest(ctx, &draft, &sender.Account, request); err != nil {
		return Transfer{}, Review{}, err
	}
	if draft.Note, err = normalizeNote(request.Note, GetMaxReferenceLength(draft.Payee.BankAccount)); err != nil {
		return Transfer{}, Review{}, err
	}
	if err := checkPayeeAllowed(db, sender, draft.Payee, now); err != nil {
		return Transfer{}, Review{}, err
	}

	usage, err := plan.GetUsage(db, accountID, now)
	if err != nil {
		return Transfer{}, Review{}, err
	}
	var review Review
	if draft.usesAllowance() {
		draft.FeeMinor, review.Usage = usage.MemberTransferFeeMinor(), &usage
	}
	if err := checkAffordable(&sender.Account, usage, draft.Price); err != nil {
		return Transfer{}, Review{}, err
	}
	review.BalanceAfterMinor = sender.BalanceMinor - draft.TotalMinor()
	if review.DuplicateSentAt, err = findDuplicateTime(db, &draft, now); err != nil {
		return Transfer{}, Review{}, err
	}

	if err := db.Create(&draft).Error; err != nil {
		return Transfer{}, Review{}, fmt.Errorf("create draft account_id=%s: %w", accountID, err)
	}
	return draft, review, nil
}

func newDraft(accountID uuid.UUID, transferType Type, now time.Time) Transfer {
	return Transfer{ID: database.NewID(), AccountID: accountID, Type: transferType, Status: StatusDraft, CreatedAt: now, ExpiresAt: now.Add(draftLifetime)}
}

func checkAffordable(sender *ledger.Account, usage plan.Usage, price Price) error {
	if err := money.CheckAmount(price.AmountMinor); err != nil {
		return err
	}
	if err := money.CheckMonthlyLimit(price.AmountMinor, usage.SentMinor); err != nil {
		return err
	}
	return sender.CheckFunds(price.TotalMinor())
}

// checkPayeeAllowed refuses a new payee while a password reset restricts the sender.
// A beneficiary is never new here, because none can be saved during the restriction.
func checkPayeeAllowed(db *gorm.DB, sender member, payee Payee, now time.Time) error {
	restrictionErr := sender.checkNotRestricted(now)
	if restrictionErr == nil || payee.BeneficiaryID != nil {
		return nil
	}
	var wasPaidBefore bool
	err := db.Raw("SELECT EXISTS (SELECT FROM transfers WHERE account_id = ? AND payee_key = ? AND status = 'completed')", sender.ID, payee.Key).
		Scan(&wasPaidBefore).Error
	if err != nil {
		return fmt.Errorf("find earlier transfer account_id=%s: %w", sender.ID, err)
	}
	if wasPaidBefore {
		return nil
	}
	return restrictionErr
}

func findDuplicateTime(db *gorm.DB, draft *Transfer, now time.Time) (*time.Time, error) {
	var sentAt *time.Time
	err := db.Raw(`SELECT max(submitted_at) FROM transfers
		WHERE account_id = ? AND submitted_at >= ? AND payee_key = ? AND amount_minor = ? AND status <> 'failed'`,
		draft.AccountID, now.Add(-duplicateWindow), draft.Payee.Key, draft.AmountMinor).Row().Scan(&sentAt)
	if err != nil {
		return nil, fmt.Errorf("find duplicate transfer account_id=%s: %w", draft.AccountID, err)
	}
	return sentAt, nil
}
