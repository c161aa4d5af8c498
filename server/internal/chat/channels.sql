-- name: CreateChannel :exec
INSERT INTO channels (id, band_id, kind, name, member_ids, is_default, created_by) VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: ListChannelsOfBand :many
SELECT * FROM channels WHERE band_id = $1;

-- name: GetVisibleChannel :one
SELECT * FROM channels
WHERE band_id = @band_id AND id = @id AND (kind = 'channel' OR @user_id::uuid = ANY (member_ids));

-- name: ListChannelRecipients :many
SELECT memberships.user_id FROM channels JOIN memberships ON memberships.band_id = channels.band_id
WHERE channels.band_id = @band_id AND channels.id = @id AND NOT channels.deleted AND memberships.status = 'active'
    AND (channels.kind = 'channel' OR memberships.user_id = ANY (channels.member_ids));

-- name: RenameChannel :exec
UPDATE channels SET name = $3 WHERE band_id = $1 AND id = $2;

-- name: DeleteChannel :exec
WITH deleted_messages AS (DELETE FROM messages WHERE messages.band_id = @band_id AND messages.channel_id = @id),
    deleted_marks AS (DELETE FROM read_marks WHERE read_marks.channel_id = @id)
UPDATE channels SET deleted = true, name = '' WHERE channels.band_id = @band_id AND channels.id = @id;

-- name: MuteChannel :exec
INSERT INTO channel_mutes (channel_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: UnmuteChannel :exec
DELETE FROM channel_mutes WHERE channel_id = $1 AND user_id = $2;

-- name: ListChannelSummaries :many
-- The limits keep the cost independent of the number of messages.
SELECT sqlc.embed(channels), bands.version,
    EXISTS (SELECT FROM channel_mutes WHERE channel_id = channels.id AND channel_mutes.user_id = @user_id) AS muted,
    coalesce((
        SELECT messages.version FROM messages WHERE channel_id = channels.id ORDER BY messages.version DESC LIMIT 1
    ), 0)::bigint AS last_message_version,
    (
        SELECT count(*) FROM (
            SELECT 1 FROM (
                SELECT author_id, parent_id, messages.deleted FROM messages
                WHERE messages.channel_id = channels.id AND messages.sequence > coalesce(read_marks.sequence, 0)
                ORDER BY messages.sequence DESC LIMIT 1000
            ) AS recent
            WHERE recent.author_id <> @user_id AND recent.parent_id IS NULL AND NOT recent.deleted LIMIT 100
        ) AS unread
    ) AS unread_count
FROM channels
JOIN bands ON bands.id = channels.band_id
LEFT JOIN read_marks
    ON read_marks.channel_id = channels.id AND read_marks.scope_id = channels.id AND read_marks.user_id = @user_id
WHERE channels.band_id = @band_id AND NOT channels.deleted AND (kind = 'channel' OR @user_id = ANY (member_ids))
ORDER BY channels.created_at;

-- name: ListLastMessages :many
SELECT messages.* FROM channels
JOIN messages ON messages.id = (
    SELECT latest.id FROM messages AS latest
    WHERE latest.channel_id = channels.id AND latest.parent_id IS NULL AND NOT latest.deleted
    ORDER BY latest.sequence DESC LIMIT 1
)
WHERE channels.band_id = @band_id AND (kind = 'channel' OR @user_id::uuid = ANY (member_ids));

-- name: ListChannelReadMarks :many
SELECT read_marks.* FROM channels
JOIN read_marks ON read_marks.channel_id = channels.id AND read_marks.scope_id = channels.id
WHERE channels.band_id = $1;

-- name: ListThreadReadMarks :many
SELECT * FROM read_marks WHERE channel_id = $1 AND scope_id = $2;

-- name: AdvanceReadMark :many
-- Returns no row when the stored mark is already at or past the sequence.
INSERT INTO read_marks (channel_id, scope_id, user_id, sequence, last_read_at) VALUES ($1, $2, $3, $4, clock_timestamp())
ON CONFLICT (channel_id, scope_id, user_id) DO UPDATE SET sequence = excluded.sequence, last_read_at = excluded.last_read_at
WHERE read_marks.sequence < excluded.sequence
RETURNING *;
