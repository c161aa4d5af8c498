package calendar

import (
	"context"
	"slices"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// notifyOfEvent notifies the band, unless event is over. A write to a series notifies once.
func notifyOfEvent(ctx context.Context, tx *changefeed.Transaction, kind api.NotificationKind, event db.Event) error {
	if event.EndsAt.Before(tx.Now) {
		return nil
	}
	return tx.Notify(ctx, changefeed.Notice{Kind: kind, UserIDs: tx.ListMemberIDs(), SubjectID: event.ID, EventTitle: &event.Title})
}

// notifyOfEdit notifies of a changed status, time, day schedule or venue. Edits of other fields are silent.
func notifyOfEdit(ctx context.Context, tx *changefeed.Transaction, stored, edited db.Event) error {
	isCancelled := edited.Status == string(api.EventStatusCancelled)
	switch {
	case isCancelled && stored.Status != edited.Status:
		return notifyOfEvent(ctx, tx, api.NotificationKindEventCancelled, edited)
	case isCancelled:
		return nil
	case stored.Status != edited.Status,
		!stored.StartsAt.Equal(edited.StartsAt),
		!stored.EndsAt.Equal(edited.EndsAt),
		!slices.Equal(stored.Schedule, edited.Schedule),
		convert.GetOrDefault(stored.Venue, "") != convert.GetOrDefault(edited.Venue, ""):
		return notifyOfEvent(ctx, tx, api.NotificationKindEventChanged, edited)
	}
	return nil
}
