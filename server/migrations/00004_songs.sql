-- +goose Up
CREATE TABLE songs (
    id uuid PRIMARY KEY,
    band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    title text NOT NULL,
    artist text,
    key text,
    tempo integer,
    duration_sec integer,
    lyrics text NOT NULL,
    notes text NOT NULL,
    tags text[] NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    updated_by uuid NOT NULL REFERENCES users,
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL
);
CREATE INDEX songs_band_id_title_idx ON songs (band_id, title);

-- +goose Down
DROP TABLE songs;
