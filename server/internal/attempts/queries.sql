-- name: IncrementAttemptCounter :one
INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at)
VALUES (@key_hash, 1, now() + make_interval(secs => @window_seconds::float8))
ON CONFLICT (key_hash) DO UPDATE SET
    attempt_count = CASE WHEN counter.expires_at <= now() THEN 1 ELSE counter.attempt_count + 1 END,
    expires_at = CASE WHEN counter.expires_at <= now() THEN excluded.expires_at ELSE counter.expires_at END
RETURNING attempt_count, ceil(extract(epoch FROM expires_at - now()))::integer AS remaining_seconds;

-- name: DecrementAttemptCounter :exec
UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key_hash = $1 AND attempt_count > 0;

-- name: DeleteExpiredAttemptCounters :exec
DELETE FROM attempt_counters WHERE expires_at <= now();
