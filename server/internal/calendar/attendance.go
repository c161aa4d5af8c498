package calendar

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

var (
	errEventNotStarted  = apierror.New(http.StatusConflict, "event_not_started", "attendance opens at the event's start")
	errEventCancelled   = apierror.New(http.StatusConflict, "event_cancelled", "a cancelled event has no attendance")
	errAttendanceClosed = apierror.New(http.StatusConflict, "attendance_closed", "the event's attendance is closed")
)

func (s *service) setAnswer(ctx context.Context, member changefeed.Member, eventID uuid.UUID, answer api.RsvpAnswer) (db.Rsvp, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.Rsvp, error) {
		if err := tx.RequireExisting(ctx, changefeed.Events, eventID); err != nil {
			return db.Rsvp{}, err
		}
		return saveRsvp(ctx, tx, db.SaveRsvpParams{EventID: eventID, UserID: member.UserID, Answer: new(string(answer))})
	})
}

func (s *service) setAttended(ctx context.Context, member changefeed.Member, eventID, userID uuid.UUID, attended bool) (db.Rsvp, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.Rsvp, error) {
		event, err := getExistingEvent(ctx, tx, eventID)
		if err != nil {
			return db.Rsvp{}, err
		}
		if err := requireStarted(tx, event); err != nil {
			return db.Rsvp{}, err
		}
		if event.AttendanceClosedAt != nil {
			return db.Rsvp{}, errAttendanceClosed
		}
		if err := tx.RequireReferences(ctx, "userId", changefeed.Members, userID); err != nil {
			return db.Rsvp{}, err
		}
		return saveRsvp(ctx, tx, db.SaveRsvpParams{EventID: eventID, UserID: userID, Attended: &attended})
	})
}

func (s *service) setAttendanceClosed(ctx context.Context, member changefeed.Member, eventID uuid.UUID, isClosed bool) (db.Event, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.Event, error) {
		event, err := getManagedEvent(ctx, tx, eventID)
		if err != nil || isClosed == (event.AttendanceClosedAt != nil) {
			return event, err
		}
		if !isClosed {
			event.AttendanceClosedAt = nil
			return saveEvents(ctx, tx, event)
		}
		if err := requireStarted(tx, event); err != nil {
			return db.Event{}, err
		}
		event.AttendanceClosedAt = &tx.Now
		if api.EventType(event.Type) == api.EventTypeGig && !event.HasTimelineItem {
			event.HasTimelineItem = true
			if err := tx.AddTimelineItem(ctx, changefeed.TimelineItem{Kind: api.TimelineKindGigPlayed, RefID: eventID}); err != nil {
				return db.Event{}, err
			}
		}
		return saveEvents(ctx, tx, event)
	})
}

func requireStarted(tx *changefeed.Transaction, event db.Event) error {
	if isCancelled(event) {
		return errEventCancelled
	}
	if tx.Now.Before(event.StartsAt) {
		return errEventNotStarted
	}
	return nil
}

func saveRsvp(ctx context.Context, tx *changefeed.Transaction, params db.SaveRsvpParams) (db.Rsvp, error) {
	params.BandID, params.Version = tx.Member.BandID, tx.Version
	rsvp, err := tx.Queries.SaveRsvp(ctx, params)
	if err != nil {
		return db.Rsvp{}, fmt.Errorf("save RSVP of user %s for event %s: %w", params.UserID, params.EventID, err)
	}
	tx.MarkChanged(changefeed.Rsvps, rsvp.ID)
	return rsvp, nil
}

func loadRsvps(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListRsvpsByID(ctx, db.ListRsvpsByIDParams{BandID: member.BandID, Ids: ids})
	resources.Rsvps = convert.MapSlice(rows, toAPIRsvp)
	return err
}

func toAPIRsvp(row db.Rsvp) api.Rsvp {
	return api.Rsvp{
		ID:       row.ID,
		BandID:   row.BandID,
		EventID:  row.EventID,
		UserID:   row.UserID,
		Answer:   (*api.RsvpAnswer)(row.Answer),
		Attended: row.Attended,
		Version:  row.Version,
	}
}
