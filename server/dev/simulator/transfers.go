package simulator

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/partner/partnergen"
)

// PayoutMode decides what happens to the payouts that are pending.
type PayoutMode string

// The values of PayoutMode.
const (
	PayoutsSucceed PayoutMode = "succeed"
	PayoutsFail    PayoutMode = "fail"
	// PayoutsReturn completes a payout and returns it one step later.
	PayoutsReturn PayoutMode = "return"
	// PayoutsTimeOut pays, but the reply is a gateway timeout and no webhook follows.
	PayoutsTimeOut PayoutMode = "timeout"
	// PayoutsHold leaves payouts pending until the mode changes.
	PayoutsHold PayoutMode = "hold"
	// PayoutsUnreachable refuses every call about payouts, payees and offers.
	PayoutsUnreachable PayoutMode = "unreachable"
)

// PayoutModes lists the values of PayoutMode.
var PayoutModes = []PayoutMode{PayoutsSucceed, PayoutsFail, PayoutsReturn, PayoutsTimeOut, PayoutsHold, PayoutsUnreachable}

// TransferSettings control the simulated partner and rate feed.
type TransferSettings struct {
	PayoutMode       PayoutMode `json:"payoutMode"`
	IsWebhookDoubled bool       `json:"isWebhookDoubled"`
	IsRateFeedDown   bool       `json:"isRateFeedDown"`
}

// Payout is a payout that the partner has received.
type Payout struct {
	Request partnergen.PayoutRequest
	Status  partnergen.PayoutStatus
	// RequestCount counts the create calls. The partner pays on the first only.
	RequestCount int

	changedAt  time.Time
	willReturn bool
}

// Transfers simulates payouts, payee checks, phone offers and the rate feed.
type Transfers struct {
	simulator   *Simulator
	mutex       sync.Mutex
	settings    TransferSettings
	payoutsByID map[uuid.UUID]*Payout
}

func newTransfers(s *Simulator) *Transfers {
	transfers := &Transfers{simulator: s, settings: TransferSettings{PayoutMode: PayoutsSucceed}, payoutsByID: map[uuid.UUID]*Payout{}}
	s.partnerRoutes.PUT("/payouts/:id", transfers.createPayout, transfers.requireReachable)
	s.partnerRoutes.GET("/payouts/:id", transfers.getPayoutStatus, transfers.requireReachable)
	s.partnerRoutes.POST("/payee-checks", checkPayeeName, transfers.requireReachable)
	s.partnerRoutes.POST("/airtime-offers", listAirtimeOffers, transfers.requireReachable)
	s.GET(RateFeedPath, transfers.serveRateFeed)
	return transfers
}

// GetSettings returns the current settings.
func (t *Transfers) GetSettings() TransferSettings {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return t.settings
}

// SetSettings replaces the settings.
func (t *Transfers) SetSettings(settings TransferSettings) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.settings = settings
}

// GetPayout returns the payout of a transfer, and whether the partner has received it.
func (t *Transfers) GetPayout(id uuid.UUID) (Payout, bool) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if payout, exists := t.payoutsByID[id]; exists {
		return *payout, true
	}
	return Payout{}, false
}

func (t *Transfers) requireReachable(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if t.GetSettings().PayoutMode == PayoutsUnreachable {
			return echo.ErrServiceUnavailable
		}
		return next(c)
	}
}

func (t *Transfers) createPayout(c echo.Context) error {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return echo.ErrBadRequest
	}
	var request partnergen.PayoutRequest
	if err := c.Bind(&request); err != nil {
		return err
	}

	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.payoutsByID[id] == nil {
		t.payoutsByID[id] = &Payout{Request: request, Status: partnergen.PayoutStatusPending, changedAt: time.Now()}
	}
	payout := t.payoutsByID[id]
	payout.RequestCount++
	if t.settings.PayoutMode == PayoutsTimeOut {
		payout.Status = partnergen.PayoutStatusCompleted
		return echo.ErrGatewayTimeout
	}
	return c.JSON(http.StatusOK, partnergen.Payout{Status: payout.Status})
}

func (t *Transfers) getPayoutStatus(c echo.Context) error {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return echo.ErrBadRequest
	}
	payout, exists := t.GetPayout(id)
	if !exists {
		return echo.ErrNotFound
	}
	return c.JSON(http.StatusOK, partnergen.Payout{Status: payout.Status})
}

// AdvancePayouts moves each payout that has not changed for minAge one step on, and sends the webhooks.
func (t *Transfers) AdvancePayouts(ctx context.Context, minAge time.Duration) error {
	var errs []error
	for _, event := range t.applyNextStatuses(minAge) {
		errs = append(errs, t.simulator.SendWebhook(ctx, "/webhooks/payouts", event, nil))
	}
	return errors.Join(errs...)
}

func (t *Transfers) applyNextStatuses(minAge time.Duration) []apigen.PayoutResultEvent {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	var events []apigen.PayoutResultEvent
	for id, payout := range t.payoutsByID {
		if time.Since(payout.changedAt) < minAge || !payout.advance(t.settings.PayoutMode) {
			continue
		}
		event := apigen.PayoutResultEvent{PayoutID: id, Status: apigen.PayoutResultEventStatus(payout.Status)}
		events = append(events, event)
		if t.settings.IsWebhookDoubled {
			events = append(events, event)
		}
	}
	return events
}

// advance applies the next status under mode and reports whether there was one.
func (p *Payout) advance(mode PayoutMode) bool {
	isPending := p.Status == partnergen.PayoutStatusPending
	switch {
	case p.willReturn:
		p.Status, p.willReturn = partnergen.PayoutStatusReturned, false
	case isPending && mode == PayoutsFail:
		p.Status = partnergen.PayoutStatusFailed
	case isPending && (mode == PayoutsSucceed || mode == PayoutsReturn):
		p.Status, p.willReturn = partnergen.PayoutStatusCompleted, mode == PayoutsReturn
	default:
		return false
	}
	p.changedAt = time.Now()
	return true
}
