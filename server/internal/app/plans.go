package app

import (
	"time"

	"florin/server/internal/plan"
	"florin/server/internal/referral"
)

// PlanDependencies are the store billing adapters.
type PlanDependencies struct {
	ReceiptVerifier plan.ReceiptVerifier
}

func (a *App) wirePlans() {
	a.Services.Plans = &plan.Service{
		DB: a.dependencies.DB, Clock: a.dependencies.Clock, Limiter: a.limiter,
		Verifier: a.dependencies.Plans.ReceiptVerifier, Notifications: a.Services.Notifications,
	}
	a.Services.Referrals = &referral.Service{
		DB: a.dependencies.DB, Clock: a.dependencies.Clock, Limiter: a.limiter, Notifications: a.Services.Notifications,
	}
	a.jobs.Schedule("plan:renew", 15*time.Minute, a.Services.Plans.RenewSubscriptions)
}

func (a *App) wireOffboarding() {}
