package plan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/plan"
)

func (f *fixture) addFreePlanUsage(freeTransfers int, sentMinor int64) {
	f.t.Helper()
	require.NoError(f.t, plan.AddUsage(f.DB, plan.UsageChange{
		UserID: f.member.UserID, Month: "2027-01", Plan: plan.Free, FreeTransfers: freeTransfers, SentMinor: sentMinor,
	}))
}

func (f *fixture) getUsage() plan.Usage {
	f.t.Helper()
	usage, err := plan.GetUsage(f.DB, f.member.UserID, f.Clock.Now())
	require.NoError(f.t, err)
	return usage
}

func TestAddUsage_SumsPositiveAndNegativeChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")

	f.addFreePlanUsage(3, 90_00)
	f.addFreePlanUsage(-1, -30_00)

	assert.Equal(t, plan.Usage{Plan: plan.Free, Month: "2027-01", FreeTransfersUsed: 2, FreeTransfersLimit: 3, SentMinor: 60_00}, f.getUsage())
}

func TestGetUsage_UpgradeResetsAllowanceButNotSentAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-12")
	f.addFreePlanUsage(3, 90_00)

	f.subscribe(plan.PeriodYear)

	assert.Equal(t, plan.Usage{Plan: plan.Premium, Month: "2027-01", FreeTransfersLimit: 10, FreeATMLimit: 3, SentMinor: 90_00}, f.getUsage())
}

func TestGetUsage_ResetsOnFirstOfMonth(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "2027-01-31")
	f.addFreePlanUsage(3, 90_00)

	f.setDate("2027-02-01")

	assert.Equal(t, plan.Usage{Plan: plan.Free, Month: "2027-02", FreeTransfersLimit: 3}, f.getUsage())
}

func TestMemberTransferFeeMinor_AppliesAfterAllowance(t *testing.T) {
	t.Parallel()

	assert.EqualValues(t, 0, plan.Usage{FreeTransfersUsed: 2, FreeTransfersLimit: 3}.MemberTransferFeeMinor())
	assert.EqualValues(t, 50, plan.Usage{FreeTransfersUsed: 3, FreeTransfersLimit: 3}.MemberTransferFeeMinor())
}

func TestATMFeeMinor_AppliesAfterAllowance(t *testing.T) {
	t.Parallel()

	assert.EqualValues(t, 0, plan.Usage{FreeATMUsed: 2, FreeATMLimit: 3}.ATMFeeMinor())
	assert.EqualValues(t, 100, plan.Usage{FreeATMUsed: 3, FreeATMLimit: 3}.ATMFeeMinor())
}
