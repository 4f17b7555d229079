package referral

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/auth"
	"florin/server/internal/ledger"
	"florin/server/internal/plan"
	"florin/server/internal/user"
)

type rewardedIdentity struct {
	IdentityHash []byte
}

// Outcome is the result of Qualify. It is zero when no referral was decided.
type Outcome struct {
	InviterID uuid.UUID
	Status    Status
}

// Qualify rewards or voids the open referral of invitee, if there is one. It runs in the transaction
// that approves the invitee and holds the invitee's row lock, so a repeated approval rewards once.
func Qualify(tx *gorm.DB, invitee user.User, now time.Time) (Outcome, error) {
	var referral Referral
	result := tx.Where("invitee_id = ? AND status = ?", invitee.ID, StatusSignedUp).Limit(1).Find(&referral)
	if result.Error != nil {
		return Outcome{}, fmt.Errorf("find referral invitee_id=%s: %w", invitee.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Outcome{}, nil
	}

	isEarned, err := claimReward(tx, referral.InviterID, invitee)
	if err != nil {
		return Outcome{}, err
	}
	referral.Status = StatusVoid
	if isEarned {
		referral.Status, referral.MonthsEarned, referral.RewardedAt = StatusRewarded, RewardMonths, &now
		if err := plan.GrantReferralMonths(tx, referral.InviterID, RewardMonths, now); err != nil {
			return Outcome{}, err
		}
	}
	if err := tx.Save(&referral).Error; err != nil {
		return Outcome{}, fmt.Errorf("save referral id=%s: %w", referral.ID, err)
	}
	return Outcome{InviterID: referral.InviterID, Status: referral.Status}, nil
}

// claimReward reports whether invitee earns a reward for inviterID and, if so, uses up the invitee's identity.
func claimReward(tx *gorm.DB, inviterID uuid.UUID, invitee user.User) (bool, error) {
	inviterAccount, err := ledger.GetAccount(tx, inviterID)
	if err != nil || inviterAccount.Status == ledger.AccountClosed {
		return false, err
	}
	if isDuplicate, err := isDuplicateUser(tx, inviterID, invitee); err != nil || isDuplicate {
		return false, err
	}
	// The primary key also decides between two concurrent approvals of one identity.
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rewardedIdentity{IdentityHash: invitee.IdentityHash})
	if result.Error != nil {
		return false, fmt.Errorf("record rewarded identity invitee_id=%s: %w", invitee.ID, result.Error)
	}
	return result.RowsAffected == 1, nil
}

func isDuplicateUser(tx *gorm.DB, inviterID uuid.UUID, invitee user.User) (bool, error) {
	if isDuplicate, err := user.HasDuplicateIdentity(tx, invitee); err != nil || isDuplicate {
		return isDuplicate, err
	}
	if isDuplicate, err := user.HasDuplicateDevice(tx, invitee); err != nil || isDuplicate {
		return isDuplicate, err
	}
	return auth.HasUsedDevice(tx, inviterID, invitee.DeviceHash)
}
