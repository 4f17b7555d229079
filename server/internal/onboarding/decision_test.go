package onboarding_test

import (
	"errors"
	"math/big"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/apperror"
	"florin/server/internal/audit"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/user"
)

func createPendingProspect(t *testing.T, country string) (*testenv.Env, *devserver.Member) {
	t.Helper()
	env, prospect := createProspect(t, country)
	env.SubmitIdentityCheck(prospect, map[string]string{"documentCountry": country}).RequireSuccess()
	return env, prospect
}

func approveCheck(t *testing.T, env *testenv.Env, prospect *devserver.Member) error {
	return env.App.Services.Onboarding.Approve(t.Context(), prospect.UserID, "test-operator")
}

func TestApprove_OpensEmptyEURAccountWithValidIBAN(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")

	require.NoError(t, approveCheck(t, env, prospect))

	account := testenv.Decode[apigen.Home](env.Get(prospect, "/home")).Account
	assert.EqualValues(t, "EUR", account.Currency)
	assert.Zero(t, account.BalanceMinor)
	require.Regexp(t, `^FR\d{25}$`, *account.IBAN)
	rearranged, _ := new(big.Int).SetString((*account.IBAN)[4:]+"1527"+(*account.IBAN)[2:4], 10)
	assert.Equal(t, int64(1), rearranged.Mod(rearranged, big.NewInt(97)).Int64())
}

func TestApprove_OpensGBPAccountWithSortCode(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "GB")

	require.NoError(t, approveCheck(t, env, prospect))

	account := env.GetAccount(prospect.UserID)
	assert.Regexp(t, `^\d{6} \d{8}$`, *account.SortCode+" "+*account.AccountNumber)
	assert.Nil(t, account.IBAN)
}

func TestApprove_TakesEffectOnceAmongConcurrentCalls(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")

	errs := testenv.RunConcurrently(6, func(int) error { return approveCheck(t, env, prospect) })

	require.NoError(t, errors.Join(errs...))
	assert.Len(t, testenv.Decode[apigen.CardList](env.Get(prospect, "/cards")).Cards, 1)
	assert.Equal(t, []string{"Your Florin account is open"}, env.ListSubjects(prospect.Email))
	records, err := audit.ListRecords(env.DB, prospect.UserID)
	require.NoError(t, err)
	assert.Len(t, records, 1)
}

func TestApprove_StaysPendingUntilPartnerAnswers(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")
	env.Simulator.Identity.IsUnavailable.Store(true)
	require.Error(t, approveCheck(t, env, prospect))
	require.EqualValues(t, "pending", env.GetMe(prospect).KYCStatus)

	env.Simulator.Identity.IsUnavailable.Store(false)
	require.NoError(t, approveCheck(t, env, prospect))

	assert.EqualValues(t, "approved", env.GetMe(prospect).KYCStatus)
}

func TestApprove_RefusesRejectedCheck(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")
	rejectCheck(t, env, prospect)

	assert.ErrorContains(t, approveCheck(t, env, prospect), "kyc_status=rejected")
}

func TestApprove_RefusesUserWhoRequestedDeletion(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")
	require.NoError(t, user.MarkDeletionRequested(env.DB, prospect.UserID, env.Clock.Now()))

	assert.EqualValues(t, "account_closed", apperror.GetCode(approveCheck(t, env, prospect)))
}

func TestApprove_TellsOpenApp(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")
	socket := env.ConnectEvents(env.URL, prospect)

	require.NoError(t, approveCheck(t, env, prospect))

	assert.EqualValues(t, "user_changed", socket.ReadEvent().Type)
}

func TestReject_GivesReasonAndAttemptsLeft(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")

	rejectCheck(t, env, prospect)

	me := env.GetMe(prospect)
	assert.EqualValues(t, "rejected", me.KYCStatus)
	assert.EqualValues(t, "document_expired", *me.KYCRejectionReason)
	assert.Equal(t, 2, me.KYCAttemptsLeft)
}

func TestReject_RefusesApprovedCheck(t *testing.T) {
	t.Parallel()
	env, prospect := createPendingProspect(t, "FR")
	env.ApproveIdentity(prospect)

	err := env.App.Services.Onboarding.Reject(t.Context(), prospect.UserID, "document_expired", "test-operator")

	assert.ErrorContains(t, err, "kyc_status=approved")
}
