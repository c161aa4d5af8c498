package calendar_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func (f fixture) setAnswer(client *apptest.Client, event api.Event, answer string) api.Rsvp {
	return apptest.Decode[api.Rsvp](client.Put(f.getEventPath(event)+"/rsvp", JSON{"answer": answer}), http.StatusOK)
}

func (f fixture) markAttended(client *apptest.Client, event api.Event, attendee *apptest.Client) apptest.Response {
	return client.Put(f.getEventPath(event)+"/attendance/"+attendee.User.ID.String(), JSON{"attended": true})
}

func (f fixture) setClosed(client *apptest.Client, event api.Event, isClosed bool) apptest.Response {
	return client.Put(f.getEventPath(event)+"/attendance", JSON{"closed": isClosed})
}

func (f fixture) countGigPlayedItems() (itemCount int) {
	for _, item := range f.PullChanges(f.Admin, "").Resources.TimelineItems {
		if item.Kind == api.TimelineKindGigPlayed {
			itemCount += item.ItemCount
		}
	}
	return itemCount
}

func TestNewAnswerReplacesPreviousAnswer(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)
	band.setAnswer(band.Admin, event, "going")

	latest := band.setAnswer(band.Admin, event, "no")

	assert.Equal(t, []api.Rsvp{latest}, band.PullChanges(band.Admin, "").Resources.Rsvps)
}

func TestAnswerDoesNotChangeEventVersion(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)

	band.setAnswer(band.AddMember("B"), event, "maybe")

	assert.Equal(t, event.Version, band.listEvents()[0].Version)
}

func TestAnswerRefusesEventOfAnotherBand(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)
	otherBand := band.server.CreateBand()

	response := otherBand.Admin.Put(otherBand.Path+"/events/"+event.ID.String()+"/rsvp", JSON{"answer": "going"})

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestAnyMemberTicksAttendanceWithoutChangingAnswer(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin, pastPeriod)
	band.setAnswer(band.Admin, event, "maybe")

	rsvp := apptest.Decode[api.Rsvp](band.markAttended(band.AddMember("B"), event, band.Admin), http.StatusOK)

	assert.Equal(t, []any{true, api.RsvpAnswerMaybe}, []any{*rsvp.Attended, *rsvp.Answer})
}

func TestAttendanceIsRefusedBeforeStart(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)

	band.markAttended(band.Admin, event, band.Admin).RequireError(http.StatusConflict, "event_not_started")
	band.setClosed(band.Admin, event, true).RequireError(http.StatusConflict, "event_not_started")
}

func TestAttendanceRefusesUserOutsideBand(t *testing.T) {
	band := newFixture(t)

	band.markAttended(band.Admin, band.createEvent(band.Admin, pastPeriod), band.server.SignUp("C")).RequireFieldError("userId")
}

func TestCancelledGigCannotBeClosed(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin, pastPeriod, JSON{"status": "cancelled"})

	band.setClosed(band.Admin, event, true).RequireError(http.StatusConflict, "event_cancelled")
}

func TestClosedChecklistRefusesTicks(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin, pastPeriod)
	band.setClosed(band.Admin, event, true).RequireStatus(http.StatusOK)

	band.markAttended(band.Admin, event, band.Admin).RequireError(http.StatusConflict, "attendance_closed")
}

func TestMemberCannotCloseAnotherMembersChecklist(t *testing.T) {
	band := newFixture(t)

	band.setClosed(band.AddMember("B"), band.createEvent(band.Admin, pastPeriod), true).RequireError(http.StatusForbidden, "forbidden")
}

func TestGigPlayedIsAddedOnce(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin, pastPeriod)

	for _, isClosed := range []bool{true, true, false, true} {
		band.setClosed(band.Admin, event, isClosed).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 1, band.countGigPlayedItems())
}

func TestClosingRehearsalAddsNoGigPlayed(t *testing.T) {
	band := newFixture(t)

	band.setClosed(band.Admin, band.createEvent(band.Admin, pastPeriod, JSON{"type": "rehearsal"}), true).RequireStatus(http.StatusOK)

	assert.Zero(t, band.countGigPlayedItems())
}
