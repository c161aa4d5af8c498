-- +goose Up
CREATE TABLE files (
    id          uuid PRIMARY KEY,
    band_id     uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    uploader_id uuid NOT NULL REFERENCES users,
    name        text NOT NULL,
    mime        text NOT NULL,
    size_bytes  bigint NOT NULL,
    storage_key uuid NOT NULL UNIQUE,
    channel_id  uuid,
    song_id     uuid,
    -- The participants, when channel_id is a direct message. NULL means every member.
    visible_to  uuid[],
    created_at  timestamptz NOT NULL DEFAULT clock_timestamp(),
    version     bigint NOT NULL
);
CREATE INDEX files_band_id_created_at_idx ON files (band_id, created_at);

CREATE TABLE profile_photos (
    user_id     uuid PRIMARY KEY REFERENCES users,
    storage_key uuid NOT NULL UNIQUE,
    mime        text NOT NULL
);
