package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

func createPendingProspect(env *testenv.Env) *devserver.Member {
	prospect := env.CreateProspect(devserver.MemberOptions{})
	env.SubmitIdentityCheck(prospect, nil).RequireSuccess()
	return prospect
}

func TestListChecks_ListsPendingChecksOnly(t *testing.T) {
	env := startEnv(t)
	pending, approved := createPendingProspect(env), createPendingProspect(env)
	env.ApproveIdentity(approved)

	output := requireSuccess(t, "list-checks")

	assert.Contains(t, output, pending.UserID.String())
	assert.NotContains(t, output, approved.UserID.String())
}

func TestShowCheck_PrintsDetailsAndWritesPhotos(t *testing.T) {
	env := startEnv(t)
	userID, outputDirectory := createPendingProspect(env).UserID.String(), t.TempDir()

	output := requireSuccess(t, "show-check", userID, outputDirectory)

	assert.Regexp(t, `name +Inès Moreau\ndate of birth +1990-05-17`, output)
	selfie, err := os.ReadFile(filepath.Join(outputDirectory, userID+"-selfie.png"))
	require.NoError(t, err)
	assert.Equal(t, env.EncodePhoto(), string(selfie))
}

func TestShowCheck_IsAudited(t *testing.T) {
	userID := createPendingProspect(startEnv(t)).UserID.String()

	requireSuccess(t, "show-check", userID, t.TempDir())

	assert.Regexp(t, `nadia +view_identity`, requireSuccess(t, "list-audit", userID))
}

func TestApprove_OpensAccountAndIsAudited(t *testing.T) {
	env := startEnv(t)
	prospect := createPendingProspect(env)

	requireSuccess(t, "approve", prospect.UserID.String())

	assert.Equal(t, "Inès Moreau", env.GetAccount(prospect.UserID).HolderName)
	assert.Regexp(t, `nadia +approve_identity`, requireSuccess(t, "list-audit", prospect.UserID.String()))
}

func TestReject_GivesReasonAndIsAudited(t *testing.T) {
	env := startEnv(t)
	prospect := createPendingProspect(env)

	requireSuccess(t, "reject", prospect.UserID.String(), "selfie_mismatch")

	assert.Equal(t, new(apigen.KYCRejectionReason("selfie_mismatch")), env.GetMe(prospect).KYCRejectionReason)
	assert.Regexp(t, `nadia +reject_identity +selfie_mismatch`, requireSuccess(t, "list-audit", prospect.UserID.String()))
}

func TestReject_ListsReasonCodesForUnknownReason(t *testing.T) {
	prospect := createPendingProspect(startEnv(t))

	requireFailure(t, "document_unreadable", "reject", prospect.UserID.String(), "blurry")
}
