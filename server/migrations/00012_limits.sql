-- +goose Up
-- Attempts in the current window, shared by all nodes.
CREATE TABLE attempt_counters (
    -- SHA-256 of the operation and the email, user or network address that is counted.
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
