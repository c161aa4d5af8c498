-- +goose Up
CREATE TABLE kitty_entries (
    id           uuid PRIMARY KEY,
    band_id      uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    type         text NOT NULL CHECK (type IN ('income', 'expense')),
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    description  text NOT NULL,
    date         date NOT NULL,
    payer_id     uuid NOT NULL REFERENCES users,
    -- The member who receives this share of a split fee.
    payee_id     uuid REFERENCES users,
    -- The id of the request that split the fee.
    split_id     uuid,
    event_id     uuid,
    status       text NOT NULL CHECK (status IN ('pending', 'confirmed', 'rejected')),
    created_by   uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL DEFAULT clock_timestamp(),
    confirmed_by uuid REFERENCES users,
    confirmed_at timestamptz,
    rejected_by  uuid REFERENCES users,
    rejected_at  timestamptz,
    version      bigint NOT NULL
);
CREATE INDEX kitty_entries_band_id_split_id_idx ON kitty_entries (band_id, split_id);
