package onboarding_test

import (
	"encoding/hex"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/onboarding"
	"florin/server/internal/user"
)

func createProspect(t *testing.T, country string) (*testenv.Env, *devserver.Member) {
	t.Helper()
	env := testenv.New(t)
	return env, env.CreateProspect(devserver.MemberOptions{ResidenceCountry: country})
}

func rejectCheck(t *testing.T, env *testenv.Env, prospect *devserver.Member) {
	t.Helper()
	require.NoError(t, env.App.Services.Onboarding.Reject(t.Context(), prospect.UserID, "document_expired", "test-operator"))
}

func TestSubmitCheck_StoresDetailsAsPending(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")

	me := testenv.Decode[apigen.Me](env.SubmitIdentityCheck(prospect, nil))

	assert.EqualValues(t, "pending", me.KYCStatus)
	assert.Equal(t, "1990-05-17", me.DateOfBirth.String())
	assert.Equal(t, &apigen.HomeAddress{Line1: "3 place Bellecour", City: "Lyon", PostalCode: "69002"}, me.Address)
}

func TestSubmitCheck_NamesInvalidFieldAndUsesNoAttempt(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")

	for _, testCase := range []struct {
		field, value   string
		expectedStatus int
		expectedCode   string
	}{
		{"firstName", "", 400, "invalid_name"},
		{"lastName", strings.Repeat("a", 61), 400, "invalid_name"},
		{"dateOfBirth", "1990-02-30", 400, "invalid_date_of_birth"},
		{"dateOfBirth", "2009-01-13", 422, "under_minimum_age"},
		{"postalCode", "?", 400, "invalid_address"},
		{"city", "Ly\x00on", 400, "invalid_request"},
		{"line1", strings.Repeat("a", 513), 400, "invalid_request"},
		{"documentType", "driving_licence", 400, "invalid_request"},
		{"documentCountry", "DE", 422, "document_country_mismatch"},
		{"documentPhoto", "%PDF-1.7", 400, "image_invalid"},
		{"selfie", "", 400, "image_invalid"},
		{"selfie", env.EncodePhoto() + strings.Repeat("x", 10<<20), 413, "image_too_large"},
	} {
		response := env.SubmitIdentityCheck(prospect, map[string]string{testCase.field: testCase.value})

		assert.Equal(t, &testCase.field, response.RequireError(testCase.expectedStatus, testCase.expectedCode).Field)
	}
	assert.Equal(t, 3, env.GetMe(prospect).KYCAttemptsLeft)
}

func TestSubmitCheck_RejectsBodyThatIsNotAForm(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")

	for _, contentType := range []string{"application/json", "multipart/form-data", "multipart/form-data; boundary=x"} {
		response := env.SendRequest(apiclient.Request{
			Method: http.MethodPost, Path: "/kyc", Body: []byte("{}"), AccessToken: prospect.AccessToken,
			Header: http.Header{"Content-Type": {contentType}},
		})

		assert.Equal(t, 400, response.Status, contentType)
	}
}

func TestSubmitCheck_AcceptsFrenchDocumentInOverseasRegion(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "RE")

	env.SubmitIdentityCheck(prospect, map[string]string{"documentCountry": "FR"}).RequireSuccess()
}

func TestSubmitCheck_EncryptsPhotos(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")

	env.SubmitIdentityCheck(prospect, nil).RequireSuccess()

	dump := env.DumpDatabase()
	assert.Equal(t, 2, strings.Count(dump, "identity_photos "))
	assert.NotContains(t, dump, hex.EncodeToString([]byte(env.EncodePhoto())))
}

func TestSubmitCheck_StoresPhotoWithoutMetadata(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")

	env.SubmitIdentityCheck(prospect, map[string]string{"selfie": env.EncodePhoto() + "GPS 48.8566 2.3522"}).RequireSuccess()

	check, err := onboarding.GetLatestCheck(env.DB, prospect.UserID)
	require.NoError(t, err)
	photos, err := onboarding.DecryptPhotos(env.DB, env.App.Services.Onboarding.Keyring, check.ID)
	require.NoError(t, err)
	assert.Equal(t, env.EncodePhoto(), string(photos[onboarding.PhotoSelfie].Data))
}

func TestSubmitCheck_AcceptsOneOfConcurrentSubmissions(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")

	errorCodes := testenv.RunConcurrently(3, func(int) string { return env.SubmitIdentityCheck(prospect, nil).GetErrorCode() })

	assert.ElementsMatch(t, []string{"", "kyc_already_submitted", "kyc_already_submitted"}, errorCodes)
}

func TestSubmitCheck_AllowsThreeAttemptsInAll(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")
	for range 3 {
		env.SubmitIdentityCheck(prospect, nil).RequireSuccess()
		rejectCheck(t, env, prospect)
	}

	env.SubmitIdentityCheck(prospect, nil).RequireError(422, "kyc_attempts_exceeded")
}

func TestSubmitCheck_RefusesUserWhoRequestedDeletion(t *testing.T) {
	t.Parallel()
	env, prospect := createProspect(t, "FR")
	require.NoError(t, user.MarkDeletionRequested(env.DB, prospect.UserID, env.Clock.Now()))

	env.SubmitIdentityCheck(prospect, nil).RequireError(422, "account_closed")
}
