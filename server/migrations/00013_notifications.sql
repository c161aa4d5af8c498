-- +goose Up
-- A user without a row has every setting on.
CREATE TABLE notification_settings (
    user_id             uuid PRIMARY KEY REFERENCES users,
    announcements       boolean NOT NULL,
    direct_messages     boolean NOT NULL,
    mentions            boolean NOT NULL,
    replies             boolean NOT NULL,
    event_changes       boolean NOT NULL,
    announcement_emails boolean NOT NULL
);

CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token      text NOT NULL UNIQUE
);

-- One row per recipient. The text is read from its subject, so edits and deletions apply to it.
CREATE TABLE notifications (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    band_id     uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users,
    kind        text NOT NULL,
    actor_id    uuid NOT NULL REFERENCES users,
    subject_id  uuid NOT NULL,
    -- Set for an event, whose deletion is itself notified.
    event_title text,
    created_at  timestamptz NOT NULL DEFAULT clock_timestamp(),
    version     bigint NOT NULL
);
CREATE INDEX notifications_band_id_user_id_version_idx ON notifications (band_id, user_id, version);
