package chat

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

func loadChannelSummaries(ctx context.Context, queries *db.Queries, member changefeed.Member, changes *api.Changes) (err error) {
	changes.Channels, err = listChannelSummaries(ctx, queries, member)
	return err
}

func getChannelSummary(ctx context.Context, tx *changefeed.Transaction, channelID uuid.UUID) (api.Channel, error) {
	summaries, err := listChannelSummaries(ctx, tx.Queries, tx.Member)
	if err != nil {
		return api.Channel{}, err
	}
	index := slices.IndexFunc(summaries, func(summary api.Channel) bool { return summary.ID == channelID })
	if index < 0 {
		return api.Channel{}, apierror.ErrNotFound
	}
	return summaries[index], nil
}

func listChannelSummaries(ctx context.Context, queries *db.Queries, member changefeed.Member) ([]api.Channel, error) {
	rows, err := queries.ListChannelSummaries(ctx, db.ListChannelSummariesParams{BandID: member.BandID, UserID: member.UserID})
	if err != nil {
		return nil, fmt.Errorf("list channel summaries of band %s: %w", member.BandID, err)
	}
	lastMessages, err := queries.ListLastMessages(ctx, db.ListLastMessagesParams{BandID: member.BandID, UserID: member.UserID})
	if err != nil {
		return nil, fmt.Errorf("list last messages of band %s: %w", member.BandID, err)
	}
	readMarks, err := queries.ListChannelReadMarks(ctx, member.BandID)
	if err != nil {
		return nil, fmt.Errorf("list read marks of band %s: %w", member.BandID, err)
	}

	lastMessageByChannelID := map[uuid.UUID]*api.Message{}
	for _, message := range lastMessages {
		lastMessageByChannelID[message.ChannelID] = new(toAPIMessage(message))
	}
	readMarksByChannelID := map[uuid.UUID][]db.ReadMark{}
	for _, mark := range readMarks {
		readMarksByChannelID[mark.ChannelID] = append(readMarksByChannelID[mark.ChannelID], mark)
	}
	return convert.MapSlice(rows, func(row db.ListChannelSummariesRow) api.Channel {
		return api.Channel{
			ID:                 row.Channel.ID,
			BandID:             row.Channel.BandID,
			Kind:               api.ChannelKind(row.Channel.Kind),
			Name:               row.Channel.Name,
			MemberIds:          row.Channel.MemberIds,
			IsDefault:          row.Channel.IsDefault,
			CreatedAt:          row.Channel.CreatedAt,
			Muted:              row.Muted,
			UnreadCount:        int(row.UnreadCount),
			LastMessageVersion: row.LastMessageVersion,
			LastMessage:        lastMessageByChannelID[row.Channel.ID],
			ReadMarks:          convert.MapSlice(readMarksByChannelID[row.Channel.ID], toAPIReadMark),
			Version:            row.Version,
		}
	}), nil
}
