package seed

import (
	"context"
	"time"

	"florin/server/dev/devserver"
	"florin/server/dev/fakestore"
	"florin/server/internal/user"
)

// addPlans subscribes Léa to Premium and gives her one rewarded referral and one that is still open.
func (h *history) addPlans() {
	h.add(h.start.Add(10*time.Hour), func(ctx context.Context) error {
		return fakestore.GrantPremium(h.server.DB.WithContext(ctx), h.lea.UserID, h.server.Clock.Now())
	})
	h.add(h.end.AddDate(0, 0, -20), func(ctx context.Context) error {
		invitee, err := h.createInvitee(ctx)
		if err != nil {
			return err
		}
		details := user.Details{
			FirstName: "Théo", LastName: "Nguyen", DateOfBirth: new(time.Date(1994, time.March, 8, 0, 0, 0, 0, time.UTC)),
			Address: user.Address{Line1: "21 rue Oberkampf", City: "Paris", PostalCode: "75011"},
		}
		if err := user.MarkKYCPending(h.server.DB.WithContext(ctx), invitee.UserID, details, invitee.UserID[:]); err != nil {
			return err
		}
		return h.server.App.Services.Onboarding.Approve(ctx, invitee.UserID, "seed")
	})
	h.add(h.end.AddDate(0, 0, -2), func(ctx context.Context) error {
		_, err := h.createInvitee(ctx)
		return err
	})
}

func (h *history) createInvitee(ctx context.Context) (*devserver.Member, error) {
	invitee, err := h.server.CreateProspect(ctx, devserver.MemberOptions{})
	if err != nil {
		return nil, err
	}
	return invitee, h.server.App.Services.Referrals.AttachCode(ctx, invitee.UserID, h.lea.ReferralCode)
}
