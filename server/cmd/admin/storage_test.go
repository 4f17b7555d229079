package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/internal/auth"
)

const rotatedKey = "cm90YXRlZC1kZXZlbG9wbWVudC1vbmx5LWtleSEhISE="

func rotateKeys(t *testing.T) string {
	t.Helper()
	t.Setenv("ENCRYPTION_KEYS", rotatedKey+","+devserver.Keys.EncryptionKeys[0])
	output := requireSuccess(t, "reencrypt")
	t.Setenv("ENCRYPTION_KEYS", rotatedKey)
	return output
}

func TestReconcile_SucceedsForConsistentLedger(t *testing.T) {
	startEnv(t).CreateMember(devserver.MemberOptions{BalanceMinor: 5000})

	assert.Equal(t, "the ledger reconciles\n", requireSuccess(t, "reconcile"))
}

func TestReconcile_FailsAndNamesAccountOnMismatch(t *testing.T) {
	env := startEnv(t)
	member := env.CreateMember(devserver.MemberOptions{BalanceMinor: 5000})
	require.NoError(t, env.DB.Exec("UPDATE accounts SET balance_minor = 5001").Error)
	t.Cleanup(func() { require.NoError(t, env.DB.Exec("UPDATE accounts SET balance_minor = 5000").Error) })

	requireFailure(t, "account_id="+member.UserID.String(), "reconcile")
}

func TestReencrypt_MakesPhotosReadableWithoutOldKey(t *testing.T) {
	prospect := createPendingProspect(startEnv(t))

	output := rotateKeys(t)

	assert.Equal(t, "re-encrypted code_key_count=0 photo_count=2\n", output)
	requireSuccess(t, "show-check", prospect.UserID.String(), t.TempDir())
}

func TestReencrypt_KeepsSessionUsableWithoutOldKey(t *testing.T) {
	env := startEnv(t)
	member := env.CreateMember(devserver.MemberOptions{})
	rotateKeys(t)
	keyring, err := loadKeyring()
	require.NoError(t, err)
	service := &auth.Service{DB: env.DB, Clock: env.Clock, Keyring: keyring}

	tokens, err := service.Refresh(t.Context(), member.RefreshToken)
	require.NoError(t, err)
	principal, err := service.Authenticate(t.Context(), tokens.AccessToken)
	require.NoError(t, err)
	header := apiclient.SignWithCode(member.CodeKey, "POST", "/transfers", member.SessionID, nil)

	assert.NoError(t, service.VerifyConfirmation(t.Context(), principal, auth.SignedRequest{Header: header, Method: "POST", URI: "/transfers"}))
}

func TestReencrypt_SkipsDataUnderCurrentKey(t *testing.T) {
	createPendingProspect(startEnv(t))
	rotateKeys(t)

	assert.Equal(t, "re-encrypted code_key_count=0 photo_count=0\n", requireSuccess(t, "reencrypt"))
}
