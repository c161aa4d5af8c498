-- name: CreateSetlist :one
INSERT INTO setlists (id, band_id, name, items, created_by, created_at, updated_by, updated_at, version)
VALUES (@id, @band_id, @name, @items, @created_by, @created_at, @created_by, @created_at, @version)
RETURNING *;

-- name: GetSetlist :one
SELECT * FROM setlists WHERE band_id = $1 AND id = $2;

-- name: ListSetlists :many
SELECT * FROM setlists WHERE band_id = $1 ORDER BY updated_at DESC;

-- name: ListSetlistsByID :many
SELECT * FROM setlists WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: UpdateSetlist :one
UPDATE setlists SET name = $3, items = $4, updated_by = $5, updated_at = $6, version = $7
WHERE band_id = $1 AND id = $2
RETURNING *;

-- name: DeleteSetlist :exec
DELETE FROM setlists WHERE band_id = $1 AND id = $2;

-- name: GetGigState :one
-- The lease columns are NULL unless an active member holds an unexpired lease.
SELECT bands.version, gig_leases.lease_id, gig_leases.leader_id, gig_leases.item_id, gig_leases.requested_song_id
FROM setlists
JOIN bands ON bands.id = setlists.band_id
LEFT JOIN gig_leases ON gig_leases.setlist_id = setlists.id AND gig_leases.expires_at > clock_timestamp()
    AND EXISTS (
        SELECT FROM memberships
        WHERE memberships.band_id = setlists.band_id AND memberships.user_id = gig_leases.leader_id
            AND memberships.status = 'active'
    )
WHERE setlists.band_id = @band_id AND setlists.id = @setlist_id;

-- name: UpsertGigLease :exec
INSERT INTO gig_leases (setlist_id, lease_id, leader_id, item_id, requested_song_id, expires_at)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (setlist_id) DO UPDATE
SET lease_id = excluded.lease_id, leader_id = excluded.leader_id, item_id = excluded.item_id,
    requested_song_id = excluded.requested_song_id, expires_at = excluded.expires_at;

-- name: DeleteGigLease :exec
DELETE FROM gig_leases WHERE setlist_id = $1;
