package partner_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"florin/server/internal/apperror"
	"florin/server/internal/partner"
)

const (
	webhookSecret = "secret"
	webhookPath   = "/webhooks/charges"
)

var (
	signedAt       = time.Unix(1_800_000_000, 0)
	webhookBody    = []byte(`{"status":"succeeded"}`)
	validSignature = partner.SignWebhook(webhookSecret, webhookPath, webhookBody, signedAt)
)

func TestVerifyWebhook_AcceptsTimestampWithinFiveMinutes(t *testing.T) {
	for age, expectedCode := range map[time.Duration]apperror.Code{
		-301 * time.Second: partner.CodeInvalidSignature,
		-300 * time.Second: "",
		300 * time.Second:  "",
		301 * time.Second:  partner.CodeInvalidSignature,
	} {
		err := partner.VerifyWebhook(webhookSecret, validSignature, webhookPath, webhookBody, signedAt.Add(age))

		assert.Equal(t, expectedCode, apperror.GetCode(err), "age=%s", age)
	}
}

func TestVerifyWebhook_RejectsChangedBody(t *testing.T) {
	assert.Error(t, partner.VerifyWebhook(webhookSecret, validSignature, webhookPath, []byte(`{}`), signedAt))
}

func TestVerifyWebhook_RejectsAnotherPath(t *testing.T) {
	assert.Error(t, partner.VerifyWebhook(webhookSecret, validSignature, "/webhooks/bank-credits", webhookBody, signedAt))
}

func FuzzVerifyWebhook(f *testing.F) {
	for _, seed := range []string{validSignature, "", ":", "1800000000:", "-9223372036854775808:00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, signature string) {
		err := partner.VerifyWebhook(webhookSecret, signature, webhookPath, webhookBody, signedAt)

		assert.Equal(t, signature == validSignature, err == nil)
	})
}
