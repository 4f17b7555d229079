package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

func registerKey(env *testenv.Env, session *devserver.Member, enrollmentToken string, codeKey []byte) testenv.Response {
	return env.Send(session, http.MethodPost, "/confirmation-keys", apigen.KeyRegistration{EnrollmentToken: enrollmentToken, CodeKey: codeKey})
}

func TestRegisterKeys_EnablesBothConfirmations(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	session := env.SignIn(member, "second-phone")
	privateKey, change := generateBiometricKey(t, 2048)

	env.Send(session, http.MethodPost, "/confirmation-keys", apigen.KeyRegistration{
		EnrollmentToken: session.EnrollmentToken, CodeKey: otherCodeKey, BiometricPublicKey: &change.BiometricPublicKey,
	}).RequireSuccess()

	sendProtected(env, session, signWithCode(otherCodeKey)).RequireSuccess()
	sendProtected(env, session, signWithBiometrics(t, privateKey)).RequireSuccess()
}

func TestRegisterKeys_RequiresEnrollmentTokenOfSameSession(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	session := env.SignIn(member, "second-phone")

	for _, token := range []string{"", session.AccessToken, member.EnrollmentToken} {
		registerKey(env, session, token, otherCodeKey).RequireError(403, "enrollment_expired")
	}

	assert.False(t, env.GetMe(session).HasCodeKey)
}

func TestRegisterKeys_RefusesSecondKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	registerKey(env, member, member.EnrollmentToken, otherCodeKey).RequireError(409, "keys_already_registered")
}

func TestRegisterKeys_AcceptsRetryWithSameKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	registerKey(env, member, member.EnrollmentToken, member.CodeKey).RequireSuccess()
}

func TestStartEnrollment_GivesNewTokenForSMSCode(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	session := env.SignIn(member, "second-phone")

	result := env.CompleteVerification(env.Send(session, http.MethodPost, "/confirmation-keys/enrollment", nil))

	registerKey(env, session, *result.EnrollmentToken, otherCodeKey).RequireSuccess()
}

func TestStartEnrollment_RefusesSessionWithKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.Send(member, http.MethodPost, "/confirmation-keys/enrollment", nil).RequireError(409, "keys_already_registered")
}

func TestChangeCodeKey_ReplacesPreviousKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.SendConfirmed(member, http.MethodPut, "/confirmation-keys/code", apigen.CodeKeyChange{CodeKey: otherCodeKey}).RequireSuccess()

	sendProtected(env, member, signWithCode(otherCodeKey)).RequireSuccess()
	sendProtected(env, member, signWithCode(member.CodeKey)).RequireError(403, "invalid_signature")
}

func TestSetBiometricKey_RejectsShortKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	_, change := generateBiometricKey(t, 1024)

	env.SendConfirmed(member, http.MethodPut, "/confirmation-keys/biometric", change).RequireError(400, "invalid_request")
}

func TestRemoveBiometricKey_StopsBiometricConfirmations(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	privateKey := enableBiometrics(t, env, member)

	env.SendConfirmed(member, http.MethodDelete, "/confirmation-keys/biometric", nil).RequireSuccess()

	sendProtected(env, member, signWithBiometrics(t, privateKey)).RequireError(403, "invalid_signature")
}
