// Package jobs runs background and periodic tasks on asynq. A task runs at least once, so every
// handler is idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount  = 8
	pollInterval = 100 * time.Millisecond
	// recordQueue is asynq's default queue, which queue.Client uses.
	recordQueue = "default"
	// periodicQueue has its own workers, so record tasks that wait for the partner delay no periodic task.
	periodicQueue = "periodic"
)

type periodicTask struct {
	taskType string
	interval time.Duration
	run      func(context.Context) error
	runMutex sync.Mutex
}

// Runner holds the task handlers. Register all of them before Work or RunSchedule.
type Runner struct {
	redis         *redis.Client
	logger        *slog.Logger
	mux           *asynq.ServeMux
	periodicTasks []*periodicTask
}

// NewRunner returns a Runner without handlers.
func NewRunner(redisClient *redis.Client, logger *slog.Logger) *Runner {
	return &Runner{redis: redisClient, logger: logger, mux: asynq.NewServeMux()}
}

// Handle registers the handler of the tasks that queue.Client enqueues as taskType.
func (r *Runner) Handle(taskType string, handle func(ctx context.Context, id uuid.UUID) error) {
	r.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.FromBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, id)
	})
}

// Schedule registers run to execute at start-up and then every interval.
func (r *Runner) Schedule(taskType string, interval time.Duration, run func(context.Context) error) {
	task := &periodicTask{taskType: taskType, interval: interval, run: run}
	r.periodicTasks = append(r.periodicTasks, task)
	r.mux.HandleFunc(taskType, func(ctx context.Context, _ *asynq.Task) error {
		// The next interval is the retry. Returning an error would archive the task and hold its uniqueness lock.
		r.runUnlessRunning(ctx, task)
		return nil
	})
}

// runUnlessRunning keeps a task that outlasts its interval from occupying more than one worker.
func (r *Runner) runUnlessRunning(ctx context.Context, task *periodicTask) {
	if !task.runMutex.TryLock() {
		return
	}
	defer task.runMutex.Unlock()
	if err := task.run(ctx); err != nil && !errors.Is(ctx.Err(), context.Canceled) {
		r.logger.ErrorContext(ctx, "periodic task failed", "task_type", task.taskType, "error", err)
	}
}

// RunPeriodicTasks runs each periodic task once, in registration order, and joins their errors.
func (r *Runner) RunPeriodicTasks(ctx context.Context) error {
	var errs []error
	for _, task := range r.periodicTasks {
		if err := task.run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("task_type=%s: %w", task.taskType, err))
		}
	}
	return errors.Join(errs...)
}

// Work processes the tasks that queue.Client enqueues until ctx is done.
func (r *Runner) Work(ctx context.Context) error {
	server, err := r.startServer(recordQueue, workerCount)
	if err != nil {
		return err
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// RunSchedule runs the periodic tasks once, then each at its interval until ctx is done.
func (r *Runner) RunSchedule(ctx context.Context) error {
	server, err := r.startServer(periodicQueue, len(r.periodicTasks))
	if err != nil {
		return err
	}
	defer server.Shutdown()

	scheduler := asynq.NewSchedulerFromRedisClient(r.redis, &asynq.SchedulerOpts{Logger: asynqLogger{r.logger}})
	for _, task := range r.periodicTasks {
		// Every instance has a scheduler; Unique drops the copies while one is queued or running, for up to one interval.
		_, err := scheduler.Register("@every "+task.interval.String(), asynq.NewTask(task.taskType, nil),
			asynq.Queue(periodicQueue), asynq.Unique(task.interval), asynq.MaxRetry(0))
		if err != nil {
			return fmt.Errorf("schedule task_type=%s: %w", task.taskType, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start asynq scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	for _, task := range r.periodicTasks {
		r.runUnlessRunning(ctx, task)
	}
	<-ctx.Done()
	return nil
}

func (r *Runner) startServer(queueName string, concurrency int) (*asynq.Server, error) {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Queues:            map[string]int{queueName: 1},
		Concurrency:       concurrency,
		TaskCheckInterval: pollInterval,
		Logger:            asynqLogger{r.logger},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			r.logger.ErrorContext(ctx, "task failed", "task_type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(r.mux); err != nil {
		return nil, fmt.Errorf("start asynq server queue=%s: %w", queueName, err)
	}
	return server, nil
}
