-- name: GetSessionStatus :one
SELECT
    EXISTS (SELECT FROM sessions WHERE sessions.id = @session_id AND user_id = users.id) AS is_active,
    (deleted_at IS NOT NULL)::boolean AS is_account_deleted
FROM users WHERE users.id = @user_id;

-- name: ListRevokedSessionIDs :many
SELECT given.id::uuid FROM unnest(@session_ids::uuid[]) AS given (id)
WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = given.id);
