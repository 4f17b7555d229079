// Package app wires the packages into a running server. Both entry points use it and differ only
// in the Dependencies that they pass.
package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/config"
	"florin/server/internal/httpapi"
	"florin/server/internal/jobs"
	"florin/server/internal/partner"
	"florin/server/internal/queue"
	"florin/server/internal/ratelimit"
	"florin/server/internal/secret"
	"florin/server/internal/topup"
)

// Dependencies are the connections, settings and adapters that an entry point provides.
type Dependencies struct {
	Config config.Core
	DB     *gorm.DB
	Redis  *redis.Client
	Clock  clock.Clock
	Logger *slog.Logger
	// IsScheduleDisabled leaves periodic tasks to explicit RunPeriodicTasks calls, which makes tests deterministic.
	IsScheduleDisabled bool

	Identity      IdentityDependencies
	Notifications NotificationDependencies
	Plans         PlanDependencies
	Transfers     TransferDependencies
}

// App is one server instance.
type App struct {
	// Services holds the domain services, which the HTTP handlers share with tasks and tools.
	Services *httpapi.Handlers
	Router   *echo.Echo
	Metrics  *prometheus.Registry

	dependencies Dependencies
	keyring      *secret.Keyring
	limiter      *ratelimit.Limiter
	queue        *queue.Client
	jobs         *jobs.Runner
	partner      *partner.Client
	// workers run until their context is done, which Run signals after the last request has finished.
	workers []func(context.Context) error
}

// New wires an App. Nothing runs until Run.
func New(dependencies Dependencies) (*App, error) {
	settings := dependencies.Config
	keyring, err := settings.Keys.NewKeyring()
	if err != nil {
		return nil, err
	}
	partnerClient, err := partner.NewClient(settings.Partner)
	if err != nil {
		return nil, err
	}
	a := &App{
		Services:     &httpapi.Handlers{DB: dependencies.DB, Redis: dependencies.Redis, Clock: dependencies.Clock, Operator: settings.Operator},
		Metrics:      prometheus.NewRegistry(),
		dependencies: dependencies,
		keyring:      keyring,
		limiter:      &ratelimit.Limiter{Redis: dependencies.Redis, Clock: dependencies.Clock, Keyring: keyring},
		queue:        queue.NewClient(dependencies.Redis, dependencies.Logger),
		jobs:         jobs.NewRunner(dependencies.Redis, dependencies.Logger),
		partner:      partnerClient,
	}

	// Each step may use the services of the steps above it.
	a.wireNotifications()
	a.wireAuth()
	a.wirePlans()
	a.wireActivity()
	a.wireTopUps()
	a.wireTransfers()
	a.wireCards()
	a.wireOnboarding()
	a.wireOffboarding()

	a.Router, err = httpapi.NewRouter(a.Services, httpapi.RouterOptions{
		HTTP: settings.HTTP, WebhookSecret: settings.Partner.WebhookSecret, Logger: dependencies.Logger, Metrics: a.Metrics,
	})
	return a, err
}

// RunPeriodicTasks runs each periodic task once.
func (a *App) RunPeriodicTasks(ctx context.Context) error {
	return a.jobs.RunPeriodicTasks(ctx)
}

func (a *App) wireTopUps() {
	a.Services.TopUps = &topup.Service{
		DB: a.dependencies.DB, Clock: a.dependencies.Clock, Logger: a.dependencies.Logger,
		Limiter: a.limiter, Acquirer: a.partner, Notifications: a.Services.Notifications,
	}
	a.jobs.Schedule("topup:resolve-pending", 30*time.Second, a.Services.TopUps.ResolvePendingTopUps)
}
