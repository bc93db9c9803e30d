// Package jobs runs background work with asynq.
// PostgreSQL records what is to be done, and a task in Redis holds only an id. Losing Redis therefore loses nothing.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"kakra/server/internal/config"
	"kakra/server/internal/service"
)

const (
	resetMailTask = "reset-mail"

	concurrency      = 4
	dispatchInterval = 5 * time.Second
	cleanupInterval  = time.Hour
	taskTimeout      = time.Minute
	maxRetryDelay    = time.Minute
	// At maxRetryDelay, the retries outlast a reset request.
	maxRetryCount = 2000
)

// Runner enqueues and executes tasks. Every server process runs one.
type Runner struct {
	service *service.Service
	redis   asynq.RedisConnOpt
	queue   string
	logger  *slog.Logger
}

// NewRunner makes no connection, so the server starts while Redis is down.
func NewRunner(svc *service.Service, settings config.Redis, logger *slog.Logger) (*Runner, error) {
	redis, err := asynq.ParseRedisURI(settings.URL)
	if err != nil {
		// The parser's error quotes the URL, and so its password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[:password@]host:port[/database]")
	}
	return &Runner{service: svc, redis: redis, queue: settings.Queue, logger: logger}, nil
}

// Run returns when ctx has ended and the running tasks have finished.
func (r *Runner) Run(ctx context.Context) error {
	server := asynq.NewServer(r.redis, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{r.queue: 1},
		Logger:                   asynqLogger{r.logger},
		LogLevel:                 asynq.WarnLevel,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return min(time.Duration(retryCount+1)*time.Second, maxRetryDelay)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			r.logger.ErrorContext(ctx, "run task", "type", task.Type(), "error", err)
		}),
	})
	tasks := asynq.NewServeMux()
	tasks.HandleFunc(resetMailTask, r.sendResetMail)
	if err := server.Start(tasks); err != nil {
		return err
	}
	defer server.Shutdown()

	client := asynq.NewClient(r.redis)
	defer client.Close()
	r.dispatch(ctx, client)
	return nil
}

func (r *Runner) dispatch(ctx context.Context, client *asynq.Client) {
	newRequests := r.service.SubscribeToResetRequests(ctx)
	dispatchTicks, cleanupTicks := time.Tick(dispatchInterval), time.Tick(cleanupInterval)
	for ctx.Err() == nil {
		var err error
		select {
		case <-ctx.Done():
		case <-newRequests:
			err = r.enqueueResetMails(ctx, client)
		case <-dispatchTicks:
			err = r.enqueueResetMails(ctx, client)
		case <-cleanupTicks:
			err = r.service.DeleteExpiredRecords(ctx)
		}
		if err != nil && ctx.Err() == nil {
			r.logger.Error("dispatch jobs", "error", err)
		}
	}
}

// enqueueResetMails uses a request's id as its task's, so that repeated calls and other processes add no duplicate.
func (r *Runner) enqueueResetMails(ctx context.Context, client *asynq.Client) error {
	requestIDs, err := r.service.ListResetRequestIDs(ctx)
	if err != nil {
		return err
	}
	for _, id := range requestIDs {
		_, err := client.EnqueueContext(ctx, asynq.NewTask(resetMailTask, id[:]),
			asynq.TaskID(id.String()), asynq.Queue(r.queue), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue reset mail: %w", err)
		}
	}
	return nil
}

func (r *Runner) sendResetMail(ctx context.Context, task *asynq.Task) error {
	requestID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return errors.Join(err, asynq.SkipRetry)
	}
	return r.service.SendResetMail(ctx, requestID)
}
