package card

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/user"
)

// UserData is the card part of a member's data export. Card payments are in the ledger's part.
type UserData struct {
	Cards      []exportedCard      `json:"cards"`
	Challenges []exportedChallenge `json:"threeDSecureChallenges"`
}

type exportedCard struct {
	ID                 uuid.UUID    `json:"id"`
	Type               Type         `json:"type"`
	Status             Status       `json:"status"`
	Last4              string       `json:"last4,omitempty"`
	IssuedAt           string       `json:"issuedAt"`
	ValidUntil         string       `json:"validUntil"`
	LimitMonthlyMinor  int64        `json:"limitMonthlyMinor"`
	OnlineEnabled      bool         `json:"onlineEnabled"`
	ATMEnabled         bool         `json:"atmEnabled"`
	ContactlessEnabled bool         `json:"contactlessEnabled"`
	DeliveryAddress    user.Address `json:"deliveryAddress,omitzero"`
}

type exportedChallenge struct {
	Merchant    string          `json:"merchant"`
	AmountMinor int64           `json:"amountMinor"`
	Result      ChallengeResult `json:"result"`
	CreatedAt   time.Time       `json:"createdAt"`
}

// ExportUserData returns the user's cards and 3-D Secure challenges.
func ExportUserData(db *gorm.DB, userID uuid.UUID) (UserData, error) {
	var cards []Card
	if err := db.Order("created_at").Find(&cards, "account_id = ?", userID).Error; err != nil {
		return UserData{}, fmt.Errorf("export cards account_id=%s: %w", userID, err)
	}
	data := UserData{Cards: make([]exportedCard, len(cards)), Challenges: []exportedChallenge{}}
	for index, card := range cards {
		data.Cards[index] = exportedCard{
			ID: card.ID, Type: card.Type, Status: card.Status, Last4: card.GetVisibleLast4(),
			IssuedAt: card.IssuedAt.Format(time.DateOnly), ValidUntil: card.ValidUntil.Format(time.DateOnly),
			LimitMonthlyMinor: card.LimitMonthlyMinor, OnlineEnabled: card.OnlineEnabled, ATMEnabled: card.ATMEnabled,
			ContactlessEnabled: card.ContactlessEnabled, DeliveryAddress: card.DeliveryAddress,
		}
	}

	err := db.Raw(`SELECT a.merchant, a.amount_minor, c.result, c.created_at
		FROM card_challenges c JOIN card_authorizations a ON a.id = c.authorization_id
		WHERE c.account_id = ? ORDER BY c.expires_at`, userID).Find(&data.Challenges).Error
	if err != nil {
		return UserData{}, fmt.Errorf("export challenges account_id=%s: %w", userID, err)
	}
	return data, nil
}

// EraseUserData deletes delivery addresses and finished challenges. Cards and authorizations are
// payment records, and a late clearing or refund needs them; they go with the account.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`UPDATE cards SET delivery_line1 = '', delivery_line2 = '', delivery_postal_code = '', delivery_city = ''
		WHERE account_id = ?`, userID).Error
	if err != nil {
		return fmt.Errorf("erase delivery addresses account_id=%s: %w", userID, err)
	}
	if err := tx.Delete(&Challenge{}, "account_id = ? AND result <> ?", userID, ResultPending).Error; err != nil {
		return fmt.Errorf("erase challenges account_id=%s: %w", userID, err)
	}
	return nil
}
