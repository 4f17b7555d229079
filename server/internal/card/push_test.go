package card_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/notification"
)

func (f *fixture) listPushTopics() []notification.Topic {
	var topics []notification.Topic
	for _, push := range f.ListPushes(f.member.UserID) {
		topics = append(topics, push.Topic)
	}
	return topics
}

// newPushFixture registers a device after the push of the opening credit has been sent to nobody.
func newPushFixture(t *testing.T) *fixture {
	f := newFixture(t, 100_00)
	require.Empty(t, f.ListPushes(f.member.UserID))
	f.RegisterPushToken(f.member)
	return f
}

func TestChallengePayment_PushNamesMerchantWithoutAmount(t *testing.T) {
	f := newPushFixture(t)

	challengeID := f.openChallenge(f.buildOnlinePurchase(89_99))

	pushes := f.ListPushes(f.member.UserID)
	require.Len(t, pushes, 1)
	assert.Equal(t, challengeID, pushes[0].TargetID)
	assert.Contains(t, pushes[0].Body, "Nordic Outdoor Store")
	assert.NotRegexp(t, `\d`, pushes[0].Title+pushes[0].Body)
}

func TestPaymentEvents_PushOnceForPurchaseAndOnceForRefund(t *testing.T) {
	f := newPushFixture(t)
	purchase := f.buildPurchase(30_00)

	for range 2 {
		f.holdPayment(purchase)
		f.clearPayment(purchase, 30_00)
		f.refundPayment(purchase, "refund-1", 10_00)
	}

	assert.ElementsMatch(t, []notification.Topic{"card_payment", "card_refund"}, f.listPushTopics())
}

func TestShipment_PushesOnceForRepeatedEvent(t *testing.T) {
	f := newPushFixture(t)
	f.orderCard(uuid.New()).RequireSuccess()

	f.shipCard(apigen.CardShipmentEventStatusShipped)
	f.shipCard(apigen.CardShipmentEventStatusShipped)

	assert.Equal(t, []notification.Topic{"card_shipped"}, f.listPushTopics())
}
