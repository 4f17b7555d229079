// Package testenv runs the whole application for one test, on real PostgreSQL and Redis. Only the
// external systems and the clock are simulated.
package testenv

import (
	"bytes"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/internal/config"
	"florin/server/internal/ledger"
)

// StartTime is the first reading of every test's clock, a Tuesday.
var StartTime = time.Date(2027, time.January, 12, 10, 0, 0, 0, time.UTC)

const (
	waitTimeout      = 30 * time.Second
	waitPollInterval = 20 * time.Millisecond
)

// Env is a running development server. Periodic tasks run only when the test calls RunPeriodicTasks.
type Env struct {
	*devserver.Server
	// Storage is the database and Redis number of this test.
	Storage config.Storage

	t      testing.TB
	client *apiclient.Client
	logs   *logBuffer
}

// New starts an Env. When the test ends, it checks that the ledger reconciles.
// Call t.Parallel before it.
func New(t testing.TB, configure ...func(*devserver.Options)) *Env {
	t.Helper()
	logs := &logBuffer{}
	options := devserver.Options{
		HTTPAddress: "127.0.0.1:0", Storage: NewStorage(t), StartTime: StartTime, IsManual: true,
		Logger: slog.New(slog.NewTextHandler(logs, nil)),
	}
	for _, change := range configure {
		change(&options)
	}
	server, err := devserver.Start(t.Context(), options)
	require.NoError(t, err)

	httpClient := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	t.Cleanup(func() {
		mismatches, err := ledger.Reconcile(server.DB)
		assert.NoError(t, err)
		assert.Empty(t, mismatches, "ledger mismatches")
		assert.NoError(t, server.Stop())
		if t.Failed() {
			t.Logf("server log:\n%s", logs.String())
		}
	})
	return &Env{Server: server, Storage: options.Storage, t: t, client: &apiclient.Client{BaseURL: server.URL, HTTPClient: httpClient}, logs: logs}
}

// CreateMember returns an approved, signed-in member. The zero options give an empty French account on the Free plan.
func (e *Env) CreateMember(options devserver.MemberOptions) *devserver.Member {
	e.t.Helper()
	member, err := e.Server.CreateMember(e.t.Context(), options)
	require.NoError(e.t, err)
	return member
}

// GetAccount reads a member's account.
func (e *Env) GetAccount(userID uuid.UUID) *ledger.Account {
	e.t.Helper()
	account, err := ledger.GetAccount(e.DB, userID)
	require.NoError(e.t, err)
	return account
}

// SetAccountStatus changes the status of a member's account.
func (e *Env) SetAccountStatus(userID uuid.UUID, status ledger.AccountStatus) {
	e.t.Helper()
	require.NoError(e.t, ledger.SetAccountStatus(e.DB, e.GetAccount(userID), status))
}

// RunPeriodicTasks runs each periodic task once and requires success.
func (e *Env) RunPeriodicTasks() {
	e.t.Helper()
	require.NoError(e.t, e.App.RunPeriodicTasks(e.t.Context()))
}

// WaitUntil polls condition, for the effect of a background task.
func (e *Env) WaitUntil(description string, condition func() bool) {
	e.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(waitPollInterval) {
		require.True(e.t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}

// GetLogs returns what the server has logged.
func (e *Env) GetLogs() string {
	return e.logs.String()
}

// DumpDatabase returns every row of every table as text, for checks that a value was never stored.
func (e *Env) DumpDatabase() string {
	e.t.Helper()
	tableNames, err := e.DB.Migrator().GetTables()
	require.NoError(e.t, err)
	var dump strings.Builder
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(e.t, e.DB.Raw("SELECT entry::text FROM ? AS entry", clause.Table{Name: tableName}).Scan(&rows).Error)
		for _, row := range rows {
			dump.WriteString(tableName + " " + row + "\n")
		}
	}
	return dump.String()
}

// RunConcurrently calls run count times at once and returns the results by index.
func RunConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() {
			<-start
			results[index] = run(index)
		})
	}
	close(start)
	group.Wait()
	return results
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
