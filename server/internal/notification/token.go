package notification

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/money"
)

// Platform selects the push service of a device.
type Platform string

// The supported platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// PushToken addresses the device of one session, and is deleted with that session.
type PushToken struct {
	Token     string
	SessionID uuid.UUID
	UserID    uuid.UUID
	Platform  Platform
}

// device is a push token with what composing a message needs to know about its user.
type device struct {
	UserID      uuid.UUID
	Platform    Platform
	Token       string
	Language    string
	Currency    money.Currency
	Preferences Preferences `gorm:"embedded"`
}

// RegisterToken replaces the session's token. It takes the token away from any other session,
// so that a phone never shows the messages of the member who used it before.
func (s *Service) RegisterToken(ctx context.Context, token PushToken) error {
	err := s.db.WithContext(ctx).Exec(`
		WITH replaced AS (DELETE FROM push_tokens WHERE session_id = @SessionID AND token <> @Token)
		INSERT INTO push_tokens (token, session_id, user_id, platform)
		VALUES (@Token, @SessionID, @UserID, @Platform)
		ON CONFLICT (token) DO UPDATE
		SET session_id = excluded.session_id, user_id = excluded.user_id, platform = excluded.platform`, token).Error
	if err != nil {
		return fmt.Errorf("register push token session_id=%s: %w", token.SessionID, err)
	}
	return nil
}

func deleteToken(db *gorm.DB, token string) error {
	if err := db.Where("token = ?", token).Delete(&PushToken{}).Error; err != nil {
		return fmt.Errorf("delete push token: %w", err)
	}
	return nil
}

// listDevices returns the devices of the users, by user ID.
func listDevices(db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID][]device, error) {
	// One array parameter keeps one prepared statement for every batch size.
	idArray := "{" + strings.Join(uuid.UUIDs(userIDs).Strings(), ",") + "}"
	var devices []device
	err := db.Raw(`
		SELECT push_tokens.user_id, push_tokens.platform, push_tokens.token, users.language, users.currency,
			COALESCE(preferences.card_payments, true) AS card_payments,
			COALESCE(preferences.money_received, true) AS money_received,
			COALESCE(preferences.budget_alerts, true) AS budget_alerts
		FROM push_tokens
		JOIN users ON users.id = push_tokens.user_id
		LEFT JOIN notification_preferences AS preferences ON preferences.user_id = push_tokens.user_id
		WHERE push_tokens.user_id = ANY(?::uuid[])`, idArray).Find(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list push devices user_count=%d: %w", len(userIDs), err)
	}
	devicesByUserID := map[uuid.UUID][]device{}
	for _, row := range devices {
		devicesByUserID[row.UserID] = append(devicesByUserID[row.UserID], row)
	}
	return devicesByUserID, nil
}
