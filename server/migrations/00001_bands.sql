-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Lower case. NULL once the account is erased.
    email         text UNIQUE,
    password_hash text,
    display_name  text NOT NULL,
    photo_url     text,
    instruments   text[] NOT NULL DEFAULT '{}',
    bio           text NOT NULL DEFAULT '',
    theme_id      text NOT NULL DEFAULT 'backline',
    dark_mode     text NOT NULL DEFAULT 'system' CHECK (dark_mode IN ('light', 'dark', 'system')),
    created_at    timestamptz NOT NULL DEFAULT clock_timestamp(),
    deleted_at    timestamptz
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE bands (
    id          uuid PRIMARY KEY,
    name        text NOT NULL,
    genre       text,
    invite_code text NOT NULL UNIQUE,
    currency    text NOT NULL,
    created_by  uuid NOT NULL REFERENCES users,
    created_at  timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- Incremented by every write in the band. The row lock orders those writes.
    version     bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

CREATE TABLE memberships (
    band_id   uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users,
    role      text NOT NULL CHECK (role IN ('admin', 'member')),
    status    text NOT NULL CHECK (status IN ('active', 'left', 'removed')),
    joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    version   bigint NOT NULL,
    PRIMARY KEY (band_id, user_id)
);
CREATE INDEX memberships_user_id_idx ON memberships (user_id);

-- The latest change of each synced resource. A deleted resource keeps its row.
CREATE TABLE band_changes (
    band_id       uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    resource_type text NOT NULL,
    resource_id   uuid NOT NULL,
    version       bigint NOT NULL,
    deleted       boolean NOT NULL,
    created_by    uuid,
    -- The users who may see the resource. NULL means every member.
    visible_to    uuid[],
    -- True when an earlier change had no visible_to. Members outside visible_to then get a deletion.
    was_public    boolean NOT NULL DEFAULT false,
    PRIMARY KEY (band_id, resource_type, resource_id)
);
CREATE INDEX band_changes_band_id_version_idx ON band_changes (band_id, version);

-- Part of every cursor. Replacing it after a restore makes all clients sync from the start.
CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    id           uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

CREATE TABLE timeline_items (
    id         uuid PRIMARY KEY,
    band_id    uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    kind       text NOT NULL
        CHECK (kind IN ('joined', 'gig_played', 'song_added', 'poll_closed', 'setlist_created')),
    ref_id     uuid NOT NULL,
    actor_id   uuid REFERENCES users,
    item_count integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    version    bigint NOT NULL
);
CREATE INDEX timeline_items_band_id_created_at_idx ON timeline_items (band_id, created_at);
