package httpapi

import (
	"context"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/referral"
)

// GetReferrals implements GET /referrals.
func (h *Handlers) GetReferrals(ctx context.Context, _ apigen.GetReferralsRequestObject) (apigen.GetReferralsResponseObject, error) {
	overview, err := referral.GetOverview(h.DB.WithContext(ctx), getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return apigen.GetReferrals200JSONResponse{
		ReferralCode:      overview.Code,
		Referrals:         mapSlice(overview.Referrals, toReferral),
		MonthsEarned:      overview.MonthsEarned,
		MonthsPerReferral: referral.RewardMonths,
		HasInviter:        overview.HasInviter,
	}, nil
}

// AttachReferralCode implements POST /referrals.
func (h *Handlers) AttachReferralCode(ctx context.Context, request apigen.AttachReferralCodeRequestObject) (apigen.AttachReferralCodeResponseObject, error) {
	if err := h.Referrals.AttachCode(ctx, getPrincipal(ctx).UserID, request.Body.ReferralCode); err != nil {
		return nil, err
	}
	return apigen.AttachReferralCode204Response{}, nil
}

func toReferral(listed *referral.ListedReferral) apigen.Referral {
	return apigen.Referral{
		ID:           listed.ID,
		InviteeName:  omitZero(listed.InviteeName),
		Status:       apigen.ReferralStatus(listed.Status),
		MonthsEarned: listed.MonthsEarned,
		CreatedAt:    listed.CreatedAt,
		RewardedAt:   listed.RewardedAt,
	}
}
