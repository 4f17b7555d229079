package transfer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/bankaccount"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/user"
)

const maxBeneficiaryCount = 200

// Beneficiary is a bank account that a member has saved.
type Beneficiary struct {
	ID          uuid.UUID           `json:"id"`
	AccountID   uuid.UUID           `json:"-"`
	Name        string              `json:"name"`
	BankAccount bankaccount.Details `json:"bankAccount" gorm:"embedded"`
	PayeeKey    string              `json:"-"`
}

// GetTransferType returns TypeBank if account is in the zone of sendCurrency, and TypeWorld otherwise.
func GetTransferType(account bankaccount.Details, sendCurrency money.Currency) Type {
	if (sendCurrency == money.EUR && account.IsSEPA()) || (sendCurrency == money.GBP && account.SortCode != "") {
		return TypeBank
	}
	return TypeWorld
}

// SaveBeneficiary stores a bank account under name. For an account that is already saved, it updates the name and BIC.
func (s *Service) SaveBeneficiary(ctx context.Context, accountID uuid.UUID, nameText string, input bankaccount.Details) (Beneficiary, error) {
	name, err := normalizePayeeName(nameText)
	if err != nil {
		return Beneficiary{}, err
	}
	details, err := bankaccount.Parse(input)
	if err != nil {
		return Beneficiary{}, err
	}
	beneficiary := Beneficiary{ID: database.NewID(), AccountID: accountID, Name: name, BankAccount: details, PayeeKey: details.Format()}

	now := s.Clock.Now()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := user.Get(tx, accountID)
		if err != nil {
			return err
		}
		if err := owner.CheckNotRestricted(now); err != nil {
			return err
		}
		// The account lock makes the count exact.
		if _, err := ledger.LockAccount(tx, accountID); err != nil {
			return err
		}
		recipient, err := findFlorinAccount(tx, details)
		if err != nil {
			return err
		}
		if recipient != nil && recipient.ID == accountID {
			return newSelfTransferError()
		}
		return upsertBeneficiary(tx, &beneficiary)
	})
	return beneficiary, err
}

func upsertBeneficiary(tx *gorm.DB, beneficiary *Beneficiary) error {
	var otherCount int64
	err := tx.Model(&Beneficiary{}).Where("account_id = ? AND payee_key <> ?", beneficiary.AccountID, beneficiary.PayeeKey).Count(&otherCount).Error
	if err != nil {
		return fmt.Errorf("count beneficiaries account_id=%s: %w", beneficiary.AccountID, err)
	}
	if otherCount >= maxBeneficiaryCount {
		return apperror.Rejected(CodeTooManyBeneficiaries, "the limit is %d beneficiaries", maxBeneficiaryCount)
	}

	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "account_id"}, {Name: "payee_key"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "country", "bic"}),
	}
	if err := tx.Clauses(onConflict, clause.Returning{Columns: []clause.Column{{Name: "id"}}}).Create(beneficiary).Error; err != nil {
		return fmt.Errorf("save beneficiary account_id=%s: %w", beneficiary.AccountID, err)
	}
	return nil
}

// ListBeneficiaries returns the beneficiaries of accountID by name.
func ListBeneficiaries(db *gorm.DB, accountID uuid.UUID) ([]Beneficiary, error) {
	beneficiaries := []Beneficiary{}
	if err := db.Order("lower(name), id").Find(&beneficiaries, "account_id = ?", accountID).Error; err != nil {
		return nil, fmt.Errorf("list beneficiaries account_id=%s: %w", accountID, err)
	}
	return beneficiaries, nil
}

// DeleteBeneficiary deletes a beneficiary of accountID. Transfers to it keep their copy of its details.
func DeleteBeneficiary(db *gorm.DB, accountID, id uuid.UUID) error {
	result := db.Delete(&Beneficiary{}, "id = ? AND account_id = ?", id, accountID)
	if result.Error != nil {
		return fmt.Errorf("delete beneficiary id=%s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return database.WrapLookupError(gorm.ErrRecordNotFound, "beneficiary", id)
	}
	return nil
}

func getBeneficiary(db *gorm.DB, accountID, id uuid.UUID) (Beneficiary, error) {
	var beneficiary Beneficiary
	if err := db.Take(&beneficiary, "id = ? AND account_id = ?", id, accountID).Error; err != nil {
		return Beneficiary{}, database.WrapLookupError(err, "beneficiary", id)
	}
	return beneficiary, nil
}

// findFlorinAccount returns the Florin account with these bank details, or nil for another bank's account.
func findFlorinAccount(db *gorm.DB, details bankaccount.Details) (*ledger.Account, error) {
	var accounts []ledger.Account
	err := db.Find(&accounts, "iban = NULLIF(?, '') OR (sort_code = NULLIF(?, '') AND account_number = ?)", details.IBAN, details.SortCode, details.AccountNumber).Error
	if err != nil {
		return nil, fmt.Errorf("find account by bank details: %w", err)
	}
	if len(accounts) == 0 {
		return nil, nil
	}
	return &accounts[0], nil
}

// getBankPayee returns beneficiary as a payee that is paid in receiveCurrency. A Florin account is
// credited directly, which is possible only in its own currency.
func getBankPayee(db *gorm.DB, beneficiary Beneficiary, receiveCurrency money.Currency) (Payee, error) {
	payee := Payee{Key: beneficiary.PayeeKey, Name: beneficiary.Name, BeneficiaryID: &beneficiary.ID, BankAccount: beneficiary.BankAccount}
	recipient, err := findFlorinAccount(db, beneficiary.BankAccount)
	if err != nil || recipient == nil {
		return payee, err
	}
	if err := checkCanReceive(recipient); err != nil {
		return Payee{}, err
	}
	if recipient.Currency != receiveCurrency {
		return Payee{}, apperror.Rejected(CodeRecipientUnavailable, "the payee's account cannot receive currency=%s", receiveCurrency).WithField("receiveCurrency")
	}
	payee.RecipientID = &recipient.ID
	return payee, nil
}

// checkCanReceive replaces the ledger's error, which the app would read as being about the sender.
func checkCanReceive(recipient *ledger.Account) error {
	if recipient.CheckCanReceive() != nil {
		return apperror.Rejected(CodeRecipientUnavailable, "the payee's account cannot receive money")
	}
	return nil
}
