package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"os"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"florin/server/dev/apiclient"
	"florin/server/dev/deployment"
	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/internal/config"
	"florin/server/internal/database"
	"florin/server/internal/httpapi/apigen"
)

const (
	// Few members make the clients contend for the same accounts.
	memberCount         = 48
	openingBalanceMinor = 14_000_00
	requestTimeout      = 5 * time.Second
)

type member struct {
	*devserver.Member
	beneficiaryID uuid.UUID
	// cardPayment is the template of the member's card authorizations.
	cardPayment apigen.CardPaymentEvent
}

type instance struct {
	environment deployment.Environment
	client      *apiclient.Client
	process     *deployment.Server
}

// system is everything under test.
type system struct {
	postgres   *postgresServer
	db         *gorm.DB
	redis      *redis.Client
	partner    *deployment.Partner
	binaryPath string
	instances  [2]instance
	members    []member

	cleanups []func() error
}

func (s *system) stop() error {
	var errs []error
	for _, cleanup := range slices.Backward(s.cleanups) {
		errs = append(errs, cleanup())
	}
	return errors.Join(errs...)
}

func (s *system) start(ctx context.Context) error {
	storage, err := s.startStorage(ctx)
	if err != nil {
		return err
	}
	if err := s.createMembers(ctx, storage); err != nil {
		return err
	}
	outputDirectory, err := os.MkdirTemp("", "florin-faultrun-")
	if err != nil {
		return err
	}
	s.cleanups = append(s.cleanups, func() error { return os.RemoveAll(outputDirectory) })
	if s.binaryPath, err = deployment.BuildCommand(ctx, "server", outputDirectory); err != nil {
		return err
	}
	return s.startInstances(storage)
}

func (s *system) startStorage(ctx context.Context) (storage config.Storage, err error) {
	if s.postgres, err = createPostgres(ctx); err != nil {
		return storage, err
	}
	s.cleanups = append(s.cleanups, func() error { return os.RemoveAll(s.postgres.dataDirectory) })
	if err := s.postgres.start(ctx); err != nil {
		return storage, err
	}
	s.cleanups = append(s.cleanups, func() error { s.postgres.crash(); return nil })

	redisProcess, redisURL, err := startRedis()
	if err != nil {
		return storage, err
	}
	s.cleanups = append(s.cleanups, redisProcess.Process.Kill)
	err = retryUntilSuccess(ctx, time.Minute, func() (err error) {
		s.redis, err = database.OpenRedis(ctx, redisURL)
		return err
	})
	if err != nil {
		return storage, err
	}

	storage = config.Storage{DatabaseURL: s.postgres.url, MaxConnectionCount: 20, RedisURL: redisURL}
	if s.db, err = database.Open(storage.DatabaseURL, 1); err != nil {
		return storage, err
	}
	return storage, database.Migrate(storage.DatabaseURL)
}

// createMembers uses a development server, which stops before the instances start.
func (s *system) createMembers(ctx context.Context, storage config.Storage) (err error) {
	server, err := devserver.Start(ctx, devserver.Options{HTTPAddress: "127.0.0.1:0", Storage: storage, IsManual: true, Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Stop()) }()
	client := apiclient.Client{BaseURL: server.URL, HTTPClient: http.DefaultClient}

	for range memberCount {
		created, err := server.CreateMember(ctx, devserver.MemberOptions{BalanceMinor: openingBalanceMinor})
		if err != nil {
			return err
		}
		var beneficiary apigen.Beneficiary
		body := apigen.BeneficiaryRequest{Name: "Anna Weber", IBAN: new("DE89370400440532013000")}
		if err := client.Call(ctx, apiclient.Request{Method: http.MethodPost, Path: "/beneficiaries", Body: body, AccessToken: created.AccessToken}, &beneficiary); err != nil {
			return err
		}
		cardPayment, err := server.BuildCardPaymentEvent(ctx, devserver.CardPayment{UserID: created.UserID, Kind: "card", Merchant: "Metro"})
		if err != nil {
			return err
		}
		s.members = append(s.members, member{Member: created, beneficiaryID: beneficiary.ID, cardPayment: cardPayment})
	}
	return nil
}

func (s *system) startInstances(storage config.Storage) error {
	s.partner = deployment.NewPartner()
	s.cleanups = append(s.cleanups, func() error { s.partner.Stop(); return nil })
	httpClient := &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: clientCount}}
	for index := range s.instances {
		environment, err := deployment.NewEnvironment(storage, s.partner.URL)
		if err != nil {
			return err
		}
		s.instances[index] = instance{environment: environment, client: &apiclient.Client{BaseURL: environment.GetAPIURL(), HTTPClient: httpClient}}
	}
	s.partner.Start(s.instances[0].client)

	for index := range s.instances {
		s.cleanups = append(s.cleanups, func() error { s.killInstance(index); return nil })
		if err := s.restartInstance(index); err != nil {
			return err
		}
	}
	return nil
}

func (s *system) killInstance(index int) {
	if process := s.instances[index].process; process != nil {
		process.Kill()
	}
}

func (s *system) restartInstance(index int) (err error) {
	target := &s.instances[index]
	if target.process != nil && target.process.HasExited() {
		logs, _ := os.ReadFile(target.process.LogPath)
		return fmt.Errorf("instance index=%d exited by itself: %s", index, logs[max(0, len(logs)-2000):])
	}
	s.killInstance(index)
	target.process, err = deployment.StartServer(s.binaryPath, target.environment, target.client.HTTPClient)
	return err
}

func (s *system) crashPostgres(ctx context.Context) error {
	s.postgres.crash()
	return s.postgres.start(ctx)
}

func (s *system) flushRedis(ctx context.Context) error {
	return s.redis.FlushAll(ctx).Err()
}

// advancePayouts lets the partner complete, fail and time out payouts. It never repeats a webhook that
// a fault loses, so the server has to find the result itself.
func (s *system) advancePayouts(ctx context.Context) {
	modes := []simulator.PayoutMode{simulator.PayoutsSucceed, simulator.PayoutsSucceed, simulator.PayoutsFail, simulator.PayoutsTimeOut}
	for ; ctx.Err() == nil; time.Sleep(4 * pollInterval) {
		s.partner.Transfers.SetSettings(simulator.TransferSettings{PayoutMode: modes[rand.IntN(len(modes))], IsWebhookDoubled: rand.IntN(2) == 0})
		_ = s.partner.Transfers.AdvancePayouts(ctx, 0)
	}
}
