package calendar

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

func (s *service) createEvent(ctx context.Context, member changefeed.Member, request api.CreateEventRequest) (event db.Event, isReplay bool, err error) {
	event, err = changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.Event, error) {
		if isReplay, err = tx.IsReplay(ctx, changefeed.Events, request.ID); err != nil {
			return db.Event{}, err
		}
		if isReplay {
			return getEvent(ctx, tx.Queries, member.BandID, request.ID)
		}
		blank := db.Event{ID: request.ID, BandID: member.BandID, CreatedBy: member.UserID, CreatedAt: tx.Now}
		first, err := applyFields(ctx, tx, blank, getCreateFields(request))
		if err != nil {
			return db.Event{}, err
		}
		events := []db.Event{first}
		if request.Repeat != nil {
			if events, err = expandSeries(first, *request.Repeat); err != nil {
				return db.Event{}, err
			}
		}
		if err := notifyOfNextEvent(ctx, tx, api.NotificationKindEventAdded, events...); err != nil {
			return db.Event{}, err
		}
		return saveEvents(ctx, tx, events...)
	})
	return event, isReplay, err
}

func (s *service) updateEvent(ctx context.Context, member changefeed.Member, eventID uuid.UUID, scope api.SeriesScope, request api.UpdateEventRequest) (db.Event, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.Event, error) {
		stored, err := getManagedEvent(ctx, tx, eventID)
		if err != nil {
			return db.Event{}, err
		}
		if request.Version != stored.Version {
			return db.Event{}, apierror.ErrVersionConflict
		}
		edited, err := applyFields(ctx, tx, stored, getUpdateFields(request))
		if err != nil {
			return db.Event{}, err
		}
		laterEvents, err := listLaterEvents(ctx, tx, stored, scope)
		if err != nil {
			return db.Event{}, err
		}
		events := []db.Event{edited}
		for _, later := range laterEvents {
			if later, err = applySeriesEdit(later, stored, edited); err != nil {
				return db.Event{}, err
			}
			events = append(events, later)
		}
		if err := notifyOfEdit(ctx, tx, append([]db.Event{stored}, laterEvents...), events); err != nil {
			return db.Event{}, err
		}
		return saveEvents(ctx, tx, events...)
	})
}

func (s *service) deleteEvent(ctx context.Context, member changefeed.Member, eventID uuid.UUID, scope api.SeriesScope) (api.DeletedJSONResponse, error) {
	return s.feed.DeleteResource(ctx, member, changefeed.Events, eventID, func(ctx context.Context, tx *changefeed.Transaction, eventID uuid.UUID) error {
		stored, err := getManagedEvent(ctx, tx, eventID)
		if err != nil {
			return err
		}
		laterEvents, err := listLaterEvents(ctx, tx, stored, scope)
		if err != nil {
			return err
		}
		return deleteEventRows(ctx, tx, append([]db.Event{stored}, laterEvents...))
	})
}

// deleteEventRows deletes events with their RSVPs, and notifies of that as a cancellation.
func deleteEventRows(ctx context.Context, tx *changefeed.Transaction, events []db.Event) error {
	eventIDs := convert.MapSlice(events, func(event db.Event) uuid.UUID { return event.ID })
	rsvpIDs, err := tx.Queries.DeleteRsvpsOfEvents(ctx, db.DeleteRsvpsOfEventsParams{BandID: tx.Member.BandID, EventIds: eventIDs})
	if err != nil {
		return fmt.Errorf("delete RSVPs of %d events: %w", len(events), err)
	}
	if err := tx.Queries.DeleteEvents(ctx, db.DeleteEventsParams{BandID: tx.Member.BandID, Ids: eventIDs}); err != nil {
		return fmt.Errorf("delete %d events: %w", len(events), err)
	}
	tx.MarkDeleted(changefeed.Rsvps, rsvpIDs...)
	tx.MarkDeleted(changefeed.Events, eventIDs...)
	return notifyOfNextEvent(ctx, tx, api.NotificationKindEventCancelled, slices.DeleteFunc(events, isCancelled)...)
}

