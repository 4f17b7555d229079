// Package partner is the adapter of the banking partner: the client of partner.yaml and the
// signature of its webhooks.
package partner

import (
	"context"
	"fmt"
	"net/http"

	"florin/server/internal/config"
	"florin/server/internal/partner/partnergen"
)

const maxIdleConnectionCount = 32

// Client implements the partner interfaces that the domain packages declare.
type Client struct {
	api *partnergen.ClientWithResponses
}

// NewClient returns a Client for settings.
func NewClient(settings config.Partner) (*Client, error) {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount

	api, err := partnergen.NewClientWithResponses(settings.URL,
		partnergen.WithHTTPClient(&http.Client{Transport: transport, Timeout: settings.Timeout}),
		partnergen.WithRequestEditorFn(func(_ context.Context, request *http.Request) error {
			request.Header.Set("Authorization", "Bearer "+settings.APIKey)
			return nil
		}))
	if err != nil {
		return nil, fmt.Errorf("create client for PARTNER_URL: %w", err)
	}
	return &Client{api: api}, nil
}

// newStatusError describes an unexpected reply without its body, which may echo card data.
func newStatusError(response *http.Response) error {
	return fmt.Errorf("partner call %s %s: unexpected reply with status=%d", response.Request.Method, response.Request.URL.Path, response.StatusCode)
}
