// Command dev runs the development server: the real application with simulated external systems.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"florin/server/dev/devdb"
	"florin/server/dev/devserver"
	"florin/server/dev/seed"
	"florin/server/internal/config"
	"florin/server/internal/database"
)

const maxConnectionCount = 20

type settings struct {
	HTTPAddress string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	RatesURL    string     `env:"FX_RATES_URL"`
	ShouldSeed  bool       `env:"SEED" envDefault:"true"`
	ShouldReset bool       `env:"RESET_DATA"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	loaded, err := config.Load[settings]()
	if err != nil {
		return err
	}
	storage, err := prepareStorage(ctx, loaded.ShouldReset)
	if err != nil {
		return err
	}
	options := devserver.Options{
		HTTPAddress: loaded.HTTPAddress, Storage: storage, RatesURL: loaded.RatesURL,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: loaded.LogLevel})),
	}
	if loaded.ShouldSeed {
		if err := seed.Run(ctx, options); err != nil {
			return fmt.Errorf("seed: %w", err)
		}
		options.Logins = seed.Logins
	}

	server, err := devserver.Start(ctx, options)
	if err != nil {
		return err
	}
	fmt.Printf("Florin development server: %s\n", server.URL)
	select {
	case <-ctx.Done():
	case <-server.Done():
	}
	return server.Stop()
}

// prepareStorage checks both servers, then creates and migrates the database. shouldReset empties both first.
func prepareStorage(ctx context.Context, shouldReset bool) (storage config.Storage, err error) {
	cluster, err := devdb.Connect(ctx)
	if err != nil {
		return storage, err
	}
	defer func() { err = errors.Join(err, cluster.Connection.Close(ctx)) }()
	redisClient, err := database.OpenRedis(ctx, cluster.RedisURL)
	if err != nil {
		return storage, fmt.Errorf("no Redis server answers; start one or set REDIS_URL: %w", err)
	}
	defer func() { err = errors.Join(err, redisClient.Close()) }()

	if shouldReset {
		if err := errors.Join(cluster.DropDatabase(ctx, cluster.DatabaseName), redisClient.FlushDB(ctx).Err()); err != nil {
			return storage, err
		}
	}
	if err := cluster.EnsureDatabase(ctx, cluster.DatabaseName); err != nil {
		return storage, err
	}
	storage = config.Storage{DatabaseURL: cluster.DatabaseURL, MaxConnectionCount: maxConnectionCount, RedisURL: cluster.RedisURL}
	return storage, database.Migrate(storage.DatabaseURL)
}
