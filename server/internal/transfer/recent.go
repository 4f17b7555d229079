package transfer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The inner limit bounds the work, whatever the length of the history. A deleted beneficiary
// and a member whose account has closed are left out, because neither can be paid again.
const latestPerPayeeSQL = `
	SELECT * FROM (
		SELECT DISTINCT ON (payee_key) * FROM (
			SELECT * FROM transfers
			WHERE account_id = ? AND submitted_at IS NOT NULL AND status <> 'failed'
			ORDER BY submitted_at DESC LIMIT 100
		) AS latest
		ORDER BY payee_key, submitted_at DESC, id DESC
	) AS transfer
	WHERE type = 'phone' OR beneficiary_id IS NOT NULL
		OR (type = 'member' AND EXISTS (SELECT FROM accounts WHERE id = recipient_id AND status IN ('active', 'frozen')))
	ORDER BY submitted_at DESC, id DESC LIMIT 12`

// ListLatestPerPayee returns the latest transfer to each recent payee of accountID, newest first.
func ListLatestPerPayee(db *gorm.DB, accountID uuid.UUID) ([]Transfer, error) {
	var transfers []Transfer
	if err := db.Raw(latestPerPayeeSQL, accountID).Find(&transfers).Error; err != nil {
		return nil, fmt.Errorf("list recent payees account_id=%s: %w", accountID, err)
	}
	return transfers, nil
}
