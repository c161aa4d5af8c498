package inputtest

import (
	"encoding/json"
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

// creatorsByField maps each field that refers to a record to the operation that creates one.
var creatorsByField = map[string]string{
	"announcementId":   "createAnnouncement",
	"attachmentIds":    "uploadFile",
	"bandId":           "createBand",
	"channelId":        "createChannel",
	"entryId":          "createKittyEntry",
	"eventId":          "createEvent",
	"fileId":           "uploadFile",
	"logId":            "createPracticeLog",
	"messageId":        "sendMessage",
	"aroundId":         "sendMessage",
	"parentId":         "sendMessage",
	"photoId":          "uploadPhoto",
	"pollId":           "createPoll",
	"optionIds":        "createPoll",
	"requestedSongId":  "createSong",
	"setlistId":        "createSetlist",
	"songId":           "createSong",
	"card.id":          "createSong",
	"unavailabilityId": "createUnavailability",
	"userId":           "joinBand",
	"memberIds":        "joinBand",
	"payeeIds":         "joinBand",
	"payerId":          "joinBand",
}

// record holds what examples need from the response of a creator.
type record struct {
	ID       string
	Version  int64
	PhotoURL string
	FeedPath string
	Options  []struct{ ID string }
}

// actor is a user with a band of their own, whose records are created when an example first refers to them.
type actor struct {
	server    *apptest.Server
	endpoints map[string]endpoint
	client    *apptest.Client
	// text is the value of the actor's free-text fields.
	text    string
	records map[string]record

	t *testing.T
}

func newActor(t *testing.T, server *apptest.Server, endpoints map[string]endpoint, text string) *actor {
	return &actor{server: server, endpoints: endpoints, client: server.CreateUser(text), text: text, records: map[string]record{}, t: t}
}

func (a *actor) getReferenceID(field string) string {
	if field == "attachmentIds" { // A file belongs to one message, so each example needs a new one.
		delete(a.records, creatorsByField[field])
	}
	referenced := a.getRecord(creatorsByField[field])
	switch field {
	case "optionIds":
		return referenced.Options[0].ID
	case "photoId":
		return path.Base(referenced.PhotoURL)
	}
	return referenced.ID
}

func (a *actor) getRecord(creator string) record {
	if _, ok := a.records[creator]; !ok {
		a.records[creator] = a.createRecord(creator)
	}
	return a.records[creator]
}

func (a *actor) createRecord(creator string) (created record) {
	if creator == "joinBand" {
		return record{ID: a.addMember().client.User.ID.String()}
	}
	a.records[creator] = record{} // Marks the record as in progress, so that its example omits references to its own type.
	outcome := a.sendInput(a.endpoints[creator], a.buildExample(a.endpoints[creator]))
	require.True(a.t, outcome.isSuccess(), "%s: %s", creator, outcome.body)
	require.NoError(a.t, json.Unmarshal(outcome.body, &created))
	if creator == "createKittyEntry" { // An admin's entry is confirmed at once, and only a pending one can be deleted.
		_, err := a.server.DB.Exec(a.t.Context(), "UPDATE kitty_entries SET status = 'pending' WHERE id = $1", created.ID)
		require.NoError(a.t, err)
	}
	return created
}

func (a *actor) getInviteCode() string {
	return apptest.Decode[api.InviteCode](a.client.Get("/bands/"+a.getReferenceID("bandId")+"/invite-code"), http.StatusOK).InviteCode
}

func (a *actor) addMember() *actor {
	member := newActor(a.t, a.server, a.endpoints, a.text)
	member.client.Post("/bands/join", apptest.JSON{"inviteCode": a.getInviteCode()}).RequireStatus(http.StatusOK)
	return member
}
