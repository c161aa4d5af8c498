-- name: SendNotifications :exec
SELECT pg_notify(@channel::text, unnest(@payloads::text[]));
