-- name: ExportAccountRecords :one
-- One statement reads one snapshot. Band tables are joined to the user's bands, so that their indexes apply.
WITH user_bands AS (SELECT band_id FROM memberships WHERE memberships.user_id = @user_id::uuid)
SELECT json_strip_nulls(json_build_object(
    'memberships', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', m.band_id, 'bandName', CASE WHEN m.status = 'active' THEN b.name END,
            'role', m.role, 'status', m.status, 'joinedAt', m.joined_at
        ) ORDER BY m.joined_at), '[]')
        FROM memberships m JOIN bands b ON b.id = m.band_id WHERE m.user_id = @user_id::uuid),
    'messages', (
        SELECT coalesce(json_agg(json_build_object(
            'id', m.id, 'bandId', m.band_id, 'channelId', m.channel_id, 'parentId', m.parent_id, 'text', m.text,
            'attachmentIds', m.attachment_ids, 'createdAt', m.created_at, 'editedAt', m.edited_at
        ) ORDER BY m.created_at), '[]')
        FROM user_bands JOIN channels c USING (band_id) JOIN messages m ON m.channel_id = c.id
        WHERE m.author_id = @user_id::uuid AND NOT m.deleted),
    'reactions', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', m.band_id, 'channelId', m.channel_id, 'messageId', m.id, 'kind', reaction ->> 'kind'
        ) ORDER BY m.created_at), '[]')
        FROM user_bands JOIN channels c USING (band_id) JOIN messages m ON m.channel_id = c.id,
            jsonb_array_elements(m.reactions) AS reaction
        WHERE reaction -> 'userIds' @> to_jsonb(@user_id::uuid)),
    'mutedChannels', (
        SELECT coalesce(json_agg(json_build_object('bandId', c.band_id, 'channelId', c.id)), '[]')
        FROM user_bands JOIN channels c USING (band_id) JOIN channel_mutes m ON m.channel_id = c.id
        WHERE m.user_id = @user_id::uuid AND NOT c.deleted),
    'notificationSettings', (
        SELECT coalesce(json_agg(json_build_object(
            'announcements', n.announcements, 'directMessages', n.direct_messages, 'mentions', n.mentions,
            'replies', n.replies, 'eventChanges', n.event_changes, 'announcementEmails', n.announcement_emails
        )), '[]')
        FROM notification_settings n WHERE n.user_id = @user_id::uuid),
    'practiceLogs', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', p.band_id, 'date', p.date, 'minutes', p.minutes, 'songId', p.song_id, 'note', p.note
        ) ORDER BY p.date), '[]')
        FROM user_bands JOIN practice_logs p USING (band_id) WHERE p.user_id = @user_id::uuid),
    'unavailabilities', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', u.band_id, 'from', u.from_date, 'to', u.to_date, 'reason', u.reason
        ) ORDER BY u.from_date), '[]')
        FROM user_bands JOIN unavailabilities u USING (band_id) WHERE u.user_id = @user_id::uuid),
    'rsvps', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', r.band_id, 'eventId', r.event_id, 'answer', r.answer, 'attended', r.attended
        )), '[]')
        FROM user_bands JOIN rsvps r USING (band_id) WHERE r.user_id = @user_id::uuid),
    'votes', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', p.band_id, 'question', p.question,
            'answers', ARRAY(SELECT p.option_texts[array_position(p.option_ids, unnest(v.option_ids))])
        )), '[]')
        FROM user_bands JOIN polls p USING (band_id) JOIN poll_votes v ON v.poll_id = p.id WHERE v.user_id = @user_id::uuid),
    'kittyEntries', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', k.band_id, 'type', k.type, 'amountMinor', k.amount_minor, 'currency', b.currency,
            'description', k.description, 'date', k.date, 'status', k.status
        ) ORDER BY k.date), '[]')
        FROM user_bands JOIN kitty_entries k USING (band_id) JOIN bands b ON b.id = k.band_id
        WHERE k.created_by = @user_id::uuid),
    'announcements', (
        SELECT coalesce(json_agg(json_build_object(
            'bandId', a.band_id, 'text', a.text, 'createdAt', a.created_at
        ) ORDER BY a.created_at), '[]')
        FROM user_bands JOIN announcements a USING (band_id) WHERE a.author_id = @user_id::uuid),
    'files', (
        SELECT coalesce(json_agg(json_build_object(
            'id', f.id, 'bandId', f.band_id, 'name', f.name, 'sizeBytes', f.size_bytes, 'createdAt', f.created_at
        ) ORDER BY f.created_at), '[]')
        FROM user_bands JOIN files f USING (band_id) WHERE f.uploader_id = @user_id::uuid)
))::json;
