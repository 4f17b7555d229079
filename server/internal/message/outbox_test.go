package message_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/message"
)

const recipient = "previous@example.com"

type failingSender struct{}

func (failingSender) Send(context.Context, message.Message) error {
	return errors.New("connection refused")
}

func addMessage(t *testing.T) *testenv.Env {
	t.Helper()
	env := testenv.New(t)
	notice := message.Message{Channel: message.Email, Recipient: recipient, Subject: "Notice"}
	require.NoError(t, message.AddToOutbox(env.DB, env.CreateProspect(devserver.MemberOptions{}).UserID, notice))
	return env
}

func sendPending(t *testing.T, env *testenv.Env, sender message.Sender) error {
	return (&message.Outbox{DB: env.DB, Clock: env.Clock, Sender: sender}).SendPending(t.Context())
}

func TestSendPending_SendsOnceAcrossConcurrentRuns(t *testing.T) {
	t.Parallel()
	env := addMessage(t)

	errs := testenv.RunConcurrently(4, func(int) error { return sendPending(t, env, &env.Inbox) })

	require.NoError(t, errors.Join(errs...))
	assert.Len(t, env.Inbox.ListItems(recipient), 1)
}

func TestSendPending_DeletesSentMessage(t *testing.T) {
	t.Parallel()
	env := addMessage(t)

	require.NoError(t, sendPending(t, env, &env.Inbox))

	assert.NotContains(t, env.DumpDatabase(), recipient)
}

func TestSendPending_RetriesFailedMessageAfterInterval(t *testing.T) {
	t.Parallel()
	env := addMessage(t)
	require.Error(t, sendPending(t, env, failingSender{}))
	require.Empty(t, env.ListSubjects(recipient))

	env.Clock.Advance(15 * time.Minute)

	assert.Equal(t, []string{"Notice"}, env.ListSubjects(recipient))
}

func TestSendPending_DropsMessageAfterOneDayOfFailures(t *testing.T) {
	t.Parallel()
	env := addMessage(t)

	for range 96 {
		require.Error(t, sendPending(t, env, failingSender{}))
		env.Clock.Advance(15 * time.Minute)
	}

	assert.NotContains(t, env.DumpDatabase(), recipient)
}
