package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
)

// advanceReadMark takes no band lock: marks only advance, so the order of two writes does not matter.
func (s *service) advanceReadMark(ctx context.Context, member changefeed.Member, channelID, messageID uuid.UUID) error {
	recipientIDs, err := s.loadRecipients(ctx, member, channelID)
	if err != nil {
		return err
	}
	message, err := getMessage(ctx, s.feed.Queries, member.BandID, channelID, messageID)
	if err != nil {
		return err
	}
	advancedMarks, err := s.feed.Queries.AdvanceReadMark(ctx, db.AdvanceReadMarkParams{
		ChannelID: channelID, ScopeID: convert.GetOrDefault(message.ParentID, channelID), UserID: member.UserID, Sequence: message.Sequence,
	})
	if err != nil {
		return fmt.Errorf("advance read mark of channel %s to message %s: %w", channelID, messageID, err)
	}
	for _, mark := range advancedMarks {
		s.hub.Publish(recipientIDs, realtime.Event{Type: "message.read", Payload: toAPIReadMark(mark)})
	}
	return nil
}

func toAPIReadMark(row db.ReadMark) api.ReadMark {
	mark := api.ReadMark{ChannelID: row.ChannelID, UserID: row.UserID, Sequence: row.Sequence, LastReadAt: row.LastReadAt}
	if row.ScopeID != row.ChannelID {
		mark.ParentID = &row.ScopeID
	}
	return mark
}
