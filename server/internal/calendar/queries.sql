-- name: ListEvents :many
SELECT * FROM events WHERE band_id = $1 ORDER BY starts_at, id;

-- name: ListEventsByID :many
SELECT * FROM events WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: GetEvent :one
SELECT * FROM events WHERE band_id = $1 AND id = $2;

-- name: ListLaterSeriesEvents :many
SELECT * FROM events WHERE band_id = $1 AND series_id = $2 AND starts_at > $3 ORDER BY starts_at;

-- name: SaveEvents :batchone
-- Returns no row when id belongs to another band.
INSERT INTO events (
    id, band_id, type, status, title, starts_at, ends_at, time_zone, venue, setlist_id, notes, schedule, contact, fee,
    series_id, attendance_closed_at, has_timeline_item, created_by, created_at, updated_by, updated_at, version
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22)
ON CONFLICT (id) DO UPDATE
SET type = excluded.type, status = excluded.status, title = excluded.title, starts_at = excluded.starts_at,
    ends_at = excluded.ends_at, time_zone = excluded.time_zone, venue = excluded.venue,
    setlist_id = excluded.setlist_id, notes = excluded.notes, schedule = excluded.schedule,
    contact = excluded.contact, fee = excluded.fee, attendance_closed_at = excluded.attendance_closed_at,
    has_timeline_item = excluded.has_timeline_item, updated_by = excluded.updated_by,
    updated_at = excluded.updated_at, version = excluded.version
WHERE events.band_id = excluded.band_id
RETURNING id;

-- name: DeleteEvents :exec
DELETE FROM events WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: ListRsvpsByID :many
SELECT * FROM rsvps WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: SaveRsvp :one
-- A NULL answer or attended keeps the stored value.
INSERT INTO rsvps (band_id, event_id, user_id, answer, attended, version) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (event_id, user_id) DO UPDATE
SET answer = coalesce(excluded.answer, rsvps.answer), attended = coalesce(excluded.attended, rsvps.attended),
    version = excluded.version
RETURNING *;

-- name: DeleteRsvpsOfEvents :many
DELETE FROM rsvps WHERE band_id = @band_id AND event_id = ANY (@event_ids::uuid[]) RETURNING id;

-- name: ListUnavailabilities :many
SELECT unavailabilities.* FROM unavailabilities JOIN memberships USING (band_id, user_id)
WHERE unavailabilities.band_id = $1 AND memberships.status = 'active'
ORDER BY from_date, id;

-- name: ListUnavailabilityIDsOfUser :many
SELECT id FROM unavailabilities WHERE band_id = $1 AND user_id = $2;

-- name: ListUnavailabilitiesByID :many
SELECT * FROM unavailabilities WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: GetUnavailability :one
SELECT * FROM unavailabilities WHERE band_id = $1 AND id = $2;

-- name: CreateUnavailability :one
INSERT INTO unavailabilities (id, band_id, user_id, from_date, to_date, reason, version)
VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *;

-- name: UpdateUnavailability :one
UPDATE unavailabilities SET from_date = $3, to_date = $4, reason = $5, version = $6
WHERE band_id = $1 AND id = $2 RETURNING *;

-- name: DeleteUnavailability :exec
DELETE FROM unavailabilities WHERE band_id = $1 AND id = $2;

-- name: DeleteUnavailabilitiesOfUser :many
DELETE FROM unavailabilities WHERE band_id = $1 AND user_id = $2 RETURNING id;

-- name: GetCalendarSubscriptionToken :one
SELECT token FROM active_calendar_subscriptions WHERE band_id = $1 AND user_id = $2;

-- name: GetBandOfCalendarSubscription :one
SELECT bands.id, bands.name FROM active_calendar_subscriptions JOIN bands ON bands.id = band_id WHERE token = $1;

-- name: SaveCalendarSubscription :exec
INSERT INTO calendar_subscriptions (band_id, user_id, token) VALUES ($1, $2, $3)
ON CONFLICT (band_id, user_id) DO UPDATE SET token = excluded.token, created_at = clock_timestamp();

-- name: DeleteCalendarSubscription :exec
DELETE FROM calendar_subscriptions WHERE band_id = $1 AND user_id = $2;
