package chat

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
)

var (
	mentionPattern = regexp.MustCompile(`<@([0-9a-f-]{36})>`)

	resourceTypeByCardType = map[api.MessageCardType]changefeed.ResourceType{
		api.MessageCardTypeSong:    changefeed.Songs,
		api.MessageCardTypeSetlist: changefeed.Setlists,
		api.MessageCardTypeEvent:   changefeed.Events,
		api.MessageCardTypePoll:    changefeed.Polls,
	}
)

// sendMessage inserts first and validates references after, so that a plain message costs one statement
// and a replay is answered whatever has become of its references. A refusal rolls the insert back.
func (s *service) sendMessage(ctx context.Context, member changefeed.Member, channelID uuid.UUID, request api.SendMessageRequest) (message api.Message, isReplay bool, err error) {
	message, err = changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Message, error) {
		row := buildMessage(tx, channelID, request)
		channel, isInserted, err := insertMessage(ctx, tx, row)
		if err != nil {
			return api.Message{}, err
		}
		if isReplay = !isInserted; isReplay {
			return getReplayedMessage(ctx, tx, row)
		}
		if err := validateMessage(ctx, tx, row); err != nil {
			return api.Message{}, err
		}
		if err := s.attachments.Attach(ctx, tx, channelID, row.AttachmentIds); err != nil {
			return api.Message{}, err
		}
		sent := toAPIMessage(row)
		tx.Publish(listRecipients(tx, channel), realtime.Event{Type: "message.new", Payload: sent})
		if err := notifyOfMessage(ctx, tx, channel, row); err != nil {
			return api.Message{}, err
		}
		return sent, updateReplySummary(ctx, tx, channel, row.ParentID)
	})
	return message, isReplay, err
}

func buildMessage(tx *changefeed.Transaction, channelID uuid.UUID, request api.SendMessageRequest) db.Message {
	message := db.Message{
		ID:               request.ID,
		BandID:           tx.Member.BandID,
		ChannelID:        channelID,
		AuthorID:         tx.Member.UserID,
		ParentID:         request.ParentID,
		Text:             request.Text,
		MentionedUserIds: listMentionedMembers(tx, request.Text),
		AttachmentIds:    append([]uuid.UUID{}, request.AttachmentIds...),
		Reactions:        []api.MessageReaction{},
		ReplyAuthorIds:   []uuid.UUID{},
		CreatedAt:        tx.Now,
		Sequence:         tx.Version,
		Version:          tx.Version,
	}
	if request.Card != nil {
		message.CardType, message.CardID = new(string(request.Card.Type)), &request.Card.ID
	}
	return message
}

func insertMessage(ctx context.Context, tx *changefeed.Transaction, message db.Message) (channel db.Channel, isInserted bool, err error) {
	result, err := tx.Queries.InsertMessage(ctx, db.InsertMessageParams{
		ID:               message.ID,
		BandID:           message.BandID,
		ChannelID:        message.ChannelID,
		AuthorID:         message.AuthorID,
		ParentID:         message.ParentID,
		Text:             message.Text,
		MentionedUserIds: message.MentionedUserIds,
		AttachmentIds:    message.AttachmentIds,
		CardType:         message.CardType,
		CardID:           message.CardID,
		CreatedAt:        message.CreatedAt,
		Version:          message.Version,
	})
	if err != nil {
		return db.Channel{}, false, fmt.Errorf("insert message %s into channel %s: %w", message.ID, message.ChannelID, err)
	}
	if result.Channel.Deleted {
		return db.Channel{}, false, errChannelDeleted
	}
	return result.Channel, result.IsInserted, nil
}

func getReplayedMessage(ctx context.Context, tx *changefeed.Transaction, replayed db.Message) (api.Message, error) {
	stored, err := getMessage(ctx, tx.Queries, replayed.BandID, replayed.ChannelID, replayed.ID)
	switch {
	case err != nil && !errors.Is(err, pgx.ErrNoRows):
		return api.Message{}, err
	case stored.AuthorID != replayed.AuthorID:
		return api.Message{}, apierror.ErrIDConflict
	case stored.Deleted:
		return api.Message{}, apierror.ErrResourceDeleted
	}
	return toAPIMessage(stored), nil
}

func validateMessage(ctx context.Context, tx *changefeed.Transaction, message db.Message) error {
	if err := requireContent(message); err != nil {
		return err
	}
	if card := toAPICard(message); card != nil {
		if err := tx.RequireReferences(ctx, "card.id", resourceTypeByCardType[card.Type], card.ID); err != nil {
			return err
		}
	}
	if message.ParentID == nil {
		return nil
	}
	parent, err := getMessage(ctx, tx.Queries, message.BandID, message.ChannelID, *message.ParentID)
	if errors.Is(err, pgx.ErrNoRows) || parent.ParentID != nil {
		return apierror.NewFieldError("parentId", "must be a message of the channel that is not a reply")
	}
	return err
}

func requireContent(message db.Message) error {
	if strings.TrimSpace(message.Text) == "" && len(message.AttachmentIds) == 0 && message.CardID == nil {
		return apierror.NewFieldError("text", "must not be blank without attachmentIds or card")
	}
	return nil
}

// listMentionedMembers returns the active members that text mentions, each once.
func listMentionedMembers(tx *changefeed.Transaction, text string) []uuid.UUID {
	userIDs := []uuid.UUID{}
	for _, match := range mentionPattern.FindAllStringSubmatch(text, -1) {
		if userID, err := uuid.Parse(match[1]); err == nil && tx.HasMember(userID) && !slices.Contains(userIDs, userID) {
			userIDs = append(userIDs, userID)
		}
	}
	return userIDs
}

// updateReplySummary recounts the replies of parentID. It does nothing when parentID is nil.
func updateReplySummary(ctx context.Context, tx *changefeed.Transaction, channel db.Channel, parentID *uuid.UUID) error {
	if parentID == nil {
		return nil
	}
	parent, err := tx.Queries.UpdateReplySummary(ctx, db.UpdateReplySummaryParams{BandID: channel.BandID, ID: *parentID, Version: tx.Version})
	if err != nil {
		return fmt.Errorf("update reply summary of message %s: %w", *parentID, err)
	}
	publishUpdate(tx, channel, parent)
	return nil
}
