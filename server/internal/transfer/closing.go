package transfer

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/ledger"
)

const closingReference = "Florin balance"

// CheckClosingBeneficiary refuses a beneficiary that cannot take the closing payout of account.
func CheckClosingBeneficiary(db *gorm.DB, account *ledger.Account, beneficiaryID uuid.UUID) error {
	_, err := newClosingDraft(db, account, beneficiaryID, time.Time{})
	return err
}

// CreateClosingPayout pays the whole positive balance of an account that tx has locked to a
// beneficiary. It is exempt from the account status, the amount bounds and the monthly limit.
func CreateClosingPayout(tx *gorm.DB, account *ledger.Account, beneficiaryID uuid.UUID, now time.Time) (Execution, error) {
	draft, err := newClosingDraft(tx, account, beneficiaryID, now)
	if err != nil {
		return Execution{}, err
	}
	execution, entry := buildPayment(draft, account, nil, now)
	if err := ledger.PostEntry(tx, entry); err != nil {
		return Execution{}, err
	}
	if err := tx.Create(&execution.Transfer).Error; err != nil {
		return Execution{}, fmt.Errorf("create closing payout account_id=%s: %w", account.ID, err)
	}
	return execution, nil
}

func newClosingDraft(db *gorm.DB, account *ledger.Account, beneficiaryID uuid.UUID, now time.Time) (Transfer, error) {
	draft := newDraft(account.ID, TypeBank, now)
	draft.Note = closingReference
	if err := resolveBank(db, &draft, account, DraftRequest{BeneficiaryID: beneficiaryID, AmountMinor: account.BalanceMinor}); err != nil {
		return Transfer{}, err
	}
	// A member has one Florin account, so another one is not the member's own.
	if draft.Payee.RecipientID != nil {
		return Transfer{}, apperror.Rejected(CodeRecipientUnavailable, "a closing payout needs an account at another bank").WithField("beneficiaryId")
	}
	return draft, nil
}
