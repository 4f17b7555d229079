package jobs_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/testenv"
	"florin/server/internal/database"
	"florin/server/internal/jobs"
	"florin/server/internal/queue"
)

const (
	// shortestInterval is the resolution of asynq's scheduler.
	shortestInterval = time.Second
	waitTimeout      = time.Minute
	pollInterval     = 20 * time.Millisecond
)

func setUpRunner(t *testing.T) (*jobs.Runner, *queue.Client) {
	t.Helper()
	t.Parallel()
	redisClient, err := database.OpenRedis(t.Context(), testenv.NewStorage(t).RedisURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	logger := slog.New(slog.DiscardHandler)
	return jobs.NewRunner(redisClient, logger), queue.NewClient(redisClient, logger)
}

// startRunner adds a fast periodic task, starts runner and returns the task's run count.
func startRunner(t *testing.T, runner *jobs.Runner) *atomic.Int32 {
	var runCount atomic.Int32
	runner.Schedule("fast", shortestInterval, func(context.Context) error {
		runCount.Add(1)
		return nil
	})
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, runner.Work(t.Context())) })
	group.Go(func() { assert.NoError(t, runner.RunSchedule(t.Context())) })
	t.Cleanup(group.Wait)
	return &runCount
}

func TestRunSchedule_RunsWhileRecordTasksOccupyEveryWorker(t *testing.T) {
	runner, queueClient := setUpRunner(t)
	runner.Handle("blocked", func(context.Context, uuid.UUID) error {
		<-t.Context().Done()
		return nil
	})
	for range 50 {
		queueClient.Enqueue(t.Context(), "blocked", uuid.New())
	}

	runCount := startRunner(t, runner)

	assert.Eventually(t, func() bool { return runCount.Load() >= 2 }, waitTimeout, pollInterval)
}

func TestRunSchedule_SkipsTaskThatIsStillRunning(t *testing.T) {
	runner, _ := setUpRunner(t)
	var blockedRunCount atomic.Int32
	runner.Schedule("blocked", shortestInterval, func(context.Context) error {
		blockedRunCount.Add(1)
		<-t.Context().Done()
		return nil
	})

	runCount := startRunner(t, runner)

	require.Eventually(t, func() bool { return runCount.Load() >= 3 }, waitTimeout, pollInterval)
	assert.EqualValues(t, 1, blockedRunCount.Load())
}
