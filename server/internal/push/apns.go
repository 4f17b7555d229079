package push

import (
	"context"
	"crypto/ecdsa"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"florin/server/internal/clock"
	"florin/server/internal/notification"
)

// APNs refuses a provider token that is older than 60 minutes or renewed within 20.
const providerTokenLifetime = 40 * time.Minute

// APNsSender sends alerts to iOS devices with token-based authentication.
type APNsSender struct {
	// Client must negotiate HTTP/2, the only protocol that APNs accepts.
	Client     *http.Client
	Clock      clock.Clock
	BaseURL    string
	BundleID   string
	TeamID     string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey

	mutex                 sync.Mutex
	providerToken         string
	providerTokenIssuedAt time.Time
}

// SendPush implements notification.PushSender.
func (s *APNsSender) SendPush(ctx context.Context, delivery notification.Delivery) error {
	now := s.Clock.Now()
	providerToken, err := s.getProviderToken(now)
	if err != nil {
		return err
	}
	header := http.Header{}
	header.Set("Authorization", "bearer "+providerToken)
	header.Set("apns-topic", s.BundleID)
	header.Set("apns-push-type", "alert")
	header.Set("apns-priority", "10")
	header.Set("apns-expiration", strconv.FormatInt(now.Add(delivery.TimeToLive).Unix(), 10))

	payload := map[string]any{}
	for key, value := range delivery.BuildData() {
		payload[key] = value
	}
	payload["aps"] = map[string]any{
		"alert":     map[string]string{"title": delivery.Title, "body": delivery.Body},
		"sound":     "default",
		"thread-id": delivery.Topic,
	}

	var refusal struct{ Reason string }
	status, err := postJSON(ctx, s.Client, s.BaseURL+"/3/device/"+url.PathEscape(delivery.Token), header, payload, &refusal)
	switch {
	case err != nil:
		return fmt.Errorf("send to APNs: %w", err)
	case status == http.StatusOK:
		return nil
	case status == http.StatusGone:
		return notification.ErrTokenUnregistered
	default:
		return fmt.Errorf("send to APNs: status=%d reason=%s", status, refusal.Reason)
	}
}

func (s *APNsSender) getProviderToken(now time.Time) (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if now.Sub(s.providerTokenIssuedAt) < providerTokenLifetime {
		return s.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: s.TeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = s.KeyID
	signedToken, err := token.SignedString(s.PrivateKey)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token key_id=%s: %w", s.KeyID, err)
	}
	s.providerToken, s.providerTokenIssuedAt = signedToken, now
	return signedToken, nil
}
