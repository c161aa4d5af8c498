package chat

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
)

const defaultChannelName = "general"

var (
	errChannelNameTaken = apierror.New(http.StatusConflict, "channel_name_taken", "name is in use by another channel of the band")
	errChannelDeleted   = apierror.New(http.StatusNotFound, "channel_deleted", "the channel is deleted")
)

func createDefaultChannel(ctx context.Context, tx *changefeed.Transaction) error {
	return insertChannel(ctx, tx, db.Channel{
		ID: uuid.New(), Kind: string(api.ChannelKindChannel), Name: defaultChannelName, IsDefault: true,
	})
}

// createChannel sets isReplay when it returns a stored channel: that of request.ID, or the DM of the same participants.
func (s *service) createChannel(ctx context.Context, member changefeed.Member, request api.CreateChannelRequest) (channel api.Channel, isReplay bool, err error) {
	channel, err = changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Channel, error) {
		bandChannels, err := listBandChannels(ctx, tx)
		if err != nil {
			return api.Channel{}, err
		}
		stored, err := findStoredChannel(tx, request, bandChannels)
		if err != nil {
			return api.Channel{}, err
		}
		if isReplay = stored != nil; isReplay {
			return getChannelSummary(ctx, tx, stored.ID)
		}
		created, err := buildChannel(tx, request, bandChannels)
		if err != nil {
			return api.Channel{}, err
		}
		if err := insertChannel(ctx, tx, created); err != nil {
			return api.Channel{}, err
		}
		summary, err := getChannelSummary(ctx, tx, created.ID)
		tx.Publish(listRecipients(tx, created), realtime.Event{Type: "channel.created", Payload: summary})
		return summary, err
	})
	return channel, isReplay, err
}

func buildChannel(tx *changefeed.Transaction, request api.CreateChannelRequest, bandChannels []db.Channel) (channel db.Channel, err error) {
	channel = db.Channel{ID: request.ID, Kind: string(convert.GetOrDefault(request.Kind, api.ChannelKindChannel))}
	if isDM(channel) {
		channel.MemberIds = listParticipants(tx.Member.UserID, request.MemberIds)
		return channel, validateParticipants(tx, channel.MemberIds)
	}
	if err := tx.Member.RequireAdmin(); err != nil {
		return db.Channel{}, err
	}
	channel.Name, err = normalizeChannelName(convert.GetOrDefault(request.Name, ""), channel.ID, bandChannels)
	return channel, err
}

// findStoredChannel returns the channel that request repeats, or nil.
func findStoredChannel(tx *changefeed.Transaction, request api.CreateChannelRequest, bandChannels []db.Channel) (*db.Channel, error) {
	isDMRequest := convert.GetOrDefault(request.Kind, api.ChannelKindChannel) == api.ChannelKindDm
	participantIDs := listParticipants(tx.Member.UserID, request.MemberIds)
	for _, stored := range bandChannels {
		switch {
		case isDMRequest && slices.Equal(stored.MemberIds, participantIDs):
			return &stored, nil
		case stored.ID != request.ID:
			continue
		case stored.CreatedBy != tx.Member.UserID:
			return nil, apierror.ErrIDConflict
		case stored.Deleted:
			return nil, apierror.ErrResourceDeleted
		default:
			return &stored, nil
		}
	}
	return nil, nil
}

// listParticipants returns actorID and userIDs, sorted and distinct, so that equal sets compare equal.
func listParticipants(actorID uuid.UUID, userIDs []uuid.UUID) []uuid.UUID {
	participantIDs := append(slices.Clone(userIDs), actorID)
	slices.SortFunc(participantIDs, func(left, right uuid.UUID) int { return bytes.Compare(left[:], right[:]) })
	return slices.Compact(participantIDs)
}

func validateParticipants(tx *changefeed.Transaction, participantIDs []uuid.UUID) error {
	if len(participantIDs) < 2 {
		return apierror.NewFieldError("memberIds", "must name another member")
	}
	for _, userID := range participantIDs {
		if !tx.HasMember(userID) {
			return apierror.NewFieldError("memberIds", fmt.Sprintf("%s is not an active member", userID))
		}
	}
	return nil
}

