-- name: InsertMessage :one
-- Checks the channel and inserts in one round trip. Returns no row unless the author may see the channel.
WITH inserted AS (
    INSERT INTO messages (id, band_id, channel_id, author_id, parent_id, text, mentioned_user_ids, attachment_ids,
        card_type, card_id, created_at, sequence, version)
    SELECT @id, @band_id, @channel_id, @author_id::uuid, sqlc.narg(parent_id), @text, @mentioned_user_ids::uuid[],
        @attachment_ids::uuid[], sqlc.narg(card_type), sqlc.narg(card_id), @created_at, @version::bigint, @version::bigint
    FROM channels AS target WHERE target.band_id = @band_id AND target.id = @channel_id
    ON CONFLICT (id) DO NOTHING
    RETURNING messages.id
)
SELECT sqlc.embed(channels), EXISTS (SELECT FROM inserted) AS is_inserted FROM channels
WHERE channels.band_id = @band_id AND channels.id = @channel_id
    AND (channels.kind = 'channel' OR @author_id::uuid = ANY (channels.member_ids));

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

-- name: SearchMessages :many
-- MATERIALIZED keeps the planner on the search index. It would otherwise walk a channel's history for a rare word.
WITH matches AS MATERIALIZED (
    SELECT candidates.id, candidates.channel_id, candidates.sequence FROM messages AS candidates
    WHERE array_to_tsvector(list_search_terms(candidates.band_id, candidates.text)) @@ (
        SELECT string_agg(quote_literal(term) || ':*', ' & ')::tsquery
        FROM unnest(list_search_terms(@band_id::uuid, @query::text)) AS term
    )
)
SELECT messages.* FROM messages
WHERE messages.id = ANY (ARRAY(
    SELECT matches.id FROM matches JOIN channels ON channels.id = matches.channel_id
    WHERE channels.band_id = @band_id::uuid AND (kind = 'channel' OR @user_id::uuid = ANY (member_ids))
        AND channels.id = coalesce(sqlc.narg(channel_id)::uuid, channels.id) AND matches.sequence < @before_sequence::bigint
    ORDER BY matches.sequence DESC LIMIT @row_limit::integer
))
ORDER BY messages.sequence DESC;
