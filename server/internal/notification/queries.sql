-- name: CreateNotifications :many
INSERT INTO notifications (band_id, user_id, kind, actor_id, subject_id, event_title, version)
SELECT @band_id, users.id, @kind::text, @actor_id, @subject_id, sqlc.narg(event_title), @version
FROM users LEFT JOIN notification_settings settings ON settings.user_id = users.id
WHERE users.id = ANY (@user_ids::uuid[])
    AND CASE @kind::text
        WHEN 'announcement' THEN settings.announcements
        WHEN 'direct_message' THEN settings.direct_messages
        WHEN 'mention' THEN settings.mentions
        WHEN 'reply' THEN settings.replies
        ELSE settings.event_changes
    END IS NOT FALSE
    AND NOT EXISTS (SELECT FROM channel_mutes mutes WHERE mutes.channel_id = sqlc.narg(channel_id) AND mutes.user_id = users.id)
RETURNING user_id;

-- name: ListNotifications :many
SELECT n.id, n.band_id, n.user_id, n.kind, n.actor_id, n.subject_id, messages.channel_id, messages.parent_id,
    coalesce(messages.text, announcements.text, n.event_title)::text AS text
FROM notifications n
LEFT JOIN messages ON messages.id = n.subject_id AND messages.band_id = n.band_id AND NOT messages.deleted
    AND n.kind IN ('direct_message', 'mention', 'reply')
LEFT JOIN announcements ON announcements.id = n.subject_id AND announcements.band_id = n.band_id AND n.kind = 'announcement'
WHERE n.band_id = @band_id AND n.user_id = @user_id AND n.version > @after_version AND n.version <= @max_version
    AND coalesce(messages.text, announcements.text, n.event_title) IS NOT NULL
    AND NOT EXISTS (
        SELECT FROM read_marks
        WHERE read_marks.channel_id = messages.channel_id AND read_marks.user_id = n.user_id
            AND read_marks.scope_id = coalesce(messages.parent_id, messages.channel_id)
            AND read_marks.sequence >= messages.sequence
    )
ORDER BY n.version DESC
LIMIT 20;

-- name: GetLastNotificationVersion :one
SELECT coalesce(max(version), 0)::bigint FROM notifications WHERE band_id = $1 AND user_id = $2;

-- name: DeleteExpiredNotifications :exec
DELETE FROM notifications WHERE created_at < now() - interval '7 days';

-- name: DeleteNotificationsOfMember :exec
DELETE FROM notifications WHERE band_id = $1 AND user_id = $2;

-- name: DeleteNotificationSettings :exec
DELETE FROM notification_settings WHERE user_id = $1;

-- name: GetNotificationSettings :one
SELECT * FROM notification_settings WHERE user_id = $1;

-- name: SetNotificationSettings :exec
INSERT INTO notification_settings (user_id, announcements, direct_messages, mentions, replies, event_changes, announcement_emails)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (user_id) DO UPDATE SET announcements = excluded.announcements, direct_messages = excluded.direct_messages,
    mentions = excluded.mentions, replies = excluded.replies, event_changes = excluded.event_changes,
    announcement_emails = excluded.announcement_emails;

-- name: DeletePushTokenOfSession :exec
DELETE FROM push_tokens WHERE session_id = $1;

-- name: SetPushToken :exec
INSERT INTO push_tokens (session_id, token) VALUES ($1, $2)
ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id;

-- name: ListPushTokensOfMember :many
SELECT token FROM push_tokens
JOIN sessions ON sessions.id = push_tokens.session_id
JOIN memberships ON memberships.user_id = sessions.user_id
WHERE memberships.band_id = $1 AND memberships.user_id = $2 AND memberships.status = 'active';

-- name: GetAnnouncementMail :one
-- Has no row unless the announcement exists, and the user is a member with a verified address and the setting on.
SELECT recipient.email::text AS email, author.display_name AS author_name, bands.name AS band_name, announcements.text
FROM announcements
JOIN bands ON bands.id = announcements.band_id
JOIN users author ON author.id = announcements.author_id
JOIN memberships ON memberships.band_id = bands.id AND memberships.status = 'active'
JOIN users recipient ON recipient.id = memberships.user_id
LEFT JOIN notification_settings settings ON settings.user_id = recipient.id
WHERE announcements.id = @announcement_id AND recipient.id = @user_id AND recipient.deleted_at IS NULL
    AND recipient.email_verified_at IS NOT NULL AND settings.announcement_emails IS NOT FALSE;
