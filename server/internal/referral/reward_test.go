package referral_test

import (
	"cmp"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/referral"
	"florin/server/internal/user"
)

// createPendingInvitee returns a prospect with the code of inviter and a pending identity check.
func createPendingInvitee(env *testenv.Env, inviter *devserver.Member, options devserver.MemberOptions) *devserver.Member {
	invitee := env.CreateProspect(options)
	attachCode(env, invitee, inviter.ReferralCode).RequireSuccess()
	name := map[string]string{"firstName": cmp.Or(options.FirstName, "Inès"), "lastName": cmp.Or(options.LastName, "Moreau")}
	env.SubmitIdentityCheck(invitee, name).RequireSuccess()
	return invitee
}

func listStatuses(env *testenv.Env, inviter *devserver.Member) []string {
	var statuses []string
	for _, listed := range getOverview(env, inviter).Referrals {
		statuses = append(statuses, string(listed.Status))
	}
	return statuses
}

func getSubscription(env *testenv.Env, member *devserver.Member) apigen.Subscription {
	return testenv.Decode[apigen.PlanOverview](env.Get(member, "/plan")).Subscription
}

func deleteMember(env *testenv.Env, member *devserver.Member, waitDuration time.Duration) {
	env.SendConfirmed(member, http.MethodPost, "/deletion", struct{}{}).RequireSuccess()
	env.Clock.Advance(waitDuration)
	env.RunPeriodicTasks()
}

func registerCode(env *testenv.Env, member *devserver.Member) {
	member.CodeKey = make([]byte, 32)
	env.Send(member, http.MethodPost, "/confirmation-keys", apigen.KeyRegistration{EnrollmentToken: member.EnrollmentToken, CodeKey: member.CodeKey}).RequireSuccess()
}

func TestQualify_GrantsNothingBeforeApproval(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})

	createPendingInvitee(env, inviter, devserver.MemberOptions{})

	assert.Equal(t, []string{"signed_up"}, listStatuses(env, inviter))
	assert.Equal(t, apigen.PlanNameFree, getSubscription(env, inviter).Plan)
}

func TestQualify_GrantsTwoMonthsForCodeGivenAtSignUp(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	invitee := env.SignUp(apigen.SignUpRequest{
		ResidenceCountry: "FR", Email: "ines@example.com", Phone: "+33612345678", Password: "correct-horse-battery",
		DeviceID: "invitee-device", ReferralCode: &inviter.ReferralCode,
	})
	env.SubmitIdentityCheck(invitee, nil).RequireSuccess()

	env.ApproveIdentity(invitee)

	assert.Equal(t, "2027-03-12", getSubscription(env, inviter).CurrentPeriodEnd.String())
}

func TestQualify_RewardsConcurrentApprovalsOnce(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	invitee := createPendingInvitee(env, inviter, devserver.MemberOptions{})

	testenv.RunConcurrently(4, func(int) error { return env.App.Services.Onboarding.Approve(t.Context(), invitee.UserID, "operator") })

	assert.Equal(t, "2027-03-12", getSubscription(env, inviter).CurrentPeriodEnd.String())
}

func TestQualify_IgnoresDecidedReferral(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	invitee := createPendingInvitee(env, inviter, devserver.MemberOptions{})
	env.ApproveIdentity(invitee)

	require.NoError(t, env.DB.Transaction(func(tx *gorm.DB) error {
		approvedUser, err := user.Lock(tx, invitee.UserID)
		require.NoError(t, err)
		_, err = referral.Qualify(tx, approvedUser, env.Clock.Now())
		return err
	}))

	assert.Equal(t, []string{"rewarded"}, listStatuses(env, inviter))
	assert.Equal(t, "2027-03-12", getSubscription(env, inviter).CurrentPeriodEnd.String())
}

func TestQualify_AddsUpRewardsOfDifferentInvitees(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})

	env.ApproveIdentity(createPendingInvitee(env, inviter, devserver.MemberOptions{FirstName: "Inès"}))
	env.ApproveIdentity(createPendingInvitee(env, inviter, devserver.MemberOptions{FirstName: "Théo"}))

	assert.Equal(t, 4, getOverview(env, inviter).MonthsEarned)
}

func TestQualify_VoidsSignUpDeviceOfAnotherMember(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	env.CreateMember(devserver.MemberOptions{DeviceID: "shared-device"})

	env.ApproveIdentity(createPendingInvitee(env, inviter, devserver.MemberOptions{DeviceID: "shared-device"}))

	assert.Equal(t, []string{"void"}, listStatuses(env, inviter))
	assert.Equal(t, apigen.PlanNameFree, getSubscription(env, inviter).Plan)
}

func TestQualify_VoidsDeviceOnWhichInviterSignedIn(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	env.SignIn(inviter, "second-device")

	env.ApproveIdentity(createPendingInvitee(env, inviter, devserver.MemberOptions{DeviceID: "second-device"}))

	assert.Equal(t, []string{"void"}, listStatuses(env, inviter))
}

func TestQualify_VoidsSecondAccountOfInviterButOpensIt(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateProspect(devserver.MemberOptions{})
	env.SubmitIdentityCheck(inviter, nil).RequireSuccess()
	env.ApproveIdentity(inviter)
	invitee := createPendingInvitee(env, inviter, devserver.MemberOptions{FirstName: "INES", LastName: "moreau"})

	env.ApproveIdentity(invitee)

	assert.Equal(t, []string{"void"}, listStatuses(env, inviter))
	assert.Equal(t, ledger.AccountActive, env.GetAccount(invitee.UserID).Status)
}

func TestQualify_RewardsOneOfTwoConcurrentAccountsOfOneIdentity(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	invitees := []*devserver.Member{
		createPendingInvitee(env, inviter, devserver.MemberOptions{}),
		createPendingInvitee(env, inviter, devserver.MemberOptions{}),
	}

	testenv.RunConcurrently(2, func(index int) error {
		return env.App.Services.Onboarding.Approve(t.Context(), invitees[index].UserID, "operator")
	})

	assert.ElementsMatch(t, []string{"rewarded", "void"}, listStatuses(env, inviter))
}

func TestQualify_VoidsIdentityThatWasRewardedAndPurged(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	firstAccount := createPendingInvitee(env, inviter, devserver.MemberOptions{})
	env.ApproveIdentity(firstAccount)
	registerCode(env, firstAccount)
	deleteMember(env, firstAccount, 6*365*24*time.Hour)

	env.ApproveIdentity(createPendingInvitee(env, inviter, devserver.MemberOptions{}))

	assert.Equal(t, []string{"void", "rewarded"}, listStatuses(env, inviter))
}

func TestQualify_VoidsWhenInviterHasClosedAccount(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	invitee := createPendingInvitee(env, inviter, devserver.MemberOptions{})
	env.SendConfirmed(inviter, http.MethodPost, "/closure", struct{}{}).RequireSuccess()

	env.ApproveIdentity(invitee)

	assert.Equal(t, []string{"void"}, listStatuses(env, inviter))
}

func TestEraseUserData_KeepsRewardWithoutInviteeName(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	invitee := createPendingInvitee(env, inviter, devserver.MemberOptions{})
	env.ApproveIdentity(invitee)
	registerCode(env, invitee)

	deleteMember(env, invitee, 8*24*time.Hour)

	overview := getOverview(env, inviter)
	assert.Equal(t, 2, overview.MonthsEarned)
	assert.Nil(t, overview.Referrals[0].InviteeName)
}
