package changefeed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
)

// Notice describes a write to notify UserIDs of.
type Notice struct {
	Kind    api.NotificationKind
	UserIDs []uuid.UUID
	// SubjectID is the announcement, message or event.
	SubjectID uuid.UUID
	// ChannelID is set for a message, and EventTitle for an event.
	ChannelID  *uuid.UUID
	EventTitle *string
}

// Notifier turns a Notice into notifications, inside tx.
type Notifier func(ctx context.Context, tx *Transaction, notice Notice) error

// RegisterNotifier makes notifier receive every Notice.
func (f *Feed) RegisterNotifier(notifier Notifier) { f.notifier = notifier }

// Notify passes notice on for those of its UserIDs who are active members other than the actor.
func (t *Transaction) Notify(ctx context.Context, notice Notice) error {
	notice.UserIDs = slices.DeleteFunc(slices.Clone(notice.UserIDs), func(userID uuid.UUID) bool {
		return userID == t.Member.UserID || !t.HasMember(userID)
	})
	if len(notice.UserIDs) == 0 {
		return nil
	}
	return t.feed.notifier(ctx, t, notice)
}
