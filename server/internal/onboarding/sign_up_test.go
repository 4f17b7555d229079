package onboarding_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

func buildSignUp() apigen.SignUpRequest {
	return apigen.SignUpRequest{
		ResidenceCountry: "FR", Email: "ines@example.com", Phone: "+33612345678", Password: "a long passphrase", DeviceID: "phone",
	}
}

func startSignUp(env *testenv.Env, request apigen.SignUpRequest) apigen.Verification {
	return testenv.Decode[apigen.Verification](env.Send(nil, http.MethodPost, "/signup", request))
}

func TestSignUp_CreatesProspectWithNormalizedContacts(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	request := buildSignUp()
	request.ResidenceCountry, request.Email, request.Phone = "gb", " Name@Example.com ", "07400 123456"

	me := env.GetMe(env.SignUp(request))

	assert.Equal(t, "name@example.com", me.Email)
	assert.Equal(t, "+447400123456", me.Phone)
	assert.EqualValues(t, "GBP", me.Currency)
	assert.EqualValues(t, "none", me.KYCStatus)
}

func TestSignUp_NamesInvalidFieldAndSendsNothing(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	for _, testCase := range []struct {
		change         func(*apigen.SignUpRequest)
		expectedStatus int
		expectedCode   string
		expectedField  string
	}{
		{func(r *apigen.SignUpRequest) { r.ResidenceCountry = "US" }, 422, "country_not_eligible", "residenceCountry"},
		{func(r *apigen.SignUpRequest) { r.Email = "ines@example" }, 400, "invalid_email", "email"},
		{func(r *apigen.SignUpRequest) { r.Phone = "06 12" }, 400, "invalid_phone", "phone"},
		{func(r *apigen.SignUpRequest) { r.Password = "1234567" }, 400, "password_too_short", "password"},
		{func(r *apigen.SignUpRequest) { r.Password = strings.Repeat("é", 37) }, 400, "password_too_long", "password"},
		{func(r *apigen.SignUpRequest) { r.ReferralCode = new("UNKNOWN2") }, 422, "referral_code_invalid", "referralCode"},
		{func(r *apigen.SignUpRequest) { r.DeviceName = new("Pixel\x00") }, 400, "invalid_request", "deviceName"},
	} {
		request := buildSignUp()
		testCase.change(&request)

		refusal := env.Send(nil, http.MethodPost, "/signup", request).RequireError(testCase.expectedStatus, testCase.expectedCode)

		assert.Equal(t, &testCase.expectedField, refusal.Field)
	}
	assert.Empty(t, env.Inbox.ListItems(""))
}

func TestSignUp_SendsCodeInChosenLanguage(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	request := buildSignUp()
	request.Language = new(apigen.LanguageFr)

	startSignUp(env, request)

	assert.Contains(t, env.GetLatestMessage(request.Phone).Body, "est votre code Florin pour ouvrir votre compte")
}

func TestSignUp_AttachesLowerCaseReferralCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	request := buildSignUp()
	request.ReferralCode = new(" " + strings.ToLower(inviter.ReferralCode))

	result := env.CompleteVerification(env.Send(nil, http.MethodPost, "/signup", request))

	assert.Equal(t, &inviter.UserID, result.Session.User.ReferredBy)
}

func TestSignUp_IsNotBlockedByAbandonedSignUp(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.SendLatestCode(startSignUp(env, buildSignUp())).RequireSuccess()

	prospect := env.SignUp(buildSignUp())

	assert.Equal(t, "ines@example.com", prospect.Email)
}

func TestSignUp_RevealsPhoneInUseOnlyAfterCorrectCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.CreateMember(devserver.MemberOptions{Phone: "+33612345678"})

	verification := startSignUp(env, buildSignUp())

	env.SendLatestCode(verification).RequireError(409, "phone_in_use")
}

func TestSignUp_RevealsEmailInUseOnlyAfterCorrectCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.CreateMember(devserver.MemberOptions{Email: "ines@example.com"})
	verification := startSignUp(env, buildSignUp())

	env.SendLatestCode(verification).RequireSuccess()

	env.SendLatestCode(verification).RequireError(409, "email_in_use")
}

func TestSignUp_RefusesPhoneThatAnotherSignUpCompletedFirst(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	slower := startSignUp(env, buildSignUp())
	env.SendLatestCode(slower).RequireSuccess()
	fasterRequest := buildSignUp()
	fasterRequest.Email = "faster@example.com"
	env.SignUp(fasterRequest)

	env.SendCode(slower, env.GetLatestMessage("ines@example.com").Code).RequireError(409, "phone_in_use")
}
