package transfer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/plan"
)

const draftLifetime = 120 * time.Second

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
	// DuplicateSentAt is when the same payee got the same amount, if within the last 10 minutes.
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
	review.DuplicateSentAt, err = insertDraft(db, draft)
	return draft, review, err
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

const duplicateSentAtColumn = `(
	SELECT max(earlier.submitted_at) FROM transfers AS earlier
	WHERE earlier.account_id = transfers.account_id AND earlier.submitted_at >= transfers.created_at - interval '10 minutes'
		AND earlier.payee_key = transfers.payee_key AND earlier.amount_minor = transfers.amount_minor AND earlier.status <> 'failed'
) AS duplicate_sent_at`

// insertDraft stores draft and, in the same round trip, finds Review.DuplicateSentAt.
func insertDraft(db *gorm.DB, draft Transfer) (duplicateSentAt *time.Time, err error) {
	row := struct {
		Transfer        `gorm:"embedded"`
		DuplicateSentAt *time.Time `gorm:"->"`
	}{Transfer: draft}
	returning := clause.Returning{Columns: []clause.Column{{Name: duplicateSentAtColumn, Raw: true}}}
	if err := db.Table("transfers").Clauses(returning).Create(&row).Error; err != nil {
		return nil, fmt.Errorf("create draft account_id=%s: %w", draft.AccountID, err)
	}
	return row.DuplicateSentAt, nil
}
