package main

import (
	"context"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"florin/server/dev/apiclient"
	"florin/server/internal/httpapi/apigen"
)

type transferOutcome int

const (
	// outcomeUnknown is a timeout, a dropped connection or a 5xx: the transfer may or may not exist.
	outcomeUnknown transferOutcome = iota
	outcomeAcknowledged
	outcomeRefused
)

// transferAttempt is what a client knows about one submission.
type transferAttempt struct {
	draft    apigen.Transfer
	senderID uuid.UUID
	outcome  transferOutcome
}

// client sends payments to random instances and records the replies.
type client struct {
	system    *system
	random    *rand.Rand
	transfers []transferAttempt
	// approvedPayments are the card authorizations whose approval the client received.
	approvedPayments []apigen.CardPaymentEvent
	// unansweredPayments are those without a reply.
	unansweredPayments []apigen.CardPaymentEvent
}

func (c *client) sendPayments(ctx context.Context) {
	// A request in flight finishes after the load ends, so that its reply is recorded.
	requestCtx := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		sender, amountMinor := c.pickMember(), 1_00+c.random.Int64N(4_00)
		request := apigen.TransferDraftRequest{Type: apigen.TransferTypeMember, RecipientUserID: new(c.pickMember().UserID), AmountMinor: &amountMinor}
		switch c.random.IntN(10) {
		case 0:
			c.authorizeCardPayment(requestCtx, sender, amountMinor)
		case 1, 2:
			c.sendTransfer(requestCtx, sender, apigen.TransferDraftRequest{Type: apigen.TransferTypeBank, BeneficiaryID: &sender.beneficiaryID, AmountMinor: &amountMinor})
		default:
			c.sendTransfer(requestCtx, sender, request)
		}
	}
}

func (c *client) pickMember() member {
	return c.system.members[c.random.IntN(len(c.system.members))]
}

func (c *client) pickInstance() *apiclient.Client {
	return c.system.instances[c.random.IntN(len(c.system.instances))].client
}

func (c *client) sendTransfer(ctx context.Context, sender member, draftRequest apigen.TransferDraftRequest) {
	attempt := transferAttempt{senderID: sender.UserID}
	request := apiclient.Request{Method: http.MethodPost, Path: "/transfers/drafts", Body: draftRequest, AccessToken: sender.AccessToken}
	if err := c.pickInstance().Call(ctx, request, &attempt.draft); err != nil {
		time.Sleep(pollInterval)
		return
	}

	request.Path, request.CodeKey = "/transfers", sender.CodeKey
	request.Body = apigen.TransferSubmission{DraftID: attempt.draft.ID, IdempotencyKey: uuid.New(), AmountMinor: attempt.draft.AmountMinor, FeeMinor: attempt.draft.FeeMinor}
	attempt.outcome = c.submitTransfer(ctx, request)
	// The app never resends, but an HTTP stack or another client may.
	if attempt.outcome == outcomeUnknown && c.submitTransfer(ctx, request) == outcomeAcknowledged {
		attempt.outcome = outcomeAcknowledged
	}
	c.transfers = append(c.transfers, attempt)
}

func (c *client) submitTransfer(ctx context.Context, request apiclient.Request) transferOutcome {
	response, err := c.pickInstance().Send(ctx, request)
	switch {
	case err != nil || response.Status >= http.StatusInternalServerError:
		return outcomeUnknown
	case response.Status == http.StatusOK:
		return outcomeAcknowledged
	default:
		return outcomeRefused
	}
}

func (c *client) authorizeCardPayment(ctx context.Context, payer member, amountMinor int64) {
	payment := payer.cardPayment
	payment.PaymentID, payment.AmountMinor = uuid.NewString(), amountMinor
	decision, err := c.system.partner.Cards.SendAuthorization(ctx, payment)
	if err != nil {
		c.unansweredPayments = append(c.unansweredPayments, payment)
	} else if decision.Status == apigen.CardPaymentDecisionStatusApproved {
		c.approvedPayments = append(c.approvedPayments, payment)
	}
}
