// Package jobs runs background and periodic tasks on asynq. A task runs at least once, so every
// handler is idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount  = 8
	pollInterval = 100 * time.Millisecond
)

type periodicTask struct {
	taskType string
	interval time.Duration
	run      func(context.Context) error
}

// Runner holds the task handlers. Register all of them before Work or RunSchedule.
type Runner struct {
	redis         *redis.Client
	logger        *slog.Logger
	mux           *asynq.ServeMux
	periodicTasks []periodicTask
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
	r.periodicTasks = append(r.periodicTasks, periodicTask{taskType: taskType, interval: interval, run: run})
	r.mux.HandleFunc(taskType, func(ctx context.Context, _ *asynq.Task) error {
		// The next interval is the retry. Returning the error would archive the task and hold its uniqueness lock.
		if err := run(ctx); err != nil {
			r.logger.ErrorContext(ctx, "periodic task failed", "task_type", taskType, "error", err)
		}
		return nil
	})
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

// Work processes tasks until ctx is done.
func (r *Runner) Work(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       workerCount,
		TaskCheckInterval: pollInterval,
		Logger:            asynqLogger{r.logger},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			r.logger.ErrorContext(ctx, "task failed", "task_type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(r.mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// RunSchedule runs the periodic tasks once, then enqueues each at its interval until ctx is done.
func (r *Runner) RunSchedule(ctx context.Context) error {
	scheduler := asynq.NewSchedulerFromRedisClient(r.redis, &asynq.SchedulerOpts{Logger: asynqLogger{r.logger}})
	for _, task := range r.periodicTasks {
		// Every instance has a scheduler; Unique drops the copies while one is queued or running.
		_, err := scheduler.Register("@every "+task.interval.String(), asynq.NewTask(task.taskType, nil), asynq.Unique(task.interval), asynq.MaxRetry(0))
		if err != nil {
			return fmt.Errorf("schedule task_type=%s: %w", task.taskType, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start asynq scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	if err := r.RunPeriodicTasks(ctx); err != nil && ctx.Err() == nil {
		r.logger.ErrorContext(ctx, "periodic task failed at start-up", "error", err)
	}
	<-ctx.Done()
	return nil
}
