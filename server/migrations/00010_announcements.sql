-- +goose Up
CREATE TABLE announcements (
    id         uuid PRIMARY KEY,
    band_id    uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    author_id  uuid NOT NULL REFERENCES users,
    text       text NOT NULL,
    pinned     boolean NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    version    bigint NOT NULL
);
CREATE INDEX announcements_band_id_created_at_idx ON announcements (band_id, created_at);
