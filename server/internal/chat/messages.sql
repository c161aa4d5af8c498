-- name: InsertMessage :one
-- Runs under the band's lock, and takes the version that the lock has set. Returns no row when id is in use.
INSERT INTO messages (id, band_id, channel_id, author_id, parent_id, text, attachment_ids, card_type, card_id, sequence, version)
SELECT $1, bands.id, channels.id, $4, $5, $6, $7, $8, $9, bands.version, bands.version
FROM bands JOIN channels ON channels.band_id = bands.id WHERE bands.id = $2 AND channels.id = $3
ON CONFLICT (id) DO NOTHING
RETURNING created_at;

-- name: SetMessageMentions :exec
UPDATE messages SET mentioned_user_ids = $3 WHERE band_id = $1 AND id = $2;

-- name: GetMessage :one
SELECT * FROM messages WHERE band_id = $1 AND channel_id = $2 AND id = $3;

-- name: EditMessage :one
UPDATE messages SET text = $3, mentioned_user_ids = $4, edited_at = clock_timestamp(), version = $5
WHERE band_id = $1 AND id = $2 RETURNING *;

-- name: EraseMessage :one
UPDATE messages
SET deleted = true, text = '', mentioned_user_ids = '{}', attachment_ids = '{}', card_type = NULL, card_id = NULL,
    reactions = '[]', edited_at = NULL, version = $3
WHERE band_id = $1 AND id = $2 RETURNING *;

-- name: SetMessageReactions :one
UPDATE messages SET reactions = $3, version = $4 WHERE band_id = $1 AND id = $2 RETURNING *;

-- name: UpdateReplySummary :one
UPDATE messages SET version = @version, (reply_count, reply_author_ids, last_reply_at) = (
    SELECT count(*), coalesce(array_agg(DISTINCT replies.author_id), '{}'), max(replies.created_at)
    FROM messages AS replies WHERE replies.parent_id = messages.id AND NOT replies.deleted
)
WHERE messages.band_id = @band_id AND messages.id = @id RETURNING *;

-- name: ListMessagesBefore :many
SELECT * FROM messages
WHERE channel_id = @channel_id AND sequence < @sequence AND (@include_replies::boolean OR parent_id IS NULL)
ORDER BY sequence DESC LIMIT @row_limit;

-- name: ListMessagesAfter :many
SELECT * FROM messages
WHERE channel_id = @channel_id AND sequence > @sequence AND (@include_replies::boolean OR parent_id IS NULL)
ORDER BY sequence LIMIT @row_limit;

-- name: ListRepliesBefore :many
SELECT * FROM messages WHERE parent_id = @parent_id AND sequence < @sequence ORDER BY sequence DESC LIMIT @row_limit;

-- name: ListRepliesAfter :many
SELECT * FROM messages WHERE parent_id = @parent_id AND sequence > @sequence ORDER BY sequence LIMIT @row_limit;

-- name: ListMessagesByVersion :many
-- A reply and its parent share a version, and WITH TIES keeps them on one page.
SELECT * FROM messages WHERE channel_id = @channel_id AND version > @after_version
ORDER BY version FETCH FIRST (@page_size::integer) ROWS WITH TIES;
