package referral_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

func attachCode(env *testenv.Env, invitee *devserver.Member, code string) testenv.Response {
	return env.Send(invitee, http.MethodPost, "/referrals", apigen.ReferralCodeAttachment{ReferralCode: code})
}

func getOverview(env *testenv.Env, member *devserver.Member) apigen.ReferralOverview {
	return testenv.Decode[apigen.ReferralOverview](env.Get(member, "/referrals"))
}

func TestAttachCode_IgnoresLetterCaseAndSpaces(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter, invitee := env.CreateMember(devserver.MemberOptions{}), env.CreateProspect(devserver.MemberOptions{})

	attachCode(env, invitee, " "+strings.ToLower(inviter.ReferralCode)+" ").RequireSuccess()

	assert.True(t, getOverview(env, invitee).HasInviter)
}

func TestAttachCode_AttachesConcurrentRepeatsOnce(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter, invitee := env.CreateMember(devserver.MemberOptions{}), env.CreateProspect(devserver.MemberOptions{})

	errorCodes := testenv.RunConcurrently(3, func(int) string { return attachCode(env, invitee, inviter.ReferralCode).GetErrorCode() })

	assert.Equal(t, []string{"", "", ""}, errorCodes)
	assert.Len(t, getOverview(env, inviter).Referrals, 1)
}

func TestAttachCode_RejectsUnknownCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	body := attachCode(env, env.CreateProspect(devserver.MemberOptions{}), "UNKNOWN1").RequireError(422, "referral_code_invalid")

	assert.Equal(t, "referralCode", *body.Field)
}

func TestAttachCode_RejectsCodeOfProspect(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	otherProspect := env.CreateProspect(devserver.MemberOptions{})

	attachCode(env, env.CreateProspect(devserver.MemberOptions{}), otherProspect.ReferralCode).RequireError(422, "referral_code_invalid")
}

func TestAttachCode_RejectsOwnCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	prospect := env.CreateProspect(devserver.MemberOptions{})

	attachCode(env, prospect, prospect.ReferralCode).RequireError(422, "self_referral")
}

func TestAttachCode_RejectsSecondInviter(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	invitee := env.CreateProspect(devserver.MemberOptions{})
	attachCode(env, invitee, env.CreateMember(devserver.MemberOptions{}).ReferralCode).RequireSuccess()

	attachCode(env, invitee, env.CreateMember(devserver.MemberOptions{}).ReferralCode).RequireError(409, "referral_already_attached")
}

func TestAttachCode_RejectsApprovedMember(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})

	attachCode(env, env.CreateMember(devserver.MemberOptions{}), inviter.ReferralCode).RequireError(409, "referral_window_closed")
}

func TestAttachCode_LimitsAttemptsPerHour(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	prospect := env.CreateProspect(devserver.MemberOptions{})
	for range 10 {
		attachCode(env, prospect, "UNKNOWN1")
	}

	attachCode(env, prospect, "UNKNOWN1").RequireError(429, "rate_limited")
}

func TestGetReferrals_ShowsFirstNameAndLastInitial(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	inviter := env.CreateMember(devserver.MemberOptions{})
	createPendingInvitee(env, inviter, devserver.MemberOptions{FirstName: "Théo", LastName: "Évrard"})

	referrals := getOverview(env, inviter).Referrals

	require.Len(t, referrals, 1)
	assert.Equal(t, "Théo É.", *referrals[0].InviteeName)
}
