-- name: ListSongs :many
SELECT * FROM songs WHERE band_id = $1 ORDER BY title, id;

-- name: ListSongsByID :many
SELECT * FROM songs WHERE band_id = @band_id AND id = ANY (@ids::uuid[]);

-- name: GetSong :one
SELECT * FROM songs WHERE band_id = $1 AND id = $2;

-- name: ListSongNamesByTitle :many
SELECT title, artist FROM songs
WHERE band_id = @band_id AND lower_code_points(title) = ANY (ARRAY(
    SELECT lower_code_points(requested_title) FROM unnest(@titles::text[]) AS requested_title
));

-- name: InsertSongs :copyfrom
INSERT INTO songs (
    id, band_id, title, artist, key, tempo, duration_sec, lyrics, notes, tags,
    created_by, updated_by, updated_at, version
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14);

-- name: UpdateSong :one
UPDATE songs
SET title = $3, artist = $4, key = $5, tempo = $6, duration_sec = $7, lyrics = $8, notes = $9, tags = $10,
    updated_by = $11, updated_at = $12, version = $13
WHERE id = $1 AND band_id = $2
RETURNING *;

-- name: DeleteSong :exec
DELETE FROM songs WHERE band_id = $1 AND id = $2;
