package chat

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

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

// sendMessage inserts first and validates after, so that a plain message costs two round trips, the lock's and
// the commit's, and a replay is answered whatever has become of its references. A refusal rolls the insert back.
func (s *service) sendMessage(ctx context.Context, member changefeed.Member, channelID uuid.UUID, request api.SendMessageRequest) (message api.Message, isReplay bool, err error) {
	row := buildMessage(member, channelID, request)
	batch, inserted := prepareInsert(row)
	message, err = changefeed.RunBandTransactionWithBatch(ctx, s.feed, member, batch, func(tx *changefeed.Transaction) (api.Message, error) {
		if len(inserted.channels) == 0 {
			return api.Message{}, apierror.ErrNotFound
		}
		channel := inserted.channels[0]
		if channel.Deleted {
			return api.Message{}, errChannelDeleted
		}
		if isReplay = len(inserted.creationTimes) == 0; isReplay {
			return getReplayedMessage(ctx, tx, row)
		}
		row.CreatedAt, row.Sequence, row.Version = inserted.creationTimes[0], tx.Version, tx.Version
		return s.completeMessage(ctx, tx, channel, row)
	})
	return message, isReplay, err
}

func buildMessage(author changefeed.Member, channelID uuid.UUID, request api.SendMessageRequest) db.Message {
	message := db.Message{
		ID:             request.ID,
		BandID:         author.BandID,
		ChannelID:      channelID,
		AuthorID:       author.UserID,
		ParentID:       request.ParentID,
		Text:           request.Text,
		AttachmentIds:  append([]uuid.UUID{}, request.AttachmentIds...),
		Reactions:      []api.MessageReaction{},
		ReplyAuthorIds: []uuid.UUID{},
	}
	if request.Card != nil {
		message.CardType, message.CardID = new(string(request.Card.Type)), &request.Card.ID
	}
	return message
}

// insertResult holds the rows, at most one each, of the statements of prepareInsert.
type insertResult struct {
	// channels is empty unless the author may see the channel.
	channels []db.Channel
	// creationTimes is empty when the message's ID is in use.
	creationTimes []time.Time
}

// prepareInsert returns the statements that load the channel and insert message, and the result that they will fill.
func prepareInsert(message db.Message) (*pgx.Batch, *insertResult) {
	batch, result := &pgx.Batch{}, &insertResult{}
	batch.Queue(db.GetVisibleChannel, message.BandID, message.ChannelID, message.AuthorID).Query(func(rows pgx.Rows) (err error) {
		result.channels, err = pgx.CollectRows(rows, pgx.RowToStructByPos[db.Channel])
		return err
	})
	batch.Queue(db.InsertMessage, message.ID, message.BandID, message.ChannelID, message.AuthorID, message.ParentID,
		message.Text, message.AttachmentIds, message.CardType, message.CardID).Query(func(rows pgx.Rows) (err error) {
		result.creationTimes, err = pgx.CollectRows(rows, pgx.RowTo[time.Time])
		return err
	})
	return batch, result
}

// completeMessage validates the inserted message, stores its attachments and mentions, and tells its recipients.
func (s *service) completeMessage(ctx context.Context, tx *changefeed.Transaction, channel db.Channel, message db.Message) (api.Message, error) {
	if err := validateMessage(ctx, tx, message); err != nil {
		return api.Message{}, err
	}
	if err := s.attachments.Attach(ctx, tx, channel.ID, message.AttachmentIds); err != nil {
		return api.Message{}, err
	}
	if message.MentionedUserIds = listMentionedMembers(tx, message.Text); len(message.MentionedUserIds) > 0 {
		params := db.SetMessageMentionsParams{BandID: message.BandID, ID: message.ID, MentionedUserIds: message.MentionedUserIds}
		if err := tx.Queries.SetMessageMentions(ctx, params); err != nil {
			return api.Message{}, fmt.Errorf("store mentions of message %s: %w", message.ID, err)
		}
	}
	sent := toAPIMessage(message)
	tx.Publish(listRecipients(tx, channel), realtime.Event{Type: "message.new", Payload: sent})
	if err := notifyOfMessage(ctx, tx, channel, message); err != nil {
		return api.Message{}, err
	}
	return sent, updateReplySummary(ctx, tx, channel, message.ParentID)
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
