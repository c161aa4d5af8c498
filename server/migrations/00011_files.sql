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
    -- True while the file is uploaded to channel_id and no message holds it.
    is_draft    boolean NOT NULL DEFAULT false,
    -- The uploader of a draft, or the participants of a direct message. NULL means every member.
    visible_to  uuid[],
    created_at  timestamptz NOT NULL DEFAULT clock_timestamp(),
    version     bigint NOT NULL
);
CREATE INDEX files_band_id_created_at_idx ON files (band_id, created_at);
CREATE INDEX files_draft_created_at_idx ON files (created_at) WHERE is_draft;

CREATE TABLE profile_photos (
    user_id     uuid PRIMARY KEY REFERENCES users,
    storage_key uuid NOT NULL UNIQUE,
    mime        text NOT NULL
);
