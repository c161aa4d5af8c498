package calendar_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/convert"
)

type JSON = apptest.JSON

var pastPeriod = JSON{"start": "2020-03-14T19:00:00Z", "end": "2020-03-14T22:00:00Z"}

type fixture struct {
	*apptest.Band
	server *apptest.Server
}

func newFixture(t *testing.T) fixture {
	server := apptest.NewServer(t)
	return fixture{Band: server.CreateBand(), server: server}
}

func buildEventBody(overrides ...JSON) JSON {
	body := JSON{"id": uuid.New(), "type": "gig", "title": "Gig", "start": "2090-03-11T19:00:00Z", "end": "2090-03-11T22:00:00Z"}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

func buildEditBody(event api.Event, overrides JSON) JSON {
	return buildEventBody(JSON{
		"type": event.Type, "status": event.Status, "title": event.Title, "start": event.Start, "end": event.End,
		"timeZone": event.TimeZone, "venue": event.Venue, "version": event.Version,
	}, overrides)
}

func (f fixture) createEvent(client *apptest.Client, overrides ...JSON) api.Event {
	return apptest.Decode[api.Event](client.Post(f.Path+"/events", buildEventBody(overrides...)), http.StatusCreated)
}

func (f fixture) getEventPath(event api.Event) string {
	return f.Path + "/events/" + event.ID.String()
}

func (f fixture) listEvents() []api.Event {
	return apptest.Decode[api.EventList](f.Admin.Get(f.Path+"/events"), http.StatusOK).Items
}

func (f fixture) listStarts() []string {
	return convert.MapSlice(f.listEvents(), func(event api.Event) string { return event.Start.Format(time.RFC3339) })
}

func (f fixture) listDeletedIDs() []uuid.UUID {
	return convert.MapSlice(f.PullChanges(f.Admin, "").Deletions, func(deletion api.Deletion) uuid.UUID { return deletion.ID })
}
