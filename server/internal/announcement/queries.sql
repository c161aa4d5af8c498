-- name: CreateAnnouncement :one
INSERT INTO announcements (id, band_id, author_id, text, pinned, version) VALUES ($1, $2, $3, $4, $5, $6) RETURNING *;

-- name: GetAnnouncement :one
SELECT * FROM announcements WHERE band_id = $1 AND id = $2;

-- name: ListAnnouncements :many
SELECT * FROM announcements WHERE band_id = $1 ORDER BY created_at DESC;

-- name: ListAnnouncementsByID :many
SELECT * FROM announcements WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: SetAnnouncementPinned :one
UPDATE announcements SET pinned = $3, version = $4 WHERE band_id = $1 AND id = $2 RETURNING *;

-- name: DeleteAnnouncement :exec
DELETE FROM announcements WHERE band_id = $1 AND id = $2;
