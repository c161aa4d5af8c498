-- name: ResetSyncEpoch :exec
UPDATE sync_epoch SET id = gen_random_uuid();
