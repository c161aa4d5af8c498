-- name: CreateKittyEntry :one
INSERT INTO kitty_entries (id, band_id, type, amount_minor, description, date, payer_id, split_id, event_id,
    status, created_by, confirmed_by, confirmed_at, version)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
RETURNING *;

-- name: CreateKittyShares :many
INSERT INTO kitty_entries (id, band_id, type, amount_minor, description, date, payer_id, payee_id, split_id, event_id,
    status, created_by, confirmed_by, confirmed_at, version)
SELECT gen_random_uuid(), @band_id, 'expense', @amount_minor, @description, @date, @admin_id::uuid,
    unnest(@payee_ids::uuid[]), @split_id::uuid, sqlc.narg(event_id),
    'confirmed', @admin_id::uuid, @admin_id::uuid, @confirmed_at::timestamptz, @version
RETURNING *;

-- name: GetKittyEntry :one
SELECT * FROM kitty_entries WHERE band_id = $1 AND id = $2;

-- name: ListKittyEntries :many
SELECT * FROM kitty_entries WHERE band_id = $1 ORDER BY date DESC, created_at DESC;

-- name: ListKittyEntriesByID :many
SELECT * FROM kitty_entries WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: ListKittyEntriesOfSplit :many
SELECT * FROM kitty_entries WHERE band_id = @band_id AND split_id = @split_id::uuid ORDER BY created_at;

-- name: GetKittyTotal :one
SELECT kitty_total_minor FROM bands WHERE id = $1;

-- name: ConfirmKittyEntry :one
UPDATE kitty_entries SET status = 'confirmed', confirmed_by = $3, confirmed_at = clock_timestamp(), version = $4
WHERE band_id = $1 AND id = $2
RETURNING *;

-- name: RejectKittyEntry :one
UPDATE kitty_entries SET status = 'rejected', rejected_by = $3, rejected_at = clock_timestamp(), version = $4
WHERE band_id = $1 AND id = $2
RETURNING *;

-- name: DeleteKittyEntry :exec
DELETE FROM kitty_entries WHERE band_id = $1 AND id = $2;
