-- +goose Up
CREATE TABLE channels (
    id         uuid PRIMARY KEY,
    band_id    uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('channel', 'dm')),
    -- Empty for a DM.
    name       text NOT NULL,
    -- The sorted participants of a DM. Empty for a channel, which every member may read.
    member_ids uuid[] NOT NULL DEFAULT '{}',
    is_default boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- A deleted channel keeps its row, so that its id is never created again.
    deleted    boolean NOT NULL DEFAULT false
);
CREATE INDEX channels_band_id_idx ON channels (band_id);

CREATE TABLE channel_mutes (
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    PRIMARY KEY (channel_id, user_id)
);

CREATE TABLE messages (
    id                 uuid PRIMARY KEY,
    band_id            uuid NOT NULL,
    channel_id         uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    author_id          uuid NOT NULL REFERENCES users,
    parent_id          uuid,
    -- A mention is stored as <@user ID>.
    text               text NOT NULL,
    mentioned_user_ids uuid[] NOT NULL DEFAULT '{}',
    attachment_ids     uuid[] NOT NULL DEFAULT '{}',
    card_type          text CHECK (card_type IN ('song', 'setlist', 'event', 'poll')),
    card_id            uuid,
    -- An array of the contract's MessageReaction.
    reactions          jsonb NOT NULL DEFAULT '[]',
    reply_count        integer NOT NULL DEFAULT 0,
    reply_author_ids   uuid[] NOT NULL DEFAULT '{}',
    last_reply_at      timestamptz,
    created_at         timestamptz NOT NULL DEFAULT clock_timestamp(),
    edited_at          timestamptz,
    deleted            boolean NOT NULL DEFAULT false,
    -- The band version that created the message. It orders the channel and never changes.
    sequence           bigint NOT NULL,
    -- The band version of the latest edit, deletion, reaction or reply.
    version            bigint NOT NULL
);
CREATE INDEX messages_channel_id_sequence_idx ON messages (channel_id, sequence);
CREATE INDEX messages_channel_id_version_idx ON messages (channel_id, version);
CREATE INDEX messages_parent_id_sequence_idx ON messages (parent_id, sequence) WHERE parent_id IS NOT NULL;

CREATE TABLE read_marks (
    channel_id   uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    -- The parent message of a thread, or channel_id for the channel itself.
    scope_id     uuid NOT NULL,
    user_id      uuid NOT NULL REFERENCES users,
    sequence     bigint NOT NULL,
    last_read_at timestamptz NOT NULL,
    PRIMARY KEY (channel_id, scope_id, user_id)
);

-- Returns the search terms of a message or a query, without case, accents and mentions. ICU makes the result
-- independent of the database's locale. Scripts written without spaces give overlapping character pairs.
-- Each term starts with part of band_id, so that a search reads no index entry of other bands.
-- +goose StatementBegin
CREATE FUNCTION list_search_terms(band_id uuid, source_text text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
    ignored_pattern   CONSTANT text := '[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]|<@[0-9a-f-]{36}>';
    unspaced_pattern  CONSTANT text := '[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]+';
    separator_pattern CONSTANT text := '[^[:alnum:]\u0900-\u0963\u0966-\u0eff\u1000-\u109f\u1780-\u17ff]+';
    band_prefix       CONSTANT text := right(band_id::text, 8);
    folded_text       text COLLATE "und-x-icu" := normalize(source_text, NFKD);
    word              text;
    terms             text[] := '{}';
BEGIN
    folded_text := upper(normalize(regexp_replace(folded_text, ignored_pattern, '', 'g'), NFC));
    folded_text := regexp_replace(folded_text, unspaced_pattern, ' \& ', 'g');
    FOREACH word IN ARRAY regexp_split_to_array(folded_text, separator_pattern) LOOP
        IF word ~ unspaced_pattern THEN
            FOR character_index IN 1..length(word) LOOP
                terms := terms || (band_prefix || substr(word, character_index, 2));
            END LOOP;
        ELSIF word <> '' THEN
            terms := terms || (band_prefix || left(word, 40));
        END IF;
    END LOOP;
    RETURN terms;
END
$$;
-- +goose StatementEnd

-- Every search scans the whole pending list, so it is kept short.
CREATE INDEX messages_search_idx ON messages USING gin (array_to_tsvector(list_search_terms(band_id, text)))
WITH (gin_pending_list_limit = 256);
