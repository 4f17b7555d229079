package card_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/partner"
)

const authorizationPath = "/webhooks/card-authorizations"

func (f *fixture) sendWebhook(path string, event any, secret string, signedAt time.Time) testenv.Response {
	body, err := json.Marshal(event)
	require.NoError(f.t, err)
	header := http.Header{partner.SignatureHeader: {partner.SignWebhook(secret, path, body, signedAt)}}
	return f.SendRequest(apiclient.Request{Method: http.MethodPost, Path: path, Body: body, Header: header})
}

func (f *fixture) sendSignedWebhook(path string, event any) testenv.Response {
	return f.sendWebhook(path, event, devserver.WebhookSecret, time.Now())
}

func buildBodiesByPath(payment apigen.CardPaymentEvent) map[string]any {
	return map[string]any{
		authorizationPath:           payment,
		"/webhooks/card-challenges": payment,
		"/webhooks/card-clearings":  payment,
		"/webhooks/card-reversals":  payment,
		"/webhooks/card-refunds":    apigen.CardRefundEvent{RefundID: "refund-1", Payment: payment},
		"/webhooks/card-shipments":  apigen.CardShipmentEvent{UserID: payment.UserID, CardID: payment.CardID, Status: "shipped"},
	}
}

func TestCardWebhooks_RefuseBadSignature(t *testing.T) {
	f := newFixture(t, 100_00)

	for path, body := range buildBodiesByPath(f.buildPurchase(10_00)) {
		f.sendWebhook(path, body, "another-secret", time.Now()).RequireError(http.StatusUnauthorized, "invalid_signature")
	}

	assert.Empty(t, f.listCardTransactions())
}

func TestCardWebhooks_RefuseOldTimestamp(t *testing.T) {
	f := newFixture(t, 100_00)

	for path, body := range buildBodiesByPath(f.buildPurchase(10_00)) {
		f.sendWebhook(path, body, devserver.WebhookSecret, time.Now().Add(-6*time.Minute)).RequireError(http.StatusUnauthorized, "invalid_signature")
	}

	assert.Empty(t, f.listCardTransactions())
}

func TestCardWebhooks_RefuseUnknownCard(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildPurchase(10_00)
	purchase.CardID = uuid.New()

	for path, body := range buildBodiesByPath(purchase) {
		f.sendSignedWebhook(path, body).RequireError(http.StatusNotFound, "not_found")
	}

	assert.Empty(t, f.listCardTransactions())
}

func TestCardWebhooks_RefuseCardOfAnotherUser(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildPurchase(10_00)
	purchase.UserID = f.CreateMember(devserver.MemberOptions{BalanceMinor: 100_00}).UserID

	for path, body := range buildBodiesByPath(purchase) {
		f.sendSignedWebhook(path, body).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestCardWebhooks_RefuseMalformedPayment(t *testing.T) {
	f := newFixture(t, 100_00)

	for _, damagePayment := range []func(*apigen.CardPaymentEvent){
		func(payment *apigen.CardPaymentEvent) { payment.Currency = apigen.CurrencyGBP },
		func(payment *apigen.CardPaymentEvent) { payment.AmountMinor = -10_00 },
		func(payment *apigen.CardPaymentEvent) { payment.OriginalCurrency = new("USD") },
		func(payment *apigen.CardPaymentEvent) { payment.Merchant = "Shop\x00" },
	} {
		purchase := f.buildPurchase(10_00)
		damagePayment(&purchase)
		f.sendSignedWebhook(authorizationPath, purchase).RequireError(http.StatusBadRequest, "invalid_request")
	}

	assert.Empty(t, f.listCardTransactions())
}

func TestAuthorizationWebhook_RefusesSamePaymentWithAnotherAmount(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.holdPayment(f.buildPurchase(10_00))
	purchase.AmountMinor = 500_00

	f.sendSignedWebhook(authorizationPath, purchase).RequireError(http.StatusConflict, "idempotency_conflict")
}

func TestClearingWebhook_RefusesSecondAmount(t *testing.T) {
	f := newFixture(t, 100_00)
	purchase := f.buildPurchase(10_00)
	f.clearPayment(purchase, 12_00)

	f.sendSignedWebhook("/webhooks/card-clearings", purchase).RequireError(http.StatusConflict, "idempotency_conflict")
}
