package simulator

import (
	"context"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/partner/partnergen"
)

// Debit card numbers with a fixed behaviour. Any other valid number succeeds.
const (
	SucceedingCardNumber = "4242424242424242"
	DeclinedCardNumber   = "4000000000000002"
	// PendingCardNumber stays pending until SettlePendingCharges.
	PendingCardNumber = "4000000000003220"
	// LostReplyCardNumber succeeds, but the reply is an error and no webhook follows.
	LostReplyCardNumber = "4000000000000119"
	// LostRequestCardNumber never reaches the acquirer.
	LostRequestCardNumber = "4000000000000127"
)

// Acquirer simulates debit-card charges and incoming bank transfers.
type Acquirer struct {
	simulator    *Simulator
	mutex        sync.Mutex
	statusesByID map[string]partnergen.ChargeStatus
}

func newAcquirer(s *Simulator) *Acquirer {
	acquirer := &Acquirer{simulator: s, statusesByID: map[string]partnergen.ChargeStatus{}}
	s.partnerRoutes.PUT("/charges/:id", acquirer.createCharge)
	s.partnerRoutes.GET("/charges/:id", acquirer.getCharge)
	return acquirer
}

func (a *Acquirer) createCharge(c echo.Context) error {
	var request partnergen.ChargeRequest
	if err := c.Bind(&request); err != nil {
		return err
	}
	if request.CardNumber == LostRequestCardNumber {
		return echo.ErrBadGateway
	}

	a.mutex.Lock()
	if _, exists := a.statusesByID[c.Param("id")]; !exists {
		a.statusesByID[c.Param("id")] = a.decideCharge(request)
	}
	a.mutex.Unlock()

	if request.CardNumber == LostReplyCardNumber {
		return echo.ErrGatewayTimeout
	}
	return a.getCharge(c)
}

func (a *Acquirer) decideCharge(request partnergen.ChargeRequest) partnergen.ChargeStatus {
	switch {
	case request.CardNumber == DeclinedCardNumber || a.simulator.config.Clock.Now().After(request.ExpiresAt):
		return partnergen.ChargeStatusDeclined
	case request.CardNumber == PendingCardNumber:
		return partnergen.ChargeStatusPending
	default:
		return partnergen.ChargeStatusSucceeded
	}
}

func (a *Acquirer) getCharge(c echo.Context) error {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	status, exists := a.statusesByID[c.Param("id")]
	if !exists {
		return echo.ErrNotFound
	}
	return c.JSON(http.StatusOK, partnergen.Charge{Status: status})
}

// SettlePendingCharges gives every pending charge the final status and sends its webhook.
func (a *Acquirer) SettlePendingCharges(ctx context.Context, status partnergen.ChargeStatus) error {
	var settledIDs []uuid.UUID
	a.mutex.Lock()
	for id, currentStatus := range a.statusesByID {
		if currentStatus == partnergen.ChargeStatusPending {
			a.statusesByID[id] = status
			settledIDs = append(settledIDs, uuid.MustParse(id))
		}
	}
	a.mutex.Unlock()

	for _, id := range settledIDs {
		event := apigen.ChargeResultEvent{ChargeID: id, Status: apigen.ChargeResultEventStatus(status)}
		if err := a.simulator.SendWebhook(ctx, "/webhooks/charges", event, nil); err != nil {
			return err
		}
	}
	return nil
}

// SendBankCredit reports an incoming bank transfer.
func (a *Acquirer) SendBankCredit(ctx context.Context, event apigen.BankCreditEvent) (apigen.BankCreditResult, error) {
	var result apigen.BankCreditResult
	err := a.simulator.SendWebhook(ctx, "/webhooks/bank-credits", event, &result)
	return result, err
}
