-- +goose Up
-- The sum of the band's confirmed kitty entries, income and expenses alike.
ALTER TABLE bands ADD COLUMN kitty_total_minor bigint NOT NULL DEFAULT 0;

-- Triggers maintain the total, so it also covers the writes of nodes that do not know the column.
-- There is none for DELETE: a confirmed entry is deleted only with its band.
-- +goose StatementBegin
CREATE FUNCTION update_kitty_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE bands SET kitty_total_minor = kitty_total_minor + added.total_minor
    FROM (SELECT band_id, sum(amount_minor) AS total_minor FROM new_entries WHERE status = 'confirmed' GROUP BY band_id) AS added
    WHERE bands.id = added.band_id;
    IF TG_OP = 'UPDATE' THEN
        UPDATE bands SET kitty_total_minor = kitty_total_minor - removed.total_minor
        FROM (SELECT band_id, sum(amount_minor) AS total_minor FROM old_entries WHERE status = 'confirmed' GROUP BY band_id) AS removed
        WHERE bands.id = removed.band_id;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER kitty_entries_inserted AFTER INSERT ON kitty_entries
REFERENCING NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION update_kitty_total();
CREATE TRIGGER kitty_entries_updated AFTER UPDATE ON kitty_entries
REFERENCING OLD TABLE AS old_entries NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION update_kitty_total();

UPDATE bands SET kitty_total_minor = (
    SELECT coalesce(sum(amount_minor), 0) FROM kitty_entries WHERE band_id = bands.id AND status = 'confirmed'
);
