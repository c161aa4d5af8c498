// Package jobs runs background jobs on River. A job is retried after an error and must be safe to run twice.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"gigbag/server/internal/telemetry"
)

const (
	maxConcurrentJobs = 8
	jobTimeout        = time.Minute
	softStopTimeout   = 20 * time.Second
	// rescueDelay is when a job whose node was killed runs again. An email link is still valid by then.
	rescueDelay = 2 * jobTimeout
)

// Queue is the River client with its workers. Enqueue with InsertTx in the transaction that causes the job.
type Queue struct {
	*river.Client[pgx.Tx]
	workers *river.Workers
}

// NewQueue returns a stopped queue.
func NewQueue(pool *pgxpool.Pool) (*Queue, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentJobs}},
		Workers:              workers,
		Logger:               slog.Default(),
		JobTimeout:           jobTimeout,
		SoftStopTimeout:      softStopTimeout,
		RescueStuckJobsAfter: rescueDelay,
	})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	return &Queue{Client: client, workers: workers}, nil
}

// RegisterWorker makes work process the jobs of type Args. Call it before the queue starts.
func RegisterWorker[Args river.JobArgs](queue *Queue, work func(context.Context, Args) error) {
	river.AddWorker(queue.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		err := work(ctx, job.Args)
		if _, isSnoozed := errors.AsType[*river.JobSnoozeError](err); err != nil && !isSnoozed {
			telemetry.JobFailures.WithLabelValues(job.Kind).Inc()
			slog.WarnContext(ctx, "job failed", "kind", job.Kind, "attempt", job.Attempt, "error", err)
		}
		return err
	}))
}

// RegisterPeriodicWorker is RegisterWorker for a job that one node enqueues, with zero Args, every interval.
// It also runs at the start, so that a server that restarts more often than interval does not skip it.
func RegisterPeriodicWorker[Args river.JobArgs](queue *Queue, interval time.Duration, work func(context.Context, Args) error) {
	RegisterWorker(queue, work)
	queue.PeriodicJobs().Add(river.NewPeriodicJob(river.PeriodicInterval(interval), func() (river.JobArgs, *river.InsertOpts) {
		var args Args
		return args, nil
	}, &river.PeriodicJobOpts{RunOnStart: true}))
}
