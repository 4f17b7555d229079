package app

import (
	"time"

	"florin/server/internal/offboarding"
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

func (a *App) wireOffboarding() {
	service := &offboarding.Service{
		DB: a.dependencies.DB, Clock: a.dependencies.Clock, Limiter: a.limiter, Transfers: a.Services.Transfers,
		Notifications: a.Services.Notifications, SupportEmail: a.dependencies.Config.Operator.SupportEmail,
	}
	a.Services.Offboarding = service
	a.jobs.Schedule("offboarding:advance-closings", 10*time.Second, service.AdvanceClosings)
	a.jobs.Schedule("offboarding:notify-payables", 5*time.Minute, service.NotifyPayables)
	a.jobs.Schedule("offboarding:erase", 10*time.Minute, service.EraseDueUsers)
	a.jobs.Schedule("offboarding:purge", time.Hour, service.PurgeExpiredRecords)
}
