package chat

import (
	"context"
	"fmt"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

const searchPageSize = 30

func (s *service) searchMessages(ctx context.Context, member changefeed.Member, params api.SearchMessagesParams) (api.MessageSearchResults, error) {
	rows, err := s.feed.Queries.SearchMessages(ctx, db.SearchMessagesParams{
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
