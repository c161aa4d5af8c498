-- name: CreateFile :one
INSERT INTO files (id, band_id, uploader_id, name, mime, size_bytes, storage_key, channel_id, song_id, is_draft, visible_to, version)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
RETURNING *;

-- name: GetFile :one
SELECT * FROM files WHERE id = $1;

-- name: FindBandOfFile :one
-- Also finds a deleted file, when userID is or was a member of its band.
SELECT band_id FROM files WHERE id = @file_id
UNION ALL
SELECT band_changes.band_id FROM memberships JOIN band_changes USING (band_id)
WHERE memberships.user_id = @user_id AND resource_type = 'files' AND resource_id = @file_id
LIMIT 1;

-- name: ListBandFiles :many
SELECT * FROM files WHERE band_id = $1 AND visible_to IS NULL ORDER BY created_at DESC;

-- name: ListFilesByID :many
SELECT * FROM files WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: SumBandFileBytes :one
SELECT coalesce(sum(size_bytes), 0)::bigint FROM files WHERE band_id = $1;

-- name: AttachFiles :exec
UPDATE files SET channel_id = @channel_id::uuid, is_draft = false, visible_to = sqlc.narg(visible_to)::uuid[], version = @version
WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: ListBandsWithDraftFiles :many
SELECT DISTINCT band_id FROM files WHERE is_draft AND created_at < @created_before;

-- name: DeleteDraftFiles :many
DELETE FROM files WHERE band_id = @band_id AND is_draft AND created_at < @created_before RETURNING *;

-- name: DeleteFilesByID :many
DELETE FROM files WHERE band_id = @band_id AND id = ANY (@ids::uuid[]) RETURNING *;

-- name: DeleteChannelFiles :many
DELETE FROM files WHERE band_id = @band_id AND channel_id = @channel_id::uuid RETURNING *;

-- name: DeletePrivateFilesOfUser :many
DELETE FROM files WHERE band_id = $1 AND uploader_id = $2 AND visible_to IS NOT NULL RETURNING *;

-- name: DeleteBandFiles :many
DELETE FROM files WHERE band_id = $1 RETURNING *;

-- name: ListReferencedStorageKeys :many
SELECT storage_key FROM files WHERE storage_key = ANY (@storage_keys::uuid[])
UNION ALL
SELECT storage_key FROM profile_photos WHERE storage_key = ANY (@storage_keys::uuid[]);

-- name: CreateProfilePhoto :exec
INSERT INTO profile_photos (user_id, storage_key, mime) VALUES ($1, $2, $3);

-- name: DeleteProfilePhoto :many
DELETE FROM profile_photos WHERE user_id = $1 RETURNING storage_key;

-- name: SetUserPhotoURL :exec
UPDATE users SET photo_url = $2 WHERE id = $1;

-- name: GetVisibleProfilePhoto :one
SELECT * FROM profile_photos
WHERE storage_key = @storage_key AND (profile_photos.user_id = @viewer_id OR EXISTS (
    SELECT FROM memberships AS subject JOIN memberships AS viewer USING (band_id)
    WHERE subject.user_id = profile_photos.user_id AND subject.status = 'active'
        AND viewer.user_id = @viewer_id AND viewer.status = 'active'
));
