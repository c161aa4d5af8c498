package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

// notifyOfMessage notifies a DM's participants. In a channel it notifies those mentioned, and the parent's author.
func notifyOfMessage(ctx context.Context, tx *changefeed.Transaction, channel db.Channel, message db.Message) error {
	notifyUsers := func(kind api.NotificationKind, userIDs ...uuid.UUID) error {
		return tx.Notify(ctx, changefeed.Notice{Kind: kind, UserIDs: userIDs, SubjectID: message.ID, ChannelID: &channel.ID})
	}
	if isDM(channel) {
		return notifyUsers(api.NotificationKindDirectMessage, channel.MemberIds...)
	}
	if err := notifyUsers(api.NotificationKindMention, message.MentionedUserIds...); err != nil || message.ParentID == nil {
		return err
	}
	parent, err := getMessage(ctx, tx.Queries, message.BandID, channel.ID, *message.ParentID)
	if err != nil || slices.Contains(message.MentionedUserIds, parent.AuthorID) {
		return err
	}
	return notifyUsers(api.NotificationKindReply, parent.AuthorID)
}
