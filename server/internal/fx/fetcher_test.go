package fx_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/apperror"
	"florin/server/internal/fx"
	"florin/server/internal/money"
)

func newEnvWithFeed(t *testing.T, feed string) *testenv.Env {
	feedServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, feed) }))
	t.Cleanup(feedServer.Close)
	return testenv.New(t, func(options *devserver.Options) { options.RatesURL = feedServer.URL })
}

func TestRefreshRates_ReadsConfiguredFeedAtStartUp(t *testing.T) {
	t.Parallel()
	env := newEnvWithFeed(t, buildFeed(buildDay("2027-01-11", "1.2345")))

	rates, err := fx.GetRates(env.DB, env.Clock.Now())

	require.NoError(t, err)
	assert.Equal(t, []money.Currency{"EUR", "USD"}, rates.ListCurrencies())
	assert.Equal(t, "1.2345", rates["USD"].String())
}

func TestGetRates_RefusesStaleRates(t *testing.T) {
	t.Parallel()
	env := newEnvWithFeed(t, buildFeed(buildDay("2027-01-11", "1.08")))

	_, err := fx.GetRates(env.DB, env.Clock.Now().Add(24*time.Hour))

	assert.Equal(t, fx.CodeRatesUnavailable, apperror.GetCode(err))
}

func TestRefreshRates_FailureBlocksRatesUntilNextSuccess(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	env.Simulator.Transfers.SetSettings(simulator.TransferSettings{IsRateFeedDown: true})
	require.ErrorContains(t, env.App.RunPeriodicTasks(t.Context()), "status=503")
	_, errWhileDown := fx.GetRates(env.DB, env.Clock.Now())

	env.Simulator.Transfers.SetSettings(simulator.TransferSettings{})
	env.RunPeriodicTasks()
	_, errAfterRecovery := fx.GetRates(env.DB, env.Clock.Now())

	assert.Equal(t, fx.CodeRatesUnavailable, apperror.GetCode(errWhileDown))
	assert.NoError(t, errAfterRecovery)
}

func TestRefreshRates_SucceedsOnSeveralInstancesAtOnce(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)

	errs := testenv.RunConcurrently(4, func(int) error { return env.App.Services.Rates.RefreshRates(t.Context()) })

	assert.Equal(t, make([]error, 4), errs)
}
