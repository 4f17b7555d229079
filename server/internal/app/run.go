package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"florin/server/internal/config"
)

const (
	shutdownTimeout    = 20 * time.Second
	maxHeaderSizeBytes = 16 << 10
)

// Run serves the API on listener and runs the background work until ctx is done or a part fails.
// Requests in flight finish first, then the workers stop.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()

	for _, worker := range a.workers {
		group.Go(func() error { return worker(workerCtx) })
	}
	group.Go(func() error { return a.jobs.Work(workerCtx) })
	if !a.dependencies.IsScheduleDisabled {
		group.Go(func() error { return a.jobs.RunSchedule(workerCtx) })
	}
	group.Go(func() error {
		defer stopWorkers()
		return Serve(ctx, listener, a.Router, a.dependencies.Config.HTTP, a.dependencies.Logger)
	})
	return group.Wait()
}

// Serve runs handler on listener, with TLS if settings has a certificate, and shuts down gracefully when ctx is done.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, settings config.HTTP, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    maxHeaderSizeBytes,
		// These messages name client addresses, so they stay below the production log level.
		ErrorLog: slog.NewLogLogger(logger.Handler(), slog.LevelDebug),
	}
	serveErr := make(chan error, 1)
	go func() {
		if settings.TLSCertFile != "" {
			serveErr <- server.ServeTLS(listener, settings.TLSCertFile, settings.TLSKeyFile)
			return
		}
		serveErr <- server.Serve(listener)
	}()

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve address=%s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down address=%s: %w", listener.Addr(), err), server.Close())
	}
	return nil
}
