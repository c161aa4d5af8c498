-- +goose Up
CREATE TABLE setlists (
    id         uuid PRIMARY KEY,
    band_id    uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    name       text NOT NULL,
    -- An array of the contract's SetlistItem. Items are only read and replaced as a whole.
    items      jsonb NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    updated_by uuid NOT NULL REFERENCES users,
    updated_at timestamptz NOT NULL,
    version    bigint NOT NULL
);
CREATE INDEX setlists_band_id_idx ON setlists (band_id);

-- Who leads a setlist in live gig mode, and at which item. It has no effect after expires_at.
CREATE TABLE gig_leases (
    setlist_id        uuid PRIMARY KEY REFERENCES setlists ON DELETE CASCADE,
    lease_id          uuid NOT NULL,
    leader_id         uuid NOT NULL REFERENCES users,
    item_id           uuid NOT NULL,
    requested_song_id uuid,
    expires_at        timestamptz NOT NULL
);
