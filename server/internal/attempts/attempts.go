// Package attempts counts attempts at an operation in PostgreSQL, so that a limit holds across nodes.
package attempts

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gigbag/server/internal/db"
	"gigbag/server/internal/jobs"
)

// Window is the time from a counter's first attempt to its reset.
const Window = 15 * time.Minute

// Counter permits MaxAttempts attempts per Window under Key. Only the hash of Key is stored.
type Counter struct {
	Key         string
	MaxAttempts int
}

// Limiter increments and decrements counters.
type Limiter struct{ queries *db.Queries }

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "delete_expired_attempt_counters" }

// NewLimiter returns a Limiter, and makes queue delete the expired counters periodically.
func NewLimiter(queries *db.Queries, queue *jobs.Queue) *Limiter {
	jobs.RegisterPeriodicWorker(queue, Window, func(ctx context.Context, _ cleanupArgs) error {
		return queries.DeleteExpiredAttemptCounters(ctx)
	})
	return &Limiter{queries: queries}
}

// RecordAttempt increments counters in order, up to the first that is exhausted. It returns the seconds
// until that counter resets, or 0 when the attempt is permitted.
func (l *Limiter) RecordAttempt(ctx context.Context, counters []Counter) (retryAfterSeconds int, err error) {
	for _, counter := range counters {
		row, err := l.queries.IncrementAttemptCounter(ctx, db.IncrementAttemptCounterParams{
			KeyHash: counter.hashKey(), WindowSeconds: Window.Seconds(),
		})
		if err != nil {
			return 0, fmt.Errorf("increment attempt counter: %w", err)
		}
		if int(row.AttemptCount) > counter.MaxAttempts {
			return int(row.RemainingSeconds), nil
		}
	}
	return 0, nil
}

// CancelAttempt reverses RecordAttempt. Counting first and cancelling later keeps concurrent attempts within the limit.
func (l *Limiter) CancelAttempt(ctx context.Context, counters []Counter) error {
	for _, counter := range counters {
		if err := l.queries.DecrementAttemptCounter(ctx, counter.hashKey()); err != nil {
			return fmt.Errorf("decrement attempt counter: %w", err)
		}
	}
	return nil
}

func (c Counter) hashKey() []byte {
	hash := sha256.Sum256([]byte(c.Key))
	return hash[:]
}