// normalizeChannelName drops a leading "#" and surplus white space. It refuses the name of any channel but channelID.
func normalizeChannelName(name string, channelID uuid.UUID, bandChannels []db.Channel) (string, error) {
	name = strings.TrimLeft(convert.CollapseSpaces(name), "# ")
	if name == "" {
		return "", apierror.NewFieldError("name", "must not be blank")
	}
	for _, other := range bandChannels {
		if other.ID != channelID && strings.EqualFold(other.Name, name) {
			return "", errChannelNameTaken
		}
	}
	return name, nil
}

func (s *service) renameChannel(ctx context.Context, member changefeed.Member, channelID uuid.UUID, name string) (api.Channel, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Channel, error) {
		channel, err := getChannel(ctx, tx.Queries, member, channelID)
		if err != nil {
			return api.Channel{}, err
		}
		if err := requireManageable(tx.Member, channel); err != nil {
			return api.Channel{}, err
		}
		bandChannels, err := listBandChannels(ctx, tx)
		if err != nil {
			return api.Channel{}, err
		}
		if name, err = normalizeChannelName(name, channelID, bandChannels); err != nil {
			return api.Channel{}, err
		}
		if err := tx.Queries.RenameChannel(ctx, db.RenameChannelParams{BandID: member.BandID, ID: channelID, Name: name}); err != nil {
			return api.Channel{}, fmt.Errorf("rename channel %s: %w", channelID, err)
		}
		tx.RequestPull(tx.ListMemberIDs())
		return getChannelSummary(ctx, tx, channelID)
	})
}

func (s *service) deleteChannel(ctx context.Context, member changefeed.Member, channelID uuid.UUID) error {
	_, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (struct{}, error) {
		channel, err := getChannelOrTombstone(ctx, tx.Queries, member, channelID)
		if err != nil {
			return struct{}{}, err
		}
		if err := requireManageable(tx.Member, channel); err != nil {
			return struct{}{}, err
		}
		if err := tx.Queries.DeleteChannel(ctx, db.DeleteChannelParams{BandID: member.BandID, ID: channelID}); err != nil {
			return struct{}{}, fmt.Errorf("delete channel %s: %w", channelID, err)
		}
		tx.RequestPull(tx.ListMemberIDs())
		return struct{}{}, s.attachments.DeleteOfChannel(ctx, tx, channelID)
	})
	return err
}

func (s *service) setChannelMute(ctx context.Context, member changefeed.Member, channelID uuid.UUID, isMuted bool) (api.Channel, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Channel, error) {
		_, err := getChannel(ctx, tx.Queries, member, channelID)
		if err != nil {
			return api.Channel{}, err
		}
		if isMuted {
			err = tx.Queries.MuteChannel(ctx, db.MuteChannelParams{ChannelID: channelID, UserID: member.UserID})
		} else {
			err = tx.Queries.UnmuteChannel(ctx, db.UnmuteChannelParams{ChannelID: channelID, UserID: member.UserID})
		}
		if err != nil {
			return api.Channel{}, fmt.Errorf("set muted of channel %s to %t: %w", channelID, isMuted, err)
		}
		tx.RequestPull([]uuid.UUID{member.UserID})
		return getChannelSummary(ctx, tx, channelID)
	})
}

func insertChannel(ctx context.Context, tx *changefeed.Transaction, channel db.Channel) error {
	err := tx.Queries.CreateChannel(ctx, db.CreateChannelParams{
		ID:        channel.ID,
		BandID:    tx.Member.BandID,
		Kind:      channel.Kind,
		Name:      channel.Name,
		MemberIds: append([]uuid.UUID{}, channel.MemberIds...),
		IsDefault: channel.IsDefault,
		CreatedBy: tx.Member.UserID,
	})
	if err != nil {
		return fmt.Errorf("create channel %s: %w", channel.ID, err)
	}
	return nil
}

func listBandChannels(ctx context.Context, tx *changefeed.Transaction) ([]db.Channel, error) {
	channels, err := tx.Queries.ListChannelsOfBand(ctx, tx.Member.BandID)
	if err != nil {
		return nil, fmt.Errorf("list channels of band %s: %w", tx.Member.BandID, err)
	}
	return channels, nil
}
