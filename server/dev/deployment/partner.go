package deployment

import (
	"net/http/httptest"

	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/internal/clock"
)

// Partner is the simulator on its own loopback port. It starts in two steps, because the server and
// the simulator each need the other's address.
type Partner struct {
	*simulator.Simulator
	URL string

	server *httptest.Server
}

// NewPartner reserves the port.
func NewPartner() *Partner {
	server := httptest.NewUnstartedServer(nil)
	return &Partner{URL: "http://" + server.Listener.Addr().String(), server: server}
}

// Start serves the partner's API and sends webhooks to the server of apiClient.
func (p *Partner) Start(apiClient *apiclient.Client) {
	p.Simulator = simulator.New(simulator.Config{
		APIKey: devserver.PartnerAPIKey, WebhookSecret: devserver.WebhookSecret,
		WebhookBaseURL: apiClient.BaseURL, HTTPClient: apiClient.HTTPClient, Clock: clock.System{},
	})
	p.server.Config.Handler = p.Simulator
	p.server.Start()
}

// Stop releases the port.
func (p *Partner) Stop() {
	p.server.Close()
}
