package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
)

type messageUpdate func(tx *changefeed.Transaction, channel db.Channel, stored db.Message) (db.Message, error)

// updateMessage runs update on a message that member may read, and publishes the result.
func (s *service) updateMessage(ctx context.Context, member changefeed.Member, channelID, messageID uuid.UUID, update messageUpdate) (api.Message, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Message, error) {
		channel, err := getChannel(ctx, tx.Queries, member, channelID)
		if err != nil {
			return api.Message{}, err
		}
		stored, err := getMessage(ctx, tx.Queries, member.BandID, channelID, messageID)
		if err != nil {
			return api.Message{}, err
		}
		updated, err := update(tx, channel, stored)
		if err != nil {
			return api.Message{}, fmt.Errorf("update message %s: %w", messageID, err)
		}
		publishUpdate(tx, channel, updated)
		return toAPIMessage(updated), nil
	})
}

func (s *service) editMessage(ctx context.Context, member changefeed.Member, channelID, messageID uuid.UUID, text string) (api.Message, error) {
	return s.updateMessage(ctx, member, channelID, messageID, func(tx *changefeed.Transaction, _ db.Channel, stored db.Message) (db.Message, error) {
		switch {
		case stored.AuthorID != member.UserID:
			return db.Message{}, apierror.ErrForbidden
		case stored.Deleted:
			return db.Message{}, apierror.ErrResourceDeleted
		case stored.Text == text:
			return stored, nil
		}
		edited, err := tx.Queries.EditMessage(ctx, db.EditMessageParams{
			BandID: member.BandID, ID: messageID, Text: text, MentionedUserIds: listMentionedMembers(tx, text), Version: tx.Version,
		})
		if err != nil {
			return db.Message{}, err
		}
		return edited, requireContent(edited)
	})
}

func (s *service) deleteMessage(ctx context.Context, member changefeed.Member, channelID, messageID uuid.UUID) (api.Message, error) {
	return s.updateMessage(ctx, member, channelID, messageID, func(tx *changefeed.Transaction, channel db.Channel, stored db.Message) (db.Message, error) {
		if stored.AuthorID != member.UserID && (isDM(channel) || !tx.Member.IsAdmin()) {
			return db.Message{}, apierror.ErrForbidden
		}
		erased, err := tx.Queries.EraseMessage(ctx, db.EraseMessageParams{BandID: member.BandID, ID: messageID, Version: tx.Version})
		if err != nil {
			return db.Message{}, err
		}
		if err := s.attachments.Delete(ctx, tx, stored.AttachmentIds); err != nil {
			return db.Message{}, err
		}
		// The deletion may change unreadCount and lastMessage, which only a pull carries.
		tx.RequestPull(listRecipients(tx, channel))
		return erased, updateReplySummary(ctx, tx, channel, stored.ParentID)
	})
}

func publishUpdate(tx *changefeed.Transaction, channel db.Channel, message db.Message) {
	tx.Publish(listRecipients(tx, channel), realtime.Event{Type: "message.updated", Payload: toAPIMessage(message)})
}

func toAPICard(row db.Message) *api.MessageCard {
	if row.CardID == nil {
		return nil
	}
	return &api.MessageCard{Type: api.MessageCardType(*row.CardType), ID: *row.CardID}
}

func toAPIMessage(row db.Message) api.Message {
	return api.Message{
		ID:               row.ID,
		BandID:           row.BandID,
		ChannelID:        row.ChannelID,
		AuthorID:         row.AuthorID,
		ParentID:         row.ParentID,
		Text:             row.Text,
		MentionedUserIds: row.MentionedUserIds,
		AttachmentIds:    row.AttachmentIds,
		Card:             toAPICard(row),
		Reactions:        row.Reactions,
		ReplyCount:       int(row.ReplyCount),
		ReplyAuthorIds:   row.ReplyAuthorIds,
		LastReplyAt:      row.LastReplyAt,
		CreatedAt:        row.CreatedAt,
		EditedAt:         row.EditedAt,
		Deleted:          row.Deleted,
		Sequence:         row.Sequence,
		Version:          row.Version,
	}
}
