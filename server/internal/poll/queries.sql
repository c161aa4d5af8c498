-- name: CreatePoll :exec
INSERT INTO polls (id, band_id, question, option_ids, option_texts, multi, closes_at, created_by, version)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: GetPoll :one
SELECT * FROM polls WHERE band_id = $1 AND id = $2;

-- name: ListPollIDs :many
SELECT id FROM polls WHERE band_id = $1;

-- name: ListPollsByID :many
SELECT sqlc.embed(polls), (is_finalized OR closes_at <= clock_timestamp())::boolean AS is_closed
FROM polls WHERE band_id = @band_id AND id = ANY (@ids::uuid[])
ORDER BY created_at DESC;

-- name: ListPollVotes :many
SELECT poll_votes.* FROM poll_votes JOIN polls ON polls.id = poll_votes.poll_id
WHERE polls.band_id = @band_id AND poll_id = ANY (@poll_ids::uuid[])
ORDER BY poll_votes.created_at;

-- name: UpsertPollVote :exec
INSERT INTO poll_votes (poll_id, user_id, option_ids) VALUES ($1, $2, $3)
ON CONFLICT (poll_id, user_id) DO UPDATE SET option_ids = excluded.option_ids;

-- name: UpdatePoll :exec
UPDATE polls SET closes_at = $3, is_finalized = $4, version = $5 WHERE band_id = $1 AND id = $2;

-- name: DeletePoll :exec
DELETE FROM polls WHERE band_id = $1 AND id = $2;
