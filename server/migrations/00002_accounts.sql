-- +goose Up
ALTER TABLE users ADD COLUMN email_verified_at timestamptz;

-- Set by an email link. Until then the session may set a password without knowing the current one.
ALTER TABLE sessions ADD COLUMN password_reset_expires_at timestamptz;

CREATE TABLE email_links (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL,
    purpose    text NOT NULL CHECK (purpose IN ('sign_in', 'confirmation')),
    -- The mail job sets both, so no usable token is ever stored and a delayed mail has its full lifetime.
    token_hash bytea UNIQUE,
    expires_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX email_links_email_idx ON email_links (email);

CREATE TABLE deletion_requests (
    user_id      uuid PRIMARY KEY REFERENCES users,
    requested_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    status       text NOT NULL DEFAULT 'requested' CHECK (status IN ('requested', 'done'))
);
