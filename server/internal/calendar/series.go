package calendar

import (
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
)

const (
	maxSeriesLength = 104
	daysPerWeek     = 7
)

// expandSeries returns first and its repeats, each at first's local start and end time.
func expandSeries(first db.Event, repeat api.EventRepeat) ([]db.Event, error) {
	period, err := getLocalPeriod(first)
	if err != nil {
		return nil, err
	}
	dayCount := countDays(period.start, repeat.Until.Time)
	if dayCount < 0 {
		return nil, apierror.NewFieldError("repeat.until", "must not be before the date of start")
	}
	intervalDays := repeat.IntervalWeeks * daysPerWeek
	eventCount := dayCount/intervalDays + 1
	if eventCount > maxSeriesLength {
		return nil, apierror.NewFieldError("repeat.until", fmt.Sprintf("must give at most %d events", maxSeriesLength))
	}
	first.SeriesID = new(first.ID)
	series := []db.Event{first}
	for index := 1; index < eventCount; index++ {
		event := first
		event.ID = uuid.New()
		event.StartsAt, event.EndsAt = period.addDays(index * intervalDays).toInstants()
		series = append(series, event)
	}
	return series, nil
}

// applySeriesEdit returns later with the fields that differ between before and after.
// Its other fields stay, so a date that was cancelled or given its own setlist keeps that.
func applySeriesEdit(later, before, after db.Event) (db.Event, error) {
	copyIfChanged(&later.Type, before.Type, after.Type)
	copyIfChanged(&later.Status, before.Status, after.Status)
	copyIfChanged(&later.Title, before.Title, after.Title)
	copyIfChanged(&later.Venue, before.Venue, after.Venue)
	copyIfChanged(&later.SetlistID, before.SetlistID, after.SetlistID)
	copyIfChanged(&later.Notes, before.Notes, after.Notes)
	copyIfChanged(&later.Schedule, before.Schedule, after.Schedule)
	copyIfChanged(&later.Contact, before.Contact, after.Contact)
	copyIfChanged(&later.Fee, before.Fee, after.Fee)
	if before.StartsAt.Equal(after.StartsAt) && before.EndsAt.Equal(after.EndsAt) && before.TimeZone == after.TimeZone {
		return later, nil
	}

	periods := make([]localPeriod, 3)
	for index, event := range []db.Event{later, before, after} {
		var err error
		if periods[index], err = getLocalPeriod(event); err != nil {
			return db.Event{}, err
		}
	}
	laterPeriod, beforePeriod, afterPeriod := periods[0], periods[1], periods[2]
	later.TimeZone = after.TimeZone
	later.StartsAt, later.EndsAt = afterPeriod.addDays(countDays(beforePeriod.start, laterPeriod.start)).toInstants()
	return later, nil
}

func copyIfChanged[Value any](target *Value, before, after Value) {
	if !reflect.DeepEqual(before, after) {
		*target = after
	}
}

// localPeriod is an event's start and end as wall-clock times. They are held in UTC, where every day has 24 hours.
type localPeriod struct {
	start, end time.Time
	duration   time.Duration
	location   *time.Location
}

func getLocalPeriod(event db.Event) (localPeriod, error) {
	location, err := loadLocation(event.TimeZone)
	if err != nil {
		return localPeriod{}, err
	}
	return localPeriod{
		start:    toWallClock(event.StartsAt, location),
		end:      toWallClock(event.EndsAt, location),
		duration: event.EndsAt.Sub(event.StartsAt),
		location: location,
	}, nil
}

func (p localPeriod) addDays(dayCount int) localPeriod {
	p.start, p.end = p.start.AddDate(0, 0, dayCount), p.end.AddDate(0, 0, dayCount)
	return p
}

// toInstants keeps the duration when a clock change would leave end at or before start.
func (p localPeriod) toInstants() (start, end time.Time) {
	start, end = toInstant(p.start, p.location), toInstant(p.end, p.location)
	if !end.After(start) {
		end = start.Add(p.duration)
	}
	return start, end
}

func toWallClock(instant time.Time, location *time.Location) time.Time {
	return instant.UTC().Add(getUTCOffset(instant, location))
}

// toInstant follows RFC 5545: a repeated time is its first occurrence, and a skipped time uses the
// offset from before the gap. time.Date leaves both cases unspecified.
func toInstant(wallClock time.Time, location *time.Location) time.Time {
	withEarlierOffset := wallClock.Add(-getUTCOffset(wallClock.Add(-day), location))
	withLaterOffset := wallClock.Add(-getUTCOffset(wallClock.Add(day), location))
	if !toWallClock(withEarlierOffset, location).Equal(wallClock) && toWallClock(withLaterOffset, location).Equal(wallClock) {
		return withLaterOffset
	}
	return withEarlierOffset
}

func getUTCOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}

// countDays returns the number of calendar days between two wall-clock times.
func countDays(from, to time.Time) int {
	return int(to.Truncate(day).Sub(from.Truncate(day)) / day)
}
