package push_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/notification"
	"florin/server/internal/push"
)

// fcmFixture is a sender and a local server that follows Google's OAuth 2.0 token endpoint and the FCM HTTP v1 API.
type fcmFixture struct {
	sender            *push.FCMSender
	requests          chan receivedRequest
	tokenRequestCount atomic.Int32
}

func newFCMFixture(t *testing.T, status int, responseBody string) *fcmFixture {
	t.Helper()
	privateKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	f := &fcmFixture{requests: make(chan receivedRequest, 8)}

	routes := http.NewServeMux()
	routes.HandleFunc("POST /token", func(w http.ResponseWriter, r *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return &privateKey.PublicKey, nil },
			jwt.WithValidMethods([]string{"RS256"}), jwt.WithIssuer("push@florin.example"))
		if err != nil || claims["scope"] != "https://www.googleapis.com/auth/firebase.messaging" {
			http.Error(w, `{"error":"invalid_grant"}`, http.StatusBadRequest)
			return
		}
		f.tokenRequestCount.Add(1)
		_, _ = io.WriteString(w, `{"access_token":"access-token","token_type":"Bearer","expires_in":3600}`)
	})
	routes.HandleFunc("POST /v1/projects/florin-test/messages:send", func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("Authorization") != "Bearer access-token" {
			http.Error(w, `{"error":{"code":401,"status":"UNAUTHENTICATED"}}`, http.StatusUnauthorized)
			return
		}
		body, _ := io.ReadAll(r.Body)
		f.requests <- receivedRequest{header: r.Header, body: string(body)}
		w.WriteHeader(status)
		_, _ = io.WriteString(w, responseBody)
	})
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)

	encodedKey, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)
	serviceAccountKey, err := json.Marshal(map[string]string{
		"project_id": "florin-test", "client_email": "push@florin.example", "token_uri": server.URL + "/token",
		"private_key": string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
	})
	require.NoError(t, err)
	f.sender, err = push.NewFCMSender(server.Client(), server.URL, serviceAccountKey)
	require.NoError(t, err)
	return f
}

func TestFCM_SendsAHighPriorityDataMessage(t *testing.T) {
	f := newFCMFixture(t, http.StatusOK, `{"name":"projects/florin-test/messages/1"}`)

	require.NoError(t, f.sender.SendPush(t.Context(), testDelivery))

	assert.JSONEq(t, `{"message": {
		"token": "device-token",
		"android": {"priority": "HIGH", "ttl": "300s"},
		"data": {
			"title": "Approve your payment", "body": "Nordic Store is waiting.",
			"topic": "three_d_secure", "targetId": "0194e1a0-0000-7000-8000-000000000001"
		}
	}}`, (<-f.requests).body)
}

func TestFCM_ReusesItsAccessToken(t *testing.T) {
	f := newFCMFixture(t, http.StatusOK, `{}`)

	require.NoError(t, f.sender.SendPush(t.Context(), testDelivery))
	require.NoError(t, f.sender.SendPush(t.Context(), testDelivery))

	assert.Equal(t, int32(1), f.tokenRequestCount.Load())
}

func TestFCM_ReportsAnUnregisteredToken(t *testing.T) {
	f := newFCMFixture(t, http.StatusNotFound, `{"error":{"code":404,"status":"NOT_FOUND","details":[
		{"@type":"type.googleapis.com/google.firebase.fcm.v1.FcmError","errorCode":"UNREGISTERED"}]}}`)

	assert.ErrorIs(t, f.sender.SendPush(t.Context(), testDelivery), notification.ErrTokenUnregistered)
}

func TestFCM_DoesNotBlameTheTokenForAPlain404(t *testing.T) {
	f := newFCMFixture(t, http.StatusNotFound, `{"error":{"code":404,"status":"NOT_FOUND"}}`)

	assert.EqualError(t, f.sender.SendPush(t.Context(), testDelivery), "send to FCM: status=404 reason=NOT_FOUND")
}
