-- name: CreatePracticeLog :one
INSERT INTO practice_logs (id, band_id, user_id, date, minutes, song_id, note, version)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: GetPracticeLog :one
SELECT * FROM practice_logs WHERE band_id = $1 AND user_id = $2 AND id = $3;

-- name: ListPracticeLogs :many
SELECT * FROM practice_logs WHERE band_id = $1 AND user_id = $2 ORDER BY date DESC, created_at DESC;

-- name: ListPracticeLogsByID :many
SELECT * FROM practice_logs WHERE band_id = @band_id AND user_id = @user_id AND id = ANY (@ids::uuid[]);

-- name: UpdatePracticeLog :one
UPDATE practice_logs SET date = $4, minutes = $5, song_id = $6, note = $7, version = $8
WHERE band_id = $1 AND user_id = $2 AND id = $3
RETURNING *;

-- name: DeletePracticeLog :exec
DELETE FROM practice_logs WHERE band_id = $1 AND user_id = $2 AND id = $3;

-- name: DeletePracticeLogsOfMember :exec
DELETE FROM practice_logs WHERE band_id = $1 AND user_id = $2;
