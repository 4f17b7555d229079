// Command server runs the Florin API and its background jobs with the production adapters.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"os"
	"os/signal"
	"syscall"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"florin/server/internal/app"
	"florin/server/internal/clock"
	"florin/server/internal/config"
	"florin/server/internal/database"
)

type settings struct {
	Core          config.Core
	Identity      identitySettings
	Notifications notificationSettings
	Transfers     transferSettings
}

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, logger)
	stop()
	if err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

func runServer(ctx context.Context, logger *slog.Logger) (err error) {
	dependencies, err := loadDependencies()
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	dependencies.Logger = logger

	storage := dependencies.Config.Storage
	if err := database.CheckMigrated(storage.DatabaseURL); err != nil {
		return err
	}
	if dependencies.DB, err = database.Open(storage.DatabaseURL, storage.MaxConnectionCount); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(dependencies.DB)) }()
	if dependencies.Redis, err = database.OpenRedis(ctx, storage.RedisURL); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dependencies.Redis.Close()) }()

	return serveApp(ctx, dependencies)
}

// loadDependencies reads the environment and builds the adapters, without connecting to anything.
func loadDependencies() (app.Dependencies, error) {
	loaded, err := config.Load[settings]()
	if err != nil {
		return app.Dependencies{}, err
	}
	identity, identityErr := newIdentityDependencies(loaded.Identity)
	notifications, notificationErr := newNotificationDependencies(loaded.Notifications)
	transfers, transferErr := newTransferDependencies(loaded.Transfers)
	dependencies := app.Dependencies{
		Config: loaded.Core, Clock: clock.System{},
		Identity: identity, Notifications: notifications, Plans: newPlanDependencies(), Transfers: transfers,
	}
	return dependencies, errors.Join(loaded.Core.Validate(), identityErr, notificationErr, transferErr)
}

func serveApp(ctx context.Context, dependencies app.Dependencies) error {
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	pool, err := dependencies.DB.DB()
	if err != nil {
		return err
	}
	application.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "florin"),
	)

	apiListener, err := net.Listen("tcp", dependencies.Config.HTTP.Address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	metricsListener, err := net.Listen("tcp", dependencies.Config.HTTP.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	dependencies.Logger.Info("server started", "http_address", apiListener.Addr().String(), "metrics_address", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Run(ctx, apiListener) })
	group.Go(func() error {
		return app.Serve(ctx, metricsListener, newMetricsHandler(application.Metrics), config.HTTP{}, dependencies.Logger)
	})
	return group.Wait()
}

func newMetricsHandler(metrics prometheus.Gatherer) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	mux.Handle("GET /debug/pprof/heap", pprof.Handler("heap"))
	return mux
}
