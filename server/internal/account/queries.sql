-- name: CreateUser :one
INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1 AND deleted_at IS NULL;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;
