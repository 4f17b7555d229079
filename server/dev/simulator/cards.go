package simulator

import (
	"context"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/partner/partnergen"
)

// CardRecord is what the simulated issuer has been told about a card.
type CardRecord struct {
	Request  *partnergen.CardRequest
	PIN      string
	IsClosed bool
}

// Cards simulates the card issuer and the card scheme.
type Cards struct {
	// IsDown makes every call to the issuer fail.
	IsDown atomic.Bool

	simulator            *Simulator
	mutex                sync.Mutex
	recordsByID          map[string]CardRecord
	resultsByChallengeID map[string]partnergen.ChallengeResult
}

func newCards(s *Simulator) *Cards {
	cards := &Cards{simulator: s, recordsByID: map[string]CardRecord{}, resultsByChallengeID: map[string]partnergen.ChallengeResult{}}
	s.partnerRoutes.PUT("/cards/:id", cards.issueCard, cards.guardState)
	s.partnerRoutes.DELETE("/cards/:id", cards.closeCard, cards.guardState)
	s.partnerRoutes.GET("/cards/:id/details", cards.getDetails, cards.guardState)
	s.partnerRoutes.PUT("/cards/:id/pin", cards.setPIN, cards.guardState)
	s.partnerRoutes.PUT("/challenges/:id", cards.recordChallengeResult, cards.guardState)
	return cards
}

// guardState runs a handler under the mutex, or fails it while IsDown is set.
func (c *Cards) guardState(next echo.HandlerFunc) echo.HandlerFunc {
	return func(call echo.Context) error {
		if c.IsDown.Load() {
			return echo.ErrServiceUnavailable
		}
		c.mutex.Lock()
		defer c.mutex.Unlock()
		return next(call)
	}
}

func (c *Cards) issueCard(call echo.Context) error {
	record := c.recordsByID[call.Param("id")]
	if record.Request == nil {
		record.Request = &partnergen.CardRequest{}
		if err := call.Bind(record.Request); err != nil {
			return err
		}
		c.recordsByID[call.Param("id")] = record
	}
	return call.JSON(http.StatusOK, partnergen.IssuedCard{Last4: DeriveCardLast4(call.Param("id")), ValidUntil: record.Request.ValidUntil})
}

func (c *Cards) closeCard(call echo.Context) error {
	record := c.recordsByID[call.Param("id")]
	record.IsClosed = true
	c.recordsByID[call.Param("id")] = record
	return call.NoContent(http.StatusNoContent)
}

func (c *Cards) getDetails(call echo.Context) error {
	return call.JSON(http.StatusOK, deriveCardDetails(call.Param("id")))
}

func (c *Cards) setPIN(call echo.Context) error {
	var request partnergen.CardPIN
	if err := call.Bind(&request); err != nil {
		return err
	}
	record := c.recordsByID[call.Param("id")]
	record.PIN = request.PIN
	c.recordsByID[call.Param("id")] = record
	return call.NoContent(http.StatusNoContent)
}

func (c *Cards) recordChallengeResult(call echo.Context) error {
	var result partnergen.ChallengeResult
	if err := call.Bind(&result); err != nil {
		return err
	}
	c.resultsByChallengeID[call.Param("id")] = result
	return call.NoContent(http.StatusNoContent)
}

// GetRecord returns the issuer's record of a card.
func (c *Cards) GetRecord(cardID uuid.UUID) CardRecord {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.recordsByID[cardID.String()]
}

// GetChallengeResult returns the reported result of a challenge, or the zero value.
func (c *Cards) GetChallengeResult(challengeID uuid.UUID) partnergen.ChallengeResult {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.resultsByChallengeID[challengeID.String()]
}

// deriveCardDetails computes the data from the ID, so that a card keeps it across restarts.
// The prefix 9 is outside the ranges of the international schemes.
func deriveCardDetails(cardID string) partnergen.CardDetails {
	digest := sha256.Sum256([]byte(cardID))
	payload := fmt.Sprintf("9%014d", binary.BigEndian.Uint64(digest[:8])%100_000_000_000_000)
	return partnergen.CardDetails{
		Number: fmt.Sprintf("%s%d", payload, calculateLuhnDigit(payload)),
		CVV:    fmt.Sprintf("%03d", binary.BigEndian.Uint32(digest[8:])%1000),
	}
}

func calculateLuhnDigit(payload string) int {
	sum := 0
	for index := range len(payload) {
		digit := int(payload[len(payload)-1-index] - '0')
		if index%2 == 0 {
			digit = digit*2/10 + digit*2%10
		}
		sum += digit
	}
	return (10 - sum%10) % 10
}

// DeriveCardLast4 returns the last digits printed on a card.
func DeriveCardLast4(cardID string) string {
	return deriveCardDetails(cardID).Number[12:]
}

// SendAuthorization asks Florin to approve a payment.
func (c *Cards) SendAuthorization(ctx context.Context, payment apigen.CardPaymentEvent) (decision apigen.CardPaymentDecision, err error) {
	err = c.simulator.SendWebhook(ctx, "/webhooks/card-authorizations", payment, &decision)
	return decision, err
}

// SendChallenge starts 3-D Secure for a payment.
func (c *Cards) SendChallenge(ctx context.Context, payment apigen.CardPaymentEvent) (decision apigen.CardPaymentDecision, err error) {
	err = c.simulator.SendWebhook(ctx, "/webhooks/card-challenges", payment, &decision)
	return decision, err
}

// SendClearing settles a payment at payment.AmountMinor.
func (c *Cards) SendClearing(ctx context.Context, payment apigen.CardPaymentEvent) error {
	return c.simulator.SendWebhook(ctx, "/webhooks/card-clearings", payment, nil)
}

// SendReversal cancels a payment.
func (c *Cards) SendReversal(ctx context.Context, payment apigen.CardPaymentEvent) error {
	return c.simulator.SendWebhook(ctx, "/webhooks/card-reversals", payment, nil)
}

// SendRefund refunds payment.AmountMinor of a payment.
func (c *Cards) SendRefund(ctx context.Context, refundID string, payment apigen.CardPaymentEvent) error {
	return c.simulator.SendWebhook(ctx, "/webhooks/card-refunds", apigen.CardRefundEvent{RefundID: refundID, Payment: payment}, nil)
}

// SendShipment reports the delivery progress of a physical card.
func (c *Cards) SendShipment(ctx context.Context, shipment apigen.CardShipmentEvent) error {
	return c.simulator.SendWebhook(ctx, "/webhooks/card-shipments", shipment, nil)
}
