package recovery_test

import (
	"net/http"
	"testing"
	"time"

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
	return env, env.CreateMember(devserver.MemberOptions{})
}

func startReset(env *testenv.Env, email string) testenv.Response {
	return env.Send(nil, http.MethodPost, "/recovery/password", apigen.PasswordResetRequest{Email: email})
}

func completeReset(env *testenv.Env, resetToken, password string) testenv.Response {
	return env.Send(nil, http.MethodPut, "/recovery/password", apigen.PasswordReset{ResetToken: resetToken, NewPassword: password, DeviceID: "phone"})
}

func reportLostPhone(env *testenv.Env, email, password string) testenv.Response {
	return env.Send(nil, http.MethodPost, "/recovery/lost-phone", apigen.LostPhoneRequest{Email: email, Password: password})
}

func TestPasswordReset_NeedsEmailCodeThenSMSCode(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	verification := testenv.Decode[apigen.Verification](startReset(env, member.Email))
	assert.Empty(t, env.Inbox.ListItems(member.Phone))

	afterEmail := testenv.Decode[apigen.VerificationResult](env.SendCode(verification, env.GetLatestMessage(member.Email).Code))
	afterSMS := testenv.Decode[apigen.VerificationResult](env.SendCode(verification, env.GetLatestMessage(member.Phone).Code))

	assert.Nil(t, afterEmail.ResetToken)
	assert.NotNil(t, afterSMS.ResetToken)
}

func TestPasswordReset_RepliesAlikeToUnknownAddress(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	for _, email := range []string{member.Email, "nobody@example.com"} {
		step := testenv.Decode[apigen.Verification](startReset(env, email))

		assert.Equal(t, []any{apigen.VerificationChannelEmail, email, 1, 2}, []any{step.Channel, step.Destination, step.Step, step.StepCount})
		env.Send(nil, http.MethodPost, "/otp/resend", apigen.OTPResendRequest{VerificationID: step.ID}).RequireError(429, "otp_resend_too_soon")
	}
}

func TestPasswordReset_RefusesGuessedCodeOfUnknownAddress(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	verification := testenv.Decode[apigen.Verification](startReset(env, "nobody@example.com"))
	codeHash := env.App.Services.OTP.Keyring.Hash("otp", []byte(verification.ID.String()+"\n0\nnobody@example.com\n482913"))
	require.NoError(t, env.DB.Exec("UPDATE verifications SET code_hash = ?", codeHash).Error)

	env.SendCode(verification, "482913").RequireError(422, "otp_incorrect")
}

func TestPasswordReset_SendsNoCodeToUnknownAddress(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	startReset(env, "nobody@example.com").RequireSuccess()

	received := env.GetLatestMessage("nobody@example.com")
	assert.Equal(t, "No Florin account uses this address", received.Subject)
	assert.Empty(t, received.Code)
}

func TestResetPassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.ResetPassword(member, newPassword)

	reportLostPhone(env, member.Email, member.Password).RequireError(422, "invalid_credentials")
	reportLostPhone(env, member.Email, newPassword).RequireSuccess()
}

func TestResetPassword_RevokesEverySession(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	otherDevice := env.SignIn(member, "other-phone")

	env.ResetPassword(member, newPassword)

	env.Get(member, "/me").RequireError(401, "unauthorized")
	env.Get(otherDevice, "/me").RequireError(401, "unauthorized")
}

func TestResetPassword_SendsNotice(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.ResetPassword(member, newPassword)

	assert.Contains(t, env.ListSubjects(member.Email), "Your Florin password was reset")
}

func TestResetPassword_AcceptsTokenOnce(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	resetToken := *env.CompleteVerification(startReset(env, member.Email)).ResetToken

	errorCodes := testenv.RunConcurrently(2, func(int) string { return completeReset(env, resetToken, newPassword).GetErrorCode() })

	assert.ElementsMatch(t, []string{"", "verification_expired"}, errorCodes)
}

func TestResetPassword_KeepsTokenAfterShortPassword(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	resetToken := *env.CompleteVerification(startReset(env, member.Email)).ResetToken

	completeReset(env, resetToken, "short").RequireError(400, "password_too_short")

	completeReset(env, resetToken, newPassword).RequireSuccess()
}

func TestResetPassword_RestrictsContactChangesFor24Hours(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	session := env.ResetPassword(member, newPassword)

	for _, response := range []testenv.Response{
		env.SendConfirmed(session, http.MethodPost, "/me/email", apigen.EmailChange{Email: "new@example.com"}),
		env.SendConfirmed(session, http.MethodPost, "/me/phone", apigen.PhoneChange{Phone: "+33612345678"}),
		env.SendConfirmed(session, http.MethodPut, "/me/address", apigen.HomeAddress{Line1: "1 quai Perrache", City: "Lyon", PostalCode: "69002"}),
	} {
		refusal := response.RequireError(403, "temporarily_restricted")

		assert.Equal(t, "2027-01-13 10h", refusal.RetryAt.Format("2006-01-02 15h"))
	}
}

func TestResetPassword_LiftsRestrictionAfter24Hours(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	session := env.ResetPassword(member, newPassword)
	assert.NotNil(t, env.GetMe(session).RestrictedUntil)

	env.Clock.Advance(24 * time.Hour)

	assert.Nil(t, env.GetMe(session).RestrictedUntil)
	env.SendConfirmed(session, http.MethodPost, "/me/email", apigen.EmailChange{Email: "new@example.com"}).RequireSuccess()
}

func TestLostPhone_RevokesSessionsAndGrantsNoAccess(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	result := env.CompleteVerification(reportLostPhone(env, member.Email, member.Password))

	assert.Equal(t, apigen.VerificationResult{}, result)
	env.Get(member, "/me").RequireError(401, "unauthorized")
}

func TestLostPhone_FreezesCards(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.CompleteVerification(reportLostPhone(env, member.Email, member.Password))

	cards := testenv.Decode[apigen.CardList](env.Get(env.SignIn(member, "new-phone"), "/cards")).Cards
	assert.EqualValues(t, "frozen", cards[0].Status)
}

func TestLostPhone_SendsNothingToPhone(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.CompleteVerification(reportLostPhone(env, member.Email, member.Password))

	assert.Empty(t, env.ListSubjects(member.Phone))
}

func TestLostPhone_ChangesNothingBeforeCode(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	reportLostPhone(env, member.Email, member.Password).RequireSuccess()

	env.Get(member, "/me").RequireSuccess()
}
