package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

func (s *service) setReaction(ctx context.Context, member changefeed.Member, channelID, messageID uuid.UUID, kind api.ReactionKind, isSet bool) (api.Message, error) {
	return s.updateMessage(ctx, member, channelID, messageID, func(tx *changefeed.Transaction, _ db.Channel, stored db.Message) (db.Message, error) {
		if stored.Deleted {
			return db.Message{}, apierror.ErrResourceDeleted
		}
		return tx.Queries.SetMessageReactions(ctx, db.SetMessageReactionsParams{
			BandID: member.BandID, ID: messageID, Reactions: applyReaction(stored.Reactions, kind, member.UserID, isSet), Version: tx.Version,
		})
	})
}

// applyReaction adds or removes userID under kind. Kinds keep the order of their first use.
func applyReaction(reactions []api.MessageReaction, kind api.ReactionKind, userID uuid.UUID, isSet bool) []api.MessageReaction {
	index := slices.IndexFunc(reactions, func(reaction api.MessageReaction) bool { return reaction.Kind == kind })
	if index < 0 {
		index, reactions = len(reactions), append(reactions, api.MessageReaction{Kind: kind})
	}
	userIDs := slices.DeleteFunc(reactions[index].UserIds, func(id uuid.UUID) bool { return id == userID })
	if isSet {
		userIDs = append(userIDs, userID)
	}
	reactions[index].UserIds = userIDs
	return slices.DeleteFunc(reactions, func(reaction api.MessageReaction) bool { return len(reaction.UserIds) == 0 })
}
