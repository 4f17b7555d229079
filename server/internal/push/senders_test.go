package push_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/config"
	"florin/server/internal/push"
)

func TestNewSenders_ReturnsNoneWithoutKeys(t *testing.T) {
	senders, err := push.NewSenders(config.Push{})

	require.NoError(t, err)
	assert.Empty(t, senders)
}

func TestNewSenders_NamesTheVariableOfABadSetting(t *testing.T) {
	for expectedVariable, settings := range map[string]config.Push{
		"APNS_TEAM_ID":             {APNsKey: "key", APNsKeyID: "KEY"},
		"APNS_KEY_FILE":            {APNsKey: "not PEM", APNsKeyID: "KEY", APNsTeamID: "TEAM"},
		"FCM_SERVICE_ACCOUNT_FILE": {FCMServiceAccountKey: `{"project_id":"florin"}`},
	} {
		_, err := push.NewSenders(settings)
		assert.ErrorContains(t, err, expectedVariable)
	}
}
