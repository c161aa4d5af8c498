package calendar

import (
	"context"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/currency"
	"gigbag/server/internal/db"
)

const (
	day          = 24 * time.Hour
	maxEventDays = 31
	minYear      = 1970
	maxYear      = 2099
)

// applyFields returns event with fields set, or a 400 that names the invalid field.
func applyFields(ctx context.Context, tx *changefeed.Transaction, event db.Event, fields api.EventFields) (db.Event, error) {
	event.Type = string(fields.Type)
	event.Status = string(convert.GetOrDefault(fields.Status, api.EventStatusConfirmed))
	event.Title = strings.TrimSpace(fields.Title)
	event.StartsAt = fields.Start.Truncate(time.Second)
	event.EndsAt = fields.End.Truncate(time.Second)
	event.TimeZone = convert.GetOrDefault(fields.TimeZone, "UTC")
	event.Venue = convert.TrimOptional(fields.Venue)
	event.SetlistID = fields.SetlistID
	event.Notes = strings.TrimSpace(convert.GetOrDefault(fields.Notes, ""))
	event.Contact = convert.TrimOptional(fields.Contact)
	event.Fee = fields.Fee
	event.Schedule = convert.MapSlice(fields.Schedule, func(item api.EventScheduleItem) api.EventScheduleItem {
		return api.EventScheduleItem{Label: strings.TrimSpace(item.Label), Time: item.Time}
	})
	if err := validateEvent(event); err != nil {
		return db.Event{}, err
	}
	return event, tx.RequireReferences(ctx, "setlistId", changefeed.Setlists, convert.ListOptional(event.SetlistID)...)
}

func validateEvent(event db.Event) error {
	if err := validateYear("start", event.StartsAt); err != nil {
		return err
	}
	if !event.EndsAt.After(event.StartsAt) {
		return apierror.NewFieldError("end", "must be after start")
	}
	if event.EndsAt.Sub(event.StartsAt) > maxEventDays*day {
		return apierror.NewFieldError("end", fmt.Sprintf("must be at most %d days after start", maxEventDays))
	}
	if event.Fee != nil {
		if err := currency.ValidateCode("fee.currency", event.Fee.Currency); err != nil {
			return err
		}
	}
	_, err := loadLocation(event.TimeZone)
	return err
}

func validateYear(field string, value time.Time) error {
	if value.Year() < minYear || value.Year() > maxYear {
		return apierror.NewFieldError(field, fmt.Sprintf("must be in the years %d to %d", minYear, maxYear))
	}
	return nil
}

func loadLocation(timeZone string) (*time.Location, error) {
	location, err := time.LoadLocation(timeZone)
	// LoadLocation also accepts "Local", which is the server's own zone.
	if err != nil || location == time.Local {
		return nil, apierror.NewFieldError("timeZone", "is not an IANA time zone")
	}
	return location, nil
}

func getCreateFields(r api.CreateEventRequest) api.EventFields {
	return api.EventFields{
		Type: r.Type, Status: r.Status, Title: r.Title, Start: r.Start, End: r.End, TimeZone: r.TimeZone,
		Venue: r.Venue, SetlistID: r.SetlistID, Notes: r.Notes, Schedule: r.Schedule, Contact: r.Contact, Fee: r.Fee,
	}
}

func getUpdateFields(r api.UpdateEventRequest) api.EventFields {
	return api.EventFields{
		Type: r.Type, Status: r.Status, Title: r.Title, Start: r.Start, End: r.End, TimeZone: r.TimeZone,
		Venue: r.Venue, SetlistID: r.SetlistID, Notes: r.Notes, Schedule: r.Schedule, Contact: r.Contact, Fee: r.Fee,
	}
}
