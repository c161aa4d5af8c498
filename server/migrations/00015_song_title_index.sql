-- +goose Up
-- Equals Go's strings.ToLower, with which an import compares titles. ICU makes lower() independent of the
-- database's locale, and translate() bypasses its two special cases: dotted capital I and final sigma.
CREATE FUNCTION lower_code_points(source_text text) RETURNS text LANGUAGE sql IMMUTABLE STRICT
RETURN lower(translate(source_text, 'İΣ', 'iσ') COLLATE "und-x-icu");

CREATE INDEX songs_band_id_lower_title_idx ON songs (band_id, lower_code_points(title));
