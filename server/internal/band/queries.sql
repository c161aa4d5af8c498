-- name: CreateBand :execrows
INSERT INTO bands (id, name, genre, invite_code, currency, created_by) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO NOTHING;

-- name: GetBand :one
SELECT * FROM bands WHERE id = $1;

-- name: LockBandByInviteCode :one
-- A code that is replaced during the wait for the lock no longer matches.
SELECT id FROM bands WHERE invite_code = $1 FOR NO KEY UPDATE;

-- name: ListBandsOfUser :many
SELECT bands.* FROM bands JOIN memberships ON memberships.band_id = bands.id
WHERE memberships.user_id = $1 AND memberships.status = 'active'
ORDER BY memberships.joined_at;

-- name: UpdateBand :one
UPDATE bands SET name = $2, genre = $3, currency = $4 WHERE id = $1 RETURNING *;

-- name: SetInviteCode :exec
UPDATE bands SET invite_code = $2 WHERE id = $1;

-- name: HasPublicResourceOfType :one
-- Deleted resources count. The hidden tombstone of an ID that was never stored does not.
SELECT EXISTS (SELECT FROM band_changes WHERE band_id = $1 AND resource_type = $2 AND visible_to IS NULL);

-- name: ActivateMembership :exec
INSERT INTO memberships (band_id, user_id, role, status, version) VALUES ($1, $2, $3, 'active', $4)
ON CONFLICT (band_id, user_id) DO UPDATE
SET role = excluded.role, status = 'active', joined_at = clock_timestamp(), version = excluded.version;

-- name: ListMembersByID :many
SELECT sqlc.embed(memberships), users.display_name, users.photo_url, users.instruments, users.bio
FROM memberships JOIN users ON users.id = memberships.user_id
WHERE band_id = @band_id AND user_id = ANY (@user_ids::uuid[])
ORDER BY joined_at;

-- name: ListActiveMembers :many
SELECT sqlc.embed(memberships), users.display_name, users.photo_url, users.instruments, users.bio
FROM memberships JOIN users ON users.id = memberships.user_id
WHERE band_id = $1 AND status = 'active'
ORDER BY joined_at;
