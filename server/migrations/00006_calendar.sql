-- +goose Up
CREATE TABLE events (
    id                   uuid PRIMARY KEY,
    band_id              uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    type                 text NOT NULL CHECK (type IN ('gig', 'rehearsal')),
    status               text NOT NULL CHECK (status IN ('tentative', 'confirmed', 'cancelled')),
    title                text NOT NULL,
    starts_at            timestamptz NOT NULL,
    ends_at              timestamptz NOT NULL CHECK (ends_at > starts_at),
    time_zone            text NOT NULL,
    venue                text,
    setlist_id           uuid,
    notes                text NOT NULL,
    schedule             jsonb NOT NULL,
    contact              text,
    fee                  jsonb,
    series_id            uuid,
    attendance_closed_at timestamptz,
    -- True once gig_played is in the timeline. Reopening the checklist does not reset it.
    has_timeline_item    boolean NOT NULL,
    created_by           uuid NOT NULL REFERENCES users,
    created_at           timestamptz NOT NULL,
    updated_by           uuid NOT NULL REFERENCES users,
    updated_at           timestamptz NOT NULL,
    version              bigint NOT NULL
);
CREATE INDEX events_band_id_starts_at_idx ON events (band_id, starts_at);

CREATE TABLE rsvps (
    id       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    band_id  uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users,
    answer   text CHECK (answer IN ('going', 'maybe', 'no')),
    attended boolean,
    version  bigint NOT NULL,
    UNIQUE (event_id, user_id)
);
CREATE INDEX rsvps_band_id_idx ON rsvps (band_id);

CREATE TABLE unavailabilities (
    id        uuid PRIMARY KEY,
    band_id   uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users,
    from_date date NOT NULL,
    to_date   date NOT NULL CHECK (to_date >= from_date),
    reason    text,
    version   bigint NOT NULL
);
CREATE INDEX unavailabilities_band_id_user_id_idx ON unavailabilities (band_id, user_id);

CREATE TABLE calendar_subscriptions (
    band_id    uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    token      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (band_id, user_id)
);

-- A subscription ends with the membership that created it, and rejoining does not restore it.
CREATE VIEW active_calendar_subscriptions AS
SELECT subscriptions.band_id, subscriptions.user_id, subscriptions.token
FROM calendar_subscriptions AS subscriptions
JOIN memberships ON memberships.band_id = subscriptions.band_id AND memberships.user_id = subscriptions.user_id
JOIN users ON users.id = subscriptions.user_id
WHERE memberships.status = 'active' AND memberships.joined_at <= subscriptions.created_at AND users.deleted_at IS NULL;
