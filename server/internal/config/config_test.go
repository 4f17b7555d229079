package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/config"
)

func setValidEnvironment(t *testing.T) {
	t.Helper()
	const key = "AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA="
	for name, value := range map[string]string{
		"DATABASE_URL": "postgres://db.example/florin", "REDIS_URL": "redis://redis.example/0",
		"ENCRYPTION_KEYS": key, "HASH_KEY": key, "TLS_PROXY_NETWORKS": "192.0.2.0/24",
		"PARTNER_URL": "https://partner.example", "PARTNER_API_KEY": "api-key", "PARTNER_WEBHOOK_SECRET": key,
		"OPERATOR_LEGAL_NAME": "Example", "OPERATOR_SUPPORT_EMAIL": "help@florin.example", "OPERATOR_TERMS_URL": "https://florin.example/terms",
	} {
		t.Setenv(name, value)
	}
}

func loadAndValidate() error {
	core, err := config.Load[config.Core]()
	if err != nil {
		return err
	}
	return core.Validate()
}

func TestValidate_AcceptsDeclaredProxy(t *testing.T) {
	setValidEnvironment(t)

	require.NoError(t, loadAndValidate())
}

func TestValidate_NamesTheInvalidVariable(t *testing.T) {
	for name, invalidValue := range map[string]string{
		"HASH_KEY":               "",
		"ENCRYPTION_KEYS":        "c2hvcnQ=",
		"TLS_PROXY_NETWORKS":     "",
		"TLS_KEY_FILE":           "key.pem",
		"PARTNER_URL":            "http://partner.example",
		"PARTNER_WEBHOOK_SECRET": "short",
		"REQUESTS_PER_SECOND":    "0",
	} {
		t.Run(name, func(t *testing.T) {
			setValidEnvironment(t)
			t.Setenv(name, invalidValue)

			assert.ErrorContains(t, loadAndValidate(), name)
		})
	}
}
