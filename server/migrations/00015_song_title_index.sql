-- +goose Up
-- An import looks for duplicates by title. ICU makes lower() independent of the database's locale.
CREATE INDEX songs_band_id_lower_title_idx ON songs (band_id, lower(title COLLATE "und-x-icu"));
