// Package devserver runs the application with the simulator in place of every external system,
// and adds the /dev routes that control them.
package devserver

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"florin/server/dev/simulator"
	"florin/server/internal/app"
	"florin/server/internal/config"
	"florin/server/internal/database"
)

// Credentials that the development server shares with the simulator.
const (
	PartnerAPIKey = "development-partner-key"
	WebhookSecret = "development-partner-webhook-secret"
)

// Keys are the development server's encryption and hash keys.
var Keys = config.Keys{
	EncryptionKeys: []string{"ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="},
	HashKey:        "ZGV2ZWxvcG1lbnQtb25seS1oYXNoaW5nLWtleSEhISE=",
}

// Options configures Start.
type Options struct {
	HTTPAddress string
	// Storage.DatabaseURL must name a migrated database.
	Storage config.Storage
	// RatesURL replaces the simulator's rate feed.
	RatesURL string
	// StartTime is the first reading of the clock. The zero value means the system time.
	StartTime time.Time
	// RequestsPerSecond is the limit per caller. The zero value means a limit that a load test stays below.
	RequestsPerSecond int
	// IsManual turns off the periodic schedule and the simulator's timers, so that a test triggers each event itself.
	IsManual bool
	// Logins are listed by GET /dev/logins.
	Logins []Login
	Logger *slog.Logger
}

// Login describes a seeded member to the simulator panel.
type Login struct {
	Name        string `json:"name"`
	Email       string `json:"email"`
	Password    string `json:"password"`
	Description string `json:"description"`
}

// Server is a running development server.
type Server struct {
	URL          string
	SimulatorURL string
	App          *app.App
	Simulator    *simulator.Simulator
	Clock        *simulator.Clock
	DB           *gorm.DB
	Redis        *redis.Client

	identityFakes
	notificationFakes

	options      Options
	dependencies app.Dependencies
	httpClient   *http.Client
	// group runs the listeners and background work until ctx is done.
	group  *errgroup.Group
	ctx    context.Context
	cancel context.CancelFunc
}

// Start connects, listens, and runs the periodic tasks once. Call Stop to release the server.
func Start(ctx context.Context, options Options) (*Server, error) {
	s := &Server{Clock: &simulator.Clock{}, options: options, httpClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}}}
	if !options.StartTime.IsZero() {
		s.Clock.Set(options.StartTime)
	}
	var err error
	if s.DB, err = database.Open(options.Storage.DatabaseURL, options.Storage.MaxConnectionCount); err != nil {
		return nil, err
	}
	if s.Redis, err = database.OpenRedis(ctx, options.Storage.RedisURL); err != nil {
		return nil, errors.Join(err, database.Close(s.DB))
	}
	ctx, s.cancel = context.WithCancel(context.WithoutCancel(ctx))
	s.group, s.ctx = errgroup.WithContext(ctx)

	if err := s.listen(); err != nil {
		return nil, errors.Join(err, s.Stop())
	}
	return s, nil
}

func (s *Server) listen() error {
	apiListener, err := net.Listen("tcp", s.options.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	simulatorListener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return fmt.Errorf("listen for the simulator: %w", err)
	}
	s.URL, s.SimulatorURL = "http://"+apiListener.Addr().String(), "http://"+simulatorListener.Addr().String()

	s.Simulator = simulator.New(simulator.Config{
		APIKey: PartnerAPIKey, WebhookSecret: WebhookSecret, WebhookBaseURL: s.URL, HTTPClient: s.httpClient, Clock: s.Clock,
	})
	simulatorServer := &http.Server{Handler: s.Simulator, ReadHeaderTimeout: time.Minute}
	context.AfterFunc(s.ctx, func() { _ = simulatorServer.Close() })
	go func() { _ = simulatorServer.Serve(simulatorListener) }()

	s.dependencies = s.newDependencies()
	if s.App, err = app.New(s.dependencies); err != nil {
		return err
	}
	s.addDevRoutes(s.App.Router)
	if err := s.App.RunPeriodicTasks(s.ctx); err != nil {
		s.options.Logger.Warn("periodic task failed at start-up", "error", err)
	}
	s.group.Go(func() error { return s.App.Run(s.ctx, apiListener) })
	return nil
}

func (s *Server) newDependencies() app.Dependencies {
	const loadTestRequestsPerSecond = 100_000
	return app.Dependencies{
		Config: config.Core{
			Storage:  s.options.Storage,
			Keys:     Keys,
			HTTP:     config.HTTP{RequestsPerSecond: cmp.Or(s.options.RequestsPerSecond, loadTestRequestsPerSecond)},
			Partner:  config.Partner{URL: s.SimulatorURL, APIKey: PartnerAPIKey, WebhookSecret: WebhookSecret, Timeout: 8 * time.Second},
			Operator: config.Operator{LegalName: "Florin (development)", SupportEmail: "support@florin.example", TermsURL: "https://florin.example/terms"},
		},
		DB: s.DB, Redis: s.Redis, Clock: s.Clock, Logger: s.options.Logger, IsScheduleDisabled: s.options.IsManual,

		Identity:      s.newIdentityDependencies(),
		Notifications: s.newNotificationDependencies(),
		Plans:         s.newPlanDependencies(),
		Transfers:     s.newTransferDependencies(),
	}
}

func (s *Server) addDevRoutes(router *echo.Echo) {
	// The browser preview runs on another port of this machine. Other sites must not reach the /dev routes.
	router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOrigins:  []string{"http://localhost:*", "http://127.0.0.1:*"},
		ExposeHeaders: []string{"X-Server-Time", echo.HeaderContentDisposition},
		MaxAge:        3600,
	}))
	routes := router.Group("/dev")
	routes.GET("/logins", func(c echo.Context) error { return c.JSON(http.StatusOK, append([]Login{}, s.options.Logins...)) })
	s.addClockRoutes(routes)
	s.addTopUpRoutes(routes)
	s.addIdentityRoutes(routes)
	s.addNotificationRoutes(routes)
	s.addPlanRoutes(routes)
	s.addTransferRoutes(routes)
	s.addCardRoutes(routes)
}

// StartInstance runs a second instance on the same storage and simulator, and returns its URL.
func (s *Server) StartInstance() (string, error) {
	instance, err := app.New(s.dependencies)
	if err != nil {
		return "", err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("listen for the second instance: %w", err)
	}
	s.group.Go(func() error { return instance.Run(s.ctx, listener) })
	return "http://" + listener.Addr().String(), nil
}

// Done is closed when a part of the server has failed or Stop was called.
func (s *Server) Done() <-chan struct{} {
	return s.ctx.Done()
}

// Stop shuts the server down and closes its connections.
func (s *Server) Stop() error {
	s.httpClient.CloseIdleConnections()
	s.cancel()
	return errors.Join(s.group.Wait(), s.Redis.Close(), database.Close(s.DB))
}
