-- +goose Up
-- Returns the query that matches every term of source_text as a prefix, or NULL when it has no term.
CREATE FUNCTION build_search_query(band_id uuid, source_text text) RETURNS tsquery LANGUAGE sql STABLE STRICT
RETURN (SELECT string_agg(quote_literal(term) || ':*', ' & ')::tsquery FROM unnest(list_search_terms(band_id, source_text)) AS term);
