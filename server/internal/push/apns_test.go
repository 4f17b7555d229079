package push_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/notification"
	"florin/server/internal/push"
)

var testDelivery = notification.Delivery{
	Token: "device-token", Title: "Approve your payment", Body: "Nordic Store is waiting.", TimeToLive: 5 * time.Minute,
	Topic: notification.TopicThreeDSecure, TargetID: uuid.MustParse("0194e1a0-0000-7000-8000-000000000001"),
}

type fixedClock struct{ now time.Time }

func (c *fixedClock) Now() time.Time { return c.now }

type receivedRequest struct {
	header http.Header
	body   string
}

// apnsFixture is a sender and a local HTTP/2 server that follows the APNs provider API.
type apnsFixture struct {
	sender   *push.APNsSender
	server   *httptest.Server
	clock    *fixedClock
	requests chan receivedRequest
}

func newAPNsFixture(t *testing.T, status int, responseBody string) apnsFixture {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	f := apnsFixture{clock: &fixedClock{now: time.Unix(1_800_000_000, 0)}, requests: make(chan receivedRequest, 8)}

	routes := http.NewServeMux()
	routes.HandleFunc("POST /3/device/device-token", func(w http.ResponseWriter, r *http.Request) {
		token, err := jwt.Parse(strings.TrimPrefix(r.Header.Get("Authorization"), "bearer "),
			func(*jwt.Token) (any, error) { return &privateKey.PublicKey, nil },
			jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer("TEAM"))
		if err != nil || token.Header["kid"] != "KEY" || r.ProtoMajor != 2 {
			http.Error(w, `{"reason":"InvalidProviderToken"}`, http.StatusForbidden)
			return
		}
		body, _ := io.ReadAll(r.Body)
		f.requests <- receivedRequest{header: r.Header, body: string(body)}
		w.WriteHeader(status)
		_, _ = io.WriteString(w, responseBody)
	})
	f.server = httptest.NewUnstartedServer(routes)
	f.server.EnableHTTP2 = true
	f.server.StartTLS()
	t.Cleanup(f.server.Close)

	f.sender = &push.APNsSender{
		Client: f.server.Client(), Clock: f.clock, BaseURL: f.server.URL, BundleID: "app.florin", TeamID: "TEAM", KeyID: "KEY", PrivateKey: privateKey,
	}
	return f
}

func TestAPNs_SendsAnAlertWithTopLevelData(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")

	require.NoError(t, f.sender.SendPush(t.Context(), testDelivery))

	assert.JSONEq(t, `{
		"aps": {"alert": {"title": "Approve your payment", "body": "Nordic Store is waiting."}, "sound": "default", "thread-id": "three_d_secure"},
		"topic": "three_d_secure", "targetId": "0194e1a0-0000-7000-8000-000000000001"
	}`, (<-f.requests).body)
}

func TestAPNs_SetsTopicTypePriorityAndAbsoluteExpiration(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")

	require.NoError(t, f.sender.SendPush(t.Context(), testDelivery))

	header := (<-f.requests).header
	for name, expected := range map[string]string{
		"apns-topic": "app.florin", "apns-push-type": "alert", "apns-priority": "10", "apns-expiration": "1800000300",
	} {
		assert.Equal(t, expected, header.Get(name), name)
	}
}

func TestAPNs_RenewsTheProviderTokenBetween20And60Minutes(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")
	startTime := f.clock.now
	getTokenAt := func(age time.Duration) string {
		f.clock.now = startTime.Add(age)
		require.NoError(t, f.sender.SendPush(t.Context(), testDelivery))
		return (<-f.requests).header.Get("Authorization")
	}

	firstToken := getTokenAt(0)

	assert.Equal(t, firstToken, getTokenAt(20*time.Minute))
	assert.NotEqual(t, firstToken, getTokenAt(59*time.Minute))
}

func TestAPNs_ReportsAnUnregisteredTokenOn410(t *testing.T) {
	f := newAPNsFixture(t, http.StatusGone, `{"reason":"Unregistered","timestamp":1799999000000}`)

	assert.ErrorIs(t, f.sender.SendPush(t.Context(), testDelivery), notification.ErrTokenUnregistered)
}

func TestAPNs_ReportsTheReasonOfAnyOtherRefusal(t *testing.T) {
	f := newAPNsFixture(t, http.StatusBadRequest, `{"reason":"BadDeviceToken"}`)

	assert.EqualError(t, f.sender.SendPush(t.Context(), testDelivery), "send to APNs: status=400 reason=BadDeviceToken")
}

func TestAPNs_KeepsTheDeviceTokenOutOfConnectionErrors(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")
	f.server.Close()

	err := f.sender.SendPush(t.Context(), testDelivery)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "device-token")
}
