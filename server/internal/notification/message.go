package notification

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

const (
	pushBatchDelay         = 100 * time.Millisecond
	maxConcurrentSendCount = 32
	defaultTimeToLive      = 24 * time.Hour
	challengeTimeToLive    = 5 * time.Minute
)

// Topic is the kind of a push message. It selects the text, the preference and the screen that a tap opens.
type Topic string

// The push topics.
const (
	TopicThreeDSecure     Topic = "three_d_secure"
	TopicCardPayment      Topic = "card_payment"
	TopicCashWithdrawal   Topic = "cash_withdrawal"
	TopicCardRefund       Topic = "card_refund"
	TopicCardShipped      Topic = "card_shipped"
	TopicMoneyReceived    Topic = "money_received"
	TopicIdentityDecision Topic = "identity_decision"
	TopicBudgetAlert      Topic = "budget_alert"
)

// Message holds the values of a push message. Its text is composed in the recipient's language.
type Message struct {
	Topic Topic
	// TargetID is the challenge for TopicThreeDSecure, and the transaction for a topic that reports one.
	TargetID uuid.UUID
	// Counterparty is the merchant or the sender.
	Counterparty string
	// AmountMinor is unsigned and in the account currency. For TopicBudgetAlert it is the budget.
	AmountMinor int64
	// IsDeclined marks a declined card payment or withdrawal, or a rejected identity check.
	IsDeclined bool
	// BudgetScope is a category or "overall", and BudgetPercent the threshold that spending reached.
	BudgetScope   string
	BudgetPercent int
}

// Delivery is one composed message for one device.
type Delivery struct {
	UserID     uuid.UUID
	Token      string
	Title      string
	Body       string
	Topic      Topic
	TargetID   uuid.UUID
	TimeToLive time.Duration
}

// BuildData returns the fields from which the app decides what a tap opens.
func (d Delivery) BuildData() map[string]string {
	data := map[string]string{"topic": string(d.Topic)}
	if d.TargetID != uuid.Nil {
		data["targetId"] = d.TargetID.String()
	}
	return data
}

// ErrTokenUnregistered is returned by a PushSender when the token will never work again.
var ErrTokenUnregistered = errors.New("push token is unregistered")

// PushSender hands a delivery to one platform's push service.
type PushSender interface {
	SendPush(ctx context.Context, delivery Delivery) error
}

type userMessage struct {
	userID  uuid.UUID
	message Message
}

// Push queues message for the user's signed-in devices, unless the user turned its topic off. Call it after the commit.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, message Message) {
	if len(s.senders) == 0 {
		return
	}
	if !s.pushes.add(userMessage{userID: userID, message: message}) {
		s.logger.WarnContext(ctx, "drop push message: queue is full", "topic", message.Topic)
	}
}

func (s *Service) deliverMessages(ctx context.Context, batch []userMessage) {
	userIDs := make([]uuid.UUID, len(batch))
	for index, item := range batch {
		userIDs[index] = item.userID
	}
	devicesByUserID, err := listDevices(s.db.WithContext(ctx), userIDs)
	if err != nil {
		s.logger.ErrorContext(ctx, "deliver push messages", "message_count", len(batch), "error", err)
		return
	}

	var group errgroup.Group
	group.SetLimit(maxConcurrentSendCount)
	for _, item := range batch {
		for _, recipient := range devicesByUserID[item.userID] {
			sender, hasSender := s.senders[recipient.Platform]
			if hasSender && recipient.Preferences.allows(item.message.Topic) {
				group.Go(func() error { return s.sendDelivery(ctx, sender, composeDelivery(recipient, item.message)) })
			}
		}
	}
	if err := group.Wait(); err != nil {
		s.logger.ErrorContext(ctx, "send push message", "error", err)
	}
}

func (s *Service) sendDelivery(ctx context.Context, sender PushSender, delivery Delivery) error {
	err := sender.SendPush(ctx, delivery)
	if errors.Is(err, ErrTokenUnregistered) {
		return deleteToken(s.db.WithContext(ctx), delivery.Token)
	}
	return err
}

func composeDelivery(recipient device, message Message) Delivery {
	title, body := composeText(message, recipient.Language, recipient.Currency)
	timeToLive := defaultTimeToLive
	if message.Topic == TopicThreeDSecure {
		timeToLive = challengeTimeToLive
	}
	return Delivery{
		UserID:     recipient.UserID,
		Token:      recipient.Token,
		Title:      title,
		Body:       body,
		Topic:      message.Topic,
		TargetID:   message.TargetID,
		TimeToLive: timeToLive,
	}
}
