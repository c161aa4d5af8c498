-- name: IncrementBandVersion :one
UPDATE bands SET version = version + 1 WHERE id = $1 RETURNING version, clock_timestamp()::timestamptz AS locked_at;

-- name: ListActiveMemberRoles :many
SELECT user_id, role FROM memberships WHERE band_id = $1 AND status = 'active';

-- name: GetActiveMemberRole :one
SELECT role FROM memberships WHERE band_id = $1 AND user_id = $2 AND status = 'active';

-- name: UpdateMembership :exec
UPDATE memberships SET role = $3, status = $4, version = $5 WHERE band_id = $1 AND user_id = $2;

-- name: LockUser :one
SELECT (deleted_at IS NOT NULL)::boolean AS is_deleted FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpsertBandChanges :exec
INSERT INTO band_changes (band_id, resource_type, resource_id, version, deleted, created_by, visible_to)
SELECT @band_id, @resource_type, unnest(@resource_ids::uuid[]), @version, @deleted, sqlc.narg(created_by),
    sqlc.narg(visible_to)::uuid[]
ON CONFLICT (band_id, resource_type, resource_id) DO UPDATE
SET version = excluded.version, deleted = excluded.deleted,
    visible_to = CASE WHEN excluded.deleted THEN band_changes.visible_to ELSE excluded.visible_to END,
    was_public = band_changes.was_public OR band_changes.visible_to IS NULL;

-- name: ListBandChangesByID :many
SELECT * FROM band_changes
WHERE band_id = @band_id AND resource_type = @resource_type AND resource_id = ANY (@resource_ids::uuid[]);

-- name: GetSyncPosition :one
SELECT bands.version, sync_epoch.id AS epoch FROM bands, sync_epoch WHERE bands.id = $1;

-- name: ListBandChanges :many
-- The page ends with the version that takes its estimated JSON size to page_bytes.
-- A record counts as 500 bytes plus its long fields.
WITH visible AS NOT MATERIALIZED (
    SELECT * FROM band_changes
    WHERE band_changes.band_id = @band_id AND band_changes.version > @after_version
        AND (visible_to IS NULL OR was_public OR @user_id::uuid = ANY (visible_to))
), running_totals AS (
    SELECT visible.version, sum(500 + coalesce(CASE resource_type
        WHEN 'announcements' THEN (SELECT octet_length(text) FROM announcements WHERE announcements.id = resource_id)
        WHEN 'events' THEN (SELECT octet_length(notes) FROM events WHERE events.id = resource_id)
        WHEN 'setlists' THEN (SELECT octet_length(items::text) FROM setlists WHERE setlists.id = resource_id)
        WHEN 'songs' THEN (SELECT octet_length(lyrics) + octet_length(notes) FROM songs WHERE songs.id = resource_id)
    END, 0)) OVER (ORDER BY visible.version) AS total_bytes
    FROM visible
), page_end AS (
    SELECT running_totals.version FROM running_totals WHERE total_bytes >= @page_bytes::bigint
    ORDER BY running_totals.version LIMIT 1
)
SELECT resource_type, resource_id, visible.version,
    (deleted OR (visible_to IS NOT NULL AND @user_id::uuid <> ALL (visible_to)))::boolean AS deleted,
    EXISTS (SELECT FROM page_end) AS is_page_full
FROM visible
WHERE visible.version <= coalesce((SELECT page_end.version FROM page_end), @band_version::bigint)
ORDER BY visible.version;

-- name: UpsertTimelineItem :exec
INSERT INTO timeline_items (id, band_id, kind, ref_id, actor_id, item_count, version)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE SET item_count = timeline_items.item_count + excluded.item_count, version = excluded.version;

-- name: DeleteBand :exec
DELETE FROM bands WHERE id = $1;
