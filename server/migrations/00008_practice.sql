-- +goose Up
CREATE TABLE practice_logs (
    id         uuid PRIMARY KEY,
    band_id    uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    date       date NOT NULL,
    minutes    integer NOT NULL CHECK (minutes BETWEEN 1 AND 600),
    song_id    uuid,
    note       text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    version    bigint NOT NULL
);
CREATE INDEX practice_logs_band_id_user_id_idx ON practice_logs (band_id, user_id);
