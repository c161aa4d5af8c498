-- +goose Up
CREATE TABLE polls (
    id           uuid PRIMARY KEY,
    band_id      uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    question     text NOT NULL,
    -- Parallel arrays, in display order.
    option_ids   uuid[] NOT NULL,
    option_texts text[] NOT NULL CHECK (cardinality(option_texts) = cardinality(option_ids)),
    multi        boolean NOT NULL,
    -- The poll is closed from this instant on.
    closes_at    timestamptz NOT NULL,
    -- True once the closing is in the timeline and the change feed.
    is_finalized boolean NOT NULL DEFAULT false,
    created_by   uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL DEFAULT clock_timestamp(),
    version      bigint NOT NULL
);
CREATE INDEX polls_band_id_idx ON polls (band_id);

CREATE TABLE poll_votes (
    poll_id    uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    option_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (poll_id, user_id)
);
