package calendar_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/convert"
)

func buildRepeat(timeZone, start string, intervalWeeks int, until string) JSON {
	startsAt, _ := time.Parse(time.RFC3339, start)
	return JSON{
		"timeZone": timeZone, "start": startsAt, "end": startsAt.Add(30 * time.Minute),
		"repeat": JSON{"intervalWeeks": intervalWeeks, "until": until},
	}
}

// createSeries creates three Thursday events at 19:30 in London, the last of them in summer time.
func (f fixture) createSeries() []api.Event {
	f.createEvent(f.Admin, buildRepeat("Europe/London", "2027-03-18T19:30:00Z", 1, "2027-04-01"))
	return f.listEvents()
}

func (f fixture) editEvent(event api.Event, scope string, overrides JSON) {
	f.Admin.Put(f.getEventPath(event)+"?scope="+scope, buildEditBody(event, overrides)).RequireStatus(http.StatusOK)
}

func TestRepeatKeepsLocalTime(t *testing.T) {
	cases := map[string]struct {
		repeat         JSON
		expectedStarts []string
	}{
		"Los Angeles enters daylight saving": {
			buildRepeat("America/Los_Angeles", "2027-03-09T19:00:00-08:00", 1, "2027-03-16"),
			[]string{"2027-03-10T03:00:00Z", "2027-03-17T02:00:00Z"},
		},
		"Auckland leaves daylight saving, fortnightly": {
			buildRepeat("Pacific/Auckland", "2027-03-27T10:00:00+13:00", 2, "2027-04-23"),
			[]string{"2027-03-26T21:00:00Z", "2027-04-09T22:00:00Z"},
		},
		"a skipped time moves forward once": {
			buildRepeat("America/Los_Angeles", "2027-03-07T02:30:00-08:00", 1, "2027-03-21"),
			[]string{"2027-03-07T10:30:00Z", "2027-03-14T10:30:00Z", "2027-03-21T09:30:00Z"},
		},
		"a repeated time is its first occurrence": {
			buildRepeat("Europe/London", "2027-10-24T01:15:00+01:00", 1, "2027-10-31"),
			[]string{"2027-10-24T00:15:00Z", "2027-10-31T00:15:00Z"},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			band := newFixture(t)

			band.createEvent(band.Admin, testCase.repeat)

			assert.Equal(t, testCase.expectedStarts, band.listStarts())
		})
	}
}

func TestOvernightRepeatKeepsLocalEndAcrossClockChange(t *testing.T) {
	band := newFixture(t)

	band.createEvent(band.Admin, buildRepeat("Europe/London", "2027-03-20T22:00:00Z", 1, "2027-03-27"), JSON{"end": "2027-03-21T03:00:00Z"})

	assert.Equal(t, "2027-03-28T02:00:00Z", band.listEvents()[1].End.Format(time.RFC3339))
}

func TestRepeatAllowsAtMost104Events(t *testing.T) {
	band := newFixture(t)
	tooLong := buildEventBody(buildRepeat("UTC", "2027-01-07T19:00:00Z", 1, "2029-01-04"))

	band.Admin.Post(band.Path+"/events", tooLong).RequireFieldError("repeat.until")
	band.createEvent(band.Admin, buildRepeat("UTC", "2027-01-07T19:00:00Z", 1, "2029-01-03"))

	assert.Len(t, band.PullChanges(band.Admin, "").Resources.Events, 104)
}

func TestReplayedRepeatAddsNoEvents(t *testing.T) {
	band := newFixture(t)
	body := buildEventBody(buildRepeat("UTC", "2027-01-07T19:00:00Z", 1, "2027-01-14"))
	first := apptest.Decode[api.Event](band.Admin.Post(band.Path+"/events", body), http.StatusCreated)

	replayed := apptest.Decode[api.Event](band.Admin.Post(band.Path+"/events", body), http.StatusOK)

	assert.Equal(t, first, replayed)
	assert.Len(t, band.listEvents(), 2)
}

func TestEditCoversItsScope(t *testing.T) {
	for scope, expectedTitles := range map[string][]string{"single": {"Gig", "Edited", "Gig"}, "following": {"Gig", "Edited", "Edited"}} {
		t.Run(scope, func(t *testing.T) {
			band := newFixture(t)

			band.editEvent(band.createSeries()[1], scope, JSON{"title": "Edited"})

			assert.Equal(t, expectedTitles, convert.MapSlice(band.listEvents(), func(event api.Event) string { return event.Title }))
		})
	}
}

func TestEditFollowingMovesLaterEventsToNewLocalTime(t *testing.T) {
	band := newFixture(t)

	band.editEvent(band.createSeries()[1], "following", JSON{"start": "2027-03-26T20:00:00Z", "end": "2027-03-26T22:00:00Z"})

	assert.Equal(t, []string{"2027-03-18T19:30:00Z", "2027-03-26T20:00:00Z", "2027-04-02T19:00:00Z"}, band.listStarts())
}

func TestEditFollowingKeepsFieldsThatItDidNotChange(t *testing.T) {
	band := newFixture(t)
	series := band.createSeries()
	band.editEvent(series[2], "single", JSON{"status": "cancelled"})

	band.editEvent(series[0], "following", JSON{"venue": "Studio 2"})

	last := band.listEvents()[2]
	assert.Equal(t, []any{api.EventStatusCancelled, "Studio 2"}, []any{last.Status, *last.Venue})
}

func TestDeleteCoversItsScope(t *testing.T) {
	for scope, expectedDeletedCount := range map[string]int{"single": 1, "following": 2} {
		t.Run(scope, func(t *testing.T) {
			band := newFixture(t)

			band.Admin.Delete(band.getEventPath(band.createSeries()[1]) + "?scope=" + scope).RequireStatus(http.StatusOK)

			assert.Len(t, band.listDeletedIDs(), expectedDeletedCount)
			assert.Len(t, band.listEvents(), 3-expectedDeletedCount)
		})
	}
}
