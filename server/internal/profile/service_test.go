package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

const newPassword = "a new passphrase"

func createMember(t *testing.T) (*testenv.Env, *devserver.Member) {
	t.Helper()
	env := testenv.New(t)
	return env, env.CreateMember(devserver.MemberOptions{Email: "old@example.com"})
}

func startEmailChange(env *testenv.Env, member *devserver.Member, email string) testenv.Response {
	return env.SendConfirmed(member, http.MethodPost, "/me/email", apigen.EmailChange{Email: email})
}

func startPhoneChange(env *testenv.Env, member *devserver.Member, phone string) testenv.Response {
	return env.SendConfirmed(member, http.MethodPost, "/me/phone", apigen.PhoneChange{Phone: phone})
}

func changePassword(env *testenv.Env, member *devserver.Member, currentPassword string) testenv.Response {
	return env.SendConfirmed(member, http.MethodPut, "/me/password", apigen.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func startSignIn(env *testenv.Env, email, password string) testenv.Response {
	return env.Send(nil, http.MethodPost, "/signin", apigen.SignInRequest{Email: email, Password: password, DeviceID: "other-phone"})
}

func TestEmailChange_TakesEffectOnlyAfterCodeOfNewAddress(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	verification := testenv.Decode[apigen.Verification](startEmailChange(env, member, " New@Example.com"))
	require.Equal(t, "old@example.com", env.GetMe(member).Email)

	env.SendCode(verification, env.GetLatestMessage("new@example.com").Code).RequireSuccess()

	assert.Equal(t, "new@example.com", env.GetMe(member).Email)
}

func TestEmailChange_TellsPreviousAddress(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.CompleteVerification(startEmailChange(env, member, "new@example.com"))

	assert.Contains(t, env.ListSubjects("old@example.com"), "Your Florin e-mail address has changed")
}

func TestEmailChange_RevealsAddressInUseOnlyAfterCorrectCode(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	other := env.CreateMember(devserver.MemberOptions{})

	verification := testenv.Decode[apigen.Verification](startEmailChange(env, member, other.Email))

	env.SendLatestCode(verification).RequireError(409, "email_in_use")
}

func TestEmailChange_RefusesCurrentAddress(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	startEmailChange(env, member, "OLD@example.com").RequireError(422, "contact_unchanged")
}

func TestEmailChange_IsCancelledBySignOut(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	verification := testenv.Decode[apigen.Verification](startEmailChange(env, member, "new@example.com"))

	env.SignOut(member.AccessToken)

	env.SendLatestCode(verification).RequireError(422, "verification_expired")
}

func TestPhoneChange_StoresNationalNumberAndSendsNoticeInMembersLanguage(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	env.Send(member, http.MethodPut, "/me/language", apigen.LanguageChange{Language: "fr"}).RequireSuccess()

	env.CompleteVerification(startPhoneChange(env, member, "06 12 34 56 78"))

	assert.Equal(t, "+33612345678", env.GetMe(member).Phone)
	assert.Contains(t, env.ListSubjects(member.Email), "Votre numéro de téléphone Florin a changé")
}

func TestPhoneChange_CancelsCodeSentToPreviousNumber(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	signIn := testenv.Decode[apigen.Verification](startSignIn(env, member.Email, member.Password))

	env.CompleteVerification(startPhoneChange(env, member, "06 12 34 56 78"))

	env.SendCode(signIn, env.GetLatestMessage(member.Phone).Code).RequireError(422, "verification_expired")
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	changePassword(env, member, member.Password).RequireSuccess()

	startSignIn(env, member.Email, member.Password).RequireError(422, "invalid_credentials")
	startSignIn(env, member.Email, newPassword).RequireSuccess()
}

func TestChangePassword_RevokesOtherSessionsOnly(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	otherDevice := env.SignIn(member, "other-phone")

	changePassword(env, member, member.Password).RequireSuccess()

	env.Get(otherDevice, "/me").RequireError(401, "unauthorized")
	env.Get(member, "/me").RequireSuccess()
}

func TestChangePassword_CancelsSignInWithPreviousPassword(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	signIn := testenv.Decode[apigen.Verification](startSignIn(env, member.Email, member.Password))

	changePassword(env, member, member.Password).RequireSuccess()

	env.SendLatestCode(signIn).RequireError(422, "verification_expired")
}

func TestChangePassword_RequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	refusal := changePassword(env, member, "wrong password").RequireError(422, "incorrect_password")

	assert.Equal(t, "currentPassword", *refusal.Field)
}

func TestChangeAddress_StoresNormalizedAddress(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.SendConfirmed(member, http.MethodPut, "/me/address", apigen.HomeAddress{Line1: " 1  quai Perrache", City: "Lyon", PostalCode: "69002"}).RequireSuccess()

	assert.Equal(t, &apigen.HomeAddress{Line1: "1 quai Perrache", City: "Lyon", PostalCode: "69002"}, env.GetMe(member).Address)
}
