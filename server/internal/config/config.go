// Package config reads and validates settings from the environment. No secret has a default.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"net"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"

	"florin/server/internal/secret"
)

const minWebhookSecretLength = 32

// Core holds the settings that every entry point of the application needs.
type Core struct {
	Storage  Storage
	Keys     Keys
	HTTP     HTTP
	Partner  Partner
	Operator Operator
}

// Storage locates PostgreSQL and Redis.
type Storage struct {
	DatabaseURL        string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL           string `env:"REDIS_URL,notEmpty"`
}

// Keys holds base64 keys of 32 bytes. The first of EncryptionKeys is the current one.
type Keys struct {
	EncryptionKeys []string `env:"ENCRYPTION_KEYS,notEmpty"`
	HashKey        string   `env:"HASH_KEY,notEmpty"`
}

// HTTP configures the API listener.
type HTTP struct {
	Address           string    `env:"HTTP_ADDRESS" envDefault:":8443"`
	MetricsAddress    string    `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TLSCertFile       string    `env:"TLS_CERT_FILE"`
	TLSKeyFile        string    `env:"TLS_KEY_FILE"`
	TrustedProxies    []Network `env:"TLS_PROXY_NETWORKS"`
	RequestsPerSecond int       `env:"REQUESTS_PER_SECOND" envDefault:"20"`
}

// Partner configures the banking partner.
type Partner struct {
	URL           string        `env:"PARTNER_URL,notEmpty"`
	APIKey        string        `env:"PARTNER_API_KEY,notEmpty"`
	WebhookSecret string        `env:"PARTNER_WEBHOOK_SECRET,notEmpty"`
	Timeout       time.Duration `env:"PARTNER_TIMEOUT" envDefault:"8s"`
}

// Operator describes the company that runs the service.
type Operator struct {
	LegalName    string `env:"OPERATOR_LEGAL_NAME,notEmpty"`
	SupportEmail string `env:"OPERATOR_SUPPORT_EMAIL,notEmpty"`
	TermsURL     string `env:"OPERATOR_TERMS_URL,notEmpty"`
}

// Network is an IP range in CIDR notation.
type Network struct {
	*net.IPNet
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Network) UnmarshalText(text []byte) (err error) {
	_, n.IPNet, err = net.ParseCIDR(string(text))
	return err
}

// Load fills the env-tagged fields of Settings. The error names every missing variable.
func Load[Settings any]() (Settings, error) {
	return env.ParseAs[Settings]()
}

// Validate checks the rules that the env tags cannot express.
func (c Core) Validate() error {
	errs := []error{CheckSecureURL("PARTNER_URL", c.Partner.URL), CheckSecureURL("OPERATOR_TERMS_URL", c.Operator.TermsURL)}
	if (c.HTTP.TLSCertFile == "") != (c.HTTP.TLSKeyFile == "") {
		errs = append(errs, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together"))
	}
	if c.HTTP.TLSCertFile == "" && len(c.HTTP.TrustedProxies) == 0 {
		errs = append(errs, errors.New("set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY_NETWORKS when a proxy terminates TLS"))
	}
	if len(c.Partner.WebhookSecret) < minWebhookSecretLength {
		errs = append(errs, fmt.Errorf("PARTNER_WEBHOOK_SECRET must have at least %d characters", minWebhookSecretLength))
	}
	if c.Storage.MaxConnectionCount < 1 || c.HTTP.RequestsPerSecond < 1 || c.Partner.Timeout <= 0 {
		errs = append(errs, errors.New("DATABASE_MAX_CONNECTIONS, REQUESTS_PER_SECOND and PARTNER_TIMEOUT must be positive"))
	}
	_, keyErr := c.Keys.NewKeyring()
	return errors.Join(append(errs, keyErr)...)
}

// CheckSecureURL requires HTTPS of the URL in variableName, except on a loopback address.
func CheckSecureURL(variableName, rawURL string) error {
	address, err := url.Parse(rawURL)
	if err != nil || address.Host == "" {
		return fmt.Errorf("%s must be an absolute URL", variableName)
	}
	if address.Scheme != "https" && !net.ParseIP(address.Hostname()).IsLoopback() {
		return fmt.Errorf("%s must use https", variableName)
	}
	return nil
}

// NewKeyring decodes the keys.
func (k Keys) NewKeyring() (*secret.Keyring, error) {
	var encryptionKeys [][]byte
	for index, encodedKey := range k.EncryptionKeys {
		key, err := base64.StdEncoding.DecodeString(encodedKey)
		if err != nil {
			return nil, fmt.Errorf("decode ENCRYPTION_KEYS index=%d: %w", index, err)
		}
		encryptionKeys = append(encryptionKeys, key)
	}
	hashKey, err := base64.StdEncoding.DecodeString(k.HashKey)
	if err != nil {
		return nil, fmt.Errorf("decode HASH_KEY: %w", err)
	}
	return secret.NewKeyring(encryptionKeys, hashKey)
}
