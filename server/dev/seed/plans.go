package seed

import (
	"context"
	"time"

	"florin/server/dev/fakestore"
)

func (h *history) addPlans() {
	h.add(h.start.Add(10*time.Hour), func(ctx context.Context) error {
		return fakestore.GrantPremium(h.server.DB.WithContext(ctx), h.lea.UserID, h.server.Clock.Now())
	})
}
