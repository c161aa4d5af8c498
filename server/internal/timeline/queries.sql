-- name: ListTimelineItems :many
SELECT * FROM timeline_items WHERE band_id = $1 ORDER BY created_at DESC;

-- name: ListTimelineItemsByID :many
SELECT * FROM timeline_items WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);
