package push

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"florin/server/internal/clock"
	"florin/server/internal/config"
	"florin/server/internal/notification"
)

const (
	requestTimeout = 10 * time.Second
	fcmBaseURL     = "https://fcm.googleapis.com"
)

// NewSenders returns a sender for each platform whose key is configured.
func NewSenders(settings config.Push) (map[notification.Platform]notification.PushSender, error) {
	client := &http.Client{Timeout: requestTimeout}
	senders := map[notification.Platform]notification.PushSender{}

	if settings.APNsKey != "" || settings.APNsKeyID != "" || settings.APNsTeamID != "" {
		sender, err := newAPNsSender(client, settings)
		if err != nil {
			return nil, err
		}
		senders[notification.PlatformIOS] = sender
	}
	if settings.FCMServiceAccountKey != "" {
		sender, err := NewFCMSender(client, fcmBaseURL, []byte(settings.FCMServiceAccountKey))
		if err != nil {
			return nil, fmt.Errorf("read FCM_SERVICE_ACCOUNT_FILE: %w", err)
		}
		senders[notification.PlatformAndroid] = sender
	}
	return senders, nil
}

func newAPNsSender(client *http.Client, settings config.Push) (*APNsSender, error) {
	if settings.APNsKey == "" || settings.APNsKeyID == "" || settings.APNsTeamID == "" {
		return nil, errors.New("set all of APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID, or none")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.APNsKey))
	if err != nil {
		return nil, fmt.Errorf("read APNS_KEY_FILE: %w", err)
	}
	return &APNsSender{
		Client:     client,
		Clock:      clock.System{},
		BaseURL:    settings.APNsURL,
		BundleID:   settings.APNsBundleID,
		TeamID:     settings.APNsTeamID,
		KeyID:      settings.APNsKeyID,
		PrivateKey: privateKey,
	}, nil
}
