package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestCreatedEventReachesOtherMembers(t *testing.T) {
	band := newFixture(t)
	member := band.AddMember("B")
	schedule := []api.EventScheduleItem{{Label: "Load-in", Time: "17:30"}}
	fee := &api.EventFee{AmountMinor: 45000, Currency: "GBP"}

	band.createEvent(band.Admin, JSON{"timeZone": "Asia/Tokyo", "status": "tentative", "schedule": schedule, "fee": fee})

	event := band.PullChanges(member, "").Resources.Events[0]
	assert.Equal(t, []any{"Asia/Tokyo", api.EventStatusTentative, schedule, fee}, []any{event.TimeZone, event.Status, event.Schedule, event.Fee})
}

func TestCreateEventRefusesInvalidFields(t *testing.T) {
	band := newFixture(t)
	cases := map[string]struct {
		overrides     JSON
		expectedField string
	}{
		"end at start":       {JSON{"end": "2090-03-11T19:00:00Z"}, "end"},
		"end before start":   {JSON{"end": "2090-03-11T18:00:00Z"}, "end"},
		"32 days":            {JSON{"end": "2090-04-12T19:00:00Z"}, "end"},
		"year 1":             {JSON{"start": "0001-01-01T00:00:00Z"}, "start"},
		"blank title":        {JSON{"title": "  "}, "title"},
		"unknown zone":       {JSON{"timeZone": "Europe/Atlantis"}, "timeZone"},
		"server zone":        {JSON{"timeZone": "Local"}, "timeZone"},
		"unknown setlist":    {JSON{"setlistId": uuid.New()}, "setlistId"},
		"hour 24":            {JSON{"schedule": []JSON{{"label": "Curfew", "time": "24:00"}}}, "schedule.0.time"},
		"unknown currency":   {JSON{"fee": JSON{"amountMinor": 1, "currency": "ZZZ"}}, "fee.currency"},
		"until before start": {JSON{"repeat": JSON{"intervalWeeks": 1, "until": "2090-03-10"}}, "repeat.until"},
		"until year 9999":    {JSON{"repeat": JSON{"intervalWeeks": 1, "until": "9999-12-31"}}, "repeat.until"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := band.Admin.Post(band.Path+"/events", buildEventBody(testCase.overrides))

			assert.Contains(t, apptest.Decode[api.ErrorBody](response, http.StatusBadRequest).FieldErrors, testCase.expectedField)
		})
	}
}

func TestEventIDOfAnotherBandIsRefused(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)
	otherBand := band.server.CreateBand()

	response := otherBand.Admin.Post(otherBand.Path+"/events", buildEventBody(JSON{"id": event.ID, "title": "Other"}))

	response.RequireError(http.StatusConflict, "id_conflict")
	assert.Equal(t, "Gig", band.listEvents()[0].Title)
}

func TestMemberCannotEditOrDeleteAnotherMembersEvent(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)
	member := band.AddMember("B")

	member.Put(band.getEventPath(event), buildEditBody(event, nil)).RequireError(http.StatusForbidden, "forbidden")
	member.Delete(band.getEventPath(event)).RequireError(http.StatusForbidden, "forbidden")
}

func TestCreatorAndAdminCanEditEvent(t *testing.T) {
	band := newFixture(t)
	creator := band.AddMember("B")
	for _, editor := range []*apptest.Client{creator, band.Admin} {
		event := band.createEvent(creator)

		response := editor.Put(band.getEventPath(event), buildEditBody(event, JSON{"title": "Edited"}))

		assert.Equal(t, "Edited", apptest.Decode[api.Event](response, http.StatusOK).Title)
	}
}

func TestUpdateEventRefusesStaleVersion(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)
	band.Admin.Put(band.getEventPath(event), buildEditBody(event, JSON{"title": "First"})).RequireStatus(http.StatusOK)

	response := band.Admin.Put(band.getEventPath(event), buildEditBody(event, JSON{"title": "Second"}))

	response.RequireError(http.StatusConflict, "version_conflict")
}

func TestDeleteEventDeletesItsRsvps(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)
	rsvp := band.setAnswer(band.Admin, event, "going")

	band.Admin.Delete(band.getEventPath(event)).RequireStatus(http.StatusOK)

	assert.ElementsMatch(t, []uuid.UUID{event.ID, rsvp.ID}, band.listDeletedIDs())
}

func TestDeleteEventIsRepeatable(t *testing.T) {
	band := newFixture(t)
	path := band.getEventPath(band.createEvent(band.Admin))
	band.Admin.Delete(path).RequireStatus(http.StatusOK)

	band.Admin.Delete(path).RequireStatus(http.StatusOK)
}

func TestDeletedEventIsNotRestored(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin)
	band.Admin.Delete(band.getEventPath(event)).RequireStatus(http.StatusOK)

	band.Admin.Post(band.Path+"/events", buildEventBody(JSON{"id": event.ID})).RequireError(http.StatusGone, "resource_deleted")
	band.Admin.Put(band.getEventPath(event), buildEditBody(event, nil)).RequireError(http.StatusGone, "resource_deleted")
}
