package chat_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/convert"
)

// fixture is a band with an admin and two plain members.
type fixture struct {
	*apptest.Band
	server    *apptest.Server
	bea, carl *apptest.Client
	general   testChannel
}

type testChannel struct {
	id   uuid.UUID
	path string
	band *apptest.Band
}

func newFixture(t testing.TB) *fixture {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	f := &fixture{Band: band, server: server, bea: band.AddMember("Bea"), carl: band.AddMember("Carl")}
	f.general = getDefaultChannel(band)
	return f
}

func newTestChannel(band *apptest.Band, id uuid.UUID) testChannel {
	return testChannel{id: id, path: band.Path + "/channels/" + id.String(), band: band}
}

func getDefaultChannel(band *apptest.Band) testChannel {
	return newTestChannel(band, band.PullChanges(band.Admin, "").Channels[0].ID)
}

func (f *fixture) postChannel(client *apptest.Client, name string) apptest.Response {
	return client.Post(f.Path+"/channels", apptest.JSON{"id": uuid.New(), "name": name})
}

func (f *fixture) createChannel(name string) testChannel {
	return newTestChannel(f.Band, apptest.Decode[api.Channel](f.postChannel(f.Admin, name), http.StatusCreated).ID)
}

func (f *fixture) postDM(client, other *apptest.Client) apptest.Response {
	return client.Post(f.Path+"/channels", apptest.JSON{"id": uuid.New(), "kind": "dm", "memberIds": []uuid.UUID{other.User.ID}})
}

func (f *fixture) createDM(client, other *apptest.Client) testChannel {
	return newTestChannel(f.Band, apptest.Decode[api.Channel](f.postDM(client, other), http.StatusCreated).ID)
}

func (f *fixture) search(client *apptest.Client, query string) []string {
	response := client.Get(f.Path + "/message-search?query=" + url.QueryEscape(query))
	return listTexts(apptest.Decode[api.MessageSearchResults](response, http.StatusOK).Items)
}

// post sends body as a message, with a new id unless body has one.
func (c testChannel) post(client *apptest.Client, body apptest.JSON) apptest.Response {
	if body["id"] == nil {
		body["id"] = uuid.New()
	}
	return client.Post(c.path+"/messages", body)
}

func (c testChannel) send(client *apptest.Client, text string) api.Message {
	return apptest.Decode[api.Message](c.post(client, apptest.JSON{"text": text}), http.StatusCreated)
}

func (c testChannel) reply(client *apptest.Client, parent api.Message, text string) api.Message {
	return apptest.Decode[api.Message](c.post(client, apptest.JSON{"text": text, "parentId": parent.ID}), http.StatusCreated)
}

func (c testChannel) buildFrame(text string) apptest.JSON {
	return apptest.JSON{"id": uuid.New(), "bandId": c.band.ID, "channelId": c.id, "text": text}
}

func (c testChannel) getMessagePath(message api.Message) string {
	return c.path + "/messages/" + message.ID.String()
}

func (c testChannel) listMessages(client *apptest.Client, query string) api.MessagePage {
	return apptest.Decode[api.MessagePage](client.Get(c.path+"/messages?"+query), http.StatusOK)
}

func (c testChannel) markRead(client *apptest.Client, message api.Message) {
	client.Put(c.path+"/read-mark", apptest.JSON{"messageId": message.ID}).RequireStatus(http.StatusNoContent)
}

// findSummary returns the channel as client's pull lists it, or nil.
func (c testChannel) findSummary(client *apptest.Client) *api.Channel {
	for _, summary := range c.band.PullChanges(client, "").Channels {
		if summary.ID == c.id {
			return &summary
		}
	}
	return nil
}

func listTexts(messages []api.Message) []string {
	return convert.MapSlice(messages, func(message api.Message) string { return message.Text })
}

func drainFrameTypes(socket *apptest.Socket) []string {
	return convert.MapSlice(socket.DrainFrames(), func(frame apptest.Frame) string { return frame.Type })
}
