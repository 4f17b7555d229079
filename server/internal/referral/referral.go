// Package referral links an invitee to an inviter and rewards the inviter when the invitee is approved.
package referral

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/user"
)

// RewardMonths is the Premium time that one referral earns.
const RewardMonths = 2

// Error codes of Attach.
const (
	CodeInvalidCode     apperror.Code = "referral_code_invalid"
	CodeSelfReferral    apperror.Code = "self_referral"
	CodeAlreadyAttached apperror.Code = "referral_already_attached"
	CodeWindowClosed    apperror.Code = "referral_window_closed"
)

const codeField = "referralCode"

// Status is the state of a Referral.
type Status string

// The stored states. A referral qualifies and is rewarded in one database transaction.
const (
	StatusSignedUp Status = "signed_up"
	StatusRewarded Status = "rewarded"
	StatusVoid     Status = "void"
)

// Referral records that a user signed up with an inviter's code.
type Referral struct {
	ID        uuid.UUID
	InviterID uuid.UUID
	// InviteeID is nil after the invitee's erasure.
	InviteeID    *uuid.UUID
	Status       Status
	MonthsEarned int
	CreatedAt    time.Time
	RewardedAt   *time.Time
}

// FindInviter returns the member whose referral code is code, or CodeInvalidCode.
func FindInviter(db *gorm.DB, code string) (user.User, error) {
	inviter, err := user.FindByReferralCode(db, code)
	if err != nil && apperror.GetCode(err) != apperror.CodeNotFound {
		return user.User{}, err
	}
	if inviter.KYCStatus != user.KYCApproved || inviter.DeletionRequestedAt != nil {
		return user.User{}, apperror.Rejected(CodeInvalidCode, "referralCode belongs to no member").WithField(codeField)
	}
	return inviter, nil
}

// Attach records the owner of code as the inviter of invitee, whose row tx has created or locked.
// Attaching the same code again changes nothing.
func Attach(tx *gorm.DB, invitee user.User, code string, now time.Time) error {
	if strings.EqualFold(strings.TrimSpace(code), invitee.ReferralCode) {
		return apperror.Rejected(CodeSelfReferral, "referralCode is the user's own").WithField(codeField)
	}
	inviter, err := FindInviter(tx, code)
	switch {
	case err != nil:
		return err
	case invitee.ReferredBy != nil && *invitee.ReferredBy == inviter.ID:
		return nil
	case invitee.ReferredBy != nil:
		return apperror.Conflict(CodeAlreadyAttached, "the user already has an inviter").WithField(codeField)
	case invitee.KYCStatus == user.KYCApproved:
		return apperror.Conflict(CodeWindowClosed, "the user's identity is already approved").WithField(codeField)
	}

	referral := Referral{ID: database.NewID(), InviterID: inviter.ID, InviteeID: &invitee.ID, Status: StatusSignedUp, CreatedAt: now}
	if err := tx.Create(&referral).Error; err != nil {
		return fmt.Errorf("create referral invitee_id=%s: %w", invitee.ID, err)
	}
	return user.SetReferrer(tx, invitee.ID, inviter.ID)
}
