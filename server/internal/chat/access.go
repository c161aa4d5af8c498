package chat

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

func isDM(channel db.Channel) bool { return channel.Kind == string(api.ChannelKindDm) }

// getChannel returns a 404 for a deleted channel and for a DM without member, whatever member's role.
func getChannel(ctx context.Context, queries *db.Queries, member changefeed.Member, channelID uuid.UUID) (db.Channel, error) {
	channel, err := getChannelOrTombstone(ctx, queries, member, channelID)
	if channel.Deleted {
		return db.Channel{}, errChannelDeleted
	}
	return channel, err
}

func getChannelOrTombstone(ctx context.Context, queries *db.Queries, member changefeed.Member, channelID uuid.UUID) (db.Channel, error) {
	channel, err := queries.GetVisibleChannel(ctx, db.GetVisibleChannelParams{BandID: member.BandID, ID: channelID, UserID: member.UserID})
	if err != nil {
		return db.Channel{}, fmt.Errorf("load channel %s: %w", channelID, err)
	}
	return channel, nil
}

func getMessage(ctx context.Context, queries *db.Queries, bandID, channelID, messageID uuid.UUID) (db.Message, error) {
	message, err := queries.GetMessage(ctx, db.GetMessageParams{BandID: bandID, ChannelID: channelID, ID: messageID})
	if err != nil {
		return db.Message{}, fmt.Errorf("load message %s of channel %s: %w", messageID, channelID, err)
	}
	return message, nil
}

// requireManageable returns ErrForbidden unless member may rename and delete channel.
func requireManageable(member changefeed.Member, channel db.Channel) error {
	if isDM(channel) || channel.IsDefault {
		return apierror.ErrForbidden
	}
	return member.RequireAdmin()
}

// listRecipients returns the active members who may read channel.
func listRecipients(tx *changefeed.Transaction, channel db.Channel) []uuid.UUID {
	return slices.DeleteFunc(tx.ListMemberIDs(), func(userID uuid.UUID) bool {
		return isDM(channel) && !slices.Contains(channel.MemberIds, userID)
	})
}

// loadRecipients is listRecipients outside a transaction. It fails unless member is one of them.
func (s *service) loadRecipients(ctx context.Context, member changefeed.Member, channelID uuid.UUID) ([]uuid.UUID, error) {
	userIDs, err := s.feed.Queries.ListChannelRecipients(ctx, db.ListChannelRecipientsParams{BandID: member.BandID, ID: channelID})
	if err != nil {
		return nil, fmt.Errorf("list recipients of channel %s: %w", channelID, err)
	}
	if slices.Contains(userIDs, member.UserID) {
		return userIDs, nil
	}
	if _, err := changefeed.LoadMember(ctx, s.feed.Queries, member.BandID, member.UserID); err != nil {
		return nil, err
	}
	return nil, apierror.ErrNotFound
}

// GetChannelAudience returns the participants of a DM, or nil for a channel, which every member may read.
// It returns a 404 unless member may read channelID.
func GetChannelAudience(ctx context.Context, queries *db.Queries, member changefeed.Member, channelID uuid.UUID) ([]uuid.UUID, error) {
	channel, err := getChannel(ctx, queries, member, channelID)
	if err != nil || !isDM(channel) {
		return nil, err
	}
	return channel.MemberIds, nil
}
