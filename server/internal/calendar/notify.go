package calendar

import (
	"context"
	"slices"
	"time"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

func isCancelled(event db.Event) bool { return event.Status == string(api.EventStatusCancelled) }

func hasEnded(event db.Event, now time.Time) bool { return event.EndsAt.Before(now) }

// notifyOfNextEvent notifies the band of the first of events that has not ended, so a write to a series notifies once.
func notifyOfNextEvent(ctx context.Context, tx *changefeed.Transaction, kind api.NotificationKind, events ...db.Event) error {
	for _, event := range events {
		if !hasEnded(event, tx.Now) {
			return tx.Notify(ctx, changefeed.Notice{Kind: kind, UserIDs: tx.ListMemberIDs(), SubjectID: event.ID, EventTitle: &event.Title})
		}
	}
	return nil
}

// notifyOfEdit notifies of the first of editedEvents that has not ended and whose edit is notifiable.
// storedEvents holds the same events before the edit.
func notifyOfEdit(ctx context.Context, tx *changefeed.Transaction, storedEvents, editedEvents []db.Event) error {
	for index, edited := range editedEvents {
		if hasEnded(edited, tx.Now) || !isNotifiableEdit(storedEvents[index], edited) {
			continue
		}
		if isCancelled(edited) {
			return notifyOfNextEvent(ctx, tx, api.NotificationKindEventCancelled, edited)
		}
		return notifyOfNextEvent(ctx, tx, api.NotificationKindEventChanged, edited)
	}
	return nil
}

// isNotifiableEdit reports a changed status or, unless the event is cancelled, a changed time, day schedule or venue.
func isNotifiableEdit(stored, edited db.Event) bool {
	hasSameTimeAndVenue := stored.StartsAt.Equal(edited.StartsAt) && stored.EndsAt.Equal(edited.EndsAt) &&
		slices.Equal(stored.Schedule, edited.Schedule) &&
		convert.GetOrDefault(stored.Venue, "") == convert.GetOrDefault(edited.Venue, "")
	return stored.Status != edited.Status || (!isCancelled(edited) && !hasSameTimeAndVenue)
}
