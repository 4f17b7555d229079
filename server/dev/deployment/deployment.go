// Package deployment runs the production binaries on this machine, for the tests, the benchmark
// and the fault run that must exercise what ships.
package deployment

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"time"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/internal/config"
)

const (
	startTimeout      = time.Minute
	startPollInterval = 20 * time.Millisecond
)

// Environment maps the names of environment variables to their values.
type Environment map[string]string

// NewEnvironment returns a complete configuration with the development server's keys, so that its
// members can use the production server. Each call picks free ports. A caller that sends
// e-mail sets SMTP_PORT.
func NewEnvironment(storage config.Storage, simulatorURL string) (Environment, error) {
	httpAddress, httpErr := FindFreeAddress()
	metricsAddress, metricsErr := FindFreeAddress()
	smtpAddress, smtpErr := FindFreeAddress()
	_, smtpPort, _ := strings.Cut(smtpAddress, ":")
	return Environment{
		"HTTP_ADDRESS":             httpAddress,
		"METRICS_ADDRESS":          metricsAddress,
		"TLS_PROXY_NETWORKS":       "127.0.0.1/32",
		"REQUESTS_PER_SECOND":      "100000",
		"DATABASE_URL":             storage.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(storage.MaxConnectionCount),
		"REDIS_URL":                storage.RedisURL,
		"ENCRYPTION_KEYS":          strings.Join(devserver.Keys.EncryptionKeys, ","),
		"HASH_KEY":                 devserver.Keys.HashKey,
		"PARTNER_URL":              simulatorURL,
		"PARTNER_API_KEY":          devserver.PartnerAPIKey,
		"PARTNER_WEBHOOK_SECRET":   devserver.WebhookSecret,
		"FX_RATES_URL":             simulatorURL + simulator.RateFeedPath,
		"SMTP_HOST":                "127.0.0.1",
		"SMTP_PORT":                smtpPort,
		"SMTP_TLS":                 "none",
		"MAIL_FROM":                "no-reply@florin.example",
		"SMS_ADDRESS_TEMPLATE":     "{number}@sms.example",
		"OPERATOR_LEGAL_NAME":      "Florin (development)",
		"OPERATOR_SUPPORT_EMAIL":   "support@florin.example",
		"OPERATOR_TERMS_URL":       "https://florin.example/terms",
	}, errors.Join(httpErr, metricsErr, smtpErr)
}

// GetAPIURL returns the address of the API that the environment configures.
func (e Environment) GetAPIURL() string {
	if e["TLS_CERT_FILE"] != "" {
		return "https://" + e["HTTP_ADDRESS"]
	}
	return "http://" + e["HTTP_ADDRESS"]
}

// GetMetricsURL returns the address of the Prometheus metrics.
func (e Environment) GetMetricsURL() string {
	return "http://" + e["METRICS_ADDRESS"] + "/metrics"
}

// FindFreeAddress returns a loopback address that nothing listens on.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// BuildCommand compiles cmd/<name> into outputDirectory and returns the binary's path.
func BuildCommand(ctx context.Context, name, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, name)
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "florin/server/cmd/"+name).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/%s: %w\n%s", name, err, output)
	}
	return binaryPath, nil
}

// NewCommand returns a command that runs in the binary's directory with environment and nothing else.
func NewCommand(binaryPath string, environment Environment, arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	command.Dir, command.Env = filepath.Dir(binaryPath), []string{}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// Server is a running cmd/server process.
type Server struct {
	// LogPath is the file that receives the process's output.
	LogPath string

	command *exec.Cmd
	exited  chan struct{}
	exitErr error
}

// StartServer starts the binary and waits until httpClient finds it ready.
func StartServer(binaryPath string, environment Environment, httpClient *http.Client) (*Server, error) {
	logFile, err := os.CreateTemp(filepath.Dir(binaryPath), "server-*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	server := &Server{LogPath: logFile.Name(), command: NewCommand(binaryPath, environment), exited: make(chan struct{})}
	server.command.Stdout, server.command.Stderr = logFile, logFile
	if err := server.command.Start(); err != nil {
		return nil, fmt.Errorf("start server: %w", err)
	}
	go func() {
		server.exitErr = server.command.Wait()
		close(server.exited)
	}()

	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline) && !server.HasExited(); time.Sleep(startPollInterval) {
		if isReady(httpClient, environment.GetAPIURL()) {
			return server, nil
		}
	}
	server.Kill()
	logs, _ := os.ReadFile(server.LogPath)
	return nil, fmt.Errorf("server did not become ready:\n%s", logs)
}

func isReady(httpClient *http.Client, apiURL string) bool {
	response, err := httpClient.Get(apiURL + "/healthz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// HasExited reports whether the process has ended.
func (s *Server) HasExited() bool {
	select {
	case <-s.exited:
		return true
	default:
		return false
	}
}

// Stop sends SIGTERM and returns an error unless the process exits with status 0.
func (s *Server) Stop() error {
	_ = s.command.Process.Signal(syscall.SIGTERM)
	<-s.exited
	return s.exitErr
}

// Kill sends SIGKILL and waits for the process to end.
func (s *Server) Kill() {
	_ = s.command.Process.Kill()
	<-s.exited
}
