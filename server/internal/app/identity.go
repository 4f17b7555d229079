package app

import (
	"time"

	"golang.org/x/sync/semaphore"

	"florin/server/internal/auth"
	"florin/server/internal/message"
	"florin/server/internal/onboarding"
	"florin/server/internal/otp"
	"florin/server/internal/profile"
	"florin/server/internal/recovery"
)

// IdentityDependencies are the adapters and settings of sign-up and sign-in.
type IdentityDependencies struct {
	MessageSender message.Sender
	// PasswordCost is the bcrypt cost.
	PasswordCost int
}

func (a *App) wireAuth() {
	d, services := a.dependencies, a.Services
	services.Limiter = a.limiter
	services.OTP = &otp.Service{
		DB: d.DB, Clock: d.Clock, Keyring: a.keyring, Limiter: a.limiter, Sender: d.Identity.MessageSender, Logger: d.Logger,
	}
	services.Auth = &auth.Service{
		DB: d.DB, Clock: d.Clock, Keyring: a.keyring, Limiter: a.limiter,
		OTP: services.OTP, Notifications: services.Notifications, PasswordCost: d.Identity.PasswordCost,
	}
	services.Profiles = &profile.Service{
		DB: d.DB, Clock: d.Clock, Limiter: a.limiter, Auth: services.Auth, OTP: services.OTP, Notifications: services.Notifications,
	}
	services.Recovery = &recovery.Service{DB: d.DB, Clock: d.Clock, Auth: services.Auth, OTP: services.OTP}

	outbox := &message.Outbox{DB: d.DB, Clock: d.Clock, Sender: d.Identity.MessageSender}
	a.jobs.Schedule("message:send-pending", 5*time.Second, outbox.SendPending)
	a.jobs.Schedule("otp:delete-expired", 10*time.Minute, services.OTP.DeleteExpired)
	a.jobs.Schedule("auth:delete-expired-sessions", time.Hour, services.Auth.DeleteExpiredSessions)
}

func (a *App) wireOnboarding() {
	d, services := a.dependencies, a.Services
	services.Onboarding = &onboarding.Service{
		DB: d.DB, Clock: d.Clock, Keyring: a.keyring, Limiter: a.limiter, Auth: services.Auth, OTP: services.OTP,
		Cards: services.Cards, Referrals: services.Referrals, Notifications: services.Notifications, Issuer: a.partner,
		Uploads: semaphore.NewWeighted(onboarding.MaxConcurrentUploadCount),
	}
}
