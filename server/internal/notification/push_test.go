package notification_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/notification"
	"florin/server/internal/user"
)

var moneyReceived = notification.Message{Topic: notification.TopicMoneyReceived, Counterparty: "Léa B.", AmountMinor: 1250_00}

type senderFunc func(notification.Delivery) error

func (f senderFunc) SendPush(_ context.Context, delivery notification.Delivery) error {
	return f(delivery)
}

func registerToken(env *testenv.Env, member *devserver.Member, token string) {
	env.Send(member, http.MethodPut, "/push-token", apigen.PushTokenRequest{Platform: "ios", Token: token}).RequireSuccess()
}

// pushMessage returns the deliveries that message causes.
func pushMessage(env *testenv.Env, member *devserver.Member, message notification.Message) []notification.Delivery {
	earlierCount := len(env.ListPushes(member.UserID))
	env.App.Services.Notifications.Push(context.Background(), member.UserID, message)
	return env.ListPushes(member.UserID)[earlierCount:]
}

func newServiceWithSender(env *testenv.Env, send senderFunc) *notification.Service {
	senders := map[notification.Platform]notification.PushSender{notification.PlatformIOS: send}
	return notification.NewService(env.DB, env.Redis, senders, slog.New(slog.DiscardHandler))
}

func TestPush_ComposesTextInTheMembersLanguage(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")

	for language, expectedBody := range map[user.Language]string{
		user.English: "Léa B. sent you €1,250.00.",
		user.French:  "Léa B. vous a envoyé 1\u00a0250,00\u00a0€.",
	} {
		require.NoError(t, user.SetLanguage(env.DB, member.UserID, language))
		assert.Equal(t, expectedBody, pushMessage(env, member, moneyReceived)[0].Body)
	}
}

func TestPush_ThreeDSecureHasNoAmountAndExpiresWithTheChallenge(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")
	challengeID := uuid.New()

	deliveries := pushMessage(env, member, notification.Message{
		Topic: notification.TopicThreeDSecure, TargetID: challengeID, Counterparty: "Nordic {amount} Store", AmountMinor: 89_99,
	})

	assert.Equal(t, []notification.Delivery{{
		UserID: member.UserID, Token: "token", Topic: "three_d_secure", TargetID: challengeID, TimeToLive: 5 * time.Minute,
		Title: "Approve your payment", Body: "Nordic {amount} Store is waiting for your approval. Open Florin to review it.",
	}}, deliveries)
}

func TestPush_SkipsOnlyTheTopicsOfAPreferenceThatIsOff(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")
	allTopics := []notification.Topic{
		"three_d_secure", "card_payment", "cash_withdrawal", "card_refund", "card_shipped", "money_received", "identity_decision", "budget_alert",
	}

	for preference, expectedTopics := range map[string][]notification.Topic{
		"cardPayments": {"card_payment", "cash_withdrawal"}, "moneyReceived": {"card_refund", "money_received"}, "budgetAlerts": {"budget_alert"},
	} {
		env.Send(member, http.MethodPatch, "/notification-preferences", map[string]bool{preference: false}).RequireSuccess()
		var skippedTopics []notification.Topic
		for _, topic := range allTopics {
			if len(pushMessage(env, member, notification.Message{Topic: topic})) == 0 {
				skippedTopics = append(skippedTopics, topic)
			}
		}
		assert.Equal(t, expectedTopics, skippedTopics)
		env.Send(member, http.MethodPatch, "/notification-preferences", map[string]bool{preference: true}).RequireSuccess()
	}
}

func TestUpdatePreferences_KeepsTheOmittedOnes(t *testing.T) {
	env, member := newMember(t)

	env.Send(member, http.MethodPatch, "/notification-preferences", map[string]bool{"cardPayments": false}).RequireSuccess()
	env.Send(member, http.MethodPatch, "/notification-preferences", map[string]bool{"budgetAlerts": false}).RequireSuccess()

	preferences := testenv.Decode[apigen.NotificationPreferences](env.Get(member, "/notification-preferences"))
	assert.Equal(t, apigen.NotificationPreferences{MoneyReceived: true}, preferences)
}

func TestRegisterToken_ReplacesTheSessionsPreviousToken(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "old")

	registerToken(env, member, "new")

	deliveries := pushMessage(env, member, moneyReceived)
	require.Len(t, deliveries, 1)
	assert.Equal(t, "new", deliveries[0].Token)
}

func TestRegisterToken_TakesTheTokenFromThePhonesPreviousMember(t *testing.T) {
	env, previousMember := newMember(t)
	registerToken(env, previousMember, "token")

	registerToken(env, env.CreateMember(devserver.MemberOptions{}), "token")

	assert.Empty(t, pushMessage(env, previousMember, moneyReceived))
}

func TestPush_StopsAtSignOut(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")

	env.SignOut(member.AccessToken)

	assert.Empty(t, pushMessage(env, member, moneyReceived))
}

func TestPush_DropsAnUnregisteredToken(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")
	service := newServiceWithSender(env, func(notification.Delivery) error { return notification.ErrTokenUnregistered })

	service.Push(t.Context(), member.UserID, moneyReceived)
	service.Close()

	assert.Empty(t, pushMessage(env, member, moneyReceived))
}

func TestPush_KeepsTheTokenAfterAnyOtherFailure(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")
	service := newServiceWithSender(env, func(notification.Delivery) error { return context.DeadlineExceeded })

	service.Push(t.Context(), member.UserID, moneyReceived)
	service.Close()

	assert.Len(t, pushMessage(env, member, moneyReceived), 1)
}

func TestPush_ReturnsWhileTheSenderIsBlocked(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")
	deliveries := make(chan notification.Delivery)
	service := newServiceWithSender(env, func(delivery notification.Delivery) error {
		deliveries <- delivery
		return nil
	})
	defer service.Close()

	service.Push(t.Context(), member.UserID, moneyReceived)

	assert.Equal(t, "Money received", (<-deliveries).Title)
}

func TestEraseUserData_DeletesTokensAndPreferences(t *testing.T) {
	env, member := newMember(t)
	registerToken(env, member, "token")
	env.Send(member, http.MethodPatch, "/notification-preferences", map[string]bool{"cardPayments": false}).RequireSuccess()

	require.NoError(t, notification.EraseUserData(env.DB, member.UserID))

	assert.NotRegexp(t, "(push_tokens|notification_preferences) ", env.DumpDatabase())
}
