-- name: SearchAdjacentMessages :many
-- Returns the matches among the scan_size visible messages that precede before_sequence, without the search index.
SELECT messages.* FROM messages
WHERE messages.id = ANY (ARRAY(
    SELECT adjacent.id FROM channels CROSS JOIN LATERAL (
        SELECT latest.id, latest.sequence FROM messages AS latest
        WHERE latest.channel_id = channels.id AND latest.sequence < @before_sequence::bigint
        ORDER BY latest.sequence DESC LIMIT @scan_size::integer
    ) AS adjacent
    WHERE channels.band_id = @band_id::uuid AND (kind = 'channel' OR @user_id::uuid = ANY (member_ids))
        AND channels.id = coalesce(sqlc.narg(channel_id)::uuid, channels.id)
    ORDER BY adjacent.sequence DESC LIMIT @scan_size::integer
))
    AND (
        array_to_tsvector(list_search_terms(messages.band_id, messages.text))
            @@ (SELECT build_search_query(@band_id::uuid, @query::text))
    ) IS TRUE -- IS TRUE keeps the planner off the search index.
ORDER BY messages.sequence DESC;

-- name: SearchMessages :many
-- OFFSET 0 keeps the planner on the search index. It would otherwise walk a channel's history for a rare word.
WITH matches AS (
    SELECT candidates.id, candidates.channel_id, candidates.sequence FROM messages AS candidates
    WHERE array_to_tsvector(list_search_terms(candidates.band_id, candidates.text))
        @@ (SELECT build_search_query(@band_id::uuid, @query::text))
    OFFSET 0
)
SELECT messages.* FROM messages
WHERE messages.id = ANY (ARRAY(
    SELECT matches.id FROM matches
    -- As a join, this can be planned as one pass over the matches per channel.
    WHERE matches.sequence < @before_sequence::bigint AND matches.channel_id = ANY (ARRAY(
        SELECT channels.id FROM channels
        WHERE channels.band_id = @band_id::uuid AND (kind = 'channel' OR @user_id::uuid = ANY (member_ids))
            AND channels.id = coalesce(sqlc.narg(channel_id)::uuid, channels.id)
    ))
    ORDER BY matches.sequence DESC LIMIT @row_limit::integer
))
ORDER BY messages.sequence DESC;
