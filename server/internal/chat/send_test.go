package chat_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestSocketSendIsAcknowledgedWithStoredMessage(t *testing.T) {
	f := newFixture(t)
	socket := f.bea.OpenSocket()

	socket.Send("message.send", f.general.buildFrame("hi"))

	acknowledged := apptest.ReadEvent[api.Message](socket, "ack")
	assert.Equal(t, []api.Message{acknowledged}, f.general.listMessages(f.carl, "").Items)
}

func TestSendPublishesOnlyMessageNew(t *testing.T) {
	f := newFixture(t)
	socket := f.carl.OpenSocket()

	f.general.send(f.bea, "hi")

	assert.Equal(t, []string{"message.new"}, drainFrameTypes(socket))
}

func TestRemovedMemberSocketGetsNothingMore(t *testing.T) {
	f := newFixture(t)
	socket := f.carl.OpenSocket()
	f.RemoveMember(f.carl)
	socket.DrainFrames()

	f.general.markRead(f.Admin, f.general.send(f.bea, "hi"))
	f.createChannel("gear")

	assert.Empty(t, drainFrameTypes(socket))
}

func TestRemovedMemberFramesAreRefused(t *testing.T) {
	f := newFixture(t)
	socket := f.carl.OpenSocket()
	frame := f.general.buildFrame("hi")
	frame["messageId"] = f.general.send(f.bea, "hello").ID
	f.RemoveMember(f.carl)

	for _, eventType := range []string{"message.send", "message.read", "typing"} {
		socket.Send(eventType, frame)
		assert.Equal(t, "membership_required", apptest.ReadEvent[api.ErrorEvent](socket, "error").Code, eventType)
	}
}

func TestRemovedMemberFrameStoresNoMessage(t *testing.T) {
	f := newFixture(t)
	socket := f.carl.OpenSocket()
	f.RemoveMember(f.carl)

	socket.Send("message.send", f.general.buildFrame("hi"))
	apptest.ReadEvent[api.ErrorEvent](socket, "error")

	assert.Empty(t, f.general.listMessages(f.bea, "").Items)
}

func TestSendToDMOfOthersStoresNoMessage(t *testing.T) {
	f := newFixture(t)
	dm := f.createDM(f.bea, f.carl)

	dm.post(f.Admin, apptest.JSON{"text": "hi"}).RequireStatus(http.StatusNotFound)

	assert.Empty(t, dm.listMessages(f.bea, "").Items)
}

func TestSendReturnsTheMessageAsStored(t *testing.T) {
	f := newFixture(t)

	message := f.general.send(f.bea, fmt.Sprintf("<@%s> hi", f.carl.User.ID))

	assert.Equal(t, []api.Message{message}, f.general.listMessages(f.carl, "").Items)
}

func TestConcurrentReplaysStoreOneRow(t *testing.T) {
	f := newFixture(t)
	body := apptest.JSON{"id": uuid.New(), "text": "once"}
	socket := f.carl.OpenSocket()

	var group sync.WaitGroup
	for range 50 {
		group.Go(func() {
			assert.Contains(t, []int{http.StatusOK, http.StatusCreated}, f.general.post(f.bea, body).Status)
		})
	}
	group.Wait()

	assert.Len(t, f.general.listMessages(f.bea, "").Items, 1)
	assert.Equal(t, []string{"message.new"}, drainFrameTypes(socket))
}

func TestSendRefusesAnotherUsersID(t *testing.T) {
	f := newFixture(t)
	message := f.general.send(f.bea, "hi")

	f.general.post(f.carl, apptest.JSON{"id": message.ID, "text": "hi"}).RequireError(http.StatusConflict, "id_conflict")
}

func TestReplayDoesNotRestoreDeletedMessage(t *testing.T) {
	f := newFixture(t)
	message := f.general.send(f.bea, "hi")
	f.bea.Delete(f.general.getMessagePath(message)).RequireStatus(http.StatusOK)

	f.general.post(f.bea, apptest.JSON{"id": message.ID, "text": "hi"}).RequireError(http.StatusGone, "resource_deleted")
}

func TestSendAccepts4000CodePoints(t *testing.T) {
	f := newFixture(t)
	text := strings.Repeat("🎸", 4000)

	assert.Equal(t, text, f.general.send(f.bea, text).Text)
}

func TestSendRefusesInvalidTextOverRESTAndSocket(t *testing.T) {
	f := newFixture(t)
	socket := f.bea.OpenSocket()

	for _, text := range []string{strings.Repeat("a", 4001), "a\x00b", " \n "} {
		f.general.post(f.bea, apptest.JSON{"text": text}).RequireFieldError("text")
		socket.Send("message.send", f.general.buildFrame(text))
		assert.Contains(t, apptest.ReadEvent[api.ErrorEvent](socket, "error").FieldErrors, "text")
	}
	assert.Empty(t, f.general.listMessages(f.bea, "").Items)
}

func TestSendRefusesChannelOfAnotherBand(t *testing.T) {
	f := newFixture(t)
	otherChannel := getDefaultChannel(f.server.CreateBand())

	newTestChannel(f.Band, otherChannel.id).post(f.bea, apptest.JSON{"text": "hi"}).RequireError(http.StatusNotFound, "not_found")
}

func TestSendRefusesInvalidReferences(t *testing.T) {
	f := newFixture(t)
	reply := f.general.reply(f.bea, f.general.send(f.bea, "parent"), "reply")
	otherChannelMessage := f.createChannel("gear").send(f.bea, "pedal")

	f.general.post(f.bea, apptest.JSON{"text": "a", "parentId": reply.ID}).RequireFieldError("parentId")
	f.general.post(f.bea, apptest.JSON{"text": "a", "parentId": otherChannelMessage.ID}).RequireFieldError("parentId")
	f.general.post(f.bea, apptest.JSON{"text": "a", "attachmentIds": []uuid.UUID{uuid.New()}}).RequireFieldError("attachmentIds")
	f.general.post(f.bea, apptest.JSON{"text": "a", "card": apptest.JSON{"type": "song", "id": uuid.New()}}).RequireFieldError("card.id")
}

func TestSendAcceptsCardWithoutText(t *testing.T) {
	f := newFixture(t)
	card := api.MessageCard{Type: api.MessageCardTypeSong, ID: uuid.New()}
	f.bea.Post(f.Path+"/songs", apptest.JSON{"id": card.ID, "title": "Last Bus", "key": "A", "tempo": 120}).RequireStatus(http.StatusCreated)

	message := apptest.Decode[api.Message](f.general.post(f.bea, apptest.JSON{"text": "", "card": card}), http.StatusCreated)

	assert.Equal(t, &card, message.Card)
}

func TestSendListsMentionedMembersOnce(t *testing.T) {
	f := newFixture(t)
	message := f.general.send(f.bea, fmt.Sprintf("<@%[1]s> <@%[1]s> <@%s>", f.carl.User.ID, uuid.New()))

	assert.Equal(t, []uuid.UUID{f.carl.User.ID}, message.MentionedUserIds)
}

func TestReplyUpdatesParentSummary(t *testing.T) {
	f := newFixture(t)
	parent := f.general.send(f.bea, "parent")
	socket := f.bea.OpenSocket()

	f.general.reply(f.carl, parent, "reply")

	updated := apptest.ReadEvent[api.Message](socket, "message.updated")
	assert.Equal(t, 1, updated.ReplyCount)
	assert.Equal(t, []uuid.UUID{f.carl.User.ID}, updated.ReplyAuthorIds)
}
