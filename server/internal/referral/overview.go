package referral

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/user"
)

const maxListedReferrals = 200

// ListedReferral is a referral as its inviter sees it.
type ListedReferral struct {
	Referral
	// InviteeName is empty before the invitee's identity check and after their erasure.
	InviteeName string
}

// Overview is a user's referral code and what it has earned.
type Overview struct {
	Code         string
	HasInviter   bool
	MonthsEarned int
	// Referrals are the newest ones, newest first. MonthsEarned counts all.
	Referrals []ListedReferral
}

// GetOverview returns the referral overview of userID.
func GetOverview(db *gorm.DB, userID uuid.UUID) (Overview, error) {
	inviter, err := user.Get(db, userID)
	if err != nil {
		return Overview{}, err
	}
	var rows []struct {
		Referral
		FirstName         string
		LastName          string
		TotalMonthsEarned int
	}
	err = db.Raw(`
		SELECT referrals.*, users.first_name, users.last_name, SUM(months_earned) OVER () AS total_months_earned
		FROM referrals LEFT JOIN users ON users.id = referrals.invitee_id
		WHERE inviter_id = ?
		ORDER BY referrals.created_at DESC, referrals.id DESC
		LIMIT ?`, userID, maxListedReferrals).Find(&rows).Error
	if err != nil {
		return Overview{}, fmt.Errorf("list referrals inviter_id=%s: %w", userID, err)
	}

	overview := Overview{Code: inviter.ReferralCode, HasInviter: inviter.ReferredBy != nil}
	for _, row := range rows {
		name := user.Details{FirstName: row.FirstName, LastName: row.LastName}.FormatShortName()
		overview.Referrals = append(overview.Referrals, ListedReferral{Referral: row.Referral, InviteeName: name})
		overview.MonthsEarned = row.TotalMonthsEarned
	}
	return overview, nil
}
