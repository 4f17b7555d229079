package otp_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/apperror"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/message"
)

const (
	phone = "+33612345678"
	email = "ines@example.com"
)

type failingSender struct{}

func (failingSender) Send(context.Context, message.Message) error {
	return errors.New("connection refused")
}

func sendSignUp(env *testenv.Env) testenv.Response {
	return env.Send(nil, http.MethodPost, "/signup", apigen.SignUpRequest{
		ResidenceCountry: "FR", Email: email, Phone: phone, Password: "a long passphrase", DeviceID: "phone",
	})
}

// startSignUp returns the SMS step of a sign-up and its code.
func startSignUp(t *testing.T) (*testenv.Env, apigen.Verification, string) {
	t.Helper()
	env := testenv.New(t)
	verification := testenv.Decode[apigen.Verification](sendSignUp(env))
	return env, verification, env.GetLatestMessage(phone).Code
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func resendCode(env *testenv.Env, verification apigen.Verification) testenv.Response {
	return env.Send(nil, http.MethodPost, "/otp/resend", apigen.OTPResendRequest{VerificationID: verification.ID})
}

func changeDestination(env *testenv.Env, verification apigen.Verification, destination string) testenv.Response {
	return env.Send(nil, http.MethodPut, "/otp/destination", apigen.OTPDestinationRequest{VerificationID: verification.ID, Destination: destination})
}

func countOutcomes(errorCodes []string) map[string]int {
	counts := map[string]int{}
	for _, errorCode := range errorCodes {
		counts[errorCode]++
	}
	return counts
}

func TestVerify_AcceptsCodeBeforeFiveMinutes(t *testing.T) {
	t.Parallel()
	env, verification, code := startSignUp(t)
	env.Clock.Advance(4*time.Minute + 30*time.Second)

	env.SendCode(verification, code).RequireSuccess()
}

func TestVerify_RejectsCodeAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	env, verification, code := startSignUp(t)
	env.Clock.Advance(5 * time.Minute)

	env.SendCode(verification, code).RequireError(422, "otp_expired")
}

func TestVerify_AcceptsCorrectCodeOnFifthTry(t *testing.T) {
	t.Parallel()
	env, verification, code := startSignUp(t)
	for range 4 {
		env.SendCode(verification, getWrongCode(code)).RequireError(422, "otp_incorrect")
	}

	env.SendCode(verification, code).RequireSuccess()
}

func TestVerify_AllowsFiveConcurrentGuessesInAll(t *testing.T) {
	t.Parallel()
	env, verification, code := startSignUp(t)

	errorCodes := testenv.RunConcurrently(12, func(int) string { return env.SendCode(verification, getWrongCode(code)).GetErrorCode() })

	assert.Equal(t, map[string]int{"otp_incorrect": 4, "otp_attempts_exceeded": 8}, countOutcomes(errorCodes))
	env.SendCode(verification, code).RequireError(422, "otp_attempts_exceeded")
}

func TestVerify_AcceptsLastCodeOnce(t *testing.T) {
	t.Parallel()
	env, verification, smsCode := startSignUp(t)
	env.SendCode(verification, smsCode).RequireSuccess()

	errorCodes := testenv.RunConcurrently(4, func(int) string { return env.SendLatestCode(verification).GetErrorCode() })

	assert.Equal(t, 1, countOutcomes(errorCodes)[""])
}

func TestVerify_RejectsSMSCodeInEmailStep(t *testing.T) {
	t.Parallel()
	env, verification, smsCode := startSignUp(t)
	env.SendCode(verification, smsCode).RequireSuccess()

	env.SendCode(verification, smsCode).RequireError(422, "otp_incorrect")
}

func TestVerify_RejectsCodeOfAnotherPurpose(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	member := env.CreateMember(devserver.MemberOptions{})
	reset := testenv.Decode[apigen.Verification](env.Send(nil, http.MethodPost, "/recovery/password", apigen.PasswordResetRequest{Email: member.Email}))
	env.Send(nil, http.MethodPost, "/recovery/lost-phone", apigen.LostPhoneRequest{Email: member.Email, Password: member.Password}).RequireSuccess()

	env.SendLatestCode(reset).RequireError(422, "otp_incorrect")
}

