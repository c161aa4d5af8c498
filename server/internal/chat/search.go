package chat

import (
	"context"
	"fmt"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

const (
	searchPageSize = 30
	// searchScanSize is the number of consecutive messages without a match after which a search uses the index.
	searchScanSize = 50
)

func (s *service) searchMessages(ctx context.Context, member changefeed.Member, params api.SearchMessagesParams) (api.MessageSearchResults, error) {
	rows, err := findMatches(ctx, s.feed.Queries, db.SearchMessagesParams{
		BandID:         member.BandID,
		UserID:         member.UserID,
		ChannelID:      params.ChannelID,
		Query:          params.Query,
		BeforeSequence: parseCursor(params.Cursor),
		RowLimit:       searchPageSize + 1,
	})
	if err != nil {
		return api.MessageSearchResults{}, fmt.Errorf("search messages of band %s: %w", member.BandID, err)
	}
	items, nextCursor := splitPage(rows, searchPageSize)
	return api.MessageSearchResults{Items: items, NextCursor: nextCursor}, nil
}

// findMatches returns the newest matches, at least params.RowLimit of them if they exist. The index has no order,
// so using it reads every match. While matches are frequent, reading the history backwards costs less.
func findMatches(ctx context.Context, queries *db.Queries, params db.SearchMessagesParams) ([]db.Message, error) {
	var matches []db.Message
	for len(matches) < int(params.RowLimit) {
		adjacentMatches, err := queries.SearchAdjacentMessages(ctx, db.SearchAdjacentMessagesParams{
			BandID:         params.BandID,
			UserID:         params.UserID,
			ChannelID:      params.ChannelID,
			Query:          params.Query,
			BeforeSequence: params.BeforeSequence,
			ScanSize:       searchScanSize,
		})
		if err != nil {
			return nil, err
		}
		if len(adjacentMatches) == 0 {
			olderMatches, err := queries.SearchMessages(ctx, params)
			return append(matches, olderMatches...), err
		}
		matches = append(matches, adjacentMatches...)
		params.BeforeSequence = matches[len(matches)-1].Sequence
	}
	return matches, nil
}
