package app

import "florin/server/internal/auth"

// IdentityDependencies are the adapters and settings of sign-up and sign-in.
type IdentityDependencies struct{}

func (a *App) wireAuth() {
	a.Services.Auth = &auth.Service{DB: a.dependencies.DB, Clock: a.dependencies.Clock, Keyring: a.keyring, Limiter: a.limiter, Notifications: a.Services.Notifications}
}

func (a *App) wireOnboarding() {}
