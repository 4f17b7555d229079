package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"golang.org/x/oauth2"
	oauthjwt "golang.org/x/oauth2/jwt"

	"florin/server/internal/notification"
)

const fcmScope = "https://www.googleapis.com/auth/firebase.messaging"

// FCMSender sends data messages to Android devices through the FCM HTTP v1 API. The app displays them itself.
type FCMSender struct {
	client  *http.Client
	sendURL string
}

type serviceAccount struct {
	ProjectID    string `json:"project_id"`
	PrivateKeyID string `json:"private_key_id"`
	PrivateKey   string `json:"private_key"`
	ClientEmail  string `json:"client_email"`
	TokenURI     string `json:"token_uri"`
}

type fcmRefusal struct {
	Error struct {
		Status  string
		Details []struct{ ErrorCode string }
	}
}

// NewFCMSender authenticates as the service account whose JSON key file is serviceAccountKey.
func NewFCMSender(client *http.Client, baseURL string, serviceAccountKey []byte) (*FCMSender, error) {
	var account serviceAccount
	if err := json.Unmarshal(serviceAccountKey, &account); err != nil {
		return nil, fmt.Errorf("decode service account key: %w", err)
	}
	if account.ProjectID == "" || account.PrivateKey == "" || account.ClientEmail == "" || account.TokenURI == "" {
		return nil, errors.New("service account key needs project_id, private_key, client_email and token_uri")
	}
	credentials := oauthjwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURI,
		Scopes:       []string{fcmScope},
	}
	return &FCMSender{
		client:  credentials.Client(context.WithValue(context.Background(), oauth2.HTTPClient, client)),
		sendURL: baseURL + "/v1/projects/" + url.PathEscape(account.ProjectID) + "/messages:send",
	}, nil
}

// SendPush implements notification.PushSender.
func (s *FCMSender) SendPush(ctx context.Context, delivery notification.Delivery) error {
	data := delivery.BuildData()
	data["title"] = delivery.Title
	data["body"] = delivery.Body
	body := map[string]any{"message": map[string]any{
		"token":   delivery.Token,
		"data":    data,
		"android": map[string]string{"priority": "HIGH", "ttl": fmt.Sprintf("%.0fs", delivery.TimeToLive.Seconds())},
	}}

	var refusal fcmRefusal
	status, err := postJSON(ctx, s.client, s.sendURL, http.Header{}, body, &refusal)
	if err != nil {
		return fmt.Errorf("send to FCM: %w", err)
	}
	if status == http.StatusOK {
		return nil
	}
	// A 404 alone can also mean a wrong project ID, which must not delete every token.
	for _, detail := range refusal.Error.Details {
		if detail.ErrorCode == "UNREGISTERED" {
			return notification.ErrTokenUnregistered
		}
	}
	return fmt.Errorf("send to FCM: status=%d reason=%s", status, refusal.Error.Status)
}