// saveEvents stores events with tx's actor as UpdatedBy, in one round trip, and returns the first.
func saveEvents(ctx context.Context, tx *changefeed.Transaction, events ...db.Event) (db.Event, error) {
	rows := convert.MapSlice(events, func(event db.Event) db.SaveEventsParams {
		event.UpdatedBy, event.UpdatedAt, event.Version = tx.Member.UserID, tx.Now, tx.Version
		return db.SaveEventsParams(event)
	})
	var saveErr error
	eventIDs := make([]uuid.UUID, len(rows))
	tx.Queries.SaveEvents(ctx, rows).QueryRow(func(index int, eventID uuid.UUID, err error) {
		eventIDs[index], saveErr = eventID, errors.Join(saveErr, err)
	})
	if errors.Is(saveErr, pgx.ErrNoRows) {
		return db.Event{}, apierror.ErrIDConflict
	}
	if saveErr != nil {
		return db.Event{}, fmt.Errorf("save %d events: %w", len(rows), saveErr)
	}
	tx.MarkChanged(changefeed.Events, eventIDs...)
	return db.Event(rows[0]), nil
}

// listLaterEvents returns the events that scope adds to a write of event.
func listLaterEvents(ctx context.Context, tx *changefeed.Transaction, event db.Event, scope api.SeriesScope) ([]db.Event, error) {
	if scope == api.SeriesScopeSingle || event.SeriesID == nil {
		return nil, nil
	}
	events, err := tx.Queries.ListLaterSeriesEvents(ctx, db.ListLaterSeriesEventsParams{
		BandID: event.BandID, SeriesID: event.SeriesID, StartsAt: event.StartsAt,
	})
	if err != nil {
		return nil, fmt.Errorf("list events after %s: %w", event.ID, err)
	}
	return events, nil
}

// getManagedEvent is getExistingEvent for writes that take the event's creator or an admin.
func getManagedEvent(ctx context.Context, tx *changefeed.Transaction, eventID uuid.UUID) (db.Event, error) {
	event, err := getExistingEvent(ctx, tx, eventID)
	if err != nil {
		return db.Event{}, err
	}
	return event, tx.Member.RequireOwnerOrAdmin(event.CreatedBy)
}

// getExistingEvent returns ErrResourceDeleted when eventID is deleted.
func getExistingEvent(ctx context.Context, tx *changefeed.Transaction, eventID uuid.UUID) (db.Event, error) {
	if err := tx.RequireExisting(ctx, changefeed.Events, eventID); err != nil {
		return db.Event{}, err
	}
	return getEvent(ctx, tx.Queries, tx.Member.BandID, eventID)
}

func getEvent(ctx context.Context, queries *db.Queries, bandID, eventID uuid.UUID) (db.Event, error) {
	event, err := queries.GetEvent(ctx, db.GetEventParams{BandID: bandID, ID: eventID})
	if err != nil {
		return db.Event{}, fmt.Errorf("load event %s: %w", eventID, err)
	}
	return event, nil
}

func loadEvents(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListEventsByID(ctx, db.ListEventsByIDParams{BandID: member.BandID, Ids: ids})
	resources.Events = convert.MapSlice(rows, toAPIEvent)
	return err
}

func toAPIEvent(row db.Event) api.Event {
	return api.Event{
		ID:                 row.ID,
		BandID:             row.BandID,
		Type:               api.EventType(row.Type),
		Status:             api.EventStatus(row.Status),
		Title:              row.Title,
		Start:              row.StartsAt.UTC(),
		End:                row.EndsAt.UTC(),
		TimeZone:           row.TimeZone,
		Venue:              row.Venue,
		SetlistID:          row.SetlistID,
		Notes:              row.Notes,
		Schedule:           row.Schedule,
		Contact:            row.Contact,
		Fee:                row.Fee,
		SeriesID:           row.SeriesID,
		AttendanceClosedAt: row.AttendanceClosedAt,
		CreatedBy:          row.CreatedBy,
		CreatedAt:          row.CreatedAt,
		UpdatedBy:          row.UpdatedBy,
		UpdatedAt:          row.UpdatedAt,
		Version:            row.Version,
	}
}
