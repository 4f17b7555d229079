package auth_test

import (
	"bytes"
	"crypto"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

const protectedPath = "/me/address"

var (
	protectedBody = []byte(`{"line1":"1 quai Perrache","city":"Lyon","postalCode":"69002"}`)
	otherCodeKey  = bytes.Repeat([]byte{7}, 32)
)

func sendProtected(env *testenv.Env, member *devserver.Member, confirmation string) testenv.Response {
	return env.SendRequest(apiclient.Request{
		Method: http.MethodPut, Path: protectedPath, Body: protectedBody, AccessToken: member.AccessToken,
		Header: http.Header{"X-Confirmation": {confirmation}},
	})
}

func signWithCode(codeKey []byte) string {
	return apiclient.SignWithCode(codeKey, http.MethodPut, protectedPath, uuid.New(), protectedBody)
}

func signWithBiometrics(t *testing.T, privateKey *rsa.PrivateKey) string {
	t.Helper()
	nonce := uuid.New()
	digest := sha256.Sum256(fmt.Appendf(nil, "PUT\n%s\n%s\n%x", protectedPath, nonce, sha256.Sum256(protectedBody)))
	signature, err := rsa.SignPKCS1v15(nil, privateKey, crypto.SHA256, digest[:])
	require.NoError(t, err)
	return fmt.Sprintf("biometric:%s:%s", nonce, base64.StdEncoding.EncodeToString(signature))
}

func generateBiometricKey(t *testing.T, bitCount int) (*rsa.PrivateKey, apigen.BiometricKeyChange) {
	t.Helper()
	privateKey, err := rsa.GenerateKey(rand.Reader, bitCount)
	require.NoError(t, err)
	der, err := x509.MarshalPKIXPublicKey(&privateKey.PublicKey)
	require.NoError(t, err)
	return privateKey, apigen.BiometricKeyChange{BiometricPublicKey: base64.StdEncoding.EncodeToString(der)}
}

func enableBiometrics(t *testing.T, env *testenv.Env, member *devserver.Member) *rsa.PrivateKey {
	t.Helper()
	privateKey, change := generateBiometricKey(t, 2048)
	env.SendConfirmed(member, http.MethodPut, "/confirmation-keys/biometric", change).RequireSuccess()
	return privateKey
}

func TestVerifyConfirmation_RefusesAccessTokenAlone(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	sendProtected(env, member, "").RequireError(403, "confirmation_required")
}

func TestVerifyConfirmation_RejectsSignatureOfAnotherRequestOrKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	for _, confirmation := range []string{
		apiclient.SignWithCode(member.CodeKey, http.MethodPost, protectedPath, uuid.New(), protectedBody),
		apiclient.SignWithCode(member.CodeKey, http.MethodPut, protectedPath+"?x=1", uuid.New(), protectedBody),
		apiclient.SignWithCode(member.CodeKey, http.MethodPut, protectedPath, uuid.New(), []byte("{}")),
		signWithCode(otherCodeKey),
		"biometric:" + uuid.NewString() + ":",
		"code:not-a-uuid:AAAA",
		"code",
	} {
		sendProtected(env, member, confirmation).RequireError(403, "invalid_signature")
	}
}

func TestVerifyConfirmation_RejectsKeyOfAnotherSession(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	otherSession := env.SignIn(member, "second-phone")

	sendProtected(env, otherSession, signWithCode(member.CodeKey)).RequireError(403, "invalid_signature")
}

func TestVerifyConfirmation_RejectsEmptyKeyInSessionWithoutKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	sendProtected(env, env.SignIn(member, "second-phone"), signWithCode(nil)).RequireError(403, "invalid_signature")
}

func TestVerifyConfirmation_AcceptsNonceOnceAmongConcurrentRequests(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	confirmation := signWithCode(member.CodeKey)

	statuses := testenv.RunConcurrently(4, func(int) int { return sendProtected(env, member, confirmation).Status })

	assert.ElementsMatch(t, []int{200, 409, 409, 409}, statuses)
}

func TestVerifyConfirmation_RevokesSessionAfterTenBadSignaturesInARow(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	for range 10 {
		sendProtected(env, member, signWithCode(otherCodeKey)).RequireError(403, "invalid_signature")
	}

	env.Get(member, "/me").RequireError(401, "unauthorized")
}

func TestVerifyConfirmation_ResetsFailureCountOnGoodSignature(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	for range 9 {
		sendProtected(env, member, signWithCode(otherCodeKey)).RequireError(403, "invalid_signature")
	}

	sendProtected(env, member, signWithCode(member.CodeKey)).RequireSuccess()
	sendProtected(env, member, signWithCode(otherCodeKey)).RequireError(403, "invalid_signature")

	env.Get(member, "/me").RequireSuccess()
}

func TestVerifyConfirmation_AcceptsRegisteredBiometricKeyOnly(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	registeredKey := enableBiometrics(t, env, member)
	otherKey, _ := generateBiometricKey(t, 2048)

	sendProtected(env, member, signWithBiometrics(t, registeredKey)).RequireSuccess()
	sendProtected(env, member, signWithBiometrics(t, otherKey)).RequireError(403, "invalid_signature")
}
