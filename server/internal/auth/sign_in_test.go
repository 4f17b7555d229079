package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

const newDeviceSubject = "New sign-in to your Florin account"

func createMember(t *testing.T) (*testenv.Env, *devserver.Member) {
	t.Helper()
	env := testenv.New(t)
	return env, env.CreateMember(devserver.MemberOptions{DeviceID: "first-phone"})
}

func startSignIn(env *testenv.Env, email, password string) testenv.Response {
	return env.Send(nil, http.MethodPost, "/signin", apigen.SignInRequest{Email: email, Password: password, DeviceID: "second-phone"})
}

func TestSignIn_AsksForSMSCodeThenEmailCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	member := env.CreateMember(devserver.MemberOptions{Email: "name@example.com", Phone: "+33612345678"})

	smsStep := testenv.Decode[apigen.Verification](startSignIn(env, member.Email, member.Password))
	afterSMS := testenv.Decode[apigen.VerificationResult](env.SendCode(smsStep, env.GetLatestMessage("+33612345678").Code))
	afterEmail := testenv.Decode[apigen.VerificationResult](env.SendCode(smsStep, env.GetLatestMessage("name@example.com").Code))

	assert.Equal(t, "•••• 78", smsStep.Destination)
	assert.Nil(t, afterSMS.Session)
	assert.Equal(t, "name@example.com", afterSMS.Next.Destination)
	assert.Equal(t, member.UserID, afterEmail.Session.User.ID)
}

func TestSignIn_IgnoresLetterCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	member := env.CreateMember(devserver.MemberOptions{Email: "name@example.com"})

	result := env.CompleteVerification(startSignIn(env, " Name@Example.com ", member.Password))

	assert.Equal(t, member.UserID, result.Session.User.ID)
}

func TestSignIn_RepliesAlikeToWrongPasswordAndUnknownEmail(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	wrongPassword := startSignIn(env, member.Email, "wrong password").RequireError(422, "invalid_credentials")
	unknownEmail := startSignIn(env, "nobody@example.com", member.Password).RequireError(422, "invalid_credentials")

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestSignIn_Rejects72BytePasswordWithSuffix(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	member := env.CreateMember(devserver.MemberOptions{Password: strings.Repeat("p", 72)})

	startSignIn(env, member.Email, member.Password+"x").RequireError(422, "invalid_credentials")
	startSignIn(env, member.Email, member.Password).RequireSuccess()
}

func TestSignIn_LimitsPasswordAttemptsPerEmail(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	for range 10 {
		startSignIn(env, member.Email, "wrong password").RequireError(422, "invalid_credentials")
	}

	refusal := startSignIn(env, member.Email, member.Password).RequireError(429, "rate_limited")

	assert.Equal(t, "10:15:00", refusal.RetryAt.Format("15:04:05"))
}

func TestSignIn_LimitsAttemptsPerClientAddress(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for index := range 100 {
		startSignIn(env, fmt.Sprintf("nobody%d@example.com", index), "wrong password").RequireError(422, "invalid_credentials")
	}

	startSignIn(env, "another@example.com", "wrong password").RequireError(429, "rate_limited")
}

func TestSignIn_ReportsNewDeviceByEmail(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.SignIn(member, "iPhone 17")

	require.Contains(t, env.ListSubjects(member.Email), newDeviceSubject)
	assert.Contains(t, env.GetLatestMessage(member.Email).Body, `"iPhone 17"`)
}

func TestSignIn_DoesNotReportDeviceKnownBeforeSignOut(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	env.SignOut(member.AccessToken)

	env.SignIn(member, "first-phone")

	assert.NotContains(t, env.ListSubjects(member.Email), newDeviceSubject)
}

func TestSignIn_RevokesEarlierSessionOfSameDevice(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.SignIn(member, "first-phone")

	env.Get(member, "/me").RequireError(401, "unauthorized")
}

func TestSignIn_RevokesOldestSessionAboveTenDevices(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	for index := range 9 {
		env.SignIn(member, fmt.Sprintf("phone-%d", index))
	}
	env.Get(member, "/me").RequireSuccess()

	latest := env.SignIn(member, "eleventh-phone")

	env.Get(member, "/me").RequireError(401, "unauthorized")
	assert.Len(t, testenv.Decode[apigen.DeviceList](env.Get(latest, "/devices")).Items, 10)
}
