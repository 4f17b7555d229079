package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/database"
)

// EraseUserData deletes the member's preferences. Accounts, transactions and postings are legal records and stay.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&MerchantCategory{}, "account_id = ?", userID).Error; err != nil {
		return fmt.Errorf("erase merchant categories account_id=%s: %w", userID, err)
	}
	return nil
}

// PurgeAccount deletes a closed, empty account that tx has locked, with its transactions. Its postings
// move to BookPurged without any link to the member.
func PurgeAccount(tx *gorm.DB, account *Account) error {
	if account.Status != AccountClosed || account.OwedMinor != 0 || account.PayableMinor != 0 {
		return fmt.Errorf("purge account id=%s: status=%s owed_minor=%d payable_minor=%d", account.ID, account.Status, account.OwedMinor, account.PayableMinor)
	}
	err := tx.Model(&Posting{}).Where("account_id = ?", account.ID).
		Updates(map[string]any{"book": BookPurged, "account_id": nil, "transaction_id": nil, "balance_after_minor": nil}).Error
	if err != nil {
		return fmt.Errorf("unlink postings account_id=%s: %w", account.ID, err)
	}
	if err := tx.Delete(account).Error; err != nil {
		return fmt.Errorf("delete account id=%s: %w", account.ID, err)
	}
	return nil
}

// SettlePayable records that the operator paid out the payable amount of a closed account that tx has locked.
func SettlePayable(tx *gorm.DB, account *Account, now time.Time) error {
	amountMinor := account.PayableMinor
	builder := entryBuilder{entryID: database.NewID(), time: now}
	builder.postToAccount(account, Posting{EntryType: EntryPayable, Book: BookPayable, AmountMinor: -amountMinor})
	builder.postToSystem(EntryPayable, SystemMovement{Book: BookSettlement, Currency: account.Currency, AmountMinor: amountMinor})
	return writeBatch(tx, &builder.rows)
}
