// Package simulator stands in for the external systems in development and tests. It speaks the
// partner's HTTP API and sends signed webhooks, so the production client and handlers run against it.
// Its state is in memory.
package simulator

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"florin/server/internal/clock"
	"florin/server/internal/partner"
)

const webhookTimeout = 30 * time.Second

// Config configures a Simulator.
type Config struct {
	APIKey        string
	WebhookSecret string
	// WebhookBaseURL is the address of the Florin API.
	WebhookBaseURL string
	// HTTPClient delivers webhooks.
	HTTPClient *http.Client
	Clock      clock.Clock
}

// Simulator is the HTTP handler of the simulated systems.
type Simulator struct {
	*echo.Echo

	Acquirer  *Acquirer
	Identity  *Identity
	Transfers *Transfers
	Cards     *Cards

	config Config
	// partnerRoutes holds the routes of partner.yaml, behind the API key.
	partnerRoutes *echo.Group
}

// New returns a Simulator with empty state.
func New(config Config) *Simulator {
	s := &Simulator{Echo: echo.New(), config: config}
	s.partnerRoutes = s.Group("", middleware.KeyAuth(func(key string, _ echo.Context) (bool, error) {
		return key == config.APIKey, nil
	}))
	s.Acquirer = newAcquirer(s)
	s.Identity = newIdentity(s)
	s.Transfers = newTransfers(s)
	s.Cards = newCards(s)
	return s
}

// WebhookError is a reply to a webhook with a status outside 2xx.
type WebhookError struct {
	Status int
	Body   string
}

func (e *WebhookError) Error() string {
	return fmt.Sprintf("webhook refused with status=%d: %s", e.Status, e.Body)
}

// SendWebhook posts event as signed JSON to path and decodes the reply into result, unless result is nil.
func (s *Simulator) SendWebhook(ctx context.Context, path string, event, result any) error {
	body, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode webhook path=%s: %w", path, err)
	}
	ctx, cancel := context.WithTimeout(ctx, webhookTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.WebhookBaseURL+path, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build webhook path=%s: %w", path, err)
	}
	request.Header.Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	request.Header.Set(partner.SignatureHeader, partner.SignWebhook(s.config.WebhookSecret, path, body, time.Now()))

	response, err := s.config.HTTPClient.Do(request)
	if err != nil {
		return fmt.Errorf("send webhook path=%s: %w", path, err)
	}
	defer response.Body.Close()
	reply, err := io.ReadAll(response.Body)
	if err != nil {
		return fmt.Errorf("read webhook reply path=%s: %w", path, err)
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return &WebhookError{Status: response.StatusCode, Body: string(reply)}
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(reply, result)
}
