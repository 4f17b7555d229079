package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/database"
)

type result struct {
	exitCode    int
	output      string
	errorOutput string
}

// startEnv points the tool's environment variables at a new test server.
func startEnv(t *testing.T) *testenv.Env {
	t.Helper()
	env := testenv.New(t)
	for name, value := range map[string]string{
		"ADMIN_OPERATOR":         "nadia",
		"DATABASE_URL":           env.Storage.DatabaseURL,
		"REDIS_URL":              env.Storage.RedisURL,
		"ENCRYPTION_KEYS":        devserver.Keys.EncryptionKeys[0],
		"HASH_KEY":               devserver.Keys.HashKey,
		"PARTNER_URL":            env.SimulatorURL,
		"PARTNER_API_KEY":        devserver.PartnerAPIKey,
		"PARTNER_WEBHOOK_SECRET": devserver.WebhookSecret,
	} {
		t.Setenv(name, value)
	}
	return env
}

func runAdmin(t *testing.T, args ...string) result {
	t.Helper()
	var output, errorOutput strings.Builder
	exitCode := runCLI(t.Context(), args, &output, &errorOutput)
	return result{exitCode, output.String(), errorOutput.String()}
}

func requireSuccess(t *testing.T, args ...string) string {
	t.Helper()
	outcome := runAdmin(t, args...)
	require.Equal(t, 0, outcome.exitCode, outcome.errorOutput)
	return outcome.output
}

func requireFailure(t *testing.T, expectedMessage string, args ...string) {
	t.Helper()
	outcome := runAdmin(t, args...)
	require.Equal(t, 1, outcome.exitCode, outcome.output)
	require.Contains(t, outcome.errorOutput, expectedMessage)
}

func TestRunCLI_PrintsUsageForWrongArguments(t *testing.T) {
	for _, args := range [][]string{{}, {"unknown"}, {"approve"}, {"reconcile", "extra"}} {
		outcome := runAdmin(t, args...)

		assert.Equal(t, 2, outcome.exitCode)
		assert.Contains(t, outcome.errorOutput, "approve <user-id>")
	}
}

func TestRunCLI_RequiresOperatorForChange(t *testing.T) {
	member := startEnv(t).CreateMember(devserver.MemberOptions{})
	t.Setenv("ADMIN_OPERATOR", "")

	requireFailure(t, "ADMIN_OPERATOR", "freeze", member.UserID.String(), "fraud report")
}

func TestFindUser_NormalizesContact(t *testing.T) {
	member := startEnv(t).CreateMember(devserver.MemberOptions{Email: "name@example.com", Phone: "+33612345678"})

	assert.Contains(t, requireSuccess(t, "find-user", "Name@Example.com"), member.UserID.String())
	assert.Contains(t, requireSuccess(t, "find-user", "+33 6 12 34 56 78"), member.UserID.String())
}

func TestMigrate_AppliesPendingMigration(t *testing.T) {
	databaseURL := testenv.NewStorage(t).DatabaseURL
	t.Setenv("DATABASE_URL", databaseURL)
	migrator, err := database.NewMigrator(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = migrator.Close() })
	require.NoError(t, migrator.Steps(-1))
	require.Error(t, database.CheckMigrated(databaseURL))

	requireSuccess(t, "migrate")

	assert.NoError(t, database.CheckMigrated(databaseURL))
}