func TestVerify_RejectsUnknownVerification(t *testing.T) {
	t.Parallel()

	testenv.New(t).SendCode(apigen.Verification{ID: uuid.New()}, "482913").RequireError(422, "verification_expired")
}

func TestVerify_KeepsCodeValidWhenNextCodeCannotBeSent(t *testing.T) {
	t.Parallel()
	env, verification, code := startSignUp(t)
	service := *env.App.Services.OTP
	service.Sender = failingSender{}

	_, err := service.Verify(t.Context(), verification.ID, code)

	assert.Equal(t, apperror.CodeServiceUnavailable, apperror.GetCode(err))
	env.SendCode(verification, code).RequireSuccess()
}

func TestStart_StoresNeitherCodeNorPassword(t *testing.T) {
	t.Parallel()
	env, _, code := startSignUp(t)

	assert.NotRegexp(t, fmt.Sprintf(`[(,"]%s[),"]|\\x%x|a long passphrase`, code, code), env.DumpDatabase())
}

func TestStart_CapsCodesPerDestinationAndDay(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for range 10 {
		sendSignUp(env).RequireSuccess()
	}

	refusal := sendSignUp(env).RequireError(429, "otp_limit_reached")

	assert.Equal(t, "2027-01-13T00:00:00Z", refusal.RetryAt.Format(time.RFC3339))
}

func TestResend_RefusesWithinSixtySeconds(t *testing.T) {
	t.Parallel()
	env, verification, _ := startSignUp(t)

	refusal := resendCode(env, verification).RequireError(429, "otp_resend_too_soon")

	assert.Equal(t, time.Minute, refusal.RetryAt.Sub(verification.ServerTime))
}

func TestResend_ReplacesCode(t *testing.T) {
	t.Parallel()
	env, verification, firstCode := startSignUp(t)
	env.Clock.Advance(time.Minute)

	resendCode(env, verification).RequireSuccess()

	env.SendCode(verification, firstCode).RequireError(422, "otp_incorrect")
	env.SendLatestCode(verification).RequireSuccess()
}

func TestResend_KeepsFailureCount(t *testing.T) {
	t.Parallel()
	env, verification, code := startSignUp(t)
	for range 4 {
		env.SendCode(verification, getWrongCode(code)).RequireError(422, "otp_incorrect")
	}
	env.Clock.Advance(time.Minute)

	resendCode(env, verification).RequireSuccess()

	env.SendCode(verification, getWrongCode(env.GetLatestMessage(phone).Code)).RequireError(422, "otp_attempts_exceeded")
}

func TestChangeDestination_SignsUpWithCorrectedContact(t *testing.T) {
	t.Parallel()
	env, verification, _ := startSignUp(t)

	result := env.CompleteVerification(changeDestination(env, verification, "07 81 23 45 67"))

	assert.Equal(t, "+33781234567", result.Session.User.Phone)
}

func TestChangeDestination_InvalidatesCodeOfPreviousContact(t *testing.T) {
	t.Parallel()
	env, verification, firstCode := startSignUp(t)

	changeDestination(env, verification, "07 81 23 45 67").RequireSuccess()

	env.SendCode(verification, firstCode).RequireError(422, "otp_incorrect")
}

func TestChangeDestination_AppliesResendIntervalToSameContact(t *testing.T) {
	t.Parallel()
	env, verification, _ := startSignUp(t)

	changeDestination(env, verification, "06 12 34 56 78").RequireError(429, "otp_resend_too_soon")
}

func TestChangeDestination_RefusesSignIn(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	member := env.CreateMember(devserver.MemberOptions{})
	request := apigen.SignInRequest{Email: member.Email, Password: member.Password, DeviceID: "phone"}
	verification := testenv.Decode[apigen.Verification](env.Send(nil, http.MethodPost, "/signin", request))

	changeDestination(env, verification, phone).RequireError(400, "invalid_request")

	assert.Empty(t, env.Inbox.ListItems(phone))
}

func TestDeleteExpired_RemovesContactsOfAbandonedSignUp(t *testing.T) {
	t.Parallel()
	env, _, _ := startSignUp(t)
	require.Contains(t, env.DumpDatabase(), email)
	env.Clock.Advance(time.Hour)

	env.RunPeriodicTasks()

	assert.NotContains(t, env.DumpDatabase(), email)
}
