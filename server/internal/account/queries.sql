-- name: CreateUser :one
INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1 AND deleted_at IS NULL;

-- name: LockOrCreateUserByEmail :one
-- The update changes nothing. It locks and returns an existing row.
INSERT INTO users (email, display_name) VALUES ($1, '')
ON CONFLICT (email) DO UPDATE SET display_name = users.display_name
RETURNING *;

-- name: UpdateUserProfile :one
UPDATE users SET
    display_name = coalesce(sqlc.narg(display_name), display_name),
    instruments = coalesce(sqlc.narg(instruments)::text[], instruments),
    bio = coalesce(sqlc.narg(bio), bio),
    theme_id = coalesce(sqlc.narg(theme_id), theme_id),
    dark_mode = coalesce(sqlc.narg(dark_mode), dark_mode)
WHERE id = @id
RETURNING *;

-- name: SetUserPasswordHash :one
UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING *;

-- name: MarkUserEmailVerified :one
UPDATE users SET email_verified_at = coalesce(email_verified_at, clock_timestamp()) WHERE id = $1 RETURNING *;

-- name: ListAccountBandIDs :many
-- Includes ended memberships. The order is the one in which bands must be locked.
SELECT band_id FROM memberships WHERE user_id = $1 ORDER BY band_id;

-- name: SetAccountMembershipVersion :exec
UPDATE memberships SET version = $3 WHERE band_id = $1 AND user_id = $2;

-- name: CreateSession :one
INSERT INTO sessions (user_id) VALUES ($1) RETURNING id;

-- name: HasSession :one
SELECT EXISTS (SELECT FROM sessions WHERE id = $1 AND user_id = $2);

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteOtherSessions :many
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id RETURNING id;

-- name: GrantPasswordReset :exec
UPDATE sessions SET password_reset_expires_at = clock_timestamp() + interval '15 minutes' WHERE id = $1;

-- name: ConsumePasswordReset :execrows
UPDATE sessions SET password_reset_expires_at = NULL WHERE id = $1 AND password_reset_expires_at > clock_timestamp();

-- name: CreateEmailLink :one
INSERT INTO email_links (email, purpose) VALUES ($1, $2) RETURNING id;

-- name: SetEmailLinkToken :one
UPDATE email_links SET token_hash = $2, expires_at = clock_timestamp() + interval '15 minutes' WHERE id = $1
RETURNING email, purpose;

-- name: ConsumeEmailLink :one
DELETE FROM email_links WHERE token_hash = $1
RETURNING email, (expires_at <= clock_timestamp())::boolean AS is_expired;

-- name: DeleteStaleEmailLinks :exec
DELETE FROM email_links WHERE created_at < clock_timestamp() - interval '1 day';

-- name: DeleteEmailLinksOfUser :exec
DELETE FROM email_links WHERE email = (SELECT users.email FROM users WHERE users.id = $1);

-- name: MarkUserDeleted :exec
-- The email goes at once, so that the address can sign up again before the erasure job has run.
UPDATE users SET deleted_at = clock_timestamp(), email = NULL, email_verified_at = NULL, password_hash = NULL
WHERE id = $1;

-- name: EraseUserProfile :exec
UPDATE users
SET display_name = 'Former member', photo_url = NULL, instruments = '{}', bio = '', theme_id = DEFAULT, dark_mode = DEFAULT
WHERE id = $1;

-- name: CreateDeletionRequest :exec
INSERT INTO deletion_requests (user_id) VALUES ($1);

-- name: CompleteDeletionRequest :exec
UPDATE deletion_requests SET status = 'done' WHERE user_id = $1;
